import type { Day } from '../../calendar';
import { formatAmount } from '../../money/format';
import { money, negate, toAmount, type Money } from '../../money/money';
import { refuse, type Verdict } from '../../refusal';
import type { CommentInput, PaymentInput } from '../../schemas/request-inputs';
import { isHeld, ledgerOf } from '../ledger';
import { itemOf, replacing, type Payment } from '../purchase';
import { step, type Effect, type Guard } from '../situation';
import { checkAmount, checkNotFuture } from './checks';
import { checkVoidReason, newEntry } from './entries';
import { withEntry } from './settling';

export const notSettled: Guard = ({ purchase }) => {
  const { status, outstanding } = ledgerOf(purchase);
  if (status !== 'paid' || outstanding.minor < 0) return undefined;
  return refuse('overpayment', { path: 'amount', message: 'Nothing is outstanding' });
};

/** A refund is money coming back, so nothing holds it. */
export const payable: Guard = ({ purchase, facts }) => {
  const { status, outstanding } = ledgerOf(purchase);
  if (outstanding.minor < 0) return undefined;
  if (status === 'awaiting_invoice') return refuse('no_invoice');
  return isHeld(purchase, facts.invoiceTolerancePercent) ? refuse('payment_held') : undefined;
};

/** A payment or a refund moves the balance towards 0 and never past it. */
function checkAgainstBalance(amount: Money, outstanding: Money): Verdict {
  const path = 'amount';
  if (outstanding.minor < 0) {
    if (amount.minor < 0 && amount.minor >= outstanding.minor) return undefined;
    const message = `A refund of ${formatAmount(toAmount(negate(outstanding)))} is due, and nothing more`;
    return refuse('overpayment', { path, message });
  }
  if (amount.minor < 0) return refuse('no_refund_due', { path });
  if (amount.minor <= outstanding.minor) return undefined;
  return refuse('overpayment', { path, message: `Only ${formatAmount(toAmount(outstanding))} is outstanding` });
}

/** The form asks this too. It leaves the balance to the server, since a retried payment may already be part of it. */
export function checkPayment({ amount, paidOn }: PaymentInput, currency: string, today: Day): Verdict {
  return checkAmount('amount', amount, currency) ?? checkNotFuture('paidOn', paidOn, today);
}

const aboutPayment = ({ id, reference, amount }: Payment) => ({
  itemId: id,
  subject: reference || undefined,
  amount: toAmount(amount),
});

export const recordPayment: Effect<PaymentInput> = (situation, input) => {
  const { purchase, facts } = situation;
  const { outstanding } = ledgerOf(purchase);
  const refusal = checkPayment(input, outstanding.currency, facts.today);
  if (refusal) return refusal;

  const { paidOn, amount, reference } = input;
  const payment: Payment = { ...newEntry(situation), paidOn, amount: money(amount, outstanding.currency), reference };
  const kind = payment.amount.minor < 0 ? 'refund_recorded' : 'payment_recorded';
  return (
    checkAgainstBalance(payment.amount, outstanding) ??
    step({ kind, ...aboutPayment(payment) }, withEntry(purchase, { payments: [...purchase.payments, payment] }))
  );
};

export const voidPayment: Effect<CommentInput> = ({ purchase, facts, itemId }, { comment }) => {
  const payment = { ...itemOf(purchase.payments, itemId), voidedAt: facts.now };
  return (
    checkVoidReason(comment) ??
    step(
      { kind: 'payment_voided', ...aboutPayment(payment), comment },
      { payments: replacing(purchase.payments, payment) },
    )
  );
};

export const leavesNoRefundBehind: Guard = ({ purchase, itemId }) => {
  if (ledgerOf(purchase).paid.minor >= itemOf(purchase.payments, itemId).amount.minor) return undefined;
  return refuse('refund_exceeds_payments');
};
