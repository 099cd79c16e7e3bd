import {
  approvalCeiling,
  capacitiesOf,
  caseless,
  isReviewer,
  principalId,
  representedIds,
  workingRoles,
  type Actor,
  type CompanyData,
} from '@countersign/core';
import { sql, type RawBuilder } from 'kysely';
import type { Caller } from '../../company/caller';
import type { Database } from '../../platform/database/database';
import type { Bindable } from '../../platform/database/prepared';
import { queueOf } from './task-store';

function queuesOf(actor: Actor, company: CompanyData): string[] {
  const { id, roles, department, onBehalfOf } = actor;
  const personId = principalId(actor);
  return [
    ...(onBehalfOf ? [] : [queueOf({ personId: id })]),
    ...(isReviewer(personId, company) ? [queueOf({ action: 'approve_review', personId })] : []),
    ...workingRoles({ roles }).map((role) => queueOf({ role })),
    ...(roles.includes('pre_approver') ? [queueOf({ role: 'pre_approver', department: caseless(department) })] : []),
  ];
}

/** The most that they may sign in each currency, if a limit applies. */
function ceilingsOf(actor: Actor, { rates }: CompanyData) {
  if (actor.approvalLimit === null || !actor.roles.includes('final_approver')) return undefined;
  const currencies = new Set([actor.approvalLimit.currency, ...Object.keys(rates)]);
  return Array.from(currencies, (currency) => ({ currency, most: approvalCeiling(actor, currency, rates) ?? 0 }));
}

/** For the person, and for each colleague whom they stand in for: where their tasks are filed, and what they may do. */
export function workQueuesOf({ person, company }: Caller) {
  return capacitiesOf(person, company).map((actor) => ({
    queues: queuesOf(actor, company),
    roles: actor.roles,
    representedIds: representedIds(actor),
    ceilings: ceilingsOf(actor, company),
    today: company.today,
  }));
}

export type WorkQueue = ReturnType<typeof workQueuesOf>[number];

function withinLimit({ ceilings }: Bindable<WorkQueue>): RawBuilder<boolean> {
  if (!ceilings) return sql`true`;
  const cases = ceilings.map(({ currency, most }) => sql`when ${currency} then cast(${most} as bigint)`);
  return sql`(tasks.amount is null or tasks.amount <= case tasks.currency ${sql.join(cases, sql` `)} end)`;
}

export const holdsRole = ({ roles }: Bindable<WorkQueue>) =>
  roles.length > 0 ? sql<boolean>`(role is null or role in (${sql.join(roles)}))` : sql<boolean>`role is null`;

/** The part of core's `canDo` that also applies to running counts: the role, and that nobody decides their own request. */
export function isAddressedTo(workQueue: Bindable<WorkQueue>): RawBuilder<boolean> {
  return sql`${holdsRole(workQueue)} and ("excludedId" is null or "excludedId" not in (${sql.join(workQueue.representedIds)}))`;
}

/** The whole of core's `canDo`, as a condition on `tasks`. */
export function canBeDoneFrom(workQueue: Bindable<WorkQueue>): RawBuilder<boolean> {
  function isNotIn(column: 'signedBy' | 'recordedBy') {
    const named = workQueue.representedIds.map((id) => sql`${sql.ref(column)} like '%' || ${id} || '%'`);
    return sql`(${sql.ref(column)} is null or not (${sql.join(named, sql` or `)}))`;
  }
  return sql`${isAddressedTo(workQueue)}
    and ${isNotIn('signedBy')} and ${isNotIn('recordedBy')}
    and ("opensOn" is null or "opensOn" <= ${workQueue.today})
    and ("closesAfter" is null or "closesAfter" >= ${workQueue.today})
    and ${withinLimit(workQueue)}`;
}

export function inAnyOf(workQueues: Bindable<WorkQueue>[], test: typeof canBeDoneFrom): RawBuilder<boolean> {
  const ways = workQueues.map((workQueue) => sql`(queue in (${sql.join(workQueue.queues)}) and ${test(workQueue)})`);
  return sql`(${sql.join(ways, sql` or `)})`;
}

export function tasksWaitingFor(db: Database, caller: Caller) {
  return db.query.selectFrom('tasks').where(inAnyOf(workQueuesOf(caller), canBeDoneFrom));
}
