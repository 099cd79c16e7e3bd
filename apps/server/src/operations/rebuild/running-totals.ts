import type { CompanySnapshot } from '../../company/snapshot';
import { budgetSums } from '../../features/figures/budget-totals';
import { peopleWithWrongUnreadCount, recountUnread } from '../../features/notifications/unread-counts';
import { NO_SCORES, sumEvaluations } from '../../features/suppliers/scores';
import type { Database } from '../../platform/database/database';
import type { Row } from '../../platform/database/tables';
import { inBatches } from '../../platform/database/tables/batches';
import { t } from '../../platform/english';
import { batchesOf } from '../../platform/event-loop-turns';
import { msg } from '../../platform/messages';
import { readTaskCounts, taskCounter } from '../../purchases/tasks/task-counts';
import { sameRows, type Discrepancy } from './discrepancy';

type TotalsCheck = (db: Database, company: CompanySnapshot) => Promise<Discrepancy[]>;
type TotalsTable = 'budgetTotals' | 'taskTallies';
type Total = Row<'budgetTotals'> | Row<'taskTallies'>;

async function replaceAll(db: Database, table: TotalsTable, rows: Total[]): Promise<void> {
  await db.query.deleteFrom(table).execute();
  for (const batch of batchesOf(rows)) await db.query.insertInto(table).values(batch).execute();
}

const wrongTotals = (db: Database, table: TotalsTable, expected: Total[]): Discrepancy => ({
  place: t(`verify.place.${table}`),
  fault: msg('verify.derived.totals'),
  repair: () => replaceAll(db, table, expected),
});

const checkBudgetTotals: TotalsCheck = async (db, { currency }) => {
  const sums = budgetSums(currency);
  for await (const figures of inBatches<Row<'figures'>>(db, 'figures', ['requestSeq'])) sums.add(figures);
  // A total that has gone back to zero keeps its row.
  const stored = await db.query
    .selectFrom('budgetTotals')
    .selectAll()
    .where((eb) => eb.not(eb.and({ spent: 0, committed: 0, pending: 0 })))
    .execute();
  const expected = sums.rows();
  return sameRows(stored, expected) ? [] : [wrongTotals(db, 'budgetTotals', expected)];
};

const checkTaskCounts: TotalsCheck = async (db) => {
  const counter = taskCounter();
  for await (const tasks of inBatches<Row<'tasks'>>(db, 'tasks', ['requestSeq', 'position'])) counter.add(tasks);
  const expected = counter.rows().map((count) => ({ ...count, shard: 0 }));
  return sameRows(await readTaskCounts(db), expected) ? [] : [wrongTotals(db, 'taskTallies', expected)];
};

const checkUnreadCounts: TotalsCheck = async (db) =>
  (await peopleWithWrongUnreadCount(db)).map(({ id, name, email }) => ({
    place: `${name} <${email}>`,
    fault: msg('verify.derived.unreadCount'),
    repair: () => recountUnread(db, id),
  }));

const checkSupplierScores: TotalsCheck = async (db) => {
  const sums = await sumEvaluations(db);
  const found: Discrepancy[] = [];
  for await (const suppliers of inBatches<Row<'suppliers'>>(db, 'suppliers', ['id'])) {
    for (const supplier of suppliers) {
      const scores = sums.get(supplier.id) ?? NO_SCORES;
      if (sameRows([scores], [supplier])) continue;
      async function repair() {
        await db.query.updateTable('suppliers').set(scores).where('id', '=', supplier.id).execute();
      }
      found.push({ place: supplier.name, fault: msg('verify.derived.scores'), repair });
    }
  }
  return found;
};

/** The first two add up the requests' derived rows, so repair those first. */
export const TOTALS_CHECKS = [checkBudgetTotals, checkTaskCounts, checkUnreadCounts, checkSupplierScores];

/** Call it in a write that keeps other writers out. */
export async function repairTotals(db: Database, company: CompanySnapshot): Promise<void> {
  for (const check of TOTALS_CHECKS) for (const { repair } of await check(db, company)) await repair();
}
