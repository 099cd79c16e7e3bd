import { sql } from 'kysely';
import type { Patterns, TrigramIndex } from './dialect';

/**
 * With `detail=none`, FTS5 can look up only single trigrams. Half of them are enough: "table" becomes "tab" and "ble".
 */
function trigramsOf(term: string): string[] {
  const trigrams = Array.from({ length: term.length / 2 }, (_, nth) => term.slice(0, nth * 2 + 3).slice(-3));
  return trigrams.map((trigram) => `"${trigram}"`);
}

function conditionsFor(choices: readonly string[]): string[] {
  const trigrams = choices.map(trigramsOf);
  return choices.length === 1 ? trigrams.flat() : [`(${trigrams.map((all) => all.join(' AND ')).join(' OR ')})`];
}

/**
 * FTS5 steps through the lists of all the trigrams in an AND together. So the words are first matched by one trigram each,
 * and the other lists are read only where those meet. `NOT ""` excludes nothing, but keeps FTS5 from merging the ANDs.
 * Measured: three common words that never meet take 0.5 ms instead of 1.5 in 100,000 requests.
 */
function matchQuery(terms: Patterns): string {
  const words = terms.map(conditionsFor);
  const firsts = words.flatMap((word) => word.slice(0, 1)).reduce((met, next) => `((${met} AND ${next}) NOT "")`);
  return [firsts, ...words.flatMap((word) => word.slice(1))].join(' AND ');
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
  patterns: (terms) => [[matchQuery(terms)]],
  find: (table, patterns, { after = 0 }) => [
    sql`(select rowid as seq from ${sql.table(table)}(${sql.join(patterns.flat())})
      where rowid > cast(${after} as integer))`,
  ],
};
