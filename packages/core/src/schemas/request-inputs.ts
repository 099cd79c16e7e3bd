import * as z from 'zod';
import { MAX_FILES_PER_REQUEST } from '../files';
import { isCurrency } from '../money/currency';
import { estimateFits } from '../purchase/estimate';
import { ACCEPTANCE_KINDS, DELIVERY_STATUSES, OUTCOMES, STAGES, STATUSES, WARNING_CODES } from '../purchase/vocabulary';
import { flagParameter, PageQuery, parameter, searchParameter } from './common';
import * as field from './fields';

export const MAX_LINES = 100;

export const fileIds = field
  .list(field.id(), MAX_FILES_PER_REQUEST, {
    missing: 'Give a list of file ids',
    tooMany: `A request can have at most ${MAX_FILES_PER_REQUEST} files`,
  })
  .optional();
const tooManyLines = `A request can have at most ${MAX_LINES} lines`;
const comment = field.clearable(field.paragraph());

const TIMESTAMPS = 'Give a time such as 2031-03-10T09:00:00Z';

export const RequestQuery = PageQuery.extend({
  status: parameter(z.enum(STATUSES)),
  stage: parameter(z.enum(STAGES)),
  q: searchParameter,
  waiting: flagParameter,
  mine: flagParameter,
  updatedSince: parameter(z.iso.datetime({ offset: true, error: TIMESTAMPS }).max(40, TIMESTAMPS)).describe(
    'Lists what changed at or after this time, oldest change first. Next time, send the last page’s `nextUpdatedSince`.',
  ),
});
export type RequestQuery = z.infer<typeof RequestQuery>;

export const LineInput = z.object({
  description: field.requiredLine(500, 'Describe the item'),
  quantity: field.fine(field.positive('Enter a quantity')),
  unit: field.line(30).default(''),
  estUnitPrice: field.fine(field.notNegative('Enter a price')),
});
export type LineInput = z.infer<typeof LineInput>;

export const RequestInput = z
  .object({
    title: field.line(120, 'Enter a title').min(3, 'Use at least 3 characters'),
    neededBy: field.day(),
    costCentre: field.requiredLine(60, 'Enter a cost centre'),
    currency: field.currency,
    justification: field.paragraph(4000).default(''),
    lines: field
      .list(LineInput, MAX_LINES, { missing: 'Add at least one line', tooMany: tooManyLines })
      .refine((lines) => lines.length > 0, 'Add at least one line'),
    fileIds,
  })
  .refine(({ lines, currency }) => !isCurrency(currency) || estimateFits(lines, currency), {
    path: ['lines'],
    error: 'The total is too large',
  });
export type RequestInput = z.infer<typeof RequestInput>;

export const CommentInput = z.object({ comment });
export type CommentInput = z.infer<typeof CommentInput>;

export const RemarkInput = z.object({ text: field.paragraph().min(1, 'Write a comment') });
export type RemarkInput = z.infer<typeof RemarkInput>;

export const DecisionInput = z.object({ outcome: z.enum(OUTCOMES, 'Use approved, rejected or returned'), comment });
export type DecisionInput = z.infer<typeof DecisionInput>;

const LEAD_TIMES = 'Enter whole days, from 0 to 365';

const OfferFields = z.object({
  supplierId: field.id('Choose a supplier'),
  amount: field.positive('Enter the amount'),
  currency: field.currency,
  leadTimeDays: field
    .decimal(LEAD_TIMES)
    .transform(Number)
    .pipe(z.int(LEAD_TIMES).min(0, LEAD_TIMES).max(365, LEAD_TIMES)),
  validUntil: field.day(),
  recoverableTax: field.notNegative('Enter the tax').nullish(),
  advancePercent: field.percent.nullish(),
  reference: field.clearable(field.line(80)),
  notes: comment,
  fileIds,
});

export const OfferInput = OfferFields.superRefine(field.amountsInCurrency('amount', 'recoverableTax'));
export type OfferInput = z.infer<typeof OfferInput>;

export const OfferChange = OfferFields.partial().extend({
  status: z.enum(['received', 'shortlisted', 'declined'], 'Use received, shortlisted or declined').optional(),
});
export type OfferChange = z.infer<typeof OfferChange>;

const warningCodes = field
  .list(z.enum(WARNING_CODES, 'This is not a warning’s code'), WARNING_CODES.length, {
    missing: 'Give a list of warning codes',
    tooMany: 'Name each warning once',
  })
  .optional();

export const SelectionInput = z.object({
  offerId: field.id('Choose an offer'),
  reason: comment,
  seenOfferWarnings: warningCodes.describe('Like `seenWarnings`, for the warnings in the offer’s `ifSelected`'),
});
export type SelectionInput = z.infer<typeof SelectionInput>;

const ReceivedLineInput = z.object({
  lineId: field.id(),
  receivedQty: field.fine(field.notNegative('Enter a quantity')),
});

const backdated = field.flag.optional().describe('Confirms a date that is more than 60 days before the request.');

export const DeliveryInput = z.object({
  deliveredOn: field.day(),
  noteNumber: field.line(80).default(''),
  status: z.enum(DELIVERY_STATUSES, 'Choose partial or complete'),
  lines: field.list(ReceivedLineInput, MAX_LINES, { missing: 'List the received quantities', tooMany: tooManyLines }),
  comment,
  backdated,
  fileIds,
});
export type DeliveryInput = z.infer<typeof DeliveryInput>;

/** A negative amount is a credit note. */
export const InvoiceInput = z.object({
  invoiceNumber: field.requiredLine(80, 'Enter the number'),
  invoiceAmount: field.notZero('Enter the amount'),
  issuedOn: field.day().optional().describe('The invoice’s own date. Today if left out.'),
  dueDate: field.day(),
  recoverableTax: field.decimal('Enter the tax').nullish(),
  creditsInvoiceId: field.id('Choose the invoice').nullish().describe('The invoice that a credit note is for.'),
  differentInvoice: field.flag.optional().describe('Says that an invoice which looks like a duplicate is not one.'),
  sharedInvoice: field.flag.optional().describe('Says that the invoice covers several orders. It needs `sharedTotal`.'),
  sharedTotal: field.notZero('Enter the total of the whole invoice').nullish(),
  backdated,
  fileIds,
});
export type InvoiceInput = z.infer<typeof InvoiceInput>;

export const InvoiceIds = field.list(field.id(), 500, {
  missing: 'Name the invoices',
  tooMany: 'Name at most 500 invoices',
});

/** A negative amount is a refund. */
export const PaymentInput = z.object({
  paidOn: field.day(),
  amount: field.notZero('Enter the amount'),
  reference: field.line(140).default(''),
  invoiceIds: InvoiceIds.optional().describe('The invoices that it pays. Those due first if left out.'),
  lastInvoice: field.flag.optional().describe('Says that no more invoices will come.'),
  backdated,
});
export type PaymentInput = z.infer<typeof PaymentInput>;

export const AcceptanceInput = z.object({
  kind: z.enum(ACCEPTANCE_KINDS, 'Use overrun, early or loss').default('overrun'),
  comment,
});

const SCORES = 'Give 1 to 5 stars';
const score = z.int(SCORES).min(1, SCORES).max(5, SCORES);

export const EvaluationInput = z.object({
  quality: score,
  timeliness: score,
  price: score,
  communication: score,
  comment,
});
export type EvaluationInput = z.infer<typeof EvaluationInput>;

/** What every write to an existing request carries besides its own fields. */
export const Versioned = z.object({ version: field.version });
export type Versioned = z.infer<typeof Versioned>;

/** A decision may name the warnings that were on screen. If another has come up since, it gets a conflict. */
export const Informed = Versioned.extend({ seenWarnings: warningCodes });
export type Informed = z.infer<typeof Informed>;
