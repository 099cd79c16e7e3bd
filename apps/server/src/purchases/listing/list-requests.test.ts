import { ROLES } from '@countersign/core';
import { expect, test } from 'vitest';
import { APPROVE, ids, listed, outcome, REJECT, startStory } from '../../../../../test/support/stories';

test('the list is newest first, and its filters combine', async () => {
  const { head, draft, submitted, preApproved, approved } = await startStory();
  const pending = await submitted();
  const rejected = await head.requests.decide(await submitted(), REJECT);
  const sourcing = await preApproved({ request: { title: 'Anvil' } });
  const ordered = await approved();
  const own = await head.requests.submit(draft({ title: 'Anvil stand' }));

  for (const [query, requests] of [
    [{ status: '', stage: '', q: '' }, [own, ordered, sourcing, rejected, pending]],
    [{ status: 'pending' }, [own, sourcing, pending]],
    [{ status: 'approved' }, [ordered]],
    [{ status: 'rejected' }, [rejected]],
    [{ stage: 'pre_approval' }, [own, rejected, pending]],
    [{ stage: 'pre_approval', status: 'pending', q: 'vices' }, [pending]],
    [{ stage: 'done' }, []],
    [{ mine: true }, [own]],
    [{ mine: true, q: 'anvil' }, [own]],
    [{ mine: false, waiting: false, q: 'anvil' }, [own, sourcing]],
    [{ waiting: true }, [pending]],
    [{ waiting: true, q: 'anvil' }, []],
    [{ waiting: true, mine: true }, []],
  ]) {
    expect(await listed(head, query), JSON.stringify(query)).toEqual(ids(requests));
  }
  expect(await outcome(head.requests.list({ status: 'open' }))).toBe('422 invalid status');
});

test('search finds part of a number or title, without case or accents, and takes every sign literally', async () => {
  const { requester, admin, submitted } = await startStory();
  const titles = [
    'Ölçü aleti',
    'Ёмкость',
    'Καφές',
    '办公椅',
    '50% cotton',
    'M8_bolts',
    'C:\\temp',
    '24" or 27"',
    'O’Neil*',
  ];
  for (const title of titles) await submitted({ request: { title } });

  for (const [q, found] of [
    [' OLCU  AL ', ['Ölçü aleti']],
    ['емк', ['Ёмкость']],
    ['ΚΑΦΕΣ', ['Καφές']],
    ['椅', ['办公椅']],
    ['办公椅', ['办公椅']],
    ['%', ['50% cotton']],
    ['0% c', ['50% cotton']],
    ['5%n', []],
    ['_', ['M8_bolts']],
    ['b_lts', []],
    ['\\', ['C:\\temp']],
    [':\\t', ['C:\\temp']],
    ['" OR 2', ['24" or 27"']],
    ["o'neil*", ['O’Neil*']],
    ['pr-2031-0002', ['Ёмкость']],
    ['0003', ['Καφές']],
  ]) {
    for (const person of [requester, admin]) {
      const { items } = await person.requests.list({ q });
      expect(
        items.map(({ title }) => title),
        q,
      ).toEqual(found);
    }
  }
});

test('pages hold each request once, however many ways it is seen, while new ones arrive', async () => {
  const { head, hire, draft, submitted, offered, offer } = await startStory();
  const owner = await hire('Olga Owner', ROLES);
  const own = async () => offer(await head.requests.decide(await owner.requests.submit(draft()), APPROVE));
  const all = [];
  for (let round = 0; round < 9; round++) for (const make of [submitted, offered, own]) all.unshift(await make());

  expect(await listed(owner)).toEqual(ids(all.slice(0, 25)));
  for (const query of [{}, { q: 'vices' }, { waiting: true }]) {
    const expected = ids(all);
    let page = await owner.requests.list({ ...query, limit: 9 });
    const seen = ids(page.items);
    all.unshift(await submitted());
    while (page.nextCursor) {
      expect(page.items).toHaveLength(9);
      page = await owner.requests.list({ ...query, limit: 9, cursor: page.nextCursor });
      seen.push(...ids(page.items));
    }
    expect(page.items).not.toEqual([]);
    expect(seen).toEqual(expected);
  }
  expect(await outcome(owner.requests.list({ limit: 101 }))).toBe('422 invalid limit');
  expect(await outcome(owner.requests.list({ cursor: 'nonsense' }))).toBe('422 invalid cursor');
});
