import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import { prepared, type Given } from '../../platform/database/prepared';
import type { Row } from '../../platform/database/tables';

type TaskCount = Row<'taskTallies'>;
type Counted = Pick<Row<'tasks'>, 'queue' | 'stage' | 'excludedId' | 'role' | 'tallied'>;

const addToCounts = prepared((query, counts: Given<TaskCount[]>) =>
  query
    .insertInto('taskTallies')
    .values(counts)
    .onConflict((conflict) =>
      conflict
        .columns(['queue', 'excludedId', 'stage'])
        .doUpdateSet({ requests: sql`"taskTallies".requests + excluded.requests` }),
    )
    .returningAll(),
);

const deleteCount = prepared((query, { queue, stage, excludedId }: Given<TaskCount>) =>
  query.deleteFrom('taskTallies').where((eb) => eb.and({ queue, stage, excludedId })),
);

/** Counts tasks by queue and stage: once for everyone, and once more for the person who may not do them. */
export function taskCounter() {
  const counts = new Map<string, TaskCount>();
  return {
    add(tasks: readonly Counted[], sign: 1 | -1 = 1): void {
      for (const { queue, stage, excludedId, role } of tasks.filter(({ tallied }) => tallied)) {
        for (const excluded of new Set(['', excludedId ?? ''])) {
          const key = [queue, excluded, stage].join();
          counts.set(key, {
            queue,
            stage,
            excludedId: excluded,
            role,
            requests: (counts.get(key)?.requests ?? 0) + sign,
          });
        }
      }
    },
    /** Those that are not zero, sorted by key. Writes that lock them in this order cannot deadlock. */
    rows: (): TaskCount[] =>
      [...counts]
        .sort(([a], [b]) => (a < b ? -1 : 1))
        .map(([, count]) => count)
        .filter(({ requests }) => requests !== 0),
  };
}

/** Takes a request's former tasks out of the running counts, and puts its new ones in. */
export async function updateTaskCounts(
  db: Database,
  { before, after }: Record<'before' | 'after', readonly Counted[]>,
): Promise<void> {
  const counter = taskCounter();
  counter.add(before, -1);
  counter.add(after);
  const differences = counter.rows();
  if (differences.length === 0) return;
  for (const count of await addToCounts(db, differences)) if (count.requests === 0) await deleteCount(db, count);
}
