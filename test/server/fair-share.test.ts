import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { DAY, MAX_DAILY_UPLOAD_BYTES, MAX_FILE_BYTES } from '@countersign/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { MOST_AT_WORK, PLACE_HELD_MS } from '../../apps/server/src/platform/http/call-queue';
import { MOST_OPEN_CALLS } from '../../apps/server/src/platform/http/fair-share';
import { testOnce } from '../support/databases';
import { fileForm, pdfOfSize } from '../support/sample-files';
import { logOf, serveCompany } from '../support/served';
import { startCompany } from '../support/server';
import { clientFor } from '../support/signing-in';
import { importing, textCells, workbook } from '../support/spreadsheets';
import { APPROVE, outcome } from '../support/stories';

const MB = 1024 * 1024;

const times = (count, make) => Array.from({ length: count }, make);

/** A call on a connection of its own. With `announcedBytes` it promises a form, which it never sends. */
function begin(url, { token }, method, path, announcedBytes) {
  const form = announcedBytes && {
    'content-type': 'multipart/form-data; boundary=b',
    'content-length': announcedBytes,
  };
  const call = request(url + path, { method, agent: false, headers: { authorization: `Bearer ${token}`, ...form } });
  const leave = () => void call.destroy();
  onTestFinished(leave);
  if (form) call.flushHeaders();
  else call.end();
  const status = once(call.on('error', leave), 'response').then(
    ([reply]) => reply.resume().statusCode,
    () => 'left',
  );
  return { status, leave };
}

function holdWrites({ db }) {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  onTestFinished(release);
  const write = db.write.bind(db);
  const { mock } = vi.spyOn(db, 'write').mockImplementation((work) => held.then(() => write(work)));
  return { release, begun: () => mock.calls.length };
}

testOnce('a person’s open calls are limited apart from their streams, and from everyone else’s calls', async () => {
  const { url, services, admin, head } = await startCompany();
  const key = clientFor(url, (await admin.integrations.createKey({ name: 'Ledger' })).key);
  await key.requests.list();
  await Promise.all(times(MOST_AT_WORK + 1, () => begin(url, admin, 'GET', '/events').status));
  const { release } = holdWrites(services);

  const calls = times(MOST_OPEN_CALLS + 1, () => begin(url, admin, 'POST', '/notifications/read-all').status);
  expect(await Promise.race(calls)).toBe(429);
  const refused = await admin.fetch('GET', '/requests');
  expect([refused.headers.get('retry-after'), await refused.json()]).toMatchObject([
    '5',
    { status: 429, code: 'too_many_calls', detail: 'You have too much under way at once. Try again in a moment' },
  ]);
  const others = [head, ...times(32, () => key)].map((other) => outcome(other.requests.list()));
  expect(new Set(await Promise.all(others))).toEqual(new Set(['ok']));

  release();
  expect((await Promise.all(calls)).filter((status) => status === 204)).toHaveLength(MOST_OPEN_CALLS);
  expect(await outcome(admin.requests.list())).toBe('ok');
});

testOnce('a call whose caller leaves before its turn is not run', async () => {
  const { url, app, services, requester } = await startCompany();
  const { release, begun } = holdWrites(services);
  // No place is given up for taking long, however slow the machine.
  const { setTimeout: startTimer } = globalThis;
  const timers = vi.spyOn(globalThis, 'setTimeout');
  timers.mockImplementation((act, ms, ...rest) => startTimer(act, ms === PLACE_HELD_MS ? 60_000 : ms, ...rest));
  onTestFinished(() => timers.mockRestore());
  const closed = [];
  app.server.on('request', (_, reply) => closed.push(once(reply, 'close')));

  const calls = times(3 * MOST_AT_WORK, () => begin(url, requester, 'POST', '/notifications/read-all'));
  await expect.poll(() => [closed.length, begun()]).toEqual([calls.length, MOST_AT_WORK]);
  for (const { leave } of calls) leave();
  await Promise.all(closed);
  release();

  expect(await outcome(requester.me())).toBe('ok');
  expect(begun()).toBe(MOST_AT_WORK);
});

testOnce('documents that hang hold up no colleague’s, and are dropped when their caller leaves', async () => {
  const { url, server, requester, buyer, approved } = await serveCompany();
  const path = `/requests/${(await approved()).id}/dossier.pdf`;
  const typesetters = () =>
    [...execFileSync('ps', ['-A', '-o', 'ppid=,pid='], { encoding: 'utf8' }).matchAll(/(\d+) +(\d+)/g)]
      .filter(([, parent]) => Number(parent) === server.child.pid)
      .map(([, , pid]) => Number(pid));
  expect(await begin(url, requester, 'GET', path).status).toBe(200);
  const [hanging] = typesetters();
  process.kill(hanging, 'SIGSTOP');
  onTestFinished(() => void (typesetters().includes(hanging) && process.kill(hanging, 'SIGKILL')));

  const calls = times(12, () => begin(url, requester, 'GET', path));
  // A dossier is read inside a write, so after a later write the first has reached the typesetter.
  for (let sent = 0; sent < 2; sent++) await begin(url, requester, 'POST', '/notifications/read-all').status;
  expect(await begin(url, buyer, 'GET', path).status).toBe(200);

  for (const { leave } of calls) leave();
  await expect.poll(typesetters, { interval: 250 }).not.toContain(hanging);
  expect(await begin(url, requester, 'GET', path).status).toBe(200);
  expect([server.output.stderr, logOf(server).filter(({ err }) => err)]).toEqual(['', []]);
});

testOnce('line imports have smaller limits than lists, and what is too much is refused before it is sent', async () => {
  const { url, admin, requester, head } = await startCompany();
  const padded = workbook(`<row>${textCells('Name')}</row>`, { filler: Buffer.alloc(10 * MB) });
  const tooLarge = (words) => ({ status: 413, message: expect.stringContaining(words) });

  await expect(importing(requester, 'lines', padded)).rejects.toMatchObject(tooLarge('at most 10 MB when unpacked'));
  expect(await outcome(importing(admin, 'suppliers', padded))).toBe('ok');
  await expect(importing(requester, 'lines', Buffer.alloc(5 * MB + 1))).rejects.toMatchObject(tooLarge('at most 5 MB'));
  expect(await begin(url, requester, 'POST', '/imports/lines', MAX_FILE_BYTES).status).toBe(413);

  for (const [path, count, bytes, sendSmall] of [
    ['/imports/lines', 11, 5 * MB, (person) => importing(person, 'lines', 'Item,Qty,Price\nVice,3,250')],
    ['/files', 33, MAX_FILE_BYTES, (person) => person.files.upload(fileForm())],
  ]) {
    const calls = times(count, () => begin(url, requester, 'POST', path, bytes));
    expect(await Promise.race(calls.map(({ status }) => status))).toBe(429);
    expect([await outcome(sendSmall(requester)), await outcome(sendSmall(head))]).toEqual(['429 too_many_calls', 'ok']);
    for (const { leave } of calls) leave();
    await expect.poll(() => outcome(sendSmall(requester))).toBe('ok');
  }
});

test('a day’s uploads are limited by what stays on the disk', async () => {
  const { url, clock, services, admin, requester, head, submitted } = await startCompany();
  const { db } = services;
  const purchase = await submitted();
  const upload = (person, fields, key) =>
    person.files.upload(fileForm({ content: pdfOfSize(1000), ...fields }), { key });
  const evidence = await upload(requester, { requestId: purchase.id }, 'first');
  const sizeBytes = MAX_DAILY_UPLOAD_BYTES - 2000;
  await db.write(() => db.query.updateTable('files').set({ sizeBytes }).execute());
  const full = '429 daily_upload_limit';

  expect((await Promise.all(times(4, () => outcome(upload(requester))))).sort()).toEqual([full, full, 'ok', 'ok']);
  expect(await begin(url, requester, 'POST', '/files', MB).status).toBe(429);
  expect(await upload(requester, { requestId: purchase.id }, 'first')).toMatchObject({ id: evidence.id });
  expect(await outcome(upload(head))).toBe('ok');

  await head.requests.decide(purchase, APPROVE);
  await requester.files.remove(evidence.id);
  await expect(upload(requester)).rejects.toThrow('You can upload at most 500 MB in 24 hours. Try again tomorrow');
  await admin.files.remove(evidence.id);
  expect(await outcome(upload(requester))).toBe('ok');

  await db.write(() => db.query.updateTable('files').set({ sizeBytes }).execute());
  expect(await outcome(upload(requester))).toBe(full);
  clock.advance(DAY);
  expect(await outcome(upload(requester))).toBe('ok');
});
