import {
  financialYear,
  financialYearName,
  furtherBudgetName,
  groupBy,
  money,
  toDecimal,
  type BudgetCopyInput,
  type BudgetsCopied,
  type CostCentre,
  type FurtherBudgets,
} from '@countersign/core';
import { sql } from 'kysely';
import { budgetYear, withBudgets } from '../../company/cost-centres';
import type { CompanySnapshot } from '../../company/snapshot';
import { batchesOf, inTurns } from '../../platform/event-loop-turns';
import { translatorFor } from '../../platform/messages';
import type { Administration, EditContext } from '../administration/administer';

type Centre = Pick<CostCentre, 'id' | 'code' | 'name'>;

interface BudgetChange {
  centre: Centre;
  before: CostCentre['budget'];
  after: CostCentre['budget'];
}

/** The audit log names the year of a budget, unless it is the current one. The log is sealed, and in the company's language. */
export function auditSubject({ id, code, name }: Centre, company: CompanySnapshot, year = budgetYear(company)) {
  const subjectName =
    year === budgetYear(company)
      ? `${code} ${name}`
      : translatorFor(company)('companyEdit.budgetForYear', {
          code,
          name,
          year: financialYearName(financialYear(company, year)),
        });
  return { subject: 'cost_centre', subjectId: id, subjectName } as const;
}

export async function storeBudgets(
  { services: { db }, company }: Administration,
  year: number,
  centres: readonly Pick<CostCentre, 'id' | 'budget'>[],
): Promise<void> {
  const ids = centres.map(({ id }) => id);
  const budgets = centres.flatMap(({ id, budget }) =>
    budget === null ? [] : { costCentreId: id, year, amount: money(budget, company.currency).minor },
  );
  await db.query.deleteFrom('budgets').where('costCentreId', 'in', ids).where('year', '=', year).execute();
  if (budgets.length > 0) await db.query.insertInto('budgets').values(budgets).execute();
}

/** Stores those that differ, each with an entry of its own in the audit log. */
export async function changeBudgets(administration: Administration, year: number, all: readonly BudgetChange[]) {
  const changes = all.filter(({ before, after }) => before !== after);
  if (changes.length === 0) return;
  await storeBudgets(
    administration,
    year,
    changes.map(({ centre, after }) => ({ id: centre.id, budget: after })),
  );
  await administration.audit(
    ...changes.map(({ centre, before, after }) => ({
      ...auditSubject(centre, administration.company, year),
      before: { budget: before },
      after: { budget: after },
    })),
  );
}

/** Gives a function from a cost centre's id to its budgets in these years. */
export async function readFurtherBudgets({ services: { db }, company }: EditContext, ids: string[], years: number[]) {
  const stored = db.query.selectFrom('budgets').selectAll().where('costCentreId', 'in', ids).where('year', 'in', years);
  const rows = ids.length > 0 && years.length > 0 ? await stored.execute() : [];
  const byCentre = groupBy(rows, ({ costCentreId }) => costCentreId);
  return (id: string): FurtherBudgets =>
    Object.fromEntries(
      (byCentre.get(id) ?? []).map(({ year, amount }) => [
        furtherBudgetName(year),
        toDecimal({ minor: amount, currency: company.currency }),
      ]),
    );
}

/** It replaces no budget, so copying a second time changes nothing. */
export async function copyBudgets(
  administration: Administration,
  { fromYear, toYear }: BudgetCopyInput,
): Promise<BudgetsCopied> {
  const {
    services: { db },
    company,
  } = administration;
  const centres = await withBudgets(db, company, fromYear)
    .where('active', '=', 1)
    .where('amount', 'is not', null)
    .where('id', 'not in', db.query.selectFrom('budgets').select('costCentreId').where('year', '=', toYear))
    .$narrowType<{ budget: number }>()
    .orderBy('sortKey')
    .execute();
  for await (const batch of inTurns(batchesOf(centres))) {
    const ids = batch.map(({ id }) => id);
    await db.query
      .updateTable('costCentres')
      .set({ version: sql`version + 1` })
      .where('id', 'in', ids)
      .execute();
    const changes = batch.map((centre) => ({
      centre,
      before: null,
      after: toDecimal({ minor: centre.budget, currency: company.currency }),
    }));
    await changeBudgets(administration, toYear, changes);
  }
  return { copied: centres.length };
}
