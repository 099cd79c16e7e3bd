import type { CompanyData } from '../model/action-context';
import type { Purchase } from '../model/purchase';
import type { Review, ReviewRule } from '../model/review';
import { convert } from '../money/exchange';
import type { Money } from '../money/money';
import { caseless } from '../text-matching';

export type RuleConditions = Pick<ReviewRule, 'categoryId' | 'costCentreKey' | 'above'>;

/** Gives a test of whether a rule catches this purchase. An amount that has no exchange rate is above every threshold. */
export function ruleMatcher(
  { costCentre, categoryId }: Pick<Purchase, 'costCentre' | 'categoryId'>,
  amount: Money,
  { currency, rates }: CompanyData,
) {
  const costCentreKey = caseless(costCentre);
  const minor = convert(amount, currency, rates)?.minor ?? Infinity;
  return (rule: RuleConditions) =>
    (rule.above === null || minor > rule.above.minor) &&
    (rule.categoryId === null || rule.categoryId === categoryId) &&
    (rule.costCentreKey === null || rule.costCentreKey === costCentreKey);
}

/** The owner's review and one for each rule that matches. */
export function reviewsCalledFor(
  purchase: Pick<Purchase, 'costCentre' | 'categoryId'>,
  amount: Money,
  data: CompanyData,
): Review[] {
  const { reviewRules, ownerIds } = data;
  if (reviewRules.length === 0 && ownerIds.size === 0) return [];
  const { costCentre } = purchase;
  const matching = reviewRules.filter(ruleMatcher(purchase, amount, data));
  return [
    ...(ownerIds.has(caseless(costCentre)) ? [{ ruleId: null, name: costCentre, approval: null }] : []),
    ...matching.map(({ id, name }) => ({ ruleId: id, name, approval: null })),
  ];
}

/**
 * Empty once the rule or the owner is removed, or if only the requester is left. Deactivated people still count, so that
 * their review gets stuck in plain sight and is not skipped.
 */
export function reviewerIdsOf(
  { ruleId }: Pick<Review, 'ruleId'>,
  { costCentre, requesterId, enteredById }: Pick<Purchase, 'costCentre' | 'requesterId' | 'enteredById'>,
  { reviewRules, ownerIds }: CompanyData,
): string[] {
  const named = ruleId ? reviewRules.find(({ id }) => id === ruleId)?.reviewerIds : ownerIds.get(caseless(costCentre));
  return [named ?? []].flat().filter((id) => id !== requesterId && id !== enteredById);
}

/** The field, if any, by which a changed rule lets through a purchase that it caught before. */
export function narrowedField(before: RuleConditions, after: RuleConditions) {
  if ((after.above?.minor ?? -1) > (before.above?.minor ?? -1)) return 'above';
  if (after.categoryId !== null && after.categoryId !== before.categoryId) return 'categoryId';
  return after.costCentreKey !== null && after.costCentreKey !== before.costCentreKey ? 'costCentre' : undefined;
}
