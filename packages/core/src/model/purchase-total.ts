import type { Money } from '../money/money';
import type { OrderContent } from './order';
import { appliedChange, selectedOffer, type Purchase } from './purchase';

/** What the order costs: the selected offer, or its last change. */
export function orderPrice(purchase: Purchase): Pick<OrderContent, 'amount' | 'recoverableTax'> {
  return appliedChange(purchase) ?? selectedOffer(purchase);
}

export function totalOf(purchase: Purchase): Money {
  return purchase.selectedOfferId ? orderPrice(purchase).amount : purchase.estimatedTotal;
}
