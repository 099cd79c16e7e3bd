import { sql, type Kysely, type QueryExecutorProvider, type Selectable } from 'kysely';

export type AnyRow = Record<string, string | number | null>;

export const ROWS_PER_BATCH = 250;

interface Connection {
  query: QueryExecutorProvider;
}

interface Reading<Row> {
  order?: 'asc' | 'desc';
  /** The columns to read besides the key, if not all. */
  only?: readonly (keyof Row & string)[];
}

/** A whole table in the order of its key, in constant memory. */
export async function* inBatches<Row = AnyRow>(
  db: Connection,
  table: string,
  key: readonly (keyof NoInfer<Row> & string)[],
  { order = 'asc', only }: Reading<NoInfer<Row>> = {},
): AsyncGenerator<Row[]> {
  const columns = sql.join(key.map((column) => sql.ref(column)));
  const selection = only ? sql.join([...key, ...only].map((column) => sql.ref(column))) : sql`*`;
  const sorting = sql.join(key.map((column) => sql`${sql.ref(column)} ${sql.raw(order)}`));
  const beyond = (row: Row) =>
    sql`where (${columns}) ${sql.raw(order === 'asc' ? '>' : '<')} (${sql.join(key.map((column) => row[column]))})`;

  let last: Row | undefined;
  do {
    const { rows } = await sql<Row>`select ${selection} from ${sql.table(table)} ${last ? beyond(last) : sql``}
      order by ${sorting} limit ${sql.lit(ROWS_PER_BATCH)}`.execute(db.query);
    last = rows[ROWS_PER_BATCH - 1];
    if (rows.length > 0) yield rows;
  } while (last);
}

/** The same for a migration's `convert`. The rows may be updated on the way, as long as their key stays. */
export const batchesOf = <Schema, Name extends keyof Schema & string>(
  query: Kysely<Schema>,
  table: Name,
  key: readonly (keyof Selectable<Schema[Name]> & string)[],
) => inBatches<Selectable<Schema[Name]>>({ query }, table, key);

export async function countRows(db: Connection, table: string): Promise<number> {
  const { rows } = await sql<{ count: number }>`select count(*) as count from ${sql.table(table)}`.execute(db.query);
  return rows[0]?.count ?? 0;
}
