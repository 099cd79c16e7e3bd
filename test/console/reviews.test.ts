import { expect } from '@playwright/test';
import { test } from '../support/browser';
import { choose, expectAccessibleInBothModes, openConsole, press, rowsOf } from '../support/console';

test('an administrator adds a rule and an owner, and sees categories only once there are some', async ({
  page,
  company,
}) => {
  const { admin, buyer, finance } = company;
  const drawer = page.getByRole('dialog');
  const goTo = (name) => page.getByRole('link', { name, exact: true }).click();
  await company.submitted();
  await openConsole(page, company, admin, '/requests');
  await expect(rowsOf(page, 'Requests')).toHaveCount(1);
  await expect(page.getByRole('main')).not.toContainText(/category/i);

  const { id: categoryId } = await admin.categories.create({ name: 'Software' });
  await company.submitted({ request: { categoryId } });
  await goTo('Reviews');
  await press(page, 'Add rule');
  await expect(drawer).toContainText('would have caught 2 of 2 requests');
  await drawer.getByLabel('Name', { exact: true }).fill('IT');
  for (const name of ['Bea', 'Hugo', 'Fay']) await choose(page, 'Reviewers', name);
  await press(drawer, 'Remove Hugo Head');
  await choose(page, 'Category', 'Software');
  await drawer.getByLabel('Above').fill('500');
  await expect(drawer).toContainText('would have caught 1 of 2 requests');
  await expectAccessibleInBothModes(page);
  await press(drawer, 'Add rule');
  await expect(rowsOf(page, 'Rules')).toHaveText([/Software above €500: also one of IT.*Bea Buyer, Fay Finance/]);
  expect((await admin.reviewRules.list()).items).toMatchObject([{ categoryId, reviewerIds: [buyer.id, finance.id] }]);

  await press(page, /^Edit Software/);
  await press(drawer, 'Remove rule');
  await press(page, 'Remove it');
  await expect(page.getByText('No review rules yet')).toBeVisible();

  await admin.costCentres.create({ code: 'WS', name: 'Workshop' });
  await page.getByRole('main').getByRole('link', { name: 'Cost centres' }).click();
  await press(page, 'Edit Workshop');
  await choose(page, 'Owner', 'Hugo');
  await press(drawer, 'Save changes');
  await expect(rowsOf(page, 'Cost centres')).toContainText(['Hugo Head']);

  await goTo('Requests');
  await press(page, 'Any category');
  await page.getByRole('menuitem', { name: 'Software' }).click();
  await expect(rowsOf(page, 'Requests')).toHaveText([/Software/]);
});
