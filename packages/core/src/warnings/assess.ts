import type { Translate } from '@countersign/messages';
import { budgetWith } from '../budgets/budget-balance';
import type { Assessment } from '../budgets/schemas';
import type { ActionContext } from '../model/action-context';
import { ratesOf } from '../model/approval-rates';
import { findSelectedOffer, type Offer } from '../model/purchase';
import { WARNING_CODES, type WarningCode } from '../model/vocabulary';
import { isCheapest, isOpenOffer, type Comparison } from '../sourcing/compare-offers';
import { permission } from '../workflow/check-action';
import { nextToSign } from '../workflow/next-to-sign';
import { seesBudgetOf } from '../workflow/visibility';
import { aboveEstimate, arrivesLate, lowSupplierScore, notCheapest, quoteWithdrawn, singleOffer } from './offer-checks';
import { alreadyInvoiced, oldRate, overBudget, possibleDuplicate, possibleSplit, samePerson } from './request-checks';
import { isRoutine } from './routine';
import type { Check, WarningInputs } from './warning-context';

export { splitThresholds } from './request-checks';
export { RELATED_WITHIN_DAYS, type Related } from './warning-context';

/** Skips a warning for a routine offer. */
const unlessRoutine =
  (check: Check): Check =>
  (context) => {
    const { offer, data, rates } = context;
    return offer && isRoutine(offer.amount, data, rates) ? undefined : check(context);
  };

const CHECKS: Record<WarningCode, Check> = {
  already_invoiced: alreadyInvoiced,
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
export function isWarned(context: ActionContext): boolean {
  const { purchase } = context;
  return seesBudgetOf(context) && (purchase.status === 'pending' || nextToSign(purchase) !== undefined);
}

/** The selected offer or, before there is one, the only one that could be. */
export function offerUnderDecision({ purchase }: ActionContext, { offers }: Comparison): Offer | undefined {
  return findSelectedOffer(purchase) ?? (offers.length === 1 ? offers[0] : undefined);
}

/** The offers that this person could select now. */
export function selectableOffers(context: ActionContext): Offer[] {
  return context.purchase.offers.filter(
    (offer) => isOpenOffer(offer) && !permission('select_offer', { ...context, itemId: offer.id }).refusal,
  );
}

/**
 * The budget and the warnings with this offer as the one that is bought. Until one is picked from several,
 * the budget counts the cheapest. Warnings inform, and never block.
 */
export function assess(
  context: ActionContext,
  inputs: WarningInputs,
  offer: Offer | undefined,
  t: Translate,
): Assessment {
  const { purchase, data } = context;
  const { comparison } = inputs;
  const counted = offer ?? comparison.offers.find((each) => isCheapest(each, comparison));
  const budget = inputs.budget && budgetWith(purchase, inputs.budget, data, counted);
  const warningContext = { ...context, ...inputs, offer, budget, rates: ratesOf(purchase, data) };
  const warnings = WARNING_CODES.flatMap((code) => {
    const warning = CHECKS[code](warningContext);
    return warning
      ? { code, ...warning, title: t(warning.title), message: t(warning.message), wording: warning.message }
      : [];
  });
  return { budget, warnings };
}
