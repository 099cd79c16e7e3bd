import { existsSync } from 'node:fs';
import { connect } from 'node:net';
import { Readable } from 'node:stream';
import { text as textOf } from 'node:stream/consumers';
import { DAY, HOUR } from '@countersign/core';
import { pino } from 'pino';
import { expect, onTestFinished, test, vi } from 'vitest';
import { testOnce } from '../../../../../test/support/databases';
import { withCompany } from '../../../../../test/support/installation';
import { fileForm } from '../../../../../test/support/sample-files';
import { startCompany, startInstallation } from '../../../../../test/support/server';
import { signIn } from '../../../../../test/support/signing-in';
import { APPROVE, startStory } from '../../../../../test/support/stories';
import { issueSetupLink } from '../../features/setup/first-run';
import { sweepUploads } from '../clean-up/expired-data';

test('metrics are for API keys, and count calls by pattern and requests by stage', async () => {
  const { url, admin, requester, submitted, offered, clock } = await startStory();
  const { key } = await admin.integrations.createKey({ name: 'Prometheus' });
  const { id } = await submitted();
  clock.advance(2 * HOUR);
  await Promise.all([submitted(), offered(), requester.requests.get(id), requester.fetch('GET', `/${id}`)]);

  expect((await fetch(`${url}/metrics`)).status).toBe(401);
  const reply = await fetch(`${url}/metrics`, { headers: { authorization: `Bearer ${key}` } });
  const text = await reply.text();

  expect(reply.headers.get('content-type')).toMatch(/^text\/plain.*version=0\.0\.4/);
  expect(text).not.toContain(id);
  expect(text.split('\n')).toEqual(
    expect.arrayContaining([
      'countersign_http_requests_total{method="POST",route="/requests",status="200"} 3',
      'countersign_http_requests_total{method="GET",route="other",status="404"} 1',
      'countersign_http_request_duration_seconds_count{method="GET",route="/requests/:id"} 1',
      'countersign_requests_submitted_total 3',
      'countersign_requests_waiting{stage="pre_approval"} 2',
      'countersign_requests_waiting{stage="offer"} 1',
      'countersign_requests_waiting{stage="finance"} 0',
      expect.stringMatching(/^countersign_longest_wait_seconds{stage="pre_approval"} 72\d\d$/),
      'countersign_mail_failing 0',
      expect.stringMatching(/^countersign_files_free_bytes [1-9]/),
      expect.stringMatching(/^process_resident_memory_bytes [1-9]/),
    ]),
  );
});

test('what has expired is swept every hour, but a draft that is sent again weeks later is still one request', async () => {
  onTestFinished(() => vi.useRealTimers());
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const installation = await startInstallation();
  await issueSetupLink(installation.services);
  const { services, clock, requester, head, draft } = await withCompany(installation);
  const request = await requester.requests.submit(draft(), 'draft');
  await head.requests.decide({ ...request, key: 'old' }, APPROVE);

  clock.advance(31 * DAY);
  const returning = await signIn(installation, requester.email);
  await returning.requests.comment({ ...request, key: 'new' }, { text: 'Any news?' });
  vi.advanceTimersByTime(HOUR);

  const rows = (table) => () => services.db.query.selectFrom(table).selectAll().execute();
  for (const [table, left] of Object.entries({ setupLinks: 0, signInAttempts: 1, sessions: 1, idempotencyKeys: 2 }))
    await expect.poll(rows(table)).toHaveLength(left);
  expect((await rows('idempotencyKeys')()).map(({ key }) => key).sort()).toEqual(['draft', 'new']);
  expect(await returning.requests.submit(draft(), 'draft')).toMatchObject({ id: request.id });
});

test('only content that never got a record is swept, after a day, and never on another database’s word', async () => {
  const { services, clock, requester } = await startCompany();
  const { db, fileStore } = services;
  const pathOf = async ({ id }) =>
    (await db.query.selectFrom('files').selectAll().where('id', '=', id).executeTakeFirst()).storagePath;
  const upload = () => requester.files.upload(fileForm()).then(pathOf);

  const newerThanBackup = await upload();
  await db.write(() => db.query.deleteFrom('files').execute());
  const ownFile = await upload();
  vi.spyOn(fileStore, 'confirmAfter').mockImplementationOnce((_, recording) => recording);
  const crashedAfterCommit = await upload();
  const { storagePath: abandoned } = await fileStore.save(Readable.from(['%PDF-']));
  const all = [newerThanBackup, ownFile, crashedAfterCommit, abandoned];
  async function leftAfterSweep(parts) {
    await sweepUploads({ ...services, ...parts });
    return all.filter((path) => existsSync(fileStore.locate(path)));
  }

  const other = await startCompany();
  const elsewhere = { db: other.services.db, now: () => clock.now() + 400 * DAY };
  expect(await leftAfterSweep(elsewhere)).toEqual(all);
  await other.requester.files.upload(fileForm());
  expect(await leftAfterSweep(elsewhere)).toEqual(all);

  expect(await leftAfterSweep()).toEqual(all);
  clock.advance(DAY + HOUR);
  expect(await leftAfterSweep()).toEqual([newerThanBackup, ownFile, crashedAfterCommit]);
  expect(await fileStore.unconfirmed()).toEqual([]);
});

test('an upload whose commit was never confirmed by the database keeps its content', async () => {
  const { services, requester } = await startCompany({ log: pino({ level: 'silent' }) });
  const write = services.db.write.bind(services.db);
  vi.spyOn(services.db, 'write').mockImplementation(async (work) => {
    const result = await write(work);
    if (result?.storagePath) throw new Error('Connection terminated unexpectedly');
    return result;
  });

  await expect(requester.files.upload(fileForm())).rejects.toMatchObject({ status: 503, code: 'database_unavailable' });

  const [{ id }] = (await requester.files.list()).items;
  expect(await (await requester.fetch('GET', `/files/${id}`)).text()).toMatch(/^%PDF/);
});

testOnce('a crowd that is kept waiting makes new calls get 503, until it has been served', async () => {
  const { url, services, requester, head, buyer, approver, finance } = await startCompany();
  const status = async () => (await requester.fetch('GET', '/me')).status;
  let release;
  const held = new Promise((resolve) => (release = resolve));
  onTestFinished(release);
  const write = services.db.write.bind(services.db);
  vi.spyOn(services.db, 'write').mockImplementation((work) => held.then(() => write(work)));

  const socket = connect(new URL(url).port, '127.0.0.1');
  let answers = '';
  socket.on('data', (text) => (answers += text));
  const callBy = ({ token }) =>
    `POST /notifications/read-all HTTP/1.1\r\nHost: here\r\nAuthorization: Bearer ${token}\r\n\r\n`;
  for (const person of [head, buyer, approver, finance]) socket.write(callBy(person).repeat(126));

  await expect.poll(status, { interval: 250 }).toBe(503);
  const refused = await requester.fetch('GET', '/home');
  expect([refused.headers.get('retry-after'), await refused.json()]).toMatchObject(['5', { code: 'overloaded' }]);
  expect((await fetch(`${url}/health`)).status).toBe(200);

  release();
  await expect.poll(() => answers.match(/HTTP\/1.1 204/g)).toHaveLength(504);
  await expect.poll(() => requester.home()).toMatchObject({ unread: 0 });
  socket.destroy();
});

testOnce('a process that falls behind refuses the surplus of a crowd, but nobody for slowness alone', async () => {
  const { app } = await startInstallation();
  const { now } = Object.getPrototypeOf(performance);
  let behind = 0;
  const slowed = vi.spyOn(performance, 'now').mockImplementation(() => now.call(performance) + behind);
  onTestFinished(() => slowed.mockRestore());
  app.server.on('request', () => (behind += 3000));

  async function refusedOf(count) {
    const socket = connect(app.server.address().port, '127.0.0.1');
    const call = 'GET / HTTP/1.1\r\nHost: here\r\n';
    socket.write(`${`${call}\r\n`.repeat(count - 1)}${call}Connection: close\r\n\r\n`);
    return (await textOf(socket)).split('HTTP/1.1 503').length - 1;
  }

  expect([await refusedOf(16), await refusedOf(520), await refusedOf(16)]).toEqual([0, 20, 0]);
});
