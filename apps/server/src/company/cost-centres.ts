import {
  caseless,
  checkAmount,
  financialYear,
  financialYearName,
  financialYearOf,
  fold,
  money,
  refuse,
  toDecimal,
  type CostCentre,
  type CostCentreChange,
  type CostCentreInput,
  type RequestContent,
} from '@countersign/core';
import type { Database } from '../platform/database/database';
import { prepared, type Given } from '../platform/database/prepared';
import type { Row } from '../platform/database/tables';
import { enforce, found } from '../platform/http/refused';
import { newId } from '../platform/ids';
import type { Administration } from './administration';
import { checkVersion, listedColumns } from './records';
import { overwriting, saveOne, type Edit, type OpenRegister } from './register';
import type { Standing } from './standing';

const budgetYear = ({ today, financialYearStartMonth }: Standing) => financialYearOf(today, financialYearStartMonth);

export function withBudgets(db: Database, company: Standing, year = budgetYear(company)) {
  return db.query
    .selectFrom('costCentres')
    .leftJoin('budgets', (join) => join.onRef('costCentreId', '=', 'id').on('year', '=', year))
    .selectAll('costCentres')
    .select('amount as budget');
}

export function toCostCentre(row: Row<'costCentres'> & { budget: number | null }, { currency }: Standing): CostCentre {
  const { id, code, name, department, version } = row;
  const budget = row.budget === null ? null : toDecimal({ minor: row.budget, currency });
  return { id, code, name, department, budget, active: row.active === 1, version };
}

async function loadCostCentre({ services, company }: Administration, id: string): Promise<CostCentre> {
  return toCostCentre(found(await withBudgets(services.db, company).where('id', '=', id).executeTakeFirst()), company);
}

const centreByKey = prepared((query, codeKey: Given<string>) =>
  query.selectFrom('costCentres').selectAll().where('codeKey', '=', codeKey),
);
const anyCentre = prepared((query) => query.selectFrom('costCentres').select('id').limit(1));

const findByCode = async (db: Database, code: string) => (await centreByKey(db, caseless(code)))[0];

export async function lookUpCostCentre(db: Database, code: string): Promise<RequestContent['costCentres']> {
  const match = await findByCode(db, code);
  const any = match ?? (await anyCentre(db))[0];
  return { listed: any !== undefined, activeCode: match?.active ? match.code : undefined };
}

async function save(
  { services, company, audit }: Administration,
  edits: readonly Edit<CostCentre>[],
  year: number,
): Promise<void> {
  const { query } = services.db;
  const rows = edits.map(({ after }) => {
    const { code, name, department } = after;
    return {
      code,
      codeKey: caseless(code),
      nameSortKey: fold(name),
      department,
      departmentMatch: department && caseless(department),
      departmentSortKey: fold(department ?? ''),
      ...listedColumns(after, [code, name]),
    };
  });
  await query
    .insertInto('costCentres')
    .values(rows)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(overwriting(rows)))
    .execute();

  const ids = rows.map(({ id }) => id);
  const budgets = edits.flatMap(({ after: { id, budget } }) =>
    budget === null ? [] : { costCentreId: id, year, amount: money(budget, company.currency).minor },
  );
  await query.deleteFrom('budgets').where('costCentreId', 'in', ids).where('year', '=', year).execute();
  if (budgets.length > 0) await query.insertInto('budgets').values(budgets).execute();

  const otherYear =
    year === budgetYear(company) ? '' : ` (budget for ${financialYearName(financialYear(company, year))})`;
  await audit(
    ...edits.map(({ before, after }) => ({
      subject: 'cost_centre' as const,
      subjectId: after.id,
      subjectName: `${after.code} ${after.name}${otherYear}`,
      before,
      after,
    })),
  );
}

/** The budgets that it reads and saves are this financial year's, unless another is named. */
export const costCentreRegisterFor =
  (namedYear?: number): OpenRegister<CostCentre, CostCentreInput> =>
  ({ services: { db }, company }) => {
    const year = namedYear ?? budgetYear(company);
    const byCode = new Map<string, CostCentre>();
    return {
      save: (administration, edits) => save(administration, edits, year),
      async load(inputs) {
        const codeKeys = inputs.map(({ code }) => caseless(code));
        for (const row of await withBudgets(db, company, year).where('codeKey', 'in', codeKeys).execute())
          if (!byCode.has(row.codeKey)) byCode.set(row.codeKey, toCostCentre(row, company));
      },
      find: ({ code }) => byCode.get(caseless(code)) ?? null,
      propose(before, input) {
        const after = before
          ? { ...before, ...input, version: before.version + 1 }
          : { id: newId(), department: null, budget: null, active: true, version: 1, ...input };
        const badBudget = checkAmount('budget', after.budget ?? '0', company.currency);
        if (badBudget) return badBudget;
        const holder = byCode.get(caseless(after.code));
        if (holder && holder.id !== after.id)
          return refuse('already_exists', { path: 'code', message: `${holder.name} already has this code` });

        after.budget &&= toDecimal(money(after.budget, company.currency));
        byCode.set(caseless(after.code), after);
        return { ok: true, before, after };
      },
    };
  };

export function createCostCentre(administration: Administration, input: CostCentreInput): Promise<CostCentre> {
  return saveOne(administration, costCentreRegisterFor(), null, input);
}

export async function changeCostCentre(
  administration: Administration,
  id: string,
  change: CostCentreChange,
): Promise<CostCentre> {
  const before = await loadCostCentre(administration, id);
  enforce(checkVersion(before, change));
  return saveOne(administration, costCentreRegisterFor(), before, { ...before, ...change });
}
