import { expect, test } from 'vitest';
import { readPastedPrices } from './pasted-prices';

test.each([
  ['12.50\n3\n0', ['12.50', '3', '0']],
  ['Unit price (EUR)\r\n€1,200.00\r\n\r\n€ 0.35\r\n', ['1200.00', null, '0.35']],
  ['Preis 2031\n1.200,00 €\n12,- €\n1.250 EUR', ['1200.00', '12', '1250']],
  ['EUR\n0,125\n1,250', ['0.125', '1.250']],
  ["CHF 1'200.50\nFr. 3.–\nUS$4\n5 kr.\n$.75", ['1200.50', '3', '4', '5', '0.75']],
  ['\n7\n\n', [null, '7', null]],
  ['n/a\n–\n € - \n8', [null, null, null, '8']],
  ['', []],
])('reads %j', (text, prices) => {
  expect(readPastedPrices(text)).toEqual({ prices });
});

test('a number that reads two ways follows its column, then the device, and is never guessed', () => {
  expect(readPastedPrices('1,250\n3.5', ',').prices).toEqual(['1250', '3.5']);
  expect(readPastedPrices('1,250\n3', ',').prices).toEqual(['1.250', '3']);
  expect(readPastedPrices('1,250\n3', '.').prices).toEqual(['1250', '3']);
  expect(readPastedPrices('1,250\n3')).toMatchObject({
    prices: [null, '3'],
    problem: { code: 'quote.wholeOrDecimals' },
  });
});

test.each([
  ['4\non request\n5', 'quote.paste.notAPrice'],
  ['4\n-2\n5', 'quote.paste.notAPrice'],
  ['4\n3\t12.50\n5', 'quote.paste.severalColumns'],
])('the cell that is no price in %j is named, and moves no other', (text, code) => {
  expect(readPastedPrices(text)).toMatchObject({ prices: ['4', null, '5'], problem: { code } });
});

test('a first price with a remark is not taken for a header', () => {
  for (const first of ['4 each', 'EUR 4 each'])
    expect(readPastedPrices(`${first}\n5`)).toMatchObject({ prices: [null, '5'], problem: {} });
});
