import { groupBy } from '../collections';
import type { Booking } from './bookings';

const MARKS = ['iban', 'endToEndId', 'bankReference', 'name', 'text'] as const;

/** What is kept of a booking that finance has accepted, to know it again. */
export interface BookingMarks extends Pick<
  Booking,
  'source' | 'account' | 'direction' | 'bookedOn' | (typeof MARKS)[number]
> {
  amount: number;
  currency: string;
}

export function marksOf(booking: Booking): BookingMarks {
  const { source, account, direction, bookedOn, iban, endToEndId, bankReference, name, text } = booking;
  const { minor: amount, currency } = booking.amount;
  return { source, account, direction, bookedOn, amount, currency, iban, endToEndId, bankReference, name, text };
}

const keyOf = ({ account, direction, bookedOn, amount, currency }: BookingMarks) =>
  [account, direction, bookedOn, amount, currency].join(' ');

/** Above 0 if they are the same money. A statement and a notification may word that differently. */
function likeness(one: BookingMarks, other: BookingMarks): number {
  if (MARKS.every((mark) => one[mark] === other[mark])) return MARKS.length + 1;
  const stated = MARKS.filter((mark) => one[mark] && other[mark]);
  const differing = stated.filter((mark) => one[mark] !== other[mark]);
  const isBinding = (mark: string) => one.source === other.source || mark === 'iban' || mark === 'endToEndId';
  return differing.some(isBinding) ? 0 : stated.length - differing.length;
}

/** The bookings that were accepted earlier. Two debits can be identical, so each accepted one matches only one booking. */
export function acceptedAmong(bookings: readonly Booking[], accepted: readonly BookingMarks[]): Set<Booking> {
  const byKey = groupBy(accepted, keyOf);
  const pairs = bookings.flatMap((booking) => {
    const own = marksOf(booking);
    return (byKey.get(keyOf(own)) ?? []).map((marks) => ({ booking, marks, score: likeness(own, marks) }));
  });
  const [found, used] = [new Set<Booking>(), new Set<BookingMarks>()];
  for (const { booking, marks, score } of pairs.sort((one, other) => other.score - one.score)) {
    if (score === 0 || found.has(booking) || used.has(marks)) continue;
    found.add(booking);
    used.add(marks);
  }
  return found;
}
