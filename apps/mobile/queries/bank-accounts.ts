import type { SupplierAccountView } from '@countersign/core';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '@/context/services';
import { HOME_KEY } from './home';
import { NOT_PERSISTED } from './offline-cache';

const ACCOUNTS_KEY = ['bank-accounts'];

/** The first page of them. Account numbers are never stored on the device. */
export function useAccountsToConfirm() {
  const { bankAccounts } = useApi();
  return useQuery({
    queryKey: ACCOUNTS_KEY,
    queryFn: () => bankAccounts.list({ mine: true, total: true }),
    ...NOT_PERSISTED,
  });
}

export function useAccountDecisions() {
  const { bankAccounts } = useApi();
  const queryClient = useQueryClient();
  const refresh = () => {
    for (const queryKey of [ACCOUNTS_KEY, HOME_KEY]) void queryClient.invalidateQueries({ queryKey });
  };
  return {
    confirm: (accounts: SupplierAccountView[]) =>
      bankAccounts.confirmMany(accounts.map(({ id }) => id)).finally(refresh),
    refuse: (account: SupplierAccountView, reason: { comment: string }) =>
      bankAccounts.refuse(account, reason).finally(refresh),
  };
}
