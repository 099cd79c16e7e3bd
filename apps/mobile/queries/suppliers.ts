import type { SupplierQuery } from '@countersign/core';
import { keepPreviousData, skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useApi } from '@/context/services';
import { NOT_PERSISTED } from './offline-cache';
import { pagedQuery } from './paging';

export function useSuppliers(filter: Pick<SupplierQuery, 'q' | 'active'>) {
  return useInfiniteQuery({
    ...pagedQuery(['suppliers'], useApi().suppliers.list, filter),
    placeholderData: keepPreviousData,
  });
}

export function useSupplier(id: string | undefined) {
  const { suppliers } = useApi();
  return useQuery({ queryKey: ['supplier', id], queryFn: id ? () => suppliers.get(id) : skipToken, ...NOT_PERSISTED });
}
