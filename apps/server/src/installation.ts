import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { inThisThread } from './heavy-work/jobs';
import { connect } from './platform/database/connect';
import { folderStore } from './platform/file-store';
import type { Log } from './platform/log';
import { usingSetting } from './platform/operator-error';
import { storedKey } from './platform/secrets';
import type { Services } from './services';
import type { Settings } from './settings';
import { allowedRedirects } from './sign-in/hand-off';

/** Opens, and on first use creates, what the settings name. Whoever sends mail adds the mailer. */
export async function openInstallation(settings: Settings, log: Log): Promise<Services> {
  const { dataDir, publicUrl } = settings;
  const secretKey = await usingSetting('DATA_DIR', async () => {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    return settings.secretKey ?? storedKey(dataDir);
  });
  const db = await usingSetting(settings.databaseUrl ? 'DATABASE_URL' : 'DATA_DIR', async () => {
    const database = await connect(settings, log);
    await database.migrate();
    return database;
  });
  return {
    db,
    heavyWork: inThisThread(db),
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
