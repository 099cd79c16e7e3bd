import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { LoadFailed } from './EmptyState';
import { Column, useBottomInset, usePullToRefresh } from './Screen';

interface LoadedProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows what is cached whatever became of the last call, and otherwise the skeleton or the failure. */
export function Loaded<Data>({ query: { data, error }, skeleton, children }: LoadedProps<Data>) {
  if (data !== undefined) return children(data);
  return error ? <LoadFailed failure={error} /> : skeleton;
}

interface PagedListProps<Item> {
  query: Pick<UseInfiniteQueryResult<Item[]>, 'data' | 'error' | 'hasNextPage' | 'isFetching' | 'fetchNextPage'>;
  skeleton: ReactNode;
  empty: ReactElement;
  header?: ReactNode;
  children: (item: Item, neighbours: { before?: Item; after?: Item }) => ReactNode;
}

/** Draws only the rows in and near sight, and fetches the next page as the end comes near. */
export function PagedList<Item extends { id: string }>({
  query,
  skeleton,
  empty,
  header,
  children,
}: PagedListProps<Item>) {
  const { data, error, hasNextPage, isFetching, fetchNextPage } = query;
  const moreToCome = hasNextPage && !error;
  const loading = <Column>{skeleton}</Column>;
  const nothingYet = error ? <LoadFailed failure={error} /> : loading;

  // The end may be reached while the list is being refreshed, so the next page is fetched once that is done.
  const [wantsMoreThan, setWantsMoreThan] = useState<number>();
  useEffect(() => {
    if (moreToCome && !isFetching && wantsMoreThan === data?.length) void fetchNextPage();
  }, [moreToCome, isFetching, wantsMoreThan, data?.length, fetchNextPage]);

  return (
    <FlatList
      data={data}
      renderItem={({ item, index }) => (
        <Column>{children(item, { before: data?.[index - 1], after: data?.[index + 1] })}</Column>
      )}
      ListHeaderComponent={<Column>{header}</Column>}
      ListEmptyComponent={data ? empty : nothingYet}
      ListFooterComponent={moreToCome ? loading : null}
      onEndReached={() => setWantsMoreThan(data?.length)}
      onEndReachedThreshold={2}
      initialNumToRender={8}
      windowSize={7}
      tabIndex={0}
      refreshControl={usePullToRefresh()}
      keyboardShouldPersistTaps="handled"
      // Room for a floating button under the last row.
      contentContainerStyle={{ flexGrow: 1, paddingTop: 4, paddingBottom: useBottomInset() + 80 }}
    />
  );
}
