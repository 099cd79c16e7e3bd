import { expect, test } from 'vitest';
import { otherSumsOf } from '../other-sums';
import { NOTHING_READ } from '../read-invoice';
import { interpretEInvoice } from './interpret';

const LISTS = 'sellers buyers taxTotals taxRates charges earlierInvoices paymentMeans terms notes attachments lines';
const SILENT = Object.fromEntries(LISTS.split(' ').map((name) => [name, []]));

const read = ({ lines = [], ...stated }, creditNote = false) =>
  interpretEInvoice({ ...SILENT, ...stated, lines: lines.map((line) => ({ charges: [], ...line })) }, { creditNote });

test('nothing is invented for a silent document', () => {
  expect(read({})).toEqual(NOTHING_READ);
});

test.for([
  ['+12', 'EUR', '12.00'],
  ['.5', 'EUR', '0.50'],
  ['12.3400', 'EUR', '12.34'],
  ['12.345', 'EUR', '12.345'],
  ['-0.00', 'EUR', '0.00'],
  ['1200.00', 'JPY', '1200'],
  ['7.', 'DEM', '7.00'],
  ['12,50', 'EUR', null],
  ['1e9', 'EUR', null],
])('the amount %s in %s is %s', ([total, currency, expected]) => {
  expect(read({ total, currency }).total).toBe(expected);
});

test.for([
  ['20310310', '2031-03-10'],
  ['2031-03-10+01:00', '2031-03-10'],
  ['9999-12-31', '9999-12-31'],
  ['20310229', null],
  ['10.03.2031', null],
])('the date %s is %s', ([issuedOn, expected]) => {
  expect(read({ issuedOn }).issuedOn).toBe(expected);
});

test('a name cannot reverse the sentence that it stands in', () => {
  expect(read({ number: 'R\u202e-1', payeeName: '\u202e' })).toMatchObject({ invoiceNumber: 'R-1', payeeName: null });
});

test('a credit note is negated, and a correction or self-billing keeps its sign', () => {
  const totals = (total) => ['380', '384', '389', '381', '261'].map((typeCode) => read({ typeCode, total }).total);
  expect(totals('5')).toEqual(['5.00', '5.00', '5.00', '-5.00', '-5.00']);
  expect(totals('-5')).toEqual(['-5.00', '-5.00', '-5.00', '5.00', '5.00']);

  const stated = {
    prepaid: '0',
    lines: [{ quantity: '2', price: '3', net: '6' }],
    charges: [
      { isCharge: 'false', net: '1' },
      { isCharge: 'true', net: '2' },
    ],
  };
  expect(read(stated, true)).toMatchObject({
    prepaid: '0.00',
    lines: [{ quantity: '-2', unitPrice: '3.00', net: '-6.00' }],
    charges: [{ net: '1.00' }, { net: '-2.00' }],
  });
});

test('tax in a second currency is passed over', () => {
  const both = [
    { tax: '210', currency: 'SEK' },
    { tax: '19', currency: 'EUR' },
  ];
  expect(read({ currency: 'EUR', taxTotals: both, taxRates: both })).toMatchObject({
    tax: '19.00',
    taxRates: [{ tax: '19.00' }],
  });
});

test('a price is given for one unit', () => {
  const lines = [{ pricePer: '1000' }, { pricePer: '3' }, { grossPricePer: '10' }, { pricePer: '0' }];
  const prices = read({ lines: lines.map((line) => ({ name: 'Screw', price: '12.50', ...line })) }).lines;
  expect(prices.map(({ unitPrice }) => unitPrice)).toEqual(['0.0125', '4.1666666667', '1.25', '12.50']);
});

test('sub-lines and their parents are never both counted', () => {
  const lines = [
    { id: '1', name: 'Office', subtype: 'GROUP', net: '30' },
    { id: '1.1', parentId: '1', name: 'Paper', subtype: 'DETAIL', net: '30' },
    { id: '1.2', parentId: '1', name: 'Wrapping', subtype: 'INFORMATION', net: '2' },
    { id: '2', name: 'Tool set', net: '50' },
    { id: '2.1', parentId: '2', name: 'Hammer', net: '50' },
    { note: 'Thank you' },
  ];
  expect(read({ lines }).lines.map(({ description }) => description)).toEqual(['Paper', 'Tool set']);
});

test('discounts come from coded text or from terms, and their last day is not the due date', () => {
  const issuedOn = '2031-03-10';
  const text =
    '30 days net\n  #SKONTO#TAGE=14#PROZENT=1.00#BASISBETRAG=80.00#\n#SKONTO#TAGE=7#PROZENT=2.50#\n#SKONTO#TAGE=30#PROZENT=0.00#';
  expect(read({ issuedOn, terms: [{ text }] })).toMatchObject({
    paymentTerms: '30 days net',
    discounts: [
      { percent: '2.5', until: '2031-03-17', base: null },
      { percent: '1', until: '2031-03-24', base: '80.00' },
    ],
  });
  const terms = [
    { discountPercent: '3', dueDate: '20310315' },
    { discountPercent: '2', discountFrom: '20310312', discountPeriod: '2', discountPeriodUnit: 'WEE' },
    { dueDate: '20310410' },
  ];
  expect(read({ issuedOn, terms })).toMatchObject({
    dueDate: '2031-04-10',
    discounts: [{ until: '2031-03-15' }, { until: '2031-03-26' }],
  });
});

test('every account is kept once, and the first IBAN is named', () => {
  const paymentMeans = ['5402-9681', 'de02 1203 0000 0000 2020 51', 'DE02120300000000202051'].map((account) => ({
    account,
  }));
  expect(read({ paymentMeans })).toMatchObject({
    iban: 'DE02120300000000202051',
    accounts: [{ number: '5402-9681', isIban: false }, { isIban: true }],
  });
});

test.for([
  [{ paymentMeans: [{ code: '59' }] }, { alreadyPaid: false, directDebit: true }],
  [{ paymentMeans: [{ code: '48' }] }, { alreadyPaid: true, directDebit: false }],
  [{ paymentMeans: [{ code: '48' }, { code: '58' }] }, { alreadyPaid: false }],
  [{ total: '10', prepaid: '10', payable: '0' }, { alreadyPaid: true }],
  [{ total: '10', payable: '0' }, { alreadyPaid: true }],
  [{ total: '10', prepaid: '4', payable: '6' }, { alreadyPaid: false }],
  [{ total: '0', payable: '0' }, { alreadyPaid: false }],
])('%j means %j', ([stated, expected]) => {
  expect(read(stated)).toMatchObject(expected);
});

test('the VAT number is told from other identifiers, and a filler is no order', () => {
  const seller = {
    tradingName: 'Birch\n  Supplies',
    registerId: 'HRB 12',
    streets: [],
    taxIds: [
      { id: '22/815/0815', scheme: 'FC' },
      { id: 'DE123456789', scheme: 'VA' },
    ],
    otherIds: [{ id: 'DE98ZZZ09999999999', scheme: 'SEPA' }],
  };
  expect(read({ sellers: [seller], orderReference: 'NA' })).toMatchObject({
    sellerName: 'Birch Supplies',
    sellerTaxNumber: 'DE123456789',
    sellerIdentifiers: [
      { kind: 'tax', id: '22/815/0815' },
      { kind: 'register', id: 'HRB 12' },
    ],
    orderReference: null,
  });
});

test('a name that is too long is cut between characters', () => {
  expect(read({ number: '🔧'.repeat(900) }).invoiceNumber).toBe(`${'🔧'.repeat(249)}…`);
});

test('other sums are what the payable amount holds beyond the stated parts', () => {
  const stated = { total: '100', prepaid: '30', rounding: '0.02' };
  expect(['70.02', '82.02'].map((payable) => otherSumsOf(read({ ...stated, payable })))).toEqual([null, '12']);
});
