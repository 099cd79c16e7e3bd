import { budgetBalance, caseless, financialYear } from '@countersign/core';
import { currentSnapshot } from '../../apps/server/src/company/snapshot';
import { costCentreBudget, readUses } from '../../apps/server/src/features/budgets/load-budgets';

/** A cost centre's figures as the app is given them, from the running totals. They are kept without a budget too. */
export async function runningBudget(services, code, inYear) {
  const company = await currentSnapshot(services);
  const period = financialYear(company, inYear);
  const budget = await costCentreBudget(services.db, company, code, period.from);
  if (!budget) return budgetBalance(null, await readUses(services.db, company, period, [caseless(code)]), company);
  const { name, year, yearName, ...figures } = budget;
  return figures;
}
