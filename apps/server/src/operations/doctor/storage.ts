import { existsSync } from 'node:fs';
import { access, constants, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { verbatim } from '@countersign/messages';
import { sql } from 'kysely';
import { keyProblem } from '../../company/seal-key';
import { sqliteFileIn } from '../../platform/database/connect';
import type { Database } from '../../platform/database/database';
import { MIGRATIONS } from '../../platform/database/migrations';
import { pendingMigrations } from '../../platform/database/migrations/runner';
import { reasonOf } from '../../platform/failure-reason';
import { folderStore } from '../../platform/file-store';
import type { Settings } from '../../platform/installation/settings';
import { filesFolderIn, type StoredData } from '../../platform/installation/stored-data';
import { msg } from '../../platform/messages';
import { usingSetting } from '../../platform/operator-error';
import { fix, note, ok } from './finding';

const FILES_TRIED = 20;
const LITTLE_ROOM_GB = 1;

async function* checkSqlite(db: Database, path: string) {
  await usingSetting('DATA_DIR', () => access(path, constants.W_OK));
  const { rows } = await sql<{ quick_check: string }>`pragma quick_check(1)`.execute(db.query);
  const verdict = rows[0]?.quick_check;
  yield verdict === 'ok'
    ? ok(msg('doctor.database.sqlite', { path }))
    : fix(msg('doctor.database.damaged', { path, reason: String(verdict) }));
}

async function* checkPostgres(db: Database) {
  const { rows } = await sql<Record<'name' | 'setting', string>>`select name, setting from pg_settings`.execute(
    db.query,
  );
  const server = Object.fromEntries(rows.map(({ name, setting }) => [name, setting]));
  yield ok(msg('doctor.database.postgres', { version: parseInt(String(server.server_version)) }));
  if (server.transaction_read_only === 'on') yield fix(msg('doctor.database.readOnly'));
  if (server.server_encoding !== 'UTF8')
    yield fix(msg('doctor.database.encoding', { encoding: String(server.server_encoding) }));
  for (const name of ['fsync', 'synchronous_commit'])
    if (server[name] === 'off') yield note(msg('doctor.database.unsafeSetting', { name }));
}

export async function* checkDatabase(settings: Settings, { db, migrations, secretKey, fileStore }: StoredData) {
  yield* settings.databaseUrl ? checkPostgres(db) : checkSqlite(db, sqliteFileIn(settings.dataDir));
  if (pendingMigrations(migrations, MIGRATIONS).length > 0) yield note(msg('doctor.database.needsUpgrade'));
  if (!(await db.query.selectFrom('company').select('name').executeTakeFirst()))
    yield note(msg('doctor.database.noCompany'));
  const aboutKey = await keyProblem(db, settings, secretKey);
  if (aboutKey) yield fix(verbatim(aboutKey));

  const newest = await db.query
    .selectFrom('files')
    .select('storagePath')
    .orderBy('id', 'desc')
    .limit(FILES_TRIED)
    .execute();
  if (newest.length > 0 && !newest.some(({ storagePath }) => existsSync(fileStore.locate(storagePath))))
    yield fix(msg('doctor.database.filesMissing', { folder: filesFolderIn(settings.dataDir) }));
}

export async function* checkFileStore({ dataDir }: Settings) {
  const folder = filesFolderIn(dataDir);
  // The store's own way of saving makes folders, which would belong to whoever runs this.
  const trial = join(folder, `doctor-${process.pid}`);
  try {
    await writeFile(trial, 'trial', { flush: true }).finally(() => rm(trial, { force: true }));
  } catch (failure) {
    yield fix(
      existsSync(folder)
        ? msg('doctor.files.notWritable', { folder, reason: reasonOf(failure) })
        : msg('doctor.files.noFolder', { folder }),
    );
    return;
  }

  const gigabytes = (await folderStore(folder).freeBytes()) / 1e9;
  yield gigabytes < LITTLE_ROOM_GB
    ? note(msg('doctor.files.littleRoom', { folder, megabytes: (gigabytes * 1000).toFixed(0) }))
    : ok(msg('doctor.files.ok', { folder, gigabytes: gigabytes.toFixed(0) }));
  if ((await stat(dataDir)).mode & constants.S_IXOTH) yield note(msg('doctor.files.openToAll', { dataDir }));
}
