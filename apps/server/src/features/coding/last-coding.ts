import { codesInvoices, findSelectedOffer, type ActionContext, type CodingRow } from '@countersign/core';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import { prepared, type Given } from '../../platform/database/prepared';
import { toCodings } from '../../purchases/store/to-purchase';

const lastCoded = prepared((query, supplierId: Given<string>) =>
  query
    .selectFrom('invoices')
    .select('codings')
    .where('supplierId', '=', supplierId)
    .where('codings', 'is not', null)
    .where('voidedAt', 'is', null)
    .where('amount', '>', sql.lit(0))
    .orderBy('recordedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(sql.lit(1)),
);

/** The rows of the last invoice from this purchase's supplier. */
export async function lastCodingOfSupplier(
  db: Database,
  { purchase, data }: ActionContext,
): Promise<readonly CodingRow[] | undefined> {
  const supplierId = findSelectedOffer(purchase)?.supplierId;
  if (!supplierId || !codesInvoices(data)) return undefined;
  const [last] = await lastCoded(db, supplierId);
  return last && toCodings(last.codings).at(-1)?.rows;
}
