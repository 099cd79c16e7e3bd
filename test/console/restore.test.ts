import { expect } from '@playwright/test';
import { applySafeguards } from '../../apps/server/src/operations/backup/restore-safeguards';
import { test } from '../support/browser';
import { expectAccessibleInBothModes, openConsole, press } from '../support/console';
import { withSession } from '../support/signing-in';
import { fakeNetwork } from '../support/webhook-receiver';

test('after a restore the console says what to check, and keys and webhooks are resumed', async ({ page, company }) => {
  const { services, admin } = company;
  services.webhookNetwork = fakeNetwork({});
  await admin.integrations.createKey({ name: 'Ledger' });
  await admin.integrations.createWebhook({ url: 'https://books.test/hook' });
  await services.db.write(() => applySafeguards(services, { takenAt: new Date(services.now()).toISOString() }));
  const agree = (name) => page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

  await openConsole(page, company, await withSession(company, admin), '/audit');
  const notice = page.getByRole('alert').filter({ hasText: 'restored from a backup of' });
  await expect(notice).toContainText('Deactivate the people who have left');
  await expect(page.getByText('Skipped numbers')).toBeVisible();
  await notice.getByRole('link', { name: 'Integrations' }).click();
  const paused = page.getByText('Paused', { exact: true });
  await expect(paused).toHaveCount(2);
  await expectAccessibleInBothModes(page);

  for (const name of ['Ledger', 'books.test']) {
    await press(page, `Resume ${name}`);
    await agree('Resume');
  }
  await expect(paused).toHaveCount(0);
  await press(page, 'Mark as checked');
  await agree('Remove notice');
  await expect(notice).toHaveCount(0);
});
