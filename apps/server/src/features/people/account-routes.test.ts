import { expect, test } from 'vitest';
import { startCompany } from '../../../../../test/support/server';
import { signIn } from '../../../../../test/support/signing-in';

test('the preview names exactly the requests that the change then leaves with nobody', async () => {
  const company = await startCompany();
  const { admin, requester, head, buyer, approver, finance, hire } = company;
  await hire('Small Approver', ['final_approver'], { approvalLimit: '500' });
  const otherHead = await hire('Olga Head', ['pre_approver'], { department: 'Stores' });
  const requests = {
    returned: await head.requests.decide(await company.submitted(), { outcome: 'returned', comment: 'Fewer' }),
    submitted: await company.submitted(),
    headsOwn: await head.requests.submit(company.draft()),
    sourcing: await company.preApproved(),
    offered: await company.offered(),
    small: await company.selected({ offer: { amount: '500' } }),
    large: await company.selected({ offer: { amount: '4000' } }),
    stuckAlready: await company.selected({ offer: { amount: '9000' } }),
    approved: await company.approved(),
    invoiced: await company.invoiced(),
  };
  async function newlyStuck() {
    const all = await Promise.all(Object.values(requests).map(({ id }) => admin.requests.get(id)));
    return all
      .filter(({ id, waitingFor }) => waitingFor.stuck && id !== requests.stuckAlready.id)
      .map(({ id, number, title, stage, waitingFor }) => ({ id, number, title, stage, reason: waitingFor.stuck }));
  }

  for (const [person, change, expected] of [
    [approver, { approvalLimit: '4000' }, []],
    [approver, { approvalLimit: '3999.99' }, ['large']],
    [approver, { currency: 'USD' }, ['large']],
    [approver, { active: false }, ['large']],
    [head, { active: false }, []],
    [head, { department: 'Yard' }, []],
    [otherHead, { roles: ['requester'] }, ['headsOwn']],
    [buyer, { roles: ['finance'] }, ['sourcing']],
    [finance, { active: false }, ['invoiced']],
    [requester, { active: false }, ['returned']],
  ]) {
    const { version: _, ...before } = await admin.users.get(person.id);
    const { items } = await admin.users.previewChange(person.id, change);
    const atOnce = items.filter(({ stuckLaterAt }) => !stuckLaterAt);
    expect(
      atOnce.map(({ id }) => id),
      JSON.stringify([person.name, change]),
    ).toEqual(expected.map((name) => requests[name].id));
    expect(await newlyStuck()).toEqual([]);

    await admin.users.update(person.id, change);
    expect(atOnce).toEqual(await newlyStuck());
    await admin.users.update(person.id, before);
  }

  await expect(admin.users.previewChange(admin.id, { active: false })).rejects.toMatchObject({
    code: 'last_administrator',
  });
  await expect(admin.users.previewChange(head.id, { version: 1 })).rejects.toMatchObject({ status: 409 });
});

test('the preview counts the purchases that are on their way to the person', async () => {
  const { admin, buyer, approver, finance, hire, ...stages } = await startCompany();
  await hire('Small Approver', ['final_approver'], { approvalLimit: '1000' });
  const titled = (title, amount) => ({ request: { title }, offer: { amount } });
  const lines = [{ description: 'Lathe', quantity: '1', unit: 'pcs', estUnitPrice: '3000' }];
  await stages.submitted({ request: { title: 'High estimate', lines } });
  await stages.offered(titled('High offer', '4000'));
  await stages.offered(titled('Low offer', '900'));
  await stages.approved(titled('Ordered', '4000'));
  await stages.paid({ request: { title: 'Paid' } });
  async function later(person, change) {
    const { total, items } = await admin.users.previewChange(person.id, change);
    expect(items).toHaveLength(total);
    return items.map(({ title, stuckLaterAt = 'once' }) => `${title} at ${stuckLaterAt}`).join(', ');
  }

  const leaves = { active: false };
  expect(await later(approver, leaves)).toBe('High estimate at final_approval, High offer at final_approval');
  expect(await later(approver, { approvalLimit: '3000' })).toBe('High offer at final_approval');
  expect(await later(finance, { roles: ['requester'] })).toBe(
    'High estimate at finance, High offer at finance, Low offer at finance, Ordered at finance',
  );
  expect(await later(buyer, leaves)).toBe(
    'High estimate at offer, High offer at evaluation, Low offer at evaluation, Ordered at evaluation, Paid at once',
  );

  await hire('Pat Peer', ['final_approver', 'finance'], { approvalLimit: '5000' });
  expect([await later(approver, leaves), await later(finance, leaves)]).toEqual(['', '']);
  await admin.company.update({ secondApprovalAbove: '3500' });
  expect(await stages.approved(titled('Signed once', '4000'))).toMatchObject({ status: 'pending' });
  expect(await later(approver, leaves)).toBe('High offer at final_approval');
});

test('an administrator sees what waits for someone, and signs them out everywhere', async () => {
  const company = await startCompany();
  const { admin, head, requester } = company;
  const tablet = await signIn(company, head.email);
  const { id } = await company.submitted();
  expect(await admin.users.activity(head.id)).toMatchObject({ sessions: 2, waiting: { total: 1, items: [{ id }] } });

  await expect(requester.users.signOutEverywhere(head.id)).rejects.toMatchObject({ status: 403 });
  await admin.users.signOutEverywhere(head.id);
  for (const device of [head, tablet]) await expect(device.me()).rejects.toMatchObject({ status: 401 });
  expect(await requester.me()).toMatchObject({ id: requester.id });
  expect(await admin.users.activity(head.id)).toMatchObject({ sessions: 0, lastActiveAt: null });
  expect((await admin.company.audit()).items[0]).toMatchObject({
    subjectId: head.id,
    before: { sessions: 2 },
    after: { sessions: 0 },
  });
});

test('new people are welcomed only when asked, and only once unless named', async () => {
  const { admin, mail, url } = await startCompany();
  const add = (name, fields) => admin.users.create({ name, email: `${name}@aldergate.test`, ...fields });
  const [nina, omar, gone] = [
    await add('nina', { roles: ['buyer'] }),
    await add('omar'),
    await add('gone', { active: false }),
  ];
  expect((await admin.company.summary()).users.notWelcomed).toBe(2);

  const twice = await Promise.all([admin.users.welcome({ to: 'new' }), admin.users.welcome({ to: 'new' })]);
  expect(twice.map(({ sent }) => sent).sort()).toEqual([0, 2]);
  const { text } = await mail.waitFor(nina.email);
  for (const part of [`${url}/app/`, 'Your role: Buyer', nina.email]) expect(text).toContain(part);

  expect(await admin.users.welcome({ to: [omar.id, gone.id] })).toEqual({ sent: 1 });
  await expect.poll(() => [nina, omar, gone].map(({ email }) => mail.to(email).length)).toEqual([1, 2, 0]);
});
