import { existsSync } from 'node:fs';
import { DAY, HOUR } from '@countersign/core';
import { sweepOrderLinks } from '../../features/orders/order-links';
import { sweepSignIn } from '../../features/sign-in/clean-up';
import { FILE_TABLES } from '../../platform/database/tables';
import { sweepProposals } from '../../features/suppliers/proposal-store';
import { batchesOf } from '../../platform/event-loop-turns';
import { repeatWhileServing } from '../../platform/http/repeat-while-serving';
import type { Http } from '../../platform/http/server';
import type { Services } from '../../purchases/services';

const KEY_LIFE = 30 * DAY;
const ABANDONED_AFTER = DAY;

async function sweepSetupLinks({ db, now }: Services): Promise<void> {
  await db.write(() => db.query.deleteFrom('setupLinks').where('expiresAt', '<=', now()).execute());
}

/** A submission's key stays: it is the id of a draft, which a phone that missed the answer may send again at any time. */
async function sweepIdempotencyKeys({ db, now }: Services): Promise<void> {
  await db.write(() =>
    db.query
      .deleteFrom('idempotencyKeys')
      .where('operation', '<>', 'submit')
      .where('createdAt', '<', now() - KEY_LIFE)
      .execute(),
  );
}

/** An empty database, or another installation's, has no record of any file in the store, and must not delete them. */
async function databaseMatchesStore({ db, fileStore }: Services): Promise<boolean> {
  for (const table of FILE_TABLES) {
    const latest = await db.query.selectFrom(table).select('storagePath').orderBy('id', 'desc').limit(1).execute();
    if (latest.some(({ storagePath }) => existsSync(fileStore.locate(storagePath)))) return true;
  }
  return false;
}

/** Removes abandoned uploads. It looks only at unconfirmed content, so a file that once had a record is never removed. */
export async function sweepUploads(services: Services): Promise<void> {
  const { db, fileStore, now } = services;
  for (const uploads of batchesOf(await fileStore.unconfirmed())) {
    const paths = uploads.map(({ storagePath }) => storagePath);
    const records = [];
    for (const table of FILE_TABLES)
      records.push(
        ...(await db.query.selectFrom(table).select('storagePath').where('storagePath', 'in', paths).execute()),
      );
    const mayRemove = await databaseMatchesStore(services);
    for (const { storagePath, savedAt } of uploads) {
      if (records.some((record) => record.storagePath === storagePath)) await fileStore.confirm(storagePath);
      else if (mayRemove && savedAt < now() - ABANDONED_AFTER) await fileStore.remove(storagePath);
    }
  }
}

/** Each is safe to run in several processes at once. */
const SWEEPS = [sweepSignIn, sweepSetupLinks, sweepOrderLinks, sweepProposals, sweepIdempotencyKeys, sweepUploads];

export function sweepWhileServing(app: Http, services: Services): void {
  for (const sweep of SWEEPS) repeatWhileServing(app, HOUR, () => sweep(services));
}
