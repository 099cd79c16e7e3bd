import { expect, test } from 'vitest';
import { approvedPurchase, FAY } from '../../../../test/support/approved-purchase';
import { ownFigures } from '../reports/figures';
import { balancePeriods } from '../reports/month-end';

function paidOnce(amount, fields) {
  const order = approvedPurchase({ amount: '10000' });
  order.complete([10]);
  order.invoice(amount);
  order.pay(amount, fields);
  return order;
}

const accruedOn = (order, day) =>
  (balancePeriods({ ...order.purchase(), settledOn: '2031-03-10' }).find(
    ({ since, until }) => since <= day && !(until <= day),
  )?.uninvoiced ?? 0) / 100;

/** What is committed, what is received and not invoiced, and whether finance is waited for. */
const rest = (order) => [
  ownFigures(order.purchase()).ownCommitted / 100,
  accruedOn(order, order.data.today),
  order.tasks().includes('record_invoice'),
];

test('after a first invoice is paid the stage moves on, and the rest stays until it is invoiced', () => {
  const order = paidOnce('4000');
  expect([order.stage(), rest(order)]).toEqual(['evaluation', [6000, 6000, true]]);
  order.passDays(3);
  order.evaluate();
  expect([rest(order), order.detail().waitingFor.since]).toEqual([[6000, 6000, true], '2031-03-10T09:00:00.000Z']);
  order.invoice('5500');
  order.pay('5500');
  expect([rest(order), accruedOn(order, '2031-03-12')]).toEqual([[0, 0, false], 6000]);
});

test('or until finance says that no more will come, which leaves earlier days as they were', () => {
  const order = paidOnce('4000');
  order.passDays(30);
  expect([order.act(FAY, 'close_finance'), order.act(FAY, 'close_finance')]).toEqual(['ok', 'wrong_stage']);
  expect([order.stage(), rest(order), accruedOn(order, '2031-03-31')]).toEqual(['evaluation', [0, 0, false], 6000]);
});

test('a payment can say so too, and voiding it takes that back', () => {
  const order = paidOnce('4000', { lastInvoice: true });
  expect(rest(order)).toEqual([0, 0, false]);
  order.voidPayment(0);
  order.pay('4000');
  expect(rest(order)).toEqual([6000, 6000, true]);
});

test('a rest within the tolerance is not waited for, and neither is a discount', () => {
  expect(rest(paidOnce('9500'))).toEqual([0, 0, false]);
  expect(rest(paidOnce('9499.99'))).toEqual([500.01, 500.01, true]);

  const discounted = paidOnce('10000');
  discounted.invoice('-2000');
  discounted.pay('-2000');
  expect(rest(discounted)).toEqual([0, 0, false]);
});

test('credit notes that bring the invoices to 0 leave the request awaiting an invoice, at any stage', () => {
  const unpaid = approvedPurchase();
  unpaid.complete([10]);
  unpaid.invoice('1000');
  unpaid.invoice('-1000');
  expect([unpaid.stage(), unpaid.finance().status, unpaid.tasks()]).toEqual([
    'finance',
    'awaiting_invoice',
    ['record_invoice'],
  ]);

  const refunded = paidOnce('4000', { lastInvoice: true });
  refunded.invoice('-4000');
  refunded.pay('-4000');
  expect([refunded.finance().status, rest(refunded)]).toEqual(['awaiting_invoice', [10000, 10000, true]]);
});

test('“no more invoices” outlasts the correction of a paid invoice, but not the undoing of every entry', () => {
  const order = paidOnce('4000');
  order.act(FAY, 'close_finance');
  order.voidInvoice(0);
  order.invoice('4000');
  expect(rest(order)).toEqual([0, 0, false]);
  order.voidPayment(0);
  order.voidInvoice(1);
  expect(rest(order)).toEqual([10000, 10000, true]);
});

test.for([
  [false, [10000, 10000, true]],
  [true, [0, 0, false]],
])(
  'the refund of a voided last invoice awaits another, unless it says that none will come: %s',
  ([lastInvoice, left]) => {
    const order = paidOnce('4000', { lastInvoice: true });
    order.voidInvoice(0);
    order.pay('-4000', { lastInvoice });
    expect(rest(order)).toEqual(left);
  },
);

test('a credit note that is dated before its invoice accrues nothing', () => {
  const order = paidOnce('10000');
  order.invoice('-200', { issuedOn: '2031-02-20' });
  expect(accruedOn(order, '2031-02-28')).toBe(0);
});

test('an invoice counts at month end from its own date', () => {
  const order = approvedPurchase();
  order.complete([10]);
  order.passDays(25);
  order.invoice('1000', { issuedOn: '2031-03-28' });
  expect(balancePeriods({ ...order.purchase(), settledOn: null })).toEqual([
    { since: '2031-03-10', until: '2031-03-28', uninvoiced: 100000, unpaid: 0 },
    { since: '2031-03-28', until: null, uninvoiced: 0, unpaid: 100000 },
  ]);
});

test('a corrected delivery makes invoices expected again only if it brings more goods than finance knew of', () => {
  const order = approvedPurchase({ amount: '10000' });
  order.complete([5]);
  order.invoice('4000');
  order.pay('4000', { lastInvoice: true });
  order.voidDelivery(0);
  order.passDays(1);
  order.complete([5]);
  expect(rest(order)).toEqual([0, 0, false]);

  order.voidDelivery(1);
  order.complete([10]);
  expect(rest(order)).toEqual([6000, 6000, true]);
});

test('a credit note takes back its share of its invoice’s tax, unless it states its own', () => {
  const order = approvedPurchase();
  order.invoice('1000', { recoverableTax: '200' });
  for (const recoverableTax of [undefined, '0'])
    order.invoice('-250', { creditsInvoiceId: order.invoiceId(0), recoverableTax });
  expect(order.finance().invoices.map(({ recoverableTax }) => recoverableTax)).toEqual(['200.00', '-50.00', '0.00']);
});
