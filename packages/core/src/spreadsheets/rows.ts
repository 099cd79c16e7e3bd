import { msg, type Message } from '@countersign/messages';
import Big from 'big.js';
import { RATE_DECIMALS } from '../administration/exchange-rate-schemas';
import type { Day } from '../calendar';
import { currencyDigits, isCurrency } from '../money/currency';
import { FINE_DECIMALS } from '../money/format';
import type { Decimal } from '../money/money';
import { issueMessage } from '../schemas/issue-message';
import { yearIn } from './budget-year';
import { canMean, currencyMarkAt, currencyNamedIn, namesCurrency } from './currency-marks';
import { latestDay } from './day-cells';
import type { DecimalMarks } from './decimal-marks';
import { layoutWith } from './further-budgets';
import type { AnyField } from './kinds';
import { numbersIn } from './number-cells';
import type { ImportProblem, RejectedRow, RowValues, SheetOutline } from './schemas';
import type { Cell, ReadProblem, SheetProblem, SheetRow } from './sheet';
import { joinedStreet, joinedTaxNumber } from './supplier-rows';
import { currencyOf, headingAt, type ReadingOptions, type Table } from './table';
import { cellText } from './text-cells';
import { isMoney, isNumeric, joinedName, readCell, valuesOf } from './values';

export interface GoodRow {
  row: number;
  cells: string[];
  values: RowValues;
}

/** What has been found out about the table as a whole. */
interface TableContext {
  outline: SheetOutline;
  marks: DecimalMarks;
  /** The year that the file gives its budgets. */
  writtenYear?: number;
  /** The date that the file gives its rates. */
  date?: Day;
}

export function problemAt<Text>(
  { columns }: Pick<SheetOutline, 'columns'>,
  { row, message, choice }: SheetProblem<Text>,
  field: string | null = null,
): ImportProblem<Text> {
  const parts = field === 'name' ? (columns.firstName ?? columns.lastName) : undefined;
  return { row, column: (field && (columns[field] ?? parts)) ?? null, field, message, ...(choice && { choice }) };
}

function decimalsOf({ name, type }: AnyField, currency: string): number {
  if (name === 'rate') return RATE_DECIMALS;
  return (type === 'amount' || type === 'limit') && isCurrency(currency) ? currencyDigits(currency) : FINE_DECIMALS;
}

/** What a spreadsheet has calculated, such as 199/1.19, is rounded. A typed `10.005` is more likely a slip, and is not. */
function rounded(value: Decimal, cell: Cell | undefined, decimals: number): Decimal {
  const fraction = value.split('.')[1] ?? '';
  const isCalculated = typeof cell === 'number' || fraction.length > FINE_DECIMALS || value.length > 10;
  return fraction.length > decimals && isCalculated ? new Big(value).round(decimals).toFixed() : value;
}

/** Checks the Units, Base currency and Year columns, which are not saved but can change what a row means. */
function* extraColumnProblems(
  values: RowValues,
  { writtenYear }: TableContext,
  own: string,
): Generator<[string, Message]> {
  const { units, base, year, currency } = values;
  if (typeof units === 'string' && numbersIn(units).some((number) => Number(number) !== 1))
    yield [
      'units',
      typeof currency === 'string'
        ? msg('sheetProblem.rateForUnits', { units, currency, own })
        : msg('sheetProblem.unnamedRateForUnits', { units, own }),
    ];
  if (typeof base === 'string' && isCurrency(base.toUpperCase()) && base.toUpperCase() !== own)
    yield ['base', msg('sheetProblem.otherBase', { base, own })];
  if (typeof year === 'string' && writtenYear && (yearIn(year) ?? writtenYear) !== writtenYear)
    yield ['year', msg('sheetProblem.otherYear', { year, expected: writtenYear })];
}

export function* readRows(
  table: Table,
  context: TableContext,
  options: ReadingOptions,
): Generator<GoodRow | RejectedRow<Message>> {
  const { kind } = options;
  const currency = currencyOf(options);
  const { fields, schema } = layoutWith(kind, table.positions.keys());
  const columns = fields.flatMap((field) => {
    const position = table.positions.get(field.name);
    if (position === undefined) return [];
    return { field, position, headed: currencyNamedIn(headingAt(table, position)), mark: context.marks.get(position) };
  });
  const joinsName = columns.some(({ field }) => field.use === 'part');
  const numbers = columns.filter(({ field }) => isNumeric(field));
  const knowsCurrency = kind !== 'lines' || options.currency !== undefined;
  const latest = latestDay(options.company.today);
  // Even an empty extra cell means that a row's cells have shifted, unless every row ends with one.
  const shortest = table.rows.reduce((least, { cells }) => Math.min(least, cells.length), Infinity);
  const width = Math.max(table.header.cells.length, shortest);

  function read(row: SheetRow): RowValues | Map<string | null, ReadProblem> {
    const { cells } = row;
    const problems = new Map<string | null, ReadProblem>();
    if (cells.length > width || cells.slice(table.headers.length).some((cell) => cellText(cell))) {
      return problems.set(null, {
        message: msg('sheetProblem.extraCells'),
      });
    }
    const values: RowValues = context.date ? { date: context.date } : {};
    for (const { field, position, mark } of columns) {
      const reading = readCell(field, cells[position] ?? '', mark, table.words);
      if ('message' in reading) problems.set(field.name, reading);
      else if (reading.value !== undefined) values[field.name] = reading.value;
    }

    // Only a person's limit has a currency of its own. Elsewhere a Currency column says what the amounts are in.
    const named = typeof values.currency === 'string' ? values.currency : undefined;
    const meant = kind === 'users' && named ? named.toUpperCase() : currency;
    for (const { field, position, headed } of numbers) {
      const value = values[field.name];
      if (typeof value !== 'string') continue;
      values[field.name] = rounded(value, cells[position], decimalsOf(field, meant));
      if (!isMoney(field) || !knowsCurrency || Number(value) === 0 || !isCurrency(meant)) continue;
      const marks = [currencyMarkAt(row, position), headed].filter((mark) => mark !== undefined);
      const other = marks.find((mark) => !canMean(mark, meant)) ?? (named && !namesCurrency(named, meant) && named);
      if (other) problems.set(field.name, { message: msg('sheetProblem.otherCurrency', { currency: meant, other }) });
      // Otherwise a limit of €500 would become $500 for someone whose limit was in dollars.
      else if (kind === 'users' && marks.length > 0) values.currency = meant;
    }
    for (const [name, message] of extraColumnProblems(values, context, currency)) problems.set(name, { message });
    if (typeof values.date === 'string' && values.date > latest)
      problems.set('date', { message: msg('sheetProblem.futureRate', { date: values.date }) });
    if (joinsName) values.name = joinedName(values);
    if (values.street !== undefined) values.street = joinedStreet(values, table.positions);
    if (values.taxNumber && values.taxCountry) values.taxNumber = joinedTaxNumber(values);

    const { data, error } = schema.safeParse(values);
    for (const issue of error?.issues ?? []) {
      const name = String(issue.path[0]);
      if (!problems.has(name)) problems.set(name, { message: issueMessage(issue) });
    }
    return data && problems.size === 0 ? valuesOf(data) : problems;
  }

  for (const sheetRow of table.rows) {
    const { row } = sheetRow;
    const cells = sheetRow.cells.map((cell) => cellText(cell));
    const result = read(sheetRow);
    if (result instanceof Map) {
      yield {
        row,
        cells,
        problems: [...result].map(([field, problem]) => problemAt(context.outline, { row, ...problem }, field)),
      };
    } else if (!(result.currency === currency && result.rate === '1')) {
      // Lists of rates often name the company's own currency, at 1.
      yield { row, cells, values: result };
    }
  }
}
