import { PeriodQuery, type StageTimesReport } from '@countersign/core';
import { api } from '../../api';
import { StageBadge } from '../../ui/badges';
import { Card } from '../../ui/Card';
import { FilterBar } from '../../ui/filters';
import { formatDecimal, NOTHING } from '../../ui/format';
import { Table, type Column } from '../../ui/Table';
import { useUrlParams } from '../../ui/useUrlParams';
import { StageTimesCard } from '../charts/StageTimesCard';
import { PeriodMenu } from '../PeriodMenus';
import { useReport } from '../useReport';
import { formatTenths } from '../wording';
import { ReportHeader } from './ReportHeader';

const COLUMNS: Column<StageTimesReport['items'][number]>[] = [
  { header: 'Stage', cell: ({ stage }) => <StageBadge stage={stage} /> },
  { header: 'Times passed', align: 'right', cell: ({ count }) => formatDecimal(count) },
  {
    header: 'Median days',
    align: 'right',
    cell: ({ days }) => (days === null ? NOTHING : <b>{formatTenths(days)}</b>),
  },
];

export function StageTimes() {
  const { params, set } = useUrlParams(PeriodQuery);
  const query = useReport('stage-times', api.reports.stageTimes, params);
  return (
    <>
      <ReportHeader
        subtitle="How long requests had been in a stage when they moved on, in calendar days"
        filters={params}
      />
      <FilterBar>
        <PeriodMenu {...params} onChange={set} />
      </FilterBar>
      <StageTimesCard query={query} />
      {query.data && (
        <Card flush>
          <Table label="Days in each stage" columns={COLUMNS} rows={query.data.items} rowKey={({ stage }) => stage} />
        </Card>
      )}
    </>
  );
}
