import { DAY } from '@countersign/core';
import { expect } from '@playwright/test';
import { test } from '../support/browser';
import { choose, expectAccessibleInBothModes, openConsole, press, rowsOf } from '../support/console';
import { withSession } from '../support/signing-in';

test('“Add rate” asks before it replaces one, an import renews an old one, and one can be removed', async ({
  page,
  company,
}) => {
  await company.admin.exchangeRates.set('USD', { rate: '1.25' });
  company.clock.advance(40 * DAY);
  const admin = await withSession(company, company.admin);
  await openConsole(page, company, admin, '/import?kind=exchange-rates');
  const file = { name: 'rates.csv', mimeType: 'text/csv', buffer: Buffer.from('Currency,Rate\nUSD,1.25') };
  await page.locator('input[type=file]').setInputFiles(file);
  await expect(page.getByText('Will be dated today')).toBeVisible();
  await press(page, 'Import 1 row');
  await page.getByRole('link', { name: 'See exchange rates' }).click();
  expect((await admin.reports.attention()).oldRates).toEqual([]);

  await press(page, 'Add rate');
  await choose(page, 'Currency', 'USD');
  await page.getByLabel('1 EUR buys').fill('1.26');
  await press(page, 'Save rate');
  const question = page.getByRole('dialog', { name: 'Replace the rate for USD?' });
  await expect(question).toContainText(/Until now1 EUR = 1.25 USD.*From now on1 EUR = 1.26 USD/);
  expect((await admin.exchangeRates.list()).items).toMatchObject([{ rate: '1.25' }]);
  await press(question, 'Replace it');
  await expect(rowsOf(page, 'Exchange rates')).toContainText(['1 EUR = 1.26 USD']);

  await press(page, 'Edit USD');
  await press(page, 'Remove rate');
  await press(page.getByRole('dialog', { name: 'Remove the rate for USD?' }), 'Remove it');
  await expect(page.getByText('No exchange rates yet')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('an administrator who approves is told beside the field whom to ask', async ({ page, company }) => {
  const max = await company.hire('Max Manager', ['admin', 'final_approver']);
  await openConsole(page, company, max, '/exchange-rates');
  await press(page, 'Add rate');
  await choose(page, 'Currency', 'USD');
  const rate = page.getByLabel('1 EUR buys');
  await rate.fill('1000');
  await press(page, 'Save rate');
  await expect(rate).toHaveAccessibleDescription(/ask Ada Admin to enter the first rate for USD/);
  await expect(rate).toHaveValue('1000');
  await press(page, 'Cancel');
  await press(page, 'Discard');

  await page.getByRole('link', { name: 'Settings' }).click();
  const tolerance = page.getByLabel('Invoice tolerance');
  await tolerance.fill('50');
  await press(page, 'Save changes');
  await expect(tolerance).toHaveAccessibleDescription(/ask Ada Admin to raise the invoice tolerance/);
  await tolerance.fill('4');
  await press(page, 'Save changes');
  await expect(page.getByText('The settings are saved')).toBeVisible();
});

test('suppliers that share a tax number need attention until one is deactivated', async ({ page, company }) => {
  const {
    admin,
    supplier,
    services: { db },
  } = company;
  await admin.suppliers.create({ name: 'Birch NV', taxNumber: 'BE0123456749' });
  // Only an upgrade leaves such a pair.
  const twin = { taxNumber: 'BE0123.456.749', taxKey: 'be0123456749' };
  await db.write(() => db.query.updateTable('suppliers').set(twin).where('id', '=', supplier.id).execute());
  await company.submitted();

  await openConsole(page, company, admin);
  const attention = page.getByRole('list', { name: 'Needs attention' });
  await expect(attention).toContainText(/2 suppliers have the same tax number.*Birch NV.*Birch Supplies/);
  await expectAccessibleInBothModes(page);
  await press(attention, 'Edit Birch NV, BE0123456749');
  await page.getByRole('dialog').getByLabel('Active').uncheck();
  await press(page, 'Save changes');
  await expect(page.getByText('Birch NV is saved')).toBeVisible();
  await expect(page.getByText('have the same tax number')).toBeHidden();
});
