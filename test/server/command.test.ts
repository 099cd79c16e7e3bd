import { once } from 'node:events';
import { mkdir, readFile, stat, writeFile } from 'node:fs/promises';
import { request as httpRequest } from 'node:http';
import { connect } from 'node:net';
import { join } from 'node:path';
import { sql } from 'kysely';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { openInstallation } from '../../apps/server/src/wiring/installation';
import { readSettings } from '../../apps/server/src/platform/installation/settings';
import { freePort } from '../../dev/free-port';
import { openCommandFolder, SETUP_ARGUMENTS } from '../support/command';
import { FOUNDING, staffCompany } from '../support/company';
import { linkMailedTo, post } from '../support/quoting';
import { fileForm, SAMPLES } from '../support/sample-files';
import { logOf } from '../support/served';
import { newDatabaseUrl, startSilentServer } from '../support/server';
import { askForCode, clientFor, receiveCode, receiveHandOff, signIn } from '../support/signing-in';
import { testOnce } from '../support/databases';
import { openReceiver } from '../support/webhook-receiver';

async function newFolder() {
  const command = await openCommandFolder({ DATABASE_URL: await newDatabaseUrl() });
  onTestFinished(command.close);
  return command;
}

test('an empty installation says what it lacks, and is set up once', async () => {
  const command = await newFolder();
  const { output } = await command.serve({ SMTP_URL: '' });
  await expect.poll(() => output.stdout).toContain('Nobody can sign in until SMTP_URL');
  expect(output.stdout).toContain('\n  countersign setup --company');
  expect((await askForCode(command, FOUNDING.adminEmail)).page).toContain('Nobody can sign in until SMTP_URL');

  const [incomplete, mistaken] = await Promise.all([
    command.run(SETUP_ARGUMENTS.slice(0, -2)),
    command.run([...SETUP_ARGUMENTS, '--currency', 'EURO', '--time-zone', 'Berlin', '--admin-email', 'ada']),
  ]);
  expect(incomplete).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('--admin-email') });
  expect(mistaken.stderr).toMatch(/^--currency: .+\n--time-zone: .+\n--admin-email: .+\n$/);

  const race = await Promise.all([command.run(SETUP_ARGUMENTS), command.run(SETUP_ARGUMENTS)]);
  expect(race.map(({ exitCode, stderr }) => [exitCode, stderr]).sort()).toEqual([
    [0, ''],
    [1, 'This installation is already set up.\n'],
  ]);
  expect(await clientFor(command.url).installation()).toMatchObject({ company: FOUNDING.company });
});

testOnce('a setting that cannot be used stops the start with one sentence that names it', async () => {
  const command = await newFolder();
  await mkdir(join(command.folder, 'damaged'));
  await writeFile(join(command.folder, 'damaged/secret.key'), '');
  await writeFile(join(command.folder, 'files'), 'A file where a folder must be, which stops root too');

  for (const [name, value] of [
    ['MAIL_FROM', ''],
    ['PORT', (await startSilentServer()).port],
    ['DATABASE_URL', `postgres://countersign:hunter2@127.0.0.1:${await freePort()}/purchasing`],
    ['DATA_DIR', 'files/data'],
    ['DATA_DIR', '.'],
    ['DATA_DIR', 'damaged'],
  ]) {
    const { exitCode, stdout, stderr } = await command.run(['serve'], { [name]: value });
    expect(exitCode).toBe(1);
    expect(stdout + stderr).toMatch(new RegExp(`^.*\\b${name} .+\\.\n$`));
    expect(stderr).not.toContain('hunter2');
  }
});

testOnce('settings come from .env, unless the environment has them', async () => {
  const command = await newFolder();
  await writeFile(join(command.folder, '.env'), '# Ours\r\nDATA_DIR="our data"\r\nPUBLIC_URL=http://localhost:1\r\n');

  expect((await command.run(SETUP_ARGUMENTS)).stdout).toContain(`${command.url}/app/`);
  expect((await stat(join(command.folder, 'our data'))).mode & 0o777).toBe(0o700);
  expect((await stat(join(command.folder, 'our data/secret.key'))).mode & 0o777).toBe(0o600);
});

test('records, files and sessions survive a crash, and the log holds no secret', async () => {
  const command = await newFolder();
  await command.run(SETUP_ARGUMENTS);
  const server = await command.serve({ WEBHOOK_PRIVATE_HOSTS: '127.0.0.1' });
  const { admin, requester, head, buyer, supplier, day, preApproved, paid } = await staffCompany(command);
  const receiver = await openReceiver();
  onTestFinished(receiver.close);
  receiver.answer = (reply) => reply.writeHead(500).end();
  const webhook = await admin.integrations.createWebhook({ url: `${receiver.url}/hunter2` });
  const { key: apiKey } = await admin.integrations.createKey({ name: 'Ledger' });
  await clientFor(command.url, apiKey).requests.list({ q: 'hunter2' });
  await buyer.requests.inviteSuppliers(await preApproved(), { supplierIds: [supplier.id], replyBy: day(5) });
  const quoteLink = await linkMailedTo(command, supplier);
  await post(quoteLink, { notes: 'hunter2' });
  const { id } = await paid();
  const file = await requester.files.upload(fileForm({ requestId: id }));

  const asked = await receiveCode(command, head.email);
  await asked.enter('0');
  const handOff = await receiveHandOff(command, head.email);
  const { token } = await clientFor(command.url).sessions.open(handOff);
  for (const path of [`/app/signed-in?code=${handOff.code}`, `/${token}`, `/%${token}%`, `/audit?key=${token}`])
    await (await head.fetch('GET', path)).text();
  const request = await requester.requests.get(id);
  await expect.poll(() => server.output.stdout).toMatch(new RegExp(`"route":"/audit".*"${head.id}".*"not_allowed"`));
  const { stdout, stderr } = await server.stop('SIGKILL');

  expect(stdout).toMatch(new RegExp(`"${head.id}".*Signed in`));
  expect(stdout).toContain('A sign-in code was refused');
  expect(logOf(server)).toContainEqual(expect.objectContaining({ route: '/quote/:token', status: 422 }));
  const key = await readFile(join(command.folder, 'data/secret.key'), 'utf8');
  const tokens = [token, admin.token, requester.token, head.token, apiKey, quoteLink.split('/').at(-1)];
  for (const secret of [key, asked.attempt, handOff.code, handOff.codeVerifier, webhook.secret, 'hunter2', ...tokens])
    expect(stdout + stderr).not.toContain(secret);
  for (const { code } of command.mail.all.filter((mail) => mail.code))
    expect(stdout + stderr).not.toMatch(new RegExp(`\\b${code}\\b`));

  await command.serve();
  expect(await requester.requests.get(id)).toEqual(request);
  expect(await (await requester.fetch('GET', `/files/${file.id}`)).text()).toBe(SAMPLES.pdf.toString());
  expect((await asked.enter(asked.code)).status).toBe(303);
});

test('on SIGTERM a call under way finishes, its mail leaves, and neither streams nor silent clients hold the server up', async () => {
  const command = await newFolder();
  await command.run(SETUP_ARGUMENTS);
  const server = await command.serve();
  const admin = await signIn(command, FOUNDING.adminEmail);
  const kim = await admin.users.create({ name: 'Kim', email: 'kim@aldergate.test' });
  const stream = await admin.fetch('GET', '/events');
  await once(
    connect(new URL(command.url).port, '127.0.0.1').on('error', () => undefined),
    'connect',
  );
  const headers = {
    authorization: `Bearer ${admin.token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const call = httpRequest(`${command.url}/welcome-mails`, { method: 'POST', headers });
  await once(call, 'continue');

  server.child.kill('SIGTERM');
  await stream.text();
  const [reply] = await once(call.end(JSON.stringify({ to: [kim.id] })), 'response');

  expect(reply.statusCode).toBe(200);
  await expect.poll(() => server.child.exitCode).toBe(0);
  expect(command.mail.to(kim.email)).toHaveLength(1);
  expect(server.output.stderr).toBe('');
});

test('servers that start together on an empty database all come up', async () => {
  const command = await newFolder();
  const ports = await Promise.all([freePort(), freePort(), freePort()]);

  await Promise.all(ports.map((PORT) => command.serve({ PORT })));
  await command.run(SETUP_ARGUMENTS);

  const [first, ...others] = ports.map((port) => `http://127.0.0.1:${port}`);
  const { token } = await signIn({ ...command, url: first }, FOUNDING.adminEmail);
  for (const url of others) expect(await clientFor(url, token).me()).toMatchObject({ name: FOUNDING.adminName });
});

testOnce('a reopened SQLite file still syncs every commit', async () => {
  const settings = readSettings({ DATA_DIR: (await newFolder()).folder });
  await (await openInstallation(settings, pino())).db.close();

  const { db } = await openInstallation(settings, pino());
  const pragmas = sql`select * from pragma_synchronous, pragma_journal_mode, pragma_foreign_keys`;
  const { rows } = await db.write(() => pragmas.execute(db.query));
  await db.close();

  const FULL = 2;
  expect(rows).toEqual([{ synchronous: FULL, journal_mode: 'wal', foreign_keys: 1 }]);
});
