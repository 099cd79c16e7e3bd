import { expect, test } from 'vitest';
import { approvedPurchase } from '../../../../test/support/approved-purchase';
import { t } from '../../../../test/support/english';
import { checkClosing, monthEndsToClose, periodsToClose } from './closed-period';
import { journalEntry } from './journal';
import { daysCounted, missingPostings } from './postings';
import { FIXED_ACCOUNTS } from './schemas';

const euros = (minor, currency = 'EUR') => ({ minor, currency });
const INVOICE = {
  id: 'bill',
  number: 'R-1',
  amount: euros(11_900),
  recoverableTax: euros(1900),
  issuedOn: '2031-01-20',
  dueDate: '2031-02-20',
  paymentId: null,
  codings: [],
  recordedAt: 1,
  voidedAt: null,
};
const VOIDED = { ...INVOICE, voidedAt: 2 };
const posting = (postedOn, more) => ({ entryId: 'bill', coding: 0, reversal: false, postedOn, ...more });

test('an entry is posted once: on its own day, or on the first that is open', () => {
  expect(missingPostings(INVOICE, [], null)).toEqual([posting('2031-01-20')]);
  expect(missingPostings(INVOICE, [], '2031-01-19')).toEqual([posting('2031-01-20')]);
  expect(missingPostings(INVOICE, [], '2031-01-31')).toEqual([posting('2031-02-01')]);
  expect(missingPostings(INVOICE, [posting('2031-01-20')], '2031-01-31')).toEqual([]);
});

test('a void or a correction reverses only what was posted, and never in a closed month', () => {
  const posted = [posting('2031-01-20')];
  expect(missingPostings(VOIDED, [], '2031-01-31')).toEqual([]);
  expect(missingPostings(VOIDED, posted, null)).toEqual([posting('2031-01-20', { reversal: true })]);
  const reversal = posting('2031-02-01', { reversal: true });
  expect(missingPostings(VOIDED, posted, '2031-01-31')).toEqual([reversal]);
  expect(missingPostings(VOIDED, [...posted, reversal], '2031-02-28')).toEqual([]);

  const recoded = { ...INVOICE, codings: [{ rows: [] }, { rows: [] }, { rows: [] }] };
  expect(missingPostings(recoded, [], null)).toEqual([posting('2031-01-20', { coding: 2 })]);
  expect(missingPostings(recoded, posted, '2031-01-31')).toEqual([reversal, posting('2031-02-01', { coding: 2 })]);

  expect(daysCounted(recoded, posted, '2031-01-31')).toEqual([{ countsOn: '2031-01-20', reversal: false }]);
  expect(daysCounted(VOIDED, posted, null)).toEqual([]);
  expect(daysCounted(VOIDED, posted, '2031-01-31')).toEqual([
    { countsOn: '2031-01-20', reversal: false },
    { countsOn: '2031-02-01', reversal: true },
  ]);
});

test('a closing takes the days since the last one, and never goes back', () => {
  const period = (since, until, unpaid) => ({ since, until, uninvoiced: 0, unpaid });
  const periods = [
    period('2031-01-05', '2031-02-01', 1),
    period('2031-02-01', '2031-02-10', 2),
    period('2031-02-10', null, 3),
  ];
  expect(periodsToClose(periods, null, '2031-01-31')).toEqual([periods[0]]);
  expect(periodsToClose(periods, '2031-02-04', '2031-02-28')).toEqual([
    period('2031-02-05', '2031-02-10', 2),
    period('2031-02-10', '2031-03-01', 3),
  ]);

  const company = { today: '2031-03-10', closedThrough: '2030-12-31' };
  const refused = (through) => checkClosing(through, company)?.message.code;
  expect(['2030-12-30', '2030-12-31', '2031-03-09', '2031-03-10'].map(refused)).toEqual([
    'ledger.cannotReopen',
    undefined,
    undefined,
    'ledger.dayNotOver',
  ]);
  expect(monthEndsToClose(company.today, company.closedThrough)).toEqual(['2031-02-28', '2031-01-31']);
});

const NO_NUMBERS = Object.fromEntries(FIXED_ACCOUNTS.map((name) => [name, '']));

function rowsOf(entry, purchase = {}, company = {}) {
  const supplier = { name: 'Birch:  Sons', creditorNumber: '' };
  const { rows } = journalEntry(
    entry,
    { coding: 0, position: 0 },
    { number: 'PR-1', title: 'Goods', costCentre: 'LAB', supplier, rate: '1', invoices: [], ...purchase },
    { currency: 'EUR', fixedAccounts: NO_NUMBERS, ledgerAccounts: new Map(), taxCodes: new Map(), t, ...company },
  );
  return rows.map((row) => `${row.debit} / ${row.credit} ${row.amount} ${row.companyAmount} ${row.taxCode}`.trim());
}

test('each kind of entry has its accounts, and every amount is above 0', () => {
  const story = approvedPurchase();
  story.complete([10]);
  const terms = { discountPercent: '2', discountUntil: story.data.today };
  expect([
    story.invoice('595', { recoverableTax: '95', ...terms }),
    story.pay('583.10'),
    story.invoice('100', { alreadyPaid: true }),
    story.invoice('-40', { creditsInvoiceId: story.invoiceId(2) }),
    story.pay('-40'),
  ]).toEqual(Array(5).fill('ok'));

  const { invoices, payments } = story.purchase();
  const later = (payment, index) => ({ ...payment, recordedAt: payment.recordedAt + Number(index !== 1) });
  expect([...invoices, ...payments.map(later)].flatMap((entry) => rowsOf(entry, { invoices }))).toEqual([
    'Expenses / Payables:Birch Sons 500.00 500.00',
    'Input tax / Payables:Birch Sons 95.00 95.00',
    'Payables:Birch Sons / Discounts received 10.00 10.00',
    'Payables:Birch Sons / Input tax 1.90 1.90',
    'Expenses / Payables:Birch Sons 100.00 100.00',
    'Payables:Birch Sons / Expenses 40.00 40.00',
    'Payables:Birch Sons / Bank 583.10 583.10',
    'Payables:Birch Sons / Card 100.00 100.00',
    'Bank / Payables:Birch Sons 40.00 40.00',
  ]);
});

test('the company’s numbers replace the names, and converted rows add up to the converted whole', () => {
  const dollars = (minor) => euros(minor, 'USD');
  const row = (ledgerAccountId, taxCodeId, tax) => ({
    ledgerAccountId,
    taxCodeId,
    amount: dollars(100 + tax),
    tax: dollars(tax),
  });
  const rows = [row('tools', 'v7', 100), row(null, null, 0)];
  const invoice = { ...INVOICE, amount: dollars(300), codings: [{ rows }] };
  const company = {
    fixedAccounts: { ...NO_NUMBERS, payables: '1600', expenses: '4900', inputTax: '1576' },
    ledgerAccounts: new Map([['tools', { code: '4985' }]]),
    taxCodes: new Map([['v7', { code: 'V7', taxAccount: '1571' }]]),
  };
  expect(rowsOf(invoice, { rate: '3' }, company)).toEqual([
    '4985 / 1600 1.00 0.33 V7',
    '1571 / 1600 1.00 0.34 V7',
    '4900 / 1600 1.00 0.33',
  ]);
  const supplier = { name: 'Birch', creditorNumber: '70001' };
  expect(rowsOf(invoice, { rate: null, supplier }, company)[0]).toBe('4985 / 70001 1.00 null V7');
});

test('reverse-charge tax is owed and recovered in a row of its own, which leaves the supplier’s balance alone', () => {
  const taxCodes = new Map([['rc', { code: 'RC19', rate: '19', reverseCharge: true, taxAccount: '1407' }]]);
  function rowsFor(minor, tax, more) {
    const rows = [{ ledgerAccountId: null, taxCodeId: 'rc', amount: euros(minor, 'USD'), tax: euros(tax, 'USD') }];
    const invoice = { ...INVOICE, amount: rows[0].amount, codings: [{ rows }], ...more };
    return rowsOf(invoice, { rate: '2', supplier: { name: 'Birch', creditorNumber: '70001' } }, { taxCodes });
  }
  expect(rowsFor(10_050, 0)).toEqual([
    'Expenses / 70001 100.50 50.25 RC19',
    '1407 / Reverse-charge tax 19.10 9.55 RC19',
  ]);
  expect(rowsFor(-200, 0, { paymentId: 'early' })).toEqual([
    '70001 / Discounts received 2.00 1.00 RC19',
    'Reverse-charge tax / 1407 0.38 0.19 RC19',
  ]);
  expect(rowsFor(11_900, 1900)).toEqual(['Expenses / 70001 100.00 50.00 RC19', '1407 / 70001 19.00 9.50 RC19']);
});
