import type { ColumnChoices } from './choices';
import { headersOf, matchColumns } from './headers';
import { SHEET_LAYOUTS } from './kinds';
import { numbersIn } from './number-cells';
import { HEADER_SEARCH_ROWS, type Cell, type SheetRow } from './sheet';
import type { Table } from './table';
import type { Vocabulary } from './vocabulary';
import type { SheetWords } from './words';

/** The orders of text (T) and number (N) columns that leave no doubt. A last number is the line's total. */
const USUAL_ORDERS: [RegExp, string[]][] = [
  [/^TNNN?$/, ['description', 'quantity', 'estUnitPrice']],
  [/^TNTNN?$/, ['description', 'quantity', 'unit', 'estUnitPrice']],
  [/^NTN$/, ['quantity', 'description', 'estUnitPrice']],
];

const isNumber = (cell: Cell = '') => numbersIn(cell).length > 0;

/** Cells that were copied without their header. Undefined if the first row has no number, and so may be a header. */
export function pastedLines(
  rows: SheetRow[],
  choices: ColumnChoices,
  shown: SheetWords,
  vocabulary: Vocabulary,
): Table | undefined {
  const [first] = rows;
  if (!first?.cells.some(isNumber)) return undefined;

  const sample = rows.slice(0, HEADER_SEARCH_ROWS);
  const headers = headersOf(first.cells, shown).map((_, position) => shown.unnamedColumn(position));
  const shape = headers
    .map((_, position) => sample.filter(({ cells }) => isNumber(cells[position])).length)
    .map((numbers) => (numbers * 2 >= sample.length ? 'N' : 'T'))
    .join('');
  const order = USUAL_ORDERS.find(([pattern]) => pattern.test(shape))?.[1] ?? [];
  const usual = Object.fromEntries(order.map((name, position) => [name, headers[position] ?? null]));
  const { positions, words } = matchColumns(SHEET_LAYOUTS.lines.fields, headers, { ...usual, ...choices }, vocabulary);
  return { titles: [], header: first, headers, positions, rows, words };
}
