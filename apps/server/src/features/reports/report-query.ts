import { reportPeriod, toDecimal, type Decimal, type Period, type PeriodQuery } from '@countersign/core';
import { sql, type RawBuilder } from 'kysely';
import type { Caller } from '../../company/caller';
import type { Database } from '../../platform/database/database';
import { isVisibleTo } from '../../purchases/listing/visibility-sql';

/** What every report is given. It is plain data, so it can cross to another thread. */
export interface Asked<Query> extends Caller {
  query: Query;
}

export function asking<Query>({ person, company, language }: Caller, query: Query): Asked<Query> {
  return { person, company, language, query };
}

/** One page of a sorted list. */
export interface Window {
  offset: number;
  limit: number;
}

/** The requests that the caller sees, with their figures. */
export function seenFigures(db: Database, caller: Caller) {
  return db.query
    .selectFrom('figures')
    .crossJoin('requests')
    .whereRef('requests.seq', '=', 'figures.requestSeq')
    .where(isVisibleTo(caller));
}

export function approvedIn(db: Database, caller: Caller, period: Period) {
  return seenFigures(db, caller).where(within('approvedOn', period));
}

export function within(column: string, { from, to }: Period): RawBuilder<boolean> {
  return sql`${sql.ref(column)} between ${from} and ${to}`;
}

/** Approved purchases that count against the budget on one of the period's days. */
export const usesBudgetOf = (period: Period) =>
  sql<boolean>`("approvedOn" is not null and ${within('budgetDay', period)})`;

export const periodOf = ({ company, query }: Asked<PeriodQuery>) => reportPeriod(company, query);

/** For lists, in which a missing end is open. */
export function openPeriod({ from = '0000-01-01', to = '9999-12-31' }: PeriodQuery): Period {
  return { from, to };
}

export const sumOf = (column: string) => sql<number>`coalesce(sum(${sql.ref(column)}), 0)`;
export const rowCount = sql<number>`count(*)`;

export const inCompanyCurrency =
  ({ company: { currency } }: Caller) =>
  (minor: number): Decimal =>
    toDecimal({ minor, currency });
