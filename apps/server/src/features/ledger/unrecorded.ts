import { dayIn, type Day, type ReadInvoice, type Unrecorded } from '@countersign/core';
import type { Database } from '../../platform/database/database';

/** What would come too late for its month if a day were closed now. */
export async function findUnrecorded({ query }: Database, timeZone: string, through: Day): Promise<Unrecorded> {
  const incoming = await query
    .selectFrom('incomingInvoices')
    .select(['reading', 'addedAt'])
    .where('status', '=', 'open')
    .execute();
  const bankFiles = await query
    .selectFrom('bankFiles')
    .select('id')
    .where('status', '=', 'open')
    .where('executeOn', '<=', through)
    .execute();
  // No date is read from a scan, but it cannot be later than the day on which it came.
  const days = incoming.map(
    ({ reading, addedAt }) => (JSON.parse(reading) as { read: ReadInvoice }).read.issuedOn ?? dayIn(timeZone, addedAt),
  );
  return { incomingInvoices: days.filter((day) => day <= through).length, bankFiles: bankFiles.length };
}
