import type { SupplierQuery } from '@countersign/core';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useApi } from '@/context/services';
import { pagedQuery } from './paging';

export function useSuppliers(filter: Pick<SupplierQuery, 'q' | 'active'>) {
  return useInfiniteQuery({
    ...pagedQuery(['suppliers'], useApi().suppliers.list, filter),
    placeholderData: keepPreviousData,
  });
}
