import { MOST_GROUPS, SPEND_GROUPINGS, type SpendGrouping, type SpendQuery } from '@countersign/core';
import { Group, Text } from '@mantine/core';
import { mdiChartBoxOutline } from '@mdi/js';
import { useHasCategories } from '../../company/queries';
import { FilterBar, FilterChip } from '../../ui/filters';
import { formatMonth } from '../../ui/format';
import { t } from '../../ui/messages';
import { EmptyState } from '../../ui/states';
import type { ParamChanges } from '../../ui/useUrlParams';
import { PeriodMenu } from './PeriodMenus';

export const groupName = (by: SpendGrouping, name: string) =>
  by === 'month' ? formatMonth(name) : name || t(by === 'category' ? 'common.noCategory' : 'common.noDepartment');

export function GroupingFilters({ params, set }: { params: SpendQuery; set: (changes: ParamChanges) => void }) {
  const hasCategories = useHasCategories();
  return (
    <FilterBar>
      <PeriodMenu from={params.from} to={params.to} onChange={set} />
      <Group gap={8} ml="auto">
        {SPEND_GROUPINGS.filter((by) => by !== 'category' || hasCategories).map((by) => (
          <FilterChip
            key={by}
            label={t(`reportsPage.groupBy.${by}`)}
            on={by === (params.by ?? 'month')}
            onChange={() => set({ by })}
          />
        ))}
      </Group>
    </FilterBar>
  );
}

export function TruncationNote({ shown }: { shown: number }) {
  return (
    shown === MOST_GROUPS && (
      <Text fz={13} c="dimmed" mt={16}>
        {t('reportsPage.onlyLargest', { shown: MOST_GROUPS })}
      </Text>
    )
  );
}

export function NothingApproved() {
  return (
    <EmptyState icon={mdiChartBoxOutline} title={t('reportsPage.nothingApprovedTitle')}>
      {t('reportsPage.nothingApprovedHint')}
    </EmptyState>
  );
}
