import { msg } from '@countersign/messages';
import type { ActionContext, Guard, RuleData } from '../model/action-context';
import { actionResult, type Effect } from '../model/action-result';
import { checkAmount, checkNotPast, checkRecoverableTax } from '../model/input-checks';
import { itemOf, replacing, type Offer, type Purchase } from '../model/purchase';
import type { OfferStatus, TimelineKind } from '../model/vocabulary';
import { money, toAmount, toDecimal } from '../money/money';
import { invalid, refuse, type CheckResult, type Refusal } from '../refusal';
import { comparedOffers, compareOffers, isCheapest, isExpired, isOpenOffer, supplierOf } from './compare-offers';
import { closedInvitations } from './invitations';
import { checkOfferLines, coversAllLines, toOfferLines } from './offer-lines';
import type { OfferChange, OfferInput, SelectionInput } from './offer-schemas';

export function aboutOffer(offer: Offer, data: RuleData) {
  const { id, supplierId, amount, validUntil, advancePercent } = offer;
  const advance = advancePercent !== '0' && { advancePercent };
  return {
    itemId: id,
    supplierId,
    subject: supplierOf(offer, data).name,
    amount: toAmount(amount),
    validUntil,
    ...advance,
  };
}

export function declined(offer: Offer): Offer {
  return offer.status === 'declined' && !offer.passedOver ? offer : { ...offer, status: 'declined', passedOver: false };
}

/** Selects one offer and declines the others. Those that it was compared with are kept as passed over. */
export function offersAfterChoosing(chosen: Offer, purchase: Purchase, data: RuleData): Offer[] {
  const compared = comparedOffers(purchase, data);
  return purchase.offers.map((offer) => {
    const status = offer === chosen ? 'selected' : 'declined';
    const passedOver = offer !== chosen && compared.includes(offer);
    return offer.status === status && offer.passedOver === passedOver ? offer : { ...offer, status, passedOver };
  });
}

export function checkSupplier(
  supplierId: string,
  { suppliers }: Pick<RuleData, 'suppliers'>,
  path = 'supplierId',
): CheckResult {
  const supplier = suppliers.find(({ id }) => id === supplierId);
  if (!supplier) return invalid(path, msg('sourcing.unknownSupplier'));
  if (supplier.active) return undefined;
  return refuse('supplier_inactive', {
    path,
    message: msg('sourcing.supplierInactive', { name: supplier.name }),
  });
}

export function checkUsable(offer: Offer, data: RuleData): CheckResult {
  return isExpired(offer, data.today) ? refuse('offer_expired') : checkSupplier(offer.supplierId, data);
}

export function newOffer(
  input: OfferInput,
  createdBy: string,
  { purchase, data }: Omit<ActionContext, 'actor'>,
): Offer | Refusal {
  const refusal =
    checkSupplier(input.supplierId, data) ??
    checkNotPast('validUntil', input.validUntil, data.today) ??
    checkRecoverableTax(input.recoverableTax, input.amount, input.currency) ??
    checkOfferLines(purchase.lines, input.lines, input.currency);
  if (refusal) return refusal;

  return {
    id: data.newId(),
    supplierId: input.supplierId,
    amount: money(input.amount, input.currency),
    recoverableTax: input.recoverableTax ? money(input.recoverableTax, input.currency) : null,
    advancePercent: input.advancePercent ?? '0',
    lines: toOfferLines(purchase.lines, input.lines),
    leadTimeDays: input.leadTimeDays,
    validUntil: input.validUntil,
    reference: input.reference ?? null,
    notes: input.notes ?? null,
    status: 'received',
    passedOver: false,
    createdBy,
    createdAt: data.now,
  };
}

export const addOffer: Effect<OfferInput> = ({ purchase, actor, data }, input) => {
  const offer = newOffer(input, actor.id, { purchase, data });
  if ('code' in offer) return offer;
  return actionResult({ kind: 'offer_added', ...aboutOffer(offer, data) }, { offers: [...purchase.offers, offer] });
};

export const offerIs =
  (...statuses: OfferStatus[]): Guard =>
  ({ purchase, itemId }) => {
    const { status } = itemOf(purchase.offers, itemId);
    if (statuses.includes(status)) return undefined;
    return status === 'selected'
      ? refuse('offer_locked')
      : refuse('wrong_offer_status', { message: msg(`sourcing.is.${status}`) });
  };

export const supplierStillActive: Guard = ({ purchase, data, itemId }) =>
  checkSupplier(itemOf(purchase.offers, itemId).supplierId, data);

function withChange(
  offer: Offer,
  change: OfferChange,
  { purchase, data }: Omit<ActionContext, 'actor'>,
): Offer | Refusal {
  const {
    supplierId = offer.supplierId,
    currency = offer.amount.currency,
    amount = toDecimal(offer.amount),
    recoverableTax = offer.recoverableTax && toDecimal(offer.recoverableTax),
    advancePercent = offer.advancePercent,
    leadTimeDays = offer.leadTimeDays,
    validUntil = offer.validUntil,
    reference = offer.reference,
    notes = offer.notes,
    status = offer.status,
  } = change;

  return (
    (supplierId === offer.supplierId ? undefined : checkSupplier(supplierId, data)) ??
    (validUntil === offer.validUntil ? undefined : checkNotPast('validUntil', validUntil, data.today)) ??
    checkAmount('amount', amount, currency) ??
    checkOfferLines(purchase.lines, change.lines, currency) ??
    checkRecoverableTax(recoverableTax, amount, currency) ?? {
      ...offer,
      supplierId,
      amount: money(amount, currency),
      recoverableTax: recoverableTax ? money(recoverableTax, currency) : null,
      advancePercent: advancePercent ?? '0',
      lines: change.lines === undefined ? offer.lines : toOfferLines(purchase.lines, change.lines),
      leadTimeDays,
      validUntil,
      reference,
      notes,
      status,
      passedOver: false,
    }
  );
}

const termsOf = ({
  supplierId,
  amount,
  recoverableTax,
  advancePercent,
  lines,
  leadTimeDays,
  reference,
  notes,
}: Offer) =>
  JSON.stringify([
    supplierId,
    amount.minor,
    amount.currency,
    recoverableTax?.minor,
    advancePercent,
    lines?.map(({ lineId, quantity, unitPrice }) => [lineId, quantity, unitPrice]),
    leadTimeDays,
    reference,
    notes,
  ]);

export const changeOffer =
  (kind: TimelineKind): Effect<OfferChange> =>
  ({ purchase, data, itemId }, change) => {
    const before = itemOf(purchase.offers, itemId);
    const offer = withChange(before, change, { purchase, data });
    if ('code' in offer) return offer;
    if (before.status === 'selected' && termsOf(offer) !== termsOf(before)) return refuse('offer_locked');
    return actionResult({ kind, ...aboutOffer(offer, data) }, { offers: replacing(purchase.offers, offer) });
  };

/**
 * In the Offer stage, the request's Select button is always shown, so that it can say why it is disabled. Later it is
 * shown only if there is another open offer.
 */
export const selectionIsOpen: Guard = ({ purchase, itemId }) => {
  if (itemId === undefined) {
    return purchase.stage === 'offer' || purchase.offers.some(isOpenOffer) ? undefined : refuse('no_offer');
  }
  const offer = itemOf(purchase.offers, itemId);
  return isOpenOffer(offer)
    ? undefined
    : refuse('wrong_offer_status', {
        message: msg(offer.status === 'selected' ? 'sourcing.alreadySelected' : 'sourcing.alreadyDeclined'),
      });
};

export const offerIsSelectable: Guard = ({ purchase, data, itemId }) => {
  const candidates = itemId === undefined ? purchase.offers.filter(isOpenOffer) : [itemOf(purchase.offers, itemId)];
  const objections = candidates.map(
    (offer) => checkUsable(offer, data) ?? (coversAllLines(offer, purchase) ? undefined : refuse('offer_incomplete')),
  );
  return objections.includes(undefined) ? undefined : (objections[0] ?? refuse('no_offer'));
};

export const selectOffer: Effect<Pick<SelectionInput, 'reason'>> = ({ purchase, data, itemId }, { reason }) => {
  const chosen = itemOf(purchase.offers, itemId);
  if (!reason && !isCheapest(chosen, compareOffers(purchase, data)))
    return refuse('reason_required', { path: 'reason' });

  return actionResult(
    { kind: 'offer_selected', comment: reason, ...aboutOffer(chosen, data) },
    {
      stage: 'final_approval',
      selectedOfferId: chosen.id,
      firstSignatures: [],
      invitations: closedInvitations(purchase),
      offers: offersAfterChoosing(chosen, purchase, data),
    },
  );
};
