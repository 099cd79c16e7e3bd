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

test.each([
  ['PORT', ['http', '0', '65536', '80.5']],
  ['PUBLIC_URL', ['purchasing.firm.test', 'ftp://firm.test', 'https://firm.test/purchasing', 'https://me@firm.test']],
  ['DATABASE_URL', ['mysql://db.firm.test', 'data.sqlite']],
  ['SECRET_KEY', ['secret']],
  ['SMTP_URL', ['mail.firm.test:587', 'https://mail.firm.test', 'smtp://', 'smtp://me:2027#go@mail.firm.test']],
  ['MAIL_FROM', ['Purchasing', 'us@firm.test\nBcc: them@firm.test']],
  ['SMS_URL', ['sms.firm.test', 'http://sms.firm.test', 'http://localhost.firm.test', 'https://me:secret@firm.test']],
  ['SMS_TOKEN', ['Bearer abc', 'abc\ndef']],
  ['OIDC_ISSUER', ['firm', 'http://id.firm.test', 'https://id.firm.test/.well-known/openid-configuration']],
  ['TRUST_PROXY', ['true', '1', '*', '10.0.0.1, proxy', '0.0.0.0/0', '::/0']],
])('a bad %s is named in one sentence', (name, values) => {
  for (const value of values)
    expect(() => readSettings({ [name]: value }), value).toThrow(new RegExp(`^${name} must .+\\.$`));
});
