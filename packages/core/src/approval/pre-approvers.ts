import type { Purchase } from '../model/purchase';
import { holds, type Person } from '../people/person';
import { caseless } from '../text-matching';

type Origin = Pick<Purchase, 'department' | 'requesterId' | 'enteredById'>;

/**
 * The department whose pre-approvers decide. Null if it has none besides the requester and whoever entered the
 * request. Any other pre-approver in the company may then decide.
 */
export function preApprovingDepartment(
  { department, requesterId, enteredById }: Origin,
  roleHolders: readonly Person[],
): string | null {
  const key = caseless(department);
  const covered = roleHolders.some(
    (holder) =>
      holder.id !== requesterId &&
      holder.id !== enteredById &&
      holds(holder, 'pre_approver') &&
      caseless(holder.department) === key,
  );
  return covered ? key : null;
}

export function isInDepartment(person: Person, department: string | null): boolean {
  return department === null || caseless(person.department) === department;
}
