import { expect, test } from 'vitest';
import { formatNumberRanges, numbersToSkip, parseNumberRanges } from './after-restore';

const skippedAt = (now) =>
  numbersToSkip(
    [
      { year: 2030, last: 900 },
      { year: 2031, last: 42 },
    ],
    { takenAt: Date.parse('2031-12-31T02:00:00Z'), now: Date.parse(now), timeZone: 'Europe/Berlin' },
  );

test.each([
  ['at once', '2031-12-31T02:00:00Z', 'PR-2031-0043 to PR-2031-1042'],
  ['after eight hours', '2031-12-31T10:00:00Z', 'PR-2031-0043 to PR-2031-1842'],
  ['again an hour later', '2031-12-31T11:00:00Z', 'PR-2031-0043 to PR-2031-1942'],
  ['in the company’s new year', '2031-12-31T23:00:00Z', 'PR-2031-0043 to PR-2031-3142, PR-2032-0001 to PR-2032-3100'],
  ['by a clock that is behind', '2031-07-01T00:00:00Z', 'PR-2031-0043 to PR-2031-1042'],
])('the numbers skipped when a backup is restored %s', (_, now, text) => {
  expect(formatNumberRanges(skippedAt(now))).toBe(text);
  expect(parseNumberRanges(text)).toEqual(skippedAt(now));
});
