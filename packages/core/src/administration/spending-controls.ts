import Big from 'big.js';
import { DAY, type Instant } from '../calendar';
import { formatAmount } from '../money/format';
import type { Decimal } from '../money/money';
import { coveredRoles, type DeputySchedule } from '../people/deputies';
import { holds, type Person } from '../people/person';
import { refuse, type CheckResult } from '../refusal';
import { isRateJump, RATE_JUMP_PERCENT, type Company } from './company-schemas';

// Nobody loosens a control on themselves. The controls are the tolerance, the second signature and the exchange rates.

/** A change that can let more money through, or let it through with fewer signatures. */
export interface Loosening {
  /** The input field that asks for it. */
  path: string;
  /** Completes "Ask an administrator to …". */
  request: string;
  /** What the other administrators and finance are told once it is made. */
  notice: string;
}

type Policy = Pick<Company, 'currency' | 'invoiceTolerancePercent' | 'secondApprovalAbove'>;

function secondSignatureLoosening({ secondApprovalAbove: was }: Policy, after: Policy): Loosening | undefined {
  const { secondApprovalAbove: now, currency } = after;
  if (was === null || (now !== null && new Big(now).lte(was))) return undefined;
  const above = (amount: Decimal) => `above ${formatAmount({ amount, currency })}`;
  return {
    path: 'secondApprovalAbove',
    request: now === null ? 'switch the second signature off' : 'raise the amount that needs a second signature',
    notice: `Second signature: now ${now === null ? 'never' : above(now)}; was ${above(was)}.`,
  };
}

function toleranceLoosening({ invoiceTolerancePercent: was }: Policy, after: Policy): Loosening | undefined {
  const now = after.invoiceTolerancePercent;
  if (new Big(now).lte(was)) return undefined;
  return {
    path: 'invoiceTolerancePercent',
    request: 'raise the invoice tolerance',
    notice: `Invoice tolerance: now ${now}%; was ${was}%.`,
  };
}

export function policyLoosenings(before: Policy, after: Policy): Loosening[] {
  return [secondSignatureLoosening, toleranceLoosening].flatMap((find) => find(before, after) ?? []);
}

const RATE_WINDOW_DAYS = 31;

/** A rate that was replaced at this moment or earlier no longer counts. */
export const rateWindowStart = (now: Instant): Instant => now - RATE_WINDOW_DAYS * DAY;

interface FormerRate {
  rate: Decimal;
  replacedAt: Instant;
}

interface RateMove {
  currency: string;
  /** Undefined while the currency has no rate, also after one was removed. */
  from: Decimal | undefined;
  to: Decimal;
  /** Those since the last move that was a loosening, which has been allowed and announced already. */
  formerRates: readonly FormerRate[];
}

/** Either direction counts, since a rate converts both offers and limits. Small moves add up. */
export function rateLoosening(move: RateMove, company: { currency: string; now: Instant }): Loosening | undefined {
  const { currency, from, to, formerRates } = move;
  const now = `Exchange rate for ${currency}: now 1 ${company.currency} = ${to} ${currency}`;
  if (from === undefined)
    return { path: 'rate', request: `enter the first rate for ${currency}`, notice: `${now}; there was none.` };
  if (new Big(from).eq(to)) return undefined;

  const recent = formerRates.filter(({ replacedAt }) => replacedAt > rateWindowStart(company.now));
  const distant = [from, ...recent.map(({ rate }) => rate)].find((rate) => isRateJump(rate, to));
  if (distant === undefined) return undefined;
  const earlier = distant === from ? '' : `, and ${distant} within the last ${RATE_WINDOW_DAYS} days`;
  return {
    path: 'rate',
    request: `move ${currency} by more than ${RATE_JUMP_PERCENT}% within ${RATE_WINDOW_DAYS} days (from ${distant})`,
    notice: `${now}; was ${from}${earlier}.`,
  };
}

interface Staff extends DeputySchedule {
  roleHolders: readonly Person[];
}

/** Lent authority ranks below a role, or an approver could free themselves by lending theirs to the other administrator. */
const INVOLVEMENT = { none: 0, lentAuthority: 1, ownRole: 2 };

function involvementOf(person: Person, { delegations, today }: DeputySchedule): number {
  if (holds(person, 'final_approver') || holds(person, 'finance')) return INVOLVEMENT.ownRole;
  // Planned absences count, since a control that is loosened today is still loose when they begin.
  const standsIn = delegations.filter(({ to, endsOn }) => to.id === person.id && endsOn >= today);
  const borrows = standsIn.some((delegation) => coveredRoles(delegation).includes('final_approver'));
  return borrows ? INVOLVEMENT.lentAuthority : INVOLVEMENT.none;
}

/** The administrators who must loosen a control in this person's place. With none, the person may do it. */
function administratorsToAsk(person: Person, staff: Staff): Person[] {
  const administrators = staff.roleHolders.filter((holder) => holds(holder, 'admin'));
  const least = Math.min(...administrators.map((each) => involvementOf(each, staff)));
  if (involvementOf(person, staff) <= least) return [];
  return administrators.filter((each) => involvementOf(each, staff) === least);
}

const MOST_NAMED = 2;

function whyInvolved(person: Person): string {
  if (holds(person, 'final_approver')) return 'You are a final approver';
  return holds(person, 'finance') ? 'You are in finance' : 'A final approver’s authority is lent to you';
}

/** The actor is null for the server's own command, which is run by whoever holds the database anyway. */
export function checkLoosening(actor: Person | null, loosening: Loosening | undefined, staff: Staff): CheckResult {
  if (!actor || !loosening) return undefined;
  const names = administratorsToAsk(actor, staff).map(({ name }) => name);
  if (names.length === 0) return undefined;
  return refuse('own_authority', {
    path: loosening.path,
    message: `${whyInvolved(actor)}, so ask ${names.slice(0, MOST_NAMED).join(' or ')} to ${loosening.request}`,
  });
}

/**
 * A leaver must be deactivated even if they were the last administrator whom the actor had to ask. So that is not
 * refused, and neither is a change of their roles, but it is announced as a loosening is.
 */
export function lostOversightNotice(actorId: string | undefined, before: Staff, after: Staff): string | undefined {
  const actor = before.roleHolders.find(({ id }) => id === actorId);
  const [overseer] = actor ? administratorsToAsk(actor, before) : [];
  const remaining = after.roleHolders.filter((holder) => holds(holder, 'admin'));
  if (!actor || !overseer || !remaining.some(({ id }) => id === actorId)) return undefined;
  // The actor counts as they were before, since one import can drop their own role too.
  const oversees = (other: Person) =>
    other.id !== actorId && involvementOf(other, after) < involvementOf(actor, before);
  if (remaining.some(oversees)) return undefined;
  return `${actor.name} can now change the invoice tolerance, the second signature and exchange rates without asking ${overseer.name}.`;
}
