import { isDeepStrictEqual } from 'node:util';
import { assign, isAway, type CompanyData, type Person } from '@countersign/core';
import type { CompanySnapshot } from '../../company/snapshot';
import type { Database } from '../../platform/database/database';
import { bit } from '../../platform/database/tables';
import { inTurns } from '../../platform/event-loop-turns';
import type { WriteServices } from '../services';
import { loadPurchase } from '../store/load-purchase';
import { addRoutings } from '../store/routings';
import { withChangedReviews } from '../tasks/changed-reviews';
import { reassignedTasks, type ReassignedTask } from '../tasks/reassigned-tasks';
import { queueOf } from '../tasks/task-store';
import { react } from './run-reactions';

/** What an administrator changed that the company snapshot does not show. */
export interface Changed {
  /** As they were before. */
  people: Person[];
  /** Those that were activated or deactivated. */
  supplierIds: string[];
}

const waiting = (db: Database) => db.query.selectFrom('tasks').select('tasks.requestSeq');

const waitingIn = (db: Database, queue: string) =>
  waiting(db).crossJoin('requests').whereRef('seq', '=', 'tasks.requestSeq').where('queue', '=', queue);

async function sourcedFrom(db: Database, supplierIds: string[]) {
  if (supplierIds.length === 0) return [];
  const suppliers = new Set(supplierIds);
  const sourcing = waiting(db)
    .where('queue', '=', queueOf({ role: 'buyer' }))
    .where('action', '=', 'add_offer');
  const partsIn = (table: 'offers' | 'invitations') =>
    db.query.selectFrom(table).select(['requestSeq', 'supplierId']).where('requestSeq', 'in', sourcing);
  const parts = await partsIn('offers').unionAll(partsIn('invitations')).execute();
  return parts.filter(({ supplierId }) => suppliers.has(supplierId));
}

/** Requests with one signature, where a new threshold or rate may change whether they need a second. */
async function withOneSignature(db: Database, before: CompanyData, after: CompanyData) {
  const all = waitingIn(db, queueOf({ role: 'final_approver' })).where('hasSignature', '=', 1);
  if (before.secondApprovalAbove !== after.secondApprovalAbove) return all.execute();
  const rerated = Object.keys({ ...before.rates, ...after.rates }).filter(
    (currency) => before.rates[currency] !== after.rates[currency],
  );
  return rerated.length > 0 ? all.where('totalCurrency', 'in', rerated).execute() : [];
}

/** The total of linked requests in several currencies moves with the rates. */
async function linkedAtOtherRates(db: Database, before: CompanyData, after: CompanyData) {
  if (isDeepStrictEqual(before.rates, after.rates)) return [];
  return waitingIn(db, queueOf({ role: 'final_approver' }))
    .where('groupId', 'is not', null)
    .execute();
}

/** Requests that may have different tasks now, and not just different people for the same tasks. */
async function withChangedTasks(db: Database, before: CompanyData, after: CompanyData, changed: Changed) {
  const groups = [
    await sourcedFrom(db, changed.supplierIds),
    await withOneSignature(db, before, after),
    await linkedAtOtherRates(db, before, after),
    await withChangedReviews(db, before, after),
  ];
  const newlyAway = after.delegations
    .map(({ from }) => from)
    .filter((from) => isAway(from, after) && !isAway(from, before));
  for (const { id } of [...changed.people, ...newlyAway])
    groups.push(await waitingIn(db, queueOf({ personId: id })).execute());
  return groups.flat();
}

/** Lets new pre-approvers see a request that still waits for its earlier ones too. Nobody is notified. */
async function showToNewcomers(db: Database, { requestSeq, department, newcomerIds }: ReassignedTask): Promise<void> {
  const routing = {
    requestSeq,
    stage: 'pre_approval',
    status: 'pending',
    fromElsewhere: bit(department === null),
    forReview: 0,
  } as const;
  await addRoutings(
    db,
    newcomerIds.map((userId) => ({ ...routing, userId })),
  );
}

/** Updates waiting work after a change in the company. Its new assignees are notified, or the administrators if it is stuck. */
export async function reroute(
  services: WriteServices,
  before: CompanyData,
  after: CompanySnapshot,
  changed: Changed,
): Promise<void> {
  const { db } = services;
  const reassigned = await reassignedTasks(db, before, after);
  for await (const task of inTurns(reassigned.filter(({ moves }) => !moves))) await showToNewcomers(db, task);

  const affected = [
    ...reassigned.filter(({ moves }) => moves),
    ...(await withChangedTasks(db, before, after, changed)),
  ];
  for await (const seq of inTurns(new Set(affected.map(({ requestSeq }) => requestSeq)))) {
    const row = await db.query.selectFrom('requests').selectAll().where('seq', '=', seq).executeTakeFirstOrThrow();
    const loaded = await loadPurchase(db, row, after);
    const requester = changed.people.find(({ id }) => id === row.requesterId) ?? loaded.data.requester;
    await react(services, { ...loaded, before: assign(loaded.data.storedTasks, { ...before, requester }) });
  }
}
