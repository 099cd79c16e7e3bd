import type Sqlite from 'better-sqlite3';
import type { SqliteDatabase, SqliteStatement } from 'kysely';

const CACHED_STATEMENTS = 500;

/** SQLite plans a query anew on every run if its limit is a bare parameter. */
const withOpaqueLimits = (text: string) => text.replaceAll('limit ?', 'limit cast(? as integer)');

/** The driver takes several times as long to name a row's values as JavaScript does. */
function namingItsRows(statement: Sqlite.Statement<unknown[], unknown[]>): SqliteStatement {
  let columns: string[] = [];
  function toRow(values: unknown[]) {
    if (columns.length !== values.length) columns = statement.columns().map(({ name }) => name);
    const row: Record<string, unknown> = {};
    columns.forEach((column, index) => (row[column] = values[index]));
    return row;
  }
  const all = (parameters: readonly unknown[]) => statement.all(parameters).map(toRow);
  statement.raw();
  return {
    reader: true,
    all,
    iterate: (parameters) => all(parameters).values(),
    run: (parameters) => statement.run(parameters),
  };
}

export function withStatementCache(connection: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, SqliteStatement>();
  function prepare(text: string) {
    if (statements.size > CACHED_STATEMENTS) statements.clear();
    const native = connection.prepare<unknown[], unknown[]>(withOpaqueLimits(text));
    const statement = native.reader ? namingItsRows(native) : native;
    statements.set(text, statement);
    return statement;
  }
  return {
    prepare: (text) => statements.get(text) ?? prepare(text),
    close: () => connection.close(),
    get inTransaction() {
      return connection.inTransaction;
    },
  };
}
