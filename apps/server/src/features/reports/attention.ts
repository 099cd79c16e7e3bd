import {
  groupBy,
  isOldRate,
  stuckView,
  sumBy,
  toTimestamp,
  type AttentionReport,
  type CompanyData,
} from '@countersign/core';
import { sql } from 'kysely';
import type { Caller } from '../../company/caller';
import { toPerson } from '../../company/people';
import type { Database } from '../../platform/database/database';
import { translatorFor } from '../../platform/messages';
import { assignQuickly, enoughFor } from '../../purchases/tasks/quick-assignment';
import { isDueOn } from '../../purchases/tasks/reassigned-tasks';
import { toTask } from '../../purchases/tasks/task-store';
import { twinSuppliers } from '../suppliers/duplicates';
import { rowCount, seenFigures } from './report-query';
import { dueTasks } from './waiting';

const MOST_STUCK_LISTED = 100;
const ANY_DUE_TASK = { requestSeq: 0, position: 0, opensOn: null, closesAfter: null, since: 0, tallied: 0 } as const;

/** Of tasks that differ only in their amount, the largest is tried first. If it is not stuck, the others need not be read. */
async function doubtfulQueues(db: Database, company: CompanyData): Promise<string[]> {
  const terms = [
    'queue',
    'action',
    'stage',
    'role',
    'personId',
    'ruleId',
    'department',
    'signedBy',
    'recordedBy',
    'currency',
  ] as const;
  const excludedRoleHolder = sql<string | null>`(select id from users where id = "excludedId" and officer = 1)`;
  const kinds = await db.query
    .selectFrom('tasks')
    .select((eb) => [...terms, excludedRoleHolder.as('roleHolderId'), eb.fn.max('amount').as('amount')])
    .where(isDueOn(company.today))
    // Any other task that needs no role is always the buyers' too.
    .where((eb) => eb('role', 'is not', null).or('action', '=', 'approve_review'))
    .groupBy([...terms, 'roleHolderId'])
    .execute();
  const unassigned = kinds.filter((kind) => {
    const task = toTask({ ...ANY_DUE_TASK, ...kind, excludedId: kind.roleHolderId });
    return !enoughFor(task, company);
  });
  return [...new Set(unassigned.map(({ queue }) => queue))];
}

async function stuckRequests(db: Database, caller: Caller): Promise<AttentionReport['stuck']> {
  const t = translatorFor(caller);
  const { company } = caller;
  const queues = await doubtfulQueues(db, company);
  if (queues.length === 0) return [];
  const inDoubt = db.query.selectFrom('tasks').select('requestSeq').where('queue', 'in', queues);
  const tasks = dueTasks(db, caller).where('tasks.requestSeq', 'in', inDoubt);
  const rows = await tasks
    .selectAll('tasks')
    .select(['id', 'number', 'title', 'requesterId'])
    .orderBy('tasks.requestSeq')
    .orderBy('position')
    .execute();
  const users = await db.query.selectFrom('users').selectAll().where('id', 'in', tasks.select('requesterId')).execute();
  const requesters = new Map(users.map((user) => [user.id, toPerson(user)]));

  return [...groupBy(rows, ({ requestSeq }) => requestSeq).values()].flatMap((ofRequest) => {
    const { id, number, title, requesterId } = ofRequest[0];
    const requester = requesters.get(requesterId);
    if (!requester) return [];
    const { stuck, away } = stuckView(assignQuickly(ofRequest.map(toTask), requester, company), company, t);
    return stuck ? [{ id, number, title, reason: stuck, away }] : [];
  });
}

async function missingRates(db: Database, caller: Caller): Promise<AttentionReport['missingRates']> {
  const pairs = await seenFigures(db, caller)
    .where(sql<boolean>`(rate is null or "estimateRate" is null) and ("approvedOn" is not null or "ownPending" <> 0)`)
    .select(['figures.currency as ofTotal', rowCount.as('requests')])
    .select(
      sql<string>`case when "approvedOn" is null then figures.currency else "estimateCurrency" end`.as('ofEstimate'),
    )
    .groupBy(['ofTotal', 'ofEstimate'])
    .execute();
  const needs = pairs
    .flatMap(({ ofTotal, ofEstimate, requests }) =>
      [...new Set([ofTotal, ofEstimate])].map((currency) => ({ currency, requests })),
    )
    .filter(({ currency }) => !(currency in caller.company.rates));
  return [...groupBy(needs, ({ currency }) => currency)]
    .map(([currency, same]) => ({ currency, requests: sumBy(same, ({ requests }) => requests) }))
    .sort((a, b) => a.currency.localeCompare(b.currency));
}

export async function attentionReport(db: Database, caller: Caller): Promise<Omit<AttentionReport, 'mailProblem'>> {
  const stuck = await stuckRequests(db, caller);
  const rates = await db.query.selectFrom('exchangeRates').selectAll().orderBy('currency').execute();
  return {
    stuck: stuck.slice(0, MOST_STUCK_LISTED),
    stuckCount: stuck.length,
    missingRates: await missingRates(db, caller),
    oldRates: rates
      .filter(({ updatedAt }) => isOldRate(updatedAt, caller.company.now))
      .map(({ currency, updatedAt }) => ({ currency, updatedAt: toTimestamp(updatedAt) })),
    ...(await twinSuppliers(db)),
  };
}
