import { sql, type ColumnDefinitionBuilder, type CreateTableBuilder, type Kysely } from 'kysely';
import type { Dialect } from '../dialects/dialect';
import { searchTools } from './search-tools';

type Type = 'text' | 'number' | 'bit' | 'serial';

/** A type, with `?` if it may be null, then the column that it refers to, if any, and whether that is ` deferrable`. */
type Column = `${Type}${'' | '?'}${'' | ` -> ${string}.${string}`}`;

/** A foreign key of several columns. */
export interface Reference {
  columns: string[];
  table: string;
  key: string[];
  /** It leads back to its own table, so a restore can check it only once all the rows are in. */
  deferrable?: boolean;
}

export interface Table {
  columns: Record<string, Column>;
  key: string[];
  unique?: string[];
  references?: Reference[];
  checks?: string[];
  /** Each a list of columns, optionally followed by ` where ` and a condition. */
  indexes?: string[];
}

export type Migration = (tools: ReturnType<typeof schemaTools>) => Promise<void>;

/** The name that the migrations of 0.1.0 use. They are never edited. */
export type SchemaStep = Migration;

/** Made the search index of 0.1.0. A later migration drops that, so a new database can do without it. */
const createTokenIndex: (table: string) => Promise<void> = () => Promise.resolve();

/** By name, in the order in which they run. */
export type Migrations = Record<string, Migration>;

export const serialsOf = ({ columns }: Table) =>
  Object.keys(columns).filter((name) => columns[name]?.startsWith('serial'));

/** A type that both databases can cast a value to. */
export const castTypeOf = (column: Column | undefined) => (column?.startsWith('text') ? 'text' : 'bigint');

function partsOf(column: Column) {
  const [type = '', , target, deferrable] = column.split(' ');
  return { type: type.replace('?', '') as Type, nullable: type.endsWith('?'), target, deferrable: Boolean(deferrable) };
}

/** The tables that must be filled before this one. */
export function parentsOf({ columns, references = [] }: Table): string[] {
  const ofColumns = Object.values(columns)
    .map(partsOf)
    .map(({ target, deferrable }) => ({ table: target?.split('.')[0], deferrable }));
  return [...ofColumns, ...references].flatMap(({ table, deferrable }) => (table && !deferrable ? table : []));
}

export function schemaTools<Tables>(db: Kysely<Tables>, dialect: Dialect) {
  const types = { ...dialect.types, number: sql`bigint`, bit: sql`smallint` };

  async function run(statements: string[]) {
    for (const statement of statements) await sql.raw(statement).execute(db);
  }

  function definitionOf(column: Column, fill?: string | number) {
    const { type, nullable, target, deferrable } = partsOf(column);
    const constrain = (plain: ColumnDefinitionBuilder) => {
      const required = nullable ? plain : plain.notNull();
      const filled = fill === undefined ? required : required.defaultTo(fill);
      const referring = target ? filled.references(target) : filled;
      return deferrable ? referring.modifyEnd(sql`deferrable`) : referring;
    };
    return [types[type], constrain] as const;
  }

  async function addIndex(table: string, index: string) {
    const [list = '', condition] = index.split(' where ');
    const columns = list.split(', ');
    const name = [table, ...columns.slice(0, 3), ...(condition ? ['some'] : [])].join('_');
    const builder = db.schema.createIndex(name).on(table).columns(columns);
    await (condition ? builder.where(sql.raw<boolean>(condition)) : builder).execute();
  }

  async function createIndexes(table: string, { indexes = [] }: Table) {
    for (const index of indexes) await addIndex(table, index);
  }

  async function createWithoutIndexes(
    name: string,
    { columns, key, unique = [], references = [], checks = [] }: Table,
  ) {
    let table: CreateTableBuilder<string, string> = db.schema.createTable(name);
    for (const [column, type] of Object.entries(columns)) table = table.addColumn(column, ...definitionOf(type));
    table = table.addPrimaryKeyConstraint(`${name}_key`, key);
    for (const column of unique) table = table.addUniqueConstraint(`${name}_${column}_unique`, [column]);
    for (const { columns: own, table: parent, key: parentKey, deferrable } of references)
      table = table.addForeignKeyConstraint([name, ...own, 'fkey'].join('_'), own, parent, parentKey, (constraint) =>
        deferrable ? constraint.deferrable() : constraint,
      );
    for (const [index, check] of checks.entries())
      table = table.addCheckConstraint(`${name}_check_${index}`, sql.raw(check));
    await (key.length > 1 ? dialect.clustered(table) : table).execute();
  }

  async function createTable(name: string, table: Table) {
    await createWithoutIndexes(name, table);
    await createIndexes(name, table);
  }

  /** Stored rows take `fill`. In a column that may not be null it stays as the default, since SQLite cannot drop one. */
  async function addColumn(table: string, name: string, column: Column, fill?: string | number) {
    const { nullable } = partsOf(column);
    if (!nullable && fill === undefined) throw new Error(`${table}.${name} needs a value for the stored rows`);
    const definition = definitionOf(column, nullable ? undefined : fill);
    await db.schema
      .alterTable(table)
      .addColumn(name, ...definition)
      .execute();
    if (nullable && fill !== undefined)
      await sql`update ${sql.table(table)} set ${sql.ref(name)} = ${fill}`.execute(db);
  }

  const dropColumn = (table: string, name: string) => db.schema.alterTable(table).dropColumn(name).execute();

  /** Makes a nullable column refer to another table. SQLite can do that only for a new column, so it moves to the end. */
  async function addReference(table: string, name: string, column: Column) {
    const former = `${name}_former`;
    await db.schema.alterTable(table).renameColumn(name, former).execute();
    await addColumn(table, name, column);
    await run([`update "${table}" set "${name}" = "${former}" where "${former}" is not null`]);
    await dropColumn(table, former);
  }

  /**
   * Gives a table its whole new shape. A column takes its SQL expression over the old row from `values`, or else the
   * old column of its name, or else null. Other tables still refer to it, and it stays append-only if it was.
   */
  async function rebuildTable(name: string, table: Table, values: Record<string, string> = {}) {
    const [original, copy] = [sql.table(name), sql.table(`${name}_rebuilding`)];
    const { rows: oldColumns } = await dialect.rebuilding.columns(name).execute(db);
    const { rows: attached } = await dialect.rebuilding.attached(name).execute(db);
    const selection = Object.entries(table.columns).map(([column, type]) => {
      if (!(column in values) && oldColumns.some((old) => old.name === column)) return sql.ref(column);
      return sql`${sql.raw(`cast((${values[column] ?? 'null'}) as ${castTypeOf(type)})`)} as ${sql.ref(column)}`;
    });

    // The rows wait in a copy, because the references of other tables would follow a renamed table.
    await sql`create table ${copy} as select ${sql.join(selection)} from ${original}`.execute(db);
    await dialect.rebuilding.drop(name).execute(db);
    await createWithoutIndexes(name, table);
    await sql`insert into ${original} select * from ${copy}`.execute(db);
    await sql`drop table ${copy}`.execute(db);
    await createIndexes(name, table);
    for (const statement of dialect.afterFilling(name, serialsOf(table))) await statement.execute(db);
    await run(attached.map(({ statement }) => statement));
  }

  /**
   * Changes rows, and nothing else: a restore skips it. `Schema` declares the columns that the work uses, as they are at
   * this migration. Use `batchesOf` to go through a large table.
   */
  async function convert<Schema>(work: (db: Kysely<Schema>) => Promise<unknown>) {
    await work(db as unknown as Kysely<Schema>);
  }

  return {
    createTable,
    addColumn,
    dropColumn,
    addReference,
    addIndex,
    dropIndex: (name: string) => db.schema.dropIndex(name).execute(),
    rebuildTable,
    convert,
    makeAppendOnly: (table: string) => run(dialect.appendOnly(table)),
    searchTools: searchTools(db, dialect),
    createTokenIndex,
  };
}
