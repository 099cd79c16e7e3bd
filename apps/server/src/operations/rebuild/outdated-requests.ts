import { assign } from '@countersign/core';
import { COMPANY_LOCK, currentSnapshot } from '../../company/snapshot';
import { storeBalances } from '../../features/figures/balances';
import { react } from '../../purchases/actions/react';
import type { WriteServices } from '../../purchases/services';
import { loadPurchase } from '../../purchases/store/load-purchase';

/**
 * Works out anew the tasks and balances of the requests that an upgrade has marked. A migration cannot do that itself,
 * because the rules read the newest tables and later migrations may still have to make them.
 */
export async function refreshOutdated(services: WriteServices): Promise<void> {
  const { db } = services;
  if (!(await db.query.selectFrom('outdatedRequests').selectAll().limit(1).executeTakeFirst())) return;
  await db.write(async () => {
    await db.lock(COMPANY_LOCK);
    const company = await currentSnapshot(services);
    for (const { requestSeq } of await db.query.deleteFrom('outdatedRequests').returningAll().execute()) {
      const { settledOn, ...row } = await db.query
        .selectFrom('requests')
        .innerJoin('figures', 'requestSeq', 'seq')
        .selectAll('requests')
        .select('settledOn')
        .where('seq', '=', requestSeq)
        .executeTakeFirstOrThrow();
      const loaded = await loadPurchase(db, row, company);
      await react(services, { ...loaded, before: assign(loaded.data.storedTasks, loaded.data) });
      await storeBalances(db, loaded, settledOn);
    }
  });
}
