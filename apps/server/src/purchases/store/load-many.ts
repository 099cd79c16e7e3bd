import { groupBy } from '@countersign/core';
import { toPerson } from '../../company/people';
import type { CompanySnapshot } from '../../company/snapshot';
import { loadSuppliers, withPaymentTerms } from '../../company/suppliers';
import type { Database } from '../../platform/database/database';
import { only } from '../../platform/database/rows';
import type { Row } from '../../platform/database/tables';
import { batchesOf } from '../../platform/event-loop-turns';
import { newId } from '../../platform/ids';
import type { LoadedRequest } from '../services';
import { toTask } from '../tasks/task-store';
import { selectFiles, toStoredFile } from './file-records';
import { readLinked } from './linked-requests';
import { PART_TABLES, readPartsOfMany, type PartRows, type PartTable } from './read-parts';
import { signerIds, supplierIds, toPurchase, type PurchaseRows } from './to-purchase';

async function readRows(db: Database, requests: Row<'requests'>[]): Promise<PurchaseRows[]> {
  const seqs = requests.map(({ seq }) => seq);
  const parts: [PartTable, (seq: number) => object[]][] = [];
  for (const table of PART_TABLES) parts.push([table, await readPartsOfMany(db, table, seqs)]);
  const allFiles = await selectFiles(db).where('files.requestSeq', 'in', seqs).orderBy('files.id').execute();
  const files = groupBy(allFiles, ({ requestSeq }) => requestSeq);
  const linkedTo = await readLinked(db, requests);
  return requests.map((request) => ({
    request,
    linked: linkedTo(request),
    ...(Object.fromEntries(parts.map(([table, rowsOf]) => [table, rowsOf(request.seq)])) as PartRows),
    files: files.get(request.seq)?.map(toStoredFile) ?? [],
  }));
}

async function lookUp<Found extends { id: string }>(ids: string[], load: (ids: string[]) => Promise<Found[]>) {
  const found: Found[] = [];
  for (const batch of batchesOf(new Set(ids))) found.push(...(await load(batch)));
  const byId = groupBy(found, ({ id }) => id);
  return (id: string) => only(byId.get(id) ?? []);
}

/**
 * Reads a few hundred purchases with one query for each table. Each is put together only when `load` is called, so that
 * one with damaged rows does not fail the others.
 */
export async function readPurchases(
  db: Database,
  requests: Row<'requests'>[],
  company: CompanySnapshot,
): Promise<{ rows: PurchaseRows; load: () => LoadedRequest }[]> {
  const all = await readRows(db, requests);
  const personOf = await lookUp(
    all.flatMap((rows) => [rows.request.requesterId, ...signerIds(rows)]),
    async (ids) => (await db.query.selectFrom('users').selectAll().where('id', 'in', ids).execute()).map(toPerson),
  );
  const supplierOf = await lookUp(all.flatMap(supplierIds), async (ids) =>
    (await loadSuppliers(db, ids)).map((supplier) => withPaymentTerms(supplier, company)),
  );
  function load(rows: PurchaseRows): LoadedRequest {
    const { seq, requesterId } = rows.request;
    const related = { requester: personOf(requesterId), suppliers: supplierIds(rows).map(supplierOf) };
    const data = { ...company, ...related, storedTasks: rows.tasks.map(toTask), newId };
    return { seq, purchase: toPurchase(rows, personOf), data };
  }
  return all.map((rows) => ({ rows, load: () => load(rows) }));
}
