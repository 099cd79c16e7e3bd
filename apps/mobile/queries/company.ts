import { mayRead, type ExchangeRate, type Rates } from '@countersign/core';
import { useQuery } from '@tanstack/react-query';
import { useUser } from '@/context/account';
import { useApi } from '@/context/services';
import { NOT_PERSISTED } from './offline-cache';
import { fetchAllPages } from './paging';

export function useInstallation(serverUrl: string) {
  const api = useApi();
  return useQuery({ queryKey: ['installation', serverUrl], queryFn: api.installation });
}

export function useCostCentres() {
  const { costCentres } = useApi();
  return useQuery({ queryKey: ['cost-centres'], queryFn: () => fetchAllPages(costCentres.list) });
}

/** Only the active ones. */
export function useCategories() {
  const { categories } = useApi();
  return useQuery({
    queryKey: ['categories'],
    queryFn: () => fetchAllPages((page) => categories.list({ ...page, active: true })),
  });
}

/** There is no data for someone who may not read them. */
export function useReviewRules() {
  const { reviewRules } = useApi();
  return useQuery({
    queryKey: ['review-rules'],
    queryFn: () => fetchAllPages(reviewRules.list),
    enabled: mayRead(useUser(), ['admin']),
    ...NOT_PERSISTED,
  });
}

/** The company's rates as core takes them, and as they were entered. */
export function useRates(): { rates: Rates; entered: ExchangeRate[] } {
  const { exchangeRates } = useApi();
  const { company } = useUser();
  const { data: entered = [] } = useQuery({
    queryKey: ['exchange-rates'],
    queryFn: () => fetchAllPages(exchangeRates.list),
  });
  const rates = Object.fromEntries(entered.map(({ currency, rate }) => [currency, rate]));
  return { rates: { ...rates, [company.currency]: '1' }, entered };
}
