import type { BankAlert } from '@countersign/core';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../services/api';
import { useBankStatus } from '../bank-files/queries';

export const STATEMENTS_PATH = '/bank/statements';

/** The open ones come first. */
export function useBankAlerts(): BankAlert[] {
  const enabled = useBankStatus()?.inUse ?? false;
  return useQuery({ queryKey: ['bank alerts'], queryFn: api.bankStatements.alerts, enabled }).data?.items ?? [];
}
