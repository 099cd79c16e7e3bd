import type { Day } from '../calendar';
import type { Money } from '../money/money';
import type { Stage, Status } from './stages-and-statuses';

/** What a request adds to its group's total: `amount`, or the cheapest of `offers` if that is higher. */
export interface CountedAmount {
  amount: Money;
  offers: Money[];
}

/** The little that one request needs to know of another in its group. */
export interface LinkedRequest {
  id: string;
  number: string;
  stage: Stage;
  status: Status;
  total: Money;
  orderEndedOn: Day | null;
  /** Null once it is rejected or cancelled. */
  countsAs: CountedAmount | null;
}
