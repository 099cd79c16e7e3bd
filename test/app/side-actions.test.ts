import { DAY } from '@countersign/core';
import { expect } from '@playwright/test';
import { IN_ADVANCE } from '../support/company';
import { pathOf, test } from '../support/app';
import { fillInvoice } from './steps';

test('a returned request is edited, submitted again and then cancelled', async ({ company, openApp }) => {
  const request = await company.submitted();
  const hugo = await openApp(company.head, pathOf(request));
  await hugo.decide('Return', 'Two are enough');

  const rita = await openApp(company.requester);
  await rita.press('Request: 1 waiting');
  await rita.press(/Bench vices/);
  await rita.press('Edit request');
  await rita.fill({ Title: 'Two bench vices' });
  await rita.sees('Returned by Hugo Head. Two are enough');
  await rita.press(/^Vice/);
  await rita.sheet.fill({ Quantity: '2' });
  await rita.finish('Save line');
  await rita.press(/^Soft jaws/);
  await rita.finish('Remove line');
  await rita.press('Submit');
  await rita.isAtStage('Pre-approval');
  await rita.sees(request.number, 'Two bench vices', /^€500\.00$/, 'Submitted again');

  await rita.press('More actions');
  await rita.decide('Cancel request', 'Found some in the store');
  await rita.sees('Cancelled by Rita Requester. Found some in the store');

  await company.submitted();
  await rita.visit('/requests');
  await rita.page.getByRole('checkbox', { name: 'Cancelled' }).click();
  await expect(rita.button(/bench vices/i)).toHaveText([/Two bench vices/]);
});

test('a buyer corrects, shortlists, declines and reinstates an offer', async ({ company, openApp }) => {
  const bea = await openApp(company.buyer, pathOf(await company.offered()));
  const offers = bea.within(bea.page.getByRole('group', { name: 'Offers' }));
  await bea.press('Actions for Birch Supplies');
  await bea.finish('Correct offer');
  await bea.fill({ Amount: '950,50' });
  await bea.press('Back');
  await bea.finish('Keep editing');
  await bea.press('Save offer');
  await offers.sees('€950.50');

  for (const [action, status] of [
    ['Shortlist', 'Shortlisted'],
    ['Remove from shortlist', 'Received'],
    ['Decline offer', 'Declined'],
    ['Reinstate offer', 'Received'],
  ]) {
    await bea.press('Actions for Birch Supplies');
    await bea.finish(action);
    await offers.sees(status);
    await expect(bea.text('One offer so far')).toHaveCount(status === 'Declined' ? 0 : 1);
  }
});

test('a selected offer that has expired blocks approval until a buyer extends it', async ({ company, openApp }) => {
  const request = await company.selected({ offer: { validUntil: company.day(1) } });
  company.clock.advance(2 * DAY);
  const aron = await openApp(company.approver, pathOf(request));
  await expect(aron.button('Final approve')).toBeDisabled();
  await aron.sees('Offer expired');

  const bea = await openApp(company.buyer, pathOf(request));
  await bea.press('Extend validity');
  await bea.sheet.fill({ 'Valid until': company.day(7) });
  await bea.finish('Save date');

  await aron.page.reload();
  await aron.decide('Final approve');
  await aron.isAtStage('Delivery');
});

test('a wrong delivery, payment and invoice are voided with a reason', async ({ company, openApp }) => {
  const approved = await company.approved();
  const lines = [{ lineId: approved.lines[0].id, receivedQty: '2' }];
  await company.pay(await company.invoice(await company.deliver(approved, { status: 'partial', lines }), '700'), '300');
  const clerk = await openApp(await company.hire('Cleo Clerk', ['buyer', 'finance']), pathOf(approved));

  await clerk.press(/^Void delivery/);
  await clerk.sheet.press('Void delivery');
  await expect(clerk.sheet.field('Comment (required)')).toHaveAttribute('aria-invalid', 'true');
  await clerk.confirm('Void delivery', 'Another order’s note');
  await expect(clerk.timeline.filter({ hasText: 'Delivery voided' })).toContainText('Another order’s note');

  await clerk.press(/^Finance/);
  await clerk.press('Invoices and payments');
  await clerk.press(/^Void payment/);
  await clerk.confirm('Void payment', 'The bank sent it back');
  await clerk.sees('€0.00 of €700.00 paid');
  await clerk.press(/^Void invoice/);
  await clerk.confirm('Void invoice', 'Not ours');
  await clerk.sees(/^€0\.00$/, 'Awaiting invoice');
  await clerk.seesNo(/ of .* paid/);

  await clerk.press('Back');
  await clerk.press('Record delivery');
  await expect(clerk.field('Received: Vice')).toHaveValue('3');
});

test('a credit note after payment leaves a refund due, until that is recorded', async ({ company, openApp }) => {
  const fay = await openApp(company.finance, pathOf(await company.paid(), '/finance'));
  await fay.press('Record invoice');
  await fay.sheet.choose('Credit note');
  await fay.sheet.fill({ 'Credit note number': 'CN-1', 'Credited amount': '150' });
  await fay.finish('Save credit note');
  await fay.sees('Refund due', /^€150\.00$/);

  await fay.press('Record refund');
  await expect(fay.sheet.field('Amount')).toHaveValue('150.00');
  await fay.sheet.press('Save refund');
  await fay.finish('Confirm refund');
  await fay.sees('€850.00 of €850.00 paid');
  await fay.seesNo('Refund due');
});

test('an invoice that is on another request is taken only as a shared one', async ({ company, openApp }) => {
  const first = await company.invoice(await company.delivered(), '1000', { invoiceNumber: 'BS 2041' });
  const fay = await openApp(company.finance, pathOf(await company.delivered()));
  await fillInvoice(fay, 'bs2041', '1000', company.day(14));
  await fay.sheet.press('Save invoice');
  await expect(fay.sheet.locator.getByRole('alert')).toContainText(first.number);

  await fay.page.getByRole('checkbox', { name: 'One invoice, several orders' }).click();
  await fay.sheet.fill({ 'Total for all orders': '1000' });
  await fay.sheet.press('Save invoice');
  await fay.sheet.sees('more than its total of €1,000.00');
  await fay.sheet.fill({ 'Total for all orders': '2000' });
  await fay.finish('Save invoice');
  await fay.sees('One invoice, several orders', '€1,000.00 to pay');
});

test('an overrun holds payments until a final approver accepts it', async ({ company, openApp }) => {
  const request = await company.delivered();
  const fay = await openApp(company.finance, pathOf(request));
  await fillInvoice(fay, 'BS-7', '1200', company.day(14));
  await fay.finish('Save invoice');
  await fay.sees('Payments are held.', '€200.00 over');
  await expect(fay.button('Record payment')).toBeDisabled();

  const aron = await openApp(company.approver, pathOf(request));
  await expect(aron.button('Payments are held €1,200.00 is invoiced, but €1,000.00 was approved.')).toBeInViewport();
  await aron.press('Accept overrun');
  await aron.sheet.sees('€1,000.00 was approved', '€1,200.00');
  await aron.confirm('Accept overrun', 'Freight was agreed');

  await fay.press('Refresh');
  await expect(fay.button('Record payment')).toBeEnabled();
});

test('finance closes its step on a prepaid purchase, and types nothing', async ({ company, openApp }) => {
  const prepaid = await company.pay(await company.invoice(await company.approved(IN_ADVANCE), '1000'), '1000');
  const fay = await openApp(company.finance, pathOf(await company.deliver(prepaid)));
  await fay.isAtStage('Finance');
  await fay.decide('Close finance');
  await fay.isAtStage('Evaluation');
});
