import { msg } from '@countersign/messages';
import { addDays, type Day } from '../calendar';
import { addMonths, daysOfMonths, monthOf } from '../periods';
import { invalid, type CheckResult } from '../refusal';
import type { BalancePeriod } from '../reports/month-end';

/** The last day that is closed, if any is. */
type ClosedThrough = Day | null | undefined;

/** The day on which something counts that is recorded or voided now: its own, or else the first that is open. */
export function countsOn(day: Day, closedThrough: ClosedThrough): Day {
  return closedThrough && day <= closedThrough ? addDays(closedThrough, 1) : day;
}

export const isClosed = (day: Day, closedThrough: ClosedThrough) => countsOn(day, closedThrough) !== day;

export const lastMonthEnd = (today: Day) => addDays(`${monthOf(today)}-01`, -1);

const MONTHS_OFFERED = 24;

/** The last days of the recent months that are over and still open, newest first. */
export function monthEndsToClose(today: Day, closedThrough: ClosedThrough): Day[] {
  const endOf = (monthsAgo: number) => daysOfMonths(addMonths(monthOf(today), -monthsAgo)).to;
  const ends = Array.from({ length: MONTHS_OFFERED }, (_, index) => endOf(index + 1));
  return ends.filter((day) => !isClosed(day, closedThrough));
}

export function checkClosing(through: Day, company: { today: Day; closedThrough: ClosedThrough }): CheckResult {
  const { today, closedThrough } = company;
  if (through >= today) return invalid('through', msg('ledger.dayNotOver'));
  if (closedThrough && through < closedThrough)
    return invalid('through', msg('ledger.cannotReopen', { closedThrough }));
  return undefined;
}

/**
 * The part of a purchase's balances that closing through a day fixes. A balance is a running total, so whatever was
 * recorded too late for the last closing shows from the first day after it.
 */
export function periodsToClose(periods: readonly BalancePeriod[], closedThrough: ClosedThrough, through: Day) {
  const firstOpen = addDays(through, 1);
  return periods
    .map(({ since, until, uninvoiced, unpaid }) => ({
      since: countsOn(since, closedThrough),
      until: until !== null && until < firstOpen ? until : firstOpen,
      uninvoiced,
      unpaid,
    }))
    .filter(({ since, until }) => since < until)
    .sort((one, other) => one.since.localeCompare(other.since));
}
