import { expect, test } from 'vitest';
import { approvedPurchase } from '../../../../test/support/approved-purchase';
import { balancePeriods } from '../reports/month-end';

const TWO_PERCENT = { discountPercent: '2', discountUntil: '2031-03-18' };

function invoiced(amount = '1000', { recoverableTax, ...terms } = {}) {
  const order = approvedPurchase(terms);
  order.complete([10]);
  order.invoice(amount, { ...TWO_PERCENT, recoverableTax });
  return order;
}

test('the terms need a percentage and a last day', () => {
  const order = invoiced();
  for (const terms of [
    { discountUntil: null },
    { discountPercent: null },
    { discountPercent: '0' },
    { discountPercent: '100' },
    { discountUntil: '2031-03-09' },
  ])
    expect(order.invoice('10', { ...TWO_PERCENT, ...terms })).toBe('invalid');
});

test('paying €980 settles €1,000 with a credit and its tax, and voiding the payment takes both back', () => {
  const order = invoiced('1000', { recoverableTax: '160' });
  expect([order.pay('980'), order.stage()]).toEqual(['ok', 'evaluation']);
  expect(order.finance()).toMatchObject({
    invoiceAmount: '980.00',
    outstanding: '0.00',
    uninvoiced: '0.00',
    invoices: [{ discount: null }, { invoiceAmount: '-20.00', recoverableTax: '-3.20' }],
    payments: [{ discount: '20.00' }],
  });

  expect([0, 1].map(order.voidInvoice)).toEqual(['discount_taken', 'discount_taken']);
  order.voidPayment(0);
  expect(order.finance()).toMatchObject({
    outstanding: '1000.00',
    invoices: [{ discount: '20.00' }, { voided: true }],
  });
});

test('the payment’s own date decides, and the discount is never more than was offered', () => {
  const order = invoiced();
  order.passDays(9);
  const inTime = { paidOn: '2031-03-18' };
  expect([
    order.pay('980', { discount: '20' }),
    order.pay('979', { discount: '21', ...inTime }),
    order.pay('490', { discount: '10', ...inTime }),
    order.pay('990', { discount: '20', ...inTime }),
    order.pay('981', { discount: '19', ...inTime }),
  ]).toEqual(['no_discount', 'no_discount', 'no_discount', 'overpayment', 'ok']);
});

test.each([
  ['after the last day', 9, {}],
  ['with a discount of 0', 0, { discount: '0' }],
])('€980 %s is a part payment, and its rest earns nothing', (_, days, fields) => {
  const order = invoiced();
  order.passDays(days);
  order.pay('980', fields);
  expect(order.finance().invoices).toMatchObject([{ outstanding: '20.00', discount: null }]);
});

test('it is worked out after credit notes, and before part payments', () => {
  const order = invoiced();
  order.invoice('-200');
  order.pay('500');
  expect(order.finance().invoices[0].discount).toBe('16.00');
  expect([order.pay('284'), order.finance().status]).toEqual(['ok', 'paid']);
});

test('one payment takes the discount of each invoice that has one', () => {
  const order = invoiced('500');
  order.invoice('200');
  order.invoice('300', { ...TWO_PERCENT, discountPercent: '3' });
  order.pay('981', { discount: '19' });
  expect(order.finance().invoices.slice(3)).toMatchObject([
    { invoiceAmount: '-10.00', creditsInvoiceId: order.invoiceId(0) },
    { invoiceAmount: '-9.00', creditsInvoiceId: order.invoiceId(2) },
  ]);
});

test('it makes no room for an overrun, or for paying ahead of the goods', () => {
  for (const [fields, excess] of [
    [{}, 'overrun 51.00'],
    [{ alreadyPaid: true }, 'loss 51.00'],
  ]) {
    const order = invoiced();
    order.pay('980');
    order.invoice('51', fields);
    expect(order.excesses()).toEqual([excess]);
  }
  const ahead = approvedPurchase({ advancePercent: '98' });
  ahead.invoice('1000', TWO_PERCENT);
  expect(ahead.pay('980', { discount: '20' })).toBe('not_received');
});

test('it frees the budget, and leaves no goods uninvoiced', () => {
  const order = approvedPurchase();
  order.receive([5]);
  order.invoice('500', TWO_PERCENT);
  order.pay('490');
  expect([order.committed(), balancePeriods(order.purchase())]).toEqual([500, []]);
  order.complete([5]);
  expect(order.finance().uninvoiced).toBe('500.00');
});

test('goods that go back are credited and refunded at the price that was paid', () => {
  const order = invoiced();
  order.pay('980');
  order.returnGoods([9]);
  expect(order.excesses()).toEqual(['loss 900.00']);
  order.invoice('-882', { creditsInvoiceId: order.invoiceId(0) });
  expect([order.pay('-882'), order.excesses(), order.finance().paid]).toEqual(['ok', [], '98.00']);
});

test.each([
  ['990', '0.00'],
  ['980', '10.00'],
  ['1000', '10.00'],
  ['985', '25.00'],
])('with a second invoice that is smaller than the discount, paying €%s leaves €%s', (amount, outstanding) => {
  const order = invoiced();
  order.invoice('10');
  expect([order.pay(amount), order.finance().outstanding]).toEqual(['ok', outstanding]);
});
