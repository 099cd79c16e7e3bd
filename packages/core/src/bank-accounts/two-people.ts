import { msg, type Message } from '@countersign/messages';
import type { SupplierAccount } from '../model/bank-account';
import { checkHoldsAny, holds, type Person, type PersonWithRoles, type Role } from '../people/person';
import { refuse, type CheckResult } from '../refusal';

// Only roles that a person holds themselves count here. A deputy could have been named by whoever entered the account.

/** These enter accounts. They and auditors see every account number. */
export const BANK_ACCOUNT_ROLES: readonly Role[] = ['admin', 'finance'];

export const CONFIRMING_ROLES: readonly Role[] = [...BANK_ACCOUNT_ROLES, 'final_approver'];

export const checkMayEnterBankAccounts = (person: PersonWithRoles) => checkHoldsAny(person, BANK_ACCOUNT_ROLES);

export const checkMayConfirmBankAccounts = (person: PersonWithRoles) => checkHoldsAny(person, CONFIRMING_ROLES);

export type EnteredBy = Pick<SupplierAccount, 'enteredByIds' | 'enteredByAdministrator'>;

export function checkSecondPerson(person: Person, { enteredByIds, enteredByAdministrator }: EnteredBy): CheckResult {
  if (enteredByIds.includes(person.id)) return refuse('own_entry', { message: msg('bankAccount.ownEntry') });
  if (holds(person, 'admin')) return undefined;
  if (enteredByAdministrator) return checkMayConfirmBankAccounts(person);
  return refuse('not_allowed', { message: msg('bankAccount.needsAdministrator') });
}

export const mayConfirmAccount = (person: Person, entry: EnteredBy) => !checkSecondPerson(person, entry);

export const confirmersOf = (entry: EnteredBy, roleHolders: readonly Person[]): Person[] =>
  roleHolders.filter((person) => mayConfirmAccount(person, entry));

/** What to do about a waiting account that nobody could confirm. Undefined if someone can. */
export function whyNobodyConfirms(entry: EnteredBy, roleHolders: readonly Person[]): Message | undefined {
  if (confirmersOf(entry, roleHolders).length > 0) return undefined;
  if (entry.enteredByIds.length > 1) return msg('bankAccount.stuck.corrected');
  return msg(entry.enteredByAdministrator ? 'bankAccount.stuck.alone' : 'bankAccount.stuck.noAdministrator');
}
