import { expect, onTestFinished, test } from 'vitest';
import { actAs } from '../../../../dev/act-as';
import { smtpMailer } from '../../../../dev/same-thread-mailer';
import { FOUNDING } from '../../../../test/support/company';
import { startCompany, startInstallation } from '../../../../test/support/server';
import { refusal, startSmtpMock } from '../../../../test/support/smtp-mock';
import { createCompany } from '../features/setup/create-company';
import { MAIL_LOST_AFTER } from '../platform/mail/tracking';

async function administratorWith(mailer) {
  const { url, services } = await startInstallation({ mailer });
  return actAs(services, url, (await createCompany(services, FOUNDING)).id);
}

/** A mail server that refuses everything for as long as it has a `complaint`. */
async function startMoodyServer() {
  const mood = { complaint: undefined };
  const { url } = await startSmtpMock({
    onMailFrom: (_from, _session, done) => done(mood.complaint && refusal(550, mood.complaint)),
  });
  return { mood, url };
}

test('the state of mail follows the test mail and ordinary mail, in the server’s own words', async () => {
  const { mood, url } = await startMoodyServer();
  const admin = await administratorWith(smtpMailer({ url, from: 'purchasing@aldergate.test' }, () => undefined));
  const eventualState = () => expect.poll(async () => (await admin.company.summary()).mail);
  const { id } = await admin.users.create({ name: 'Nina New', email: 'nina@aldergate.test' });
  await eventualState().toEqual({ state: 'untried', problem: null, at: null });

  mood.complaint = 'Sender is not verified';
  expect(await admin.company.sendTestMail()).toMatchObject({
    state: 'failing',
    problem: expect.stringContaining('550 Sender is not verified'),
  });
  await expect(admin.users.welcome({ to: 'new' })).rejects.toThrow('Mail is failing');
  expect((await admin.company.summary()).users.notWelcomed).toBe(1);

  mood.complaint = undefined;
  await admin.users.welcome({ to: [id] });
  await eventualState().toMatchObject({ state: 'working', problem: null });

  mood.complaint = 'Quota used up';
  await admin.users.update(id, { roles: ['buyer'] });
  await eventualState().toMatchObject({ state: 'failing', problem: expect.stringContaining('Quota used up') });

  mood.complaint = undefined;
  expect(await admin.company.sendTestMail()).toMatchObject({ state: 'working' });
});

test('a welcome mail that is refused or lost does not count, and a bad address is not failing mail', async () => {
  const { admin, mail, services, clock } = await startCompany();
  const add = (name) => admin.users.create({ name, email: `${name}@aldergate.test` });
  const [nina, omar] = [await add('nina'), await add('omar')];
  const counts = async () => (await admin.company.summary()).users;

  mail.refuse(nina.email, 550);
  await admin.users.welcome({ to: 'new' });
  await expect
    .poll(counts)
    .toMatchObject({ notWelcomed: 1, welcomesFailed: 1, failedAddresses: [nina.email], welcomesUnderWay: 0 });
  expect(await admin.users.activity(nina.id)).toMatchObject({
    welcomedAt: null,
    welcomeProblem: expect.stringContaining('550'),
  });
  expect(await admin.users.activity(omar.id)).toMatchObject({ welcomedAt: expect.any(String), welcomeProblem: null });

  mail.refuse(admin.email, 550);
  expect((await admin.company.sendTestMail()).problem).toContain('550');
  expect((await admin.company.summary()).mail).toMatchObject({ state: 'working', problem: null });

  const neverAnswered = new Promise((answer) => onTestFinished(() => answer({ state: 'sent' })));
  services.mailer.deliver = () => neverAnswered;
  expect(await admin.users.welcome({ to: 'new' })).toEqual({ sent: 1 });
  expect(await counts()).toMatchObject({ notWelcomed: 0, welcomesUnderWay: 1 });
  clock.advance(MAIL_LOST_AFTER + 1);
  expect(await counts()).toMatchObject({ notWelcomed: 1, welcomesFailed: 1, welcomesUnderWay: 0 });
  expect((await admin.users.activity(nina.id)).welcomeProblem).toBe('The server stopped while sending it');
});

test('with no mail server, the settings to add are named and nobody counts as welcomed', async () => {
  const admin = await administratorWith(undefined);
  const { id } = await admin.users.create({ name: 'Nina New', email: 'nina@aldergate.test' });

  expect(await admin.company.sendTestMail()).toMatchObject({ state: 'not_configured' });
  await expect(admin.users.welcome({ to: [id] })).rejects.toThrow('SMTP_URL');
  expect(await admin.company.summary()).toMatchObject({ mail: { state: 'not_configured' }, users: { notWelcomed: 1 } });
});
