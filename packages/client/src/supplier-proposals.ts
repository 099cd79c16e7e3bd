import type * as core from '@countersign/core';
import type { z } from 'zod';
import type { Idempotent, Transport } from './transport';

export function supplierProposalCalls({ call }: Transport) {
  const onRequest = (requestId: string) => `/requests/${encodeURIComponent(requestId)}/supplier-proposals`;
  const own = (requestId: string, id: string) => `${onRequest(requestId)}/${encodeURIComponent(id)}`;
  const waiting = (id: string) => `/supplier-proposals/${encodeURIComponent(id)}`;

  return {
    send: ({ id, key, fingerprint }: Idempotent & { id: string }, data: z.input<typeof core.SupplierProposalInput>) =>
      call<core.RequestDetail>('POST', onRequest(id), { data, key, fingerprint }),
    saveDraft: (requestId: string, id: string, data: core.OfferDraftInput) =>
      call<core.RequestDetail>('PUT', own(requestId, id), { data }),
    discard: (requestId: string, id: string) => call<core.RequestDetail>('DELETE', own(requestId, id)),

    list: () => call<core.Page<core.WaitingSupplier>>('GET', '/supplier-proposals'),
    accept: (id: string, data: z.input<typeof core.ProposalAcceptance> = {}, key?: string) =>
      call<core.Supplier>('POST', `${waiting(id)}/accept`, { data, key }),
    decline: (id: string, data: z.input<typeof core.CommentInput>, key?: string) =>
      call<undefined>('POST', `${waiting(id)}/decline`, { data, key }),
  };
}
