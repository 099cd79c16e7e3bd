import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { readXlsx } from 'hucre/xlsx';
import { test } from '../support/browser';
import { expectAccessibleInBothModes, openConsole, press, rowsOf } from '../support/console';
import { SAMPLES } from '../support/sample-files';

const chooseFile = (page, name, content) =>
  page.locator('input[type=file]').setInputFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });

async function downloaded(page, start) {
  const [download] = await Promise.all([page.waitForEvent('download'), start()]);
  return readFile(await download.path());
}

test('an administrator matches columns, sees problems first and imports the good rows', async ({ page, company }) => {
  const { admin, supplier } = company;
  await admin.suppliers.update(supplier.id, { category: 'Hardware' });
  await openConsole(page, company, admin, '/import?kind=suppliers');

  await press(page, 'Download template');
  const template = await downloaded(page, () => page.getByRole('menuitem', { name: 'CSV' }).click());
  expect(String(template)).toContain('"Name","Tax number"');

  await chooseFile(page, 'offer.pdf', SAMPLES.pdf);
  await expect(page.getByRole('alert')).toContainText('This file is not a spreadsheet');
  await expectAccessibleInBothModes(page);

  await chooseFile(
    page,
    'vendors.csv',
    'Creditor;Group;Active\nAsh;Wood;yes\nBirch Supplies;Tools;yes\nElm;Wood;Maybe',
  );
  await expect(page.getByRole('alert')).toContainText('No column was found for “Name”');
  await expect(page.getByRole('button', { name: 'Preview rows' })).toBeDisabled();
  await expectAccessibleInBothModes(page);
  await page.getByLabel('Column for Name').selectOption('Creditor');
  await press(page, 'Preview rows');

  await expect(rowsOf(page, 'Rows of the file')).toHaveText([
    /4ProblemActive: Use Yes or No.*Maybe/,
    /3Update.*Hardware → Tools/,
    /2NewAsh/,
  ]);
  await expectAccessibleInBothModes(page);
  const { sheets } = await readXlsx(await downloaded(page, () => press(page, 'Download problem rows')));
  expect(sheets[0].rows[1]).toEqual([4, 'Active: Use Yes or No', 'Elm', 'Wood', 'Maybe']);
  expect((await admin.suppliers.list()).items).toHaveLength(1);

  await press(page, 'Import 2 rows');
  await expect(page.getByText('1 row was skipped')).toBeVisible();
  await expectAccessibleInBothModes(page);
  await page.getByRole('link', { name: 'See suppliers' }).click();
  await expect(rowsOf(page, 'Suppliers')).toHaveText([/Ash/, /Birch Supplies.*Tools/]);

  await page.getByLabel('Search').fill('ash');
  await expect(rowsOf(page, 'Suppliers')).toHaveCount(1);
  await press(page, 'Export');
  const exported = await downloaded(page, () => page.getByRole('menuitem', { name: 'CSV' }).click());
  expect(String(exported).split('\r\n').slice(1)).toEqual(['"Ash",,"Wood",,"Yes",,,,,', '']);
});

test('a long staff list is paged, survives a lost connection, and ends with the welcome mail on offer', async ({
  page,
  company,
}) => {
  await openConsole(page, company, company.admin, '/import');
  const staff = Array.from({ length: 60 }, (_, n) => `Kim,Number ${n},kim${n}@aldergate.test`);
  await chooseFile(page, 'staff.csv', ['First name,Surname,E-mail', ...staff].join('\n'));
  await press(page, 'Next page');
  await expect(rowsOf(page, 'Rows of the file').first()).toContainText('Kim Number 25');

  await page.route('**/imports/**', (route) => route.abort(), { times: 1 });
  await press(page, 'Import 60 rows');
  await expect(page.getByRole('alert')).toBeVisible();
  await press(page, 'Import 60 rows');
  await expect(page.getByText('60 new people have not had a welcome mail')).toBeVisible();
  expect(company.mail.to('kim0@aldergate.test')).toEqual([]);
});

test('a rate that jumps, and a staff list that strands a request, are confirmed first', async ({ page, company }) => {
  await company.admin.exchangeRates.set('USD', { rate: '1.17' });
  await openConsole(page, company, company.admin, '/import');
  await page.getByRole('radio', { name: 'Exchange rates' }).click();
  await expect(page.getByRole('heading', { name: 'Import exchange rates' })).toBeVisible();
  await chooseFile(page, 'rates.csv', 'Currency,Rate\nUSD,0.85\nGBP,0.87');
  await expect(rowsOf(page, 'Rows of the file').last()).toContainText('1 EUR = 0.87 GBP · 1 GBP = 1.14943 EUR');
  await press(page, 'Import 2 rows');
  await expect(page.getByRole('dialog')).toContainText('Check USD.');
  await press(page, 'Import anyway');
  await expect(page.getByText('2 rows imported')).toBeVisible();

  const { number } = await company.invoiced();
  await openConsole(page, company, company.admin, '/import');
  await chooseFile(page, 'staff.csv', `Name,E-mail,Active\nLeaver,${company.finance.email},No`);
  await press(page, 'Import 1 row');
  await expect(page.getByRole('dialog')).toContainText(`${number} · Nobody has the role Finance`);
  await press(page, 'Import anyway');
  await expect(page.getByText('1 row imported')).toBeVisible();
});

test('on a laptop a wide file’s problems are on screen, and leaving its preview asks first', async ({
  page,
  company,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await openConsole(page, company, company.admin, '/import?kind=users');
  const header = 'Name,E-mail,Phone,Department,Roles,Approval limit,Currency,Active';
  const row =
    'Maximiliane Oberhausen,maximiliane.oberhausen@works.aldergate.test,+4930123456,Instandhaltung,Buyer,25000,EUR,Maybe';
  await chooseFile(page, 'staff.csv', `${header}\n${row}`);
  await expect(page.getByText('Active: Use Yes or No')).toBeInViewport({ ratio: 1 });

  const goTo = (name) => page.getByRole('navigation').getByRole('link', { name }).click();
  await goTo('Import');
  await press(page, 'Stay');
  await expect(rowsOf(page, 'Rows of the file')).toHaveCount(1);
  await goTo('Suppliers');
  await press(page, 'Leave');
  await expect(rowsOf(page, 'Suppliers')).toHaveCount(1);
});
