import { msg } from '@countersign/messages';
import { fold } from '../text-matching';
import { currencyNamedIn } from './currency-marks';
import { YEARS } from './headers';
import type { AnyField } from './kinds';
import type { SheetProblem } from './sheet';
import { cellOf, headingAt, type Table } from './table';
import { cellText, meansNothing } from './text-cells';
import { isMoney, isNumeric } from './values';
import { isUnlimited } from './word-cells';

const BRACKETED = /^(\(.*\)|\[.*\])$/;
const SCALE_SIGN = /\b[kTM] ?(EUR|USD|GBP|CHF|[€$£])|[€$£] ?[km]\b|(^|[^\d.,])000s?\b/i;

const isScaled = (text: string, { words }: Table) => SCALE_SIGN.test(text) || words.scaled.test(fold(text));

/** Takes a row of units, such as `pcs` and `EUR`, from under the header and makes it part of the headings. */
export function withUnitsRow(fields: readonly AnyField[], table: Table): Table {
  const [first] = table.rows;
  if (!first || first === table.header) return table;
  const matched = fields.filter(({ name }) => table.positions.has(name));
  const textAt = ({ name }: AnyField) => cellText(cellOf(table, first, name));
  const isRemark = (text: string) => meansNothing(text) || BRACKETED.test(text) || /^text$/i.test(text);
  const names = matched.filter((field) => !isNumeric(field) && (field.use === 'required' || field.use === 'part'));
  const units = matched.filter(isNumeric).map(textAt).filter(Boolean);

  // A year under “Budget” belongs to the heading, but a price of 2027 does not.
  const withoutYear = (text: string) => (table.positions.has('budget') ? text.replace(YEARS, '') : text);
  const isUnit = (text: string) =>
    BRACKETED.test(text) || isScaled(text, table) || !/[\d#]/.test(withoutYear(text)) || text === '#';
  const hasUnits =
    units.length > 0 || first.cells.every((cell) => isRemark(cellText(cell)) || currencyNamedIn(cellText(cell)));
  const isUnitsRow = hasUnits && units.every(isUnit) && names.map(textAt).every(isRemark);
  const limit = cellText(cellOf(table, first, 'approvalLimit'));
  return isUnitsRow && !isUnlimited(limit, table.words)
    ? { ...table, units: first.cells, rows: table.rows.slice(1) }
    : table;
}

/** Figures in thousands, or for a hundred pieces, must not be taken at face value. */
export function scaleProblem(fields: readonly AnyField[], table: Table): SheetProblem | undefined {
  const scaled = fields
    .filter((field) => isMoney(field) || field.name === 'rate')
    .flatMap(({ name }) => table.positions.get(name) ?? [])
    .map((position) => headingAt(table, position))
    .find((heading) => isScaled(heading, table));
  if (!scaled) return undefined;
  return {
    row: table.header.row,
    message: msg('sheetProblem.scaled', { heading: scaled }),
  };
}
