import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import { buildApp } from '../apps/server/src/app';
import { inThisThread } from '../apps/server/src/heavy-work/jobs';
import { webhookNetwork } from '../apps/server/src/integrations/network';
import { Database } from '../apps/server/src/platform/database/database';
import { sqliteDialect } from '../apps/server/src/platform/database/sqlite';
import { folderStore } from '../apps/server/src/platform/file-store';
import { newSecret } from '../apps/server/src/platform/secrets';
import type { Services } from '../apps/server/src/services';
import { allowedRedirects } from '../apps/server/src/sign-in/hand-off';
import { freePort } from './free-port';

/** The real server on an empty in-memory database, so that it cannot answer differently. Any part can be swapped. */
export async function startStandIn(parts: Partial<Services> = {}) {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const filesFolder = await mkdtemp(join(tmpdir(), 'countersign-files-'));
  const db = parts.db ?? new Database(sqliteDialect(':memory:'));
  const services: Services = {
    db,
    heavyWork: inThisThread(db),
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
