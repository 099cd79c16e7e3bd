import type { Task } from '@countersign/core';
import { insertInto, prepared, type Given } from '../../platform/database/prepared';
import { bit, type Row } from '../../platform/database/tables';
import type { Reaction } from '../services';
import { updateTaskCounts } from './task-counts';

export function queueOf({
  personId,
  role,
  department,
}: Partial<Pick<Task, 'personId' | 'role' | 'department'>>): string {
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

const isUnconditional = ({ amount, opensOn, closesAfter }: Task) => !amount && !opensOn && !closesAfter;

const countedTasks = prepared((query, seq: Given<number>) =>
  query.selectFrom('tasks').select(['queue', 'stage', 'excludedId', 'role', 'tallied']).where('requestSeq', '=', seq),
);
const dropTasks = prepared((query, seq: Given<number>) => query.deleteFrom('tasks').where('requestSeq', '=', seq));
const insertTasks = insertInto('tasks');

export const storeTasks: Reaction = async ({ db }, { seq, tasks }) => {
  const before = await countedTasks(db, seq);
  if (before.length > 0) await dropTasks(db, seq);
  const after = tasks.map((task, position) => ({
    ...task,
    requestSeq: seq,
    position,
    queue: queueOf(task),
    signedBy: task.signedBy.join(' ') || null,
    recordedBy: task.recordedBy.join(' ') || null,
    amount: task.amount?.minor ?? null,
    currency: task.amount?.currency ?? null,
    // Of several tasks, one person might be able to do two, and the request must still count once.
    tallied: bit(tasks.length === 1 && isUnconditional(task)),
  }));
  await insertTasks(db, ...after);
  await updateTaskCounts(db, { before, after });
};
