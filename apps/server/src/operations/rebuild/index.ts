import type { Message } from '@countersign/messages';
import { COMPANY_LOCK, currentSnapshot, type CompanySnapshot } from '../../company/snapshot';
import type { Database } from '../../platform/database/database';
import { countRows, inBatches } from '../../platform/database/tables/batches';
import { t } from '../../platform/english';
import { batchesOf } from '../../platform/event-loop-turns';
import { reasonOf } from '../../platform/failure-reason';
import { msg } from '../../platform/messages';
import type { Progress } from '../../platform/progress';
import { indexRequest } from '../../purchases/listing/search-index';
import type { Services } from '../../purchases/services';
import { readCalendar, type DayAt } from './company-history';
import type { Discrepancy } from './discrepancy';
import { parseRequest, readWithDerivedRows, requestDiscrepancies, summaryDiscrepancies } from './request-rows';
import { TOTALS_CHECKS } from './running-totals';

interface RebuildContext extends Pick<Services, 'db' | 'now'> {
  progress: Progress;
}

const withCompanyLock = <Result>(db: Database, work: () => Promise<Result>) =>
  db.write(() => db.lock(COMPANY_LOCK).then(work));

/** Looks without holding up any write. Only if something is wrong does it take the lock, look again and repair. */
async function findAndRepair(context: RebuildContext, find: (company: CompanySnapshot) => Promise<Discrepancy[]>) {
  const look = async () => find(await currentSnapshot(context));
  if ((await context.db.snapshot(look)).length === 0) return 0;
  return withCompanyLock(context.db, async () => {
    const found = await look();
    for (const { repair } of found) await repair();
    return found.length;
  });
}

/**
 * Makes every derived table agree with the records. Each batch of requests has its own short transaction, so the server
 * can run meanwhile. No reaction runs, so nobody is notified.
 */
export async function rebuildEverything(context: RebuildContext) {
  const { db, progress } = context;
  const total = await countRows(db, 'requests');
  const unreadable = new Map<string, Message>();
  let [requests, repaired] = [0, 0];
  let calendar: { timeZone: string; dayAt: DayAt } | undefined;

  async function checkRequests(seqs: number[], company: CompanySnapshot, compare = requestDiscrepancies) {
    if (calendar?.timeZone !== company.timeZone)
      calendar = { timeZone: company.timeZone, dayAt: await readCalendar(db, company) };
    const { dayAt } = calendar;
    const rows = await db.query.selectFrom('requests').selectAll().where('seq', 'in', seqs).execute();
    return (await readWithDerivedRows(db, rows, company)).flatMap((stored) => {
      try {
        return compare(db, parseRequest(stored), dayAt);
      } catch (failure) {
        unreadable.set(stored.rows.request.number, msg('verify.request.unreadable', { reason: reasonOf(failure) }));
        return [];
      }
    });
  }

  // A request's tasks depend on what its linked requests count as, so that is put right first.
  const linked = await db.query.selectFrom('requests').select('seq').where('groupId', 'is not', null).execute();
  for (const seqs of batchesOf(linked.map(({ seq }) => seq)))
    repaired += await findAndRepair(context, (company) => checkRequests(seqs, company, summaryDiscrepancies));

  for await (const batch of inBatches<{ seq: number }>(db, 'requests', ['seq'], { only: [] })) {
    const seqs = batch.map(({ seq }) => seq);
    repaired += await findAndRepair(context, (company) => checkRequests(seqs, company));
    await withCompanyLock(db, () => indexRequest(db, ...seqs));
    progress(t('rebuild.progress.requests'), (requests += seqs.length) / total);
  }
  for (const [index, check] of TOTALS_CHECKS.entries()) {
    progress(t('rebuild.progress.totals'), index / TOTALS_CHECKS.length);
    repaired += await findAndRepair(context, (company) => check(db, company));
  }
  return { requests: requests - unreadable.size, repaired, unreadable };
}
