import type { Query, QueryClient, QueryFilters } from '@tanstack/react-query';
import { z } from 'zod';

/** Changes that come together are fetched together. */
const GATHER_MS = 50;
const REST_MS = 700;

const Paged = z.object({ pages: z.array(z.unknown()) });

/** A list is fetched again page by page, so a long one rests longer. */
const restAfter = ({ state }: Query) => REST_MS * (Paged.safeParse(state.data).data?.pages.length ?? 1);

/**
 * Marks answers as outdated. Those in use are fetched again, each with one call at a time and a rest after it,
 * however fast the changes come. The others wait until they are next shown.
 */
export function createPacedRefresh(queryClient: QueryClient) {
  const owed = new Set<Query>();
  const turns = new Map<Query, ReturnType<typeof setTimeout>>();

  function schedule(query: Query, delay: number) {
    const timer = setTimeout(() => void takeTurn(query), delay);
    turns.set(query, timer);
  }

  async function takeTurn(query: Query) {
    // An answer that is already on its way may be older than the change.
    await query.promise?.catch(() => undefined);
    if (owed.delete(query)) {
      await queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
      if (turns.has(query)) schedule(query, restAfter(query));
    } else turns.delete(query);
  }

  return {
    refresh: (filters: QueryFilters = {}) => {
      void queryClient.invalidateQueries({ ...filters, refetchType: 'none' });
      for (const query of queryClient.getQueryCache().findAll({ ...filters, type: 'active' })) {
        owed.add(query);
        if (!turns.has(query)) schedule(query, GATHER_MS);
      }
    },
    stop: () => {
      turns.forEach((timer) => clearTimeout(timer));
      turns.clear();
      owed.clear();
    },
  };
}
