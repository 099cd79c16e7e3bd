import {
  budgetBalance,
  financialYear,
  groupBy,
  isBudgetClosed,
  pendingBudgetYear,
  sumBudgets,
  sumBy,
  type BudgetReport,
  type YearQuery,
} from '@countersign/core';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import { inCompanyCurrency, sumOf, usesBudgetOf, type Asked } from './report-query';

/** A budget is the same for all who see it, so this also counts undecided requests that the caller cannot open. */
export async function budgetReport(db: Database, asked: Asked<YearQuery>): Promise<BudgetReport> {
  const { company } = asked;
  const { current: _, ...period } = financialYear(company, asked.query.year);
  const sums = await db.query
    .selectFrom('figures')
    .crossJoin('requests')
    .whereRef('requests.seq', '=', 'figures.requestSeq')
    .where(sql<boolean>`(${usesBudgetOf(period)} or "ownPending" <> 0)`)
    .select((eb) => [
      'costCentreKey',
      sql<string | null>`case when rate is null then figures.currency end`.as('ownCurrency'),
      sql<string | null>`case when "ownPending" <> 0 then substr("budgetDay", 1, 7) end`.as('neededIn'),
      eb.fn.min('costCentre').as('typed'),
      sql<number>`sum(coalesce(spent, "ownSpent"))`.as('spent'),
      sql<number>`sum(coalesce(committed, "ownCommitted"))`.as('committed'),
      sumOf('ownPending').as('pending'),
    ])
    .groupBy(['costCentreKey', 'ownCurrency', 'neededIn'])
    .execute();
  const listed = await db.query
    .selectFrom('costCentres')
    .leftJoin('budgets', (join) => join.onRef('costCentreId', '=', 'id').on('year', '=', period.year))
    .select(['codeKey', 'code', 'name', 'active', 'amount'])
    .execute();

  const uses = sums
    .filter(
      ({ costCentreKey, neededIn }) => !neededIn || pendingBudgetYear(costCentreKey, neededIn, company) === period.year,
    )
    .map((use) => ({ ...use, currency: use.ownCurrency ?? company.currency }));
  const usesOf = groupBy(uses, ({ costCentreKey }) => costCentreKey);
  const budgeted = listed.filter(({ amount }) => amount !== null);
  const centres = new Map(listed.map((centre) => [centre.codeKey, centre]));
  const items = [...new Set([...budgeted.map(({ codeKey }) => codeKey), ...usesOf.keys()])].sort().map((key) => {
    const centre = centres.get(key);
    const closed = isBudgetClosed(centre?.active !== 0, period, company.today);
    return {
      code:
        centre?.code ??
        usesOf
          .get(key)
          ?.map(({ typed }) => typed)
          .sort()[0] ??
        key,
      name: centre?.name ?? null,
      ...budgetBalance(centre?.amount ?? null, usesOf.get(key) ?? [], company, closed),
    };
  });

  const used = ({ spent, committed }: (typeof items)[number]) => Number(spent) + Number(committed);
  const unbudgeted = uses.filter(
    ({ costCentreKey, currency }) =>
      currency === company.currency && (centres.get(costCentreKey)?.amount ?? null) === null,
  );
  return {
    ...period,
    total: sumBudgets(items, company.currency),
    unbudgeted: inCompanyCurrency(asked)(sumBy(unbudgeted, ({ spent, committed }) => spent + committed)),
    items: items.sort((a, b) => used(b) - used(a)),
  };
}
