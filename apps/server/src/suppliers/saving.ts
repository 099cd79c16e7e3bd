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
import type { Database } from '../platform/database/database';
import { enforce, found } from '../platform/http/refused';
import { newId } from '../platform/ids';
import { loadSuppliers } from './suppliers';

/** A supplier that was entered twice could be paid twice for one invoice. Namesakes need tax numbers to tell them apart. */
async function checkNotEnteredTwice(db: Database, { id, name, taxNumber }: Supplier): Promise<Verdict> {
  const taxKey = referenceKey(taxNumber);
  const others = await db.query
    .selectFrom('suppliers')
    .select(['name', 'taxKey'])
    .where((eb) => eb.or({ taxKey, sortKey: fold(name) }))
    .where('id', '<>', id)
    .execute();
  const holder = others.find((other) => other.taxKey === taxKey);
  if (holder)
    return refuse('already_exists', { path: 'taxNumber', message: `${holder.name} already has this tax number` });
  if (others.every((other) => other.taxKey && taxKey)) return undefined;
  return refuse('already_exists', {
    path: 'name',
    message: 'There is already a supplier of this name. Give both a tax number to tell them apart',
  });
}

async function save(
  { services: { db }, audit }: Administration,
  before: Supplier | null,
  after: Supplier,
): Promise<Supplier> {
  enforce(await checkNotEnteredTwice(db, after));
  const { id, name, taxNumber, category, email } = after;
  const row = {
    ...listedColumns(after, [name, taxNumber, category]),
    taxNumber,
    taxKey: referenceKey(taxNumber) || null,
    category,
    email,
  };
  await db.query
    .insertInto('suppliers')
    .values({ ...row, scoreTenths: 0, evaluationCount: 0 })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  await audit({ subject: 'supplier', subjectId: id, subjectName: name, before, after });
  return after;
}

export function createSupplier(administration: Administration, input: SupplierInput): Promise<Supplier> {
  const blank = { taxNumber: '', category: '', email: null, active: true, avgScore: null, evaluationCount: 0 };
  return save(administration, null, { ...blank, ...input, id: newId(), version: 1 });
}

export async function changeSupplier(
  administration: Administration,
  id: string,
  change: SupplierChange,
): Promise<Supplier> {
  const before = found((await loadSuppliers(administration.services.db, [id]))[0]);
  enforce(checkVersion(before, change));
  const after = await save(administration, before, { ...before, ...change, version: before.version + 1 });
  if (after.active !== before.active) administration.changed.supplierIds.push(id);
  return after;
}
