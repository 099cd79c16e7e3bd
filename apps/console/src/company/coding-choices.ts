import { codeAndName, CODING_ROLES, mayRead, type CodingChoices, type LedgerAccount } from '@countersign/core';
import { useQuery } from '@tanstack/react-query';
import { api } from '../services/api';
import { useMe } from '../services/session';

/** Undefined until they are loaded, and for someone who may not read them. */
export function useCodingChoices(): CodingChoices | undefined {
  const enabled = mayRead(useMe(), CODING_ROLES);
  return useQuery({ queryKey: ['coding-choices'], queryFn: api.codingChoices, enabled }).data;
}

/** A company without an active ledger account or tax code is shown nothing about coding. */
export function useCodesInvoices(): boolean {
  const { ledgerAccounts = [], taxCodes = [] } = useCodingChoices() ?? {};
  return [ledgerAccounts, taxCodes].some((list) => list.some(({ active }) => active));
}

/** The active ones, and the one that is chosen already. */
export const codedOptions = (list: readonly LedgerAccount[] = [], chosenId?: string | null) =>
  list
    .filter(({ id, active }) => active || id === chosenId)
    .map((each) => ({ value: each.id, label: codeAndName(each) }));
