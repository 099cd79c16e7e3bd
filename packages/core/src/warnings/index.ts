import { convert } from '../money/exchange';
import { money } from '../money/money';
import { isCheapest, isOpenOffer, type Comparison } from '../purchase/comparison';
import { permission } from '../purchase/permission';
import { findSelectedOffer, type Offer } from '../purchase/purchase';
import { ratesOf } from '../purchase/rates';
import { nextToSign } from '../purchase/signatures';
import type { Situation } from '../purchase/situation';
import { seesBudgets } from '../purchase/visibility';
import { WARNING_CODES, type WarningCode } from '../purchase/vocabulary';
import { budgetWith } from '../reports/budget';
import type { Assessment } from '../schemas/warnings';
import { aboveEstimate, arrivesLate, lowSupplierScore, notCheapest, quoteWithdrawn, singleOffer } from './offer-checks';
import { oldRate, overBudget, possibleDuplicate, possibleSplit, samePerson } from './request-checks';
import type { Check, Surroundings } from './scrutiny';

export { splitThresholds } from './request-checks';
export { RELATED_WITHIN_DAYS, type Related } from './scrutiny';

/** Routine orders stay quiet. With no rate to tell by, an order does not count as routine. */
const unlessRoutine =
  (check: Check): Check =>
  (scrutiny) => {
    const { currency, warnAbove } = scrutiny.facts;
    const amount = scrutiny.offer && convert(scrutiny.offer.amount, currency, scrutiny.rates);
    return amount && amount.minor <= money(warnAbove, currency).minor ? undefined : check(scrutiny);
  };

const CHECKS: Record<WarningCode, Check> = {
  not_cheapest: notCheapest,
  single_offer: unlessRoutine(singleOffer),
  above_estimate: aboveEstimate,
  over_budget: overBudget,
  arrives_late: arrivesLate,
  low_supplier_score: lowSupplierScore,
  old_rate: oldRate,
  same_person: unlessRoutine(samePerson),
  possible_duplicate: possibleDuplicate,
  possible_split: possibleSplit,
  quote_withdrawn: quoteWithdrawn,
};

/** Warnings are shown while a decision is open. */
export function isWarned({ purchase, actor, facts }: Situation): boolean {
  return seesBudgets(actor, facts) && (purchase.status === 'pending' || nextToSign(purchase) !== undefined);
}

/** The selected offer or, before there is one, the only one that could be. */
export function offerAtHand({ purchase }: Situation, { offers }: Comparison): Offer | undefined {
  return findSelectedOffer(purchase) ?? (offers.length === 1 ? offers[0] : undefined);
}

/** The offers that this person could select now. */
export function selectableOffers(situation: Situation): Offer[] {
  return situation.purchase.offers.filter(
    (offer) => isOpenOffer(offer) && !permission('select_offer', { ...situation, itemId: offer.id }).refusal,
  );
}

/**
 * The budget and the warnings with this offer as the one that is bought. Until one is picked from several,
 * the budget counts the cheapest. Warnings inform, and never block.
 */
export function assess(situation: Situation, surroundings: Surroundings, offer: Offer | undefined): Assessment {
  const { purchase, facts } = situation;
  const { comparison } = surroundings;
  const counted = offer ?? comparison.offers.find((each) => isCheapest(each, comparison));
  const budget = surroundings.budget && budgetWith(purchase, surroundings.budget, facts, counted);
  const scrutiny = { ...situation, ...surroundings, offer, budget, rates: ratesOf(purchase, facts) };
  const warnings = WARNING_CODES.flatMap((code) => {
    const warning = CHECKS[code](scrutiny);
    return warning ? { code, ...warning } : [];
  });
  return { budget, warnings };
}
