import { usesLaterBudget, yearNameOn } from '../../budgets/budget-day';
import { toTimestamp } from '../../calendar';
import { tenthsToDecimal } from '../../evaluation/scores';
import { findSelectedOffer, type Purchase } from '../../model/purchase';
import { totalOf } from '../../model/purchase-total';
import { entryInWords } from '../../model/timeline';
import { REQUEST_ACTIONS } from '../../model/vocabulary';
import { toAmount, toDecimal, type Money } from '../../money/money';
import { lineProgress, outstandingQty } from '../../orders/line-progress';
import { orderProgress, orderStateOn } from '../../orders/order-state';
import { filesSeenBy } from '../../requests/attachments';
import { categoryOf } from '../../requests/category';
import { lineTotal } from '../../requests/estimate';
import type { RequestRow } from '../../requests/schemas';
import { reviewViews } from '../../reviews/review-views';
import type { Named } from '../../schemas/common';
import { compareOffers, lowestPrices, supplierOf } from '../../sourcing/compare-offers';
import { nextToSign } from '../next-to-sign';
import { seesBudgetOf } from '../visibility';
import { buttons, type ViewContext } from './buttons';
import { deliveryViews } from './delivery-view';
import { fileItem } from './file-view';
import { financeView } from './finance-view';
import { linkedView } from './linked-view';
import { orderView } from './order-view';
import { renewalView, type RenewalContext } from './renewal-view';
import type { RequestDetail } from './schemas';
import { signaturesView } from './signatures-view';
import { offerView, quotesView, type OfferContext } from './sourcing-view';
import { waitingFor } from './waiting-view';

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

/** The parts of a detail that have to be looked up. */
export type DecisionContext = Pick<RequestDetail, 'budget' | 'warnings'> &
  Partial<Pick<RequestDetail, 'supplierProposals'>> &
  OfferContext &
  RenewalContext;

/** The purchase as one person sees it, with their buttons. */
export function requestDetail(context: ViewContext, decision: DecisionContext): RequestDetail {
  const { timeline, budget, warnings } = decision;
  const { purchase, actor, data, readOnly = false } = context;
  const { id: requestId, evaluation } = purchase;
  const comparison = { ...compareOffers(purchase, data), lowest: lowestPrices(purchase, data) };
  const selected = findSelectedOffer(purchase);
  return {
    ...requestRow(purchase, data.requester, totalOf(purchase)),
    ...linkedView(context),
    supplier: selected ? supplierOf(selected, data) : null,
    orderState: orderStateOn(data.today, orderProgress(purchase)),
    department: purchase.department,
    categoryId: purchase.categoryId,
    category: categoryOf(purchase.categoryId, data),
    suggestedSupplierId: purchase.suggestedSupplierId,
    suggestedSupplier: data.suppliers.find(({ id }) => id === purchase.suggestedSupplierId) ?? null,
    renewsOn: purchase.renewsOn,
    noticeDays: purchase.noticeDays,
    ...renewalView(context, decision),
    justification: purchase.justification,
    lines: lineProgress(purchase).map((line) => ({
      ...line,
      requestId,
      total: toDecimal(lineTotal(line, purchase.estimatedTotal.currency)),
      outstandingQty: outstandingQty(line),
    })),
    offers: purchase.offers.map((offer) => offerView(context, offer, comparison, decision)),
    missingRates: comparison.missingRates,
    quotes: quotesView(context),
    supplierProposals: decision.supplierProposals ?? [],
    reviews: reviewViews(purchase, data),
    signatures: signaturesView(context, nextToSign(purchase)),
    order: orderView(context),
    ...deliveryViews(context),
    finance: purchase.financeId === null ? null : financeView(context, purchase.financeId),
    evaluation: evaluation && { ...evaluation, requestId, average: tenthsToDecimal(evaluation.averageTenths) },
    files: filesSeenBy(actor, purchase).map((file) => fileItem(file, actor, { readOnly })),
    timeline: (seesBudgetOf(context) ? timeline : timeline.map((entry) => ({ ...entry, warnings: undefined }))).map(
      (entry) => entryInWords(entry, context.t),
    ),
    warnings,
    budget,
    laterBudgetYear: usesLaterBudget(purchase, data) ? yearNameOn(purchase.neededBy, data) : null,
    actions: buttons(REQUEST_ACTIONS, context),
    readOnly,
    waitingFor: waitingFor(purchase, data, context.t),
  };
}
