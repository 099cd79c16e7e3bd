import { withLapses } from '../../finance/acceptances';
import { ledgerOf } from '../../finance/ledger';
import { unpaidInvoices } from '../../finance/open-invoices';
import { payableOf } from '../../finance/payable';
import { formatMoney } from '../../money/format';
import { money, negate, toAmount, type Money } from '../../money/money';
import { invalid, refuse, type Refusal, type Verdict } from '../../refusal';
import type { CommentInput, PaymentInput } from '../../schemas/request-inputs';
import { itemOf, replacing, type Payment, type Purchase } from '../purchase';
import { goodsReceived } from '../receipts';
import { step, type Effect, type Guard, type Situation } from '../situation';
import { checkAmount, checkEntryDate, type EntryDays } from './checks';
import { checkVoidReason, entryDays, hasRoomFor, newEntry } from './entries';
import { withSettlement } from './settling';

export const notSettled: Guard = ({ purchase }) => {
  const { status, outstanding } = ledgerOf(purchase);
  if (status !== 'paid' || outstanding.minor < 0) return undefined;
  return refuse('overpayment', { path: 'amount', message: 'Nothing is outstanding' });
};

/** A refund is money coming back, so nothing holds it. */
function checkNotHeld(purchase: Purchase, minor: number): Verdict {
  const { amount, excesses } = payableOf(purchase);
  const hold = excesses.find(({ kind }) => kind !== 'loss');
  if (!hold || minor <= amount.minor) return undefined;

  const code = goodsReceived(purchase).moreMayCome ? 'not_received' : 'payment_held';
  if (hold.kind === 'overrun') return { ...refuse('payment_held'), code };
  const until = 'until more goods arrive, or a final approver releases the payment early';
  return amount.minor > 0
    ? refuse(code, { path: 'amount', message: `Only ${formatMoney(amount)} can be paid ${until}` })
    : refuse(code, { message: `Nothing can be paid ${until}` });
}

export const somethingIsPayable: Guard = ({ purchase }) => {
  const { status, outstanding } = ledgerOf(purchase);
  return status === 'awaiting_invoice' && outstanding.minor === 0 ? refuse('no_invoice') : checkNotHeld(purchase, 1);
};

/** A payment or a refund moves the balance towards 0 and never past it. */
function checkAgainstBalance(amount: Money, outstanding: Money): Verdict {
  const path = 'amount';
  if (outstanding.minor < 0) {
    if (amount.minor < 0 && amount.minor >= outstanding.minor) return undefined;
    const message = `A refund of ${formatMoney(negate(outstanding))} is due, and nothing more`;
    return refuse('overpayment', { path, message });
  }
  if (amount.minor < 0) return refuse('no_refund_due', { path });
  if (amount.minor <= outstanding.minor) return undefined;
  return refuse('overpayment', { path, message: `Only ${formatMoney(outstanding)} is outstanding` });
}

/** The invoices that a payment reaches, of those that it names or else of all, in the order of their due dates. */
function invoicesPaid(purchase: Purchase, amount: Money, named: readonly string[]): string[] | Refusal {
  if (amount.minor < 0) return [];
  const unpaid = unpaidInvoices(purchase).filter(({ invoice }) => named.length === 0 || named.includes(invoice.id));
  if (unpaid.length < named.length)
    return invalid('invoiceIds', 'Name each of the request’s open invoices at most once');

  const ids = [];
  let minor = 0;
  for (const { invoice, outstanding } of unpaid) {
    ids.push(invoice.id);
    minor += outstanding.minor;
    if (minor >= amount.minor) return ids;
  }
  const which = ids.length === 1 ? 'this invoice' : 'these invoices';
  return refuse('overpayment', {
    path: 'amount',
    message: `Only ${formatMoney({ ...amount, minor })} is outstanding on ${which}`,
  });
}

/** The form asks this too. It leaves the balance to the server, since a retried payment may already be part of it. */
export function checkPayment({ amount, paidOn, backdated }: PaymentInput, currency: string, days: EntryDays): Verdict {
  return checkAmount('amount', amount, currency) ?? checkEntryDate('paidOn', paidOn, days, backdated);
}

/** There is always room for the payment or refund that leaves nothing to do, since nothing else ends finance's wait. */
function checkRoom(situation: Situation, { minor }: Money): Verdict {
  const { purchase } = situation;
  const full = hasRoomFor('payments')(situation);
  if (!full) return undefined;
  const due = minor < 0 ? ledgerOf(purchase).outstanding : payableOf(purchase).amount;
  if (minor === due.minor) return undefined;
  return {
    ...full,
    path: 'amount',
    message: `${full.message}, which is ${formatMoney(minor < 0 ? negate(due) : due)}`,
  };
}

const aboutPayment = ({ id, reference, amount }: Payment) => ({
  itemId: id,
  subject: reference || undefined,
  amount: toAmount(amount),
});

export const recordPayment: Effect<PaymentInput> = (situation, input) => {
  const { purchase, facts } = situation;
  const { outstanding } = ledgerOf(purchase);
  const amount = money(input.amount, outstanding.currency);
  const refusal =
    checkPayment(input, outstanding.currency, entryDays(situation)) ??
    checkAgainstBalance(amount, outstanding) ??
    checkNotHeld(purchase, amount.minor) ??
    checkRoom(situation, amount);
  const invoiceIds = refusal ?? invoicesPaid(purchase, amount, input.invoiceIds ?? []);
  if ('code' in invoiceIds) return invoiceIds;

  const { paidOn, reference } = input;
  const lastInvoice = input.lastInvoice === true && !purchase.invoicingClosedOn;
  const payment: Payment = { ...newEntry(situation), paidOn, amount, reference, invoiceIds, lastInvoice };
  const kind = amount.minor < 0 ? 'refund_recorded' : 'payment_recorded';
  return step(
    { kind, ...aboutPayment(payment), invoiceIds, ...(lastInvoice && { lastInvoice }) },
    withSettlement(purchase, {
      payments: [...purchase.payments, payment],
      ...(input.lastInvoice && { invoicingClosedOn: purchase.invoicingClosedOn ?? facts.today }),
    }),
  );
};

export const voidPayment: Effect<CommentInput> = ({ purchase, facts, itemId }, { comment }) => {
  const payment = { ...itemOf(purchase.payments, itemId), voidedAt: facts.now };
  const set = {
    payments: replacing(purchase.payments, payment),
    ...(payment.lastInvoice && { invoicingClosedOn: null }),
  };
  return (
    checkVoidReason(comment) ??
    step({ kind: 'payment_voided', ...aboutPayment(payment), comment }, withLapses(purchase, set))
  );
};

export const leavesNoRefundBehind: Guard = ({ purchase, itemId }) => {
  if (ledgerOf(purchase).paid.minor >= itemOf(purchase.payments, itemId).amount.minor) return undefined;
  return refuse('refund_exceeds_payments');
};
