import type { Formats } from '@countersign/messages';
import { formatDay } from '../calendar';
import { formatAmount, formatNumber } from './format';
import { toAmount } from './money';

const decimalMarkOf = (locale: string) => formatNumber('0.5', locale).charAt(1);

/**
 * How amounts, numbers and dates are written inside messages. A date has words in it, so it follows the language.
 * Figures do too, unless a device's `region` says otherwise.
 */
export const messageFormats =
  (region?: string) =>
  (language: string): Formats => {
    const locale = region ?? language;
    const decimal = (value: string | number) => String(value).replace('.', () => decimalMarkOf(locale));
    return {
      money: (amount) => formatAmount('minor' in amount ? toAmount(amount) : amount, locale),
      number: (value) => formatNumber(String(value), locale),
      decimal,
      quantity: (value) => decimal(formatNumber(value).replaceAll(',', '\u00a0')),
      day: (day) => formatDay(day, language),
    };
  };
