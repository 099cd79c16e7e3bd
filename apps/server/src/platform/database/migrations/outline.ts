import { parentsOf, type Migrations, type Table } from './tools';

export interface Outline {
  /** Each comes after those that it refers to. */
  tables: Map<string, Table>;
  searchTables: string[];
}

/** A later migration can make an old table refer to a newer one, so the order of their making is not enough. */
function referredToFirst(tables: Map<string, Table>): Map<string, Table> {
  const sorted = new Map<string, Table>();
  function place(name: string, referrers: string[]) {
    const table = tables.get(name);
    if (!table || sorted.has(name)) return;
    if (referrers.includes(name)) throw new Error(`References from ${name} lead back to it, so no restore can fill it`);
    for (const parent of parentsOf(table)) place(parent, [...referrers, name]);
    sorted.set(name, table);
  }
  for (const name of tables.keys()) place(name, []);
  return sorted;
}

const without = (columns: Table['columns'], name: string) =>
  Object.fromEntries(Object.entries(columns).filter(([each]) => each !== name));

/** What these migrations make. It runs them with tools that only take notes. */
export async function outlineOf(migrations: Migrations): Promise<Outline> {
  const tables = new Map<string, Table>();
  const searchTables: string[] = [];
  const skip = () => Promise.resolve();
  function noteTable(name: string, table: Table) {
    tables.set(name, table);
    return Promise.resolve();
  }
  function noteSearchTable(name: string) {
    searchTables.push(name);
    return Promise.resolve();
  }
  function noteColumns(name: string, change: (columns: Table['columns']) => Table['columns']) {
    const before = tables.get(name);
    if (!before) throw new Error(`There is no table ${name}`);
    return noteTable(name, { ...before, columns: change(before.columns) });
  }

  for (const migration of Object.values(migrations)) {
    await migration({
      createTable: noteTable,
      rebuildTable: noteTable,
      addColumn: (table, name, column) => noteColumns(table, (columns) => ({ ...columns, [name]: column })),
      dropColumn: (table, name) => noteColumns(table, (columns) => without(columns, name)),
      addReference: (table, name, column) =>
        noteColumns(table, (columns) => ({ ...without(columns, name), [name]: column })),
      addIndex: skip,
      dropIndex: skip,
      searchTools: { createTexts: noteSearchTable, createIndex: noteSearchTable, addToIndex: skip, drop: skip },
      createTokenIndex: skip,
      convert: skip,
      makeAppendOnly: skip,
    });
  }
  return { tables: referredToFirst(tables), searchTables };
}
