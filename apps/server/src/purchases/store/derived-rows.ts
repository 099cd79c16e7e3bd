import type { Database } from '../../platform/database/database';
import type { Row } from '../../platform/database/tables';

/** These hold nothing that cannot be worked out again from a request's records, and no other table refers to them. */
export type DerivedTable = 'figures' | 'stageStays' | 'balanceSpells' | 'openInvoices' | 'tasks';

export async function replaceDerivedRows<Table extends DerivedTable>(
  db: Database,
  table: Table,
  seq: number,
  rows: readonly Row<Table>[],
): Promise<void> {
  await db.query.deleteFrom<DerivedTable>(table).where('requestSeq', '=', seq).execute();
  if (rows.length === 0) return;
  await db.query
    .insertInto(table)
    .values(rows as never)
    .execute();
}
