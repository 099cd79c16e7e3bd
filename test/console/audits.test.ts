import { expect } from '@playwright/test';
import { test } from '../support/browser';
import { expectAccessibleInBothModes, openConsole, press } from '../support/console';

const CHANGES = /^(Add|New|Edit|Save|Import|Copy|Send|Remind|Revoke|Remove|Delete|Deactivate|End|Record|Choose)\b/;

test('an auditor opens every page with no button that changes anything, and downloads the ZIP', async ({
  page,
  company,
}) => {
  const { admin } = company;
  await admin.costCentres.create({ code: 'WS', name: 'Workshop', budget: '1500' });
  await admin.reviewRules.create({ name: 'Board', reviewerIds: [admin.id], above: '9000' });
  await admin.exchangeRates.set('USD', { rate: '1.1' });
  await admin.integrations.createKey({ name: 'Ledger' });
  await company.invoiced();
  const refused = [];
  page.on('response', (reply) => reply.status() === 403 && refused.push(reply.url()));
  await openConsole(page, company, await company.hire('Ulla Auditor', ['auditor']));

  const entries = page.getByRole('navigation', { name: 'Console' }).getByRole('link');
  await expect(entries).toContainText(['Overview', 'Users', 'Audit log', 'Settings']);
  await expect(entries.filter({ hasText: /^Import$/ })).toHaveCount(0);
  for (const entry of await entries.all()) {
    await entry.click();
    await expect(entry).toHaveAttribute('aria-current', 'page');
    await expect(page.getByText('View only')).toBeVisible();
    await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0);
    await expect(page.getByRole('main').getByRole('button', { name: CHANGES })).toHaveCount(0);
  }

  await entries.filter({ hasText: 'Users' }).click();
  await press(page, 'Open Bea Buyer');
  const drawer = page.getByRole('dialog');
  await expect(drawer.getByLabel('Name', { exact: true })).toHaveValue('Bea Buyer');
  await expect(drawer.locator('input:visible:not([readonly], :disabled)')).toHaveCount(0);
  await expect(drawer.getByRole('button')).toHaveAccessibleName('Close');
  await expectAccessibleInBothModes(page);
  await press(drawer, 'Close');

  await entries.filter({ hasText: /^Requests$/ }).click();
  await press(page, 'Export');
  const downloading = page.waitForEvent('download');
  await page.getByRole('menuitem', { name: 'Dossiers and files (ZIP)' }).click();
  const download = await downloading;
  expect([download.suggestedFilename(), await download.failure()]).toEqual([`dossiers-${company.day()}.zip`, null]);
  expect(refused).toEqual([]);
});
