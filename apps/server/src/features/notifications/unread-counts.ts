import { sql, type Insertable, type OnConflictBuilder } from 'kysely';
import { announce } from '../../company/announcements';
import type { Database } from '../../platform/database/database';
import type { Dialect } from '../../platform/database/dialects/dialect';
import { insertInto, prepared, type Given } from '../../platform/database/prepared';
import { only } from '../../platform/database/rows';
import type { Row, Tables } from '../../platform/database/tables';
import { found } from '../../platform/http/refused';

const unreadCountOf = prepared((query, userId: Given<string>) =>
  query
    .selectFrom('inboxes')
    .select([
      sql<number>`coalesce(sum(unread), 0)`.as('unread'),
      sql<number>`coalesce(max("readUpTo"), 0)`.as('readUpTo'),
    ])
    .where('userId', '=', userId),
);

export async function readUnreadCount(db: Database, userId: string) {
  return only(await unreadCountOf(db, userId));
}

export async function countUnread(db: Database, userId: string): Promise<number> {
  return (await readUnreadCount(db, userId)).unread;
}

const adding = (conflict: OnConflictBuilder<Tables, 'inboxes'>) =>
  conflict.columns(['userId', 'shard']).doUpdateSet({ unread: sql`inboxes.unread + excluded.unread` });

const addUnread = prepared(
  (query, ownShard: Given<Dialect['shards']['own']>, counts: Given<Pick<Row<'inboxes'>, 'userId' | 'unread'>[]>) =>
    query
      .insertInto('inboxes')
      .values(counts.map((count) => ({ ...count, shard: ownShard(), readUpTo: 0 })))
      .onConflict(adding),
);
const insertNotifications = insertInto('notifications');

/**
 * A count is raised first, which locks its shard, so `lockCount` waits for every notification that has a `seq` already.
 * The shards are locked in the order of their people's ids, so writes cannot deadlock.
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
    db.dialect.shards.own,
    Array.from(counts, ([userId, unread]) => ({ userId, unread })),
  );
  await insertNotifications(db, ...notifications);
}

/** Waits for the writes that are changing a person's count, and keeps others out. */
async function lockCount(db: Database, userId: string): Promise<void> {
  const shards = Array.from({ length: db.dialect.shards.count }, (_, shard) => ({
    userId,
    shard,
    unread: 0,
    readUpTo: 0,
  }));
  await db.query.insertInto('inboxes').values(shards).onConflict(adding).execute();
}

export function markRead(db: Database, userId: string, id: string): Promise<void> {
  return db.write(async () => {
    const own = db.query.selectFrom('notifications').select('seq').where('userId', '=', userId);
    const { seq } = found(await own.where('id', '=', id).executeTakeFirst());
    const opening = db.query.updateTable('notifications').set({ read: 1 }).where('seq', '=', seq).where('read', '=', 0);
    if (!(await opening.returning('seq').executeTakeFirst())) return;
    await db.query
      .insertInto('inboxes')
      .values({ userId, shard: 0, unread: -1, readUpTo: 0 })
      .onConflict((conflict) => adding(conflict).where('inboxes.readUpTo', '<', seq))
      .execute();
    announce(db, { type: 'notifications', userId });
  });
}

export function markAllRead(db: Database, userId: string): Promise<void> {
  return db.write(async () => {
    await lockCount(db, userId);
    const newest = sql<number>`(select coalesce(max(seq), 0) from notifications where "userId" = ${userId})`;
    await db.query.updateTable('inboxes').set({ unread: 0, readUpTo: newest }).where('userId', '=', userId).execute();
    announce(db, { type: 'notifications', userId });
  });
}

const ofInbox = (value: string, userIdColumn: string) =>
  sql<number>`(select coalesce(${sql.raw(value)}, 0) from inboxes as shards where shards."userId" = ${sql.ref(userIdColumn)})`;

const countedAfresh = (userIdColumn: string) => sql<number>`(select count(*) from notifications
  where notifications."userId" = ${sql.ref(userIdColumn)} and read = 0 and seq > ${ofInbox('max("readUpTo")', userIdColumn)})`;

export function peopleWithWrongUnreadCount(db: Database) {
  return db.query
    .selectFrom('users')
    .select(['id', 'name', 'email'])
    .where(ofInbox('sum(unread)', 'users.id'), '<>', countedAfresh('users.id'))
    .orderBy('id')
    .execute();
}

export async function recountUnread(db: Database, userId: string): Promise<void> {
  // With the lock, a notification which is read meanwhile is taken off only once.
  await lockCount(db, userId);
  const unread = sql<number>`case when shard = 0 then ${countedAfresh('inboxes.userId')} else 0 end`;
  await db.query.updateTable('inboxes').set({ unread }).where('userId', '=', userId).execute();
}
