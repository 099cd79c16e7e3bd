import type { Budget, BudgetReport } from '@countersign/core';
import { mdiAlertOutline, mdiCancel, mdiWalletOutline } from '@mdi/js';
import { Badge } from '../../../ui/badges';
import { EMPTY_CELL, formatShare } from '../../../ui/format';
import { t } from '../../../ui/messages';
import { EmptyState } from '../../../ui/states';
import { useMoney } from '../../../ui/useMoney';
import { groupLink } from '../../requests/links';
import { BarChart } from './BarChart';
import { Legend, spendParts } from './parts';

const NEARLY_USED = 0.9;

const usedOf = ({ spent, committed }: Budget) => Number(spent) + Number(committed);

function ShareUsed({ budget }: { budget: Budget }) {
  const money = useMoney();
  if (budget.amount === null) return EMPTY_CELL;
  if (budget.withdrawn) return <Badge tone="grey" icon={mdiCancel} label={t('statusBadge.deactivated')} />;
  if (Number(budget.left) < 0)
    return (
      <Badge
        tone="red"
        icon={mdiAlertOutline}
        label={t('budgetFigure.overBy', { amount: money.whole(Math.ceil(-Number(budget.left))) })}
      />
    );
  const share = usedOf(budget) / Number(budget.amount) || 0;
  return share < NEARLY_USED ? (
    formatShare(share)
  ) : (
    <Badge tone="amber" icon={mdiAlertOutline} label={formatShare(share)} />
  );
}

export function BudgetLegend() {
  return <Legend strong={t('budgetFigure.spent')} soft={t('budgetFigure.committed')} rest={t('budgetFigure.left')} />;
}

export function BudgetChart({ report, most }: { report: BudgetReport; most?: number }) {
  const money = useMoney();
  if (report.items.length === 0) {
    return (
      <EmptyState icon={mdiWalletOutline} title={t('budgetsReport.emptyTitle')}>
        {t('budgetsReport.emptyHint')}
      </EmptyState>
    );
  }
  const bars = report.items.slice(0, most).map((item) => ({
    key: item.code,
    label: item.name ?? item.code,
    detail:
      item.amount === null
        ? t('budgetsReport.usedWithoutBudget', { used: money.whole(usedOf(item)) })
        : t('budgetsReport.usedOfBudget', { used: money.whole(usedOf(item)), budget: money.whole(item.amount) }),
    parts: spendParts(item),
    outOf: item.amount === null ? undefined : Number(item.amount),
    value: <ShareUsed budget={item} />,
    to: groupLink('costCentre', item.code, report, { dated: 'budget' }),
  }));
  return <BarChart label={t('budgetsReport.chartTitle')} bars={bars} />;
}
