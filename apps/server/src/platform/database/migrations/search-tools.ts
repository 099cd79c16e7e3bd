import { sql, type Kysely } from 'kysely';
import type { Dialect } from '../dialects/dialect';
import { trigramRow } from '../dialects/trigram-text';
import type { SearchText } from '../tables/search';

/** Tools for the tables that serve search. Backups leave these tables out, and a restore fills them anew. */
export function searchTools<Schema>(db: Kysely<Schema>, { types, trigramIndex }: Dialect) {
  return {
    createTexts: (table: string) =>
      db.schema
        .createTable(table)
        .addColumn('seq', types.serial, (column) => column.notNull().primaryKey())
        .addColumn('text', types.text, (column) => column.notNull())
        .execute(),
    async createIndex(table: string) {
      for (const statement of trigramIndex.create(table)) await sql.raw(statement).execute(db);
    },
    async addToIndex(table: string, texts: readonly SearchText[]) {
      if (texts.length > 0) await trigramIndex.put(table, texts.map(trigramRow)).execute(db);
    },
    drop: (table: string) => db.schema.dropTable(table).ifExists().execute(),
  };
}
