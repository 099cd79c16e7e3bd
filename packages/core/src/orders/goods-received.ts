import Big from 'big.js';
import type { Day } from '../calendar';
import type { ReceivedLine } from '../model/delivery-records';
import type { OrderContent } from '../model/order';
import { appliedChange, type Line, type Purchase } from '../model/purchase';
import { orderPrice } from '../model/purchase-total';
import { scale, type Money } from '../money/money';
import {
  afterReceiving,
  awaitsReplacement,
  lineProgress,
  notReceived,
  outstandingQty,
  receiptsOf,
} from './line-progress';
import { orderContent, pricedLines, signedContent } from './order-content';

type WeighedLine = Pick<Line, 'id' | 'quantity' | 'estUnitPrice'>;

const hasEstimate = ({ estUnitPrice }: WeighedLine) => Number(estUnitPrice) > 0;

/**
 * The share of the order that was received, from 0 to 1. Lines are weighted by their estimated value, or equally if any
 * line has no estimate. Surplus goods add nothing.
 */
export function shareOfOrder(order: readonly WeighedLine[], receipts: readonly ReceivedLine[]): Big {
  if (receipts.length === 0) return new Big(0);
  const lines = afterReceiving(order.map(notReceived), receipts);
  if (lines.every(({ quantity, receivedQty }) => quantity === receivedQty)) return new Big(1);
  const estimated = lines.every(hasEstimate);
  let ordered = new Big(0);
  let missing = new Big(0);
  for (const line of lines) {
    ordered = ordered.plus(estimated ? new Big(line.quantity).times(line.estUnitPrice) : 1);
    // `receivedQty` can be negative on past days, if a corrected delivery is dated after its return. Count that as 0.
    const outstanding = new Big(line.receivedQty.startsWith('-') ? line.quantity : outstandingQty(line));
    missing = missing.plus(estimated ? outstanding.times(line.estUnitPrice) : outstanding.div(line.quantity));
  }
  return ordered.minus(missing).div(ordered);
}

/** What some goods are worth under an order. */
export interface Valuation {
  share: Big;
  /** False for a short delivery where a line has no price and is estimated at 0, since that line may be worth anything. */
  canBeValued: boolean;
  /** The order's total times the share, or 0 where it cannot be valued. */
  value: Money;
}

/** Agreed prices take the estimates' place. A line that the supplier gives for free is worth nothing. */
function weighedLines({ lines: requested }: Pick<Purchase, 'lines'>, content: OrderContent): WeighedLine[] {
  const lines = content.lines.filter(({ quantity }) => quantity !== '0');
  const paidFor = pricedLines(lines)?.filter(({ unitPrice }) => unitPrice !== '0') ?? [];
  if (paidFor.length > 0)
    return paidFor.map(({ lineId, quantity, unitPrice }) => ({ id: lineId, quantity, estUnitPrice: unitPrice }));
  const estimates = new Map(requested.map(({ id, estUnitPrice }) => [id, estUnitPrice]));
  return lines.map(({ lineId, quantity }) => ({ id: lineId, quantity, estUnitPrice: estimates.get(lineId) ?? '0' }));
}

export function valueUnder(
  content: OrderContent,
  purchase: Pick<Purchase, 'lines'>,
  receipts: readonly ReceivedLine[],
): Valuation {
  const lines = weighedLines(purchase, content);
  const share = shareOfOrder(lines, receipts);
  const canBeValued = share.eq(0) || share.eq(1) || lines.every(hasEstimate);
  return { share, canBeValued, value: scale(content.amount, canBeValued ? share : new Big(0)) };
}

/**
 * A change that nobody signed never makes goods worth more. A buyer could otherwise price the missing lines at 0, keep
 * the total, and have all of it paid for the rest.
 */
export function valueOfGoods(purchase: Purchase, receipts: readonly ReceivedLine[], day?: Day): Valuation {
  const content = orderContent(purchase, day);
  const current = valueUnder(content, purchase, receipts);
  if (appliedChange(purchase, day)?.needsApproval !== false) return current;
  const signed = valueUnder(signedContent(purchase, day), purchase, receipts);
  if (current.value.minor <= signed.value.minor) return current;
  return { ...signed, share: new Big(signed.value.minor).div(content.amount.minor) };
}

const hasOutstandingGoods = (purchase: Purchase) => lineProgress(purchase).some((line) => outstandingQty(line) !== '0');

export function goodsMayCome(purchase: Purchase): boolean {
  if (purchase.stage === 'delivery') return true;
  return (purchase.deliveryReopened || awaitsReplacement(purchase)) && hasOutstandingGoods(purchase);
}

/** What has arrived of an approved purchase, and was not sent back. */
export interface GoodsReceived extends Valuation {
  moreMayCome: boolean;
}

const knownGoods = new WeakMap<Purchase, GoodsReceived>();

/** Many rules ask for this in one detail or write. A purchase is never changed in place, so each is valued only once. */
export function goodsReceived(purchase: Purchase): GoodsReceived {
  const goods = knownGoods.get(purchase) ?? {
    ...valueOfGoods(purchase, receiptsOf(purchase)),
    moreMayCome: goodsMayCome(purchase),
  };
  knownGoods.set(purchase, goods);
  return goods;
}

export function wholeOrder(purchase: Purchase): Valuation {
  return { share: new Big(1), canBeValued: true, value: orderPrice(purchase).amount };
}

/** What will be here in the end. It is less than the order after a return for good, or once the order is ended. */
export function goodsExpected(purchase: Purchase): Valuation {
  if (purchase.returns.length === 0 && !purchase.orderEndedOn) return wholeOrder(purchase);
  const expected = lineProgress(purchase).map(({ id, expectedQty }) => ({ lineId: id, receivedQty: expectedQty }));
  return valueOfGoods(purchase, expected);
}

export const shareExpected = (purchase: Purchase) => goodsExpected(purchase).share;
