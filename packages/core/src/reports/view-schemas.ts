import * as z from 'zod';
import { Budget } from '../budgets/schemas';
import { Dispute } from '../model/dispute';
import { STAGES, STATUSES } from '../model/stages-and-statuses';
import { Supplier } from '../model/supplier';
import { TimelineEntry } from '../model/timeline';
import { ORDER_STATES, HOLD_CAUSES } from '../model/vocabulary';
import { MissedDates } from '../orders/schemas';
import { AmountSchema, Named, pageOf } from '../schemas/common';
import { WaitingFor } from '../workflow/detail/schemas';
import { SPEND_GROUPINGS, TIMED_STAGES } from './query-schemas';

// A bare decimal is in the company's currency.
const decimal = z.string();
const day = z.string();
const count = z.number();
const period = { from: day, to: day };
const counted = <Item extends z.ZodType>(item: Item) => pageOf(item).extend({ total: count });

export const BudgetReport = z.object({
  ...period,
  year: z.number(),
  /** Each figure is the sum of the items' own. */
  total: Budget,
  /** What is spent and committed where no budget is set. It takes nothing from `total.left`. */
  unbudgeted: decimal,
  /** `name` is null for free text that matches no listed cost centre. */
  items: z.array(Budget.extend({ code: z.string(), name: z.string().nullable() })),
});
export type BudgetReport = z.infer<typeof BudgetReport>;

const Median = z.object({ days: z.number().nullable(), count });

export const OverviewReport = z.object({
  ...period,
  year: z.number(),
  budget: Budget,
  openRequests: count,
  waitingLong: count,
  submittedToApproved: Median,
});
export type OverviewReport = z.infer<typeof OverviewReport>;

/** `key` is a month, a code, a department or a supplier's id. */
const group = { key: z.string(), name: z.string() };

/** What the requests that someone sees can be narrowed to. */
export const FilterChoices = z.object({
  costCentres: z.array(z.object(group)),
  departments: z.array(z.object(group)),
  categories: z.array(z.object(group)),
});
export type FilterChoices = z.infer<typeof FilterChoices>;

/** How many requests were submitted in the last twelve months, and how many of them a review rule would have caught. */
export const RulePreview = z.object({ ...period, requests: count, caught: count });
export type RulePreview = z.infer<typeof RulePreview>;

const Spend = z.object({ requests: count, spent: decimal, committed: decimal, total: decimal });

export const SpendReport = z.object({
  ...period,
  by: z.enum(SPEND_GROUPINGS),
  total: Spend,
  items: z.array(Spend.extend(group)),
  unrated: z.array(AmountSchema),
});
export type SpendReport = z.infer<typeof SpendReport>;

const Saving = z.object({ requests: count, estimate: decimal, approved: decimal, saving: decimal });

export const SavingsReport = z.object({
  ...period,
  by: z.enum(SPEND_GROUPINGS),
  total: Saving,
  items: z.array(Saving.extend(group)),
  /** The approved amounts, or else the estimates, that cannot be compared for want of a rate. */
  unrated: z.array(AmountSchema),
});
export type SavingsReport = z.infer<typeof SavingsReport>;

export const StageTimesReport = z.object({ ...period, items: z.array(Median.extend({ stage: z.enum(TIMED_STAGES) })) });
export type StageTimesReport = z.infer<typeof StageTimesReport>;

const RequestName = z.object({ id: z.string(), number: z.string(), title: z.string() });

export const ReportedRequest = RequestName.extend({
  requester: Named,
  department: z.string(),
  costCentre: z.string(),
  category: Named.nullable(),
  supplier: Named.nullable(),
  stage: z.enum(STAGES),
  status: z.enum(STATUSES),
  orderState: z.enum(ORDER_STATES).nullable(),
  total: AmountSchema,
  submittedOn: day,
  neededBy: day,
  approvedOn: day.nullable(),
  /** The name of the financial year whose budget it counts against. Null unless it is pending or approved. */
  budgetYear: z.string().nullable(),
  dueOn: day.nullable(),
  /** Null for an order that was ended, whatever had arrived by then. */
  deliveredOn: day.nullable(),
  orderEndedOn: day.nullable(),
  daysLate: count,
  missedDates: MissedDates,
  estimate: decimal.nullable(),
  approved: decimal.nullable(),
  saving: decimal.nullable(),
  spent: decimal.nullable(),
  committed: decimal.nullable(),
});
export type ReportedRequest = z.infer<typeof ReportedRequest>;

/** `spent` and `committed` are summed over all pages. */
export const RequestsReport = counted(ReportedRequest).extend({ spent: decimal, committed: decimal });
export type RequestsReport = z.infer<typeof RequestsReport>;

export const WaitingRequest = ReportedRequest.extend({
  waitingFor: WaitingFor,
  daysWaiting: count,
  /** False for someone who sees this only as an auditor. */
  mayRemind: z.boolean(),
  /** Whether a reminder went out too recently for another. */
  reminded: z.boolean(),
});
export type WaitingRequest = z.infer<typeof WaitingRequest>;

export const WaitingReport = counted(WaitingRequest);
export type WaitingReport = z.infer<typeof WaitingReport>;

/** Nobody, when they were reminded a short while ago. */
export const Reminded = z.object({ people: z.array(Named) });
export type Reminded = z.infer<typeof Reminded>;

/** `stillOpen` and `ended` are parts of `late`. The other late orders have arrived. */
const Lateness = z.object({ late: count, stillOpen: count, ended: count });

export const LateDeliveriesReport = z.object({ ...period, total: Lateness, items: z.array(Lateness.extend(group)) });
export type LateDeliveriesReport = z.infer<typeof LateDeliveriesReport>;

export const OpenBalance = ReportedRequest.extend({ balance: AmountSchema, converted: decimal.nullable() });
export type OpenBalance = z.infer<typeof OpenBalance>;

export const BalanceReport = counted(OpenBalance).extend({
  asOf: day,
  amount: decimal,
  suppliers: z.array(z.object({ ...group, requests: count, amount: decimal })),
  unrated: z.array(AmountSchema),
});
export type BalanceReport = z.infer<typeof BalanceReport>;

export const AttentionReport = z.object({
  /** The first few, oldest first. */
  stuck: z.array(RequestName.extend({ reason: z.string(), away: WaitingFor.shape.away })),
  stuckCount: count,
  missingRates: z.array(z.object({ currency: z.string(), requests: count })),
  oldRates: z.array(z.object({ currency: z.string(), updatedAt: z.string() })),
  /** The first few groups of active suppliers that share a tax number. */
  twinSuppliers: z.array(z.object({ suppliers: z.array(Supplier) })),
  twinSupplierCount: count,
  /** Only administrators are told. */
  mailProblem: z.string().nullable(),
});
export type AttentionReport = z.infer<typeof AttentionReport>;

export const OpenInvoice = z.object({
  id: z.string(),
  number: z.string(),
  supplier: Named,
  request: RequestName.extend({
    version: z.number(),
    submittedOn: day,
    /** What may be paid now on all of its invoices together. */
    payable: AmountSchema,
    /** The value received for which an invoice is still expected. */
    uninvoiced: AmountSchema,
  }),
  issuedOn: day,
  dueDate: day,
  amount: AmountSchema,
  outstanding: AmountSchema,
  /** Whether it is in dispute, or more is to be transferred on it than may be paid now. */
  held: z.boolean(),
  /** Why: an overrun, goods that have not arrived, or a dispute. */
  heldBy: z.enum(HOLD_CAUSES).nullable(),
  /** Set while finance holds this invoice. */
  dispute: Dispute.nullable(),
  /** Set while finance holds all payments to its supplier. */
  supplierDispute: Dispute.nullable(),
  directDebit: z.boolean(),
  /** Set while it is in a bank file that is neither confirmed nor cancelled. */
  bankFileId: z.string().nullable(),
  /** What a payment that settles it saves, if that is dated `until` or earlier. */
  discount: z.object({ amount: AmountSchema, percent: z.string(), until: day }).nullable(),
  /** The open invoice of the same request that is due just before this one. */
  follows: z.object({ id: z.string(), number: z.string() }).nullable(),
});
export type OpenInvoice = z.infer<typeof OpenInvoice>;

export const OpenInvoicesReport = counted(OpenInvoice).extend({
  outstanding: z.array(AmountSchema),
  /** What early-payment discounts can still save on the invoices that may be paid. */
  discounts: z.array(AmountSchema),
  /** All suppliers whose payments are on hold, whatever the filter. */
  heldSuppliers: z.array(Named.extend({ dispute: Dispute })),
});
export type OpenInvoicesReport = z.infer<typeof OpenInvoicesReport>;

const StoredPayment = z.object({ paidOn: day, reference: z.string() });

export const PaymentRunResult = z.object({
  /** After a repeated key, the date and reference are those of the first call. */
  recorded: z.array(StoredPayment.extend({ requestId: z.string(), number: z.string(), amount: AmountSchema })),
  refused: z.array(
    z.object({
      requestId: z.string(),
      code: z.string(),
      detail: z.string(),
      /** Only if the request has changed since the run's version of it. */
      lastChange: TimelineEntry.pick({ kind: true, actor: true }).optional(),
      /** Those of the named invoices that another payment has settled. */
      alreadyPaid: z.array(StoredPayment.extend({ invoiceId: z.string() })),
    }),
  ),
});
export type PaymentRunResult = z.infer<typeof PaymentRunResult>;
