import { expect } from '@playwright/test';
import { test } from '../support/app';

test('the topmost sheet has the focus, the keys and the screen reader, and gives them back', async ({
  company,
  openApp,
}) => {
  const app = await openApp(company.requester, '/requests/new');
  const { page, sheet } = app;
  await app.press('Add line');
  await expect(sheet.field('Description')).toBeFocused();
  await expect(page.getByRole('main')).toHaveCount(0);

  await page.keyboard.press('Shift+Tab');
  await expect(sheet.button('Save line')).toBeFocused();
  await page.keyboard.press('Tab');
  await page.keyboard.type('Anvil');
  await page.keyboard.press('Escape');
  await expect(sheet.locator).toHaveAccessibleName('Discard what you entered?');
  await expect(sheet.locator).toBeFocused();
  await expect(page.getByRole('button')).toHaveText(['Keep editing', 'Discard']);

  await page.keyboard.press('Escape');
  await expect(sheet.field('Description')).toBeFocused();
  await expect(sheet.field('Description')).toHaveValue('Anvil');

  await page.keyboard.press('Escape');
  await expect(sheet.locator).toHaveAccessibleName('Discard what you entered?');
  await expect(sheet.locator).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await page.keyboard.press('Enter');
  await expect(sheet.locator).toHaveCount(0);
  await expect(app.button('Add line')).toBeFocused();
});

test('a double click that opens a sheet leaves it open, with the focus in its first field', async ({
  company,
  openApp,
}) => {
  const app = await openApp(company.requester, '/requests/new');
  await app.button('Add line').dblclick();
  await expect(app.sheet.field('Description')).toBeFocused();
});
