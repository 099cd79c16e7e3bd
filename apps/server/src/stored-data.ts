import { existsSync } from 'node:fs';
import { join } from 'node:path';
import retry from 'p-retry';
import { pino } from 'pino';
import { connect, sqliteFileIn } from './platform/database/connect';
import type { Database } from './platform/database/database';
import { isBusy } from './platform/database/dialect';
import { MIGRATIONS } from './platform/database/migrations';
import { stepsDone, stepsLeft } from './platform/database/migrations/running';
import type { SchemaSteps } from './platform/database/migrations/tools';
import { folderStore, type FileStore } from './platform/file-store';
import type { Log } from './platform/log';
import { OperatorError, usingSetting } from './platform/operator-error';
import { readStoredKey } from './platform/secrets';
import type { Settings } from './settings';

/** An installation as it was found. */
export interface StoredData {
  db: Database;
  /** The migrations that it has been through. */
  steps: SchemaSteps;
  fileStore: FileStore;
  secretKey: string | undefined;
}

/** SQLite does not wait for another process that is switching a new file to WAL at the same moment. */
const WHILE_BUSY = { retries: 3, minTimeout: 50, shouldRetry: isBusy };

export const filesFolderIn = (dataDir: string) => join(dataDir, 'files');

export const commandLog = (): Log => pino({ level: 'warn' }, process.stderr);

export function usingDatabase<Result>({ databaseUrl }: Settings, attempt: () => Promise<Result>): Promise<Result> {
  return usingSetting(databaseUrl ? 'DATABASE_URL' : 'DATA_DIR', attempt);
}

export function openDatabase(settings: Settings, log = commandLog()): Promise<Database> {
  return usingDatabase(settings, () => retry(() => connect(settings, log), WHILE_BUSY));
}

function noInstallation({ databaseUrl, dataDir }: Settings): OperatorError {
  const [place, setting] = databaseUrl ? ['this PostgreSQL database', 'DATABASE_URL'] : [dataDir, 'DATA_DIR'];
  return new OperatorError(
    `There is no installation in ${place}. Check ${setting}, or start one with “countersign serve”.`,
  );
}

/** Creates nothing and migrates nothing. */
export async function withStoredData<Result>(
  settings: Settings,
  work: (data: StoredData) => Promise<Result>,
): Promise<Result> {
  const { databaseUrl, dataDir } = settings;
  if (!databaseUrl && !existsSync(sqliteFileIn(dataDir))) throw noInstallation(settings);
  const db = await openDatabase(settings);
  try {
    const steps = await usingDatabase(settings, () => stepsDone(db, MIGRATIONS));
    if (Object.keys(steps).length === 0) throw noInstallation(settings);
    const secretKey = settings.secretKey ?? (await usingSetting('DATA_DIR', () => readStoredKey(dataDir)));
    return await work({ db, steps, secretKey, fileStore: folderStore(filesFolderIn(dataDir)) });
  } finally {
    await db.close();
  }
}

export function requireCurrent({ steps }: StoredData): void {
  if (stepsLeft(steps, MIGRATIONS).length > 0)
    throw new OperatorError('This data is from an earlier release. Start “countersign serve” once to upgrade it.');
}
