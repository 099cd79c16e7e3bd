import { describe, expect, test } from 'vitest';
import { acceptedAmong, marksOf } from './accepted-bookings';
import { provePayments } from './prove-payments';
import { cautionsAbout, suggestMatches } from './suggest-matches';

const PREFIX = 'CSABCDEF-';
const FILE = `${PREFIX}310310-ABCDEF`;
const ACCOUNT = 'DE89370400440532013000';
const DAY = '2031-03-10';

const eur = (minor) => ({ minor, currency: 'EUR' });
let position = 0;

function booking(minor, { id, batchId, count = null, ...fields } = {}) {
  const ordered = fields.ordered ?? [eur(minor)];
  return {
    ...{
      source: 'camt053',
      onStatement: true,
      account: ACCOUNT,
      direction: 'out',
      booked: true,
      bookedOn: DAY,
      amount: eur(minor),
      ordered,
    },
    ...{ endToEndId: null, bankReference: null, name: '', iban: null, text: '', collected: false, reversal: null },
    endToEndIds: id ? [id].flat().map((number) => `${FILE}-${number}`) : [],
    batch: { position: position++, ids: batchId ? [batchId] : [], count, ordered },
    ...fields,
  };
}
const back = (minor, fields) => booking(minor, { direction: 'in', reversal: { code: 'AC04', text: null }, ...fields });

/** A file with a transfer of 100 to IBAN1, of 200 to IBAN2, and so on. */
const file = (...statuses) =>
  statuses.map((status, index) => ({
    ...{ fileId: 'file', messageId: FILE, fromIban: ACCOUNT, executeOn: DAY, holder: '', reference: '', byHand: false },
    endToEndId: `${FILE}-${index + 1}`,
    supplier: { id: `S${index}`, name: `Supplier ${index}` },
    iban: `IBAN${index + 1}`,
    amount: eur(100 * (index + 1)),
    status,
    paidOn: status === 'paid' ? DAY : null,
    debitedOn: null,
    invoices: [],
  }));

function proven(bookings, transfers = file('sent', 'sent')) {
  const { paid, returned, doubts, alerts } = provePayments(bookings, transfers, PREFIX);
  return [
    ...paid.map(({ transfer }) => `paid ${transfer.endToEndId.at(-1)}`),
    ...returned.map(({ transfer }) => `returned ${transfer.endToEndId.at(-1)}`),
    ...doubts.map(({ code }) => code),
    ...alerts.map(({ kind, amount }) => `alert ${kind} ${amount.minor}`),
  ].join(', ');
}

const lump = (minor, fields) => booking(minor, { batchId: FILE, ...fields });

test.each([
  ['its id', [booking(100, { id: 1 })], 'paid 1'],
  ['its id in the text', [booking(100, { text: `EREF+${FILE}-1 SVWZ+R-1`.toLowerCase() })], 'paid 1'],
  ['its id, with charges', [booking(103, { id: 1, ordered: [eur(103), eur(100)] })], 'paid 1'],
  ['another amount', [booking(99, { id: 1 })], 'other_amount'],
  ['another payee', [booking(100, { id: 1, iban: 'IBAN9' })], 'other_payee, alert other_payee 100'],
  ['another account of ours', [booking(100, { id: 1, account: 'NL1' })], 'other_payer'],
  ['a pending debit', [booking(100, { id: 1, booked: false })], 'not_booked'],
  ['a debit that was pending first', [booking(100, { id: 1, booked: false }), booking(100, { id: 1 })], 'paid 1'],
  ['a reversing debit', [back(100, { id: 1, direction: 'out' })], 'unclear'],
  ['a plain credit', [booking(100, { id: 1, direction: 'in' })], 'unclear'],
  ['a whole batch', [lump(300, { count: 2 })], 'paid 1, paid 2'],
  ['details without amounts', [booking(300, { id: [1, 2] })], 'paid 1, paid 2'],
  ['a batch that names only its first transfer', [booking(300, { id: 1, count: 2 })], 'paid 1, paid 2'],
  ['a detail with the file’s id and the payee', [lump(200, { iban: 'IBAN2' })], 'paid 2'],
  ['a short batch', [lump(200)], 'other_total'],
  ['a batch of another number', [lump(300, { count: 3 })], 'other_total'],
  ['a short batch and its details', [lump(200), booking(200, { id: 2, source: 'camt054' })], 'paid 2'],
  ['a debit and its return', [lump(300), back(100, { id: 1 })], 'paid 2, returned 1'],
  ['a return without an id', [back(200, { iban: 'IBAN2' })], 'returned 2'],
  ['a return with only the amount', [back(200)], ''],
  ['a smaller return', [back(90, { id: 1 })], 'other_amount'],
  ['a file paid twice', [lump(300), lump(300)], 'paid 1, paid 2, alert paid_twice 300'],
  ['a file that is lost', [lump(70, { batchId: `${PREFIX}310309-ZZZZZZ` })], 'alert unknown_file 70'],
  ['another installation’s file', [lump(300, { batchId: FILE.replace('CSA', 'CSB') })], ''],
])('what %s proves', (_, bookings, expected) => expect(proven(bookings)).toBe(expected));

test('what is already recorded is no news, and the bank has the last word on what was called off', () => {
  expect(proven([lump(300)], file('paid', 'returned'))).toBe('');
  expect(proven([lump(100, { count: 1 })], file('paid', 'failed'))).toBe('');
  expect(proven([lump(300), back(200, { id: 2 })], file('paid', 'failed'))).toBe('returned 2');
  expect(proven([lump(300)], file('paid', 'failed'))).toBe('paid 2, alert cancelled_file 200');
  expect(proven([lump(300)], file('cancelled', 'cancelled'))).toBe('paid 1, paid 2, alert cancelled_file 300');
  expect(proven([lump(200)], file('cancelled', 'cancelled'))).toBe('other_total, alert cancelled_file 200');
});

test('a statement that debits a transfer on another day than an earlier one did shows a second payment', () => {
  const debited = (...statuses) => file(...statuses).map((each) => ({ ...each, debitedOn: each.paidOn }));
  const later = { bookedOn: '2031-03-12' };
  const second = booking(100, { id: 1, ...later });
  expect(proven([second], debited('paid', 'sent'))).toBe('alert paid_twice 100');
  expect(proven([second, booking(100, { id: 1 })], debited('paid', 'sent'))).toBe('alert paid_twice 100');
  expect(proven([lump(300, later)], debited('paid', 'paid'))).toBe('alert paid_twice 300');

  expect(proven([booking(100, { id: 1 })], debited('paid', 'sent'))).toBe('');
  expect(proven([{ ...second, onStatement: false }], debited('paid', 'sent'))).toBe('');
  expect(proven([second], file('paid', 'paid'))).toBe('');
  const [one, other] = debited('paid', 'sent');
  const alike = [one, { ...other, amount: one.amount, iban: one.iban }];
  expect(proven([lump(100, later)], alike)).toBe('');
  expect(proven([lump(100, { ...later, iban: one.iban })], alike)).toBe('paid 2');
});

describe('suggestions', () => {
  const MUELLER = {
    supplier: { id: 'M', name: 'Müller & Söhne GmbH' },
    account: { iban: 'IBANM', holder: 'M. Holding AG' },
  };
  const invoice = (number, minor, fields) => ({
    ...MUELLER,
    ...{ id: number, number, request: { id: number, number: 'PR-2031-0001' }, issuedOn: '2031-03-01' },
    ...{ outstanding: eur(minor), discount: null, held: false, ...fields },
  });
  const invoices = [
    invoice('R-2031/07', 500),
    invoice('R-2031/06', 500, { issuedOn: '2031-02-01' }),
    invoice('2031', 1000, { discount: { minor: 20, until: DAY } }),
  ];
  const matchesOf = (bookings, records) =>
    suggestMatches(bookings, { invoices, payments: [], transfers: [], ...records }, new Set());
  const suggested = (bookings, records) =>
    matchesOf(bookings, records).map(({ parts }) =>
      parts
        .map(({ candidate: { record, recorded } }) =>
          recorded ? 'recorded' : (record.invoice ?? record.payment ?? record.transfer.supplier).id,
        )
        .join(' + '),
    );

  test.each([
    ['the amount alone', [booking(500, { name: 'Erika Salary' })], []],
    ['a number that may be a year', [booking(1000, { text: 'Salary March 2031' })], []],
    ['the name as a bank writes it', [booking(1000, { name: 'MUELLER + SOEHNE' })], ['2031']],
    ['the number in another spelling', [booking(500, { text: 'Inv R 2031-07, thanks' })], ['R-2031/07']],
    [
      'the account, oldest first',
      [booking(500, { iban: 'IBANM' }), booking(500, { iban: 'IBANM' })],
      ['R-2031/06', 'R-2031/07'],
    ],
    ['a discount in time', [booking(980, { iban: 'IBANM' })], ['2031']],
    ['a discount too late', [booking(980, { iban: 'IBANM', bookedOn: '2031-03-11' })], []],
    ['all that is open', [booking(2000, { iban: 'IBANM' })], ['R-2031/07 + R-2031/06 + 2031']],
    ['a debit long before the invoice', [booking(1000, { iban: 'IBANM', bookedOn: '2031-01-05' })], []],
    ['a debit that came back', [booking(1000, { iban: 'IBANM' }), back(1000, { iban: 'IBANM' })], []],
  ])('for %s', (_, bookings, expected) => expect(suggested(bookings)).toEqual(expected));

  test('a payment that finance recorded explains its debit, and can come back', () => {
    const payments = [{ ...MUELLER, id: 'P', paidOn: '2031-03-08', amount: eur(500), voided: false, invoices: [] }];
    expect(suggested([booking(500, { iban: 'IBANM' })], { payments })).toEqual(['recorded']);
    expect(suggested([booking(500, { iban: 'IBANM', text: 'R-2031/07' })], { payments })).toEqual(['R-2031/07']);
    expect(suggested([back(500, { iban: 'IBANM' })], { payments })).toEqual(['P']);
  });

  test('transfers at the bank are suggested one by one, or as a file for a lump sum', () => {
    const transfers = file('sent', 'sent');
    expect(suggested([booking(200, { iban: 'IBAN2' })], { transfers })).toEqual(['S1']);
    expect(suggested([booking(300)], { transfers })).toEqual(['S0 + S1']);
    expect(suggested([booking(300, { name: 'Erika Salary' })], { transfers })).toEqual([]);
  });

  test('a transfer to another account than the supplier’s is marked, but not a direct debit', () => {
    const cautions = [false, true].map((collected) => {
      const [match] = matchesOf([booking(500, { text: 'R-2031/07', iban: 'IBANX', collected })]);
      return cautionsAbout(match.booking, [match.parts[0].candidate]);
    });
    expect(cautions).toEqual([['other_iban'], []]);
  });
});

test('an accepted debit stands for one booking, also where a notification words it otherwise', () => {
  const accepted = [marksOf(booking(500, { bankReference: 'B', text: 'Rent' }))];
  const known = (...bookings) => bookings.map((each) => acceptedAmong(bookings, accepted).has(each));
  expect(known(booking(500, { text: 'Rent' }), booking(500, { text: 'Rent' }))).toEqual([true, false]);
  expect(known(booking(500), booking(500, { bankReference: 'B' }))).toEqual([false, true]);
  expect(known(booking(500, { bankReference: 'A', text: 'Rent' }))).toEqual([false]);
  expect(known(booking(500, { name: 'Erika Salary' }))).toEqual([false]);
  expect(known(booking(500, { source: 'camt054', bankReference: 'B', text: 'Rent for March' }))).toEqual([true]);
});
