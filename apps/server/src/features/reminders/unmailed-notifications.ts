import type { UnmailedNotification } from '@countersign/core';
import { sql } from 'kysely';
import type { Caller } from '../../company/caller';
import type { Database } from '../../platform/database/database';
import { isVisibleTo } from '../../purchases/listing/visibility-sql';
import { tasksWaitingFor } from '../../purchases/tasks/work-queues';
import { fromStoredWording } from '../notifications/stored-wording';

/** The 1 is written out, so that the partial index applies. */
const isUnmailed = (upTo: number) => sql<boolean>`"forDailyMail" = 1 and notifications.seq <= ${upTo}`;

/** Those of the people who have notifications for their daily mail. */
export async function withUnmailed(db: Database, userIds: string[], upTo: number): Promise<Set<string>> {
  const rows = await db.query
    .selectFrom('notifications')
    .select('userId')
    .distinct()
    .where('userId', 'in', userIds)
    .where(isUnmailed(upTo))
    .execute();
  return new Set(rows.map(({ userId }) => userId));
}

/** The notifications that were kept for the reader's daily mail, up to a `seq` and newest first. */
export async function unmailedNotifications(
  db: Database,
  reader: Caller,
  upTo: number,
): Promise<UnmailedNotification[]> {
  const waiting = tasksWaitingFor(db, reader)
    .select('requestSeq')
    .where(sql<boolean>`"requestSeq" = requests.seq`)
    .where(sql<boolean>`coalesce(tasks.action = notifications.action, tasks.stage = notifications.topic)`);
  const rows = await db.query
    .selectFrom('notifications')
    .crossJoin('requests')
    .whereRef('requests.id', '=', 'requestId')
    .select(['requestId', 'kind', 'topic', 'action', 'notifications.title', 'body', 'isPlainText', 'stage', 'status'])
    .select((eb) => eb.exists(waiting).as('stillWaits'))
    .where('userId', '=', reader.person.id)
    .where(isUnmailed(upTo))
    .where(isVisibleTo(reader))
    .orderBy('notifications.seq', 'desc')
    .execute();
  return rows.map(({ stage, status, action, stillWaits, ...row }) => ({
    ...row,
    ...fromStoredWording(row),
    person: reader.person,
    action: action ?? undefined,
    stillWaits: Boolean(stillWaits),
    request: { stage, status },
  }));
}

export async function markMailed(db: Database, userIds: string[], upTo: number): Promise<void> {
  if (userIds.length === 0) return;
  await db.write(() =>
    db.query
      .updateTable('notifications')
      .set({ forDailyMail: 0 })
      .where('userId', 'in', userIds)
      .where(isUnmailed(upTo))
      .execute(),
  );
}
