import { medianDays, REACHES, scopeOf, TIMED_STAGES, type PeriodQuery, type StageTimesReport } from '@countersign/core';
import type { Database } from '../../platform/database/database';
import { isVisible } from '../../purchases/listing/visibility-sql';
import { periodOf, rowCount, within, type Asked } from './report-query';

/** Finds the few requests that the reader may not see and excludes them, which is quicker than checking every stay. */
export async function stageTimesReport(db: Database, asked: Asked<PeriodQuery>): Promise<StageTimesReport> {
  const period = periodOf(asked);
  const scope = scopeOf(asked.person, asked.company);
  const beyondReach = REACHES.filter((reach) => !scope.reaches.includes(reach));
  const lengths = await db.query
    .with(
      (table) => table('hidden').materialized(),
      (query) =>
        query
          .selectFrom('requests')
          .select('seq')
          .where((eb) => eb.or(beyondReach.map((reach) => eb('reach', '=', reach))).and(eb.not(isVisible(scope)))),
    )
    .selectFrom('stageStays')
    .leftJoin('hidden', 'hidden.seq', 'requestSeq')
    .where('hidden.seq', 'is', null)
    .where(within('leftOn', period))
    .select(['stage', 'tenths', rowCount.as('count')])
    .groupBy(['stage', 'tenths'])
    .orderBy('stage')
    .orderBy('tenths')
    .execute();
  const items = TIMED_STAGES.map((stage) => ({ stage, ...medianDays(lengths.filter((row) => row.stage === stage)) }));
  return { ...period, items };
}
