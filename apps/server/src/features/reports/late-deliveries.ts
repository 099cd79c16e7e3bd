import { sumBy, type Day, type LateDeliveriesReport, type Period, type PeriodQuery } from '@countersign/core';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../platform/database/database';
import { periodOf, rowCount, seenFigures, type Asked } from './report-query';
import { GROUPINGS } from './spend';

/** By today's due date, or by one that was moved after it had been missed. */
export function wasOverdueIn({ from, to }: Period, today: Day): RawBuilder<boolean> {
  const lastDay = sql`coalesce("deliveredOn", ${today})`;
  const overdueAfter = (dueOn: RawBuilder<unknown>) =>
    sql`${dueOn} < ${lastDay} and ${dueOn} < ${to} and ${lastDay} >= ${from}`;
  return sql`(${overdueAfter(sql`"dueOn"`)} or figures."requestSeq" in (
    select missed."requestSeq" from "missedDates" as missed cross join figures as own
    where own."requestSeq" = missed."requestSeq" and "movedOn" >= ${from} and ${overdueAfter(sql`missed."dueOn"`)}))`;
}

export async function lateDeliveriesReport(db: Database, asked: Asked<PeriodQuery>): Promise<LateDeliveriesReport> {
  const period = periodOf(asked);
  const { key, name } = GROUPINGS.supplier;
  const items = await seenFigures(db, asked)
    .where(wasOverdueIn(period, asked.company.today))
    .select([key.as('key'), name.as('name'), rowCount.as('late')])
    .select(sql<number>`count(*) - count("deliveredOn")`.as('stillOpen'))
    .select(sql<number>`count("deliveredOn") filter (where "orderEndedOn" is not null)`.as('ended'))
    .groupBy(key)
    .orderBy('late', 'desc')
    .orderBy('name')
    .execute();
  const totalOf = (count: keyof LateDeliveriesReport['total']) => sumBy(items, (item) => item[count]);
  const total = { late: totalOf('late'), stillOpen: totalOf('stillOpen'), ended: totalOf('ended') };
  return { ...period, total, items };
}
