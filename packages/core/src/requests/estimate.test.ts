import { expect, test } from 'vitest';
import { toDecimal } from '../money/money';
import { estimatedTotal, estimateFits } from './estimate';

const lines = (sum) =>
  sum.split(' + ').map((line) => {
    const [quantity, estUnitPrice] = line.split(' × ');
    return { quantity, estUnitPrice };
  });

test.each([
  ['3 × 10 + 1 × 50', '80.00', 'EUR'],
  ['1 × 0.005 + 1 × 0.005', '0.02', 'EUR'],
  ['1 × 0.004 + 1 × 0.004', '0.00', 'EUR'],
  ['10000 × 0.012345', '123.45', 'EUR'],
  ['1.5 × 333', '500', 'JPY'],
  ['0.5 × 0.001', '0.001', 'KWD'],
])('%s is %s %s, as each line is rounded first', (sum, total, currency) => {
  expect(toDecimal(estimatedTotal(lines(sum), currency))).toBe(total);
});

test.each([
  ['1 × 999999999999.99', true],
  ['1 × 999999999999.995', false],
  ['1 × 500000000000 + 1 × 500000000000', false],
  ['999999999999 × 999999999999', false],
])('whether %s stays under a trillion: %s', (sum, fits) => {
  expect(estimateFits(lines(sum), 'EUR')).toBe(fits);
});
