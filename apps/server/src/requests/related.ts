import {
  caseless,
  DAY,
  fold,
  offerAtHand,
  RELATED_WITHIN_DAYS,
  signerOf,
  totalOf,
  type Related,
} from '@countersign/core';
import type { Database } from '../platform/database/database';
import type { OpenRequest } from './loading';

function submittedAround(db: Database, { seq, purchase: { createdAt } }: OpenRequest) {
  return db.query
    .selectFrom('requests')
    .select(['id', 'number', 'total', 'totalCurrency', 'createdAt'])
    .where('createdAt', '>=', createdAt - RELATED_WITHIN_DAYS * DAY)
    .where('createdAt', '<=', createdAt + RELATED_WITHIN_DAYS * DAY)
    .where('seq', '<>', seq)
    .where('status', 'not in', ['rejected', 'cancelled']);
}

async function read(query: ReturnType<typeof submittedAround>): Promise<Related[]> {
  const rows = await query.orderBy('createdAt').execute();
  return rows.map(({ total, totalCurrency, ...row }) => ({ ...row, total: { minor: total, currency: totalCurrency } }));
}

/** Selecting an offer changes a request's total, so two that began with the same estimate are twins too. */
export async function findTwin(db: Database, request: OpenRequest): Promise<Related | undefined> {
  const { title, costCentre, estimatedTotal: estimate } = request.purchase;
  const total = totalOf(request.purchase);
  const twins = submittedAround(db, request)
    .where('titleMatch', '=', fold(title))
    .where('costCentreMatch', '=', caseless(costCentre))
    .where((eb) =>
      eb.or([
        eb.and({ estimatedTotal: estimate.minor, currency: estimate.currency }),
        eb.and({ total: total.minor, totalCurrency: total.currency }),
      ]),
    );
  return (await read(twins.limit(1)))[0];
}

/** They matter only to someone who signs under a limit. */
export async function findSiblings(db: Database, request: OpenRequest): Promise<Related[]> {
  const offer = offerAtHand(request);
  if (!offer || !signerOf(request)?.approvalLimit) return [];
  const { requesterId, costCentre } = request.purchase;
  return read(
    submittedAround(db, request)
      .where('selectedSupplierId', '=', offer.supplierId)
      .where((eb) => eb.or({ requesterId, costCentreMatch: caseless(costCentre) })),
  );
}
