import Big from 'big.js';
import * as z from 'zod';
import { isApproved, type Purchase } from '../model/purchase';
import { currencyDigits } from '../money/currency';
import { exchange, type Rates } from '../money/exchange';
import { FINE_DECIMALS } from '../money/format';
import { toBig, type Amount, type Decimal, type Money } from '../money/money';
import { AmountSchema, Named, searchParameter } from '../schemas/common';
import { fold } from '../text-matching';
import { matchesSearch } from './search';

const MOST_SUGGESTIONS = 4;

export const LineSuggestionQuery = z.object({ q: searchParameter.describe('Parts of a description, in any order.') });
export type LineSuggestionQuery = z.infer<typeof LineSuggestionQuery>;

const LineSuggestion = z.object({
  description: z.string(),
  unit: z.string(),
  link: z.string().nullable(),
  unitPrice: AmountSchema.describe('Without recoverable tax, in the currency in which it was bought.'),
  agreed: z.boolean().describe('The price is that of an approved order. Otherwise it is the estimate.'),
  supplier: Named.nullable().describe('The selected one, or else the one that was named. Null if it is deactivated.'),
  categoryId: z.string().nullable(),
  requestedAt: z.string(),
});
export type LineSuggestion = z.infer<typeof LineSuggestion>;

export const LineSuggestions = z.object({ items: z.array(LineSuggestion) });
export type LineSuggestions = z.infer<typeof LineSuggestions>;

/** Takes lines newest first. Each item is suggested once, from an approved purchase if there is one. */
export function linesToSuggest<Earlier extends Pick<Purchase, 'status'> & { description: string; unit: string }>(
  lines: readonly Earlier[],
  typed: string,
): Earlier[] {
  const items = new Map<string, Earlier>();
  for (const line of lines) {
    const description = fold(line.description);
    if (!matchesSearch(description, typed)) continue;
    const item = `${description}\n${fold(line.unit)}`;
    const newer = items.get(item);
    if (!newer || (isApproved(line) && !isApproved(newer))) items.set(item, line);
  }
  return [...items.values()].slice(0, MOST_SUGGESTIONS);
}

/** A price that was worked out. One below 1, such as a screw's, keeps four significant digits. */
function roundPrice(price: Big, currency: string): Decimal {
  return (price.lt(1) ? price.prec(4).round(FINE_DECIMALS) : price.round(currencyDigits(currency))).toFixed();
}

interface OrderedItem {
  unitPrice: Decimal | null;
  quantity: Decimal;
  isOnlyLine: boolean;
  /** Of the whole order, without recoverable tax. */
  total: Money;
}

/** A total says what one unit cost only if the order has a single line. */
export function agreedUnitPrice({ unitPrice, quantity, isOnlyLine, total }: OrderedItem): Amount | undefined {
  const { currency } = total;
  if (unitPrice !== null) return { amount: unitPrice, currency };
  if (!isOnlyLine || Number(quantity) === 0) return undefined;
  return { amount: roundPrice(toBig(total).div(quantity), currency), currency };
}

/** Null without an exchange rate. */
export function unitPriceIn(currency: string, price: Amount, rates: Rates): Decimal | null {
  if (price.currency === currency) return price.amount;
  const converted = exchange(new Big(price.amount), price.currency, currency, rates);
  return converted && roundPrice(converted, currency);
}
