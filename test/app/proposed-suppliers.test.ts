import { expect } from '@playwright/test';
import { pathOf, SMALL, test } from '../support/app';
import { expectAccessibleInBothModes, openConsole, press } from '../support/console';
import { SAMPLES } from '../support/sample-files';
import { inspect } from './inspection';

test('an offer outlasts the wait for its supplier, and is finished on another device', async ({
  company,
  openApp,
  page,
}) => {
  const { buyer, admin, preApproved } = company;
  const request = await preApproved();
  const bea = await openApp(buyer, pathOf(request, '/offer'));
  await bea.fill({ Amount: '940.50' });
  await bea.press('Supplier');
  await bea.sheet.field('Search: Supplier’s name').fill('Cedar Tools');
  await bea.sheet.sees('No supplier found');
  await bea.sheet.press('Propose a new supplier');
  await bea.sheet.fill({ 'Tax number': 'DE123', 'E-mail address': 'sales@cedar.test' });
  await bea.finish('Send');

  await bea.fill({ 'Lead time': '9', Notes: 'Ex works' });
  await bea.press('Attach the quotation');
  await bea.sheet.pickFiles('Pick a file', { 'quote.pdf': SAMPLES.pdf });
  await expect
    .poll(async () => (await buyer.requests.get(request.id)).supplierProposals)
    .toMatchObject([{ offer: { notes: 'Ex works' }, files: [{ name: 'quote.pdf' }] }]);
  await bea.page.close();

  await page.setViewportSize({ width: 1280, height: 800 });
  await openConsole(page, company, admin);
  await expect(page.getByRole('list', { name: 'Proposed suppliers' })).toContainText('DE123 · sales@cedar.test');
  await expectAccessibleInBothModes(page);
  await expect(page.getByRole('link', { name: 'Renewals' })).toHaveCount(0);
  await press(page, 'Add supplier Cedar Tools');

  const phone = await openApp(buyer, '/notifications', SMALL);
  await phone.press(/Cedar Tools was added/);
  await phone.sees('Your offer is ready to finish.');
  await inspect(phone, 'An offer to finish');
  await phone.press('Finish offer');
  await phone.sees('quote.pdf');
  await phone.press('Save offer');
  await phone.sees('One offer so far');
  const { offers, files, supplierProposals } = await buyer.requests.get(request.id);
  expect({ offers, files, supplierProposals }).toMatchObject({
    offers: [{ supplier: { name: 'Cedar Tools' }, amount: '940.50', leadTimeDays: 9, notes: 'Ex works' }],
    files: [{ name: 'quote.pdf', attachedTo: offers[0].id }],
    supplierProposals: [],
  });
});

test('an open offer follows the administrators’ answers', async ({ company, openApp }) => {
  const { buyer, admin, preApproved } = company;
  const request = await buyer.supplierProposals.send(await preApproved(), { name: 'Cedar', offer: { amount: '900' } });
  const waitingId = async () => (await admin.supplierProposals.list()).items[0].id;
  const bea = await openApp(buyer, pathOf(request));
  await bea.press('Open offer');
  await bea.fill({ 'Lead time': '3' });
  await admin.supplierProposals.decline(await waitingId(), { comment: 'We need its tax number' });
  await bea.sees('We need its tax number');

  await bea.press('Propose again');
  await bea.sheet.fill({ 'Tax number': 'DE123' });
  await bea.finish('Send');
  await admin.supplierProposals.accept(await waitingId());
  await bea.press('Save offer');
  await bea.sees('One offer so far');
  expect(await buyer.requests.get(request.id)).toMatchObject({
    offers: [{ supplier: { name: 'Cedar' }, amount: '900.00', leadTimeDays: 3 }],
    supplierProposals: [],
  });
});
