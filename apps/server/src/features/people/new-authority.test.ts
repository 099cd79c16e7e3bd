import { HOUR } from '@countersign/core';
import { expect, test } from 'vitest';
import { startCompany } from '../../../../../test/support/server';
import { clientFor, receiveHandOff } from '../../../../../test/support/signing-in';

test('the other administrators hear of a new approver, who gets no mail about it', async () => {
  const { admin, hire, mail } = await startCompany();
  const other = await hire('Otto Other', ['admin']);

  const twin = { name: 'Ada Again', email: 'again@aldergate.test', roles: ['final_approver'], approvalLimit: null };
  await admin.users.create(twin);

  const { text } = await mail.waitFor(other.email, ({ subject }) => subject.includes('Ada Again'));
  expect(text).toContain('Approval limit: unlimited.');
  expect(mail.to(twin.email)).toEqual([]);
});

test('an administrator’s lapsed browser session does not come back when they lose the role', async () => {
  const company = await startCompany();
  const other = await company.hire('Otto Other', ['admin']);
  const browser = clientFor(company.url);
  const opened = await browser.fetch('POST', '/auth/session', {
    ...(await receiveHandOff(company, other.email)),
    cookie: true,
  });
  const cookie = opened.headers.get('set-cookie').split(';')[0];
  expect((await browser.fetch('GET', '/me', undefined, { cookie })).status).toBe(200);

  company.clock.advance(13 * HOUR);
  await company.admin.users.update(other.id, { roles: ['requester'] });

  expect((await browser.fetch('GET', '/me', undefined, { cookie })).status).toBe(401);
});
