import type { WriteTarget } from '@countersign/client';
import type { InvoiceInput } from '@countersign/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useApi } from '@/context/services';
import { formWithFile } from '@/device/file-form';
import type { LocalFile } from '@/device/types';
import { NOT_PERSISTED } from './offline-cache';

/** Has the server read an invoice's file and check it against the request. Nothing is stored. */
export function useInvoiceReading(requestId: string, file: LocalFile | undefined) {
  const { incomingInvoices } = useApi();
  async function read(picked: LocalFile, signal: AbortSignal) {
    const { items } = await incomingInvoices.add(await formWithFile(picked), { dryRun: true, requestId }, { signal });
    return items[0] ?? null;
  }
  return useQuery({
    queryKey: ['invoice reading', requestId, file],
    queryFn: file ? ({ signal }) => read(file, signal) : skipToken,
    staleTime: 'static',
    ...NOT_PERSISTED,
  });
}

/** With a file, the server attaches it in a readable form and keeps the original. */
export function useRecordInvoice(file: LocalFile | undefined) {
  const { requests, incomingInvoices } = useApi();
  return async (target: WriteTarget, input: InvoiceInput) => {
    if (!file) return requests.recordInvoice(target, input);
    const { id: requestId, version, key, fingerprint } = target;
    const once = { key, fingerprint: `${fingerprint ?? ''} ${file.id}` };
    return incomingInvoices.recordFile(await formWithFile(file), { ...input, requestId, version }, once);
  };
}
