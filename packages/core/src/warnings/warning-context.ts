import type { Message } from '@countersign/messages';
import type { NamedBudget, RequestBudget } from '../budgets/schemas';
import type { Instant } from '../calendar';
import type { ActionContext } from '../model/action-context';
import type { Offer } from '../model/purchase';
import type { TimelineEntry } from '../model/timeline';
import type { Warning } from '../model/warning';
import type { Rates } from '../money/exchange';
import type { Money } from '../money/money';
import type { Comparison } from '../sourcing/compare-offers';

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
export interface WarningInputs {
  timeline: readonly TimelineEntry[];
  comparison: Comparison;
  budget: NamedBudget | null;
  /** One with the same cost centre, title and total. */
  duplicate: Related | undefined;
  /** Orders to the suppliers of the offers that are judged, from the same requester or cost centre. */
  relatedOrders: readonly Related[];
}

/** A purchase that awaits a decision, as one person looks at it. */
export interface WarningContext extends ActionContext, WarningInputs {
  offer: Offer | undefined;
  /** The purchase's own, which are those of its final approval once it has one. */
  rates: Rates;
  budget: RequestBudget | null;
}

export type Check = (
  context: WarningContext,
) => (Pick<Warning, 'request'> & { title: Message; message: Message }) | undefined;

/** The offers that the one at hand was chosen over, and those that could still be chosen. */
export function competingOffers({ offer, purchase, comparison }: WarningContext): Offer[] {
  return purchase.offers.filter((other) => other !== offer && (other.passedOver || comparison.offers.includes(other)));
}
