import type { Category } from '@countersign/core';
import { useQuery } from '@tanstack/react-query';
import { api } from '../services/api';

export const useCompany = () => useQuery({ queryKey: ['company'], queryFn: api.company.get });

/** For administrators only. */
export const useSummary = ({ enabled = true } = {}) =>
  useQuery({
    queryKey: ['company', 'summary'],
    queryFn: api.company.summary,
    enabled,
    // A welcome mail can still fail after the call that sent it.
    refetchInterval: ({ state }) => (state.data?.users.welcomesUnderWay ? 3000 : false),
  });

async function everyCategory(cursor?: string): Promise<Category[]> {
  const { items, nextCursor } = await api.categories.list({ limit: 100, cursor });
  return nextCursor ? [...items, ...(await everyCategory(nextCursor))] : items;
}

export const useCategories = () =>
  useQuery({ queryKey: ['every-category'], queryFn: () => everyCategory() }).data ?? [];

/** A company without categories is shown nothing about them. */
export function useHasCategories(): boolean {
  const { data } = useQuery({ queryKey: ['any-category'], queryFn: () => api.categories.list({ limit: 1 }) });
  return Boolean(data?.items.length);
}
