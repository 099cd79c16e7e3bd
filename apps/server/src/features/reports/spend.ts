import {
  monthsIn,
  sumBy,
  totalsPerCurrency,
  type Period,
  type SavingsReport,
  type SpendGrouping,
  type SpendQuery,
  type SpendReport,
} from '@countersign/core';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../platform/database/database';
import { approvedIn, inCompanyCurrency, periodOf, rowCount, sumOf, type Asked } from './report-query';

const month = sql<string>`substr("approvedOn", 1, 7)`;

export const GROUPINGS: Record<SpendGrouping, Record<'key' | 'name', RawBuilder<string>>> = {
  month: { key: month, name: month },
  costCentre: {
    key: sql`"costCentreKey"`,
    name: sql`coalesce((select name from "costCentres" where "codeKey" = "costCentreKey"), min("costCentre"))`,
  },
  department: { key: sql`"departmentKey"`, name: sql`min(department)` },
  supplier: { key: sql`"supplierId"`, name: sql`(select name from suppliers where suppliers.id = "supplierId")` },
  category: {
    key: sql`coalesce("categoryId", '')`,
    name: sql`coalesce(min((select name from categories where categories.id = "categoryId")), '')`,
  },
};

const NOTHING = { requests: 0, spent: 0, committed: 0, estimate: 0, approved: 0 };
type Sums = typeof NOTHING;

/** A request whose prices were all left at 0 has no estimate to beat. */
const hasEstimate = sql<boolean>`"ownEstimate" > 0`;

interface Measure {
  only?: RawBuilder<boolean>;
  /** Whether a purchase has the rates that it needs to be counted. */
  rated: RawBuilder<boolean>;
  /** The amount that is listed separately while a rate is missing. */
  apart: { minor: RawBuilder<number>; currency: RawBuilder<string> };
  size: (sums: Sums) => number;
}

function everyMonth<Group extends { key: string }>(groups: Group[], { from, to }: Period, today: string) {
  const months = new Set([...monthsIn({ from, to: to < today ? to : today }), ...groups.map(({ key }) => key)]);
  return [...months].map((key) => groups.find((group) => group.key === key) ?? { key, name: key, ...NOTHING });
}

/** Months come in their order and without gaps, and other groups largest first. */
async function addUp(db: Database, asked: Asked<SpendQuery>, { only = sql`true`, rated, apart, size }: Measure) {
  const period = periodOf(asked);
  const by = asked.query.by ?? 'month';
  const purchases = approvedIn(db, asked, period).where(only);
  const groups = await purchases
    .where(rated)
    .select([GROUPINGS[by].key.as('key'), GROUPINGS[by].name.as('name'), rowCount.as('requests')])
    .select([sumOf('spent').as('spent'), sumOf('committed').as('committed')])
    .select([sumOf('estimate').as('estimate'), sumOf('approved').as('approved')])
    .groupBy(GROUPINGS[by].key)
    .orderBy('name')
    .execute();
  const unrated = await purchases
    .where(sql<boolean>`not (${rated})`)
    .select([apart.currency.as('currency'), sql<number>`sum(${apart.minor})`.as('minor')])
    .groupBy(apart.currency)
    .execute();

  const totalOf = (name: keyof Sums) => sumBy(groups, (group) => group[name]);
  return {
    ...period,
    by,
    unrated: totalsPerCurrency(unrated),
    items: by === 'month' ? everyMonth(groups, period, asked.company.today) : groups.sort((a, b) => size(b) - size(a)),
    total: {
      requests: totalOf('requests'),
      spent: totalOf('spent'),
      committed: totalOf('committed'),
      estimate: totalOf('estimate'),
      approved: totalOf('approved'),
    },
  };
}

export async function spendReport(db: Database, asked: Asked<SpendQuery>): Promise<SpendReport> {
  const written = inCompanyCurrency(asked);
  const size = ({ spent, committed }: Sums) => spent + committed;
  const view = (sums: Sums) => ({
    requests: sums.requests,
    spent: written(sums.spent),
    committed: written(sums.committed),
    total: written(size(sums)),
  });
  const report = await addUp(db, asked, {
    rated: sql`rate is not null`,
    apart: { minor: sql`"ownSpent" + "ownCommitted"`, currency: sql`figures.currency` },
    size,
  });
  const items = report.items.map(({ key, name, ...sums }) => ({ key, name, ...view(sums) }));
  return { ...report, items, total: view(report.total) };
}

export async function savingsReport(db: Database, asked: Asked<SpendQuery>): Promise<SavingsReport> {
  const written = inCompanyCurrency(asked);
  const size = ({ estimate, approved }: Sums) => estimate - approved;
  const view = (sums: Sums) => ({
    requests: sums.requests,
    estimate: written(sums.estimate),
    approved: written(sums.approved),
    saving: written(size(sums)),
  });
  const apart = {
    minor: sql<number>`case when rate is null then "ownApproved" else "ownEstimate" end`,
    currency: sql<string>`case when rate is null then figures.currency else "estimateCurrency" end`,
  };
  const rated = sql<boolean>`rate is not null and "estimateRate" is not null`;
  const report = await addUp(db, asked, { rated, apart, size, only: hasEstimate });
  const items = report.items.map(({ key, name, ...sums }) => ({ key, name, ...view(sums) }));
  return { ...report, items, total: view(report.total) };
}
