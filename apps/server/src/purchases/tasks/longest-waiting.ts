import type { Instant } from '@countersign/core';
import { sql } from 'kysely';
import type { Caller } from '../../company/caller';
import type { Database } from '../../platform/database/database';
import { prepared, type Given } from '../../platform/database/prepared';
import { canBeDoneFrom, workQueuesOf, type WorkQueue } from './work-queues';

interface Wait {
  requestSeq: number;
  since: Instant;
}

/** The index has each queue's counted and uncounted tasks apart, both oldest first. This takes the first of each. */
const oldestTask = prepared((_, workQueues: Given<WorkQueue[]>, skippedIds: Given<string[]>) => {
  const isWanted =
    skippedIds.length > 0
      ? sql`"requestSeq" not in (select seq from requests where id in (${sql.join(skippedIds)}))`
      : sql`true`;
  const firsts = workQueues.flatMap((workQueue) =>
    workQueue.queues.flatMap((queue) =>
      [0, 1].map(
        (tallied) => sql`select * from (select "requestSeq", since from tasks
          where queue = ${queue} and tallied = ${sql.lit(tallied)} and ${canBeDoneFrom(workQueue)} and ${isWanted}
          order by since, "requestSeq" limit 1) as oldest`,
      ),
    ),
  );
  return sql<Wait>`${sql.join(firsts, sql` union all `)} order by since, "requestSeq" limit 1`;
});

export async function longestWaiting(
  db: Database,
  caller: Caller,
  skippedIds: string[] = [],
): Promise<Wait | undefined> {
  return (await oldestTask(db, workQueuesOf(caller), skippedIds))[0];
}
