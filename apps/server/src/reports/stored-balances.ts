import { balanceSpells, payableOf, uninvoicedRest, unpaidInvoices, type Day } from '@countersign/core';
import type { Database } from '../platform/database/database';
import { bit } from '../platform/database/tables';
import type { Saved } from '../requests/saved';

/** Keeps what the month-end reports and Open invoices read. `settledOn` is the day on which the Finance stage ended. */
export async function storeBalances(
  db: Database,
  { seq, purchase }: Pick<Saved, 'seq' | 'purchase'>,
  settledOn: Day | null,
): Promise<void> {
  const spells = balanceSpells(purchase, settledOn).map((spell) => ({ ...spell, requestSeq: seq }));
  await db.query.deleteFrom('balanceSpells').where('requestSeq', '=', seq).execute();
  if (spells.length > 0) await db.query.insertInto('balanceSpells').values(spells).execute();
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
