import type { Page, PageQuery } from '@countersign/core';
import { infiniteQueryOptions, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { NOT_PERSISTED } from './offline-cache';

type FetchPage<Item, Filter> = (query: Filter & Partial<PageQuery>) => Promise<Page<Item>>;

export const PAGE_SIZE = 50;

export const itemsOf = <Item>({ pages }: InfiniteData<Page<Item>>) => pages.flatMap(({ items }) => items);

/** A list that grows as it is scrolled. */
export function pagedQuery<Item, Filter extends { q?: string }>(
  key: QueryKey,
  fetchPage: FetchPage<Item, NoInfer<Filter>>,
  filter: Filter,
) {
  return infiniteQueryOptions({
    queryKey: [...key, filter],
    queryFn: ({ pageParam }) => fetchPage({ ...filter, limit: PAGE_SIZE, cursor: pageParam || undefined }),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: itemsOf<Item>,
    ...(filter.q ? NOT_PERSISTED : {}),
  });
}

/** For the short lists that a screen needs whole. */
export async function fetchAllPages<Item>(fetchPage: FetchPage<Item, object>): Promise<Item[]> {
  const all: Item[] = [];
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await fetchPage({ limit: 100, cursor });
    all.push(...items);
    cursor = nextCursor ?? undefined;
  } while (cursor);
  return all;
}
