import type { Reaction } from '../requests/saved';

export const scoreSupplier: Reaction = async ({ db }, { event, purchase: { evaluation } }) => {
  if (event?.kind !== 'evaluated' || !evaluation) return;
  await db.query
    .updateTable('suppliers')
    .set((eb) => ({
      scoreTenths: eb('scoreTenths', '+', evaluation.averageTenths),
      evaluationCount: eb('evaluationCount', '+', 1),
    }))
    .where('id', '=', evaluation.supplierId)
    .execute();
};
