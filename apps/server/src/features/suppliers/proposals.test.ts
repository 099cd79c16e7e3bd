import { expect, test } from 'vitest';
import { mailsAfter } from '../../../../../test/support/daily-mails';
import { findingsIn } from '../../../../../test/support/rebuilding';
import { fileForm, SAMPLES } from '../../../../../test/support/sample-files';
import { outcome, startStory, told } from '../../../../../test/support/stories';
import { sweepProposals } from './proposal-store';

const CEDAR = { name: 'Cedar Tools', taxNumber: 'DE 123' };
const proposalsOn = async (person, { id }) => (await person.requests.get(id)).supplierProposals;
const waiting = async ({ supplierProposals }) => (await supplierProposals.list()).items;

test('two buyers propose one supplier, one answer adds it, and the offer is finished with its file', async () => {
  const story = await startStory();
  const { admin, buyer, requester, hire, preApproved, offer, services } = story;
  const bob = await hire('Bob Buyer', ['buyer']);
  const [first, second] = [await preApproved(), await preApproved()];
  const file = await buyer.files.upload(fileForm({ name: 'quote.pdf', content: SAMPLES.pdf }));
  const sent = await buyer.supplierProposals.send(first, { ...CEDAR, offer: { amount: '9' } });
  const [{ id: proposalId }] = sent.supplierProposals;
  const draft = { offer: { amount: '950', notes: 'Half a sent' }, fileIds: [file.id] };
  await buyer.supplierProposals.saveDraft(first.id, proposalId, draft);
  await bob.supplierProposals.send(second, {
    name: 'CEDAR GmbH',
    taxNumber: 'de123',
    email: 'sales@cedar.test',
    ...draft,
  });

  expect(sent.version).toBe(first.version);
  expect([await told(admin, first), await told(admin, second)]).toEqual([['Supplier to add'], []]);
  expect(await proposalsOn(admin, first)).toMatchObject([{ offer: null, files: [] }]);
  expect(await proposalsOn(bob, second)).toMatchObject([{ files: [] }]);
  expect([await proposalsOn(requester, first), await proposalsOn(bob, first)]).toEqual([[], []]);
  expect(await outcome(bob.supplierProposals.saveDraft(first.id, proposalId, {}))).toBe('404 not_found');
  expect((await mailsAfter(story, 3)).Ada).toEqual([
    'Suppliers to add | Cedar Tools | proposed by Bea Buyer and Bob Buyer',
  ]);

  const answers = await Promise.all([1, 2].map(() => outcome(admin.supplierProposals.accept(proposalId))));
  expect(answers.sort()).toEqual(['404 not_found', 'ok']);
  expect((await admin.suppliers.list({ q: 'cedar' })).items).toMatchObject([{ ...CEDAR, email: 'sales@cedar.test' }]);
  expect(await told(buyer, first)).toContain('Cedar Tools was added');
  expect(await told(bob, second)).toContain('CEDAR GmbH is listed as Cedar Tools');

  const [kept] = await proposalsOn(buyer, first);
  expect(kept).toMatchObject({ status: 'accepted', offer: draft.offer, files: [{ id: file.id }] });
  const finished = await offer(first, { supplierId: kept.supplier.id, fileIds: [file.id], proposalId });
  expect(finished).toMatchObject({ supplierProposals: [], files: [{ attachedTo: finished.offers[0].id }] });
  expect(finished.timeline.slice(2).map(({ kind }) => kind)).toEqual([
    'supplier_proposed',
    'proposal_accepted',
    'offer_added',
  ]);
  expect(await findingsIn(services)).toEqual([]);
});

test('a proposal can be declined, corrected or pointed elsewhere, and ends with its request', async () => {
  const { admin, buyer, requester, supplier, preApproved, services } = await startStory();
  const request = await preApproved();
  const propose = async (details) => (await buyer.supplierProposals.send(request, details)).supplierProposals.at(-1).id;
  expect(await outcome(propose({ name: 'birch supplies' }))).toBe('422 already_exists name');

  const declined = await propose(CEDAR);
  expect(await outcome(admin.supplierProposals.decline(declined, {}))).toBe('422 comment_required comment');
  await admin.supplierProposals.decline(declined, { comment: 'No such firm' });
  expect(await proposalsOn(buyer, request)).toMatchObject([{ status: 'declined', comment: 'No such firm' }]);

  const second = await propose({ name: 'Birch Ltd', replacesId: declined });
  expect(await outcome(admin.supplierProposals.accept(second, { supplier }))).toBe('422 already_exists name');
  await admin.supplierProposals.accept(second, { supplierId: supplier.id });
  expect(await proposalsOn(buyer, request)).toMatchObject([{ id: second, supplier: { id: supplier.id } }]);

  await admin.suppliers.update(supplier.id, { active: false });
  await propose({ name: supplier.name, replacesId: second });
  expect(await waiting(admin)).toMatchObject([{ listed: { id: supplier.id, active: false } }]);
  await admin.suppliers.update(supplier.id, { active: true });
  expect((await told(buyer, request)).slice(1)).toEqual([
    'Cedar Tools was not added',
    'Birch Ltd is listed as Birch Supplies',
    'Birch Supplies was added',
  ]);

  await buyer.supplierProposals.discard(request.id, await propose(CEDAR));
  expect(await waiting(admin)).toEqual([]);
  await propose(CEDAR);
  await buyer.supplierProposals.send(await preApproved(), { name: 'Elm' });
  await requester.requests.cancel(request, {});
  expect(await waiting(admin)).toMatchObject([{ details: { name: 'Elm' } }]);
  await sweepProposals(services);
  expect(await services.db.query.selectFrom('supplierProposals').select('id').execute()).toHaveLength(1);
});
