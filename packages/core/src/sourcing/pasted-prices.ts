import { msg, type Message } from '@countersign/messages';
import { isCurrency, isCurrencySign } from '../money/currency';
import type { Decimal } from '../money/money';
import { readTypedNumber, type DecimalSeparator } from '../money/typed-number';

export interface PastedPrices {
  /** One for each row after the header, in order. Null where a cell is empty or could not be read. */
  prices: (Decimal | null)[];
  /** Names the first cell that could not be read. */
  problem?: Message;
}

const NO_PRICE = /^(\p{Pd}*|#?n\/a)$/iu;
const WORD_AT_AN_END = /^(\p{L}*\p{Sc}|\p{L}+\.?)|[\p{L}\p{Sc}]+\.?$/gu;
const LONGEST_CELL = 40;

/** `€ 12,-` and `12 EUR` both become `12`. */
function withoutCurrency(cell: string): string {
  return cell
    .replace(WORD_AT_AN_END, (word) => (isCurrencySign(word) || isCurrency(word.toUpperCase()) ? '' : word))
    .trim()
    .replace(/[.,]\p{Pd}+$/u, '');
}

/** The decimal separator that all of a column's unmistakable numbers show, if they agree. */
export function separatorShownBy(numbers: readonly string[]): DecimalSeparator | undefined {
  const shown = new Set<DecimalSeparator>();
  for (const text of numbers) {
    const number = readTypedNumber(text, '.');
    const mark = number && number === readTypedNumber(text, ',') && /([.,])\d+$/.exec(text)?.[1];
    if (mark) shown.add((mark === '.') === number.includes('.') ? '.' : ',');
  }
  return shown.size === 1 ? [...shown][0] : undefined;
}

function readCell(text: string, number: string, separator: DecimalSeparator | undefined): Decimal | Message | null {
  if (text.includes('\t')) return msg('quote.paste.severalColumns');
  if (NO_PRICE.test(number)) return null;
  const price = readTypedNumber(number, separator ?? '.');
  if (price === null || price.startsWith('-')) return msg('quote.paste.notAPrice', { text });
  if (price === readTypedNumber(number, separator ?? ',')) return price;
  return msg('quote.wholeOrDecimals', { text: number, whole: number.replace(/[.,]/, '') });
}

/**
 * Reads a column that was copied from a spreadsheet. A number such as `1,250` is read by the decimal separator that
 * the other cells show, or else by `decimalSeparator`. With neither, it is a problem.
 */
export function readPastedPrices(text: string, decimalSeparator?: DecimalSeparator): PastedPrices {
  const rows = text.split(/\r\n?|\n/);
  // Spreadsheets end the last row with a line break too.
  if (rows.at(-1)?.trim() === '') rows.pop();
  const cells = rows.map((row) => {
    const text = row.trim();
    return text.length > LONGEST_CELL ? `${text.slice(0, LONGEST_CELL)}…` : text;
  });
  const [first = ''] = cells;
  const isHeader = /^\D*\p{L}/u.test(first) && !NO_PRICE.test(first) && !/^[-\d.,]/.test(withoutCurrency(first));
  if (isHeader) cells.shift();

  const separator = separatorShownBy(cells.map(withoutCurrency)) ?? decimalSeparator;
  const read = cells.map((cell) => readCell(cell, withoutCurrency(cell), separator));
  const problem = read.find((each) => each !== null && typeof each !== 'string');
  return { prices: read.map((each) => (typeof each === 'string' ? each : null)), ...(problem && { problem }) };
}
