import { describe, expect, test } from 'vitest';
import { approvedPurchase, ARON, FAY } from '../../../../test/support/approved-purchase';

const REPLACED = { replacement: true };

function paidInFull(total = '1000') {
  const order = approvedPurchase();
  order.complete([10]);
  order.invoice(total);
  order.act(ARON, 'accept_overrun');
  order.pay(total);
  return order;
}

describe('what counts as received', () => {
  test('with 25 received and 5 returned 20 count, and after the replacement 25', () => {
    const { complete, returnGoods, invoice, detail, tasks } = approvedPurchase({ lines: [[25, 40]] });
    complete([25]);
    invoice('1000');
    returnGoods([5], REPLACED);
    expect(detail()).toMatchObject({
      stage: 'finance',
      lines: [{ receivedQty: '20', returnedQty: '5', outstandingQty: '5' }],
      finance: { received: '800.00', payable: '840.00' },
    });
    complete([5]);
    expect(detail()).toMatchObject({
      lines: [{ receivedQty: '25', outstandingQty: '0' }],
      finance: { received: '1000.00', payable: '1000.00' },
    });
    expect(tasks()).toEqual(['record_payment']);
  });

  test('a surplus on one line makes up for no other, and sending it back lowers nothing', () => {
    const { receive, returnGoods, finance, detail } = approvedPurchase({
      lines: [
        [10, 50],
        [10, 50],
      ],
    });
    receive([15, 10]);
    returnGoods([0, 5]);
    expect(finance().received).toBe('750.00');
    returnGoods([5, 0]);
    expect(finance().received).toBe('750.00');
    returnGoods([3, 0], REPLACED);
    expect(detail().lines.map(({ outstandingQty }) => outstandingQty)).toEqual(['3', '0']);
  });

  test('only goods that are here can go back, with a reason, and not before they came', () => {
    const { receive, returnGoods, voidDelivery } = approvedPurchase();
    expect(returnGoods([1])).toBe('wrong_stage');
    receive([4]);
    expect([returnGoods([5]), returnGoods([0])]).toEqual(['invalid', 'invalid']);
    expect(returnGoods([1], { returnedOn: '2031-03-09' })).toBe('invalid');
    expect(returnGoods([1], { comment: undefined })).toBe('comment_required');
    expect([returnGoods([3]), returnGoods([2]), voidDelivery(0)]).toEqual(['ok', 'invalid', 'invalid']);
  });

  test('a replacement does not make the order late, even when its entry is corrected', () => {
    const { complete, returnGoods, passDays, voidDelivery, detail } = approvedPurchase();
    complete([10]);
    returnGoods([2], REPLACED);
    passDays(30);
    complete([1]);
    voidDelivery(1);
    complete([2]);
    expect(detail()).toMatchObject({ order: { daysLate: 0 }, lines: [{ receivedQty: '10' }] });
  });

  test('voiding a return awaits an invoice again if Finance was closed without those goods', () => {
    const { receive, returnGoods, end, voidReturn, tasks, committed } = approvedPurchase();
    receive([4]);
    returnGoods([4]);
    end();
    voidReturn(0);
    expect([tasks(), committed()]).toEqual([['evaluate', 'record_invoice'], 400]);
  });
});

describe('what may be paid', () => {
  test('an unpaid invoice is held until its credit note comes', () => {
    const { complete, invoice, returnGoods, pay } = approvedPurchase();
    complete([10]);
    invoice('1000');
    returnGoods([2]);
    expect(pay('800')).toBe('payment_held');
    invoice('-200');
    expect(pay('800')).toBe('ok');
  });

  test('for goods that were paid, finance chases a refund even after the request is closed', () => {
    const { evaluate, returnGoods, invoice, pay, excesses, tasks, told } = paidInFull();
    evaluate();
    returnGoods([2]);
    expect([excesses(), tasks()]).toEqual([['loss 200.00'], ['ask_approver']]);
    expect(told()).toContainEqual(expect.stringMatching(/^Fay: .*refund/i));
    invoice('-200');
    expect(tasks()).toEqual(['record_payment']);
    pay('-200');
    expect(tasks()).toEqual([]);
  });

  test('the chase ends when the replacement comes or the return is voided', () => {
    const { returnGoods, receive, voidReturn, excesses } = paidInFull();
    returnGoods([2], REPLACED);
    returnGoods([3]);
    expect(excesses()).toEqual(['loss 500.00']);
    receive([2]);
    expect(excesses()).toEqual(['loss 300.00']);
    voidReturn(1);
    expect(excesses()).toEqual([]);
  });

  test('finance hears of a return within the tolerance, which holds nothing', () => {
    const { returnGoods, excesses, told } = paidInFull();
    returnGoods([0.4]);
    expect(excesses()).toEqual([]);
    expect(told()).toContainEqual(expect.stringMatching(/^Fay: /));
  });

  test('returned goods are valued at an accepted overrun, and a loss that was accepted is not chased again', () => {
    const { act, returnGoods, excesses } = paidInFull('1200');
    returnGoods([2]);
    expect(excesses()).toEqual(['loss 240.00']);
    act(ARON, 'accept_loss');
    expect(excesses()).toEqual([]);
    returnGoods([1]);
    expect(excesses()).toEqual(['loss 120.00']);
  });

  test('waiting for a replacement does not lift the hold on a short delivery', () => {
    const { act, complete, invoice, returnGoods, receive, finance } = approvedPurchase();
    complete([5]);
    invoice('700');
    returnGoods([1], REPLACED);
    expect(finance()).toMatchObject({ held: true, payable: '0.00' });
    act(ARON, 'accept_overrun');
    expect(finance().payable).toBe('588.00');
    receive([1]);
    expect(finance().payable).toBe('700.00');
  });

  test('an advance covers replacements, but not goods that went back for good', () => {
    const { invoice, pay, receive, returnGoods, excesses } = approvedPurchase({ advancePercent: '100' });
    invoice('1000');
    pay('1000');
    receive([6]);
    returnGoods([2], REPLACED);
    expect(excesses()).toEqual([]);
    returnGoods([3]);
    expect(excesses()).toEqual(['loss 300.00']);
  });

  test('no advance is due on replacements for a short delivery that cannot be valued', () => {
    const { complete, invoice, returnGoods, pay, excesses } = approvedPurchase({
      lines: [
        [5, 100],
        [5, 0],
      ],
      advancePercent: '30',
    });
    invoice('100');
    pay('100');
    complete([0, 1]);
    returnGoods([0, 1], REPLACED);
    expect(excesses()).toEqual(['loss 100.00']);
  });

  test('a return ends an early release for what is unpaid', () => {
    const { act, invoice, receive, returnGoods, finance } = approvedPurchase();
    receive([5]);
    invoice('1000');
    act(ARON, 'release_early');
    returnGoods([3], REPLACED);
    expect(finance().payable).toBe('210.00');
  });

  test('an early release pays for no goods that went back for good', () => {
    const { act, invoice, receive, returnGoods, finance } = approvedPurchase();
    receive([5]);
    returnGoods([3]);
    invoice('1000');
    act(ARON, 'release_early');
    expect(finance()).toMatchObject({ held: true, payable: '0.00' });
    invoice('-300');
    expect(finance().payable).toBe('700.00');
  });

  test('finance can ask about a loss while another invoice waits for goods', () => {
    const { act, receive, invoice, pay, returnGoods, excesses, tasks } = approvedPurchase();
    receive([5]);
    invoice('1000');
    pay('500');
    returnGoods([3]);
    expect(excesses()).toEqual(['early 500.00', 'loss 300.00']);
    act(FAY, 'ask_approver');
    expect(tasks()).toContain('accept_loss');
  });
});
