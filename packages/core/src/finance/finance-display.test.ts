import { expect, test } from 'vitest';
import { money } from '../money/money';
import { amountToSettle, isRefundDue, matchGaps, restOfOrder, settlesBalance, sharePaid } from './finance-display';

const finance = (invoiceAmount, paid, outstanding) => ({
  currency: 'EUR',
  invoiceAmount,
  paid,
  outstanding,
  payable: outstanding,
  discounts: '0.00',
  invoices: [],
});
const open = finance('1000.00', '600.00', '400.00');
const overpaid = finance('500.00', '600.00', '-100.00');

test('a balance is settled by exactly what is outstanding, in either direction', () => {
  expect([open, overpaid].map(isRefundDue)).toEqual([false, true]);
  expect([open, overpaid].map(amountToSettle)).toEqual([money('400', 'EUR'), money('100', 'EUR')]);
  expect(['400', '399.99', '-400'].map((amount) => settlesBalance({ amount }, open))).toEqual([true, false, false]);
  expect(settlesBalance({ amount: '-100' }, overpaid)).toBe(true);
});

test('the share paid stays between 0 and 1', () => {
  expect([finance('0.00', '0.00', '0.00'), open, overpaid].map(sharePaid)).toEqual([0, 0.6, 1]);
});

test('order, receipt and invoices are matched', () => {
  expect(matchGaps({ ...open, approved: '900.00', received: '750.00' })).toEqual({
    undelivered: money('150', 'EUR'),
    overInvoiced: money('100', 'EUR'),
  });
  expect(matchGaps({ ...open, approved: '1000.00', received: '1000.00' })).toEqual({
    undelivered: null,
    overInvoiced: null,
  });
});

test('the rest of an order leaves out what was invoiced before discounts, and has its share of the tax', () => {
  const partly = { ...finance('490.00', '490.00', '0.00'), discounts: '10.00', approved: '2000.00' };
  expect(restOfOrder(partly, '320.00')).toEqual({ amount: money('1500', 'EUR'), tax: money('240', 'EUR') });
});
