import { expect } from '@playwright/test';
import { SMALL, test } from '../support/app';
import { expectAccessibleInBothModes, openConsole, press, rowsOf } from '../support/console';
import { invoicing } from '../support/incoming-invoices';
import { inspect } from './inspection';

const [OLD, NEW, OURS] = ['DE89370400440532013000', 'BE68539007547034', 'NL91ABNA0417164300'];

test('imported accounts are confirmed together, and a forged one is refused on the phone', async ({
  company,
  openApp,
  page,
}) => {
  const { admin, finance, approver, supplier, delivered } = company;
  await openConsole(page, company, admin, '/settings');
  await page.getByLabel('IBAN').fill(OURS);
  await page.getByLabel('BIC').fill('?');
  await page.getByLabel('IBAN').clear();
  await press(page, 'Save changes');
  await expect(page.getByLabel('BIC')).toHaveAttribute('aria-invalid', 'true');
  await page.getByLabel('IBAN').fill(OURS);
  await page.getByLabel('BIC').clear();
  await press(page, 'Save changes');
  await expect
    .poll(async () => (await admin.company.get()).bankAccount)
    .toEqual({ iban: OURS, bic: null, holder: 'Aldergate Works' });

  await openConsole(page, company, finance, '/suppliers');
  await page.getByRole('link', { name: 'Bank accounts' }).click();
  await page.getByRole('main').getByRole('link', { name: 'Import' }).click();
  const buffer = Buffer.from(`Supplier,IBAN\nBirch Supplies,${OLD}`);
  await page.getByLabel('Choose a file').setInputFiles({ name: 'accounts.csv', mimeType: 'text/csv', buffer });
  await expect(page.getByText('told by mail')).toBeVisible();
  await press(page, 'Import 1 row');
  await expect(page.getByText('now wait for a second person')).toBeVisible();

  await openConsole(page, company, admin);
  await page.getByRole('link', { name: 'See accounts' }).click();
  await expect(rowsOf(page, 'Bank accounts')).toContainText(['DE89 3704 0044 0532 0130 00']);
  await page.getByRole('checkbox', { name: 'Tick every first account' }).check();
  await expectAccessibleInBothModes(page);
  await press(page, 'Confirm 1 account');
  await press(page.getByRole('dialog'), 'Confirm');
  await expect(page.getByText('Nothing to confirm')).toBeVisible();

  const forged = await invoicing(company).add(await delivered(), { iban: NEW });
  await openConsole(
    page,
    company,
    await company.hire('Otto Other', ['admin', 'finance']),
    `/incoming-invoices/${forged.id}`,
  );
  await expect(page.getByText('Another bank account')).toBeVisible();
  await expect(page.getByText('Call the supplier on a number')).toBeVisible();
  await press(page, 'Enter account');
  await expect(page.getByRole('dialog').getByLabel('IBAN')).toHaveValue('BE68 5390 0754 7034');
  await press(page, 'Save account');
  await expect(page.getByText('a new account that is not confirmed yet')).toBeVisible();

  const aron = await openApp(approver, '/', SMALL);
  await aron.press(/^1 bank account to confirm/);
  await aron.sees('BE68 5390 0754 7034', 'The new account is in another country.');
  await inspect(aron, 'Bank accounts');
  await aron.press('Refuse the account of Birch Supplies');
  await aron.sheet.fill({ Reason: 'Birch knows nothing of it' });
  await aron.finish('Refuse');
  await aron.sees('Nothing to confirm');
  expect(await admin.bankAccounts.ofSupplier(supplier.id)).toMatchObject({
    account: null,
    earlier: [{ status: 'refused' }, { status: 'replaced' }],
  });
});
