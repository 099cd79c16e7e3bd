import { budgetStanding, financialYear, type BudgetReport, type YearQuery } from '@countersign/core';
import { sql } from 'kysely';
import type { Database } from '../platform/database/database';
import { added, grouped, seenFigures, sumOf, within, type Asked } from '../reports/scope';

/** It adds up the requests themselves, since the running totals include some that the caller may not see. */
export async function budgetReport(db: Database, asked: Asked<YearQuery>): Promise<BudgetReport> {
  const { company } = asked;
  const { current, ...period } = financialYear(company, asked.query.year);
  const approved = within('approvedOn', period);
  const sums = await seenFigures(db, asked)
    .where(current ? sql<boolean>`(${approved} or "ownPending" <> 0)` : approved)
    .select((eb) => [
      'costCentreKey',
      sql<string | null>`case when rate is null then figures.currency end`.as('ownCurrency'),
      eb.fn.min('costCentre').as('typed'),
      sql<number>`sum(coalesce(spent, "ownSpent"))`.as('spent'),
      sql<number>`sum(coalesce(committed, "ownCommitted"))`.as('committed'),
      sumOf('ownPending').as('pending'),
    ])
    .groupBy(['costCentreKey', 'ownCurrency'])
    .execute();
  const listed = await db.query
    .selectFrom('costCentres')
    .leftJoin('budgets', (join) => join.onRef('costCentreId', '=', 'id').on('year', '=', period.year))
    .select(['codeKey', 'code', 'name', 'amount'])
    .execute();

  const uses = sums.map((use) => ({ ...use, currency: use.ownCurrency ?? company.currency }));
  const usesOf = grouped(uses, ({ costCentreKey }) => costCentreKey);
  const budgeted = listed.filter(({ amount }) => amount !== null);
  const centres = new Map(listed.map((centre) => [centre.codeKey, centre]));
  const items = [...new Set([...budgeted.map(({ codeKey }) => codeKey), ...usesOf.keys()])].sort().map((key) => {
    const centre = centres.get(key);
    return {
      code: centre?.code ?? usesOf.get(key)?.[0].typed ?? key,
      name: centre?.name ?? null,
      ...budgetStanding(centre?.amount ?? null, usesOf.get(key) ?? [], company),
    };
  });

  const used = ({ spent, committed }: (typeof items)[number]) => Number(spent) + Number(committed);
  const allBudgets = budgeted.length > 0 ? added(budgeted, ({ amount }) => amount ?? 0) : null;
  return {
    ...period,
    total: budgetStanding(allBudgets, uses, company),
    items: items.sort((a, b) => used(b) - used(a)),
  };
}
