import { msg, type Message } from '@countersign/messages';
import { isCurrency } from '../money/currency';
import type { ColumnChoices } from './choices';
import type { AnyField, SheetField } from './kinds';
import { HEADER_SEARCH_ROWS, type Cell, type SheetRow } from './sheet';
import type { Positions, Table } from './table';
import { cellText, matchKey } from './text-cells';
import type { FileWords, LanguageWords, Vocabulary } from './vocabulary';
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
    .replace(/ [ie]n \p{Sc}\s*$/iu, '')
    .replace(/(?: [ie]n)?[ _]([a-z]{3})\s*$/i, (remark, code: string) =>
      isCurrency(code.toUpperCase()) ? '' : remark,
    );
}

export const bareHeader = (header: string) => matchKey(withoutRemarks(header));

export const isHeaderOf = (field: SheetField, header: string, { languages }: Vocabulary) =>
  languages.some(({ headers }) => headers.get(field)?.includes(bareHeader(header)));

/** From each header's key to its positions: first as the headers are written, then without their remarks. */
function spellingsOf(headers: string[]): Map<string, number[]>[] {
  return [matchKey, bareHeader].map((keyOf) => {
    const positions = new Map<string, number[]>();
    for (const [position, key] of headers.map(keyOf).entries()) {
      if (!positions.get(key)?.push(position)) positions.set(key, [position]);
    }
    return positions;
  });
}

/** Gives each field the likeliest column that is still free, by one language after another. */
function recognise(
  fields: readonly SheetField[],
  spellings: Map<string, number[]>[],
  { languages, own }: Pick<FileWords, 'languages' | 'own'>,
  positions: Positions = new Map(),
): Positions {
  const taken = new Set(positions.values());
  const isFalseFriend = (key: string) => own.some(({ falseFriends }) => falseFriends.has(key));
  for (const columns of spellings) {
    for (const { headers } of languages) {
      for (const field of fields.filter(({ name }) => !positions.has(name))) {
        const keys = headers.get(field)?.filter((key) => columns.has(key) && !isFalseFriend(key)) ?? [];
        const position = keys.flatMap((key) => columns.get(key) ?? []).find((at) => !taken.has(at));
        if (position === undefined) continue;
        positions.set(field.name, position);
        taken.add(position);
      }
    }
  }
  return positions;
}

/** Puts the file's own language first, since `Nombre` is a name in Spanish and a quantity in French. */
function wordsOfFile(fields: readonly SheetField[], spellings: Map<string, number[]>[], all: Vocabulary): FileWords {
  const knownBy = (language: LanguageWords) => recognise(fields, spellings, { languages: [language], own: [] }).size;
  const ranked = all.languages
    .map((language) => ({ language, known: knownBy(language) }))
    .sort((a, b) => b.known - a.known);
  const own = ranked.filter(({ known }) => known === ranked[0]?.known);
  return { ...all, languages: ranked.map(({ language }) => language), own: own.map(({ language }) => language) };
}

/** `usual` is how the columns would be matched if the person had chosen none. */
export function matchColumns(
  fields: readonly SheetField[],
  headers: string[],
  choices: ColumnChoices,
  vocabulary: Vocabulary,
): { positions: Positions; usual: Positions; words: FileWords } {
  const spellings = spellingsOf(headers);
  const words = wordsOfFile(fields, spellings, vocabulary);
  const chosen: Positions = new Map();
  for (const { name } of fields) {
    const header = choices[name];
    if (!header) continue;
    const position = headers.includes(header) ? headers.indexOf(header) : spellings[0]?.get(matchKey(header))?.[0];
    if (position !== undefined) chosen.set(name, position);
  }
  const open = fields.filter(({ name }) => !(name in choices));
  return { positions: recognise(open, spellings, words, chosen), usual: recognise(fields, spellings, words), words };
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
  shown: SheetWords,
  vocabulary: Vocabulary,
): Table | undefined {
  const extras: string[] = fields.filter(({ use }) => use === 'extra').map(({ name }) => name);
  const [best] = rows
    .slice(0, HEADER_SEARCH_ROWS)
    .map((header, index) => {
      const headers = headersOf(header.cells, shown);
      const { positions, usual, words } = matchColumns(fields, headers, choices, vocabulary);
      // Leaving a column out must not make another row the header.
      const matches = [...positions, ...usual];
      const named = new Set(matches.flatMap(([name, position]) => (extras.includes(name) ? [] : position))).size;
      return {
        header,
        headers,
        positions,
        words,
        index,
        named,
        filled: header.cells.filter((cell) => cellText(cell)).length,
      };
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
    .map(({ column }) => msg('sheetProblem.quoted', { text: msg(`sheetColumn.${column}`) }));
  if (missing.length === 0) return undefined;
  return msg('sheetProblem.missingColumns', { fields: missing, count: missing.length });
}
