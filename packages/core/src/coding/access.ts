import type { CodingLists } from '../model/coding';
import { checkHoldsAny, type PersonWithRoles, type Role } from '../people/person';

/** Those who keep the lists of ledger accounts, tax codes and creditor numbers. */
export const CODING_ROLES: readonly Role[] = ['finance', 'admin'];

export const checkMayKeepCodingLists = (person: PersonWithRoles) => checkHoldsAny(person, CODING_ROLES);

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
