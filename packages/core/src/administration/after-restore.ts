import { msg } from '@countersign/messages';
import { dayIn, HOUR, yearOf, type Instant } from '../calendar';
import { requestNumber } from '../requests/request-number';

/** What only people can put right after a restore. The command and the console both list it. */
export const CHECKS_AFTER_RESTORE = [
  msg('restoreCheck.leavers'),
  msg('restoreCheck.settings'),
  msg('restoreCheck.records'),
  msg('restoreCheck.stoppedRequests'),
];

export interface NumberRange {
  year: number;
  first: number;
  last: number;
}

const ALWAYS_SKIPPED = 1000;
const SKIPPED_PER_HOUR = 100;

/**
 * The request numbers that may have been given out since a backup. The range grows with the backup's age, faster than a
 * company uses numbers. So a second restore of the same backup also skips those given out after the first.
 */
export function numbersToSkip(
  counters: readonly Omit<NumberRange, 'first'>[],
  { takenAt, now, timeZone }: { takenAt: Instant; now: Instant; timeZone: string },
): NumberRange[] {
  const count = ALWAYS_SKIPPED + Math.ceil((Math.max(0, now - takenAt) * SKIPPED_PER_HOUR) / HOUR);
  const years = [takenAt, now].map((at) => yearOf(dayIn(timeZone, at)));
  const ranges = [];
  for (let year = Math.min(...years); year <= Math.max(...years); year++) {
    const used = counters.find((counter) => counter.year === year)?.last ?? 0;
    ranges.push({ year, first: used + 1, last: used + count });
  }
  return ranges;
}

/** The audit log seals this text and `verify` reads it back, so its form must not change. */
export function formatNumberRanges(ranges: readonly NumberRange[]): string {
  return ranges
    .map(({ year, first, last }) => `${requestNumber(year, first)} to ${requestNumber(year, last)}`)
    .join(', ');
}

export function parseNumberRanges(text: string): NumberRange[] {
  return Array.from(text.matchAll(/PR-(\d+)-(\d+) to PR-\1-(\d+)/g), ([, year, first, last]) => ({
    year: Number(year),
    first: Number(first),
    last: Number(last),
  }));
}
