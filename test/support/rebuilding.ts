import { sql } from 'kysely';
import { rebuildEverything } from '../../apps/server/src/operations/rebuild';
import { verifyEverything } from '../../apps/server/src/operations/verify';
import { readTaskCounts } from '../../apps/server/src/purchases/tasks/task-counts';
import { everyRow } from './stored-company';

const progress = () => undefined;

export const rebuild = (services) => rebuildEverything({ ...services, progress });

/** What `verify` finds in an installation that this process serves. */
export async function findingsIn(services) {
  const findings = [];
  await verifyEverything({ ...services, progress, report: (place, fault) => findings.push(`${place}: ${fault}`) });
  return findings;
}

/** A budget total that has gone back to zero may keep its row or not, a count may be in any shards, and a mail may still be on its way. */
export async function rowsThatCount(db) {
  const { budgetTotals, mailHealth: _mailHealth, ...rest } = await everyRow(db);
  const inboxes = sql`select "userId", sum(unread) as unread, max("readUpTo") as "readUpTo" from inboxes group by 1 order by 1`;
  return {
    ...rest,
    budgetTotals: budgetTotals.filter((row) => !row.includes('"spent":0,"committed":0,"pending":0')),
    taskTallies: (await readTaskCounts(db)).map((count) => JSON.stringify(count)).sort(),
    inboxes: (await inboxes.execute(db.query)).rows,
  };
}
