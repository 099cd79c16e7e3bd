import type { Instant } from '@countersign/core';

export interface OrderDocumentTables {
  /** `document` is core's `PurchaseOrder`, as JSON. */
  orderRevisions: { requestSeq: number; revision: number; document: string };
  orderLinks: { digest: string; requestSeq: number; revision: number; mailedTo: string };
  orderPosts: { requestId: string; id: string; at: Instant };
  /** Mails that tell a supplier of an order's end, until their outcome is known. */
  cancellationMails: { requestSeq: number; id: string; buyerId: string; mailedTo: string };
}
