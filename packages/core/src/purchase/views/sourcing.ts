import { toTimestamp } from '../../calendar';
import { convert } from '../../money/exchange';
import { toAmount, toDecimal } from '../../money/money';
import type { QuotesView } from '../../schemas/quotes';
import type { OfferView } from '../../schemas/request-views';
import type { TimelineEntry } from '../../schemas/timeline';
import type { Assessment } from '../../schemas/warnings';
import { isCheapest, isExpired, supplierOf, type Comparison } from '../comparison';
import { awaitedInvitations, isLive, isWithdrawn } from '../invitations';
import { buttons } from '../permission';
import { isApproved, type Offer } from '../purchase';
import { ratesOf } from '../rates';
import type { Situation } from '../situation';
import { ITEM_ACTIONS, QUOTE_ACTIONS } from '../vocabulary';

export interface OfferBriefing {
  timeline: TimelineEntry[];
  /** By the id of each offer that the viewer can select. */
  ifSelected?: ReadonlyMap<string, Assessment>;
}

export function offerView(
  situation: Situation,
  offer: Offer,
  comparison: Comparison,
  { timeline, ifSelected }: OfferBriefing,
): OfferView {
  const { purchase, facts } = situation;
  const rates = ratesOf(purchase, facts);
  const converted = convert(offer.amount, facts.currency, rates);
  const aboveCheapest = comparison.aboveCheapest.get(offer.id);
  return {
    id: offer.id,
    requestId: purchase.id,
    supplierId: offer.supplierId,
    supplier: supplierOf(offer, facts),
    ...toAmount(offer.amount),
    recoverableTax: offer.recoverableTax && toDecimal(offer.recoverableTax),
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
    // Final approval takes the offer up, after which its date no longer matters.
    expired: !isApproved(purchase) && isExpired(offer, facts.today),
    withdrawn: isWithdrawn(offer, purchase, timeline),
    ifSelected: ifSelected?.get(offer.id) ?? null,
    actions: buttons(ITEM_ACTIONS.offers, { ...situation, itemId: offer.id }),
  };
}

export function quotesView(situation: Situation): QuotesView {
  const { purchase, facts } = situation;
  const awaited = awaitedInvitations(purchase, facts);
  return {
    invitations: purchase.invitations.map((invitation) => ({
      ...invitation,
      supplier: supplierOf(invitation, facts),
      live: isLive(invitation, purchase, facts),
      awaited: awaited.includes(invitation),
      invitedAt: toTimestamp(invitation.invitedAt),
      remindedAt: invitation.remindedAt === null ? null : toTimestamp(invitation.remindedAt),
      actions: buttons(ITEM_ACTIONS.invitations, { ...situation, itemId: invitation.id }),
    })),
    actions: buttons(QUOTE_ACTIONS, situation),
  };
}
