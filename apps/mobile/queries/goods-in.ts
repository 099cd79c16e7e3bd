import type { Api } from '@countersign/client';
import { fold, matchesSearch, type ExpectedDelivery, type ExpectedDeliveryQuery, type Page } from '@countersign/core';
import {
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { useOnline } from '@/context/online';
import { useApi } from '@/context/services';
import { itemsOf, pagedQuery } from './paging';

type GoodsInFilter = Partial<Pick<ExpectedDeliveryQuery, 'q' | 'arrived'>>;

export const goodsInKeys = {
  lists: ['goods-in', 'list'],
  order: (id: string) => ['goods-in', 'order', id],
};

export const expectedDeliveryQuery = (api: Api, id: string) =>
  queryOptions({ queryKey: goodsInKeys.order(id), queryFn: () => api.goodsIn.get(id) });

const searchText = ({ number, supplier, lines }: ExpectedDelivery) =>
  fold([number, supplier.name, ...lines.map(({ description }) => description)].join(' '));

/** Offline, a search picks from the rows that were loaded. `partial` says so. */
export function useExpectedDeliveries({ q, arrived }: GoodsInFilter = {}) {
  const { goodsIn } = useApi();
  const queryClient = useQueryClient();
  const online = useOnline();
  const listQuery = (search?: string) =>
    pagedQuery(goodsInKeys.lists, goodsIn.list, { ...(search && { q: search }), ...(arrived && { arrived }) });
  const orders = useInfiniteQuery({ ...listQuery(q), placeholderData: q ? keepPreviousData : undefined });
  if (online || !q || !orders.isLoadingError) return { orders, partial: false };

  const loaded = queryClient.getQueryState(listQuery().queryKey);
  if (!loaded?.data) return { orders, partial: false };
  const data = itemsOf(loaded.data).filter((order) => matchesSearch(searchText(order), q));
  return { orders: { ...orders, data, dataUpdatedAt: loaded.dataUpdatedAt }, partial: true };
}

function newestListed(queryClient: QueryClient, id: string) {
  return queryClient
    .getQueriesData<InfiniteData<Page<ExpectedDelivery>>>({ queryKey: goodsInKeys.lists })
    .flatMap(([key, list]) => {
      const order = list && itemsOf(list).find((each) => each.id === id);
      return order ? { order, loadedAt: queryClient.getQueryState(key)?.dataUpdatedAt } : [];
    })
    .sort((a, b) => b.order.version - a.order.version)[0];
}

/** A list's row holds the whole order, so every listed order opens at once, and offline too. */
export function useExpectedDelivery(id: string) {
  const queryClient = useQueryClient();
  return useQuery({
    ...expectedDeliveryQuery(useApi(), id),
    initialData: () => newestListed(queryClient, id)?.order,
    initialDataUpdatedAt: () => newestListed(queryClient, id)?.loadedAt,
    refetchOnMount: 'always',
  });
}
