import { access, constants, mkdir } from 'node:fs/promises';
import { requireFittingKey } from './audit/key';
import { inThisThread } from './heavy-work/jobs';
import { webhookNetwork } from './integrations/network';
import type { Database } from './platform/database/database';
import { folderStore } from './platform/file-store';
import type { Log } from './platform/log';
import { usingSetting } from './platform/operator-error';
import { readStoredKey, storedKey } from './platform/secrets';
import { gatewayTexter } from './platform/sms';
import type { Services } from './services';
import type { Settings } from './settings';
import { allowedRedirects } from './sign-in/hand-off';
import { filesFolderIn, openDatabase, usingDatabase } from './stored-data';

/** The key is read after migrating, which waits for a restore that may be bringing one. */
async function makeReady(db: Database, settings: Settings): Promise<string> {
  await usingDatabase(settings, () => db.migrate());
  const key = settings.secretKey ?? (await usingSetting('DATA_DIR', () => readStoredKey(settings.dataDir)));
  await requireFittingKey(db, settings, key);
  return key ?? usingSetting('DATA_DIR', () => storedKey(settings.dataDir));
}

/** Opens, and on first use creates, what the settings name. Whoever sends mail adds the mailer. */
export async function openInstallation(settings: Settings, log: Log): Promise<Services> {
  const { dataDir, publicUrl } = settings;
  const filesFolder = filesFolderIn(dataDir);
  await usingSetting('DATA_DIR', async () => {
    await mkdir(filesFolder, { recursive: true, mode: 0o700 });
    await access(filesFolder, constants.W_OK);
  });
  const db = await openDatabase(settings, log);
  const secretKey = await makeReady(db, settings).catch(async (failure: unknown) => {
    await db.close();
    throw failure;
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
