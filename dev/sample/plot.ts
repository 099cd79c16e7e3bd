import type { Api } from '@countersign/client';
import { addDays, itemOf, type Day, type RequestDetail } from '@countersign/core';
import type { Chance } from './chance';
import { COMPANY } from './company';
import { renewalTerms, type Need } from './needs';

/** Where a story stops. The last three are endings; the others leave the request waiting. */
export type Ending =
  | 'submitted'
  | 'returned'
  | 'pre-approved'
  | 'invited'
  | 'offered'
  | 'selected'
  | 'half signed'
  | 'approved'
  | 'ordered'
  | 'part delivered'
  | 'invoiced early'
  | 'delivered'
  | 'overrun'
  | 'on hold'
  | 'direct debit'
  | 'discount offered'
  | 'discount taken'
  | 'paid by card'
  | 'part paid'
  | 'paid'
  | 'rejected'
  | 'cancelled'
  | 'closed';

/** What is not left to chance. */
export interface Twists {
  /** The supplier with the best price. */
  cheapest?: string;
  dearerWins?: boolean;
  leadTimeDays?: number;
  neededInDays?: number;
  talk?: [question: string, answer: string];
}

export interface Plot extends Twists {
  need: Need;
  requesterId: string;
  buyerId: string;
  ending: Ending;
}

export interface World {
  chance: Chance;
  today: () => Day;
  as: (personId: string) => Promise<Api>;
  /** Of a person, a supplier or a category. */
  idOf: (name: string) => string;
  administratorId: string;
  buyerIds: string[];
  financeIds: string[];
  /** Who may give final approval, lowest limit first. */
  approverIds: string[];
  suppliers: { id: string; name: string; category: string; currency: string }[];
}

/** A part of a story. It yields the days that pass before its next step. */
export type Chapter<Result = RequestDetail> = AsyncGenerator<number, Result>;

export async function raise({ as, idOf, today }: World, requesterId: string, need: Need, neededInDays: number) {
  const terms = {
    categoryId: idOf(need.category),
    currency: COMPANY.currency,
    neededBy: addDays(today(), neededInDays),
  };
  return (await as(requesterId)).requests.submit({ ...need, ...terms, ...renewalTerms(need, today()) });
}

/** Of those for whom the request waits, the one with the lowest limit, or at -1 the highest. */
export function approverOf(
  { approverIds, as }: World,
  { waitingFor: { people } }: RequestDetail,
  place = 0,
): Promise<Api> {
  return as(itemOf(people, approverIds.filter((id) => people.some((person) => person.id === id)).at(place)).id);
}
