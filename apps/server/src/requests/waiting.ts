import { approvalCeiling, caseless, toTimestamp, type Home, type WorkingStage } from '@countersign/core';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../platform/database/database';
import type { Caller } from '../sign-in/caller';
import { queueOf } from './task-store';

/** Where the tasks that could be a person's are filed. */
export function queuesOf({ person }: Caller): string[] {
  const roles = person.roles.filter((role) => role !== 'requester' && role !== 'admin');
  return [
    queueOf({ personId: person.id }),
    ...roles.map((role) => queueOf({ role })),
    ...(roles.includes('pre_approver')
      ? [queueOf({ role: 'pre_approver', department: caseless(person.department) })]
      : []),
  ];
}

function withinLimit({ person, company: { rates } }: Caller): RawBuilder<boolean> {
  if (person.approvalLimit === null || !person.roles.includes('final_approver')) return sql`true`;
  const currencies = new Set([person.approvalLimit.currency, ...Object.keys(rates)]);
  const ceilings = [...currencies].map(
    (currency) => sql`when ${currency} then cast(${approvalCeiling(person, currency, rates) ?? 0} as bigint)`,
  );
  return sql`(tasks.amount is null or tasks.amount <= case tasks.currency ${sql.join(ceilings, sql` `)} end)`;
}

/** Core's `canDo` for a task in one of the person's queues, as a condition on `tasks`. */
export function canBeDoneBy(caller: Caller): RawBuilder<boolean> {
  const { person, company } = caller;
  return sql`("excludedId" is null or "excludedId" <> ${person.id})
    and (role is null or role in (${sql.join(person.roles)}))
    and ("opensOn" is null or "opensOn" <= ${company.today})
    and ("closesAfter" is null or "closesAfter" >= ${company.today})
    and ${withinLimit(caller)}`;
}

export async function countWaiting(db: Database, caller: Caller): Promise<Omit<Home, 'recent' | 'unread'>> {
  const mine = db.query
    .selectFrom('tasks')
    .where('queue', 'in', queuesOf(caller))
    .where(canBeDoneBy(caller))
    .select((eb) => eb.fn.count<number>('requestSeq').distinct().as('requests'));
  const stages = await mine
    .select((eb) => ['stage', eb.fn.min('since').as('since')])
    .groupBy('stage')
    .execute();

  const count = (stage: WorkingStage) => stages.find((row) => row.stage === stage)?.requests ?? 0;
  // Only finance work can be due beside the work of a request's own stage.
  const distinct = count('finance') > 0 && stages.length > 1 ? await mine.execute() : stages;
  return {
    waiting: {
      request: count('request'),
      pre_approval: count('pre_approval'),
      offer: count('offer'),
      final_approval: count('final_approval'),
      delivery: count('delivery'),
      finance: count('finance'),
      evaluation: count('evaluation'),
    },
    waitingTotal: distinct.reduce((total, { requests }) => total + requests, 0),
    oldestWaitingSince:
      stages.length > 0 ? toTimestamp(Math.min(caller.company.now, ...stages.map(({ since }) => since))) : null,
  };
}
