import type { ActionContext } from '../model/action-context';
import { actionResult, type ActionResult } from '../model/action-result';
import { newEntry } from '../model/entry-rules';
import type { Payment } from '../model/finance-records';
import type { HoldCause } from '../model/vocabulary';
import { toAmount } from '../money/money';
import { withSettlement } from './close-finance';
import { aboutDiscounts, discountCredits, type InvoiceDiscount } from './discounts';
import { isDisputed } from './disputes';
import { holdingExcess, payableOf } from './payable';

export interface PaymentMade extends Pick<Payment, 'paidOn' | 'amount' | 'reference' | 'invoiceIds'> {
  discounts?: readonly InvoiceDiscount[];
  lastInvoice?: boolean;
}

export const aboutPayment = ({ id, reference, amount }: Payment) => ({
  itemId: id,
  subject: reference || undefined,
  amount: toAmount(amount),
});

/** Whether a payment goes beyond what is covered, and which holds it passes. */
function overstepOf({ purchase, data }: ActionContext, { amount, invoiceIds, discounts = [] }: PaymentMade) {
  // An invoice that is paid counts against the order, even if it is on hold.
  const invoices = purchase.invoices.map((each) => (invoiceIds.includes(each.id) ? { ...each, dispute: null } : each));
  const { covered, excesses } = payableOf({ ...purchase, invoices }, data);
  const settled = discounts.reduce((total, discount) => total + discount.amount.minor, amount.minor);
  const beyondApproval = settled > covered.minor;
  const excess = beyondApproval && holdingExcess(excesses);

  const despite: HoldCause[] = [];
  if (excess) despite.push(excess.kind === 'overrun' ? 'overrun' : 'goods');
  if (isDisputed(purchase, data, invoiceIds)) despite.push('dispute');
  return { beyondApproval, despite };
}

/**
 * Records a payment or a refund, and refuses nothing. So call it unchecked only for money that has left in any case: by
 * card, by direct debit or through the bank. The timeline then names each hold that the payment passed, and what it pays
 * too much becomes a loss or a refund due, which finance chases.
 */
export function bookPayment(context: ActionContext, made: PaymentMade): ActionResult {
  const { purchase, data } = context;
  const { paidOn, amount, reference, invoiceIds, discounts = [] } = made;
  const { beyondApproval, despite } = overstepOf(context, made);
  const lastInvoice = made.lastInvoice === true && !purchase.invoicingClosedOn;
  const payment: Payment = { ...newEntry(context), paidOn, amount, reference, invoiceIds, lastInvoice, beyondApproval };
  const credits = discountCredits(context, payment, discounts);
  return actionResult(
    {
      kind: amount.minor < 0 ? 'refund_recorded' : 'payment_recorded',
      ...aboutPayment(payment),
      invoiceIds: [...invoiceIds],
      ...aboutDiscounts(credits),
      ...(lastInvoice && { lastInvoice }),
      ...(beyondApproval && { beyondApproval }),
      ...(despite.length > 0 && { despite }),
    },
    withSettlement(purchase, {
      payments: [...purchase.payments, payment],
      ...(credits.length > 0 && { invoices: [...purchase.invoices, ...credits] }),
      ...(made.lastInvoice && { invoicingClosedOn: purchase.invoicingClosedOn ?? data.today }),
    }),
  );
}
