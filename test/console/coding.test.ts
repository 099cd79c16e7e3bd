import { expect } from '@playwright/test';
import { test } from '../support/browser';
import { choose, expectAccessibleInBothModes, openConsole, press } from '../support/console';
import { invoicing } from '../support/incoming-invoices';

test.use({ reducedMotion: 'reduce' });

test('finance imports accounts, and splits an incoming invoice between two', async ({ page, company }) => {
  const { finance, delivered } = company;
  await finance.taxCodes.create({ code: 'V19', name: 'Standard', rate: '19' });
  const order = await delivered({ offer: { amount: '1190', recoverableTax: '190' } });
  const { id } = await invoicing(company).add(order, { taxRate: '19' });

  await openConsole(page, company, finance, '/ledger/import');
  const buffer = Buffer.from('Account number,Name\n0650,Equipment\n6845,Tools');
  await page.getByLabel('Choose a file').setInputFiles({ name: 'chart.csv', mimeType: 'text/csv', buffer });
  await press(page, 'Import 2 rows');
  await page.getByRole('link', { name: 'See accounts' }).click();
  await expect(page.getByRole('table', { name: 'Accounts' })).toContainText('Equipment');

  await openConsole(page, company, finance, `/incoming-invoices/${id}`);
  const coding = page.getByRole('group', { name: 'Coding' });
  const row = (number) => coding.getByRole('group', { name: `Row ${number}` });
  await expect(coding).toContainText('V19 Standard');
  await press(coding, 'Change coding');
  await choose(page, 'Account', '0650');
  await press(coding, 'Add a row');
  await row(1).getByLabel('Amount with tax').fill('952');
  await row(2).getByLabel('Amount with tax').fill('200');
  await row(2).getByRole('combobox', { name: 'Account' }).fill('Tools');
  await page.getByRole('option', { name: '6845 Tools' }).click();
  await press(page, 'Record invoice');
  await expect(coding.getByRole('alert')).toContainText('The rows add up to €1,152.00');
  await expectAccessibleInBothModes(page);
  await row(2).getByLabel('Amount with tax').fill('238');
  await press(page, 'Record invoice');
  await expect
    .poll(async () => (await finance.requests.get(order.id)).finance.invoices[0]?.coding)
    .toMatchObject([
      { ledgerAccount: { code: '0650' }, tax: '152.00' },
      { ledgerAccount: { code: '6845' }, tax: '38.00' },
    ]);
});
