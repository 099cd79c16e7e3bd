import { msg, type Message } from '@countersign/messages';
import { isCurrency } from '../money/currency';
import type { ColumnChoices } from './choices';
import type { AnyField, SheetField } from './kinds';
import { HEADER_SEARCH_ROWS, type Cell, type SheetRow } from './sheet';
import type { Positions, Table } from './table';
import { cellText, matchKey } from './text-cells';
import type { SheetWords } from './words';

/**
 * `2027`, `FY27`, `'27` or `2027/28`, but not the year of a date.
 * The groups are the first year's last two digits, in either spelling, and the second year.
 */
export const YEARS =
  /(?:(?:fy[ _-]?['‘’]?(?:20)?|(?<!\d|\d [a-z]+ )['‘’])(\d\d)|(?<!\d[./-]?|\d [a-z]+ )20(\d\d))(?: ?[/–-] ?((?:20)?\d\d))?(?![./-]?\d)/i;

export function headersOf(cells: readonly Cell[], words: SheetWords): string[] {
  const seen = new Map<string, number>();
  const texts = cells.map((cell) => cellText(cell).slice(0, 200));
  while (texts.at(-1) === '') texts.pop();
  return texts.map((text, position) => {
    const header = text || words.unnamedColumn(position);
    const count = (seen.get(header) ?? 0) + 1;
    seen.set(header, count);
    return count === 1 ? header : `${header} (${count})`;
  });
}

/** `Budget 2027 (net)` and `Budget EUR` are budgets. */
function withoutRemarks(header: string): string {
  return header
    .replace(/\(.*?\)|\[.*?\]/g, '')
    .replace(YEARS, '')
    .replace(/(?: in)?[ _]([a-z]{3})\s*$/i, (remark, code: string) => (isCurrency(code.toUpperCase()) ? '' : remark));
}

export const bareHeader = (header: string) => matchKey(withoutRemarks(header));

export const isHeaderOf = ({ name, aliases }: SheetField, header: string) =>
  [name, ...aliases].map(matchKey).includes(bareHeader(header));

export function matchColumns(
  fields: readonly SheetField[],
  headers: string[],
  choices: ColumnChoices,
  words: SheetWords,
): Positions {
  const positions: Positions = new Map();
  const spellings = [headers.map(matchKey), headers.map(bareHeader)] as const;

  for (const { name } of fields) {
    const chosen = choices[name];
    if (!chosen) continue;
    const position = headers.includes(chosen) ? headers.indexOf(chosen) : spellings[0].indexOf(matchKey(chosen));
    if (position >= 0) positions.set(name, position);
  }
  for (const keys of spellings) {
    for (const { name, aliases } of fields) {
      if (name in choices || positions.has(name)) continue;
      const taken = new Set(positions.values());
      const position = [words.header(name), name, ...aliases]
        .map(matchKey)
        .map((alias) => keys.findIndex((key, at) => key === alias && !taken.has(at)))
        .find((at) => at >= 0);
      if (position !== undefined) positions.set(name, position);
    }
  }
  return positions;
}

/** Lists that were joined, or printed in pages, have their header more than once. */
function repeats(header: SheetRow, { cells }: SheetRow): boolean {
  return header.cells.length > 1 && header.cells.every((cell, position) => cell === cells[position]);
}

/** The header is the row that names the most fields. Where two name as many, it is the fuller one, then the first. */
export function findTable(
  fields: readonly SheetField[],
  rows: SheetRow[],
  choices: ColumnChoices,
  words: SheetWords,
): Table | undefined {
  const extras: string[] = fields.filter(({ use }) => use === 'extra').map(({ name }) => name);
  const [best] = rows
    .slice(0, HEADER_SEARCH_ROWS)
    .map((header, index) => {
      const headers = headersOf(header.cells, words);
      const positions = matchColumns(fields, headers, choices, words);
      // Leaving a column out must not make another row the header.
      const matches = [...positions, ...matchColumns(fields, headers, {}, words)];
      const named = new Set(matches.flatMap(([name, position]) => (extras.includes(name) ? [] : position))).size;
      return { header, headers, positions, index, named, filled: header.cells.filter((cell) => cellText(cell)).length };
    })
    .sort((a, b) => b.named - a.named || b.filled - a.filled);
  if (!best) return undefined;
  const below = rows.slice(best.index + 1).filter((row) => !repeats(best.header, row));
  return { ...best, titles: rows.slice(0, best.index), rows: below };
}

/** Why the rows cannot be read with these columns, if they cannot. */
export function matchingProblem(
  fields: readonly SheetField[],
  table: Table,
  choices: ColumnChoices,
  further: readonly AnyField[] = [],
): Message | undefined {
  const { positions } = table;
  for (const [name, header] of Object.entries(choices)) {
    if ([...fields, ...further].every((field) => field.name !== name))
      return msg('sheetProblem.unknownField', { name, fields: fields.map((field) => field.name) });
    if (header && !positions.has(name)) return msg('sheetProblem.unknownColumn', { header });
  }
  const hasParts = fields.some(({ name, use }) => use === 'part' && positions.has(name));
  const missing = fields
    .filter(({ name, use }) => use === 'required' && !positions.has(name) && !(name === 'name' && hasParts))
    .map(({ name }) => msg('sheetProblem.quoted', { text: msg(`sheetColumn.${name}`) }));
  if (missing.length === 0) return undefined;
  return msg('sheetProblem.missingColumns', { fields: missing, count: missing.length });
}
