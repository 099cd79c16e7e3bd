import type { StageTimesReport } from '@countersign/core';
import { mdiTimerOutline } from '@mdi/js';
import type { UseQueryResult } from '@tanstack/react-query';
import { Card } from '../../../ui/Card';
import { EMPTY_CELL, formatTenths } from '../../../ui/format';
import { t } from '../../../ui/messages';
import { EmptyState, Loaded } from '../../../ui/states';
import { requestsLink } from '../../requests/links';
import { ColumnChart } from './ColumnChart';
import { ChartSkeleton, Note, type ChartItem } from './parts';

function StageTimesChart({ from, to, items }: StageTimesReport) {
  if (items.every(({ count }) => count === 0)) {
    return (
      <EmptyState icon={mdiTimerOutline} title={t('stageTimesReport.emptyTitle')}>
        {t('stageTimesReport.emptyHint')}
      </EmptyState>
    );
  }
  const slowest = Math.max(...items.map(({ days }) => days ?? 0));
  const columns = items.map(({ stage, days }): ChartItem => ({
    key: stage,
    label: t(`stage.${stage}`),
    value: days === null ? EMPTY_CELL : formatTenths(days),
    parts: [{ shade: days === slowest ? 'strong' : 'soft', size: days ?? 0 }],
    to: requestsLink({ dated: stage, from, to }),
  }));
  return <ColumnChart label={t('stageTimesReport.chartLabel')} columns={columns} />;
}

export function StageTimesCard({ query }: { query: UseQueryResult<StageTimesReport> }) {
  return (
    <Card title={t('stageTimesReport.chartTitle')} aside={<Note>{t('stageTimesReport.medianDays')}</Note>}>
      <Loaded query={query} skeleton={<ChartSkeleton />}>
        {(report) => <StageTimesChart {...report} />}
      </Loaded>
    </Card>
  );
}
