import type { Decimal } from '../../money/money';
import { readTypedNumber, type DecimalSeparator } from '../../money/typed-number';
import { amountKindOf, type AmountKind } from './amount-labels';
import { rightOf, type Cell } from './cells';
import { currencyMarksIn } from './currency';
import { withoutDates } from './find-dates';
import { labelsAbove, labelsIn, type Label } from './labels';

export interface FoundAmount {
  value: Decimal;
  /** Without its sign. It is near enough to tell whether figures add up. */
  size: number;
  /** The currency's sign or code beside it. */
  mark?: string;
  /** It has cents or a currency, which a count or a postcode has not. */
  isMoney: boolean;
  cell: Cell;
  kind?: AmountKind;
  label?: Label;
}

const FIGURE =
  /(?<![a-z\d/#]|\d[.,:-]|[a-z]-)(^- |(?<!:)-)?(¤+ ?)?(-)?(\d{1,3}(?:[ ']\d{3})+(?:[.,]\d+)?|\d+(?:[.,]\d+)*)([.,]-+)?(?![a-z\d/]|[.,:-]\d)(-(?!\S))?( ?¤+(?!¤|\d))?/g;
const MAX_AMOUNTS_IN_ROW = 10;
const UNIT = /^ (kg|g|h|hrs|hours|std|stunden|heures|horas|uur|min|kwh|km|pcs|stk|items?)\b/;

/** A quick look for a figure with cents. */
export const hasAmount = (text: string) => /\d[.,]\d\d(?!\.?\d)/.test(text);

/** A cell's words and figures, with `¤` for each character of a currency, and with dates and percentages blanked out. */
function figuresOf(cell: Cell): string {
  let text = withoutDates(cell).replace(/\d[\d.,]{0,6} ?%/g, (rate) => '~'.repeat(rate.length));
  for (const { mark, start } of currencyMarksIn(cell.text))
    text = text.slice(0, start) + '¤'.repeat(mark.length) + text.slice(start + mark.length);
  return text;
}

function separatorOf(texts: readonly string[]): DecimalSeparator | undefined {
  const marks = texts.flatMap((text) => text.match(/(?<=\d)[.,](?=\d\d(?![.,]?\d))/g) ?? []);
  const commas = marks.filter((mark) => mark === ',').length;
  if (marks.length < 2) return undefined;
  return commas > marks.length / 2 ? ',' : '.';
}

/** Where no figure shows cents, the mark in `1.250` or `1,250` groups thousands. */
const numberIn = (digits: string, separator?: DecimalSeparator) =>
  digits.length > 18 ? null : readTypedNumber(digits, separator ?? (digits.includes(',') ? '.' : ','));

const markAlone = (cell: Cell | undefined) =>
  cell && currencyMarksIn(cell.text).find(({ mark }) => mark === cell.text)?.mark;
const wordsOf = (figures: string) => figures.slice(0, figures.search(/[a-z][^a-z]*$/) + 1);

/** A label stands for all the amounts that follow it on its line. */
function labelsBeside(cell: Cell, start: number, figures: Map<Cell, string>): Label[] {
  const before = wordsOf(figures.get(cell)?.slice(0, start) ?? '');
  if (before) return labelsIn(before, 'before', cell);
  for (let left = cell.left, passed = 0; left && passed < MAX_AMOUNTS_IN_ROW; left = left.left, passed++) {
    const words = wordsOf(figures.get(left) ?? '');
    if (words) return labelsIn(words, 'left', left);
  }
  return [];
}

function labelled(amount: FoundAmount, labels: readonly Label[]): FoundAmount {
  const known = labels.filter(({ key }) => amountKindOf(key));
  const label = known.find(({ key }) => amountKindOf(key) !== 'vague') ?? known.find(({ place }) => place !== 'above');
  if (!label) return amount;
  const mark = amount.mark ?? currencyMarksIn(label.cell.text)[0]?.mark;
  return { ...amount, label, mark, kind: amountKindOf(label.key) };
}

function amountsIn(cell: Cell, figures: Map<Cell, string>, separator?: DecimalSeparator): FoundAmount[] {
  const text = figures.get(cell) ?? '';
  return Array.from(text.matchAll(FIGURE)).flatMap((found) => {
    const [whole, minus, , minusAfterMark, digits = '', noCents, trailingMinus] = found;
    const number = numberIn(digits, separator);
    const end = found.index + whole.length;
    if (number === null || /^0\d/.test(digits) || UNIT.test(text.slice(end))) return [];

    const mark =
      currencyMarksIn(cell.text.slice(found.index, end)).at(-1)?.mark ??
      markAlone(cell.left) ??
      markAlone(rightOf(cell));
    const isMoney = Boolean(mark ?? noCents) || /\.\d\d$/.test(number);
    if (!isMoney && /[a-z]/.test(text.slice(end))) return [];
    const isNegative = Boolean(minus ?? minusAfterMark ?? trailingMinus) || text === `(${whole})`;
    const amount = { value: isNegative ? `-${number}` : number, size: Number(number), mark, isMoney, cell };
    return labelled(amount, labelsBeside(cell, found.index, figures));
  });
}

export const isSame = (a: number, b: number) => Math.abs(a - b) < 0.0005;

/** A heading labels the last amount in its column, if that is the only one or the sum of the others. */
function withHeadings(amounts: readonly FoundAmount[], figures: Map<Cell, string>): FoundAmount[] {
  const sizes = new Map(
    amounts.filter(({ cell }) => !wordsOf(figures.get(cell) ?? '')).map(({ cell, size }) => [cell, size]),
  );
  const continued = new Set(amounts.filter(({ cell, kind }) => !kind && sizes.has(cell)).map(({ cell }) => cell.above));
  return amounts.map((amount) => {
    if (amount.kind || !sizes.has(amount.cell) || continued.has(amount.cell)) return amount;
    let [top, sum] = [amount.cell, 0];
    for (; top.above && sizes.has(top.above); top = top.above) sum += sizes.get(top.above) ?? 0;
    if (top !== amount.cell && !isSame(sum, amount.size)) return amount;
    return labelled(
      amount,
      labelsAbove(top, (cell) => figures.get(cell) ?? ''),
    );
  });
}

/** Every figure that could be an amount, in reading order, with what its label says that it is. */
export function findAmounts(cells: readonly Cell[]): FoundAmount[] {
  const figures = new Map(cells.map((cell) => [cell, figuresOf(cell)]));
  const separator = separatorOf([...figures.values()]);
  return withHeadings(
    cells.flatMap((cell) => amountsIn(cell, figures, separator)),
    figures,
  );
}
