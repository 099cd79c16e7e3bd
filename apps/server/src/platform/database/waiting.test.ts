import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { Database } from './database';
import { sqliteDialect } from './dialects/sqlite';

test('on SQLite a write waits for another connection’s without holding up the thread', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'countersign-test-'));
  const [server, importer] = [1, 2].map(() => new Database(sqliteDialect(join(folder, 'data.sqlite'))));
  onTestFinished(() => Promise.all([server.close(), importer.close()]).then(() => rm(folder, { recursive: true })));
  await server.migrate();
  const count = (db, year) => db.query.insertInto('requestCounters').values({ year, last: 1 }).execute();
  const years = () => server.query.selectFrom('requestCounters').select('year').orderBy('year').execute();

  let finishImport;
  const importing = importer.write(() =>
    count(importer, 2026).then(() => new Promise((done) => (finishImport = done))),
  );
  await nextTurn();
  const waiting = server.write(() => count(server, 2027));
  await nextTurn();
  expect(await years()).toEqual([]);

  finishImport();
  await Promise.all([importing, waiting]);
  expect(await years()).toEqual([{ year: 2026 }, { year: 2027 }]);
});
