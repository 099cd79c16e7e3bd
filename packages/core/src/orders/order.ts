import { addDays, daysBetween, type Day } from '../calendar';
import type { RuleData } from '../model/action-context';
import type { MissedDate, Order } from '../model/order';
import { appliedChange, itemOf, notVoided, selectedOffer, type Delivery, type Purchase } from '../model/purchase';
import type { OrderState } from '../model/vocabulary';
import { goodsMayCome } from './goods-received';
import { afterReceiving, isDeliveryOpen, outstandingQty } from './line-progress';
import { orderContent } from './order-content';

/** The order's date once a buyer has confirmed one, and until then the offer's lead time from final approval. */
export function deliveryDueOn(purchase: Purchase): Day | null {
  const { order, approvedOn } = purchase;
  return order?.deliverBy ?? (approvedOn && addDays(approvedOn, selectedOffer(purchase).leadTimeDays));
}

const originalDeliveries = ({ deliveries }: Purchase): Delivery[] =>
  notVoided(deliveries)
    .filter(({ isReplacement }) => !isReplacement)
    .sort((a, b) => a.deliveredOn.localeCompare(b.deliveredOn));

/**
 * The first day by which all ordered goods had arrived. No delivery may be marked complete, because goods went back to
 * be replaced or the order was reduced to what had come. Neither should make the order late.
 */
function deliveredOnceOn(purchase: Purchase): Day | undefined {
  const hasReplacements = notVoided(purchase.returns).some(({ replacement }) => replacement);
  if (!hasReplacements && !appliedChange(purchase)) return undefined;
  let lines = orderContent(purchase).lines.map(({ lineId, quantity }) => ({ id: lineId, quantity, receivedQty: '0' }));
  return originalDeliveries(purchase).find((delivery) => {
    lines = afterReceiving(lines, delivery.lines);
    return lines.every((line) => outstandingQty(line) === '0');
  })?.deliveredOn;
}

/**
 * The day on which the delivery was completed or the order ended. After a correction, several entries may say
 * "complete", or none.
 */
export function deliveredOn(purchase: Purchase): Day | null {
  const deliveredOnce = deliveredOnceOn(purchase);
  if (deliveredOnce) return deliveredOnce;
  if (isDeliveryOpen(purchase) && goodsMayCome(purchase)) return null;
  const deliveries = originalDeliveries(purchase);
  const completed = deliveries.findLast(({ status }) => status === 'complete');
  return completed?.deliveredOn ?? purchase.orderEndedOn ?? deliveries.at(-1)?.deliveredOn ?? null;
}

interface DeliveryDates {
  dueOn: Day | null;
  deliveredOn: Day | null;
  missedDates: readonly MissedDate[];
}

/** The days on which the delivery was overdue, by whichever date it had then. Until it is complete, they grow. */
export function daysLate({ dueOn, deliveredOn, missedDates }: DeliveryDates, today: Day): number {
  if (dueOn === null) return 0;
  const lastDay = deliveredOn ?? today;
  const overdue = (due: Day, until: Day) => Math.max(0, daysBetween(due, until < lastDay ? until : lastDay));
  return missedDates.reduce((days, missed) => days + overdue(missed.dueOn, missed.movedOn), overdue(dueOn, lastDay));
}

/** Adds the old delivery date to the missed ones, but only if it had already passed when it was moved. */
export function missedDatesAfterMoving(purchase: Purchase, newDate: Day, today: Day): readonly MissedDate[] {
  const dueOn = deliveryDueOn(purchase);
  const isMissed = dueOn !== null && dueOn < today && dueOn !== newDate;
  return isMissed ? [...purchase.missedDates, { dueOn, movedOn: today }] : purchase.missedDates;
}

export const NOT_CONFIRMED = { confirmationAskedOn: null, confirmedDeliveryOn: null, supplierProblem: null };

/** An approved purchase's order as it was confirmed, or else as the company, the supplier and the offer suggest it. */
export function orderOf(purchase: Purchase, data: RuleData): Order {
  const { leadTimeDays, reference, supplierId } = selectedOffer(purchase);
  const leadTimeFrom = (!isNotOrderedYet(purchase) && purchase.approvedOn) || data.today;
  return (
    purchase.order ?? {
      deliverTo: data.address,
      deliverBy: addDays(leadTimeFrom, leadTimeDays),
      paymentTerms: itemOf(data.suppliers, supplierId).paymentTerms ?? data.paymentTerms,
      quoteReference: reference ?? '',
      placedOn: null,
      revision: 0,
      sentRevision: 0,
      mailedTo: null,
      ...NOT_CONFIRMED,
    }
  );
}

export function isNotOrderedYet({ stage, order, deliveries }: Purchase): boolean {
  return stage === 'delivery' && !order?.placedOn && notVoided(deliveries).length === 0;
}

/** An order that was placed is never rewritten, so a change to it makes the next revision. */
export const revised = (order: Order): Order =>
  order.revision > 0 ? { ...order, revision: order.revision + 1 } : order;

/** Whether the supplier was sent the order, but not its newest revision. */
export const hasUnsentRevision = ({ revision, sentRevision }: Pick<Order, 'revision' | 'sentRevision'>) =>
  sentRevision > 0 && revision > sentRevision;

/** What lists need in order to tell an order's state on any day. */
export interface OrderProgress {
  orderProgress: Exclude<OrderState, 'late'> | null;
  /** Null where no date was agreed, as for replacements. */
  goodsDueOn: Day | null;
}

export function orderProgress(purchase: Purchase): OrderProgress {
  if (!goodsMayCome(purchase)) return { orderProgress: purchase.orderEndedOn ? 'ended' : null, goodsDueOn: null };
  return {
    orderProgress: isNotOrderedYet(purchase) ? 'not_ordered' : 'on_its_way',
    goodsDueOn: isDeliveryOpen(purchase) && !deliveredOnceOn(purchase) ? deliveryDueOn(purchase) : null,
  };
}

export function orderStateOn(today: Day, { orderProgress, goodsDueOn }: OrderProgress): OrderState | null {
  return orderProgress === 'on_its_way' && goodsDueOn !== null && goodsDueOn < today ? 'late' : orderProgress;
}
