import type { CountedPage, Supplier, SupplierQuery } from '@countersign/core';
import { sql } from 'kysely';
import { toSupplier } from '../../company/suppliers';
import type { Database } from '../../platform/database/database';
import { byNumber, byText, sortedPage } from '../administration/sorted-page';

const RANKINGS = {
  name: undefined,
  category: byText('categorySortKey'),
  avgScore: byNumber(sql`"scoreTenths" * 1.0 / nullif("evaluationCount", 0)`),
};

export function listSuppliers(db: Database, query: SupplierQuery): Promise<CountedPage<Supplier>> {
  return sortedPage(db.query.selectFrom('suppliers').selectAll(), query, RANKINGS[query.sort ?? 'name'], toSupplier);
}
