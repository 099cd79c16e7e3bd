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
/** A line's sum may be off by this many minor units. */
const ROUNDING = 1;
/** The packages of UN/ECE Recommendation 21, of which `XPP` is a piece, and then pairs, sets, dozens, hundreds and thousands. */
const PACK_UNIT = /^(X(?!PP)\w\w|BX|CT|PK|PR|SET|DZN|CEN|MIL)$/;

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
  // One of something is often a lump sum, which the other side may count in hours or pieces.
  const [sole] = ordered;
  const isLumpSum = [sole?.orderedQty, billed[0]?.quantity].includes('1');
  if (sole && !isLumpSum && ordered.length === 1 && billed.length === 1) pairs.set(sole, [...billed]);
  return pairs;
}

/** What a line's goods cost after its allowances. Its charges, such as freight, count only towards the total. */
function costOf({ net, unitPrice, quantity, charges }: ReadLine): Big {
  if (net === null) return new Big(unitPrice ?? 0).times(quantity ?? 0);
  return charges.reduce((cost, charge) => (Number(charge.net) > 0 ? cost.minus(charge.net ?? 0) : cost), new Big(net));
}

/** In minor units. */
const costAbove = (cost: Big, price: string, quantity: Big, currency: string) =>
  money(cost, currency).minor - money(quantity.times(price), currency).minor;

/**
 * A line's quantity in the order's unit. Units are free text on our side, so the price tells: 10 boxes at 50 are 1,000
 * pieces that were ordered at 0.50, and the other way round.
 */
function quantityAsOrdered(billed: ReadLine, line: OrderedLine, currency: string): Big {
  const [stated, cost] = [new Big(billed.quantity ?? 0), costOf(billed)];
  const { unitPrice: agreed, orderedQty, receivedQty, estUnitPrice } = line;
  const offBy = (price: string, quantity: Big) => Math.abs(costAbove(cost, price, quantity, currency));
  if (!agreed || Number(agreed) === 0) {
    const asPacks = [receivedQty, orderedQty]
      .map((quantity) => new Big(quantity))
      .filter((packs) => packs.gt(0) && stated.gt(orderedQty) && stated.mod(packs).eq(0));
    return asPacks.reduce(
      (best, each) => (offBy(estUnitPrice, each) < offBy(estUnitPrice, best) ? each : best),
      stated,
    );
  }

  const paidFor = cost.div(agreed).round();
  if (paidFor.lt(1) || offBy(agreed, stated) <= ROUNDING || offBy(agreed, paidFor) > ROUNDING) return stated;
  const inPieces = stated.mod(paidFor).eq(0);
  const inPacks = PACK_UNIT.test(billed.unit ?? '') && paidFor.mod(stated).eq(0);
  const asLumpSum = stated.eq(1) && paidFor.eq(orderedQty);
  return inPieces || inPacks || asLumpSum ? paidFor : stated;
}

/** The price of one, if it makes the line dearer than agreed. */
function priceAbove(agreed: string, billed: ReadLine, quantity: Big, currency: string): string | undefined {
  const [cost, { unitPrice }] = [costOf(billed), billed];
  if (costAbove(cost, agreed, quantity, currency) <= ROUNDING) return undefined;
  const isAsStated = unitPrice && costAbove(cost, unitPrice, quantity, currency) === 0;
  return (isAsStated ? new Big(unitPrice) : cost.div(quantity)).round(FINE_DECIMALS).toFixed();
}

function* findingsOn(line: OrderedLine, billed: ReadLine[], purchase: Purchase): Generator<Finding> {
  const { amount, advancePercent } = selectedOffer(purchase);
  const { currency } = amount;
  const { unitPrice: agreed, orderedQty: ordered, receivedQty: received } = line;
  const item = shortened(line.description, 60);

  const quantityOf = (each: ReadLine) => quantityAsOrdered(each, line, currency);
  const [price] = billed.flatMap((each) => (agreed && priceAbove(agreed, each, quantityOf(each), currency)) ?? []);
  if (price && agreed) {
    const prices = { price: { amount: price, currency }, agreed: { amount: agreed, currency } };
    yield { code: 'above_order', message: msg('finding.priceAbove', { item, ...prices }) };
  }

  const total = billed.reduce((sum, each) => sum.plus(quantityOf(each)), new Big(0));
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
