import type { Decimal } from './money';

export type DecimalSeparator = '.' | ',';

const GROUPED = /^[1-9]\d{0,2}(?:([.,])(?:\d{2,3}\1)*\d{3})$/;

/** Full-width, Arabic, Persian, Devanagari and Bengali keyboards have their own digits and signs. */
function withLatinDigits(text: string): string {
  return text
    .replace(/[\uff0c-\uff19]/g, (wide) => wide.normalize('NFKC'))
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u0966-\u096f\u09e6-\u09ef]/g, (digit) => String((digit.charCodeAt(0) % 16) - 6))
    .replace(/\u2212/g, '-');
}

/**
 * Reads a number as a person typed it, or gives null. The device's separator settles only
 * what could be read two ways, such as `1,234`.
 */
export function readTypedNumber(text: string, separator: DecimalSeparator): Decimal | null {
  const typed = withLatinDigits(text)
    .replace(/[\s'’\u066c]/g, '')
    .replace(/\u066b/g, separator);
  const [, sign = '', digits = ''] = /^(-?)([\d.,]*)$/.exec(typed) ?? [];
  if (!/\d/.test(digits)) return null;

  const grouping = GROUPED.exec(digits)?.[1];
  const onlyGrouped = grouping && (grouping !== separator || digits.split(grouping).length > 2);
  if (onlyGrouped) return sign + digits.replaceAll(grouping, '');

  const [, whole = digits, point, fraction] = /^(.*)([.,])(\d*)$/.exec(digits) ?? [];
  if (/\D/.test(whole) && (GROUPED.exec(whole)?.[1] ?? point) === point) return null;
  return `${sign}${whole.replace(/\D/g, '') || '0'}${fraction ? `.${fraction}` : ''}`;
}

/** A stored number as it should stand in an input field. */
export function toTypedNumber(value: Decimal, separator: DecimalSeparator): string {
  return value.replace('.', separator);
}
