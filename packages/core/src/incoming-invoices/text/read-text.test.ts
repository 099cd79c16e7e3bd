import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { NOTHING_READ, ReadInvoice } from '../read-invoice';
import type { TextItem } from './cells';
import { readInvoiceText } from './read-text';

const item = (text: string, x: number, y: number, height = 10): TextItem => ({
  text,
  x,
  y,
  width: (text.length * height) / 2,
  height,
  upright: true,
});

/** Sets the lines as a typewriter would. Two spaces or more part one text from the next. */
const page = (text: string) =>
  text
    .split('\n')
    .flatMap((line, row) => Array.from(line.matchAll(/\S+(?: \S+)*/g), (run) => item(run[0], run.index * 5, row * 14)));

const read = (...pages: string[]) => readInvoiceText(pages.map(page));

describe('a whole invoice', () => {
  test('in English, with labels above their values', () => {
    expect(
      read(`
        Harbour Tools Ltd                 Bill to
        VAT Reg No: GB 123 4567 89        Lindenhof GmbH

        Invoice number     Invoice date     Due date       Your order
        HT-00412           05/01/2027       04/02/2027     PR 2027/23

        Description        Qty     Price      Total
        Drill              2       400.00     800.00
        Saw                1       200.00     200.00
                                   Subtotal   1,000.00
                                   VAT 20%    200.00
                                   Total      £1,200.00
        IBAN GB29 NWBK 6016 1331 9268 19 BIC NWBKGB2L
        Payment reference: HT00412/7`),
    ).toEqual({
      ...NOTHING_READ,
      invoiceNumber: 'HT-00412',
      issuedOn: '2027-01-05',
      dueDate: '2027-02-04',
      currency: 'GBP',
      net: '1000.00',
      tax: '200.00',
      total: '1200.00',
      orderReference: 'PR-2027-0023',
      iban: 'GB29NWBK60161331926819',
      accounts: [{ number: 'GB29NWBK60161331926819', isIban: true, holder: null, bic: null }],
      paymentReference: 'HT00412/7',
      mentions: {
        requestNumbers: ['PR-2027-0023'],
        taxNumbers: ['GB123456789'],
        names: ['Harbour Tools Ltd'],
      },
    });
  });

  test('in German, over two pages, with two rates and a discount', () => {
    const first = `
      Nordlicht Büro GmbH · Hafenweg 2 · 20457 Hamburg
      Kunden-Nr.:      4471         Bestelldatum:   02.01.2027
      Rechnung Nr. RE 2027-15 vom 8. Januar 2027
      Übertrag         300,00`;
    const second = `
      Gesamtbetrag             300,00
      zzgl. 19 % MwSt.         38,00
      zzgl. 7 % MwSt.          7,00
      Zu zahlen                345,00 €
      Zahlbar bis 07.02.2027
      2 % Skonto bei Zahlung innerhalb von 10 Tagen
      USt-IdNr. DE 123 456 789`;
    expect(read(first, second)).toMatchObject({
      invoiceNumber: 'RE 2027-15',
      issuedOn: '2027-01-08',
      dueDate: '2027-02-07',
      currency: 'EUR',
      tax: '45.00',
      total: '345.00',
      discounts: [{ percent: '2', until: '2027-01-18' }],
      mentions: { taxNumbers: ['DE123456789'], names: expect.arrayContaining(['Nordlicht Büro GmbH']) },
    });
  });

  test.each([
    [
      'French',
      `FACTURE
       Facture n°F27-0031
       Lyon, le 1er mars 2027
       Total HT       1 250,00 €
       TVA 20 %       250,00 €
       Total TTC      1 500,00 €
       SARL au capital de 50 000,00 €`,
    ],
    [
      'Spanish',
      `Nº de factura: F27-0031     Fecha: 1 de marzo de 2027

       Base imponible     % IVA     Cuota IVA     Total factura
       1.250,00           20        250,00        1.500,00 €`,
    ],
    [
      'Dutch',
      `Factuurnummer: F27-0031     Factuurdatum: 1 mrt. 2027
       Totaal excl. btw    €    1.250,-
       Btw 20%             €    250,-
       Totaal              €    1.500,-`,
    ],
  ])('in %s', (_, text) => {
    expect(read(text)).toMatchObject({
      invoiceNumber: 'F27-0031',
      issuedOn: '2027-03-01',
      currency: 'EUR',
      tax: '250.00',
      total: '1500.00',
    });
  });

  test('with split words, doubled print, a boxed label and text in the margin', () => {
    const items = [
      item('Rech', 0, 20),
      item('nungs nr.', 20, 20),
      item('A\u00001', 90, 20),
      item('A\u00001', 90.3, 20),
      { ...item('NIF B-18.314.112', 70, 20), upright: false },
      item('Datum', 0, 52, 6),
      item('08.01.2027', 4, 62),
    ];
    expect(readInvoiceText([items])).toMatchObject({
      invoiceNumber: 'A-1',
      issuedOn: '2027-01-08',
      mentions: { taxNumbers: ['B18314112'] },
    });
  });
});

test.each([
  ['INVOICE\n# 77', '77'],
  ['Invoice No.0012', '0012'],
  ['Rechnungsnummer / Invoice no.:   2027 / 15', '2027 / 15'],
  ['Facture\nRéf. : FA2701-0004', 'FA2701-0004'],
  ['Credit note no: CN-4\nInvoice no: 118', 'CN-4'],
  ['Original invoice number: 118', null],
  ['Invoice no: 118\nInvoice no: 119', null],
  ['INVOICE\n1200 Harbour Road', null],
  ['Invoice PR-2027-0023', null],
  ['Order no: 5512     Customer no: 881', null],
  ['No.     Description\n100     Drill', null],
])('the number in %j is %s', (text, number) => {
  expect(read(text).invoiceNumber).toBe(number);
});

test.each([
  ['Date: 05/04/2026', null],
  ['Date: 05/04/2026\nTotal $10.00', null],
  ['Date: 05/04/2026\nShipped 04/28/2026', '2026-05-04'],
  ['Date: 05/04/2026\nDue date: 06/03/2026', '2026-05-04'],
  ['Date: 05/04/2026\nDue date: 05/05/2026\nNet 30', '2026-04-05'],
  ['Date: 05/04/2026\nSalem, OR 97301', '2026-05-04'],
  ['Date: 05/04/2026\nSalem, OR 97301\nTotal €10.00', null],
  ['Facture\nDate : 05/04/2026', '2026-04-05'],
  ['Fecha de emisión: 3 de septiembre del 2026', '2026-09-03'],
  ['Date: 1 May 2026\nInvoice date: Monday, May 4th, 2026', '2026-05-04'],
  ['Order date: 2026-05-04\nDelivery date: 2026-05-06', null],
  ['Date          Description\n2026-05-04    Repair', null],
])('the date in %j is %s', (text, day) => {
  expect(read(text).issuedOn).toBe(day);
});

test.each([
  ['Total   100.00\nVAT   19.00\nPlease send us   119.00', { total: '119.00', tax: '19.00' }],
  ['Total   €119.00\nTotal   CHF 112.00', { total: '119.00', currency: 'EUR' }],
  ['Total   100.00   19.00   119.00', { total: '119.00' }],
  [
    'Total   119.00\nDeposit   19.00\nBalance due   100.00',
    { total: '119.00', prepaid: '19.00', payable: '100.00', alreadyPaid: false },
  ],
  ['Total   119.00\nPrevious balance   500.00\nAmount due   619.00', { total: '119.00' }],
  ['Invoice amount —$144.00', { total: '144.00', currency: null }],
  ['Total   JPY 12,000', { total: '12000', currency: 'JPY' }],
  ['Total   119.00\nTotal   80.00', { total: null }],
  ['Subtotal   100.00', { total: null }],
  ['Total before discount: €120.00\nPlease transfer the amount of €96.00', { total: null }],
  [
    'Brutto   900,00\nSumme geleisteter Zahlungen   400,00\nRestforderung   500,00',
    { total: '900.00', prepaid: '400.00', payable: '500.00' },
  ],
  ['Total   12.50 kg', { total: null }],
  ['Description   Total\nDrill         80.00\nSaw           20.00', { total: null }],
  [
    'Gutschrift Nr. 9\nNetto   100,00\nUSt.   19,00\nBrutto   119,00',
    { creditNote: true, total: '-119.00', tax: '-19.00' },
  ],
  ['Avoir A-9 du 08.01.27\nTotal TTC   -119,00 €', { creditNote: true, total: '-119.00' }],
  ['Gutschrift Nr. 9\nim Gutschriftverfahren\nBrutto   119,00', { creditNote: false, total: '119.00' }],
  ['Credit note   20.00\nTotal   99.00', { creditNote: false, total: '99.00' }],
])('the amounts in %j', (text, amounts) => {
  expect(read(text)).toMatchObject(amounts);
});

test.each([
  ['Total   119.00\nAmount due   0.00', { total: '119.00', alreadyPaid: true }],
  ['Betrag dankend erhalten', { alreadyPaid: true }],
  ['Total   119.00\nPaid   0.00', { alreadyPaid: false }],
  ['Goods stay ours until paid in full', { alreadyPaid: false }],
  ['Der Betrag wird von DE89 3704 0044 0532 0130 00 abgebucht', { directDebit: true, iban: null }],
  ['You can also pay by direct debit', { directDebit: false }],
  ['IBAN DE89 3704 0044 0532 0130 01', { iban: null }],
  [
    'Date: 2027-01-08\nTerms: 2/10 net 30',
    { dueDate: '2027-02-07', discounts: [{ percent: '2', until: '2027-01-18' }] },
  ],
  ['Date : 08/01/2027\nPas d’escompte, pénalité de 10 % après 30 jours', { discounts: [] }],
])('the payment in %j', (text, payment) => {
  expect(read(text)).toMatchObject(payment);
});

test('every request number is kept, however it is typed', () => {
  expect(read('pr20270023, PR 2027 24 and PR–2027–0025, but not APR-2027-01')).toMatchObject({
    orderReference: null,
    mentions: { requestNumbers: ['PR-2027-0023', 'PR-2027-0024', 'PR-2027-0025'] },
  });
});

describe('any text gives a valid reading, within the test’s time', () => {
  const WORDS = [
    ...'Total,VAT,Subtotal,Amount due,Invoice no,Date,Due date,Credit note,Skonto,within 999 days,IBAN,PR-2027-'.split(
      ',',
    ),
    ...'€ $ JPY KWD 2% - 0 0.00 1,234 119,00 999999999999999999 31/12/2199 05/04/26 DE89 \u0000 \ud800 ﷺ İ'.split(' '),
  ];
  const word = fc.oneof({ weight: 5, arbitrary: fc.constantFrom(...WORDS) }, fc.string({ unit: 'binary' }));
  const isValid = (pages: TextItem[][]) => void ReadInvoice.parse(readInvoiceText(pages));

  test('at any position', () => {
    const size = (max: number) =>
      fc.oneof({ weight: 15, arbitrary: fc.nat(max).map((steps) => steps * 10) }, fc.double());
    const text = fc.array(word, { maxLength: 3 }).map((words) => words.join(' '));
    const anyItem = fc.record({
      text,
      x: size(20),
      y: size(6),
      width: size(4),
      height: size(2),
      upright: fc.nat(9).map(Boolean),
    });
    fc.assert(fc.property(fc.array(fc.array(anyItem, { maxLength: 25, size: 'max' }), { maxLength: 2 }), isValid), {
      seed: 2027,
      numRuns: 200,
    });
  });

  test('repeated far beyond what a page holds', () => {
    const pages = fc
      .tuple(word, fc.constantFrom('', ' ', '.', ' 1 '), fc.constantFrom(1, 100), fc.constantFrom(1, 100, 5000))
      .map(([text, gap, times, columns]) => [
        Array.from({ length: 5000 }, (_, at) =>
          item((text + gap).repeat(times), (at % columns) * 9000, Math.floor(at / columns) * 12),
        ),
      ]);
    fc.assert(fc.property(pages, isValid), { seed: 2027, numRuns: 12 });
  });
});
