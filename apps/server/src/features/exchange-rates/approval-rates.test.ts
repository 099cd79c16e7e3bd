import { expect, test } from 'vitest';
import { everyRow } from '../../../../../test/support/stored-company';
import { APPROVE, ids, RETURN, startStory } from '../../../../../test/support/stories';
import { convertPurchases } from '../../platform/database/migrations/011-history';

/** Approved at 1.25 dollars and 0.8 pounds to the euro, and before yen had a rate. All three rates have moved since. */
async function approvedInDollars() {
  const story = await startStory();
  const { admin, approver, offered, offer, passDays } = story;
  async function setRates(rates) {
    await passDays(1);
    for (const [currency, rate] of Object.entries(rates)) await admin.exchangeRates.set(currency, { rate });
  }
  await setRates({ USD: '1.1', GBP: '0.7' });
  await setRates({ USD: '1.25', GBP: '0.8' });
  let request = await offered({ offer: { amount: '1250', currency: 'USD' } });
  request = await offer(await offer(request, { amount: '880', currency: 'GBP' }), {
    amount: '192000',
    currency: 'JPY',
  });
  request = await approver.requests.selectOffer(request, { offerId: request.offers[0].id, reason: 'Known quality' });
  request = await approver.requests.decide(request, APPROVE);
  await setRates({ JPY: '160' });
  await setRates({ USD: '0.5', GBP: '2', JPY: '400' });
  return { ...story, request };
}

test('an approved purchase keeps its rates in its offers, in an overrun’s warnings and in sorted lists', async () => {
  const { admin, approver, request, approved, deliver, invoice } = await approvedInDollars();
  await invoice(await deliver(request), '1500');
  expect(await approver.requests.get(request.id)).toMatchObject({
    offers: [
      { converted: '1000.00', rate: '1.25', cheapest: true },
      { converted: '1100.00', rate: '0.8', cheapest: false },
      { converted: '1200.00', rate: '160', cheapest: false },
    ],
    finance: { held: true },
    warnings: [],
  });

  const [euros, yen] = [
    await approved({ offer: { amount: '1001' } }),
    await approved({ offer: { amount: '399600', currency: 'JPY' } }),
  ];
  expect(ids((await admin.reports.requests({ sort: 'total' })).items)).toEqual(ids([yen, request, euros]));
});

test('the upgrade from 0.1.0 finds rates, missed dates and resubmissions in the timelines and the audit log', async () => {
  const { services, head, requester, buyer, request, submitted, draft, day, passDays } = await approvedInDollars();
  const returned = await head.requests.decide(await submitted(), RETURN);
  await passDays(1);
  await requester.requests.resubmit(returned, draft());
  let ordered = request;
  for (const daysUntilMoved of [8, 1, 5]) {
    await passDays(daysUntilMoved);
    ordered = await buyer.requests.updateOrder(ordered, { deliverBy: day(3) });
  }

  const { db } = services;
  const expected = await everyRow(db);
  expect([expected.approvalRates.length, expected.missedDates.length]).toEqual([3, 2]);
  await db.write(async () => {
    for (const table of ['approvalRates', 'missedDates']) await db.query.deleteFrom(table).execute();
    await db.query.updateTable('requests').set({ submittedAt: 0 }).execute();
    await convertPurchases(db.query);
  });
  const converted = await everyRow(db);
  for (const table of ['approvalRates', 'missedDates', 'requests']) expect(converted[table]).toEqual(expected[table]);
});
