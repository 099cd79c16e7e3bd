import { MOST_GROUPS, SPEND_GROUPINGS, type SpendGrouping, type SpendQuery } from '@countersign/core';
import { Group, Text } from '@mantine/core';
import { mdiChartBoxOutline } from '@mdi/js';
import { FilterBar, FilterChip } from '../../ui/filters';
import { EmptyState } from '../../ui/states';
import type { ParamChanges } from '../../ui/useUrlParams';
import { PeriodMenu } from '../PeriodMenus';
import { formatMonth } from '../wording';

export const GROUPING_NAMES: Record<SpendGrouping, string> = {
  month: 'month',
  costCentre: 'cost centre',
  department: 'department',
  supplier: 'supplier',
};

export const groupName = (by: SpendGrouping, name: string) =>
  by === 'month' ? formatMonth(name) : name || 'No department';

export function GroupingFilters({ params, set }: { params: SpendQuery; set: (changes: ParamChanges) => void }) {
  return (
    <FilterBar>
      <PeriodMenu from={params.from} to={params.to} onChange={set} />
      <Group gap={8} ml="auto">
        {SPEND_GROUPINGS.map((by) => (
          <FilterChip
            key={by}
            label={`By ${GROUPING_NAMES[by]}`}
            on={by === (params.by ?? 'month')}
            onChange={() => set({ by })}
          />
        ))}
      </Group>
    </FilterBar>
  );
}

export function OnlyTheLargest({ shown }: { shown: number }) {
  return (
    shown === MOST_GROUPS && (
      <Text fz={13} c="dimmed" mt={16}>
        These are the {MOST_GROUPS} largest. The totals and the export cover all.
      </Text>
    )
  );
}

export const nothingApproved = (
  <EmptyState icon={mdiChartBoxOutline} title="Nothing approved in this period">
    Choose another period. A purchase counts from the day of its final approval.
  </EmptyState>
);
