import { expect, test } from 'vitest';
import { perform } from '../perform';

test('a request with the most deliveries that it can hold can still be completed', () => {
  const lines = [{ lineId: 'milk', receivedQty: '1' }];
  const purchase = {
    requesterId: 'rita',
    stage: 'delivery',
    status: 'approved',
    version: 1,
    lines: [{ id: 'milk', quantity: '501', estUnitPrice: '1' }],
    deliveries: Array(500).fill({ lines, voidedAt: null }),
  };
  const situation = {
    purchase,
    actor: { id: 'rita' },
    facts: { now: 0, today: '2031-03-10', delegations: [], newId: () => 'new' },
  };
  const deliver = (status) =>
    perform(situation, { name: 'record_delivery', version: 1, input: { deliveredOn: '2031-03-10', status, lines } });

  expect(deliver('partial')).toMatchObject({ code: 'too_many_entries' });
  expect(deliver('complete')).toMatchObject({ purchase: { stage: 'finance' } });
});
