import { STAGES_BY_STATUS, STATUSES } from '@countersign/core';
import { expect, test } from 'vitest';
import { ids, startStory } from '../../../../../test/support/stories';
import { newId } from '../../platform/ids';
import { indexRequest } from './search-index';

const STATES = STATUSES.flatMap((status) => STAGES_BY_STATUS[status].map((stage) => ({ status, stage })));
const TERMS_BY_TITLE = {
  'Ölçü aleti': 'OLCU',
  'Кабель ΟΔΟΣ': 'бель οδος',
  東京の椅子: '椅',
  'طابعة ليزر': 'ليزر',
  '5%_off': '%_',
};
const TITLES = Object.keys(TERMS_BY_TITLE);

async function everyId(person, query) {
  const { items, nextCursor: cursor } = await person.requests.list({ limit: 50, ...query });
  return [...ids(items), ...(cursor ? await everyId(person, { ...query, cursor }) : [])];
}

/** Every state, title and department together, and then enough of one open and one ended state to need the index. */
async function withLongHistory() {
  const story = await startStory();
  const { db } = story.services;
  await story.submitted();
  const first = await db.query.selectFrom('requests').selectAll().executeTakeFirst();
  const copies = Array.from({ length: 1400 }, (_, nth) => {
    const [number, title] = [`N-${nth}`, TITLES[nth % TITLES.length]];
    const common = { status: nth % 2 ? 'pending' : 'rejected', stage: 'offer' };
    const state = nth < 225 ? STATES[Math.floor(nth / 15)] : common;
    const departmentKey = nth < 225 && nth % 3 ? 'elsewhere' : first.departmentKey;
    return { ...first, ...state, seq: nth + 2, id: newId(), number, title, departmentKey };
  });
  const routed = copies.filter(({ seq, departmentKey }) => departmentKey === 'elsewhere' && seq % 3 === 0);
  await db.write(async () => {
    for (let start = 0; start < copies.length; start += 200) {
      const batch = copies.slice(start, start + 200);
      await db.query.insertInto('requests').values(batch).execute();
    }
    const sent = { userId: story.head.id, fromElsewhere: 1, forReview: 0 };
    const routings = routed.map(({ seq, status, stage }) => ({ ...sent, requestSeq: seq, status, stage }));
    await db.query.insertInto('routings').values(routings).execute();
    for (const { seq } of copies) await indexRequest(db, seq);
  });
  const seenByHead = copies.filter((copy) => copy.departmentKey !== 'elsewhere' || routed.includes(copy));
  return { ...story, seenByHead };
}

test('with any filter, the search index finds what reading every visible request would', async () => {
  const { head, seenByHead } = await withLongHistory();
  const filters = [
    {},
    ...STATUSES.map((status) => ({ status })),
    ...['request', 'offer', 'done'].map((stage) => ({ stage })),
    ...['pending', 'rejected', 'closed'].map((status) => ({ status, stage: 'offer' })),
  ];
  for (const [nth, filter] of filters.entries()) {
    for (const title of nth === 0 ? TITLES : [TITLES[nth % TITLES.length]]) {
      const query = { ...filter, q: TERMS_BY_TITLE[title] };
      const wanted = Object.entries({ ...filter, title });
      const matches = ids(seenByHead.filter((copy) => wanted.every(([column, value]) => copy[column] === value)));
      expect(await everyId(head, query), JSON.stringify(query)).toEqual(matches.toReversed());
      const changes = { ...query, updatedSince: '2031-01-01T00:00:00Z' };
      expect(await everyId(head, changes), JSON.stringify(changes)).toEqual(matches);
    }
  }
});
