import { ApiError, createApi } from '@countersign/client';
import type { Me } from '@countersign/core';
import { modals } from '@mantine/modals';
import { QueryClient } from '@tanstack/react-query';
import { hasUnsavedWork } from './ui/unsaved-work';

/** `ended` is set while the page is kept, covered, for the person to sign in again. */
export type Session = Me & { ended?: true };

/** Holds the session, or null. */
export const SESSION_KEY = 'session';

export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

export function forgetSession(): void {
  queryClient.setQueryData([SESSION_KEY], null);
  queryClient.removeQueries({ predicate: ({ queryKey, meta }) => queryKey[0] !== SESSION_KEY && !meta?.public });
  modals.closeAll();
}

export const isSessionEnd = (failure: unknown) => failure instanceof ApiError && failure.code === 'not_signed_in';

function endSession(): void {
  if (hasUnsavedWork()) queryClient.setQueryData<Session | null>([SESSION_KEY], (me) => me && { ...me, ended: true });
  else forgetSession();
}

export const api = createApi({
  serverUrl: () => location.origin,
  token: () => null,
  onOutcome(error) {
    if (isSessionEnd(error)) endSession();
  },
});

/** Call it after any change: one edit can alter lists, counts, reports and the person's own roles. */
export function refreshAll(): Promise<void> {
  return queryClient.invalidateQueries();
}
