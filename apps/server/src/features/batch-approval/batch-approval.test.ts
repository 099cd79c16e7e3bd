import { expect, test } from 'vitest';
import { findingsIn } from '../../../../../test/support/rebuilding';
import { ids, startStory } from '../../../../../test/support/stories';

const titled = (title, amount = '1000') => ({ request: { title }, offer: { amount } });
const batch = (approvals) => ({
  requests: approvals.map(({ id, version, action }) => ({ requestId: id, version, action })),
});
const waiting = async (person, query) => (await person.approvals.list(query)).items.reverse();

test('each request of a batch meets the rules of a single decision, and a repeat approves nothing twice', async () => {
  const story = await startStory();
  const { admin, buyer, submitted, offered, selected, offer } = story;
  const maya = await story.hire('Maya Manager', ['requester', 'pre_approver', 'final_approver'], {
    approvalLimit: '900',
  });
  const routine = [
    await submitted(titled('Files')),
    await offered(titled('Saws', '10')),
    await selected(titled('Drills', '20')),
  ];
  const changed = await offered(titled('Clamps', '30'));
  const late = await offered({ request: { title: 'Gloves' }, offer: { amount: '40', leadTimeDays: 31 } });
  const unlisted = [
    { ...(await offer(await offered(titled('Rasps', '50')))), action: 'select_offer' },
    { ...(await offered(titled('Lathe'))), action: 'select_offer' },
    { ...(await maya.requests.submit(story.draft())), action: 'pre_approve' },
  ];

  const listed = await waiting(maya);
  expect(listed.map(({ title, action, total, warnings }) => [title, action, total.amount, warnings.length])).toEqual([
    ['Files', 'pre_approve', '1000.00', 0],
    ['Saws', 'select_offer', '10.00', 0],
    ['Drills', 'final_approve', '20.00', 0],
    ['Clamps', 'select_offer', '30.00', 0],
    ['Gloves', 'select_offer', '40.00', 1],
  ]);
  expect(ids(await waiting(maya, { stage: 'final_approval' }))).toEqual([routine[2].id]);
  expect(await waiting(buyer)).toEqual([]);
  const stranger = await story.hire('Sam Sales', ['pre_approver'], { department: 'Sales' });
  expect((await stranger.approvals.give(batch(listed))).refused).toMatchObject(
    listed.map(() => ({ code: 'not_found' })),
  );
  expect((await story.head.approvals.give(batch([listed[1]]))).refused).toMatchObject([{ code: 'not_allowed' }]);

  await buyer.requests.changeOffer(changed, changed.offers[0].id, { amount: '300' });
  const result = await maya.approvals.give(batch([...listed, ...unlisted]), 'once');
  expect(result).toMatchObject({
    approved: routine.map(({ id }) => ({ requestId: id, awaitsSecondSignature: false })),
    refused: [
      { requestId: changed.id, code: 'stale_version' },
      { requestId: late.id, code: 'not_routine', detail: expect.stringContaining('1 day late') },
      ...['not_routine', 'above_limit', 'own_request'].map((code) => ({ code })),
    ],
  });
  expect(await maya.approvals.give(batch([...listed, ...unlisted]), 'once')).toEqual(result);
  const steps = async ({ id, timeline }) =>
    (await admin.requests.get(id)).timeline.slice(timeline.length).map(({ kind }) => kind);
  expect(await Promise.all([...routine, late, unlisted[1]].map(steps))).toEqual([
    ['pre_approved'],
    ['offer_selected', 'approved'],
    ['approved'],
    [],
    [],
  ]);
  expect(await findingsIn(story.services)).toEqual([]);
});

test('requests that each fit the budget are approved only as far as they fit it together', async () => {
  const { admin, head, approver, submitted, offered } = await startStory();
  await admin.costCentres.create({ code: 'WS', name: 'Workshop', budget: '2500' });
  for (const [person, prepare] of [
    [head, submitted],
    [approver, offered],
  ]) {
    for (const title of ['Files', 'Saws', 'Drills']) await prepare(titled(`${title} for ${person.name}`));
    const three = batch(await waiting(person));
    const result = await person.approvals.give(three, 'once');
    expect(result).toMatchObject({
      approved: [{}, {}],
      refused: [{ code: 'not_routine', detail: expect.stringContaining('budget') }],
    });
    expect(await person.approvals.give(three, 'once')).toEqual(result);
  }
});

test('reviews are given together too, and no sole offer is approved before its review', async () => {
  const { admin, approver, hire, offered } = await startStory();
  const owner = await hire('Olga Owner', ['requester']);
  await admin.costCentres.create({ code: 'WS', name: 'Workshop', ownerId: owner.id });
  const request = await offered();
  const [{ approvalIfSelected }] = (await approver.requests.get(request.id)).offers;
  expect([approvalIfSelected, await waiting(approver)]).toMatchObject([{ enabled: false, code: 'review_open' }, []]);
  const early = await approver.approvals.give(batch([{ ...request, action: 'select_offer' }]));
  expect(early.refused).toMatchObject([{ code: 'review_open' }]);

  for (const person of [owner, approver]) await person.approvals.give(batch(await waiting(person)));
  const { timeline } = await admin.requests.get(request.id);
  expect(timeline.slice(request.timeline.length).map(({ kind }) => kind)).toEqual([
    'reviewed',
    'offer_selected',
    'approved',
  ]);
});
