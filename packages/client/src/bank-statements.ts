import type * as core from '@countersign/core';
import type { Transport } from './transport';

/** One call can record the payments of hundreds of requests. */
const timeout = 120_000;

export function bankStatementCalls({ call }: Transport) {
  return {
    /** The form holds the `file`. Sending it again changes nothing more, so it needs no idempotency key. */
    read: (form: FormData, params: core.BankStatementQuery = {}) =>
      call<core.BankStatementResult>('POST', '/bank-statements', { data: form, params, timeout }),
    accept: (tokens: string[]) =>
      call<core.AcceptedSuggestions>('POST', '/bank-statements/accept', { data: { tokens }, timeout }),
    alerts: () => call<{ items: core.BankAlert[] }>('GET', '/bank-alerts'),
    resolveAlert: (id: string, data: core.CommentInput) =>
      call<core.BankAlert>('POST', `/bank-alerts/${encodeURIComponent(id)}/resolve`, { data }),
  };
}
