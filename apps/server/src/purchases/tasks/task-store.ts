import { startsRequest, type Task } from '@countersign/core';
import { insertInto, prepared, type Given } from '../../platform/database/prepared';
import { bit, type Row } from '../../platform/database/tables';
import type { Reaction } from '../services';
import { updateTaskCounts } from './task-counts';
import { saveWaitingSince } from './waiting-since';

export function queueOf({ action, personId, role, department }: Partial<Task>): string {
  // A deputy reads the absent person's reviews, and none of their other tasks.
  if (action === 'approve_review') return ['review by', personId].join(' ');
  return personId ?? [role, department].filter((part) => typeof part === 'string').join(' in ');
}

export function toTask({ amount, currency, signedBy, recordedBy, ...row }: Row<'tasks'>): Task {
  return {
    ...row,
    signedBy: signedBy?.split(' ') ?? [],
    recordedBy: recordedBy?.split(' ') ?? [],
    amount: amount === null || currency === null ? null : { minor: amount, currency },
  };
}

const isUnconditional = ({ amount, opensOn, closesAfter, recordedBy }: Task) =>
  !amount && !opensOn && !closesAfter && recordedBy.length === 0;

export const toTaskRows = (seq: number, tasks: readonly Task[]): Row<'tasks'>[] =>
  tasks.map((task, position) => ({
    ...task,
    requestSeq: seq,
    position,
    queue: queueOf(task),
    signedBy: task.signedBy.join(' ') || null,
    recordedBy: task.recordedBy.join(' ') || null,
    amount: task.amount?.minor ?? null,
    currency: task.amount?.currency ?? null,
    // A request with several tasks stays out of the running counts, where it could count twice for one person.
    tallied: bit(tasks.length === 1 && isUnconditional(task)),
  }));

const deleteTasks = prepared((query, seq: Given<number>) =>
  query
    .deleteFrom('tasks')
    .where('requestSeq', '=', seq)
    .returning(['queue', 'stage', 'excludedId', 'role', 'tallied']),
);
const insertTasks = insertInto('tasks');

export const storeTasks: Reaction = async ({ db }, saved) => {
  const before = startsRequest(saved.event?.kind) ? [] : await deleteTasks(db, saved.seq);
  const after = toTaskRows(saved.seq, saved.tasks);
  await insertTasks(db, ...after);
  await saveWaitingSince(db, saved);
  await updateTaskCounts(db, { before, after });
};
