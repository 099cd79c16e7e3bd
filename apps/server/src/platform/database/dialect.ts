import { sql, type CreateTableBuilder, type Dialect as KyselyDialect, type RawBuilder } from 'kysely';

/** Everything in which SQLite and PostgreSQL differ. Queries and migrations are written once against this. */
export interface Dialect {
  kysely: KyselyDialect;
  /** A second connection for what is outside a write, where one connection would make reads wait for a long one. */
  reader?: KyselyDialect;
  /** `text` sorts by code point, and `serial` is a whole number that counts up by itself. */
  types: Record<'text' | 'serial', RawBuilder<unknown>>;
  /** Stores rows in the order of their primary key, where the database can. */
  clustered: (table: CreateTableBuilder<string, string>) => CreateTableBuilder<string, string>;
  appendOnly: (table: string) => string[];
  /** Indexes a table's `search` column for `matching`. */
  searchIndex: (table: string) => string[];
  /** The `seq` of the rows whose `search` holds a term of at least three characters. */
  matching: (table: string, term: string) => RawBuilder<{ seq: number }>;
  /** Holds a named lock until the transaction ends. Left out where writers already take turns. */
  lock?: (name: string, mode: 'exclusive' | 'shared') => RawBuilder<unknown>;
  /** Messages to every process on this database, this one included. */
  channel: {
    send: (message: string) => void;
    listen: (hear: (message: string) => void) => void;
    close: () => Promise<void>;
  };
}

/** `%`, `_` and `\` in the term are ordinary characters. */
export function contains(column: string, term: string): RawBuilder<boolean> {
  return sql`${sql.ref(column)} like ${`%${term.replace(/[%_\\]/g, '\\$&')}%`} escape '\\'`;
}
