import { expect, test } from 'vitest';
import { APPROVE, RETURN, startStory, told, waitingFor } from '../../../../test/support/stories';

const ALARM = 'Nobody can act on a request';
const whyStuck = async (person, { id }) => (await person.requests.get(id)).waitingFor.stuck;

test('the only pre-approver’s own request is stuck, and never skipped, for as long as there is no other', async () => {
  const { admin, head, mail, hire, draft, passDays } = await startStory();
  const request = await head.requests.submit(draft());
  expect(request.waitingFor).toMatchObject({ people: [], stuck: 'Nobody but the requester has the role Pre-approver' });
  await mail.waitFor(admin.email, ({ subject }) => subject.startsWith(ALARM));

  await passDays(10);
  expect(await head.requests.get(request.id)).toMatchObject({ stage: 'pre_approval', version: request.version });

  const sales = await hire('Sam Sales', ['pre_approver'], { department: 'Sales' });
  expect(await whyStuck(head, request)).toBeNull();
  expect(await told(sales, request)).toEqual(['Pre-approval needed']);
  expect(await told(admin, request)).toEqual([ALARM]);

  await admin.users.update(sales.id, { active: false });
  expect(await told(admin, request)).toEqual([ALARM, ALARM]);
});

test('an amount that nobody may approve names the limit or the missing rate', async () => {
  const { admin, approver, selected, delivered, invoice } = await startStory();
  const dear = await selected({ offer: { amount: '7000' } });
  const foreign = await selected({ offer: { currency: 'USD' } });
  const overrun = await invoice(await delivered(), '6000');

  expect(dear.waitingFor).toMatchObject({ people: [], stuck: 'No final approver’s limit covers €7,000.00' });
  expect(foreign.waitingFor.stuck).toContain('no exchange rate for USD');
  expect(overrun.waitingFor.stuck).toBe('No final approver’s limit covers €6,000.00');

  await admin.users.update(approver.id, { approvalLimit: null });
  for (const request of [dear, foreign, overrun]) {
    expect(await told(admin, request)).toEqual([ALARM]);
    expect(await whyStuck(admin, request)).toBeNull();
  }
  expect(await approver.requests.decide(dear, APPROVE)).toMatchObject({ status: 'approved' });
});

test('the administrators hear of each request that a leaver strands, and of no other', async () => {
  const { admin, requester, head, buyer, finance, day, passDays, ...stages } = await startStory();
  const returned = await head.requests.decide(await stages.submitted(), RETURN);
  const offered = await stages.offered({ offer: { validUntil: day() } });
  const [sourcing, ordered, invoiced] = [await stages.preApproved(), await stages.approved(), await stages.invoiced()];

  await admin.users.update(buyer.id, { active: false });
  expect(await whyStuck(admin, sourcing)).toBe('Nobody has the role Buyer');
  expect(waitingFor(await admin.requests.get(offered.id))).toEqual(['Aron Approver']);
  expect((await admin.requests.get(ordered.id)).waitingFor).toMatchObject({
    people: [{ id: requester.id }],
    roles: [],
  });
  for (const request of [returned, offered, ordered, invoiced]) expect(await told(admin, request)).toEqual([]);

  await passDays(1);
  for (const { id } of [requester, finance]) await admin.users.update(id, { active: false });
  expect(await whyStuck(admin, returned)).toBe('Its requester can no longer change it');
  expect(await whyStuck(admin, ordered)).toBe('Nobody has the role Buyer');
  expect(await whyStuck(admin, invoiced)).toBe('Nobody has the role Finance');
  for (const request of [returned, offered, sourcing, ordered, invoiced]) {
    expect(await told(admin, request)).toEqual([ALARM]);
  }
  expect((await admin.requests.cancel(returned, {})).waitingFor.stuck).toBeNull();
});
