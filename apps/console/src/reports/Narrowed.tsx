import { Button } from '@mantine/core';
import { mdiClose } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { api } from '../api';
import { Icon } from '../ui/Icon';
import { t } from '../ui/messages';

/** A filter that was set by a link and has no menu of its own. Pressing it removes the filter. */
export function Narrowed({ label, onClear }: { label: string; onClear: () => void }) {
  return (
    <Button
      size="xs"
      h={34}
      aria-label={t('filters.remove', { label })}
      rightSection={<Icon path={mdiClose} size={16} />}
      onClick={onClear}
    >
      {label}
    </Button>
  );
}

export function NarrowedToSupplier({ id, onClear }: { id: string; onClear: () => void }) {
  const { data } = useQuery({ queryKey: ['supplier', id], queryFn: () => api.suppliers.get(id) });
  return <Narrowed label={data?.name ?? t('common.supplier')} onClear={onClear} />;
}
