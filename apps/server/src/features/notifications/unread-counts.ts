import { sql, type Insertable } from 'kysely';
import { announce } from '../../company/announcements';
import type { Database } from '../../platform/database/database';
import { insertInto, prepared, type Given } from '../../platform/database/prepared';
import type { Row, Tables } from '../../platform/database/tables';
import { found } from '../../platform/http/refused';

const unreadCountOf = prepared((query, userId: Given<string>) =>
  query.selectFrom('inboxes').select(['unread', 'readUpTo']).where('userId', '=', userId),
);

export async function readUnreadCount(db: Database, userId: string) {
  return (await unreadCountOf(db, userId))[0] ?? { unread: 0, readUpTo: 0 };
}

export async function countUnread(db: Database, userId: string): Promise<number> {
  return (await readUnreadCount(db, userId)).unread;
}

const addUnread = prepared((query, inboxes: Given<Row<'inboxes'>[]>) =>
  query
    .insertInto('inboxes')
    .values(inboxes)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ unread: sql`inboxes.unread + excluded.unread` })),
);
const insertNotifications = insertInto('notifications');

/**
 * Counting locks the inbox, so a person's notifications are numbered in the order in which they commit, and `readUpTo`
 * passes none that is still to come. Inboxes are locked in order, so that two writes never wait for each other.
 */
export async function storeNotifications(
  db: Database,
  notifications: Insertable<Tables['notifications']>[],
): Promise<void> {
  const counts = new Map<string, number>();
  for (const userId of notifications.map((each) => each.userId).sort())
    counts.set(userId, (counts.get(userId) ?? 0) + 1);
  await addUnread(
    db,
    Array.from(counts, ([userId, unread]) => ({ userId, unread, readUpTo: 0 })),
  );
  await insertNotifications(db, ...notifications);
}

export function markRead(db: Database, userId: string, id: string): Promise<void> {
  return db.write(async () => {
    const own = db.query.selectFrom('notifications').select('seq').where('userId', '=', userId);
    const { seq } = found(await own.where('id', '=', id).executeTakeFirst());
    const opening = db.query.updateTable('notifications').set({ read: 1 }).where('seq', '=', seq).where('read', '=', 0);
    if (!(await opening.returning('seq').executeTakeFirst())) return;
    await db.query
      .updateTable('inboxes')
      .set({ unread: sql`unread - 1` })
      .where('userId', '=', userId)
      .where('readUpTo', '<', seq)
      .execute();
    announce(db, { type: 'notifications', userId });
  });
}

export function markAllRead(db: Database, userId: string): Promise<void> {
  return db.write(async () => {
    const inbox = db.query.updateTable('inboxes').where('userId', '=', userId);
    const newest = sql<number>`(select coalesce(max(seq), 0) from notifications where "userId" = ${userId})`;
    // The first takes the inbox's lock, so that the second sees every notification that was counted.
    if (!(await inbox.set({ unread: 0 }).returning('userId').executeTakeFirst())) return;
    await inbox.set({ readUpTo: newest }).execute();
    announce(db, { type: 'notifications', userId });
  });
}
