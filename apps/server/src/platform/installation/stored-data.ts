import { existsSync } from 'node:fs';
import { join } from 'node:path';
import retry from 'p-retry';
import { pino } from 'pino';
import { connect, sqliteFileIn } from '../database/connect';
import type { Database } from '../database/database';
import { isBusy } from '../database/dialects/dialect';
import { MIGRATIONS } from '../database/migrations';
import { appliedMigrations, pendingMigrations } from '../database/migrations/runner';
import type { Migrations } from '../database/migrations/tools';
import { t } from '../english';
import { folderStore, type FileStore } from '../file-store';
import type { Log } from '../log';
import { OperatorError, usingSetting } from '../operator-error';
import { readStoredKey } from '../secrets';
import type { Settings } from './settings';

/** An installation's data, opened without migrating it. */
export interface StoredData {
  db: Database;
  /** The migrations that it has been through. */
  migrations: Migrations;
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
  return new OperatorError(databaseUrl ? t('storedData.noneInDatabase') : t('storedData.noneInFolder', { dataDir }));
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
    const migrations = await usingDatabase(settings, () => appliedMigrations(db, MIGRATIONS));
    if (Object.keys(migrations).length === 0) throw noInstallation(settings);
    const secretKey = settings.secretKey ?? (await usingSetting('DATA_DIR', () => readStoredKey(dataDir)));
    return await work({ db, migrations, secretKey, fileStore: folderStore(filesFolderIn(dataDir)) });
  } finally {
    await db.close();
  }
}

export function requireCurrent({ migrations }: StoredData): void {
  if (pendingMigrations(migrations, MIGRATIONS).length > 0) throw new OperatorError(t('storedData.needsUpgrade'));
}
