import { msg } from '@countersign/messages';
import Big from 'big.js';
import { selectedOffer, type Purchase } from '../model/purchase';
import { FINE_DECIMALS } from '../money/format';
import { money } from '../money/money';
import { lineProgress, type OrderedLine } from '../orders/line-progress';
import { shortened } from '../shortened';
import { fold } from '../text-matching';
import type { Finding } from './invoice-context';
import type { ReadLine } from './read-invoice';

const MAX_FINDINGS = 10;

const wordsOf = (text: string | null) => ` ${(fold(text ?? '').match(/[\p{L}\p{N}]+/gu) ?? []).join(' ')} `;

/** Pairs by the same words, or else the order line that is stated, or else words of which one includes the other's. */
function pairLines(billed: readonly ReadLine[], ordered: readonly OrderedLine[]): Map<OrderedLine, ReadLine[]> {
  const pairs = new Map<OrderedLine, ReadLine[]>();
  const orderWords = ordered.map(({ description }) => wordsOf(description));
  const loose: { line: ReadLine; like: OrderedLine[] }[] = [];
  for (const line of billed) {
    const words = wordsOf(line.description);
    const [same, another] = ordered.filter((_, index) => orderWords[index] === words);
    const match = same && !another ? same : ordered[Number(line.orderLine) - 1];
    const isLike = (other = '') => words.includes(other) || other.includes(words);
    if (match) pairs.set(match, [...(pairs.get(match) ?? []), line]);
    else loose.push({ line, like: ordered.filter((_, index) => isLike(orderWords[index])) });
  }
  for (const { line, like } of loose) {
    const [match, another] = like;
    if (!match || another || pairs.has(match)) continue;
    if (loose.filter((other) => other.like.includes(match)).length === 1) pairs.set(match, [line]);
  }
  // One of something is often a lump sum, which the supplier may bill in hours or pieces.
  const [sole] = ordered;
  if (sole && sole.orderedQty !== '1' && ordered.length === 1 && billed.length === 1) pairs.set(sole, [...billed]);
  return pairs;
}

/** The price that is charged after the line's own allowances, if it makes the line dearer than agreed. */
function priceAbove(agreed: string, { unitPrice, net, quantity }: ReadLine, currency: string): string | undefined {
  const costAt = (price: string) => money(new Big(price).times(quantity ?? 0), currency).minor;
  const cost = net === null ? costAt(unitPrice ?? '0') : money(net, currency).minor;
  if (cost <= costAt(agreed) + 1) return undefined;
  const price = unitPrice && costAt(unitPrice) === cost ? new Big(unitPrice) : new Big(net ?? 0).div(quantity ?? 1);
  return price.round(FINE_DECIMALS).toFixed();
}

function* findingsOn(line: OrderedLine, billed: ReadLine[], purchase: Purchase): Generator<Finding> {
  const { amount, advancePercent } = selectedOffer(purchase);
  const { currency } = amount;
  const { unitPrice: agreed, orderedQty: ordered, receivedQty: received } = line;
  const item = shortened(line.description, 60);

  const [price] = billed.flatMap((each) => (agreed ? (priceAbove(agreed, each, currency) ?? []) : []));
  if (price && agreed) {
    const prices = { price: { amount: price, currency }, agreed: { amount: agreed, currency } };
    yield { code: 'above_order', message: msg('finding.priceAbove', { item, ...prices }) };
  }

  const total = billed.reduce((sum, each) => sum.plus(each.quantity ?? 0), new Big(0));
  const quantity = total.toFixed();
  if (total.gt(ordered))
    yield { code: 'above_order', message: msg('finding.quantityAbove', { item, quantity, ordered }) };
  else if (total.gt(received) && Number(advancePercent) === 0)
    yield { code: 'not_received', message: msg('finding.quantityNotReceived', { item, quantity, received }) };
}

/** Compares the lines that can be paired with the order's. The others count only towards the total. */
export function lineFindings(lines: readonly ReadLine[], purchase: Purchase): Finding[] {
  const charged = lines.filter(({ quantity, net }) => Number(quantity) > 0 && Number(net ?? 1) > 0);
  return [...pairLines(charged, lineProgress(purchase))]
    .flatMap(([line, billed]) => [...findingsOn(line, billed, purchase)])
    .slice(0, MAX_FINDINGS);
}
