import { createApi } from '@countersign/client';
import { QueryClient } from '@tanstack/react-query';

/** Holds the signed-in person, or null. */
export const SESSION_KEY = 'session';

export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

export function forgetSession(): void {
  queryClient.setQueryData([SESSION_KEY], null);
  queryClient.removeQueries({ predicate: ({ queryKey, meta }) => queryKey[0] !== SESSION_KEY && !meta?.public });
}

export const api = createApi({
  serverUrl: () => location.origin,
  token: () => null,
  onOutcome(error) {
    if (error?.code === 'not_signed_in') forgetSession();
  },
});

/** Call it after any change: one edit can alter lists, counts, reports and the person's own roles. */
export function refreshAll(): Promise<void> {
  return queryClient.invalidateQueries();
}
