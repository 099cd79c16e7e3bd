import { existsSync } from 'node:fs';
import { access, constants, mkdir } from 'node:fs/promises';
import { requireFittingKey } from '../company/seal-key';
import { allowedRedirects } from '../features/sign-in/hand-off';
import { refreshOutdated } from '../operations/rebuild/outdated-requests';
import type { Database } from '../platform/database/database';
import { folderStore } from '../platform/file-store';
import type { Settings } from '../platform/installation/settings';
import { filesFolderIn, openDatabase, usingDatabase } from '../platform/installation/stored-data';
import type { Log } from '../platform/log';
import { usingSetting } from '../platform/operator-error';
import { readStoredKey, storedKey } from '../platform/secrets';
import { gatewayTexter } from '../platform/sms';
import { webhookNetwork } from '../platform/webhook-network';
import type { Services } from '../purchases/services';
import { engineParts } from './purchase-services';

const PRIVATE_FOLDER = { recursive: true, mode: 0o700 };

/** A folder that has gone away is not replaced: what was uploaded into the new one would be lost when the old came back. */
async function prepareFilesFolder(db: Database, folder: string): Promise<void> {
  const anyFile = await db.query.selectFrom('files').select('id').limit(1).executeTakeFirst();
  if (anyFile && !existsSync(folder)) return;
  await mkdir(folder, PRIVATE_FOLDER);
  await access(folder, constants.W_OK);
}

/** Reads the key only after migrating, because migrating waits for a running restore, which may bring its own key. */
async function makeReady(db: Database, settings: Settings): Promise<string> {
  await usingDatabase(settings, () => db.migrate());
  await usingSetting('DATA_DIR', () => prepareFilesFolder(db, filesFolderIn(settings.dataDir)));
  // Another process may be setting the company up. It stores its key before it seals anything, so look in this order.
  const anySealed = await db.query.selectFrom('audit').select('position').limit(1).executeTakeFirst();
  const key = settings.secretKey ?? (await usingSetting('DATA_DIR', () => readStoredKey(settings.dataDir)));
  if (anySealed) await requireFittingKey(db, settings, key);
  return key ?? usingSetting('DATA_DIR', () => storedKey(settings.dataDir));
}

/** Opens, and on first use creates, what the settings name. Whoever sends mail adds the mailer. */
export async function openInstallation(settings: Settings, log: Log): Promise<Services> {
  const { dataDir, publicUrl } = settings;
  await usingSetting('DATA_DIR', () => mkdir(dataDir, PRIVATE_FOLDER));
  const db = await openDatabase(settings, log);
  async function closeAndFail(failure: unknown): Promise<never> {
    await db.close();
    throw failure;
  }
  const secretKey = await makeReady(db, settings).catch(closeAndFail);
  const services: Services = {
    db,
    ...engineParts(db),
    now: Date.now,
    mailer: undefined,
    texter: settings.sms && gatewayTexter(settings.sms, log),
    oidc: settings.oidc,
    webhookNetwork: webhookNetwork(settings.webhookPrivateHosts),
    fileStore: folderStore(filesFolderIn(dataDir)),
    log,
    publicUrl,
    secretKey,
    trustedProxies: settings.trustedProxies,
    signInRedirects: allowedRedirects(publicUrl),
  };
  await usingDatabase(settings, () => refreshOutdated(services)).catch(closeAndFail);
  return services;
}
