import type { Page, PageQuery } from '@countersign/core';
import { ActionIcon, Group, Text } from '@mantine/core';
import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { formatDecimal } from './format';
import { Icon } from './Icon';
import { Loaded } from './states';
import { Table, type TableProps } from './Table';
import type { PagedList } from './usePagedList';

interface Props<Row> extends Omit<TableProps<Row>, 'rows' | 'sorting'> {
  list: Pick<PagedList<PageQuery, Page<Row>>, 'sorting' | 'paging'> & {
    query: UseQueryResult<Page<Row> & { total?: number }>;
  };
  /** An `<EmptyState>`. */
  empty: ReactNode;
}

/** Shows a `usePagedList`, with its skeleton, error and empty states. Put it in a `<Card flush>`. */
export function PagedTable<Row>({ list: { query, sorting, paging }, empty, ...table }: Props<Row>) {
  return (
    <Loaded query={query}>
      {({ items, nextCursor, total = nextCursor ? undefined : paging.skipped + items.length }) => (
        <>
          {items.length > 0 ? <Table {...table} rows={items} sorting={sorting} /> : empty}
          {(items.length > 0 || paging.hasPrevious) && (
            <Group gap={8} h={52} px={20} style={{ borderTop: '1px solid var(--cs-line)' }}>
              <Text fz={13} c="dimmed" flex={1} aria-live="polite">
                {items.length > 0
                  ? `${formatDecimal(paging.skipped + 1)}–${formatDecimal(paging.skipped + items.length)}`
                  : 0}
                {total !== undefined && ` of ${formatDecimal(total)}`}
              </Text>
              <ActionIcon
                variant="light"
                aria-label="Previous page"
                disabled={!paging.hasPrevious}
                onClick={paging.previous}
              >
                <Icon path={mdiChevronLeft} size={20} />
              </ActionIcon>
              <ActionIcon variant="light" aria-label="Next page" disabled={!paging.hasNext} onClick={paging.next}>
                <Icon path={mdiChevronRight} size={20} />
              </ActionIcon>
            </Group>
          )}
        </>
      )}
    </Loaded>
  );
}
