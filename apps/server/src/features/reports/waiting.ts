import { DAY, isFreshReminder, sendsReminders, waitingFor, type WaitingRequest } from '@countersign/core';
import type { Caller } from '../../company/caller';
import type { Database } from '../../platform/database/database';
import { translatorFor } from '../../platform/messages';
import { isVisibleTo } from '../../purchases/listing/visibility-sql';
import { loadPurchase, seesOnlyAsAuditor } from '../../purchases/store/load-purchase';
import { isDueOn } from '../../purchases/tasks/reassigned-tasks';
import type { Asked, Window } from './report-query';
import { describeRequests } from './request-list';

/** The tasks that are due today on the requests that the caller sees. */
export function dueTasks(db: Database, caller: Caller) {
  return db.query
    .selectFrom('tasks')
    .crossJoin('requests')
    .whereRef('seq', '=', 'tasks.requestSeq')
    .where(isVisibleTo(caller))
    .where(isDueOn(caller.company.today));
}

/** Longest first. */
export async function findWaiting(db: Database, caller: Caller): Promise<number[]> {
  const rows = await dueTasks(db, caller)
    .select('tasks.requestSeq')
    .groupBy('tasks.requestSeq')
    .orderBy((eb) => eb.fn.min('since'))
    .orderBy('tasks.requestSeq')
    .execute();
  return rows.map(({ requestSeq }) => requestSeq);
}

export async function wasJustReminded(db: Database, seq: number, since: string | null, now: number): Promise<boolean> {
  const last = await db.query
    .selectFrom('manualReminders')
    .select('remindedAt')
    .where('requestSeq', '=', seq)
    .executeTakeFirst();
  return last !== undefined && since !== null && isFreshReminder(last.remindedAt, Date.parse(since), now);
}

export async function describeWaiting(db: Database, asked: Asked<number[]>): Promise<WaitingRequest[]> {
  const t = translatorFor(asked);
  const { now } = asked.company;
  const items = [];
  for (const [seq, request] of await describeRequests(db, asked)) {
    const row = await db.query.selectFrom('requests').selectAll().where('seq', '=', seq).executeTakeFirstOrThrow();
    const { purchase, data } = await loadPurchase(db, row, asked.company);
    const waiting = waitingFor(purchase, data, t);
    items.push({
      ...request,
      waitingFor: waiting,
      daysWaiting: waiting.since ? Math.floor((now - Date.parse(waiting.since)) / DAY) : 0,
      mayRemind: sendsReminders(asked.person) && !(await seesOnlyAsAuditor(db, asked, row)),
      reminded: await wasJustReminded(db, seq, waiting.since, now),
    });
  }
  return items;
}

export async function waitingReport(db: Database, asked: Asked<Window>) {
  const { offset, limit } = asked.query;
  const all = await findWaiting(db, asked);
  return {
    total: all.length,
    items: await describeWaiting(db, { ...asked, query: all.slice(offset, offset + limit) }),
  };
}
