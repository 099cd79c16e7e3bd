import type { MailChoice } from '@countersign/core';
import type { Database } from '../../platform/database/database';
import { prepared, type Given } from '../../platform/database/prepared';

export async function lastNotificationSeq(db: Database): Promise<number> {
  const last = await db.query.selectFrom('notifications').select('seq').orderBy('seq', 'desc').limit(1).execute();
  return last[0]?.seq ?? 0;
}

const dailyReaders = prepared((query, userIds: Given<string[]>) =>
  query.selectFrom('dailyReaders').select('userId').where('userId', 'in', userIds),
);

export async function dailyReadersAmong(db: Database, userIds: string[]): Promise<Set<string>> {
  if (userIds.length === 0) return new Set();
  return new Set((await dailyReaders(db, userIds)).map(({ userId }) => userId));
}

export async function mailChoiceOf(db: Database, userId: string): Promise<MailChoice> {
  return { timing: (await dailyReadersAmong(db, [userId])).has(userId) ? 'daily' : 'at_once' };
}

export function chooseMail(db: Database, userId: string, choice: MailChoice): Promise<MailChoice> {
  return db.write(async () => {
    if (choice.timing === 'at_once') await db.query.deleteFrom('dailyReaders').where('userId', '=', userId).execute();
    else
      await db.query
        .insertInto('dailyReaders')
        .values({ userId })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    return choice;
  });
}
