import { sql } from 'kysely';
import type { Migration } from './tools';

export const dailyNotifications: Migration = async ({ addColumn, addIndex, dropColumn, convert }) => {
  await addColumn('notifications', 'action', 'text?');
  await addColumn('notifications', 'forDailyMail', 'bit', 0);
  await convert((db) =>
    sql`update notifications set "forDailyMail" = 1 where seq in (select seq
      from "dailyReaders" as readers cross join notifications as told
      where told."userId" = readers."userId" and seq > "toldUpTo" and kind <> 'stage_changed')`.execute(db),
  );
  await addIndex('notifications', 'userId, seq where "forDailyMail" = 1');
  await dropColumn('dailyReaders', 'toldUpTo');
};
