import { groupBy, paidAndVoided, toAmount, type ProposedTransfer, type ReadInvoice } from '@countersign/core';
import { sql } from 'kysely';
import type { Caller } from '../../company/caller';
import type { Database } from '../../platform/database/database';
import { prepared, type Given } from '../../platform/database/prepared';
import { supplierAndTwins } from '../invoices/find-similar-invoices';
import { loadApproved } from './transactions';

/** Gives a function from a supplier to all that was found for it, or for the same company under another entry. */
async function withTwins<Found extends { supplierId: string | null }>(
  db: Database,
  supplierIds: readonly string[],
  found: readonly Found[],
) {
  const bySupplier = groupBy(found, ({ supplierId }) => supplierId);
  const merged = new Map<string, Found[]>();
  for (const id of found.length > 0 ? new Set(supplierIds) : [])
    merged.set(
      id,
      (await supplierAndTwins(db, id)).flatMap((twin) => bySupplier.get(twin.id) ?? []),
    );
  return (supplierId: string) => merged.get(supplierId) ?? [];
}

/**
 * The invoices of each supplier that were voided after the bank had paid them. Money that went to the supplier's account
 * counts too, since the same company may be in the list twice without a tax number.
 */
export async function voidedPaidInvoices(
  db: Database,
  caller: Caller,
  supplierIds: readonly string[],
  accounts: ReadonlyMap<string, { iban: string }>,
) {
  const voided = await db.query
    .selectFrom('invoices')
    .crossJoin('transferItems as items')
    .crossJoin('bankTransfers as transfers')
    .whereRef('items.requestSeq', '=', 'invoices.requestSeq')
    .whereRef('items.invoiceId', '=', 'invoices.id')
    .whereRef('transfers.endToEndId', '=', 'items.endToEndId')
    .select(['invoices.requestSeq', 'invoices.supplierId', 'iban'])
    .where('voidedAt', 'is not', null)
    .where('items.status', '=', 'paid')
    .execute();
  const [voidedOf, paidTo] = [await withTwins(db, supplierIds, voided), groupBy(voided, ({ iban }) => iban)];
  function seqsOf(supplierId: string) {
    const found = [...voidedOf(supplierId), ...(paidTo.get(accounts.get(supplierId)?.iban ?? '') ?? [])];
    return [...new Set(found.map(({ requestSeq }) => requestSeq))];
  }
  const requests = await loadApproved(db, caller, 'seq', [...new Set(supplierIds)].flatMap(seqsOf));
  const bySeq = new Map(requests.map(({ seq, purchase }) => [seq, paidAndVoided(purchase)]));
  return (supplierId: string) => seqsOf(supplierId).flatMap((seq) => bySeq.get(seq) ?? []);
}

/** What each supplier has been paid beyond its invoices, request by request. */
export async function refundsDue(db: Database, supplierIds: readonly string[]) {
  const overpaid = await db.query
    .selectFrom('balanceSpells')
    .crossJoin('requests')
    .whereRef('seq', '=', 'requestSeq')
    .select(['id', 'number', 'unpaid', 'totalCurrency as currency', 'selectedSupplierId as supplierId'])
    .where(sql<boolean>`until is null and unpaid < 0`)
    .execute();
  const overpaidTo = await withTwins(db, supplierIds, overpaid);
  return (supplierId: string): ProposedTransfer['refundsDue'] =>
    overpaidTo(supplierId).map(({ id, number, unpaid, currency }) => ({
      request: { id, number },
      amount: toAmount({ minor: -unpaid, currency }),
    }));
}

/** What the suppliers' own documents ask to be quoted, by the id of the invoice that was recorded from each. */
export async function paymentReferences(db: Database, seqs: number[]): Promise<Map<string, string | null>> {
  if (seqs.length === 0) return new Map();
  const rows = await db.query
    .selectFrom('incomingEntries')
    .innerJoin('incomingInvoices', 'id', 'incomingId')
    .select(['invoiceId', 'reading'])
    .where('requestSeq', 'in', seqs)
    .execute();
  const referenceIn = (reading: string) => (JSON.parse(reading) as { read: ReadInvoice }).read.paymentReference;
  return new Map(rows.map(({ invoiceId, reading }) => [invoiceId, referenceIn(reading)]));
}

const paidTransferTo = prepared((query, supplierId: Given<string>, iban: Given<string>) =>
  query
    .selectFrom('bankTransfers')
    .select('fileId')
    .where((eb) => eb.and({ supplierId, iban, status: 'paid' }))
    .limit(1),
);

export async function isNewAccount(db: Database, supplierId: string, iban: string): Promise<boolean> {
  return (await paidTransferTo(db, supplierId, iban)).length === 0;
}
