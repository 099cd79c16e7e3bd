import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { banking, ibanOf, textsOf } from '../support/bank-files';
import { test } from '../support/browser';
import { expectAccessibleInBothModes, openConsole, press, rowsOf } from '../support/console';

test('finance ticks every page, downloads one file, and confirms it without the transfer that failed', async ({
  page,
  company,
}) => {
  const { admin, finance, delivered, invoice, invoiced } = company;
  const bank = banking(company);
  const [cedar, dunn] = await Promise.all(['Cedar', 'Dunn'].map((name) => admin.suppliers.create({ name })));
  let many = await delivered();
  for (let count = 1; count <= 25; count++) many = await invoice(many, '40', { invoiceNumber: `B-${count}` });
  for (const { id } of [cedar, dunn]) await invoiced({ offer: { supplierId: id } });

  await openConsole(page, company, finance, '/invoices');
  await expect(page.getByRole('button', { name: 'Record payments' })).toBeVisible();
  await expect(page.getByText(/bank/i)).toHaveCount(0);
  await bank.open();
  await bank.giveAccount(cedar, { iban: ibanOf(2) });
  await page.reload();

  await press(page, 'Tick all pages');
  await press(page, 'Make bank file');
  const drawer = page.getByRole('dialog');
  await expect(drawer).toContainText('26 invoices · 2 transfers · €2,000.00');
  await expect(drawer).toContainText('Dunn has no confirmed bank account');
  await expect(drawer.getByText('First payment to this account')).toHaveCount(2);
  const [download] = await Promise.all([page.waitForEvent('download'), press(drawer, 'Download file')]);
  expect(textsOf(await readFile(await download.path(), 'utf8'), 'IBAN').slice(1)).toEqual([ibanOf(1), ibanOf(2)]);
  await expect(rowsOf(page, 'In the file')).toContainText([/Birch.*Sent to bank/, /Cedar.*Sent to bank/]);
  await expectAccessibleInBothModes(page);

  await press(page, 'Confirm payment');
  await drawer.getByRole('checkbox', { name: 'Cedar' }).uncheck();
  await press(drawer, 'Confirm');
  await expect(rowsOf(page, 'In the file')).toContainText([/Birch.*Paid/, /Cedar.*Not paid/]);
  await page.getByRole('link', { name: 'Open invoices' }).click();
  await expect(rowsOf(page, 'Open invoices')).toHaveText([/Cedar/, /Dunn/]);
});
