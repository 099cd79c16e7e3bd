import {
  supplierScore,
  type CountedPage,
  type Supplier,
  type SupplierQuery,
  type SupplierScores,
} from '@countersign/core';
import { sql } from 'kysely';
import { byNumber, byText, sortedPage } from '../company/sorted-page';
import type { Database } from '../platform/database/database';
import { toSupplier } from './suppliers';

const RANKINGS = {
  name: undefined,
  category: byText('category'),
  avgScore: byNumber(sql`"scoreTenths" * 1.0 / nullif("evaluationCount", 0)`),
};

export function listSuppliers(db: Database, query: SupplierQuery): Promise<CountedPage<Supplier>> {
  return sortedPage(db.query.selectFrom('suppliers').selectAll(), query, RANKINGS[query.sort ?? 'name'], toSupplier);
}

export async function scoresOf(db: Database, { id }: Supplier): Promise<SupplierScores> {
  const totals = await db.query
    .selectFrom('evaluations')
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      fn.sum<number>('quality').as('quality'),
      fn.sum<number>('timeliness').as('timeliness'),
      fn.sum<number>('price').as('price'),
      fn.sum<number>('communication').as('communication'),
    ])
    .where('supplierId', '=', id)
    .executeTakeFirstOrThrow();
  const mean = (points: number) => supplierScore(points * 10, totals.count);
  return {
    quality: mean(totals.quality),
    timeliness: mean(totals.timeliness),
    price: mean(totals.price),
    communication: mean(totals.communication),
  };
}
