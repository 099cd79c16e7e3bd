import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import type { Outline } from '../../platform/database/migrations/outline';
import { castTypeOf, type Table } from '../../platform/database/migrations/tools';
import { prepared, type Given } from '../../platform/database/prepared';
import { countRows, inBatches, ROWS_PER_BATCH, type AnyRow } from '../../platform/database/tables/batches';

// A batch is a JSON list of rows, each a list of values. The database itself writes and reads that JSON, which is
// much quicker than passing every value through JavaScript.

type Value = AnyRow[string];

const listOf = (columns: string[]) => sql.join(columns.map((column) => sql.ref(column)));

interface Batch {
  json: Buffer | string;
  count: number;
}

/** A whole table in the order of its key. Call it in a snapshot. */
export async function* batchesIn(db: Database, table: string, { columns, key }: Table): AsyncGenerator<Batch> {
  const json = db.dialect.jsonRows.gather(listOf(Object.keys(columns)));
  const beyond = (last: Given<Value[]>) => sql`from ${sql.table(table)}
    ${last.length > 0 ? sql`where (${listOf(key)}) > (${sql.join(last)})` : sql``} order by ${listOf(key)}`;
  const nextBatch = prepared(
    (_, last: Given<Value[]>) => sql<Batch>`select ${json} as json, count(*) as count
      from (select * ${beyond(last)} limit ${sql.lit(ROWS_PER_BATCH)}) as batch having count(*) > 0`,
  );
  const itsLastKey = prepared(
    (_, last: Given<Value[]>) =>
      sql<AnyRow>`select ${listOf(key)} ${beyond(last)} limit 1 offset ${sql.lit(ROWS_PER_BATCH - 1)}`,
  );

  let last: AnyRow | undefined = {};
  while (last) {
    const values: Value[] = Object.values(last);
    yield* await nextBatch(db, values);
    [last] = await itsLastKey(db, values);
  }
}

/** `names` are the batch's columns, in its order. */
export async function insertBatch(db: Database, table: string, { columns }: Table, names: string[], json: Buffer) {
  const values = names.map((name, at) => `cast(value ->> ${at} as ${castTypeOf(columns[name])})`);
  await sql`insert into ${sql.table(table)} (${listOf(names)})
    select ${sql.raw(values.join())} from ${db.dialect.jsonRows.spread(json)}`.execute(db.query);
}

export function rowsIn(json: Buffer | string, names: string[]): AnyRow[] {
  const lists = JSON.parse(json.toString()) as Value[][];
  return lists.map((values) => Object.fromEntries(names.map((name, at) => [name, values[at] ?? null])));
}

/** The `storagePath` of every record that has one. The newest come first, being the likeliest to be deleted. */
export async function* namedFiles(db: Database, { tables }: Outline, onProgress: (share: number) => void) {
  for (const [table, { columns, key }] of tables) {
    if (!('storagePath' in columns)) continue;
    const total = await countRows(db, table);
    let done = 0;
    for await (const rows of inBatches(db, table, key, { order: 'desc', only: ['storagePath'] })) {
      yield rows.map(({ storagePath }) => storagePath).filter((each) => typeof each === 'string');
      onProgress((done += rows.length) / total);
    }
  }
}
