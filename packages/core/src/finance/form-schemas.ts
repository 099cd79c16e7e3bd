import { fieldError } from '@countersign/messages';
import Big from 'big.js';
import { turnedIf } from '../coding/form-rows';
import type { Decimal } from '../money/money';
import * as field from '../schemas/fields';
import { InvoiceInput, PaymentInput } from './input-schemas';

const signed = (amount: Decimal, negative: boolean) => (negative ? new Big(0).minus(amount).toFixed() : amount);

/** People type a credit note's amounts as positive numbers, and say that it is one. */
export const TypedInvoice = InvoiceInput.extend({
  credit: field.flag,
  invoiceAmount: field.positive(fieldError('field.enterAmount')),
  recoverableTax: field.notNegative(fieldError('field.enterTax')).nullish(),
  sharedTotal: field.positive(fieldError('invoicing.enterSharedTotal')).nullish(),
}).transform(({ credit, invoiceAmount, recoverableTax, sharedTotal, coding, ...invoice }): InvoiceInput => ({
  ...invoice,
  invoiceAmount: signed(invoiceAmount, credit),
  recoverableTax: recoverableTax && signed(recoverableTax, credit),
  sharedTotal: sharedTotal && signed(sharedTotal, credit),
  ...(coding && { coding: coding.map((row) => ({ ...row, amount: turnedIf(credit, row.amount) })) }),
}));

/** People type a refund as a positive number too. A payment that is entered in the form must name its invoices. */
export const TypedPayment = PaymentInput.extend({
  refund: field.flag,
  amount: field.positive(fieldError('field.enterAmount')),
})
  .refine(({ refund, invoiceIds = [] }) => refund || invoiceIds.length > 0, {
    path: ['invoiceIds'],
    error: fieldError('paying.tickInvoices'),
    when: () => true,
  })
  .transform(({ refund, amount, ...payment }): PaymentInput => ({ ...payment, amount: signed(amount, refund) }));
