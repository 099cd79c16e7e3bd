import { HOUR } from '@countersign/core';
import { expect, test, vi } from 'vitest';
import { APPROVE, ids, startStory } from '../../../../../test/support/stories';
import { comment } from '../../features/requests/comments';
import { newId } from '../../platform/ids';

const EVER = '2000-01-01T00:00:00+01:00';

/** Each call gives what has changed since the last, in pages of two. */
function follower(person, filter) {
  let updatedSince = EVER;
  return async (betweenPages) => {
    const seen = [];
    let page;
    do {
      page = await person.requests.list({ limit: 2, ...filter, updatedSince, cursor: page?.nextCursor });
      seen.push(...ids(page.items));
      await betweenPages?.(seen);
    } while (page.nextCursor);
    updatedSince = page.nextUpdatedSince;
    return seen;
  };
}

test('catching up misses nothing with equal times, clocks that differ, or changes between pages', async () => {
  let time = Date.parse('2031-03-10T09:00:00Z');
  const { admin, requester, head, buyer, finance, hire, submitted } = await startStory({ now: () => time });
  const news = follower(admin);
  expect(await news()).toEqual([]);

  const requests = [];
  while (requests.length < 5) requests.push(await submitted());
  const [a, b, c, d, e] = ids(requests);
  const preApprove = (index) => head.requests.decide(requests[index], APPROVE);
  const meddle = async (seen) => seen.length === 2 && (await preApprove(0), await preApprove(3));
  expect(await news(meddle)).toEqual([a, b, c, e, a, d]);
  expect(await news()).toEqual([]);

  for (const [index, shift] of [
    [4, HOUR],
    [1, -2 * HOUR],
  ]) {
    time += shift;
    await preApprove(index);
    expect(await news()).toEqual([requests[index].id]);
  }
  const { id: f } = await submitted();
  expect(await news()).toEqual([f]);

  const stranger = await hire('Olga Other', ['pre_approver'], { department: 'Sales' });
  for (const person of [admin, requester, head]) expect(await follower(person)()).toEqual([c, a, d, e, b, f]);
  expect(await follower(buyer)()).toEqual([a, d, e, b]);
  for (const person of [finance, stranger]) expect(await follower(person)()).toEqual([]);
  for (const filter of [{ waiting: true }, { stage: 'pre_approval', q: 'vices' }])
    expect(await follower(head, filter)()).toEqual([c, f]);
});

test('someone who was sent hundreds of other departments’ requests catches up on those and no others', async () => {
  const { services, head, hire, draft } = await startStory();
  const { db } = services;
  const outsider = await hire('Otto Outsider', ['requester'], { department: 'Sales' });
  const routed = [(await outsider.requests.submit(draft())).id];
  const [request] = await db.query.selectFrom('requests').selectAll().execute();
  const [routing] = await db.query.selectFrom('routings').selectAll().execute();

  const copies = [...Array(520).keys()].map((n) => ({ ...request, seq: n + 2, id: newId(), number: `PR-${n}` }));
  const sent = copies.filter(({ seq }) => seq % 50 !== 0);
  await db.write(async () => {
    await db.query.insertInto('requests').values(copies).execute();
    await db.query
      .insertInto('routings')
      .values(sent.map(({ seq }) => ({ ...routing, requestSeq: seq })))
      .execute();
  });
  expect(await follower(head, { limit: 100 })()).toEqual([...routed, ...ids(sent)]);
});

test('a change that commits after a later one is not passed over', async () => {
  const { services, admin, requester, head, submitted } = await startStory();
  const { db } = services;
  const [slow, quick] = [await submitted(), await submitted()];
  const news = follower(admin);
  await news();

  let commit;
  const slowWrite = db.write(async () => {
    await comment(services, { person: requester }, { requestId: slow.id, text: 'Slow to commit' });
    await new Promise((resolve) => (commit = resolve));
  });
  await vi.waitUntil(() => commit, 30_000);
  // Only on PostgreSQL can one write overtake another.
  const quickWrite = head.requests.decide(quick, APPROVE);
  if (db.dialect.lock) await quickWrite;

  const locks = vi.spyOn(db, 'lock');
  let during;
  const reading = news().then((seen) => (during = seen));
  await vi.waitUntil(() => during ?? locks.mock.calls.length > 0, 30_000);
  commit();
  await Promise.all([slowWrite, quickWrite, reading]);
  expect([...during, ...(await news())]).toEqual([slow.id, quick.id]);
});
