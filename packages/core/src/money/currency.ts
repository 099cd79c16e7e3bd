import { data as iso4217 } from 'currency-codes';

export interface Currency {
  code: string;
  name: string;
  digits: number;
}

// ISO 4217 files metals, test codes and "no currency" under made-up countries that start with ZZ.
export const CURRENCIES: readonly Currency[] = iso4217
  .filter(({ countries }) => !/^zz/i.test(countries[0] ?? ''))
  .map(({ code, currency, digits }) => ({ code, name: currency, digits }));

const DIGITS = new Map(CURRENCIES.map(({ code, digits }) => [code, digits]));

export function isCurrency(code: string): boolean {
  return DIGITS.has(code);
}

export function currencyDigits(code: string): number {
  const digits = DIGITS.get(code);
  if (digits === undefined) throw new RangeError(`${code} is not a currency`);
  return digits;
}

/** A pattern for the signs that people write beside an amount, such as `€`, `US$` and `kr.`. */
export const SIGN = String.raw`[a-z]{0,2}\p{Sc}|kr\.?|zł|kč|ft|fr\.?`;
const ONLY_A_SIGN = new RegExp(`^(${SIGN})\\.?$`, 'iu');

export const isCurrencySign = (word: string) => ONLY_A_SIGN.test(word);

/** The standard's own names are English. Phones keep those, since their engine knows no others. */
export function currenciesIn(locale: string): readonly Currency[] {
  if (locale.startsWith('en') || !('DisplayNames' in Intl)) return CURRENCIES;
  const names = new Intl.DisplayNames(locale, { type: 'currency', fallback: 'none' });
  return CURRENCIES.map((currency) => ({ ...currency, name: names.of(currency.code) ?? currency.name }));
}
