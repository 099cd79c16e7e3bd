import { msg } from '@countersign/messages';
import { addDays, daysBetween, type Day } from '../calendar';
import type { CompanyData } from '../model/action-context';
import {
  itemOf,
  notVoided,
  selectedOffer,
  type Line,
  type MissedDate,
  type Order,
  type Purchase,
} from '../model/purchase';
import type { Supplier } from '../model/supplier';
import type { TimelineEntry } from '../model/timeline';
import { toAmount, type Amount, type Decimal } from '../money/money';
import type { Person } from '../people/person';
import { refuse, type Refusal } from '../refusal';
import { goodsReceived } from './goods-received';

/** The order's date once a buyer has confirmed one, and until then the offer's lead time from final approval. */
export function deliveryDueOn(purchase: Purchase): Day | null {
  const { order, approvedOn } = purchase;
  return order?.deliverBy ?? (approvedOn && addDays(approvedOn, selectedOffer(purchase).leadTimeDays));
}

/** The day on which the delivery was completed. After a correction, several entries may say "complete", or none. */
export function deliveredOn(purchase: Purchase): Day | null {
  const deliveries = notVoided(purchase.deliveries).sort((a, b) => a.deliveredOn.localeCompare(b.deliveredOn));
  const last = deliveries.findLast(({ status }) => status === 'complete') ?? deliveries.at(-1);
  return last && !goodsReceived(purchase).moreMayCome ? last.deliveredOn : null;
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

/** Moving a date before it has passed is no lateness. */
export function missedDatesAfterMoving(purchase: Purchase, newDate: Day, today: Day): readonly MissedDate[] {
  const dueOn = deliveryDueOn(purchase);
  const isMissed = dueOn !== null && dueOn < today && dueOn !== newDate;
  return isMissed ? [...purchase.missedDates, { dueOn, movedOn: today }] : purchase.missedDates;
}

/** An approved purchase's order as it was confirmed, or else as the company and the offer suggest it. */
export function orderOf(purchase: Purchase, data: CompanyData): Order {
  const { leadTimeDays, reference } = selectedOffer(purchase);
  const leadTimeFrom = (!isNotOrderedYet(purchase) && purchase.approvedOn) || data.today;
  return (
    purchase.order ?? {
      deliverTo: data.address,
      deliverBy: addDays(leadTimeFrom, leadTimeDays),
      paymentTerms: data.paymentTerms,
      quoteReference: reference ?? '',
      placedOn: null,
      mailedTo: null,
    }
  );
}

export function isNotOrderedYet({ stage, order, deliveries }: Purchase): boolean {
  return stage === 'delivery' && !order?.placedOn && notVoided(deliveries).length === 0;
}

/** All that a supplier may learn of a purchase. The order and its mail are made from this alone. */
export interface PurchaseOrder extends Omit<Order, 'placedOn' | 'mailedTo'> {
  number: string;
  title: string;
  date: Day;
  company: { name: string; address: string };
  supplier: Pick<Supplier, 'name' | 'email' | 'taxNumber'>;
  /** The buyer who last confirmed the terms. */
  contact: Pick<Person, 'name' | 'email'> | undefined;
  lines: Pick<Line, 'description' | 'quantity' | 'unit'>[];
  total: Amount;
  advancePercent: Decimal;
}

export function purchaseOrder(
  purchase: Purchase,
  data: CompanyData & { name: string; suppliers: readonly Supplier[] },
  timeline: readonly TimelineEntry[],
): { ok: true; order: PurchaseOrder } | Refusal {
  if (!purchase.approvedOn) return refuse('wrong_stage', { message: msg('ordering.notApprovedYet') });
  const offer = selectedOffer(purchase);
  const { name, email, taxNumber } = itemOf(data.suppliers, offer.supplierId);
  const { deliverTo, deliverBy, paymentTerms, quoteReference, placedOn } = orderOf(purchase, data);
  const confirmed = timeline.findLast(({ kind, dueOn }) => kind.startsWith('order_') && dueOn);
  const buyer = data.roleHolders.find(({ id, active }) => active && id === confirmed?.actor.id);
  const order = {
    number: purchase.number,
    title: purchase.title,
    date: placedOn ?? (isNotOrderedYet(purchase) ? data.today : purchase.approvedOn),
    company: { name: data.name, address: data.address },
    supplier: { name, email, taxNumber },
    contact: buyer && { name: buyer.name, email: buyer.email },
    lines: purchase.lines.map(({ description, quantity, unit }) => ({ description, quantity, unit })),
    total: toAmount(offer.amount),
    advancePercent: offer.advancePercent,
    deliverTo,
    deliverBy,
    paymentTerms,
    quoteReference,
  };
  return { ok: true, order };
}
