import { isCurrency } from '../money/currency';
import type { SheetField } from './kinds';
import type { ColumnChoices } from './schemas';
import { HEADER_SEARCH_ROWS, type Cell, type SheetRow } from './sheet';
import { cellText, squash } from './text-cells';

/** From a field's name to the position of its column. */
export type Positions = Map<string, number>;

export interface Table {
  header: SheetRow;
  /** Each different from the others, so that a person can choose it. */
  headers: string[];
  positions: Positions;
  rows: SheetRow[];
}

export function headersOf(cells: readonly Cell[]): string[] {
  const seen = new Map<string, number>();
  const texts = cells.map((cell) => cellText(cell).slice(0, 200));
  while (texts.at(-1) === '') texts.pop();
  return texts.map((text, position) => {
    const header = text || `Column ${position + 1}`;
    const count = (seen.get(header) ?? 0) + 1;
    seen.set(header, count);
    return count === 1 ? header : `${header} (${count})`;
  });
}

/** `Budget 2027 (net)` and `Budget EUR` are budgets. */
function withoutRemarks(header: string): string {
  return header
    .replace(/\(.*?\)|\[.*?\]|\b(fy ?)?20\d\d(\/\d+)?\b/gi, '')
    .replace(/(?: in)?[ _]([a-z]{3})\s*$/i, (remark, code: string) => (isCurrency(code.toUpperCase()) ? '' : remark));
}

export function matchColumns(fields: readonly SheetField[], headers: string[], choices: ColumnChoices): Positions {
  const positions: Positions = new Map();
  const spellings = [headers.map(squash), headers.map((header) => squash(withoutRemarks(header)))] as const;

  for (const { name } of fields) {
    const chosen = choices[name];
    if (!chosen) continue;
    const position = headers.includes(chosen) ? headers.indexOf(chosen) : spellings[0].indexOf(squash(chosen));
    if (position >= 0) positions.set(name, position);
  }
  for (const words of spellings) {
    for (const { name, label, aliases } of fields) {
      if (name in choices || positions.has(name)) continue;
      const taken = new Set(positions.values());
      const position = [label, name, ...aliases]
        .map(squash)
        .map((alias) => words.findIndex((word, at) => word === alias && !taken.has(at)))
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
export function findTable(fields: readonly SheetField[], rows: SheetRow[], choices: ColumnChoices): Table | undefined {
  const [best] = rows
    .slice(0, HEADER_SEARCH_ROWS)
    .map((header, index) => {
      const headers = headersOf(header.cells);
      const positions = matchColumns(fields, headers, choices);
      // Leaving a column out must not make another row the header.
      const named = new Set([...positions.values(), ...matchColumns(fields, headers, {}).values()]).size;
      return { header, headers, positions, index, named, filled: header.cells.filter((cell) => cellText(cell)).length };
    })
    .sort((a, b) => b.named - a.named || b.filled - a.filled);
  return best && { ...best, rows: rows.slice(best.index + 1).filter((row) => !repeats(best.header, row)) };
}

/** Why the rows cannot be read with these columns, if they cannot. */
export function matchingProblem(
  fields: readonly SheetField[],
  table: Table,
  choices: ColumnChoices,
): string | undefined {
  const { positions } = table;
  for (const [name, header] of Object.entries(choices)) {
    if (fields.every((field) => field.name !== name))
      return `There is no field “${name}”. Use ${fields.map((field) => field.name).join(', ')}`;
    if (header && !positions.has(name)) return `The file has no column “${header}”`;
  }
  const hasParts = fields.some(({ name, use }) => use === 'part' && positions.has(name));
  const missing = fields
    .filter(({ name, use }) => use === 'required' && !positions.has(name) && !(name === 'name' && hasParts))
    .map(({ label }) => `“${label}”`);
  if (missing.length === 0) return undefined;
  return `No column was found for ${missing.join(' or ')}, so name ${missing.length > 1 ? 'them' : 'it'} in a header row or match the columns yourself`;
}
