import { once } from 'node:events';
import { createServer } from 'node:http';
import { pino } from 'pino';
import { expect, onTestFinished, test, vi } from 'vitest';
import { freePort } from '../../../../../dev/free-port';
import { startSmsCatcher } from '../../../../../dev/sms-catcher';
import { FOUNDING } from '../../../../../test/support/company';
import { eventually } from '../../../../../test/support/mailbox';
import { startFounded, startSilentServer } from '../../../../../test/support/server';
import { askForCode, clientFor, receiveCode, receiveHandOff, signIn } from '../../../../../test/support/signing-in';
import { gatewayTexter } from '../../platform/sms';

const KIM = 'kim@aldergate.test';

async function start() {
  const [texts, logged] = [[], []];
  const gateway = await startSmsCatcher((text) => texts.push(text));
  onTestFinished(gateway.close);
  const log = pino({}, { write: (line) => logged.push(line) });
  const server = await startFounded({ texter: gatewayTexter(gateway, log), log });
  const admin = await signIn(server, FOUNDING.adminEmail);
  const kim = await admin.users.create({ name: 'Kim', email: KIM, phone: '+44 (0)7700 900-123' });

  async function receiveText() {
    const earlier = texts.length;
    return { ...(await askForCode(server, KIM)), ...(await eventually('a text', () => texts[earlier])) };
  }
  return { server, gateway, texts, logged, admin, kim, receiveText };
}

test('a code goes to the phone, or by mail on request, and a new number is treated like a new address', async () => {
  const { server, texts, admin, kim, receiveText } = await start();
  const abe = await admin.users.create({ name: 'Abe', email: 'abe@aldergate.test', roles: ['admin'] });

  const texted = await receiveText();
  expect([texted.to, (await texted.enter(texted.code)).status]).toEqual(['+447700900123', 303]);
  const handOff = await receiveHandOff(server, KIM, { by: 'mail' });
  expect([texts.length, server.mail.to(KIM).length]).toEqual([1, 1]);

  const outstanding = await receiveText();
  await admin.users.update(kim.id, { phone: '+44 7700 900456', version: kim.version });
  expect((await outstanding.enter(outstanding.code)).status).toBe(422);
  await expect(clientFor(server.url).sessions.open(handOff)).rejects.toMatchObject({ status: 401 });
  for (const address of [KIM, abe.email])
    await server.mail.waitFor(address, ({ text }) => text.includes('Phone number: now +44 7700 900456; was +44 (0)'));

  const toNewNumber = await receiveText();
  await admin.users.signOutEverywhere(kim.id);
  expect([toNewNumber.to, (await toNewNumber.enter(toNewNumber.code)).status]).toEqual(['+447700900456', 422]);

  await expect(admin.signInMethods.sendTestText()).rejects.toMatchObject({ status: 422 });
  await admin.users.update(admin.id, { phone: '+44 7700 900789', version: 1 });
  expect([(await admin.signInMethods.sendTestText()).sms.state, texts.at(-1).to]).toEqual(['working', '+447700900789']);
});

test('while the gateway stalls, the page is the same with a phone, without one and without an account', async () => {
  const { server, gateway, admin } = await start();
  const silent = await startSilentServer();
  gateway.url = `http://127.0.0.1:${silent.port}`;
  const timeLimit = new AbortController();
  const timer = vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(timeLimit.signal);
  onTestFinished(() => (timeLimit.abort(), timer.mockRestore()));

  const asked = await Promise.all(
    [KIM, admin.email, 'sam@aldergate.test'].map((email) => askForCode(server, email, { verifier: 'the same' })),
  );
  const pages = asked.map(({ page, attempt }) => page.replace(attempt, '').replace(/\w+@aldergate.test/g, ''));
  expect([...new Set(pages)]).toEqual([expect.stringContaining('Check your phone or mail')]);

  await eventually('the call to the gateway', () => silent.sockets.length);
  expect(timer).toHaveBeenCalledWith(10_000);
  timeLimit.abort();
  expect((await asked[0].enter((await server.mail.waitFor(KIM)).code)).status).toBe(303);
  expect((await admin.signInMethods.get()).sms.problem).toBe('The gateway did not answer within 10 seconds');
});

test('when the gateway refuses, talks nonsense or is dead, the code is mailed and administrators learn why', async () => {
  const { server, gateway, texts, logged, admin } = await start();
  async function expectProblem(pattern) {
    const { enter, code } = await receiveCode(server, KIM);
    expect((await enter(code)).status).toBe(303);
    const { state, problem } = (await admin.signInMethods.get()).sms;
    expect([state, problem]).toEqual(['failing', expect.stringMatching(pattern)]);
    expect(logged + problem).not.toMatch(new RegExp(`\\b${code}\\b|${gateway.token}`));
  }

  gateway.token = 'mistyped';
  await expectProblem(/status 401. Check SMS_TOKEN/);

  const location = gateway.url;
  const answers = {
    '/echo': (request, response) => request.pipe(response.writeHead(500)),
    '/moved': (_, response) => response.writeHead(307, { location }).end(),
    '/page': (_, response) => response.end('<!DOCTYPE html><h1>It works</h1>'),
    '/noise': ({ socket }) => socket.end('220 mail.aldergate.test\r\n'),
  };
  const odd = createServer((request, response) => answers[request.url](request, response)).listen(
    await freePort(),
    '127.0.0.1',
  );
  await once(odd, 'listening');
  onTestFinished(() => odd.close().closeAllConnections());
  for (const [path, pattern] of Object.entries({ echo: /500/, moved: /307/, page: /web page/, noise: /HTTP/ })) {
    gateway.url = `http://127.0.0.1:${odd.address().port}/${path}`;
    await expectProblem(pattern);
  }
  odd.close().closeAllConnections();
  await expectProblem(/could not be reached/);
  expect(texts).toEqual([]);
});
