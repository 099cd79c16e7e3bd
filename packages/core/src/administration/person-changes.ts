import { msg } from '@countersign/messages';
import { checkLimit } from '../approval/approval-limit';
import type { Rates } from '../money/exchange';
import type { Delegation } from '../people/deputies';
import { holds, type Person } from '../people/person';
import { refuse, type CheckResult } from '../refusal';

function raisesAuthority(before: Person, after: Person, rates: Rates): boolean {
  if (after.roles.some((role) => !before.roles.includes(role))) return true;
  if (after.approvalLimit === null) return before.approvalLimit !== null;
  return after.approvalLimit.minor > 0 && checkLimit(before, after.approvalLimit, rates) !== undefined;
}

interface PersonChange {
  /** Undefined when the change comes from the server's command line. */
  actorId: string | undefined;
  before: Person;
  after: Person;
  roleHolders: readonly Person[];
  rates: Rates;
  delegations: readonly Delegation[];
}

/** A deputy with lent authority uses the lender's roles and limit, so raising those raises the deputy's own. */
function isOwnAuthority({ actorId, before, delegations }: PersonChange): boolean {
  const lent = delegations.filter(({ to, lendsAuthority }) => lendsAuthority && to.id === actorId);
  return actorId === before.id || lent.some(({ from }) => from.id === before.id);
}

export function checkPersonChange(change: PersonChange): CheckResult {
  const { actorId, before, after, roleHolders, rates } = change;
  const administratorBesides = (id?: string) =>
    roleHolders.some((holder) => holder.id !== id && holds(holder, 'admin'));
  if (holds(before, 'admin') && !holds(after, 'admin') && !administratorBesides(before.id))
    return refuse('last_administrator');
  if (isOwnAuthority(change) && administratorBesides(actorId) && raisesAuthority(before, after, rates)) {
    return refuse('own_authority');
  }
  return undefined;
}

export function checkAdministrator(person: Person): CheckResult {
  return holds(person, 'admin') ? undefined : refuse('not_allowed', { message: msg('adminRule.onlyAdministrators') });
}
