import { join } from 'node:path';
import { sql } from 'kysely';
import { pino } from 'pino';
import { onTestFinished } from 'vitest';
import { openInstallation } from '../../apps/server/src/wiring/installation';
import { readSettings } from '../../apps/server/src/platform/installation/settings';
import { openDatabase, withStoredData } from '../../apps/server/src/platform/installation/stored-data';
import { verifyEverything } from '../../apps/server/src/operations/verify';
import { openCommandFolder } from './command';
import { startCompany } from './server';

/** A folder for the command, with the settings that it will read. Nothing is installed there yet. */
export async function newPlace(DATABASE_URL, more = {}) {
  const command = await openCommandFolder({ DATABASE_URL, ...more });
  onTestFinished(command.close);
  const settings = readSettings({ DATABASE_URL, DATA_DIR: join(command.folder, 'data'), ...more });
  async function connect() {
    const db = await openDatabase(settings);
    onTestFinished(() => db.close());
    return db;
  }
  return { ...command, settings, connect };
}

/** A staffed company that this process serves from where the command finds it too. */
export async function startCompanyIn({ settings }) {
  const { db, fileStore, secretKey } = await openInstallation(settings, pino({ level: 'error' }));
  return startCompany({ db, fileStore, secretKey });
}

/** Every row of every table that the database itself lists, bar the search index, whose form differs. */
export async function everyRow(db) {
  const tables = {};
  for (const { name } of await db.query.introspection.getTables()) {
    if (name.startsWith('requestSearch')) continue;
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db.query);
    tables[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return tables;
}

/** The one sentence with which a command refused. */
export async function refusalOf(running) {
  const { exitCode, stdout, stderr } = await running;
  return exitCode === 1 && /^.+\n$/.test(stdout + stderr) ? stderr : { exitCode, stdout, stderr };
}

/** What `verify` finds, as pairs of a place and a fault. */
export async function faultsIn({ settings }) {
  const faults = [];
  const report = (...fault) => faults.push(fault);
  await withStoredData(settings, (data) => verifyEverything({ ...data, progress: () => undefined, report }));
  return faults;
}
