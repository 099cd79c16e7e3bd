import { PeriodQuery, type StageTimesReport } from '@countersign/core';
import { api } from '../../services/api';
import { useReport } from '../../services/useReport';
import { Card } from '../../ui/Card';
import { Table, type Column } from '../../ui/Table';
import { StageBadge } from '../../ui/badges';
import { FilterBar } from '../../ui/filters';
import { EMPTY_CELL, formatDecimal, formatTenths } from '../../ui/format';
import { t } from '../../ui/messages';
import { useUrlParams } from '../../ui/useUrlParams';
import { PeriodMenu } from './PeriodMenus';
import { ReportHeader } from './ReportHeader';
import { StageTimesCard } from './charts/StageTimesCard';

const stageColumns = (): Column<StageTimesReport['items'][number]>[] => [
  { header: t('stageTimesReport.stage'), cell: ({ stage }) => <StageBadge stage={stage} /> },
  { header: t('stageTimesReport.timesPassed'), align: 'right', cell: ({ count }) => formatDecimal(count) },
  {
    header: t('stageTimesReport.medianDays'),
    align: 'right',
    cell: ({ days }) => (days === null ? EMPTY_CELL : <b>{formatTenths(days)}</b>),
  },
];

export function StageTimes() {
  const { params, set } = useUrlParams(PeriodQuery);
  const query = useReport('stage-times', api.reports.stageTimes, params);
  return (
    <>
      <ReportHeader subtitle={t('stageTimesReport.subtitle')} filters={params} />
      <FilterBar>
        <PeriodMenu {...params} onChange={set} />
      </FilterBar>
      <StageTimesCard query={query} />
      {query.data && (
        <Card flush>
          <Table
            label={t('stageTimesReport.tableLabel')}
            columns={stageColumns()}
            rows={query.data.items}
            rowKey={({ stage }) => stage}
          />
        </Card>
      )}
    </>
  );
}
