import { execFile } from 'node:child_process';
import { mkdir, rm } from 'node:fs/promises';
import { setImmediate as anySignal } from 'node:timers/promises';
import { promisify } from 'node:util';
import { audit } from '../../company/audit-log';
import { keyFits } from '../../company/seal-key';
import type { Database } from '../../platform/database/database';
import { MIGRATIONS } from '../../platform/database/migrations';
import { outlineOf, type Outline } from '../../platform/database/migrations/outline';
import {
  appliedMigrations,
  checkReferences,
  deferReferences,
  dropSchema,
  migrationsNamed,
  runMigrations,
} from '../../platform/database/migrations/runner';
import { serialsOf, type Migrations } from '../../platform/database/migrations/tools';
import { countRows, inBatches } from '../../platform/database/tables/batches';
import { t } from '../../platform/english';
import type { Settings } from '../../platform/installation/settings';
import { filesFolderIn, openDatabase, usingDatabase } from '../../platform/installation/stored-data';
import { OperatorError, usingSetting } from '../../platform/operator-error';
import type { Progress } from '../../platform/progress';
import { newSecret, readStoredKey, replaceStoredKey } from '../../platform/secrets';
import { indexRequest } from '../../purchases/listing/search-index';
import type { Reaction } from '../../purchases/services';
import { refreshOutdated } from '../rebuild/outdated-requests';
import { readArchive } from './archive';
import { storagePathIn, tableIn } from './format';
import { inspect, type Inspection } from './inspect';
import { insertBatch } from './records';
import { resealer } from './reseal';
import { applySafeguards } from './restore-safeguards';
import { restoreStaging } from './restore-staging';
import { withTemporaryFolder } from './temporary-folder';

interface Options {
  progress: Progress;
  reactions: readonly Reaction[];
  /** Allows sealing everything again when no key at hand fits. */
  lostKey?: boolean;
  /** Nothing has happened since the backup, so all access is kept and the numbers go on. */
  moving?: boolean;
  /** This release's. */
  migrations?: Migrations;
}

async function chooseKey({ secretKey, dataDir }: Settings, archive: Inspection, { lostKey }: Options) {
  const key = secretKey ?? archive.key ?? (await usingSetting('DATA_DIR', () => readStoredKey(dataDir))) ?? newSecret();
  if (keyFits(key, archive.firstLinks)) return { key, isNew: false };
  if (secretKey && archive.key) throw new OperatorError(t('backupArchive.wrongKey'));
  if (lostKey) return { key, isNew: true };
  throw new OperatorError(t('backupArchive.needsKey'));
}

async function requireEmpty(db: Database, known: Migrations): Promise<void> {
  if (Object.keys(await appliedMigrations(db, known)).length === 0) return;
  const company = await db.query.selectFrom('company').select('name').executeTakeFirst();
  if (company) throw new OperatorError(t('backupArchive.notEmpty', { company: company.name }));
}

async function finishFilling(db: Database, { tables }: Outline): Promise<void> {
  await checkReferences(db);
  for (const [name, table] of tables)
    for (const statement of db.dialect.afterFilling(name, serialsOf(table))) await statement.execute(db.query);
}

async function rebuildSearch(db: Database, total: number, progress: Progress): Promise<void> {
  let done = 0;
  for await (const requests of inBatches<{ seq: number }>(db, 'requests', ['seq'], { only: [] })) {
    await indexRequest(db, ...requests.map(({ seq }) => seq));
    progress(t('backupArchive.progress.indexing'), (done += requests.length) / total);
    await anySignal();
  }
}

/** Runs `sync`, because Node cannot flush a whole disk, and flushing each file takes ten times as long. */
async function flushDisksOf(...folders: string[]): Promise<void> {
  if (process.platform !== 'win32') await promisify(execFile)('sync', ['-f', ...folders]);
}

/** One transaction makes the tables as the backup's release had them, fills them, and migrates them to this release. */
export async function restore(settings: Settings, path: string, options: Options) {
  const { progress, reactions, migrations = MIGRATIONS } = options;
  const archive = await inspect(path, progress);
  const { manifest } = archive;
  const itsMigrations = migrationsNamed(manifest.migrations, migrations, 'backup');
  const { key: secretKey, isNew } = await chooseKey(settings, archive, options);

  const filesFolder = filesFolderIn(settings.dataDir);
  await usingSetting('DATA_DIR', () => mkdir(filesFolder, { recursive: true, mode: 0o700 }));
  const staging = restoreStaging(filesFolder);
  const db = await openDatabase(settings);
  const reseal = isNew ? resealer(db, secretKey) : undefined;

  async function unpack({ tables }: Outline): Promise<void> {
    for await (const { name, content } of readArchive(path, (share) =>
      progress(t('backupArchive.progress.restoring'), share),
    )) {
      const [storagePath, table] = [storagePathIn(name), tableIn(name)];
      if (storagePath) staging.put(storagePath, content);
      if (!table) continue;
      const [shape, names] = [tables.get(table), manifest.columns[table]];
      if (!shape || !names) throw new Error(t('backupArchive.damage.strangeTable', { table }));
      await insertBatch(db, table, shape, names, reseal ? await reseal(table, names, content) : content);
    }
  }

  async function fill() {
    await rm(staging.folder, { recursive: true, force: true });
    await dropSchema(db, migrations);
    await runMigrations(db, itsMigrations, { tablesOnly: true });
    const itsOutline = await outlineOf(itsMigrations);
    await deferReferences(db);
    await unpack(itsOutline);
    await finishFilling(db, itsOutline);
    await runMigrations(db, migrations);
    const requests = await countRows(db, 'requests');
    await rebuildSearch(db, requests, progress);
    const services = { ...settings, db, secretKey, reactions, now: Date.now, mailer: undefined };
    const outline = await outlineOf(migrations);
    if (outline.tables.has('outdatedRequests')) await refreshOutdated(services);
    if (isNew) {
      const about = { subject: 'company', subjectId: 'company', subjectName: manifest.company } as const;
      const change = {
        before: { seals: t('backupArchive.sealsBefore') },
        after: { seals: t('backupArchive.sealsAfter') },
      };
      await audit(services, null, { ...about, ...change });
    }
    const safeguards = options.moving ? undefined : await applySafeguards(services, manifest);
    const files = await staging.admit(db, outline, progress);
    if (!settings.secretKey) await replaceStoredKey(settings.dataDir, secretKey);
    await flushDisksOf(settings.dataDir, filesFolder);
    return { manifest, requests, files, resealed: isNew, safeguards };
  }

  try {
    const inUse = await usingDatabase(settings, db.dialect.isInUse);
    await db.changeSchema(() => requireEmpty(db, migrations));
    // A running server would go on sealing entries with its old key, and not the restored one.
    if (inUse) throw new OperatorError(t('backupArchive.serverRunning'));
    db.dialect.beforeFilling?.();
    return await db.changeSchema(async () => {
      await requireEmpty(db, migrations);
      return withTemporaryFolder(staging.folder, fill);
    });
  } finally {
    await db.close();
  }
}
