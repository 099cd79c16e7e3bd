import { expect } from '@playwright/test';
import { writeXlsx } from 'hucre/xlsx';
import { test } from '../support/browser';
import { expectAccessibleInBothModes, openConsole, press, rowsOf } from '../support/console';

const chooseFile = (page, name, content) =>
  page.locator('input[type=file]').setInputFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });

test('a workbook’s sheet and decimal mark are chosen, and a row that looks like a total is kept', async ({
  page,
  company,
}) => {
  const header = ['Code', 'Name', 'Budget'];
  const sheets = [
    { name: 'Cover', rows: [['Our plan']] },
    { name: 'North', rows: [header, ['N1', 'Lab', '1,234']] },
    { name: 'South', rows: [header, ['S1', 'Yard', 100], ['S2', 'Mill', 200], ['S3', 'Total quality', 300]] },
  ];
  await openConsole(page, company, company.admin, '/import?kind=cost-centres');
  await chooseFile(page, 'plan.xlsx', await writeXlsx({ sheets }));
  await expect(page.getByRole('alert')).toContainText('Several sheets could be meant');
  await page.getByLabel('Sheet').selectOption('North');
  await press(page, 'Preview rows');

  const rows = rowsOf(page, 'Rows of the file');
  await expect(rows).toHaveText([/1,234 could be read two ways/]);
  await page.getByLabel('Decimal mark').selectOption('.');
  await expect(rows).toHaveText([/New.*Lab.*1,234/]);

  await page.getByLabel('Sheet').selectOption('South');
  await expect(page.getByRole('alert')).toContainText('Row 4 (“S3 Total quality”) looks like a total');
  await expect(page.getByLabel('Decimal mark')).toHaveCount(0);
  await expectAccessibleInBothModes(page);
  await press(page, 'Keep it');
  await press(page, 'Import 3 rows');
  await expect(page.getByText('3 rows imported')).toBeVisible();
});

test('a staff list’s encoding is chosen, and the importer is asked before they step down', async ({
  page,
  company,
}) => {
  const { admin } = company;
  const other = await company.hire('Otto Other', ['admin']);
  const staff = `Name;E-mail;Roles\nMa\xb3gorzata;m@aldergate.test;Buyer\n${admin.name};${admin.email};Requester`;
  await openConsole(page, company, admin, '/import');
  await chooseFile(page, 'staff.csv', Buffer.from(staff, 'latin1'));
  await expect(page.getByRole('alert')).toContainText('“Ma³gorzata” may have wrong letters');
  await page.getByLabel('Encoding').selectOption('Central European (Windows-1250)');
  await press(page, 'Preview rows');

  await press(page, 'Import 2 rows');
  await expect(page.getByRole('dialog')).toContainText('Row 3 takes away your own Administrator role');
  await press(page, 'Cancel');
  expect((await admin.me()).roles).toContain('admin');

  await press(page, 'Import 2 rows');
  await press(page, 'Import and step down');
  await expect.poll(async () => (await admin.me()).roles).toEqual(['requester']);
  expect((await other.users.list({ q: 'm@aldergate' })).items).toMatchObject([{ name: 'Małgorzata' }]);
});
