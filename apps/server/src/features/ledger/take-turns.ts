import { setImmediate as otherCalls } from 'node:timers/promises';
import { checkMayExportOrClose } from '@countersign/core';
import type { Caller } from '../../company/caller';
import { COMPANY_LOCK } from '../../company/snapshot';
import type { Database } from '../../platform/database/database';
import { enforce } from '../../platform/http/refused';
import { repeatWhileServing } from '../../platform/http/repeat-while-serving';
import type { Http } from '../../platform/http/server';
import { writeAs } from '../../purchases/actions/transactions';
import type { Services } from '../../purchases/services';
import { continueClosing } from './closing';
import { continueExport } from './exporting';

// Only one export or closing is under way at a time. It is stored with how far it has come, and each batch is a short
// write of its own. So other calls get their turns, and any process can carry on where another has stopped.

const LOOK_EVERY_MS = 60_000;

const withLock = <Result>(db: Database, work: () => Promise<Result>) =>
  db.write(() => db.lock(COMPANY_LOCK).then(work));

/** The next batch of whatever is under way. */
async function findBatch(services: Services): Promise<(() => Promise<void>) | undefined> {
  const { query } = services.db;
  const [closing] = await query.selectFrom('closings').selectAll().where('reachedSeq', 'is not', null).execute();
  if (closing) return () => continueClosing(services, closing);
  const [made] = await query.selectFrom('ledgerExports').selectAll().where('reachedSeq', 'is not', null).execute();
  return made && (() => continueExport(services, made));
}

async function finishUnderWay(services: Services, isStopping = () => false): Promise<void> {
  while (!isStopping() && (await findBatch(services))) {
    await withLock(services.db, async () => (await findBatch(services))?.());
    await otherCalls();
  }
}

/** Finishes what is under way, begins the caller's export or closing, and finishes that too. */
export async function inItsTurn<Result>(
  services: Services,
  signedIn: Caller,
  begin: (caller: Caller) => Promise<Result>,
): Promise<Result> {
  enforce(checkMayExportOrClose(signedIn.person));
  await finishUnderWay(services);
  const begun = await withLock(services.db, async () => {
    if (await findBatch(services)) return undefined;
    return writeAs(services, signedIn, async (caller) => {
      enforce(checkMayExportOrClose(caller.person));
      return { result: await begin(caller) };
    });
  });
  if (!begun) return inItsTurn(services, signedIn, begin);
  await finishUnderWay(services);
  return begun.result;
}

/** Finishes an export or a closing that a crash has interrupted. */
export function watchLedger(app: Http, services: Services): void {
  let stopping = false;
  app.addHook('preClose', (done) => {
    stopping = true;
    done();
  });
  repeatWhileServing(app, LOOK_EVERY_MS, () => finishUnderWay(services, () => stopping));
}
