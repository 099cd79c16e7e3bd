import { acceptedAmong, daysToSearch, suggestMatches, type Booking, type Match } from '@countersign/core';
import type { Database } from '../../platform/database/database';
import { queryJobs } from '../../platform/workers/jobs';
import { invoicesToMatch, knownTransfers, paymentsToMatch, withInvoices } from './look-up';

interface Input {
  bookings: Booking[];
  /** The transfers that the statement's other bookings have already proved. */
  debitedIds: string[];
}

/** Bookings are given by their places in the input, since they are copied between threads. */
interface FoundMatches {
  recorded: number[];
  suggested: (Omit<Match, 'booking'> & { index: number })[];
}

export const { findMatches } = queryJobs({
  async findMatches(db: Database, { bookings, debitedIds }: Input): Promise<FoundMatches> {
    const days = daysToSearch(bookings);
    if (!days) return { recorded: [], suggested: [] };
    const { accepted, records } = await db.snapshot(async () => {
      const rows = await db.query
        .selectFrom('acceptedBookings')
        .selectAll()
        .where((eb) => eb.between('bookedOn', days.from, days.to))
        .execute();
      const transfers = await knownTransfers(db, [], days);
      return {
        accepted: acceptedAmong(bookings, rows),
        records: {
          transfers: await withInvoices(db, transfers),
          payments: await paymentsToMatch(db, days, new Set(rows.flatMap(({ paymentIds }) => paymentIds.split(' ')))),
          invoices: await invoicesToMatch(db),
        },
      };
    });

    const matches = new Map(
      suggestMatches(
        bookings.filter((booking) => !accepted.has(booking)),
        records,
        new Set(debitedIds),
      ).map(({ booking, ...match }) => [booking, match]),
    );
    const found: FoundMatches = { recorded: [], suggested: [] };
    for (const [index, booking] of bookings.entries()) {
      const match = matches.get(booking);
      if (accepted.has(booking) || match?.parts.every(({ candidate }) => candidate.recorded))
        found.recorded.push(index);
      else if (match) found.suggested.push({ ...match, index });
    }
    return found;
  },
});
