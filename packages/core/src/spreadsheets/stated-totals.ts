import { msg, type Message } from '@countersign/messages';
import { money, subtract, sum, type Money } from '../money/money';
import { lineTotal } from '../requests/estimate';
import { canMean, currencyMarkAt, currencyNamedIn } from './currency-marks';
import { figureAt, type DecimalMarks } from './decimal-marks';
import { numbersIn } from './number-cells';
import type { GoodRow } from './rows';
import type { ImportNote } from './schemas';
import type { SheetRow } from './sheet';
import { cellOf, headingAt, type Table } from './table';
import { cellText, matchKey, meansNothing } from './text-cells';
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

const MAX_ROWS_NAMED = 5;

/** The rows that a note names, and which of its sentences fits them. */
function rowList(lines: Line[]) {
  const rows = lines.slice(0, MAX_ROWS_NAMED).map(({ row }) => String(row));
  return { variant: lines.length > rows.length ? 'manyRows' : 'rows', rows, count: rows.length } as const;
}

const totalOf = (lines: Line[], currency: string) =>
  sum(
    lines.map(({ total }) => total),
    currency,
  );

/** Anything larger is no amount, and could not be added exactly. */
const amountOf = (figure: number, currency: string) =>
  Math.abs(figure) < 1e12 ? money(String(figure), currency) : undefined;

/** `direction` says whether the calculated total is more or less than the one that the file states. */
function compare(stated: Money, calculated: Money) {
  const isMore = calculated.minor > stated.minor;
  const difference = isMore ? subtract(calculated, stated) : subtract(stated, calculated);
  return { direction: isMore ? 'more' : 'less', amounts: { stated, calculated, difference } } as const;
}

function* columnDifferences(
  lines: Line[],
  { table, marks, totalColumns, currency }: Figures,
): Generator<ImportNote<Message>> {
  for (const position of totalColumns) {
    const statedFor = (line: Line) => amountOf(figureAt(line, position, marks), currency) ?? line.total;
    const differing = lines.filter((line) => statedFor(line).minor !== line.total.minor);
    if (!differing[0]) continue;
    const { direction, amounts } = compare(sum(differing.map(statedFor), currency), totalOf(differing, currency));
    const { variant, ...rows } = rowList(differing);
    const message = msg(`sheetNote.columnDiffers.${direction}.${variant}`, {
      ...amounts,
      ...rows,
      heading: headingAt(table, position),
    });
    yield { code: 'total_differs', row: differing[0].row, message };
  }
}

function* rowDifferences(
  lines: Line[],
  { table, marks, totals, totalColumns, currency }: Figures,
): Generator<ImportNote<Message>> {
  const moneyColumns = [table.positions.get('estUnitPrice'), ...totalColumns];
  let sectionStart = 0;
  for (const total of [...table.titles.filter((title) => isCalledTotal(title, table.words)), ...totals]) {
    const isTitle = total.row < table.header.row;
    const covered = isTitle ? lines : lines.filter(({ row }) => row < total.row);
    const calculated = totalOf(covered.length > 0 ? covered : lines, currency);
    const section = totalOf(
      covered.filter(({ row }) => row > sectionStart),
      currency,
    );
    sectionStart = total.row;

    const amountsAt = (positions: (number | undefined)[]) =>
      positions.flatMap((at) => amountOf(figureAt(total, at, marks), currency) ?? []);
    const elsewhere = [...total.cells.keys()].filter((at) => isTitle || at !== table.positions.get('quantity'));
    const stated = [...amountsAt(elsewhere), ...amountsAt(moneyColumns)].at(-1);
    if (!stated || stated.minor === calculated.minor || stated.minor === section.minor) continue;
    const { direction, amounts } = compare(stated, calculated);
    const { variant, ...row } = rowName(total);
    const message = msg(`sheetNote.rowDiffers.${direction}.${variant}`, { ...amounts, ...row });
    yield { code: 'total_differs', row: total.row, message };
  }
}

function* discounts(lines: Line[], { table, marks, totalColumns, currency }: Figures): Generator<ImportNote<Message>> {
  const position = table.positions.get('discount');
  if (position === undefined) return;
  const heading = headingAt(table, position);
  const textAt = ({ cells }: Line) => cellText(cells[position]);
  const figureOf = (line: Line) => Math.abs(Number(numbersIn(textAt(line).replace('%', ''))[0]));
  // A price already includes the discount if its column follows the discount's, and quantity × price is the line's
  // total.
  const isNet = (line: Line) =>
    position < Number(table.positions.get('estUnitPrice')) &&
    amountOf(figureAt(line, totalColumns.at(-1), marks), currency)?.minor === line.total.minor;
  const discounted = lines.filter((line) => !meansNothing(textAt(line)) && figureOf(line) !== 0 && !isNet(line));
  if (!discounted[0]) return;

  // A bare 10 may be a percentage or an amount, so it is quoted and not added up.
  const amounts = discounted.flatMap((line) => {
    if (`${heading}${textAt(line)}`.includes('%'))
      return figureOf(line) <= 100 ? { minor: Math.round((line.total.minor * figureOf(line)) / 100), currency } : [];
    const isAmount =
      currencyMarkAt(line, position) ?? currencyNamedIn(heading) ?? table.words.lineTotal.exec(matchKey(heading));
    return (isAmount ? amountOf(figureOf(line), currency) : undefined) ?? [];
  });
  const quoted = discounted.slice(0, MAX_ROWS_NAMED).map((line) => textAt(line).slice(0, 20));
  const { variant, ...where } = { heading, ...rowList(discounted) };
  const message =
    amounts.length === discounted.length
      ? msg(`sheetNote.discountTotal.${variant}`, { ...where, total: sum(amounts, currency) })
      : msg(`sheetNote.discountCells.${variant}`, { ...where, cells: quoted });
  yield { code: 'discount', row: discounted[0].row, message };
}

/** Another currency is only a note, and no problem, if the request's currency was not given or only a total shows it. */
function* otherCurrency(lines: Line[], { table, totalColumns, currency }: Figures): Generator<ImportNote<Message>> {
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
      message: msg('sheetNote.otherCurrency', { other, currency }),
    };
}

/** Notes on where the file's totals, discounts or currency differ from the lines that were read. */
export function differenceNotes(read: GoodRow[], figures: Figures): ImportNote<Message>[] {
  const lines = figures.table.rows.flatMap((sheetRow) => {
    const { quantity, estUnitPrice } = read.find(({ row }) => row === sheetRow.row)?.values ?? {};
    if (typeof quantity !== 'string' || typeof estUnitPrice !== 'string') return [];
    return { ...sheetRow, total: lineTotal({ quantity, estUnitPrice }, figures.currency) };
  });
  if (lines.length === 0) return [];
  return [otherCurrency, discounts, columnDifferences, rowDifferences].flatMap((find) => [...find(lines, figures)]);
}
