import type { Day } from '../calendar';
import { withLapsedDecisions } from '../finance/acceptances';
import { bookPayment } from '../finance/book-payment';
import { paymentVoided } from '../finance/payment-actions';
import type { ActionContext } from '../model/action-context';
import { actionResult, type Change } from '../model/action-result';
import { notVoided } from '../model/entry';
import type { TransferItem } from '../model/finance-records';
import type { Purchase } from '../model/purchase';
import type { TransferStatus } from '../model/vocabulary';
import { bankChange, timelineDetailsOf, totalSent } from './send-to-bank';

/** What has become of a transfer. */
export type TransferOutcome = { endToEndId: string } & (
  { status: 'paid'; paidOn: Day } | { status: 'cancelled' | 'failed' | 'returned'; comment?: string | null }
);

/** The bank has the last word, so it can pay a transfer that finance took for cancelled or failed. */
const FOLLOWS: Record<TransferOutcome['status'], readonly TransferStatus[]> = {
  paid: ['sent', 'cancelled', 'failed'],
  cancelled: ['sent'],
  failed: ['sent', 'paid'],
  returned: ['sent', 'paid', 'cancelled', 'failed'],
};

export const canBecome = (status: TransferStatus, next: TransferOutcome['status']) => FOLLOWS[next].includes(status);

function itemsWith({ transferItems }: Purchase, endToEndId: string, change: Partial<TransferItem>): TransferItem[] {
  return transferItems.map((item) => (item.endToEndId === endToEndId ? { ...item, ...change } : item));
}

/** The money has left, so the payment is recorded even if the rules would refuse it by now. */
function paid(
  context: ActionContext,
  items: TransferItem[],
  { endToEndId, amount }: TransferItem,
  paidOn: Day,
): Change {
  const { purchase } = context;
  const noLongerAtBank = { ...purchase, transferItems: itemsWith(purchase, endToEndId, { status: 'paid' }) };
  const { event, set } = bookPayment(
    { ...context, purchase: noLongerAtBank },
    {
      paidOn,
      amount: totalSent(items, amount),
      reference: endToEndId,
      invoiceIds: items.map(({ invoiceId }) => invoiceId),
      discounts: items.flatMap(({ invoiceId, discount }) =>
        discount.minor > 0 ? { invoiceId, amount: discount } : [],
      ),
    },
  );
  const transferItems = itemsWith(noLongerAtBank, endToEndId, { paymentId: event.itemId });
  return bankChange(context, actionResult({ ...event, endToEndId }, { ...set, transferItems }));
}

/**
 * The steps that a transfer's outcome takes on one of its purchases, in order. There are none if it is already recorded or cannot follow.
 * Money that came back, or never left after all, voids its payment, which opens the invoices again.
 */
export function settleTransfer(context: ActionContext, outcome: TransferOutcome): Change[] {
  const { purchase } = context;
  const { endToEndId, status } = outcome;
  const items = purchase.transferItems.filter((item) => item.endToEndId === endToEndId);
  const [first] = items;
  if (!first || !canBecome(first.status, status)) return [];
  if (outcome.status === 'paid') return [paid(context, items, first, outcome.paidOn)];

  const { comment } = outcome;
  const unpaid = bankChange(
    context,
    actionResult(
      { kind: `transfer_${outcome.status}`, ...timelineDetailsOf(purchase, items), endToEndId, comment },
      withLapsedDecisions(purchase, { transferItems: itemsWith(purchase, endToEndId, { status }) }),
    ),
  );
  const payment = notVoided(purchase.payments).find(({ id }) => id === first.paymentId);
  if (!payment) return [unpaid];
  const next = { ...context, purchase: unpaid.purchase, itemId: payment.id };
  return [unpaid, bankChange(next, paymentVoided(next, { comment }))];
}
