import { sql } from 'kysely';
import type { Database } from '../apps/server/src/platform/database/database';

/** For notifications that were written straight to the database. It acts as if each person had marked the older ones all read. */
export async function resetUnreadCounts(db: Database): Promise<void> {
  await db.query.deleteFrom('inboxes').execute();
  await sql`insert into inboxes ("userId", shard, unread, "readUpTo")
    select "userId", 0, count(*) - sum(read), coalesce(min(case when read = 0 then seq end) - 1, max(seq))
    from notifications group by "userId"`.execute(db.query);
}
