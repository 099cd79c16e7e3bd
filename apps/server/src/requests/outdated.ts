import { assign } from '@countersign/core';
import { COMPANY_LOCK, currentStanding } from '../company/standing';
import { storeBalances } from '../reports/stored-balances';
import type { Recording } from '../services';
import { loadPurchase } from './loading';
import { react } from './reactions';

/**
 * Works out anew the tasks and balances of the requests that an upgrade has marked. A migration cannot do that itself,
 * because the rules read the newest tables and later migrations may still have to make them.
 */
export async function refreshOutdated(services: Recording): Promise<void> {
  const { db } = services;
  if (!(await db.query.selectFrom('outdatedRequests').selectAll().limit(1).executeTakeFirst())) return;
  await db.write(async () => {
    await db.lock(COMPANY_LOCK);
    const company = await currentStanding(services);
    for (const { requestSeq } of await db.query.deleteFrom('outdatedRequests').returningAll().execute()) {
      const { settledOn, ...row } = await db.query
        .selectFrom('requests')
        .innerJoin('figures', 'requestSeq', 'seq')
        .selectAll('requests')
        .select('settledOn')
        .where('seq', '=', requestSeq)
        .executeTakeFirstOrThrow();
      const loaded = await loadPurchase(db, row, company);
      await react(services, { ...loaded, before: assign(loaded.facts.storedTasks, loaded.facts) });
      await storeBalances(db, loaded, settledOn);
    }
  });
}
