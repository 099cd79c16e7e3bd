import { access, constants, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import retry from 'p-retry';
import { inThisThread } from './heavy-work/jobs';
import { webhookNetwork } from './integrations/network';
import { connect } from './platform/database/connect';
import { isBusy } from './platform/database/dialect';
import { folderStore } from './platform/file-store';
import type { Log } from './platform/log';
import { usingSetting } from './platform/operator-error';
import { storedKey } from './platform/secrets';
import { gatewayTexter } from './platform/sms';
import type { Services } from './services';
import type { Settings } from './settings';
import { allowedRedirects } from './sign-in/hand-off';

/** SQLite does not wait for another process that is switching a new file to WAL at the same moment. */
const WHILE_BUSY = { retries: 3, minTimeout: 50, shouldRetry: isBusy };

/** Opens, and on first use creates, what the settings name. Whoever sends mail adds the mailer. */
export async function openInstallation(settings: Settings, log: Log): Promise<Services> {
  const { dataDir, publicUrl } = settings;
  const filesFolder = join(dataDir, 'files');
  const secretKey = await usingSetting('DATA_DIR', async () => {
    await mkdir(filesFolder, { recursive: true, mode: 0o700 });
    await access(filesFolder, constants.W_OK);
    return settings.secretKey ?? storedKey(dataDir);
  });
  const db = await usingSetting(settings.databaseUrl ? 'DATABASE_URL' : 'DATA_DIR', async () => {
    const database = await retry(() => connect(settings, log), WHILE_BUSY);
    await database.migrate();
    return database;
  });
  return {
    db,
    heavyWork: inThisThread(db),
    now: Date.now,
    mailer: undefined,
    texter: settings.sms && gatewayTexter(settings.sms, log),
    oidc: settings.oidc,
    webhookNetwork: webhookNetwork(settings.webhookPrivateHosts),
    fileStore: folderStore(filesFolder),
    log,
    publicUrl,
    secretKey,
    trustedProxies: settings.trustedProxies,
    signInRedirects: allowedRedirects(publicUrl),
  };
}
