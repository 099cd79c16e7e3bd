import type { Translate } from '@countersign/messages';
import { invoiceBalance } from '../finance/invoice-balance';
import type { RuleData } from '../model/action-context';
import { findSelectedOffer, isPastFinance, totalOf, type Purchase } from '../model/purchase';
import type { TimelineEntry } from '../model/timeline';
import type { TimelineKind } from '../model/vocabulary';
import { toDecimal } from '../money/money';
import { lineProgress } from '../orders/line-progress';
import { lineTotal } from '../requests/estimate';
import { financeView } from '../workflow/detail/finance-view';
import { requestRow } from '../workflow/detail/request-detail';
import { WebhookData, type WebhookType } from './webhook-schemas';

const WEBHOOK_TYPE_BY_EVENT: Partial<Record<TimelineKind, WebhookType>> = {
  submitted: 'request.submitted',
  resubmitted: 'request.submitted',
  approved: 'request.approved',
  rejected: 'request.rejected',
  cancelled: 'request.cancelled',
  delivered: 'request.delivered',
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
  const maySettle = stage === 'finance' || MAY_SETTLE.includes(kind);
  return maySettle && isPaidUp(purchase) ? 'request.paid' : WEBHOOK_TYPE_BY_EVENT[kind];
}

export function webhookData(
  { purchase, data, event }: { purchase: Purchase; data: RuleData; event: TimelineEntry },
  lookedUp: Pick<WebhookData, 'url' | 'supplier'>,
  t: Translate,
): WebhookData {
  const offer = findSelectedOffer(purchase);
  // Parsing drops the buttons, and whatever else the schema does not declare.
  return WebhookData.parse({
    ...requestRow(purchase, data.requester, totalOf(purchase)),
    ...lookedUp,
    actor: { ...event.actor, onBehalfOf: event.onBehalfOf },
    department: purchase.department,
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
    deliveries: purchase.deliveries.map((delivery) => ({
      ...delivery,
      lines: [...delivery.lines],
      voided: delivery.voidedAt !== null,
    })),
    finance: purchase.financeId ? financeView({ purchase, data, actor: data.requester, t }, purchase.financeId) : null,
  } satisfies WebhookData);
}
