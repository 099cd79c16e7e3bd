import Big from 'big.js';
import type { Delivery, GoodsReturn, ReceivedLine } from '../model/delivery-records';
import { notVoided } from '../model/entry';
import type { Line, Purchase } from '../model/purchase';
import type { Decimal } from '../money/money';
import { orderContent } from './order-content';

export interface LineProgress {
  id: string;
  quantity: Decimal;
  receivedQty: Decimal;
  /** How many should be here in the end, where that may differ from `quantity`. */
  expectedQty?: Decimal;
}

/** Adds up the received quantities, giving one total for each line. */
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

export const notReceived = <Ordered>(line: Ordered) => ({ ...line, receivedQty: '0' });

const knownReceipts = new WeakMap<readonly Delivery[], ReceivedLine[]>();

/** Many rules ask this for one detail or write. A list of deliveries is never altered in place, so it is added up once. */
function totalDelivered({ deliveries }: Purchase): ReceivedLine[] {
  const receipts = knownReceipts.get(deliveries) ?? totalReceipts(notVoided(deliveries).map(({ lines }) => lines));
  knownReceipts.set(deliveries, receipts);
  return receipts;
}

/** A return counts as a receipt below 0. */
export const asReceipts = ({ lines }: GoodsReturn): ReceivedLine[] =>
  lines.map(({ lineId, quantity }) => ({ lineId, receivedQty: `-${quantity}` }));

/** All that was delivered, less all that was returned. */
export function receiptsOf(purchase: Purchase): ReceivedLine[] {
  return [...totalDelivered(purchase), ...notVoided(purchase.returns).flatMap(asReceipts)];
}

/** Whether the order itself may still be delivered, as opposed to replacements for returned goods. */
export const isDeliveryOpen = ({ stage, deliveryReopened }: Purchase) => stage === 'delivery' || deliveryReopened;

export function awaitsReplacement({ returns }: Purchase): boolean {
  return notVoided(returns).some(({ lines }) => lines.some(({ awaitedQty }) => awaitedQty !== '0'));
}

const ZERO = new Big(0);
const NOTHING_RETURNED = { all: ZERO, forGood: ZERO, awaited: ZERO };

function returnedByLine({ returns }: Purchase) {
  const totals = new Map<string, typeof NOTHING_RETURNED>();
  for (const { lines, replacement } of notVoided(returns)) {
    for (const { lineId, quantity, awaitedQty } of lines) {
      const { all, forGood, awaited } = totals.get(lineId) ?? NOTHING_RETURNED;
      totals.set(lineId, {
        all: all.plus(quantity),
        forGood: forGood.plus(replacement ? 0 : quantity),
        awaited: awaited.plus(awaitedQty),
      });
    }
  }
  return totals;
}

const smaller = (one: Decimal, other: Decimal) => (new Big(one).lt(other) ? one : other);

export interface OrderedLine extends Line, Required<LineProgress> {
  orderedQty: Decimal;
  unitPrice: Decimal | null;
  returnedQty: Decimal;
}

/** Many rules ask for this in one view or write, and a purchase is never altered in place. */
const knownProgress = new WeakMap<Purchase, readonly OrderedLine[]>();

/** Each of the request's lines, with what was ordered, received and returned of it. */
export function lineProgress(purchase: Purchase): readonly OrderedLine[] {
  const lines = knownProgress.get(purchase) ?? countLines(purchase);
  knownProgress.set(purchase, lines);
  return lines;
}

function countLines(purchase: Purchase): OrderedLine[] {
  const ordered = new Map(
    purchase.selectedOfferId ? orderContent(purchase).lines.map((line) => [line.lineId, line]) : [],
  );
  const received = new Map(totalReceipts([receiptsOf(purchase)]).map((line) => [line.lineId, line.receivedQty]));
  const returned = returnedByLine(purchase);
  const onlyReplacementsCome =
    !isDeliveryOpen(purchase) && (purchase.orderEndedOn !== null || awaitsReplacement(purchase));

  return purchase.lines.map(({ id, description, quantity, unit, estUnitPrice, link }) => {
    const { quantity: orderedQty, unitPrice = null } = ordered.get(id) ?? { quantity };
    const receivedQty = received.get(id) ?? '0';
    const { all, forGood, awaited } = returned.get(id) ?? NOTHING_RETURNED;
    const returnedQty = all.toFixed();
    // Goods that went back for good were delivered once, and will not come again.
    const undelivered = onlyReplacementsCome ? '0' : excess(orderedQty, forGood.plus(receivedQty).toFixed());
    const toCome = awaited.gt(undelivered) ? awaited : new Big(undelivered);
    const expectedQty = smaller(toCome.plus(receivedQty).toFixed(), orderedQty);
    return {
      id,
      description,
      quantity,
      unit,
      estUnitPrice,
      link,
      receivedQty,
      orderedQty,
      unitPrice,
      returnedQty,
      expectedQty,
    };
  });
}

const excess = (quantity: Decimal, over: Decimal): Decimal =>
  new Big(quantity).gt(over) ? new Big(quantity).minus(over).toFixed() : '0';

export function outstandingQty({ quantity, receivedQty, expectedQty = quantity }: LineProgress): Decimal {
  return excess(expectedQty, receivedQty);
}

export function surplusQty({ quantity, receivedQty, expectedQty = quantity }: LineProgress): Decimal {
  return excess(receivedQty, expectedQty);
}

/** One more or one fewer, never below 0. */
export function stepQuantity(quantity: Decimal, by: 1 | -1): Decimal {
  return excess(quantity, String(-by));
}
