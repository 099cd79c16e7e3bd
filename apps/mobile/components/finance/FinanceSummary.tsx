import { amountToSettle, briefReason, type Day } from '@countersign/core';
import { t } from 'i18next';
import { useAppNavigation } from '@/components/routes';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Chevron, Row } from '@/components/ui/Row';
import { EXCESS_ICONS, ON_HOLD_ICON, STAGE_ICONS, type TonedIcon } from '@/components/ui/status-icons';
import { useToday } from '@/context/account';
import { useLayout } from '@/context/layout';
import { dotted } from '@/i18n/format';
import type { FinanceProps } from './InvoicesAndPayments';
import { balanceOf, disputesOf, showDue, showExcess, showUninvoiced } from './finance-labels';

function summariesOf(financeProps: FinanceProps, today: Day): { title: string; note: string; tonedIcon: TonedIcon }[] {
  const { finance } = financeProps;
  if (finance.excesses.length > 0)
    // An overrun holds every payment, so an early one is no news beside it.
    return finance.excesses
      .filter(({ kind }, index) => index === 0 || kind === 'loss')
      .map((excess) => ({
        title: showExcess(excess, finance),
        note: excess.reason,
        tonedIcon: { icon: EXCESS_ICONS[excess.kind], tone: 'amber' },
      }));

  const tonedIcon = STAGE_ICONS.finance;
  const { label, value } = balanceOf(finance);
  if (amountToSettle(finance).minor > 0)
    return [{ title: value, note: dotted(label, showDue(finance, today)), tonedIcon }];
  const uninvoiced = showUninvoiced(financeProps);
  return uninvoiced ? [{ title: uninvoiced, note: t('finance.uninvoicedText'), tonedIcon }] : [];
}

/** On a request: what is left to settle or, if something stands in the way, why. It leads to the Finance screen. */
export function FinanceSummary(financeProps: FinanceProps) {
  const navigation = useAppNavigation();
  const { stacked } = useLayout();
  const disputes = disputesOf(financeProps).map((dispute) => ({
    title: dispute.title,
    note: briefReason(dispute),
    tonedIcon: ON_HOLD_ICON,
  }));
  const summaries = [...disputes, ...summariesOf(financeProps, useToday())];
  if (summaries.length === 0) return null;

  return (
    <Card className="px-3.5 py-0.5" onPress={() => navigation.navigate('Finance', { id: financeProps.request.id })}>
      {summaries.map(({ tonedIcon, ...texts }) => (
        <Row key={texts.title} {...texts} leading={!stacked && <IconTile {...tonedIcon} />} trailing={<Chevron />} />
      ))}
    </Card>
  );
}
