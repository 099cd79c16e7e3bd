import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { checkMail } from '../../apps/server/src/operations/doctor/mail';
import { t } from '../../apps/server/src/platform/english';
import { readSettings } from '../../apps/server/src/platform/installation/settings';
import { smtpMailer } from '../../dev/same-thread-mailer';
import { openCommandFolder, SETUP_ARGUMENTS } from '../support/command';
import { FOUNDING, staffCompany } from '../support/company';
import { startExim } from '../support/exim';
import { eventually } from '../support/mailbox';
import { findExim } from '../support/programs';
import { askForCode } from '../support/signing-in';
import { refusal, startSmtpMock } from '../support/smtp-mock';

const MAILBOX = 'purchasing@aldergate.test';
const MAIL = { to: { name: 'Kim', email: 'kim@aldergate.test' }, subject: 'Hello', paragraphs: [] };

async function doctorSays(environment) {
  const { value } = await checkMail(readSettings({ MAIL_FROM: MAILBOX, ...environment })).next();
  return t(value.message);
}

/** Stands in for Microsoft 365: a token endpoint, and a mail server that takes only its latest token. */
async function startTenant() {
  const tenant = { tokens: [], expiresIn: 3599, down: false };
  const endpoint = createServer(async (request, reply) => {
    const form = Object.fromEntries(new URLSearchParams(await text(request)));
    const answer = (status, body) =>
      reply.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
    tenant.form = form;
    if (tenant.down) return answer(503, {});
    if (form.client_secret !== 's3cret~')
      return answer(401, {
        error: 'invalid_client',
        error_description: `AADSTS${form.client_secret === 'expired' ? 7000222 : 7000215}: No.\r\nTrace ID: 1`,
      });
    tenant.tokens.push(`token-${tenant.tokens.length}`);
    answer(200, { token_type: 'Bearer', access_token: tenant.tokens.at(-1), expires_in: tenant.expiresIn });
  }).listen(0, '127.0.0.1');
  await once(endpoint, 'listening');
  onTestFinished(() => void endpoint.close());

  const { host } = await startSmtpMock({
    onData: (stream, _session, done) => void text(stream).then((message) => ((tenant.message = message), done())),
    authMethods: ['LOGIN', 'XOAUTH2'],
    onAuth({ method, username, accessToken }, _session, done) {
      if (method !== 'XOAUTH2')
        return done(refusal(550, '5.7.30 Basic authentication is not supported for Client Submission.'));
      if (username !== MAILBOX || accessToken !== tenant.tokens.at(-1))
        return done(refusal(535, '5.7.3 Authentication unsuccessful'));
      done(null, { user: username });
    },
  });
  const environment = {
    SMTP_URL: `smtp://${MAILBOX}@${host}`,
    MAIL_FROM: MAILBOX,
    SMTP_TOKEN_URL: `http://127.0.0.1:${endpoint.address().port}/tenant/oauth2/v2.0/token`,
    SMTP_CLIENT_ID: 'countersign',
    SMTP_CLIENT_SECRET: 's3cret~',
  };
  return { tenant, host, environment };
}

test('OAuth signs in with one token until it ages or is refused, and outlasts a token endpoint that is down', async () => {
  const { tenant, environment } = await startTenant();
  const mailer = smtpMailer(readSettings(environment).smtp, () => (tenant.down = false));
  async function sendOnNewConnections(count) {
    const outcomes = await Promise.all(Array.from({ length: count }, () => mailer.deliver(MAIL)));
    await mailer.close();
    return outcomes.map(({ state }) => state).join();
  }

  tenant.down = true;
  expect([await sendOnNewConnections(3), await sendOnNewConnections(1)]).toEqual(['sent,sent,sent', 'sent']);
  expect(tenant.tokens).toHaveLength(1);
  expect(tenant.form).toEqual({
    grant_type: 'client_credentials',
    client_id: 'countersign',
    client_secret: 's3cret~',
    scope: 'https://outlook.office365.com/.default',
  });

  tenant.tokens.push('one that ends the first');
  expect(await sendOnNewConnections(1)).toBe('failed');
  tenant.expiresIn = 0;
  expect([await sendOnNewConnections(1), await sendOnNewConnections(1)]).toEqual(['sent', 'sent']);
  expect(tenant.tokens).toHaveLength(4);
});

test('doctor leads from a password that Microsoft 365 refuses to OAuth that works', async () => {
  const { host, environment } = await startTenant();
  expect(await doctorSays({ SMTP_URL: `smtp://${MAILBOX}:hunter2@${host}` })).toMatch(
    /5\.7\.30.*turned off signing in with a password.*SMTP_TOKEN_URL/,
  );
  const wrongSecret = await doctorSays({ ...environment, SMTP_CLIENT_SECRET: 'hunter2' });
  expect(wrongSecret).toContain('the secret’s value and not its ID');
  expect(wrongSecret).not.toContain('hunter2');
  expect(await doctorSays({ ...environment, SMTP_CLIENT_SECRET: 'expired' })).toContain('secret has expired');
  expect(await doctorSays({ ...environment, SMTP_URL: `smtp://sales@aldergate.test@${host}` })).toContain(
    'SMTP.SendAsApp',
  );
  expect(await doctorSays(environment)).toBe(`${host} took a test mail to ${MAILBOX}.`);
});

test('the built command gets a token in its mail thread, and mails a sign-in code with it', async () => {
  const { tenant, environment } = await startTenant();
  const place = await openCommandFolder(environment);
  onTestFinished(place.close);
  await place.run(SETUP_ARGUMENTS);
  await place.serve();
  await askForCode(place, FOUNDING.adminEmail);
  expect(await eventually('the code', () => tenant.message)).toContain('Subject: Your Countersign sign-in code');
});

test.each([
  [535, '5.7.139 Authentication unsuccessful, basic authentication is disabled.', 'SMTP_TOKEN_URL'],
  [
    535,
    '5.7.139 Authentication unsuccessful, SmtpClientAuthentication is disabled for the Tenant.',
    'Authenticated SMTP',
  ],
  [
    535,
    "5.7.139 Authentication unsuccessful, user is locked by your organization's security defaults policy.",
    'security policy',
  ],
  [535, '5.7.139 Authentication unsuccessful, the user credentials were incorrect.', 'user name and password'],
  [550, '5.7.60 SMTP; Client does not have permissions to send as this sender', 'Set MAIL_FROM'],
  [432, '4.3.2 Concurrent connections limit exceeded.', 'too many connections'],
  [421, '4.7.0 Try again later, closing connection. (EHLO)', '?name='],
])('doctor explains %i %s', async (code, answer, advice) => {
  const { host } = await startSmtpMock({ onAuth: (_login, _session, done) => done(refusal(code, answer)) });
  expect(await doctorSays({ SMTP_URL: `smtp://us:hunter2@${host}` })).toContain(advice);
});

test.skipIf(!findExim())('Exim takes codes, invitations and orders after STARTTLS and a login', async () => {
  const exim = await startExim();
  const place = await openCommandFolder();
  onTestFinished(place.close);
  await place.run(SETUP_ARGUMENTS);
  const trusting = { SMTP_URL: `smtp://purchasing:hunter2@${exim.host}`, NODE_EXTRA_CA_CERTS: exim.certificate };
  const doctor = async (settings) => (await place.run(['doctor'], settings)).stdout;
  expect(await doctor({ SMTP_URL: trusting.SMTP_URL })).toContain('NODE_EXTRA_CA_CERTS');
  expect(await doctor({ ...trusting, SMTP_URL: `smtp://purchasing:wrong@${exim.host}` })).toContain(
    'Check the user name and password',
  );

  // People sign in through the usual mail catcher, and stay signed in.
  const first = await place.serve();
  const { admin, buyer, supplier, preApproved, approved, day } = await staffCompany(place);
  const [sourcing, ordering] = [await preApproved(), await approved()];
  const gone = await admin.suppliers.create({ name: 'Gone Ltd', email: 'nobody@gone.test' });
  await first.stop('SIGTERM');
  await place.serve(trusting);

  await askForCode(place, buyer.email);
  await buyer.requests.sendOrder(ordering, { deliverTo: 'Gate 2' });
  await buyer.requests.inviteSuppliers(sourcing, { supplierIds: [supplier.id, gone.id], replyBy: day(3) });

  const arrival = (subject) =>
    eventually(subject, async () => (await exim.delivered()).find((mail) => subject.test(mail.subject)));
  const code = await arrival(/sign-in code/);
  expect(code.text).toMatch(/^\d{8}$/m);
  expect(code.headers.get('received')).toMatch(/helo=aldergate\.test.*with esmtpsa/s);
  await arrival(/asks for your quote/);
  expect((await arrival(/purchase order/i)).attachments.at(-1).content.toString('latin1')).toMatch(/^%PDF.*%%EOF\s*$/s);
  await arrival(/invitation to Gone Ltd was not mailed/);
  expect((await admin.company.summary()).mail.state).toBe('working');
});
