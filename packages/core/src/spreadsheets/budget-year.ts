import { msg, verbatim, type Message } from '@countersign/messages';
import { isCurrency } from '../money/currency';
import { financialYear, financialYearName } from '../periods';
import type { ColumnChoices, OfferedChoice } from './choices';
import { furtherBudgetFields, furtherBudgetName } from './further-budgets';
import { isHeaderOf, YEARS } from './headers';
import { BUDGET } from './kinds';
import type { ImportNote } from './schemas';
import type { Sheet } from './sheet';
import { cellOf, headingAt, textOf, type Findings, type ReadingOptions, type Table } from './table';
import { cellText, matchKey } from './text-cells';

/** The first year of `2027`, `FY27` or `2027/28`. */
export function yearIn(text: string): number | undefined {
  const [, short, long] = YEARS.exec(text) ?? [];
  return (short ?? long) ? 2000 + Number(short ?? long) : undefined;
}

/** This year comes first, then no year, then the years to come and last the past ones, each by their distance. */
function likeliest<Item>(items: Item[], textOfItem: (item: Item) => string, thisYear: number): Item | undefined {
  const rank = (item: Item, year = yearIn(textOfItem(item)) ?? thisYear + 0.5) =>
    year >= thisYear ? year - thisYear : 100 + thisYear - year;
  return [...items].sort((a, b) => rank(a) - rank(b))[0];
}

const textAbove = ({ titles, header }: Table, at: number) =>
  cellText(titles.find(({ row }) => row === header.row - 1)?.cells[at]);

/** The columns that are called a budget, or else those with a year for a heading and no other word, such as “Actual”. */
function budgetColumns(table: Table): number[] {
  const called = table.headers.flatMap((header, at) => (isHeaderOf(BUDGET, header, table.words) ? at : []));
  if (table.positions.has('budget')) return called;
  const taken = [...table.positions.values()];
  return table.header.cells.flatMap((cell, at) => {
    if (taken.includes(at) || !yearIn(cellText(cell))) return [];
    const words = `${textAbove(table, at)} ${cellText(cell).replace(YEARS, '')}`;
    return !matchKey(words) || isCurrency(matchKey(words).toUpperCase()) || isHeaderOf(BUDGET, words, table.words)
      ? at
      : [];
  });
}

/** Budgets are optional, so there is a note only if an unmatched column looks like one. */
function unreadBudgets({ headers, positions, words }: Table): ImportNote<Message>[] {
  const taken = [...positions.values()];
  const unread = headers.filter((_, at) => !taken.includes(at));
  const header = unread.find((text) => words.budget.test(matchKey(text))) ?? unread.find(yearIn);
  if (!header) return [];
  const message = msg('sheetNote.noBudgets', { header });
  return [{ code: 'no_budgets', row: null, message }];
}

const namesBothEnds = (text: string) => Boolean(YEARS.exec(text)?.[3]);

/** From each year to its column: those that the headings give, unless the person has matched another or none. */
function furtherColumns({ headers }: Table, headed: [year: number, at: number][], columns: ColumnChoices) {
  // Of two columns for one year, the first counts.
  const positions = new Map([...headed].reverse());
  for (const { name, year } of furtherBudgetFields('cost-centres', Object.keys(columns))) {
    const at = headers.indexOf(columns[name] ?? '');
    if (at < 0) positions.delete(year);
    else positions.set(year, at);
  }
  return positions;
}

function withFurtherYears(table: Table, further: Map<number, number>): Table {
  const added = [...further].map(([year, at]) => [furtherBudgetName(year), at] as const);
  return { ...table, positions: new Map([...table.positions, ...added]) };
}

/**
 * Finds the financial year that the budgets are for: in their heading, a Year column, a title or the sheet's name.
 * Columns for other years are read too, unless the person has picked one column or one year.
 */
export function withBudgetYear(
  found: Table,
  sheet: Sheet,
  { company, columns = {}, budgetYear: chosen }: ReadingOptions,
): Findings & { table: Table; budgetYear?: number; writtenYear?: number } {
  const thisYear = financialYear(company).year;
  const nameOf = (year: number) => financialYearName(financialYear(company, year));

  // A header of two rows has the year above the word.
  const above = (at: number) => textAbove(found, at);
  const headingOf = (at: number) => `${headingAt(found, at)} ${above(at).replace(YEARS, '') ? '' : above(at)}`.trim();
  const budgets = 'budget' in columns ? [] : budgetColumns(found);
  // Companies name a year that runs from April to March after the year in which it starts, or the one in which it ends.
  const hasTwoMeanings = (text: string) => company.financialYearStartMonth > 1 && !namesBothEnds(text);
  const meaningsOf = (text: string, year = yearIn(text)) =>
    year && year !== thisYear && hasTwoMeanings(text) ? [year - 1, year] : [];
  const nearest = likeliest(budgets, headingOf, thisYear);
  // A year that answers the question below is not a wish for that year alone.
  const picksYear = chosen !== undefined && !(nearest !== undefined && meaningsOf(headingOf(nearest)).includes(chosen));
  const position = (picksYear ? likeliest(budgets, headingOf, chosen) : nearest) ?? found.positions.get('budget');
  if (position === undefined) {
    const table = withFurtherYears(found, furtherColumns(found, [], columns));
    return { table, notes: 'budget' in columns ? [] : unreadBudgets(table) };
  }
  const table = { ...found, positions: new Map(found.positions).set('budget', position) };

  const years = table.positions.has('year')
    ? [...new Set(table.rows.map((row) => cellText(cellOf(table, row, 'year'))))]
    : [];
  const titles = [...table.titles.map(textOf), sheet.name ?? ''].filter((text) => {
    const rest = text.replace(YEARS, '').trim();
    return rest === '' || (!/\d/.test(rest) && table.words.budget.test(matchKey(rest)));
  });
  const source =
    [headingOf(position), likeliest(years, String, chosen ?? thisYear) ?? '', ...titles].find(yearIn) ?? '';
  const writtenYear = yearIn(source);

  let openChoice: OfferedChoice<Message> | undefined;
  if (writtenYear && meaningsOf(source).length > 0) {
    const options = meaningsOf(source).map((year) => ({
      value: String(year),
      label: verbatim(nameOf(year)),
    }));
    openChoice = { name: 'budgetYear', options, value: chosen ? String(chosen) : null };
    const message = msg('sheetProblem.ambiguousYear', {
      text: source,
      earlier: nameOf(writtenYear - 1),
      later: nameOf(writtenYear),
    });
    if (!chosen) return { table, openChoice, problem: { row: table.header.row, message, choice: 'budgetYear' } };
  }

  const budgetYear = chosen ?? writtenYear ?? thisYear;
  // The other headings name their years in the same way as this one, where it shows a way.
  const shift = writtenYear && hasTwoMeanings(source) ? budgetYear - writtenYear : undefined;
  const headed: [number, number][] = [];
  const notes: ImportNote<Message>[] = [];
  const note = (message: Message) => notes.push({ code: 'other_year', row: null, message });
  for (const at of picksYear ? [] : budgets) {
    const written = yearIn(headingOf(at));
    const offset = hasTwoMeanings(headingOf(at)) ? shift : 0;
    if (!written || at === position) continue;
    if (offset === undefined) note(msg('sheetNote.unclearYear', { header: headingOf(at), example: nameOf(written) }));
    else if (written + offset !== budgetYear) headed.push([written + offset, at]);
  }

  const further = furtherColumns(table, headed, columns);
  if ((further.get(budgetYear) ?? position) !== position) {
    const message = msg('sheetProblem.twoBudgetColumns', { year: nameOf(budgetYear) });
    return { table: withFurtherYears(table, further), openChoice, problem: { row: table.header.row, message } };
  }

  const read = [...new Set([budgetYear, ...further.keys()])].sort((a, b) => a - b);
  const names = read.map(nameOf);
  if (!read.includes(thisYear)) note(msg('sheetNote.otherYears', { years: names, thisYear: nameOf(thisYear) }));
  else if (read.length > 1) note(msg('sheetNote.severalYears', { years: names }));
  return { table: withFurtherYears(table, further), openChoice, budgetYear, writtenYear, notes };
}
