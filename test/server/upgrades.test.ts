import { mkdir, readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { backUp } from '../../apps/server/src/operations/backup/back-up';
import { Database } from '../../apps/server/src/platform/database/database';
import { sqliteDialect } from '../../apps/server/src/platform/database/dialects/sqlite';
import { MIGRATIONS } from '../../apps/server/src/platform/database/migrations';
import { outlineOf } from '../../apps/server/src/platform/database/migrations/outline';
import { batchesOf } from '../../apps/server/src/platform/database/tables/batches';
import { folderStore } from '../../apps/server/src/platform/file-store';
import { freePort } from '../../dev/free-port';
import { version } from '../../package.json';
import { SETUP_ARGUMENTS } from '../support/command';
import { FIRST_MIGRATIONS, restored } from '../support/first-release';
import { newDatabaseUrl } from '../support/server';
import { everyRow, newPlace, refusalOf } from '../support/stored-company';

const copiesIn = async ({ settings }) => (await readdir(settings.dataDir)).filter((name) => name.includes('.before-'));

test('a later release migrates once or not at all, and this one then leaves its data alone', async () => {
  const place = await newPlace(await newDatabaseUrl());
  const { dataDir, databaseUrl } = place.settings;
  await place.run(SETUP_ARGUMENTS);
  const connections = [await place.connect(), await place.connect(), await place.connect()];
  const [db] = connections;
  const before = await everyRow(db);

  let runs = 0;
  async function addNotes({ createTable }) {
    runs++;
    await createTable('notes', { columns: { userId: 'text -> users.id' }, key: ['userId'] });
  }
  const later = { ...MIGRATIONS, '998-notes': addNotes };
  await expect(db.migrate({ ...later, '999-again': addNotes })).rejects.toThrow(
    '999-again failed, and the data is as it was',
  );
  expect(await everyRow(db)).toEqual(before);

  runs = 0;
  await Promise.all(connections.map((each) => each.migrate(later)));
  const after = await everyRow(db);
  expect([runs, after]).toEqual([
    1,
    { ...before, notes: [], migrations: [...before.migrations, '{"name":"998-notes"}'] },
  ]);

  expect(await copiesIn(place)).toEqual(databaseUrl ? [] : ['countersign.sqlite.before-998-notes']);
  for (const name of await copiesIn(place)) {
    expect((await stat(join(dataDir, name))).mode & 0o777).toBe(0o600);
    const copy = new Database(sqliteDialect(join(dataDir, name)));
    expect(await everyRow(copy).finally(() => copy.close())).toEqual(before);
  }

  const secretKey = await readFile(join(dataDir, 'secret.key'), 'utf8');
  await backUp(
    place.settings,
    { db, migrations: later, secretKey },
    join(place.folder, 'later.tar.gz'),
    () => undefined,
  );
  for (const [command, what] of [
    [['serve'], 'data'],
    [['backup', 'now.tar.gz'], 'data'],
    [['restore', 'later.tar.gz'], 'backup'],
  ])
    expect(await refusalOf(place.run(command))).toBe(
      `This ${what} is from a newer release of Countersign, so install that release or a later one.\n`,
    );
  expect(await everyRow(db)).toEqual(after);
});

test('backup, verify and doctor neither create nor migrate, and servers that start together upgrade once', async () => {
  const place = await newPlace(await newDatabaseUrl());
  const lookers = [['backup', 'backup.tar.gz'], ['verify'], ['doctor']];
  for (const { exitCode, stdout, stderr } of await Promise.all(lookers.map((command) => place.run(command))))
    expect([exitCode, stdout + stderr]).toEqual([1, expect.stringContaining('There is no installation')]);
  expect(await readdir(place.folder)).toEqual([]);

  await mkdir(place.settings.dataDir);
  const db = await place.connect();
  expect(await everyRow(db)).toEqual({});
  const names = Object.keys(MIGRATIONS);
  await db.migrate(Object.fromEntries(Object.entries(MIGRATIONS).slice(0, -1)));
  const earlier = await everyRow(db);
  const [, verified, examined] = await Promise.all(lookers.map((command) => place.run(command)));
  for (const output of [verified.stderr, examined.stdout]) expect(output).toContain('is from an earlier release');
  expect(await everyRow(db)).toEqual(earlier);

  await Promise.all([place.serve(), place.serve({ PORT: await freePort() })]);
  expect((await everyRow(db)).migrations).toHaveLength(names.length);
  expect(await copiesIn(place)).toEqual(
    place.settings.databaseUrl ? [] : [`countersign.sqlite.before-${names.at(-1)}`],
  );
});

const firstTables = Object.fromEntries((await outlineOf(FIRST_MIGRATIONS)).tables);
const progress = () => undefined;
const withColumns = (table, columns) => ({ ...table, columns: { ...table.columns, ...columns } });
const without = (row, column) => Object.fromEntries(Object.entries(row).filter(([name]) => name !== column));

const REGIONS = ['north', ...Array(600).keys()].map(String);

async function reshape({ createTable, addColumn, rebuildTable, convert }) {
  const { suppliers, requests, audit } = firstTables;
  const regions = REGIONS.map((id) => ({ id, old: 1 }));
  const everyRegion = async (db) => (await Readable.from(batchesOf(db, 'regions', ['id'])).toArray()).flat();
  await createTable('regions', { columns: { id: 'text', old: 'number' }, key: ['id'] });
  await convert(async (db) => {
    await db.insertInto('regions').values(regions).execute();
    expect(await everyRegion(db)).toHaveLength(601);
  });
  await rebuildTable('regions', { columns: { id: 'text', label: 'text' }, key: ['id'] }, { label: 'upper(id)' });
  await convert(async (db) => expect((await everyRegion(db)).at(-1)).toEqual({ id: 'north', label: 'NORTH' }));

  await addColumn('timeline', 'source', 'text', "it's old");
  await addColumn('users', 'regionId', 'text? -> regions.id', 'north');
  await addColumn('users', 'visits', 'number', 7);
  const columns = { ...without(suppliers.columns, 'email'), mails: 'number', nickname: 'text?' };
  await rebuildTable('suppliers', { ...suppliers, columns, unique: [] }, { mails: 'length(name)', taxKey: `'x'` });
  await rebuildTable('requests', withColumns(requests, { twice: 'number' }), { twice: 'total * 2' });
  await rebuildTable('audit', audit);
  await convert(async (db) => {
    for await (const batch of batchesOf(db, 'suppliers', ['id']))
      for (const { id, name } of batch)
        await db.updateTable('suppliers').set({ nickname: name.toUpperCase() }).where('id', '=', id).execute();
  });
}

function reshaped(before) {
  const each = (table, change) => before[table].map((row) => JSON.stringify(change(JSON.parse(row)))).sort();
  return {
    ...before,
    migrations: [...before.migrations, '{"name":"999-reshape"}'],
    regions: REGIONS.map((id) => JSON.stringify({ id, label: id.toUpperCase() })).sort(),
    timeline: each('timeline', (row) => ({ ...row, source: "it's old" })),
    users: each('users', (row) => ({ ...row, regionId: 'north', visits: 7 })),
    requests: each('requests', (row) => ({ ...row, twice: row.total * 2 })),
    suppliers: each('suppliers', (row) => ({
      ...without(row, 'email'),
      taxKey: 'x',
      mails: row.name.length,
      nickname: row.name.toUpperCase(),
    })),
  };
}

test('columns are added, tables rebuilt and data converted alike in an upgrade, a restore and the next backup', async () => {
  const migrations = { ...FIRST_MIGRATIONS, '999-reshape': reshape };
  const { db, settings, folder } = await restored(FIRST_MIGRATIONS);
  const expected = reshaped(await everyRow(db));
  await db.migrate(migrations);
  expect(await everyRow(db)).toEqual(expected);
  expect(await everyRow((await restored(migrations)).db)).toEqual(expected);

  const secretKey = await readFile(join(settings.dataDir, 'secret.key'), 'utf8');
  const fileStore = folderStore(join(settings.dataDir, 'files'));
  const { path } = await backUp(
    settings,
    { db, migrations, secretKey, fileStore },
    join(folder, 'next.tar.gz'),
    progress,
  );
  expect(await everyRow((await restored(migrations, path)).db)).toEqual(expected);

  const run = (statement) => db.write(() => sql.raw(statement).execute(db.query));
  for (const breaking of [
    'delete from suppliers',
    `update offers set "supplierId" = 'nobody'`,
    `update requests set "requesterId" = 'nobody'`,
    `update users set "regionId" = 'nowhere'`,
  ])
    await expect(run(breaking), breaking).rejects.toThrow(/foreign key/i);
  await expect(run('update requests set "estimatedTotal" = -1')).rejects.toThrow(/check/i);
  await expect(run('delete from audit')).rejects.toThrow('audit is append-only');
  const { rows } = await run(`insert into audit (text, seal) values ('', '') returning position`);
  expect(rows).toEqual([{ position: expected.audit.length + 1 }]);
});

test('a migration that would break a reference or leave a column unfilled changes nothing', async () => {
  const { db } = await restored(FIRST_MIGRATIONS);
  const before = await everyRow(db);
  const { suppliers } = firstTables;
  for (const [step, reason] of [
    [({ rebuildTable }) => rebuildTable('suppliers', suppliers, { id: `id || '!'` }), 'foreign key'],
    [({ convert }) => convert((old) => old.deleteFrom('suppliers').execute()), 'foreign key'],
    [({ rebuildTable }) => rebuildTable('suppliers', withColumns(suppliers, { rank: 'number' })), 'not.null'],
    [({ addColumn }) => addColumn('suppliers', 'rank', 'number'), 'needs a value'],
  ]) {
    await expect(db.migrate({ ...FIRST_MIGRATIONS, '999-broken': step })).rejects.toThrow(
      new RegExp(`999-broken failed, and the data is as it was: .*${reason}`, 'i'),
    );
    expect(await everyRow(db)).toEqual(before);
  }
  const later = { '998-broken': ({ convert }) => convert((old) => old.deleteFrom('suppliers').execute()) };
  await expect(db.migrate({ ...FIRST_MIGRATIONS, ...later, '999-sound': async () => {} })).rejects.toThrow(
    /998-broken( to 999-sound)? failed, and the data is as it was: (?=.*foreign key).*suppliers/,
  );
  expect(await everyRow(db)).toEqual(before);
  await expect(db.write(() => db.query.deleteFrom('suppliers').execute())).rejects.toThrow(/foreign key/i);
});

test('a restore has every index that an upgrade makes', async () => {
  async function indexesOf({ db, settings }) {
    const names = settings.databaseUrl
      ? sql`select indexname as name from pg_indexes where schemaname = 'public'`
      : sql`select name from sqlite_schema where type = 'index'`;
    return (await sql`${names} order by 1`.execute(db.query)).rows;
  }
  const ofThisRelease = join(import.meta.dirname, `../releases/${version}/backup.tar.gz`);
  expect(await indexesOf(await restored(MIGRATIONS, ofThisRelease))).toEqual(
    await indexesOf(await restored(MIGRATIONS)),
  );
});
