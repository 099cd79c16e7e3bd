import type { CodingLists } from '../model/coding';
import { holds, type Person, type Role } from '../people/person';
import { refuse, type CheckResult } from '../refusal';

/** Those who keep the lists of ledger accounts, tax codes and creditor numbers. */
export const CODING_ROLES: readonly Role[] = ['finance', 'admin'];

export function checkMayKeepCodingLists(person: Person): CheckResult {
  return CODING_ROLES.some((role) => holds(person, role)) ? undefined : refuse('not_allowed');
}

function hasActive(list: ReadonlyMap<string, { active: boolean }>): boolean {
  for (const { active } of list.values()) if (active) return true;
  return false;
}

/** A company with no active ledger account or tax code is shown no coding, and its invoices get no rows. */
export const codesInvoices = ({ ledgerAccounts, taxCodes }: CodingLists) =>
  hasActive(ledgerAccounts) || hasActive(taxCodes);

export const activeTaxCodes = ({ taxCodes }: CodingLists) => [...taxCodes.values()].filter(({ active }) => active);

/** The codes for tax that suppliers charge and the company gets back. */
export const inputTaxCodes = (lists: CodingLists) =>
  activeTaxCodes(lists).filter(({ reverseCharge, rate }) => !reverseCharge && Number(rate) > 0);
