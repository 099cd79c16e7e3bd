import { toTimestamp, WORKING_STAGES, type Home, type Instant, type WorkingStage } from '@countersign/core';
import { sql } from 'kysely';
import type { Caller } from '../../company/caller';
import type { Database } from '../../platform/database/database';
import { prepared, type Given } from '../../platform/database/prepared';
import { canBeDoneFrom, holdsRole, inAnyOf, isAddressedTo, workQueuesOf, type WorkQueue } from './work-queues';

interface StageCount {
  stage: WorkingStage | null;
  requests: number;
  since: Instant | null;
}

const isUncounted: typeof canBeDoneFrom = (workQueue) => sql`tallied = 0 and ${canBeDoneFrom(workQueue)}`;

/** Picks each queue's count, and the counts of the tasks in it that this person may not do. */
const isRelevantCount: typeof canBeDoneFrom = (workQueue) =>
  sql`"excludedId" in ('', ${sql.join(workQueue.representedIds)}) and ${holdsRole(workQueue)}`;

/** Subtracts the tasks that a person may not do. A deputy who may not do one for one colleague may still do it for another. */
const signedCount = (workQueues: Given<WorkQueue[]>) =>
  sql`case when "excludedId" = '' then requests when ${inAnyOf(workQueues, isAddressedTo)} then 0 else -requests end`;

/** Counts the tasks that are in no running count, adds up the running counts, and finds each queue's oldest counted task. */
const countByStage = prepared((_, workQueues: Given<WorkQueue[]>) => {
  const oldest = workQueues.flatMap((workQueue) =>
    workQueue.queues.map(
      (queue) => sql`select null, 0,
        (select since from tasks where queue = ${queue} and tallied = 1 and ${isAddressedTo(workQueue)} order by since limit 1)`,
    ),
  );
  return sql<StageCount>`
    select stage, count(distinct "requestSeq") as requests, min(since) as since
      from tasks where ${inAnyOf(workQueues, isUncounted)} group by stage
    union all select stage, sum(${signedCount(workQueues)}), null
      from "taskTallies" where ${inAnyOf(workQueues, isRelevantCount)} group by stage
    union all ${sql.join(oldest, sql` union all `)}`;
});

const waitingInSeveralStages = prepared((query, workQueues: Given<WorkQueue[]>) =>
  query
    .selectFrom('tasks')
    .select(sql<number>`count(distinct stage)`.as('stages'))
    .where(inAnyOf(workQueues, isUncounted))
    .groupBy('requestSeq')
    .having(sql<boolean>`min(stage) <> max(stage)`),
);

export async function countWaiting(db: Database, caller: Caller): Promise<Omit<Home, 'recent' | 'unread' | 'budget'>> {
  const workQueues = workQueuesOf(caller);
  const waiting = Object.fromEntries(WORKING_STAGES.map((stage) => [stage, 0])) as Home['waiting'];
  let [total, oldest] = [0, caller.company.now];
  for (const { stage, requests, since } of await countByStage(db, workQueues)) {
    if (stage) waiting[stage] += requests;
    total += requests;
    oldest = Math.min(oldest, since ?? oldest);
  }
  // Only after final approval can one request have work in several stages.
  if ([waiting.delivery, waiting.finance, waiting.evaluation].filter(Boolean).length > 1)
    for (const { stages } of await waitingInSeveralStages(db, workQueues)) total -= stages - 1;
  return { waiting, waitingTotal: total, oldestWaitingSince: total > 0 ? toTimestamp(oldest) : null };
}
