import {
  financialYearOf,
  seesBudgets,
  toDecimal,
  type CostCentre,
  type CostCentreQuery,
  type CountedPage,
} from '@countersign/core';
import { sql } from 'kysely';
import type { Database } from '../platform/database/database';
import type { Row } from '../platform/database/tables';
import type { Caller } from '../sign-in/caller';
import { byNumber, byText, sortedPage } from './sorted-page';

function withBudgets(db: Database, { company }: Caller) {
  const year = financialYearOf(company.today, company.financialYearStartMonth);
  return db.query
    .selectFrom('costCentres')
    .leftJoin('budgets', (join) => join.onRef('costCentreId', '=', 'id').on('year', '=', year))
    .selectAll('costCentres')
    .select('amount as budget');
}

function seenBy(
  { person, company: { currency } }: Caller,
  row: Row<'costCentres'> & { budget: number | null },
): CostCentre {
  const budget = row.budget !== null && seesBudgets(person) ? toDecimal({ minor: row.budget, currency }) : null;
  return { ...row, budget, active: row.active === 1 };
}

export function listCostCentres(
  db: Database,
  caller: Caller,
  query: CostCentreQuery,
): Promise<CountedPage<CostCentre>> {
  const rankings = {
    code: undefined,
    name: byText('name'),
    department: byText('department'),
    // The order, and the cursor, would give the budgets away.
    budget: seesBudgets(caller.person) ? byNumber(sql`amount`) : undefined,
  };
  return sortedPage(withBudgets(db, caller), query, rankings[query.sort ?? 'code'], (row) => seenBy(caller, row));
}

export async function findCostCentre(db: Database, caller: Caller, id: string): Promise<CostCentre | undefined> {
  const row = await withBudgets(db, caller).where('id', '=', id).executeTakeFirst();
  return row && seenBy(caller, row);
}
