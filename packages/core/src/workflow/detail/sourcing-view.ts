import { givesFirstSignature } from '../../approval/second-signature';
import type { Assessment } from '../../budgets/schemas';
import { toTimestamp } from '../../calendar';
import { ratesOf } from '../../model/approval-rates';
import { isApproved, type Offer, type OfferLine } from '../../model/purchase';
import type { TimelineEntry } from '../../model/timeline';
import { ITEM_ACTIONS, QUOTE_ACTIONS } from '../../model/vocabulary';
import { convert } from '../../money/exchange';
import { toAmount, toDecimal } from '../../money/money';
import { isCheapest, isExpired, isOpenOffer, supplierOf, type Comparison } from '../../sourcing/compare-offers';
import { awaitedInvitations, isLive, isWithdrawn } from '../../sourcing/invitations';
import { coversAllLines, freightOf, priceTimesQuantity } from '../../sourcing/offer-lines';
import type { OfferView } from '../../sourcing/offer-schemas';
import type { QuotesView } from '../../sourcing/quote-schemas';
import { soleOffer } from '../../sourcing/sole-offer';
import { approvalAfterSelecting } from '../select-and-approve';
import { availability, buttons, type ViewContext } from './buttons';
import { linkedTotalView } from './linked-view';

export interface OfferContext {
  timeline: TimelineEntry[];
  /** By the id of each offer that the viewer can select. */
  ifSelected?: ReadonlyMap<string, Assessment>;
}

function approvalView(context: ViewContext, offer: Offer): OfferView['approvalIfSelected'] {
  const approval = isOpenOffer(offer) && approvalAfterSelecting(context, offer);
  return approval ? { ...availability(approval, context.t), firstOfTwo: givesFirstSignature(approval.context) } : null;
}

export function offerView(
  context: ViewContext,
  offer: Offer,
  comparison: Comparison & { lowest: ReadonlySet<OfferLine> },
  { timeline, ifSelected }: OfferContext,
): OfferView {
  const { purchase, data } = context;
  const rates = ratesOf(purchase, data);
  const converted = convert(offer.amount, data.currency, rates);
  const aboveCheapest = comparison.aboveCheapest.get(offer.id);
  return {
    id: offer.id,
    requestId: purchase.id,
    supplierId: offer.supplierId,
    supplier: supplierOf(offer, data),
    ...toAmount(offer.amount),
    recoverableTax: offer.recoverableTax && toDecimal(offer.recoverableTax),
    lines: (offer.lines ?? []).map((line) => ({
      lineId: line.lineId,
      quantity: line.quantity,
      unitPrice: line.unitPrice,
      total: toDecimal(priceTimesQuantity(line, offer.amount.currency)),
      lowest: comparison.lowest.has(line),
    })),
    incomplete: !coversAllLines(offer, purchase),
    freight: offer.lines?.length ? toDecimal(freightOf(offer, offer.lines)) : null,
    advancePercent: offer.advancePercent,
    converted: converted && toDecimal(converted),
    rate: rates[offer.amount.currency] ?? null,
    leadTimeDays: offer.leadTimeDays,
    validUntil: offer.validUntil,
    reference: offer.reference,
    notes: offer.notes,
    status: offer.status,
    createdBy: offer.createdBy,
    cheapest: isCheapest(offer, comparison),
    aboveCheapest: aboveCheapest ? toAmount(aboveCheapest) : null,
    linkedTotal: isOpenOffer(offer) ? linkedTotalView(context, offer.amount) : null,
    // Final approval takes the offer up, after which its date no longer matters.
    expired: !isApproved(purchase) && isExpired(offer, data.today),
    withdrawn: isWithdrawn(offer, purchase, timeline),
    ifSelected: ifSelected?.get(offer.id) ?? null,
    approvalIfSelected: approvalView(context, offer),
    sole: offer === soleOffer(purchase, data),
    actions: buttons(ITEM_ACTIONS.offers, { ...context, itemId: offer.id }),
  };
}

export function quotesView(context: ViewContext): QuotesView {
  const { purchase, data } = context;
  const awaited = awaitedInvitations(purchase, data);
  return {
    invitations: purchase.invitations.map((invitation) => ({
      ...invitation,
      supplier: supplierOf(invitation, data),
      live: isLive(invitation, purchase, data),
      awaited: awaited.includes(invitation),
      invitedAt: toTimestamp(invitation.invitedAt),
      remindedAt: invitation.remindedAt === null ? null : toTimestamp(invitation.remindedAt),
      actions: buttons(ITEM_ACTIONS.invitations, { ...context, itemId: invitation.id }),
    })),
    actions: buttons(QUOTE_ACTIONS, context),
  };
}
