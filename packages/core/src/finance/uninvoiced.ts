import Big from 'big.js';
import type { Purchase } from '../model/purchase';
import { subtract, sum, type Money } from '../money/money';
import { goodsReceived } from '../orders/goods-received';
import { billsInForce } from './open-invoices';
import { balanceBeforeDiscounts } from './outstanding-balance';

/** Whether goods of this value are invoiced, to within the tolerance. A part credit lowers the price and leaves them invoiced. */
export function isInvoicedInFull(
  received: Money,
  { invoices, tolerancePercent }: Pick<Purchase, 'invoices' | 'tolerancePercent'>,
): boolean {
  const billed = billsInForce(invoices).map(({ amount }) => amount);
  const rest = subtract(received, sum(billed, received.currency));
  const tolerance = new Big(billed.length > 0 ? tolerancePercent : 0).times(received.minor).div(100);
  return tolerance.gte(rest.minor);
}

/** Once the delivery is complete: the value received for which an invoice is still expected. */
export function uninvoicedRest(purchase: Purchase): Money {
  const { value, moreMayCome } = goodsReceived(purchase);
  const expected = !moreMayCome && !purchase.invoicingClosedOn && !isInvoicedInFull(value, purchase);
  return { ...value, minor: expected ? Math.max(0, value.minor - balanceBeforeDiscounts(purchase).invoiced.minor) : 0 };
}
