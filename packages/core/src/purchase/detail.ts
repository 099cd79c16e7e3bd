import { toTimestamp } from '../calendar';
import { checkFileDeletion, type StoredFile } from '../files';
import { convert } from '../money/exchange';
import { toAmount, toDecimal, type Money } from '../money/money';
import type { Person } from '../people/person';
import type { Named } from '../schemas/common';
import type { FileItem } from '../schemas/files';
import type { FinanceView, OfferView, RequestDetail, RequestRow } from '../schemas/request-views';
import type { TimelineEntry } from '../schemas/timeline';
import { waitingFor } from './assignment';
import { filesSeenBy } from './attachments';
import { compareOffers, isCheapest, isExpired, supplierOf, type Comparison } from './comparison';
import { lineTotal } from './estimate';
import { isHeld, ledgerOf, receivedValue, uncoveredInvoices } from './ledger';
import { buttons } from './permission';
import { isApproved, selectedOffer, totalOf, type Offer, type Purchase } from './purchase';
import { lineProgress, outstandingQty } from './receipts';
import { tenthsToDecimal } from './scores';
import type { Situation } from './situation';
import { ITEM_ACTIONS, REQUEST_ACTIONS } from './vocabulary';

type Header = Pick<Purchase, Exclude<keyof RequestRow, 'requester' | 'currency' | 'total'>>;

export function requestRow(header: Header, requester: Named, total: Money): RequestRow {
  return {
    id: header.id,
    number: header.number,
    title: header.title,
    requesterId: header.requesterId,
    requester: { id: requester.id, name: requester.name },
    costCentre: header.costCentre,
    currency: header.estimatedTotal.currency,
    neededBy: header.neededBy,
    stage: header.stage,
    status: header.status,
    estimatedTotal: toDecimal(header.estimatedTotal),
    total: toAmount(total),
    selectedOfferId: header.selectedOfferId,
    version: header.version,
    createdAt: toTimestamp(header.createdAt),
    updatedAt: toTimestamp(header.updatedAt),
  };
}

export function fileItem(file: StoredFile, viewer: Person): FileItem {
  return {
    id: file.id,
    requestId: file.requestId,
    attachedTo: file.attachedTo,
    ownerId: file.ownerId,
    owner: { id: file.ownerId, name: file.ownerName },
    name: file.name,
    mimeType: file.mimeType,
    sizeBytes: file.sizeBytes,
    sha256: file.sha256,
    uploadedAt: toTimestamp(file.uploadedAt),
    hidden: file.hidden,
    actions: checkFileDeletion(file, viewer) ? [] : [{ name: 'delete_file', enabled: true }],
  };
}

function offerView(situation: Situation, offer: Offer, comparison: Comparison): OfferView {
  const { purchase, facts } = situation;
  const converted = convert(offer.amount, facts.currency, facts.rates);
  const aboveCheapest = comparison.aboveCheapest.get(offer.id);
  return {
    id: offer.id,
    requestId: purchase.id,
    supplierId: offer.supplierId,
    supplier: supplierOf(offer, facts),
    ...toAmount(offer.amount),
    recoverableTax: offer.recoverableTax && toDecimal(offer.recoverableTax),
    converted: converted && toDecimal(converted),
    leadTimeDays: offer.leadTimeDays,
    validUntil: offer.validUntil,
    notes: offer.notes,
    status: offer.status,
    createdBy: offer.createdBy,
    cheapest: isCheapest(offer, comparison),
    aboveCheapest: aboveCheapest ? toAmount(aboveCheapest) : null,
    // Final approval takes the offer up, after which its date no longer matters.
    expired: !isApproved(purchase) && isExpired(offer, facts.today),
    actions: buttons(ITEM_ACTIONS.offers, { ...situation, itemId: offer.id }),
  };
}

function financeView(situation: Situation, financeId: string): FinanceView {
  const { purchase, facts } = situation;
  const { invoiced, paid, outstanding, status } = ledgerOf(purchase);
  const uncovered = uncoveredInvoices(purchase);
  const nothing = { ...invoiced, minor: 0 };
  const latest = purchase.invoices.filter(({ voidedAt, amount }) => voidedAt === null && amount.minor > 0).at(-1);
  return {
    id: financeId,
    requestId: purchase.id,
    invoiceNumber: latest?.number ?? null,
    invoiceAmount: toDecimal(invoiced),
    dueDate: latest?.dueDate ?? null,
    nextDueDate: uncovered[0]?.invoice.dueDate ?? null,
    status,
    currency: invoiced.currency,
    approved: toDecimal(selectedOffer(purchase).amount),
    received: toDecimal(receivedValue(purchase)),
    paid: toDecimal(paid),
    outstanding: toDecimal(outstanding),
    held: isHeld(purchase, facts.invoiceTolerancePercent),
    invoices: purchase.invoices.map((invoice) => ({
      id: invoice.id,
      invoiceNumber: invoice.number,
      invoiceAmount: toDecimal(invoice.amount),
      recoverableTax: invoice.recoverableTax && toDecimal(invoice.recoverableTax),
      dueDate: invoice.dueDate,
      outstanding: toDecimal(uncovered.find((open) => open.invoice === invoice)?.outstanding ?? nothing),
      sharedInvoice: invoice.shared,
      voided: invoice.voidedAt !== null,
      actions: buttons(ITEM_ACTIONS.invoices, { ...situation, itemId: invoice.id }),
    })),
    payments: purchase.payments.map(({ id, paidOn, amount, reference, voidedAt }) => ({
      id,
      financeId,
      paidOn,
      amount: toDecimal(amount),
      reference,
      voided: voidedAt !== null,
      actions: buttons(ITEM_ACTIONS.payments, { ...situation, itemId: id }),
    })),
  };
}

/** The purchase as one person sees it, with their buttons. */
export function requestDetail(situation: Situation, timeline: TimelineEntry[]): RequestDetail {
  const { purchase, actor, facts } = situation;
  const { id: requestId, evaluation } = purchase;
  const comparison = compareOffers(purchase, facts);
  return {
    ...requestRow(purchase, facts.requester, totalOf(purchase)),
    department: purchase.department,
    justification: purchase.justification,
    lines: lineProgress(purchase).map((line) => ({
      ...line,
      requestId,
      total: toDecimal(lineTotal(line, purchase.estimatedTotal.currency)),
      outstandingQty: outstandingQty(line),
    })),
    offers: purchase.offers.map((offer) => offerView(situation, offer, comparison)),
    missingRates: comparison.missingRates,
    deliveries: purchase.deliveries.map((delivery) => ({
      ...delivery,
      requestId,
      lines: [...delivery.lines],
      voided: delivery.voidedAt !== null,
      actions: buttons(ITEM_ACTIONS.deliveries, { ...situation, itemId: delivery.id }),
    })),
    finance: purchase.financeId === null ? null : financeView(situation, purchase.financeId),
    evaluation: evaluation && { ...evaluation, requestId, average: tenthsToDecimal(evaluation.averageTenths) },
    files: filesSeenBy(actor, purchase).map((file) => fileItem(file, actor)),
    timeline,
    actions: buttons(REQUEST_ACTIONS, situation),
    waitingFor: waitingFor(purchase, facts),
  };
}
