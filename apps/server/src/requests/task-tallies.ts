import { sql } from 'kysely';
import type { Database } from '../platform/database/database';
import { prepared, type Given } from '../platform/database/prepared';
import type { Row } from '../platform/database/tables';

type Tally = Row<'taskTallies'>;
type Counted = Pick<Row<'tasks'>, 'queue' | 'stage' | 'excludedId' | 'role' | 'tallied'>;

const addToTally = prepared((query, tally: Given<Tally>) =>
  query
    .insertInto('taskTallies')
    .values(tally)
    .onConflict((conflict) =>
      conflict
        .columns(['queue', 'stage', 'excludedId'])
        .doUpdateSet({ requests: sql`"taskTallies".requests + excluded.requests` }),
    )
    .returning('requests'),
);

const dropTally = prepared((query, { queue, stage, excludedId }: Given<Tally>) =>
  query.deleteFrom('taskTallies').where((eb) => eb.and({ queue, stage, excludedId })),
);

/** Takes former tasks out of the running counts, and puts new ones in. */
export async function moveTallies(db: Database, move: Record<'before' | 'after', readonly Counted[]>): Promise<void> {
  const changes = new Map<string, Tally>();
  function add({ queue, stage, excludedId, role, tallied }: Counted, sign: 1 | -1) {
    const key = [queue, stage, excludedId].join();
    const requests = (changes.get(key)?.requests ?? 0) + sign * tallied;
    changes.set(key, { queue, stage, excludedId: excludedId ?? '', role, requests });
  }
  for (const task of move.before) add(task, -1);
  for (const task of move.after) add(task, 1);

  // In the order of their keys, so that two writes never hold a row that the other waits for.
  for (const [, change] of [...changes].sort(([a], [b]) => (a < b ? -1 : 1))) {
    if (change.requests === 0) continue;
    const [tally] = await addToTally(db, change);
    if (tally?.requests === 0) await dropTally(db, change);
  }
}
