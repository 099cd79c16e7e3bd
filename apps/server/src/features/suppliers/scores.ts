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

export const scoreSupplier: Reaction = async ({ db }, { event, purchase: { evaluation } }) => {
  if (event?.kind !== 'evaluated' || !evaluation) return;
  await db.query
    .updateTable('suppliers')
    .set((eb) => ({
      evaluationCount: eb('evaluationCount', '+', 1),
      scoreTenths: eb('scoreTenths', '+', evaluation.averageTenths),
      qualityPoints: eb('qualityPoints', '+', evaluation.quality),
      timelinessPoints: eb('timelinessPoints', '+', evaluation.timeliness),
      pricePoints: eb('pricePoints', '+', evaluation.price),
      communicationPoints: eb('communicationPoints', '+', evaluation.communication),
    }))
    .where('id', '=', evaluation.supplierId)
    .execute();
};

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
