import { msg, type Language } from '@countersign/messages';
import type { Money } from '../money/money';
import { refuse, type CheckResult } from '../refusal';

export const ROLES = [
  'requester',
  'pre_approver',
  'buyer',
  'final_approver',
  'receiver',
  'finance',
  'auditor',
  'admin',
] as const;
export type Role = (typeof ROLES)[number];

export const roleName = (role: Role) => msg(`role.${role}`);

export interface Person {
  id: string;
  name: string;
  email: string;
  department: string;
  roles: readonly Role[];
  /** Null is unlimited. */
  approvalLimit: Money | null;
  active: boolean;
  /** Of their mail. Null is the company's. */
  language: Language | null;
}

export function holds(person: Person, role: Role): boolean {
  return person.active && person.roles.includes(role);
}

export type PersonWithRoles = Pick<Person, 'active' | 'roles'>;

export function checkHoldsAny({ active, roles }: PersonWithRoles, wanted: readonly Role[]): CheckResult {
  return active && wanted.some((role) => roles.includes(role)) ? undefined : refuse('not_allowed');
}

/** Someone with a part in other people's purchases, as opposed to one who only requests. */
export function isRoleHolder(person: PersonWithRoles): boolean {
  return person.active && person.roles.some((role) => role !== 'requester');
}

const WORKING_ROLES: readonly Role[] = ['pre_approver', 'buyer', 'final_approver', 'finance'];

/** The roles for which other people's requests can wait. */
export function workingRoles({ roles }: Pick<Person, 'roles'>): Role[] {
  return roles.filter((role) => WORKING_ROLES.includes(role));
}
