import Big from 'big.js';
import { RATE_DECIMALS } from '../administration/company-schemas';
import { formatDay, type Day } from '../calendar';
import { currencyDigits, isCurrency } from '../money/currency';
import { FINE_DECIMALS } from '../money/format';
import type { Decimal } from '../money/money';
import { yearIn } from './budget-year';
import { canMean, currencyMarkAt, currencyNamedIn, namesCurrency } from './currency-marks';
import { latestDay } from './day-cells';
import type { DecimalMarks } from './decimal-marks';
import { SHEET_LAYOUTS, type SheetField } from './kinds';
import { numbersIn } from './number-cells';
import type { ImportProblem, RejectedRow, RowValues, SheetOutline } from './schemas';
import type { Cell, Fault, SheetProblem, SheetRow } from './sheet';
import { currencyOf, headingAt, type ReadingOptions, type Table } from './table';
import { cellText } from './text-cells';
import { isMoney, isNumeric, joinedName, readCell, valuesOf } from './values';

export interface GoodRow {
  row: number;
  cells: string[];
  values: RowValues;
}

/** What has been found out about the table as a whole. */
interface Context {
  outline: SheetOutline;
  marks: DecimalMarks;
  /** The year that the file gives its budgets. */
  writtenYear?: number;
  /** The date that the file gives its rates. */
  date?: Day;
}

export function problemAt(
  { columns }: Pick<SheetOutline, 'columns'>,
  { row, message, choice }: SheetProblem,
  field: string | null = null,
): ImportProblem {
  const parts = field === 'name' ? (columns.firstName ?? columns.lastName) : undefined;
  return { row, column: (field && (columns[field] ?? parts)) ?? null, field, message, ...(choice && { choice }) };
}

function decimalsOf({ name, type }: SheetField, currency: string): number {
  if (name === 'rate') return RATE_DECIMALS;
  return (type === 'amount' || type === 'limit') && isCurrency(currency) ? currencyDigits(currency) : FINE_DECIMALS;
}

/** What a spreadsheet has calculated, such as 199/1.19, is rounded. A typed `10.005` is more likely a slip, and is not. */
function rounded(value: Decimal, cell: Cell | undefined, decimals: number): Decimal {
  const fraction = value.split('.')[1] ?? '';
  const isCalculated = typeof cell === 'number' || fraction.length > FINE_DECIMALS || value.length > 10;
  return fraction.length > decimals && isCalculated ? new Big(value).round(decimals).toFixed() : value;
}

/** The faults that the columns show which are read only to check the others. */
function* contradictions(values: RowValues, { writtenYear }: Context, own: string): Generator<[string, string]> {
  const { units, base, year } = values;
  if (typeof units === 'string' && numbersIn(units).some((number) => Number(number) !== 1))
    yield [
      'units',
      `This rate is for ${units} units. Give how much ${String(values.currency ?? 'of the currency')} 1 ${own} buys`,
    ];
  if (typeof base === 'string' && isCurrency(base.toUpperCase()) && base.toUpperCase() !== own)
    yield ['base', `This rate is against ${base}. Give it against ${own}`];
  if (typeof year === 'string' && writtenYear && (yearIn(year) ?? writtenYear) !== writtenYear)
    yield ['year', `This row is for ${year}, not ${writtenYear}. Import one year at a time`];
}

export function* readRows(table: Table, context: Context, options: ReadingOptions): Generator<GoodRow | RejectedRow> {
  const { kind } = options;
  const currency = currencyOf(options);
  const { fields, schema } = SHEET_LAYOUTS[kind];
  const columns = fields.flatMap((field) => {
    const position = table.positions.get(field.name);
    if (position === undefined) return [];
    return { field, position, headed: currencyNamedIn(headingAt(table, position)), mark: context.marks.get(position) };
  });
  const joinsName = columns.some(({ field }) => field.use === 'part');
  const numbers = columns.filter(({ field }) => isNumeric(field));
  const knowsCurrency = kind !== 'lines' || options.currency !== undefined;
  const latest = latestDay(options.company.today);
  // An empty surplus cell shows a shifted row too, unless every row ends with one.
  const shortest = table.rows.reduce((least, { cells }) => Math.min(least, cells.length), Infinity);
  const width = Math.max(table.header.cells.length, shortest);

  function read(row: SheetRow): RowValues | Map<string | null, Fault> {
    const { cells } = row;
    const faults = new Map<string | null, Fault>();
    if (cells.length > width || cells.slice(table.headers.length).some((cell) => cellText(cell))) {
      return faults.set(null, {
        message: 'This row has more cells than the header. Put text that holds a separator in quotes',
      });
    }
    const values: RowValues = context.date ? { date: context.date } : {};
    for (const { field, position, mark } of columns) {
      const reading = readCell(field, cells[position] ?? '', mark);
      if ('message' in reading) faults.set(field.name, reading);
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
      if (other) faults.set(field.name, { message: `Give this amount in ${meant}, not ${other}` });
      // Otherwise a limit of €500 would become $500 for someone whose limit was in dollars.
      else if (kind === 'users' && marks.length > 0) values.currency = meant;
    }
    for (const [name, message] of contradictions(values, context, currency)) faults.set(name, { message });
    if (typeof values.date === 'string' && values.date > latest)
      faults.set('date', { message: `This rate is dated ${formatDay(values.date)}, which is in the future` });
    if (joinsName) values.name = joinedName(values);

    const { data, error } = schema.safeParse(values);
    for (const { path, message } of error?.issues ?? []) {
      if (!faults.has(String(path[0]))) faults.set(String(path[0]), { message });
    }
    return data && faults.size === 0 ? valuesOf(data) : faults;
  }

  for (const sheetRow of table.rows) {
    const { row } = sheetRow;
    const cells = sheetRow.cells.map((cell) => cellText(cell));
    const result = read(sheetRow);
    if (result instanceof Map) {
      yield {
        row,
        cells,
        problems: [...result].map(([field, fault]) => problemAt(context.outline, { row, ...fault }, field)),
      };
    } else if (!(result.currency === currency && result.rate === '1')) {
      // Lists of rates often name the company's own currency, at 1.
      yield { row, cells, values: result };
    }
  }
}
