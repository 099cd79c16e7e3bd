import Big from 'big.js';
import { SIGN } from '../money/currency';
import type { Decimal } from '../money/money';
import { readTypedNumber, type DecimalSeparator } from '../money/typed-number';
import { currencyIn } from './currency-marks';
import type { Cell } from './sheet';
import { cellText } from './text-cells';

const CURRENCY_SIGN = new RegExp(`^(-?)(?:${SIGN})|(?:${SIGN})$`, 'giu');
const EXPONENT = /^-?\d+([.,]\d+)?e[+-]?\d{1,2}$/i;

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
  if (/^\d+\.\d\d?$/.test(cell)) return [cell];
  const digits = digitsOf(cell);
  if (EXPONENT.test(digits)) return [new Big(digits.replace(',', '.')).toFixed()];
  const separators: DecimalSeparator[] = separator ? [separator] : ['.', ','];
  return [...new Set(separators.flatMap((each) => readTypedNumber(digits, each) ?? []))];
}

/** The decimal separators that a column's unmistakable numbers show. */
export function separatorsShown(column: readonly Cell[]): DecimalSeparator[] {
  const shown = new Set<DecimalSeparator>();
  for (const cell of new Set(column)) {
    if (typeof cell === 'number') continue;
    const [number, other] = numbersIn(cell);
    const mark = number && !other && /([.,])\p{Nd}+$/u.exec(digitsOf(cell))?.[1];
    if (mark) shown.add((mark === '.') === number.includes('.') ? '.' : ',');
  }
  return [...shown];
}

/** `1.234` is written as `1.2340`, which nobody can take for a thousand. */
export const unambiguous = (number: Decimal): Decimal => (numbersIn(number).length > 1 ? `${number}0` : number);
