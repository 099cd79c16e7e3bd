import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { inject, onTestFinished } from 'vitest';
import { openTestInstallation, withCompany } from './installation';

/** An empty database in the tests' own cluster, or undefined when this run is on SQLite. */
export async function newDatabaseUrl() {
  const cluster = inject('postgresUrl');
  if (!cluster) return undefined;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(`${cluster}/postgres`);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return `${cluster}/${name}`;
}

/** Lasts as long as the test that starts it. */
export async function startInstallation(parts = {}) {
  const installation = await openTestInstallation({ databaseUrl: await newDatabaseUrl(), ...parts });
  onTestFinished(installation.close);
  return installation;
}

export async function startCompany(parts) {
  return withCompany(await startInstallation(parts));
}
