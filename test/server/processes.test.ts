import { DAY } from '@countersign/core';
import { expect, inject, onTestFinished, test } from 'vitest';
import { freePort } from '../../dev/free-port';
import { banking } from '../support/bank-files';
import { HURRIED_CLOCK } from '../support/command';
import { fileForm, SAMPLES } from '../support/sample-files';
import { serveCompany } from '../support/served';
import { askForCode, clientFor, postForm, receiveCode } from '../support/signing-in';
import { APPROVE, outcome } from '../support/stories';
import { openReceiver } from '../support/webhook-receiver';

const MONDAY_MORNING = Date.parse('2031-03-10T09:00:00Z');

test.runIf(inject('postgresUrl'))('two processes on one database and one folder act as one server', async () => {
  const offset = MONDAY_MORNING - Date.now();
  const company = await serveCompany(
    {
      NODE_OPTIONS: HURRIED_CLOCK,
      CLOCK_OFFSET: offset,
      CLOCK_LEAP: 2 * DAY,
      WEBHOOK_PRIVATE_HOSTS: '127.0.0.1',
    },
    () => Date.now() + offset,
  );
  const { admin, requester, head, finance, mail, day } = company;
  const PORT = await freePort();
  const servers = [company.server, await company.serve({ PORT })];
  const [one, other] = [company.url, `http://127.0.0.1:${PORT}`];
  const onBoth = ({ token }, call) => Promise.all([one, other, one, other].map((url) => call(clientFor(url, token))));
  const receiver = await openReceiver();
  onTestFinished(receiver.close);
  const webhook = await admin.integrations.createWebhook({ url: receiver.url });

  // A sign-in changes process at every step, and the limit on codes counts both.
  const { attempt, code, verifier } = await receiveCode(company, head.email);
  const handOff = new URL((await postForm(`${other}/auth/code`, { attempt, code })).headers.get('location'));
  const device = { codeVerifier: verifier, deviceName: 'Tablet', platform: 'ios' };
  const { token } = await clientFor(one).sessions.open({ ...device, code: handOff.searchParams.get('code') });
  const tablet = clientFor(other, token);
  const asked = await Promise.all([one, other, one, other, one, other].map((url) => askForCode({ url }, 'x@y.test')));
  expect(asked.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 429]);

  // Events, files and revoking cross over.
  let events = '';
  const streamEnded = (await tablet.fetch('GET', '/events')).body
    .pipeThrough(new TextDecoderStream())
    .pipeTo(new WritableStream({ write: (text) => void (events += text) }));
  const waiting = await company.submitted();
  await expect.poll(() => events).toContain(waiting.id);
  const file = await requester.files.upload(fileForm({ requestId: waiting.id }));
  expect(await (await tablet.fetch('GET', `/files/${file.id}`)).text()).toBe(SAMPLES.pdf.toString());
  await head.sessions.revokeOthers();
  await expect(tablet.me()).rejects.toMatchObject({ status: 401 });
  await streamEnded;

  // Races make one change: by the version, or by the key.
  const selected = await company.selected();
  const approvals = await onBoth(company.approver, ({ requests }) => outcome(requests.decide(selected, APPROVE)));
  expect(approvals.sort()).toEqual([...Array(3).fill('409 stale_version'), 'ok']);
  const bank = banking(company);
  await bank.open();
  const toPay = await company.invoice(await company.deliver(await admin.requests.get(selected.id)), '1000');
  const made = await onBoth(finance, ({ bankFiles }) => outcome(bankFiles.make(bank.inputFor(toPay))));
  expect(made.sort()).toEqual([...Array(3).fill('422 nothing_to_send'), 'ok']);
  await finance.bankFiles.cancel((await finance.bankFiles.list()).items[0].id, {});
  const invoiced = await admin.requests.get(selected.id);
  const payment = { paidOn: day(), amount: '1000', reference: 'Transfer' };
  const paid = await onBoth(finance, ({ requests }) => requests.recordPayment({ ...invoiced, key: 'once' }, payment));
  expect(paid.map((request) => request.finance.payments.length)).toEqual([1, 1, 1, 1]);

  // Both look for webhooks and reminders all the while. Stopping sends whatever either has claimed.
  const statuses = async () => (await admin.integrations.listDeliveries(webhook.id)).items.map(({ status }) => status);
  await expect.poll(statuses).toEqual(Array(5).fill('delivered'));
  const isReminder = ({ text }) => text.includes('waiting for 2 days');
  for (const { child } of servers) child.kill('SIGUSR2');
  await mail.waitFor(head.email, isReminder);
  for (const { stop } of servers) expect(await stop('SIGTERM')).toMatchObject({ exitCode: 0, stderr: '' });

  expect(mail.to(head.email).filter(isReminder)).toHaveLength(1);
  expect(receiver.messages.map(({ type }) => type).sort()).toEqual(
    ['approved', 'delivered', 'paid', 'submitted', 'submitted'].map((milestone) => `request.${milestone}`),
  );
});
