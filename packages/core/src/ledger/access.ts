import { checkHoldsAny, type PersonWithRoles, type Role } from '../people/person';

/** Those who read the exports, and who enter the fixed accounts. */
export const LEDGER_ROLES: readonly Role[] = ['finance', 'admin'];

export const checkMayEnterFixedAccounts = (person: PersonWithRoles) => checkHoldsAny(person, LEDGER_ROLES);

export const checkMayExportOrClose = (person: PersonWithRoles) => checkHoldsAny(person, ['finance']);
