import type { Coding, CodingRow } from '../model/coding';
import type { Invoice } from '../model/purchase';

type Coded = Pick<Invoice, 'amount' | 'recoverableTax' | 'recordedAt' | 'codings'>;

/**
 * Every coding that an invoice has had, and always at least one. The first is as it was recorded, and each later one
 * is a correction. None ever changes, so a ledger that has booked number n reverses that and books number n + 1.
 * An invoice that was recorded without rows has a single row, on the default expense account and without a tax code.
 */
export function codingsOf({ amount, recoverableTax, recordedAt, codings }: Coded): readonly Coding[] {
  if (codings.length > 0) return codings;
  const row = { ledgerAccountId: null, taxCodeId: null, amount, tax: recoverableTax ?? { ...amount, minor: 0 } };
  return [{ rows: [row], codedAt: recordedAt, correctedOn: null }];
}

/** The rows that an invoice, a credit note or a discount has now. */
export const codingRowsOf = (invoice: Coded): readonly CodingRow[] => codingsOf(invoice).at(-1)?.rows ?? [];
