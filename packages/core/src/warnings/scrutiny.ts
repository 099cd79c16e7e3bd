import type { Instant } from '../calendar';
import type { Rates } from '../money/exchange';
import type { Money } from '../money/money';
import type { Comparison } from '../purchase/comparison';
import type { Offer } from '../purchase/purchase';
import type { Situation } from '../purchase/situation';
import type { NamedBudget, RequestBudget } from '../schemas/budgets';
import type { TimelineEntry } from '../schemas/timeline';
import type { Warning } from '../schemas/warnings';

/** Requests count as related when they were submitted, or submitted again, this many days apart or fewer. */
export const RELATED_WITHIN_DAYS = 30;

/** Another request that was neither rejected nor cancelled. */
export interface Related {
  id: string;
  number: string;
  total: Money;
  /** Of its selected offer. */
  supplierId: string | null;
  submittedAt: Instant;
}

/** What has to be looked up before a purchase can be judged. */
export interface Surroundings {
  timeline: readonly TimelineEntry[];
  comparison: Comparison;
  budget: NamedBudget | null;
  /** One with the same cost centre, title and total. */
  twin: Related | undefined;
  /** Orders to the suppliers of the offers that are judged, from the same requester or cost centre. */
  siblings: readonly Related[];
}

/** A purchase that awaits a decision, as one person looks at it. */
export interface Scrutiny extends Situation, Surroundings {
  offer: Offer | undefined;
  /** The purchase's own, which are those of its final approval once it has one. */
  rates: Rates;
  budget: RequestBudget | null;
}

export type Check = (scrutiny: Scrutiny) => Omit<Warning, 'code'> | undefined;

/** The offers that the one at hand was chosen over, and those that could still be chosen. */
export function rivalsOf({ offer, purchase, comparison }: Scrutiny): Offer[] {
  return purchase.offers.filter((other) => other !== offer && (other.passedOver || comparison.offers.includes(other)));
}

export const inDays = (count: number) => `${count} ${count === 1 ? 'day' : 'days'}`;
