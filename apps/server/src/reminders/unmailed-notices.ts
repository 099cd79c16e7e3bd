import type { UnmailedNotice } from '@countersign/core';
import { sql } from 'kysely';
import type { Database } from '../platform/database/database';
import { isVisibleTo } from '../requests/visible';
import { tasksWaitingFor } from '../requests/waiting';
import type { Caller } from '../sign-in/caller';

/** The reader's notifications after one `seq` and up to another, newest first. */
export async function unmailedNotices(
  db: Database,
  reader: Caller,
  after: number,
  upTo: number,
): Promise<UnmailedNotice[]> {
  const waiting = tasksWaitingFor(db, reader)
    .select('requestSeq')
    .where(sql<boolean>`"requestSeq" = requests.seq and tasks.stage = notifications.topic`);
  const rows = await db.query
    .selectFrom('notifications')
    .crossJoin('requests')
    .whereRef('requests.id', '=', 'requestId')
    .select((eb) => ['requestId', 'kind', 'topic', 'notifications.title', 'body', eb.exists(waiting).as('stillWaits')])
    .where('userId', '=', reader.person.id)
    .where('notifications.seq', '>', after)
    .where('notifications.seq', '<=', upTo)
    .where(isVisibleTo(reader))
    .orderBy('notifications.seq', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, person: reader.person, stillWaits: Boolean(row.stillWaits) }));
}
