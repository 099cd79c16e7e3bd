import { caseless, type Audience, type Person } from '@countersign/core';
import type { Database } from '../platform/database/database';
import { bit } from '../platform/database/tables';
import type { Reaction } from './saved';

/** Pre-approvers keep sight of every request that has ever waited for them in their own right, or that they decided as a deputy. */
export const recordRouting: Reaction = async ({ db }, { seq, event, after, purchase: { stage, status } }) => {
  if (event?.kind !== 'submitted') {
    // Once it is submitted again, it may come from another department.
    const fromElsewhere = event?.kind === 'resubmitted' ? 1 : undefined;
    await db.query
      .updateTable('routings')
      .set({ stage, status, fromElsewhere })
      .where('requestSeq', '=', seq)
      .execute();
  }
  const { task, people = [] } = after.find((assignment) => assignment.task.action === 'pre_approve') ?? {};
  const deputy = event?.onBehalfOf && event.stage === 'pre_approval' ? event.actor : undefined;
  const routed = deputy ? [deputy] : people.filter(({ onBehalfOf }) => !onBehalfOf);
  if (routed.length === 0) return;
  const fromElsewhere = bit(typeof task?.department !== 'string');
  await db.query
    .insertInto('routings')
    .values(routed.map(({ id }) => ({ requestSeq: seq, userId: id, fromElsewhere, stage, status })))
    .onConflict((conflict) => conflict.columns(['requestSeq', 'userId']).doUpdateSet({ fromElsewhere }))
    .execute();
};

/** For someone who is leaving a department, which will no longer show them what they were sent. */
export async function keepRoutedVisible(db: Database, { id, department }: Person): Promise<void> {
  await db.query
    .updateTable('routings')
    .set({ fromElsewhere: 1 })
    .where('userId', '=', id)
    .where(
      'requestSeq',
      'in',
      db.query.selectFrom('requests').select('seq').where('departmentKey', '=', caseless(department)),
    )
    .execute();
}

export async function routedTo(db: Database, seq: number): Promise<string[]> {
  const rows = await db.query.selectFrom('routings').select('userId').where('requestSeq', '=', seq).execute();
  return rows.map(({ userId }) => userId);
}

export async function loadAudience(db: Database, requestId: string): Promise<Audience> {
  const { seq, ...request } = await db.query
    .selectFrom('requests')
    .select(['seq', 'requesterId', 'departmentKey', 'reach'])
    .where('id', '=', requestId)
    .executeTakeFirstOrThrow();
  return { ...request, routedTo: await routedTo(db, seq) };
}
