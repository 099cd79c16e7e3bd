import { WebhookInput } from '@countersign/core';
import { mdiWebhook } from '@mdi/js';
import { FormDrawer } from '../../forms/FormDrawer';
import { TextField } from '../../forms/fields';
import { useCreateOnce } from '../../forms/useCreateOnce';
import { useSavingForm } from '../../forms/useSavingForm';
import { api } from '../../services/api';
import { Banner } from '../../ui/Banner';
import { t } from '../../ui/messages';
import { showSecret } from './showSecret';

export function WebhookDrawer({ onClose }: { onClose: () => void }) {
  const add = useCreateOnce(api.integrations.createWebhook, { remove: api.integrations.deleteWebhook });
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
