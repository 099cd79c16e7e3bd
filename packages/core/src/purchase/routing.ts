import { holds, type Person } from '../people/person';
import { caseless } from '../text';
import type { Purchase } from './purchase';

type Origin = Pick<Purchase, 'department' | 'requesterId'>;

/** The department whose pre-approvers decide, or null when it has none but the requester, so that all others do. */
export function preApprovingDepartment(
  { department, requesterId }: Origin,
  officers: readonly Person[],
): string | null {
  const key = caseless(department);
  const covered = officers.some(
    (officer) => officer.id !== requesterId && holds(officer, 'pre_approver') && caseless(officer.department) === key,
  );
  return covered ? key : null;
}

export function isInDepartment(person: Person, department: string | null): boolean {
  return department === null || caseless(person.department) === department;
}
