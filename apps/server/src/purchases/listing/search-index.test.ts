import { expect, test } from 'vitest';
import { fileForm } from '../../../../../test/support/sample-files';
import { REJECT, startStory } from '../../../../../test/support/stories';
import { batchesOf } from '../../platform/event-loop-turns';
import { newId } from '../../platform/ids';
import { indexRequest } from './search-index';

async function everyPage(list, query) {
  const { items, nextCursor: cursor } = await list({ limit: 40, ...query });
  return cursor ? [...items, ...(await everyPage(list, { ...query, cursor }))] : items;
}

test('in a history too long to read, search finds every match once, newest first', async () => {
  const { services, head, requester, buyer, admin, submitted } = await startStory();
  const { db } = services;
  const rejected = await head.requests.decide(await submitted(), REJECT);
  const first = await db.query.selectFrom('requests').selectAll().executeTakeFirst();

  // Ever further apart, as if 300,000 others lay between them, and some where a block of the index starts.
  const copies = Array.from({ length: 560 }, (_, age) => {
    const [number, title] = [`N-${age}`, `${age % 3 ? 'pallet racking' : 'headsets 🎧'} ${age % 50}`];
    const seq = 2 ** 19 - age * age;
    const status = { 1: 'pending', 2: 'cancelled' }[age % 29] ?? 'rejected';
    return { ...first, seq, id: newId(), number, title, status };
  });
  await db.write(async () => {
    for (const batch of batchesOf(copies)) await db.query.insertInto('requests').values(batch).execute();
    for (const { seq } of copies) await indexRequest(db, seq);
  });

  for (const [person, query] of [
    [admin, { q: 'headsets' }],
    [head, { q: 'pallet racking 4' }],
    [head, { q: '-14 pallet racking 14' }],
    [admin, { q: '-30 headsets 🎧 3', status: 'pending' }],
    [admin, { q: '-60 headsets 🎧 1', status: 'cancelled' }],
    [requester, { q: '🎧', status: 'rejected' }],
    [head, { q: '7', stage: 'pre_approval' }],
    [admin, { q: 'headsets', status: 'pending' }],
    [admin, { q: 'N-519' }],
    [admin, { q: 'n-' }],
    [admin, { q: 'pallets' }],
  ]) {
    const words = query.q.toLowerCase().split(' ');
    const matches = copies.filter(
      ({ number, title, status }) =>
        words.every((word) => `${number.toLowerCase()} ${title}`.includes(word)) && status === (query.status ?? status),
    );
    expect(await everyPage(person.requests.list, query), query.q).toMatchObject(matches.map(({ id }) => ({ id })));
  }
  expect(await everyPage(head.requests.list, { q: 'vices', status: 'rejected' })).toMatchObject([{ id: rejected.id }]);
  expect(await everyPage(buyer.requests.list, { q: 'headsets' })).toEqual([]);
  expect(await everyPage(admin.requests.list, { q: 'headsets', updatedSince: '2031-01-01T00:00:00Z' })).toMatchObject(
    copies.flatMap(({ id }, age) => (age % 3 ? [] : { id })).reverse(),
  );

  const { id } = await requester.files.upload(fileForm({ name: 'Floor plan.pdf' }));
  const file = await db.query.selectFrom('files').selectAll().where('id', '=', id).executeTakeFirst();
  await db.write(async () => {
    const files = copies.map(({ seq }, age) => ({ ...file, id: newId(), requestSeq: seq, search: `plan ${age}.pdf` }));
    await db.query.insertInto('files').values(files).execute();
    await db.query.updateTable('requests').set({ hasFiles: 1 }).execute();
    for (const { seq } of copies.slice(300, 303)) await indexRequest(db, seq);
  });
  for (const q of ['plan 301.', 'n-301'])
    expect(await everyPage(head.files.list, { q }), q).toMatchObject([{ request: { number: 'N-301' } }]);
});
