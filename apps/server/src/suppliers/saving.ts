import {
  fold,
  referenceKey,
  refuse,
  type Supplier,
  type SupplierChange,
  type SupplierInput,
  type Verdict,
} from '@countersign/core';
import type { Administration } from '../company/administration';
import { checkVersion, listedColumns } from '../company/records';
import { overwriting, saveOne, type Edit, type OpenRegister } from '../company/register';
import { enforce, found } from '../platform/http/refused';
import { newId } from '../platform/ids';
import { NO_SCORES } from './scoring';
import { loadSuppliers, toSupplier } from './suppliers';

/** Suppliers by tax number and by name. */
class Directory {
  readonly ids = new Set<string>();
  private readonly byTaxNumber = new Map<string, Supplier>();
  private readonly byName = new Map<string, Map<string, Supplier>>();

  add(supplier: Supplier): void {
    const name = fold(supplier.name);
    this.ids.add(supplier.id);
    this.byName.set(name, (this.byName.get(name) ?? new Map<string, Supplier>()).set(supplier.id, supplier));
    if (supplier.taxNumber) this.byTaxNumber.set(referenceKey(supplier.taxNumber), supplier);
  }

  remove({ id, name, taxNumber }: Supplier): void {
    this.byName.get(fold(name))?.delete(id);
    this.byTaxNumber.delete(referenceKey(taxNumber));
  }

  holderOf(taxNumber: string): Supplier | undefined {
    return this.byTaxNumber.get(referenceKey(taxNumber));
  }

  /** Namesakes all have tax numbers, so two of them tell as much as all. */
  named(name: string): Supplier[] {
    const [first, second] = this.byName.get(fold(name))?.values() ?? [];
    return [first, second].filter((supplier) => supplier !== undefined);
  }
}

/** A supplier that was entered twice could be paid twice for one invoice. Namesakes need tax numbers to tell them apart. */
function checkNotEnteredTwice(directory: Directory, { id, name, taxNumber }: Supplier): Verdict {
  const holder = directory.holderOf(taxNumber);
  if (holder && holder.id !== id)
    return refuse('already_exists', { path: 'taxNumber', message: `${holder.name} already has this tax number` });
  if (directory.named(name).every((other) => other.id === id || (other.taxNumber && taxNumber))) return undefined;
  return refuse('already_exists', {
    path: 'name',
    message: 'There is already a supplier of this name. Give both a tax number to tell them apart',
  });
}

async function save(
  { services: { db }, audit, changed }: Administration,
  edits: readonly Edit<Supplier>[],
): Promise<void> {
  const rows = edits.map(({ after }) => {
    const { name, taxNumber, category, email } = after;
    const taxKey = referenceKey(taxNumber) || null;
    return {
      taxNumber,
      taxKey,
      category,
      categorySortKey: fold(category),
      email,
      ...listedColumns(after, [name, taxNumber, category]),
    };
  });
  await db.query
    .insertInto('suppliers')
    .values(rows.map((row) => ({ ...NO_SCORES, ...row })))
    .onConflict((conflict) => conflict.column('id').doUpdateSet(overwriting(rows)))
    .execute();
  for (const { before, after } of edits)
    if (before && before.active !== after.active) changed.supplierIds.push(after.id);
  await audit(
    ...edits.map(({ before, after }) => ({
      subject: 'supplier' as const,
      subjectId: after.id,
      subjectName: after.name,
      before,
      after,
    })),
  );
}

function newSupplier(input: SupplierInput): Supplier {
  return {
    id: newId(),
    taxNumber: '',
    category: '',
    email: null,
    active: true,
    avgScore: null,
    evaluationCount: 0,
    version: 1,
    ...input,
  };
}

export const supplierRegister: OpenRegister<Supplier, SupplierInput> = ({ services: { db } }) => {
  const directory = new Directory();
  const loadedNames = new Set<string>();

  async function loadBy(column: 'taxKey' | 'sortKey', keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    for (const row of await db.query.selectFrom('suppliers').selectAll().where(column, 'in', keys).execute()) {
      if (column === 'sortKey') loadedNames.add(row.sortKey);
      if (!directory.ids.has(row.id)) directory.add(toSupplier(row));
    }
  }

  return {
    save,
    async load(inputs) {
      await loadBy('taxKey', inputs.map(({ taxNumber = '' }) => referenceKey(taxNumber)).filter(Boolean));
      await loadBy(
        'sortKey',
        inputs.map(({ name }) => fold(name)).filter((name) => !loadedNames.has(name)),
      );
    },
    find({ name, taxNumber = '' }) {
      const holder = directory.holderOf(taxNumber);
      if (holder) return holder;
      const [namesake, another] = directory.named(name);
      return namesake && !another && !(namesake.taxNumber && taxNumber) ? namesake : null;
    },
    propose(before, input) {
      const after = before ? { ...before, ...input, version: before.version + 1 } : newSupplier(input);
      const refusal = checkNotEnteredTwice(directory, after);
      if (refusal) return refusal;
      if (before) directory.remove(before);
      directory.add(after);
      return { ok: true, before, after };
    },
  };
};

export function createSupplier(administration: Administration, input: SupplierInput): Promise<Supplier> {
  return saveOne(administration, supplierRegister, null, input);
}

export async function changeSupplier(
  administration: Administration,
  id: string,
  change: SupplierChange,
): Promise<Supplier> {
  const before = found((await loadSuppliers(administration.services.db, [id]))[0]);
  enforce(checkVersion(before, change));
  return saveOne(administration, supplierRegister, before, { ...before, ...change });
}
