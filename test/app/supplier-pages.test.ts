import { expect } from '@playwright/test';
import { expectAccessible, test } from '../support/browser';
import { approvedWithPrices, mailOrder } from '../support/priced-order';
import { linkMailedTo } from '../support/quoting';

async function expectUsable(page) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
  }
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(page.viewportSize().width);
}

test('a supplier pastes its prices, corrects a quantity, and sees how they were understood', async ({
  page,
  company,
}) => {
  const { buyer, supplier, day } = company;
  const request = await company.preApproved();
  await buyer.requests.inviteSuppliers(request, { supplierIds: [supplier.id], replyBy: day(3) });
  await page.goto(await linkMailedTo(company, supplier));
  const pasted = page.getByLabel('Paste a column of prices');
  const jaws = page.getByRole('group', { name: '2. Soft jaws' });
  await expect(pasted).toBeHidden();
  await expectUsable(page);

  await page.getByLabel('Total amount').fill('160');
  await page.getByLabel('Lead time in days').fill('7');
  await page.getByLabel('Valid until').fill(day(20));
  await page.getByText('Add prices by item').click();
  await pasted.fill('\n25,50 €\n');
  await jaws.getByLabel('Quantity').fill('4');
  await page.getByRole('button', { name: 'Send quote' }).click();
  await expect(jaws.getByLabel('Quantity')).toBeFocused();
  await expect(pasted).toHaveValue('\n25,50 €\n');
  await expectUsable(page);

  await jaws.getByLabel('Quantity').fill('6');
  await page.getByRole('button', { name: 'Send quote' }).click();
  await expect(page.getByRole('status')).toContainText(/Vice\s*Not offered.*6 pairs at €25.50.*Freight.*€7.00/);
  await expect(jaws.getByLabel('Unit price')).toHaveValue('25.50');
  await expectUsable(page);
});

test('a supplier reads what changed, reports a problem, and then confirms', async ({ page, company }) => {
  const { admin, buyer, supplier, day } = company;
  await admin.company.update({ address: '1 Mill Lane\nLeeds LS1 4AP', taxNumber: 'GB123456789' });
  await admin.suppliers.update(supplier.id, { paymentDays: 30, address: { street: '4 Quay Road', town: 'Kiel' } });
  const request = await buyer.requests.markOrdered(await approvedWithPrices(company), {});
  const lines = [{ lineId: request.lines[0].id, quantity: '2' }];
  await buyer.requests.changeOrder(request, { amount: '690', recoverableTax: '110', lines, comment: 'One was mended' });
  await page.goto(await mailOrder(company, request));
  await expect(page.getByText('Item 1, Vice: quantity 2 pcs (was 3 pcs)')).toBeVisible();
  await expectUsable(page);

  const [download] = await Promise.all([page.waitForEvent('download'), page.getByText('Download the order').click()]);
  expect(download.suggestedFilename()).toBe(`Purchase order ${request.number}, revision 2.pdf`);

  await page.getByText('Report a problem').click();
  await page.getByLabel('What is the problem?').fill('The jaws are out of stock');
  await page.getByRole('button', { name: 'Send the problem' }).click();
  await expect(page.getByRole('status')).toContainText('The jaws are out of stock');
  await expectUsable(page);

  await page.getByLabel('Delivery date').fill(day(12));
  await page.getByRole('button', { name: 'Confirm order' }).click();
  await expect(page.getByRole('status')).toContainText('The order is confirmed');
  await expectUsable(page);
  expect((await buyer.requests.get(request.id)).order).toMatchObject({ confirmedDeliveryOn: day(12) });
});
