import { Button } from '@mantine/core';
import { mdiClose } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { api } from '../api';
import { Icon } from '../ui/Icon';

/** A filter that a link brought along. It shows while it applies, and can only be taken off. */
export function Narrowed({ label, onClear }: { label: string; onClear: () => void }) {
  return (
    <Button
      size="xs"
      h={34}
      aria-label={`Remove the filter ${label}`}
      rightSection={<Icon path={mdiClose} size={16} />}
      onClick={onClear}
    >
      {label}
    </Button>
  );
}

export function NarrowedToSupplier({ id, onClear }: { id: string; onClear: () => void }) {
  const { data } = useQuery({ queryKey: ['supplier', id], queryFn: () => api.suppliers.get(id) });
  return <Narrowed label={data?.name ?? 'Supplier'} onClear={onClear} />;
}
