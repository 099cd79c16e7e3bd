import { msg } from '@countersign/messages';
import Big from 'big.js';
import { checkAmount, checkLineIds, checkRecoverableTax, requireComment } from '../model/input-checks';
import type { OrderContent, OrderLine } from '../model/order';
import { itemOf, type Purchase } from '../model/purchase';
import { money, toBig, type Money } from '../money/money';
import { valueUnder } from '../orders/goods-received';
import type { OrderedLine } from '../orders/line-progress';
import type { OrderChangeInput } from '../orders/schemas';
import { invalid, type CheckResult } from '../refusal';

/** The order as a change would leave it. */
export function changedContent(before: OrderContent, input: OrderChangeInput): OrderContent {
  const { currency } = before.amount;
  const changes = new Map(input.lines?.map((line) => [line.lineId, line]));
  const sameShareOfTax =
    before.recoverableTax &&
    money(toBig(before.recoverableTax).times(input.amount).div(toBig(before.amount)), currency);
  const statedTax = input.recoverableTax ? money(input.recoverableTax, currency) : null;
  return {
    amount: money(input.amount, currency),
    recoverableTax: input.recoverableTax === undefined ? sameShareOfTax : statedTax,
    lines: before.lines.map(({ lineId, quantity, unitPrice }) => ({
      lineId,
      quantity: changes.get(lineId)?.quantity ?? quantity,
      unitPrice: changes.get(lineId)?.unitPrice ?? unitPrice,
    })),
  };
}

const figuresIn = ({ amount, recoverableTax, lines }: OrderContent) =>
  JSON.stringify([
    amount.minor,
    recoverableTax?.minor ?? 0,
    lines.map(({ quantity, unitPrice }) => [quantity, unitPrice]),
  ]);

export const isSameContent = (one: OrderContent, other: OrderContent) => figuresIn(one) === figuresIn(other);

export function checkLineCosts(lines: readonly OrderLine[], currency: string): CheckResult {
  const cost = lines.reduce(
    (total, { quantity, unitPrice }) => total.plus(new Big(quantity).times(unitPrice ?? 0)),
    new Big(0),
  );
  return checkAmount('lines', cost.toFixed(0), currency);
}

type Progress = Pick<OrderedLine, 'id' | 'orderedQty' | 'receivedQty'>;

export function checkNotBelowReceived(
  progress: readonly Progress[],
  lines: readonly Omit<OrderLine, 'unitPrice'>[],
): CheckResult {
  for (const [index, { lineId, quantity }] of lines.entries()) {
    const { orderedQty, receivedQty } = itemOf(progress, lineId);
    if (new Big(quantity).lt(receivedQty) && new Big(quantity).lt(orderedQty))
      return invalid(`lines.${index}.quantity`, msg('ordering.belowReceived', { receivedQty }));
  }
  return undefined;
}

export function checkOrderChange(
  before: OrderContent,
  progress: readonly Progress[],
  input: OrderChangeInput,
): CheckResult {
  const { amount, recoverableTax, lines = [], comment } = input;
  const { currency } = before.amount;
  const malformed =
    checkAmount('amount', amount, currency) ??
    checkRecoverableTax(recoverableTax, amount, currency) ??
    checkLineIds(progress, lines) ??
    checkNotBelowReceived(progress, lines);
  if (malformed) return malformed;

  const after = changedContent(before, input);
  if (after.lines.every(({ quantity }) => quantity === '0')) return invalid('lines', msg('ordering.nothingLeft'));
  if (isSameContent(before, after)) return invalid('amount', msg('ordering.nothingChanged'));
  return checkLineCosts(after.lines, currency) ?? requireComment(comment, msg('ordering.sayWhyChanged'));
}

/** Whether this figure has risen on any line. A price where there was none counts as a rise. */
function hasHigher(figure: 'quantity' | 'unitPrice', before: OrderContent, after: OrderContent): boolean {
  return after.lines.some((line, index) => new Big(line[figure] ?? -1).gt(before.lines[index]?.[figure] ?? -1));
}

export const somethingRises = (before: OrderContent, after: OrderContent) =>
  hasHigher('quantity', before, after) || hasHigher('unitPrice', before, after);

/** What the new quantities cost under the old order. */
export function costUnder(before: OrderContent, after: OrderContent, purchase: Pick<Purchase, 'lines'>): Money {
  const quantities = after.lines.map(({ lineId, quantity }) => ({ lineId, receivedQty: quantity }));
  return valueUnder(before, purchase, quantities).value;
}

/** A change applies at once only if nothing rises, and its total is at most what its quantities cost under the old order. */
export function changeNeedsApproval(
  before: OrderContent,
  after: OrderContent,
  purchase: Pick<Purchase, 'lines'>,
): boolean {
  return somethingRises(before, after) || after.amount.minor > costUnder(before, after, purchase).minor;
}
