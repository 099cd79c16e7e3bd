import { expect } from '@playwright/test';
import { test } from '../support/browser';
import { choose, openConsole, press, rowsOf } from '../support/console';
import { doubleTap, dropReply } from '../support/form-trials';

const signInButton = (page) => page.getByRole('button', { name: 'Sign in', exact: true });

test('a fault in a list or a page loses neither the console nor what was typed', async ({ page, company }) => {
  // React logs the faults that this test causes.
  await page.addInitScript(() => (console.error = () => undefined));
  await openConsole(page, company, company.admin, '/users');
  // The list is not loaded again while its first load is under way.
  await expect(rowsOf(page, 'Users')).toContainText(['Ada Admin']);
  await press(page, 'Add user');
  const name = page.getByRole('dialog').getByLabel('Name');
  await name.fill('Nina New');
  const loadAgain = () => page.evaluate(() => dispatchEvent(new Event('visibilitychange')));

  await page.route(`${company.url}/users?*`, (route) => route.fulfill({ json: { items: [null] } }), { times: 1 });
  await loadAgain();
  await expect(page.getByText('This part could not be shown')).toBeVisible();
  await expect(name).toHaveValue('Nina New');

  // The page's heading counts people, which it cannot do without formatting a number.
  await page.evaluate(() => {
    window.format = Object.getOwnPropertyDescriptor(Intl.NumberFormat.prototype, 'format');
    delete Intl.NumberFormat.prototype.format;
  });
  await loadAgain();
  await expect(page.getByText('This page could not be shown')).toBeVisible();
  await expect(page.getByRole('navigation', { name: 'Console' })).toBeVisible();
  await page.evaluate(() => void Object.defineProperty(Intl.NumberFormat.prototype, 'format', window.format));
  await page.getByRole('link', { name: 'Try again' }).click();
  await press(page, 'Add user');
  await expect(name).toHaveValue('Nina New');
});

test('a double click neither answers the question that it raises nor sends a mail twice', async ({ page, company }) => {
  const { admin } = company;
  await admin.integrations.createKey({ name: 'Ledger' });
  await openConsole(page, company, admin, '/integrations');
  await press(page, 'Revoke Ledger');
  const answer = page.getByRole('dialog').getByRole('button', { name: 'Revoke' });
  await answer.click({ trial: true });
  const { x, y } = await answer.boundingBox();
  await press(page, 'Cancel');

  // Where the two buttons lie depends on the window, so here one is moved under the other.
  const revoke = page.getByRole('button', { name: 'Revoke Ledger' });
  const from = await revoke.boundingBox();
  await page.getByRole('main').evaluate((main, by) => (main.style.translate = by), `${x - from.x}px ${y - from.y}px`);
  await doubleTap(revoke, 330);
  await press(page, 'Cancel');
  expect((await admin.integrations.listKeys()).items).toHaveLength(1);

  await openConsole(page, company, admin, '/settings');
  const sent = [];
  page.on('request', (request) => request.url().endsWith('/test-mail') && sent.push(request));
  await doubleTap(page.getByRole('button', { name: 'Send test mail' }), 330);
  await expect(page.getByText('A test mail was sent')).toBeVisible();
  expect(sent).toHaveLength(1);
});

test('signing out asks about unsaved work, and says so if it failed', async ({ page, company }) => {
  await openConsole(page, company, company.admin, '/settings');
  await page.getByLabel('Payment terms').fill('14 days net');
  const signOut = () => press(page, 'Sign out').then(() => press(page, 'Discard and sign out'));

  await page.route('**/sessions/current', (route) => route.fulfill({ status: 503 }), { times: 1 });
  await signOut();
  await expect(page.getByText('you are still signed in')).toBeVisible();
  await expect(page.getByLabel('Payment terms')).toHaveValue('14 days net');

  await dropReply(page, signOut);
  await expect(signInButton(page)).toBeVisible();
  await expect(company.admin.me()).rejects.toMatchObject({ status: 401 });
});

test('leaving while a save or an import is under way does not promise that nothing is saved', async ({
  page,
  company,
}) => {
  await page.route(/\/cost-centres(?!.*preview)/, (route) => route.request().method() === 'GET' && route.fallback());
  await openConsole(page, company, company.admin, '/import?kind=cost-centres');
  const file = { name: 'a.csv', mimeType: 'text/csv', buffer: Buffer.from('Code,Name\nWS,Workshop') };
  await page.locator('input[type=file]').setInputFiles(file);
  await press(page, 'Import 1 row');
  await page.getByRole('navigation', { name: 'Console' }).getByRole('link', { name: 'Cost centres' }).click();
  await expect(page.getByText('the rows may have been imported')).toBeVisible();
  await press(page, 'Leave');

  await page.getByRole('button', { name: 'Add cost centre' }).first().click();
  const drawer = page.getByRole('dialog');
  for (const label of ['Code', 'Name']) await drawer.getByLabel(label, { exact: true }).fill('IT');
  await press(drawer, 'Add cost centre');
  await press(drawer, 'Cancel');
  await expect(page.getByText('it may have been saved')).toBeVisible();
});

test('an export says so if the session has ended', async ({ page, company }) => {
  await openConsole(page, company, company.admin, '/suppliers');
  await expect(rowsOf(page, 'Suppliers')).toHaveCount(1);
  await press(page, 'Export');
  await company.admin.sessions.signOut();
  await page.getByRole('menuitem', { name: 'CSV' }).click();
  await expect(page.getByText('Your session had ended, so nothing was downloaded')).toBeVisible();
  await expect(signInButton(page)).toBeVisible();
});

test('two people’s ticks on one list of roles both count, and a contested person is pointed out', async ({
  page,
  company,
}) => {
  const { admin, buyer, finance } = company;
  const other = await company.hire('Otto Other', ['admin']);
  await openConsole(page, company, admin, '/users');
  await press(page, 'Edit Bea Buyer');
  await page.getByRole('checkbox', { name: 'Requester' }).check();
  await other.users.update(buyer.id, { roles: ['finance'] });
  await press(page, 'Save changes');
  await expect(page.getByRole('checkbox', { name: 'Buyer' })).not.toBeChecked();
  await press(page, 'Save changes');
  await expect.poll(() => admin.users.get(buyer.id)).toMatchObject({ roles: ['requester', 'finance'] });

  await page.getByRole('link', { name: 'Settings' }).click();
  await choose(page, 'Stalled decisions go to', 'bea');
  await other.company.update({ escalateToId: finance.id });
  await press(page, 'Save changes');
  const field = page.getByRole('combobox', { name: 'Stalled decisions go to' });
  await expect(field).toHaveAccessibleDescription('Someone else changed this too.');
  await expect(field).toHaveValue('Bea Buyer');
  await expect(page.getByRole('alert')).toContainText(/Otto Other changed Stalled decisions go to .* to Fay Finance/);
});

test('a half-typed day leaves the other end of the period alone', async ({ page, company }) => {
  await openConsole(page, company, company.admin, '/requests?from=2031-03-03&to=2031-04-04');
  const [from, to] = ['From', 'To'].map((label) => page.getByLabel(label, { exact: true }));
  // On the way to 2030, this passes through November 2031.
  await from.pressSequentially('11112030');
  await expect(page).toHaveURL(/from=2030-11-11&to=2031-04-04/);

  await from.blur();
  await from.pressSequentially('11112031');
  await expect(to).toHaveValue('2031-04-04');
  await from.blur();
  await expect(page).toHaveURL(/from=2031-11-11$/);
});
