import type { CodingLists } from '../model/coding';
import { holds, type Person, type Role } from '../people/person';
import { refuse, type CheckResult } from '../refusal';

/** Those who keep the lists of ledger accounts, tax codes and creditor numbers. */
export const CODING_ROLES: readonly Role[] = ['finance', 'admin'];

export function checkMayKeepCodingLists(person: Person): CheckResult {
  return CODING_ROLES.some((role) => holds(person, role)) ? undefined : refuse('not_allowed');
}

/** A company with no active ledger account is shown no coding, and its invoices get no rows. */
export function codesInvoices({ ledgerAccounts }: Pick<CodingLists, 'ledgerAccounts'>): boolean {
  for (const { active } of ledgerAccounts.values()) if (active) return true;
  return false;
}
