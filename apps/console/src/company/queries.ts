import { useQuery } from '@tanstack/react-query';
import { api } from '../services/api';

export const useCompany = () => useQuery({ queryKey: ['company'], queryFn: api.company.get });

/** For administrators only. */
export const useSummary = () =>
  useQuery({
    queryKey: ['company', 'summary'],
    queryFn: api.company.summary,
    // A welcome mail can still fail after the call that sent it.
    refetchInterval: ({ state }) => (state.data?.users.welcomesUnderWay ? 3000 : false),
  });
