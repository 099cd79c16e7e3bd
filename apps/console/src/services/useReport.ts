import { keepPreviousData, useQuery } from '@tanstack/react-query';

/** The figures on screen stay until those for a new period have come. */
export function useReport<Query, Report>(name: string, fetch: (query: Query) => Promise<Report>, query: Query) {
  return useQuery({
    queryKey: ['report', name, query],
    queryFn: () => fetch(query),
    placeholderData: keepPreviousData,
  });
}
