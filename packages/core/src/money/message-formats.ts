import type { Formats } from '@countersign/messages';
import { formatDay } from '../calendar';
import { formatAmount, formatNumber } from './format';
import { toAmount } from './money';

/** How amounts, numbers and dates are written inside messages. */
export function messageFormats(locale?: string): Formats {
  return {
    money: (amount) => formatAmount('minor' in amount ? toAmount(amount) : amount, locale),
    number: (value) => formatNumber(String(value), locale),
    day: formatDay,
  };
}
