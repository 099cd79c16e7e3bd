import { expect } from '@playwright/test';
import { pathOf, SMALL, test } from '../support/app';
import { inspect } from './inspection';

const LINES = [
  { description: 'Centrifuge', quantity: '1', unit: 'pcs', estUnitPrice: '4000' },
  { description: 'Pipette', quantity: '10', unit: 'pcs', estUnitPrice: '200' },
  { description: 'Flask', quantity: '20', unit: 'pcs', estUnitPrice: '10' },
];

const pricesFor = ({ lines }, priceOf) =>
  lines.map(({ id }, index) => ({ lineId: id, unitPrice: String(priceOf(index)) }));

const paste = (field, text) =>
  field.evaluate((element, pasted) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/plain', pasted);
    element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, cancelable: true }));
  }, text);

test('a buyer enters prices by line and splits by best price, and the limit covers both parts', async ({
  company,
  openApp,
}) => {
  const { admin, buyer, approver, day } = company;
  const alder = await admin.suppliers.create({ name: 'Alder Lab' });
  const cedar = await admin.suppliers.create({ name: 'Cedar Tools', email: 'sales@cedar.test' });
  let request = await company.offered({ request: { lines: LINES }, offer: { supplierId: cedar.id, amount: '7000' } });
  const lines = pricesFor(request, (index) => [4000, 220, 12][index]);
  request = await company.offer(request, { supplierId: alder.id, amount: '6440', lines });
  await buyer.requests.inviteSuppliers(request, { supplierIds: [cedar.id], replyBy: day(3) });

  const bea = await openApp(buyer, pathOf(request, '/offer'), SMALL);
  const summary = bea.page.getByRole('group', { name: 'What the amount is made of' });
  await bea.pick('Supplier', 'Birch');
  await bea.fill({ 'Lead time': '5', 'Valid until': day(9) });
  await bea.press('Add prices by line');
  await paste(bea.field('Unit price of Pipette'), '1\n2\n3');
  await bea.sees('You pasted 3 rows, but there are only 2 lines to fill');
  await paste(bea.field('Unit price of Pipette'), '€200.00\r\n8\r\n');
  await expect(bea.field('Amount')).toHaveValue('2160.00');
  await bea.sees('1 line has no price');
  await bea.press('Add pack quantities');
  await bea.fill({ 'Quantity of Flask': '12' });
  await bea.press('Save offer');
  await expect(bea.field('Quantity of Flask')).toHaveAccessibleDescription(/^Offer at least the 20/);
  await bea.fill({ 'Quantity of Flask': '24' });
  await expect(bea.field('Amount')).toHaveValue('2192.00');
  await bea.fill({ Amount: '2250', 'Unit price of Flask': '9' });
  await expect(summary).toHaveText('Sum of 2 lines€2,216.00Freight€34.00Amount€2,250.00');
  await inspect(bea, 'Prices by line');
  await bea.press('Save offer');

  await bea.press('Actions for Birch Supplies');
  await bea.finish(/^Correct/);
  await bea.fill({ Amount: '2200' });
  await expect(summary).toHaveText('Sum of 2 lines€2,216.00Discount-€16.00Amount€2,200.00');
  await bea.press('Save offer');
  await bea.sees('Offer corrected');

  const aron = await openApp(approver, pathOf(request, '/offers'));
  const cellsOf = (line) => aron.page.getByRole('row').filter({ hasText: line }).getByRole('cell');
  await expect(aron.radio(/Birch.*Incomplete/)).toBeDisabled();
  await expect(aron.radio(/Alder.*Cheapest/)).toBeEnabled();
  await expect(cellsOf('Centrifuge')).toHaveText([/€4,000.00.*Lowest$/, /Total only$/, /No price$/]);
  await expect(cellsOf('Flask')).toHaveText([/€240.00 in all$/, /Total only$/, /€9.0024 pcs, in packs.*Lowest$/]);
  await inspect(aron, 'A comparison by line');

  await bea.press('Split by best price');
  await expect(bea.page.getByRole('group', { name: 'This request' })).toHaveText(
    /Birch Supplies€2,200.00.*Pipette.*Flask/,
  );
  await expect(bea.page.getByRole('group', { name: 'New request 1' })).toHaveText(/Alder Lab€4,000.00.*Centrifuge/);
  await inspect(bea, 'A split');
  await bea.press('Split into 2 requests');
  await bea.sheet.sees('The offer from Cedar Tools has no prices by line', 'The invitation to Cedar Tools ends');
  await bea.finish('Split request');
  await bea.press(/^PR-.*Offer.*€4,000.00/);
  await bea.sees('1 · €4,000.00');

  const [part] = (await buyer.requests.get(request.id)).linked;
  const why = `Together with ${part.number} this comes to €6,200.00, which your limit must cover`;
  await aron.visit(pathOf(request, '/offers'));
  await aron.choose(/Birch.*Cheapest/);
  await aron.sees(why);
  await aron.press('Select offer');
  await aron.sees('Above your limit', why);
  await admin.users.update(approver.id, { approvalLimit: '6200' });
  await aron.page.reload();
  await aron.press('Final approve');
  await aron.sheet.sees(why);
});

test('a comparison of 100 lines draws those near the screen, and keeps their names in sight', async ({
  company,
  openApp,
}) => {
  const lines = Array.from({ length: 100 }, (_, n) => ({
    description: `Part ${n + 1}`,
    quantity: '1',
    estUnitPrice: '9',
  }));
  let request = await company.preApproved({ request: { lines } });
  for (const price of [7, 8, 9, 10])
    request = await company.offer(request, { amount: String(100 * price), lines: pricesFor(request, () => price) });

  const { page } = await openApp(company.buyer, pathOf(request, '/offers'));
  const names = page.getByRole('rowheader');
  await expect(names.first()).toHaveText(/^Part 1 /);
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(names.getByText(/^Part 100 /)).toBeInViewport({ timeout: 1000 });
  }).toPass();
  expect(await names.count()).toBeLessThan(30);
  await page.getByRole('cell').last().scrollIntoViewIfNeeded();
  await expect(names.getByText(/^Part 100 /)).toBeInViewport({ ratio: 0.99 });
});
