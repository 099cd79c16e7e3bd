import { isDeepStrictEqual } from 'node:util';
import {
  isPlacing,
  selectedOffer,
  sentRevisions,
  type PurchaseOrder,
  type TimelineEntry,
  type TimelineKind,
} from '@countersign/core';
import { msg } from '../../platform/messages';
import type { Check, CompanyHistory, RequestRecords } from './check';

type SealedOrder = Pick<TimelineEntry, 'amount' | 'lines' | 'dueOn'>;

const SETS_PRICES: TimelineKind[] = ['approved', 'order_changed', 'change_approved'];

/** What the timeline says of each revision. */
function sealedRevisions(entries: TimelineEntry[]): Map<number, SealedOrder> {
  const revisions = new Map<number, SealedOrder>();
  let order: SealedOrder = {};
  let revision = 0;
  for (const entry of entries) {
    if (SETS_PRICES.includes(entry.kind)) order = { ...order, amount: entry.amount, lines: entry.lines };
    else if (isPlacing(entry) || entry.kind === 'order_updated') order = { ...order, dueOn: entry.dueOn };
    else continue;
    revision = entry.revision ?? (isPlacing(entry) ? 1 : revision);
    if (revision > 0) revisions.set(revision, order);
  }
  return revisions;
}

function differingParts(
  order: PurchaseOrder,
  sealed: SealedOrder,
  { purchase }: RequestRecords,
  company: CompanyHistory,
) {
  const offer = selectedOffer(purchase);
  const lines = purchase.lines.map(({ id: lineId, description, unit, ...requested }) => {
    const { quantity, unitPrice } = sealed.lines?.find((line) => line.lineId === lineId) ?? {
      ...requested,
      unitPrice: null,
    };
    return { lineId, description, quantity, unit, unitPrice };
  });
  // The timeline does not hold the other terms, so only the newest revision's can be compared, with the order's record.
  const recorded = purchase.order?.revision === order.revision ? purchase.order : order;
  const agrees = {
    number: order.number === purchase.number,
    names: company.hadName(offer.supplierId, order.supplier.name) && company.hadName('company', order.company.name),
    lines: isDeepStrictEqual(order.lines, lines),
    total: isDeepStrictEqual(order.total, sealed.amount),
    terms:
      order.deliverBy === sealed.dueOn &&
      order.advancePercent === offer.advancePercent &&
      (['deliverTo', 'paymentTerms', 'quoteReference'] as const).every((term) => order[term] === recorded[term]),
  };
  return (['number', 'names', 'lines', 'total', 'terms'] as const).filter((part) => !agrees[part]);
}

export const checkOrderRevisions: Check = function* (records, entries, company) {
  const sealed = sealedRevisions(entries);
  for (const { revision, document } of records.orderRevisions) {
    const expected = sealed.get(revision);
    sealed.delete(revision);
    const order = JSON.parse(document) as PurchaseOrder;
    if (!expected || order.revision !== revision) yield msg('verifyRevision.notInTimeline', { revision });
    else
      for (const part of differingParts(order, expected, records, company))
        yield msg(`verifyRevision.other.${part}`, { revision });
  }
  // Earlier releases kept nothing of an order whose only mail failed.
  if (!records.purchase.order?.revision && sentRevisions(entries).length === 0) sealed.delete(1);
  for (const revision of sealed.keys()) yield msg('verifyRevision.missing', { revision });
};
