import { msg, type Message } from '@countersign/messages';
import { listBankRates } from './bank-rates';
import { withBudgetYear } from './budget-year';
import type { OfferedChoice } from './choices';
import { decimalMarksOf } from './decimal-marks';
import { checkEncoding } from './encoding';
import { furtherBudgetFields, layoutWith } from './further-budgets';
import { findTable, matchingProblem } from './headers';
import { SHEET_LAYOUTS, type ImportKind } from './kinds';
import { totalColumns, withUnitPrice } from './line-columns';
import { pastedLines } from './pasted-lines';
import { withRateDates } from './rate-dates';
import { readRows, type GoodRow } from './rows';
import type { ImportNote, RejectedRow, SheetOutline } from './schemas';
import { HEADER_SEARCH_ROWS, type Sheet, type SheetProblem, type SheetRow } from './sheet';
import { differenceNotes } from './stated-totals';
import { withoutNumbersAsNames } from './supplier-rows';
import { cellOf, columnAt, currencyOf, type Findings, type ReadingOptions, type Table } from './table';
import { cellText, meansNothing } from './text-cells';
import { withoutTotalRows } from './total-rows';
import { scaleProblem, withUnitsRow } from './units-row';
import { isNumeric } from './values';
import type { Vocabulary } from './vocabulary';
import { readLanguage } from './word-cells';
import type { SheetWords } from './words';

export interface SheetReading<Text = string> extends SheetOutline {
  problem?: SheetProblem<Text>;
  /** Whether the sheet has the columns that are needed, and rows under them. */
  hasList: boolean;
  notes: ImportNote<Text>[];
  choices: OfferedChoice<Text>[];
  /** The financial year that the budgets are for. */
  budgetYear?: number;
  /** Each is read when it is asked for. There are none if the sheet has a problem. */
  rows: Iterable<GoodRow | RejectedRow<Text>>;
}

/** Reading more rows than this, empty ones apart, would only confirm that there are too many. */
export const maxRowsToRead = (kind: ImportKind) => SHEET_LAYOUTS[kind].maxRows + 2 * HEADER_SEARCH_ROWS;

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

function sizeProblem(kind: ImportKind, { header, rows }: Table, sheet: Sheet): SheetProblem | undefined {
  const { maxRows } = SHEET_LAYOUTS[kind];
  if (rows.length === 0) return { row: header.row, message: msg('sheetProblem.noRows') };
  const message =
    kind === 'lines'
      ? msg('request.tooManyLines', { max: maxRows })
      : msg('sheetProblem.tooManyRows', { max: maxRows });
  // Rows that are left out must not hide that the file was not read to its end.
  const surplus = rows[maxRows] ?? sheet.rows[maxRowsToRead(kind) - 1];
  return surplus && { row: surplus.row, message };
}

function hiddenCells({ hiddenRowCount = 0, hiddenColumns = [] }: Sheet, table?: Table): Findings {
  const notes: ImportNote<Message>[] = [];
  if (hiddenRowCount > 0)
    notes.push({ code: 'hidden_rows', row: null, message: msg('sheetNote.hiddenRows', { count: hiddenRowCount }) });
  for (const position of table?.positions.values() ?? []) {
    if (hiddenColumns.some(({ from, to }) => from <= position && position <= to))
      notes.push({
        code: 'hidden_column',
        row: null,
        message: msg('sheetNote.hiddenColumn', { header: table?.headers[position] ?? '' }),
      });
  }
  return { notes };
}

function tableIn(
  rows: SheetRow[],
  { kind, columns = {} }: ReadingOptions,
  words: SheetWords,
  vocabulary: Vocabulary,
): Table | undefined {
  const { fields } = SHEET_LAYOUTS[kind];
  const found = findTable(fields, rows, columns, words, vocabulary);
  const table = found && withUnitsRow(fields, found);
  if (table && kind === 'suppliers' && !columns.name) return withoutNumbersAsNames(table);
  if (!table || kind !== 'lines') return table;
  const headed = withUnitPrice(table, columns);
  const pasted = matchingProblem(fields, headed, columns) ? pastedLines(rows, columns, words, vocabulary) : undefined;
  return pasted ? withUnitPrice(pasted, columns) : headed;
}

function linkNotes(lines: GoodRow[], table: Table): ImportNote<Message>[] {
  const unread = new Set(lines.flatMap(({ row, values }) => (values.link === undefined ? row : [])));
  const { length: count } = table.rows.filter((each) => unread.has(each.row) && cellOf(table, each, 'link') !== '');
  return count > 0 ? [{ code: 'links_left_out', row: null, message: msg('sheetNote.linksLeftOut', { count }) }] : [];
}

const MAX_LANGUAGES_NAMED = 5;

/** A supplier who speaks a language that we lack is still worth importing. */
function unknownLanguages(table: Table): Findings {
  const position = table.positions.get('language');
  if (position === undefined) return {};
  const names = [...new Set(columnAt(table, position).map((cell) => cellText(cell)))]
    .filter((text) => !meansNothing(text) && !readLanguage(text, table.words))
    .slice(0, MAX_LANGUAGES_NAMED)
    .map((text) => msg('sheetProblem.quoted', { text: text.slice(0, 40) }));
  if (names.length === 0) return {};
  return { notes: [{ code: 'unknown_language', row: null, message: msg('sheetNote.unknownLanguages', { names }) }] };
}

/** Only the first problem is reported, so pass the findings in the order in which a person should fix them. */
function mergeFindings(findings: (Findings | undefined)[]) {
  return {
    problem: findings.find((each) => each?.problem)?.problem,
    notes: findings.flatMap((each) => each?.notes ?? []),
    choices: findings.flatMap((each) => each?.openChoice ?? []),
  };
}

/** Finds the table in a sheet, and reads its rows as records of the given kind. `words` are the reader's. */
export function readSheet(
  sheet: Sheet,
  options: ReadingOptions,
  words: SheetWords,
  vocabulary: Vocabulary,
): SheetReading<Message> {
  const { kind, columns = {} } = options;
  const { fields } = SHEET_LAYOUTS[kind];
  const unread = { headers: [], samples: [], columns: {}, rows: [] };

  const listed = kind === 'exchange-rates' ? listBankRates(sheet.rows, options, words) : sheet.rows;
  if (!Array.isArray(listed)) return { ...unread, hasList: true, ...mergeFindings([listed]) };
  const found = tableIn(listed, options, words, vocabulary);
  if (!found) {
    const problem = { row: 1, message: sheet.hiddenRowCount ? msg('sheetProblem.allHidden') : msg('file.empty') };
    return { ...unread, hasList: false, ...mergeFindings([{ problem }, hiddenCells(sheet)]) };
  }

  const budgets = kind === 'cost-centres' ? withBudgetYear(found, sheet, options) : undefined;
  const rates = kind === 'exchange-rates' ? withRateDates(found, options) : undefined;
  const whole = (budgets ?? rates)?.table ?? found;
  const decimals = decimalMarksOf(whole, options);
  const figures = { marks: decimals.marks, totalColumns: kind === 'lines' ? totalColumns(whole) : [] };
  // A supplier may be called Total, and one rule's amount may be the sum of two others.
  const hasTotals = kind !== 'review-rules' && fields.some(isNumeric);
  const summed = hasTotals ? withoutTotalRows(whole, figures, options) : undefined;
  const table = { ...whole, rows: summed?.rows ?? whole.rows };

  const outline = outlineOf(table);
  const unmatched = matchingProblem(fields, table, columns, furtherBudgetFields(kind, Object.keys(columns)));
  const { problem, notes, choices } = mergeFindings([
    { problem: unmatched ? { row: table.header.row, message: unmatched } : sizeProblem(kind, table, sheet) },
    checkEncoding(sheet, table, options),
    { problem: scaleProblem(layoutWith(kind, table.positions.keys()).fields, table) },
    hiddenCells(sheet, listed === sheet.rows ? table : undefined),
    budgets,
    rates,
    decimals,
    summed,
    unknownLanguages(table),
  ]);
  const reading = { ...outline, problem, notes, choices, hasList: !unmatched && table.rows.length > 0 };
  if (problem) return { ...reading, rows: [] };

  const rows = readRows(
    table,
    { outline, marks: decimals.marks, writtenYear: budgets?.writtenYear, date: rates?.date },
    options,
  );
  if (kind !== 'lines') return { ...reading, budgetYear: budgets?.budgetYear, rows };

  const lines = [...rows];
  const stated = { ...figures, table, totals: summed?.totals ?? [], currency: currencyOf(options) };
  const good = lines.filter((row) => 'values' in row);
  return { ...reading, notes: [...notes, ...differenceNotes(good, stated), ...linkNotes(good, table)], rows: lines };
}
