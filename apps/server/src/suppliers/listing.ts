import { type CountedPage, type Supplier, type SupplierQuery } from '@countersign/core';
import { sql } from 'kysely';
import { byNumber, byText, sortedPage } from '../company/sorted-page';
import type { Database } from '../platform/database/database';
import { toSupplier } from './suppliers';

const RANKINGS = {
  name: undefined,
  category: byText('categorySortKey'),
  avgScore: byNumber(sql`"scoreTenths" * 1.0 / nullif("evaluationCount", 0)`),
};

export function listSuppliers(db: Database, query: SupplierQuery): Promise<CountedPage<Supplier>> {
  return sortedPage(db.query.selectFrom('suppliers').selectAll(), query, RANKINGS[query.sort ?? 'name'], toSupplier);
}
