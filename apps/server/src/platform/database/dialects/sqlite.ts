import { EventEmitter } from 'node:events';
import { rename, rm, writeFile } from 'node:fs/promises';
import Sqlite from 'better-sqlite3';
import { CompiledQuery, sql, SqliteDialect, SqliteDriver, type DatabaseConnection } from 'kysely';
import retry from 'p-retry';
import { isBusy, type Dialect } from './dialect';
import { withStatementCache } from './sqlite-statements';
import { sqliteTrigrams } from './sqlite-trigrams';

/** The system caches the file too, so more than this many kB for each connection gains little. */
const CACHE = 'cache_size = -6000';

const PRAGMAS = [
  CACHE,
  'busy_timeout = 5000',
  'journal_mode = WAL',
  // A reopened WAL file would fall back to NORMAL, which can lose the last commits on a power cut.
  'synchronous = FULL',
  'foreign_keys = ON',
  'wal_autocheckpoint = 10000',
  // Keeps the savepoint journals of a group commit in memory instead of in a temporary file.
  'temp_store = MEMORY',
];

const WHILE_ANOTHER_WRITES = { retries: 1200, minTimeout: 2, maxTimeout: 50, shouldRetry: isBusy };

/**
 * Takes the write lock at the start, since a transaction that starts as a reader fails when someone else wrote
 * meanwhile. An import may hold that lock for seconds, and SQLite's own way of waiting would block the whole thread.
 */
class WriterFirstDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    const run = (statement: string) => connection.executeQuery(CompiledQuery.raw(statement));
    await run('pragma busy_timeout = 0');
    await run('begin immediate').catch(() => retry(() => run('begin immediate'), WHILE_ANOTHER_WRITES));
  }

  /**
   * On a full disk SQLite has already rolled back, so our rollback fails. That failure must not hide the original
   * error.
   */
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    await super.rollbackTransaction(connection).catch((failure: unknown) => {
      if (!String(failure).endsWith('no transaction is active')) throw failure;
    });
  }
}

/** The whole file can be locked only while no other connection has it open. */
function isOpenElsewhere(connection: Sqlite.Database): boolean {
  try {
    connection.exec('pragma busy_timeout = 0; pragma locking_mode = exclusive; begin immediate; commit');
    return false;
  } catch (failure) {
    if (failure instanceof Error && isBusy(failure)) return true;
    throw failure;
  } finally {
    // The lock is given up at the next read.
    connection.exec('pragma locking_mode = normal; select 1 from sqlite_schema');
  }
}

async function copyDatabase(path: string, target: string): Promise<void> {
  const unfinished = `${target}.unfinished`;
  const source = new Sqlite(path, { readonly: true });
  try {
    await writeFile(unfinished, '', { mode: 0o600 });
    source.prepare('vacuum into ?').run(unfinished);
    await rename(unfinished, target);
  } finally {
    source.close();
    await rm(unfinished, { force: true });
  }
}

export function sqliteDialect(path: string): Dialect {
  const connection = new Sqlite(path);
  for (const pragma of PRAGMAS) connection.pragma(pragma);
  const writer = withStatementCache(connection);
  const config = { database: writer };
  let opened = connection.memory ? writer : undefined;
  const reader = () => (opened ??= withStatementCache(new Sqlite(path, { readonly: true }).exec(`pragma ${CACHE}`)));
  /** Every commit empties the reader's cache, so the writer's connection serves while it is free. */
  const prepareRead = (text: string) =>
    !writer.inTransaction && writer.prepare(text).readonly ? writer.prepare(text) : reader().prepare(text);
  const messages = new EventEmitter<{ message: [string] }>();

  return {
    name: 'SQLite',
    kysely: Object.assign(new SqliteDialect(config), { createDriver: () => new WriterFirstDriver(config) }),
    reader: connection.memory ? undefined : new SqliteDialect({ database: () => Promise.resolve(reader()) }),
    runAtOnce({ sql: text, parameters }, writing) {
      if (!writing) return opened?.inTransaction ? undefined : prepareRead(text).all(parameters);
      const statement = writer.prepare(text);
      if (statement.reader) return statement.all(parameters);
      statement.run(parameters);
      return [];
    },
    types: { text: sql`text`, serial: sql`integer` },
    clustered: (table) => table.modifyEnd(sql`without rowid`),
    appendOnly: (table) =>
      ['update', 'delete'].map(
        (change) => `create trigger "${table}_no_${change}" before ${change} on "${table}"
          begin select raise(abort, '${table} is append-only'); end`,
      ),
    trigramIndex: sqliteTrigrams,
    findTable: (table) => sql`select 1 from sqlite_schema where name = ${table}`,
    rebuilding: {
      columns: (table) => sql`select name from pragma_table_info(${table})`,
      attached: (table) =>
        sql`select sql as statement from sqlite_schema where type = 'trigger' and tbl_name = ${table}`,
      drop: (table) => sql`drop table ${sql.table(table)}`,
    },
    referenceChecks: {
      off: sql`pragma foreign_keys = off`,
      on: sql`pragma foreign_keys = on`,
      firstBroken: sql`select "table", parent from pragma_foreign_key_check limit 1`,
    },
    jsonRows: {
      gather: (columns) => sql`cast(json_group_array(json_array(${columns})) as blob)`,
      spread: (json) => sql`jsonb_each(cast(${json} as text))`,
    },
    // Speeds up a bulk load: WAL writes every page twice, and a small cache writes index pages many times.
    beforeFilling: () =>
      connection.exec('pragma journal_mode = delete; pragma synchronous = extra; pragma cache_size = -64000'),
    afterFilling: () => [],
    isInUse: () => Promise.resolve(isOpenElsewhere(connection)),
    keepCopy: connection.memory ? undefined : (label) => copyDatabase(path, `${path}.${label}`),
    shards: { count: 1, own: () => sql`0` },
    close() {
      opened?.close();
      connection.close();
    },
    channel: {
      send: (message) => messages.emit('message', message),
      listen: (hear) => messages.on('message', hear),
      close: () => Promise.resolve(),
    },
  };
}
