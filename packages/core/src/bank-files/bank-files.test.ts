import fc from 'fast-check';
import { expect, test } from 'vitest';
import { approvedPurchase, ARON, FAY } from '../../../../test/support/approved-purchase';
import { findExcess } from '../finance/excesses';
import { amountAtBank, outstandingOn, unpaidInvoices } from '../finance/open-invoices';
import { invoiceBalance } from '../finance/outstanding-balance';
import { checkRunPayment } from '../reports/payment-run';
import { checkNotPaidBefore, paidAndVoided } from './paid-before';
import { invoicesToSend, sendToBank } from './send-to-bank';
import { settleTransfer } from './transfer-outcomes';

const WHY = { comment: 'The price is wrong' };

/** An order with invoices of these amounts. Its transfers are called T1, T2 and so on. */
function withInvoices(amounts, { received = 10, ...terms } = {}) {
  const order = approvedPurchase(terms);
  if (received > 0) (received === 10 ? order.complete : order.receive)([received]);
  for (const [index, amount] of amounts.entries()) order.invoice(amount, { invoiceNumber: `R-${index + 1}` });
  const context = () => ({ purchase: order.purchase(), actor: FAY, data: order.data });
  let transfers = 0;

  function send(...indexes) {
    const { today: executeOn } = order.data;
    const payment = { version: order.purchase().version, invoiceIds: indexes.map(order.invoiceId), executeOn };
    const toSend = invoicesToSend(context(), payment, paidAndVoided(order.purchase()));
    if ('code' in toSend) return toSend.code;
    const endToEndId = `T${++transfers}`;
    const sent = toSend.map((each) => ({ ...each, endToEndId }));
    return order.apply(sendToBank(context(), { id: 'file', messageId: 'M', sha256: '', executeOn }, sent));
  }
  const settle = (status, endToEndId = `T${transfers}`) =>
    settleTransfer(context(), { endToEndId, status, paidOn: order.data.today }).map(order.apply).at(-1) ?? 'no news';
  return {
    ...order,
    context,
    send,
    settle,
    open: () => order.finance().invoices.map(({ outstanding }) => Number(outstanding)),
    hold: (index) => order.act(FAY, 'hold_invoice', WHY, order.invoiceId(index)),
  };
}

test('an invoice at the bank cannot be paid, voided or sent again, and waits for nobody', () => {
  const order = withInvoices(['600', '400']);
  expect(order.send(0)).toBe('ok');
  const named = { invoiceIds: [order.invoiceId(0)] };
  const inRun = { ...named, version: order.purchase().version, amount: '600', paidOn: order.data.today };
  expect([
    order.send(0),
    order.send(0, 1),
    order.pay('1', named),
    order.pay('401'),
    checkRunPayment(order.context(), inRun).code,
    order.voidInvoice(0),
  ]).toEqual(Array(6).fill('sent_to_bank'));
  expect(order.finance()).toMatchObject({ outstanding: '1000.00', atBank: '600.00', payable: '400.00' });

  expect([order.pay('400'), order.open(), order.tasks()]).toEqual(['ok', [600, 0], []]);
  expect([order.pay('1'), order.act(FAY, 'close_finance')]).toEqual(['sent_to_bank', 'balance_open']);
  expect([order.settle('paid'), order.settle('paid'), order.stage()]).toEqual(['ok', 'no news', 'evaluation']);
  expect(order.finance().payments.at(-1)).toMatchObject({ amount: '600.00', reference: 'T1' });
});

test.each(['cancelled', 'failed', 'returned'])('a transfer that is %s opens its invoices again', (status) => {
  const order = withInvoices(['1000']);
  order.send(0);
  expect([order.settle(status), order.tasks(), order.send(0)]).toEqual(['ok', ['record_payment'], 'ok']);
});

test('what is at the bank uses up what the goods allow, also while it is on hold', () => {
  const order = withInvoices(['500', '500'], { received: 5 });
  expect([order.send(0, 1), order.send(0), order.send(1)]).toEqual(['not_received', 'ok', 'not_received']);
  expect([order.hold(0), order.send(1), order.pay('26')]).toEqual(['ok', 'not_received', 'not_received']);
  order.invoice('50', { alreadyPaid: true });
  expect(order.timeline.at(-1)).toMatchObject({ beyondApproval: true });
});

test('whatever would take the balance below what is at the bank waits', () => {
  const order = withInvoices(['600', '400']);
  order.send(0);
  expect([order.invoice('-400.01'), order.invoice('-100', { creditsInvoiceId: order.invoiceId(0) })]).toEqual([
    'sent_to_bank',
    'ok',
  ]);
  // The bank pays the first in full, so its credit lowers the second.
  expect([order.open(), order.pay('300'), order.voidInvoice(1)]).toEqual([[600, 300, 0], 'ok', 'sent_to_bank']);
  expect([order.settle('paid'), order.finance().outstanding, order.invoice('-50')]).toEqual(['ok', '0.00', 'ok']);

  order.pay('-50');
  order.invoice('50');
  expect([order.send(1), order.voidPayment(2)]).toEqual(['ok', 'sent_to_bank']);
});

test('the discount is taken as it was sent, however late the bank pays', () => {
  const order = withInvoices([]);
  order.invoice('1000', { discountPercent: '2', discountUntil: order.data.today });
  order.send(0);
  expect(order.finance()).toMatchObject({ atBank: '1000.00', invoices: [{ sentToBank: { amount: '980.00' } }] });
  order.passDays(3);
  order.settle('paid');
  expect(order.finance()).toMatchObject({ paid: '980.00', discounts: '20.00', outstanding: '0.00' });

  order.settle('returned');
  expect(order.finance()).toMatchObject({ paid: '0.00', discounts: '0.00', payable: '1000.00' });
  expect(order.timeline.slice(-2).map(({ kind }) => kind)).toEqual(['transfer_returned', 'payment_voided']);
});

test('an invoice that two files paid keeps its discount for as long as one of the payments stands', () => {
  const order = withInvoices([]);
  order.invoice('1000', { discountPercent: '2', discountUntil: order.data.today });
  order.send(0);
  order.settle('cancelled');
  order.send(0);
  order.settle('paid', 'T1');
  order.settle('paid', 'T2');
  expect(order.finance()).toMatchObject({ paid: '1960.00', discounts: '20.00', outstanding: '-980.00' });
  order.passDays(3);
  order.settle('returned', 'T1');
  expect(order.finance()).toMatchObject({ paid: '980.00', discounts: '20.00', outstanding: '0.00' });
  order.settle('returned', 'T2');
  expect(order.finance()).toMatchObject({ paid: '0.00', discounts: '0.00', outstanding: '1000.00' });
});

test('the bank’s payment is recorded despite a hold and a return, and the difference is chased', () => {
  const order = withInvoices(['1000']);
  expect([order.send(0), order.hold(0), order.returnGoods([4]), order.settle('paid')]).toEqual(Array(4).fill('ok'));
  expect(order.timeline.at(-1)).toMatchObject({ despite: ['overrun', 'dispute'], beyondApproval: true });
  expect([order.excesses(), order.tasks()]).toEqual([['loss 400.00'], ['ask_approver']]);
});

test('an early release goes on covering what was sent under it, and ending the order has that chased', () => {
  const order = withInvoices(['1000'], { received: 0 });
  order.act(ARON, 'release_early');
  expect([order.send(0), order.change('1000', [[11]]), order.settle('paid'), order.excesses()]).toEqual([
    ...Array(3).fill('ok'),
    [],
  ]);
  expect([order.end(), order.excesses()]).toEqual(['ok', ['loss 1000.00']]);
});

test('a cancelled transfer that the bank pays after all is recorded, and leaves a refund due', () => {
  const order = withInvoices(['1000']);
  order.send(0);
  order.settle('cancelled');
  order.pay('1000');
  expect([order.settle('paid'), order.finance().outstanding]).toEqual(['ok', '-1000.00']);
});

test.each(['R-1', 'r 001', 'RE/1', 'X-77'])('what the bank has paid enters no other file, also as %s', (number) => {
  const order = withInvoices(['1000']);
  order.send(0);
  order.settle('paid');
  expect([order.voidPayment(0), order.send(0)]).toEqual(['ok', 'paid_by_bank']);
  order.voidInvoice(0);
  order.invoice('1000', { invoiceNumber: number });
  expect([order.send(1), order.settle('returned'), order.send(1)]).toEqual(['paid_by_bank', 'ok', 'ok']);
});

test('after a paid invoice is corrected, the next one enters a file for what is left to pay', () => {
  const order = withInvoices(['600']);
  order.send(0);
  order.settle('paid');
  order.voidInvoice(0);
  order.invoice('590', { invoiceNumber: 'R-1' });
  order.invoice('400', { invoiceNumber: 'R-2' });
  expect([order.open(), order.send(2)]).toEqual([[0, 0, 390], 'ok']);
});

test('a voided payment of the bank still uses up the order, until it is recorded again or never left', () => {
  const order = withInvoices(['600', '400']);
  order.send(0);
  order.settle('paid');
  order.voidPayment(0);
  expect([order.send(1), order.settle('cancelled'), order.voidInvoice(0)]).toEqual(['ok', 'ok', 'ok']);
  order.invoice('599', { invoiceNumber: 'X-77' });
  expect([order.send(2), order.settle('failed', 'T1'), order.send(2)]).toEqual(['paid_by_bank', 'ok', 'ok']);

  const other = withInvoices(['600', '400']);
  other.send(0);
  other.settle('paid');
  expect([other.voidPayment(0), other.pay('600'), other.send(1)]).toEqual(['ok', 'ok', 'ok']);
});

test('on another request it enters a file only once the supplier has refunded it, or as another order’s share', () => {
  const [first, second] = [withInvoices(['1000']), withInvoices(['1000'])];
  const onSecond = (fields) =>
    checkNotPaidBefore(
      { ...second.purchase(), number: 'PR-2' },
      { ...second.purchase().invoices[0], ...fields },
      paidAndVoided(first.purchase()).map((paid) => ({ ...paid, shared: fields?.shared })),
    )?.code;
  first.send(0);
  first.settle('paid');
  first.passDays(1);
  first.voidInvoice(0);
  expect([onSecond(), onSecond({ number: 'R-2' }), onSecond({ shared: true })]).toEqual([
    'paid_by_bank',
    undefined,
    undefined,
  ]);
  expect([first.pay('-999'), onSecond(), first.pay('-1'), onSecond()]).toEqual(['ok', 'paid_by_bank', 'ok', undefined]);
});

const pickOf = (entries, pick, act) => entries.length > 0 && act(pick % entries.length);
const onInvoice = (act) => (order, pick) => pickOf(order.purchase().invoices, pick, (index) => act(order, index));
const settling = (status) => (order, pick) =>
  pickOf(order.purchase().transferItems, pick, (index) => {
    const item = order.purchase().transferItems[index];
    return (item.status === 'sent' || status === 'returned') && order.settle(status, item.endToEndId);
  });

const STEPS = {
  receive: (order, pick) => order.receive([pick]),
  sendBack: (order) => order.returnGoods([1]),
  invoice: (order, pick) => order.invoice(String(100 + 50 * pick)),
  discounted: (order) => order.invoice('200', { discountPercent: '2', discountUntil: order.data.today }),
  card: (order) => order.invoice('100', { alreadyPaid: true }),
  credit: (order, pick) => order.invoice(String(-50 - 50 * pick)),
  creditOne: onInvoice((order, index) => order.invoice('-100', { creditsInvoiceId: order.invoiceId(index) })),
  pay: (order, pick) => order.pay(String(50 + 50 * pick)),
  refund: (order) => order.pay('-50'),
  hold: onInvoice((order, index) => order.hold(index)),
  voidInvoice: onInvoice((order, index) => order.voidInvoice(index)),
  voidPayment: (order, pick) => pickOf(order.purchase().payments, pick, order.voidPayment),
  send: onInvoice((order, index) => order.send(index)),
  sendLast: (order) => pickOf(order.purchase().invoices, order.purchase().invoices.length - 1, order.send),
  paid: settling('paid'),
  cancelled: settling('cancelled'),
  returned: settling('returned'),
};

test('in any order of events, the bank pays no invoice twice and never more than the balance', () => {
  const steps = fc.array(fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(5)), { maxLength: 60, size: 'max' });
  const holds = fc.property(steps, (story) => {
    const order = withInvoices(['200'], { received: 4 });
    for (const [step, pick] of story) {
      if (STEPS[step](order, pick) !== 'ok') continue;
      const purchase = order.purchase();
      const { outstanding } = invoiceBalance(purchase);
      const leaving = purchase.transferItems.filter(({ status }) => status === 'sent' || status === 'paid');
      expect(new Set(leaving.map(({ invoiceId }) => invoiceId)).size).toBe(leaving.length);
      if (amountAtBank(purchase) === 0) continue;
      expect(amountAtBank(purchase)).toBeLessThanOrEqual(outstanding.minor);
      if (invoiceBalance(purchase).paid.minor >= 0)
        expect(outstandingOn(unpaidInvoices(purchase))).toBe(outstanding.minor);
      if (!step.startsWith('send') || step === 'sendBack') continue;
      const leftToCover = outstanding.minor - (findExcess(purchase, 'early')?.amount.minor ?? 0);
      expect(amountAtBank(purchase)).toBeLessThanOrEqual(leftToCover);
    }
  });
  fc.assert(holds, { numRuns: 120, seed: 19 });
});
