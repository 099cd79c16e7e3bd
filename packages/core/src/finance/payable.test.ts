import { describe, expect, test } from 'vitest';
import { approvedPurchase, ARON, BEA, FAY, JO } from '../../../../test/support/approved-purchase';

const consulting = (terms) => approvedPurchase({ amount: '24000', lines: [[200, 120]], ...terms });

describe('while goods may still come', () => {
  test('what has arrived can be paid, with the tolerance on it, and the rest of an invoice waits', () => {
    const order = consulting();
    order.receive([35]);
    order.invoice('9600');
    expect(order.finance()).toMatchObject({
      received: '4200.00',
      payable: '4410.00',
      held: false,
      excesses: [
        {
          kind: 'early',
          amount: '5190.00',
          reason: '€9,600.00 is invoiced, but what has arrived so far is worth €4,200.00.',
        },
      ],
    });
    expect(order.told()).toEqual([
      'Rita: An invoice is waiting for the goods',
      'Bea: An invoice is waiting for the goods',
    ]);
    expect(['9600', '4410.01', '4410', '0.01'].map((amount) => order.pay(amount))).toEqual([
      'not_received',
      'not_received',
      'ok',
      'not_received',
    ]);
    expect(order.tasks()).toEqual(['record_delivery']);

    order.receive([45]);
    expect([order.finance().payable, order.told()]).toEqual([
      '5190.00',
      ['Rita: Some of your goods are in', 'Fay: Payment needed'],
    ]);
  });

  test('an advance counts only on what is still to come, and takes no tolerance', () => {
    const order = approvedPurchase({ advancePercent: '30' });
    order.invoice('1000');
    expect(order.finance().payable).toBe('300.00');
    order.pay('300');
    order.receive([4]);
    expect(order.finance().payable).toBe('300.00');
  });

  test('an early release covers the invoices that stand, for someone whose limit covers their total', () => {
    const order = consulting();
    order.invoice('9600');
    expect(order.act(FAY, 'ask_approver', {})).toBe('comment_required');
    order.act(FAY, 'ask_approver');
    expect(order.told()).toEqual(['Aron: Early release asked for']);
    expect(order.act(FAY, 'ask_approver')).toBe('already_asked');
    expect([FAY, BEA, JO].map((person) => order.act(person, 'release_early'))).toEqual([
      'not_allowed',
      'not_allowed',
      'above_limit',
    ]);
    expect(['accept_overrun', 'accept_loss'].map((name) => order.act(ARON, name))).toEqual([
      'no_overrun',
      'no_overrun',
    ]);

    order.act(ARON, 'release_early');
    order.invoice('100');
    expect([order.finance().payable, order.tasks()]).toEqual(['9600.00', ['record_delivery', 'record_payment']]);
  });

  test('an ask ends when it is declined or withdrawn, or when the goods arrive', () => {
    const order = approvedPurchase();
    order.invoice('500');
    const endings = [
      () => order.act(ARON, 'decline_ask'),
      () => order.act(FAY, 'withdraw_ask'),
      () => order.receive([5]),
    ];
    for (const end of endings) {
      expect([order.act(FAY, 'ask_approver'), order.tasks()]).toEqual(['ok', ['record_delivery', 'release_early']]);
      expect(end()).toBe('ok');
    }
    order.invoice('500');
    expect([order.tasks(), order.act(ARON, 'decline_ask')]).toEqual([
      ['record_delivery', 'record_payment'],
      'nothing_asked',
    ]);
  });

  test('an overrun holds everything, and accepting it only raises the value of what has arrived', () => {
    const order = approvedPurchase({ advancePercent: '10' });
    order.receive([5]);
    order.invoice('2000');
    expect(order.finance()).toMatchObject({ payable: '0.00', held: true });
    order.act(ARON, 'accept_overrun');
    expect(order.finance()).toMatchObject({ payable: '1100.00', held: false });
    order.complete([5]);
    expect(order.finance().payable).toBe('2000.00');
  });

  test('an early release accepts no overrun', () => {
    const order = approvedPurchase();
    order.invoice('2000');
    expect([order.act(ARON, 'release_early'), order.finance().payable]).toEqual(['ok', '0.00']);
  });
});

describe('once no more goods will come', () => {
  test('a cancellation fee is an overrun, explained by what arrived', () => {
    const order = approvedPurchase();
    order.complete([6]);
    order.invoice('1000');
    expect(order.finance().excesses).toMatchObject([
      {
        kind: 'overrun',
        reason: '€1,000.00 is invoiced, but the delivery was short, and what arrived is worth €600.00.',
      },
    ]);
    expect([order.pay('1'), order.act(ARON, 'release_early')]).toEqual(['payment_held', 'no_overrun']);
    order.act(ARON, 'accept_overrun');
    expect([order.pay('1000'), order.stage()]).toEqual(['ok', 'evaluation']);
  });

  test('a cable does not release the price of a microscope that was estimated at 0', () => {
    const order = approvedPurchase({
      amount: '4900',
      lines: [
        [1, 10],
        [1, 0],
      ],
    });
    order.invoice('4900');
    order.receive([1]);
    expect([order.pay('10'), order.tasks()]).toEqual(['not_received', ['record_delivery', 'release_early']]);
    order.complete([]);
    expect([order.pay('10'), order.tasks()]).toEqual(['payment_held', ['accept_overrun']]);
    expect(order.finance()).toMatchObject({ received: '0.00', canBeValued: false });

    order.voidDelivery(1);
    order.complete([0, 1]);
    expect(order.pay('4900')).toBe('ok');
  });

  test('the tolerance is the one that was in force at final approval', () => {
    for (const [invoiceTolerancePercent, invoiced, held] of [
      ['50', '1050.01', true],
      ['0', '1050', false],
    ]) {
      const order = approvedPurchase({ invoiceTolerancePercent });
      order.complete([10]);
      order.invoice(invoiced);
      expect(order.finance().held).toBe(held);
    }
  });
});

describe('money paid for what never came', () => {
  function prepaidForNothing() {
    const order = approvedPurchase({ amount: '10500', advancePercent: '50' });
    order.invoice('5250');
    order.pay('5250');
    order.complete([]);
    return order;
  }

  test('waits for finance until the credit note and the refund are recorded', () => {
    const order = prepaidForNothing();
    expect(order.told()).toContain('Fay: Paid for goods that did not come');
    expect(order.finance().excesses).toMatchObject([{ kind: 'loss', amount: '5250.00' }]);
    expect([order.act(FAY, 'close_finance'), order.act(ARON, 'accept_overrun')]).toEqual([
      'balance_open',
      'no_overrun',
    ]);

    order.invoice('-5000');
    order.pay('-5000');
    expect([order.stage(), order.tasks()]).toEqual(['finance', ['ask_approver']]);
    order.invoice('-250');
    expect([order.act(FAY, 'close_finance'), order.tasks()]).toEqual(['balance_open', ['record_payment']]);
    order.pay('-250', { lastInvoice: true });
    expect(order.tasks()).toEqual(['evaluate']);
  });

  test('or until the loss is accepted, which makes nothing payable', () => {
    const order = prepaidForNothing();
    expect(order.act(JO, 'accept_loss')).toBe('above_limit');
    expect([order.act(ARON, 'accept_loss'), order.tasks()]).toEqual(['ok', ['evaluate']]);
    order.voidPayment(0);
    expect(order.pay('1')).toBe('payment_held');
  });

  test('stays with finance while an approver is asked, and when they decline', () => {
    const order = prepaidForNothing();
    order.act(FAY, 'ask_approver');
    expect([order.tasks(), order.told()]).toEqual([['accept_loss', 'ask_approver'], ['Aron: Loss decision needed']]);
    order.act(ARON, 'decline_ask');
    expect([order.tasks(), order.told()]).toEqual([['ask_approver'], ['Fay: The loss was not accepted']]);
  });

  test.for(['before', 'after'])('is not hidden by an accepted surcharge that is voided %s the delivery', (when) => {
    const order = approvedPurchase({ amount: '10000', advancePercent: '100' });
    order.invoice('10000');
    order.pay('10000');
    order.invoice('5000');
    order.act(ARON, 'accept_overrun');
    if (when === 'before') order.voidInvoice(1);
    order.complete([7]);
    if (when === 'after') order.voidInvoice(1);
    expect(order.finance().excesses).toMatchObject([{ kind: 'loss', amount: '3000.00' }]);
    expect(order.act(FAY, 'close_finance')).toBe('balance_open');
  });

  test('can be accepted as lost when the refund never comes, once the credit note is voided', () => {
    const order = prepaidForNothing();
    order.invoice('-5250');
    expect(order.act(ARON, 'accept_loss')).toBe('no_overrun');
    order.voidInvoice(1);
    expect([order.act(ARON, 'accept_loss'), order.tasks()]).toEqual(['ok', ['evaluate']]);
  });

  test('is chased after an early release too, and when a wrong delivery is corrected on a closed request', () => {
    const released = approvedPurchase();
    released.invoice('1000');
    released.act(ARON, 'release_early');
    released.pay('1000');
    released.complete([4]);

    const closed = approvedPurchase();
    closed.complete([10]);
    closed.invoice('1000');
    closed.pay('1000');
    closed.evaluate();
    closed.voidDelivery(0);
    closed.complete([4]);

    for (const order of [released, closed])
      expect([order.tasks(), order.finance().excesses]).toMatchObject([
        ['ask_approver'],
        [{ kind: 'loss', amount: '600.00' }],
      ]);
    expect(closed.stage()).toBe('done');
  });
});
