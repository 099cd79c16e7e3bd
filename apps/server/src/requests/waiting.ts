import {
  approvalCeiling,
  capacitiesOf,
  caseless,
  speaksFor,
  toTimestamp,
  workingRoles,
  type Actor,
  type CompanyFacts,
  type Home,
  type WorkingStage,
} from '@countersign/core';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../platform/database/database';
import { contains } from '../platform/database/dialect';
import type { Caller } from '../sign-in/caller';
import { queueOf } from './task-store';

function queueNames({ id, roles, department, onBehalfOf }: Actor): string[] {
  return [
    ...(onBehalfOf ? [] : [queueOf({ personId: id })]),
    ...workingRoles({ roles }).map((role) => queueOf({ role })),
    ...(roles.includes('pre_approver') ? [queueOf({ role: 'pre_approver', department: caseless(department) })] : []),
  ];
}

function withinLimit(actor: Actor, { rates }: CompanyFacts): RawBuilder<boolean> {
  if (actor.approvalLimit === null || !actor.roles.includes('final_approver')) return sql`true`;
  const currencies = new Set([actor.approvalLimit.currency, ...Object.keys(rates)]);
  const ceilings = [...currencies].map(
    (currency) => sql`when ${currency} then cast(${approvalCeiling(actor, currency, rates) ?? 0} as bigint)`,
  );
  return sql`(tasks.amount is null or tasks.amount <= case tasks.currency ${sql.join(ceilings, sql` `)} end)`;
}

/** Core's `canDo` for a task in one of the actor's queues, as a condition on `tasks`. */
function canBeDoneBy(actor: Actor, company: CompanyFacts): RawBuilder<boolean> {
  const notExcluded = speaksFor(actor).map(
    (id) =>
      sql`("excludedId" is null or "excludedId" <> ${id}) and ("signedBy" is null or not ${contains('signedBy', id)})`,
  );
  return sql`${sql.join(notExcluded, sql` and `)}
    and (role is null or role in (${sql.join(actor.roles)}))
    and ("opensOn" is null or "opensOn" <= ${company.today})
    and ("closesAfter" is null or "closesAfter" >= ${company.today})
    and ${withinLimit(actor, company)}`;
}

/** For the person, and for each colleague whom they stand in for: where their tasks are filed, and which they can do. */
export function queuesOf({ person, company }: Caller) {
  return capacitiesOf(person, company).map((actor) => ({
    names: queueNames(actor),
    canDo: canBeDoneBy(actor, company),
  }));
}

export function tasksWaitingFor(db: Database, caller: Caller) {
  const ways = queuesOf(caller).map(({ names, canDo }) => sql`(queue in (${sql.join(names)}) and ${canDo})`);
  return db.query.selectFrom('tasks').where(sql<boolean>`(${sql.join(ways, sql` or `)})`);
}

export async function countWaiting(db: Database, caller: Caller): Promise<Omit<Home, 'recent' | 'unread' | 'budget'>> {
  const mine = tasksWaitingFor(db, caller).select((eb) => eb.fn.count<number>('requestSeq').distinct().as('requests'));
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
