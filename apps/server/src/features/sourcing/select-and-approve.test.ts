import { expect, test } from 'vitest';
import { findingsIn } from '../../../../../test/support/rebuilding';
import { outcome, startStory, told } from '../../../../../test/support/stories';

const both = (person, request, fields) =>
  person.requests.selectOffer(request, { offerId: request.offers.at(-1).id, approve: true, ...fields });

test('selecting and approving takes both steps or neither, and calls nobody to work that is already done', async () => {
  const { services, requester, buyer, approver, hire, offered, offer } = await startStory();
  const junior = await hire('Jo Junior', ['final_approver'], { approvalLimit: '1000' });
  const senior = await hire('Sia Senior', ['final_approver'], { approvalLimit: null });
  const request = await offer(await offered(), { amount: '1050' });
  const approvals = async (person) =>
    (await person.requests.get(request.id)).offers.map((each) => each.approvalIfSelected);
  expect(await approvals(junior)).toMatchObject([
    { enabled: true, firstOfTwo: false },
    { enabled: false, code: 'above_limit' },
  ]);
  expect(await approvals(buyer)).toEqual([null, null]);

  expect(await outcome(both(approver, request))).toBe('422 reason_required reason');
  expect(await outcome(both(junior, request, { reason: 'Sturdier' }))).toBe('403 above_limit');
  expect(await buyer.requests.get(request.id)).toEqual(request);

  const send = () => both(approver, { ...request, key: 'once' }, { reason: 'Sturdier', comment: 'Go ahead' });
  await send();
  const approved = await send();
  const warnings = [{ code: 'not_cheapest' }];
  expect(approved).toMatchObject({ stage: 'delivery', status: 'approved' });
  expect(approved.timeline.slice(request.timeline.length)).toMatchObject([
    { kind: 'offer_selected', stage: 'offer', comment: 'Sturdier', warnings },
    { kind: 'approved', stage: 'final_approval', comment: 'Go ahead', warnings },
  ]);
  expect(await told(senior, request)).toEqual(['Offer selection needed']);
  expect((await told(requester, request)).slice(1)).toEqual(['Your request was approved']);
  expect(await findingsIn(services)).toEqual([]);
});

test('where it gives only the first signature, administrators hear that nobody can give the second', async () => {
  const { services, admin, approver, offered } = await startStory();
  await admin.company.update({ secondApprovalAbove: '500' });
  const request = await approver.requests.get((await offered({ offer: { amount: '900' } })).id);
  expect(request.offers).toMatchObject([{ sole: true, approvalIfSelected: { enabled: true, firstOfTwo: true } }]);

  expect(await both(approver, request)).toMatchObject({ stage: 'final_approval', signatures: { signed: [{}] } });
  expect(await told(admin, request)).toEqual(['Nobody can act on a request']);
  expect(await findingsIn(services)).toEqual([]);
});
