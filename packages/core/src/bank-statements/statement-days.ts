import { addDays, type Day } from '../calendar';
import type { Booking } from './bookings';
import { DAYS_APART } from './candidates';
import { RETURNS_WITHIN_DAYS } from './identify-transfers';

/** The days to search for payments that these bookings may match or undo. */
export function daysToSearch(bookings: readonly Booking[]): { from: Day; to: Day } | undefined {
  const days = bookings.map(({ bookedOn }) => bookedOn).sort();
  const [first, last] = [days[0], days.at(-1)];
  return first && last ? { from: addDays(first, -RETURNS_WITHIN_DAYS), to: addDays(last, DAYS_APART) } : undefined;
}

/** Banks book a weekend's payments on the Monday, which may not have come yet. */
export const paymentDay = (bookedOn: Day, today: Day): Day => (bookedOn < today ? bookedOn : today);
