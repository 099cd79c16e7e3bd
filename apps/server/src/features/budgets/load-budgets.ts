import {
  budgetBalance,
  caseless,
  financialYear,
  financialYearName,
  financialYearOf,
  isBudgetClosed,
  monthOf,
  pendingBudgetYear,
  seesBudgets,
  sumBudgets,
  type Budget,
  type BudgetUse,
  type Day,
  type FinancialYear,
  type NamedBudget,
} from '@countersign/core';
import { sql, type Kysely } from 'kysely';
import type { Caller } from '../../company/caller';
import type { CompanySnapshot } from '../../company/snapshot';
import type { Database } from '../../platform/database/database';
import { prepared, type Given } from '../../platform/database/prepared';
import type { Tables } from '../../platform/database/tables';

const budgetsIn = (query: Kysely<Tables>, year: Given<number>) =>
  query
    .selectFrom('costCentres')
    .innerJoin('budgets', 'costCentreId', 'id')
    .select(['codeKey', 'name', 'active', 'amount'])
    .where('year', '=', year);

const budgetOfCentre = prepared((query, year: Given<number>, codeKey: Given<string>) =>
  budgetsIn(query, year).where('codeKey', '=', codeKey),
);

const budgetsOfDepartment = prepared((query, year: Given<number>, departmentKey: Given<string>) =>
  budgetsIn(query, year).where('departmentMatch', '=', departmentKey),
);

const totalsOf = prepared((query, codeKeys: Given<string[]>, from: Given<string>, to: Given<string>) => {
  const isInYear = sql<boolean>`month between ${from} and ${to}`;
  const ifPending = (column: string) => sql<string | null>`case when pending <> 0 then ${sql.ref(column)} end`;
  return query
    .selectFrom('budgetTotals')
    .select([
      'currency',
      ifPending('costCentreKey').as('pendingFor'),
      ifPending('month').as('neededIn'),
      sql<number>`sum(case when ${isInYear} then spent else 0 end)`.as('spent'),
      sql<number>`sum(case when ${isInYear} then committed else 0 end)`.as('committed'),
      sql<number>`sum(pending)`.as('pending'),
    ])
    .where('costCentreKey', 'in', codeKeys)
    .where(sql<boolean>`(${isInYear} or pending <> 0)`)
    .groupBy(['currency', 'pendingFor', 'neededIn']);
});

/**
 * What these cost centres have used in a financial year. It is cheap, since it reads monthly running totals.
 * Pending amounts get their year only here, so they follow a new budget or a new year at once.
 */
export async function readUses(
  db: Database,
  company: CompanySnapshot,
  { year, from, to }: FinancialYear,
  codeKeys: string[],
): Promise<BudgetUse[]> {
  const totals = await totalsOf(db, codeKeys, monthOf(from), monthOf(to));
  return totals.map(({ currency, spent, committed, pending, pendingFor, neededIn }) => {
    const counts = neededIn !== null && pendingBudgetYear(pendingFor ?? '', neededIn, company) === year;
    return { currency, spent, committed, pending: counts ? pending : 0 };
  });
}

interface Budgeted {
  codeKey: string;
  amount: number;
}

/** The budget that these cost centres have together. */
async function budgetOf(
  db: Database,
  company: CompanySnapshot,
  year: FinancialYear,
  centres: Budgeted[],
  active: boolean,
) {
  const amount = centres.reduce((total, centre) => total + centre.amount, 0);
  const codeKeys = centres.map(({ codeKey }) => codeKey);
  const uses = await readUses(db, company, year, codeKeys);
  return budgetBalance(amount, uses, company, isBudgetClosed(active, year, company.today));
}

function named(name: string, period: FinancialYear, { amount, left, ...used }: Budget): NamedBudget | null {
  if (amount === null || left === null) return null;
  return { ...used, amount, left, name, year: period.year, yearName: financialYearName(period) };
}

/** Its budget in the financial year of a day. Null where it has none. */
export async function costCentreBudget(
  db: Database,
  company: CompanySnapshot,
  code: string,
  day: Day,
): Promise<NamedBudget | null> {
  const year = financialYear(company, financialYearOf(day, company.financialYearStartMonth));
  const [centre] = await budgetOfCentre(db, year.year, caseless(code));
  if (!centre) return null;
  return named(centre.name, year, await budgetOf(db, company, year, [centre], centre.active === 1));
}

export async function departmentBudget(db: Database, { person, company }: Caller): Promise<NamedBudget | null> {
  if (!person.department || !seesBudgets(person, company)) return null;
  const year = financialYear(company);
  const centres = await budgetsOfDepartment(db, year.year, caseless(person.department));
  const active = centres.filter((centre) => centre.active);
  const parts = active.length > 0 ? [await budgetOf(db, company, year, active, true)] : [];
  for (const centre of centres) if (!centre.active) parts.push(await budgetOf(db, company, year, [centre], false));
  return parts.length > 0 ? named(person.department, year, sumBudgets(parts, company.currency)) : null;
}
