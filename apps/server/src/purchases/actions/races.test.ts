import { expect, test } from 'vitest';
import { APPROVE, listed, outcome, REJECT, SCORES, startStory, told } from '../../../../../test/support/stories';
import { loadPerson } from '../../company/people';
import { currentSnapshot } from '../../company/snapshot';
import { writeAs } from './transactions';

const times = (count, call) => Array.from({ length: count }, (_, index) => call(index));
const outcomes = async (calls) => (await Promise.all(calls.map(outcome))).sort();

test('of several people who act at once, one makes a change', async () => {
  const { requester, approver, hire, day, selected, invoiced, pay } = await startStory();
  const other = await hire('Otto Other', ['final_approver', 'finance'], { approvalLimit: null });

  for (const request of await Promise.all(times(5, () => selected()))) {
    const calls = [
      approver.requests.decide(request, APPROVE),
      other.requests.decide(request, REJECT),
      requester.requests.cancel(request, {}),
    ];
    expect(await outcomes(calls)).toEqual(['409 stale_version', '409 stale_version', 'ok']);
    const after = await requester.requests.get(request.id);
    expect(after).toMatchObject({ status: (await Promise.any(calls)).status, version: request.version + 1 });
    expect(after.timeline).toHaveLength(request.timeline.length + 1);
  }

  const request = await invoiced();
  const payments = [pay(request, '600'), other.requests.recordPayment(request, { paidOn: day(), amount: '600' })];
  expect(await outcomes(payments)).toEqual(['409 stale_version', 'ok']);
  expect((await requester.requests.get(request.id)).finance.paid).toBe('600.00');
});

test('tapping Submit again and again makes one request', async () => {
  const { requester, head, draft, clock } = await startStory();
  const replies = await Promise.all(times(12, () => requester.requests.submit(draft(), 'tap')));

  expect(replies).toEqual(times(12, () => replies[0]));
  expect(await listed(requester)).toEqual([replies[0].id]);
  expect(await told(head, replies[0])).toEqual(['Pre-approval needed']);
  // A repeat may have read the clock before the call that it waited for.
  clock.advance(-60_000);
  expect(await requester.requests.submit(draft(), 'tap')).toEqual(replies[0]);
  // A key is each person's own.
  expect(await head.requests.submit(draft(), 'tap')).toMatchObject({ number: 'PR-2031-0002', requesterId: head.id });
});

test('tapping Pay again and again pays once, and a late repeat answers with the request as it is now', async () => {
  const { invoiced, invoice, pay } = await startStory();
  const tap = { ...(await invoiced()), key: 'tap' };
  // A refusal does not use the key up.
  expect(await outcome(pay(tap, '1000.01'))).toBe('422 overpayment amount');

  const replies = await Promise.all(times(12, () => pay(tap, '300')));
  expect(replies.map(({ finance }) => finance.paid)).toEqual(times(12, () => '300.00'));

  const later = await pay(replies[0], '100');
  expect(await pay(tap, '300')).toEqual(later);
  expect(await outcome(invoice({ ...later, key: 'tap' }, '5'))).toBe('422 idempotency_key_reused');
  expect(await outcome(pay({ ...(await invoiced()), key: 'tap' }, '300'))).toBe('422 idempotency_key_reused');
});

test('a retry with another fingerprint is saved only if no earlier try was', async () => {
  const { finance, invoiced, pay } = await startStory();
  const request = await invoiced();
  const attempt = (key, fingerprint) => ({ ...request, key, fingerprint });

  expect(await outcome(pay(attempt('payment', 'a'), '3000'))).toMatch(/^422 overpayment/);
  await pay(attempt('payment', 'b'), '300');
  expect(await outcome(pay(attempt('payment', 'c'), '400'))).toBe('422 idempotency_key_reused');
  expect((await pay(attempt('payment', 'b'), '300')).finance.payments).toMatchObject([{ amount: '300.00' }]);

  const say = (text) => outcome(finance.requests.comment(attempt('comment', text), { text }));
  expect([await say('Paid'), await say('Part paid'), await say('Paid')]).toEqual([
    'ok',
    '422 idempotency_key_reused',
    'ok',
  ]);
});

test('requests that are submitted at once, among refused ones, are numbered without gaps', async () => {
  const { requester, head, buyer, admin, draft, day } = await startStory();
  const calls = times(12, () => [
    requester.requests.submit(draft()),
    requester.requests.submit(draft({ neededBy: day(-1) })),
    head.requests.submit(draft()),
    buyer.requests.submit(draft()),
  ]);
  expect(await Promise.all(calls.flat().map(outcome))).toEqual(
    times(12, () => ['ok', '422 invalid neededBy', 'ok', '403 not_allowed']).flat(),
  );

  const { items } = await admin.requests.list();
  expect(items.map(({ number }) => Number(number.slice(-4)))).toEqual(times(24, (index) => 24 - index));
});

test('an invoice that is entered on several requests at once is recorded once', async () => {
  const { approved, invoice } = await startStory();
  const requests = await Promise.all(times(6, () => approved()));

  const calls = requests.map((request) => invoice(request, '1000', { invoiceNumber: 'RE-7' }));
  expect(await outcomes(calls)).toEqual([...times(5, () => '422 duplicate_invoice sharedInvoice'), 'ok']);
});

test('evaluations that are saved at once all count towards the supplier’s score', async () => {
  const { buyer, supplier, paid } = await startStory();
  const requests = await Promise.all(times(4, () => paid()));

  await Promise.all(
    requests.map((request, index) => buyer.requests.evaluate(request, { ...SCORES, price: index + 1 })),
  );
  expect(await buyer.suppliers.get(supplier.id)).toMatchObject({ avgScore: '3.9', evaluationCount: 4 });
});

test('a write uses the limit in force, even if it was lowered between reading the session and the company', async () => {
  const { admin, approver, services } = await startStory();
  const person = await loadPerson(services.db, approver.id);
  await admin.users.update(approver.id, { approvalLimit: '1' });
  const asked = { person, company: await currentSnapshot(services) };

  expect(await writeAs(services, asked, async (caller) => caller.person.approvalLimit)).toEqual({
    minor: 100,
    currency: 'EUR',
  });
});
