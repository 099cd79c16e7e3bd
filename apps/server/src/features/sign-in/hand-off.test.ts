import { expect, test } from 'vitest';
import { FOUNDING } from '../../../../../test/support/company';
import { startFounded } from '../../../../../test/support/server';
import { askForCode, clientFor, receiveCode, receiveHandOff } from '../../../../../test/support/signing-in';

const ADA = FOUNDING.adminEmail;
const REFUSED = { status: 401, code: 'sign_in_failed' };

// RFC 7636, appendix B.
const VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
const CHALLENGE = 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM';

test('the redirect carries state and issuer, and its code opens one session, which a replay ends', async () => {
  const server = await startFounded();
  const { sessions } = clientFor(server.url);
  const state = '"><b>a&b=c #';
  const redirect_uri = `${server.url}/console/signed-in`;
  const asked = await receiveCode(server, ADA, { code_challenge: CHALLENGE, state, redirect_uri });
  expect(asked.page).not.toContain('<b>');

  const reply = await asked.enter(asked.code);
  const { origin, pathname, searchParams } = new URL(reply.headers.get('location'));
  expect([reply.status, origin + pathname]).toEqual([303, redirect_uri]);
  expect(Object.fromEntries(searchParams)).toEqual({ code: expect.any(String), state, iss: server.url });

  const handOff = { code: searchParams.get('code'), codeVerifier: VERIFIER, deviceName: 'Phone', platform: 'ios' };
  await expect(clientFor(server.url, handOff.code).me()).rejects.toMatchObject({ status: 401 });
  const { token, user } = await sessions.open(handOff);
  expect(Buffer.from(token, 'base64url')).toHaveLength(32);
  expect(user).toMatchObject({ email: ADA, company: { name: 'Aldergate Works', currency: 'EUR' } });
  expect(await clientFor(server.url, token).me()).toEqual(user);

  await expect(sessions.open(handOff)).rejects.toMatchObject(REFUSED);
  await expect(clientFor(server.url, token).me()).rejects.toMatchObject({ status: 401 });
});

test('a hand-off fails with the wrong verifier, after a minute, and for all but one of a race', async () => {
  const server = await startFounded();
  const { sessions } = clientFor(server.url);

  const stolen = await receiveHandOff(server, ADA);
  for (const codeVerifier of ['a'.repeat(42), 'a'.repeat(129)]) {
    const refusal = { status: 422, errors: [{ path: 'codeVerifier' }] };
    await expect(sessions.open({ ...stolen, codeVerifier })).rejects.toMatchObject(refusal);
  }
  await expect(sessions.open({ ...stolen, codeVerifier: VERIFIER })).rejects.toMatchObject(REFUSED);

  const unhashed = await receiveHandOff(server, ADA, { verifier: VERIFIER, code_challenge: VERIFIER });
  await expect(sessions.open(unhashed)).rejects.toMatchObject(REFUSED);

  const late = await receiveHandOff(server, ADA);
  server.clock.advance(60_000);
  await expect(sessions.open(late)).rejects.toMatchObject(REFUSED);

  const raced = await receiveHandOff(server, ADA);
  const outcomes = await Promise.allSettled([1, 2, 3, 4].map(() => sessions.open(raced)));
  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('the page hands back only to the exact addresses, and only with state and S256', async () => {
  const server = await startFounded();
  const home = `${server.url}/app/signed-in`;
  const good = { redirect_uri: home, state: 'state', code_challenge: CHALLENGE };
  const open = (fields) => fetch(`${server.url}/auth/sign-in?${new URLSearchParams({ ...good, ...fields })}`);
  const nearMatches = [`${home}/`, `${home}?next=1`, `${home}#`, `${home}/../x`, home.toUpperCase(), ` ${home}`];
  const otherApps = ['app.countersign.mobile.x:/signed-in', 'app.countersign.mobile:/other', 'countersign:/signed-in'];

  expect((await open({ email: ADA })).status).toBe(200);
  for (const fields of [
    ...[...nearMatches, ...otherApps].map((redirect_uri) => ({ redirect_uri })),
    { state: '' },
    { code_challenge: '' },
    { code_challenge_method: 'plain' },
  ]) {
    const statuses = [(await open(fields)).status, (await askForCode(server, ADA, fields)).status];
    expect(statuses, JSON.stringify(fields)).toEqual([400, 400]);
  }
  expect(await server.services.db.query.selectFrom('signInAttempts').selectAll().execute()).toEqual([]);

  const mistyped = await askForCode(server, '<b>ada');
  expect(mistyped).toMatchObject({ status: 422, page: expect.stringContaining('value="&lt;b>ada"') });
});
