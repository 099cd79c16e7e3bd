import { WORKING_STAGES } from '@countersign/core';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useOnline } from '@/context/online';
import { useApi } from '@/context/services';
import { useHome } from './home';
import { PAGE_SIZE, pagedQuery } from './paging';
import { detailQuery, requestKeys, useRequests, type ListFilter } from './requests';

/** Fetches the first page of what waits for this person, and their recent requests, to be read offline. */
export function usePrefetchForOffline(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const online = useOnline();
  const { data: waiting } = useRequests({ waiting: true });
  const home = useHome().data;
  const [counts, recent] = [home?.waiting, home?.recent];

  useEffect(() => {
    if (!online || !waiting || !counts || !recent) return undefined;
    const outdated = [...waiting.slice(0, PAGE_SIZE), ...recent].filter(
      ({ id, updatedAt }) => queryClient.getQueryData(detailQuery(api, id).queryKey)?.updatedAt !== updatedAt,
    );
    const filters: ListFilter[] = [
      {},
      ...WORKING_STAGES.filter((stage) => counts[stage] > 0).map((stage) => ({ waiting: true, stage })),
    ];
    const queue = [
      ...filters.map(
        (filter) => () => queryClient.infiniteQuery(pagedQuery(requestKeys.lists, api.requests.list, filter)),
      ),
      ...outdated.map(
        ({ id }) =>
          () =>
            queryClient.query(detailQuery(api, id)),
      ),
    ];

    // One at a time, so that the person's own calls do not have to wait.
    void (async () => {
      while (queue.length > 0)
        await queue
          .shift()?.()
          .catch(() => undefined);
    })();
    return () => {
      queue.length = 0;
    };
  }, [api, queryClient, online, waiting, counts, recent]);
}
