import type { ReviewRuleView } from '@countersign/core';
import { t } from '../../ui/messages';
import { useMoney } from '../../ui/useMoney';

type Rule = Pick<ReviewRuleView, 'name' | 'reviewerIds' | 'category' | 'costCentre' | 'above'>;

/** Words a rule, as in “Software above €500: also one of IT”. */
export function useRuleSentence() {
  const money = useMoney();
  return ({ name, reviewerIds, category, costCentre, above }: Rule) => {
    const what = category ? 'category' : 'everything';
    const where = costCentre ? 'inCostCentre' : 'anywhere';
    return t(`reviewsPage.sentence.${what}.${where}.${above === null ? 'always' : 'above'}`, {
      name,
      count: Math.max(reviewerIds.length, 1),
      category: category?.name ?? '',
      costCentre: costCentre ?? '',
      amount: Number.isInteger(Number(above)) ? money.whole(Number(above)) : money.exact(above),
    });
  };
}
