import { msg } from '@countersign/messages';
import { sealedCodings } from '../coding/invoice-coding';
import type { ActionContext, Guard } from '../model/action-context';
import type { CommentInput } from '../model/action-inputs';
import { actionResult, type ActionResult, type Effect } from '../model/action-result';
import { hasRoomFor, MOST_PER_REQUEST } from '../model/entry-limits';
import { checkVoidReason, entryDays } from '../model/entry-rules';
import { checkAmount, checkEntryDate, type EntryDays } from '../model/input-checks';
import { itemOf, replacing, type Purchase } from '../model/purchase';
import { money, negate, type Money } from '../money/money';
import { invalid, refuse, type CheckResult, type Refusal } from '../refusal';
import { withLapsedDecisions } from './acceptances';
import { checkLeavesWhatIsAtBank } from './at-bank';
import { aboutPayment, bookPayment } from './book-payment';
import { aboutDiscounts, aboutPassedOn, discountsPassedOn, impliedDiscount, spreadDiscount } from './discounts';
import { isDisputed } from './disputes';
import type { PaymentInput } from './input-schemas';
import { outstandingOn, unpaidInvoices, type UnpaidInvoice } from './open-invoices';
import { invoiceBalance } from './outstanding-balance';
import { checkCovered, checkTransferable, payableOf } from './payable';

const isDirectDebit = ({ invoice }: UnpaidInvoice) => invoice.directDebit;

/** A payment that names no invoice goes to those that may be transferred, then to direct debits, and last to any other. */
function inOrderOfPaying(unpaid: readonly UnpaidInvoice[]): UnpaidInvoice[] {
  const rank = ({ invoice, atBank }: UnpaidInvoice) => (atBank ? 3 : invoice.dispute ? 2 : Number(invoice.directDebit));
  return [...unpaid].sort((one, other) => rank(one) - rank(other));
}

export const notSettled: Guard = ({ purchase }) => {
  const { status, outstanding } = invoiceBalance(purchase);
  if (status !== 'paid' || outstanding.minor < 0) return undefined;
  return refuse('overpayment', { path: 'amount', message: msg('paying.nothingOutstanding') });
};

export const somethingIsPayable: Guard = ({ purchase, data }) => {
  const { outstanding } = invoiceBalance(purchase);
  if (outstanding.minor <= 0) return outstanding.minor === 0 ? refuse('no_invoice') : undefined;
  const unpaid = unpaidInvoices(purchase);
  if (unpaid.some(isDirectDebit)) return undefined;
  return (
    checkTransferable(purchase, data, inOrderOfPaying(unpaid).slice(0, 1)) ??
    checkCovered(purchase, payableOf(purchase, data), 1)
  );
};

/** A payment or a refund moves the balance towards 0 and never past it. */
function checkAgainstBalance(amount: Money, outstanding: Money): CheckResult {
  const path = 'amount';
  if (outstanding.minor < 0) {
    if (amount.minor < 0 && amount.minor >= outstanding.minor) return undefined;
    const message = msg('paying.onlyRefundDue', { amount: negate(outstanding) });
    return refuse('overpayment', { path, message });
  }
  if (amount.minor < 0) return refuse('no_refund_due', { path });
  if (amount.minor <= outstanding.minor) return undefined;
  return refuse('overpayment', { path, message: msg('paying.aboveBalance', { outstanding }) });
}

/** The invoices that a payment may go to, earliest due date first. If it names invoices, only those count. */
function invoicesMeant(purchase: Purchase, named: readonly string[]): UnpaidInvoice[] | Refusal {
  const all = unpaidInvoices(purchase);
  const unpaid = named.length === 0 ? inOrderOfPaying(all) : all.filter(({ invoice }) => named.includes(invoice.id));
  return unpaid.length < named.length ? invalid('invoiceIds', msg('paying.unknownInvoice')) : unpaid;
}

/** As many of the invoices as the amount reaches. */
function invoicesPaid(unpaid: readonly UnpaidInvoice[], amount: Money): UnpaidInvoice[] | Refusal {
  let minor = 0;
  for (const [index, { outstanding }] of unpaid.entries()) {
    minor += outstanding.minor;
    if (minor >= amount.minor) return unpaid.slice(0, index + 1);
  }
  return refuse('overpayment', {
    path: 'amount',
    message: msg('paying.aboveInvoices', { count: unpaid.length, outstanding: { ...amount, minor } }),
  });
}

/**
 * The checks that the form shares with the server. They leave out the balance, because on a retry the balance may
 * already include this payment.
 */
export function checkPayment(
  { amount, discount, paidOn, backdated }: PaymentInput,
  currency: string,
  days: EntryDays,
): CheckResult {
  if (Number(amount) < 0 && Number(discount) > 0) return invalid('discount', msg('paying.discountOnRefund'));
  return (
    checkAmount('amount', amount, currency) ??
    checkAmount('discount', discount ?? '0', currency) ??
    checkEntryDate('paidOn', paidOn, days, backdated)
  );
}

/**
 * A request that has the most payments allowed still accepts one for all that is due, or finance could never finish.
 */
function checkRoom(context: ActionContext, { minor }: Money, due: Money): CheckResult {
  const full = hasRoomFor('payments')(context);
  if (!full || minor === due.minor) return undefined;
  return {
    ...full,
    path: 'amount',
    message: msg('paying.lastOneOnly', { max: MOST_PER_REQUEST.payments, amount: minor < 0 ? negate(due) : due }),
  };
}

export const recordPayment: Effect<PaymentInput> = (context, input) => {
  const { purchase, data } = context;
  const { outstanding } = invoiceBalance(purchase);
  const amount = money(input.amount, outstanding.currency);
  const stated = input.discount ? money(input.discount, amount.currency) : undefined;
  const settledWith = (discount?: Money) => ({ ...amount, minor: amount.minor + (discount?.minor ?? 0) });
  const malformed =
    checkPayment(input, amount.currency, entryDays(context)) ?? checkAgainstBalance(settledWith(stated), outstanding);
  if (malformed) return malformed;
  if (amount.minor < 0)
    return checkRoom(context, amount, outstanding) ?? bookPayment(context, { ...input, amount, invoiceIds: [] });

  const meant = invoicesMeant(purchase, input.invoiceIds ?? []);
  if ('code' in meant) return meant;
  const discount = stated ?? impliedDiscount(purchase, meant, amount, input.paidOn);
  const total = settledWith(discount);
  const paid = invoicesPaid(meant, total);
  if ('code' in paid) return paid;
  const discounts = spreadDiscount(purchase, paid, { amount, discount, paidOn: input.paidOn });
  if ('code' in discounts) return discounts;
  const made = { ...input, amount, discounts, invoiceIds: paid.map(({ invoice }) => invoice.id) };

  // The supplier has taken the money whatever the rules say. To pass a dispute, the payment must name the invoice.
  if (paid.every(isDirectDebit) && (input.invoiceIds?.length || !isDisputed(purchase, data, made.invoiceIds))) {
    const due = { ...amount, minor: outstandingOn(paid) };
    return checkRoom(context, total, due) ?? bookPayment(context, made);
  }
  const payable = payableOf(purchase, data);
  return (
    checkTransferable(purchase, data, paid) ??
    checkCovered(purchase, payable, total.minor) ??
    checkRoom(context, total, payable.amount) ??
    bookPayment(context, made)
  );
};

/** The discounts that the payment took are voided with it, and another payment of their invoices may then take them. */
export function paymentVoided(context: ActionContext, { comment }: CommentInput): ActionResult {
  const { purchase, data, itemId } = context;
  const payment = { ...itemOf(purchase.payments, itemId), voidedAt: data.now };
  const taken = purchase.invoices.filter(({ paymentId }) => paymentId === payment.id);
  const payments = replacing(purchase.payments, payment);
  const invoices = purchase.invoices.map((each) => (taken.includes(each) ? { ...each, voidedAt: data.now } : each));
  const passedOn = discountsPassedOn({ ...context, purchase: { ...purchase, payments, invoices } }, taken);
  const set = {
    payments,
    invoices: [...invoices, ...passedOn],
    ...(payment.lastInvoice && { invoicingClosedOn: null }),
  };
  const about = {
    ...aboutPayment(payment),
    ...aboutDiscounts(taken),
    ...aboutPassedOn(passedOn),
    ...sealedCodings([...taken, ...passedOn]),
  };
  return actionResult({ kind: 'payment_voided', ...about, comment }, withLapsedDecisions(purchase, set));
}

export const voidPayment: Effect<CommentInput> = (context, input) =>
  checkVoidReason(input.comment) ?? paymentVoided(context, input);

/** Voiding a refund lowers the balance. */
export const paymentNeedNotWaitForBank: Guard = ({ purchase, itemId }) =>
  checkLeavesWhatIsAtBank(purchase, -itemOf(purchase.payments, itemId).amount.minor);

export const leavesNoRefundBehind: Guard = ({ purchase, itemId }) => {
  if (invoiceBalance(purchase).paid.minor >= itemOf(purchase.payments, itemId).amount.minor) return undefined;
  return refuse('refund_exceeds_payments');
};
