import Big from 'big.js';
import { isCurrency } from '../money/currency';
import type { Decimal } from '../money/money';
import { readTypedNumber, type DecimalSeparator } from '../money/typed-number';
import type { Cell } from './sheet';
import { cellText } from './text-cells';

const SIGN = String.raw`[a-z]{0,2}\p{Sc}|kr\.?|zł|kč|ft|fr\.?`;
const CURRENCY_SIGN = new RegExp(`^(-?)(?:${SIGN})|(?:${SIGN})$`, 'giu');
const EXPONENT = /^-?\d+([.,]\d+)?e[+-]?\d{1,2}$/i;

/** The ISO code that stands before or after a number, as in `500 USD`. */
export function currencyIn(cell: Cell | undefined): string | undefined {
  const code = /^[a-z]{3}|[a-z]{3}$/i.exec(cellText(cell))?.[0].toUpperCase();
  return code && isCurrency(code) ? code : undefined;
}

function digitsOf(cell: Cell): string {
  return cellText(cell)
    .toUpperCase()
    .replace(currencyIn(cell) ?? '', '')
    .trim()
    .replace(CURRENCY_SIGN, '$1')
    .replace(/[.,][-–]\s*$/, '')
    .trim();
}

/** Every number that a cell could mean: none, one or, like `1,234` where the separator is not known, two. */
export function numbersIn(cell: Cell, separator?: DecimalSeparator): Decimal[] {
  if (typeof cell === 'number' || /^\d+$/.test(cell)) return [cellText(cell)];
  if (cell.length > 80) return [];
  const digits = digitsOf(cell);
  if (EXPONENT.test(digits)) return [new Big(digits.replace(',', '.')).toFixed()];
  const separators: DecimalSeparator[] = separator ? [separator] : ['.', ','];
  return [...new Set(separators.flatMap((each) => readTypedNumber(digits, each) ?? []))];
}

/** The decimal separator that a column's unmistakable numbers agree on, if they do. */
export function separatorOf(column: readonly Cell[]): DecimalSeparator | undefined {
  const shown = new Set<DecimalSeparator>();
  for (const cell of new Set(column)) {
    if (typeof cell === 'number') continue;
    const [number, other] = numbersIn(cell);
    const mark = number && !other && /([.,])\p{Nd}+$/u.exec(digitsOf(cell))?.[1];
    if (mark) shown.add((mark === '.') === number.includes('.') ? '.' : ',');
  }
  return shown.size === 1 ? [...shown][0] : undefined;
}

/** `1.234` is written as `1.2340`, which nobody can take for a thousand. */
export const unmistakable = (number: Decimal): Decimal => (numbersIn(number).length > 1 ? `${number}0` : number);
