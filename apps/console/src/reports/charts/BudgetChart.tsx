import type { Budget, BudgetReport } from '@countersign/core';
import { mdiAlertOutline, mdiCancel, mdiWalletOutline } from '@mdi/js';
import { Badge } from '../../ui/badges';
import { NOTHING } from '../../ui/format';
import { EmptyState } from '../../ui/states';
import { groupLink } from '../links';
import { formatShare, useMoney } from '../wording';
import { Bars } from './Bars';
import { Legend, spendParts } from './parts';

const NEARLY_USED = 0.9;

const usedOf = ({ spent, committed }: Budget) => Number(spent) + Number(committed);

function ShareUsed({ budget }: { budget: Budget }) {
  const money = useMoney();
  if (budget.amount === null) return NOTHING;
  if (budget.withdrawn) return <Badge tone="grey" icon={mdiCancel} label="Deactivated" />;
  if (Number(budget.left) < 0)
    return (
      <Badge tone="red" icon={mdiAlertOutline} label={`Over by ${money.whole(Math.ceil(-Number(budget.left)))}`} />
    );
  const share = usedOf(budget) / Number(budget.amount) || 0;
  return share < NEARLY_USED ? (
    formatShare(share)
  ) : (
    <Badge tone="amber" icon={mdiAlertOutline} label={formatShare(share)} />
  );
}

export const budgetLegend = <Legend strong="Spent" soft="Committed" rest="Left" />;

export function BudgetChart({ report, most }: { report: BudgetReport; most?: number }) {
  const money = useMoney();
  if (report.items.length === 0) {
    return (
      <EmptyState icon={mdiWalletOutline} title="Nothing approved in this year">
        Each cost centre gets a bar once it has a budget or an approved purchase.
      </EmptyState>
    );
  }
  const bars = report.items.slice(0, most).map((item) => ({
    key: item.code,
    label: item.name ?? item.code,
    detail: money.whole(usedOf(item)) + (item.amount === null ? ', no budget' : ` of ${money.whole(item.amount)}`),
    parts: spendParts(item),
    outOf: item.amount === null ? undefined : Number(item.amount),
    value: <ShareUsed budget={item} />,
    to: groupLink('costCentre', item.code, report),
  }));
  return <Bars label="Spend by cost centre" bars={bars} />;
}
