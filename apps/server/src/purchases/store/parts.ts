import type { Database } from '../../platform/database/database';
import { insertInto, prepared, type Given } from '../../platform/database/prepared';
import type { Row } from '../../platform/database/tables';

/** The tables that hold a request's parts, each in order under the key `requestSeq, position`. */
const PART_TABLES = [
  'requestLines',
  'offers',
  'invitations',
  'signatures',
  'orders',
  'approvalRates',
  'missedDates',
  'deliveries',
  'deliveryLines',
  'invoices',
  'payments',
  'acceptances',
  'evaluations',
  'tasks',
] as const;
type PartTable = (typeof PART_TABLES)[number];

const queriesOf = (table: PartTable) => ({
  read: prepared((query, seq: Given<number>) =>
    query.selectFrom(table).selectAll().where('requestSeq', '=', seq).orderBy('position'),
  ),
  remove: prepared((query, seq: Given<number>, positions: Given<number[]>) =>
    query.deleteFrom(table).where('requestSeq', '=', seq).where('position', 'in', positions),
  ),
  insert: insertInto(table),
});

const QUERIES = Object.fromEntries(PART_TABLES.map((table) => [table, queriesOf(table)])) as Record<
  PartTable,
  ReturnType<typeof queriesOf>
>;

export const readParts = <Table extends PartTable>(db: Database, table: Table, seq: number) =>
  QUERIES[table].read(db, seq) as Promise<Row<Table>[]>;

interface Parts<Table extends PartTable, Part> {
  before: readonly Part[];
  after: readonly Part[];
  toRow: (part: Part) => Omit<Row<Table>, 'requestSeq' | 'position'>;
}

/** Writes only what changed. Core never alters a part in place, so one that is the same object is the same. */
export async function writeParts<Table extends PartTable, Part>(
  db: Database,
  table: Table,
  seq: number,
  { before, after, toRow }: Parts<Table, Part>,
): Promise<void> {
  if (before === after) return;
  const outdated = before.flatMap((part, position) => (part === after[position] ? [] : [position]));
  const rows = after.flatMap((part, position) =>
    part === before[position] ? [] : [{ ...toRow(part), requestSeq: seq, position }],
  );
  if (outdated.length > 0) await QUERIES[table].remove(db, seq, outdated);
  if (rows.length > 0) await QUERIES[table].insert(db, ...rows);
}
