import { ratedAlike } from '@countersign/core';
import { expect, test } from 'vitest';
import { BECAUSE, ids, outcome, SCORES, startStory } from '../../../../../test/support/stories';

test('a buyer’s evaluation closes the request, and the supplier’s score is the mean of the stored averages', async () => {
  const { requester, buyer, finance, admin, supplier, invoiced, paid } = await startStory();
  const other = await admin.suppliers.create({ name: 'Cedar Tools' });
  expect(await outcome(buyer.requests.evaluate(await invoiced(), SCORES))).toBe('422 wrong_stage');

  const request = await paid();
  for (const person of [requester, finance, admin]) {
    expect(await outcome(person.requests.evaluate(request, SCORES))).toBe('403 not_allowed');
  }
  expect(await outcome(buyer.requests.evaluate(request, { ...SCORES, price: 6 }))).toBe('422 invalid price');

  const closed = await buyer.requests.evaluate(request, { ...SCORES, comment: 'Well packed' });
  expect(closed).toMatchObject({
    stage: 'done',
    status: 'closed',
    evaluation: { ...SCORES, average: '4.0', comment: 'Well packed', supplierId: supplier.id, evaluatorId: buyer.id },
    waitingFor: { people: [], since: null, stuck: null },
  });
  expect(await outcome(buyer.requests.evaluate(closed, SCORES))).toBe('422 wrong_stage');

  // 4.0 and 4.3 give 4.15, where the eight scores themselves would give 4.125.
  await buyer.requests.evaluate(await paid(), { ...SCORES, price: 4 });
  expect(await buyer.suppliers.get(supplier.id)).toMatchObject({ avgScore: '4.2', evaluationCount: 2 });
  expect(await buyer.suppliers.get(other.id)).toMatchObject({ avgScore: null, evaluationCount: 0 });
});

test('a supplier’s purchases are rated together, with the late, short and returned ones set apart', async () => {
  const { admin, buyer, finance, supplier, day, passDays, approved, paid, deliver, invoice, pay } = await startStory();
  const settle = async (request, amount) => pay(await invoice(request, amount), amount);
  const [first, second, third] = [await paid(), await paid(), await paid()];
  const lines = [{ lineId: third.lines[0].id, quantity: '1' }];
  await buyer.requests.returnGoods(third, { returnedOn: day(), lines, replacement: true, ...BECAUSE });
  const short = await approved();
  await settle(await deliver(short, { lines: [{ lineId: short.lines[0].id, receivedQty: '3' }], ...BECAUSE }), '750');
  const late = await approved({ offer: { leadTimeDays: 0 } });
  await passDays(1);
  await settle(await deliver(late), '1000');
  await paid({ offer: { supplierId: (await admin.suppliers.create({ name: 'Cedar Tools' })).id } });

  const { items } = await buyer.evaluations.waiting({ supplierId: supplier.id });
  expect(items.map(({ problems }) => problems)).toEqual([[], [], ['returned'], ['short'], ['late']]);
  expect([ids(ratedAlike(first.id, items)), ratedAlike(late.id, items)]).toEqual([[second.id], []]);
  expect((await finance.evaluations.waiting()).items).toEqual([]);

  const input = { ...SCORES, requests: [first, second, third].map(({ id, version }) => ({ requestId: id, version })) };
  expect(await outcome(finance.evaluations.give(input))).toBe('403 not_allowed');
  await buyer.evaluations.give(input, 'once');
  expect(await buyer.evaluations.give(input, 'once')).toMatchObject({
    evaluated: [{ requestId: first.id }, { requestId: second.id }],
    refused: [{ requestId: third.id, code: 'stale_version' }],
  });
  expect(await buyer.suppliers.get(supplier.id)).toMatchObject({ avgScore: '4.0', evaluationCount: 2 });
});
