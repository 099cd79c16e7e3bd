import { DUPLICATE_INVOICE_WINDOW, findSelectedOffer, referenceKey, type Situation } from '@countersign/core';
import type { Database } from '../platform/database/database';

/** The numbers of the requests on which this purchase's supplier already has an invoice of this number. */
export async function requestsWithInvoice(
  db: Database,
  { purchase, facts }: Situation,
  invoiceNumber: string,
): Promise<string[]> {
  const supplierId = findSelectedOffer(purchase)?.supplierId;
  if (!supplierId) return [];
  await db.lock(`invoices of ${supplierId}`);
  const rows = await db.query
    .selectFrom('invoices')
    .innerJoin('requests', 'seq', 'requestSeq')
    .select('requests.number')
    .where('supplierId', '=', supplierId)
    .where('numberKey', '=', referenceKey(invoiceNumber))
    .where('voidedAt', 'is', null)
    .where('recordedAt', '>', facts.now - DUPLICATE_INVOICE_WINDOW)
    .execute();
  return [...new Set(rows.map(({ number }) => number))].sort();
}
