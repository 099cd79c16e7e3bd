import { DAY, HOUR, MINUTE } from '@countersign/core';
import { expect, test } from 'vitest';
import { FOUNDING } from '../../../../../test/support/company';
import { startFounded } from '../../../../../test/support/server';
import { clientFor, receiveCode, receiveHandOff, signIn } from '../../../../../test/support/signing-in';
import { forgetOldSessions } from './sessions';

const ADA = FOUNDING.adminEmail;
const statusOf = async (device) => (await device.fetch('GET', '/me')).status;
const rowsOf = ({ services }, table) => services.db.query.selectFrom(table).selectAll().execute();

async function signInWithBrowser(server, email) {
  const { fetch } = clientFor(server.url);
  const reply = await fetch('POST', '/auth/session', { ...(await receiveHandOff(server, email)), cookie: true });
  const [cookie, ...attributes] = reply.headers.get('set-cookie').split('; ');
  return {
    cookie,
    attributes,
    answer: await reply.json(),
    fetch: (method, path, body, headers) => fetch(method, path, body, { cookie, ...headers }),
  };
}

test('people see their own sessions, and a revoked one ends at its next call', async () => {
  const server = await startFounded();
  const phone = await signIn(server, ADA, { deviceName: 'Phone' });
  const tablet = await signIn(server, ADA, { deviceName: 'Tablet', platform: 'android' });
  const spare = await signIn(server, ADA, { deviceName: 'Spare' });
  const kim = await signIn(server, (await phone.users.create({ name: 'Kim', email: 'kim@aldergate.test' })).email);

  const { items, nextCursor } = await phone.sessions.list({ limit: 2 });
  expect(items).toMatchObject([
    { deviceName: 'Spare', current: false },
    { deviceName: 'Tablet', platform: 'android', userId: phone.id, current: false },
  ]);
  const rest = await phone.sessions.list({ cursor: nextCursor });
  expect(rest).toMatchObject({ items: [{ deviceName: 'Phone', current: true }], nextCursor: null });

  await expect(kim.sessions.revoke(items[1].id)).rejects.toMatchObject({ status: 404 });
  await phone.sessions.revoke(items[1].id);
  expect(await Promise.all([phone, tablet, spare].map(statusOf))).toEqual([200, 401, 200]);

  expect((await phone.fetch('DELETE', '/sessions')).status).toBe(422);
  await phone.sessions.revokeOthers();
  expect(await Promise.all([phone, spare, kim].map(statusOf))).toEqual([200, 401, 200]);

  await phone.sessions.revoke(rest.items[0].id);
  await kim.sessions.signOut();
  expect(await Promise.all([phone, kim].map(statusOf))).toEqual([401, 401]);
});

test('a session ends after 14 idle days or 30 in all, and an administrator’s browser after 12 hours', async () => {
  const server = await startFounded();
  const [busy, idle] = [await signIn(server, ADA), await signIn(server, ADA)];
  const kim = await busy.users.create({ name: 'Kim', email: 'kim@aldergate.test' });
  const browsers = [await signInWithBrowser(server, ADA), await signInWithBrowser(server, kim.email)];
  await idle.sessions.saveDeviceToken({ token: 'left in a drawer', platform: 'ios' });

  async function keepBusyFor(time) {
    server.clock.advance(time);
    const lastActive = async () =>
      Date.parse((await busy.sessions.list()).items.find(({ current }) => current).lastActiveAt);
    await expect.poll(lastActive).toBeGreaterThan(server.clock.now() - MINUTE);
  }

  await keepBusyFor(12 * HOUR - 5 * MINUTE);
  expect(await Promise.all(browsers.map(statusOf))).toEqual([200, 200]);
  await keepBusyFor(5 * MINUTE);
  expect(await Promise.all(browsers.map(statusOf))).toEqual([401, 200]);

  await keepBusyFor(13 * DAY);
  expect((await busy.sessions.list()).items).toHaveLength(2);
  await keepBusyFor(12 * HOUR);
  expect((await busy.sessions.list()).items).toHaveLength(1);
  expect(await statusOf(idle)).toBe(401);

  await keepBusyFor(8 * DAY);
  await keepBusyFor(8 * DAY - HOUR);
  await forgetOldSessions(server.services);
  expect(await rowsOf(server, 'sessions')).toHaveLength(1);
  expect(await rowsOf(server, 'deviceTokens')).toEqual([]);
  expect(await statusOf(busy)).toBe(200);
  server.clock.advance(HOUR);
  expect(await statusOf(busy)).toBe(401);
});

test('a copy of the database holds no token or code', async () => {
  const server = await startFounded();
  const { token } = await signIn(server, ADA);
  const [asked, handOff] = [await receiveCode(server, ADA), await receiveHandOff(server, ADA)];

  const tables = await server.services.db.query.introspection.getTables();
  const dump = JSON.stringify(await Promise.all(tables.map(({ name }) => rowsOf(server, name))));

  expect(dump).toContain(ADA);
  for (const secret of [token, `"${asked.code}"`, asked.attempt, handOff.code]) expect(dump).not.toContain(secret);
});

test('a browser gets a cookie that scripts cannot read and other sites cannot use', async () => {
  const origin = 'https://purchasing.aldergate.test';
  const server = await startFounded({ publicUrl: origin });
  const browser = await signInWithBrowser(server, ADA);
  const ours = { origin, 'x-requested-with': 'countersign' };

  expect(Object.keys(browser.answer)).toEqual(['user']);
  expect(browser.cookie).toMatch(/^__Host-/);
  expect(browser.attributes).toEqual(expect.arrayContaining(['HttpOnly', 'SameSite=Strict', 'Secure', 'Path=/']));

  for (const headers of [{}, { origin }, { ...ours, origin: 'https://aldergate.test' }, { ...ours, origin: 'null' }])
    expect((await browser.fetch('POST', '/suppliers', { name: 'Birch' }, headers)).status).toBe(403);
  expect((await browser.fetch('POST', '/suppliers', { name: 'Birch' }, ours)).status).toBe(200);

  const signedOut = await browser.fetch('DELETE', '/sessions/current', undefined, ours);
  expect(signedOut.headers.get('set-cookie')).toMatch(/^__Host-countersign=; Max-Age=0;/);
  expect(await statusOf(browser)).toBe(401);
});

test('a device token belongs to the session that last sent it, and ends with it', async () => {
  const server = await startFounded();
  const ada = await signIn(server, ADA);
  const kim = await signIn(server, (await ada.users.create({ name: 'Kim', email: 'kim@aldergate.test' })).email);
  const save = (person, token) => person.fetch('PUT', '/device-token', { token, platform: 'ios' });

  await save(ada, 'first');
  await save(ada, 'shared phone');
  expect(await rowsOf(server, 'deviceTokens')).toMatchObject([{ userId: ada.id, token: 'shared phone' }]);
  await save(kim, 'shared phone');
  expect(await rowsOf(server, 'deviceTokens')).toMatchObject([{ userId: kim.id, platform: 'ios' }]);

  const signingOut = kim.fetch('DELETE', '/sessions/current');
  const race = await Promise.all([signingOut, ...['a', 'b', 'c', 'd'].map((token) => save(kim, token))]);
  for (const { status } of race) expect([204, 401]).toContain(status);
  expect(await rowsOf(server, 'deviceTokens')).toEqual([]);
});
