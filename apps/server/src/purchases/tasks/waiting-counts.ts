import { WORKING_STAGES, type Home, type WorkingStage } from '@countersign/core';
import { sql } from 'kysely';
import type { Caller } from '../../company/caller';
import type { Database } from '../../platform/database/database';
import { prepared, type Given } from '../../platform/database/prepared';
import { canBeDoneFrom, holdsRole, inAnyOf, isAddressedTo, workQueuesOf, type WorkQueue } from './work-queues';

interface StageCount {
  stage: WorkingStage;
  requests: number;
}

const isUncounted: typeof canBeDoneFrom = (workQueue) => sql`tallied = 0 and ${canBeDoneFrom(workQueue)}`;

/** Picks each queue's count, and the counts of the tasks in it that this person may not do. */
const isRelevantCount: typeof canBeDoneFrom = (workQueue) =>
  sql`"excludedId" in ('', ${sql.join(workQueue.representedIds)}) and ${holdsRole(workQueue)}`;

/** Subtracts the tasks that a person may not do. A deputy who may not do one for one colleague may still do it for another. */
const signedCount = (workQueues: Given<WorkQueue[]>) =>
  sql`case when "excludedId" = '' then requests when ${inAnyOf(workQueues, isAddressedTo)} then 0 else -requests end`;

/** Counts the tasks that are in no running count, and adds up the running counts. */
const countByStage = prepared(
  (_, workQueues: Given<WorkQueue[]>) => sql<StageCount>`
    select stage, count(distinct "requestSeq") as requests
      from tasks where ${inAnyOf(workQueues, isUncounted)} group by stage
    union all select stage, sum(${signedCount(workQueues)})
      from "taskTallies" where ${inAnyOf(workQueues, isRelevantCount)} group by stage`,
);

const waitingInSeveralStages = prepared((query, workQueues: Given<WorkQueue[]>) =>
  query
    .selectFrom('tasks')
    .select(sql<number>`count(distinct stage)`.as('stages'))
    .where(inAnyOf(workQueues, isUncounted))
    .groupBy('requestSeq')
    .having(sql<boolean>`min(stage) <> max(stage)`),
);

export async function countWaiting(db: Database, caller: Caller): Promise<Pick<Home, 'waiting' | 'waitingTotal'>> {
  const workQueues = workQueuesOf(caller);
  const waiting = Object.fromEntries(WORKING_STAGES.map((stage) => [stage, 0])) as Home['waiting'];
  let total = 0;
  for (const { stage, requests } of await countByStage(db, workQueues)) {
    waiting[stage] += requests;
    total += requests;
  }
  // Only after final approval can one request have work in several stages.
  if ([waiting.delivery, waiting.finance, waiting.evaluation].filter(Boolean).length > 1)
    for (const { stages } of await waitingInSeveralStages(db, workQueues)) total -= stages - 1;
  return { waiting, waitingTotal: total };
}
