import { HOUR } from '@countersign/core';
import { expect } from '@playwright/test';
import { Webhook } from 'standardwebhooks';
import { expectAccessible, test } from '../support/browser';
import { expectAccessibleInBothModes, openConsole, press, rowsOf } from '../support/console';
import { clientFor } from '../support/signing-in';
import { fakeNetwork, openReceiver } from '../support/webhook-receiver';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function copySecret(page) {
  await press(page, 'Copy');
  await expect(page.getByRole('button', { name: 'Copied' })).toBeVisible();
  await press(page, 'Done');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  return page.evaluate(() => navigator.clipboard.readText());
}

test('a key is created, tried in the API docs and revoked', async ({ page, context, company }) => {
  const { number } = await company.submitted();
  await openConsole(page, company, company.admin, '/integrations');
  await expect(page.getByText('No API keys yet')).toBeVisible();
  await press(page, 'New key');
  await page.getByLabel('Name').fill('Ledger');
  await press(page, 'Create key');
  await expect(page.getByText('It is not shown again')).toBeVisible();
  await expectAccessibleInBothModes(page);
  const key = await copySecret(page);
  await expect(rowsOf(page, 'API keys')).toHaveText([new RegExp(`LedgerEnds in ${key.slice(-4)}.*Ada AdminNever`)]);

  const origins = new Set();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  const [docs] = await Promise.all([
    context.waitForEvent('page'),
    page.getByRole('link', { name: 'API docs' }).click(),
  ]);
  await press(docs, 'Authorize');
  await docs.locator('.auth-container input').first().fill(key);
  await docs.keyboard.press('Enter');
  await docs.getByRole('button', { name: 'Close', exact: true }).last().click();
  await docs.getByRole('link', { name: 'Requests', exact: true }).click();
  await docs.getByText('List requests').click();
  await press(docs, 'Try it out');
  const answered = docs.waitForResponse(/\/requests/);
  await press(docs, 'Execute');
  expect(await (await answered).json()).toMatchObject({ items: [{ number }] });
  expect([...origins]).toEqual([company.url]);
  await docs.close();

  // The server answers without waiting for its note of the key's use.
  await expect.poll(async () => (await company.admin.integrations.listKeys()).items[0].lastUsedAt).not.toBeNull();
  await page.reload();
  await expect(rowsOf(page, 'API keys')).toContainText('just now');
  await press(page, 'Revoke Ledger');
  await press(page.getByRole('dialog'), 'Revoke');
  await expect(page.getByText('No API keys yet')).toBeVisible();
  expect((await clientFor(company.url, key).fetch('GET', '/requests')).status).toBe(401);
});

test('a webhook is added, tested, retried after a failure and deleted', async ({ page, company }) => {
  const receiver = await openReceiver();
  page.on('close', receiver.close);
  const names = { 'ledger.test': ['10.0.0.7'], 'printer.test': ['10.0.0.8'] };
  company.services.webhookNetwork = fakeNetwork({ ...receiver, names, privateHosts: ['ledger.test'] });

  await openConsole(page, company, company.admin, '/integrations');
  await press(page, 'New webhook');
  await page.getByLabel('Receiver’s address').fill('http://printer.test/purchases');
  await press(page, 'Add webhook');
  await expect(page.getByText('printer.test is on a private network')).toBeVisible();
  await page.getByLabel('Receiver’s address').fill('http://ledger.test/purchases');
  await press(page, 'Add webhook');
  const secret = await copySecret(page);

  await press(page, 'Test ledger.test');
  await expect(rowsOf(page, 'Webhooks')).toContainText('DeliveredThe receiver answered 200 OK');
  const [{ body, headers }] = receiver.messages;
  expect(new Webhook(secret).verify(body, headers)).toMatchObject({ type: 'webhook.test' });

  receiver.answer = (reply) => reply.writeHead(503).end();
  const { number } = await company.submitted();
  await expectAccessibleInBothModes(page);
  await expect(rowsOf(page, 'Webhooks')).toContainText('Will retryThe receiver answered 503 Service Unavailable');
  await press(page, 'Results of ledger.test');
  await expect(rowsOf(page, 'Messages')).toHaveText([/submitted.*Will retry.*Next try/, /Test message.*Delivered/]);
  await expect(page.getByText('1 message is undelivered')).toBeVisible();
  await expectAccessible(page);

  // Turned back, so that it is not the next automatic try that delivers it.
  company.clock.advance(-HOUR);
  receiver.answer = (reply) => reply.end();
  await press(page, `Retry ${number} submitted`);
  await expect(rowsOf(page, 'Messages').first()).toContainText('Delivered');

  await press(page, 'Delete');
  await press(page.getByRole('dialog'), 'Delete');
  await expect(page.getByText('No webhooks yet')).toBeVisible();
});
