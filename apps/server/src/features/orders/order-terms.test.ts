import { expect, test } from 'vitest';
import { buttons, outcome, startStory } from '../../../../../test/support/stories';

test('an order is prefilled, exists only from final approval on, and blocks nothing', async () => {
  const { admin, buyer, selected, approved, deliver, day } = await startStory();
  await admin.company.update({ address: '1 Mill Lane', paymentTerms: '30 days net' });
  expect(await outcome(buyer.requests.markOrdered(await selected(), {}))).toBe('422 wrong_stage');

  const request = await approved({ offer: { reference: 'Q-77' } });
  const suggested = {
    deliverTo: '1 Mill Lane',
    deliverBy: day(7),
    paymentTerms: '30 days net',
    quoteReference: 'Q-77',
  };
  expect(request.order).toMatchObject({ ...suggested, notOrderedYet: true });
  expect(await deliver(request)).toMatchObject({ stage: 'finance', order: { notOrderedYet: false } });
});

test('lateness counts from the confirmed date, and a new date does not remove it', async () => {
  const { admin, buyer, approved, deliver, day, passDays } = await startStory();
  const placed = await buyer.requests.markOrdered(await approved(), { deliverBy: day(2), deliverTo: 'Gate 2' });
  expect(placed.order).toMatchObject({ placedOn: day(), notOrderedYet: false, daysLate: 0 });
  expect(buttons(placed.order)).toEqual(['send_order', 'update_order', 'confirm_order', 'change_order', 'end_order']);

  await passDays(3);
  expect((await buyer.requests.get(placed.id)).order.daysLate).toBe(1);
  expect((await admin.reports.lateDeliveries()).items).toMatchObject([{ late: 1 }]);
  expect(await outcome(buyer.requests.updateOrder(placed, { deliverBy: day(-2) }))).toBe('422 invalid deliverBy');
  const moved = await buyer.requests.updateOrder(placed, { deliverBy: day(4) });
  expect(moved.order).toMatchObject({ deliverTo: 'Gate 2', daysLate: 1 });
  const missedDates = [{ dueOn: day(-1), movedOn: day() }];
  expect((await buyer.requests.get(moved.id)).order.missedDates).toEqual(missedDates);

  await passDays(4);
  await deliver(moved);
  expect((await admin.reports.lateDeliveries()).items).toMatchObject([{ late: 1, stillOpen: 0 }]);
  expect((await admin.reports.requests({ dated: 'late' })).items).toMatchObject([{ daysLate: 1, missedDates }]);
  for (const period of [{ to: day(-5) }, { from: day(-3) }])
    expect((await admin.reports.lateDeliveries(period)).items).toEqual([]);
});

test('an order is mailed only with a delivery address', async () => {
  const { admin, buyer, approved } = await startStory();
  const request = await approved();
  expect(await outcome(buyer.requests.sendOrder(request, {}))).toBe('422 invalid deliverTo');

  await admin.company.update({ address: 'Kaistraße 4, Kiel' });
  expect(await outcome(buyer.requests.sendOrder(request, { deliverTo: ' ' }))).toBe('422 invalid deliverTo');
  expect(await outcome(buyer.requests.markOrdered(request, { deliverTo: '' }))).toBe('ok');
});
