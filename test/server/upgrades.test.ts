import { mkdir, readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { backUp } from '../../apps/server/src/backup/backing-up';
import { Database } from '../../apps/server/src/platform/database/database';
import { MIGRATIONS } from '../../apps/server/src/platform/database/migrations';
import { sqliteDialect } from '../../apps/server/src/platform/database/sqlite';
import { freePort } from '../../dev/free-port';
import { SETUP_ARGUMENTS } from '../support/command';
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
  await backUp(place.settings, { db, steps: later, secretKey }, join(place.folder, 'later.tar.gz'), () => undefined);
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
