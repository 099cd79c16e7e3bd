import { expect } from '@playwright/test';
import { expectAccessible, test } from '../support/browser';

for (const colorScheme of ['light', 'dark']) {
  test(`the sign-in page names the company and keeps a mistyped code, in ${colorScheme}`, async ({ page, company }) => {
    const query = new URLSearchParams({
      redirect_uri: `${company.url}/app/signed-in`,
      state: 's',
      code_challenge: 'c'.repeat(43),
    });
    await page.emulateMedia({ colorScheme });
    await page.goto(`${company.url}/auth/sign-in?${query}`);
    await expect(page.getByRole('heading')).toHaveText('Sign in to Aldergate Works');
    await expectAccessible(page);
    await page.getByLabel('E-mail address').fill(company.requester.email);
    await page.keyboard.press('Enter');
    await page.getByLabel('Code').fill('1234');
    await page.keyboard.press('Enter');

    await expect(page.getByRole('alert')).toContainText('That is not the code');
    await expect(page.getByLabel('Code')).toHaveValue('1234');
    await expectAccessible(page);
  });
}
