import { msg } from '@countersign/messages';
import { isSameNumber } from '../finance/duplicate-invoices';
import { excessesOf, withTolerance } from '../finance/excesses';
import { recordInvoice } from '../finance/invoice-actions';
import { balanceBeforeDiscounts } from '../finance/outstanding-balance';
import { holdingExcess } from '../finance/payable';
import type { ActionContext } from '../model/action-context';
import { notVoided } from '../model/entry';
import type { Purchase } from '../model/purchase';
import { orderPrice } from '../model/purchase-total';
import { toDecimal, type Decimal } from '../money/money';
import { goodsReceived } from '../orders/goods-received';
import { amountToRecord } from './amount-to-record';
import type { Finding, InvoiceContext } from './invoice-context';
import { findSupplier, otherBuyerSign } from './match-parties';

type Order = NonNullable<InvoiceContext['order']>;

/** The purchase as it would be with one more invoice. */
function withInvoice(context: ActionContext, invoiceNumber: string, invoiceAmount: Decimal): Purchase {
  const result = recordInvoice(context, { invoiceNumber, invoiceAmount, dueDate: context.data.today, similar: [] });
  return result.ok ? { ...context.purchase, ...result.set } : context.purchase;
}

/** Adds the earlier open invoices that agree with the order, since they will be recorded first. */
function withEarlierInvoices({ earlierForOrder, company }: InvoiceContext, order: Order, ownNumber: string) {
  const { currency } = orderPrice(order.purchase).amount;
  let { purchase } = order;
  const waiting: string[] = [];
  for (const { read } of earlierForOrder) {
    const number = read.invoiceNumber;
    const isOurs = findSupplier(read, [order.supplier], company) && !otherBuyerSign(read, company);
    const amount = isOurs && read.currency === currency && amountToRecord(read, currency, purchase)?.amount;
    const known = [ownNumber, ...notVoided(purchase.invoices).map((invoice) => invoice.number)];
    if (!number || !amount || amount.minor <= 0 || known.some((each) => isSameNumber(each, number))) continue;
    const next = withInvoice({ ...order, purchase }, number, toDecimal(amount));
    if (holdingExcess(excessesOf(next))) continue;
    purchase = next;
    waiting.push(number);
  }
  return { purchase, waiting };
}

/** Follows the rules for payments, so an invoice with neither finding can be paid. */
function* excessFindings(purchase: Purchase): Generator<Finding> {
  const excess = holdingExcess(excessesOf(purchase));
  if (!excess) return;
  const { number } = purchase;
  const { invoiced } = balanceBeforeDiscounts(purchase);
  const ordered = orderPrice(purchase).amount;
  const { share, canBeValued, value } = goodsReceived(purchase);

  if (share.eq(1) || (excess.kind === 'overrun' && invoiced.minor > withTolerance(ordered, purchase)))
    yield { code: 'above_order', message: msg('finding.totalAbove', { invoiced, number, ordered }) };
  if (share.eq(1)) return;
  const partly = canBeValued ? 'part' : 'unvalued';
  yield {
    code: 'not_received',
    message: msg(`finding.received.${share.eq(0) ? 'none' : partly}`, { invoiced, number, value }),
  };
}

export function totalFindings(context: InvoiceContext, order: Order, amount: Decimal): Finding[] {
  const number = context.read.invoiceNumber ?? '';
  const alone = [...excessFindings(withInvoice(order, number, amount))];
  // A final invoice that deducts a waiting advance would count it twice here.
  if (alone.length > 0 || Number(context.read.prepaid) > 0) return alone;

  const { purchase, waiting } = withEarlierInvoices(context, order, number);
  if (waiting.length === 0) return [];
  return [...excessFindings(withInvoice({ ...order, purchase }, number, amount))].map(({ code, message }) => ({
    code,
    message: msg('finding.withWaiting', { finding: message, waiting, count: waiting.length }),
  }));
}
