import type { Translate } from '@countersign/messages';
import { invoiceBalance } from '../finance/outstanding-balance';
import type { RuleData } from '../model/action-context';
import { findSelectedOffer, isPastFinance, type Purchase } from '../model/purchase';
import { totalOf } from '../model/purchase-total';
import type { TimelineEntry } from '../model/timeline';
import type { TimelineKind } from '../model/vocabulary';
import { toAmount, toDecimal } from '../money/money';
import { lineProgress } from '../orders/line-progress';
import { categoryOf } from '../requests/category';
import { lineTotal } from '../requests/estimate';
import { deliveryViews } from '../workflow/detail/delivery-view';
import { financeView } from '../workflow/detail/finance-view';
import { orderView } from '../workflow/detail/order-view';
import { requestRow } from '../workflow/detail/request-detail';
import { WebhookData, type WebhookType } from './webhook-schemas';

const WEBHOOK_TYPE_BY_EVENT: Partial<Record<TimelineKind, WebhookType>> = {
  submitted: 'request.submitted',
  resubmitted: 'request.submitted',
  approved: 'request.approved',
  rejected: 'request.rejected',
  cancelled: 'request.cancelled',
  split: 'request.split',
  split_off: 'request.split_off',
  reordered: 'request.reordered',
  order_changed: 'request.order_changed',
  change_approved: 'request.order_changed',
  order_ended: 'request.order_ended',
  delivered: 'request.delivered',
  goods_returned: 'request.goods_returned',
  invoice_held: 'request.invoice_held',
  invoice_released: 'request.invoice_released',
  evaluated: 'request.closed',
};

const MAY_SETTLE: readonly TimelineKind[] = [
  'payment_recorded',
  'refund_recorded',
  'invoice_recorded',
  'credit_note_recorded',
];

/** Until the finance step has ended, a balance of 0 may be only a deposit. */
function isPaidUp(purchase: Purchase): boolean {
  const { paid, outstanding } = invoiceBalance(purchase);
  return isPastFinance(purchase) && outstanding.minor === 0 && paid.minor > 0;
}

/** What other systems are told of a change, if anything. */
export function webhookTypeOf(purchase: Purchase, { kind, stage }: TimelineEntry): WebhookType | undefined {
  // A correction or a replacement can complete an ended order's delivery, but not all of its goods have come.
  if (kind === 'delivered' && purchase.orderEndedOn) return undefined;
  const maySettle = stage === 'finance' || MAY_SETTLE.includes(kind);
  return maySettle && isPaidUp(purchase) ? 'request.paid' : WEBHOOK_TYPE_BY_EVENT[kind];
}

export function webhookData(
  { purchase, data, event }: { purchase: Purchase; data: RuleData; event: TimelineEntry },
  lookedUp: Pick<WebhookData, 'url' | 'supplier'>,
  t: Translate,
): WebhookData {
  const offer = findSelectedOffer(purchase);
  const context = { purchase, data, actor: data.requester, t };
  // Parsing drops the buttons, and whatever else the schema does not declare.
  return WebhookData.parse({
    ...requestRow(purchase, data.requester, totalOf(purchase)),
    ...lookedUp,
    actor: { ...event.actor, onBehalfOf: event.onBehalfOf },
    department: purchase.department,
    categoryId: purchase.categoryId,
    category: categoryOf(purchase.categoryId, data),
    approvedOn: purchase.approvedOn,
    lines: lineProgress(purchase).map((line) => ({
      ...line,
      total: toDecimal(lineTotal(line, purchase.estimatedTotal.currency)),
    })),
    offer: offer
      ? {
          ...offer,
          amount: toDecimal(offer.amount),
          currency: offer.amount.currency,
          recoverableTax: offer.recoverableTax && toDecimal(offer.recoverableTax),
        }
      : null,
    order: orderView(context),
    linked: purchase.linked.map((other) => ({ ...other, total: toAmount(other.total) })),
    ...deliveryViews(context),
    finance: purchase.financeId ? financeView(context, purchase.financeId) : null,
  } satisfies WebhookData);
}
