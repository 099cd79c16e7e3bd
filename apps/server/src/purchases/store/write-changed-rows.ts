import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import { prepared, type Given } from '../../platform/database/prepared';
import type { Row } from '../../platform/database/tables';

/** The column that keys a part within its request. Parts that nothing refers to go by their position. */
const KEYS = {
  requestLines: 'id',
  offers: 'id',
  invitations: 'id',
  orderChanges: 'id',
  deliveries: 'id',
  returns: 'id',
  invoices: 'id',
  payments: 'id',
  signatures: 'position',
  orders: 'position',
  approvalRates: 'position',
  missedDates: 'position',
  transferItems: 'position',
  acceptances: 'position',
  evaluations: 'position',
} as const;
type WrittenTable = keyof typeof KEYS;

const queriesFor = (table: WrittenTable) => ({
  upsert: prepared((query, rows: Given<readonly object[]>) => {
    const key = ['requestSeq', KEYS[table]] as const;
    const updates = Object.keys(rows[0] ?? {})
      .filter((column) => !key.some((each) => each === column))
      .map((column) => [column, sql.ref(`excluded.${column}`)] as const);
    return query
      .insertInto(table)
      .values(rows as never)
      .onConflict((conflict) => conflict.columns(key).doUpdateSet(Object.fromEntries(updates)));
  }),
  remove: prepared(
    (_, seq: Given<number>, keys: Given<(string | number)[]>) =>
      sql`delete from ${sql.table(table)} where "requestSeq" = ${seq} and ${sql.ref(KEYS[table])} in (${sql.join(keys)})`,
  ),
});

const QUERIES = Object.fromEntries(
  (Object.keys(KEYS) as WrittenTable[]).map((table) => [table, queriesFor(table)]),
) as Record<WrittenTable, ReturnType<typeof queriesFor>>;

interface Parts<Table extends WrittenTable, Part> {
  before: readonly Part[];
  after: readonly Part[];
  toRow: (part: Part) => Omit<Row<Table>, 'requestSeq' | 'position'>;
}

/**
 * Inserts the parts that are new, updates in place those that changed, and deletes those that are gone.
 * Core never alters an object, so a part that is still the same object has not changed.
 */
export async function writeParts<Table extends WrittenTable, Part extends object>(
  db: Database,
  table: Table,
  seq: number,
  { before, after, toRow }: Parts<Table, Part>,
): Promise<void> {
  if (before === after) return;
  const keyOf = (part: Part, position: number) => (KEYS[table] === 'id' && 'id' in part ? String(part.id) : position);
  const kept = new Set(after.map(keyOf));
  const gone = before.map(keyOf).filter((key) => !kept.has(key));
  const rows = after.flatMap((part, position) =>
    part === before[position] ? [] : [{ ...toRow(part), requestSeq: seq, position }],
  );
  if (gone.length > 0) await QUERIES[table].remove(db, seq, gone);
  if (rows.length > 0) await QUERIES[table].upsert(db, rows);
}
