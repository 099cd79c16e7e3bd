import type { UnmailedNotification } from '@countersign/core';
import { sql } from 'kysely';
import type { Caller } from '../../company/caller';
import type { Database } from '../../platform/database/database';
import { isVisibleTo } from '../../purchases/listing/visibility-sql';
import { tasksWaitingFor } from '../../purchases/tasks/work-queues';
import { fromStoredWording } from '../notifications/stored-wording';

/** The reader's notifications after one `seq` and up to another, newest first. */
export async function unmailedNotifications(
  db: Database,
  reader: Caller,
  after: number,
  upTo: number,
): Promise<UnmailedNotification[]> {
  const waiting = tasksWaitingFor(db, reader)
    .select('requestSeq')
    .where(sql<boolean>`"requestSeq" = requests.seq and tasks.stage = notifications.topic`);
  const rows = await db.query
    .selectFrom('notifications')
    .crossJoin('requests')
    .whereRef('requests.id', '=', 'requestId')
    .select(['requestId', 'kind', 'topic', 'notifications.title', 'body', 'isPlainText'])
    .select((eb) => eb.exists(waiting).as('stillWaits'))
    .where('userId', '=', reader.person.id)
    .where('notifications.seq', '>', after)
    .where('notifications.seq', '<=', upTo)
    .where(isVisibleTo(reader))
    .orderBy('notifications.seq', 'desc')
    .execute();
  return rows.map((row) => ({
    ...row,
    ...fromStoredWording(row),
    person: reader.person,
    stillWaits: Boolean(row.stillWaits),
  }));
}
