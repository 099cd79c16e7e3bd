import type { UserQuery } from '@countersign/core';
import type { Language } from '@countersign/messages';
import { keepPreviousData, useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '@/context/account';
import { useApi } from '@/context/services';
import { languages } from '@/i18n';
import { NOT_PERSISTED } from './offline-cache';
import { pagedQuery } from './paging';

const ME_KEY = ['me'];

export function usePeople(filter: Pick<UserQuery, 'q' | 'active'>) {
  return useInfiniteQuery({
    ...pagedQuery(['people'], useApi().users.list, filter),
    placeholderData: keepPreviousData,
  });
}

/** Follows changes to this person's roles, limit, language and company. */
export function useFreshUser(): void {
  const api = useApi();
  const { refreshUser } = useAccount();
  const { data } = useQuery({ queryKey: ME_KEY, queryFn: () => languages.fetchMe(api), ...NOT_PERSISTED });
  useEffect(() => {
    if (data) refreshUser(data);
  }, [data, refreshUser]);
}

export function useChooseLanguage() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (language: Language) => languages.choose(api, language),
    async onSuccess(me) {
      // An answer that is still on its way would name the earlier language.
      await queryClient.cancelQueries({ queryKey: ME_KEY });
      queryClient.setQueryData(ME_KEY, me);
    },
  });
}

/** The server words warnings, refusals and notifications, so its answers are fetched again in a new language. */
export function useRefreshInNewLanguage(): void {
  const queryClient = useQueryClient();
  useEffect(() => languages.subscribe(() => void queryClient.invalidateQueries()), [queryClient]);
}
