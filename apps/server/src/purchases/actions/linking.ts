import { isDeepStrictEqual } from 'node:util';
import {
  assign,
  countedAmount,
  totalOf,
  yearOf,
  type Change,
  type LinkedRequest,
  type Linking,
  type Purchase,
} from '@countersign/core';
import { sql } from 'kysely';
import { announce } from '../../company/announcements';
import { COMPANY_LOCK } from '../../company/snapshot';
import type { Database } from '../../platform/database/database';
import { prepared, type Given } from '../../platform/database/prepared';
import type { LoadedRequest, WriteServices } from '../services';
import { loadPurchase } from '../store/load-purchase';
import { nextNumber } from '../store/request-counter';
import { copyRoutings } from '../store/routings';
import { insertPurchase } from '../store/save-purchase';
import { readTimeline } from '../store/timeline';
import { react } from './run-reactions';

const linkOf = prepared((query, id: Given<string>) =>
  query
    .selectFrom('requests')
    .select((eb) => eb.fn.coalesce('groupId', 'renewalOfId').as('otherId'))
    .where('id', '=', id),
);

/**
 * A write to a linked request reads and updates its whole group, so it runs alone. Two parts could otherwise be approved
 * at once, each against the other's old total. A write to a renewal runs alone too, since it can reopen the request that
 * it renews. Call it first in the transaction.
 */
export async function lockIfLinked(db: Database, requestId: string, startsRequests = false): Promise<void> {
  if (db.dialect.lock && (startsRequests || (await linkOf(db, requestId))[0]?.otherId)) await db.lock(COMPANY_LOCK);
}

/** What an action needs in order to start this many linked requests. A refusal gives the numbers back. */
export async function prepareLinking(db: Database, { seq, data }: LoadedRequest, count: number): Promise<Linking> {
  const numbers: string[] = [];
  while (numbers.length < count) numbers.push(await nextNumber(db, yearOf(data.today)));
  return { numbers, timeline: await readTimeline(db, seq) };
}

function asLinked(purchase: Purchase): LinkedRequest {
  const { id, number, stage, status, orderEndedOn } = purchase;
  return { id, number, stage, status, orderEndedOn, total: totalOf(purchase), countsAs: countedAmount(purchase) };
}

/** If a change created requests, updates `linked` on the original and on each new one to list the rest of the group. */
export function withNewLinks(change: Change): Required<Change> {
  const { created = [] } = change;
  if (created.length === 0) return { ...change, created };
  const group = [...change.purchase.linked, ...[change, ...created].map(({ purchase }) => asLinked(purchase))];
  const link = ({ purchase, ...rest }: Change) => ({
    ...rest,
    purchase: { ...purchase, linked: group.filter(({ id }) => id !== purchase.id) },
  });
  return { ...link(change), created: created.map(link) };
}

export async function saveCreated(
  services: WriteServices,
  origin: LoadedRequest,
  created: readonly Change[],
): Promise<void> {
  for (const { purchase, event } of created) {
    const seq = await insertPurchase(services.db, purchase);
    await copyRoutings(services.db, origin.seq, { seq, purchase });
    await react(services, { seq, purchase, event, data: { ...origin.data, storedTasks: [] }, before: [] });
  }
}

/** Updates the tasks of a changed request's linked requests, since the group's new total may need other approvers or reviews. */
export async function updateLinked(
  services: WriteServices,
  { purchase: before, data }: LoadedRequest,
  after: Purchase,
): Promise<void> {
  const { db } = services;
  const ids = before.linked.map(({ id }) => id);
  if (ids.length === 0 || isDeepStrictEqual(asLinked(before), asLinked(after))) return;
  for (const requestId of ids) announce(db, { type: 'request', requestId });

  // Every request that can still be reviewed has a task for the buyers, for a reviewer or for a signer.
  const reviewable = data.reviewers.size > 0 ? (['add_offer', 'approve_review'] as const) : [];
  const affected = db.query
    .selectFrom('tasks')
    .select('requestSeq')
    .whereRef('requestSeq', '=', sql.ref('requests.seq'))
    .where((eb) => eb.or([eb('amount', 'is not', null), ...reviewable.map((action) => eb('action', '=', action))]));
  const rows = await db.query
    .selectFrom('requests')
    .selectAll()
    .where('id', 'in', ids)
    .where((eb) => eb.exists(affected))
    .execute();
  for (const row of rows) {
    const other = await loadPurchase(db, row, data);
    await react(services, { ...other, before: assign(other.data.storedTasks, other.data) });
  }
}
