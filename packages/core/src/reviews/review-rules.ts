import type { CompanyData } from '../model/action-context';
import type { Purchase } from '../model/purchase';
import type { Review, ReviewRule } from '../model/review';
import { convert } from '../money/exchange';
import type { Money } from '../money/money';
import { caseless } from '../text-matching';

/** The owner's review and one for each rule that matches. An amount that has no exchange rate is above every threshold. */
export function reviewsCalledFor(
  { costCentre, categoryId }: Pick<Purchase, 'costCentre' | 'categoryId'>,
  amount: Money,
  { reviewRules, ownerIds, currency, rates }: CompanyData,
): Review[] {
  if (reviewRules.length === 0 && ownerIds.size === 0) return [];
  const costCentreKey = caseless(costCentre);
  const minor = convert(amount, currency, rates)?.minor ?? Infinity;
  const matches = (rule: ReviewRule) =>
    (rule.above === null || minor > rule.above.minor) &&
    (rule.categoryId === null || rule.categoryId === categoryId) &&
    (rule.costCentreKey === null || rule.costCentreKey === costCentreKey);
  return [
    ...(ownerIds.has(costCentreKey) ? [{ ruleId: null, name: costCentre, approval: null }] : []),
    ...reviewRules.filter(matches).map(({ id, name }) => ({ ruleId: id, name, approval: null })),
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

/** Whether a changed rule lets through a purchase that it caught before. */
export function catchesLess(before: ReviewRule, after: ReviewRule): boolean {
  return (
    (after.above?.minor ?? -1) > (before.above?.minor ?? -1) ||
    (after.categoryId !== null && after.categoryId !== before.categoryId) ||
    (after.costCentreKey !== null && after.costCentreKey !== before.costCentreKey)
  );
}
