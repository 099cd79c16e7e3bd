import { expect, test } from 'vitest';
import { approvedPurchase } from '../../../../test/support/approved-purchase';

/** €400 is overdue, and €600 is due later. */
function twoInvoices() {
  const order = approvedPurchase();
  order.complete([10]);
  order.invoice('400', { dueDate: '2031-03-01' });
  order.passDays(5);
  order.invoice('600', { dueDate: '2031-04-01' });
  return order;
}

const open = (order) => order.finance().invoices.map(({ outstanding }) => Number(outstanding));

test('a credit note covers the invoice that it names, and no more than that', () => {
  const order = twoInvoices();
  const credit = (amount, index) => order.invoice(amount, { creditsInvoiceId: order.invoiceId(index) });
  expect([credit('-400.01', 0), credit('1', 0), credit('-600', 1), credit('-1', 2)]).toEqual([
    'credit_exceeds_invoices',
    'invalid',
    'ok',
    'invalid',
  ]);
  expect([open(order), order.finance().nextDueDate]).toEqual([[400, 0, 0], '2031-03-01']);
  order.invoice('600');
  expect(order.voidInvoice(1)).toBe('credit_exceeds_invoices');
});

test('a payment covers the invoices that it names, or else those due first, and stays with them', () => {
  const order = twoInvoices();
  const pay = (amount, ...indexes) => order.pay(amount, { invoiceIds: indexes.map(order.invoiceId) });
  expect([pay('600.01', 1), pay('1', 1, 1), pay('600', 1), pay('1', 1)]).toEqual([
    'overpayment',
    'invalid',
    'ok',
    'invalid',
  ]);
  pay('100');
  order.invoice('50', { dueDate: '2031-02-01' });
  expect(open(order)).toEqual([300, 0, 50]);
});

test('the payment of a voided invoice passes to its replacement', () => {
  const order = twoInvoices();
  order.pay('600', { invoiceIds: [order.invoiceId(1)] });
  order.voidInvoice(1);
  order.invoice('600', { dueDate: '2031-04-01' });
  expect(open(order)).toEqual([400, 0, 0]);
  order.invoice('50');
  expect(open(order)).toEqual([400, 0, 0, 50]);
});

test('the open invoices add up to the balance when a refunded credit note is voided', () => {
  const order = twoInvoices();
  order.pay('1000');
  order.invoice('-200');
  order.pay('-200');
  order.voidInvoice(2);
  expect([open(order), order.finance().outstanding]).toEqual([[0, 200, 0], '200.00']);
});

test('a second invoice does not reset how long the first has waited, for payment or for an approver', () => {
  const order = twoInvoices();
  const since = () => order.detail().waitingFor.since.slice(0, 10);
  expect(since()).toBe('2031-03-10');
  order.pay('400');
  expect(since()).toBe('2031-03-15');

  order.invoice('100');
  order.passDays(5);
  order.invoice('100');
  expect([order.tasks(), since()]).toEqual([['accept_overrun'], '2031-03-15']);
});

test('a date more than 60 days before the request needs a confirmation, and none may lie ahead', () => {
  const order = approvedPurchase();
  const entries = [
    (day, backdated) => order.receive([1], { deliveredOn: day, backdated }),
    (day, backdated) => order.invoice('100', { issuedOn: day, backdated }),
    (day, backdated) => order.pay('1', { paidOn: day, backdated }),
  ];
  for (const enter of entries)
    expect([enter('2031-01-09'), enter('2031-01-08'), enter('2031-01-08', true), enter('2031-03-11', true)]).toEqual([
      'ok',
      'date_too_early',
      'ok',
      'invalid',
    ]);
});
