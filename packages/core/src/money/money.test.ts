import Big from 'big.js';
import { expect, test } from 'vitest';
import { t } from '../../../../test/support/english';
import { currencyDigits, isCurrency } from './currency';
import { formatAmount } from './format';
import { amountProblem, money, scale, subtract, sum, toDecimal } from './money';

test('a currency has the digits of ISO 4217, also where Intl says otherwise', () => {
  const iso = { EUR: 2, USD: 2, JPY: 0, KRW: 0, ISK: 0, XOF: 0, HUF: 2, IDR: 2, IQD: 3, KWD: 3, CLF: 4 };
  expect(Object.fromEntries(Object.keys(iso).map((code) => [code, currencyDigits(code)]))).toEqual(iso);
});

test.each(['XAU', 'XTS', 'XXX', 'DEM', 'eur', '', 'constructor'])('%j is not a currency', (code) => {
  expect(isCurrency(code)).toBe(false);
});

test.each([
  ['80', 'EUR', '80.00'],
  ['80', 'JPY', '80'],
  ['80', 'KWD', '80.000'],
  ['1.005', 'EUR', '1.01'],
  ['2.675', 'EUR', '2.68'],
  ['1.004999', 'EUR', '1.00'],
  ['2.5', 'JPY', '3'],
  ['0.0005', 'KWD', '0.001'],
  ['-1.005', 'EUR', '-1.01'],
  ['-0.001', 'EUR', '0.00'],
  ['999999999999.999', 'KWD', '999999999999.999'],
])('%s %s is %s', (value, currency, written) => {
  expect(toDecimal(money(value, currency))).toBe(written);
});

test.each([
  ['999999999999.99', 'EUR', undefined],
  ['10.500', 'EUR', undefined],
  ['10.50', 'HUF', undefined],
  ['10.505', 'IQD', undefined],
  ['10.505', 'EUR', 'EUR amounts have at most 2 decimals'],
  ['10.5', 'JPY', 'JPY amounts have no decimals'],
  ['1000000000000', 'JPY', 'The amount is too large'],
  ['-1000000000000', 'EUR', 'The amount is too large'],
  ['9'.repeat(30), 'EUR', 'The amount is too large'],
])('the problem with %s %s is: %s', (value, currency, problem) => {
  const message = amountProblem(value, currency);
  expect(message && t(message)).toBe(problem);
});

test('sums are exact, and never mix currencies', () => {
  expect(toDecimal(sum([money('0.1', 'EUR'), money('0.2', 'EUR')], 'EUR'))).toBe('0.30');
  expect(toDecimal(subtract(money('999999999999.99', 'EUR'), money('999999999999.98', 'EUR')))).toBe('0.01');
  expect(toDecimal(scale(money('0.05', 'EUR'), new Big('0.5')))).toBe('0.03');
  expect(() => sum([money('1', 'USD')], 'EUR')).toThrow('Cannot add USD to EUR');
});

test.each([
  ['1234.50', 'EUR', 'en-GB', '€1,234.50'],
  ['1234.50', 'EUR', 'de-DE', '1.234,50 €'],
  ['1234', 'JPY', 'en-US', '¥1,234'],
  ['1234.50', 'HUF', 'en-GB', 'HUF 1,234.50'],
  ['0.123456', 'USD', 'en-US', '$0.123456'],
  ['999999999999.999', 'IQD', 'en-GB', 'IQD 999,999,999,999.999'],
])('%s %s is shown in %s as %s', (amount, currency, locale, shown) => {
  expect(formatAmount({ amount, currency }, locale).replace(/\s/g, ' ')).toBe(shown);
});

test('an exact half is rounded up, also where the share has no end', () => {
  expect(toDecimal(scale(money('1000.01', 'EUR'), new Big(13).div(22)))).toBe('590.92');
});
