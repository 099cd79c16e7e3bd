import { toTimestamp, type Notification, type NotificationQuery, type Page } from '@countersign/core';
import { sql } from 'kysely';
import type { Database } from '../platform/database/database';
import { readCursor, sequence, toPage } from '../platform/http/paging';
import { found } from '../platform/http/refused';
import { announce } from './announcements';

// Written out, because a bound value would not match the index of unread rows.
const isUnread = sql<boolean>`read = 0`;

export async function listNotifications(
  db: Database,
  userId: string,
  query: NotificationQuery,
): Promise<Page<Notification>> {
  const rows = await db.query
    .selectFrom('notifications')
    .selectAll()
    .where('userId', '=', userId)
    .where('seq', '<', readCursor(query, sequence) ?? Number.MAX_SAFE_INTEGER)
    .$if(query.unread === true, (all) => all.where(isUnread))
    .orderBy('seq', 'desc')
    .limit(query.limit + 1)
    .execute();
  return toPage(
    rows,
    query,
    ({ seq }) => seq,
    (row) => ({ ...row, read: row.read === 1, createdAt: toTimestamp(row.createdAt) }),
  );
}

export async function countUnread(db: Database, userId: string): Promise<number> {
  const { unread } = await db.query
    .selectFrom('notifications')
    .select((eb) => eb.fn.countAll<number>().as('unread'))
    .where('userId', '=', userId)
    .where(isUnread)
    .executeTakeFirstOrThrow();
  return unread;
}

const markingRead = (db: Database, userId: string) =>
  db.query.updateTable('notifications').set({ read: 1 }).where('userId', '=', userId);

export async function markRead(db: Database, userId: string, id: string): Promise<void> {
  found(await db.write(() => markingRead(db, userId).where('id', '=', id).returning('id').executeTakeFirst()));
  announce(db, { type: 'notifications', userId });
}

export async function markAllRead(db: Database, userId: string): Promise<void> {
  await db.write(() => markingRead(db, userId).where(isUnread).execute());
  announce(db, { type: 'notifications', userId });
}
