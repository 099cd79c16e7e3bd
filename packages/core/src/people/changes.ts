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
  actor: Person;
  before: Person;
  after: Person;
  officers: readonly Person[];
  rates: Rates;
}

export function checkPersonChange({ actor, before, after, officers, rates }: PersonChange): Verdict {
  const anotherAdministrator = officers.some((officer) => officer.id !== before.id && holds(officer, 'admin'));
  if (holds(before, 'admin') && !holds(after, 'admin') && !anotherAdministrator) return refuse('last_administrator');
  if (actor.id === before.id && anotherAdministrator && raisesAuthority(before, after, rates)) {
    return refuse('own_authority');
  }
  return undefined;
}
