import { DAY } from '@countersign/core';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, useMutation, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { store } from '@/device/store';
import { describeShapes } from './shapes';

const PREFIX = 'cache/';
const MOST_QUERIES_KEPT = 200;

/** A write that is still on its way when the caches are wiped must not bring one back. */
let wipes = 0;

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
function worthKeeping({ clientState, ...stamp }: PersistedClient): PersistedClient {
  const queries = [...clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, MOST_QUERIES_KEPT)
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
  const openedAfter = wipes;
  const persister = createAsyncStoragePersister({
    key: PREFIX + userId,
    throttleTime: 300,
    serialize: (cache) => JSON.stringify(worthKeeping(cache)),
    storage: {
      getItem: (key) => store.getItem(key),
      setItem: (key, value) => (wipes === openedAfter ? store.setItem(key, value) : undefined),
      removeItem: (key) => store.removeItem(key),
    },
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
      buster: describeShapes(),
      dehydrateOptions: { shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.passing },
    },
  };
}

/** For answers that are not worth a place on the device, such as searches. */
export const PASSING = { gcTime: 0, meta: { passing: true } };

export async function wipeCaches(): Promise<void> {
  wipes += 1;
  const keys = await store.getAllKeys();
  await Promise.all(keys.filter((key) => key.startsWith(PREFIX)).map((key) => store.removeItem(key)));
}

/** Fetches again whatever is on show. */
export function useRefresh() {
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({ mutationFn: () => queryClient.invalidateQueries() });
  return { refresh: () => mutate(), refreshing: isPending };
}
