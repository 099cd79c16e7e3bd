import {
  budgetStanding,
  caseless,
  financialYear,
  financialYearOf,
  monthOf,
  seesBudgets,
  type Budget,
  type BudgetUse,
  type Day,
  type FinancialYear,
  type NamedBudget,
} from '@countersign/core';
import type { Standing } from '../company/standing';
import type { Database } from '../platform/database/database';
import type { Caller } from '../sign-in/caller';
import { UNDECIDED } from './totals';

const budgetsIn = (db: Database, { year }: FinancialYear) =>
  db.query
    .selectFrom('costCentres')
    .innerJoin('budgets', 'costCentreId', 'id')
    .select(['codeKey', 'name', 'amount'])
    .where('year', '=', year);

/** It reads a dozen running totals or so for each cost centre. */
export async function readUses(
  db: Database,
  { current, from, to }: FinancialYear,
  codeKeys: string[],
): Promise<BudgetUse[]> {
  const totals = await db.query
    .selectFrom('budgetTotals')
    .select(['month', 'currency', 'spent', 'committed', 'pending'])
    .where('costCentreKey', 'in', codeKeys)
    .where((eb) => eb.between('month', monthOf(from), monthOf(to)).or('month', '=', UNDECIDED))
    .execute();
  return totals.filter(({ month }) => current || month !== UNDECIDED);
}

function named(name: string, { year }: FinancialYear, { amount, left, ...used }: Budget): NamedBudget | null {
  return amount === null || left === null ? null : { ...used, amount, left, name, year };
}

/** Its budget in the financial year of a day. Null where it has none. */
export async function costCentreBudget(
  db: Database,
  company: Standing,
  code: string,
  day: Day,
): Promise<NamedBudget | null> {
  const year = financialYear(company, financialYearOf(day, company.financialYearStartMonth));
  const centre = await budgetsIn(db, year).where('codeKey', '=', caseless(code)).executeTakeFirst();
  if (!centre) return null;
  return named(centre.name, year, budgetStanding(centre.amount, await readUses(db, year, [centre.codeKey]), company));
}

export async function departmentBudget(db: Database, { person, company }: Caller): Promise<NamedBudget | null> {
  if (!person.department || !seesBudgets(person, company)) return null;
  const year = financialYear(company);
  const centres = await budgetsIn(db, year).where('departmentMatch', '=', caseless(person.department)).execute();
  if (centres.length === 0) return null;
  const amount = centres.reduce((total, centre) => total + centre.amount, 0);
  const codeKeys = centres.map(({ codeKey }) => codeKey);
  return named(person.department, year, budgetStanding(amount, await readUses(db, year, codeKeys), company));
}
