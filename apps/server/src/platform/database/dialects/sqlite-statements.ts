import { compileFunction } from 'node:vm';
import type Sqlite from 'better-sqlite3';
import type { SqliteStatement } from 'kysely';
import { changesTable } from './dialect';

const CACHED_STATEMENTS = 500;

/** SQLite plans a query anew on every run if its limit is a bare parameter. */
const withOpaqueLimits = (text: string) => text.replaceAll('limit ?', 'limit cast(? as integer)');

type Statement = SqliteStatement & Pick<Sqlite.Statement, 'readonly'>;
type RowMaker = (values: unknown[]) => object;

/** An object that gains many keys one by one ends up as a hash table, which is slow to read and to copy. */
function rowMaker(columns: Sqlite.ColumnDefinition[]): RowMaker {
  const fields = columns.map(({ name }, index) => `${JSON.stringify(name)}: values[${index}]`);
  return compileFunction(`return { ${fields.join()} }`, ['values']) as RowMaker;
}

/** The driver takes several times as long to name a row's values as JavaScript does. */
function namingItsRows(statement: Sqlite.Statement<unknown[], unknown[]>): Statement {
  const makersByWidth: RowMaker[] = [];
  const toRow = (values: unknown[]) => (makersByWidth[values.length] ??= rowMaker(statement.columns()))(values);
  const all = (parameters: readonly unknown[]) => statement.all(parameters).map(toRow);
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
    const native = connection.prepare<unknown[], unknown[]>(withOpaqueLimits(text));
    const statement = native.reader ? namingItsRows(native) : native;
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
