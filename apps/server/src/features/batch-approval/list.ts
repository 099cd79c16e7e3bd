import {
  BATCH_APPROVALS,
  waitingApproval,
  type ApprovalQuery,
  type Page,
  type WaitingApproval,
} from '@countersign/core';
import { sql } from 'kysely';
import type { Caller } from '../../company/caller';
import { inTurns } from '../../platform/event-loop-turns';
import { readCursor, sequence, toPage } from '../../platform/http/paging';
import { actingAs, type Services } from '../../purchases/services';
import { loadPurchase } from '../../purchases/store/load-purchase';
import { tasksWaitingFor } from '../../purchases/tasks/work-queues';

/** Newest first, like the waiting list. A page leaves out the requests that have offers to choose from. */
export async function listApprovals(
  { db, decisionContext }: Services,
  caller: Caller,
  query: ApprovalQuery,
): Promise<Page<WaitingApproval>> {
  const waiting = tasksWaitingFor(db, caller)
    .select('requestSeq')
    .distinct()
    .where('action', 'in', BATCH_APPROVALS)
    .$if(query.stage !== undefined, (tasks) => tasks.where(sql<boolean>`stage = ${query.stage}`))
    .where('requestSeq', '<', readCursor(query, sequence) ?? Number.MAX_SAFE_INTEGER)
    .orderBy('requestSeq', 'desc')
    .limit(query.limit + 1);
  const rows = await db.query
    .selectFrom('requests')
    .selectAll()
    .where('seq', 'in', waiting)
    .orderBy('seq', 'desc')
    .execute();
  const page = toPage(
    rows,
    query,
    ({ seq }) => seq,
    (row) => row,
  );

  const items: WaitingApproval[] = [];
  for await (const row of inTurns(page.items)) {
    const request = { ...(await loadPurchase(db, row, caller.company)), ...actingAs(caller) };
    const approval = waitingApproval(request);
    if (!approval) continue;
    const { budget, warnings } = await decisionContext(db, request);
    items.push({ ...approval, budget, warnings });
  }
  return { ...page, items };
}
