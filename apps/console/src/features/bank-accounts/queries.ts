import { CONFIRMING_ROLES, mayRead } from '@countersign/core';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../services/api';
import { useMe } from '../../services/session';

/** Undefined for someone who has nothing to do with bank accounts. */
export function useAccountSummary() {
  const enabled = mayRead(useMe(), CONFIRMING_ROLES);
  return useQuery({ queryKey: ['bank-accounts', 'summary'], queryFn: api.bankAccounts.summary, enabled }).data;
}

export const supplierAccountsQuery = (supplierId: string) => ({
  queryKey: ['supplier-accounts', supplierId],
  queryFn: () => api.bankAccounts.ofSupplier(supplierId),
});
