import { useQuery } from '@tanstack/react-query';
import { useApi } from '@/context/services';
import { NOT_PERSISTED } from './offline-cache';

export const HOME_KEY = ['home'];

export function useHome() {
  const api = useApi();
  return useQuery({ queryKey: HOME_KEY, queryFn: api.home });
}

/** The request that has waited longest for this person, apart from those in `skip`. It is refreshed along with Home. */
export function useNextRequest(skip: string[], enabled: boolean) {
  const api = useApi();
  const { data } = useQuery({
    queryKey: [...HOME_KEY, 'next', skip],
    queryFn: () => api.nextRequest(skip),
    enabled,
    ...NOT_PERSISTED,
  });
  return data?.request;
}
