import { sql } from 'kysely';
import type { TrigramIndex } from './dialect';

// A GIN index returns all of its matches at once and in no order, so finding the newest few for a common word would read
// them all. The index therefore also holds the blocks of `seq` that each row lies in. A search tries the newest two small
// blocks, then the newest two of each larger size, and only then everything older.

/** A block has 2 to the power of this many rows. */
const BLOCK_BITS = [10, 13, 16];

/** A block's first `seq`, plus its bits to tell the sizes apart. */
const blockOf = (seq: string, bits: number) => `((${seq} >> ${bits} << ${bits}) + ${bits})`;
const BLOCKS = `(array[${BLOCK_BITS.map((bits) => blockOf('seq', bits)).join()}])`;

export const postgresTrigrams: TrigramIndex = {
  create: (table) => [
    'create extension if not exists pg_trgm',
    `create table "${table}" (seq bigint primary key, text text not null)`,
    `create index "${table}_trigrams" on "${table}" using gin (text gin_trgm_ops, ${BLOCKS})
      with (gin_pending_list_limit = 128)`,
  ],
  put(table, rows) {
    const values = rows.map(({ seq, text }) => sql`(${seq}, ${text})`);
    return sql`insert into ${sql.table(table)} values ${sql.join(values)} on conflict (seq) do update set text = excluded.text`;
  },
  patterns: (terms) => terms.map((choices) => choices.map((term) => `%${term}%`)),
  find(table, patterns, { before }) {
    const fromNewest = (value: string) => sql`(select ${sql.raw(value)}
      from (select least(max(seq), ${before ?? sql`null`}) as newest from ${sql.table(table)}) as top)`;
    const inNewestTwo = (bits: number) =>
      sql`${sql.raw(BLOCKS)} && ${fromNewest(`array[${blockOf('newest', bits)}, ${blockOf('newest', bits)} - ${2 ** bits}]`)}`;
    function belowNewestTwo(bits: number) {
      const start = fromNewest(`(newest >> ${bits}) - 1 << ${bits}`);
      return sql`0 < ${start} and seq + 0 < ${start}`;
    }

    const [within, below] = [BLOCK_BITS.map(inNewestTwo), BLOCK_BITS.map(belowNewestTwo)];
    const likes = patterns.map((choices) => sql`text like any (array[${sql.join(choices)}])`);
    // Adding 0 keeps the planner from reading the whole table in the order of its key.
    return [sql`true`, ...below].map(
      (notYetTried, nth) => sql`(select seq + 0 as seq from ${sql.table(table)}
        where ${sql.join([...likes, notYetTried, within[nth] ?? sql`true`], sql` and `)} order by 1 desc)`,
    );
  },
};
