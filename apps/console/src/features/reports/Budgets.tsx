import { MOST_GROUPS, YearQuery, type BudgetReport } from '@countersign/core';
import { Text } from '@mantine/core';
import { YearMenu } from '../../company/YearMenu';
import { api } from '../../services/api';
import { useReport } from '../../services/useReport';
import { Card } from '../../ui/Card';
import { Table, type Column } from '../../ui/Table';
import { TwoLines } from '../../ui/TwoLines';
import { FilterBar } from '../../ui/filters';
import { formatDay } from '../../ui/format';
import { t } from '../../ui/messages';
import { Loaded } from '../../ui/states';
import { useMoney } from '../../ui/useMoney';
import { useUrlParams } from '../../ui/useUrlParams';
import { BudgetMissingRateBanners } from './MissingRateBanners';
import { ReportHeader } from './ReportHeader';
import { BudgetChart, BudgetLegend } from './charts/BudgetChart';
import { ChartSkeleton, Note } from './charts/parts';

const FIGURES = ['amount', 'spent', 'committed', 'left', 'pending'] as const;

type BudgetRow = BudgetReport['items'][number];

function BudgetTable({ items, total, unbudgeted }: BudgetReport) {
  const money = useMoney();
  const totalRow = { ...total, code: '', name: t('budgetsReport.total') };
  function noteOn(row: BudgetRow): string {
    if (row === totalRow)
      return Number(unbudgeted) === 0 ? '' : t('budgetsReport.unbudgeted', { amount: money.exact(unbudgeted) });
    if (row.name === null) return t('budgetsReport.unlisted');
    return row.withdrawn
      ? t('budgetsReport.deactivated', { code: row.code, amount: money.exact(row.withdrawn) })
      : row.code;
  }
  const columns: Column<BudgetRow>[] = [
    {
      header: t('common.costCentre'),
      cell: (row) => <TwoLines main={<b>{row.name ?? row.code}</b>} below={noteOn(row)} />,
    },
  ];
  for (const figure of FIGURES) {
    columns.push({
      header: t(`budgetFigure.${figure}`),
      align: 'right',
      cell: (row) => (
        <Text
          span
          fw={row === totalRow || figure === 'left' ? 600 : 400}
          c={figure === 'left' && Number(row.left) < 0 ? 'var(--cs-red-text)' : undefined}
        >
          {money.exact(row[figure])}
        </Text>
      ),
    });
  }
  return (
    <Table
      label={t('budgetsReport.tableLabel')}
      columns={columns}
      rows={[...items, totalRow]}
      rowKey={({ code }) => code}
    />
  );
}

export function Budgets() {
  const { params, set } = useUrlParams(YearQuery);
  const query = useReport('budgets', api.reports.budgets, params);
  return (
    <>
      <ReportHeader subtitle={t('budgetsReport.subtitle')} filters={params} />
      <FilterBar>
        <YearMenu year={params.year} onChange={set} />
        {query.data && (
          <Note>{t('budgetsReport.period', { from: formatDay(query.data.from), to: formatDay(query.data.to) })}</Note>
        )}
      </FilterBar>
      <Loaded query={query} skeleton={<ChartSkeleton />}>
        {(report) => (
          <>
            <BudgetMissingRateBanners budget={report.total} />
            <Card title={t('budgetsReport.chartTitle')} aside={<BudgetLegend />}>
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
