import { supplierScore, type SupplierScores } from '@countersign/core';
import type { Database } from '../../platform/database/database';
import type { Reaction } from '../../purchases/services';

export const NO_SCORES = {
  evaluationCount: 0,
  scoreTenths: 0,
  qualityPoints: 0,
  timelinessPoints: 0,
  pricePoints: 0,
  communicationPoints: 0,
};

/** Each sum on a supplier's row, and the part of an evaluation that it adds up. */
const SUMS = [
  ['scoreTenths', 'averageTenths'],
  ['qualityPoints', 'quality'],
  ['timelinessPoints', 'timeliness'],
  ['pricePoints', 'price'],
  ['communicationPoints', 'communication'],
] as const;

export const scoreSupplier: Reaction = async ({ db }, { event, purchase: { evaluation } }) => {
  if (event?.kind !== 'evaluated' || !evaluation) return;
  await db.query
    .updateTable('suppliers')
    .set((eb) => ({
      evaluationCount: eb('evaluationCount', '+', 1),
      ...Object.fromEntries(SUMS.map(([sum, part]) => [sum, eb(sum, '+', evaluation[part])])),
    }))
    .where('id', '=', evaluation.supplierId)
    .execute();
};

/** What `scoreSupplier` should have arrived at, by supplier. Those without evaluations are left out. */
export async function sumEvaluations(db: Database): Promise<Map<string, typeof NO_SCORES>> {
  const rows = await db.query
    .selectFrom('evaluations')
    .select(({ fn }) => ['supplierId', fn.countAll<number>().as('evaluationCount')])
    .select(({ fn }) => SUMS.map(([sum, part]) => fn.sum<number>(part).as(sum)))
    .groupBy('supplierId')
    .execute();
  return new Map(rows.map(({ supplierId, ...scores }) => [supplierId, scores]));
}

export async function scoresOf(db: Database, id: string): Promise<SupplierScores | undefined> {
  const supplier = await db.query.selectFrom('suppliers').selectAll().where('id', '=', id).executeTakeFirst();
  if (!supplier) return undefined;
  const mean = (points: number) => supplierScore(points * 10, supplier.evaluationCount);
  return {
    quality: mean(supplier.qualityPoints),
    timeliness: mean(supplier.timelinessPoints),
    price: mean(supplier.pricePoints),
    communication: mean(supplier.communicationPoints),
  };
}
