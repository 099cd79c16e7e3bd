import type { StageTimesReport } from '@countersign/core';
import { mdiTimerOutline } from '@mdi/js';
import type { UseQueryResult } from '@tanstack/react-query';
import { STAGE_MARKS } from '../../ui/badges';
import { Card } from '../../ui/Card';
import { NOTHING } from '../../ui/format';
import { EmptyState, Loaded } from '../../ui/states';
import { requestsLink } from '../links';
import { formatTenths } from '../wording';
import { Columns } from './Columns';
import { chartSkeleton, Note, type Mark } from './parts';

function StageTimesChart({ from, to, items }: StageTimesReport) {
  if (items.every(({ count }) => count === 0)) {
    return (
      <EmptyState icon={mdiTimerOutline} title="No stage finished in this period">
        A request is timed each time it moves on.
      </EmptyState>
    );
  }
  const slowest = Math.max(...items.map(({ days }) => days ?? 0));
  const columns = items.map(({ stage, days }): Mark => ({
    key: stage,
    label: STAGE_MARKS[stage].label,
    value: days === null ? NOTHING : formatTenths(days),
    parts: [{ shade: days === slowest ? 'strong' : 'soft', size: days ?? 0 }],
    to: requestsLink({ dated: stage, from, to }),
  }));
  return <Columns label="Median days in each stage" columns={columns} />;
}

export function StageTimesCard({ query }: { query: UseQueryResult<StageTimesReport> }) {
  return (
    <Card title="Cycle time per stage" aside={<Note>Median days</Note>}>
      <Loaded query={query} skeleton={chartSkeleton}>
        {(report) => <StageTimesChart {...report} />}
      </Loaded>
    </Card>
  );
}
