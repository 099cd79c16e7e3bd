import { expect, test } from 'vitest';
import { isValidIban, normalIban } from './iban';

test('an IBAN is kept in capitals, without what groups it', () => {
  expect(normalIban(' nl91 abna-0417.1643\u00a000 ')).toBe('NL91ABNA0417164300');
});

test.each([
  'NO93 8601 1117 947',
  'BE68 5390 0754 7034',
  'de89 3704 0044 0532 0130 00',
  'GB29 NWBK 6016 1331 9268 19',
  'FR14 2004 1010 0505 0001 3M02 606',
  'MT84 MALT 0110 0001 2345 MTLC AST0 01S',
])('%s is valid', (iban) => {
  expect(isValidIban(iban)).toBe(true);
});

/** Exactly one pair of check digits fits any account number. */
const withAnyCheckDigits = (country: string, account: string) =>
  Array.from({ length: 100 }, (_, digits) => country + String(digits).padStart(2, '0') + account).filter(isValidIban);

test('a slip, another length or an unknown country makes it invalid', () => {
  expect(
    ['', 'DE89370400440532013001', 'DE89370400440532031000', 'DE8937040044053201300!'].filter(isValidIban),
  ).toEqual([]);
  expect(withAnyCheckDigits('DE', '370400440532013000')).toEqual(['DE89370400440532013000']);
  expect(withAnyCheckDigits('DE', '37040044053201300')).toEqual([]);
  expect(withAnyCheckDigits('US', '370400440532013000')).toEqual([]);
});
