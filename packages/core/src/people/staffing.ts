import { holds, type Person, type Role } from './person';

/** Every purchase passes through each of these. */
const STAGE_ROLES: readonly Role[] = ['pre_approver', 'buyer', 'final_approver', 'finance'];

/** A final approver whose limit is 0 can approve nothing, so does not count. */
export function unstaffedRoles(roleHolders: readonly Person[]): Role[] {
  const staffs = (person: Person, role: Role) =>
    holds(person, role) && (role !== 'final_approver' || person.approvalLimit?.minor !== 0);
  return STAGE_ROLES.filter((role) => !roleHolders.some((person) => staffs(person, role)));
}
