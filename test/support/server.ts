import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import pg from 'pg';
import { inject, onTestFinished } from 'vitest';
import { foundCompany } from '../../apps/server/src/company/founding';
import { FOUNDING } from './company';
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

/** A company of one administrator, who has not signed in yet. */
export async function startFounded(parts) {
  const installation = await startInstallation(parts);
  await foundCompany(installation.services, FOUNDING);
  return installation;
}

/** Takes connections and never says a word. */
export async function startSilentServer() {
  const sockets = [];
  const server = createServer((socket) => sockets.push(socket.on('error', () => undefined))).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.close();
    for (const socket of sockets) socket.destroy();
  });
  return { port: server.address().port, sockets };
}
