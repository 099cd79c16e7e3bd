import { expect } from '@playwright/test';
import { test } from '../support/browser';
import { choose, expectAccessibleInBothModes, openConsole, press, rowsOf } from '../support/console';

test('an administrator lends an absent approver’s authority to a deputy, and ends it', async ({ page, company }) => {
  const { admin, finance, day } = company;
  await company.selected();
  const goTo = (name) => page.getByRole('navigation').getByRole('link', { name }).click();
  await openConsole(page, company, admin, '/users');
  await press(page, 'Edit Aron Approver');
  await page.getByRole('link', { name: 'Absences and deputies' }).click();
  await expect(page.getByText('No deputy for Aron Approver')).toBeVisible();

  await press(page, 'Add deputy');
  const drawer = page.getByRole('dialog', { name: 'New deputy' });
  await expect(drawer.getByRole('combobox', { name: 'Who is away' })).toHaveValue('Aron Approver');
  await press(drawer, 'Save deputy');
  await expect(drawer).toContainText(/Choose a deputy.*Choose the last day/);
  await choose(page, 'Deputy', 'Fay');
  await drawer.getByLabel('Last day').fill(day(5));
  await press(drawer, 'Save deputy');
  await expect(drawer).toContainText('Fay Finance does not have the role Final approver');
  await drawer.getByRole('checkbox', { name: 'Lend authority' }).check();
  await expect(drawer).toContainText('Fay Finance can give final approval up to €5,000.00');
  await expectAccessibleInBothModes(page);
  await press(drawer, 'Save deputy');
  await expect(rowsOf(page, 'Deputies')).toHaveText([
    /Aron Approver.*Fay Finance.*Final approverWith lent authorityIn force/,
  ]);
  expect((await finance.home()).waiting.final_approval).toBe(1);
  await expectAccessibleInBothModes(page);

  await press(page, 'Export');
  const exported = await page.request.get(
    company.url + (await page.getByRole('menuitem', { name: 'CSV' }).getAttribute('href')),
  );
  expect((await exported.text()).split('\r\n').slice(1, -1)).toEqual([
    expect.stringMatching(`^"Aron Approver","Fay Finance","${day()}",".+","Final approver","Yes"$`),
  ]);

  await goTo('Overview');
  await expect(page.getByText('Fay Finance for Aron Approver')).toBeVisible();

  await goTo('Deputies');
  await press(page, 'End Fay Finance for Aron Approver');
  await press(page, 'End it');
  await expect(page.getByText('Nobody is away')).toBeVisible();
  expect((await finance.home()).waiting.final_approval).toBe(0);

  await goTo('Audit log');
  const log = rowsOf(page, 'Audit log');
  await expect(log.nth(0)).toContainText(/Aron ApproverDeputy ended.*Deputy: was Fay Finance → None/);
  await expect(log.nth(1)).toContainText(/Deputy added.*Last day: \d+ \w+ \d{4}Lends authority: Yes/);
});
