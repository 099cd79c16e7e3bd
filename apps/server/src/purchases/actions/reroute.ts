import { assign, isAway, type CompanyData, type Person } from '@countersign/core';
import type { CompanySnapshot } from '../../company/snapshot';
import type { Database } from '../../platform/database/database';
import { bit } from '../../platform/database/tables';
import { inTurns } from '../../platform/turns';
import { indexRequest } from '../listing/search-index';
import type { WriteServices } from '../services';
import { loadPurchase } from '../store/load-purchase';
import { addRoutings } from '../store/routings';
import { reassignedTasks, type ChangedTask } from '../tasks/reassigned-tasks';
import { queueOf } from '../tasks/task-store';
import { react } from './react';

/** What an act of administration changed that the company's standing does not show. */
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

/** Those with one signature whose need for a second may have changed. */
async function halfSigned(db: Database, before: CompanyData, after: CompanyData) {
  const all = waitingIn(db, queueOf({ role: 'final_approver' })).where('hasSignature', '=', 1);
  if (before.secondApprovalAbove !== after.secondApprovalAbove) return all.execute();
  const rerated = Object.keys({ ...before.rates, ...after.rates }).filter(
    (currency) => before.rates[currency] !== after.rates[currency],
  );
  return rerated.length > 0 ? all.where('totalCurrency', 'in', rerated).execute() : [];
}

/** Requests whose tasks may be others now. */
async function withOtherTasks(db: Database, before: CompanyData, after: CompanyData, changed: Changed) {
  const groups = [await sourcedFrom(db, changed.supplierIds), await halfSigned(db, before, after)];
  const newlyAway = after.delegations
    .map(({ from }) => from)
    .filter((from) => isAway(from, after) && !isAway(from, before));
  for (const { id } of [...changed.people, ...newlyAway])
    groups.push(await waitingIn(db, queueOf({ personId: id })).execute());
  return groups.flat();
}

/** A pre-approval that only gains takers is otherwise as it was, and nobody is told. */
async function share(db: Database, { requestSeq, department, newcomerIds }: ChangedTask): Promise<void> {
  const routing = {
    requestSeq,
    stage: 'pre_approval',
    status: 'pending',
    fromElsewhere: bit(department === null),
  } as const;
  await addRoutings(
    db,
    newcomerIds.map((userId) => ({ ...routing, userId })),
  );
  await indexRequest(db, requestSeq);
}

/** Lets waiting work follow a change in the company: its new takers are told, or the administrators if it is stuck. */
export async function reroute(
  services: WriteServices,
  before: CompanyData,
  after: CompanySnapshot,
  changed: Changed,
): Promise<void> {
  const { db } = services;
  const retaken = await reassignedTasks(db, before, after);
  for await (const task of inTurns(retaken.filter(({ moves }) => !moves))) await share(db, task);

  const affected = [...retaken.filter(({ moves }) => moves), ...(await withOtherTasks(db, before, after, changed))];
  for await (const seq of inTurns(new Set(affected.map(({ requestSeq }) => requestSeq)))) {
    const row = await db.query.selectFrom('requests').selectAll().where('seq', '=', seq).executeTakeFirstOrThrow();
    const loaded = await loadPurchase(db, row, after);
    const requester = changed.people.find(({ id }) => id === row.requesterId) ?? loaded.data.requester;
    await react(services, { ...loaded, before: assign(loaded.data.storedTasks, { ...before, requester }) });
  }
}
