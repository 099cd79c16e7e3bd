import type Sqlite from 'better-sqlite3';
import type { SqliteStatement } from 'kysely';
import { changesTable } from './dialect';

const CACHED_STATEMENTS = 500;

/** SQLite plans a query anew on every run if its limit is a bare parameter. */
const withCastLimits = (text: string) => text.replaceAll('limit ?', 'limit cast(? as integer)');

type Statement = SqliteStatement & Pick<Sqlite.Statement, 'readonly'>;

/** Starts from a blank row. An object that gains 20 columns one by one becomes a hash table, ten times as slow to copy. */
function toRow(blank: object, names: string[], values: unknown[]): object {
  const row: Record<string, unknown> = { ...blank };
  names.forEach((name, index) => (row[name] = values[index]));
  return row;
}

/** Measured: when the driver makes the row objects itself, a list or a detail takes about 20% more processor time. */
function withNamedRows(statement: Sqlite.Statement<unknown[], unknown[]>): Statement {
  let names: string[] = [];
  let blank = {};
  function all(parameters: readonly unknown[]) {
    const rows = statement.all(parameters);
    // Another connection may have added a column.
    if (rows[0] && rows[0].length !== names.length) {
      names = statement.columns().map(({ name }) => name);
      blank = Object.fromEntries(names.map((name) => [name, null]));
    }
    return rows.map((values) => toRow(blank, names, values));
  }
  statement.raw();
  return {
    reader: true,
    readonly: statement.readonly,
    all,
    iterate: (parameters) => all(parameters).values(),
    run: (parameters) => statement.run(parameters),
  };
}

export function withStatementCache(connection: Sqlite.Database) {
  const statements = new Map<string, Statement>();
  function prepare(text: string) {
    if (statements.size > CACHED_STATEMENTS) statements.clear();
    const native = connection.prepare<unknown[], unknown[]>(withCastLimits(text));
    const statement = native.reader ? withNamedRows(native) : native;
    if (changesTable(text)) statements.clear();
    else statements.set(text, statement);
    return statement;
  }
  return {
    prepare: (text: string) => statements.get(text) ?? prepare(text),
    close: () => void connection.close(),
    get inTransaction() {
      return connection.inTransaction;
    },
  };
}
