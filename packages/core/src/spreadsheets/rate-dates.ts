import { msg } from '@countersign/messages';
import { daysBetween, type Day } from '../calendar';
import { OLD_RATE_DAYS } from '../money/exchange';
import { daysInCell, latestDay, pastDays } from './day-cells';
import type { SheetRow } from './sheet';
import { cellOf, headingAt, textOf, type Findings, type ReadingOptions, type Table } from './table';
import { cellText } from './text-cells';

/**
 * Writes the dates of a list of rates as YYYY-MM-DD, and keeps each currency's newest rows.
 * `date` is the one in the heading or title, for rates that have none of their own.
 */
export function withRateDates(
  table: Table,
  { company, dateOrder }: ReadingOptions,
): Findings & { table: Table; date?: Day } {
  const position = table.positions.get('date');
  const headings = [headingAt(table, table.positions.get('rate') ?? 0), ...table.titles.map(textOf)];
  const heading = (position === undefined ? headings.find((text) => daysInCell(text).length > 0) : undefined) ?? '';
  const dateCell = (row: SheetRow) => cellOf(table, row, 'date') || heading;
  const { daysOf, openChoice } = pastDays(table.rows.map(dateCell), company.today, dateOrder);
  const [date, otherDate] = daysOf(heading);
  if (otherDate) {
    const message = msg('sheetProblem.ambiguousHeadingDate', { heading });
    return { table, openChoice, problem: { row: table.header.row, message, choice: 'dateOrder' } };
  }

  const dated = table.rows.map((row) => {
    const [day = '', other] = daysOf(dateCell(row));
    return { row, day: other ? '' : day, currency: cellText(cellOf(table, row, 'currency')).toUpperCase() };
  });
  // A row with a future date never counts as the newest. It is kept so that it is reported as a problem.
  const latest = latestDay(company.today);
  const newest = new Map<string, Day>();
  for (const { currency, day } of dated)
    if (day <= latest && day > (newest.get(currency) ?? '')) newest.set(currency, day);
  const rows = dated
    .filter(({ currency, day }) => !day || day > latest || day === newest.get(currency))
    .map(({ row, day }) => ({ ...row, cells: row.cells.map((cell, at) => (at === position && day) || cell) }));

  const [oldest = company.today] = [...newest.values()].sort();
  const message = msg('sheetNote.oldRates', { date: oldest, days: OLD_RATE_DAYS });
  const isOld = daysBetween(oldest, company.today) > OLD_RATE_DAYS;
  return {
    table: { ...table, rows },
    date,
    openChoice,
    notes: isOld ? [{ code: 'old_rates', row: null, message }] : [],
  };
}
