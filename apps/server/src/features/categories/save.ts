import {
  caseless,
  checkLedgerAccount,
  MAX_CATEGORIES,
  refuse,
  type Category,
  type CategoryChange,
  type CategoryInput,
  type CodingLists,
} from '@countersign/core';
import { enforce, found } from '../../platform/http/refused';
import { newId } from '../../platform/ids';
import { msg } from '../../platform/messages';
import type { Administration } from '../administration/administer';
import { overwriting, saveOne, type Edit, type OpenListEditor } from '../administration/list-editor';
import { checkVersion, listedColumns } from '../administration/list-records';

/** The audit log and spreadsheets name its account by the number. */
export function categoryToRow({ id, name, ledgerAccountId, active }: Category, { ledgerAccounts }: CodingLists) {
  return { id, name, active, ledgerAccountId, ledgerAccount: ledgerAccounts.get(ledgerAccountId ?? '')?.code ?? null };
}

async function save({ services, audit, company }: Administration, edits: readonly Edit<Category>[]): Promise<void> {
  const rows = edits.map(({ after }) => ({
    ...listedColumns(after, [after.name]),
    ledgerAccountId: after.ledgerAccountId,
  }));
  await services.db.query
    .insertInto('categories')
    .values(rows)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(overwriting(rows)))
    .execute();
  await audit(
    ...edits.map(({ before, after }) => ({
      subject: 'category' as const,
      subjectId: after.id,
      subjectName: after.name,
      before: before && categoryToRow(before, company),
      after: categoryToRow(after, company),
    })),
  );
}

export const categoryEditor: OpenListEditor<Category, CategoryInput> = ({ company }) => {
  const byName = new Map(Array.from(company.categories.values(), (category) => [caseless(category.name), category]));
  return {
    save,
    // The company's snapshot holds them all.
    load: () => Promise.resolve(),
    find: ({ name }) => byName.get(caseless(name)) ?? null,
    propose(before, input) {
      const after = before
        ? { ...before, ...input, version: before.version + 1 }
        : { id: newId(), ledgerAccountId: null, active: true, version: 1, ...input };
      const refusal = checkLedgerAccount('ledgerAccountId', input.ledgerAccountId, company, [before?.ledgerAccountId]);
      if (refusal) return refusal;
      const holder = byName.get(caseless(after.name));
      if (holder && holder.id !== after.id)
        return refuse('already_exists', { path: 'name', message: msg('companyEdit.categoryNameTaken') });
      if (!before && byName.size >= MAX_CATEGORIES)
        return refuse('too_many_entries', { message: msg('companyEdit.tooManyCategories', { max: MAX_CATEGORIES }) });
      byName.set(caseless(after.name), after);
      return { ok: true, before, after };
    },
  };
};

export function createCategory(administration: Administration, input: CategoryInput): Promise<Category> {
  return saveOne(administration, categoryEditor, null, input);
}

export function changeCategory(administration: Administration, id: string, change: CategoryChange): Promise<Category> {
  const before = found(administration.company.categories.get(id));
  enforce(checkVersion(before, change));
  return saveOne(administration, categoryEditor, before, { ...before, ...change });
}
