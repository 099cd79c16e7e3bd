import { HOUR } from '@countersign/core';
import { expect, test } from 'vitest';
import { FOUNDING } from '../../../../../test/support/company';
import { startInstallation } from '../../../../../test/support/server';
import { clientFor } from '../../../../../test/support/signing-in';
import { createCompany } from './create-company';
import { issueSetupLink } from './first-run';

const newLinkSecret = async (services) => new URL(await issueSetupLink(services)).hash.slice(1);

test('the link sets the company up and signs its administrator in, with no mail server', async () => {
  const { url, services, clock } = await startInstallation({ mailer: undefined });
  const visitor = clientFor(url);
  const lapsed = await newLinkSecret(services);
  clock.advance(HOUR);
  const secret = await newLinkSecret(services);
  expect(Buffer.from(secret, 'base64url')).toHaveLength(32);
  expect(JSON.stringify(await services.db.query.selectFrom('setupLinks').selectAll().execute())).not.toContain(secret);

  await expect(visitor.setUp(FOUNDING)).rejects.toMatchObject({ status: 422 });
  for (const wrong of ['', lapsed, secret.slice(1)])
    await expect(visitor.setUp({ ...FOUNDING, secret: wrong })).rejects.toMatchObject({ status: 403 });
  await expect(visitor.setUp({ ...FOUNDING, secret, currency: 'EURO' })).rejects.toMatchObject({
    errors: [{ path: 'currency' }],
  });
  expect(await visitor.installation()).toMatchObject({ company: null });

  const reply = await visitor.fetch(
    'POST',
    '/setup',
    { ...FOUNDING, secret },
    { 'accept-language': 'de-AT, en;q=0.5' },
  );
  const cookie = reply.headers.get('set-cookie');
  expect(cookie).toMatch(/HttpOnly; SameSite=Strict/);
  const me = await visitor.fetch('GET', '/me', undefined, { cookie: cookie.split(';')[0] });
  expect(await me.json()).toMatchObject({
    roles: ['requester', 'admin'],
    company: { name: FOUNDING.company, language: 'de' },
  });

  await expect(visitor.setUp({ ...FOUNDING, secret })).rejects.toMatchObject({ status: 403 });
  expect(await issueSetupLink(services)).toBeUndefined();
});

test('a race makes one administrator with one session', async () => {
  const { url, services } = await startInstallation();
  const secret = await newLinkSecret(services);
  const replies = await Promise.all(
    [1, 2, 3, 4].map((each) =>
      clientFor(url).fetch('POST', '/setup', { ...FOUNDING, secret, adminEmail: `a${each}@aldergate.test` }),
    ),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 403, 403, 403]);
  for (const table of ['users', 'sessions'])
    expect(await services.db.query.selectFrom(table).select('id').execute()).toHaveLength(1);
});

test('the setup command spends the link too', async () => {
  const { url, services } = await startInstallation();
  const secret = await newLinkSecret(services);
  await createCompany(services, FOUNDING);
  await expect(clientFor(url).setUp({ ...FOUNDING, secret })).rejects.toMatchObject({ status: 403 });
});
