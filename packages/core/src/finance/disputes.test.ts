import { expect, test } from 'vitest';
import { approvedPurchase, BEA, FAY } from '../../../../test/support/approved-purchase';

const WHY = { comment: 'The price is wrong' };

function withTwoInvoices() {
  const order = approvedPurchase();
  order.complete([10]);
  order.invoice('600', { invoiceNumber: 'A-1' });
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
