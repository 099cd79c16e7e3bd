import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readTypedNumber, toTypedNumber } from './typed-number';

test.each([
  ['41,75', '41.75'],
  ['41.75', '41.75'],
  ['1.234,56', '1234.56'],
  ['1,234.56', '1234.56'],
  ['1 234,567', '1234.567'],
  ['1’234.50', '1234.50'],
  ['12,34,567.5', '1234567.5'],
  ['1.234.567', '1234567'],
  ['1,234,567', '1234567'],
  ['0,125', '0.125'],
  ['1234.567', '1234.567'],
  [',5', '0.5'],
  ['12.', '12'],
  [' −3,5 ', '-3.5'],
  ['١٬٢٣٤٫٥٦٧', '1234.567'],
  ['۱٫۲۳۴', '1.234'],
  ['१२.५', '12.5'],
  ['১২.৫', '12.5'],
  ['１２．５', '12.5'],
])('%j can only mean %s', (typed, number) => {
  expect([readTypedNumber(typed, '.'), readTypedNumber(typed, ',')]).toEqual([number, number]);
});

test('the device’s separator settles what could be read two ways', () => {
  expect([readTypedNumber('1,234', '.'), readTypedNumber('1,234', ',')]).toEqual(['1234', '1.234']);
  expect([readTypedNumber('1.234', '.'), readTypedNumber('1.234', ',')]).toEqual(['1.234', '1234']);
});

test.each(['', ' ', '-', '.', 'ten', '1e3', '1.2.3', '1,23,4', '12,34.5', '1.234,5,6', '--1', '1-', '10²', '1½'])(
  '%j is not a number',
  (typed) => {
    expect([readTypedNumber(typed, '.'), readTypedNumber(typed, ',')]).toEqual([null, null]);
  },
);

test.each([
  ['en-US', '.'],
  ['en-IN', '.'],
  ['de-CH', '.'],
  ['ar-EG', '.'],
  ['fa-IR', '.'],
  ['bn-BD', '.'],
  ['de-DE', ','],
  ['fr-FR', ','],
  ['tr-TR', ','],
  ['sv-SE', ','],
])('a number reads back as %s writes it, and as its field shows it', (locale, separator) => {
  const format = new Intl.NumberFormat(locale, { maximumFractionDigits: 6 });
  fc.assert(
    fc.property(fc.nat(), fc.nat(6), (digits, decimals) => {
      const number = Number(`${digits}e-${decimals}`);
      expect(readTypedNumber(format.format(number), separator)).toBe(String(number));
      expect(readTypedNumber(toTypedNumber(String(number), separator), separator)).toBe(String(number));
    }),
    { seed: 4175, numRuns: 300 },
  );
});
