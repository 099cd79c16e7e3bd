import { msg } from '@countersign/messages';
import { invalid, refuse, type CheckResult } from '../refusal';
import { holds, type Person, type Role } from './person';

/** Whether the person holds one of the roles. An auditor may read whatever any role may. */
export function mayRead({ roles: held }: Pick<Person, 'roles'>, roles: readonly Role[]): boolean {
  return held.some((role) => role === 'auditor' || roles.includes(role));
}

export function checkMayRead(person: Pick<Person, 'roles'>, roles: readonly Role[]): CheckResult {
  return mayRead(person, roles) ? undefined : refuse('not_allowed');
}

export const readsEverything = (person: Person) => holds(person, 'admin') || holds(person, 'auditor');

/** Being an auditor gives no right to change anything, so a person changes what they could change without the role. */
export function withoutAuditorRole<Holder extends Pick<Person, 'roles'>>(person: Holder): Holder {
  return { ...person, roles: person.roles.filter((role) => role !== 'auditor') };
}

export const onlyAudits = ({ roles }: Pick<Person, 'roles'>) => roles.length === 1 && roles.includes('auditor');

/** Reviews and deputies' work need no role, but someone who is only an auditor may change nothing. */
export const canTakeWork = (person: Pick<Person, 'active' | 'roles'>) => person.active && !onlyAudits(person);

export function checkCanTakeWork(path: string, person: Person): CheckResult {
  if (canTakeWork(person)) return undefined;
  return invalid(path, msg(person.active ? 'adminRule.onlyAnAuditor' : 'deputy.deactivated', { name: person.name }));
}

export const refuseAuditor = () => refuse('not_allowed', { message: msg('adminRule.auditorsOnlyRead') });
