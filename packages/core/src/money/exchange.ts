import Big from 'big.js';
import { DAY, type Instant } from '../calendar';
import { money, toBig, type Decimal, type Money } from './money';

/** How many units of each currency one unit of the company's buys. The company's own is listed, at 1. */
export type Rates = Readonly<Record<string, Decimal>>;

/** Unrounded; null when a rate is missing. */
export function exchange(value: Big, from: string, to: string, rates: Rates): Big | null {
  if (from === to) return value;
  const [fromRate, toRate] = [rates[from], rates[to]];
  return fromRate && toRate ? value.times(toRate).div(fromRate) : null;
}

export function convert(amount: Money, currency: string, rates: Rates): Money | null {
  if (amount.currency === currency) return amount;
  const value = exchange(toBig(amount), amount.currency, currency, rates);
  return value && money(value, currency);
}

/** How many units of `to` one unit of `from` buys: the rate as it was entered, or else one derived to 12 digits. */
export function rateBetween(from: string, to: string, rates: Rates): Decimal | null {
  if (rates[from] === '1') return rates[to] ?? null;
  return exchange(new Big(1), from, to, rates)?.prec(12).toFixed() ?? null;
}

export const OLD_RATE_DAYS = 31;

export function isOldRate(updatedAt: Instant, now: Instant): boolean {
  return now - updatedAt > OLD_RATE_DAYS * DAY;
}
