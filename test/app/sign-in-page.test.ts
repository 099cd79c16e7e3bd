import { expect } from '@playwright/test';
import { expectAccessible, test } from '../support/browser';

function signInPage({ url }) {
  const fields = { redirect_uri: `${url}/app/signed-in`, state: 's', code_challenge: 'c'.repeat(43) };
  return `${url}/auth/sign-in?${new URLSearchParams(fields)}`;
}

for (const colorScheme of ['light', 'dark']) {
  test(`the sign-in page names the company and keeps a mistyped code, in ${colorScheme}`, async ({ page, company }) => {
    await page.emulateMedia({ colorScheme });
    await page.goto(signInPage(company));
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

test('after five codes the page still has its field, and takes the first of them', async ({ page, company }) => {
  const { email } = await company.hire('Nils New', ['requester']);
  const earlier = company.mail.to(email);
  await page.goto(signInPage(company));
  await page.getByLabel('E-mail address').fill(email);
  await page.keyboard.press('Enter');
  const { code } = await company.mail.waitFor(email, (mail) => mail.code && !earlier.includes(mail));

  const sendNewCode = page.getByRole('button', { name: 'Send a new code' });
  for (let presses = 0; presses < 5; presses++) {
    await expect(sendNewCode).toBeVisible();
    await Promise.all([page.waitForEvent('framenavigated'), sendNewCode.click()]);
  }
  await expect(page.getByRole('heading')).toHaveText('No new code was sent');
  await expectAccessible(page);

  await page.getByLabel('Code').fill(code);
  const [reply] = await Promise.all([page.waitForResponse('**/auth/code'), page.keyboard.press('Enter')]);
  expect(reply.headers().location).toContain('/app/signed-in?code=');
});
