import { expect, test } from 'vitest';
import { summariseFailures } from './failure-summary';

const step = (output) => ({ name: 'the rules', command: 'vitest', ending: 'status 1', output });
const excerptOf = (output) => summariseFailures([step(output)]).slice(2);
const numbered = (count, line) => Array.from({ length: count }, (_, index) => line(index)).join('\n');
const PASSES = numbered(500, (index) => ` ✓ test ${index}`);

test.each([
  ['Vitest', ' FAIL  |sqlite| mail.test.ts > a code is sent'],
  ['Vitest, outside any test', '⎯⎯⎯⎯ Unhandled Rejection ⎯⎯⎯⎯⎯'],
  ['Jest', '  ● a code is sent'],
  ['Playwright', '  1) [console] › test/console/users.test.ts:6:1 › a code is sent'],
  ['Node', '✖ a code is sent (2.1ms)'],
])('a failure in %s is named once, with its error and without colours', (_, heading) => {
  const report = `\u001B[31m${heading}\u001B[39m\n\nError: No mail\n`;
  expect(excerptOf(`${PASSES}\n${report}${PASSES}\n${report}`)).toEqual([heading, 'Error: No mail']);
});

test('output that names no test is shown by its start and its end', () => {
  const lines = excerptOf(`src/a.ts(1,1): error TS2304\n${PASSES}\nOut of memory\nnpm error code 1`);
  expect([lines[0], lines.at(-1)]).toEqual(['src/a.ts(1,1): error TS2304', 'Out of memory']);
});

test('however much fails, each step is named within 90 lines, and what is left out is counted', () => {
  const output = numbered(200, (index) => ` FAIL  test ${index}\n${PASSES}`);
  const lines = summariseFailures([step(output), step(PASSES), step(output)]);
  expect(lines.length).toBeLessThanOrEqual(90);
  expect(lines.filter((line) => line.startsWith('Failed: the rules'))).toHaveLength(3);
  expect(lines.at(-1)).toBe('… and 187 more');
});
