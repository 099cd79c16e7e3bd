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

const dropCount = prepared((query, { queue, stage, excludedId }: Given<TaskCount>) =>
  query.deleteFrom('taskTallies').where((eb) => eb.and({ queue, stage, excludedId })),
);

/** Takes former tasks out of the running counts, and puts new ones in. */
export async function updateTaskCounts(
  db: Database,
  move: Record<'before' | 'after', readonly Counted[]>,
): Promise<void> {
  const changes = new Map<string, TaskCount>();
  function add({ queue, stage, excludedId, role, tallied }: Counted, sign: 1 | -1) {
    for (const whose of new Set(['', excludedId ?? ''])) {
      const key = [queue, whose, stage].join();
      const requests = (changes.get(key)?.requests ?? 0) + sign * tallied;
      changes.set(key, { queue, stage, excludedId: whose, role, requests });
    }
  }
  for (const task of move.before) add(task, -1);
  for (const task of move.after) add(task, 1);

  // In the order of their keys, so that two writes never hold a row that the other waits for.
  const inOrder = [...changes].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, change]) => change);
  const moved = inOrder.filter(({ requests }) => requests !== 0);
  for (const count of moved.length > 0 ? await addToCounts(db, moved) : [])
    if (count.requests === 0) await dropCount(db, count);
}
