import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { InvoiceIds, PaymentInput } from '../finance/input-schemas';
import { STAGES, STATUSES } from '../model/stages-and-statuses';
import { ORDER_STATES } from '../model/vocabulary';
import { MAX_REQUESTS_TO_PAY } from '../schemas/batches';
import { flagParameter, PageQuery, parameter, searchParameter } from '../schemas/common';
import * as field from '../schemas/fields';

const day = parameter(field.day());
const order = parameter(z.enum(['asc', 'desc']));

export const YearQuery = z.object({
  year: parameter(field.yearInQuery),
});
export type YearQuery = z.infer<typeof YearQuery>;

export const PeriodQuery = z.object({ from: day, to: day }).refine(({ from, to }) => !from || !to || from <= to, {
  path: ['to'],
  error: fieldError('field.periodEndsBeforeStart'),
});
export type PeriodQuery = z.infer<typeof PeriodQuery>;

export const SPEND_GROUPINGS = ['month', 'costCentre', 'department', 'supplier', 'category'] as const;
export type SpendGrouping = (typeof SPEND_GROUPINGS)[number];

export const SpendQuery = PeriodQuery.safeExtend({ by: parameter(z.enum(SPEND_GROUPINGS)) });
export type SpendQuery = z.infer<typeof SpendQuery>;

export const TIMED_STAGES = ['pre_approval', 'offer', 'final_approval', 'delivery', 'finance', 'evaluation'] as const;

const REQUEST_SORTS = [
  'number',
  'title',
  'requester',
  'costCentre',
  'category',
  'supplier',
  'stage',
  'total',
  'approvedOn',
  'dueOn',
  'saving',
] as const;
export type RequestSort = (typeof REQUEST_SORTS)[number];

export const RequestFilter = PeriodQuery.safeExtend({
  /**
   * Which day must lie between `from` and `to`: that of submitting, of final approval, or of leaving a stage.
   * With `late`, any day on which the delivery was overdue. With `budget`, the day on which an approved purchase
   * counts against its budget.
   */
  dated: parameter(z.enum(['submitted', 'approved', 'budget', ...TIMED_STAGES, 'late'])),
  q: searchParameter,
  status: parameter(z.enum([...STATUSES, 'open'])),
  stage: parameter(z.enum(STAGES)),
  orderState: parameter(z.enum(ORDER_STATES)),
  costCentre: parameter(field.line(60)),
  department: parameter(field.line(80)),
  noDepartment: flagParameter,
  categoryId: parameter(field.id()),
  noCategory: flagParameter,
  supplierId: parameter(field.id()),
  /** Only requests with an amount that waits for this currency's rate. */
  unrated: parameter(field.currency),
  sort: parameter(z.enum(REQUEST_SORTS)),
  order,
});
export type RequestFilter = z.infer<typeof RequestFilter>;

/** The conditions of a review rule, which need not be saved. */
export const RulePreviewQuery = z.object({
  categoryId: parameter(field.id()),
  costCentre: parameter(field.line(60)),
  above: parameter(field.notNegative(fieldError('field.notANumber'))),
});
export type RulePreviewQuery = z.infer<typeof RulePreviewQuery>;

export const BALANCE_REPORTS = ['received-not-invoiced', 'invoiced-not-paid'] as const;
export type BalanceReportName = (typeof BALANCE_REPORTS)[number];

export const BalanceFilter = z.object({ asOf: day, supplierId: parameter(field.id()) });
export type BalanceFilter = z.infer<typeof BalanceFilter>;

const OPEN_INVOICE_SORTS = ['dueDate', 'supplier', 'number'] as const;

export const OpenInvoiceFilter = z.object({
  q: searchParameter,
  dueBy: day,
  sort: parameter(z.enum(OPEN_INVOICE_SORTS)),
  order,
});
export type OpenInvoiceFilter = z.infer<typeof OpenInvoiceFilter>;

export const PagedRequests = RequestFilter.safeExtend(PageQuery.shape);
export const PagedBalances = BalanceFilter.extend(PageQuery.shape);
export const PagedOpenInvoices = OpenInvoiceFilter.extend(PageQuery.shape);
export type Paged<Filter> = Filter & PageQuery;

/** A report names this many suppliers, departments or cost centres at most. Its totals and its export cover all. */
export const MOST_GROUPS = 100;

/** One ZIP holds the dossiers and files of this many requests at most. */
export const MOST_DOSSIERS = 10_000;

const RunPayment = PaymentInput.pick({ discount: true, lastInvoice: true, backdated: true }).extend({
  requestId: field.id(),
  version: field.version,
  invoiceIds: InvoiceIds,
  /** All that is outstanding on those invoices, less the discount. */
  amount: field.positive(fieldError('field.enterAmount')),
});
export type RunPayment = z.infer<typeof RunPayment>;

export const PaymentRunInput = PaymentInput.omit({ amount: true, discount: true, invoiceIds: true }).extend({
  payments: field
    .list(RunPayment, MAX_REQUESTS_TO_PAY, {
      missing: fieldError('paying.tickPaidInvoices'),
      tooMany: fieldError('paying.runTooLarge', { max: MAX_REQUESTS_TO_PAY }),
    })
    .refine((payments) => payments.length > 0, fieldError('paying.tickPaidInvoices'))
    .refine(
      (payments) => new Set(payments.map(({ requestId }) => requestId)).size === payments.length,
      fieldError('paying.repeatedRequest'),
    ),
});
export type PaymentRunInput = z.infer<typeof PaymentRunInput>;
