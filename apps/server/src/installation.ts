import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { Database } from './platform/database/database';
import { folderStore } from './platform/file-store';
import type { Log } from './platform/log';
import { usingSetting } from './platform/operator-error';
import { storedKey } from './platform/secrets';
import type { Services } from './services';
import type { Settings } from './settings';
import { allowedRedirects } from './sign-in/hand-off';

/** Only the driver in use is loaded. */
async function openDatabase({ databaseUrl, dataDir }: Settings, log: Log): Promise<Database> {
  const db = new Database(
    databaseUrl
      ? (await import('./platform/database/postgres')).postgresDialect(databaseUrl, log)
      : (await import('./platform/database/sqlite')).sqliteDialect(join(dataDir, 'countersign.sqlite')),
  );
  await db.migrate();
  return db;
}

/** Opens, and on first use creates, what the settings name. Whoever sends mail adds the mailer. */
export async function openInstallation(settings: Settings, log: Log): Promise<Services> {
  const { dataDir, publicUrl } = settings;
  const secretKey = await usingSetting('DATA_DIR', async () => {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    return settings.secretKey ?? storedKey(dataDir);
  });
  return {
    db: await usingSetting(settings.databaseUrl ? 'DATABASE_URL' : 'DATA_DIR', () => openDatabase(settings, log)),
    now: Date.now,
    mailer: undefined,
    fileStore: folderStore(join(dataDir, 'files')),
    log,
    publicUrl,
    secretKey,
    trustedProxies: settings.trustedProxies,
    signInRedirects: allowedRedirects(publicUrl),
  };
}
