import { existsSync } from 'node:fs';
import { access, constants, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { keyProblem } from '../../company/seal-key';
import { sqliteFileIn } from '../../platform/database/connect';
import type { Database } from '../../platform/database/database';
import { MIGRATIONS } from '../../platform/database/migrations';
import { pendingMigrations } from '../../platform/database/migrations/runner';
import { folderStore } from '../../platform/file-store';
import type { Settings } from '../../platform/installation/settings';
import { filesFolderIn, type StoredData } from '../../platform/installation/stored-data';
import { reasonOf, usingSetting } from '../../platform/operator-error';
import { fix, note, ok } from './finding';

const FILES_TRIED = 20;
const LITTLE_ROOM_GB = 1;

async function* checkSqlite(db: Database, path: string) {
  await usingSetting('DATA_DIR', () => access(path, constants.W_OK));
  const { rows } = await sql<{ quick_check: string }>`pragma quick_check(1)`.execute(db.query);
  const verdict = rows[0]?.quick_check;
  yield verdict === 'ok'
    ? ok(`SQLite, in ${path}.`)
    : fix(`${path} is damaged (${String(verdict)}). Restore a backup.`);
}

async function* checkPostgres(db: Database) {
  const { rows } = await sql<Record<'name' | 'setting', string>>`select name, setting from pg_settings`.execute(
    db.query,
  );
  const server = Object.fromEntries(rows.map(({ name, setting }) => [name, setting]));
  yield ok(`PostgreSQL ${parseInt(String(server.server_version))} answers.`);
  if (server.transaction_read_only === 'on') yield fix('It only reads. DATABASE_URL must name the primary server.');
  if (server.server_encoding !== 'UTF8')
    yield fix(`Its encoding is ${String(server.server_encoding)}. Move to a database made with ENCODING 'UTF8'.`);
  for (const name of ['fsync', 'synchronous_commit'])
    if (server[name] === 'off') yield note(`Its ${name} is off, so a crash can lose what was saved. Turn it on.`);
}

export async function* checkDatabase(settings: Settings, { db, migrations, secretKey, fileStore }: StoredData) {
  yield* settings.databaseUrl ? checkPostgres(db) : checkSqlite(db, sqliteFileIn(settings.dataDir));
  if (pendingMigrations(migrations, MIGRATIONS).length > 0)
    yield note('The data is from an earlier release. “countersign serve” will upgrade it, so take a backup first.');
  if (!(await db.query.selectFrom('company').select('name').executeTakeFirst()))
    yield note('There is no company yet. “countersign serve” prints a link to set it up.');
  const aboutKey = await keyProblem(db, settings, secretKey);
  if (aboutKey) yield fix(aboutKey);

  const newest = await db.query
    .selectFrom('files')
    .select('storagePath')
    .orderBy('id', 'desc')
    .limit(FILES_TRIED)
    .execute();
  if (newest.length > 0 && !newest.some(({ storagePath }) => existsSync(fileStore.locate(storagePath))))
    yield fix(`Its files are not in ${filesFolderIn(settings.dataDir)}. Check DATA_DIR, and that its disk is mounted.`);
}

export async function* checkFileStore({ dataDir }: Settings) {
  const folder = filesFolderIn(dataDir);
  // The store's own way of saving makes folders, which would belong to whoever runs this.
  const trial = join(folder, `doctor-${process.pid}`);
  try {
    await writeFile(trial, 'A trial', { flush: true }).finally(() => rm(trial, { force: true }));
  } catch (failure) {
    yield fix(
      existsSync(folder)
        ? `Nothing can be saved in ${folder} (${reasonOf(failure)}). Check its owner and the room on its disk.`
        : `${folder} does not exist. Check DATA_DIR, and that its disk is mounted.`,
    );
    return;
  }

  const gigabytes = (await folderStore(folder).freeBytes()) / 1e9;
  yield gigabytes < LITTLE_ROOM_GB
    ? note(`${folder} has only ${(gigabytes * 1000).toFixed(0)} MB free. Make room on its disk.`)
    : ok(`${folder} takes files, and has ${gigabytes.toFixed(0)} GB free.`);
  if ((await stat(dataDir)).mode & constants.S_IXOTH)
    yield note(`Every account on this machine can look into ${dataDir}. Run “chmod o-rwx” on it.`);
}
