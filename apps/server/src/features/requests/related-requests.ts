import {
  caseless,
  DAY,
  fold,
  RELATED_WITHIN_DAYS,
  splitThresholds,
  totalOf,
  type Money,
  type Offer,
  type Related,
  type RuleData,
} from '@countersign/core';
import type { InferResult } from 'kysely';
import type { Database } from '../../platform/database/database';
import { prepared, type Given } from '../../platform/database/prepared';
import type { RequestWithActor } from '../../purchases/services';

const windowAround = ({ seq, purchase: { id, groupId, createdAt, submittedAt, costCentre } }: RequestWithActor) => ({
  seq,
  groupId: groupId ?? id,
  from: createdAt - RELATED_WITHIN_DAYS * DAY,
  to: submittedAt + RELATED_WITHIN_DAYS * DAY,
  costCentreMatch: caseless(costCentre),
});

type SearchWindow = Given<ReturnType<typeof windowAround>>;

/** A request that was submitted again counts from its first submission to its last. */
const submittedIn = (query: Database['query'], { seq, groupId, from, to }: SearchWindow) =>
  query
    .selectFrom('requests')
    .select(['id', 'number', 'total', 'totalCurrency', 'selectedSupplierId as supplierId', 'submittedAt'])
    .where('submittedAt', '>=', from)
    .where('createdAt', '<=', to)
    .where('seq', '<>', seq)
    .where((eb) => eb('groupId', 'is', null).or('groupId', '<>', groupId))
    .where('status', 'not in', ['rejected', 'cancelled'])
    .orderBy('submittedAt');

function toRelated({ total, totalCurrency, ...row }: InferResult<ReturnType<typeof submittedIn>>[number]): Related {
  return { ...row, total: { minor: total, currency: totalCurrency } };
}

const firstDuplicate = prepared(
  (query, window: SearchWindow, title: Given<string>, estimate: Given<Money>, total: Given<Money>) =>
    submittedIn(query, window)
      .where('titleMatch', '=', title)
      .where('costCentreMatch', '=', window.costCentreMatch)
      .where((eb) =>
        eb.or([
          eb.and({ estimatedTotal: estimate.minor, currency: estimate.currency }),
          eb.and({ total: total.minor, totalCurrency: total.currency }),
        ]),
      )
      .limit(1),
);

/** Selecting an offer changes a request's total, so two that began with the same estimate are duplicates too. */
export async function findDuplicate(db: Database, request: RequestWithActor): Promise<Related | undefined> {
  const { purchase } = request;
  const window = windowAround(request);
  const duplicates = await firstDuplicate(db, window, fold(purchase.title), purchase.estimatedTotal, totalOf(purchase));
  return duplicates.map(toRelated)[0];
}

const relatedOrders = prepared((query, window: SearchWindow, supplierId: Given<string>, requesterId: Given<string>) =>
  submittedIn(query, window)
    .where('selectedSupplierId', '=', supplierId)
    .where((eb) => eb.or({ requesterId, costCentreMatch: window.costCentreMatch })),
);

/**
 * By supplier, for as long as one request stays loaded. A decision needs them before it is taken and again for its answer,
 * and it changes none of them.
 */
const knownOrders = new WeakMap<RuleData, Map<string, Related[]>>();

/** Other orders that may be parts of one split purchase. Looked up only if there is a limit that a split could avoid. */
export async function findRelatedOrders(
  db: Database,
  request: RequestWithActor,
  offers: readonly Offer[],
): Promise<Related[]> {
  if (offers.length === 0 || splitThresholds(request).length === 0) return [];
  const known = knownOrders.get(request.data) ?? new Map<string, Related[]>();
  knownOrders.set(request.data, known);
  const supplierIds = [...new Set(offers.map((offer) => offer.supplierId))];
  for (const supplierId of supplierIds.filter((id) => !known.has(id))) {
    const rows = await relatedOrders(db, windowAround(request), supplierId, request.purchase.requesterId);
    known.set(supplierId, rows.map(toRelated));
  }
  return supplierIds.flatMap((id) => known.get(id) ?? []);
}
