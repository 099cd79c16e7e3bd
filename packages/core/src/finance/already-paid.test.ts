import { describe, expect, test } from 'vitest';
import { approvedPurchase, ARON, FAY, JO, MAX } from '../../../../test/support/approved-purchase';
import { money } from '../money/money';
import { countedAmount } from '../workflow/counted-amount';
import { bookPayment } from './book-payment';
import { findExcess } from './excesses';
import { proposePayment } from './payable';

const PAID = { alreadyPaid: true };
const DEBIT = { directDebit: true };

function delivered(terms) {
  const order = approvedPurchase(terms);
  order.complete([10]);
  return order;
}

test('a due date that is left out follows from the supplier’s payment days', () => {
  const order = delivered();
  const undated = { dueDate: undefined, issuedOn: '2031-03-08' };
  expect(order.invoice('100', undated)).toBe('invalid');
  order.invoice('100', { ...undated, ...PAID });
  order.data.suppliers[0].paymentDays = 30;
  order.invoice('100', undated);
  expect(order.finance().invoices.map(({ dueDate }) => dueDate)).toEqual(['2031-03-08', '2031-04-07']);
});

describe('an invoice that is already paid', () => {
  test('records its payment, and ends Finance if the goods are in', () => {
    const order = delivered();
    expect([order.invoice('-5', PAID), order.invoice('5', { ...PAID, ...DEBIT })]).toEqual(['invalid', 'invalid']);
    order.invoice('1000', { ...PAID, issuedOn: '2031-03-08' });
    expect(order.finance()).toMatchObject({ status: 'paid', payments: [{ amount: '1000.00', paidOn: '2031-03-08' }] });
    expect([order.stage(), order.timeline.at(-1).despite]).toEqual(['evaluation', undefined]);
  });

  test('waits for its goods, also on a changed order, and is chased if they never come', () => {
    const order = approvedPurchase();
    order.change('900');
    order.invoice('900', PAID);
    expect([order.timeline.at(-1).despite, order.tasks()]).toEqual([['goods'], ['record_delivery']]);
    expect(order.told()).toEqual(['Aron: Paid before the goods arrived']);
    order.end();
    expect([order.excesses(), order.tasks()]).toEqual([['loss 900.00'], ['ask_approver']]);
  });

  test.each([delivered, approvedPurchase])(
    'is chased above the order, until someone with the limit accepts it',
    (start) => {
      const order = start();
      order.invoice('6000', { ...PAID, by: MAX });
      expect(order.finance().excesses).toMatchObject([
        { kind: 'loss', amount: '5000.00', reason: '€6,000.00 is invoiced and paid, but €1,000.00 was approved.' },
      ]);
      expect(order.told()).toEqual([
        'Fay: Paid more than was approved',
        'Aron: Paid although the invoices exceed the approval',
      ]);
      expect(order.act(FAY, 'close_finance')).not.toBe('ok');
      expect([MAX, JO, ARON].map((person) => order.act(person, 'accept_loss'))).toEqual([
        'own_entry',
        'above_limit',
        'ok',
      ]);
      expect([order.excesses(), countedAmount(order.purchase()).amount.minor]).toEqual([[], 600_000]);
      order.invoice('1', PAID);
      expect(order.excesses()).toEqual(['loss 1.00']);
    },
  );

  test('cannot hide an overrun behind a refund that is due', () => {
    const order = delivered();
    order.invoice('1000', PAID);
    order.invoice('-500');
    order.invoice('400', PAID);
    expect(order.finance().outstanding).toBe('-500.00');
    order.invoice('500');
    expect(order.excesses()).toEqual(['loss 400.00']);
  });

  test('is not paid twice when it is voided and entered again', () => {
    const order = delivered();
    order.invoice('990', PAID);
    order.voidInvoice(0);
    order.invoice('1000', PAID);
    expect(order.finance()).toMatchObject({ paid: '1000.00', outstanding: '0.00' });
  });

  test('takes its payment back from the order’s other invoice when it is entered again', () => {
    const order = delivered();
    order.invoice('200', PAID);
    order.invoice('600');
    order.passDays(1);
    order.voidInvoice(0);
    order.invoice('200', PAID);
    expect(order.finance()).toMatchObject({ paid: '200.00', payable: '600.00' });
    order.invoice('200', PAID);
    expect(order.finance()).toMatchObject({ paid: '400.00', payable: '600.00' });
  });

  test.each([
    ['1000', 'Fay: Finance can be closed', 'ok'],
    ['300', 'Fay: Invoice needed', 'comment_required'],
  ])('for €%s of €1,000 lets Finance be closed without a reason only if nothing is left', (amount, told, closing) => {
    const order = approvedPurchase();
    order.invoice(amount, PAID);
    order.complete([10]);
    expect(order.told()).toContain(told);
    expect([order.stage(), order.act(FAY, 'close_finance', {})]).toEqual(['finance', closing]);
  });
});

describe('a direct debit', () => {
  test('is transferred by nobody, and waits for finance only after its due date', () => {
    const order = delivered();
    order.invoice('600', { ...DEBIT, dueDate: '2031-03-12' });
    order.invoice('400', { dueDate: '2031-03-20' });
    const invoiceIds = [0, 1].map(order.invoiceId);
    expect(proposePayment(order.purchase(), order.data, { invoiceIds, paidOn: order.data.today })).toMatchObject({
      transfers: [{ invoiceId: invoiceIds[1] }],
      leftOut: [{ refusal: { code: 'direct_debit' } }],
    });
    expect([order.pay('1000'), order.pay('400')]).toEqual(['direct_debit', 'ok']);
    expect(order.detail()).toMatchObject({ finance: { payable: '0.00' }, waitingFor: { people: [], stuck: null } });

    order.passDays(3);
    expect(order.detail().waitingFor.people).toMatchObject([{ name: 'Fay' }]);
    expect([order.pay('600'), order.stage()]).toEqual(['ok', 'evaluation']);
  });

  test('uses up what the goods cover, and is chased if the supplier collects too much', () => {
    const order = approvedPurchase();
    order.receive([5]);
    order.invoice('500', DEBIT);
    order.invoice('500');
    expect(order.finance().payable).toBe('25.00');

    order.invoice('1200', DEBIT);
    expect(order.pay('1200', { invoiceIds: [order.invoiceId(2)] })).toBe('ok');
    expect(order.timeline.at(-1).despite).toEqual(['overrun']);
    expect(order.excesses()).toContain('loss 200.00');
  });
});

test('a transfer that a hold and a return have overtaken is booked, and the difference is chased', () => {
  const order = delivered();
  order.invoice('1000');
  order.act(FAY, 'hold_invoice', { comment: 'Damaged' }, order.invoiceId(0));
  order.returnGoods([2]);
  const made = {
    paidOn: order.data.today,
    amount: money('1000', 'EUR'),
    reference: '',
    invoiceIds: [order.invoiceId(0)],
  };
  const { event, set } = bookPayment({ purchase: order.purchase(), actor: FAY, data: order.data }, made);
  expect([event.despite, set.stage]).toEqual([['overrun', 'dispute'], undefined]);
  expect(findExcess({ ...order.purchase(), ...set }, 'loss').amount.minor).toBe(20_000);
});
