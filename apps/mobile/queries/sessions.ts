import type { Session } from '@countersign/core';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '@/context/services';
import { ignoreNotFound } from './failures';
import { fetchAllPages } from './paging';

const SESSIONS_KEY = ['sessions'];

export function useSessions() {
  const { sessions } = useApi();
  return useQuery({ queryKey: SESSIONS_KEY, queryFn: () => fetchAllPages(sessions.list), refetchOnMount: 'always' });
}

export function useRevokeSession() {
  const { sessions } = useApi();
  const queryClient = useQueryClient();
  return (which: Session | 'others') =>
    (which === 'others' ? sessions.revokeOthers() : sessions.revoke(which.id).catch(ignoreNotFound)).finally(() => {
      void queryClient.invalidateQueries({ queryKey: SESSIONS_KEY });
    });
}
