import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import { insertInto } from '../../platform/database/prepared';
import type { Row } from '../../platform/database/tables';

/** Each table's column that names the record whose lines it holds. */
const PARENT_COLUMNS = { offerLines: 'offerId', orderChangeLines: 'changeId', returnLines: 'returnId' } as const;
type LineTable = keyof typeof PARENT_COLUMNS;

interface Parent<Line> {
  id: string;
  lines: readonly Line[] | null;
}

interface Parents<Line> {
  before: readonly Parent<Line>[];
  after: readonly Parent<Line>[];
}

const withOtherLines = <Line>(some: readonly Parent<Line>[], others: readonly Parent<Line>[]) =>
  some.filter(({ id, lines }) => lines && lines !== others.find((other) => other.id === id)?.lines);

/** Removes the lines that have changed. It comes before anything that they refer to is deleted. */
export async function deleteOldLines<Line>(
  db: Database,
  table: LineTable,
  seq: number,
  { before, after }: Parents<Line>,
): Promise<void> {
  const ids = before === after ? [] : withOtherLines(before, after).map(({ id }) => id);
  if (ids.length > 0)
    await db.query
      .deleteFrom(table)
      .where('requestSeq', '=', seq)
      .where(sql.ref(PARENT_COLUMNS[table]), 'in', ids)
      .execute();
}

const INSERTS = {
  offerLines: insertInto('offerLines'),
  orderChangeLines: insertInto('orderChangeLines'),
  returnLines: insertInto('returnLines'),
};

export async function insertNewLines<Table extends LineTable>(
  db: Database,
  table: Table,
  seq: number,
  { before, after }: Parents<Omit<Row<Table>, 'requestSeq' | 'position' | (typeof PARENT_COLUMNS)[Table]>>,
): Promise<void> {
  for (const { id, lines } of before === after ? [] : withOtherLines<object>(after, before)) {
    const rows = lines?.map((line, position) => ({
      ...line,
      requestSeq: seq,
      position,
      [PARENT_COLUMNS[table]]: id,
    }));
    await INSERTS[table](db, ...(rows as never[]));
  }
}
