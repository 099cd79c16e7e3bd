import { isDeepStrictEqual } from 'node:util';
import {
  assign,
  canDo,
  changesHands,
  possibleTakers,
  preApprovingDepartment,
  ROLES,
  workingRoles,
  type CompanyFacts,
  type Person,
  type Role,
} from '@countersign/core';
import type { Standing } from '../company/standing';
import type { Database } from '../platform/database/database';
import type { Recording } from '../services';
import { loadPurchase } from './loading';
import { react } from './reactions';
import { queueOf, toTask } from './task-store';

/** What an act of administration changed that the company's standing does not show. */
export interface Changed {
  /** As they were before. */
  people: Person[];
  /** Those that were activated or deactivated. */
  supplierIds: string[];
}

/** The roles whose tasks may have other takers now. */
function affectedRoles(before: CompanyFacts, after: CompanyFacts): Role[] {
  const terms = (role: Role, facts: CompanyFacts) => [
    possibleTakers(facts)
      .filter(({ roles }) => roles.includes(role))
      .map(({ id, onBehalfOf, department, approvalLimit }) => [
        id,
        onBehalfOf?.id,
        role === 'pre_approver' && department,
        role === 'final_approver' && approvalLimit,
      ]),
    role === 'final_approver' && facts.rates,
    (role === 'final_approver' || role === 'buyer') && facts.today,
  ];
  return workingRoles({ roles: ROLES }).filter((role) => !isDeepStrictEqual(terms(role, before), terms(role, after)));
}

/** Judged from the stored tasks alone, because loading every open purchase would hold up the server. */
async function withOtherOfficers(db: Database, before: CompanyFacts, after: CompanyFacts) {
  const roles = affectedRoles(before, after);
  if (roles.length === 0) return [];
  const rows = await db.query
    .selectFrom('tasks')
    .crossJoin('requests')
    .whereRef('seq', '=', 'requestSeq')
    .selectAll('tasks')
    .select(['requesterId', 'requests.department as origin'])
    .where('role', 'in', roles)
    .execute();

  const [couldTake, canTake] = [possibleTakers(before), possibleTakers(after)];
  return rows.filter(({ requesterId, origin, ...row }) => {
    const task = toTask(row);
    const former = couldTake.filter((actor) => canDo(actor, task, before));
    const current = canTake.filter((actor) => canDo(actor, task, after));
    if (changesHands(former, current)) return true;
    if (task.action !== 'pre_approve') return false;

    // Any new pre-approver matters, not only a change of hands: being sent a request lets them see it.
    const department = preApprovingDepartment({ requesterId, department: origin }, after.officers);
    const wasRouted = ({ id }: Person) => former.some((person) => person.id === id && !person.onBehalfOf);
    return department !== task.department || current.some((person) => !person.onBehalfOf && !wasRouted(person));
  });
}

async function affectedRequests(
  db: Database,
  before: CompanyFacts,
  after: CompanyFacts,
  changed: Changed,
): Promise<Set<number>> {
  const tasks = db.query.selectFrom('tasks').select('tasks.requestSeq');
  const groups: { requestSeq: number }[][] = [await withOtherOfficers(db, before, after)];
  for (const { id } of changed.people)
    groups.push(await tasks.where('queue', '=', queueOf({ personId: id })).execute());
  if (changed.supplierIds.length > 0) {
    const suppliers = new Set(changed.supplierIds);
    const sourcing = tasks.where('queue', '=', queueOf({ role: 'buyer' })).where('action', '=', 'add_offer');
    for (const table of ['offers', 'invitations'] as const) {
      const parts = await db.query
        .selectFrom(table)
        .select(['requestSeq', 'supplierId'])
        .where('requestSeq', 'in', sourcing)
        .execute();
      groups.push(parts.filter(({ supplierId }) => suppliers.has(supplierId)));
    }
  }
  if (before.secondApprovalAbove !== after.secondApprovalAbove || !isDeepStrictEqual(before.rates, after.rates)) {
    const halfSigned = tasks.crossJoin('requests').whereRef('seq', '=', 'requestSeq').where('hasSignature', '=', 1);
    groups.push(await halfSigned.where('queue', '=', queueOf({ role: 'final_approver' })).execute());
  }
  if (before.invoiceTolerancePercent !== after.invoiceTolerancePercent) {
    groups.push(await tasks.where('action', 'in', ['record_payment', 'accept_overrun']).execute());
  }
  return new Set(groups.flat().map(({ requestSeq }) => requestSeq));
}

/** Lets waiting work follow a change in the company: its new takers are told, or the administrators if it has none. */
export async function reroute(
  services: Recording,
  before: CompanyFacts,
  after: Standing,
  changed: Changed,
): Promise<void> {
  const { db } = services;
  for (const seq of await affectedRequests(db, before, after, changed)) {
    const row = await db.query.selectFrom('requests').selectAll().where('seq', '=', seq).executeTakeFirstOrThrow();
    const loaded = await loadPurchase(db, row, after);
    const requester = changed.people.find(({ id }) => id === row.requesterId) ?? loaded.facts.requester;
    await react(services, { ...loaded, before: assign(loaded.facts.storedTasks, { ...before, requester }) });
  }
}
