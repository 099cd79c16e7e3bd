import { resolve } from 'node:path';
import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('without settings the server keeps to this machine and trusts no proxy', () => {
  expect(readSettings({ PORT: ' ', SMTP_URL: '' })).toMatchObject({
    port: 4000,
    host: '127.0.0.1',
    publicUrl: 'http://localhost:4000',
    dataDir: resolve('data'),
    smtp: undefined,
    sms: undefined,
    oidc: undefined,
    trustedProxies: [],
  });
});

test('settings are taken as people write them', () => {
  const smtp = { url: 'smtp://me@firm.test:p%23ss@mail.firm.test:25/?requireTLS=false', from: 'Us <us@firm.test>' };
  const settings = readSettings({
    PUBLIC_URL: 'https://Purchasing.firm.test/',
    TRUST_PROXY: '10.0.0.0/8, ::1,',
    SMTP_URL: smtp.url,
    MAIL_FROM: smtp.from,
    SMS_URL: 'http://localhost:8080/send?from=firm',
    OIDC_ISSUER: 'https://ID.firm.test',
    OIDC_CLIENT_ID: 'countersign',
  });
  expect(settings).toMatchObject({
    publicUrl: 'https://purchasing.firm.test',
    trustedProxies: ['10.0.0.0/8', '::1'],
    smtp,
    sms: { url: 'http://localhost:8080/send?from=firm' },
    oidc: { issuer: 'https://id.firm.test/', clientId: 'countersign' },
  });
});

test('Microsoft’s limit is known by its host, and OAuth needs a mailbox without a password', () => {
  const smtp = (SMTP_URL, more) => readSettings({ SMTP_URL, MAIL_FROM: 'us@firm.test', ...more }).smtp;
  expect(smtp('smtp://us@firm.test@smtp.office365.com:587').mailsPerMinute).toBe(30);
  expect(smtp('smtp://smtp.office365.com', { SMTP_MAILS_PER_MINUTE: '15' }).mailsPerMinute).toBe(15);
  expect(smtp('smtp://mail.firm.test', { PUBLIC_URL: 'https://buy.firm.test:8443' })).toMatchObject({
    mailsPerMinute: undefined,
    publicHost: 'buy.firm.test',
  });

  const oauth = { SMTP_TOKEN_URL: 'https://id.firm.test/token', SMTP_CLIENT_ID: 'id', SMTP_CLIENT_SECRET: 'secret' };
  for (const url of ['smtp://mail.firm.test:587', 'smtp://us@firm.test:hunter2@mail.firm.test'])
    expect(() => smtp(url, oauth), url).toThrow('SMTP_URL must name the mailbox');
});

test.each([
  ['PORT', ['http', '0', '65536', '80.5']],
  ['PUBLIC_URL', ['purchasing.firm.test', 'ftp://firm.test', 'https://firm.test/purchasing', 'https://me@firm.test']],
  ['DATABASE_URL', ['mysql://db.firm.test', 'data.sqlite']],
  ['SECRET_KEY', ['secret']],
  ['SMTP_URL', ['mail.firm.test:587', 'https://mail.firm.test', 'smtp://', 'smtp://me:2027#go@mail.firm.test']],
  ['MAIL_FROM', ['Purchasing', 'us@firm.test\nBcc: them@firm.test']],
  ['SMTP_MAILS_PER_MINUTE', ['1', 'many', '2.5']],
  ['SMTP_TOKEN_URL', ['http://id.firm.test/token', 'https://id.firm.test/token-without-a-client']],
  ['SMS_URL', ['sms.firm.test', 'http://sms.firm.test', 'http://localhost.firm.test', 'https://me:secret@firm.test']],
  ['SMS_TOKEN', ['Bearer abc', 'abc\ndef']],
  ['OIDC_ISSUER', ['firm', 'http://id.firm.test', 'https://id.firm.test/.well-known/openid-configuration']],
  ['TRUST_PROXY', ['true', '1', '*', '10.0.0.1, proxy', '0.0.0.0/0', '::/0']],
])('a bad %s is named in one sentence', (name, values) => {
  for (const value of values)
    expect(() => readSettings({ [name]: value }), value).toThrow(new RegExp(`^${name} must .+\\.$`));
});
