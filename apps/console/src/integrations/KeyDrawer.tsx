import { ApiKeyInput } from '@countersign/core';
import { mdiKeyOutline } from '@mdi/js';
import { api } from '../api';
import { Banner } from '../ui/Banner';
import { TextField } from '../ui/fields';
import { FormDrawer } from '../ui/FormDrawer';
import { useAdding } from '../ui/useAdding';
import { useSavingForm } from '../ui/useSavingForm';
import { showSecret } from './showSecret';

export function KeyDrawer({ onClose }: { onClose: () => void }) {
  const add = useAdding(api.integrations.createKey, { remove: api.integrations.revokeKey });
  const form = useSavingForm({
    schema: ApiKeyInput,
    values: { name: '' },
    async save(input) {
      const { key } = await add(input);
      onClose();
      showSecret('The key is ready', {
        label: 'API key',
        value: key,
        advice: 'The other system sends it as a bearer token with each call. Guard it like a password.',
      });
    },
  });

  return (
    <FormDrawer
      title="New API key"
      subtitle="Give each system its own"
      icon={mdiKeyOutline}
      form={form}
      submitLabel="Create key"
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label="Name" description="The system that will use it" first />
      <Banner>
        It reads every request with its files, all reports and exports, and the lists of people, suppliers, cost centres
        and rates. It changes nothing, and works until it is revoked.
      </Banner>
    </FormDrawer>
  );
}
