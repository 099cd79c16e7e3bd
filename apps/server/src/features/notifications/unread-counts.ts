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

const addUnread = prepared((query, counts: Given<Row<'inboxes'>[]>) =>
  query
    .insertInto('inboxes')
    .values(counts)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ unread: sql`inboxes.unread + excluded.unread` })),
);
const insertNotifications = insertInto('notifications');

/**
 * Raising a person's count locks its row. Their notifications are thus numbered in the order in which they commit, and
 * `readUpTo` skips none that is still to come. The rows are locked in the order of their ids, so writes cannot deadlock.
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
    const count = db.query.updateTable('inboxes').where('userId', '=', userId);
    const newest = sql<number>`(select coalesce(max(seq), 0) from notifications where "userId" = ${userId})`;
    // The first update locks the row, so that the second sees every notification that was counted.
    if (!(await count.set({ unread: 0 }).returning('userId').executeTakeFirst())) return;
    await count.set({ readUpTo: newest }).execute();
    announce(db, { type: 'notifications', userId });
  });
}

const countedAfresh = (userIdColumn: string) => sql<number>`(select count(*) from notifications
  where notifications."userId" = ${sql.ref(userIdColumn)} and read = 0 and seq > coalesce("readUpTo", 0))`;

export function peopleWithWrongUnreadCount(db: Database) {
  return db.query
    .selectFrom('users')
    .leftJoin('inboxes', 'inboxes.userId', 'users.id')
    .select(['id', 'name', 'email'])
    .where(sql<number>`coalesce(unread, 0)`, '<>', countedAfresh('users.id'))
    .orderBy('id')
    .execute();
}

export async function recountUnread(db: Database, userId: string): Promise<void> {
  // This locks the row first, so that a notification which is read meanwhile is taken off only once.
  await addUnread(db, [{ userId, unread: 0, readUpTo: 0 }]);
  const unread = countedAfresh('inboxes.userId');
  await db.query.updateTable('inboxes').set({ unread }).where('userId', '=', userId).execute();
}
