import { groupBy } from '@countersign/core';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import { prepared, type Given } from '../../platform/database/prepared';
import type { Row, Tables } from '../../platform/database/tables';

/** The tables that a purchase is loaded from, besides `requests` and `files`. `position` gives the order of the rows. */
export const PART_TABLES = [
  'requestLines',
  'offers',
  'offerLines',
  'invitations',
  'signatures',
  'orders',
  'orderChanges',
  'orderChangeLines',
  'approvalRates',
  'missedDates',
  'deliveries',
  'returns',
  'returnLines',
  'invoices',
  'payments',
  'transferItems',
  'acceptances',
  'evaluations',
  'tasks',
] as const;
export type PartTable = (typeof PART_TABLES)[number];

/** Any table whose rows each belong to one request. */
type RequestTable = {
  [Table in keyof Tables]: Tables[Table] extends { requestSeq: number } ? Table : never;
}[keyof Tables];

/** Child rows come joined into one text: a request can have 50,000 delivery lines, and reading a row for each is slow. */
interface Children {
  /** Each line's position, id and quantity, as in `1 LINE-ID 2.5 0 LINE-ID 10`. Sorting them would slow the query by half. */
  deliveries: { lines: string | null };
  /** Separated by spaces. */
  payments: { invoiceIds: string | null };
}

type PartRow<Table extends RequestTable> = Row<Table> & (Table extends keyof Children ? Children[Table] : unknown);

export type PartRows = { [Table in PartTable]: PartRow<Table>[] };

const COLUMNS: Partial<Record<RequestTable, string>> = {
  deliveries: `*, (select string_agg(child.position || ' ' || "lineId" || ' ' || "receivedQty", ' ')
    from "deliveryLines" as child where child."requestSeq" = part."requestSeq" and "deliveryId" = part.id) as lines`,
  payments: `*, (select string_agg("invoiceId", ' ' order by child.position)
    from "paymentInvoices" as child where child."requestSeq" = part."requestSeq" and "paymentId" = part.id) as "invoiceIds"`,
};

const selectFrom = (table: RequestTable) =>
  sql`select ${sql.raw(COLUMNS[table] ?? '*')} from ${sql.table(table)} as part`;

interface Part {
  requestSeq: number;
  position?: number;
}

/** Rows come in the order of their ids, which is nearly right already, so sorting is quicker here than in the database. */
const inOrder = (rows: Part[]): unknown[] => rows.sort((a, b) => (a.position ?? 0) - (b.position ?? 0));

const queryFor = (table: PartTable) =>
  prepared((_, seq: Given<number>) => sql<Part>`${selectFrom(table)} where "requestSeq" = ${seq}`);

const QUERIES = Object.fromEntries(PART_TABLES.map((table) => [table, queryFor(table)])) as Record<
  PartTable,
  ReturnType<typeof queryFor>
>;

export async function readParts<Table extends PartTable>(db: Database, table: Table, seq: number) {
  return inOrder(await QUERIES[table](db, seq)) as PartRow<Table>[];
}

/** Reads the rows of several requests in one query, and gives a function that hands out each request's. */
export async function readPartsOfMany<Table extends RequestTable>(db: Database, table: Table, seqs: number[]) {
  const { rows } = await sql<Part>`${selectFrom(table)} where "requestSeq" in (${sql.join(seqs)})`.execute(db.query);
  const byRequest = groupBy(rows, ({ requestSeq }) => requestSeq);
  return (seq: number) => inOrder(byRequest.get(seq) ?? []) as PartRow<Table>[];
}
