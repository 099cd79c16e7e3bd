import { currencyDigits } from './currency';
import type { Amount, Decimal } from './money';

/** Quantities and unit prices take this many decimals. */
export const FINE_DECIMALS = 6;

const formats = new Map<string, Intl.NumberFormat>();

function numberFormat(locale: string, currency?: string): Intl.NumberFormat {
  const key = `${locale} ${currency ?? ''}`;
  const format =
    formats.get(key) ??
    new Intl.NumberFormat(locale, {
      maximumFractionDigits: FINE_DECIMALS,
      ...(currency && { style: 'currency', currency, minimumFractionDigits: currencyDigits(currency) }),
    });
  formats.set(key, format);
  return format;
}

export function formatAmount({ amount, currency }: Amount, locale = 'en-GB'): string {
  return numberFormat(locale, currency).format(Number(amount));
}

export function formatNumber(value: Decimal, locale = 'en-GB'): string {
  return numberFormat(locale).format(Number(value));
}
