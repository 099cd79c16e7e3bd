import { toTimestamp, WORKING_STAGES, type Home, type Instant, type WorkingStage } from '@countersign/core';
import { sql } from 'kysely';
import type { Database } from '../platform/database/database';
import { prepared, type Given } from '../platform/database/prepared';
import type { Caller } from '../sign-in/caller';
import { atAnyOf, canBeDoneAt, desksOf, holdsRole, isAddressedTo, type Desk } from './waiting';

interface Share {
  stage: WorkingStage | null;
  requests: number;
  since: Instant | null;
}

const isUntallied: typeof canBeDoneAt = (desk) => sql`tallied = 0 and ${canBeDoneAt(desk)}`;

/** Each queue's total, and the part of it that is barred to this desk. */
const concerns: typeof canBeDoneAt = (desk) =>
  sql`"excludedId" in ('', ${sql.join(desk.speaksFor)}) and ${holdsRole(desk)}`;

/** What is barred to one desk may be open to another. */
const countsAs = (desks: Given<Desk[]>) =>
  sql`case when "excludedId" = '' then requests when ${atAnyOf(desks, isAddressedTo)} then 0 else -requests end`;

/** Counts the tasks that no tally holds, adds up the tallies, and finds the oldest tallied task of each queue. */
const sharesAt = prepared((_, desks: Given<Desk[]>) => {
  const oldest = desks.flatMap((desk) =>
    desk.queues.map(
      (queue) => sql`select null, 0,
        (select since from tasks where queue = ${queue} and tallied = 1 and ${isAddressedTo(desk)} order by since limit 1)`,
    ),
  );
  return sql<Share>`
    select stage, count(distinct "requestSeq") as requests, min(since) as since
      from tasks where ${atAnyOf(desks, isUntallied)} group by stage
    union all select stage, sum(${countsAs(desks)}), null
      from "taskTallies" where ${atAnyOf(desks, concerns)} group by stage
    union all ${sql.join(oldest, sql` union all `)}`;
});

const waitingInSeveralStages = prepared((query, desks: Given<Desk[]>) =>
  query
    .selectFrom('tasks')
    .select(sql<number>`count(distinct stage)`.as('stages'))
    .where(atAnyOf(desks, isUntallied))
    .groupBy('requestSeq')
    .having(sql<boolean>`min(stage) <> max(stage)`),
);

export async function countWaiting(db: Database, caller: Caller): Promise<Omit<Home, 'recent' | 'unread' | 'budget'>> {
  const desks = desksOf(caller);
  const waiting = Object.fromEntries(WORKING_STAGES.map((stage) => [stage, 0])) as Home['waiting'];
  let [total, oldest] = [0, caller.company.now];
  for (const { stage, requests, since } of await sharesAt(db, desks)) {
    if (stage) waiting[stage] += requests;
    total += requests;
    oldest = Math.min(oldest, since ?? oldest);
  }
  // Only after final approval can one request have work in several stages.
  if ([waiting.delivery, waiting.finance, waiting.evaluation].filter(Boolean).length > 1)
    for (const { stages } of await waitingInSeveralStages(db, desks)) total -= stages - 1;
  return { waiting, waitingTotal: total, oldestWaitingSince: total > 0 ? toTimestamp(oldest) : null };
}
