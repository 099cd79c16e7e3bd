import { companyFigures, type Decimal } from '@countersign/core';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import { updateBudgetTotals } from './budget-totals';

/** It must match the condition of the partial index on `figures` word for word. */
const awaitsRate = sql<boolean>`"approvedOn" is not null and (rate is null or "estimateRate" is null)`;

/** Purchases that were approved while a currency had no rate take the first that is entered. All others keep theirs. */
export async function rateWaitingAmounts(db: Database, currency: string, rate: Decimal): Promise<void> {
  await db.query
    .updateTable('approvalRates')
    .set({ rate })
    .where('currency', '=', currency)
    .where('rate', 'is', null)
    .execute();
  const before = await db.query
    .selectFrom('figures')
    .selectAll()
    .where(awaitsRate)
    .where((eb) => eb.or({ currency, estimateCurrency: currency }))
    .execute();
  if (before.length === 0) return;

  const company = await db.query.selectFrom('company').select('currency').executeTakeFirstOrThrow();
  const after = [];
  for (const figures of before) {
    const rates = {
      rate: figures.rate ?? (figures.currency === currency ? rate : null),
      estimateRate: figures.estimateRate ?? (figures.estimateCurrency === currency ? rate : null),
    };
    const change = { ...rates, ...companyFigures({ ...figures, ...rates }, company.currency) };
    await db.query.updateTable('figures').set(change).where('requestSeq', '=', figures.requestSeq).execute();
    after.push({ ...figures, ...change });
  }
  await updateBudgetTotals(db, company.currency, { before, after });
}
