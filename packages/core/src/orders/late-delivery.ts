import { addDays, daysBetween, type Day } from '../calendar';
import type { Delivery } from '../model/delivery-records';
import { notVoided } from '../model/entry';
import type { MissedDate } from '../model/order';
import { appliedChange, selectedOffer, type Purchase } from '../model/purchase';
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
export function deliveredOnceOn(purchase: Purchase): Day | undefined {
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
