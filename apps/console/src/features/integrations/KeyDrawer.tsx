import { ApiKeyInput } from '@countersign/core';
import { mdiKeyOutline } from '@mdi/js';
import { FormDrawer } from '../../forms/FormDrawer';
import { TextField } from '../../forms/fields';
import { useCreateOnce } from '../../forms/useCreateOnce';
import { useSavingForm } from '../../forms/useSavingForm';
import { api } from '../../services/api';
import { Banner } from '../../ui/Banner';
import { t } from '../../ui/messages';
import { showSecret } from './showSecret';

export function KeyDrawer({ onClose }: { onClose: () => void }) {
  const add = useCreateOnce(api.integrations.createKey, { remove: api.integrations.revokeKey });
  const form = useSavingForm({
    schema: ApiKeyInput,
    values: { name: '' },
    async save(input) {
      const { key } = await add(input);
      onClose();
      showSecret(t('apiKeysCard.secretTitle'), {
        label: t('apiKeysCard.secretLabel'),
        value: key,
        advice: t('apiKeysCard.secretAdvice'),
      });
    },
  });

  return (
    <FormDrawer
      title={t('apiKeysCard.newTitle')}
      subtitle={t('apiKeysCard.newSubtitle')}
      icon={mdiKeyOutline}
      form={form}
      submitLabel={t('apiKeysCard.createKey')}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('common.name')}
        description={t('apiKeysCard.nameHint')}
        first
      />
      <Banner>{t('apiKeysCard.scope')}</Banner>
    </FormDrawer>
  );
}
