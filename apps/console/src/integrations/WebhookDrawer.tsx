import { WebhookInput } from '@countersign/core';
import { mdiWebhook } from '@mdi/js';
import { api } from '../api';
import { Banner } from '../ui/Banner';
import { FormDrawer } from '../ui/FormDrawer';
import { TextField } from '../ui/fields';
import { t } from '../ui/messages';
import { useAdding } from '../ui/useAdding';
import { useSavingForm } from '../ui/useSavingForm';
import { showSecret } from './showSecret';

export function WebhookDrawer({ onClose }: { onClose: () => void }) {
  const add = useAdding(api.integrations.createWebhook, { remove: api.integrations.deleteWebhook });
  const form = useSavingForm({
    schema: WebhookInput,
    values: { url: '' },
    async save(input) {
      const { secret } = await add(input);
      onClose();
      showSecret(t('webhooksCard.secretTitle'), {
        label: t('webhooksCard.secretLabel'),
        value: secret,
        advice: t('webhooksCard.secretAdvice'),
      });
    },
  });

  return (
    <FormDrawer
      title={t('webhooksCard.newWebhook')}
      subtitle={t('webhooksCard.newSubtitle')}
      icon={mdiWebhook}
      form={form}
      submitLabel={t('webhooksCard.addWebhook')}
      onClose={onClose}
    >
      <TextField control={form.control} name="url" label={t('webhooksCard.url')} placeholder="https://" first />
      <Banner>{t('webhooksCard.scope')}</Banner>
    </FormDrawer>
  );
}
