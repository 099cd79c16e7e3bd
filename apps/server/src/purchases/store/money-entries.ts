import type { LedgerInvoice, LedgerPayment, Posting } from '@countersign/core';
import type { Database } from '../../platform/database/database';
import { readPartsOfMany } from './read-parts';
import { toCodings, toIds } from './to-purchase';

export interface MoneyEntries {
  invoices: LedgerInvoice[];
  payments: LedgerPayment[];
  /** In the order of their positions. */
  posted: Posting[];
}

/** Reads the invoices, payments and postings of a few hundred requests, without the rest of their records. */
export async function readMoneyEntries(db: Database, seqs: number[]) {
  const invoicesOf = await readPartsOfMany(db, 'invoices', seqs);
  const paymentsOf = await readPartsOfMany(db, 'payments', seqs);
  const postingsOf = await readPartsOfMany(db, 'postings', seqs);
  return ({ seq, currency }: { seq: number; currency: string }): MoneyEntries => ({
    invoices: invoicesOf(seq).map(({ amount, recoverableTax, codings, ...invoice }) => ({
      ...invoice,
      amount: { minor: amount, currency },
      recoverableTax: recoverableTax === null ? null : { minor: recoverableTax, currency },
      codings: toCodings(codings),
    })),
    payments: paymentsOf(seq).map(({ amount, invoiceIds, ...payment }) => ({
      ...payment,
      amount: { minor: amount, currency },
      invoiceIds: toIds(invoiceIds),
    })),
    posted: postingsOf(seq).map((posting) => ({ ...posting, reversal: posting.reversal === 1 })),
  });
}
