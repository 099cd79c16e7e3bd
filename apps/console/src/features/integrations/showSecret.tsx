import { Button, Group, Stack, Text, TextInput } from '@mantine/core';
import { useClipboard } from '@mantine/hooks';
import { modals } from '@mantine/modals';
import { mdiCheck, mdiContentCopy } from '@mdi/js';
import { Banner } from '../../ui/Banner';
import { Icon } from '../../ui/Icon';
import { t } from '../../ui/messages';

interface Secret {
  label: string;
  value: string;
  /** What to do with it. */
  advice: string;
}

function ShownOnce({ label, value, advice }: Secret) {
  const { copy, copied, error } = useClipboard({ timeout: 10_000 });
  return (
    <Stack gap={16}>
      <Text>{advice}</Text>
      <TextInput
        label={label}
        value={value}
        readOnly
        error={error && t('secretDialog.copyFailed')}
        styles={{ input: { fontFamily: 'var(--mantine-font-family-monospace)', fontSize: 13 } }}
        onFocus={({ target }) => target.select()}
      />
      <Banner tone="amber">{t('secretDialog.shownOnce')}</Banner>
      <Group grow gap={8}>
        <Button variant="default" onClick={() => modals.closeAll()}>
          {t('secretDialog.done')}
        </Button>
        <Button
          data-autofocus
          leftSection={<Icon path={copied ? mdiCheck : mdiContentCopy} />}
          onClick={() => copy(value)}
        >
          {copied ? t('secretDialog.copied') : t('secretDialog.copy')}
        </Button>
      </Group>
    </Stack>
  );
}

/** Only its own button closes it, since a stray click would lose the secret. */
export function showSecret(title: string, secret: Secret): void {
  modals.open({
    title,
    size: 540,
    closeOnClickOutside: false,
    closeOnEscape: false,
    children: <ShownOnce {...secret} />,
  });
}
