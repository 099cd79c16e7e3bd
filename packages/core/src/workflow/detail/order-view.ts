import { selectedOffer } from '../../model/purchase';
import { ORDER_ACTIONS } from '../../model/vocabulary';
import { daysLate, deliveredOn, deliveryDueOn, isNotOrderedYet, orderOf } from '../../orders/order';
import type { OrderView } from '../../orders/schemas';
import { supplierOf } from '../../sourcing/compare-offers';
import { buttons, type ViewContext } from './buttons';

export function orderView(context: ViewContext): OrderView | null {
  const { purchase, data } = context;
  const dueOn = deliveryDueOn(purchase);
  if (dueOn === null) return null;
  const missedDates = [...purchase.missedDates];
  return {
    ...orderOf(purchase, data),
    supplierEmail: supplierOf(selectedOffer(purchase), data).email,
    notOrderedYet: isNotOrderedYet(purchase),
    dueOn,
    daysLate: daysLate({ dueOn, deliveredOn: deliveredOn(purchase), missedDates }, data.today),
    missedDates,
    actions: buttons(ORDER_ACTIONS, context),
  };
}
