import { sql } from 'kysely';
import { expect, onTestFinished, vi } from 'vitest';
import { testOnce } from '../../../../../test/support/databases';
import { Database } from './database';
import { sqliteDialect } from './dialects/sqlite';

async function openNotes() {
  const db = new Database(sqliteDialect(':memory:'));
  onTestFinished(() => db.close());
  await sql`create table notes (text unique)`.execute(db.query);
  const committed = vi.fn();
  const note = (text, andThen = () => text) =>
    db.write(async () => {
      await sql`insert or rollback into notes values (${text})`.execute(db.query);
      db.afterCommit(() => committed(text));
      return andThen();
    });
  const stored = async () => (await sql`select text from notes`.execute(db.query)).rows.map(({ text }) => text);
  return { db, note, stored, committed };
}

const refuse = () => {
  throw new Error('Refused');
};
const outcomesOf = async (writes) =>
  (await Promise.allSettled(writes)).map(({ value, reason }) => value ?? reason.code ?? reason.message);

testOnce('of writes that commit together, one that fails is undone alone', async () => {
  const { db, note, stored, committed } = await openNotes();
  const writes = [note('a'), note('b', refuse), db.write(refuse), note('c')];
  expect(await outcomesOf(writes)).toEqual(['a', 'Refused', 'Refused', 'c']);
  expect(await stored()).toEqual(['a', 'c']);
  expect(committed.mock.calls).toEqual([['a'], ['c']]);
});

testOnce('when the database undoes the whole group, none of its writes is acknowledged', async () => {
  const { note, stored, committed } = await openNotes();
  expect(await outcomesOf([note('a'), note('a'), note('b')])).toEqual(Array(3).fill('SQLITE_CONSTRAINT_UNIQUE'));
  expect([await stored(), committed.mock.calls]).toEqual([[], []]);
  expect([await note('c'), await stored()]).toEqual(['c', ['c']]);
});
