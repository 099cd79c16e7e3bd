import type { UserQuery } from '@countersign/core';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '@/context/account';
import { useApi } from '@/context/services';
import { NOT_PERSISTED } from './offline-cache';
import { pagedQuery } from './paging';

export function usePeople(filter: Pick<UserQuery, 'q' | 'active'>) {
  return useInfiniteQuery({
    ...pagedQuery(['people'], useApi().users.list, filter),
    placeholderData: keepPreviousData,
  });
}

/** Follows changes to this person's roles, limit and company. */
export function useFreshUser(): void {
  const api = useApi();
  const { refreshUser } = useAccount();
  const { data } = useQuery({ queryKey: ['me'], queryFn: api.me, ...NOT_PERSISTED });
  useEffect(() => {
    if (data) refreshUser(data);
  }, [data, refreshUser]);
}
