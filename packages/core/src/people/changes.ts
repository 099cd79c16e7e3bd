import type { Rates } from '../money/exchange';
import { refuse, type Verdict } from '../refusal';
import { checkLimit } from './authority';
import type { Delegation } from './deputies';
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
  delegations: readonly Delegation[];
}

/** Lent authority follows the lender's, so to raise theirs is to raise one's own. */
function isOwnAuthority({ actorId, before, delegations }: PersonChange): boolean {
  const lent = delegations.filter(({ to, lendsAuthority }) => lendsAuthority && to.id === actorId);
  return actorId === before.id || lent.some(({ from }) => from.id === before.id);
}

export function checkPersonChange(change: PersonChange): Verdict {
  const { actorId, before, after, officers, rates } = change;
  const administratorBesides = (id?: string) =>
    officers.some((officer) => officer.id !== id && holds(officer, 'admin'));
  if (holds(before, 'admin') && !holds(after, 'admin') && !administratorBesides(before.id))
    return refuse('last_administrator');
  if (isOwnAuthority(change) && administratorBesides(actorId) && raisesAuthority(before, after, rates)) {
    return refuse('own_authority');
  }
  return undefined;
}

export function checkAdministrator(person: Person): Verdict {
  return holds(person, 'admin') ? undefined : refuse('not_allowed', { message: 'Only administrators can do this' });
}
