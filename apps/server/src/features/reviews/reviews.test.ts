import { expect, test } from 'vitest';
import { mailsAfter } from '../../../../../test/support/daily-mails';
import { readDocument } from '../../../../../test/support/documents';
import { startReviews } from '../../../../../test/support/review-story';
import { APPROVE, listed, outcome, RETURN, told, waitingFor } from '../../../../../test/support/stories';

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

test('a comment on a review reaches the requester, the buyer and those whom the request waits for', async () => {
  const { mona, ines, requester, buyer, approver, selected, licences } = await startReviews();
  const request = await mona.requests.review(await selected(licences), APPROVE);
  await ines.requests.review(request, { ...APPROVE, comment: 'Only the yearly plan' });
  for (const person of [requester, buyer, approver])
    expect((await told(person, request)).filter((title) => title.endsWith('commented'))).toEqual(['Ines It commented']);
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

test('a deputy who takes over only reviews sees nothing that came for pre-approval', async () => {
  const { admin, head, ivo, requester, centre, day, draft, approved, selected } = await startReviews();
  await admin.costCentres.update(centre.id, { ownerId: head.id });
  await head.delegations.create({ toUserId: ivo.id, startsOn: day(), endsOn: day() });
  const unreviewed = await approved();
  const dearer = await selected({ request: { costCentre: 'MKT' }, offer: { amount: '2000' } });
  await requester.requests.resubmit(await ivo.requests.review(dearer, RETURN), draft());

  expect(await outcome(ivo.requests.get(unreviewed.id))).toBe('404 not_found');
  expect([await listed(ivo), await listed(ivo, { q: 'vices' })]).toEqual([[dearer.id], [dearer.id]]);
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

test('someone who is only an auditor gives no review, and one that waits for them is reported', async () => {
  const { admin, mona, ines, hire, centre, rule, day, preApproved } = await startReviews();
  const ulla = await hire('Ulla Auditor', ['auditor']);
  const absence = { startsOn: day(), endsOn: day(2) };
  expect(await outcome(admin.costCentres.update(centre.id, { ownerId: ulla.id }))).toBe('422 invalid ownerId');
  expect(await outcome(admin.reviewRules.update(rule.id, { reviewerIds: [ulla.id] }))).toBe('422 invalid reviewerIds');
  expect(await outcome(mona.delegations.create({ toUserId: ulla.id, ...absence }))).toBe('422 invalid toUserId');

  await mona.delegations.create({ toUserId: ines.id, ...absence });
  const request = await preApproved({ request: { costCentre: 'MKT' } });
  for (const [person, reason] of [
    [ines, /Mona Marketing is away.*give the reviewer a deputy/],
    [mona, /only an auditor/],
  ]) {
    expect(JSON.stringify(await admin.users.previewChange(person.id, { roles: ['auditor'] }))).toMatch(reason);
    await admin.users.update(person.id, { roles: ['auditor'] });
    expect((await admin.reports.attention()).stuck).toMatchObject([{ reason: expect.stringMatching(reason) }]);
    expect(await listed(person, { waiting: true })).toEqual([]);
    expect(await outcome(person.requests.review(request, APPROVE))).toBe('403 not_allowed');
  }
  expect(await told(admin, request)).toHaveLength(2);
});

test('a new rate asks again for a review that was given for an earlier offer in that currency', async () => {
  const { admin, approver, mona, offer, selected } = await startReviews();
  await admin.exchangeRates.set('USD', { rate: '1' });
  let request = await selected({ request: { costCentre: 'MKT' }, offer: { amount: '1000', currency: 'USD' } });
  request = await offer(await mona.requests.review(request, APPROVE), { amount: '1100' });
  request = await approver.requests.selectOffer(request, { offerId: request.offers[1].id, reason: 'Sooner' });
  expect(await listed(mona, { waiting: true })).toEqual([]);
  await admin.exchangeRates.set('USD', { rate: '1.01' });
  expect(await listed(mona, { waiting: true })).toEqual([request.id]);
});

test('an administrator who also approves cannot do away with a review alone', async () => {
  const { admin, ines, ivo, centre, rule, hire, day } = await startReviews();
  const { id, costCentres, reviewRules, delegations } = await hire('Bo Both', ['admin', 'final_approver']);
  const books = await admin.categories.create({ name: 'Books' });
  expect([
    await outcome(costCentres.update(centre.id, { ownerId: null })),
    await outcome(costCentres.update(centre.id, { ownerId: id })),
    await outcome(reviewRules.update(rule.id, { reviewerIds: [ines.id, id] })),
    await outcome(reviewRules.update(rule.id, { categoryId: books.id })),
    await outcome(reviewRules.remove(rule.id)),
    await outcome(delegations.create({ fromUserId: ines.id, toUserId: id, startsOn: day(), endsOn: day() })),
  ]).toEqual(
    ['ownerId', 'ownerId', 'reviewerIds', 'categoryId', 'name', 'toUserId'].map((path) => `403 own_authority ${path}`),
  );
  expect(await outcome(costCentres.update(centre.id, { ownerId: ivo.id }))).toBe('ok');
  expect(await outcome(reviewRules.update(rule.id, { above: '100' }))).toBe('ok');
});

test('reports go by category, and a rule’s preview counts estimates, offers and splits', async () => {
  const { admin, buyer, software, submitted, preApproved, selected, approved } = await startReviews();
  const books = await admin.categories.create({ name: 'Books' });
  const ofBooks = { request: { categoryId: books.id } };
  const whole = await preApproved(ofBooks);
  await buyer.requests.split(whole, { parts: [{ lineIds: [whole.lines[1].id] }] });
  await selected({ ...ofBooks, offer: { amount: '1500' } });
  await approved({ ...ofBooks, offer: { amount: '800' } });
  const [plain, licence] = [
    await approved(),
    await submitted({ request: { categoryId: software.id, costCentre: 'MKT' } }),
  ];

  const caught = async (rule) => (await admin.reports.rulePreview(rule)).caught;
  expect(await admin.reports.rulePreview()).toMatchObject({ requests: 6, caught: 6 });
  expect(await caught({ categoryId: books.id, above: '999.99' })).toBe(4);
  expect([await caught({ above: '1000' }), await caught({ costCentre: 'mkt' })]).toEqual([1, 1]);

  expect((await admin.reports.spend({ by: 'category' })).items).toMatchObject([
    { key: '', total: '1000.00' },
    { key: books.id, name: 'Books', total: '800.00' },
  ]);
  expect((await admin.reports.filters()).categories.map(({ name }) => name)).toEqual(['Books', 'Software']);
  const found = async (filter) => (await admin.reports.requests(filter)).items;
  expect(await found({ categoryId: software.id })).toMatchObject([{ id: licence.id, category: { name: 'Software' } }]);
  expect(await found({ noCategory: true })).toMatchObject([{ id: plain.id }]);
  expect((await found({ sort: 'category', order: 'desc' }))[0].id).toBe(licence.id);
});

test('the daily mail lists an open review, and the dossier shows each with the request’s terms', async () => {
  const { mona, supplier, services, day, passDays, preApproved, licences } = await startReviews();
  const line = { description: 'Seat', quantity: '10', unit: 'pcs', estUnitPrice: '100', link: 'shop.example/seat' };
  const terms = { lines: [line], suggestedSupplierId: supplier.id, renewsOn: day(366), noticeDays: 90 };
  const request = await mona.requests.review(
    await preApproved({ request: { ...licences.request, ...terms } }),
    APPROVE,
  );

  expect(Object.keys(await mailsAfter({ passDays, services }, 3)).sort()).toEqual(['Bea', 'Ines', 'Ivo']);

  const { text } = await readDocument(mona, request, 'dossier');
  for (const part of [
    'Category Software',
    'Suggested supplier Birch Supplies',
    'Renews on 10 March 2032 90 days’ notice',
    'Seat https://shop.example/seat',
    'Owner of MKT Approved by Mona Marketing €1,000.00',
    'Software Waits for Ines It or Ivo It',
  ])
    expect(text).toContain(part);
});

test('a stalled review is reported once, and its reviewers hear that the offer is about to expire', async () => {
  const { services, day, passDays, selected, licences } = await startReviews();
  await selected({ ...licences, offer: { validUntil: day(8) } });
  expect(await mailsAfter({ passDays, services }, 7)).toMatchObject({
    Ada: [expect.stringMatching(/with Mona Marketing$/), expect.stringMatching(/with Ines It.+Ivo It$/)],
    Ines: ['Offers about to expire | Bench vices | Review · €1,000.00 · the offer from Birch Supplies ends tomorrow'],
  });
});
