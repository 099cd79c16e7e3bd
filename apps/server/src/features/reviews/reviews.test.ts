import { expect, test } from 'vitest';
import { APPROVE, listed, outcome, RETURN, startStory, told, waitingFor } from '../../../../../test/support/stories';

/** Mona owns Marketing, and software above €500 needs Ines or Ivo. None of them has a role beyond Requester. */
async function startReviews() {
  const company = await startStory();
  const { admin, hire } = company;
  const [mona, ines, ivo] = await Promise.all(
    ['Mona Marketing', 'Ines It', 'Ivo It'].map((name) => hire(name, ['requester'], { department: 'Elsewhere' })),
  );
  const centre = await admin.costCentres.create({ code: 'MKT', name: 'Marketing', ownerId: mona.id, budget: '20000' });
  await admin.costCentres.create({ code: 'WS', name: 'Workshop' });
  const software = await admin.categories.create({ name: 'Software' });
  const terms = { name: 'Software', reviewerIds: [ines.id, ivo.id], categoryId: software.id, above: '500' };
  const rule = await admin.reviewRules.create(terms);
  const licences = { request: { costCentre: 'mkt', categoryId: software.id } };
  return { ...company, mona, ines, ivo, centre, software, rule, licences };
}

test('final approval waits for the budget’s owner and for one of IT, while the buyer works', async () => {
  const { mona, ines, ivo, approver, finance, selected, submitted, licences } = await startReviews();
  const unreviewed = await submitted(licences);
  let request = await selected(licences);

  expect(waitingFor(request)).toEqual(['Ines It', 'Ivo It', 'Mona Marketing']);
  expect(await outcome(approver.requests.decide(request, APPROVE))).toBe('422 review_open');
  expect(await outcome(approver.requests.review(request, APPROVE))).toBe('403 not_allowed');
  expect(await outcome(finance.requests.review(request, APPROVE))).toBe('404 not_found');
  expect(await told(ines, request)).toEqual(['Review needed']);
  expect(await ines.home()).toMatchObject({ waitingTotal: 1, waiting: { final_approval: 1 } });
  expect([await listed(ines), await listed(ines, { waiting: true })]).toEqual([[request.id], [request.id]]);
  expect(await outcome(ines.requests.get(unreviewed.id))).toBe('404 not_found');
  expect((await mona.requests.get(request.id)).budget).not.toBeNull();

  request = await ines.requests.review(request, APPROVE);
  expect(await outcome(ivo.requests.review(request, APPROVE))).toBe('422 no_review');
  expect(await told(approver, request)).not.toContain('Final approval needed');
  request = await mona.requests.review(request, APPROVE);
  expect(await told(approver, request)).toContain('Final approval needed');

  request = await approver.requests.decide(request, APPROVE);
  expect(request.timeline.at(-1).reviews.map(({ name, by }) => [name, by.name])).toEqual([
    ['MKT', 'Mona Marketing'],
    ['Software', 'Ines It'],
  ]);
});

test('a return clears the reviews, and the reviewer still sees the request', async () => {
  const { mona, ines, requester, head, preApproved, draft, licences } = await startReviews();
  let request = await mona.requests.review(await preApproved(licences), APPROVE);
  expect(await outcome(ines.requests.review(request, { outcome: 'returned' }))).toBe('422 comment_required comment');
  request = await ines.requests.review(request, RETURN);
  expect(await ines.requests.get(request.id)).toMatchObject({ stage: 'request', status: 'draft', reviews: [] });

  request = await head.requests.decide(await requester.requests.resubmit(request, draft(licences.request)), APPROVE);
  expect(request.reviews.map(({ status }) => status)).toEqual(['open', 'open']);
});

test('waiting requests follow a rule and an owner that change midway', async () => {
  const { admin, approver, finance, mona, ines, rule, centre, selected, licences } = await startReviews();
  const plain = await selected();
  const added = await admin.reviewRules.create({ name: 'Large', reviewerIds: [finance.id], above: '999.99' });
  expect(await told(finance, plain)).toEqual(['Review needed']);
  expect(await listed(approver, { waiting: true })).toEqual([]);
  expect(await outcome(approver.requests.decide(plain, APPROVE))).toBe('422 review_open');
  await admin.reviewRules.remove(added.id);
  expect(await listed(approver, { waiting: true })).toEqual([plain.id]);
  expect(await listed(finance, { waiting: true })).toEqual([]);

  const request = await selected(licences);
  await admin.users.update(mona.id, { active: false });
  expect(await told(admin, request)).toEqual(['Nobody can act on a request']);
  expect((await admin.reports.attention()).stuck).toMatchObject([
    { id: request.id, reason: expect.stringContaining('The owner of its cost centre is deactivated') },
  ]);

  await admin.costCentres.update(centre.id, { ownerId: ines.id });
  await admin.reviewRules.update(rule.id, { reviewerIds: [ines.id] });
  expect(await ines.requests.list({ waiting: true, limit: 1 })).toMatchObject({ items: [{ id: request.id }] });
  const reviewed = await ines.requests.review(request, APPROVE);
  expect(await outcome(approver.requests.decide(reviewed, APPROVE))).toBe('ok');
});

test('a deputy reviews for someone who is away, and only on those days', async () => {
  const { mona, ivo, requester, day, passDays, preApproved } = await startReviews();
  const absence = { startsOn: day(1), endsOn: day(2) };
  await mona.delegations.create({ toUserId: ivo.id, ...absence });
  await mona.delegations.create({ toUserId: requester.id, ...absence });
  const request = await preApproved({ request: { costCentre: 'MKT' } });
  expect(await outcome(ivo.requests.get(request.id))).toBe('404 not_found');

  await passDays(1);
  expect(await listed(ivo, { waiting: true })).toEqual([request.id]);
  expect(await listed(requester, { waiting: true })).toEqual([]);
  expect(await outcome(requester.requests.review(request, APPROVE))).toBe('403 own_request');
  expect((await ivo.requests.review(request, APPROVE)).timeline.at(-1)).toMatchObject({
    kind: 'reviewed',
    actor: { id: ivo.id },
    onBehalfOf: { id: mona.id },
  });
});

test('a list of waiting work has no gaps where a request waits twice for one person', async () => {
  const { admin, ines, centre, preApproved, licences } = await startReviews();
  await admin.costCentres.update(centre.id, { ownerId: ines.id });
  const requests = [await preApproved(licences), await preApproved(licences), await preApproved(licences)];
  const first = await ines.requests.list({ waiting: true, limit: 2 });
  const rest = await listed(ines, { waiting: true, cursor: first.nextCursor });
  expect([first.items.length, rest]).toEqual([2, [requests[0].id]]);
});

test('the requester sees who will be asked', async () => {
  const { requester, ines, software } = await startReviews();
  const draft = { costCentre: 'MKT', categoryId: software.id, amount: '10800', currency: 'EUR' };
  const names = ({ preApprovers, reviews }) =>
    [preApprovers, ...reviews.map(({ reviewers }) => reviewers)].map((people) => people.map(({ name }) => name));
  expect(names(await requester.requests.approvalPreview(draft))).toEqual([
    ['Hugo Head'],
    ['Mona Marketing'],
    ['Ines It', 'Ivo It'],
  ]);
  expect(names(await ines.requests.approvalPreview({ ...draft, costCentre: 'WS' }))).toEqual([
    ['Hugo Head'],
    ['Ivo It'],
  ]);
});
