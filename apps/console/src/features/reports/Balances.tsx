import { isClosed, lastMonthEnd, PagedBalances, type BalanceReportName, type OpenBalance } from '@countersign/core';
import { Text } from '@mantine/core';
import { mdiCheckAll, mdiLockOutline } from '@mdi/js';
import { api } from '../../services/api';
import { useMe } from '../../services/session';
import { Card } from '../../ui/Card';
import { DayFilter } from '../../ui/DayFilter';
import { PagedTable } from '../../ui/PagedTable';
import type { Column } from '../../ui/Table';
import { TwoLines } from '../../ui/TwoLines';
import { Badge } from '../../ui/badges';
import { FilterBar, FilterChip } from '../../ui/filters';
import { formatDay, formatMoney } from '../../ui/format';
import { linkTo } from '../../ui/link-to';
import { t } from '../../ui/messages';
import { EmptyState } from '../../ui/states';
import { useMoney } from '../../ui/useMoney';
import { usePagedList } from '../../ui/usePagedList';
import { SupplierFilter } from '../requests/SupplierFilter';
import { REQUEST_ROW_PROPS, requestColumns, unsortable } from '../requests/request-columns';
import { MissingRateBanners } from './MissingRateBanners';
import { ReportHeader } from './ReportHeader';
import { BarChart, type Bar } from './charts/BarChart';

const SUPPLIERS_SHOWN = 5;

const KINDS = { 'received-not-invoiced': 'receivedNotInvoiced', 'invoiced-not-paid': 'invoicedNotPaid' } as const;

function Balance({ balance, converted }: OpenBalance) {
  const money = useMoney();
  const foreign = balance.currency !== useMe().company.currency;
  const inCompanyCurrency = converted === null ? t('balancesReport.noExchangeRate') : `≈ ${money.exact(converted)}`;
  return <TwoLines main={<b>{formatMoney(balance)}</b>} below={foreign && inCompanyCurrency} />;
}

function balanceColumns(): Column<OpenBalance>[] {
  const { number, title, supplier, costCentre, approvedOn } = requestColumns();
  return [
    ...[number, title, supplier, costCentre, approvedOn].map(unsortable),
    { header: t('balancesReport.balance'), align: 'right', cell: (row) => <Balance {...row} /> },
  ];
}

export function Balances({ name }: { name: BalanceReportName }) {
  const { today, closedThrough } = useMe().company;
  const money = useMoney();
  const kind = KINDS[name];
  const list = usePagedList({ name, schema: PagedBalances, fetch: api.reports[kind] });
  const { asOf = today, supplierId } = list.params;
  const monthEnd = lastMonthEnd(today);
  const closed = isClosed(asOf, closedThrough);
  const report = list.query.data;

  const bars = (report?.suppliers ?? []).slice(0, SUPPLIERS_SHOWN).map((each): Bar => ({
    key: each.key,
    label: each.name,
    detail: t('reportsPage.purchases', { count: each.requests }),
    value: money.exact(each.amount),
    parts: [{ shade: Number(each.amount) < 0 ? 'negative' : 'strong', size: Math.abs(Number(each.amount)) }],
    to: linkTo('/reports', { show: name, asOf, supplierId: each.key }),
  }));
  const sum = report && (
    <Text c="dimmed">
      {t.parts(
        'balancesReport.totalOn',
        {
          total: (
            <Text key="total" span size="xl" fw={700} c="var(--cs-text)">
              {money.exact(report.amount)}
            </Text>
          ),
        },
        { day: formatDay(report.asOf) },
      )}
    </Text>
  );
  const empty = (
    <EmptyState icon={mdiCheckAll} title={t('balancesReport.emptyTitle')}>
      {t(`balancesReport.${kind}.emptyHint`)}
    </EmptyState>
  );

  return (
    <>
      <ReportHeader subtitle={t(`balancesReport.${kind}.subtitle`)} filters={list.params} />
      <FilterBar>
        <DayFilter label={t('balancesReport.asOf')} value={asOf} onChange={(day) => list.set({ asOf: day })} />
        <FilterChip label={t('common.today')} on={asOf === today} onChange={() => list.set({ asOf: undefined })} />
        <FilterChip
          label={t('balancesReport.endOfLastMonth')}
          on={asOf === monthEnd}
          onChange={() => list.set({ asOf: monthEnd })}
        />
        {supplierId && <SupplierFilter id={supplierId} onClear={() => list.set({ supplierId: undefined })} />}
        {closed && <Badge tone="grey" icon={mdiLockOutline} label={t('balancesReport.closed')} />}
      </FilterBar>
      <MissingRateBanners amounts={report?.unrated ?? []} />
      {bars.length > 0 && (
        <Card title={t('balancesReport.chartTitle')} aside={sum}>
          <BarChart label={t('balancesReport.chartTitle')} bars={bars} />
        </Card>
      )}
      <Card flush>
        <PagedTable
          label={t('balancesReport.tableLabel')}
          list={list}
          columns={balanceColumns()}
          empty={empty}
          {...REQUEST_ROW_PROPS}
        />
      </Card>
    </>
  );
}
