import { findSelectedOffer, invoiceDigitsKey, type ActionContext, type RecordedInvoice } from '@countersign/core';
import type { Database } from '../../platform/database/database';
import { prepared, type Given } from '../../platform/database/prepared';

/** Suppliers with the same tax number are one company that was entered twice. */
export const supplierAndTwins = prepared((query, id: Given<string>) =>
  query
    .selectFrom('suppliers')
    .select('id')
    .where((eb) =>
      eb('id', '=', id).or('taxKey', '=', eb.selectFrom('suppliers').select('taxKey').where('id', '=', id)),
    )
    .orderBy('id'),
);

const invoicesWithDigits = prepared((query, supplierIds: Given<string[]>, digitsKey: Given<string>) =>
  query
    .selectFrom('invoices')
    .innerJoin('requests', 'seq', 'requestSeq')
    .select(['invoices.number', 'amount', 'issuedOn', 'recordedAt', 'shared', 'sharedTotal'])
    .select(['requests.number as requestNumber', 'totalCurrency as currency'])
    .where('supplierId', 'in', supplierIds)
    .where('digitsKey', '=', digitsKey)
    .where('voidedAt', 'is', null)
    .where('paymentId', 'is', null)
    .orderBy('recordedAt'),
);

/** The supplier's invoices that this number could duplicate. A lock keeps others from adding one until the commit. */
export async function similarInvoices(
  db: Database,
  { purchase }: ActionContext,
  number: string,
): Promise<RecordedInvoice[]> {
  const supplierId = findSelectedOffer(purchase)?.supplierId;
  if (!supplierId) return [];
  const supplierIds = (await supplierAndTwins(db, supplierId)).map(({ id }) => id);
  await db.lock(`invoices of ${supplierIds.join()}`);
  return invoicesLike(db, supplierIds, number);
}

export async function invoicesLike(db: Database, supplierIds: string[], number: string): Promise<RecordedInvoice[]> {
  return (await invoicesWithDigits(db, supplierIds, invoiceDigitsKey(number))).map(({ currency, ...row }) => ({
    ...row,
    amount: { minor: row.amount, currency },
    shared: row.shared === 1,
    sharedTotal: row.sharedTotal === null ? null : { minor: row.sharedTotal, currency },
  }));
}
