import { msg, type Message } from '@countersign/messages';
import Big from 'big.js';
import { DAY, type Instant } from '../calendar';
import type { ReviewRule } from '../model/review';
import type { Decimal } from '../money/money';
import { coveredRoles, coversReviews, type Delegation, type DeputySchedule } from '../people/deputies';
import { holds, type Person } from '../people/person';
import { refuse, type CheckResult } from '../refusal';
import { narrowedField } from '../reviews/review-rules';
import type { Company } from './company-schemas';
import type { CostCentre } from './cost-centre-schemas';
import { isRateJump, RATE_JUMP_PERCENT } from './rate-jump';

// The spending controls are the invoice tolerance, the second signature, the reviews and the exchange rates.
// An administrator who also approves or pays must ask one who does not to loosen them.

type ConflictOfInterest = 'approver' | 'finance' | 'deputy';

/** A change that can let more money through, or let it through with fewer signatures. */
export interface Loosening {
  /** The input field that asks for it. */
  path: string;
  /** Tells someone who may not make the change whom to ask. */
  refusalMessage: (conflict: ConflictOfInterest, names: string[]) => Message;
  /** What the other administrators and finance are told once it is made. */
  announcement: Message;
}

type Policy = Pick<Company, 'currency' | 'invoiceTolerancePercent' | 'secondApprovalAbove'>;

function secondSignatureLoosening({ secondApprovalAbove: was }: Policy, after: Policy): Loosening | undefined {
  const { secondApprovalAbove: now, currency } = after;
  if (was === null || (now !== null && new Big(now).lte(was))) return undefined;
  const path = 'secondApprovalAbove';
  if (now === null)
    return {
      path,
      refusalMessage: (conflict, names) => msg(`adminRule.askToEndSecondSignature.${conflict}`, { names }),
      announcement: msg('adminRule.loosened.secondSignatureOff', { was: { amount: was, currency } }),
    };
  return {
    path,
    refusalMessage: (conflict, names) => msg(`adminRule.askToRaiseSecondSignature.${conflict}`, { names }),
    announcement: msg('adminRule.loosened.secondSignatureRaised', {
      now: { amount: now, currency },
      was: { amount: was, currency },
    }),
  };
}

function toleranceLoosening({ invoiceTolerancePercent: was }: Policy, after: Policy): Loosening | undefined {
  const now = after.invoiceTolerancePercent;
  if (new Big(now).lte(was)) return undefined;
  return {
    path: 'invoiceTolerancePercent',
    refusalMessage: (conflict, names) => msg(`adminRule.askToRaiseTolerance.${conflict}`, { names }),
    announcement: msg('adminRule.loosened.tolerance', { now, was }),
  };
}

export function policyLoosenings(before: Policy, after: Policy): Loosening[] {
  return [secondSignatureLoosening, toleranceLoosening].flatMap((find) => find(before, after) ?? []);
}

const askToChangeReviewers: Loosening['refusalMessage'] = (conflict, names) =>
  msg(`adminRule.askToChangeReviewers.${conflict}`, { names });

/** `after` is null for a rule that is removed. Whoever joins a rule's reviewers can pass its reviews alone. */
export function ruleLoosening(
  before: ReviewRule,
  after: ReviewRule | null,
  actor: Person | null,
): Loosening | undefined {
  const { name } = before;
  const path = after ? narrowedField(before, after) : 'name';
  if (path)
    return {
      path,
      refusalMessage: (conflict, names) => msg(`adminRule.askToLoosenRule.${conflict}`, { names }),
      announcement: msg(`adminRule.loosened.${after ? 'ruleNarrowed' : 'ruleRemoved'}`, { name }),
    };
  if (!actor || before.reviewerIds.includes(actor.id) || !after?.reviewerIds.includes(actor.id)) return undefined;
  const announcement = msg('adminRule.loosened.joinedRule', { name, actor: actor.name });
  return { path: 'reviewerIds', refusalMessage: askToChangeReviewers, announcement };
}

/** Removing a cost centre's owner, or taking their place, does away with the reviews that they would give. */
export function ownerLoosening(
  { before, after: { code, ownerId } }: { before: CostCentre | null; after: CostCentre },
  actor: Person | null,
): Loosening | undefined {
  if (!before?.owner || ownerId === before.ownerId) return undefined;
  const loosening = { path: 'ownerId', refusalMessage: askToChangeReviewers };
  const was = before.owner.name;
  if (ownerId === null) return { ...loosening, announcement: msg('adminRule.loosened.ownerRemoved', { code, was }) };
  if (ownerId !== actor?.id) return undefined;
  return { ...loosening, announcement: msg('adminRule.loosened.tookOwnership', { code, was, actor: actor.name }) };
}

/** A deputy gives the absent person's reviews, so naming yourself as one is like taking the reviewer's place. */
export function deputyLoosening(
  delegation: Delegation,
  actor: Person,
  schedule: DeputySchedule,
): Loosening | undefined {
  if (delegation.to.id !== actor.id || !coversReviews(delegation, schedule)) return undefined;
  const announcement = msg('adminRule.loosened.becameDeputy', { name: delegation.from.name, actor: actor.name });
  return { path: 'toUserId', refusalMessage: askToChangeReviewers, announcement };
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
  /** The rates since the last large move. Earlier ones do not count, because that move was already announced. */
  formerRates: readonly FormerRate[];
}

/** Either direction counts, since a rate converts both offers and limits. Small moves add up. */
export function rateLoosening(move: RateMove, company: { currency: string; now: Instant }): Loosening | undefined {
  const { currency, from, to, formerRates } = move;
  const newRate = { currency, own: company.currency, now: to };
  if (from === undefined)
    return {
      path: 'rate',
      refusalMessage: (conflict, names) => msg(`adminRule.askToEnterRate.${conflict}`, { names, currency }),
      announcement: msg('adminRule.loosened.firstRate', newRate),
    };
  if (new Big(from).eq(to)) return undefined;

  const recent = formerRates.filter(({ replacedAt }) => replacedAt > rateWindowStart(company.now));
  const distant = [from, ...recent.map(({ rate }) => rate)].find((rate) => isRateJump(rate, to));
  if (distant === undefined) return undefined;
  const days = RATE_WINDOW_DAYS;
  return {
    path: 'rate',
    refusalMessage: (conflict, names) =>
      msg(`adminRule.askToMoveRate.${conflict}`, { names, currency, percent: RATE_JUMP_PERCENT, days, from: distant }),
    announcement:
      distant === from
        ? msg('adminRule.loosened.rate', { ...newRate, was: from })
        : msg('adminRule.loosened.rateInSmallMoves', { ...newRate, was: from, earlier: distant, days }),
  };
}

interface Staff extends DeputySchedule {
  roleHolders: readonly Person[];
}

/**
 * How involved a person is in approving or paying. A deputy ranks below a role holder. Otherwise an approver could make
 * the other administrator their deputy, and would no longer have to ask them.
 */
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

const MAX_NAMED = 2;

function conflictOf(person: Person): ConflictOfInterest {
  if (holds(person, 'final_approver')) return 'approver';
  return holds(person, 'finance') ? 'finance' : 'deputy';
}

/** The actor is null for the server's own command, which is run by whoever holds the database anyway. */
export function checkLoosening(actor: Person | null, loosening: Loosening | undefined, staff: Staff): CheckResult {
  if (!actor || !loosening) return undefined;
  const names = administratorsToAsk(actor, staff).map(({ name }) => name);
  if (names.length === 0) return undefined;
  return refuse('own_authority', {
    path: loosening.path,
    message: loosening.refusalMessage(conflictOf(actor), names.slice(0, MAX_NAMED)),
  });
}

/**
 * The announcement for when the actor has removed the last administrator whom they had to ask.
 * That is allowed, because someone who leaves the company must be deactivated.
 */
export function lostOversight(actorId: string | undefined, before: Staff, after: Staff): Message | undefined {
  const actor = before.roleHolders.find(({ id }) => id === actorId);
  const [overseer] = actor ? administratorsToAsk(actor, before) : [];
  const remaining = after.roleHolders.filter((holder) => holds(holder, 'admin'));
  if (!actor || !overseer || !remaining.some(({ id }) => id === actorId)) return undefined;
  // Uses the actor's roles from before the change, since the same import may also remove one of those.
  const oversees = (other: Person) =>
    other.id !== actorId && involvementOf(other, after) < involvementOf(actor, before);
  if (remaining.some(oversees)) return undefined;
  return msg('adminRule.loosened.oversight', { name: actor.name, other: overseer.name });
}
