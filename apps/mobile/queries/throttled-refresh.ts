import type { Query, QueryClient, QueryFilters } from '@tanstack/react-query';
import { z } from 'zod';

/** Changes that come together are fetched together. */
const BATCH_MS = 50;
const PAUSE_MS = 700;

const Paged = z.object({ pages: z.array(z.unknown()) });

/** A list is fetched again page by page, so a long one gets a longer pause. */
const pauseAfter = ({ state }: Query) => PAUSE_MS * (Paged.safeParse(state.data).data?.pages.length ?? 1);

/**
 * Marks answers as outdated. Those in use are fetched again, each with one call at a time and a pause after it,
 * however fast the changes come. The others wait until they are next shown.
 */
export function createThrottledRefresh(queryClient: QueryClient) {
  const outdated = new Set<Query>();
  const timers = new Map<Query, ReturnType<typeof setTimeout>>();

  function schedule(query: Query, delay: number) {
    const timer = setTimeout(() => void refetchIfOutdated(query), delay);
    timers.set(query, timer);
  }

  async function refetchIfOutdated(query: Query) {
    // An answer that is already on its way may be older than the change.
    await query.promise?.catch(() => undefined);
    if (outdated.delete(query)) {
      await queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
      if (timers.has(query)) schedule(query, pauseAfter(query));
    } else timers.delete(query);
  }

  return {
    refresh: (filters: QueryFilters = {}) => {
      void queryClient.invalidateQueries({ ...filters, refetchType: 'none' });
      for (const query of queryClient.getQueryCache().findAll({ ...filters, type: 'active' })) {
        outdated.add(query);
        if (!timers.has(query)) schedule(query, BATCH_MS);
      }
    },
    stop: () => {
      timers.forEach((timer) => clearTimeout(timer));
      timers.clear();
      outdated.clear();
    },
  };
}
