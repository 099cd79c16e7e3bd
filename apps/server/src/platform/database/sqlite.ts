import { EventEmitter } from 'node:events';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  sql,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type SqliteDatabase,
} from 'kysely';
import type { Dialect } from './dialect';

const PRAGMAS = [
  'busy_timeout = 5000',
  'journal_mode = WAL',
  // A reopened WAL file would fall back to NORMAL, which can lose the last commits on a power cut.
  'synchronous = FULL',
  'foreign_keys = ON',
  'wal_autocheckpoint = 10000',
];

const CACHED_STATEMENTS = 500;

function withStatementCache(connection: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => connection.close(),
    prepare(text) {
      if (statements.size > CACHED_STATEMENTS) statements.clear();
      const statement = statements.get(text) ?? connection.prepare(text);
      statements.set(text, statement);
      return statement;
    },
  };
}

/** A transaction that starts as a reader fails, without waiting, when another process wrote in the meantime. */
class WriterFirstDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** Kysely assumes that SQLite cannot, and would leave an interrupted migration half done. */
class TransactionalSchemaAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function sqliteDialect(path: string): Dialect {
  const connection = new Sqlite(path);
  for (const pragma of PRAGMAS) connection.pragma(pragma);
  const config = { database: withStatementCache(connection) };
  const messages = new EventEmitter<{ message: [string] }>();

  return {
    kysely: Object.assign(new SqliteDialect(config), {
      createDriver: () => new WriterFirstDriver(config),
      createAdapter: () => new TransactionalSchemaAdapter(),
    }),
    reader: connection.memory
      ? undefined
      : new SqliteDialect({
          database: () => Promise.resolve(withStatementCache(new Sqlite(path, { readonly: true }))),
        }),
    types: { text: sql`text`, serial: sql`integer` },
    clustered: (table) => table.modifyEnd(sql`without rowid`),
    appendOnly: (table) =>
      ['update', 'delete'].map(
        (change) => `create trigger "${table}_no_${change}" before ${change} on "${table}"
          begin select raise(abort, '${table} is append-only'); end`,
      ),
    searchIndex: (table) => [
      `create virtual table "${table}Search" using fts5(
        search, content='${table}', content_rowid='seq', tokenize='trigram case_sensitive 1', columnsize=0)`,
      `create trigger "${table}_search_insert" after insert on "${table}" begin
        insert into "${table}Search"(rowid, search) values (new.seq, new.search); end`,
      `create trigger "${table}_search_update" after update of search on "${table}" begin
        insert into "${table}Search"("${table}Search", rowid, search) values ('delete', old.seq, old.search);
        insert into "${table}Search"(rowid, search) values (new.seq, new.search); end`,
    ],
    matching: (table, term) =>
      sql`(select rowid as seq from ${sql.table(`${table}Search`)} where search match ${`"${term.replaceAll('"', '""')}"`})`,
    channel: {
      send: (message) => messages.emit('message', message),
      listen: (hear) => messages.on('message', hear),
      close: () => Promise.resolve(),
    },
  };
}
