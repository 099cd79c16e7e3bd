import { expect, test } from 'vitest';
import { approvedPurchase, FAY } from '../../../../test/support/approved-purchase';
import { t } from '../../../../test/support/english';
import { perform } from '../workflow/perform-action';
import { hasRoomFor } from './entry-limits';

/** Fills a list with voided copies of its first entry, which is much quicker than recording and voiding each. */
function fill(order, kind, length) {
  const entries = order.purchase()[kind];
  while (entries.length < length) entries.push({ ...entries[0], id: `copy ${entries.length}`, voidedAt: 1 });
}

test('at the limit on payments, all that is payable can still be paid, corrected and refunded', () => {
  const order = approvedPurchase();
  order.receive([4]);
  order.invoice('1000');
  order.pay('20');
  fill(order, 'payments', 1000);

  const [purchase, { data }] = [order.purchase(), order];
  const payment = { name: 'record_payment', input: { paidOn: data.today, amount: '1' }, version: purchase.version };
  const { code, path, message } = perform({ purchase, data, actor: FAY }, payment);
  expect([code, path]).toEqual(['too_many_entries', 'amount']);
  expect(t(message)).toMatch(/still room .* €400.00$/);
  expect([order.pay('400'), order.complete([6]), order.pay('579')]).toEqual(['ok', 'ok', 'too_many_entries']);
  expect([order.pay('580'), order.stage()]).toEqual(['ok', 'evaluation']);
  expect([order.voidPayment(1001), order.pay('580')]).toEqual(['ok', 'ok']);

  fill(order, 'payments', 1100);
  order.invoice('-50');
  expect([order.voidPayment(0), order.pay('-49')]).toEqual(['too_many_entries', 'too_many_entries']);
  expect([order.pay('-50'), order.tasks()]).toEqual(['ok', ['evaluate']]);
});

test('at the limit on invoices, the rest can still be invoiced, credited and paid', () => {
  const order = approvedPurchase();
  order.complete([10]);
  order.invoice('100');
  fill(order, 'invoices', 500);
  expect([order.invoice('100'), order.invoice('900'), order.invoice('-30')]).toEqual(['too_many_entries', 'ok', 'ok']);

  fill(order, 'invoices', 600);
  expect([order.invoice('-1'), order.pay('970'), order.stage()]).toEqual(['too_many_entries', 'ok', 'evaluation']);
});

test('at the limit on deliveries, a wrong one can still be put right, but not without end', () => {
  const order = approvedPurchase();
  order.complete([1]);
  fill(order, 'deliveries', 500);
  expect([order.voidDelivery(0), order.complete([10])]).toEqual(['ok', 'ok']);
  fill(order, 'deliveries', 600);
  expect(order.voidDelivery(500)).toBe('too_many_entries');
});

test.each([
  ['offers', 200, 'Correct one of them'],
  ['invitations', 100, 'add its offer'],
  ['deliveries', 500, 'one complete delivery'],
])('the refusal of further %s says how to go on', (kind, length, wayOn) => {
  const refusalAt = (count) => hasRoomFor(kind)({ purchase: { [kind]: Array.from({ length: count }) } });
  expect([refusalAt(length - 1), t(refusalAt(length).message)]).toEqual([undefined, expect.stringContaining(wayOn)]);
});
