import { toTimestamp } from '../calendar';
import { checkFileDeletion, type StoredFile } from '../files';
import { toAmount, toDecimal, type Money } from '../money/money';
import type { Person } from '../people/person';
import type { Named } from '../schemas/common';
import type { FileItem } from '../schemas/files';
import type { RequestDetail, RequestRow } from '../schemas/request-views';
import { filesSeenBy } from './attachments';
import { compareOffers } from './comparison';
import { lineTotal } from './estimate';
import { buttons } from './permission';
import { totalOf, type Purchase } from './purchase';
import { lineProgress, outstandingQty } from './receipts';
import { tenthsToDecimal } from './scores';
import { nextToSign } from './signatures';
import type { Situation } from './situation';
import { financeView } from './views/finance';
import { orderView } from './views/order';
import { signaturesView } from './views/signatures';
import { offerView, quotesView, type OfferBriefing } from './views/sourcing';
import { waitingFor } from './views/waiting';
import { seesBudgets } from './visibility';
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

/** The parts of a detail that have to be looked up. */
export type Briefing = Pick<RequestDetail, 'budget' | 'warnings'> & OfferBriefing;

/** The purchase as one person sees it, with their buttons. */
export function requestDetail(situation: Situation, briefing: Briefing): RequestDetail {
  const { timeline, budget, warnings } = briefing;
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
    offers: purchase.offers.map((offer) => offerView(situation, offer, comparison, briefing)),
    missingRates: comparison.missingRates,
    quotes: quotesView(situation),
    signatures: signaturesView(situation, nextToSign(purchase)),
    order: orderView(situation),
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
    timeline: seesBudgets(actor, facts) ? timeline : timeline.map((entry) => ({ ...entry, warnings: undefined })),
    warnings,
    budget,
    actions: buttons(REQUEST_ACTIONS, situation),
    waitingFor: waitingFor(purchase, facts),
  };
}
