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

test('a sheet follows its handle, springs back from a short pull, and closes after a long one', async ({
  company,
  openApp,
}) => {
  const app = await openApp(company.requester, '/requests/new', { reducedMotion: 'no-preference' });
  const { mouse } = app.page;
  await app.press('Add line');
  const title = app.sheet.locator.getByRole('heading');
  // Hovering waits until the sheet has risen.
  await title.hover();
  const { x, y } = await title.boundingBox();
  const drop = () => expect.poll(async () => Math.round((await title.boundingBox()).y - y));

  async function pull(points) {
    const handle = y - 16;
    await mouse.move(x, handle);
    await mouse.down();
    await mouse.move(x, handle + points);
    await drop().toBe(points);
    await mouse.up();
  }

  await pull(40);
  await drop().toBe(0);
  await pull(100);
  await expect(app.sheet.locator).toHaveCount(0);
});
