import { expect, test } from 'vitest';
import {
  BECAUSE,
  buttons,
  buttonsFor,
  listed,
  outcome,
  SCORES,
  startStory,
  told,
  waitingFor,
} from '../../../../../test/support/stories';

/** Completes the delivery with the vices alone, which are three quarters of the estimate. */
const withoutJaws = ({ lines }) => ({ lines: [{ lineId: lines[0].id, receivedQty: '3' }], ...BECAUSE });

test('invoices more than 5% over the approval hold payments until the overrun is accepted', async () => {
  const { approver, finance, admin, delivered, invoice, pay } = await startStory();
  let request = await pay(await invoice(await delivered(), '1050'), '50');
  expect(request.finance.held).toBe(false);
  expect(await outcome(approver.requests.acceptOverrun(request, BECAUSE))).toBe('422 no_overrun');

  request = await invoice(request, '0.01');
  expect(request.finance.held).toBe(true);
  expect(buttons(request)).toEqual(['record_invoice', 'record_payment: payment_held']);
  expect(waitingFor(request)).toEqual(['Aron Approver']);
  expect(await outcome(pay(request, '1'))).toBe('422 payment_held');
  expect(await outcome(finance.requests.acceptOverrun(request, BECAUSE))).toBe('403 not_allowed');
  expect(await outcome(admin.requests.acceptOverrun(request, BECAUSE))).toBe('403 not_allowed');
  expect(await outcome(approver.requests.acceptOverrun(request, {}))).toBe('422 comment_required comment');

  request = await approver.requests.acceptOverrun(request, BECAUSE);
  expect(request.timeline.at(-1)).toMatchObject({
    kind: 'overrun_accepted',
    amount: { amount: '1050.01' },
    authority: { limit: { amount: '5000.00' } },
  });

  // An accepted total gets no further tolerance.
  request = await invoice(await pay(request, '1000'), '0.01');
  expect(await outcome(pay(request, '0.01'))).toBe('422 payment_held');
  expect(await pay(await invoice(request, '-0.01'), '0.01')).toMatchObject({ stage: 'evaluation' });
});

test('accepting takes a limit that covers the whole new total, also for a late bill', async () => {
  const { admin, buyer, approver, paid, invoice, pay } = await startStory();
  await admin.exchangeRates.set('USD', { rate: '2' });
  const closed = await buyer.requests.evaluate(await paid({ offer: { amount: '9000', currency: 'USD' } }), SCORES);

  const request = await invoice(closed, '1000.02');
  expect(await outcome(pay(request, '1'))).toBe('422 payment_held');
  expect(await buttonsFor(approver, request)).toEqual(['accept_overrun: above_limit']);
  expect(await outcome(approver.requests.acceptOverrun(request, BECAUSE))).toBe('403 above_limit');

  await admin.users.update(approver.id, { approvalLimit: '5000.01' });
  expect(await pay(await approver.requests.acceptOverrun(request, BECAUSE), '1000.02')).toMatchObject({
    stage: 'done',
    finance: { paid: '10000.02' },
  });
});

test('after a short delivery, the approval counts only by the share received', async () => {
  const { approved, deliver, invoice, pay } = await startStory();
  let request = await invoice(await approved({ offer: { amount: '2000' } }), '2000');
  request = await deliver(request, { ...withoutJaws(request), status: 'partial' });
  expect(request.finance.held).toBe(false);

  request = await deliver(request, { lines: [], ...BECAUSE });
  expect(request.finance).toMatchObject({ held: true, approved: '2000.00', received: '1500.00' });

  request = await invoice(request, '-424.99');
  expect(await outcome(pay(request, '1'))).toBe('422 payment_held');
  expect(await pay(await invoice(request, '-0.01'), '1575')).toMatchObject({ stage: 'evaluation' });
});

test('an overrun that was accepted for the whole order does not cover a short delivery', async () => {
  const { approver, approved, deliver, invoice, pay } = await startStory();
  let request = await approver.requests.acceptOverrun(await invoice(await approved(), '1200'), BECAUSE);

  request = await deliver(request, withoutJaws(request));
  expect(await outcome(pay(request, '1200'))).toBe('422 payment_held');
  request = await invoice(request, '-300');
  expect(await outcome(pay(request, '900'))).toBe('422 payment_held');
  expect(await pay(await approver.requests.acceptOverrun(request, BECAUSE), '900')).toMatchObject({
    stage: 'evaluation',
  });
});

test('an invoice ahead of its goods waits for them or for a release, and the money is chased if they never come', async () => {
  const { requester, approver, finance, approved, deliver, invoice, pay } = await startStory();
  let request = await invoice(await approved({ offer: { advancePercent: 30 } }), '1000');
  expect([request.offers[0].advancePercent, request.finance.payable]).toEqual(['30', '300.00']);
  expect((await told(requester, request)).at(-1)).toBe('An invoice is waiting for the goods');
  expect(await outcome(pay(request, '300.01'))).toBe('422 not_received amount');
  expect((await finance.reports.openInvoices()).items).toMatchObject([
    { held: true, heldBy: 'goods', request: { payable: { amount: '300.00' } } },
  ]);

  request = await finance.requests.askApprover(request, BECAUSE);
  expect(await listed(approver, { waiting: true })).toEqual([request.id]);
  expect(await outcome(approver.requests.acceptOverrun(request, BECAUSE))).toBe('422 no_overrun');
  request = await approver.requests.acceptOverrun(request, { ...BECAUSE, kind: 'early' });
  expect((await finance.reports.openInvoices()).items).toMatchObject([{ held: false }]);

  request = await deliver(await pay(request, '1000'), { lines: [], ...BECAUSE });
  expect(await listed(finance, { waiting: true })).toEqual([request.id]);
  expect(await outcome(finance.requests.closeFinance(request, BECAUSE))).toBe('422 balance_open');
  request = await approver.requests.acceptOverrun(request, { ...BECAUSE, kind: 'loss' });
  expect([request.stage, await listed(finance, { waiting: true })]).toEqual(['evaluation', []]);

  await finance.requests.voidPayment(request, request.finance.payments[0].id, BECAUSE);
  expect(await told(approver, request)).toContain('A payment was voided');
});

test('one person with both roles cannot pay €49,000 on an €80 request', async () => {
  const { admin, hire, day, delivered } = await startStory();
  const both = await hire('Max Both', ['finance', 'final_approver'], { approvalLimit: '50000' });
  const bill = { invoiceNumber: 'X-1', invoiceAmount: '49000', dueDate: day() };
  const request = await both.requests.recordInvoice(await delivered({ offer: { amount: '80' } }), bill);

  expect(await outcome(both.requests.acceptOverrun(request, BECAUSE))).toBe('403 own_entry');
  expect([await listed(both, { waiting: true }), (await both.home()).waitingTotal]).toEqual([[], 0]);
  expect(await told(admin, request)).toEqual(['Nobody can act on a request']);
  expect((await admin.reports.attention()).stuck).toMatchObject([{ id: request.id, reason: request.waitingFor.stuck }]);
});
