import { ApiError, hasStatus, isWorthRetrying, type Api, type WriteTarget } from '@countersign/client';
import type { RequestDetail, RequestInput, RequestQuery } from '@countersign/core';
import {
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryFilters,
} from '@tanstack/react-query';
import { useRef } from 'react';
import { z } from 'zod';
import { useApi } from '@/context/services';
import { isDetail, type ShownRequest } from '@/context/shown-request';
import { randomId } from '@/device/random';
import { SavedEarlier } from './failures';
import { expectedDeliveryQuery, goodsInKeys } from './goods-in';
import { HOME_KEY } from './home';
import { NOTIFICATIONS_KEY, useMarkReadAbout } from './notifications';
import { pagedQuery } from './paging';

export type ListFilter = Partial<Pick<RequestQuery, 'status' | 'stage' | 'waiting' | 'mine' | 'q'>>;

export const requestKeys = {
  lists: ['requests', 'list'],
  details: ['requests', 'detail'],
  detail: (id: string) => ['requests', 'detail', id],
};

const Linked = z.object({ linked: z.array(z.object({ id: z.string() })) });

/** The details that show this request's stage and total, and add it to what a limit must cover. */
export const detailsLinkedTo = (requestId: string): QueryFilters => ({
  queryKey: requestKeys.details,
  predicate: ({ state }) => Linked.safeParse(state.data).data?.linked.some(({ id }) => id === requestId) ?? false,
});

export const detailQuery = (api: Api, id: string) =>
  queryOptions({ queryKey: requestKeys.detail(id), queryFn: () => api.requests.get(id) });

const keyOf = (request: ShownRequest) => (isDetail(request) ? requestKeys.detail : goodsInKeys.order)(request.id);

export function useRequests(filter: ListFilter) {
  const api = useApi();
  return useInfiniteQuery({
    ...pagedQuery(requestKeys.lists, api.requests.list, filter),
    placeholderData: filter.q ? keepPreviousData : undefined,
  });
}

export function useRequest(id: string) {
  return useQuery({ ...detailQuery(useApi(), id), refetchOnMount: 'always' });
}

function refreshListsAndCounts(queryClient: QueryClient): void {
  for (const queryKey of [requestKeys.lists, goodsInKeys.lists, HOME_KEY, NOTIFICATIONS_KEY])
    void queryClient.invalidateQueries({ queryKey });
}

/** Every write answers with all that the person sees of the request, and may change any list or count. */
function showChanged(queryClient: QueryClient, request: ShownRequest): void {
  const ownKey = keyOf(request);
  void queryClient.cancelQueries({ queryKey: ownKey });
  queryClient.setQueryData(ownKey, request);
  void queryClient.invalidateQueries(detailsLinkedTo(request.id));
  refreshListsAndCounts(queryClient);
}

/** A batch answers only with the ids of the requests that it changed, so whatever shows them is fetched again. */
export function useShowBatchResult() {
  const queryClient = useQueryClient();
  const markReadAbout = useMarkReadAbout();
  return (changed: { requestId: string }[]) => {
    void queryClient.invalidateQueries({ queryKey: requestKeys.details });
    refreshListsAndCounts(queryClient);
    markReadAbout(...changed.map(({ requestId }) => requestId));
  };
}

/** The draft's id is the idempotency key, so one draft never becomes two requests. */
export function useSubmitRequest(draftId: string, renewalOfId?: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return async (input: RequestInput) => {
    const request = await (renewalOfId
      ? api.requests.renew(renewalOfId, input, draftId)
      : api.requests.submit(input, draftId));
    showChanged(queryClient, request);
    return request;
  };
}

/** One of the client's calls, such as `requests.recordPayment`. */
export type RequestWrite<Input, Answer = RequestDetail> = (target: WriteTarget, input: Input) => Promise<Answer>;

/**
 * Writes to the request as it stood when the form opened, whatever has been fetched since, so that nobody
 * decides on something that they have not seen. After a conflict it writes to the reloaded request.
 *
 * All tries share one key until one is known to be saved, so the server takes at most one of them.
 */
export function useRequestWrite<Input, Answer extends ShownRequest = RequestDetail>(
  shown: ShownRequest,
  write: RequestWrite<Input, Answer>,
) {
  const api = useApi();
  const queryClient = useQueryClient();
  const markReadAbout = useMarkReadAbout();
  const { id, version } = shown;
  const warnings = isDetail(shown) ? shown.warnings : [];
  const seenVersion = useRef(version);
  const tries = useRef<{ key: string; contents: string[] }>(undefined);

  function targetFor(input: Input): WriteTarget {
    const { key, contents } = (tries.current ??= { key: randomId(), contents: [] });
    const content = JSON.stringify(input);
    if (!contents.includes(content)) contents.push(content);
    const fingerprint = String(contents.indexOf(content));
    return { id, version: seenVersion.current, key, fingerprint, seenWarnings: warnings.map(({ code }) => code) };
  }

  const reload = (): Promise<ShownRequest> =>
    isDetail(shown)
      ? queryClient.query({ ...detailQuery(api, id), staleTime: 0 })
      : queryClient.query({ ...expectedDeliveryQuery(api, id), staleTime: 0 });

  async function finish<Saved extends ShownRequest>(request: Saved): Promise<Saved> {
    tries.current = undefined;
    seenVersion.current = request.version;
    showChanged(queryClient, request);
    markReadAbout(id);
    // At goods-in, someone who may see the whole request is answered with that, and not with what is on show.
    if (isDetail(request) !== isDetail(shown)) await queryClient.invalidateQueries({ queryKey: keyOf(shown) });
    return request;
  }

  return async (input: Input) => {
    try {
      return await finish(await write(targetFor(input), input));
    } catch (failure) {
      if (failure instanceof ApiError && failure.code === 'idempotency_key_reused') {
        await finish(await (isDetail(shown) ? api.requests : api.goodsIn).get(id));
        throw new SavedEarlier();
      }
      if (hasStatus(failure, 409)) {
        seenVersion.current = (await reload()).version;
      } else if (hasStatus(failure, 403) || isWorthRetrying(failure)) {
        void queryClient.invalidateQueries({ queryKey: keyOf(shown) });
      }
      throw failure;
    }
  };
}
