import type { Person, Role } from '../people/person';
import { refuse, type CheckResult } from '../refusal';

export const REPORT_ROLES: readonly Role[] = ['buyer', 'final_approver', 'finance', 'admin'];

export function checkSeesReports({ roles }: Pick<Person, 'roles'>): CheckResult {
  return roles.some((role) => REPORT_ROLES.includes(role)) ? undefined : refuse('not_allowed');
}
