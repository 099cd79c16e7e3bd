import type { Database } from '../../platform/database/database';
import { insertInto, prepared, type Given } from '../../platform/database/prepared';
import type { Row } from '../../platform/database/tables';

/** These hold nothing that cannot be worked out again from a request's records, and no other table refers to them. */
const DERIVED_TABLES = ['figures', 'stageStays', 'balanceSpells', 'openInvoices', 'tasks'] as const;
export type DerivedTable = (typeof DERIVED_TABLES)[number];

const queriesFor = (table: DerivedTable) => ({
  remove: prepared((query, seq: Given<number>) => query.deleteFrom(table).where('requestSeq', '=', seq)),
  insert: insertInto(table),
});

const QUERIES = Object.fromEntries(DERIVED_TABLES.map((table) => [table, queriesFor(table)])) as Record<
  DerivedTable,
  ReturnType<typeof queriesFor>
>;

export async function replaceDerivedRows<Table extends DerivedTable>(
  db: Database,
  table: Table,
  seq: number,
  rows: readonly Row<Table>[],
): Promise<void> {
  await QUERIES[table].remove(db, seq);
  await QUERIES[table].insert(db, ...(rows as never[]));
}
