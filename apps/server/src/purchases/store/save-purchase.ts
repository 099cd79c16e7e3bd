import {
  caseless,
  countedAmount,
  findSelectedOffer,
  fold,
  noticeDueOn,
  orderProgress,
  reachOf,
  totalOf,
  type Instant,
  type Purchase,
} from '@countersign/core';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import { prepared, type Given } from '../../platform/database/prepared';
import { changedColumns, only } from '../../platform/database/rows';
import { bit, type Row } from '../../platform/database/tables';
import type { SavedChange } from '../services';
import { saveParts } from './save-parts';
import { nextUpdatedAt, notBeforeSyncCursor } from './sync-cursor';

type RequestColumns = Omit<Row<'requests'>, 'seq' | 'timelineLength' | 'mailingAt'>;

/** What lists, linked requests and loading need to know of a purchase's other tables. */
export function summaryColumns(purchase: Purchase) {
  const countsAs = purchase.groupId && countedAmount(purchase);
  return {
    hasOrderChanges: bit(purchase.orderChanges.length > 0),
    hasReturns: bit(purchase.returns.length > 0),
    hasTransfers: bit(purchase.transferItems.length > 0),
    countsAs: countsAs ? JSON.stringify(countsAs) : null,
    noticeDueOn: noticeDueOn(purchase),
    ...orderProgress(purchase),
  };
}

function toRow(purchase: Purchase): RequestColumns {
  const total = totalOf(purchase);
  return {
    id: purchase.id,
    number: purchase.number,
    title: purchase.title,
    search: fold(`${purchase.number} ${purchase.title}`),
    requesterId: purchase.requesterId,
    enteredById: purchase.enteredById,
    department: purchase.department,
    departmentKey: caseless(purchase.department),
    costCentre: purchase.costCentre,
    costCentreMatch: caseless(purchase.costCentre),
    categoryId: purchase.categoryId,
    suggestedSupplierId: purchase.suggestedSupplierId,
    renewsOn: purchase.renewsOn,
    noticeDays: purchase.noticeDays,
    renewalOfId: purchase.renewalOfId,
    renewalId: purchase.renewalId,
    letEndOn: purchase.letEndOn,
    titleMatch: fold(purchase.title),
    currency: purchase.estimatedTotal.currency,
    neededBy: purchase.neededBy,
    justification: purchase.justification,
    estimatedTotal: purchase.estimatedTotal.minor,
    total: total.minor,
    totalCurrency: total.currency,
    stage: purchase.stage,
    status: purchase.status,
    reach: reachOf(purchase),
    stageSince: purchase.stageSince,
    preApproval: purchase.preApproval && JSON.stringify(purchase.preApproval),
    reviews: purchase.reviews.length > 0 ? JSON.stringify(purchase.reviews) : null,
    selectedOfferId: purchase.selectedOfferId,
    selectedSupplierId: findSelectedOffer(purchase)?.supplierId ?? null,
    hasSignature: bit(purchase.firstSignatures.length > 0),
    hasInvitations: bit(purchase.invitations.length > 0),
    groupId: purchase.groupId,
    reorderId: purchase.reorderId,
    orderEndedOn: purchase.orderEndedOn,
    ...summaryColumns(purchase),
    signedOn: purchase.approvedOn,
    approvedAt: purchase.approvedAt,
    countsWhenNeeded: bit(purchase.countsWhenNeeded),
    settledOn: purchase.settledOn,
    financeId: purchase.financeId,
    tolerancePercent: purchase.tolerancePercent,
    deliveryReopened: bit(purchase.deliveryReopened),
    askedFor: purchase.askedFor,
    hasAcceptances: bit(purchase.acceptances.length > 0),
    invoicingClosedOn: purchase.invoicingClosedOn,
    hasFiles: bit(purchase.files.length > 0),
    version: purchase.version,
    createdAt: purchase.createdAt,
    createdOn: purchase.createdOn,
    submittedAt: purchase.submittedAt,
    // Callers compare it with timestamps, which carry only whole milliseconds.
    updatedAt: Math.floor(purchase.updatedAt),
  };
}

const insertRequest = prepared((query, row: Given<RequestColumns>) =>
  query
    .insertInto('requests')
    .values({ ...row, updatedAt: notBeforeSyncCursor(row.updatedAt), timelineLength: 1 })
    .returning('seq'),
);

export async function insertPurchase(db: Database, purchase: Purchase): Promise<number> {
  const { seq } = only(await insertRequest(db, toRow(purchase)));
  await saveParts(db, seq, undefined, purchase);
  return seq;
}

const updateRequest = prepared(
  (query, seq: Given<number>, changes: Given<Partial<RequestColumns>>, at: Given<Instant>, entries: Given<number>) =>
    query
      .updateTable('requests')
      .set({ ...changes, updatedAt: nextUpdatedAt(at), timelineLength: sql`"timelineLength" + ${entries}` })
      .where('seq', '=', seq),
);

/** The request counts its timeline's entries, so that `verify` can tell when the last ones are gone. */
export async function updatePurchase(
  db: Database,
  seq: number,
  earlier: Purchase,
  { purchase, event }: Pick<SavedChange, 'purchase' | 'event'>,
): Promise<void> {
  const row = toRow(purchase);
  await updateRequest(db, seq, changedColumns(toRow(earlier), row), row.updatedAt, event ? 1 : 0);
  await saveParts(db, seq, earlier, purchase);
}
