import { DAY, LONG_WAIT_DAYS, medianDays, type OverviewReport, type YearQuery } from '@countersign/core';
import type { Database } from '../../platform/database/database';
import { budgetReport } from './budgets';
import { approvedIn, rowCount, seenFigures, type Asked } from './report-query';
import { isOpen } from './request-list';
import { dueTasks } from './waiting';

export async function overviewReport(db: Database, asked: Asked<YearQuery>): Promise<OverviewReport> {
  const { now } = asked.company;
  const { year, from, to, total } = await budgetReport(db, asked);
  const open = await seenFigures(db, asked).where(isOpen).select(rowCount.as('count')).executeTakeFirstOrThrow();
  const waitingLong = await dueTasks(db, asked)
    .where(isOpen)
    .where('since', '<=', now - LONG_WAIT_DAYS * DAY)
    .select((eb) => eb.fn.count<number>('seq').distinct().as('count'))
    .executeTakeFirstOrThrow();
  const approvalTimes = await approvedIn(db, asked, { from, to })
    .where('approvalTenths', 'is not', null)
    .select((eb) => [eb.ref('approvalTenths').$notNull().as('tenths'), rowCount.as('count')])
    .groupBy('approvalTenths')
    .orderBy('approvalTenths')
    .execute();
  return {
    year,
    from,
    to,
    budget: total,
    openRequests: open.count,
    waitingLong: waitingLong.count,
    submittedToApproved: medianDays(approvalTimes),
  };
}
