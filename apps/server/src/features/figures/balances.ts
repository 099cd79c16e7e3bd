import { balancePeriods, payableOf, uninvoicedRest, unpaidInvoices, type Day } from '@countersign/core';
import type { Database } from '../../platform/database/database';
import { bit } from '../../platform/database/tables';
import type { SavedChange } from '../../purchases/services';

/** Keeps what the month-end reports and Open invoices read. `settledOn` is the day on which the Finance stage ended. */
export async function storeBalances(
  db: Database,
  { seq, purchase }: Pick<SavedChange, 'seq' | 'purchase'>,
  settledOn: Day | null,
): Promise<void> {
  const periods = balancePeriods(purchase, settledOn).map((period) => ({ ...period, requestSeq: seq }));
  await db.query.deleteFrom('balanceSpells').where('requestSeq', '=', seq).execute();
  if (periods.length > 0) await db.query.insertInto('balanceSpells').values(periods).execute();
  if (purchase.invoices.length === 0) return;

  const { amount, excesses } = payableOf(purchase);
  const ofRequest = {
    requestSeq: seq,
    payable: amount.minor,
    overrun: bit(excesses.some(({ kind }) => kind === 'overrun')),
    uninvoiced: uninvoicedRest(purchase).minor,
  };
  const open = unpaidInvoices(purchase).map(({ invoice, outstanding }) => ({
    ...ofRequest,
    position: purchase.invoices.indexOf(invoice),
    outstanding: outstanding.minor,
  }));
  await db.query.deleteFrom('openInvoices').where('requestSeq', '=', seq).execute();
  if (open.length > 0) await db.query.insertInto('openInvoices').values(open).execute();
}
