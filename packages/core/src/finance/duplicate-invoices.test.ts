import { expect, test } from 'vitest';
import { DAY } from '../calendar';
import { money } from '../money/money';
import { checkNotDuplicate, duplicatesOf, invoiceDigitsKey } from './duplicate-invoices';

let serial = 0;
const invoice = (number, amount = '1000', { total, ...fields } = {}) => ({
  number,
  amount: money(amount, 'EUR'),
  issuedOn: '2031-03-10',
  recordedAt: 0,
  shared: Boolean(total),
  sharedTotal: total ? money(total, 'EUR') : null,
  requestNumber: `PR-${++serial}`,
  ...fields,
});

/** As the server does it: only those with the same key are compared. */
function judge(next, recorded, different) {
  const similar = recorded.filter(({ number }) => invoiceDigitsKey(number) === invoiceDigitsKey(next.number));
  const refusal = checkNotDuplicate(next, duplicatesOf(next, similar), different);
  return refusal ? `${refusal.code} ${refusal.path}` : 'ok';
}

const DUPLICATE = 'duplicate_invoice sharedInvoice';

test.for([
  ['INV-77', 'INV 77'],
  ['INV-77', 'inv/77'],
  ['INV-77', 'INV-077'],
  ['INV-77', '#INV-77'],
  ['INV-77', 'ＩＮＶ７７'],
  ['2031-007', '2031007'],
  ['2031-007', '2031/7'],
  ['Deposit', 'DEPOSIT.'],
])('%s and %s are one invoice whatever the amount, unless finance says otherwise', ([first, second]) => {
  expect(judge(invoice(second, '5'), [invoice(first)])).toBe(DUPLICATE);
  expect(judge(invoice(second, '5'), [invoice(first)], true)).toBe('ok');
});

test('the same digits are a duplicate only with the same amount', () => {
  const recorded = [invoice('INV-77'), invoice('Deposit')];
  expect([invoice('77'), invoice('RE 0077')].map((next) => judge(next, recorded))).toEqual([DUPLICATE, DUPLICATE]);
  for (const next of [
    invoice('77', '999'),
    invoice('CN-77', '-1000'),
    invoice('INV-707'),
    invoice('INV-770'),
    invoice('Balance'),
  ])
    expect(judge(next, recorded), next.number).toBe('ok');
});

test('a number may come again after a year, but not on an invoice of the same date', () => {
  const later = { recordedAt: 400 * DAY };
  expect(judge(invoice('7', '5', { ...later, issuedOn: '2032-04-13' }), [invoice('7')])).toBe('ok');
  expect(judge(invoice('7', '5', later), [invoice('7')])).toBe(DUPLICATE);
});

test('the shares of one invoice never exceed the total that was first stated', () => {
  const share = (amount, total = '1000', number = 'INV-77') => invoice(number, amount, { total });
  const first = invoice('INV-77', '500');
  expect(judge(share('1000'), [invoice('INV-77')], true)).toBe('duplicate_invoice sharedTotal');
  expect([judge(share('500'), [first]), judge(share('500.01'), [first])]).toEqual([
    'ok',
    'duplicate_invoice sharedTotal',
  ]);
  expect(judge(share('500', '2000'), [first, share('500')])).toBe('invalid sharedTotal');
  expect(judge(share('300', '1000', '77'), [first, share('500', '1000', '77')])).toBe('duplicate_invoice sharedTotal');
  expect(judge(invoice('77'), [share('400')])).toBe(DUPLICATE);
  expect(judge({ ...share('500'), requestNumber: first.requestNumber }, [first])).toBe(
    'duplicate_invoice invoiceNumber',
  );
  expect(judge(share('1'), [{ ...first, amount: money('500', 'USD') }])).toBe('invalid sharedTotal');
});
