import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { startCompany } from '../../../../../test/support/server';
import { insertInto, prepared } from './prepared';

test('a prepared query is built once for each shape, and always runs with the values given', async () => {
  const { db } = (await startCompany()).services;
  let builds = 0;
  const counters = prepared((query, { years, above, newestFirst }) => {
    builds++;
    return query
      .selectFrom('requestCounters')
      .select('last')
      .$if(above !== undefined, (all) => all.where('last', '>', above))
      .where('year', 'in', years)
      .orderBy('year', newestFirst ? 'desc' : 'asc');
  });
  const read = async (filter) => (await counters(db, filter)).map(({ last }) => last);
  await db.write(() =>
    insertInto('requestCounters')(db, { year: 1, last: 10 }, { last: 20, year: 2 }, { year: 3, last: 30 }),
  );

  expect([await read({ years: [1, 2] }), await read({ years: [3, 2] }), builds]).toEqual([[10, 20], [20, 30], 1]);
  expect(await read({ years: [1, 2, 3], above: 10 })).toEqual([20, 30]);
  expect(await read({ above: 20, years: [1, 2, 3] })).toEqual([30]);
  expect(await read({ above: undefined, years: [1, 2, 3] })).toEqual([10, 20, 30]);
  expect(await read({ years: [1, 2], newestFirst: true })).toEqual([20, 10]);
  expect(await read({ years: [1, 2], newestFirst: false })).toEqual([10, 20]);
});

test('a builder that tests a value takes the branch that the real value takes', async () => {
  const { db } = (await startCompany()).services;
  const branchFor = (value) => (value ? 'some' : `none: ${String(value)}`);
  const branches = prepared(
    (_, value, { nested }) => sql`select ${sql.lit(branchFor(value))} as a, ${sql.lit(branchFor(nested[0]))} as b`,
  );
  const values = ['text', '', 7, 0, null, undefined, false, true];

  for (const a of values)
    for (const b of values)
      expect(await branches(db, a, { nested: [b] })).toEqual([{ a: branchFor(a), b: branchFor(b) }]);
});

test('0 is stored and found like any other number, and inserts need no shape for it', async () => {
  const { db } = (await startCompany()).services;
  const insert = insertInto('requestCounters');
  const find = prepared((query, last, from) =>
    query.selectFrom('requestCounters').select('year').where('last', '=', last).where('year', '>=', from),
  );
  await db.write(async () => {
    const building = vi.spyOn(db.query, 'insertInto');
    await insert(db, { year: 0, last: 5 });
    await insert(db, { year: 1, last: 0 });
    expect(building).toHaveBeenCalledOnce();
  });

  expect([await find(db, 5, 0), await find(db, 0, 1), await find(db, 0, 2)]).toEqual([
    [{ year: 0 }],
    [{ year: 1 }],
    [],
  ]);
});

test('a prepared query sees its own write, and nobody else’s before the commit', async () => {
  const { db } = (await startCompany()).services;
  const years = prepared((query) => query.selectFrom('requestCounters').select('year'));
  let written;
  const fromOutside = new Promise((resolve) => (written = resolve)).then(() => years(db));
  const undone = db.write(async () => {
    await insertInto('requestCounters')(db, { year: 1, last: 1 });
    expect(await years(db)).toEqual([{ year: 1 }]);
    written();
    await new Promise(setImmediate);
    throw new Error('Undone');
  });
  await expect(undone).rejects.toThrow('Undone');
  expect(await fromOutside).toEqual([]);
});
