import { DAY } from '@countersign/core';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, useMutation, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { openCacheStorage } from '@/device/cache-storage';
import { cacheVersion } from './cache-version';

const MAX_STORED_QUERIES = 200;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // With `always`, a call made offline fails at once and is never queued.
      mutations: { networkMode: 'always', gcTime: 0 },
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: 2000,
        gcTime: Infinity,
        refetchOnReconnect: true,
        refetchOnWindowFocus: 'always',
      },
    },
  });
}

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

/** The newest answers and the first page of each list, marked to be fetched again, so that starting stays quick. */
function trimForStorage({ clientState, ...stamp }: PersistedClient): PersistedClient {
  const queries = [...clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, MAX_STORED_QUERIES)
    .map(({ state, ...query }) => {
      const data = isPaged(state.data)
        ? { pages: state.data.pages.slice(0, 1), pageParams: state.data.pageParams.slice(0, 1) }
        : state.data;
      return { ...query, state: { ...state, data, status: 'success' as const, error: null, isInvalidated: true } };
    });
  return { ...stamp, clientState: { queries, mutations: [] } };
}

/** One person's cache, kept on the device. */
export function openCache(userId: string): Pick<PersistQueryClientProviderProps, 'client' | 'persistOptions'> {
  const persister = createAsyncStoragePersister({
    key: userId,
    throttleTime: 300,
    serialize: (cache) => JSON.stringify(trimForStorage(cache)),
    storage: openCacheStorage(),
  });

  // Every screen that opens and every call that starts counts as a change, but only answers are worth writing.
  let written = '';
  function persistClient(cache: PersistedClient) {
    const answers = cache.clientState.queries
      .map(({ queryHash, state }) => `${queryHash}${state.dataUpdateCount}`)
      .join();
    if (answers === written) return undefined;
    written = answers;
    return persister.persistClient(cache);
  }

  return {
    client: createQueryClient(),
    persistOptions: {
      persister: { ...persister, persistClient },
      maxAge: 30 * DAY,
      buster: cacheVersion(),
      dehydrateOptions: { shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.notPersisted },
    },
  };
}

/** Query options for data that is not stored on the device, such as search results. */
export const NOT_PERSISTED = { gcTime: 0, meta: { notPersisted: true } };

/** Fetches again whatever is on show. */
export function useRefresh() {
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({ mutationFn: () => queryClient.invalidateQueries() });
  return { refresh: () => mutate(), refreshing: isPending };
}
