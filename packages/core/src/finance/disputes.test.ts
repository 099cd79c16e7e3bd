import { expect, test } from 'vitest';
import { approvedPurchase, ARON, BEA, FAY } from '../../../../test/support/approved-purchase';

const WHY = { comment: 'The price is wrong' };

function withTwoInvoices(first = '600', company = {}) {
  const order = approvedPurchase(company);
  order.complete([10]);
  order.invoice(first, { invoiceNumber: 'A-1' });
  order.invoice('400', { dueDate: '2031-04-01' });
  return {
    ...order,
    hold: (index, input = WHY, by = FAY) => order.act(by, 'hold_invoice', input, order.invoiceId(index)),
    release: (index) => order.act(FAY, 'release_invoice', {}, order.invoiceId(index)),
    waitsFor: () => order.detail().waitingFor.people.map(({ name }) => name),
  };
}

test('a held invoice cannot be paid until it is released, and the others can', () => {
  const order = withTwoInvoices();
  expect([order.hold(0, WHY, BEA), order.hold(0, {}), order.release(0), order.hold(0), order.hold(0)]).toEqual([
    'not_allowed',
    'comment_required',
    'not_held',
    'ok',
    'already_held',
  ]);
  expect(order.finance().payable).toBe('400.00');
  expect([
    order.pay('1', { invoiceIds: [order.invoiceId(0)] }),
    order.pay('401'),
    order.pay('400'),
    order.pay('1'),
  ]).toEqual(['payment_held', 'payment_held', 'ok', 'payment_held']);
  expect(order.finance().invoices).toMatchObject([{ outstanding: '600.00' }, { outstanding: '0.00' }]);
  expect(order.hold(1)).toBe('invoice_not_open');
  expect([order.release(0), order.pay('600'), order.stage()]).toEqual(['ok', 'ok', 'evaluation']);
});

test('a hold asks nothing of finance for a week, and then waits until they release or keep it', () => {
  const order = withTwoInvoices();
  order.hold(0);
  order.pay('400');
  order.passDays(6);
  expect(order.detail().waitingFor).toMatchObject({ people: [], stuck: null });
  order.passDays(1);
  expect([order.waitsFor(), order.tasks()]).toEqual([['Fay'], ['release_invoice']]);
  expect([order.hold(0), order.waitsFor()]).toEqual(['ok', []]);
});

test('voiding a held invoice and entering it again keeps the hold, and crediting it in full ends it', () => {
  const order = withTwoInvoices();
  order.hold(0);
  order.voidInvoice(0);
  order.invoice('590', { invoiceNumber: 'a 01' });
  expect([order.finance().payable, order.finance().invoices[2].dispute.reason]).toEqual(['400.00', WHY.comment]);
  order.invoice('-590', { creditsInvoiceId: order.invoiceId(2) });
  expect([order.finance().invoices[2].dispute, order.tasks()]).toEqual([null, ['record_payment']]);
});

test('a supplier’s hold stops every transfer, but neither a refund nor the record of money that has left', () => {
  const order = withTwoInvoices();
  order.pay('100');
  order.data.suppliers[0].dispute = { reason: 'Bank details in doubt', heldOn: order.data.today };
  expect([order.finance().payable, order.pay('1'), order.waitsFor()]).toEqual(['0.00', 'payment_held', []]);

  order.invoice('10', { directDebit: true });
  expect([order.pay('10'), order.pay('10', { invoiceIds: [order.invoiceId(2)] })]).toEqual(['payment_held', 'ok']);
  expect(order.timeline.at(-1).despite).toEqual(['dispute']);
  expect(order.told()).toEqual(['Aron: Paid although it was on hold']);
  order.invoice('-950');
  expect(order.pay('-50')).toBe('ok');
});

test('a held invoice above the order neither stops the others nor goes to the approvers, until it is released', () => {
  const order = withTwoInvoices('900');
  expect([order.finance().payable, order.tasks()]).toEqual(['0.00', ['accept_overrun']]);
  order.hold(0);
  expect([order.finance().payable, order.tasks()]).toEqual(['400.00', ['record_payment', 'release_invoice']]);
  expect([order.act(ARON, 'accept_overrun'), order.pay('400')]).toEqual(['no_overrun', 'ok']);
  order.release(0);
  expect([order.pay('1'), order.excesses()]).toEqual(['payment_held', ['overrun 900.00']]);
});

test('a signature is for the invoices that are not on hold, and no other invoice can use it', () => {
  const order = withTwoInvoices('1200');
  order.hold(1);
  expect(order.finance().excesses).toMatchObject([
    { total: '1200.00', reason: expect.stringContaining('A further €400.00 is on hold') },
  ]);
  order.act(ARON, 'accept_overrun');
  order.voidInvoice(1);
  expect(order.finance().payable).toBe('1200.00');

  order.hold(0);
  order.invoice('1200');
  expect([order.finance().payable, order.excesses()]).toEqual(['0.00', ['overrun 1200.00']]);
});

test('a hold drops a first signature for the overrun that it ends', () => {
  const order = withTwoInvoices('900', { secondApprovalAbove: '500' });
  order.act(ARON, 'accept_overrun');
  expect(order.purchase().firstSignatures).toHaveLength(1);
  order.hold(0);
  expect(order.purchase().firstSignatures).toEqual([]);
});

test('what is paid of a held invoice still counts against the goods, and so does a held direct debit', () => {
  const order = approvedPurchase();
  const hold = (index) => order.act(FAY, 'hold_invoice', WHY, order.invoiceId(index));
  order.receive([5]);
  order.invoice('900');
  order.pay('300');
  hold(0);
  order.invoice('500');
  expect([order.finance().payable, order.pay('225.01')]).toEqual(['225.00', 'not_received']);
  order.invoice('100', { directDebit: true });
  hold(2);
  expect(order.finance().payable).toBe('125.00');
});
