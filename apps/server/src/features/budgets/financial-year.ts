import { financialYearOf } from '@countersign/core';
import { sql } from 'kysely';
import type { CompanySnapshot } from '../../company/snapshot';
import type { Database } from '../../platform/database/database';

/** Another start month can give the running year another name. Budgets are renamed with it, so this year's stay this year's. */
export async function renameBudgetYears(db: Database, before: CompanySnapshot, startMonth: number): Promise<void> {
  const shift =
    financialYearOf(before.today, startMonth) - financialYearOf(before.today, before.financialYearStartMonth);
  if (shift === 0) return;
  // By way of negative years, so that no two rows ever share a key.
  await db.query
    .updateTable('budgets')
    .set({ year: sql`-year` })
    .execute();
  await db.query
    .updateTable('budgets')
    .set({ year: sql`${shift} - year` })
    .execute();
}
