import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { readdir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { pino } from 'pino';
import { expect, onTestFinished, test, vi } from 'vitest';
import { connect } from '../../apps/server/src/platform/database/connect';
import { fileForm, pdfOfSize, SAMPLES } from '../support/sample-files';
import { logOf, serveCompany } from '../support/served';
import { newDatabaseUrl, startInstallation, startSilentServer } from '../support/server';
import { askForCode } from '../support/signing-in';
import { testOnce } from '../support/databases';
import { importing } from '../support/spreadsheets';
import { ids } from '../support/stories';

const DISK_FULL = { status: 507, code: 'disk_full', message: expect.stringContaining('disk is full') };
const NO_FILES = { status: 503, code: 'files_unavailable' };

const NO_ROOM_FOR_ENTRIES = `
  create function no_room() returns trigger language plpgsql as
    $$ begin raise disk_full using message = 'could not extend file: No space left on device'; end $$;
  ${['timeline', 'audit', '"signInAttempts"']
    .map((table) => `create trigger no_room before insert on ${table} execute function no_room();`)
    .join('')}`;

/**
 * Anyone may limit the size of their own process's files, and writes past it fail as on a full disk. PostgreSQL is
 * shared with other tests, so it is only made to raise its own error, midway through a write.
 */
async function setDiskFull({ child }, databaseUrl, full) {
  execFileSync('prlimit', ['--pid', String(child.pid), `--fsize=${full ? 4096 : 'unlimited'}:`]);
  if (!databaseUrl) return;
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(full ? NO_ROOM_FOR_ENTRIES : 'drop function no_room cascade');
  await client.end();
}

test.runIf(process.platform === 'linux')(
  'a full disk and a files folder that has gone give clear errors, harm nothing and need no restart',
  async () => {
    const DATABASE_URL = await newDatabaseUrl();
    const company = await serveCompany({ DATABASE_URL });
    const { server, admin, requester, finance, pay } = company;
    const { id } = await company.invoiced();
    const upload = (content) => requester.files.upload(fileForm({ requestId: id, content }));
    const file = await upload();
    const request = await finance.requests.get(id);
    const folder = join(company.folder, 'data/files');

    await setDiskFull(server, DATABASE_URL, true);
    await expect(pay({ ...request, key: 'once' }, '400')).rejects.toMatchObject(DISK_FULL);
    await expect(company.submitted()).rejects.toMatchObject(DISK_FULL);
    await expect(importing(admin, 'suppliers', 'Name\nCedar')).rejects.toMatchObject(DISK_FULL);
    for (const content of [SAMPLES.pdf, pdfOfSize(8e6)]) await expect(upload(content)).rejects.toMatchObject(DISK_FULL);
    expect(await askForCode(company, admin.email, { headers: { accept: 'text/html' } })).toMatchObject({
      status: 507,
      page: expect.stringMatching(/^<!doctype html>.*disk is full/s),
    });
    expect(await finance.requests.get(id)).toEqual(request);
    await setDiskFull(server, DATABASE_URL, false);

    await rename(folder, `${folder}-away`);
    await expect(upload(pdfOfSize(8e6))).rejects.toMatchObject(NO_FILES);
    await expect(requester.files.remove(file.id)).rejects.toMatchObject(NO_FILES);
    const download = await requester.fetch('GET', `/files/${file.id}`);
    expect(await download.json()).toMatchObject({ ...NO_FILES, detail: expect.stringContaining('stored files') });
    await expect
      .poll(() => logOf(server).filter(({ reqId }) => reqId === download.headers.get('x-request-id')))
      .toMatchObject([{ err: { code: 'ENOENT' } }, { route: '/files/:id', userId: requester.id, ...NO_FILES }]);
    expect((await company.submitted()).number).toMatch(/-0002$/);
    expect(existsSync(folder)).toBe(false);
    await rename(`${folder}-away`, folder);

    const second = await upload();
    const after = await pay({ ...request, key: 'once' }, '400');
    expect([after.finance.paid, ids(after.files)]).toEqual(['400.00', ids([file, second])]);
    expect(await (await requester.fetch('GET', `/files/${file.id}`)).text()).toBe(SAMPLES.pdf.toString());
    const stored = await readdir(folder, { recursive: true, withFileTypes: true });
    expect(stored.filter((entry) => entry.isFile())).toHaveLength(2);
    expect(await company.run(['verify'])).toMatchObject({ exitCode: 0 });
  },
);

testOnce('the health check gives up on a database that does not answer', async () => {
  const log = pino({ level: 'silent' });
  const { url, services } = await startInstallation({ log });
  const { port } = await startSilentServer();
  const silent = await connect({ databaseUrl: `postgres://127.0.0.1:${port}/purchasing` }, log);
  const health = async () => (await fetch(`${url}/health`)).json();

  const hanging = vi.spyOn(services.db, 'query', 'get').mockReturnValue(silent.query);
  onTestFinished(() => hanging.mockRestore());
  expect(await health()).toMatchObject({ status: 503, code: 'database_unavailable' });

  hanging.mockRestore();
  await expect.poll(health).toEqual({ status: 'ok', setUp: false });
});
