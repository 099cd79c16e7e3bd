import Sqlite from 'better-sqlite3';

/** A SQLite file as statements, a row to a line. The search index is kept as it lies, not made again. */
export function dumpSqlite(path: string): string {
  const db = new Sqlite(path);
  const texts = (query: string, ...values: string[]) =>
    db
      .prepare<string[], string>(query)
      .pluck()
      .all(...values);

  const rowsOf = (table: string) => {
    const values = texts(`select format('quote("%w")', name) from pragma_table_info(?)`, table).join(` || ',' || `);
    return texts(`select 'replace into "${table}" values (' || ${values} || ')' from "${table}"`);
  };
  const statements = [
    ...texts(`select sql from sqlite_schema
      where name not like 'sqlite%' and name not in (select name from pragma_table_list where type = 'shadow')`),
    ...texts(`select name from sqlite_schema where sql like 'create table%' and name not like 'sqlite%'`).flatMap(
      rowsOf,
    ),
  ];
  db.close();
  return statements.map((statement) => `${statement};\n`).join('');
}

export function loadSqlite(path: string, dump: string): void {
  // The search index's own tables can be written only in unsafe mode.
  new Sqlite(path).unsafeMode().exec(`pragma foreign_keys = off; begin; ${dump} commit`).close();
}
