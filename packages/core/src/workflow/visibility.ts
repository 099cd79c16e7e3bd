import { isApproved, type Purchase } from '../model/purchase';
import { readsEverything } from '../people/auditors';
import { capacitiesOf, type DeputySchedule } from '../people/deputies';
import { holds, workingRoles, type Person } from '../people/person';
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
  /** The pre-approvers whom the person is or stands in for. Each sees a department, and what was ever routed to them. */
  preApprovers: readonly { id: string; departmentKey: string }[];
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
    preApprovers: capacities
      .filter((actor) => holds(actor, 'pre_approver'))
      .map(({ id, onBehalfOf, department }) => ({ id: onBehalfOf?.id ?? id, departmentKey: caseless(department) })),
    reaches: [...new Set(capacities.flatMap(reachesSeenBy))],
  };
}

/** People who are only requesters or receivers see no budgets, nor the warnings, which speak of budgets and of other requests. */
export function seesBudgets(person: Person, schedule: DeputySchedule): boolean {
  return capacitiesOf(person, schedule).some(
    (actor) => readsEverything(actor) || (actor.active && workingRoles(actor).length > 0),
  );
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
  routedTo: readonly string[];
}

export function isInScope({ personId, preApprovers, reaches }: Scope, audience: Audience): boolean {
  if (audience.requesterId === personId || reaches.includes(audience.reach)) return true;
  return preApprovers.some(
    ({ id, departmentKey }) => audience.departmentKey === departmentKey || audience.routedTo.includes(id),
  );
}
