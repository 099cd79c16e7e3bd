import { toDecimal } from '../money/money';
import type { TimelineEntry } from '../schemas/timeline';
import { WebhookData, type WebhookType } from '../schemas/webhooks';
import { requestRow } from './detail';
import { lineTotal } from './estimate';
import { ledgerOf } from '../finance/ledger';
import { findSelectedOffer, isPastFinance, totalOf, type Purchase } from './purchase';
import { lineProgress } from './receipts';
import type { Facts } from './situation';
import { financeView } from './views/finance';
import type { TimelineKind } from './vocabulary';

const MILESTONES: Partial<Record<TimelineKind, WebhookType>> = {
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
  const { paid, outstanding } = ledgerOf(purchase);
  return isPastFinance(purchase) && outstanding.minor === 0 && paid.minor > 0;
}

/** What other systems are told of a change, if anything. */
export function milestoneOf(purchase: Purchase, { kind, stage }: TimelineEntry): WebhookType | undefined {
  const maySettle = stage === 'finance' || MAY_SETTLE.includes(kind);
  return maySettle && isPaidUp(purchase) ? 'request.paid' : MILESTONES[kind];
}

export function milestoneData(
  { purchase, facts, event }: { purchase: Purchase; facts: Facts; event: TimelineEntry },
  lookedUp: Pick<WebhookData, 'url' | 'supplier'>,
): WebhookData {
  const offer = findSelectedOffer(purchase);
  // Parsing drops the buttons, and whatever else the schema does not declare.
  return WebhookData.parse({
    ...requestRow(purchase, facts.requester, totalOf(purchase)),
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
    finance: purchase.financeId ? financeView({ purchase, facts, actor: facts.requester }, purchase.financeId) : null,
  } satisfies WebhookData);
}
