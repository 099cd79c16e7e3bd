import { convert } from '../money/exchange';
import { money } from '../money/money';
import { isContender } from '../purchase/comparison';
import { findSelectedOffer, type Offer } from '../purchase/purchase';
import { amountToSign } from '../purchase/signatures';
import type { Situation } from '../purchase/situation';
import { seesBudgets } from '../purchase/visibility';
import { WARNING_CODES, type WarningCode } from '../purchase/vocabulary';
import type { Warning } from '../schemas/warnings';
import { aboveEstimate, arrivesLate, lowSupplierScore, notCheapest, singleOffer } from './offer-checks';
import { oldRate, overBudget, possibleDuplicate, possibleSplit, samePerson } from './request-checks';
import type { Check, Surroundings } from './scrutiny';

export { signerOf } from './request-checks';
export { RELATED_WITHIN_DAYS, type Related } from './scrutiny';

/** Routine orders stay quiet. With no rate to tell by, an order does not count as routine. */
const unlessRoutine =
  (check: Check): Check =>
  (scrutiny) => {
    const { currency, rates, warnAbove } = scrutiny.facts;
    const amount = scrutiny.offer && convert(scrutiny.offer.amount, currency, rates);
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
};

/** Warnings are shown while a decision is open. */
export function isWarned({ purchase, actor, facts }: Situation): boolean {
  return seesBudgets(actor, facts) && (purchase.status === 'pending' || amountToSign(purchase, facts) !== undefined);
}

/** The selected offer or, before there is one, the only one that could be. */
export function offerAtHand({ purchase, facts }: Situation): Offer | undefined {
  const contenders = purchase.offers.filter((offer) => isContender(offer, facts.today));
  return findSelectedOffer(purchase) ?? (contenders.length === 1 ? contenders[0] : undefined);
}

/** They inform, and never block. */
export function warningsFor(situation: Situation, surroundings: Surroundings): Warning[] {
  const scrutiny = { ...situation, ...surroundings, offer: offerAtHand(situation) };
  return WARNING_CODES.flatMap((code) => {
    const warning = CHECKS[code](scrutiny);
    return warning ? { code, ...warning } : [];
  });
}
