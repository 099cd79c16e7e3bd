import { startsRequest, type Purchase, type Task } from '@countersign/core';
import type { Database } from '../../platform/database/database';
import { insertInto, prepared, type Given } from '../../platform/database/prepared';
import type { Row } from '../../platform/database/tables';
import type { SavedChange } from '../services';

// The rules say which tasks a purchase has, but not how long each has waited. Most have waited since the stage began.
// For the others the start is kept with the purchase, so that `tasks` can be rebuilt without losing it.

const clearStarts = prepared((query, seq: Given<number>) =>
  query.deleteFrom('waitingSince').where('requestSeq', '=', seq),
);
const insertStarts = insertInto('waitingSince');

export async function saveWaitingSince(db: Database, { seq, purchase, tasks, event }: SavedChange): Promise<void> {
  const starts = new Map<string, Row<'waitingSince'>>();
  for (const { action, ruleId, since } of tasks)
    if (since !== purchase.stageSince)
      starts.set(ruleId ?? action, { requestSeq: seq, action, ruleId: ruleId ?? '', since });
  if (!startsRequest(event?.kind)) await clearStarts(db, seq);
  await insertStarts(db, ...starts.values());
}

export function withWaitingSince(task: Task, { stageSince }: Purchase, starts: Row<'waitingSince'>[]): Task {
  const start = starts.find(({ action, ruleId }) => action === task.action && ruleId === (task.ruleId ?? ''));
  return { ...task, since: start?.since ?? stageSince };
}
