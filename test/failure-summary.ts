// Picks what went wrong out of the long output of test runners and checks.
import { stripVTControlCharacters } from 'node:util';

const MOST_LINES = 90;
const MOST_LINES_PER_FAILURE = 12;
const LONGEST_LINE = 300;

/** The line with which each runner begins its report of a failure. */
const HEADINGS = [
  /^ FAIL {2}/, // Vitest
  /^⎯+ (Unhandled (Rejection|Error)|Uncaught Exception|Startup Error) ⎯/, // Vitest, outside any test
  /^ {2}● (?!Console$)/, // Jest
  /^ +\d+\) \[/, // Playwright
  /^✖ (?!failing tests|\d+ problem)/, // Node's own runner
];

const NOISE = /^\s*$|^npm error|^⎯+\[/;

const isHeading = (line) => HEADINGS.some((heading) => heading.test(line));

/** Some runners report a failure twice, and the later report is the fuller one. */
function failuresIn(lines) {
  const starts = lines.flatMap((line, index) => (isHeading(line) ? [index] : []));
  const reports = starts.map((start, index) => lines.slice(start, starts[index + 1]));
  const nameOf = ([heading, error]) => (heading.startsWith('⎯') ? error : heading);
  return [...new Map(reports.map((report) => [nameOf(report), report])).values()];
}

function startAndEnd(lines, room) {
  const half = Math.floor((room - 1) / 2);
  return lines.length <= room ? lines : [...lines.slice(0, half), '…', ...lines.slice(-half)];
}

function excerpt(output, room) {
  const lines = stripVTControlCharacters(output)
    .split(/\r?\n/)
    .filter((line) => !NOISE.test(line))
    .map((line) => line.slice(0, LONGEST_LINE));
  const failures = failuresIn(lines);
  if (failures.length === 0) return startAndEnd(lines, room);

  const shown = failures.slice(0, Math.floor((room - 1) / 2));
  const linesEach = Math.min(Math.floor((room - 1) / shown.length), MOST_LINES_PER_FAILURE);
  const rest = failures.length - shown.length;
  return [...shown.flatMap((report) => report.slice(0, linesEach)), ...(rest > 0 ? [`… and ${rest} more`] : [])];
}

/** At most 90 lines, since CI may keep only the end of a run's output. */
export function summariseFailures(failedSteps) {
  const room = Math.floor(MOST_LINES / failedSteps.length) - 2;
  return failedSteps.flatMap(({ name, command, ending, output }) => [
    '',
    `Failed: ${name} (“${command}” ended with ${ending}).`,
    ...excerpt(output, room),
  ]);
}
