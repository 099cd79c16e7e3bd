import { sql, type RawBuilder } from 'kysely';
import type { Dialect } from './dialect';

// A GIN index gives all of its matches at once and in no order, so finding the newest few of a common word would read
// them all. Each row is therefore also filed under the eras that its `seq` falls in, and a search goes back through ever
// longer ones.

/** An era is 1,024, 8,192 or 65,536 rows. */
const ERA_BITS = [10, 13, 16];

const encode = (tokens: number[]) => `{${tokens.join()}}`;

/** An era is named by its first `seq` plus its bits. */
const eraOf = (seq: string, bits: number) => `((${seq} >> ${bits} << ${bits}) + ${bits})`;
const ERAS = `(array[${ERA_BITS.map((bits) => eraOf('seq', bits)).join()}])`;

function spansOf(table: string, wanted: RawBuilder<unknown>[], before: unknown) {
  const from = (value: string) =>
    sql`(select ${sql.raw(value)} from (select least(max(seq), ${before ?? sql`null`}) as newest from ${sql.table(table)}) as top)`;
  const lastTwoEras = (bits: number) =>
    from(`array[${eraOf('newest', bits)}, ${eraOf('newest', bits)} - ${2 ** bits}]`);
  const startOfThose = (bits: number) => from(`(newest >> ${bits}) - 1 << ${bits}`);

  return [...ERA_BITS, undefined].map((bits, index) => {
    const shorter = ERA_BITS[index - 1];
    // Adding 0 keeps the planner from walking the primary key and testing every row.
    const conditions = [
      ...wanted,
      bits && sql`${sql.raw(ERAS)} && ${lastTwoEras(bits)}`,
      shorter && sql`0 < ${startOfThose(shorter)} and seq + 0 < ${startOfThose(shorter)}`,
    ];
    return sql<{ seq: number }>`(select seq + 0 as seq from ${sql.table(table)}
      where ${sql.join(conditions.filter(Boolean), sql` and `)} order by 1 desc)`;
  });
}

export const ginIndex: Dialect['tokenIndex'] = {
  create: (table) => [
    `create table "${table}" (seq bigint primary key, tokens integer[] not null)`,
    `create index "${table}_tokens" on "${table}" using gin (tokens, ${ERAS}) with (gin_pending_list_limit = 128)`,
  ],
  encode,
  put: (table, seq, encoded) =>
    sql`insert into ${sql.table(table)} values (${seq}, ${encoded}) on conflict (seq) do update set tokens = excluded.tokens`,
  // Within one condition, GIN would look for a row with all its tokens far beyond the end of an era.
  find: (table, { all, any }) => ({
    terms: [...all.map((token) => [token]), any].filter((tokens) => tokens.length > 0).map(encode),
    spans: (terms, before) =>
      spansOf(
        table,
        terms.map((tokens) => sql`tokens && ${tokens}`),
        before,
      ),
  }),
};
