import { expect } from '@playwright/test';
import { test } from '../support/browser';
import { choose, expectAccessibleInBothModes, openConsole, press, rowsOf } from '../support/console';

test('a supplier is added, and its page shows scores and purchases', async ({ page, company }) => {
  const { number } = await company.buyer.requests.evaluate(await company.paid(), {
    quality: 5,
    timeliness: 2,
    price: 4,
    communication: 4,
  });
  await openConsole(page, company, company.admin, '/suppliers');
  const drawer = page.getByRole('dialog');
  await press(page, 'Add supplier');
  await drawer.getByLabel('Name').fill('Ash & Elm');
  await expectAccessibleInBothModes(page);
  await press(drawer, 'Add supplier');
  await expect(rowsOf(page, 'Suppliers')).toHaveText([/Ash & Elm/, /Birch Supplies.*3\.8/]);

  await page.getByText('Birch Supplies').click();
  await expect(page.getByRole('group', { name: 'Delivery time' })).toContainText('2.0');
  await expect(page.getByText(number)).toBeVisible();
  await expectAccessibleInBothModes(page);
  await press(page, 'Edit');
  await drawer.getByLabel('Active').uncheck();
  const details = { Street: '4 Mill Lane', Postcode: '07745', Town: 'Jena', Country: 'Germany', 'Payment days': '400' };
  for (const [label, text] of Object.entries(details)) await drawer.getByLabel(label).fill(text);
  await press(drawer, 'Save changes');
  await expect(drawer.getByLabel('Payment days')).toHaveAccessibleDescription(/0 to 365/);
  await drawer.getByLabel('Payment days').fill('0');
  await press(drawer, 'Save changes');
  await expect(page.getByRole('definition')).toContainText(['4 Mill Lane 07745 Jena Germany', '0 days']);
  await expect(page.getByText('Deactivated', { exact: true })).toBeVisible();
  await page.getByRole('link', { name: 'All suppliers' }).click();
  await expect(rowsOf(page, 'Suppliers')).toHaveText([/Ash & Elm/]);
});

test('a cost centre shows what is left of its budget, and keeps a code that is in use', async ({ page, company }) => {
  await company.approved();
  await openConsole(page, company, company.admin, '/cost-centres');
  await expect(page.getByText('No cost centres yet')).toBeVisible();
  const drawer = page.getByRole('dialog');
  await press(page, 'Add cost centre');
  await drawer.getByLabel('Code').fill('ws');
  await drawer.getByLabel('Name').fill('Workshop');
  await drawer.getByLabel('Budget').fill('900.001');
  await press(drawer, 'Add cost centre');
  await expect(drawer.getByLabel('Budget')).toHaveAccessibleDescription(/at most 2 decimals/);
  await drawer.getByLabel('Budget').fill('900');
  await press(drawer, 'Add cost centre');
  await expect(rowsOf(page, 'Cost centres')).toHaveText([/€900.00.*€1,000.00.*Over by €100.00/]);

  await press(page, 'Edit Workshop');
  await drawer.getByLabel('Code').fill('WORK');
  await drawer.getByLabel('Budget').fill('');
  await press(drawer, 'Save changes');
  await expect(drawer.getByLabel('Code')).toHaveAccessibleDescription(/Requests already use ws/);
  await expectAccessibleInBothModes(page);
  await drawer.getByLabel('Code').fill('WS');
  await press(drawer, 'Save changes');
  await expect(drawer).toHaveCount(0);
  expect((await company.admin.costCentres.list()).items).toMatchObject([{ code: 'WS', budget: null }]);
});

test('a rate is shown both ways round as it is typed, and a jump is questioned', async ({ page, company }) => {
  await openConsole(page, company, company.admin, '/exchange-rates');
  await press(page, 'Add rate');
  await choose(page, 'Currency', 'USD');
  await page.getByLabel('1 EUR buys').fill('1,25');
  await expect(page.getByRole('dialog')).toContainText('1 EUR = 1.25 USD1 USD = 0.8 EUR');
  await press(page, 'Save rate');

  await press(page, 'Edit USD');
  await page.getByLabel('1 EUR buys').fill('1.375');
  await expectAccessibleInBothModes(page);
  await press(page, 'Save rate');
  await expect(rowsOf(page, 'Exchange rates')).toContainText(['1 EUR = 1.375 USD']);

  await press(page, 'Edit USD');
  await page.getByLabel('1 EUR buys').fill('0.8');
  await press(page, 'Save rate');
  const question = page.getByRole('dialog', { name: 'Change USD by more than 10%?' });
  await expect(question).toContainText('1 USD = 1.25 EUR');
  expect((await company.admin.exchangeRates.list()).items).toMatchObject([{ rate: '1.375' }]);
  await press(question, 'Save this rate');
  await expect(rowsOf(page, 'Exchange rates')).toContainText(['1 EUR = 0.8 USD']);
});
