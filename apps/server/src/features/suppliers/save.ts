import {
  flatSupplier,
  fold,
  NO_ADDRESS,
  taxKeyOf,
  type Supplier,
  type SupplierChange,
  type SupplierInput,
} from '@countersign/core';
import { loadSuppliers, toSupplier } from '../../company/suppliers';
import { enforce, found } from '../../platform/http/refused';
import { newId } from '../../platform/ids';
import { indexNewNames } from '../../purchases/listing/search-index';
import type { Administration } from '../administration/administer';
import { overwriting, saveOne, type Edit, type OpenListEditor } from '../administration/list-editor';
import { checkVersion, listedColumns } from '../administration/list-records';
import { answerProposalsOf } from './answer-proposals';
import { SupplierMatcher } from './matching';
import { NO_SCORES } from './scores';

async function save(administration: Administration, edits: readonly Edit<Supplier>[]): Promise<void> {
  const { audit, changed } = administration;
  const { db } = administration.services;
  const rows = edits.map(({ after }) => {
    const { name, taxNumber, category, email, address, paymentDays, language } = after;
    return {
      taxNumber,
      taxKey: taxKeyOf(taxNumber),
      category,
      categorySortKey: fold(category),
      email,
      ...address,
      paymentDays,
      language,
      creditorNumber: after.creditorNumber,
      ...listedColumns(after, [name, taxNumber, category]),
    };
  });
  await db.query
    .insertInto('suppliers')
    .values(rows.map((row) => ({ ...NO_SCORES, ...row })))
    .onConflict((conflict) => conflict.column('id').doUpdateSet(overwriting(rows)))
    .execute();
  await indexNewNames(db, 'selectedSupplierId', edits);
  for (const { before, after } of edits)
    if (before && before.active !== after.active) changed.supplierIds.push(after.id);
  await audit(
    ...edits.map(({ before, after }) => ({
      subject: 'supplier' as const,
      subjectId: after.id,
      subjectName: after.name,
      before: before && flatSupplier(before),
      after: flatSupplier(after),
    })),
  );
  await answerProposalsOf(
    administration,
    edits.map(({ after }) => after),
  );
}

function blankSupplier(): Supplier {
  return {
    id: newId(),
    name: '',
    taxNumber: '',
    category: '',
    email: null,
    address: NO_ADDRESS,
    paymentDays: null,
    language: null,
    creditorNumber: '',
    active: true,
    avgScore: null,
    evaluationCount: 0,
    version: 0,
  };
}

function edited(supplier: Supplier, input: SupplierInput): Supplier {
  return { ...supplier, ...input, address: { ...supplier.address, ...input.address }, version: supplier.version + 1 };
}

export const supplierEditor: OpenListEditor<Supplier, SupplierInput> = ({ services: { db } }) => {
  const matcher = new SupplierMatcher();
  const loadedNames = new Set<string>();

  async function loadBy(column: 'taxKey' | 'sortKey', keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    for (const row of await db.query.selectFrom('suppliers').selectAll().where(column, 'in', keys).execute()) {
      if (column === 'sortKey') loadedNames.add(row.sortKey);
      if (!matcher.ids.has(row.id)) matcher.add(toSupplier(row));
    }
  }

  return {
    save,
    async load(inputs) {
      await loadBy(
        'taxKey',
        inputs.flatMap(({ taxNumber = '' }) => taxKeyOf(taxNumber) ?? []),
      );
      await loadBy(
        'sortKey',
        inputs.map(({ name }) => fold(name)).filter((name) => !loadedNames.has(name)),
      );
    },
    find: (input) => matcher.find(input) ?? null,
    propose(before, input) {
      const after = edited(before ?? blankSupplier(), input);
      const refusal = matcher.checkNotEnteredTwice(before, after);
      if (refusal) return refusal;
      if (before) matcher.remove(before);
      matcher.add(after);
      return { ok: true, before, after };
    },
  };
};

export function createSupplier(administration: Administration, input: SupplierInput): Promise<Supplier> {
  return saveOne(administration, supplierEditor, null, input);
}

export async function changeSupplier(
  administration: Administration,
  id: string,
  change: SupplierChange,
): Promise<Supplier> {
  const before = found((await loadSuppliers(administration.services.db, [id]))[0]);
  enforce(checkVersion(before, change));
  return saveOne(administration, supplierEditor, before, { ...before, ...change });
}
