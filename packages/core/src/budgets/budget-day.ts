import { financialYearOf, type Day } from '../calendar';
import type { CompanyData } from '../model/action-context';
import { isStopped, type Purchase } from '../model/purchase';
import { financialYear, financialYearName, type Month } from '../periods';
import { caseless } from '../text-matching';

type BudgetCalendar = Pick<CompanyData, 'today' | 'financialYearStartMonth' | 'laterBudgets'>;

/** The financial years after this one in which the cost centre has a budget. */
export function laterBudgetYears(costCentre: string, { today, financialYearStartMonth, laterBudgets }: BudgetCalendar) {
  const years = laterBudgets.get(caseless(costCentre)) ?? [];
  return years.filter((year) => year > financialYearOf(today, financialYearStartMonth));
}

/** The year that an undecided purchase counts against: a later one in which it is needed and has a budget, or else this one. */
export function pendingBudgetYear(costCentre: string, neededIn: Month, company: BudgetCalendar): number {
  const needed = financialYearOf(`${neededIn}-01`, company.financialYearStartMonth);
  if (laterBudgetYears(costCentre, company).includes(needed)) return needed;
  return financialYearOf(company.today, company.financialYearStartMonth);
}

/** Whether it counts in the year in which it is needed. Its final approval settles that for good. */
export function usesLaterBudget(purchase: Purchase, company: BudgetCalendar): boolean {
  if (purchase.approvedOn) return purchase.countsWhenNeeded;
  const needed = financialYearOf(purchase.neededBy, company.financialYearStartMonth);
  return !isStopped(purchase) && laterBudgetYears(purchase.costCentre, company).includes(needed);
}

/** A purchase counts against the budget of the financial year that holds this day. */
export function budgetDayOf(purchase: Purchase, company: BudgetCalendar): Day {
  return usesLaterBudget(purchase, company) ? purchase.neededBy : (purchase.approvedOn ?? company.today);
}

export function yearNameOn(day: Day, company: Omit<BudgetCalendar, 'laterBudgets'>): string {
  return financialYearName(financialYear(company, financialYearOf(day, company.financialYearStartMonth)));
}
