import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { test } from '../support/browser';
import { expectAccessibleInBothModes, openConsole, press, rowsOf } from '../support/console';

test('search, sort and page are kept in the address, and the export follows them', async ({ page, company }) => {
  for (let each = 10; each < 65; each++)
    await company.admin.users.create({ name: `Tester ${each}`, email: `t${each}@aldergate.test` });
  await openConsole(page, company, company.admin, '/users?sort=nonsense');
  await expect(page.getByText('1–25 of 61')).toBeVisible();
  await expectAccessibleInBothModes(page);

  await page.getByRole('searchbox').fill('tester');
  await press(page, 'Name');
  await expect(rowsOf(page, 'Users').first()).toContainText('Tester 64');
  await press(page, 'Next page');
  await expect(rowsOf(page, 'Users').first()).toContainText('Tester 39');
  await press(page, 'Next page');
  await expect(page.getByText('51–55 of 55')).toBeVisible();
  await page.reload();
  await press(page, 'Previous page');
  await expect(page.getByText('26–50 of 55')).toBeVisible();
  await expect(rowsOf(page, 'Users').first()).toContainText('Tester 39');

  await page.getByRole('searchbox').fill('');
  await press(page, 'Any role');
  await page.getByRole('menuitem', { name: 'Buyer' }).click();
  await expect(rowsOf(page, 'Users')).toHaveText([/Bea Buyer/]);
  await press(page, 'Export');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('menuitem', { name: 'CSV' }).click(),
  ]);
  expect((await readFile(await download.path(), 'utf8')).match(/\w+@aldergate\.test/g)).toEqual([company.buyer.email]);
});

test.describe(() => {
  test.use({ locale: 'de-DE' });

  test('adding a person: errors under their fields, numbers as typed locally, and nothing lost', async ({
    page,
    company,
  }) => {
    await company.admin.chooseLanguage({ language: 'en' });
    await openConsole(page, company, company.admin, '/users');
    await press(page, 'Add user');
    const drawer = page.getByRole('dialog', { name: 'New user' });
    await press(drawer, 'Add user');
    await expect(drawer.getByLabel('Name')).toHaveAccessibleDescription('Enter a name');
    await expectAccessibleInBothModes(page);

    await drawer.getByLabel('Name').fill('Nina <b>New</b>');
    await drawer.getByLabel('E-mail address').fill(company.buyer.email);
    await drawer.getByLabel('Final approver').check();
    await drawer.getByLabel('Approval limit').fill('12.500');
    await drawer.getByLabel('Send a welcome mail').check();
    await press(drawer, 'Add user');
    await expect(drawer.getByLabel('E-mail address')).toHaveAccessibleDescription(/Bea Buyer already has/);

    await page.keyboard.press('Escape');
    await press(page, 'Keep editing');
    await expect(page.getByRole('dialog')).toHaveCount(1);
    await drawer.getByLabel('E-mail address').fill('nina@aldergate.test');
    await page.keyboard.press('Enter');
    await expect(rowsOf(page, 'Users').filter({ hasText: 'Nina <b>New</b>' })).toContainText('12.500,00');
    await company.mail.waitFor('nina@aldergate.test', ({ subject }) => subject.startsWith('Welcome'));

    await press(page, 'Edit Nina <b>New</b>');
    await expect(page.getByRole('textbox', { name: 'Approval limit' })).toHaveValue('12.500,00');
    await page.keyboard.press('Escape');
    await expect(page.getByRole('button', { name: 'Edit Nina' })).toBeFocused();
  });
});

test('a stale edit keeps what was typed and what the other administrator saved', async ({ page, company }) => {
  const { admin, approver } = company;
  await openConsole(page, company, admin, '/users');
  await press(page, 'Edit Aron Approver');
  const drawer = page.getByRole('dialog');
  await drawer.getByLabel('Approval limit').fill('8000');
  await drawer.getByLabel('Buyer').check();
  await drawer.getByLabel('Buyer').uncheck();
  const theirs = { department: 'Board', roles: ['requester', 'final_approver'] };
  await admin.users.update(approver.id, { ...theirs, approvalLimit: '6000' });

  await press(drawer, 'Save changes');
  await expect(drawer.getByRole('alert')).toContainText('Changed by someone else');
  await expect(drawer.getByLabel('Approval limit')).toHaveValue('8000');
  await expect(drawer.getByLabel('Approval limit')).toHaveAccessibleDescription(/“6,000.00”/);
  expect(await admin.users.get(approver.id)).toMatchObject({ approvalLimit: '6000.00' });
  await press(drawer, 'Cancel');
  await press(page, 'Keep editing');

  await press(drawer, 'Save changes');
  await expect(drawer).toHaveCount(0);
  expect(await admin.users.get(approver.id)).toMatchObject({ ...theirs, approvalLimit: '8000.00' });
});

test('lowering a limit or deactivating first shows the requests that would be left with nobody', async ({
  page,
  company,
}) => {
  const { admin, approver } = company;
  const { number } = await company.selected();
  await openConsole(page, company, admin, '/users');
  await press(page, 'Edit Aron Approver');
  const drawer = page.getByRole('dialog', { name: 'Aron Approver', exact: true });
  await expect(drawer).toContainText('1 request is waiting for Aron Approver');
  await press(drawer, 'View');
  await expect(page.getByRole('dialog', { name: 'Waiting for' })).toContainText(number);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(1);

  await press(drawer, 'Sign out everywhere');
  await press(page.getByRole('dialog', { name: 'out everywhere?' }), 'Sign out');
  await expect(drawer).toContainText('Not signed in');
  await expect(approver.me()).rejects.toMatchObject({ status: 401 });

  await drawer.getByLabel('Approval limit').fill('999');
  await press(drawer, 'Save changes');
  const question = page.getByRole('dialog', { name: '?' });
  await expect(question).toContainText(`${number} · No final approver’s limit covers €1,000.00`);
  await expectAccessibleInBothModes(page);
  await press(question, 'Cancel');

  await press(drawer, 'Deactivate');
  await expect(question).toContainText(`${number} · Nobody has the role Final approver`);
  await press(question, 'Deactivate');
  await expect(drawer.getByRole('button', { name: 'Activate', exact: true })).toBeVisible();
  await press(drawer, 'Close');
  await press(page, 'Discard');
  await press(page, 'Deactivated');
  await expect(rowsOf(page, 'Users')).toHaveText([/Aron Approver.*€5,000.00/]);

  await press(page, 'Active');
  await press(page, 'Edit Ada Admin');
  await press(page, 'Deactivate');
  await expect(page.getByRole('alert')).toHaveText('The company needs at least one active administrator');
});
