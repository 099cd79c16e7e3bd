import {
  actingName,
  groupBy,
  type Coding,
  type LinkedRequest,
  type OrderLine,
  type Person,
  type Purchase,
  type ReceivedLine,
  type Review,
  type ReviewApproval,
  type StoredFile,
} from '@countersign/core';
import { toDispute } from '../../company/suppliers';
import type { Row } from '../../platform/database/tables';
import type { PartRows } from './read-parts';

/** All that is stored of one purchase. */
export interface PurchaseRows extends PartRows {
  request: Row<'requests'>;
  files: StoredFile[];
  linked: LinkedRequest[];
}

const optionalMoney = (minor: number | null, currency: string) => (minor === null ? null : { minor, currency });

export const toCodings = (stored: string | null) => (stored === null ? [] : (JSON.parse(stored) as Coding[]));

export const toIds = (joined: string | null) => (joined ? joined.split(' ') : []);

/**
 * Reuses the id strings in `lineIds`. A new string for each line would slow garbage collection, lookups and JSON
 * output.
 */
function toReceivedLines(joined: string | null, lineIds: ReadonlyMap<string, string>): ReceivedLine[] {
  const words = joined?.split(' ') ?? [];
  const lines: ReceivedLine[] = [];
  for (let at = 0; at < words.length; at += 3) {
    const lineId = String(words[at + 1]);
    lines[Number(words[at])] = { lineId: lineIds.get(lineId) ?? lineId, receivedQty: String(words[at + 2]) };
  }
  return lines;
}

const toOrderLine = <Price>({ lineId, quantity, unitPrice }: OrderLine & { unitPrice: Price }) => ({
  lineId,
  quantity,
  unitPrice,
});

/** The people that `toPurchase` will ask for. */
export const signerIds = ({ signatures }: PurchaseRows) =>
  signatures.flatMap(({ signerId, onBehalfOfId }) => (onBehalfOfId ? [signerId, onBehalfOfId] : signerId));

export const supplierIds = ({ request, offers, invitations }: PurchaseRows) =>
  [...offers, ...invitations].map(({ supplierId }) => supplierId).concat(request.suggestedSupplierId ?? []);

export function toPurchase(rows: PurchaseRows, personOf: (id: string) => Person): Purchase {
  const { request } = rows;
  const currency = request.totalCurrency;
  const offerLines = groupBy(rows.offerLines, ({ offerId }) => offerId);
  const changeLines = groupBy(rows.orderChangeLines, ({ changeId }) => changeId);
  const returnLines = groupBy(rows.returnLines, ({ returnId }) => returnId);
  const lineIds = new Map(rows.requestLines.map(({ id }) => [id, id]));
  return {
    ...request,
    estimatedTotal: { minor: request.estimatedTotal, currency: request.currency },
    deliveryReopened: request.deliveryReopened === 1,
    approvedOn: request.signedOn,
    countsWhenNeeded: request.countsWhenNeeded === 1,
    reachedOffer: request.reach !== 'submitted',
    preApproval: request.preApproval === null ? null : (JSON.parse(request.preApproval) as ReviewApproval),
    reviews: request.reviews === null ? [] : (JSON.parse(request.reviews) as Review[]),
    lines: rows.requestLines,
    offers: rows.offers.map((offer) => ({
      ...offer,
      amount: { minor: offer.amount, currency: offer.currency },
      recoverableTax: optionalMoney(offer.recoverableTax, offer.currency),
      lines: offer.hasLines ? (offerLines.get(offer.id)?.map(toOrderLine) ?? []) : null,
      passedOver: offer.passedOver === 1,
    })),
    invitations: rows.invitations.map((invitation) => ({
      ...invitation,
      fileIds: toIds(invitation.fileIds),
      closed: invitation.closed === 1,
    })),
    firstSignatures: rows.signatures.map(({ kind, signerId, onBehalfOfId, amount, linkedTotal, at }) => {
      const onBehalfOf = onBehalfOfId ? actingName(personOf(onBehalfOfId)) : undefined;
      return {
        kind,
        by: actingName({ ...personOf(signerId), onBehalfOf }),
        total: { minor: amount, currency },
        linkedTotal: { minor: linkedTotal, currency },
        at,
      };
    }),
    order: rows.orders[0] ?? null,
    orderChanges: rows.orderChanges.map((change) => ({
      ...change,
      needsApproval: change.needsApproval === 1,
      amount: { minor: change.amount, currency },
      recoverableTax: optionalMoney(change.recoverableTax, currency),
      lines: changeLines.get(change.id)?.map(toOrderLine) ?? [],
    })),
    linked: rows.linked,
    approvalRates: rows.approvalRates,
    missedDates: rows.missedDates,
    deliveries: rows.deliveries.map((delivery) => ({
      ...delivery,
      isReplacement: delivery.isReplacement === 1,
      lines: toReceivedLines(delivery.lines, lineIds),
    })),
    returns: rows.returns.map((entry) => ({
      ...entry,
      replacement: entry.replacement === 1,
      lines:
        returnLines.get(entry.id)?.map(({ lineId, quantity, awaitedQty }) => ({ lineId, quantity, awaitedQty })) ?? [],
    })),
    invoices: rows.invoices.map((invoice) => ({
      ...invoice,
      amount: { minor: invoice.amount, currency },
      recoverableTax: optionalMoney(invoice.recoverableTax, currency),
      shared: invoice.shared === 1,
      directDebit: invoice.directDebit === 1,
      dispute: toDispute(invoice),
      codings: toCodings(invoice.codings),
      sharedTotal: optionalMoney(invoice.sharedTotal, currency),
    })),
    payments: rows.payments.map((payment) => ({
      ...payment,
      amount: { minor: payment.amount, currency },
      invoiceIds: toIds(payment.invoiceIds),
      lastInvoice: payment.lastInvoice === 1,
      beyondApproval: payment.beyondApproval === 1,
    })),
    transferItems: rows.transferItems.map((item) => ({
      ...item,
      amount: { minor: item.amount, currency },
      discount: { minor: item.discount, currency },
    })),
    acceptances: rows.acceptances.map((acceptance) => ({
      ...acceptance,
      total: { minor: acceptance.total, currency },
      invoiceIds: toIds(acceptance.invoiceIds),
      paidWhenEnded: optionalMoney(acceptance.paidWhenEnded, currency),
    })),
    evaluation: rows.evaluations[0] ?? null,
    files: rows.files,
  };
}
