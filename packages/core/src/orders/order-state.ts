import { addDays, type Day } from '../calendar';
import type { RuleData } from '../model/action-context';
import { notVoided } from '../model/entry';
import type { Order } from '../model/order';
import { itemOf, selectedOffer, type Purchase } from '../model/purchase';
import type { OrderState } from '../model/vocabulary';
import { goodsMayCome } from './goods-received';
import { deliveredOnceOn, deliveryDueOn } from './late-delivery';
import { isDeliveryOpen } from './line-progress';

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
