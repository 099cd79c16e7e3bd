import { HOUR, MINUTE } from '@countersign/core';
import { expect, test } from 'vitest';
import { smtpMailer } from '../../../../../dev/same-thread-mailer';
import { FOUNDING } from '../../../../../test/support/company';
import { startFounded, startSilentServer } from '../../../../../test/support/server';
import { askForCode, receiveCode } from '../../../../../test/support/signing-in';
import { administer } from '../administration/administer';
import { createUser } from '../people/save';

const ADA = FOUNDING.adminEmail;
const BEHIND_PROXY = { trustedProxies: ['127.0.0.1'] };

const from = (ip) => ({ headers: { 'x-forwarded-for': ip } });
const times = (count, call) => Promise.all(Array.from({ length: count }, (_, index) => call(index)));
const having = (status, replies) => replies.filter((reply) => reply.status === status).length;
const otherThan = (code) => (code === '00000000' ? '11111111' : '00000000');

test('a code works once, for ten minutes and five tries, and only in its own attempt', async () => {
  const server = await startFounded();

  const first = await receiveCode(server, ADA);
  const second = await receiveCode(server, ADA);
  expect((await first.enter(second.code)).status).toBe(422);
  expect((await first.enter(` ${first.code.slice(0, 4)} ${first.code.slice(4)} `)).status).toBe(303);
  expect((await first.enter(first.code)).status).toBe(422);
  expect(having(303, await times(8, () => second.enter(second.code)))).toBe(1);

  const mistyped = await receiveCode(server, ADA);
  const [refusal] = await times(4, () => mistyped.enter(otherThan(mistyped.code)));
  expect(await refusal.text()).toContain(`value="${otherThan(mistyped.code)}"`);
  expect((await mistyped.enter(mistyped.code)).status).toBe(303);

  const guessed = await receiveCode(server, ADA);
  await times(5, () => guessed.enter(otherThan(guessed.code)));
  expect(await (await guessed.enter(guessed.code)).text()).toContain('no longer works');

  const [prompt, late] = [await receiveCode(server, ADA), await receiveCode(server, ADA)];
  server.clock.advance(9 * MINUTE);
  expect((await prompt.enter(prompt.code)).status).toBe(303);
  server.clock.advance(MINUTE);
  expect((await late.enter(late.code)).status).toBe(422);
});

const askAgain = (server, { verifier, browser }) => receiveCode(server, ADA, { verifier, headers: browser });

test('after a new code the one before still works, once, and only for that sign-in in that browser', async () => {
  const server = await startFounded();
  const first = await receiveCode(server, ADA);
  const second = await askAgain(server, first);
  const otherSignIn = await receiveCode(server, ADA, { headers: second.browser });
  const { browser } = otherSignIn;
  expect([first, second, otherSignIn].map(({ page }) => page.includes('still works'))).toEqual([false, true, false]);

  expect((await second.enter(first.code)).status).toBe(422);
  expect((await otherSignIn.enter(first.code, browser)).status).toBe(422);
  expect(having(303, await times(6, (index) => [first, second][index % 2].enter(first.code, browser)))).toBe(1);
  expect((await second.enter(second.code, browser)).status).toBe(422);
  expect((await otherSignIn.enter(otherSignIn.code, browser)).status).toBe(303);
});

test('a new code gives the one before neither more tries nor more time', async () => {
  const server = await startFounded();
  const guessed = await receiveCode(server, ADA);
  await times(3, () => guessed.enter('1234'));
  const fresh = await askAgain(server, guessed);
  await times(2, () => fresh.enter('1234', fresh.browser));
  expect((await fresh.enter(guessed.code, fresh.browser)).status).toBe(422);

  server.clock.advance(9 * MINUTE);
  const last = await askAgain(server, fresh);
  server.clock.advance(MINUTE);
  expect((await last.enter(fresh.code, last.browser)).status).toBe(422);
  expect((await last.enter(last.code, last.browser)).status).toBe(303);
});

test('when no more codes are sent, the page asks for one only while one still works', async () => {
  const server = await startFounded();
  let last = await receiveCode(server, ADA);
  for (let codes = 1; codes < 5; codes++) last = await askAgain(server, last);
  const askOnceMore = () => askForCode(server, ADA, { verifier: last.verifier, headers: last.browser });
  expect(await askOnceMore()).toMatchObject({ status: 429, attempt: last.attempt });

  server.clock.advance(10 * MINUTE);
  const page = expect.stringContaining('Too many codes were asked for. Try again in an hour.');
  expect(await askOnceMore()).toMatchObject({ status: 429, attempt: undefined, page });
});

test('a flood from one address locks nobody out, and one from many ends after an hour', async () => {
  const server = await startFounded(BEHIND_PROXY);
  const earlier = await receiveCode(server, ADA, from('192.0.2.9'));

  const flood = await times(9, () => askForCode(server, ADA.toUpperCase(), from('192.0.2.1')));
  expect([having(200, flood), having(429, flood)]).toEqual([5, 4]);
  await expect.poll(() => server.mail.to(ADA)).toHaveLength(6);

  for (let signIns = 0; signIns < 6; signIns++) {
    const { enter, code } = await receiveCode(server, ADA, from('192.0.2.2'));
    expect((await enter(code)).status).toBe(303);
  }

  const wider = await times(20, (index) => askForCode(server, ADA, from(`198.51.100.${index}`)));
  expect(having(200, wider)).toBe(20 - 6);
  expect((await earlier.enter(earlier.code)).status).toBe(303);
  server.clock.advance(HOUR);
  expect((await askForCode(server, ADA, from('192.0.2.1'))).status).toBe(200);
});

test('200 people sign in behind one address, which may leave 500 codes unused', async () => {
  const codes = new Map();
  const server = await startFounded({ mailer: { send: ({ to, code }) => codes.set(to.email, code), close() {} } });
  const emailOf = (index) => `person${index}@aldergate.test`;
  await administer(server.services, null, async (administration) => {
    for (let index = 0; index < 200; index++) await createUser(administration, { name: 'Kim', email: emailOf(index) });
  });

  const asked = await times(200, (index) => askForCode(server, emailOf(index)));
  await expect.poll(() => codes.size).toBe(200);
  expect(having(303, await times(200, (index) => asked[index].enter(codes.get(emailOf(index)))))).toBe(200);

  const strangers = [];
  for (let round = 0; round < 13; round++)
    strangers.push(...(await times(40, (index) => askForCode(server, `${round}.${index}@elsewhere.test`))));
  expect(having(200, strangers)).toBe(500);
});

test('a forwarded address counts only when a listed proxy wrote it', async () => {
  const [direct, proxied] = [await startFounded(), await startFounded(BEHIND_PROXY)];
  const ask = (server, forwarded) => askForCode(server, 'kim@aldergate.test', from(forwarded));

  expect(having(200, await times(7, (index) => ask(direct, `192.0.2.${index}`)))).toBe(5);
  expect(having(200, await times(7, (index) => ask(proxied, `192.0.2.${index}, 198.51.100.1`)))).toBe(5);
  expect(having(200, await times(7, (index) => ask(proxied, `198.51.100.2:5000${index}`)))).toBe(5);
});

test('known and unknown addresses get the same pages and limits while the mail server stalls', async () => {
  const smtp = await startSilentServer();
  const mailer = smtpMailer({ url: `smtp://127.0.0.1:${smtp.port}`, from: ADA }, () => undefined);
  const server = await startFounded({ mailer: { ...mailer, close: () => void mailer.close() } });

  async function pagesFor(email) {
    const pages = [];
    let headers;
    for (let asks = 0; asks < 6; asks++) {
      const { status, page, attempt, enter, browser } = await askForCode(server, email, { verifier: 'same', headers });
      headers = browser;
      const plain = (html) => html.replaceAll(email, 'EMAIL').replaceAll(attempt, 'ATTEMPT');
      pages.push([status, plain(page)]);
      for (let tries = 0; asks === 0 && tries < 6; tries++) {
        const reply = await enter('1234');
        pages.push([reply.status, plain(await reply.text())]);
      }
    }
    return pages;
  }

  const known = await pagesFor(ADA);
  expect(await pagesFor('bob@aldergate.test')).toEqual(known);
  expect(known.map(([status]) => status)).toEqual([200, 422, 422, 422, 422, 422, 422, 200, 200, 200, 200, 429]);
});
