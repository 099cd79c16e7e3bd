import { expect, test } from 'vitest';
import {
  APPROVE,
  BECAUSE,
  ids,
  listed,
  RETURN,
  SCORES,
  startStory,
  waitingFor,
} from '../../../../../test/support/stories';

const NOTHING = { request: 0, pre_approval: 0, offer: 0, final_approval: 0, delivery: 0, finance: 0, evaluation: 0 };

test('at each step the request, Home and the lists agree on who it waits for', async () => {
  const company = await startStory();
  const { admin, requester, head, buyer, approver, finance, draft, submitted, offer, deliver, invoice, pay } = company;
  let request;
  async function step(call, stage, people) {
    request = await call;
    expect(waitingFor(request)).toEqual(people.map(({ name }) => name).sort());
    for (const person of [admin, requester, head, buyer, approver, finance]) {
      const waits = people.includes(person);
      expect((await person.home()).waiting).toEqual(waits ? { ...NOTHING, [stage]: 1 } : NOTHING);
      expect(await listed(person, { waiting: true, stage })).toEqual(waits ? [request.id] : []);
    }
  }

  await step(submitted(), 'pre_approval', [head]);
  await step(head.requests.decide(request, RETURN), 'request', [requester]);
  await step(requester.requests.resubmit(request, draft()), 'pre_approval', [head]);
  await step(head.requests.decide(request, APPROVE), 'offer', [buyer]);
  await step(offer(request), 'offer', [buyer, approver]);
  await step(approver.requests.selectOffer(request, { offerId: request.offers[0].id }), 'final_approval', [approver]);
  await step(approver.requests.decide(request, APPROVE), 'delivery', [requester, buyer]);
  await step(deliver(request), 'finance', [finance]);
  await step(invoice(request, '1200'), 'finance', [approver]);
  await step(approver.requests.acceptOverrun(request, BECAUSE), 'finance', [finance]);
  await step(pay(request, '1200'), 'evaluation', [buyer]);
  await step(buyer.requests.evaluate(request, SCORES), 'done', []);
});

test('a request that needs one person for several things counts under each stage, and once in all', async () => {
  const { hire, paid, invoice } = await startStory();
  const both = await hire('Bo Both', ['buyer', 'finance']);
  const request = await invoice(await paid(), '-300');
  await both.requests.voidDelivery(request, request.deliveries[0].id, { comment: 'Miscounted' });

  expect(await both.home()).toMatchObject({
    waiting: { ...NOTHING, delivery: 1, finance: 1, evaluation: 1 },
    waitingTotal: 1,
  });
  for (const stage of ['delivery', 'finance', 'evaluation', undefined]) {
    expect(await listed(both, { waiting: true, stage })).toEqual([request.id]);
  }
});

test('Home shows a person’s own five latest requests, and since when work has waited', async () => {
  const { requester, head, submitted, passDays } = await startStory();
  expect(await requester.home()).toMatchObject({ waiting: NOTHING, oldestWaitingSince: null, recent: [], unread: 0 });

  const oldest = await submitted();
  await passDays(2);
  const latest = [];
  while (latest.length < 5) latest.unshift(await submitted());

  expect(ids((await requester.home()).recent)).toEqual(ids(latest));
  expect(await head.home()).toMatchObject({
    waitingTotal: 6,
    oldestWaitingSince: oldest.createdAt,
    oldestWaiting: { id: oldest.id },
    recent: [],
    unread: 6,
  });

  await requester.requests.cancel(oldest, {});
  expect(await head.home()).toMatchObject({ waitingTotal: 5, oldestWaitingSince: latest[4].createdAt });
});

test('the next request is the one that has waited longest for this person, whatever its stage or number', async () => {
  const { hire, clock, submitted, preApproved, selected, offer } = await startStory();
  const maya = await hire('Maya Manager', ['pre_approver', 'final_approver'], { approvalLimit: '1000' });
  const sourcing = await preApproved();
  await selected({ offer: { amount: '1001' } });
  const waiting = [];
  for (const reach of [selected, submitted, () => offer(sourcing)]) {
    clock.advance(60_000);
    waiting.push((await reach()).id);
  }
  for (const skipped of [0, 1, 2, 3])
    expect((await maya.nextRequest(waiting.slice(0, skipped))).request?.id).toBe(waiting[skipped]);
});
