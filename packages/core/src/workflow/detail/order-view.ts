import { toTimestamp } from '../../calendar';
import type { OrderContent } from '../../model/order';
import { selectedOffer, waitingChange } from '../../model/purchase';
import { ORDER_ACTIONS } from '../../model/vocabulary';
import { toAmount, toDecimal } from '../../money/money';
import { daysLate, deliveredOn, deliveryDueOn } from '../../orders/late-delivery';
import { orderContent, pricedLines } from '../../orders/order-content';
import { isNotOrderedYet, orderOf } from '../../orders/order-state';
import type { OrderContentView, OrderView } from '../../orders/schemas';
import { supplierOf } from '../../sourcing/compare-offers';
import { freightOf } from '../../sourcing/offer-lines';
import { buttons, type ViewContext } from './buttons';

function contentView(content: OrderContent): OrderContentView {
  const priced = pricedLines(content.lines);
  return {
    ...toAmount(content.amount),
    recoverableTax: content.recoverableTax && toDecimal(content.recoverableTax),
    freight: priced ? toDecimal(freightOf(content, priced)) : null,
    lines: [...content.lines],
  };
}

export function orderView(context: ViewContext): OrderView | null {
  const { purchase, data } = context;
  const dueOn = deliveryDueOn(purchase);
  if (dueOn === null) return null;
  const missedDates = [...purchase.missedDates];
  const order = orderOf(purchase, data);
  const change = waitingChange(purchase);
  return {
    ...order,
    revision: Math.max(1, order.revision),
    price: contentView(orderContent(purchase)),
    change: change ? { ...change, ...contentView(change), proposedAt: toTimestamp(change.proposedAt) } : null,
    endedOn: purchase.orderEndedOn,
    reorderId: purchase.reorderId,
    supplierEmail: supplierOf(selectedOffer(purchase), data).email,
    notOrderedYet: isNotOrderedYet(purchase),
    dueOn,
    daysLate: daysLate({ dueOn, deliveredOn: deliveredOn(purchase), missedDates }, data.today),
    missedDates,
    actions: buttons(ORDER_ACTIONS, context),
  };
}
