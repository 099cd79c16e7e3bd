import { assign, isApproved } from '@countersign/core';
import { COMPANY_LOCK, currentSnapshot } from '../../company/snapshot';
import type { Database } from '../../platform/database/database';
import type { Row } from '../../platform/database/tables';
import { inBatches } from '../../platform/database/tables/batches';
import { react } from '../../purchases/actions/run-reactions';
import type { WriteServices } from '../../purchases/services';
import { readCalendar, type DayAt } from './company-history';
import { parseRequest, readWithDerivedRows, requestDiscrepancies, type StoredRequest } from './request-rows';
import { repairTotals } from './running-totals';

const anyOutdated = (db: Database) => db.query.selectFrom('outdatedRequests').selectAll().limit(1).executeTakeFirst();

/** One request with damaged records must not keep the server from starting. `verify` reports it. */
function compareIfReadable(db: Database, stored: StoredRequest, dayAt: DayAt) {
  try {
    const request = parseRequest(stored);
    return [{ request, discrepancies: requestDiscrepancies(db, request, dayAt) }];
  } catch {
    return [];
  }
}

/**
 * Rebuilds the derived rows of the requests that an upgrade has marked. A migration cannot do that itself, because the
 * rules read the newest tables, which later migrations may still have to make.
 */
export async function refreshOutdated(services: WriteServices): Promise<void> {
  const { db } = services;
  if (!(await anyOutdated(db))) return;
  await db.write(async () => {
    await db.lock(COMPANY_LOCK);
    if (!(await anyOutdated(db))) return;
    const company = await currentSnapshot(services);
    const dayAt = await readCalendar(db, company);
    for await (const marked of inBatches<Row<'outdatedRequests'>>(db, 'outdatedRequests', ['requestSeq'])) {
      const seqs = marked.map(({ requestSeq }) => requestSeq);
      const rows = await db.query.selectFrom('requests').selectAll().where('seq', 'in', seqs).execute();
      const batch = await readWithDerivedRows(db, rows, company);
      for (const { request, discrepancies } of batch.flatMap((stored) => compareIfReadable(db, stored, dayAt))) {
        for (const { repair } of discrepancies) await repair();
        // New rules for deliveries and payments can give people new work. Unlike a rebuild, an upgrade tells them.
        const { seq, purchase, data } = request;
        if (isApproved(purchase) && data.storedTasks.length > 0)
          await react(services, { seq, purchase, data, before: assign(data.storedTasks, data) });
      }
    }
    await db.query.deleteFrom('outdatedRequests').execute();
    await repairTotals(db, company);
  });
}
