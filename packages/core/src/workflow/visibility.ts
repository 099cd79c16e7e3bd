import type { ActionContext } from '../model/action-context';
import { isApproved, type Purchase } from '../model/purchase';
import { readsEverything } from '../people/auditors';
import { capacitiesOf, isReviewer, principalId, type DeputySchedule } from '../people/deputies';
import { holds, workingRoles, type Person } from '../people/person';
import { isItsReviewer } from '../reviews/review-actions';
import { caseless } from '../text-matching';

/** How far a request has ever come, which decides the roles that see it. */
export const REACHES = ['submitted', 'sourced', 'approved'] as const;
export type Reach = (typeof REACHES)[number];

export function reachOf(purchase: Pick<Purchase, 'status' | 'reachedOffer'>): Reach {
  if (isApproved(purchase)) return 'approved';
  return purchase.reachedOffer ? 'sourced' : 'submitted';
}

/** What a person sees: their own requests, and those that match any other part. */
export interface Scope {
  personId: string;
  /** The departments of the pre-approvers whom the person is or stands in for. */
  departmentKeys: readonly string[];
  /**
   * The pre-approvers and reviewers whom the person is or stands in for. Each sees what was ever routed to them.
   * Without the pre-approver's role, that is only what came for review.
   */
  routedTo: readonly { userId: string; onlyReviews: boolean }[];
  reaches: readonly Reach[];
}

function reachesSeenBy(person: Person): readonly Reach[] {
  if (readsEverything(person)) return REACHES;
  if (holds(person, 'buyer') || holds(person, 'final_approver')) return ['sourced', 'approved'];
  return holds(person, 'finance') ? ['approved'] : [];
}

export function scopeOf(person: Person, schedule: DeputySchedule): Scope {
  const capacities = capacitiesOf(person, schedule);
  return {
    personId: person.id,
    departmentKeys: capacities
      .filter((actor) => holds(actor, 'pre_approver'))
      .map(({ department }) => caseless(department)),
    routedTo: capacities
      .filter((actor) => holds(actor, 'pre_approver') || isReviewer(principalId(actor), schedule))
      .map((actor) => ({ userId: principalId(actor), onlyReviews: !holds(actor, 'pre_approver') })),
    reaches: [...new Set(capacities.flatMap(reachesSeenBy))],
  };
}

/** People who are only requesters or receivers see no budgets, nor the warnings, which speak of budgets and of other requests. */
export function seesBudgets(person: Person, schedule: DeputySchedule): boolean {
  return capacitiesOf(person, schedule).some(
    (actor) => readsEverything(actor) || (actor.active && workingRoles(actor).length > 0),
  );
}

/** A reviewer sees the budget and the warnings of the purchases that they review, whatever their roles. */
export function seesBudgetOf(context: ActionContext): boolean {
  const { actor: person, data } = context;
  return seesBudgets(person, data) || capacitiesOf(person, data).some((actor) => isItsReviewer({ ...context, actor }));
}

/** They see the goods of every approved request. That alone shows nothing else of it. */
export function seesGoodsIn(person: Person): boolean {
  return holds(person, 'receiver') || holds(person, 'buyer') || readsEverything(person);
}

export function seesGoodsOf(person: Person, { reach }: Pick<Audience, 'reach'>): boolean {
  return reach === 'approved' && seesGoodsIn(person);
}

/** All that decides who sees a request. */
export interface Audience {
  requesterId: string;
  /** In its caseless spelling. */
  departmentKey: string;
  reach: Reach;
  routedTo: readonly { userId: string; forReview: boolean }[];
}

export function isInScope({ personId, departmentKeys, routedTo, reaches }: Scope, audience: Audience): boolean {
  if (audience.requesterId === personId || reaches.includes(audience.reach)) return true;
  if (departmentKeys.includes(audience.departmentKey)) return true;
  return routedTo.some(({ userId, onlyReviews }) =>
    audience.routedTo.some((routing) => routing.userId === userId && (routing.forReview || !onlyReviews)),
  );
}
