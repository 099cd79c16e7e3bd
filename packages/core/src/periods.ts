import { addDays, DAY, financialYearOf, yearOf, type Day } from './calendar';

/** Both days are included. */
export interface Period {
  from: Day;
  to: Day;
}

/** `YYYY-MM`. */
export type Month = string;

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function addMonths(month: Month, months: number): Month {
  const index = yearOf(month) * 12 + Number(month.slice(5)) - 1 + months;
  return `${Math.floor(index / 12)}-${String((index % 12) + 1).padStart(2, '0')}`;
}

export function daysOfMonths(first: Month, count = 1): Period {
  return { from: `${first}-01`, to: addDays(`${addMonths(first, count)}-01`, -1) };
}

export function monthsIn({ from, to }: Period): Month[] {
  const months = [];
  for (let month = monthOf(from); month <= monthOf(to); month = addMonths(month, 1)) months.push(month);
  return months;
}

export interface FinancialYear extends Period {
  year: number;
  current: boolean;
}

interface Calendar {
  today: Day;
  financialYearStartMonth: number;
}

/** The current one, unless another is named. */
export function financialYear(company: Calendar, named?: number): FinancialYear {
  const thisYear = financialYearOf(company.today, company.financialYearStartMonth);
  const year = named ?? thisYear;
  const first = addMonths(`${year}-01`, company.financialYearStartMonth - 1);
  return { year, current: year === thisYear, ...daysOfMonths(first, 12) };
}

export function financialYearName({ year, to }: FinancialYear): string {
  return yearOf(to) === year ? String(year) : `${year}–${yearOf(to)}`;
}

/**
 * Fills in a missing `from` or `to` from the current financial year. If the given `to` is in the past, or the given
 * `from` is in the future, it uses the financial year of that day.
 */
export function reportPeriod(company: Calendar, { from, to }: Partial<Period>): Period {
  const yearAround = (today: Day) => financialYear({ ...company, today });
  return {
    from: from ?? yearAround(to && to < company.today ? to : company.today).from,
    to: to ?? yearAround(from && from > company.today ? from : company.today).to,
  };
}

export function tenthsOfDays(milliseconds: number): number {
  return Math.max(0, Math.round((milliseconds * 10) / DAY));
}

/** `lengths` says how often each duration occurred, and must be sorted with the shortest first. */
export function medianDays(lengths: readonly { tenths: number; count: number }[]) {
  const count = lengths.reduce((total, length) => total + length.count, 0);
  function nth(position: number): number {
    let passed = 0;
    return lengths.find((length) => (passed += length.count) > position)?.tenths ?? 0;
  }
  const middle = (count - 1) / 2;
  return { count, days: count === 0 ? null : Math.round((nth(Math.floor(middle)) + nth(Math.ceil(middle))) / 2) / 10 };
}
