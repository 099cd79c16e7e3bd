import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { CodingRowsInput, ledgerAccountId } from '../coding/schemas';
import { backdated, comment, fileIds } from '../model/action-inputs';
import { ACCEPTANCE_KINDS } from '../model/vocabulary';
import * as field from '../schemas/fields';

/** A negative amount is a credit note. */
export const InvoiceInput = z.object({
  invoiceNumber: field.requiredLine(80, fieldError('invoicing.enterNumber')),
  invoiceAmount: field.notZero(fieldError('field.enterAmount')),
  issuedOn: field.day().optional().describe('The invoice’s own date. Today if left out.'),
  dueDate: field.day().optional().describe('If left out, it follows from the supplier’s payment days.'),
  recoverableTax: field.decimal(fieldError('field.enterTax')).nullish(),
  creditsInvoiceId: field
    .id(fieldError('invoicing.chooseInvoice'))
    .nullish()
    .describe('The invoice that a credit note is for.'),
  differentInvoice: field.flag.optional().describe('Says that an invoice which looks like a duplicate is not one.'),
  sharedInvoice: field.flag.optional().describe('Says that the invoice covers several orders. It needs `sharedTotal`.'),
  sharedTotal: field.notZero(fieldError('invoicing.enterSharedTotal')).nullish(),
  alreadyPaid: field.flag
    .optional()
    .describe('Records its payment too, on the invoice’s date, as for a card purchase.'),
  prepaid: field
    .positive(fieldError('field.enterAmount'))
    .nullish()
    .describe('A part that was paid in advance and is not recorded yet. Records that payment too.'),
  directDebit: field.flag.optional().describe('The supplier collects it, so it enters no payment run.'),
  discountPercent: field.percent.nullish().describe('An early-payment discount. It needs `discountUntil`.'),
  discountUntil: field.day().nullish().describe('The last day on which a payment earns the discount.'),
  coding: CodingRowsInput.nullish().describe('Its rows of account, tax code and amount. Filled in if left out.'),
  ledgerAccountId: ledgerAccountId.describe('The account for all the rows that are filled in. Ignored with `coding`.'),
  backdated,
  fileIds,
});
export type InvoiceInput = z.infer<typeof InvoiceInput>;

export const InvoiceIds = field.list(field.id(), 500, {
  missing: fieldError('paying.nameInvoices'),
  tooMany: fieldError('paying.tooManyInvoices'),
});

/** A negative amount is a refund. */
export const PaymentInput = z.object({
  paidOn: field.day(),
  amount: field.notZero(fieldError('field.enterAmount')),
  reference: field.line(140).default(''),
  invoiceIds: InvoiceIds.optional().describe('The invoices that it pays. Those due first if left out.'),
  discount: field
    .notNegative(fieldError('field.enterAmount'))
    .nullish()
    .describe(
      'The early-payment discount taken. If left out, it is taken when the amount falls short by exactly that.',
    ),
  lastInvoice: field.flag.optional().describe('Says that no more invoices will come.'),
  backdated,
});
export type PaymentInput = z.infer<typeof PaymentInput>;

export const AcceptanceInput = z.object({
  kind: z.enum(ACCEPTANCE_KINDS, fieldError('excess.kindValues')).default('overrun'),
  comment,
});
