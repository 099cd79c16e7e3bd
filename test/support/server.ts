import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import pg from 'pg';
import { inject, onTestFinished } from 'vitest';
import { createCompany } from '../../apps/server/src/features/setup/create-company';
import { freePort } from '../../dev/free-port';
import { FOUNDING } from './company';
import { openTestInstallation, withCompany } from './installation';

async function runSql(url, statements) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statements);
  await client.end();
}

/** An empty database in the tests' own cluster, or undefined when this run is on SQLite. */
export async function newDatabaseUrl() {
  const cluster = inject('postgresUrl');
  if (!cluster) return undefined;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runSql(`${cluster}/postgres`, `create database ${name}`);
  return `${cluster}/${name}`;
}

const EMPTY_ALL_TABLES = `
  set session_replication_role = replica;
  do $$ declare name text; begin
    for name in select tablename from pg_tables where schemaname = 'public' and tablename <> 'migrations' loop
      execute format('delete from %I', name);
    end loop;
  end $$;
  select setval(oid, 1, false) from pg_class where relkind = 'S'`;

const spareDatabases = [];

/** Emptying a database takes a fraction of the time of making its tables, so one that a test is done with serves the next. */
async function borrowDatabase() {
  const url = spareDatabases.pop() ?? (await newDatabaseUrl());
  if (!url) return undefined;
  onTestFinished(async () => {
    await runSql(url, EMPTY_ALL_TABLES);
    spareDatabases.push(url);
  });
  return url;
}

/** Lasts as long as the test that starts it. A test that alters tables must bring its own `databaseUrl`. */
export async function startInstallation(parts = {}) {
  const installation = await openTestInstallation({
    databaseUrl: parts.db || parts.databaseUrl ? undefined : await borrowDatabase(),
    ...parts,
  });
  onTestFinished(installation.close);
  return installation;
}

export async function startCompany(parts) {
  return withCompany(await startInstallation(parts));
}

/** A company of one administrator, who has not signed in yet. */
export async function startFounded(parts) {
  const installation = await startInstallation(parts);
  await createCompany(installation.services, FOUNDING);
  return installation;
}

/** Takes connections and never says a word. */
export async function startSilentServer() {
  const sockets = [];
  const server = createServer((socket) => sockets.push(socket.on('error', () => undefined))).listen(
    await freePort(),
    '127.0.0.1',
  );
  await once(server, 'listening');
  onTestFinished(() => {
    server.close();
    for (const socket of sockets) socket.destroy();
  });
  return { port: server.address().port, sockets };
}
