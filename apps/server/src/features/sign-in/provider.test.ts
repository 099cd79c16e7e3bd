import { DAY, HOUR, MINUTE } from '@countersign/core';
import { pino } from 'pino';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startStandIn } from '../../../../../dev/stand-in';
import { FOUNDING } from '../../../../../test/support/company';
import { leaveForProvider, openProvider, signInAtProvider, verified } from '../../../../../test/support/provider';
import { startFounded } from '../../../../../test/support/server';
import { askForCode, clientFor, receiveCode, receiveHandOff, signIn } from '../../../../../test/support/signing-in';
import { sweepSignIn } from './clean-up';

const ADA = FOUNDING.adminEmail;
const KIM = 'kim@aldergate.test';
const NOT_WORKING = { status: 503, title: 'Company sign-in is not working', wayBack: true };
const OTHER_ACCOUNT = { status: 403, title: 'This is another company account', wayBack: true };

async function start(parts, configuration) {
  const provider = await openProvider(configuration);
  onTestFinished(provider.close);
  const server = await startFounded({ oidc: provider.oidc, ...parts });
  provider.register(server);
  provider.accounts.ada = verified(ADA);

  function visit(subject, claims = provider.accounts[subject]) {
    provider.accounts[subject] = claims;
    return signInAtProvider(server, subject);
  }
  async function visitUnverified(subject, email) {
    const earlier = server.mail.to(email);
    const asked = await visit(subject, { email });
    return { ...asked, ...(await server.mail.waitFor(email, (mail) => mail.code && !earlier.includes(mail))) };
  }
  return { server, provider, visit, visitUnverified };
}

/** Shares nothing with the first but its database, settings and mail server. */
async function startSecondProcess({ services, mail }, parts) {
  const lent = (part) => Object.create(part, { close: { value: () => undefined } });
  const second = await startStandIn({ ...services, db: lent(services.db), mailer: lent(services.mailer), ...parts });
  onTestFinished(second.close);
  return { ...second, mail };
}

test('an account is linked once by its verified address, and strangers, leavers and namesakes are refused', async () => {
  const { server, visit } = await start();
  const admin = await visit('ada');
  const kim = await admin.users.create({ name: 'Kim', email: KIM });

  expect(await visit('stranger', verified('sam@aldergate.test'))).toMatchObject({
    status: 403,
    title: 'You have no account here',
    wayBack: true,
  });
  expect((await visit('nameless', {})).title).toBe('We cannot tell who you are');
  expect((await visit('kelvin', verified('\u212Aim@aldergate.test'))).title).toBe('We cannot tell who you are');
  expect(await visit('unknown there')).toMatchObject({ title: 'You were not signed in', wayBack: true });

  const rivals = await Promise.all(['kim0', 'kim1'].map((subject) => visit(subject, verified('Kim@Aldergate.test'))));
  const winner = rivals.findIndex(({ id }) => id === kim.id);
  const [first, second] = [`kim${winner}`, `kim${1 - winner}`];
  expect(rivals[1 - winner]).toMatchObject(OTHER_ACCOUNT);
  expect((await visit(first, verified(ADA))).id).toBe(kim.id);

  expect(await visit(second)).toMatchObject(OTHER_ACCOUNT);
  expect((await admin.signInMethods.get()).provider).toMatchObject({ state: 'working', contested: [{ id: kim.id }] });
  await admin.signInMethods.unlink(kim.id);
  await expect(rivals[winner].me()).rejects.toMatchObject({ status: 401 });
  await server.mail.waitFor(KIM, ({ text }) => text.includes('unlinked'));
  expect((await visit(second)).id).toBe(kim.id);
  expect((await admin.signInMethods.get()).provider.contested).toEqual([]);

  const moved = await admin.users.update(kim.id, { email: 'kim.new@aldergate.test', version: kim.version });
  expect((await visit(second)).title).toBe('You have no account here');
  expect((await visit('third', verified(moved.email))).id).toBe(kim.id);
  await admin.users.update(kim.id, { active: false, version: moved.version });
  expect(await visit('third')).toMatchObject({ status: 403, title: 'Your account is deactivated' });
});

test('an address that the provider does not vouch for is linked only after a mailed code', async () => {
  const { visit, visitUnverified } = await start({}, { clientAuthMethods: ['client_secret_basic'] });
  const plain = ({ page, attempt }) =>
    page.replace(attempt, '').replace(/\w+@aldergate.test|code_challenge=[\w-]+/g, '');

  const asked = await visitUnverified('ada', ADA);
  expect(asked).toMatchObject({ status: 200, subject: 'Confirm your company sign-in for Countersign' });
  expect(plain(await visit('sam', { email: 'sam@aldergate.test', email_verified: 'false' }))).toBe(plain(asked));
  expect(await asked.enter('1234')).toMatchObject({ status: 422, title: 'Confirm your address, once' });
  const namesake = await visitUnverified('namesake', ADA);

  const { id, me } = await asked.enter(asked.code);
  expect((await me()).email).toBe(ADA);
  expect((await visit('ada')).id).toBe(id);
  expect(await namesake.enter(namesake.code)).toMatchObject(OTHER_ACCOUNT);
});

test('an address is verified by userinfo, as at Okta, or by xms_edov, as at Entra ID', async () => {
  const { provider, visit } = await start();
  const admin = await visit('ada');
  const [signedIn, askedForCode] = [303, 200];
  for (const [name, inToken, inUserInfo, status] of [
    ['okta', {}, { email_verified: true }, signedIn],
    ['okta-unverified', {}, { email_verified: false }, askedForCode],
    ['another-address', {}, verified('mine@elsewhere.test'), askedForCode],
    ['denied-in-token', { email_verified: false, xms_edov: true }, { email_verified: true }, askedForCode],
    ['entra', { xms_edov: true }, {}, signedIn],
    ['entra-text', { xms_edov: '1' }, {}, signedIn],
    ['entra-text-unverified', { xms_edov: '0' }, {}, askedForCode],
    ['entra-unverified', { xms_edov: false }, {}, askedForCode],
  ]) {
    const { email } = await admin.users.create({ name, email: `${name}@aldergate.test` });
    provider.forge = { email, ...inToken };
    expect((await visit(name, { email, ...inUserInfo })).status, name).toBe(status);
  }

  provider.forge = { email: KIM };
  provider.instead = (call, reply) => (call.url === '/me' ? reply.writeHead(503).end() : provider.answer(call, reply));
  expect((await visit('kim', verified(KIM))).status).toBe(askedForCode);
});

test('an attempt is finished once, in time, by the browser that began it, on any process, and leaks no secret', async () => {
  let logged = '';
  const { server, provider } = await start({ log: pino({}, { write: (line) => (logged += line) }) });
  const { db } = server.services;
  const [mine, theirs] = [await leaveForProvider(server), await leaveForProvider(server)];
  const secondTab = await leaveForProvider(server, { cookie: mine.cookie });
  expect(mine.pressed.headers.get('set-cookie')).toMatch(/HttpOnly; SameSite=Lax/);
  expect((await leaveForProvider(server, { origin: 'https://elsewhere.test' })).pressed.status).toBe(400);

  const address = await mine.logIn('ada');
  for (const cookie of ['', theirs.cookie])
    expect(await mine.comeBack(address, cookie)).toMatchObject({ status: 400, wayBack: false });
  const elsewhere = address.replace(server.url, (await startSecondProcess(server)).url);
  expect((await mine.comeBack(elsewhere, secondTab.cookie)).status).toBe(303);
  expect(await mine.comeBack(address)).toMatchObject({ title: 'That sign-in has ended', wayBack: true });

  const injected = new URL(await theirs.logIn('ada'));
  injected.searchParams.set('code', new URL(await secondTab.logIn('ada')).searchParams.get('code'));
  expect(await theirs.comeBack(injected)).toMatchObject(NOT_WORKING);
  server.clock.advance(15 * MINUTE);
  expect((await secondTab.comeBack(await secondTab.logIn('ada'))).title).toBe('That sign-in has ended');

  const attempts = await db.query.selectFrom('providerAttempts').selectAll().execute();
  expect(logged).toMatch(/A sign-in was refused.+Signed in.+Company sign-in failed/s);
  for (const secret of [
    ...provider.secrets,
    provider.oidc.clientSecret,
    mine.cookie.split('=')[1],
    new URL(address).searchParams.get('state'),
  ])
    expect(logged + JSON.stringify(attempts)).not.toContain(secret);

  // Two of the three are unfinished, which leaves room for one more.
  const flood = Array.from({ length: 497 }, (_, index) => ({ ...attempts[0], digest: `${index}`, progress: 'away' }));
  await db.write(() => db.query.insertInto('providerAttempts').values(flood).execute());
  await sweepSignIn(server.services);
  const press = async () => (await leaveForProvider(server)).pressed.status;
  expect([await press(), await press()]).toEqual([303, 429]);
  server.clock.advance(HOUR);
  expect(await press()).toBe(303);

  server.clock.advance(DAY + MINUTE);
  await sweepSignIn(server.services);
  for (const table of ['providerAttempts', 'handOffs'])
    expect(await db.query.selectFrom(table).selectAll().execute()).toEqual([]);
});

test('a forged token, and a provider that is slow, dead or talks nonsense, let nobody in and are explained', async () => {
  const { server, provider, visit } = await start({}, { conformIdTokenClaims: false });
  const admin = await signIn(server, ADA);
  async function expectProblem(pattern) {
    expect(await visit('ada'), String(pattern)).toMatchObject(NOT_WORKING);
    expect((await admin.signInMethods.get()).provider.problem).toMatch(pattern);
  }

  for (const [forge, pattern] of [
    [{ name: 'Ada', keepSignature: true }, /signature/],
    [{ iss: 'https://elsewhere.test' }, /"iss"/],
    [{ aud: 'another client' }, /"aud"/],
    [{ nonce: 'another attempt' }, /"nonce"/],
    [{ exp: 1 }, /"exp"/],
    [{ sub: 'a\0b' }, /subject/],
  ]) {
    provider.forge = forge;
    await expectProblem(pattern);
  }
  provider.forge = { name: 'Ada' };
  expect((await visit('ada')).id).toBe(admin.id);
  expect((await admin.signInMethods.get()).provider).toMatchObject({ state: 'working', problem: null });

  provider.oidc.clientSecret = 'mistyped';
  await expectProblem(/Check OIDC_CLIENT_ID and OIDC_CLIENT_SECRET/);

  const { issuer } = provider.oidc;
  for (const [type, body, pattern] of [
    ['text/html', '<html>Welcome', /could not be used/],
    ['application/json', '{"issuer":', /could not be used/],
    ['application/json', JSON.stringify({ issuer: 'https://elsewhere.test' }), /issuer does not match/],
    [
      'application/json',
      JSON.stringify({
        issuer,
        authorization_endpoint: 'http://elsewhere.test',
        token_endpoint: issuer,
        jwks_uri: issuer,
      }),
      /not HTTPS/,
    ],
  ]) {
    provider.instead = (_, response) => response.writeHead(200, { 'content-type': type }).end(body);
    expect((await leaveForProvider(server)).pressed.status).toBe(503);
    await expectProblem(pattern);
  }

  const timeLimit = new AbortController();
  const timer = vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(timeLimit.signal);
  onTestFinished(() => timer.mockRestore());
  provider.instead = () => timeLimit.abort(new DOMException('Time is up', 'TimeoutError'));
  await expectProblem(/did not answer within 10 seconds/);
  expect(timer).toHaveBeenCalledWith(10_000);

  await provider.close();
  await expectProblem(/could not be reached/);
  expect((await signIn(server, ADA)).id).toBe(admin.id);
});

test('codes go off only after company sign-in has worked for that administrator, and then only link', async () => {
  const { server, provider, visit, visitUnverified } = await start();
  const admin = await signIn(server, ADA);
  await admin.users.create({ name: 'Kim', email: KIM, roles: ['admin'] });
  const lee = await admin.users.create({ name: 'Lee', email: 'lee@aldergate.test' });
  await visit('kim', verified(KIM));
  await expect(admin.signInMethods.update({ codeSignIn: false })).rejects.toMatchObject({ status: 422 });

  await visit('ada');
  const [outstanding, handOff] = [await receiveCode(server, KIM), await receiveHandOff(server, KIM)];
  await admin.signInMethods.update({ codeSignIn: false });
  expect((await admin.signInMethods.update({ codeSignIn: false })).codeSignIn).toBe(false);
  expect([(await outstanding.enter(outstanding.code)).status, (await askForCode(server, KIM)).status]).toEqual([
    403, 403,
  ]);
  await expect(clientFor(server.url).sessions.open(handOff)).rejects.toMatchObject({ status: 401 });
  const linking = await visitUnverified('lee', lee.email);
  expect((await linking.enter(linking.code)).id).toBe(lee.id);

  for (const oidc of [undefined, { ...provider.oidc, issuer: `${provider.oidc.issuer}/another` }])
    expect((await signIn(await startSecondProcess(server, { oidc }), lee.email)).id).toBe(lee.id);

  await admin.signInMethods.update({ codeSignIn: true });
  expect((await signIn(server, lee.email)).id).toBe(lee.id);
  const { items } = await admin.company.audit();
  expect(items.filter(({ after }) => 'codeSignIn' in after)).toMatchObject([
    { subject: 'company', actor: { id: admin.id }, before: { codeSignIn: false }, after: { codeSignIn: true } },
    { before: { codeSignIn: true }, after: { codeSignIn: false } },
  ]);
});

test('company sign-in needs neither a mail server nor a client secret', async () => {
  const { server, visit } = await start({ mailer: undefined }, { clientSecret: null });
  const query = new URLSearchParams({
    redirect_uri: `${server.url}/app/signed-in`,
    state: 's',
    code_challenge: 'c'.repeat(43),
  });
  const page = await (await fetch(`${server.url}/auth/sign-in?${query}`)).text();
  expect([page.includes('Continue with company sign-in'), page.includes('name="email"')]).toEqual([true, false]);

  expect((await visit('unverified', { email: ADA })).title).toBe('We cannot confirm your address');
  expect((await (await visit('ada')).me()).email).toBe(ADA);
});
