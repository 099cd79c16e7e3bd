import {
  isPlacing,
  purchaseOrder,
  refuse,
  selectedOffer,
  sentRevisions,
  supplierMayHave,
  type Day,
  type PurchaseOrder,
  type TimelineEntry,
} from '@countersign/core';
import { loadSuppliers } from '../../company/suppliers';
import type { Database } from '../../platform/database/database';
import { only } from '../../platform/database/rows';
import { found, Refused } from '../../platform/http/refused';
import { msg } from '../../platform/messages';
import type { LoadedRequest, Reaction } from '../../purchases/services';
import { readTimeline } from '../../purchases/store/timeline';

/** A revision, and what its reader must be told besides. */
export interface OrderRevision {
  order: PurchaseOrder;
  /** The one that the supplier had before. */
  replaced?: PurchaseOrder;
  /** `never` once there is a later revision, or the order has ended. */
  unsent?: 'yet' | 'never';
  endedOn?: Day | null;
}

async function orderAsItStands(db: Database, { purchase, data }: LoadedRequest, timeline: TimelineEntry[]) {
  const supplier = only(await loadSuppliers(db, [selectedOffer(purchase).supplierId]));
  return purchaseOrder(purchase, data, supplier, timeline);
}

/** Stores a revision when it is made, and once more when it is first mailed or marked, with the names of that day. */
export const storeOrderRevision: Reaction = async ({ db }, saved) => {
  const { seq, purchase, event } = saved;
  const revision = purchase.order?.revision;
  if (!event || !revision || !(isPlacing(event) || event.revision === revision)) return;

  const timeline = await readTimeline(db, seq);
  const isFirstSending = isPlacing(event) && !supplierMayHave(revision, timeline.slice(0, -1));
  const document = JSON.stringify(await orderAsItStands(db, saved, timeline));
  await db.query
    .insertInto('orderRevisions')
    .values({ requestSeq: seq, revision, document })
    .onConflict((conflict) => {
      const stored = conflict.columns(['requestSeq', 'revision']);
      return isFirstSending ? stored.doUpdateSet({ document }) : stored.doNothing();
    })
    .execute();
};

async function readDocument(db: Database, seq: number, revision: number): Promise<PurchaseOrder> {
  const row = await db.query
    .selectFrom('orderRevisions')
    .select('document')
    .where('requestSeq', '=', seq)
    .where('revision', '=', revision)
    .executeTakeFirst();
  return JSON.parse(found(row).document) as PurchaseOrder;
}

/** A revision as its supplier gets it. */
export async function readRevision(db: Database, seq: number, revision: number): Promise<OrderRevision> {
  const order = await readDocument(db, seq, revision);
  return { order, replaced: order.replaces ? await readDocument(db, seq, order.replaces) : undefined };
}

/** A revision as the company reads it. An order that was never mailed or marked still follows the records. */
export async function readOrder(db: Database, request: LoadedRequest, wanted?: number): Promise<OrderRevision> {
  const { order, approvedOn, orderEndedOn: endedOn } = request.purchase;
  if (!approvedOn) throw new Refused(refuse('wrong_stage', { message: msg('ordering.notApprovedYet') }));
  const timeline = await readTimeline(db, request.seq);
  const newest = order?.revision ?? 0;
  const revision = wanted ?? Math.max(1, newest);
  if (newest === 0 && revision === 1) return { order: await orderAsItStands(db, request, timeline), endedOn };

  const stored = { ...(await readRevision(db, request.seq, revision)), endedOn };
  if (sentRevisions(timeline).includes(revision)) return stored;
  return { ...stored, unsent: revision < newest || endedOn ? 'never' : 'yet' };
}
