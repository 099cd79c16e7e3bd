import { expect, test } from 'vitest';
import { outcome, SCORES, startStory } from '../../../../../test/support/stories';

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
