import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from '../../dev/free-port';
import { eventually } from './mailbox';
import { findPostgres } from './programs';

const NOBODY = 65_534;

/** A throwaway cluster on loopback. It skips syncing, since it never has to survive a power cut. */
export async function startCluster() {
  const programs = findPostgres();
  const folder = mkdtempSync(join(tmpdir(), 'countersign-postgres-'));
  // PostgreSQL refuses to run as root.
  const account = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : {};
  if (account.uid) chownSync(folder, NOBODY, NOBODY);
  const options = { ...account, cwd: folder };

  execFileSync(
    join(programs, 'initdb'),
    ['-D', folder, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync'],
    options,
  );
  const port = await freePort();
  const settings = ['fsync=off', 'full_page_writes=off', 'autovacuum=off', 'max_connections=300'].flatMap((setting) => [
    '-c',
    setting,
  ]);
  const args = ['-D', folder, '-h', '127.0.0.1', '-p', String(port), '-k', '', ...settings];
  let server, ended;

  async function start() {
    server = spawn(join(programs, 'postgres'), args, options);
    ended = once(server, 'exit');
    let log = '';
    server.stderr.on('data', (text) => (log += text));
    await eventually('PostgreSQL to start', () => {
      if (server.exitCode !== null) throw new Error(log);
      return log.includes('ready to accept connections');
    });
  }

  /** SIGINT shuts it down in good order. SIGQUIT is a crash, from which the next start must recover. */
  async function stop(signal) {
    server.kill(signal);
    await ended;
  }

  async function close() {
    await stop('SIGQUIT');
    // This takes seconds, during which vitest must still hear its workers end.
    await rm(folder, { recursive: true });
  }

  await start();
  return { url: `postgres://postgres@127.0.0.1:${port}`, start, stop, close };
}

export default async function shareCluster({ provide }) {
  const { url, close } = await startCluster();
  provide('postgresUrl', url);
  return close;
}
