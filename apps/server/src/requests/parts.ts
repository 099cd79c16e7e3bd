import { sql } from 'kysely';
import type { Database } from '../platform/database/database';
import type { Row } from '../platform/database/tables';

/** The tables that hold a request's parts, each in order under the key `requestSeq, position`. */
type PartTable =
  | 'requestLines'
  | 'offers'
  | 'invitations'
  | 'signatures'
  | 'orders'
  | 'deliveries'
  | 'deliveryLines'
  | 'invoices'
  | 'payments'
  | 'evaluations'
  | 'tasks';

export async function readParts<Table extends PartTable>(
  db: Database,
  table: Table,
  seq: number,
): Promise<Row<Table>[]> {
  const { rows } = await sql<
    Row<Table>
  >`select * from ${sql.table(table)} where "requestSeq" = ${seq} order by position`.execute(db.query);
  return rows;
}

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
  const anyTable: PartTable = table;
  const outdated = before.flatMap((part, position) => (part === after[position] ? [] : [position]));
  const rows = after.flatMap((part, position) =>
    part === before[position] ? [] : [{ ...toRow(part), requestSeq: seq, position }],
  );
  if (outdated.length > 0)
    await db.query.deleteFrom(anyTable).where('requestSeq', '=', seq).where('position', 'in', outdated).execute();
  if (rows.length > 0) await db.query.insertInto(anyTable).values(rows).execute();
}
