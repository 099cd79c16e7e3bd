import { randomBytes } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { rename, stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { version } from '../../../package.json';
import { keyProblem } from '../../company/seal-key';
import type { Database } from '../../platform/database/database';
import { outlineOf, type Outline } from '../../platform/database/migrations/outline';
import { appliedMigrations } from '../../platform/database/migrations/runner';
import { countRows } from '../../platform/database/tables/batches';
import { t } from '../../platform/english';
import type { Settings } from '../../platform/installation/settings';
import type { StoredData } from '../../platform/installation/stored-data';
import { OperatorError } from '../../platform/operator-error';
import type { Progress } from '../../platform/progress';
import { readingAhead } from '../../platform/reading-ahead';
import { writeArchive, type AddEntry } from './archive';
import { fileEntry, KEY_ENTRY, MANIFEST_ENTRY, recordsEntry, type Manifest } from './format';
import { batchesIn, namedFiles } from './records';
import { withTemporaryFolder } from './temporary-folder';

export interface Backup {
  path: string;
  requests: number;
  files: number;
  /** What it should hold and does not. */
  gaps: string[];
}

interface Writing {
  outline: Outline;
  add: AddEntry;
  progress: Progress;
}

const GZIP_START = '1f8b';

function fileCopier({ db, fileStore }: StoredData, { outline, add, progress }: Writing) {
  const tried = new Set<string>();
  const absent = new Set<string>();

  /**
   * Copies the files that earlier calls did not. If `newlyAbsent` is true, `files` and `lost` are not final: call it
   * again.
   */
  return async function copyFiles() {
    const outcome = { files: 0, lost: [] as string[], newlyAbsent: false };

    async function* untried() {
      for await (const storagePaths of namedFiles(db, outline, (share) =>
        progress(t('backupArchive.progress.copyingFiles'), share),
      )) {
        for (const storagePath of storagePaths) {
          if (absent.has(storagePath)) outcome.lost.push(fileStore.locate(storagePath));
          else outcome.files++;
          if (tried.has(storagePath)) continue;
          tried.add(storagePath);
          yield storagePath;
        }
      }
    }

    for await (const [storagePath, content] of readingAhead(untried(), (each) => fileStore.locate(each))) {
      if (Buffer.isBuffer(content)) await add(fileEntry(storagePath), content);
      else if (content.code !== 'ENOENT') throw content;
      else {
        absent.add(storagePath);
        outcome.newlyAbsent = true;
      }
    }
    return outcome;
  };
}

async function copyRecords(db: Database, { outline, add, progress }: Writing): Promise<void> {
  let [done, total] = [0, 0];
  for (const table of outline.tables.keys()) total += await countRows(db, table);
  for (const [table, shape] of outline.tables) {
    let batch = 0;
    for await (const { json, count } of batchesIn(db, table, shape)) {
      await add(recordsEntry(table, ++batch), json);
      progress(t('backupArchive.progress.copyingRecords'), (done += count) / total);
    }
  }
}

/**
 * Copies the records from one snapshot, with every file that they refer to. A missing file may just have been deleted,
 * so it tries again with a newer snapshot. Content is deleted after its record, so if the record is still there, the
 * file is lost.
 */
async function copyContents(data: StoredData, writing: Writing) {
  const { db, migrations } = data;
  const copyFiles = fileCopier(data, writing);
  // The bulk is copied beforehand, since the database must keep old rows for as long as a snapshot lasts.
  await copyFiles();
  for (;;) {
    const copied = await db.snapshot(async () => {
      await appliedMigrations(db, migrations).catch((cause: unknown) => {
        throw cause instanceof OperatorError ? new Error(t('backupArchive.upgradedMeanwhile')) : cause;
      });
      const { newlyAbsent, ...files } = await copyFiles();
      if (newlyAbsent) return undefined;
      await copyRecords(db, writing);
      return { ...files, requests: await countRows(db, 'requests') };
    });
    if (copied) return copied;
  }
}

async function requireReplaceable(path: string): Promise<void> {
  if (!existsSync(path)) return;
  const start = (await stat(path)).isFile() && (await buffer(createReadStream(path, { end: 1 }))).toString('hex');
  if (start !== '' && start !== GZIP_START) throw new OperatorError(t('backupArchive.notReplaceable', { path }));
}

export async function backUp(
  settings: Settings,
  data: StoredData,
  target: string,
  progress: Progress,
): Promise<Backup> {
  const { db, migrations, secretKey } = data;
  const company = await db.query.selectFrom('company').select('name').executeTakeFirst();
  if (!company) throw new OperatorError(t('backupArchive.emptyInstallation'));
  await requireReplaceable(target);
  const aboutKey = await keyProblem(db, settings, secretKey);
  const outline = await outlineOf(migrations);
  const manifest: Manifest = {
    release: version,
    takenAt: new Date().toISOString(),
    company: company.name,
    migrations: Object.keys(migrations),
    columns: Object.fromEntries([...outline.tables].map(([table, { columns }]) => [table, Object.keys(columns)])),
  };

  const unfinished = `${target}.${randomBytes(4).toString('hex')}.unfinished`;
  return withTemporaryFolder(unfinished, async () => {
    const { lost, ...counts } = await writeArchive(unfinished, async (add) => {
      await add(MANIFEST_ENTRY, JSON.stringify(manifest));
      if (secretKey && !settings.secretKey && !aboutKey) await add(KEY_ENTRY, secretKey);
      return copyContents(data, { outline, add, progress });
    });
    const gaps = [
      ...(aboutKey ? [aboutKey] : []),
      ...lost.map((file) => t('backupArchive.fileMissing', { path: file })),
    ];
    // An incomplete backup gets another name, so that it never replaces a complete one.
    const path = gaps.length > 0 ? `${target}.incomplete` : target;
    await rename(unfinished, path);
    return { path, gaps, ...counts };
  });
}
