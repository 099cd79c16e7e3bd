import type { Rates } from '../money/exchange';
import { refuse, type Verdict } from '../refusal';
import { checkLimit } from './authority';
import { holds, type Person } from './person';

function raisesAuthority(before: Person, after: Person, rates: Rates): boolean {
  if (after.roles.some((role) => !before.roles.includes(role))) return true;
  if (after.approvalLimit === null) return before.approvalLimit !== null;
  return after.approvalLimit.minor > 0 && checkLimit(before, after.approvalLimit, rates) !== undefined;
}

interface PersonChange {
  /** Nobody, when it is done with the server's own command. */
  actorId: string | undefined;
  before: Person;
  after: Person;
  officers: readonly Person[];
  rates: Rates;
}

export function checkPersonChange({ actorId, before, after, officers, rates }: PersonChange): Verdict {
  const anotherAdministrator = officers.some((officer) => officer.id !== before.id && holds(officer, 'admin'));
  if (holds(before, 'admin') && !holds(after, 'admin') && !anotherAdministrator) return refuse('last_administrator');
  if (actorId === before.id && anotherAdministrator && raisesAuthority(before, after, rates)) {
    return refuse('own_authority');
  }
  return undefined;
}

export function checkAdministrator(person: Person): Verdict {
  return holds(person, 'admin') ? undefined : refuse('not_allowed', { message: 'Only administrators can do this' });
}
