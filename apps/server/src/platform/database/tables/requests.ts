import type {
  AcceptanceKind,
  ApprovalRate,
  AskKind,
  Criterion,
  Day,
  Decimal,
  DeliveryStatus,
  Instant,
  Invitation,
  Line,
  MissedDate,
  OfferLine,
  OfferStatus,
  Order,
  OrderChange,
  OrderContent,
  OrderLine,
  OrderProgress,
  Outcome,
  Reach,
  ReturnedLine,
  Stage,
  Status,
  SupplierProposal,
  ToSign,
} from '@countersign/core';
import type { Generated } from 'kysely';
import type { Bit, ChainLink, HoldColumns, OfRequest } from './columns';

interface Entry extends OfRequest {
  id: string;
  recordedBy: string;
  recordedAt: Instant;
  voidedAt: Instant | null;
}

export interface RequestTables {
  requestCounters: { year: number; last: number };
  requests: {
    seq: Generated<number>;
    id: string;
    number: string;
    title: string;
    search: string;
    requesterId: string;
    enteredById: string | null;
    department: string;
    departmentKey: string;
    costCentre: string;
    costCentreMatch: string;
    categoryId: string | null;
    suggestedSupplierId: string | null;
    renewsOn: Day | null;
    noticeDays: number | null;
    /** Set only on a purchase that does renew, so that an index holds just those. */
    noticeDueOn: Day | null;
    renewalOfId: string | null;
    renewalId: string | null;
    letEndOn: Day | null;
    titleMatch: string;
    currency: string;
    neededBy: Day;
    justification: string;
    estimatedTotal: number;
    total: number;
    totalCurrency: string;
    stage: Stage;
    status: Status;
    reach: Reach;
    stageSince: Instant;
    /** This and `reviews` are JSON. Nothing refers to a review, and every action on the request reads them. */
    preApproval: string | null;
    reviews: string | null;
    selectedOfferId: string | null;
    selectedSupplierId: string | null;
    hasSignature: Bit;
    hasInvitations: Bit;
    hasOrderChanges: Bit;
    hasReturns: Bit;
    hasTransfers: Bit;
    groupId: string | null;
    /** What it adds to its group's total, as JSON, so that a linked request need not load it whole. */
    countsAs: string | null;
    reorderId: string | null;
    orderEndedOn: Day | null;
    orderProgress: OrderProgress['orderProgress'];
    goodsDueOn: Day | null;
    /** The day of final approval. */
    signedOn: Day | null;
    approvedAt: Instant | null;
    countsWhenNeeded: Bit;
    settledOn: Day | null;
    financeId: string | null;
    tolerancePercent: Decimal;
    deliveryReopened: Bit;
    askedFor: AskKind | null;
    hasAcceptances: Bit;
    invoicingClosedOn: Day | null;
    hasFiles: Bit;
    /** When a process was last known to be sending its order or an invitation. */
    mailingAt: Instant | null;
    /** Lets `verify` notice that the last entries of the timeline were deleted, which the seals alone do not show. */
    timelineLength: number;
    version: number;
    createdAt: Instant;
    createdOn: Day;
    submittedAt: Instant;
    updatedAt: Instant;
  };
  /** The sync cursor: one row, once a connected system has caught up. No change can get an earlier `updatedAt`. */
  changeHorizon: { id: 1; at: Instant };
  requestLines: OfRequest & Line;
  offers: OfRequest & {
    id: string;
    supplierId: string;
    amount: number;
    currency: string;
    recoverableTax: number | null;
    advancePercent: Decimal;
    leadTimeDays: number;
    validUntil: Day;
    reference: string | null;
    notes: string | null;
    status: OfferStatus;
    passedOver: Bit;
    hasLines: Bit;
    createdBy: string;
    createdAt: Instant;
  };
  offerLines: OfRequest & OfferLine & { offerId: string };
  /** `fileIds` are separated by spaces. */
  invitations: OfRequest & Omit<Invitation, 'fileIds' | 'closed'> & { fileIds: string; closed: Bit };
  /** A missing supplier, with the offer that its buyer has typed. The row goes once that offer is saved or discarded. */
  supplierProposals: {
    id: string;
    requestSeq: number;
    proposedById: string;
    proposedAt: Instant;
    /** This and `draft` are JSON. */
    details: string;
    status: SupplierProposal['status'];
    supplierId: string | null;
    comment: string | null;
    draft: string;
  };
  /** A first signature that awaits its second. */
  signatures: OfRequest & {
    kind: ToSign['kind'];
    signerId: string;
    onBehalfOfId: string | null;
    amount: number;
    linkedTotal: number;
    at: Instant;
  };
  orders: OfRequest & Order;
  orderChanges: OfRequest &
    Omit<OrderChange, keyof OrderContent | 'needsApproval'> & {
      amount: number;
      recoverableTax: number | null;
      needsApproval: Bit;
    };
  orderChangeLines: OfRequest & OrderLine & { changeId: string };
  approvalRates: OfRequest & ApprovalRate;
  missedDates: OfRequest & MissedDate;
  deliveries: Entry & {
    deliveredOn: Day;
    noteNumber: string;
    status: DeliveryStatus;
    comment: string | null;
    isReplacement: Bit;
  };
  deliveryLines: OfRequest & { deliveryId: string; lineId: string; receivedQty: Decimal };
  returns: Entry & { returnedOn: Day; replacement: Bit; comment: string };
  returnLines: OfRequest & ReturnedLine & { returnId: string };
  invoices: Entry &
    HoldColumns & {
      supplierId: string;
      number: string;
      numberKey: string;
      digitsKey: string;
      amount: number;
      recoverableTax: number | null;
      issuedOn: Day;
      dueDate: Day;
      creditsInvoiceId: string | null;
      shared: Bit;
      sharedTotal: number | null;
      directDebit: Bit;
      discountPercent: Decimal | null;
      discountUntil: Day | null;
      /** Set on the credit that records a discount. It has its invoice's number. */
      paymentId: string | null;
      /** Core's `Coding[]` as JSON, or null if there are none. It only ever grows. */
      codings: string | null;
    };
  payments: Entry & { paidOn: Day; amount: number; reference: string; lastInvoice: Bit; beyondApproval: Bit };
  /** The invoices that each payment is for. */
  paymentInvoices: OfRequest & { paymentId: string; invoiceId: string };
  /** `invoiceIds` are separated by spaces. */
  acceptances: OfRequest & {
    kind: AcceptanceKind;
    total: number;
    orderShare: Decimal;
    invoiceIds: string;
    paidWhenEnded: number | null;
  };
  evaluations: OfRequest &
    Record<Criterion, number> & {
      id: string;
      supplierId: string;
      averageTenths: number;
      comment: string | null;
      evaluatorId: string;
    };
  decisions: {
    requestSeq: number;
    id: string;
    stage: Stage;
    actorId: string;
    onBehalfOfId: string | null;
    outcome: Outcome;
    comment: string | null;
    at: Instant;
  };
  timeline: ChainLink & { requestSeq: number };
}
