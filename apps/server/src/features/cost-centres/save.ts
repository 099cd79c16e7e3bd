import {
  caseless,
  checkAmount,
  checkLoosening,
  fold,
  furtherBudgetName,
  money,
  ownerLoosening,
  refuse,
  toDecimal,
  type CostCentre,
  type CostCentreChange,
  type CostCentreInput,
  type FurtherBudgets,
} from '@countersign/core';
import { budgetYear, toCostCentre, withBudgets } from '../../company/cost-centres';
import { loadPeople } from '../../company/people';
import { enforce, found } from '../../platform/http/refused';
import { newId } from '../../platform/ids';
import { msg } from '../../platform/messages';
import type { Administration } from '../administration/administer';
import { overwriting, saveOne, type Edit, type OpenListEditor } from '../administration/list-editor';
import { auditedPerson, checkNewReviewer, checkVersion, listedColumns } from '../administration/list-records';
import { auditSubject, changeBudgets, readFurtherBudgets, storeBudgets } from './budgets';

/** A sheet can set the budgets of several years at once. */
type EditedCentre = CostCentre & FurtherBudgets;

async function loadCostCentre({ services, company }: Administration, id: string, year?: number): Promise<CostCentre> {
  const row = await withBudgets(services.db, company, year).where('id', '=', id).executeTakeFirst();
  return toCostCentre(found(row), company, year);
}

/** The log says nothing of owners unless the cost centre has or had one. */
const audited = ({ owner, ownerId, ...centre }: CostCentre, before?: CostCentre | null) => ({
  ...centre,
  ...((owner ?? before?.owner) && { ownerId, owner: owner && auditedPerson(owner) }),
});

async function save(
  administration: Administration,
  edits: readonly Edit<EditedCentre>[],
  year: number,
  furtherYears: number[],
): Promise<void> {
  const { services, actor, company, audit, loosenedControls } = administration;
  const { query } = services.db;
  loosenedControls.push(...edits.flatMap((edit) => ownerLoosening(edit, actor)?.announcement ?? []));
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
  const logged = (centre: CostCentre, before?: CostCentre | null) =>
    Object.fromEntries(Object.entries(audited(centre, before)).filter(([name]) => !unlogged.has(name)));
  await audit(
    ...edits.map(({ before, after }) => ({
      ...auditSubject(after, company, after.budget === (before?.budget ?? null) ? undefined : year),
      before: before && logged(before),
      after: logged(after, before),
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
    const { services, actor, company } = context;
    const year = namedYear ?? budgetYear(company);
    const budgetNames = ['budget', ...furtherYears.map(furtherBudgetName)] as const;
    const byCode = new Map<string, EditedCentre>();
    const owners = new Map(company.reviewers);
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
        for (const person of await loadPeople(services.db, ownerIds)) owners.set(person.id, person);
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

        const owner = owners.get(after.ownerId ?? '');
        after.owner = owner ?? null;
        const isNewOwner = after.ownerId !== null && after.ownerId !== before?.ownerId;
        const badOwner =
          (isNewOwner ? checkNewReviewer('ownerId', owner) : undefined) ??
          checkLoosening(actor, ownerLoosening({ before, after }, actor), company);
        if (badOwner) return badOwner;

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
