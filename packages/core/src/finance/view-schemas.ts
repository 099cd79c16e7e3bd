import * as z from 'zod';
import { Signatures } from '../approval/schemas';
import { CodingRowView } from '../coding/schemas';
import { Dispute } from '../model/dispute';
import { ACCEPTANCE_KINDS, FINANCE_STATUSES, ITEM_ACTIONS } from '../model/vocabulary';
import { buttonsNamed } from '../schemas/buttons';
import { AmountSchema, Named } from '../schemas/common';

export const InvoiceView = z.object({
  id: z.string(),
  invoiceNumber: z.string(),
  invoiceAmount: z.string(),
  recoverableTax: z.string().nullable(),
  issuedOn: z.string(),
  dueDate: z.string(),
  /** The invoice that a credit note is for, if it names one. */
  creditsInvoiceId: z.string().nullable(),
  /** The sum of the credit notes that name it. */
  credited: z.string(),
  /** The part of the invoice that is not yet paid or credited. */
  outstanding: z.string(),
  sharedInvoice: z.boolean(),
  /** The total of an invoice that covers several orders. */
  sharedTotal: z.string().nullable(),
  directDebit: z.boolean(),
  discountPercent: z.string().nullable(),
  discountUntil: z.string().nullable(),
  /** What a payment that settles it saves, if that is dated `discountUntil` or earlier. */
  discount: z.string().nullable(),
  /** Set on the credit that records a discount: the payment that took it. */
  paymentId: z.string().nullable(),
  /** Set while finance holds this invoice and something is outstanding on it. */
  dispute: Dispute.nullable(),
  /** Set while it is in a bank file that is neither confirmed nor cancelled. */
  sentToBank: z.object({ fileId: z.string(), executeOn: z.string(), amount: z.string() }).nullable(),
  coding: z.array(CodingRowView).optional().describe('Only in a company that has an active ledger account.'),
  voided: z.boolean(),
  actions: buttonsNamed(ITEM_ACTIONS.invoices),
});
export type InvoiceView = z.infer<typeof InvoiceView>;

export const PaymentView = z.object({
  id: z.string(),
  financeId: z.string(),
  paidOn: z.string(),
  amount: z.string(),
  reference: z.string(),
  invoiceIds: z.array(z.string()),
  /** The early-payment discount that it took. */
  discount: z.string().nullable(),
  voided: z.boolean(),
  actions: buttonsNamed(ITEM_ACTIONS.payments),
});
export type PaymentView = z.infer<typeof PaymentView>;

/** Money that is invoiced or paid beyond what the goods and the signatures cover. */
export const ExcessView = z.object({
  kind: z.enum(ACCEPTANCE_KINDS),
  /** What is held back or, for a loss, what was paid for nothing. */
  amount: z.string(),
  /** What an approver would sign for. */
  total: z.string(),
  reason: z.string(),
  waitsForApprover: z.boolean(),
  /** Null unless accepting it takes two. */
  signatures: Signatures.nullable(),
  /** `total` together with the linked requests, which is what a limit must cover. Null if they add nothing. */
  linkedTotal: AmountSchema.nullable(),
});
export type ExcessView = z.infer<typeof ExcessView>;

export const FinanceView = z.object({
  id: z.string(),
  requestId: z.string(),
  invoiceNumber: z.string().nullable(),
  invoiceAmount: z.string(),
  dueDate: z.string().nullable(),
  /** The due date of the first invoice that is not covered yet. */
  nextDueDate: z.string().nullable(),
  status: z.enum(FINANCE_STATUSES),
  currency: z.string(),
  approved: z.string(),
  /** The approved amount times the share delivered so far, or 0 where that cannot be valued. */
  received: z.string(),
  /** False for a short delivery where a line is estimated at 0. */
  canBeValued: z.boolean(),
  /** The one that was in force at final approval. */
  tolerancePercent: z.string(),
  paid: z.string(),
  /** Below 0 when a refund is due. */
  outstanding: z.string(),
  /** The early-payment discounts taken. `invoiceAmount` is lower by this. */
  discounts: z.string(),
  /** What may be paid now. It leaves out disputed invoices, direct debits and what is at the bank. */
  payable: z.string(),
  /** The part of `outstanding` that bank files are about to settle, with its discounts. */
  atBank: z.string(),
  /** After the delivery is complete, the value received for which an invoice is still expected. */
  uninvoiced: z.string(),
  /** Whether the goods have come, and nothing is left to invoice or to pay. Closing Finance then needs no reason. */
  paidInFull: z.boolean(),
  /** Whether an overrun holds all payments. */
  held: z.boolean(),
  /** Set while finance holds all payments to the supplier. */
  supplierDispute: Dispute.nullable(),
  excesses: z.array(ExcessView),
  invoices: z.array(InvoiceView),
  payments: z.array(PaymentView),
});
export type FinanceView = z.infer<typeof FinanceView>;

/** A supplier, and why all payments to it are on hold, if they are. */
export const SupplierHold = Named.extend({ dispute: Dispute.nullable() });
export type SupplierHold = z.infer<typeof SupplierHold>;
