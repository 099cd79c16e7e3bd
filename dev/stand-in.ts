import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import { allowedRedirects } from '../apps/server/src/features/sign-in/hand-off';
import { Database } from '../apps/server/src/platform/database/database';
import { sqliteDialect } from '../apps/server/src/platform/database/dialects/sqlite';
import { folderStore } from '../apps/server/src/platform/file-store';
import { newSecret } from '../apps/server/src/platform/secrets';
import { webhookNetwork } from '../apps/server/src/platform/webhook-network';
import type { Services } from '../apps/server/src/purchases/services';
import { buildApp } from '../apps/server/src/wiring/app';
import { engineParts } from '../apps/server/src/wiring/purchase-services';
import { freePort } from './free-port';

/** The real server on an empty in-memory database, so that it cannot answer differently. Any part can be swapped. */
export async function startStandIn(parts: Partial<Services> = {}) {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const filesFolder = await mkdtemp(join(tmpdir(), 'countersign-files-'));
  const db = parts.db ?? new Database(sqliteDialect(':memory:'));
  const services: Services = {
    db,
    ...engineParts(db),
    now: Date.now,
    mailer: undefined,
    webhookNetwork: webhookNetwork([]),
    fileStore: folderStore(filesFolder),
    log: pino({ level: 'error' }),
    publicUrl: url,
    secretKey: newSecret(),
    trustedProxies: [],
    signInRedirects: allowedRedirects(parts.publicUrl ?? url),
    ...parts,
  };
  await services.db.migrate();
  const app = buildApp(services);
  await app.listen({ port, host: '127.0.0.1' });

  async function close() {
    await app.close();
    await rm(filesFolder, { recursive: true });
  }
  return { url, app, services, filesFolder, close };
}
