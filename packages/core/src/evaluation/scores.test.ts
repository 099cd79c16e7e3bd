import { expect, test } from 'vitest';
import { averageTenths, supplierScore, tenthsToDecimal } from './scores';

test.each([
  [[5, 4, 3, 4], '4.0'],
  [[5, 4, 4, 4], '4.3'],
  [[5, 5, 4, 4], '4.5'],
  [[5, 5, 5, 4], '4.8'],
  [[1, 1, 1, 2], '1.3'],
])('the scores %j average %s', ([quality, timeliness, price, communication], average) => {
  expect(tenthsToDecimal(averageTenths({ quality, timeliness, price, communication }))).toBe(average);
});

test('a supplier’s score is the mean of its averages, rounded half up', () => {
  expect(supplierScore(0, 0)).toBeNull();
  expect(supplierScore(43 + 40, 2)).toBe('4.2');
  expect(supplierScore(43 + 40 + 50, 3)).toBe('4.4');
});
