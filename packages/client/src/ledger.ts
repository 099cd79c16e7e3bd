import type * as core from '@countersign/core';
import type { Transport } from './transport';

/** The first export or closing of a large company goes through years of entries. */
const timeout = 5 * 60_000;

export function ledgerCalls({ call, endpoint }: Transport) {
  return {
    exports: (params: Partial<core.PageQuery> = {}) => call<core.LedgerExports>('GET', '/ledger-exports', { params }),
    /** Send the same key again with a retry, and the answer is the same export. */
    export: (data: core.ThroughInput, key?: string) =>
      call<core.LedgerExport>('POST', '/ledger-exports', { data, key, timeout }),
    withoutTaxCode: (params: core.ThroughInput) =>
      call<core.WithoutTaxCode>('GET', '/ledger-exports/without-tax-code', { params }),
    fileEndpoint: (id: string, file: `journal.${core.SheetFormat}` | 'documents.zip') =>
      endpoint(`/ledger-exports/${encodeURIComponent(id)}/${file}`),
    dismissRestoreNotice: () => call<undefined>('DELETE', '/ledger-exports/restore-notice'),
    closedPeriod: () => call<core.ClosedPeriod>('GET', '/closed-period'),
    unrecorded: (params: core.ThroughInput) => call<core.Unrecorded>('GET', '/closed-period/unrecorded', { params }),
    close: (data: core.ThroughInput) => call<core.ClosedPeriod>('PUT', '/closed-period', { data, timeout }),
    fixedAccounts: () => call<core.FixedAccounts>('GET', '/fixed-accounts'),
    changeFixedAccounts: (data: core.FixedAccountsChange) =>
      call<core.FixedAccounts>('PATCH', '/fixed-accounts', { data }),
  };
}
