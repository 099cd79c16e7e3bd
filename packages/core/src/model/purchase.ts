import type { Day, Instant } from '../calendar';
import { subtract, type Decimal, type Money } from '../money/money';
import type { Acting } from '../schemas/common';
import type { Delivery, GoodsReturn } from './delivery-records';
import type { StoredFile } from './files';
import type { Invoice, Payment, TransferItem } from './finance-records';
import type { LinkedRequest } from './linked-request';
import type { MissedDate, Order, OrderChange, OrderLine } from './order';
import type { Review, ReviewApproval } from './review';
import type { Stage, Status } from './stages-and-statuses';
import type { AcceptanceKind, AskKind, Criterion, InvitationStatus, MailState, OfferStatus } from './vocabulary';

export interface Line {
  id: string;
  description: string;
  quantity: Decimal;
  unit: string;
  estUnitPrice: Decimal;
  /** The web page on which the requester found it. */
  link: string | null;
}

export interface OfferLine extends OrderLine {
  unitPrice: Decimal;
}

export interface Offer {
  id: string;
  supplierId: string;
  /** The total payable, tax and freight included. */
  amount: Money;
  recoverableTax: Money | null;
  /** The share that may be paid before the goods arrive, from 0 to 100. */
  advancePercent: Decimal;
  /** Null for an offer that states only its total. */
  lines: readonly OfferLine[] | null;
  leadTimeDays: number;
  validUntil: Day;
  /** The supplier's own number for the quotation. */
  reference: string | null;
  notes: string | null;
  status: OfferStatus;
  /** It could have been selected, and was declined only because another was. */
  passedOver: boolean;
  /** A person, or the supplier if it quoted by link. */
  createdBy: string;
  createdAt: Instant;
}

export interface Invitation {
  id: string;
  supplierId: string;
  replyBy: Day;
  message: string | null;
  /** The only files that the supplier is shown. */
  fileIds: readonly string[];
  status: InvitationStatus;
  /** True once an offer was selected or the request was returned for changes. The supplier can no longer answer. */
  closed: boolean;
  offerId: string | null;
  invitedBy: string;
  invitedAt: Instant;
  remindedAt: Instant | null;
  /** The state of the mail that told the supplier the current `replyBy` date. */
  mail: MailState;
}

/** What a final approver signs: the selected offer, a change to the order, or an excess. Their limit must cover the total. */
export interface ToSign {
  kind: 'approval' | 'change' | AcceptanceKind;
  total: Money;
}

/** The first signature, where two are needed. It is valid only for the total that was signed. */
export interface Signature extends ToSign {
  by: Acting;
  at: Instant;
  /** The total together with the linked requests. The signature lapses if that rises. */
  linkedTotal: Money;
}

/** An overrun, an early release or a loss that final approvers have signed for. */
export interface Acceptance {
  kind: AcceptanceKind;
  total: Money;
  /**
   * The share of the order that `total` pays for: the goods that had arrived or could still come when it was signed.
   * For a loss, the share that was not lost.
   */
  orderShare: Decimal;
  /** The invoices that were not voided when it was signed. */
  invoiceIds: readonly string[];
  /** Null while it holds. Once it has ended, it covers only what had been paid by then. */
  paidWhenEnded: Money | null;
}

/** The rate of a foreign currency at final approval. If it had none then, it takes the first that is entered. */
export interface ApprovalRate {
  currency: string;
  rate: Decimal | null;
}

export interface Evaluation extends Record<Criterion, number> {
  id: string;
  supplierId: string;
  averageTenths: number;
  comment: string | null;
  evaluatorId: string;
}

/** A request with everything that has happened to it. Rules make a new one and never change the old. */
export interface Purchase {
  id: string;
  number: string;
  title: string;
  requesterId: string;
  /** The finance user who started it from an invoice, for someone else. Like the requester, they decide nothing on it. */
  enteredById: string | null;
  /** The requester's department at the time of submitting. */
  department: string;
  costCentre: string;
  categoryId: string | null;
  /** The supplier that the requester named. It binds nobody. */
  suggestedSupplierId: string | null;
  /** For a contract: the day on which it renews, and how many days before that notice must be given. */
  renewsOn: Day | null;
  noticeDays: number | null;
  /** The request that this one renews. */
  renewalOfId: string | null;
  /** The request that renews this one, unless that has fallen through. */
  renewalId: string | null;
  /** The day on which someone chose not to renew it. */
  letEndOn: Day | null;
  neededBy: Day;
  justification: string;
  estimatedTotal: Money;
  stage: Stage;
  status: Status;
  stageSince: Instant;
  /** Whether it has ever reached the Offer stage. Stays true if the request is returned for changes. */
  reachedOffer: boolean;
  /** This and the reviews are cleared when it is returned for changes. */
  preApproval: ReviewApproval | null;
  reviews: readonly Review[];
  selectedOfferId: string | null;
  /** At most one of each kind. */
  firstSignatures: readonly Signature[];
  approvedOn: Day | null;
  approvedAt: Instant | null;
  /** It was approved against the budget of the later financial year in which it is needed. */
  countsWhenNeeded: boolean;
  /** The company's invoice tolerance at final approval, and 0 until then. */
  tolerancePercent: Decimal;
  /** Null until a buyer has confirmed its terms. */
  order: Order | null;
  orderChanges: readonly OrderChange[];
  /** The day on which a buyer said that the outstanding goods will not come. */
  orderEndedOn: Day | null;
  /** The request that was started for what an ended order left missing. */
  reorderId: string | null;
  /** Shared by requests that were split or reordered from one another. It is the id of the first. */
  groupId: string | null;
  /** The other requests of its group, as they were when it was loaded. */
  linked: readonly LinkedRequest[];
  /** The finance record's id, from final approval on. */
  financeId: string | null;
  /** A delivery was voided after the Delivery stage, and has not been put right yet. */
  deliveryReopened: boolean;
  /** What final approvers have been asked to accept. An overrun goes to them unasked. */
  askedFor: AskKind | null;
  acceptances: readonly Acceptance[];
  /** The day on which finance said that no more invoices will come. */
  invoicingClosedOn: Day | null;
  /** The day on which the Finance stage ended. */
  settledOn: Day | null;
  version: number;
  createdAt: Instant;
  /** The day of `createdAt`, in the time zone that the company had then. */
  createdOn: Day;
  /** When it was last submitted. A returned request can be submitted again. */
  submittedAt: Instant;
  updatedAt: Instant;
  lines: readonly Line[];
  offers: readonly Offer[];
  invitations: readonly Invitation[];
  approvalRates: readonly ApprovalRate[];
  missedDates: readonly MissedDate[];
  deliveries: readonly Delivery[];
  returns: readonly GoodsReturn[];
  invoices: readonly Invoice[];
  payments: readonly Payment[];
  transferItems: readonly TransferItem[];
  evaluation: Evaluation | null;
  files: readonly StoredFile[];
}

export function isApproved({ status }: Pick<Purchase, 'status'>): boolean {
  return status === 'approved' || status === 'closed';
}

export function isPastFinance({ stage }: Pick<Purchase, 'stage'>): boolean {
  return stage === 'evaluation' || stage === 'done';
}

/** Rejecting and cancelling leave the stage as it was and end all further action. */
export function isStopped({ status }: Pick<Purchase, 'status'>): boolean {
  return status === 'rejected' || status === 'cancelled';
}

export function findSelectedOffer({ offers, selectedOfferId }: Purchase): Offer | undefined {
  return offers.find(({ id }) => id === selectedOfferId);
}

/** For an id that is already known to be in the list. */
export function itemOf<Item extends { id: string }>(items: readonly Item[], id: string | null | undefined): Item {
  const item = items.find((each) => each.id === id);
  if (!item) throw new RangeError(`There is no item ${String(id)}`);
  return item;
}

export function selectedOffer(purchase: Purchase): Offer {
  return itemOf(purchase.offers, purchase.selectedOfferId);
}

/** The change that the order follows now, or followed at the end of a day. */
export function appliedChange({ orderChanges }: Purchase, day?: Day): OrderChange | undefined {
  return orderChanges.findLast(({ appliedOn }) => appliedOn !== null && appliedOn <= (day ?? appliedOn));
}

export function waitingChange({ orderChanges }: Purchase): OrderChange | undefined {
  return orderChanges.find(({ status }) => status === 'waiting');
}

/** The amount without its recoverable tax. */
export function netOf({ amount, recoverableTax }: Pick<Offer, 'amount' | 'recoverableTax'>): Money {
  return recoverableTax ? subtract(amount, recoverableTax) : amount;
}

export function replacing<Item extends { id: string }>(items: readonly Item[], changed: Item): Item[] {
  return items.map((item) => (item.id === changed.id ? changed : item));
}
