import type * as core from '@countersign/core';
import type { Idempotent, Transport } from './transport';

/** A file can change 500 requests in one call. */
const timeout = 60_000;

export function bankFileCalls({ call, endpoint }: Transport) {
  const pathTo = (id: string, part = '') => `/bank-files/${encodeURIComponent(id)}${part}`;
  const change = (path: string, data: object, once: Idempotent = {}) =>
    call<core.BankFile>('POST', path, { data, timeout, ...once });

  return {
    status: () => call<core.BankStatus>('GET', '/bank-status'),
    markChecked: () => call<core.BankStatus>('POST', '/bank-status/checked', { data: {} }),
    preview: (data: core.BankFileInput) => call<core.BankFilePreview>('POST', '/bank-files/preview', { data }),
    make: (data: core.BankFileInput, key?: string) => change('/bank-files', data, { key }),
    list: (params: Partial<core.PageQuery> = {}) =>
      call<core.Page<core.BankFileSummary>>('GET', '/bank-files', { params }),
    get: (id: string) => call<core.BankFile>('GET', pathTo(id)),
    xml: (id: string) => call<ArrayBuffer>('GET', pathTo(id, '/pain.001.xml'), { responseType: 'arraybuffer' }),
    byHandUrl: (id: string, format: core.SheetFormat) => endpoint(pathTo(id, `/by-hand.${format}`)).url,
    confirm: (id: string, data: core.ConfirmBankFileInput, once?: Idempotent) =>
      change(pathTo(id, '/confirm'), data, once),
    cancel: (id: string, data: core.CommentInput, once?: Idempotent) => change(pathTo(id, '/cancel'), data, once),
    markReturned: (id: string, endToEndId: string, data: core.ReturnTransferInput, once?: Idempotent) =>
      change(pathTo(id, `/transfers/${encodeURIComponent(endToEndId)}/return`), data, once),
  };
}
