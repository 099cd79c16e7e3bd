import { billsInForce } from '../finance/open-invoices';
import { balanceBeforeDiscounts } from '../finance/outstanding-balance';
import type { ActionContext } from '../model/action-context';
import { entryDays } from '../model/entry-rules';
import { selectedOffer } from '../model/purchase';
import { orderPrice } from '../model/purchase-total';
import { toAmount } from '../money/money';
import { goodsReceived } from '../orders/goods-received';
import { supplierOf } from '../sourcing/compare-offers';
import type { IncomingInvoice, OrderSummary } from './schemas';

const MAX_SUGGESTIONS = 5;

export function matchedOrderView(context: ActionContext): IncomingInvoice['order'] {
  const { purchase, data } = context;
  const { id, number, title, version } = purchase;
  const supplier = supplierOf(selectedOffer(purchase), data);
  const goods = goodsReceived(purchase);
  return {
    id,
    number,
    title,
    version,
    supplier: { id: supplier.id, name: supplier.name },
    total: toAmount(orderPrice(purchase).amount),
    received: goods.canBeValued ? toAmount(goods.value) : null,
    invoiced: toAmount(balanceBeforeDiscounts(purchase).invoiced),
    submittedOn: entryDays(context).submittedOn,
    invoices: billsInForce(purchase.invoices).map((bill) => ({
      id: bill.id,
      number: bill.number,
      amount: toAmount(bill.amount),
    })),
  };
}

/** Its amounts are in minor units. */
type OpenOrder = Pick<OrderSummary, 'id' | 'number' | 'title'> & { total: number; invoiced: number; currency: string };

/** An invoice is nearest to an order's total or its uninvoiced rest, and a credit note to what is invoiced. */
export function nearestOrders(orders: readonly OpenOrder[], minor: number): OrderSummary[] {
  const distance = ({ total, invoiced }: OpenOrder) =>
    minor < 0 ? Math.abs(invoiced + minor) : Math.min(Math.abs(total - invoiced - minor), Math.abs(total - minor) + 1);
  return [...orders]
    .sort((one, other) => distance(one) - distance(other) || one.id.localeCompare(other.id))
    .slice(0, MAX_SUGGESTIONS)
    .map(({ total, invoiced, currency, ...order }) => ({
      ...order,
      total: toAmount({ minor: total, currency }),
      invoiced: toAmount({ minor: invoiced, currency }),
    }));
}
