import { sql, type ColumnDefinitionBuilder, type CreateTableBuilder, type Kysely } from 'kysely';
import type { Dialect } from '../dialect';

type Type = 'text' | 'number' | 'bit' | 'serial';

/** A type, with `?` if it may be null, then the column that it refers to, if any. */
type Column = `${Type}${'' | '?'}${'' | ` -> ${string}.${string}`}`;

export interface Table {
  columns: Record<string, Column>;
  key: string[];
  unique?: string[];
  checks?: string[];
  /** Each a list of columns, optionally followed by ` where ` and a condition. */
  indexes?: string[];
}

export type SchemaStep = (tools: ReturnType<typeof schemaTools>) => Promise<void>;

/** By name, in the order in which they run. */
export type SchemaSteps = Record<string, SchemaStep>;

export function schemaTools<Schema>(db: Kysely<Schema>, dialect: Dialect) {
  const types = { ...dialect.types, number: sql`bigint`, bit: sql`smallint` };

  async function run(statements: string[]) {
    for (const statement of statements) await sql.raw(statement).execute(db);
  }

  function addColumn(table: CreateTableBuilder<string, string>, [name, column]: [string, Column]) {
    const [type = '', target] = column.split(' -> ');
    const constrain = (definition: ColumnDefinitionBuilder) => {
      const filled = type.endsWith('?') ? definition : definition.notNull();
      return target ? filled.references(target) : filled;
    };
    return table.addColumn(name, types[type.replace('?', '') as Type], constrain);
  }

  async function createIndex(table: string, index: string) {
    const [list = '', condition] = index.split(' where ');
    const columns = list.split(', ');
    const name = [table, ...columns.slice(0, 3), ...(condition ? ['some'] : [])].join('_');
    const builder = db.schema.createIndex(name).on(table).columns(columns);
    await (condition ? builder.where(sql.raw<boolean>(condition)) : builder).execute();
  }

  async function createTable(name: string, { columns, key, unique = [], checks = [], indexes = [] }: Table) {
    let table = Object.entries(columns).reduce<CreateTableBuilder<string, string>>(
      addColumn,
      db.schema.createTable(name),
    );
    table = table.addPrimaryKeyConstraint(`${name}_key`, key);
    for (const column of unique) table = table.addUniqueConstraint(`${name}_${column}_unique`, [column]);
    for (const [index, check] of checks.entries())
      table = table.addCheckConstraint(`${name}_check_${index}`, sql.raw(check));
    await (key.length > 1 ? dialect.clustered(table) : table).execute();
    for (const index of indexes) await createIndex(name, index);
  }

  return {
    createTable,
    makeAppendOnly: (table: string) => run(dialect.appendOnly(table)),
    createTokenIndex: (table: string) => run(dialect.tokenIndex.create(table)),
  };
}
