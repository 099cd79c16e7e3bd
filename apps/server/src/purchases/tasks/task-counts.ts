import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import type { Dialect } from '../../platform/database/dialects/dialect';
import { prepared, type Given } from '../../platform/database/prepared';
import type { Row } from '../../platform/database/tables';

type TaskCount = Omit<Row<'taskTallies'>, 'shard'>;
type Counted = Pick<Row<'tasks'>, 'queue' | 'stage' | 'excludedId' | 'role' | 'tallied'>;

const addToCounts = prepared((query, ownShard: Given<Dialect['shards']['own']>, counts: Given<TaskCount[]>) =>
  query
    .insertInto('taskTallies')
    .values(counts.map((count) => ({ ...count, shard: ownShard() })))
    .onConflict((conflict) =>
      conflict
        .columns(['queue', 'excludedId', 'stage', 'shard'])
        .doUpdateSet({ requests: sql`"taskTallies".requests + excluded.requests` }),
    )
    .returningAll(),
);

const deleteShard = prepared((query, { queue, stage, excludedId, shard }: Given<Row<'taskTallies'>>) =>
  query.deleteFrom('taskTallies').where((eb) => eb.and({ queue, stage, excludedId, shard })),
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
  for (const shard of await addToCounts(db, db.dialect.shards.own, differences))
    if (shard.requests === 0) await deleteShard(db, shard);
}

/** All that are not zero. */
export function readTaskCounts(db: Database): Promise<TaskCount[]> {
  const key = ['queue', 'stage', 'excludedId', 'role'] as const;
  const requests = sql<number>`sum(requests)`;
  const shards = db.query.selectFrom('taskTallies');
  return shards.select(key).select(requests.as('requests')).groupBy(key).having(requests, '<>', 0).execute();
}
