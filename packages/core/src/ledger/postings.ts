import type { Day } from '../calendar';
import { codingsOf } from '../coding/invoice-coding';
import type { Invoice, Payment } from '../model/finance-records';
import { countsOn } from './closed-period';

export type LedgerInvoice = Pick<
  Invoice,
  | 'id'
  | 'number'
  | 'amount'
  | 'recoverableTax'
  | 'issuedOn'
  | 'dueDate'
  | 'paymentId'
  | 'codings'
  | 'recordedAt'
  | 'voidedAt'
>;
export type LedgerPayment = Pick<
  Payment,
  'id' | 'amount' | 'paidOn' | 'reference' | 'invoiceIds' | 'recordedAt' | 'voidedAt'
>;
export type MoneyEntry = LedgerInvoice | LedgerPayment;

/**
 * An invoice or a payment that an export or a closing has counted on a day, or the reversal of one. It never changes.
 * An entry that has no posting is in no export and in no closed month, so it can still be voided without a trace.
 */
export interface Posting {
  entryId: string;
  /** Which of an invoice's codings it is for, from 0. */
  coding: number;
  reversal: boolean;
  postedOn: Day;
}

export const isInvoice = (entry: MoneyEntry): entry is LedgerInvoice => 'issuedOn' in entry;

export const ownDayOf = (entry: MoneyEntry) => (isInvoice(entry) ? entry.issuedOn : entry.paidOn);

/** What must be posted for the ledger to agree with an entry as it is now. `posted` is its purchase's, oldest first. */
export function missingPostings(entry: MoneyEntry, posted: readonly Posting[], closedThrough: Day | null): Posting[] {
  const { id: entryId } = entry;
  const last = posted.findLast((each) => each.entryId === entryId);
  const inLedger = last && !last.reversal ? last.coding : undefined;
  const latest = isInvoice(entry) ? codingsOf(entry).length - 1 : 0;
  const wanted = entry.voidedAt === null ? latest : undefined;
  if (inLedger === wanted) return [];

  const postedOn = countsOn(last?.postedOn ?? ownDayOf(entry), closedThrough);
  return [
    ...(inLedger === undefined ? [] : [{ entryId, coding: inLedger, reversal: true, postedOn }]),
    ...(wanted === undefined ? [] : [{ entryId, coding: wanted, reversal: false, postedOn }]),
  ];
}

/**
 * The day on which an entry's amount counts, and the day on which a void takes it out again. A voided entry has days
 * only if a closed month counted it.
 */
export function daysCounted(entry: MoneyEntry, posted: readonly Posting[], closedThrough: Day | null) {
  const all = [
    ...posted.filter(({ entryId }) => entryId === entry.id),
    ...missingPostings(entry, posted, closedThrough),
  ];
  const [first, last] = [all[0], all.at(-1)];
  if (!first || !last?.reversal) return first ? [{ countsOn: first.postedOn, reversal: false }] : [];
  if (first.postedOn === last.postedOn) return [];
  return [first, last].map(({ postedOn, reversal }) => ({ countsOn: postedOn, reversal }));
}
