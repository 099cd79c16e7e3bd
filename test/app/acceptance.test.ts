import { DAY } from '@countersign/core';
import { expect } from '@playwright/test';
import { pathOf, test } from '../support/app';
import { addLine, score } from './steps';

test('1. New request', async ({ company, openApp }) => {
  const rita = await openApp(company.requester);
  await rita.openTab('Requests');

  await rita.sees('No requests yet');
  await rita.press('New request');
  await expect(rita.field('Title')).toBeEmpty();
});

test('2. Submit request', async ({ company, openApp }) => {
  const rita = await openApp(company.requester, '/requests/new');
  await rita.fill({ Title: 'Hand tools', 'Needed by': company.day(14), 'Cost centre': 'WS' });
  await addLine(rita, 'File', '3', '10');
  await addLine(rita, 'Saw', '1', '50');
  await rita.press('Save draft');
  await rita.press(/^Hand tools/);
  await rita.press('Submit');

  await rita.isAtStage('Pre-approval');
  await rita.sees(/^€80\.00$/);
  const hugo = await openApp(company.head, '/notifications');
  await hugo.press(/^Unread · Pre-approval needed.*Hand tools/);
  await expect(hugo.button('Pre-approve')).toBeEnabled();
});

test('3. No self-approval', async ({ company, openApp }) => {
  await company.hire('Petra Peer', ['pre_approver']);
  const hugo = await openApp(company.head, pathOf(await company.head.requests.submit(company.draft())));

  await hugo.sees('With Petra Peer');
  await expect(hugo.button('Pre-approve')).toHaveCount(0);
});

test('4. Reject needs a comment', async ({ company, openApp }) => {
  const request = await company.submitted();
  const hugo = await openApp(company.head, pathOf(request));
  await hugo.press('Reject');
  await hugo.sheet.press('Reject');

  await expect(hugo.sheet.locator.getByRole('alert')).toContainText(/comment/i);
  expect((await company.head.requests.get(request.id)).status).toBe('pending');
  await hugo.confirm('Reject', 'Not this year');
  await hugo.sees(/^Rejected$/, 'Rejected by Hugo Head. Not this year');
  expect((await company.head.requests.get(request.id)).status).toBe('rejected');
});

test('5. Expired offer', async ({ company, openApp }) => {
  const cedar = await company.admin.suppliers.create({ name: 'Cedar Tools' });
  const request = await company.offered({ offer: { validUntil: company.day(1) } });
  await company.offer(request, { supplierId: cedar.id, amount: '1200' });
  company.clock.advance(2 * DAY);
  const aron = await openApp(company.approver, pathOf(request, '/offers'));

  const expired = aron.radio(/Birch Supplies/);
  await expect(expired).toContainText('Offer expired');
  await expect(expired).toBeDisabled();
  await expired.click({ force: true });
  await expect(expired).not.toBeChecked();
  await expect(aron.radio(/Cedar Tools/)).toBeChecked();
});

test('6. Approval limit', async ({ company, openApp }) => {
  const aron = await openApp(company.approver, pathOf(await company.selected({ offer: { amount: '7000' } })));

  await expect(aron.button('Final approve')).toBeDisabled();
  await aron.sees('Above your limit');
});

test('7. Partial delivery', async ({ company, openApp }) => {
  const rita = await openApp(company.requester, pathOf(await company.approved()));
  await rita.press('Record delivery');
  await rita.fill({ 'Delivery-note number': 'DN-1', 'Received: Soft jaws': '2' });
  await rita.press('One fewer: Vice');
  await expect(rita.radio('Partial')).toBeChecked();
  await rita.press('Save delivery');
  await rita.sees('Partly delivered');
  await rita.isAtStage('Delivery');

  await rita.press('Record delivery');
  await expect(rita.field('Received: Vice')).toHaveValue('1');
  await expect(rita.field('Received: Soft jaws')).toHaveValue('3');
  await expect(rita.radio('Complete')).toBeChecked();
  await rita.press('Save delivery');
  await rita.isAtStage('Finance');
});

test('8. Payment and overpayment', async ({ company, openApp }) => {
  const fay = await openApp(company.finance, pathOf(await company.pay(await company.invoiced(), '600')));
  await fay.press('Record payment');
  await fay.sheet.fill({ Amount: '500' });
  await fay.sheet.press('Save payment');
  await expect(fay.sheet.locator.getByRole('alert')).toContainText('400.00');

  await fay.sheet.fill({ Amount: '400' });
  await fay.sheet.press('Save payment');
  await fay.finish('Confirm payment');
  await fay.sees(/^Paid$/, '€1,000.00 of €1,000.00 paid', 'Payments · 2');
  await fay.press('Back');
  await fay.isAtStage('Evaluation');
});

test('9. Evaluation', async ({ company, openApp }) => {
  const bea = await openApp(company.buyer, pathOf(await company.paid()));
  await bea.press('Evaluate');
  await score(bea, { Quality: 5, 'Delivery time': 4, Price: 3, Communication: 4 });

  await expect(bea.page.getByRole('status', { name: 'Average' })).toContainText('4.0');
  await bea.press('Save and close request');
  await bea.sees(/^Closed$/, '4.0 out of 5');
});

test('10. Offline', async ({ company, openApp }) => {
  await company.submitted();
  const hugo = await openApp(company.head, '/requests');
  await hugo.press(/Bench vices/);
  await expect(hugo.button('Pre-approve')).toBeEnabled();
  await hugo.press('Back');

  await hugo.page.context().setOffline(true);
  await hugo.press(/Bench vices/);
  for (const action of ['Pre-approve', 'Return', 'Reject']) await expect(hugo.button(action)).toBeDisabled();
  await expect(hugo.page.getByRole('alert')).toContainText('Last updated');

  await hugo.page.context().setOffline(false);
  await expect(hugo.button('Pre-approve')).toBeEnabled();
  await hugo.seesNo('Last updated');
});

test('11. Revoke session', async ({ company, openApp }) => {
  const userAgent = 'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0';
  const other = await openApp(company.requester, '/requests', { userAgent });
  await other.sees('No requests yet');
  const here = await openApp(company.requester, '/sessions');
  await here.press('Revoke Firefox on Windows');
  await here.finish('Revoke');
  await here.seesNo('Firefox on Windows');

  await other.page.reload();
  await expect(other.button('Sign in')).toBeVisible();
  await here.sees(/^Current$/);
});

test('12. Theme', async ({ company, openApp }) => {
  const rita = await openApp(company.requester, '/theme');
  const ground = rita.page.getByRole('main');
  await rita.choose('Light');
  await expect(ground).toHaveCSS('background-color', 'rgb(255, 255, 255)');

  async function expectDarkTealAndLarge() {
    await expect(rita.radio('Dark')).toBeChecked();
    await expect(ground).toHaveCSS('background-color', 'rgb(19, 16, 25)');
    await expect(rita.heading('Theme')).toHaveCSS('color', 'rgb(103, 211, 214)');
    await expect(rita.heading('Theme')).toHaveCSS('font-size', '23px');
  }
  for (const choice of ['Dark', 'Teal', 'Large']) await rita.choose(choice);
  await expectDarkTealAndLarge();
  await rita.page.reload();
  await expectDarkTealAndLarge();
});
