import { Button, Center, FileButton, Group, Image, Input } from '@mantine/core';
import { mdiImageOutline } from '@mdi/js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { api } from '../../services/api';
import { Icon } from '../../ui/Icon';
import { t } from '../../ui/messages';
import { UnlessReadOnly } from '../../ui/read-only';
import type { SettingsControl } from './settings-form';

const LARGEST = { width: 560, height: 220 };

/** A small PNG in base64, from any picture that the browser can show. */
async function shrink(file: File): Promise<string> {
  const picture = document.createElement('img');
  picture.src = URL.createObjectURL(file);
  await picture.decode().finally(() => URL.revokeObjectURL(picture.src));

  const scale = Math.min(LARGEST.width / picture.width, LARGEST.height / picture.height);
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(picture.width * scale);
  canvas.height = Math.ceil(picture.height * scale);
  canvas.getContext('2d')?.drawImage(picture, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/png').replace(/^.*,/, '');
}

interface Props {
  control: SettingsControl;
  storedId: string | null;
}

/** The form's `logo` is undefined until the stored one is replaced or removed. */
export function LogoField({ control, storedId }: Props) {
  const { field, fieldState } = useController({ control, name: 'logo' });
  const [unreadable, setUnreadable] = useState(false);
  const stored = storedId && api.company.logoUrl(storedId);
  const shown = field.value === undefined ? stored : field.value && `data:image/png;base64,${field.value}`;

  function choose(file: File | null) {
    setUnreadable(false);
    if (file) shrink(file).then(field.onChange, () => setUnreadable(true));
  }

  return (
    <Input.Wrapper
      label={t('settingsPage.logo')}
      labelElement="div"
      error={unreadable ? t('settingsPage.notAPicture') : fieldState.error?.message}
    >
      <Group gap={8}>
        <Center
          w={168}
          h={72}
          p={8}
          mr={8}
          bdrs="md"
          bd="1px solid var(--cs-line)"
          bg={shown ? 'white' : 'var(--cs-field)'}
        >
          {shown ? (
            <Image src={shown} alt={t('settingsPage.logoAlt')} h="100%" fit="contain" />
          ) : (
            <Icon path={mdiImageOutline} size={28} colour="var(--cs-outline)" />
          )}
        </Center>
        <UnlessReadOnly>
          <FileButton
            key={shown}
            accept="image/png,image/jpeg,image/webp,image/svg+xml"
            inputProps={{ 'aria-label': t('settingsPage.logoFile') }}
            onChange={choose}
          >
            {(opener) => (
              <Button {...opener} size="xs" variant="outline">
                {shown ? t('settingsPage.replaceLogo') : t('settingsPage.chooseLogo')}
              </Button>
            )}
          </FileButton>
          {shown && (
            <Button size="xs" variant="subtle" color="red" onClick={() => field.onChange(null)}>
              {t('settingsPage.removeLogo')}
            </Button>
          )}
        </UnlessReadOnly>
      </Group>
    </Input.Wrapper>
  );
}
