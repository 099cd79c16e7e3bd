import { WORKING_STAGES, type Home, type WorkingStage } from '@countersign/core';
import { sql } from 'kysely';
import type { Caller } from '../../company/caller';
import type { Database } from '../../platform/database/database';
import { prepared, type Given } from '../../platform/database/prepared';
import { canBeDoneFrom, holdsRole, inAnyOf, isAddressedTo, workQueuesOf, type WorkQueue } from './work-queues';

interface StageCount {
  stage: WorkingStage | null;
  requests: number;
}

const isUncounted: typeof canBeDoneFrom = (workQueue) => sql`tallied = 0 and ${canBeDoneFrom(workQueue)}`;

/** Picks each queue's count, and the counts of the tasks in it that this person may not do. */
const isRelevantCount: typeof canBeDoneFrom = (workQueue) =>
  sql`"excludedId" in ('', ${sql.join(workQueue.representedIds)}) and ${holdsRole(workQueue)}`;

/** Subtracts the tasks that a person may not do. A deputy who may not do one for one colleague may still do it for another. */
const signedCount = (workQueues: Given<WorkQueue[]>) =>
  sql`case when "excludedId" = '' then requests when ${inAnyOf(workQueues, isAddressedTo)} then 0 else -requests end`;

/**
 * Counts the tasks that are in no running count, and adds up the running counts. A request can wait in several stages,
 * and a last row without a stage takes those repeats off the total.
 */
const countByStage = prepared(
  (_, workQueues: Given<WorkQueue[]>) => sql<StageCount>`
    with uncounted as (select distinct "requestSeq", stage from tasks where ${inAnyOf(workQueues, isUncounted)})
    select stage, count(*) as requests from uncounted group by stage
    union all select stage, sum(${signedCount(workQueues)})
      from "taskTallies" where ${inAnyOf(workQueues, isRelevantCount)} group by stage
    union all select null, count(distinct "requestSeq") - count(*) from uncounted`,
);

export async function countWaiting(db: Database, caller: Caller): Promise<Pick<Home, 'waiting' | 'waitingTotal'>> {
  const waiting = Object.fromEntries(WORKING_STAGES.map((stage) => [stage, 0])) as Home['waiting'];
  let total = 0;
  for (const { stage, requests } of await countByStage(db, workQueuesOf(caller))) {
    if (stage) waiting[stage] += requests;
    total += requests;
  }
  return { waiting, waitingTotal: total };
}
