import type { Page, PageQuery } from '@countersign/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useLocation } from 'react-router';
import { z } from 'zod';
import { useUrlParams } from './useUrlParams';

const PageNumber = z.object({ page: z.coerce.number().int().min(1).default(1) });
const Sorting = z.object({ sort: z.string().optional(), order: z.enum(['asc', 'desc']).default('asc') });

/** The cursors of the pages between the first and this one. They live in the browser's history entry. */
const EarlierCursors = z.array(z.string()).catch([]);

interface Source<Query, Reply> {
  /** Names the list in the cache. */
  name: string;
  schema: z.ZodType<Query>;
  /** Written as URL parameters, such as `{ active: 'true', sort: 'name' }`. */
  defaults?: Record<string, string>;
  fetch: (query: Query) => Promise<Reply>;
}

export type PagedList<Query extends PageQuery, Reply extends Page<unknown>> = ReturnType<
  typeof usePagedList<Query, Reply>
>;

/** A list that the server searches, sorts (`sort`, `order`) and pages, with all of that kept in the URL. */
export function usePagedList<Query extends PageQuery, Reply extends Page<unknown>>({
  name,
  schema,
  defaults,
  fetch,
}: Source<Query, Reply>) {
  const { params, set } = useUrlParams(schema, defaults);
  const { page } = useUrlParams(PageNumber).params;
  const { sort, order } = Sorting.parse(params);
  const earlierCursors = EarlierCursors.parse(useLocation().state);
  const query = useQuery({ queryKey: [name, params], queryFn: () => fetch(params), placeholderData: keepPreviousData });
  const nextCursor = query.isPlaceholderData ? null : query.data?.nextCursor;
  const hasPrevious = params.cursor !== undefined;
  const previous = () =>
    set(
      { cursor: earlierCursors.at(-1), page: earlierCursors.length > 0 ? page - 1 : undefined },
      earlierCursors.slice(0, -1),
    );

  // If the last rows of a later page are removed, go back a page instead of showing an empty list.
  const emptied = hasPrevious && !query.isFetching && query.data?.items.length === 0;
  const turnBack = useEffectEvent(previous);
  useEffect(() => {
    if (emptied) turnBack();
  }, [emptied, params.cursor]);

  return {
    params,
    set,
    query,
    sorting: {
      sort,
      order,
      sortBy: (key: string) => set({ sort: key, order: key === sort && order === 'asc' ? 'desc' : 'asc' }),
    },
    paging: {
      skipped: (page - 1) * params.limit,
      hasPrevious,
      hasNext: Boolean(query.data?.nextCursor),
      previous,
      next: () => {
        if (nextCursor)
          set({ cursor: nextCursor, page: page + 1 }, params.cursor ? [...earlierCursors, params.cursor] : []);
      },
    },
  };
}
