import { checkAmount, RulePreviewQuery, type ReviewRuleView } from '@countersign/core';
import { useDebouncedValue } from '@mantine/hooks';
import { api } from '../../services/api';
import { useMe } from '../../services/session';
import { useReport } from '../../services/useReport';
import { Banner } from '../../ui/Banner';
import { t } from '../../ui/messages';
import { useRuleSentence } from './useRuleSentence';

const TYPING_PAUSE_MS = 250;

function RequestsCaught({ categoryId, ...typed }: RulePreviewQuery) {
  const [costCentre] = useDebouncedValue(typed.costCentre, TYPING_PAUSE_MS);
  const [above] = useDebouncedValue(typed.above, TYPING_PAUSE_MS);
  const { data, error } = useReport('rule-preview', api.reports.rulePreview, { categoryId, costCentre, above });
  if (error) return t('ruleDrawer.notCounted');
  if (!data) return t('ruleDrawer.counting');
  const { caught, requests: count } = data;
  return count === 0 ? t('ruleDrawer.nothingToCount') : t('ruleDrawer.caught', { caught, count });
}

/** The rule as it is typed so far, and how many past requests it would have caught. */
export function RulePreview(rule: Pick<ReviewRuleView, 'name' | 'reviewerIds' | 'category' | 'costCentre' | 'above'>) {
  const { currency } = useMe().company;
  const sentenceOf = useRuleSentence();
  const { data: query } = RulePreviewQuery.safeParse({
    categoryId: rule.category?.id,
    costCentre: rule.costCentre ?? undefined,
    above: rule.above ?? undefined,
  });
  if (!query || checkAmount('above', query.above ?? '0', currency)) return null;
  return (
    <Banner>
      <b>{sentenceOf({ ...rule, name: rule.name.trim() || '…' })}</b>
      <div>
        <RequestsCaught {...query} />
      </div>
    </Banner>
  );
}
