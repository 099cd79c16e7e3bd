import { describe, expect, test } from 'vitest';
import { approvedPurchase, BEA, FAY } from '../../../../test/support/approved-purchase';
import { sumOf } from '../collections';
import { money } from '../money/money';
import { ownFigures } from '../reports/figures';
import { codingRowsOf, codingsOf } from './invoice-coding';
import { spread } from './row-arithmetic';

const listOf = (records) => new Map(records.map((each) => [each.id, { code: each.id, active: true, ...each }]));
const TAX_CODES = [
  { id: 'V19', rate: '19', reverseCharge: false },
  { id: 'V7', rate: '7', reverseCharge: false },
  { id: 'V0', rate: '0', reverseCharge: false },
  { id: 'RC', rate: '19', reverseCharge: true },
];

/** An order for 1,000 that has arrived, in a company with three accounts. */
function coded({ taxCodes = TAX_CODES, category = null, ...options } = {}) {
  const order = approvedPurchase({
    ledgerAccounts: listOf([{ id: 'tools' }, { id: 'books' }, { id: 'old', active: false }]),
    taxCodes: listOf(taxCodes),
    ...options,
  });
  order.data.categories = { get: () => ({ ledgerAccountId: category }) };
  order.complete([10]);
  const rows = (index = -1) =>
    codingRowsOf(order.purchase().invoices.at(index)).map(
      (row) => `${row.ledgerAccountId} ${row.taxCodeId} ${row.amount.minor / 100} ${row.tax.minor / 100}`,
    );
  const correct = (index, coding, by = FAY) => order.act(by, 'correct_coding', { coding }, order.invoiceId(index));
  return { ...order, rows, correct };
}

const row = (ledgerAccountId, taxCodeId, amount) => ({ ledgerAccountId, taxCodeId, amount });
const rate = (percent, amount, reverseCharge = false) => ({ rate: percent, amount: amount * 100, reverseCharge });
const earlier = (ledgerAccountId, taxCodeId, amount, tax = '0') => ({
  ...row(ledgerAccountId, taxCodeId, money(amount, 'EUR')),
  tax: money(tax, 'EUR'),
});
const MIXED = { recoverableTax: '83', statedRates: [[rate('19', 476), rate('7.00', 107)]] };

describe('rows are filled in', () => {
  test.each([
    ['several rates', '583', MIXED, ['tools V19 476 76', 'tools V7 107 7']],
    ['a share of them', '291.5', { ...MIXED, recoverableTax: '41.5' }, ['tools V19 238 38', 'tools V7 53.5 3.5']],
    ['tax that was rounded by line', '119.02', { recoverableTax: '19.02' }, ['tools V19 119.02 19.02']],
    ['a zero rate', '100', { statedRates: [[rate('0', 100)]] }, ['tools V0 100 0']],
    ['a reverse charge', '100', { statedRates: [[rate('0', 100, true)]] }, ['tools RC 100 0']],
    ['tax that is not recovered', '583', { statedRates: MIXED.statedRates }, ['tools null 583 0']],
    ['a rate that has no code', '110', { recoverableTax: '10' }, ['tools null 110 10']],
    ['no tax', '100', {}, ['tools null 100 0']],
    ['an account that was chosen', '107', { recoverableTax: '7', ledgerAccountId: 'books' }, ['books V7 107 7']],
    [
      'a deposit beyond the taxed total',
      '169',
      { recoverableTax: '19', statedRates: [[rate('19', 119)]] },
      ['tools V19 119 19', 'tools null 50 0'],
    ],
    [
      'an allowance at another rate',
      '369',
      { recoverableTax: '69', statedRates: [[rate('19', 476), rate('7', -107)]] },
      ['tools V19 476 76', 'tools V7 -107 -7'],
    ],
  ])('for %s', (_, amount, fields, expected) => {
    const order = coded({ category: 'tools' });
    expect([order.invoice(amount, fields), order.rows()]).toEqual(['ok', expected]);
  });

  test('from the order’s last invoice, then the category, then the supplier’s last invoice', () => {
    const ofSupplier = [earlier('books', 'RC', '50')];
    const [plain, sorted, outdated] = [coded(), coded({ category: 'tools' }), coded({ category: 'old' })];
    for (const order of [plain, sorted, outdated]) order.invoice('100', { ofSupplier });
    expect([plain.rows(), sorted.rows(), outdated.rows()].flat()).toEqual([
      'books RC 100 0',
      'tools RC 100 0',
      'books RC 100 0',
    ]);

    sorted.correct(0, [row('books', null, '70'), row('tools', null, '30')]);
    sorted.voidInvoice(0);
    sorted.invoice('100');
    expect(sorted.rows()).toEqual(['books null 70 0', 'tools null 30 0']);
    sorted.invoice('20');
    expect(sorted.rows()).toEqual(['books null 20 0']);
  });

  test('with no guess between two codes of one rate, until the supplier has had one', () => {
    const taxCodes = [...TAX_CODES, { id: 'I19', rate: '19', reverseCharge: false }];
    const [first, second] = [coded({ taxCodes }), coded({ taxCodes })];
    first.invoice('583', MIXED);
    second.invoice('119', { recoverableTax: '19', ofSupplier: [earlier('books', 'I19', '238', '38')] });
    expect([first.rows(), second.rows()]).toEqual([['null null 476 76', 'null V7 107 7'], ['books I19 119 19']]);
  });

  test('also where there are only tax codes', () => {
    const order = coded({ ledgerAccounts: new Map() });
    order.invoice('119', { recoverableTax: '19' });
    expect(order.rows()).toEqual(['null V19 119 19']);
  });

  test('but not in a company without accounts and tax codes, which is shown none', () => {
    const order = coded({ ledgerAccounts: new Map(), taxCodes: [] });
    order.invoice('119', { recoverableTax: '19' });
    const [view] = order.finance().invoices;
    expect([order.purchase().invoices[0].codings, view.coding, order.timeline.at(-1).codings]).toEqual([
      [],
      undefined,
      undefined,
    ]);
    expect(view.actions.map(({ name }) => name)).not.toContain('correct_coding');
    expect(order.rows()).toEqual(['null null 119 19']);
  });
});

test('credit notes and discounts follow their invoice, also when it is corrected', () => {
  const order = coded();
  const coding = [row('tools', 'V19', '476'), row('books', 'V7', '107')];
  order.invoice('583', { recoverableTax: '83', coding, discountPercent: '2', discountUntil: order.data.today });
  const creditsInvoiceId = order.invoiceId(0);
  order.invoice('-58.3', { creditsInvoiceId });
  expect(order.rows()).toEqual(['tools V19 -47.6 -7.6', 'books V7 -10.7 -0.7']);
  order.invoice('-53.5', { creditsInvoiceId, recoverableTax: '-3.5' });
  expect(order.rows()).toEqual(['books V7 -53.5 -3.5']);
  expect(order.pay('461.78')).toBe('ok');
  expect(order.rows()).toEqual(['tools V19 -7.69 -1.23', 'books V7 -1.73 -0.11']);

  order.passDays(30);
  expect(order.correct(0, [row('books', 'V19', '476'), row('tools', 'V7', '107')])).toBe('ok');
  expect([1, 2, 3].map((index) => order.rows(index)[0])).toEqual([
    'books V19 -47.6 -7.6',
    'books V7 -53.5 -3.5',
    'books V19 -7.69 -1.23',
  ]);
  expect(order.purchase().invoices.map((invoice) => codingsOf(invoice).map((each) => each.correctedOn))).toEqual([
    [null, '2031-04-09'],
    [null, '2031-04-09'],
    [null],
    [null, '2031-04-09'],
  ]);
  expect(order.correct(3, [row('tools', null, '-9.42')])).toBe('not_allowed');
});

test('an invoice without stored rows keeps its default row as the first of its codings', () => {
  const order = coded({ ledgerAccounts: new Map() });
  order.invoice('119', { recoverableTax: '19' });
  order.data.ledgerAccounts = listOf([{ id: 'tools' }]);
  order.correct(0, [row('tools', 'V19', '119')]);
  expect(codingsOf(order.purchase().invoices[0]).map(({ rows }) => rows[0].ledgerAccountId)).toEqual([null, 'tools']);
});

test('entered rows must add up, agree with the tax, and name active accounts', () => {
  const order = coded();
  order.invoice('238', { recoverableTax: '19', ledgerAccountId: 'tools' });
  for (const coding of [
    [row('tools', null, '237.99')],
    [row('tools', null, '237.995'), row('tools', null, '0.005')],
    [row('tools', 'V19', '238')],
    [row('tools', 'RC', '238')],
    [row('old', null, '238')],
    [row('tools', 'none', '238')],
    [row('tools', null, '238')],
  ])
    expect(order.correct(0, coding), JSON.stringify(coding)).toBe('invalid');

  const halves = [row('tools', 'V19', '119'), row('books', null, '119')];
  expect(order.correct(0, halves, BEA)).toBe('not_allowed');
  order.data.ledgerAccounts.get('tools').active = false;
  expect([order.correct(0, halves), order.rows()]).toEqual(['ok', ['tools V19 119 19', 'books null 119 0']]);
  expect(order.timeline.at(-1).kind).toBe('coding_corrected');
  order.voidInvoice(0);
  expect(order.correct(0, halves.toReversed())).toBe('already_voided');
});

test('parts always add up, and each is within a minor unit of its share', () => {
  for (const whole of [1, -1, 100, -99_999_999_999_999])
    for (const weights of [[1], [1, 1, 1], [476, -107], [0, 3, 0, 7], Array(50).fill(3)]) {
      const parts = spread(whole, weights);
      expect(sumOf(parts)).toBe(whole);
      for (const [at, part] of parts.entries())
        expect(Math.abs(part - (whole * weights[at]) / sumOf(weights))).toBeLessThanOrEqual(1);
    }
});

test('an order that states no tax uses its budget in full until its invoice is paid, and then without the tax', () => {
  const order = coded();
  order.invoice('1000', { recoverableTax: '159.66' });
  expect(ownFigures(order.purchase())).toMatchObject({ ownSpent: 0, ownCommitted: 100_000 });
  expect(order.pay('1000')).toBe('ok');
  expect(ownFigures(order.purchase())).toMatchObject({ ownSpent: 84_034, ownCommitted: 0 });
});
