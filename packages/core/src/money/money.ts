import { msg, type Message } from '@countersign/messages';
import Big from 'big.js';
import { sumBy } from '../collections';
import { currencyDigits } from './currency';

/** A number written out with a point and no exponent, such as `-1234.5`. */
export type Decimal = string;

/** An exact amount, in whole minor units such as cents. */
export interface Money {
  readonly minor: number;
  readonly currency: string;
}

/** Money as it travels over HTTP. */
export interface Amount {
  amount: Decimal;
  currency: string;
}

const TRILLION = new Big('1e12');

/** Why a number cannot be an amount of this currency, if it cannot. */
export function amountProblem(value: Decimal | Big, currency: string): Message | undefined {
  const digits = currencyDigits(currency);
  const amount = new Big(value);
  if (!amount.round(digits).eq(amount)) {
    return digits === 0 ? msg('field.noDecimals', { currency }) : msg('field.currencyDecimals', { currency, digits });
  }
  if (amount.abs().gte(TRILLION) || !Number.isSafeInteger(money(amount, currency).minor)) {
    return msg('field.amountTooLarge');
  }
  return undefined;
}

/** Rounds half up to the currency's digits. */
export function money(value: Decimal | Big, currency: string): Money {
  const minor = new Big(value).times(10 ** currencyDigits(currency)).round(0, Big.roundHalfUp);
  return { minor: minor.toNumber() || 0, currency };
}

export function toDecimal({ minor, currency }: Money): Decimal {
  const digits = currencyDigits(currency);
  const figures = String(BigInt(Math.round(Math.abs(minor)))).padStart(digits + 1, '0');
  return (minor < 0 ? '-' : '') + (digits === 0 ? figures : `${figures.slice(0, -digits)}.${figures.slice(-digits)}`);
}

export function toBig(amount: Money): Big {
  return new Big(toDecimal(amount));
}

export function toAmount(amount: Money): Amount {
  return { amount: toDecimal(amount), currency: amount.currency };
}

export function sum(amounts: readonly Money[], currency: string): Money {
  let minor = 0;
  for (const amount of amounts) {
    if (amount.currency !== currency) throw new RangeError(`Cannot add ${amount.currency} to ${currency}`);
    minor += amount.minor;
  }
  return { minor, currency };
}

/** In minor units, for records that are known to share a currency. */
export const totalMinor = (records: readonly { amount: Money }[]) => sumBy(records, ({ amount }) => amount.minor);

export const isSameAmount = (one: Money, other: Money) => one.minor === other.minor && one.currency === other.currency;

export function negate({ minor, currency }: Money): Money {
  return { minor: 0 - minor, currency };
}

export function subtract(from: Money, amount: Money): Money {
  return sum([from, negate(amount)], from.currency);
}

/** A share such as 13/22 is cut off after 20 places. Rounding twice keeps that from turning an exact half into less. */
export function scale(amount: Money, factor: Big): Money {
  return money(toBig(amount).times(factor).round(9), amount.currency);
}
