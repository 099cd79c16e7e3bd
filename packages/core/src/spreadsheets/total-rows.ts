import { msg, type Message } from '@countersign/messages';
import { fold } from '../text-matching';
import { isCurrencyMark } from './currency-marks';
import { figureAt, type DecimalMarks } from './decimal-marks';
import { SHEET_LAYOUTS } from './kinds';
import { numbersIn } from './number-cells';
import type { ImportNote } from './schemas';
import { UNCALCULATED, type SheetRow } from './sheet';
import { cellOf, type Findings, type ReadingOptions, type Table } from './table';
import { cellText, meansNothing } from './text-cells';
import { isMoney } from './values';
import type { Vocabulary } from './vocabulary';

/** How near the end of a long list a row must be to be taken for a total by its name alone. */
const CLOSING_ROWS = 3;

const labelOf = ({ cells }: SheetRow) =>
  cells
    .filter((cell) => cell !== UNCALCULATED && numbersIn(cell).length === 0)
    .map((cell) => cellText(cell))
    .filter((text) => !meansNothing(text))
    .join(' ')
    .slice(0, 80);

const wordsOf = (row: SheetRow): string[] => fold(labelOf(row)).match(/\p{L}+/gu) ?? [];
const mentionsTotal = (row: SheetRow, { total }: Vocabulary) => wordsOf(row).some((word) => total.has(word));

/** “Order total (EUR)” can be nothing else, while “Total station” is a thing to buy. */
export const isCalledTotal = (row: SheetRow, words: Vocabulary) =>
  mentionsTotal(row, words) &&
  wordsOf(row).every(
    (word) => words.total.has(word) || words.besideTotal.has(word) || isCurrencyMark(word.toUpperCase()),
  );

/** How a note names a row, and which of its sentences fits that. */
export function rowName(row: SheetRow) {
  const label = labelOf(row);
  return { variant: label ? 'labelled' : 'plain', row: row.row, label } as const;
}

/** Each note on a row that may be a total, with the code that it has in the API. */
const NOTE_CODES = {
  totalLeftOut: 'total_left_out',
  totalKept: 'total_kept',
  possibleBudgetTotal: 'possible_total',
  possibleLineTotal: 'possible_total',
} as const;

const noSums = () => ({ count: 0, quantity: 0, price: 0, amount: 0, stated: 0 });
type Sums = ReturnType<typeof noSums>;

/** A row without an amount adds nothing. */
function plus(sums: Sums, own: Sums): Sums {
  if (!(own.amount > 0)) return sums;
  return {
    count: sums.count + 1,
    quantity: sums.quantity + own.quantity,
    price: sums.price + own.price,
    amount: sums.amount + own.amount,
    stated: sums.stated + (own.stated || 0),
  };
}

/** Each row may have been rounded by half a cent before it was added. */
const equals = (figure: number, sum: number, { count }: Sums) =>
  sum > 0 && Math.abs(figure - sum) <= Math.min(count * 0.005, sum / 1000);

/**
 * Takes out the rows that add up others: all above them, those since the last subtotal, or all below a first line.
 * `totalColumns` are those that state a line's total.
 */
export function withoutTotalRows(
  table: Table,
  { marks, totalColumns }: { marks: DecimalMarks; totalColumns: number[] },
  { kind, keepRows = [] }: ReadingOptions,
): Findings & { rows: SheetRow[]; totals: SheetRow[] } {
  const { fields } = SHEET_LAYOUTS[kind];
  const { positions, words } = table;
  const priceColumn = positions.get(fields.find(isMoney)?.name ?? '');
  const needed = fields.filter(({ name, use }) => use === 'required' && positions.has(name));
  const isComplete = (row: SheetRow) =>
    needed.every(({ name }) => !meansNothing(String(cellOf(table, row, name)).trim()));
  const last = [...table.rows].reverse().find(isComplete);

  /** Only the row's required cells, so that “Total” in a remark or a brand does not make it a total. */
  function titleOf(row: SheetRow): SheetRow {
    const title = { row: row.row, cells: needed.map(({ name }) => cellOf(table, row, name)) };
    return labelOf(title) ? title : row;
  }

  function figuresOf(row: SheetRow): Sums {
    const quantity = kind === 'lines' ? figureAt(row, positions.get('quantity'), marks) : 1;
    const price = figureAt(row, priceColumn, marks);
    return { count: 1, quantity, price, amount: quantity * price, stated: figureAt(row, totalColumns.at(-1), marks) };
  }

  const addsUp = (own: Sums, above: Sums) =>
    [own.price, own.stated].some(
      (figure) => equals(figure, above.amount, above) || equals(figure, above.stated, above),
    );

  function isSumOf(row: SheetRow, own: Sums, above: Sums): boolean {
    if (kind === 'users' || above.count < 2) return false;
    const multipliesOut = equals(own.stated, own.amount, own);
    // A sum that was dragged across the columns adds up the unit prices too.
    if (!addsUp(own, above))
      return (
        equals(own.price, above.price, above) &&
        (mentionsTotal(titleOf(row), words) || (own.quantity === above.quantity && !multipliesOut))
      );
    if (mentionsTotal(titleOf(row), words)) return true;
    // Round budgets add up by chance too often, and a total has no code of its own.
    if (kind !== 'lines') return meansNothing(cellText(cellOf(table, row, 'code')));
    if (!isComplete(row)) return true;
    if (own.quantity === 1) return row === last;
    return !multipliesOut && (own.quantity === above.quantity || (own.quantity === above.count && row === last));
  }

  /** Goes on adding from `start`, and gives how many lines the next total covers, or 0 if none adds up. */
  function linesInNextTotal(start: Sums, below: SheetRow[]): number {
    let sums = start;
    for (const row of below) {
      const own = figuresOf(row);
      if (isSumOf(row, own, sums)) return sums.count;
      sums = plus(sums, own);
    }
    return 0;
  }

  const rowsBelow = ({ row }: SheetRow) => table.rows.filter((other) => other.row > row);

  function isTotal(row: SheetRow, own: Sums, all: Sums, section: Sums): boolean {
    if (kind !== 'lines') return isSumOf(row, own, all) || isSumOf(row, own, section);
    const below = rowsBelow(row);
    const others = row === table.rows[0] ? [below.map(figuresOf).reduce(plus, noSums())] : [all, section];
    // A total further down shows whether the file itself counts this row as a line.
    if (others.some((sums) => isSumOf(row, own, sums)))
      return !(own.amount > 0 && linesInNextTotal(plus(all, own), below) > 0);
    return addsUp(own, all) && linesInNextTotal(all, below) > all.count;
  }

  /** Such a row only gets a note, because two real lines often have the same amount. */
  function mayBeTotalOfOneLine(row: SheetRow, own: Sums, line: Sums): boolean {
    if (line.count !== 1 || !addsUp(own, line) || ![1, line.quantity].includes(own.quantity)) return false;
    // Lists often begin with several things at one price.
    if (row !== last && own.price === line.price) return false;
    return isComplete(row) && linesInNextTotal(plus(line, own), rowsBelow(row)) === 0;
  }

  const [rows, totals, notes]: [SheetRow[], SheetRow[], ImportNote<Message>[]] = [[], [], []];
  let [all, section] = [noSums(), noSums()];
  for (const [index, row] of table.rows.entries()) {
    const [own, complete] = [figuresOf(row), isComplete(row)];
    function note(name: keyof typeof NOTE_CODES) {
      const { variant, ...named } = rowName(titleOf(row));
      notes.push({ code: NOTE_CODES[name], row: row.row, message: msg(`sheetNote.${name}.${variant}`, named) });
    }
    const nameDecides = kind === 'lines' || !complete || index >= table.rows.length - CLOSING_ROWS;

    if (isTotal(row, own, all, section) || (nameDecides && isCalledTotal(titleOf(row), words))) {
      if (!keepRows.includes(row.row)) {
        if (complete || !isCalledTotal(titleOf(row), words)) note('totalLeftOut');
        totals.push(row);
        section = noSums();
        continue;
      }
      note('totalKept');
    } else if (kind === 'cost-centres' && row === last && all.count > 1 && addsUp(own, all)) {
      note('possibleBudgetTotal');
    } else if (kind === 'lines' && mayBeTotalOfOneLine(row, own, section)) {
      note('possibleLineTotal');
    }

    rows.push(row);
    [all, section] = [plus(all, own), plus(section, own)];
  }
  return { rows, totals, notes };
}
