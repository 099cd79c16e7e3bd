import type * as core from '@countersign/core';
import type { z } from 'zod';
import type { Idempotent, Transport } from './transport';
import { upload, type UploadOptions } from './upload';

/** The server answers only once it has read all of a ZIP, or drawn each invoice of a batch. */
const LONG_WORK_MS = 10 * 60_000;

export function incomingInvoiceCalls(transport: Transport) {
  const { call, endpoint } = transport;
  const pathTo = (id: string, part = '') => `/incoming-invoices/${encodeURIComponent(id)}${part}`;
  const change =
    <Schema extends z.ZodType>(part: string) =>
    (id: string, data: z.input<Schema>, key?: string) =>
      call<core.IncomingInvoice>('POST', pathTo(id, part), { data, key });

  return {
    add: (form: FormData, params: core.AddInvoicesQuery = {}, { signal, onProgress }: UploadOptions = {}) =>
      call<core.AddedInvoices>('POST', '/incoming-invoices', {
        data: form,
        params,
        signal,
        timeout: LONG_WORK_MS,
        onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
      }),
    list: (params: Partial<core.IncomingInvoiceQuery> = {}) =>
      call<core.CountedPage<core.IncomingInvoice>>('GET', '/incoming-invoices', { params }),
    overview: () => call<core.IncomingOverview>('GET', '/incoming-invoices/overview'),
    get: (id: string) => call<core.IncomingInvoice>('GET', pathTo(id)),
    document: (id: string) => call<ArrayBuffer>('GET', pathTo(id, '/document'), { responseType: 'arraybuffer' }),
    originalUrl: (id: string) => endpoint(pathTo(id, '/original')).url,

    record: (id: string, data: z.input<typeof core.RecordIncomingInput>, once: Idempotent = {}) =>
      call<core.RequestDetail>('POST', pathTo(id, '/record'), { data, ...once }),
    /** The form holds the invoice's `file`. */
    recordFile: (form: FormData, data: z.input<typeof core.RecordIncomingInput>, once: Idempotent = {}) => {
      form.append('invoice', JSON.stringify(data));
      return upload<core.RequestDetail>(transport, '/incoming-invoices/record-file', form, once);
    },
    recordReady: (data: core.RecordReadyInput) =>
      call<core.RecordedReady>('POST', '/incoming-invoices/record', { data, timeout: LONG_WORK_MS }),
    match: change<typeof core.MatchInput>('/match'),
    startRequest: change<typeof core.StartRequestInput>('/start-request'),
    dismiss: change<typeof core.CommentInput>('/dismiss'),
    reopen: (id: string) => call<core.IncomingInvoice>('POST', pathTo(id, '/reopen'), { data: {} }),
  };
}
