import { checkDailyUploads, DAY, HOUR } from '@countersign/core';
import { sql } from 'kysely';
import type { Caller } from '../../company/caller';
import type { Database } from '../../platform/database/database';
import { prepared, type Given } from '../../platform/database/prepared';
import { only } from '../../platform/database/rows';
import { enforce } from '../../platform/http/refused';

const bytesUploaded = prepared((query, ownerId: Given<string>, after: Given<number>, before: Given<number>) =>
  query
    .selectFrom('files')
    .select(sql<number>`cast(coalesce(sum("sizeBytes"), 0) as bigint)`.as('bytes'))
    .where('ownerId', '=', ownerId)
    .where('uploadedAt', '>', after)
    .where('uploadedAt', '<', before)
    // The documents that the server attaches to recorded invoices were counted when they came in.
    .where((eb) =>
      eb.not(eb.exists(eb.selectFrom('incomingEntries').select('fileId').whereRef('fileId', '=', 'files.id'))),
    ),
);

/** Counts what is still on disk: a deleted file that is kept as evidence, but not one that was erased. */
export async function checkRoomFor(db: Database, { person, company: { now } }: Caller, sizeBytes: number) {
  // A file that was dated by a clock running far ahead must not count until then.
  const { bytes } = only(await bytesUploaded(db, person.id, now - DAY, now + HOUR));
  return checkDailyUploads(bytes + sizeBytes);
}

/** Refuses an upload before its content is taken. A repeat of one that was saved needs no room, and is let in. */
export async function refuseEarly(db: Database, caller: Caller, leastBytes: number, key = ''): Promise<void> {
  const refusal = await checkRoomFor(db, caller, leastBytes);
  if (!refusal) return;
  const earlier = db.query.selectFrom('idempotencyKeys').select('key').where('userId', '=', caller.person.id);
  if (!(await earlier.where('key', '=', key).executeTakeFirst())) enforce(refusal);
}
