import type { Day, Instant } from '../calendar';
import type { Decimal, Money } from '../money/money';
import type { ChangeStatus } from './vocabulary';

export interface Order {
  deliverTo: string;
  deliverBy: Day;
  paymentTerms: string;
  quoteReference: string;
  /** Null until it is mailed or marked as ordered. */
  placedOn: Day | null;
  /** 0 until the order is first mailed or marked as ordered. After that, each change makes a new revision. */
  revision: number;
  /** The last revision that was mailed or marked, or 0. */
  sentRevision: number;
  /** Set once the mail server has taken the last mail. */
  mailedTo: string | null;
  /** The day on which a mail first asked the supplier to confirm the sent revision. */
  confirmationAskedOn: Day | null;
  /** The supplier answers the sent revision with either this date or a `supplierProblem`. */
  confirmedDeliveryOn: Day | null;
  supplierProblem: string | null;
}

/** A delivery date that was moved after it had passed. The delivery was late until the day of the move. */
export interface MissedDate {
  dueOn: Day;
  movedOn: Day;
}

export interface OrderLine {
  lineId: string;
  quantity: Decimal;
  /** Without recoverable tax. Null where only a total was agreed. */
  unitPrice: Decimal | null;
}

/** What is ordered, and for how much. It has an entry for each of the request's lines. */
export interface OrderContent {
  amount: Money;
  recoverableTax: Money | null;
  lines: readonly OrderLine[];
}

export interface OrderChange extends OrderContent {
  id: string;
  comment: string;
  proposedBy: string;
  proposedAt: Instant;
  /** False for one that applied at once. */
  needsApproval: boolean;
  status: ChangeStatus;
  appliedOn: Day | null;
}
