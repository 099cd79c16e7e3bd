import { MOST_GROUPS, YearQuery, type BudgetReport } from '@countersign/core';
import { Text } from '@mantine/core';
import { api } from '../../api';
import { Card } from '../../ui/Card';
import { FilterBar } from '../../ui/filters';
import { formatDay } from '../../ui/format';
import { Loaded } from '../../ui/states';
import { Table, type Column } from '../../ui/Table';
import { useUrlParams } from '../../ui/useUrlParams';
import { BudgetChart, budgetLegend } from '../charts/BudgetChart';
import { chartSkeleton, Note } from '../charts/parts';
import { YearMenu } from '../PeriodMenus';
import { TwoLines } from '../request-columns';
import { UnratedInBudget } from '../Unrated';
import { useReport } from '../useReport';
import { useMoney } from '../wording';
import { ReportHeader } from './ReportHeader';

const FIGURES = [
  ['Budget', 'amount'],
  ['Spent', 'spent'],
  ['Committed', 'committed'],
  ['Left', 'left'],
  ['Pending', 'pending'],
] as const;

type BudgetRow = BudgetReport['items'][number];

function BudgetTable({ items, total, unbudgeted }: BudgetReport) {
  const money = useMoney();
  const allTogether = { ...total, code: '', name: 'Total' };
  function noteOn(row: BudgetRow): string {
    if (row === allTogether)
      return Number(unbudgeted) === 0
        ? ''
        : `${money.exact(unbudgeted)} was used without a budget, and is not taken from Left`;
    if (row.name === null) return 'Not a listed cost centre';
    return row.withdrawn
      ? `${row.code} · Deactivated, so its unused ${money.exact(row.withdrawn)} is not counted`
      : row.code;
  }
  const columns: Column<BudgetRow>[] = [
    {
      header: 'Cost centre',
      cell: (row) => <TwoLines main={<b>{row.name ?? row.code}</b>} below={noteOn(row)} />,
    },
  ];
  for (const [header, figure] of FIGURES) {
    columns.push({
      header,
      align: 'right',
      cell: (row) => (
        <Text
          span
          fw={row === allTogether || figure === 'left' ? 600 : 400}
          c={figure === 'left' && Number(row.left) < 0 ? 'var(--cs-red-text)' : undefined}
        >
          {money.exact(row[figure])}
        </Text>
      ),
    });
  }
  return <Table label="Budgets" columns={columns} rows={[...items, allTogether]} rowKey={({ code }) => code} />;
}

export function Budgets() {
  const { params, set } = useUrlParams(YearQuery);
  const query = useReport('budgets', api.reports.budgets, params);
  return (
    <>
      <ReportHeader
        subtitle="Each purchase counts in the year of its final approval, without recoverable tax"
        filters={params}
      />
      <FilterBar>
        <YearMenu year={params.year} onChange={set} />
        {query.data && (
          <Note>
            {formatDay(query.data.from)} to {formatDay(query.data.to)}
          </Note>
        )}
      </FilterBar>
      <Loaded query={query} skeleton={chartSkeleton}>
        {(report) => (
          <>
            <UnratedInBudget budget={report.total} />
            <Card title="Spend by cost centre" aside={budgetLegend}>
              <BudgetChart report={report} most={MOST_GROUPS} />
            </Card>
            {report.items.length > 0 && (
              <Card flush>
                <BudgetTable {...report} />
              </Card>
            )}
          </>
        )}
      </Loaded>
    </>
  );
}
