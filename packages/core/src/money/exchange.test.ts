import { expect, test } from 'vitest';
import { convert, rateBetween } from './exchange';
import { money, toDecimal } from './money';

const rates = { EUR: '1', USD: '1.25', JPY: '160', KWD: '0.32', IDR: '17123.456789012345' };

test.each([
  ['125', 'USD', '100.00', 'EUR'],
  ['100', 'EUR', '125.00', 'USD'],
  ['1.25', 'USD', '160', 'JPY'],
  ['1', 'JPY', '0.002', 'KWD'],
  ['4', 'JPY', '0.03', 'EUR'],
  ['7', 'GBP', '7.00', 'GBP'],
])('%s %s is %s %s', (amount, from, converted, to) => {
  expect(toDecimal(convert(money(amount, from), to, rates))).toBe(converted);
});

test('without a rate for either side there is no result', () => {
  expect(convert(money('1', 'GBP'), 'EUR', rates)).toBeNull();
  expect(convert(money('1', 'EUR'), 'GBP', rates)).toBeNull();
  expect(rateBetween('GBP', 'USD', rates)).toBeNull();
});

test('a mistyped rate gives an absurd amount, not a fault', () => {
  const converted = convert(money('10000000', 'USD'), 'EUR', { EUR: '1', USD: '0.000000000001' });
  expect(toDecimal(converted)).toBe('10000000000000000000.00');
});

test('the company’s own rate is quoted as it was entered, and others are derived from it', () => {
  expect(rateBetween('EUR', 'IDR', rates)).toBe('17123.456789012345');
  expect(rateBetween('USD', 'EUR', rates)).toBe('0.8');
  expect(rateBetween('USD', 'JPY', rates)).toBe('128');
  expect(rateBetween('GBP', 'GBP', rates)).toBe('1');
});
