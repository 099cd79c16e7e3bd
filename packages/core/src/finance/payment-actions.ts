import { msg } from '@countersign/messages';
import type { ActionContext, Guard } from '../model/action-context';
import type { CommentInput } from '../model/action-inputs';
import { actionResult, type Effect } from '../model/action-result';
import { checkVoidReason, entryDays, newEntry } from '../model/entries';
import { hasRoomFor, MOST_PER_REQUEST } from '../model/entry-limits';
import { checkAmount, checkEntryDate, type EntryDays } from '../model/input-checks';
import { itemOf, replacing, type Payment, type Purchase } from '../model/purchase';
import { money, negate, toAmount, type Money } from '../money/money';
import { goodsReceived } from '../orders/goods-received';
import { invalid, refuse, type CheckResult, type Refusal } from '../refusal';
import { withLapsedDecisions } from './acceptances';
import { withSettlement } from './close-finance';
import type { PaymentInput } from './input-schemas';
import { unpaidInvoices } from './open-invoices';
import { invoiceBalance } from './outstanding-balance';
import { payableOf } from './payable';

export const notSettled: Guard = ({ purchase }) => {
  const { status, outstanding } = invoiceBalance(purchase);
  if (status !== 'paid' || outstanding.minor < 0) return undefined;
  return refuse('overpayment', { path: 'amount', message: msg('paying.nothingOutstanding') });
};

/** Refuses a payment of money that is held back. A refund is negative, so it always passes. */
function checkNotHeld(purchase: Purchase, minor: number): CheckResult {
  const { amount, excesses } = payableOf(purchase);
  const hold = excesses.find(({ kind }) => kind !== 'loss');
  if (!hold || minor <= amount.minor) return undefined;

  const code = goodsReceived(purchase).moreMayCome ? 'not_received' : 'payment_held';
  if (hold.kind === 'overrun') return { ...refuse('payment_held'), code };
  return amount.minor > 0
    ? refuse(code, { path: 'amount', message: msg('paying.partHeld', { amount }) })
    : refuse(code, { message: msg('paying.allHeld') });
}

export const somethingIsPayable: Guard = ({ purchase }) => {
  const { status, outstanding } = invoiceBalance(purchase);
  return status === 'awaiting_invoice' && outstanding.minor === 0 ? refuse('no_invoice') : checkNotHeld(purchase, 1);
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

/** The ids of the invoices that a payment goes to, earliest due date first. If it names invoices, only those count. */
function invoicesPaid(purchase: Purchase, amount: Money, named: readonly string[]): string[] | Refusal {
  if (amount.minor < 0) return [];
  const unpaid = unpaidInvoices(purchase).filter(({ invoice }) => named.length === 0 || named.includes(invoice.id));
  if (unpaid.length < named.length) return invalid('invoiceIds', msg('paying.unknownInvoice'));

  const ids = [];
  let minor = 0;
  for (const { invoice, outstanding } of unpaid) {
    ids.push(invoice.id);
    minor += outstanding.minor;
    if (minor >= amount.minor) return ids;
  }
  return refuse('overpayment', {
    path: 'amount',
    message: msg('paying.aboveInvoices', { count: ids.length, outstanding: { ...amount, minor } }),
  });
}

/**
 * The checks that the form shares with the server. They leave out the balance, because on a retry the balance may
 * already include this payment.
 */
export function checkPayment(
  { amount, paidOn, backdated }: PaymentInput,
  currency: string,
  days: EntryDays,
): CheckResult {
  return checkAmount('amount', amount, currency) ?? checkEntryDate('paidOn', paidOn, days, backdated);
}

/**
 * A request that has the most payments allowed still accepts one for all that is due, or finance could never finish.
 */
function checkRoom(context: ActionContext, { minor }: Money): CheckResult {
  const { purchase } = context;
  const full = hasRoomFor('payments')(context);
  if (!full) return undefined;
  const due = minor < 0 ? invoiceBalance(purchase).outstanding : payableOf(purchase).amount;
  if (minor === due.minor) return undefined;
  return {
    ...full,
    path: 'amount',
    message: msg('paying.lastOneOnly', { max: MOST_PER_REQUEST.payments, amount: minor < 0 ? negate(due) : due }),
  };
}

const aboutPayment = ({ id, reference, amount }: Payment) => ({
  itemId: id,
  subject: reference || undefined,
  amount: toAmount(amount),
});

export const recordPayment: Effect<PaymentInput> = (context, input) => {
  const { purchase, data } = context;
  const { outstanding } = invoiceBalance(purchase);
  const amount = money(input.amount, outstanding.currency);
  const refusal =
    checkPayment(input, outstanding.currency, entryDays(context)) ??
    checkAgainstBalance(amount, outstanding) ??
    checkNotHeld(purchase, amount.minor) ??
    checkRoom(context, amount);
  const invoiceIds = refusal ?? invoicesPaid(purchase, amount, input.invoiceIds ?? []);
  if ('code' in invoiceIds) return invoiceIds;

  const { paidOn, reference } = input;
  const lastInvoice = input.lastInvoice === true && !purchase.invoicingClosedOn;
  const payment: Payment = { ...newEntry(context), paidOn, amount, reference, invoiceIds, lastInvoice };
  const kind = amount.minor < 0 ? 'refund_recorded' : 'payment_recorded';
  return actionResult(
    { kind, ...aboutPayment(payment), invoiceIds, ...(lastInvoice && { lastInvoice }) },
    withSettlement(purchase, {
      payments: [...purchase.payments, payment],
      ...(input.lastInvoice && { invoicingClosedOn: purchase.invoicingClosedOn ?? data.today }),
    }),
  );
};

export const voidPayment: Effect<CommentInput> = ({ purchase, data, itemId }, { comment }) => {
  const payment = { ...itemOf(purchase.payments, itemId), voidedAt: data.now };
  const set = {
    payments: replacing(purchase.payments, payment),
    ...(payment.lastInvoice && { invoicingClosedOn: null }),
  };
  return (
    checkVoidReason(comment) ??
    actionResult({ kind: 'payment_voided', ...aboutPayment(payment), comment }, withLapsedDecisions(purchase, set))
  );
};

export const leavesNoRefundBehind: Guard = ({ purchase, itemId }) => {
  if (invoiceBalance(purchase).paid.minor >= itemOf(purchase.payments, itemId).amount.minor) return undefined;
  return refuse('refund_exceeds_payments');
};
