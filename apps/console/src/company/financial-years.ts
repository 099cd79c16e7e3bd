import { financialYear, financialYearName } from '@countersign/core';
import { useMe } from '../services/session';
import { useCompany } from './queries';

const EARLIER_YEARS = 5;

export function useCalendar() {
  return { today: useMe().company.today, financialYearStartMonth: useCompany().data?.financialYearStartMonth ?? 1 };
}

export function useYearName() {
  const calendar = useCalendar();
  return (year: number) => financialYearName(financialYear(calendar, year));
}

/** The latest first. The chosen year's neighbours are among them, so that any year can be reached. */
export function yearsAround(thisYear: number, chosen: number): number[] {
  const usual = Array.from({ length: EARLIER_YEARS + 2 }, (_, back) => thisYear + 1 - back);
  return [...new Set([...usual, chosen + 1, chosen, chosen - 1])].sort((a, b) => b - a);
}
