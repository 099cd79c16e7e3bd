import type { Day } from '../calendar';
import type { Booking } from './bookings';
import type { KnownTransfer } from './identify-transfers';

export interface Debit {
  booking: Booking;
  /** It names only the transfer's file. */
  asBatch: boolean;
}

/** On one day, a statement may show both a file's sum and its transfers. */
const isSameDebit = (one: Debit, other: Debit) =>
  one.booking.batch.position === other.booking.batch.position ||
  (one.booking.bookedOn === other.booking.bookedOn && one.asBatch !== other.asBatch);

/**
 * The day of each time that statements show a transfer leaving the account, earliest first, with the one that is known
 * from an earlier reading. `othersAwaited` says that its file has other transfers that the bank has yet to pay, which a
 * debit that names only the file may be instead.
 */
export function debitDays({ debitedOn }: KnownTransfer, debits: readonly Debit[], othersAwaited: boolean): Day[] {
  const distinct: Debit[] = [];
  for (const debit of debits)
    if (debit.booking.onStatement && !distinct.some((each) => isSameDebit(each, debit))) distinct.push(debit);
  const days = distinct.map(({ booking }) => booking.bookedOn);
  const isCertain = !othersAwaited || distinct.some(({ asBatch }) => !asBatch);
  if (debitedOn !== null && isCertain && !days.includes(debitedOn)) days.push(debitedOn);
  return days.sort();
}
