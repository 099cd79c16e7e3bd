import type { Page, PageQuery } from '@countersign/core';
import { Group, Text } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { PageArrows } from './PageArrows';
import { Table, type TableProps } from './Table';
import { t } from './messages';
import { Loaded, RowsSkeleton } from './states';
import type { PagedList } from './usePagedList';

interface Props<Row> extends Omit<TableProps<Row>, 'rows' | 'sorting'> {
  list: Pick<PagedList<PageQuery, Page<Row>>, 'sorting' | 'paging'> & {
    query: UseQueryResult<Page<Row> & { total?: number }>;
  };
  /** An `<EmptyState>`. */
  empty: ReactNode;
}

function describeRange(first: number, last: number, total: number | undefined): string {
  return total === undefined ? t('table.range', { first, last }) : t('table.rangeOfTotal', { first, last, total });
}

/** Shows a `usePagedList`, with its skeleton, error and empty states. Put it in a `<Card flush>`. */
export function PagedTable<Row>({ list: { query, sorting, paging }, empty, ...table }: Props<Row>) {
  const isLoadingRows = paging.hasPrevious || query.isPlaceholderData;
  const withoutRows = isLoadingRows ? <RowsSkeleton /> : empty;
  return (
    <Loaded query={query}>
      {({ items, nextCursor, total = nextCursor ? undefined : paging.skipped + items.length }) =>
        items.length === 0 ? (
          withoutRows
        ) : (
          <>
            <Table {...table} rows={items} sorting={sorting} />
            <Group gap={8} h={52} px={20} style={{ borderTop: '1px solid var(--cs-line)' }}>
              <Text fz={13} c="dimmed" flex={1} aria-live="polite">
                {describeRange(paging.skipped + 1, paging.skipped + items.length, total)}
              </Text>
              <PageArrows {...paging} />
            </Group>
          </>
        )
      }
    </Loaded>
  );
}
