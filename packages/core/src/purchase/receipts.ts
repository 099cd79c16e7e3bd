import Big from 'big.js';
import type { Decimal } from '../money/money';
import { standing, type Line, type Purchase, type ReceivedLine } from './purchase';

export interface LineProgress {
  id: string;
  quantity: Decimal;
  receivedQty: Decimal;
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

export function lineProgress({ lines, deliveries }: Purchase): (Line & LineProgress)[] {
  return afterReceiving(
    lines.map((line) => ({ ...line, receivedQty: '0' })),
    standing(deliveries).flatMap((delivery) => delivery.lines),
  );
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

/** From 0 to 1. Lines weigh by their estimates, or equally if those are all 0; a surplus adds nothing. */
export function shareReceived(purchase: Purchase): Big {
  const lines = lineProgress(purchase);
  if (lines.every(({ quantity, receivedQty }) => quantity === receivedQty)) return new Big(1);
  const priced = lines.some(({ estUnitPrice }) => new Big(estUnitPrice).gt(0));
  let ordered = new Big(0);
  let missing = new Big(0);
  for (const line of lines) {
    const weight = priced ? new Big(line.quantity).times(line.estUnitPrice) : new Big(1);
    ordered = ordered.plus(weight);
    missing = missing.plus(weight.times(outstandingQty(line)).div(line.quantity));
  }
  return ordered.minus(missing).div(ordered);
}
