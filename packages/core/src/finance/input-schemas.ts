import * as z from 'zod';
import { backdated, comment, fileIds } from '../model/action-inputs';
import { ACCEPTANCE_KINDS } from '../model/vocabulary';
import * as field from '../schemas/fields';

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
