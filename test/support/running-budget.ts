import { budgetStanding, caseless, financialYear } from '@countersign/core';
import { costCentreBudget, readUses } from '../../apps/server/src/budgets/standing';
import { currentStanding } from '../../apps/server/src/company/standing';

/** A cost centre's figures as the app is given them, from the running totals. They are kept without a budget too. */
export async function runningBudget(services, code, inYear) {
  const company = await currentStanding(services);
  const period = financialYear(company, inYear);
  const budget = await costCentreBudget(services.db, company, code, period.from);
  if (!budget) return budgetStanding(null, await readUses(services.db, period, [caseless(code)]), company);
  const { name, year, yearName, ...figures } = budget;
  return figures;
}
