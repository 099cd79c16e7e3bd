import type { Instant } from '../calendar';
import { formatAmount } from '../money/format';
import { toAmount, type Money } from '../money/money';
import { isContender } from '../purchase/comparison';
import type { Offer } from '../purchase/purchase';
import type { Situation } from '../purchase/situation';
import type { RequestBudget } from '../schemas/budgets';
import type { TimelineEntry } from '../schemas/timeline';
import type { Warning } from '../schemas/warnings';

/** Requests count as related when they were submitted this many days apart, or fewer. */
export const RELATED_WITHIN_DAYS = 30;

/** Another request that was neither rejected nor cancelled. */
export interface Related {
  id: string;
  number: string;
  total: Money;
  createdAt: Instant;
}

/** What has to be looked up before a purchase can be judged. */
export interface Surroundings {
  timeline: readonly TimelineEntry[];
  budget: RequestBudget | null;
  /** One with the same cost centre, title and total. */
  twin: Related | undefined;
  /** Those with the same supplier, and the same requester or cost centre. */
  siblings: readonly Related[];
}

/** A purchase that awaits a decision, as one person looks at it. */
export interface Scrutiny extends Situation, Surroundings {
  offer: Offer | undefined;
}

export type Check = (scrutiny: Scrutiny) => Omit<Warning, 'code'> | undefined;

/** The offers that the one at hand was chosen over, and those that could still be chosen. */
export function rivalsOf({ offer, purchase, facts }: Scrutiny): Offer[] {
  return purchase.offers.filter((other) => other !== offer && (other.passedOver || isContender(other, facts.today)));
}

export const spoken = (amount: Money) => formatAmount(toAmount(amount));
export const inDays = (count: number) => `${count} ${count === 1 ? 'day' : 'days'}`;
