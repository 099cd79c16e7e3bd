import { financialYearOf } from '@countersign/core';
import { sql } from 'kysely';
import type { CompanySnapshot } from '../../company/snapshot';
import type { Database } from '../../platform/database/database';

/**
 * Changing the start month can turn the current financial year from 2027 into 2026, say. This shifts all budgets
 * likewise, so that the current budget stays current.
 */
export async function renameBudgetYears(db: Database, before: CompanySnapshot, startMonth: number): Promise<void> {
  const shift =
    financialYearOf(before.today, startMonth) - financialYearOf(before.today, before.financialYearStartMonth);
  if (shift === 0) return;
  // Negates the years first, so that no two rows have the same key during the update.
  await db.query
    .updateTable('budgets')
    .set({ year: sql`-year` })
    .execute();
  await db.query
    .updateTable('budgets')
    .set({ year: sql`${shift} - year` })
    .execute();
}
