// `npm run keep-release` makes a small installation with this release, and stores it for later ones to open.
import { cp, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@countersign/core';
import { pino } from 'pino';
import { backUp } from '../../apps/server/src/operations/backup/back-up';
import { sqliteFileIn } from '../../apps/server/src/platform/database/connect';
import { readSettings } from '../../apps/server/src/platform/installation/settings';
import { withStoredData } from '../../apps/server/src/platform/installation/stored-data';
import type { Mail, Mailer } from '../../apps/server/src/platform/mail/mail-types';
import { webhookNetwork } from '../../apps/server/src/platform/webhook-network';
import type { Services } from '../../apps/server/src/purchases/services';
import { openInstallation } from '../../apps/server/src/wiring/installation';
import { version } from '../../package.json';
import { startStandIn } from '../stand-in';
import { callerOf, type Step } from './calls';
import { foundSmallCompany, type Cast } from './company';
import { leavePurchases } from './purchases';
import { readEverything } from './readings';
import { dumpSqlite } from './sql-dump';
import { stagesOf } from './stages';

const KEPT = join(import.meta.dirname, '../../test/releases', version);
const NO_NETWORK = { ...webhookNetwork([]), resolve: () => Promise.reject(new Error('No network')) };

const settings = readSettings({ DATA_DIR: await mkdtemp(join(tmpdir(), 'countersign-release-')) });
let now = Date.parse('2027-01-04T08:00:00Z');
const mailed: Mail[] = [];
const mailer: Mailer = {
  send: (mail) => mailed.push(mail),
  deliver(mail) {
    mailed.push(mail);
    return Promise.resolve({ state: 'sent' });
  },
  close: () => Promise.resolve(),
};

async function whileServing<Result>(work: (services: Services, url: string) => Promise<Result>): Promise<Result> {
  const { db, fileStore, secretKey } = await openInstallation(settings, pino({ level: 'error' }));
  const server = await startStandIn({ db, fileStore, secretKey, mailer, webhookNetwork: NO_NETWORK, now: () => now });
  return work(server.services, server.url).finally(server.close);
}

/** Its receiver cannot be reached, so a message is left for whichever release comes next. */
async function leaveWebhook(cast: Cast) {
  const { admin, requester } = cast;
  const request = await stagesOf(cast).reach.submitted('Label printers');
  const { secret } = await admin.integrations.createWebhook({ url: 'http://ledger.halden.example/countersign' });
  await requester.requests.cancel(request, {});
  for (;;) {
    const tried = (await admin.integrations.listWebhooks()).items[0]?.latest;
    if (tried) return { secret, undelivered: tried.id };
    await sleep(50);
  }
}

const { tokens, steps, webhook } = await whileServing(async (services, url) => {
  const cast = await foundSmallCompany(services, url);
  const steps: Step[] = [];
  for await (const step of leavePurchases(cast, mailed)) {
    steps.push(step);
    now += 20 * MINUTE;
  }
  return { tokens: cast.tokens, steps, webhook: await leaveWebhook(cast) };
});

const sqliteFile = sqliteFileIn(settings.dataDir);
await rm(KEPT, { recursive: true, force: true });
await mkdir(KEPT, { recursive: true });
await cp(settings.dataDir, join(KEPT, 'data'), { recursive: true, filter: (path) => !path.startsWith(sqliteFile) });
await writeFile(join(KEPT, 'database.sql'), dumpSqlite(sqliteFile));
await withStoredData(settings, (data) => backUp(settings, data, join(KEPT, 'backup.tar.gz'), () => undefined));

const writeLines = (name: string, items: object[]) =>
  writeFile(join(KEPT, name), items.map((item) => `${JSON.stringify(item)}\n`).join(''));

await whileServing(async (_, url) => {
  const { read, take } = callerOf(url, tokens);
  const people = Object.keys(tokens).filter((name) => name !== 'key');
  await writeLines('readings.jsonl', await readEverything(read, people));
  const taken = [];
  for (const step of steps) taken.push({ ...step, leadsTo: await take(step) });
  await writeLines('steps.jsonl', taken);
});
const outside = { keptAt: new Date(now), tokens, webhook };
await writeFile(join(KEPT, 'outside.json'), `${JSON.stringify(outside, null, 2)}\n`);

await rm(settings.dataDir, { recursive: true });
console.log(`Kept in ${relative('.', KEPT)}`);
