import { checkMayUseBank } from '@countersign/core';
import type { Caller } from '../../company/caller';
import { COMPANY_LOCK } from '../../company/snapshot';
import type { Database } from '../../platform/database/database';
import { batchesOf } from '../../platform/event-loop-turns';
import { enforce } from '../../platform/http/refused';
import { writeAs } from '../../purchases/actions/transactions';
import type { RequestWithActor, Services } from '../../purchases/services';
import { readPurchases } from '../../purchases/store/load-many';

/**
 * A transaction for finance in which no other request, account or file can change. A file touches hundreds of requests
 * and their running totals, so locking them one by one could deadlock.
 */
export async function writeWithBank<Result>(
  services: Services,
  signedIn: Caller,
  work: (caller: Caller) => Promise<Result>,
): Promise<Result> {
  const { db } = services;
  enforce(checkMayUseBank(signedIn.person));
  return db.write(async () => {
    await db.lock(COMPANY_LOCK);
    return writeAs(services, signedIn, (caller) => {
      enforce(checkMayUseBank(caller.person));
      return work(caller);
    });
  });
}

/** The approved ones among these requests. Finance sees them all. */
export async function loadApproved(
  db: Database,
  { person, company, language }: Caller,
  column: 'id' | 'seq',
  keys: Iterable<string | number>,
): Promise<RequestWithActor[]> {
  const requests: RequestWithActor[] = [];
  for (const batch of batchesOf(new Set(keys))) {
    const rows = await db.query.selectFrom('requests').selectAll().where(column, 'in', batch).execute();
    const approved = rows.filter(({ reach }) => reach === 'approved');
    if (approved.length === 0) continue;
    for (const { load } of await readPurchases(db, approved, company))
      requests.push({ ...load(), actor: person, language });
  }
  return requests;
}
