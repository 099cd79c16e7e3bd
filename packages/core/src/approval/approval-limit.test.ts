import fc from 'fast-check';
import { expect, test } from 'vitest';
import { t } from '../../../../test/support/english';
import { convert } from '../money/exchange';
import { money } from '../money/money';
import { approvalCeiling, authorityUsed, checkLimit } from './approval-limit';

const rates = { EUR: '1', USD: '1.25', IDR: '17000' };
const limitedTo = (amount, currency = 'EUR') => ({ approvalLimit: amount && money(amount, currency) });

test.each([
  ['5000', '5000', 'EUR', undefined],
  ['5000', '5000.01', 'EUR', 'above_limit'],
  ['5000', '6250', 'USD', undefined],
  ['5000', '6250.01', 'USD', 'above_limit'],
  ['5000', '1', 'GBP', 'no_exchange_rate'],
  ['0', '0.01', 'EUR', 'above_limit'],
  ['0', '0.01', 'IDR', 'above_limit'],
  [null, '999999999999.99', 'GBP', undefined],
])('a limit of %s EUR answers %s %s with %s', (limit, amount, currency, code) => {
  expect(checkLimit(limitedTo(limit), money(amount, currency), rates)?.code).toBe(code);
});

test('a limit in a currency with no rate works in that currency alone, and says which rate is missing', () => {
  expect(checkLimit(limitedTo('100', 'GBP'), money('100', 'GBP'), rates)).toBeUndefined();
  expect(t(checkLimit(limitedTo('100', 'GBP'), money('1', 'EUR'), rates).message)).toContain('rate for GBP');
});

test('a decision keeps the limit, the rate and the converted amount', () => {
  expect(authorityUsed(limitedTo('5000'), money('1000', 'USD'), { currency: 'EUR', rates })).toEqual({
    limit: { amount: '5000.00', currency: 'EUR' },
    rate: '1.25',
    converted: { amount: '800.00', currency: 'EUR' },
  });
});

test('the ceiling is the last amount that converts to no more than the limit', () => {
  const DIGITS = { JPY: 0n, EUR: 2n, USD: 2n, KWD: 3n };
  const pairs = fc.shuffledSubarray(Object.keys(DIGITS), { minLength: 2, maxLength: 2 });
  // Round rates land on exact halves, where the rounding shows.
  const tenThousandths = fc.oneof(fc.integer({ min: 1000, max: 200_000_000 }), fc.constantFrom(5000, 10_000, 20_000));

  fc.assert(
    fc.property(pairs, tenThousandths, tenThousandths, fc.integer({ min: 1, max: 1e7 }), (pair, own, other, limit) => {
      const [limitCurrency, currency] = pair;
      const companyRates = { [limitCurrency]: String(own / 10_000), [currency]: String(other / 10_000) };
      const numerator = BigInt(own) * 10n ** DIGITS[limitCurrency];
      const denominator = BigInt(other) * 10n ** DIGITS[currency];
      const converted = (minor) => Number((2n * BigInt(minor) * numerator + denominator) / (2n * denominator));

      const person = { approvalLimit: { minor: limit, currency: limitCurrency } };
      const ceiling = approvalCeiling(person, currency, companyRates);

      expect(converted(ceiling)).toBeLessThanOrEqual(limit);
      expect(converted(ceiling + 1)).toBeGreaterThan(limit);
      for (const minor of [ceiling, ceiling + 1]) {
        expect(convert({ minor, currency }, limitCurrency, companyRates).minor).toBe(converted(minor));
      }
    }),
    { seed: 5000, numRuns: 3000 },
  );
});
