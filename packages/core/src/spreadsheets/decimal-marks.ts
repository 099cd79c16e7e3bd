import { msg, type Message } from '@countersign/messages';
import { currencyDigits, isCurrency } from '../money/currency';
import type { DecimalSeparator } from '../money/typed-number';
import type { OfferedChoice } from './choices';
import { currencyMarkAt } from './currency-marks';
import { layoutWith } from './further-budgets';
import type { AnyField } from './kinds';
import { totalColumns } from './line-columns';
import { numbersIn, separatorsShown } from './number-cells';
import type { Cell, SheetRow } from './sheet';
import { cellOf, columnAt, currencyOf, type Findings, type ReadingOptions, type Table } from './table';
import { cellText } from './text-cells';
import { isNumeric } from './values';

/** By a column's position. */
export type DecimalMarks = Map<number, DecimalSeparator | undefined>;

const OPTIONS = [
  { value: '.', label: msg('sheetChoice.point') },
  { value: ',', label: msg('sheetChoice.comma') },
];

const only = <Item>(items: Item[]) => (new Set(items).size === 1 ? items[0] : undefined);

const isAmbiguous = (cell: Cell = '') =>
  typeof cell === 'string' && /[.,]\d{3}/.test(cell) && numbersIn(cell).length > 1;

/** Whether the separator must mean thousands, as in `€50,000`. Unit prices can have three decimals, so need more evidence. */
function showsThousands({ type }: AnyField, row: SheetRow, position: number, currency: string): boolean {
  if (!isCurrency(currency) || currencyDigits(currency) > 2) return false;
  const [text, mark] = [cellText(row.cells[position]), currencyMarkAt(row, position)];
  if (type === 'amount' || type === 'limit') return mark !== undefined || /0\D*$/.test(text);
  if (type !== 'price' || mark === undefined) return false;
  return /[$£]|USD|GBP/.test(mark) ? text.includes(',') : /00\D*$/.test(text);
}

/** For numbers like `1,234`: the person's choice, or else what their column shows, or else what the other columns do. */
export function decimalMarksOf(table: Table, options: ReadingOptions): Findings & { marks: DecimalMarks } {
  const { kind, decimalMark } = options;
  const fields = new Map(
    layoutWith(kind, table.positions.keys())
      .fields.filter(isNumeric)
      .map((field) => [table.positions.get(field.name), field]),
  );
  const positions = [...fields.keys(), ...(kind === 'lines' ? totalColumns(table) : [])].filter(
    (at) => at !== undefined,
  );
  const shown = new Map(positions.map((position) => [position, separatorsShown(columnAt(table, position))]));
  const currencyAt = (row: SheetRow) => cellText(cellOf(table, row, 'currency')).toUpperCase() || currencyOf(options);

  const marks: DecimalMarks = new Map();
  let openChoice: OfferedChoice<Message> | undefined;
  for (const [position, own] of shown) {
    const field = fields.get(position);
    const ambiguous = table.rows.filter(({ cells }) => isAmbiguous(cells[position]));
    const implied = ambiguous
      .filter((row) => field && showsThousands(field, row, position, currencyAt(row)))
      .map(({ cells }): DecimalSeparator => (/\d,\d/.test(cellText(cells[position])) ? '.' : ','));
    const mark = only([own, implied].find((each) => each.length > 0) ?? [...shown.values()].flat());
    marks.set(position, decimalMark ?? mark);
    if (field && !mark && ambiguous.length > 0)
      openChoice = { name: 'decimalMark', options: OPTIONS, value: decimalMark ?? null };
  }
  return { marks, openChoice };
}

/** Near enough to tell whether figures add up. NaN unless the cell is one clear number. */
export function figureAt({ cells }: SheetRow, position: number | undefined, marks: DecimalMarks): number {
  const numbers = position === undefined ? [] : numbersIn(cells[position] ?? '', marks.get(position));
  return numbers.length === 1 ? Number(numbers[0]) : NaN;
}
