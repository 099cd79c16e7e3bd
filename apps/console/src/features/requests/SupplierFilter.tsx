import { useQuery } from '@tanstack/react-query';
import { api } from '../../services/api';
import { RemovableFilter } from '../../ui/RemovableFilter';
import { t } from '../../ui/messages';

export function SupplierFilter({ id, onClear }: { id: string; onClear: () => void }) {
  const { data } = useQuery({ queryKey: ['supplier', id], queryFn: () => api.suppliers.get(id) });
  return <RemovableFilter label={data?.name ?? t('common.supplier')} onClear={onClear} />;
}
