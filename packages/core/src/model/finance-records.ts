import type { Day } from '../calendar';
import type { Decimal, Money } from '../money/money';
import type { Coding } from './coding';
import type { Dispute } from './dispute';
import type { Entry } from './entry';
import type { TransferStatus } from './vocabulary';

export interface Invoice extends Entry {
  number: string;
  amount: Money;
  recoverableTax: Money | null;
  issuedOn: Day;
  dueDate: Day;
  /** The invoice that a credit note is for, if it names one. */
  creditsInvoiceId: string | null;
  /** It is this order's share of an invoice for several. */
  shared: boolean;
  /** That whole invoice's total, where it was stated. */
  sharedTotal: Money | null;
  /** The supplier collects it, so nobody transfers it. */
  directDebit: boolean;
  /** Its early-payment discount. Both are set, or neither. */
  discountPercent: Decimal | null;
  discountUntil: Day | null;
  /** Set on the credit that records a discount: the payment that took it. */
  paymentId: string | null;
  /** Empty if it was recorded without rows and never corrected. Read it through `codingsOf` or `codingRowsOf`. */
  codings: readonly Coding[];
  dispute: Dispute | null;
}

export interface Payment extends Entry {
  paidOn: Day;
  amount: Money;
  reference: string;
  /** The invoices that it pays. A refund names none. */
  invoiceIds: readonly string[];
  /** With this payment, finance said that no more invoices will come. */
  lastInvoice: boolean;
  /** It was more than the goods and the signatures allowed, and was recorded because the money had left. */
  beyondApproval: boolean;
}

/** An invoice's part in a transfer of a bank file. While its status is `sent`, the money is at the bank. */
export interface TransferItem {
  invoiceId: string;
  fileId: string;
  endToEndId: string;
  executeOn: Day;
  /** What is transferred. With the discount, it is all that was outstanding on the invoice. */
  amount: Money;
  discount: Money;
  status: TransferStatus;
  /** The payment that was recorded when the bank paid. Voiding that does not change the status. */
  paymentId: string | null;
}
