import {
  caseless,
  checkAmount,
  fold,
  furtherBudgetName,
  invalid,
  money,
  refuse,
  toDecimal,
  type CostCentre,
  type CostCentreChange,
  type CostCentreInput,
  type FurtherBudgets,
  type Person,
} from '@countersign/core';
import { budgetYear, toCostCentre, withBudgets } from '../../company/cost-centres';
import { toPerson } from '../../company/people';
import { enforce, found } from '../../platform/http/refused';
import { newId } from '../../platform/ids';
import { msg } from '../../platform/messages';
import type { Administration } from '../administration/administer';
import { overwriting, saveOne, type Edit, type OpenListEditor } from '../administration/list-editor';
import { auditedPerson, checkVersion, listedColumns } from '../administration/list-records';
import { auditSubject, changeBudgets, readFurtherBudgets, storeBudgets } from './budgets';

/** A sheet can set the budgets of several years at once. */
type EditedCentre = CostCentre & FurtherBudgets;

async function loadCostCentre({ services, company }: Administration, id: string, year?: number): Promise<CostCentre> {
  const row = await withBudgets(services.db, company, year).where('id', '=', id).executeTakeFirst();
  return toCostCentre(found(row), company, year);
}

const audited = ({ ownerId: _, owner, ...centre }: CostCentre) => ({ ...centre, owner: owner && auditedPerson(owner) });

async function save(
  administration: Administration,
  edits: readonly Edit<EditedCentre>[],
  year: number,
  furtherYears: number[],
): Promise<void> {
  const { services, company, audit } = administration;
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

  await storeBudgets(
    administration,
    year,
    edits.map(({ after }) => after),
  );

  const unlogged = new Set<string>(['year', ...furtherYears.map(furtherBudgetName)]);
  const logged = (centre: CostCentre) =>
    Object.fromEntries(Object.entries(audited(centre)).filter(([name]) => !unlogged.has(name)));
  await audit(
    ...edits.map(({ before, after }) => ({
      ...auditSubject(after, company, after.budget === (before?.budget ?? null) ? undefined : year),
      before: before && logged(before),
      after: logged(after),
    })),
  );

  for (const further of furtherYears) {
    const name = furtherBudgetName(further);
    // One column can be matched both as `budget` and under its year, and is then saved already.
    const unsaved = edits.filter(({ after }) => further !== year || after[name] !== after.budget);
    const changes = unsaved.map(({ before, after }) => ({
      centre: after,
      before: before?.[name] ?? null,
      after: after[name] ?? null,
    }));
    await changeBudgets(administration, further, changes);
  }
}

/** The budgets that it reads and saves are this financial year's, unless another is named. */
export const costCentreEditorFor =
  (namedYear?: number, furtherYears: number[] = []): OpenListEditor<EditedCentre, CostCentreInput> =>
  (context) => {
    const { services, company } = context;
    const year = namedYear ?? budgetYear(company);
    const budgetNames = ['budget', ...furtherYears.map(furtherBudgetName)] as const;
    const byCode = new Map<string, EditedCentre>();
    const owners = new Map<string, Person>();
    return {
      save: (administration, edits) => save(administration, edits, year, furtherYears),
      async load(inputs) {
        const codeKeys = inputs.map(({ code }) => caseless(code));
        const rows = await withBudgets(services.db, company, year).where('codeKey', 'in', codeKeys).execute();
        const furtherBudgetsOf = await readFurtherBudgets(
          context,
          rows.map(({ id }) => id),
          furtherYears,
        );
        for (const row of rows)
          if (!byCode.has(row.codeKey))
            byCode.set(row.codeKey, { ...toCostCentre(row, company, year), ...furtherBudgetsOf(row.id) });
        const ownerIds = inputs.flatMap(({ ownerId }) => ownerId ?? []);
        if (ownerIds.length > 0)
          for (const row of await services.db.query
            .selectFrom('users')
            .selectAll()
            .where('id', 'in', ownerIds)
            .execute())
            owners.set(row.id, toPerson(row));
      },
      find: ({ code }) => byCode.get(caseless(code)) ?? null,
      propose(before, input) {
        const after: EditedCentre = before
          ? { ...before, ...input, year, version: before.version + 1 }
          : {
              id: newId(),
              department: null,
              ownerId: null,
              owner: null,
              budget: null,
              active: true,
              version: 1,
              ...input,
              year,
            };
        for (const name of budgetNames) {
          const amount = after[name];
          const badBudget = checkAmount(name, amount ?? '0', company.currency);
          if (badBudget) return badBudget;
          if (amount) after[name] = toDecimal(money(amount, company.currency));
        }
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
        byCode.set(caseless(after.code), after);
        return { ok: true, before, after };
      },
    };
  };

export function createCostCentre(administration: Administration, input: CostCentreInput): Promise<CostCentre> {
  return saveOne(administration, costCentreEditorFor(input.year), null, input);
}

export async function changeCostCentre(
  administration: Administration,
  id: string,
  change: CostCentreChange,
): Promise<CostCentre> {
  const before = await loadCostCentre(administration, id, change.year);
  enforce(checkVersion(before, change));
  return saveOne(administration, costCentreEditorFor(change.year), before, { ...before, ...change });
}
