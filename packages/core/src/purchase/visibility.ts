import { holds, type Person } from '../people/person';
import { caseless } from '../text';
import { isApproved, type Purchase } from './purchase';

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
  /** A pre-approver sees this department's requests, and any that was ever routed to them. */
  preApprovesFor: string | null;
  reaches: readonly Reach[];
}

function reachesSeenBy(person: Person): readonly Reach[] {
  if (holds(person, 'admin')) return REACHES;
  if (holds(person, 'buyer') || holds(person, 'final_approver')) return ['sourced', 'approved'];
  return holds(person, 'finance') ? ['approved'] : [];
}

export function scopeOf(person: Person): Scope {
  return {
    personId: person.id,
    preApprovesFor: holds(person, 'pre_approver') ? caseless(person.department) : null,
    reaches: reachesSeenBy(person),
  };
}

/** All that decides who sees a request. */
export interface Audience {
  requesterId: string;
  /** In its caseless spelling. */
  departmentKey: string;
  reach: Reach;
  routedTo: readonly string[];
}

export function isInScope({ personId, preApprovesFor, reaches }: Scope, audience: Audience): boolean {
  if (audience.requesterId === personId || reaches.includes(audience.reach)) return true;
  return preApprovesFor !== null && (audience.departmentKey === preApprovesFor || audience.routedTo.includes(personId));
}
