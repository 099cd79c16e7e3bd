import { expect } from '@playwright/test';
import { test } from '../support/browser';
import { choose, expectAccessibleInBothModes, openConsole, press, rowsOf } from '../support/console';
import { withSession } from '../support/signing-in';

const LOGO = '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 90 30"><circle cx="45" cy="15" r="12"/></svg>';

test('settings are saved together, with a logo, and are not lost on the way', async ({ page, company }) => {
  const { admin } = company;
  await openConsole(page, company, admin, '/settings');
  const chooseLogo = (text) =>
    page
      .getByLabel('Logo file')
      .setInputFiles({ name: 'logo.svg', mimeType: 'image/svg+xml', buffer: Buffer.from(text) });
  await chooseLogo('no picture');
  await expect(page.getByText('This file is not a picture')).toBeVisible();
  await chooseLogo(LOGO);
  await expect(page.getByAltText('The company’s logo')).toBeVisible();
  await page.getByLabel('Name', { exact: true }).fill('Aldergate & Daughters');
  await page.getByLabel('Invoice tolerance').fill('2.5');
  await choose(page, 'Time zone', 'Europe/Vienna');
  await expectAccessibleInBothModes(page);

  await page.getByRole('link', { name: 'Users' }).click();
  await press(page, 'Keep editing');
  await admin.company.update({ address: '1 Mill Lane' });
  await press(page, 'Save changes');
  await expect(page.getByRole('alert')).toContainText('Changed by someone else');
  await press(page, 'Save changes');
  await expect(page.getByRole('banner')).toContainText('Aldergate & Daughters');
  expect(await admin.company.get()).toMatchObject({
    address: '1 Mill Lane',
    invoiceTolerancePercent: '2.5',
    timeZone: 'Europe/Vienna',
  });
  expect((await admin.fetch('GET', '/company/logo')).headers.get('content-type')).toBe('image/png');

  const bannerLogo = page.getByRole('banner').locator('img');
  await expect(bannerLogo).toHaveCount(1);
  await press(page, 'Remove');
  await press(page, 'Save changes');
  await expect(bannerLogo).toHaveCount(0);
  await expect(page.getByText('No unsaved changes.')).toBeVisible();
  await page.getByRole('link', { name: 'Users' }).click();
  await expect(page.getByRole('heading', { name: 'Users' })).toBeVisible();
  expect(await admin.company.get()).toMatchObject({ logoId: null });
});

test('the approval policy is set and cleared, and the audit log has it in words', async ({ page, company }) => {
  const { admin, finance } = company;
  await openConsole(page, company, admin, '/settings');
  await page.getByLabel('Second signature above').fill('20000');
  await page.getByLabel('Routine purchases up to').fill('250.555');
  await page.getByLabel('Payment terms').fill('14 days net');
  await choose(page, 'Stalled decisions go to', 'fay');
  await press(page, 'Save changes');
  await expect(page.getByLabel('Routine purchases up to')).toHaveAttribute('aria-invalid', 'true');
  await page.getByLabel('Routine purchases up to').fill('250');
  await press(page, 'Save changes');
  await expect(page.getByLabel('Second signature above')).toHaveValue('20,000.00');
  await expect(page.getByRole('combobox', { name: 'Stalled decisions go to' })).toHaveValue('Fay Finance');
  expect(await admin.company.get()).toMatchObject({
    warnAbove: '250.00',
    escalateToId: finance.id,
    paymentTerms: '14 days net',
  });
  await expectAccessibleInBothModes(page);

  await page.getByLabel('Second signature above').clear();
  await press(page, 'Choose nobody');
  await press(page, 'Save changes');
  await expect.poll(admin.company.get).toMatchObject({ secondApprovalAbove: null, escalateToId: null });

  await openConsole(page, company, admin, '/audit');
  const set = rowsOf(page, 'Audit log').nth(1);
  await expect(set).toContainText('Second signature above: was Never → €20,000.00');
  await expect(set).toContainText('Routine purchases up to: was €1,000.00 → €250.00');
  await expect(set).toContainText('Stalled decisions go to: was The administrators → Fay Finance');
});

test('the audit log tells old and new values in words, and can be filtered', async ({ page, company }) => {
  const { admin, approver, supplier } = company;
  await admin.users.update(approver.id, { roles: ['pre_approver', 'final_approver'], approvalLimit: null });
  await admin.suppliers.update(supplier.id, { active: false });
  await admin.company.update({ financialYearStartMonth: 4, invoiceTolerancePercent: '0' });
  await openConsole(page, company, admin, '/audit');
  const rows = rowsOf(page, 'Audit log');
  await expect(rows.nth(0)).toContainText('Financial year starts in: was January → April');
  await expect(rows.nth(0)).toContainText('Invoice tolerance: was 5% → 0%');
  await expect(rows.nth(1)).toContainText(/Ada Admin.*Birch Supplies.*Status: was Active → Deactivated/);
  await expect(rows.nth(2)).toContainText('Roles: was Final approver → Pre-approver, Final approver');
  await expect(rows.nth(2)).toContainText('Approval limit: was €5,000.00 → Unlimited');
  await expectAccessibleInBothModes(page);

  await press(page, 'Any kind');
  await page.getByRole('menuitem', { name: 'Users' }).click();
  await expect(rows).toHaveCount(7);
  await page.getByRole('searchbox').fill('fay');
  await expect(rows).toHaveText([/Fay FinanceUser added/]);

  await page.getByRole('link', { name: 'Users' }).click();
  await press(page, 'Edit Aron Approver');
  await page.getByRole('link', { name: 'History in the audit log' }).click();
  await expect(rows).toHaveText([/Aron ApproverUser changed/, /Aron ApproverUser added/]);
});

test('the question on the financial year names the year that gets the budgets', async ({ page, company }) => {
  company.clock.set('2031-03-10T09:00:00Z');
  const admin = await withSession(company, company.admin);
  await admin.costCentres.create({ code: 'WS', name: 'Workshop', budget: '900' });
  await openConsole(page, company, admin, '/settings');
  await page.getByRole('combobox', { name: 'Financial year starts in' }).click();
  await page.getByRole('option', { name: 'April' }).click();
  await press(page, 'Save changes');
  await expect(page.getByRole('dialog')).toContainText(
    '2030–2031, from 1 Apr 2030 to 31 Mar 2031. The budgets that you see now become that year’s',
  );
  await press(page, 'Change it');
  await expect
    .poll(admin.reports.budgets)
    .toMatchObject({ year: 2030, from: '2030-04-01', items: [{ amount: '900.00' }] });
});

for (const [timezoneId, time] of [
  ['Europe/Berlin', /\d\d:\d\d$/],
  ['America/New_York', /\d\d:\d\d CES?T$/],
]) {
  test.describe(() => {
    test.use({ timezoneId });

    test(`a Berlin company’s times, as read in ${timezoneId}`, async ({ page, company }) => {
      await openConsole(page, company, company.admin, '/audit');
      await expect(rowsOf(page, 'Audit log').locator('td').first()).toHaveText(time);
    });
  });
}
