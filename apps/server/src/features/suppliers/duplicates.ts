import type { AttentionReport } from '@countersign/core';
import { toSupplier } from '../../company/suppliers';
import type { Database } from '../../platform/database/database';

const MAX_LISTED = 20;

/** Active suppliers that share a tax number. Deactivating all but one settles it, and so does correcting a number. */
export async function twinSuppliers(
  db: Database,
): Promise<Pick<AttentionReport, 'twinSuppliers' | 'twinSupplierCount'>> {
  const active = db.query.selectFrom('suppliers').where('active', '=', 1);
  const shared = await active
    .select('taxKey')
    .where('taxKey', 'is not', null)
    .groupBy('taxKey')
    .having((eb) => eb(eb.fn.countAll(), '>', 1))
    .orderBy('taxKey')
    .execute();
  const listed = shared.slice(0, MAX_LISTED).map(({ taxKey }) => taxKey);
  const twins = active.selectAll().where('taxKey', 'in', listed).orderBy('sortKey').orderBy('id');
  const rows = listed.length > 0 ? await twins.execute() : [];
  return {
    twinSuppliers: listed.map((key) => ({ suppliers: rows.filter(({ taxKey }) => taxKey === key).map(toSupplier) })),
    twinSupplierCount: shared.length,
  };
}
