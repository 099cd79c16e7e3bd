import type { Coding, CodingLists, CodingRow, LedgerAccount } from '../model/coding';
import type { Invoice } from '../model/finance-records';
import type { TimelineEntry } from '../model/timeline';
import { toDecimal } from '../money/money';
import type { CodingRowView } from './schemas';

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

/** The rows that these invoices have now, for a timeline entry. */
export function sealedCodings(invoices: readonly Invoice[]): Pick<TimelineEntry, 'codings'> {
  const codings = invoices
    .filter((invoice) => invoice.codings.length > 0)
    .map((invoice) => ({
      invoiceId: invoice.id,
      rows: codingRowsOf(invoice).map((row) => ({ ...row, amount: toDecimal(row.amount), tax: toDecimal(row.tax) })),
    }));
  return codings.length > 0 ? { codings } : {};
}

function coded(list: ReadonlyMap<string, LedgerAccount>, id: string | null): CodingRowView['ledgerAccount'] {
  const found = id === null ? undefined : list.get(id);
  return found ? { id: found.id, code: found.code, name: found.name } : null;
}

export const codingView = (rows: readonly CodingRow[], lists: CodingLists): CodingRowView[] =>
  rows.map((row) => ({
    ledgerAccount: coded(lists.ledgerAccounts, row.ledgerAccountId),
    taxCode: coded(lists.taxCodes, row.taxCodeId),
    amount: toDecimal(row.amount),
    tax: toDecimal(row.tax),
  }));
