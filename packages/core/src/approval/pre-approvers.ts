import type { Purchase } from '../model/purchase';
import { holds, type Person } from '../people/person';
import { caseless } from '../text';

type Origin = Pick<Purchase, 'department' | 'requesterId'>;

/** The department whose pre-approvers decide, or null when it has none but the requester, so that all others do. */
export function preApprovingDepartment(
  { department, requesterId }: Origin,
  roleHolders: readonly Person[],
): string | null {
  const key = caseless(department);
  const covered = roleHolders.some(
    (holder) => holder.id !== requesterId && holds(holder, 'pre_approver') && caseless(holder.department) === key,
  );
  return covered ? key : null;
}

export function isInDepartment(person: Person, department: string | null): boolean {
  return department === null || caseless(person.department) === department;
}
