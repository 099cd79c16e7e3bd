import { WebhookInput } from '@countersign/core';
import { mdiWebhook } from '@mdi/js';
import { api } from '../api';
import { Banner } from '../ui/Banner';
import { TextField } from '../ui/fields';
import { FormDrawer } from '../ui/FormDrawer';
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
      showSecret('The webhook is added', {
        label: 'Signing secret',
        value: secret,
        advice: 'Give this secret to the receiver, which checks each message’s signature with it. Then press Test.',
      });
    },
  });

  return (
    <FormDrawer
      title="New webhook"
      subtitle="Tells another system what happens"
      icon={mdiWebhook}
      form={form}
      submitLabel="Add webhook"
      onClose={onClose}
    >
      <TextField control={form.control} name="url" label="Receiver’s address" placeholder="https://" first />
      <Banner>
        It is sent a request, with its lines, supplier, invoices and payments, whenever one is submitted, approved,
        rejected, cancelled, delivered, paid or closed.
      </Banner>
    </FormDrawer>
  );
}
