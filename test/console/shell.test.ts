import { expect } from '@playwright/test';
import { completeSignInPage, test } from '../support/browser';
import { expectAccessibleInBothModes, openConsole, press, rowsOf } from '../support/console';

test('signing in leads back to the page that was asked for, and a revoked session ends at the next call', async ({
  page,
  company,
}) => {
  // As on plain HTTP under any name but the machine's own.
  await page.addInitScript(() => ['subtle', 'randomUUID'].forEach((name) => delete Crypto.prototype[name]));
  await page.goto(`${company.url}/console/signed-in?code=made-up&state=made-up`);
  await expect(page.getByRole('alert')).toContainText('The sign-in could not be completed');
  await expectAccessibleInBothModes(page);

  await page.goto(`${company.url}/console/users?q=bea`);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await completeSignInPage(page, company, company.admin.email);
  await expect(rowsOf(page, 'Users')).toHaveText([/Bea Buyer/]);
  const [{ value: token }] = await page.context().cookies();
  expect(await page.evaluate(() => JSON.stringify([document.cookie, localStorage, sessionStorage]))).not.toContain(
    token,
  );

  await company.admin.sessions.revokeOthers();
  await page.getByRole('link', { name: 'Suppliers' }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('what was typed outlasts the session, for the same person only', async ({ page, context, company }) => {
  const { admin } = company;
  const other = await company.hire('Otto Other', ['admin']);
  const cover = page.getByRole('dialog', { name: 'Your session has ended' });
  async function loseSessionOver(name) {
    await press(page, 'Add supplier');
    await page.getByRole('dialog').getByLabel('Name').fill(name);
    await other.users.signOutEverywhere(admin.id);
    await page.keyboard.press('Enter');
    await expect(cover).toBeVisible();
  }
  async function signInAgain({ email }) {
    const [tab] = await Promise.all([context.waitForEvent('page'), press(cover, 'Sign in again')]);
    await Promise.all([tab.waitForEvent('close'), completeSignInPage(tab, company, email)]);
    await expect(cover).toBeHidden();
  }

  await openConsole(page, company, admin, '/suppliers');
  await loseSessionOver('Ash Timber');
  await page.keyboard.press('Escape');
  await expectAccessibleInBothModes(page);
  await signInAgain(admin);
  await press(page.getByRole('dialog'), 'Add supplier');
  await expect(rowsOf(page, 'Suppliers')).toContainText(['Ash Timber']);

  await loseSessionOver('Elm Tools');
  await signInAgain(other);
  await expect(page.getByText(other.name)).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('failing mail needs attention until a test goes through', async ({ page, company }) => {
  company.mail.refuse(company.admin.email, 530);
  await company.admin.company.sendTestMail();
  await openConsole(page, company, company.admin);
  const attention = page.getByRole('list', { name: 'Needs attention' });
  await expect(attention).toContainText(/Mail is not going out.*530/);
  await press(attention, 'Send test mail');
  await expect(attention).toBeHidden();
});

test('each role gets its own pages', async ({ page, company }) => {
  for (const person of [company.finance, company.buyer, company.approver]) {
    await openConsole(page, company, person, '/users');
    await expect(page.getByRole('navigation').getByRole('link')).toHaveText([
      'Overview',
      'Requests',
      ...(person === company.finance ? ['Incoming invoices'] : []),
      'Open invoices',
      'Reports',
      ...(person === company.finance ? ['Ledger', 'Suppliers'] : []),
    ]);
    await expect(page.getByRole('heading', { name: 'Your roles do not open this page' })).toBeVisible();
  }
  await expectAccessibleInBothModes(page);

  for (const person of [await company.hire('Gus Goods', ['receiver']), company.head]) {
    await openConsole(page, company, person);
    await expect(page.getByRole('heading', { name: 'Your work is in the app' })).toBeVisible();
  }
  await expect(page.getByRole('link', { name: 'Open the app' })).toHaveAttribute('href', '/app/');
  await expectAccessibleInBothModes(page);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(company.head.me()).rejects.toMatchObject({ status: 401 });
});

test('every page fits a tablet, and a failed load can be tried again', async ({ page, company }) => {
  await company.invoiced();
  await page.setViewportSize({ width: 768, height: 1024 });
  await page.route(`${company.url}/suppliers?*`, (route) => route.abort(), { times: 1 });
  await openConsole(page, company, company.admin, '/suppliers');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(rowsOf(page, 'Suppliers')).toHaveCount(1);
  await expectAccessibleInBothModes(page);

  for (const link of await page.getByRole('navigation', { name: 'Console' }).getByRole('link').all()) {
    await link.click();
    await expect(link).toHaveAttribute('aria-current', 'page');
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0);
    expect(await page.evaluate(() => document.documentElement.scrollWidth), page.url()).toBe(768);
    const cutOff = (tables) => tables.filter((table) => table.offsetWidth > table.parentElement.clientWidth).length;
    expect(await page.getByRole('table').evaluateAll(cutOff), page.url()).toBe(0);
  }
});
