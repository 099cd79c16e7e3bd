import { ApiKeyInput, KEY_PURPOSES } from '@countersign/core';
import { mdiKeyOutline } from '@mdi/js';
import { useWatch } from 'react-hook-form';
import { FormDrawer } from '../../forms/FormDrawer';
import { SelectField, TextField } from '../../forms/fields';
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
    values: { name: '', purpose: 'read' },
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
  const purpose = useWatch({ control: form.control, name: 'purpose' }) ?? 'read';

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
      <SelectField
        control={form.control}
        name="purpose"
        label={t('apiKeysCard.purposeLabel')}
        options={KEY_PURPOSES.map((value) => ({ value, label: t(`apiKeysCard.purpose.${value}`) }))}
      />
      <Banner>{t(`apiKeysCard.scope.${purpose}`)}</Banner>
    </FormDrawer>
  );
}
