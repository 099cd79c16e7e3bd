import { expect, test } from 'vitest';
import { APPROVE, listed, outcome, RETURN, startStory } from '../../../../../test/support/stories';

/** The first names of those whose detail opens. Their lists and searches must say the same. */
async function audience(people, { id, number }) {
  const names = [];
  for (const person of people) {
    const opened = await outcome(person.requests.get(id));
    expect(['ok', '404 not_found']).toContain(opened);
    for (const query of [{}, { q: number }, { q: 'pr' }]) {
      expect((await listed(person, query)).includes(id), person.name).toBe(opened === 'ok');
    }
    if (opened === 'ok') names.push(person.name.split(' ')[0]);
  }
  return names.join(' ');
}

test('more roles see a request as it moves on, and a return hides it from none of them', async () => {
  const { admin, requester, head, buyer, approver, finance, hire, submitted, selected } = await startStory();
  const colleague = await hire('Carl Colleague', ['requester']);
  const sales = await hire('Sam Sales', ['pre_approver'], { department: 'Sales' });
  const everyone = [admin, requester, head, buyer, approver, finance, colleague, sales];

  let request = await submitted();
  expect(await audience(everyone, request)).toBe('Ada Rita Hugo');
  expect(await outcome(colleague.requests.cancel(request, {}))).toBe('404 not_found');
  expect(await outcome(sales.requests.decide(request, APPROVE))).toBe('404 not_found');

  request = await head.requests.decide(request, APPROVE);
  expect(await audience(everyone, request)).toBe('Ada Rita Hugo Bea Aron');
  expect(await audience(everyone, await buyer.requests.decide(request, RETURN))).toBe('Ada Rita Hugo Bea Aron');

  request = await selected();
  expect(await audience(everyone, request)).toBe('Ada Rita Hugo Bea Aron');
  expect(await audience(everyone, await approver.requests.decide(request, APPROVE))).toBe('Ada Rita Hugo Bea Aron Fay');

  for (const { id } of [head, buyer, finance]) await admin.users.update(id, { roles: ['requester'] });
  expect(await audience(everyone, request)).toBe('Ada Rita Aron');
});

test('a pre-approver sees their department’s requests, and keeps those that were ever routed to them', async () => {
  const { admin, head, hire, draft, preApproved } = await startStory();
  const decided = await preApproved();
  const sales = await hire('Sam Sales', ['pre_approver'], { department: 'Sales' });
  const headsOwn = await head.requests.submit(draft());
  const late = await hire('Wim Workshop', ['pre_approver'], { department: 'workshop' });
  expect(await audience([head, sales, late], decided)).toBe('Hugo Wim');
  expect(await audience([sales, late], headsOwn)).toBe('Sam Wim');
  expect(await outcome(sales.requests.decide(headsOwn, APPROVE))).toBe('403 not_allowed');

  for (const { id } of [head, late]) await admin.users.update(id, { department: 'Lab' });
  expect(await audience([head, sales, late], decided)).toBe('Hugo');
  expect(await audience([sales, late], headsOwn)).toBe('Sam Wim');
});

test('a request that is sent again from another department stays in sight of its first pre-approver', async () => {
  const { admin, requester, head, hire, draft, submitted } = await startStory();
  const sales = await hire('Sam Sales', ['pre_approver'], { department: 'Sales' });
  const returned = await head.requests.decide(await submitted(), RETURN);
  await admin.users.update(requester.id, { department: 'Sales' });
  expect(await audience([head, sales], returned)).toBe('Hugo');

  const request = await requester.requests.resubmit(returned, draft());
  expect(await audience([head, sales], request)).toBe('Hugo Sam');
  expect(await outcome(head.requests.decide(request, APPROVE))).toBe('403 not_allowed');
  expect(await outcome(sales.requests.decide(request, APPROVE))).toBe('ok');
});
