import { msg, verbatim, type Message } from '@countersign/messages';
import { isCurrency } from '../money/currency';
import { financialYear, financialYearName } from '../periods';
import type { OfferedChoice } from './choices';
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
  const called = table.headers.flatMap((header, at) => (isHeaderOf(BUDGET, header) ? at : []));
  if (table.positions.has('budget')) return called;
  const taken = [...table.positions.values()];
  return table.header.cells.flatMap((cell, at) => {
    if (taken.includes(at) || !yearIn(cellText(cell))) return [];
    const words = `${textAbove(table, at)} ${cellText(cell).replace(YEARS, '')}`;
    return !matchKey(words) || isCurrency(matchKey(words).toUpperCase()) || isHeaderOf(BUDGET, words) ? at : [];
  });
}

/** Budgets are optional, so there is a note only if an unmatched column looks like one. */
function unreadBudgets({ headers, positions }: Table): ImportNote<Message>[] {
  const taken = [...positions.values()];
  const unread = headers.filter((_, at) => !taken.includes(at));
  const header = unread.find((text) => /budget/i.test(text)) ?? unread.find(yearIn);
  if (!header) return [];
  const message = msg('sheetNote.noBudgets', { header });
  return [{ code: 'no_budgets', row: null, message }];
}

/** Finds the financial year that the budgets are for: in their heading, a Year column, a title or the sheet's name. */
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
  const position = likeliest(budgets, headingOf, chosen ?? thisYear) ?? found.positions.get('budget');
  if (position === undefined) return { table: found, notes: 'budget' in columns ? [] : unreadBudgets(found) };
  const table = { ...found, positions: new Map(found.positions).set('budget', position) };

  const years = table.positions.has('year')
    ? [...new Set(table.rows.map((row) => cellText(cellOf(table, row, 'year'))))]
    : [];
  const titles = [...table.titles.map(textOf), sheet.name ?? ''].filter((text) =>
    /^(\D*budget\D*|\s*)$/i.test(text.replace(YEARS, '')),
  );
  const source =
    [headingOf(position), likeliest(years, String, chosen ?? thisYear) ?? '', ...titles].find(yearIn) ?? '';
  const writtenYear = yearIn(source);

  // Companies name a year that runs from April to March after the year in which it starts, or the one in which it ends.
  let openChoice: OfferedChoice<Message> | undefined;
  if (writtenYear && writtenYear !== thisYear && company.financialYearStartMonth > 1 && !YEARS.exec(source)?.[3]) {
    const options = [writtenYear - 1, writtenYear].map((year) => ({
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
  const message = msg('sheetNote.otherYear', { year: nameOf(budgetYear), thisYear: nameOf(thisYear) });
  return {
    table,
    openChoice,
    budgetYear,
    writtenYear,
    notes: budgetYear === thisYear ? [] : [{ code: 'other_year', row: null, message }],
  };
}
