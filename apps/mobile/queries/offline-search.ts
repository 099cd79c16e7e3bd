import { matchesSearch, requestSearchText, type RequestRow } from '@countersign/core';
import { useQueryClient } from '@tanstack/react-query';
import { useUser } from '@/context/account';
import { useOnline } from '@/context/online';
import { useApi } from '@/context/services';
import { itemsOf, pagedQuery } from './paging';
import { requestKeys, useRequests, type ListFilter } from './requests';

/** Offline, a search or filter that was never loaded picks from the rows that were. `partial` says so. */
export function useListedRequests(filter: ListFilter) {
  const { requests: calls } = useApi();
  const queryClient = useQueryClient();
  const online = useOnline();
  const user = useUser();
  const requests = useRequests(filter);
  if (online || !requests.isLoadingError) return { requests, partial: false };

  const { waiting, status, stage, mine, q = '' } = filter;
  const loaded = queryClient.getQueryState(
    pagedQuery(requestKeys.lists, calls.list, { waiting, q: undefined }).queryKey,
  );
  const matches = (row: RequestRow) =>
    (!status || row.status === status) &&
    (!stage || row.stage === stage) &&
    (!mine || row.requester.id === user.id) &&
    matchesSearch(requestSearchText({ ...row, requesterName: row.requester.name }), q);
  const data = loaded?.data ? itemsOf(loaded.data).filter(matches) : [];
  if (!loaded || data.length === 0) return { requests, partial: false };
  return { requests: { ...requests, data, dataUpdatedAt: loaded.dataUpdatedAt }, partial: true };
}
