import { expect, test } from 'vitest';
import { APPROVE, RETURN, startStory, told, waitingFor } from '../../../../../test/support/stories';

const ALARM = 'Nobody can act on a request';
const ONE_SIGNER = 'A request lacks a second signer';
const AWAY = 'A request waits for someone who is away';
const needingAttention = async (admin) => (await admin.reports.attention()).stuck;
const whyStuck = async (person, { id }) => (await person.requests.get(id)).waitingFor.stuck;

test('the only pre-approver’s own request is stuck, and never skipped, for as long as there is no other', async () => {
  const { admin, head, mail, hire, draft, passDays } = await startStory();
  const request = await head.requests.submit(draft());
  expect(request.waitingFor).toMatchObject({
    people: [],
    stuck: 'Nobody but the requester has the role Pre-approver. An administrator can give it to someone else.',
  });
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

  expect(dear.waitingFor).toMatchObject({
    people: [],
    stuck: 'No final approver’s limit covers €7,000.00. An administrator can raise an approver’s limit.',
  });
  expect(foreign.waitingFor.stuck).toContain('no exchange rate for USD');
  expect(overrun.waitingFor.stuck).toBe(
    'No final approver’s limit covers €6,000.00. An administrator can raise an approver’s limit.',
  );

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
  expect(await whyStuck(admin, sourcing)).toBe('Nobody has the role Buyer. An administrator can give it to someone.');
  expect(waitingFor(await admin.requests.get(offered.id))).toEqual(['Aron Approver']);
  expect((await admin.requests.get(ordered.id)).waitingFor).toMatchObject({
    people: [{ id: requester.id }],
    roles: [],
  });
  for (const request of [returned, offered, ordered, invoiced]) expect(await told(admin, request)).toEqual([]);

  await passDays(1);
  for (const { id } of [requester, finance]) await admin.users.update(id, { active: false });
  expect(await whyStuck(admin, returned)).toBe(
    'Its requester can no longer change it. An administrator can restore their access or cancel the request.',
  );
  expect(await whyStuck(admin, ordered)).toBe('Nobody has the role Buyer. An administrator can give it to someone.');
  expect(await whyStuck(admin, invoiced)).toBe('Nobody has the role Finance. An administrator can give it to someone.');
  for (const request of [returned, offered, sourcing, ordered, invoiced]) {
    expect(await told(admin, request)).toEqual([ALARM]);
  }
  expect((await admin.requests.cancel(returned, {})).waitingFor.stuck).toBeNull();
});

test('a request with only one of its two signers is stuck, as the policy, rates, limits and people change', async () => {
  const { admin, approver, hire, selected } = await startStory();
  await admin.exchangeRates.set('USD', { rate: '1.05' });
  const second = await hire('Sam Second', ['final_approver'], { approvalLimit: '100' });
  const request = await selected({ offer: { currency: 'USD' } });
  const policy = (secondApprovalAbove) => () => admin.company.update({ secondApprovalAbove });
  const colleague = (change) => () => admin.users.update(second.id, change);

  let alarms = 0;
  for (const [change, remedy] of [
    [policy('900'), 'raise another approver’s limit'],
    [policy('975')],
    [() => admin.exchangeRates.set('USD', { rate: '1' }), 'raise another approver’s limit'],
    [colleague({ approvalLimit: '1000' })],
    [colleague({ active: false }), 'give someone else the role Final approver'],
  ]) {
    await change();
    const reason = `Two signatures are needed, and only Aron Approver can sign. An administrator can ${remedy}.`;
    if (remedy) alarms++;
    expect(await whyStuck(admin, request)).toBe(remedy ? reason : null);
    expect(await needingAttention(admin)).toMatchObject(remedy ? [{ id: request.id, reason }] : []);
    expect(await told(admin, request)).toEqual(Array(alarms).fill(ONE_SIGNER));
  }

  expect((await approver.requests.decide(request, APPROVE)).waitingFor.stuck).toContain('second signature');
  expect(await told(admin, request)).toHaveLength(alarms);
});

test('the administrators hear once of work that waits for someone who is away, however that came about', async () => {
  const { admin, approver, hire, selected, day, passDays, mail } = await startStory();
  const junior = await hire('Jo Junior', ['final_approver'], { approvalLimit: '100' });
  const absence = (from) => ({ toUserId: junior.id, startsOn: day(from), endsOn: '2031-03-14' });
  const [waiting, small] = [await selected(), await selected({ offer: { amount: '100' } })];
  const planned = await approver.delegations.create(absence(1));
  expect(await told(admin, waiting)).toEqual([]);

  await passDays(1);
  const fresh = await selected();
  await passDays(1);
  await admin.reports.remind(waiting.id);
  const reason =
    'Aron Approver is away until 14 March 2031, and nobody at work can take this step. An administrator can lend Aron Approver’s authority to a deputy.';
  const away = { id: approver.id, until: '2031-03-14' };
  expect(fresh.waitingFor).toMatchObject({ people: [{ id: approver.id }], stuck: reason, away });
  expect(await needingAttention(admin)).toMatchObject([waiting, fresh].map(({ id }) => ({ id, reason, away })));
  expect([await told(admin, waiting), await told(admin, fresh), await told(admin, small)]).toEqual([
    [AWAY],
    [AWAY],
    [],
  ]);
  expect((await mail.waitFor(admin.email, ({ subject }) => subject.startsWith(AWAY))).text).toContain('14 March 2031');

  await approver.delegations.remove(planned.id);
  expect(await needingAttention(admin)).toEqual([]);
  const sudden = await approver.delegations.create(absence(0));
  expect(await told(admin, waiting)).toEqual([AWAY, AWAY]);

  await admin.delegations.remove(sudden.id);
  await admin.delegations.create({ ...absence(0), fromUserId: approver.id, lendsAuthority: true });
  expect(await whyStuck(admin, waiting)).toBeNull();
});

test('a role that the deputy lacks, and the absent person’s own returned request, wait for their return', async () => {
  const { admin, head, buyer, finance, invoiced, draft, day } = await startStory();
  await admin.users.update(finance.id, { roles: ['requester', 'buyer', 'finance'] });
  const requests = [await invoiced(), await head.requests.decide(await finance.requests.submit(draft()), RETURN)];
  await finance.delegations.create({ toUserId: buyer.id, startsOn: day(), endsOn: day(1) });

  expect(await needingAttention(admin)).toMatchObject(requests.map(({ id }) => ({ id, away: { until: day(1) } })));
  for (const request of requests) expect(await told(admin, request)).toEqual([AWAY]);
});
