import { expect } from '@playwright/test';
import { test } from '../support/app';
import { openConsole, press } from '../support/console';
import { storedText } from './steps';

test('a language starts as the device’s, changes on all devices at once, and is there offline', async ({
  company,
  openApp,
  page,
}) => {
  const { admin } = company;
  const app = await openApp(null, '/', { locale: 'de-AT', serviceWorkers: 'allow' });
  await expect(app.button('Anmelden')).toBeVisible();
  const kept = () =>
    app.page.evaluate(async () => (await (await caches.open('languages')).keys()).map(({ url }) => url));
  await expect.poll(kept).toEqual([`${company.url}/app/languages/de.json`]);

  await app.page.context().addCookies([{ name: 'countersign', value: admin.token, url: company.url, httpOnly: true }]);
  await app.visit('/profile');
  await expect.poll(admin.me).toMatchObject({ language: 'de' });

  // An English browser does not overrule it.
  await openConsole(page, company, admin, '/settings');
  await page.getByLabel('Name', { exact: true }).fill('Aldergate Werke');
  await page.route('**/me/language', (route) => route.abort(), { times: 1 });
  for (const outcome of ['Der Server ist nicht erreichbar', 'Langue de l’entreprise']) {
    await press(page, 'Sprache');
    await page.getByRole('menuitem', { name: 'Français' }).click();
    await expect(page.getByText(outcome)).toBeVisible();
  }
  await expect(page.getByLabel('Nom', { exact: true })).toHaveValue('Aldergate Werke');
  await expect(page).toHaveTitle('Paramètres · Countersign');

  await app.press(/^Langue/);
  await expect.poll(kept).toHaveLength(2);
  await expect.poll(() => storedText(app)).toMatch(/language\W+fr/);
  await app.page.context().setOffline(true);
  await app.page.reload();
  await app.press(/^Langue/);
  await expect(app.page.locator('html')).toHaveAttribute('lang', 'fr-FR');
  await app.sheet.choose('Deutsch');
  await app.sheet.sees('Le serveur est injoignable');

  await app.page.context().setOffline(false);
  await app.sheet.choose('English');
  await app.finish('Done');
  await expect(app.page).toHaveTitle('Profile · Countersign');
  expect(await admin.me()).toMatchObject({ language: 'en' });
});

test.describe(() => {
  test.use({ locale: 'fr-CA' });

  for (const program of ['app', 'console']) {
    test(`the ${program} fetches one catalogue, beside its script, which has no English`, async ({ company, page }) => {
      const fetched = [];
      page.on('request', (call) => call.url().endsWith('.json') && fetched.push(call.url()));
      const catalogue = page.waitForResponse('**/languages/*');
      await page.route('**/index-*.js', (route) => catalogue.then(() => route.continue()));
      const script = page.waitForResponse('**/index-*.js');
      await page.goto(`${company.url}/${program}/`);

      await expect(page.getByRole('button', { name: 'Se connecter' })).toBeVisible();
      expect(fetched).toEqual([`${company.url}/${program}/languages/fr.json`]);
      expect(/Nobody has the role|Try again/.exec(await (await script).text())?.[0]).toBeUndefined();
    });
  }
});
