import { signInPageUrl } from '@countersign/client';
import { expect } from '@playwright/test';
import { pino } from 'pino';
import { gatewayTexter } from '../../apps/server/src/platform/sms';
import { startSmsCatcher } from '../../dev/sms-catcher';
import { test as base, expectAccessible } from '../support/browser';
import { expectAccessibleInBothModes, openConsole, press } from '../support/console';
import { openTestInstallation, withCompany } from '../support/installation';
import { openProvider, signInAtProvider, verified } from '../support/provider';

const test = base.extend({
  company: async ({ browserName: _ }, run) => {
    const [provider, gateway] = [await openProvider(), await startSmsCatcher(() => undefined)];
    const texter = gatewayTexter({ ...gateway, token: 'mistyped' }, pino({ level: 'error' }));
    const installation = await openTestInstallation({ oidc: provider.oidc, texter });
    provider.register(installation);
    await run({ ...(await withCompany(installation)), provider });
    installation.app.server.closeAllConnections();
    for (const part of [installation, provider, gateway]) await part.close();
  },
});

test('an administrator tries company sign-in and makes it the only way into the console and the app', async ({
  page,
  company,
}) => {
  const { admin, buyer, provider, url } = company;
  provider.accounts = {
    sam: verified('sam@aldergate.test'),
    ada: verified(admin.email),
    bea: verified(buyer.email),
    recreated: verified(buyer.email),
  };
  for (const subject of ['bea', 'recreated']) await signInAtProvider(company, subject);
  await admin.users.update(admin.id, { phone: '+44 7700 900123', version: 1 });
  async function logIn(button, account) {
    await press(page, button);
    await page.getByLabel('Account').fill(account);
    await press(page, 'Log in');
  }

  await openConsole(page, company, admin, '/settings');
  await expect(page.getByRole('button', { name: 'Switch codes off' })).toBeDisabled();
  await press(page, 'Send test text');
  await expect(page.getByText('Check SMS_TOKEN')).toBeVisible();
  await expectAccessibleInBothModes(page);

  await press(page, 'Try it');
  await page.getByLabel('E-mail address').fill(admin.email);
  await expectAccessible(page);
  await press(page, 'Send me a code');
  await press(page, 'No text? Get a code by mail');
  await expect(page.getByRole('heading')).toHaveText('Check your mail');
  await page.getByRole('link', { name: 'Use another one' }).click();
  await logIn('Continue with company sign-in', 'sam');
  await expect(page.getByRole('heading')).toHaveText('You have no account here');
  await expectAccessible(page);
  await press(page, 'Back to sign-in');
  await press(page, 'Continue with company sign-in');
  await logIn('Use another company account', 'ada');

  await press(page, 'Switch codes off');
  await press(page, 'Switch off');
  await expect(page.getByRole('heading', { name: 'Codes are off' })).toBeVisible();
  await expect(page.getByText('A second account')).toBeVisible();
  await press(page, 'Unlink Bea Buyer');
  await press(page, 'Unlink');
  await expect(page.getByText('A second account')).toBeHidden();
  expect((await signInAtProvider(company, 'recreated')).id).toBe(buyer.id);

  // The provider now lets Ada through unasked, so one chain of redirects leads from our form to the app's scheme.
  await page.goto(
    signInPageUrl(url, 'app.countersign.mobile:/signed-in', { state: 's', codeVerifier: 'v'.repeat(43) }),
  );
  await expect(page.getByRole('textbox')).toHaveCount(0);
  const handOff = page.waitForRequest(/^app\.countersign\.mobile:\/signed-in\?code=/);
  await page.getByRole('button').click({ noWaitAfter: true });
  await handOff;
});
