import { groupBy, type OpenWork, type Task } from '@countersign/core';
import { sql } from 'kysely';
import { toDispute } from '../../company/suppliers';
import type { Database } from '../../platform/database/database';
import { batchesOf, inTurns } from '../../platform/event-loop-turns';
import { toRouting } from '../../purchases/store/routings';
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
    ruleId: task.ruleId,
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

/** An offer that states only a total covers every line. */
const linesLeftOut = sql<number>`case when "hasLines" = 0 then 0 else
  (select count(*) from "requestLines" as asked where asked."requestSeq" = offers."requestSeq") -
  (select count(*) from "offerLines" as priced where priced."requestSeq" = offers."requestSeq" and "offerId" = offers.id) end`;

function readRequests({ query }: Database, seqs: number[]) {
  return query
    .selectFrom('requests')
    .leftJoin('figures', 'figures.requestSeq', 'seq')
    .leftJoin('suppliers', 'suppliers.id', 'figures.supplierId')
    .select(['seq', 'requests.id', 'number', 'title', 'total', 'totalCurrency', 'deliveryReopened'])
    .select([
      'requesterId',
      'departmentKey',
      'reach',
      'stage',
      'groupId',
      'orderEndedOn',
      'dueOn',
      'suppliers.name as supplier',
      'holdReason',
      'heldOn',
    ])
    .where('seq', 'in', seqs)
    .execute();
}

async function readOpenWork(db: Database, seqs: number[]): Promise<OpenWork[]> {
  const { query } = db;
  const tasks = await byRequest(query.selectFrom('tasks').selectAll().where('requestSeq', 'in', seqs));
  const routings = await byRequest(
    query.selectFrom('routings').select(['requestSeq', 'userId', 'forReview']).where('requestSeq', 'in', seqs),
  );
  const deliveries = await byRequest(
    query
      .selectFrom('deliveries')
      .select(['requestSeq', 'recordedAt'])
      .where('requestSeq', 'in', seqs)
      .where('voidedAt', 'is', null),
  );
  const orders = await byRequest(query.selectFrom('orders').selectAll().where('requestSeq', 'in', seqs));
  const offers = await byRequest(
    query
      .selectFrom('offers')
      .crossJoin('suppliers')
      .whereRef('suppliers.id', '=', 'supplierId')
      .select(['requestSeq', 'name as supplier', 'status', 'validUntil'])
      .select(linesLeftOut.as('linesLeftOut'))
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
      .select(['directDebit', 'discount', 'discountUntil', 'holdReason', 'heldOn'])
      .where('open.requestSeq', 'in', seqs)
      .where('bankFileId', 'is', null)
      .orderBy('position'),
  );

  return (await readRequests(db, seqs)).map((row) => {
    const { seq, id, number, title, requesterId, departmentKey, reach, supplier, dueOn, totalCurrency: currency } = row;
    const [record] = orders(seq);
    const receipts = deliveries(seq).map(({ recordedAt }) => recordedAt);
    const progress = {
      underWay: Boolean(record?.placedOn) || receipts.length > 0,
      inDelivery: row.stage === 'delivery',
      reopened: row.deliveryReopened === 1,
      ended: row.orderEndedOn !== null,
      lastReceivedAt: receipts.length > 0 ? Math.max(...receipts) : null,
    };
    return {
      id,
      number,
      title,
      total: { minor: row.total, currency },
      isLinked: row.groupId !== null,
      audience: { requesterId, departmentKey, reach, routedTo: routings(seq).map(toRouting) },
      tasks: tasks(seq).map(toTask).map(compact),
      offers: offers(seq).map((offer) => ({ ...offer, incomplete: offer.linesLeftOut > 0 })),
      order: supplier !== null && dueOn !== null ? { supplier, dueOn, record, ...progress } : null,
      openInvoices: invoices(seq).map((invoice) => ({
        ...invoice,
        outstanding: { minor: invoice.outstanding, currency },
        payable: { minor: invoice.payable, currency },
        directDebit: invoice.directDebit === 1,
        discount: { minor: invoice.discount, currency },
        dispute: toDispute(invoice) ?? toDispute(row),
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
