import type { Booking } from './bookings';
import type { Direction } from './statements';

/** What is kept of a booking that finance has accepted, to know it again. */
export interface BookingMarks extends Pick<Booking, 'source' | 'account' | 'bookedOn' | 'iban' | 'bankReference' | 'text'> {
  direction: Direction;
  amount: number;
  currency: string;
  endToEndId: string | null;
}

export function marksOf(booking: Booking): BookingMarks {
  const { source, account, direction, bookedOn, iban, bankReference, text, amount, endToEndIds } = booking;
  const endToEndId = endToEndIds[0] ?? null;
  return { source, account, direction, bookedOn, amount: amount.minor, currency: amount.currency, iban, bankReference, endToEndId, text };
}

const keyOf = ({ account, direction, bookedOn, amount, currency }: BookingMarks) =>
  [account, direction, bookedOn, amount, currency].join(' ');

/** How many marks agree, or -1 if one differs. A statement and a notification may word the same money differently. */
function likeness(one: BookingMarks, other: BookingMarks): number {
  const names = ['iban', 'endToEndId', 'bankReference', 'text'] as const;
  const stated = names.filter((name) => one[name] && other[name]);
  const differing = stated.filter((name) => one[name] !== other[name]);
  const binding = one.source === other.source ? names : names.slice(0, 2);
  return differing.some((name) => binding.includes(name)) ? -1 : stated.length - differing.length;
}

/** The bookings that were accepted earlier. Two debits may be alike in all, so each accepted one stands for one booking. */
export function acceptedAmong(bookings: readonly Booking[], accepted: readonly BookingMarks[]): Set<Booking> {
  const byKey = new Map<string, BookingMarks[]>();
  for (const marks of accepted) if (!byKey.get(keyOf(marks))?.push(marks)) byKey.set(keyOf(marks), [marks]);
  const pairs = bookings.flatMap((booking) => {
    const own = marksOf(booking);
    return (byKey.get(keyOf(own)) ?? []).map((marks) => ({ booking, marks, score: likeness(own, marks) }));
  });
  const [found, used] = [new Set<Booking>(), new Set<BookingMarks>()];
  for (const { booking, marks, score } of pairs.sort((one, other) => other.score - one.score)) {
    if (score < 0 || found.has(booking) || used.has(marks)) continue;
    found.add(booking);
    used.add(marks);
  }
  return found;
}
