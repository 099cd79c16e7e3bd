import { sql, type Kysely } from 'kysely';
import { t } from '../../english';
import { reasonOf } from '../../failure-reason';
import { OperatorError } from '../../operator-error';
import type { Dialect } from '../dialects/dialect';
import type { Tables } from '../tables';
import { outlineOf } from './outline';
import { schemaTools, type Migrations } from './tools';

// Kysely's migrator insists on a transaction of its own, and a restore must make tables and fill them in a single one.

interface Connection {
  query: Kysely<Tables>;
  dialect: Dialect;
}

const HISTORY = 'migrations';

/** The migrations of these names. One that this release does not know can only come from a later one. */
export function migrationsNamed(names: readonly string[], known: Migrations, source: 'data' | 'backup'): Migrations {
  if (names.some((name) => !Object.hasOwn(known, name))) throw new OperatorError(t(`migration.tooNew.${source}`));
  return Object.fromEntries(Object.entries(known).filter(([name]) => names.includes(name)));
}

export const pendingMigrations = (done: Migrations, wanted: Migrations) =>
  Object.entries(wanted).filter(([name]) => !(name in done));

async function hasTable({ query, dialect }: Connection, name: string): Promise<boolean> {
  return (await dialect.findTable(name).execute(query)).rows.length > 0;
}

export async function appliedMigrations(db: Connection, known: Migrations): Promise<Migrations> {
  if (!(await hasTable(db, HISTORY))) return {};
  const { rows } = await sql<{ name: string }>`select name from ${sql.table(HISTORY)}`.execute(db.query);
  const names = rows.map(({ name }) => name);
  return migrationsNamed(names, known, 'data');
}

/** Lets `deferrable` references wait until `checkReferences`. In `changeSchema` on SQLite, all references do. */
export async function deferReferences({ query, dialect }: Connection): Promise<void> {
  if (!dialect.referenceChecks) await sql`set constraints all deferred`.execute(query);
}

export async function checkReferences({ query, dialect }: Connection): Promise<void> {
  if (!dialect.referenceChecks) await sql`set constraints all immediate`.execute(query);
  const [broken] = (await dialect.referenceChecks?.firstBroken.execute(query))?.rows ?? [];
  if (broken) throw new Error(`a foreign key of ${broken.table} refers to a row that ${broken.parent} does not have`);
}

const failureOf = (name: string, last?: string) => (cause: unknown) => {
  const reason = reasonOf(cause);
  const message = last ? t('migration.oneFailed', { name, last, reason }) : t('migration.failed', { name, reason });
  throw new OperatorError(message, { cause });
};

/** Call it in `changeSchema`. With `tablesOnly` the tables stay empty, for rows that these migrations have already converted. */
export async function runMigrations(db: Connection, wanted: Migrations, { tablesOnly = false } = {}): Promise<void> {
  const tools = schemaTools(db.query, db.dialect);
  if (tablesOnly) tools.convert = () => Promise.resolve();
  const done = await appliedMigrations(db, wanted);
  if (Object.keys(done).length === 0) await tools.createTable(HISTORY, { columns: { name: 'text' }, key: ['name'] });
  const pending = pendingMigrations(done, wanted);
  for (const [name, migration] of pending) {
    await migration(tools).catch(failureOf(name));
    await sql`insert into ${sql.table(HISTORY)} (name) values (${name})`.execute(db.query);
  }
  // On SQLite this reads every table, so it is done once for all the migrations.
  const [first, ...later] = pending.map(([name]) => name);
  if (first) await checkReferences(db).catch(failureOf(first, later.at(-1)));
}

/** Drops all that any migration has made. Call it in `changeSchema`. */
export async function dropSchema(db: Connection, known: Migrations): Promise<void> {
  const { tables, searchTables } = await outlineOf(await appliedMigrations(db, known));
  for (const name of [HISTORY, ...tables.keys(), ...searchTables].reverse())
    if (await hasTable(db, name)) await db.dialect.rebuilding.drop(name).execute(db.query);
}
