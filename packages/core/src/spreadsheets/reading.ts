import { isCurrency } from '../money/currency';
import { formatNumber } from '../money/format';
import { listBankRates } from './bank-rates';
import { findTable, matchingProblem, type Table } from './headers';
import { SHEET_LAYOUTS, type ImportKind } from './kinds';
import { currencyIn, numbersIn, separatorOf } from './number-cells';
import { pastedLines } from './pasted-lines';
import type { ColumnChoices, ImportProblem, RejectedRow, RowValues, SheetOutline } from './schemas';
import { HEADER_SEARCH_ROWS, type SheetProblem, type SheetRow } from './sheet';
import { cellText } from './text-cells';
import { isNumeric, joinedName, readCell, valuesOf } from './values';

export interface ReadingOptions {
  kind: ImportKind;
  /** The company's. */
  currency: string;
  columns?: ColumnChoices;
}

export interface GoodRow {
  row: number;
  cells: string[];
  values: RowValues;
}

export interface SheetReading extends SheetOutline {
  problem?: SheetProblem;
  /** Each is read when it is asked for. There are none if the sheet has a problem. */
  rows: Iterable<GoodRow | RejectedRow>;
}

/** Reading more rows than this, empty ones apart, would only confirm that there are too many. */
export const rowsWorthReading = (kind: ImportKind) => SHEET_LAYOUTS[kind].maxRows + 2 * HEADER_SEARCH_ROWS;

export function problemAt(
  { columns }: Pick<SheetOutline, 'columns'>,
  { row, message }: SheetProblem,
  field: string | null = null,
): ImportProblem {
  const parts = field === 'name' ? (columns.firstName ?? columns.lastName) : undefined;
  return { row, column: (field && (columns[field] ?? parts)) ?? null, field, message };
}

const TOTAL = /^((sub|grand)[ -]?)?totals?:?$|^(sum|summe|gesamt):?$/i;

function isTotal({ cells }: SheetRow): boolean {
  const words = cells.filter((cell) => cellText(cell) && numbersIn(cell).length === 0);
  return words.length === 1 && TOTAL.test(cellText(words[0]));
}

function withoutTotals(rows: SheetRow[]): SheetRow[] {
  return rows.filter((row, index) => index < rows.length - 3 || !isTotal(row));
}

function* readRows(table: Table, outline: SheetOutline, { kind, currency }: ReadingOptions): SheetReading['rows'] {
  const { fields, schema } = SHEET_LAYOUTS[kind];
  const columns = fields.flatMap((field) => {
    const position = table.positions.get(field.name);
    if (position === undefined) return [];
    const numbers = isNumeric(field) ? table.rows.map(({ cells }) => cells[position] ?? '') : [];
    const headed = table.headers[position]?.match(/\b[A-Z]{3}\b/g)?.find(isCurrency);
    return { field, position, headed, separator: separatorOf(numbers) };
  });
  const joinsName = columns.some(({ field }) => field.use === 'part');
  const amounts = columns.filter(({ field }) => field.type === 'amount' || field.type === 'limit');
  // An empty surplus cell shows a shifted row too, unless every row ends with one.
  const shortest = table.rows.reduce((least, { cells }) => Math.min(least, cells.length), Infinity);
  const width = Math.max(table.header.cells.length, shortest);

  function read({ cells }: SheetRow): RowValues | Map<string | null, string> {
    const faults = new Map<string | null, string>();
    if (cells.length > width || cells.slice(table.headers.length).some((cell) => cellText(cell))) {
      return faults.set(null, 'This row has more cells than the header. Put text that holds a separator in quotes');
    }
    const values: RowValues = {};
    for (const { field, position, separator } of columns) {
      const reading = readCell(field, cells[position] ?? '', separator);
      if ('problem' in reading) faults.set(field.name, reading.problem);
      else if (reading.value !== undefined) values[field.name] = reading.value;
    }
    for (const { field, position, headed } of amounts) {
      const meant = String(values.currency ?? currency).toUpperCase();
      const stated = currencyIn(cells[position]) ?? headed ?? meant;
      if (Number(values[field.name]) > 0 && stated !== meant)
        faults.set(field.name, `Give this amount in ${meant}, not ${stated}`);
    }
    if (joinsName) values.name = joinedName(values);

    const { data, error } = schema.safeParse(values);
    for (const { path, message } of error?.issues ?? []) {
      if (!faults.has(String(path[0]))) faults.set(String(path[0]), message);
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
        problems: [...result].map(([field, message]) => problemAt(outline, { row, message }, field)),
      };
    } else if (!(result.currency === currency && result.rate === '1')) {
      // Lists of rates often name the company's own currency, at 1.
      yield { row, cells, values: result };
    }
  }
}

function outlineOf({ headers, positions, rows }: Table): SheetOutline {
  const first = rows.slice(0, HEADER_SEARCH_ROWS);
  return {
    headers,
    samples: headers.map((_, position) =>
      [...new Set(first.map(({ cells }) => cellText(cells[position]).slice(0, 80)))].filter(Boolean).slice(0, 3),
    ),
    columns: Object.fromEntries([...positions].map(([name, position]) => [name, headers[position]])),
  };
}

function sizeProblem(kind: ImportKind, { header, rows }: Table): SheetProblem | undefined {
  const { maxRows } = SHEET_LAYOUTS[kind];
  if (rows.length === 0) return { row: header.row, message: 'There are no rows below the header' };
  const message =
    kind === 'lines'
      ? `A request can have at most ${maxRows} lines`
      : `A file can have at most ${formatNumber(String(maxRows))} rows, so split this one`;
  const surplus = rows[maxRows];
  return surplus && { row: surplus.row, message };
}

/** Says what a sheet's rows mean, given those that are not empty. */
export function readSheet(sheet: SheetRow[], options: ReadingOptions): SheetReading {
  const { kind, currency, columns: choices = {} } = options;
  const { fields } = SHEET_LAYOUTS[kind];
  const unread = { headers: [], samples: [], columns: {}, rows: [] };

  const rows = kind === 'exchange-rates' ? listBankRates(sheet, currency) : sheet;
  if (!Array.isArray(rows)) return { ...unread, problem: rows };
  let table = findTable(fields, rows, choices);
  if (!table) return { ...unread, problem: { row: 1, message: 'The file is empty' } };
  if (kind === 'lines' && matchingProblem(fields, table, choices)) table = pastedLines(rows, choices) ?? table;
  // A list of suppliers has nothing to add up, and one of them may be called Total.
  if (fields.some(isNumeric)) table = { ...table, rows: withoutTotals(table.rows) };

  const outline = outlineOf(table);
  const message = matchingProblem(fields, table, choices);
  const problem = message ? { row: table.header.row, message } : sizeProblem(kind, table);
  return { ...outline, problem, rows: problem ? [] : readRows(table, outline, options) };
}
