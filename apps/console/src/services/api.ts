import { ApiError, createApi } from '@countersign/client';
import type { Me } from '@countersign/core';
import { modals } from '@mantine/modals';
import { QueryClient } from '@tanstack/react-query';
import { forgetSavedForms } from './form-recovery';
import { languages } from './language';
import { TICKS_KEY } from './ticked-invoices';
import { hasUnsavedWork } from './unsaved-work';

/** `ended` means that the session expired while a page had unsaved work. The page stays, hidden, until sign-in. */
export type Session = Me & { ended?: true };

/** The query key of the session, whose value is null when nobody is signed in. */
export const SESSION_KEY = 'session';

export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

export function forgetSession(): void {
  queryClient.setQueryData([SESSION_KEY], null);
  queryClient.removeQueries({ predicate: ({ queryKey, meta }) => queryKey[0] !== SESSION_KEY && !meta?.public });
  void languages.follow(null);
  modals.closeAll();
  forgetSavedForms();
  sessionStorage.removeItem(TICKS_KEY);
}

export const isSessionEnd = (failure: unknown) => failure instanceof ApiError && failure.code === 'not_signed_in';

/** The connection or the server failed, so it is not known whether the call was carried out. */
export const isUnanswered = (failure: unknown): failure is ApiError =>
  failure instanceof ApiError && (failure.status === 0 || failure.status >= 500);

/** Someone else may have removed the record, or an earlier attempt whose answer was lost. */
export function unlessAlreadyGone(failure: unknown): void {
  if (!(failure instanceof ApiError && failure.status === 404)) throw failure;
}

/** For a secret or an idempotency key. `randomUUID` is missing on plain HTTP. */
export const randomText = () =>
  Array.from(crypto.getRandomValues(new Uint8Array(32)), (byte) => byte.toString(16).padStart(2, '0')).join('');

function endSession(): void {
  if (hasUnsavedWork()) queryClient.setQueryData<Session | null>([SESSION_KEY], (me) => me && { ...me, ended: true });
  else forgetSession();
}

export const api = createApi({
  serverUrl: () => location.origin,
  token: () => null,
  language: languages.current,
  onOutcome(error) {
    if (isSessionEnd(error)) endSession();
  },
});

/** Call it after any change: one edit can alter lists, counts, reports and the person's own roles. */
export function refreshAll(): Promise<void> {
  return queryClient.invalidateQueries();
}

// The server words warnings, refusals and the audit log, so its answers are fetched again in a new language.
languages.subscribe(
  () => void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== SESSION_KEY }),
);
