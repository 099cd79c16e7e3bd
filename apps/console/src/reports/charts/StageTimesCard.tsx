import type { StageTimesReport } from '@countersign/core';
import { mdiTimerOutline } from '@mdi/js';
import type { UseQueryResult } from '@tanstack/react-query';
import { Card } from '../../ui/Card';
import { NOTHING } from '../../ui/format';
import { t } from '../../ui/messages';
import { EmptyState, Loaded } from '../../ui/states';
import { requestsLink } from '../links';
import { formatTenths } from '../wording';
import { Columns } from './Columns';
import { ChartSkeleton, Note, type Mark } from './parts';

function StageTimesChart({ from, to, items }: StageTimesReport) {
  if (items.every(({ count }) => count === 0)) {
    return (
      <EmptyState icon={mdiTimerOutline} title={t('stageTimesReport.emptyTitle')}>
        {t('stageTimesReport.emptyHint')}
      </EmptyState>
    );
  }
  const slowest = Math.max(...items.map(({ days }) => days ?? 0));
  const columns = items.map(({ stage, days }): Mark => ({
    key: stage,
    label: t(`stage.${stage}`),
    value: days === null ? NOTHING : formatTenths(days),
    parts: [{ shade: days === slowest ? 'strong' : 'soft', size: days ?? 0 }],
    to: requestsLink({ dated: stage, from, to }),
  }));
  return <Columns label={t('stageTimesReport.chartLabel')} columns={columns} />;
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
