import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { CodingRowView } from '../coding/schemas';
import { InvoiceInput } from '../finance/input-schemas';
import { BankAccount } from '../model/bank-account';
import { STAGES, STATUSES } from '../model/stages-and-statuses';
import type { Role } from '../people/person';
import { RequestInput } from '../requests/request-validation';
import { BatchItem, MAX_BATCH } from '../schemas/batches';
import { AmountSchema, flagParameter, Named, PageQuery, parameter, searchParameter } from '../schemas/common';
import * as field from '../schemas/fields';
import { sortedBy } from '../schemas/lists';
import { ReadInvoice } from './read-invoice';

/** Those who see incoming invoices. Only finance acts on them. */
export const INCOMING_INVOICE_ROLES: readonly Role[] = ['finance', 'admin'];

/** A longer invoice is checked by its total alone, and lists leave its lines out. */
export const MAX_CHECKED_LINES = 1000;

export const INCOMING_STATUSES = ['open', 'recorded', 'dismissed'] as const;
export type IncomingStatus = (typeof INCOMING_STATUSES)[number];

const FINDING_CODES = [
  'other_bank_account',
  'duplicate',
  'other_buyer',
  'no_order',
  'several_orders',
  'other_supplier',
  'other_currency',
  'above_order',
  'not_received',
  'voided',
  'replaces_invoice',
  'advance',
  'already_paid',
  'other_sums',
  'no_tax_code',
  'cannot_record',
  'incomplete',
] as const;
export type FindingCode = (typeof FINDING_CODES)[number];

export const InvoiceValues = z
  .object({
    invoiceNumber: z.string(),
    invoiceAmount: z.string(),
    issuedOn: z.string(),
    dueDate: z.string(),
    recoverableTax: z.string(),
    creditsInvoiceId: z.string(),
    sharedInvoice: z.boolean(),
    sharedTotal: z.string(),
    alreadyPaid: z.boolean(),
    prepaid: z.string(),
    directDebit: z.boolean(),
    discountPercent: z.string(),
    discountUntil: z.string(),
    backdated: z.boolean(),
  })
  .partial();
export type InvoiceValues = z.infer<typeof InvoiceValues>;

export const OrderSummary = z.object({
  id: z.string(),
  number: z.string(),
  title: z.string(),
  total: AmountSchema,
  invoiced: AmountSchema,
});
export type OrderSummary = z.infer<typeof OrderSummary>;

const MatchedOrder = OrderSummary.extend({
  version: z.number(),
  supplier: Named,
  received: AmountSchema.nullable().describe('Null where a short delivery cannot be valued.'),
  submittedOn: z.string(),
  invoices: z.array(z.object({ id: z.string(), number: z.string(), amount: AmountSchema })),
});

export const IncomingInvoice = z.object({
  id: z.string(),
  status: z.enum(INCOMING_STATUSES),
  read: ReadInvoice,
  requestId: z.string().nullable().describe('The order that it names, or that a person chose.'),
  findings: z.array(z.object({ code: z.enum(FINDING_CODES), message: z.string() })).describe('As of now.'),
  source: z.enum(['e_invoice', 'text', 'scan']),
  file: z.object({ name: z.string(), mimeType: z.string(), sizeBytes: z.number() }),
  addedAt: z.string(),
  addedBy: z.string().nullable().describe('The name of a person or an API key. Null for the command line.'),
  supplier: Named.nullable(),
  order: MatchedOrder.nullable(),
  accountToEnter: BankAccount.nullable().describe('The account that it states, if its supplier does not have that.'),
  matchedByHand: z.boolean(),
  suggestions: z.array(OrderSummary).describe('Without a match: the supplier’s open orders, nearest in amount first.'),
  values: InvoiceValues.describe('What recording it enters, unless the call overrides it.'),
  coding: z.array(CodingRowView).nullable().describe('The rows that those values would get, if there are accounts.'),
  entries: z
    .array(z.object({ requestId: z.string(), requestNumber: z.string(), number: z.string(), amount: AmountSchema }))
    .describe('Where it is recorded. Voided entries are left out.'),
  startedRequest: z.object({ number: z.string(), stage: z.enum(STAGES), status: z.enum(STATUSES) }).nullable(),
  closed: z
    .object({ by: z.string(), at: z.string(), comment: z.string().nullable() })
    .nullable()
    .describe('Who recorded or dismissed it.'),
});
export type IncomingInvoice = z.infer<typeof IncomingInvoice>;

const AddedInvoice = IncomingInvoice.extend({
  id: z.string().nullable().describe('Null in a dry run.'),
  status: z.enum([...INCOMING_STATUSES, 'received']).describe('An API key is told only `received`, and no match.'),
});
export type AddedInvoice = z.infer<typeof AddedInvoice>;

export const AddedInvoices = z.object({
  items: z.array(AddedInvoice),
  added: z.number().describe('How many of them are new.'),
  repeated: z.number().describe('How many of the files were here already.'),
  problems: z.array(z.object({ name: z.string(), message: z.string() })).describe('A ZIP’s unreadable files.'),
});
export type AddedInvoices = z.infer<typeof AddedInvoices>;

export const AddInvoicesQuery = z.object({
  dryRun: flagParameter,
  requestId: parameter(field.id()).describe('Matches the invoices to this order, whichever they name.'),
});
export type AddInvoicesQuery = z.infer<typeof AddInvoicesQuery>;

export const IncomingInvoiceQuery = PageQuery.extend({
  status: parameter(z.enum(INCOMING_STATUSES, fieldError('field.useOneOf', { values: INCOMING_STATUSES }))),
  q: searchParameter,
  ...sortedBy('addedAt'),
});
export type IncomingInvoiceQuery = z.infer<typeof IncomingInvoiceQuery>;

export const IncomingOverview = z.object({
  ready: z
    .array(z.object({ id: z.string(), requestId: z.string(), amount: AmountSchema }))
    .describe('The e-invoices with no finding.'),
  toCheck: z.array(z.string()).describe('The ids of the other open ones, oldest first.'),
});
export type IncomingOverview = z.infer<typeof IncomingOverview>;

export const RecordIncomingInput = InvoiceInput.partial().extend(BatchItem.shape);
export type RecordIncomingInput = z.infer<typeof RecordIncomingInput>;

export const RecordReadyInput = z.object({
  invoices: field.list(z.object({ id: field.id(), requestId: field.id() }), MAX_BATCH, {
    missing: fieldError('incoming.nameInvoices'),
    tooMany: fieldError('incoming.tooManyInvoices', { max: MAX_BATCH }),
  }),
});
export type RecordReadyInput = z.infer<typeof RecordReadyInput>;

export const RecordedReady = z.object({
  recorded: z.array(z.string()),
  late: z
    .array(z.string())
    .describe('Those of them that are dated in a closed month, and count on the first open day.'),
  refused: z.array(z.object({ id: z.string(), code: z.string(), detail: z.string() })),
});
export type RecordedReady = z.infer<typeof RecordedReady>;

export const MatchInput = z.object({
  requestId: field.id().nullable().describe('Null goes back to the order that the invoice names.'),
});

export const StartRequestInput = z
  .object({
    requesterId: field.id(fieldError('incoming.chooseRequester')).describe('Who made the purchase.'),
    title: RequestInput.shape.title,
    costCentre: RequestInput.shape.costCentre,
    categoryId: RequestInput.shape.categoryId,
    justification: RequestInput.shape.justification,
    amount: field.positive(fieldError('field.enterAmount')).optional().describe('The invoice’s total if left out.'),
    currency: field.currency.optional(),
  })
  .superRefine(field.amountsInCurrency('amount'));
export type StartRequestInput = z.infer<typeof StartRequestInput>;
