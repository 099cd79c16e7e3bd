import type { OpenWork, Task } from '@countersign/core';
import { groupBy } from '../../platform/collections';
import type { Database } from '../../platform/database/database';
import { batchesOf, inTurns } from '../../platform/turns';
import { toTask } from '../../purchases/tasks/task-store';

async function byRequest<Part extends { requestSeq: number }>(query: { execute: () => Promise<Part[]> }) {
  const parts = groupBy(await query.execute(), ({ requestSeq }) => requestSeq);
  return (seq: number): Part[] => parts.get(seq) ?? [];
}

/**
 * Copies a task field by field. All open tasks are held in memory at once, and an object that was made by spreading a
 * row is several times larger and slower to read.
 */
function compact(task: Task): Task {
  return {
    action: task.action,
    stage: task.stage,
    role: task.role,
    personId: task.personId,
    department: task.department,
    excludedId: task.excludedId,
    signedBy: task.signedBy,
    recordedBy: task.recordedBy,
    amount: task.amount,
    opensOn: task.opensOn,
    closesAfter: task.closesAfter,
    since: task.since,
  };
}

function readRequests({ query }: Database, seqs: number[]) {
  return query
    .selectFrom('requests')
    .leftJoin('figures', 'figures.requestSeq', 'seq')
    .leftJoin('orders', 'orders.requestSeq', 'seq')
    .leftJoin('suppliers', 'suppliers.id', 'figures.supplierId')
    .select(['seq', 'requests.id', 'number', 'title', 'total', 'totalCurrency', 'deliveryReopened'])
    .select(['requesterId', 'departmentKey', 'reach', 'dueOn', 'placedOn', 'suppliers.name as supplier'])
    .where('seq', 'in', seqs)
    .execute();
}

async function readOpenWork(db: Database, seqs: number[]): Promise<OpenWork[]> {
  const { query } = db;
  const tasks = await byRequest(query.selectFrom('tasks').selectAll().where('requestSeq', 'in', seqs));
  const routings = await byRequest(
    query.selectFrom('routings').select(['requestSeq', 'userId']).where('requestSeq', 'in', seqs),
  );
  const deliveries = await byRequest(
    query.selectFrom('deliveries').select('requestSeq').where('requestSeq', 'in', seqs).where('voidedAt', 'is', null),
  );
  const offers = await byRequest(
    query
      .selectFrom('offers')
      .crossJoin('suppliers')
      .whereRef('suppliers.id', '=', 'supplierId')
      .select(['requestSeq', 'name as supplier', 'status', 'validUntil'])
      .where('requestSeq', 'in', seqs)
      .where('active', '=', 1)
      .orderBy('position'),
  );
  const invoices = await byRequest(
    query
      .selectFrom('openInvoices as open')
      .crossJoin('invoices')
      .whereRef('invoices.requestSeq', '=', 'open.requestSeq')
      .whereRef('invoices.id', '=', 'open.invoiceId')
      .select(['open.requestSeq', 'number', 'dueDate', 'outstanding', 'payable'])
      .where('open.requestSeq', 'in', seqs)
      .orderBy('position'),
  );

  return (await readRequests(db, seqs)).map((row) => {
    const { seq, id, number, title, requesterId, departmentKey, reach, supplier, dueOn, totalCurrency: currency } = row;
    const underWay = row.placedOn !== null || deliveries(seq).length > 0;
    return {
      id,
      number,
      title,
      total: { minor: row.total, currency },
      audience: { requesterId, departmentKey, reach, routedTo: routings(seq).map(({ userId }) => userId) },
      tasks: tasks(seq).map(toTask).map(compact),
      offers: offers(seq),
      order:
        supplier !== null && dueOn !== null
          ? { supplier, dueOn, underWay, reopened: row.deliveryReopened === 1 }
          : null,
      openInvoices: invoices(seq).map((invoice) => ({
        ...invoice,
        outstanding: { minor: invoice.outstanding, currency },
        payable: { minor: invoice.payable, currency },
      })),
    };
  });
}

/** Every purchase that has a task, read a few at a time. */
export async function* allOpenWork(db: Database): AsyncGenerator<OpenWork> {
  const open = await db.query.selectFrom('tasks').select('requestSeq').distinct().orderBy('requestSeq').execute();
  for await (const seqs of inTurns(batchesOf(open.map(({ requestSeq }) => requestSeq))))
    yield* await readOpenWork(db, seqs);
}
