import { expect } from '@playwright/test';
import { test } from '../support/browser';
import { openConsole, press, rowsOf } from '../support/console';

test('next year’s budgets are copied and edited, and this year’s stay', async ({ page, company }) => {
  const { admin } = company;
  const { year } = await admin.costCentres.create({ code: 'WS', name: 'Workshop', budget: '1500' });
  await openConsole(page, company, admin, '/cost-centres');

  await press(page, 'This year');
  await page.getByRole('menuitem', { name: String(year + 1) }).click();
  await expect(page.getByText(new RegExp(`Budgets for .*${year + 1} to`))).toBeVisible();
  await press(page, 'Copy budgets');
  await page.getByRole('menuitem', { name: `From ${year}` }).click();
  await press(page, 'Copy');
  await expect(rowsOf(page, 'Cost centres')).toContainText('€1,500');

  await press(page, 'Edit Workshop');
  await page.getByLabel(`Budget for ${year + 1}`).fill('1800');
  await press(page, 'Save changes');
  await expect(rowsOf(page, 'Cost centres')).toContainText('€1,800');
  expect((await admin.costCentres.list()).items).toMatchObject([{ budget: '1500.00' }]);
});
