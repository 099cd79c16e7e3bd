import { waitingEvaluation, type Page, type WaitingEvaluation, type WaitingEvaluationQuery } from '@countersign/core';
import { sql } from 'kysely';
import type { Caller } from '../../company/caller';
import type { Database } from '../../platform/database/database';
import { inTurns } from '../../platform/event-loop-turns';
import { readCursor, sequence, toPage } from '../../platform/http/paging';
import { loadPurchase } from '../../purchases/store/load-purchase';
import { tasksWaitingFor } from '../../purchases/tasks/work-queues';

/** The purchases that wait for this person's evaluation, oldest first. */
export async function listWaitingEvaluations(
  db: Database,
  caller: Caller,
  query: WaitingEvaluationQuery,
): Promise<Page<WaitingEvaluation>> {
  const rows = await tasksWaitingFor(db, caller)
    .crossJoin('requests')
    .whereRef('seq', '=', 'requestSeq')
    .selectAll('requests')
    .where('tasks.stage', '=', 'evaluation')
    .where('action', '=', 'evaluate')
    .$if(query.supplierId !== undefined, (all) => all.where(sql<boolean>`"selectedSupplierId" = ${query.supplierId}`))
    .where('requestSeq', '>', readCursor(query, sequence) ?? 0)
    .orderBy('requestSeq')
    .limit(query.limit + 1)
    .execute();
  const page = toPage(
    rows,
    query,
    ({ seq }) => seq,
    (row) => row,
  );

  const items: WaitingEvaluation[] = [];
  for await (const row of inTurns(page.items))
    items.push(waitingEvaluation((await loadPurchase(db, row, caller.company)).purchase, caller.company.today));
  return { ...page, items };
}
