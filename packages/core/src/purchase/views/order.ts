import type { OrderView } from '../../schemas/orders';
import { supplierOf } from '../comparison';
import { daysLate, deliveredOn, deliveryDueOn, isNotOrderedYet, orderOf } from '../order';
import { buttons } from '../permission';
import { selectedOffer } from '../purchase';
import type { Situation } from '../situation';
import { ORDER_ACTIONS } from '../vocabulary';

export function orderView(situation: Situation): OrderView | null {
  const { purchase, facts } = situation;
  const dueOn = deliveryDueOn(purchase);
  if (dueOn === null) return null;
  const missedDates = [...purchase.missedDates];
  return {
    ...orderOf(purchase, facts),
    supplierEmail: supplierOf(selectedOffer(purchase), facts).email,
    notOrderedYet: isNotOrderedYet(purchase),
    dueOn,
    daysLate: daysLate({ dueOn, deliveredOn: deliveredOn(purchase), missedDates }, facts.today),
    missedDates,
    actions: buttons(ORDER_ACTIONS, situation),
  };
}
