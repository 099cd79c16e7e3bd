import { formatMoney } from '../money/format';
import { money, negate, subtract, sum, type Money } from '../money/money';
import { lineTotal } from '../requests/estimate';
import { canMean, currencyMarkAt, currencyNamedIn } from './currency-marks';
import { figureAt, type DecimalMarks } from './decimal-marks';
import { numbersIn } from './number-cells';
import type { GoodRow } from './rows';
import type { ImportNote } from './schemas';
import type { SheetRow } from './sheet';
import { cellOf, headingAt, type Table } from './table';
import { cellText, meansNothing } from './text-cells';
import { isCalledTotal, rowName } from './total-rows';

interface Figures {
  table: Table;
  marks: DecimalMarks;
  totalColumns: number[];
  /** The rows that were left out as totals. */
  totals: SheetRow[];
  currency: string;
}

type Line = SheetRow & { total: Money };

const MOST_ROWS_NAMED = 5;

function rowList(lines: Line[]): string {
  const named = lines.slice(0, MOST_ROWS_NAMED).map(({ row }) => row);
  return `${lines.length === 1 ? 'row' : 'rows'} ${named.join(', ')}${lines.length > named.length ? ' and more' : ''}`;
}

const totalOf = (lines: Line[], currency: string) =>
  sum(
    lines.map(({ total }) => total),
    currency,
  );

/** Anything larger is no amount, and could not be added exactly. */
const amountOf = (figure: number, currency: string) =>
  Math.abs(figure) < 1e12 ? money(String(figure), currency) : undefined;

function comparison(stated: Money, ours: Money): string {
  const difference = subtract(ours, stated);
  const gap = difference.minor > 0 ? `${formatMoney(difference)} more` : `${formatMoney(negate(difference))} less`;
  return `${formatMoney(stated)}, but quantity × unit price comes to ${formatMoney(ours)}, which is ${gap}`;
}

function* columnDifferences(lines: Line[], { table, marks, totalColumns, currency }: Figures): Generator<ImportNote> {
  for (const position of totalColumns) {
    const statedFor = (line: Line) => amountOf(figureAt(line, position, marks), currency) ?? line.total;
    const differing = lines.filter((line) => statedFor(line).minor !== line.total.minor);
    if (!differing[0]) continue;
    const compared = comparison(sum(differing.map(statedFor), currency), totalOf(differing, currency));
    const message = `In ${rowList(differing)}, “${headingAt(table, position)}” says ${compared}`;
    yield { code: 'total_differs', row: differing[0].row, message };
  }
}

function* rowDifferences(
  lines: Line[],
  { table, marks, totals, totalColumns, currency }: Figures,
): Generator<ImportNote> {
  const moneyColumns = [table.positions.get('estUnitPrice'), ...totalColumns];
  let sectionStart = 0;
  for (const total of [...table.titles.filter(isCalledTotal), ...totals]) {
    const isTitle = total.row < table.header.row;
    const covered = isTitle ? lines : lines.filter(({ row }) => row < total.row);
    const ours = totalOf(covered.length > 0 ? covered : lines, currency);
    const section = totalOf(
      covered.filter(({ row }) => row > sectionStart),
      currency,
    );
    sectionStart = total.row;

    const amountsAt = (positions: (number | undefined)[]) =>
      positions.flatMap((at) => amountOf(figureAt(total, at, marks), currency) ?? []);
    const elsewhere = [...total.cells.keys()].filter((at) => isTitle || at !== table.positions.get('quantity'));
    const amounts = [...amountsAt(elsewhere), ...amountsAt(moneyColumns)];
    const stated = amounts.at(-1);
    if (stated && stated.minor !== ours.minor && stated.minor !== section.minor)
      yield { code: 'total_differs', row: total.row, message: `${rowName(total)} says ${comparison(stated, ours)}` };
  }
}

function* discounts(lines: Line[], { table, marks, totalColumns, currency }: Figures): Generator<ImportNote> {
  const position = table.positions.get('discount');
  if (position === undefined) return;
  const heading = headingAt(table, position);
  const textAt = ({ cells }: Line) => cellText(cells[position]);
  const figureOf = (line: Line) => Math.abs(Number(numbersIn(textAt(line).replace('%', ''))[0]));
  // A price that stands after the discount, and gives the line's total, has it taken off already.
  const isNet = (line: Line) =>
    position < Number(table.positions.get('estUnitPrice')) &&
    amountOf(figureAt(line, totalColumns.at(-1), marks), currency)?.minor === line.total.minor;
  const discounted = lines.filter((line) => !meansNothing(textAt(line)) && figureOf(line) !== 0 && !isNet(line));
  if (!discounted[0]) return;

  // A bare 10 may be a percentage or an amount, so it is quoted and not added up.
  const amounts = discounted.flatMap((line) => {
    if (`${heading}${textAt(line)}`.includes('%'))
      return figureOf(line) <= 100 ? { minor: Math.round((line.total.minor * figureOf(line)) / 100), currency } : [];
    const isAmount = currencyMarkAt(line, position) ?? currencyNamedIn(heading) ?? /amount/i.exec(heading);
    return (isAmount ? amountOf(figureOf(line), currency) : undefined) ?? [];
  });
  const quoted = discounted.slice(0, MOST_ROWS_NAMED).map((line) => textAt(line).slice(0, 20));
  const size = amounts.length === discounted.length ? formatMoney(sum(amounts, currency)) : quoted.join(', ');
  const message = `“${heading}” (${size} in ${rowList(discounted)}) is not taken off the unit prices`;
  yield { code: 'discount', row: discounted[0].row, message };
}

/** What is left to say where a row is not refused for its currency: none was named, or only a total shows another. */
function* otherCurrency(lines: Line[], { table, totalColumns, currency }: Figures): Generator<ImportNote> {
  const marks = [table.positions.get('estUnitPrice') ?? 0, ...totalColumns].flatMap((position) => [
    currencyNamedIn(headingAt(table, position)),
    ...lines.map((line) => currencyMarkAt(line, position)),
  ]);
  const named = lines.map((line) => currencyNamedIn(cellText(cellOf(table, line, 'currency'))));
  const other = [...marks, ...named].find((mark) => mark && !canMean(mark, currency));
  if (other)
    yield {
      code: 'other_currency',
      row: null,
      message: `The file has amounts in ${other}, and they are not converted to ${currency}`,
    };
}

/** Where the file's own figures say something else than the lines that were read from it. */
export function differences(read: GoodRow[], figures: Figures): ImportNote[] {
  const lines = figures.table.rows.flatMap((sheetRow) => {
    const { quantity, estUnitPrice } = read.find(({ row }) => row === sheetRow.row)?.values ?? {};
    if (typeof quantity !== 'string' || typeof estUnitPrice !== 'string') return [];
    return { ...sheetRow, total: lineTotal({ quantity, estUnitPrice }, figures.currency) };
  });
  if (lines.length === 0) return [];
  return [otherCurrency, discounts, columnDifferences, rowDifferences].flatMap((find) => [...find(lines, figures)]);
}
