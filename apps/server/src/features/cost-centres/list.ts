import {
  financialYear,
  financialYearName,
  laterBudgetYears,
  seesBudgets,
  type CostCentre,
  type CostCentreQuery,
  type CountedPage,
  type ListedCostCentre,
} from '@countersign/core';
import { sql } from 'kysely';
import type { Caller } from '../../company/caller';
import { toCostCentre, withBudgets } from '../../company/cost-centres';
import type { Database } from '../../platform/database/database';
import { byNumber, byText, sortedPage } from '../administration/sorted-page';

function seenBy({ person, company }: Caller, row: Parameters<typeof toCostCentre>[0], year?: number): CostCentre {
  const seesBudget = row.ownerId === person.id || seesBudgets(person, company);
  return toCostCentre(seesBudget ? row : { ...row, budget: null }, company, year);
}

function laterBudgetsOf(code: string, { company }: Caller): ListedCostCentre['laterBudgets'] {
  return laterBudgetYears(code, company)
    .map((year) => financialYear(company, year))
    .map((period) => ({ yearName: financialYearName(period), from: period.from, to: period.to }));
}

export function listCostCentres(
  db: Database,
  caller: Caller,
  query: CostCentreQuery,
): Promise<CountedPage<ListedCostCentre>> {
  const rankings = {
    code: undefined,
    name: byText('nameSortKey'),
    department: byText('departmentSortKey'),
    // The order, and the cursor, would give the budgets away.
    budget: seesBudgets(caller.person, caller.company) ? byNumber(sql`amount`) : undefined,
  };
  return sortedPage(withBudgets(db, caller.company, query.year), query, rankings[query.sort ?? 'code'], (row) => ({
    ...seenBy(caller, row, query.year),
    laterBudgets: laterBudgetsOf(row.code, caller),
  }));
}

export async function findCostCentre(
  db: Database,
  caller: Caller,
  id: string,
  year?: number,
): Promise<CostCentre | undefined> {
  const row = await withBudgets(db, caller.company, year).where('id', '=', id).executeTakeFirst();
  return row && seenBy(caller, row, year);
}
