import { msg } from '@countersign/messages';
import Big from 'big.js';
import { checkAmount, checkLineIds } from '../model/input-checks';
import { itemOf, netOf, type Line, type Offer, type OfferLine, type Purchase } from '../model/purchase';
import { money, subtract, sum, type Money } from '../money/money';
import { invalid, type CheckResult } from '../refusal';
import type { OfferInput } from './offer-schemas';

export const priceTimesQuantity = ({ quantity, unitPrice }: Omit<OfferLine, 'lineId'>, currency: string) =>
  money(new Big(quantity).times(unitPrice), currency);

/** Each line is rounded before adding, so that the total is the sum of what people see. */
export function linesTotal(lines: readonly Omit<OfferLine, 'lineId'>[], currency: string): Money {
  return sum(
    lines.map((line) => priceTimesQuantity(line, currency)),
    currency,
  );
}

/** What the total holds besides its lines and its recoverable tax: freight if above 0, a discount if below. */
export function freightOf(
  price: Pick<Offer, 'amount' | 'recoverableTax'>,
  lines: readonly Omit<OfferLine, 'lineId'>[],
): Money {
  return subtract(netOf(price), linesTotal(lines, price.amount.currency));
}

/** An offer that states only a total is for the whole request. */
export function coversAllLines(offer: Pick<Offer, 'lines'>, { lines }: Pick<Purchase, 'lines'>): boolean {
  return offer.lines === null || offer.lines.length === lines.length;
}

type RequestedLine = Pick<Line, 'id' | 'quantity'>;

/** A supplier may offer more than was asked for, as packs require, but not less. */
export function checkOfferLines(
  requested: readonly RequestedLine[],
  offered: OfferInput['lines'],
  currency: string,
): CheckResult {
  const stray = checkLineIds(requested, offered ?? []);
  if (stray || !offered) return stray;
  for (const [index, { lineId, quantity }] of offered.entries()) {
    const least = itemOf(requested, lineId).quantity;
    if (quantity && new Big(quantity).lt(least))
      return invalid(`lines.${index}.quantity`, msg('sourcing.tooFew', { least }));
  }
  const total = offered.reduce(
    (soFar, { lineId, unitPrice, quantity }) =>
      soFar.plus(new Big(unitPrice).times(quantity ?? itemOf(requested, lineId).quantity)),
    new Big(0),
  );
  return checkAmount('lines', total.toFixed(0), currency);
}

/** In the order of the request's lines. No prices at all make it an offer with only a total. */
export function toOfferLines(requested: readonly RequestedLine[], offered: OfferInput['lines']): OfferLine[] | null {
  if (!offered?.length) return null;
  const byId = new Map(offered.map((line) => [line.lineId, line]));
  return requested.flatMap(({ id, quantity }) => {
    const line = byId.get(id);
    return line ? { lineId: id, quantity: line.quantity ?? quantity, unitPrice: line.unitPrice } : [];
  });
}
