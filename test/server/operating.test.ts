import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { freePort } from '../../dev/free-port';
import { fileForm } from '../support/sample-files';
import { newDatabaseUrl } from '../support/server';
import { signIn } from '../support/signing-in';
import { newPlace, refusalOf, startCompanyIn } from '../support/stored-company';

test('doctor says what to fix, and restore-access makes an administrator on the record', async () => {
  const place = await newPlace(await newDatabaseUrl());
  const company = await startCompanyIn(place);
  const { admin, buyer, requester } = company;
  await requester.files.upload(fileForm());

  const well = await place.run(['doctor']);
  expect(well).toMatchObject({ exitCode: 0, stdout: expect.stringContaining(`took a test mail to ${admin.email}`) });
  expect(place.mail.all).toMatchObject([{ to: admin.email, subject: 'Mail from Countersign works' }]);

  const nobody = `127.0.0.1:${await freePort()}`;
  await rename(join(place.folder, 'data/files'), join(place.folder, 'unmounted'));
  const [ill, cutOff] = await Promise.all([
    place.run(['doctor'], {
      SMTP_URL: `smtp://mailer:hunter2@${nobody}`,
      SECRET_KEY: 'another'.repeat(5),
      PUBLIC_URL: 'https://purchasing.aldergate.test',
      OIDC_ISSUER: `http://${nobody}`,
      OIDC_CLIENT_ID: 'countersign',
    }),
    place.run(['doctor'], { DATABASE_URL: `postgres://me:hunter2@${nobody}/purchasing`, SMTP_URL: '' }),
  ]);
  const toFix = ({ stdout }) => stdout.split('\n').filter((line) => line.startsWith('FIX'));
  const saying = (...parts) => parts.map((part) => expect.stringContaining(part));
  expect(toFix(ill)).toEqual(
    saying(
      'SECRET_KEY is not',
      'Its files are not in',
      'does not exist',
      'host and port in SMTP_URL',
      'OIDC_ISSUER',
      'TRUST_PROXY',
    ),
  );
  expect(toFix(cutOff)).toEqual(saying('DATABASE_URL cannot be used', 'does not exist', 'Set SMTP_URL and MAIL_FROM'));
  expect([ill.exitCode, cutOff.exitCode]).toEqual([1, 1]);
  expect(JSON.stringify([ill, cutOff])).not.toContain('hunter2');

  await admin.users.update(buyer.id, { active: false });
  expect(await refusalOf(place.run(['restore-access', 'noor@aldergate.test']))).toContain('give --name');
  await place.run(['restore-access', buyer.email.toUpperCase()]);
  await place.run(['restore-access', 'noor@aldergate.test', '--name', 'Noor Haddad']);
  expect(existsSync(join(place.folder, 'data/files'))).toBe(false);

  const { items } = await (await signIn(company, buyer.email)).company.audit({ limit: 2 });
  expect(items).toMatchObject([
    { actor: null, subjectName: 'Noor Haddad', before: null, after: { roles: ['requester', 'admin'] } },
    { actor: null, before: { active: false, roles: ['buyer'] }, after: { active: true, roles: ['buyer', 'admin'] } },
  ]);
  expect(place.mail.all).toContainEqual(
    expect.objectContaining({ to: admin.email, subject: 'Bea Buyer’s access was changed' }),
  );
});
