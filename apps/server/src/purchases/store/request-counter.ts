import { requestNumber } from '@countersign/core';
import type { Database } from '../../platform/database/database';
import { prepared, type Given } from '../../platform/database/prepared';
import { only } from '../../platform/database/rows';

/** The counter moves inside the request's own transaction, so a refusal leaves no gap. */
const countRequest = prepared((query, year: Given<number>) =>
  query
    .insertInto('requestCounters')
    .values({ year, last: 1 })
    .onConflict((conflict) =>
      conflict.column('year').doUpdateSet((eb) => ({ last: eb('requestCounters.last', '+', 1) })),
    )
    .returning('last'),
);

export const nextNumber = async (db: Database, year: number) =>
  requestNumber(year, only(await countRequest(db, year)).last);
