import { expect, test } from 'vitest';
import { linkMailedTo, post } from '../../../../../test/support/quoting';
import { findingsIn } from '../../../../../test/support/rebuilding';
import {
  APPROVE,
  BECAUSE,
  ids,
  listed,
  outcome,
  RETURN,
  startStory,
  told,
  waitingFor,
} from '../../../../../test/support/stories';

async function startSplitting() {
  const story = await startStory();
  const { buyer, approver, offer } = story;
  const withLines = (...prices) =>
    story.preApproved({
      request: {
        lines: prices.map((estUnitPrice) => ({ description: 'Vice', quantity: '1', unit: 'pcs', estUnitPrice })),
      },
    });
  const byLine = ({ lines }) => ({ parts: lines.slice(1).map(({ id }) => ({ lineIds: [id] })) });
  /** Gives a request for each line. */
  async function splitUp(whole) {
    const first = await buyer.requests.split(whole, byLine(whole));
    return [first, ...(await Promise.all(first.linked.map(({ id }) => buyer.requests.get(id))))];
  }
  const select = (request) =>
    approver.requests.selectOffer(request, { offerId: request.offers.at(-1).id, reason: 'Sooner' });
  const selectAt = async (request, amount, currency = 'EUR') => select(await offer(request, { amount, currency }));
  return { ...story, withLines, byLine, splitUp, select, selectAt };
}

test('parts take the next numbers, wait for buyers, and count once in the budget', async () => {
  const { admin, buyer, requester, withLines, splitUp } = await startSplitting();
  await admin.costCentres.create({ code: 'WS', name: 'Workshop', budget: '10000' });
  const whole = await withLines('100', '200', '400');
  const everyLine = { parts: [{ lineIds: ids(whole.lines) }] };
  expect(await outcome(buyer.requests.split(whole, everyLine))).toBe('422 invalid parts');

  const parts = await splitUp(whole);
  expect(parts.map(({ number, estimatedTotal }) => `${number} ${estimatedTotal}`)).toEqual([
    'PR-2031-0001 100.00',
    'PR-2031-0002 200.00',
    'PR-2031-0003 400.00',
  ]);
  expect(await buyer.home()).toMatchObject({ waiting: { offer: 3 }, waitingTotal: 3 });
  expect(await listed(requester, { q: 'vices' })).toEqual(ids(parts).reverse());
  expect(parts[2].budget).toMatchObject({ pending: '700.00', thisRequest: '400.00' });
});

test('a pre-approver from another department sees the parts of what they approved', async () => {
  const { head, hire, draft, splitUp } = await startSplitting();
  const sales = await hire('Sam Sales', ['pre_approver'], { department: 'Sales' });
  const parts = await splitUp(await sales.requests.decide(await head.requests.submit(draft()), APPROVE));
  const stranger = await hire('Lena Lab', ['pre_approver'], { department: 'Lab' });

  for (const query of [{}, { q: 'vices' }, { stage: 'offer' }])
    expect(await listed(sales, query)).toEqual(ids(parts).reverse());
  expect(await sales.requests.get(parts[1].id)).toMatchObject({ linked: [{ id: parts[0].id }] });
  expect(await outcome(stranger.requests.get(parts[1].id))).toBe('404 not_found');
});

test('a supplier’s link takes no quote for the whole once it is split', async () => {
  const story = await startSplitting();
  const { buyer, supplier, day } = story;
  const invitation = { supplierIds: [supplier.id], replyBy: day(3) };
  const whole = await buyer.requests.inviteSuppliers(await story.withLines('100', '200'), invitation);
  const link = await linkMailedTo(story, supplier);
  const parts = await story.splitUp(whole);

  await post(link, { amount: '300', currency: 'EUR', leadTimeDays: '7', validUntil: day(9) });
  for (const { id } of parts) expect(await buyer.requests.get(id)).toMatchObject({ offers: [] });
  expect(parts[1].quotes.invitations).toEqual([]);
});

test('parts raise no split or duplicate warning about each other, though another request does', async () => {
  const { approver, withLines, splitUp, selectAt } = await startSplitting();
  const warned = async ({ id }) =>
    (await approver.requests.get(id)).warnings.map(({ code }) => code).filter((code) => code.startsWith('possible'));
  const parts = await splitUp(await withLines('3000', '3000'));
  for (const part of parts) await selectAt(part, '3000');
  for (const part of parts) expect(await warned(part)).toEqual([]);

  await selectAt(await withLines('3000'), '3000');
  expect(await warned(parts[1])).toEqual(['possible_duplicate', 'possible_split']);
});

test('whom a part waits for follows the other parts’ amounts and the rates', async () => {
  const { services, admin, approver, requester, draft, withLines, splitUp, selectAt } = await startSplitting();
  const [first, second] = await splitUp(await withLines('3000', '1000'));
  await selectAt(first, '3000');
  async function expectSignable(signable) {
    expect(waitingFor(await admin.requests.get(first.id))).toEqual(signable ? [approver.name] : []);
    expect((await listed(approver, { waiting: true })).includes(first.id)).toBe(signable);
    expect(await findingsIn(services)).toEqual([]);
  }
  await expectSignable(true);

  const inDollars = await selectAt(second, '2500', 'USD');
  await expectSignable(false);
  expect(await told(admin, first)).toHaveLength(1);
  await admin.exchangeRates.set('USD', { rate: '1.25' });
  await expectSignable(true);
  await admin.exchangeRates.set('USD', { rate: '1.24' });
  await expectSignable(false);

  const returned = await approver.requests.decide(inDollars, RETURN);
  await expectSignable(true);
  const lines = [{ description: 'Lathe', quantity: '1', unit: 'pcs', estUnitPrice: '2000.01' }];
  const larger = await requester.requests.resubmit(returned, draft({ lines }));
  await expectSignable(false);
  await requester.requests.cancel(larger, {});
  await expectSignable(true);
});

test('two parts that are selected or signed at the same moment each count the other', async () => {
  const { services, buyer, approver, offer, withLines, splitUp, select } = await startSplitting();
  for (let round = 0; round < 3; round++) {
    let parts = await splitUp(await withLines('100', '100'));
    const onBoth = async (act) => (parts = await Promise.all(parts.map(act)));
    await onBoth((part) => offer(part, { amount: '2000' }));
    await onBoth(select);
    expect(await findingsIn(services)).toEqual([]);

    await onBoth((part) => approver.requests.decide(part, APPROVE));
    await onBoth((part) => buyer.requests.changeOrder(part, { amount: '3000', ...BECAUSE }));
    await onBoth((part) => outcome(approver.requests.decideChange(part, APPROVE)));
    expect(parts.sort()).toEqual(['403 above_limit', 'ok']);
  }
});

test('a call that is repeated after a lost reply splits, changes, returns, ends and orders again only once', async () => {
  const { buyer, approver, deliver, submitted, day, withLines, byLine, selectAt } = await startSplitting();
  async function twice(method, request, body?) {
    const call = () => buyer.requests[method]({ ...request, key: method }, body);
    const [reply, repeat] = await Promise.all([call(), call()]);
    expect(repeat).toEqual(reply);
    expect(reply.version).toBe(request.version + 1);
    return reply;
  }

  let request = await withLines('100', '200');
  request = await twice('split', request, byLine(request));
  request = await approver.requests.decide(await selectAt(request, '100'), APPROVE);
  request = await deliver(await twice('changeOrder', request, { amount: '90', ...BECAUSE }));
  const lines = [{ lineId: request.lines[0].id, quantity: '0.5' }];
  request = await twice('returnGoods', request, { returnedOn: day(), lines, replacement: true, ...BECAUSE });
  await twice('reorder', await twice('endOrder', request, BECAUSE));
  expect((await submitted()).number).toBe('PR-2031-0004');
});
