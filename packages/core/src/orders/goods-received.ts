import Big from 'big.js';
import {
  notVoided,
  selectedOffer,
  type Delivery,
  type Line,
  type Purchase,
  type ReceivedLine,
} from '../model/purchase';
import { scale, type Decimal, type Money } from '../money/money';

export interface LineProgress {
  id: string;
  quantity: Decimal;
  receivedQty: Decimal;
}

/** Adds up the receipts, to one for each line. */
export function totalReceipts(receipts: (readonly ReceivedLine[])[]): ReceivedLine[] {
  // Most quantities are whole and small, and those add up exactly, and far faster, as plain numbers.
  const totals = new Map<string, { whole: number; other: Big }>();
  for (const lines of receipts) {
    for (const { lineId, receivedQty } of lines) {
      let total = totals.get(lineId);
      if (!total) totals.set(lineId, (total = { whole: 0, other: new Big(0) }));
      if (/^\d{1,9}$/.test(receivedQty)) total.whole += Number(receivedQty);
      else total.other = total.other.plus(receivedQty);
    }
  }
  return Array.from(totals, ([lineId, { whole, other }]) => ({ lineId, receivedQty: other.plus(whole).toFixed() }));
}

/** What has arrived of each line once these receipts are added. */
export function afterReceiving<Progress extends LineProgress>(
  lines: readonly Progress[],
  receipts: readonly ReceivedLine[],
): Progress[] {
  const arrived = new Map<string, Big>();
  for (const { lineId, receivedQty } of receipts)
    arrived.set(lineId, new Big(receivedQty).plus(arrived.get(lineId) ?? 0));
  return lines.map((line) => ({
    ...line,
    receivedQty: arrived.get(line.id)?.plus(line.receivedQty).toFixed() ?? line.receivedQty,
  }));
}

const notReceived = <Ordered>(line: Ordered) => ({ ...line, receivedQty: '0' });

const knownTotals = new WeakMap<
  readonly Delivery[],
  { lines: readonly Line[]; receipts: ReceivedLine[]; share: Big }
>();

/** Many rules ask for these in one detail or write. Lists are never changed in place, so each is added up only once. */
function totalsOf({ lines, deliveries }: Purchase) {
  const known = knownTotals.get(deliveries);
  if (known?.lines === lines) return known;
  const receipts = totalReceipts(notVoided(deliveries).map((delivery) => delivery.lines));
  const totals = { lines, receipts, share: shareOfOrder(lines, receipts) };
  knownTotals.set(deliveries, totals);
  return totals;
}

export function lineProgress(purchase: Purchase): (Line & LineProgress)[] {
  return afterReceiving(purchase.lines.map(notReceived), totalsOf(purchase).receipts);
}

const excess = (quantity: Decimal, over: Decimal): Decimal =>
  new Big(quantity).gt(over) ? new Big(quantity).minus(over).toFixed() : '0';

export function outstandingQty({ quantity, receivedQty }: LineProgress): Decimal {
  return excess(quantity, receivedQty);
}

export function surplusQty({ quantity, receivedQty }: LineProgress): Decimal {
  return excess(receivedQty, quantity);
}

/** One more or one fewer, never below 0. */
export function stepQuantity(quantity: Decimal, by: 1 | -1): Decimal {
  return excess(quantity, String(-by));
}

type OrderedLine = Pick<Line, 'id' | 'quantity' | 'estUnitPrice'>;

const hasEstimate = ({ estUnitPrice }: OrderedLine) => Number(estUnitPrice) > 0;

/** From 0 to 1. Lines weigh by their estimates, or equally if one has none; a surplus adds nothing. */
export function shareOfOrder(order: readonly OrderedLine[], receipts: readonly ReceivedLine[]): Big {
  if (receipts.length === 0) return new Big(0);
  const lines = afterReceiving(order.map(notReceived), receipts);
  if (lines.every(({ quantity, receivedQty }) => quantity === receivedQty)) return new Big(1);
  const estimated = lines.every(hasEstimate);
  let ordered = new Big(0);
  let missing = new Big(0);
  for (const line of lines) {
    ordered = ordered.plus(estimated ? new Big(line.quantity).times(line.estUnitPrice) : 1);
    const outstanding = new Big(outstandingQty(line));
    missing = missing.plus(estimated ? outstanding.times(line.estUnitPrice) : outstanding.div(line.quantity));
  }
  return ordered.minus(missing).div(ordered);
}

export const shareReceived = (purchase: Purchase) => totalsOf(purchase).share;

/** What has arrived of an approved purchase. */
export interface GoodsReceived {
  share: Big;
  /** False for a short delivery where a line is estimated at 0, since that line may be worth anything. */
  canBeValued: boolean;
  /** The offer times the share, or 0 where it cannot be valued. */
  value: Money;
  moreMayCome: boolean;
}

/** `receipts` may be fewer than all, to value what had arrived by a certain day. */
export function goodsReceived(purchase: Purchase, receipts?: readonly ReceivedLine[]): GoodsReceived {
  const share = receipts ? shareOfOrder(purchase.lines, receipts) : shareReceived(purchase);
  const canBeValued = share.eq(0) || share.eq(1) || purchase.lines.every(hasEstimate);
  return {
    share,
    canBeValued,
    value: scale(selectedOffer(purchase).amount, canBeValued ? share : new Big(0)),
    moreMayCome: purchase.stage === 'delivery' || (purchase.deliveryReopened && share.lt(1)),
  };
}
