import { rateWindowStart, type Decimal, type Instant } from '@countersign/core';
import type { Database } from '../../platform/database/database';
import type { Row } from '../../platform/database/tables';

export function loadFormerRates(db: Database, currencies: string[]): Promise<Row<'formerRates'>[]> {
  return db.query
    .selectFrom('formerRates')
    .selectAll()
    .where('currency', 'in', currencies)
    .orderBy('replacedAt')
    .orderBy('rate')
    .execute();
}

/** Notes that this rate was in force until now, and drops those that no longer count. */
export async function addFormerRate(db: Database, currency: string, rate: Decimal, now: Instant): Promise<void> {
  await db.query
    .deleteFrom('formerRates')
    .where('currency', '=', currency)
    .where('replacedAt', '<=', rateWindowStart(now))
    .execute();
  await db.query
    .insertInto('formerRates')
    .values({ currency, rate, replacedAt: now })
    .onConflict((conflict) => conflict.columns(['currency', 'rate']).doUpdateSet({ replacedAt: now }))
    .execute();
}

export async function clearFormerRates(db: Database, currency: string): Promise<void> {
  await db.query.deleteFrom('formerRates').where('currency', '=', currency).execute();
}
