import { useQuery } from '@tanstack/react-query';
import { useApi } from '@/context/services';
import { NOT_PERSISTED } from './offline-cache';

/** All ledger accounts and tax codes. Only finance's forms ask for them. */
export function useCodingChoices() {
  return useQuery({ queryKey: ['coding-choices'], queryFn: useApi().codingChoices, ...NOT_PERSISTED });
}
