import {
  caseless,
  checkAmount,
  financialYear,
  financialYearName,
  fold,
  invalid,
  money,
  refuse,
  toDecimal,
  type CostCentre,
  type CostCentreChange,
  type CostCentreInput,
  type Person,
} from '@countersign/core';
import { budgetYear, toCostCentre, withBudgets } from '../../company/cost-centres';
import { toPerson } from '../../company/people';
import { enforce, found } from '../../platform/http/refused';
import { newId } from '../../platform/ids';
import { msg, t } from '../../platform/messages';
import type { Administration } from '../administration/administer';
import { overwriting, saveOne, type Edit, type OpenListEditor } from '../administration/list-editor';
import { auditedPerson, checkVersion, listedColumns } from '../administration/list-records';

async function loadCostCentre({ services, company }: Administration, id: string): Promise<CostCentre> {
  return toCostCentre(found(await withBudgets(services.db, company).where('id', '=', id).executeTakeFirst()), company);
}

const audited = ({ ownerId: _, owner, ...centre }: CostCentre) => ({ ...centre, owner: owner && auditedPerson(owner) });

async function save(
  { services, company, audit }: Administration,
  edits: readonly Edit<CostCentre>[],
  year: number,
): Promise<void> {
  const { query } = services.db;
  const rows = edits.map(({ after }) => {
    const { code, name, department, ownerId } = after;
    return {
      code,
      codeKey: caseless(code),
      nameSortKey: fold(name),
      department,
      ownerId,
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
    year === budgetYear(company)
      ? ''
      : ` (${t('companyEdit.budgetForYear', { year: financialYearName(financialYear(company, year)) })})`;
  await audit(
    ...edits.map(({ before, after }) => ({
      subject: 'cost_centre' as const,
      subjectId: after.id,
      subjectName: `${after.code} ${after.name}${otherYear}`,
      before: before && audited(before),
      after: audited(after),
    })),
  );
}

/** The budgets that it reads and saves are this financial year's, unless another is named. */
export const costCentreEditorFor =
  (namedYear?: number): OpenListEditor<CostCentre, CostCentreInput> =>
  ({ services: { db }, company }) => {
    const year = namedYear ?? budgetYear(company);
    const byCode = new Map<string, CostCentre>();
    const owners = new Map<string, Person>();
    return {
      save: (administration, edits) => save(administration, edits, year),
      async load(inputs) {
        const codeKeys = inputs.map(({ code }) => caseless(code));
        for (const row of await withBudgets(db, company, year).where('codeKey', 'in', codeKeys).execute())
          if (!byCode.has(row.codeKey)) byCode.set(row.codeKey, toCostCentre(row, company));
        const ownerIds = inputs.flatMap(({ ownerId }) => ownerId ?? []);
        if (ownerIds.length > 0)
          for (const row of await db.query.selectFrom('users').selectAll().where('id', 'in', ownerIds).execute())
            owners.set(row.id, toPerson(row));
      },
      find: ({ code }) => byCode.get(caseless(code)) ?? null,
      propose(before, input) {
        const after: CostCentre = before
          ? { ...before, ...input, version: before.version + 1 }
          : {
              id: newId(),
              department: null,
              ownerId: null,
              owner: null,
              budget: null,
              active: true,
              version: 1,
              ...input,
            };
        const badBudget = checkAmount('budget', after.budget ?? '0', company.currency);
        if (badBudget) return badBudget;
        const holder = byCode.get(caseless(after.code));
        if (holder && holder.id !== after.id)
          return refuse('already_exists', {
            path: 'code',
            message: msg('companyEdit.codeTaken', { name: holder.name }),
          });

        if (after.ownerId !== (before?.ownerId ?? null)) {
          const owner = owners.get(after.ownerId ?? '');
          if (after.ownerId && !owner?.active) return invalid('ownerId', msg('companyEdit.chooseActivePerson'));
          after.owner = owner ?? null;
        }
        after.budget &&= toDecimal(money(after.budget, company.currency));
        byCode.set(caseless(after.code), after);
        return { ok: true, before, after };
      },
    };
  };

export function createCostCentre(administration: Administration, input: CostCentreInput): Promise<CostCentre> {
  return saveOne(administration, costCentreEditorFor(), null, input);
}

export async function changeCostCentre(
  administration: Administration,
  id: string,
  change: CostCentreChange,
): Promise<CostCentre> {
  const before = await loadCostCentre(administration, id);
  enforce(checkVersion(before, change));
  return saveOne(administration, costCentreEditorFor(), before, { ...before, ...change });
}
