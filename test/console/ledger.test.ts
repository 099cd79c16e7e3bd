import { lastMonthEnd } from '@countersign/core';
import { expect } from '@playwright/test';
import { test } from '../support/browser';
import { expectAccessibleInBothModes, openConsole, press, rowsOf } from '../support/console';
import { doubleTap, dropReply } from '../support/form-trials';
import { invoicing } from '../support/incoming-invoices';

test.use({ reducedMotion: 'reduce' });

test('finance exports and closes last month once, despite a double click and a lost reply', async ({
  page,
  company,
}) => {
  const { finance, hire, delivered, invoice, day } = company;
  const monthEnd = lastMonthEnd(day());
  await invoice(await delivered(), '1000', { issuedOn: monthEnd, recoverableTax: '50' });
  await finance.taxCodes.create({ code: 'V19', name: 'Standard rate', rate: '19' });
  await invoicing(company).add(await delivered(), { issuedOn: monthEnd });
  const dialog = (name) => page.getByRole('dialog', { name });

  await openConsole(page, company, finance, '/ledger');
  await expect(page.getByText('No exports yet')).toBeVisible();
  await press(page, 'New export');
  await expect(page.getByLabel('Entries up to')).toHaveValue(monthEnd);
  await expect(dialog('New export')).toContainText('1 invoice has tax but no tax code');
  expect(await dropReply(page, () => press(page, 'Export'))).toBe(200);
  await expect(page.getByText('It is not known whether')).toBeVisible();
  const downloading = page.waitForEvent('download');
  await doubleTap(page.getByRole('button', { name: 'Export', exact: true }));
  expect((await downloading).suggestedFilename()).toBe(`journal_1_${monthEnd}.zip`);
  await expect(rowsOf(page, 'Exports')).toHaveText([/Export 1.*Fay Finance/]);
  await expectAccessibleInBothModes(page);

  await page.getByRole('link', { name: 'Closing' }).click();
  await press(page, 'Close a month');
  await doubleTap(dialog('Close a month').getByRole('button', { name: 'Close a month' }));
  await expect(dialog('Close everything up to')).toContainText(/cannot be reopened.*Invoiced, not paid€1,000.00/);
  await expect(dialog('Close everything up to')).toContainText('1 incoming invoice up to this day is not recorded');
  await expectAccessibleInBothModes(page);
  expect(await dropReply(page, () => press(page, 'Close for good'))).toBe(200);
  await expect(page.getByText('It is not known whether')).toBeVisible();
  await press(dialog('Close a month'), 'Close a month');
  await press(page, 'Close for good');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(rowsOf(page, 'Closing')).toHaveCount(1);
  await page.getByRole('link', { name: 'Invoiced, not paid' }).click();
  await expect(page.getByText('Closed', { exact: true })).toBeVisible();

  await page.getByRole('link', { name: 'Open invoices' }).click();
  await page.getByRole('checkbox', { name: 'Tick all on this page' }).check();
  await page.getByRole('button', { name: 'Record payments' }).click();
  await page.getByLabel('Paid on').fill(monthEnd);
  await expect(page.getByText('This day is in a closed month')).toBeVisible();

  page.on('dialog', (leaving) => leaving.accept());
  await openConsole(page, company, await hire('Ulla Auditor', ['auditor']), '/ledger');
  await expect(page.getByRole('button', { name: 'Download' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'New export' })).toHaveCount(0);
});

test('the side bar marks the entry that a page belongs to', async ({ page, company }) => {
  const current = page.getByRole('banner').locator('[aria-current="page"]');
  await openConsole(page, company, company.finance, '/bank-accounts');
  await expect(current).toHaveText(['Suppliers']);
  await page.getByRole('link', { name: 'Ledger' }).click();
  await page.getByRole('link', { name: 'Closing' }).click();
  await expect(current).toHaveText(['Ledger']);
});
