import { useQuery } from '@tanstack/react-query';
import { api } from '../../services/api';

export function useHasRenewals(): boolean {
  const { data } = useQuery({
    queryKey: ['any renewal'],
    queryFn: () => api.reports.renewals({ past: true, limit: 1 }),
  });
  return Boolean(data?.items.length);
}
