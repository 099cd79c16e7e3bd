import { sql } from 'kysely';
import type { TrigramIndex } from './dialect';

/**
 * With `detail=none`, FTS5 can look up only single trigrams. Half of them are enough: "table" becomes "tab" AND "ble".
 */
function pattern(term: string): string {
  const trigrams = Array.from({ length: term.length / 2 }, (_, nth) => term.slice(0, nth * 2 + 3).slice(-3));
  return trigrams.map((trigram) => `"${trigram}"`).join(' AND ');
}

export const sqliteTrigrams: TrigramIndex = {
  create: (table) => [
    `create virtual table "${table}"
      using fts5(text, content='', contentless_delete=1, detail=none, tokenize='trigram case_sensitive 1')`,
    // Small pages let a search skip through the long list of a common trigram.
    `insert into "${table}" ("${table}", rank) values ('pgsz', 512)`,
  ],
  put(table, rows) {
    const values = rows.map(({ seq, text }) => sql`(cast(${seq} as integer), ${text})`);
    return sql`insert or replace into ${sql.table(table)} (rowid, text) values ${sql.join(values)}`;
  },
  pattern,
  find(table, patterns) {
    const groups = patterns.map((choices) => sql`'(' || ${sql.join(choices, sql` || ' OR ' || `)} || ')'`);
    return [sql`(select rowid as seq from ${sql.table(table)}(${sql.join(groups, sql` || ' AND ' || `)}))`];
  },
};
