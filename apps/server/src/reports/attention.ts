import {
  assign,
  canDo,
  holds,
  isOldRate,
  ROLES,
  toTimestamp,
  unattended,
  whyUnattended,
  type AttentionReport,
} from '@countersign/core';
import { sql } from 'kysely';
import { toPerson } from '../people/users';
import type { Database } from '../platform/database/database';
import { toTask } from '../requests/task-store';
import type { Caller } from '../sign-in/caller';
import { added, grouped, rowCount, seenFigures } from './scope';
import { dueTasks } from './waiting';

const MOST_STUCK_LISTED = 100;

async function stuckRequests(db: Database, caller: Caller): Promise<AttentionReport['stuck']> {
  const { company } = caller;
  const rows = await dueTasks(db, caller)
    .selectAll('tasks')
    .select(['id', 'number', 'title', 'requesterId'])
    .orderBy('tasks.requestSeq')
    .orderBy('position')
    .execute();
  const users = await db.query
    .selectFrom('users')
    .selectAll()
    .where('id', 'in', dueTasks(db, caller).select('requesterId'))
    .execute();
  const requesters = new Map(users.map((user) => [user.id, toPerson(user)]));
  const holders = new Map(ROLES.map((role) => [role, company.officers.filter((officer) => holds(officer, role))]));

  return [...grouped(rows, ({ requestSeq }) => requestSeq).values()].flatMap((ofRequest) => {
    const { id, number, title, requesterId } = ofRequest[0];
    const requester = requesters.get(requesterId);
    if (!requester) return [];
    const tasks = ofRequest.map(toTask);
    // One taker for each task settles it, and finding one is far quicker than finding them all.
    const takers = tasks.flatMap(
      (task) => (task.role && holders.get(task.role)?.find((officer) => canDo(officer, task, company))) ?? [],
    );
    const task = unattended(assign(tasks, { ...company, officers: takers, requester }));
    return task ? [{ id, number, title, reason: whyUnattended(task, company) }] : [];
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
  return [...grouped(needs, ({ currency }) => currency)]
    .map(([currency, same]) => ({ currency, requests: added(same, ({ requests }) => requests) }))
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
  };
}
