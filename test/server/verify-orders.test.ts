import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { verifyRequests } from '../../apps/server/src/operations/verify/requests';
import { findingsIn, rebuild, rowsThatCount } from '../support/rebuilding';
import { APPROVE, BECAUSE, startStory } from '../support/stories';

/**
 * 0001 was split, released early, changed twice and partly returned, and has a third change with one signature.
 * 0002 was split off it and ended, and 0003 waits for approval in its place.
 */
async function startWithOrders() {
  const story = await startStory();
  const { admin, buyer, approver, day } = story;
  const approve = async (request) => approver.requests.decide(await select(request), APPROVE);
  const select = (request) => approver.requests.selectOffer(request, { offerId: request.offers[0].id });
  const change = (request, amount, quantity) =>
    buyer.requests.changeOrder(request, { amount, lines: [{ lineId: request.lines[0].id, quantity }], ...BECAUSE });

  let first = await story.preApproved();
  const lines = first.lines.map(({ id, estUnitPrice }) => ({ lineId: id, unitPrice: estUnitPrice }));
  first = await story.offer(first, { lines, advancePercent: '10' });
  first = await approve(await buyer.requests.split(first, { parts: [{ lineIds: [lines[1].lineId] }] }));

  let second = await approve(await buyer.requests.get(first.linked[0].id));
  second = await buyer.requests.reorder(await buyer.requests.endOrder(await change(second, '300', '6'), BECAUSE));
  await select(await story.offer(await buyer.requests.get(second.order.reorderId), { amount: '260' }));

  const { lineId } = lines[0];
  first = await story.deliver(first, { status: 'partial', lines: [{ lineId, receivedQty: '2' }] });
  const goodsReturn = { returnedOn: day(), lines: [{ lineId, quantity: '1' }], replacement: false, ...BECAUSE };
  first = await story.invoice(await buyer.requests.returnGoods(first, goodsReturn), '700');
  first = await approver.requests.acceptOverrun(first, { kind: 'early', ...BECAUSE });
  first = await approver.requests.decideChange(await change(await change(first, '740', '3'), '990', '4'), APPROVE);
  await admin.company.update({ secondApprovalAbove: '1000' });
  await approver.requests.decideChange(await change(first, '1240', '5'), APPROVE);
  return story;
}

const TAMPERINGS = {
  'update requests set "estimatedTotal" = 1 where seq = 1':
    '0001: its estimate is 0.01 EUR, but the timeline says 750.00',
  'update requests set "estimatedTotal" = 1 where seq = 2':
    '0002: its estimate is 0.01 EUR, but the timeline says 250.00',
  'update requests set "estimatedTotal" = 1 where seq = 3':
    '0003: its estimate is 0.01 EUR, but the timeline says 250.00',
  'update offers set amount = 100000': '0001: offer 1 is 1000.00 EUR, but the timeline says 750.00 EUR',
  'update offers set amount = 1': '0002: offer 1 is 0.01 EUR, but the timeline says 250.00 EUR',
  [`update offers set "advancePercent" = '0'`]: '0002: offer 1 has another advance',
  'update requests set "groupId" = null where seq = 3': '0003: its linked requests are not those of its timeline',
  'update requests set "groupId" = id': '0002: its linked requests are not those of its timeline',
  'update requests set "reorderId" = null': '0002: its linked requests are not those of its timeline',
  [`update "offerLines" set "unitPrice" = '1'`]: '0002: its quantities or prices are not those that were approved',
  [`update "offerLines" set quantity = '1'`]: '0002: its quantities or prices are not those that were approved',
  'update offers set "hasLines" = 0': '0001: its quantities or prices are not those that were approved',
  'update requests set total = 75000 where seq = 1': '0001: its total is 750.00 EUR, but the timeline says 990.00 EUR',
  'update "orderChanges" set amount = 500000': '0001: change 2 is 5000.00 EUR, but the timeline says 990.00 EUR',
  [`update "orderChangeLines" set quantity = '1'`]: '0001: change 2 has other quantities or prices',
  [`update "orderChanges" set "appliedOn" = '2031-03-10'`]: '0001: change 3 has another outcome',
  [`update "orderChanges" set status = 'waiting'`]: '0002: change 1 has another outcome',
  'update "orderChanges" set "needsApproval" = 1': '0001: change 1 has another outcome',
  'update "orderChanges" set position = 9 where position = 0': '0001: change 3 has another outcome',
  [`update "orderChanges" set "proposedBy" = (select id from users where name like 'Ada%')`]:
    '0001: change 3 was recorded by someone else',
  'delete from "orderChangeLines"; delete from "orderChanges"':
    '0001: the change of 740.00 EUR is in the timeline, but its record is missing',
  'update signatures set "linkedTotal" = 900000': '0001: it counts a first signature that its timeline does not',
  [`update signatures set "signerId" = (select id from users where name like 'Ada%')`]:
    '0001: it counts a first signature that its timeline does not',
  'update acceptances set "paidWhenEnded" = null': '0001: it counts an early release as accepted',
  'update requests set "orderEndedOn" = null': '0002: the end of its order differs from the timeline',
  [`update requests set "orderEndedOn" = '2031-03-10'`]: '0001: the end of its order differs from the timeline',
  'update returns set "voidedAt" = 1': '0001: return 1 is voided, but the timeline does not say so',
  'update returns set replacement = 1': '0001: return 1 awaits other replacements',
  [`update "returnLines" set "awaitedQty" = '1'`]: '0001: return 1 awaits other replacements',
  [`update "returnLines" set quantity = '0.5'`]: '0001: return 1 has other quantities',
  'delete from "returnLines"; delete from returns': '0001: the return is in the timeline, but its record is missing',
};

const DAMAGES = [
  'update requests set "countsAs" = null where seq = 1',
  'update requests set "orderProgress" = null where seq = 1',
  `update requests set "goodsDueOn" = '2040-01-01' where seq = 1`,
  'update requests set "hasReturns" = 0',
  'update requests set "hasOrderChanges" = 0',
];

test('verify names each altered record of a split, a change, an ending or a return', async () => {
  const { services } = await startWithOrders();
  const { db } = services;
  expect(await findingsIn(services)).toEqual([]);

  for (const [tampering, expected] of Object.entries(TAMPERINGS)) {
    const faults = [];
    const trial = db.write(async () => {
      for (const statement of tampering.split(';')) await sql.raw(statement).execute(db.query);
      const report = (...parts) => faults.push(parts.join(': '));
      await verifyRequests({ ...services, progress: () => undefined, report }, []);
      throw new Error('Undo');
    });
    await expect(trial).rejects.toThrow('Undo');
    expect.soft(faults.join('\n'), tampering).toContain(expected);
  }
});

test('one rebuild repairs what is derived from an order, and leaves its linked requests’ tasks right', async () => {
  const { services } = await startWithOrders();
  const { db } = services;
  const whole = await rowsThatCount(db);
  for (const damage of DAMAGES) {
    await db.write(() => sql.raw(damage).execute(db.query));
    expect((await findingsIn(services)).join('\n'), damage).toContain('0001: its order state, or what it adds');
    await rebuild(services);
    expect(await rowsThatCount(db), damage).toEqual(whole);
  }
});
