import { expect, test } from 'vitest';
import { startCompany } from '../../../../../test/support/server';

test('a purchase passes through all seven stages, and its timeline says who did what', async () => {
  const { buyer, supplier, paid } = await startCompany();

  const closed = await buyer.requests.evaluate(await paid(), { quality: 5, timeliness: 4, price: 4, communication: 4 });

  expect(closed).toMatchObject({ stage: 'done', status: 'closed', evaluation: { average: '4.3' } });
  expect(closed.timeline.map(({ stage, kind, actor }) => [stage, kind, actor.name])).toEqual([
    ['request', 'submitted', 'Rita Requester'],
    ['pre_approval', 'pre_approved', 'Hugo Head'],
    ['offer', 'offer_added', 'Bea Buyer'],
    ['offer', 'offer_selected', 'Aron Approver'],
    ['final_approval', 'approved', 'Aron Approver'],
    ['delivery', 'delivered', 'Bea Buyer'],
    ['finance', 'invoice_recorded', 'Fay Finance'],
    ['finance', 'payment_recorded', 'Fay Finance'],
    ['evaluation', 'evaluated', 'Bea Buyer'],
  ]);
  expect(await buyer.suppliers.get(supplier.id)).toMatchObject({ avgScore: '4.3', evaluationCount: 1 });
});
