import { holds, type Person, type Role } from '../people/person';
import { refuse, type CheckResult } from '../refusal';

/** Those who read the exports, and who enter the fixed accounts. */
export const LEDGER_ROLES: readonly Role[] = ['finance', 'admin'];

export function checkMayEnterAccounts(person: Person): CheckResult {
  return LEDGER_ROLES.some((role) => holds(person, role)) ? undefined : refuse('not_allowed');
}

export function checkMayExportOrClose(person: Person): CheckResult {
  return holds(person, 'finance') ? undefined : refuse('not_allowed');
}
