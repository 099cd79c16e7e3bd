import { addDays, monthOf, PagedBalances, type BalanceReportName, type OpenBalance } from '@countersign/core';
import { Text } from '@mantine/core';
import { mdiCheckAll } from '@mdi/js';
import { api } from '../../api';
import { useMe } from '../../session/me';
import { Card } from '../../ui/Card';
import { FilterBar, FilterChip } from '../../ui/filters';
import { formatCount, formatDay, formatMoney } from '../../ui/format';
import { PagedTable } from '../../ui/PagedTable';
import { EmptyState } from '../../ui/states';
import type { Column } from '../../ui/Table';
import { usePagedList } from '../../ui/usePagedList';
import { Bars, type Bar } from '../charts/Bars';
import { DayFilter } from '../DayFilter';
import { linkTo } from '../links';
import { NarrowedToSupplier } from '../Narrowed';
import { OPENS_REQUESTS, REQUEST_COLUMNS, TwoLines, unsortable } from '../request-columns';
import { Unrated } from '../Unrated';
import { useMoney } from '../wording';
import { ReportHeader } from './ReportHeader';

const SUPPLIERS_SHOWN = 5;

const KINDS = {
  'received-not-invoiced': {
    fetch: api.reports.receivedNotInvoiced,
    subtitle: 'What had arrived by the end of a day, less what had been invoiced, tax included',
    allClear: 'Everything that had arrived by this day had been invoiced.',
  },
  'invoiced-not-paid': {
    fetch: api.reports.invoicedNotPaid,
    subtitle: 'What had been invoiced by the end of a day, less what had been paid, tax included',
    allClear: 'Every invoice that had been recorded by this day had been paid.',
  },
};

function Balance({ balance, converted }: OpenBalance) {
  const money = useMoney();
  const foreign = balance.currency !== useMe().company.currency;
  const inOurs = converted === null ? 'No exchange rate' : `≈ ${money.exact(converted)}`;
  return <TwoLines main={<b>{formatMoney(balance)}</b>} below={foreign && inOurs} />;
}

const { number, title, supplier, costCentre, approvedOn } = REQUEST_COLUMNS;
const COLUMNS: Column<OpenBalance>[] = [
  ...[number, title, supplier, costCentre, approvedOn].map(unsortable),
  { header: 'Balance', align: 'right', cell: (row) => <Balance {...row} /> },
];

export function Balances({ name }: { name: BalanceReportName }) {
  const { today } = useMe().company;
  const money = useMoney();
  const { fetch, subtitle, allClear } = KINDS[name];
  const list = usePagedList({ name, schema: PagedBalances, fetch });
  const { asOf = today, supplierId } = list.params;
  const lastMonthEnd = addDays(`${monthOf(today)}-01`, -1);
  const report = list.query.data;

  const bars = (report?.suppliers ?? []).slice(0, SUPPLIERS_SHOWN).map((each): Bar => ({
    key: each.key,
    label: each.name,
    detail: formatCount(each.requests, 'purchase'),
    value: money.exact(each.amount),
    parts: [{ shade: Number(each.amount) < 0 ? 'negative' : 'strong', size: Math.abs(Number(each.amount)) }],
    to: linkTo('/reports', { show: name, asOf, supplierId: each.key }),
  }));
  const sum = report && (
    <Text c="dimmed">
      Total on {formatDay(report.asOf)}:{' '}
      <Text span size="xl" fw={700} c="var(--cs-text)">
        {money.exact(report.amount)}
      </Text>
    </Text>
  );
  const empty = (
    <EmptyState icon={mdiCheckAll} title="Nothing was open">
      {allClear}
    </EmptyState>
  );

  return (
    <>
      <ReportHeader subtitle={subtitle} filters={list.params} />
      <FilterBar>
        <DayFilter label="As of" value={asOf} onChange={(day) => list.set({ asOf: day })} />
        <FilterChip label="Today" on={asOf === today} onChange={() => list.set({ asOf: undefined })} />
        <FilterChip
          label="End of last month"
          on={asOf === lastMonthEnd}
          onChange={() => list.set({ asOf: lastMonthEnd })}
        />
        {supplierId && <NarrowedToSupplier id={supplierId} onClear={() => list.set({ supplierId: undefined })} />}
      </FilterBar>
      <Unrated amounts={report?.unrated ?? []} />
      {bars.length > 0 && (
        <Card title="Largest by supplier" aside={sum}>
          <Bars label="Largest by supplier" bars={bars} />
        </Card>
      )}
      <Card flush>
        <PagedTable label="Open balances" list={list} columns={COLUMNS} empty={empty} {...OPENS_REQUESTS} />
      </Card>
    </>
  );
}
