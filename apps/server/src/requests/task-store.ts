import type { Task } from '@countersign/core';
import type { Row } from '../platform/database/tables';
import type { Reaction } from './saved';

export function queueOf({
  personId,
  role,
  department,
}: Partial<Pick<Task, 'personId' | 'role' | 'department'>>): string {
  return personId ?? [role, department].filter((part) => typeof part === 'string').join(' in ');
}

export function toTask({ amount, currency, signedBy, ...row }: Row<'tasks'>): Task {
  return {
    ...row,
    signedBy: signedBy?.split(' ') ?? [],
    amount: amount === null || currency === null ? null : { minor: amount, currency },
  };
}

export const storeTasks: Reaction = async ({ db }, { seq, tasks }) => {
  await db.query.deleteFrom('tasks').where('requestSeq', '=', seq).execute();
  if (tasks.length === 0) return;
  const rows = tasks.map((task, position) => ({
    ...task,
    requestSeq: seq,
    position,
    queue: queueOf(task),
    signedBy: task.signedBy.join(' ') || null,
    amount: task.amount?.minor ?? null,
    currency: task.amount?.currency ?? null,
  }));
  await db.query.insertInto('tasks').values(rows).execute();
};
