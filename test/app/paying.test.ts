import { expect } from '@playwright/test';
import { pathOf, SMALL, test } from '../support/app';
import { IN_ADVANCE } from '../support/company';
import { inspect, openSheet } from './inspection';
import { fillInvoice } from './steps';

const tick = (app, name) => app.page.getByRole('checkbox', { name }).click();

test('an invoice ahead of its goods is paid in part, and the rest after an early release', async ({
  company,
  openApp,
}) => {
  const approved = await company.approved();
  const lines = [{ lineId: approved.lines[0].id, receivedQty: '1' }];
  await company.invoice(await company.deliver(approved, { status: 'partial', lines }), '1000');
  const fay = await openApp(company.finance, pathOf(approved, '/finance'), SMALL);
  await fay.sees('€737.50 waits for the goods.', 'what has arrived so far is worth €250.00');
  await inspect(fay, 'An invoice that waits for the goods');

  await fay.press('Record payment');
  await expect(fay.sheet.field('Amount')).toHaveValue('262.50');
  await fay.sheet.fill({ Amount: '300' });
  await fay.sheet.press('Save payment');
  await fay.sheet.sees('Only €262.50 can be paid');
  await fay.sheet.fill({ Amount: '262.50' });
  await fay.finish('Save payment');
  await expect(fay.button('Record payment')).toBeDisabled();
  await fay.press('Ask for early release');
  await fay.confirm('Ask', 'They ship only after payment');

  const aron = await openApp(company.approver, pathOf(approved), SMALL);
  await openSheet(aron, 'Release early', 'Pay before the goods arrive?');
  await aron.sheet.sees('Fay Finance: “They ship only after payment”');
  await aron.confirm('Release early', 'A supplier of ten years');
  await expect(fay.button('Record payment')).toBeEnabled();
});

test('money paid for goods that never came is chased until it is refunded', async ({ company, openApp }) => {
  const prepaid = await company.pay(await company.invoice(await company.approved(IN_ADVANCE), '500'), '500');
  await company.deliver(prepaid, { lines: [], comment: 'They cannot deliver' });
  const fay = await openApp(company.finance, pathOf(prepaid, '/finance'), SMALL);
  await fay.sees('€500.00 should come back.');
  await expect(fay.button('Close finance')).toHaveCount(0);
  await inspect(fay, 'Money to chase');

  await fay.press('Record credit note');
  await fay.sheet.fill({ 'Credit note number': 'CN-1', 'Credited amount': '500' });
  await fay.finish('Save credit note');
  await fay.press('Record refund');
  await fay.sheet.press('Save refund');
  await fay.finish('Confirm refund');
  await fay.decide('Close finance', 'The order has ended');
  const { stage, finance } = await company.finance.requests.get(prepaid.id);
  expect([stage, finance.invoices[1].creditsInvoiceId]).toEqual(['evaluation', finance.invoices[0].id]);
});

test('the sheets ask about a lookalike, an early date, the invoice that is paid and the rest', async ({
  company,
  openApp,
}) => {
  const request = await company.invoice(await company.delivered(), '100', {
    invoiceNumber: 'INV-77',
    dueDate: company.day(),
  });
  const fay = await openApp(company.finance, pathOf(request, '/finance'), SMALL);
  await fillInvoice(fay, 'INV 077', '300', company.day(14));
  await fay.sheet.fill({ 'Invoice date': company.day(-61) });
  await fay.sheet.press('Save invoice');
  await fay.sheet.sees('This date is 61 days before the request');
  await tick(fay, /long before the request/);
  await fay.sheet.press('Save invoice');
  await fay.sheet.sees('Invoice INV-77 from this supplier');
  await inspect(fay, 'A lookalike invoice');
  await tick(fay, 'It is a different invoice');
  await fay.finish('Save invoice');

  await fay.press('Record payment');
  await fay.sheet.press('Save payment');
  await fay.sheet.sees('Tick the invoices that this pays');
  await tick(fay, /^INV 077/);
  await expect(fay.sheet.field('Amount')).toHaveValue('300.00');
  await fay.sheet.seesNo('Enter the amount');
  await inspect(fay, 'A choice of invoices');
  await fay.finish('Save payment');
  await fay.sees('€100.00 to pay');

  await fay.press('Record payment');
  await openSheet(fay, 'Save payment', 'Settle the balance?');
  await fay.sheet.sees('€600.00 is received but not invoiced. It stays committed');
  await fay.sheet.choose('No');
  await fay.finish('Confirm payment');
  const { timeline, finance } = await company.finance.requests.get(request.id);
  expect([finance.uninvoiced, timeline.slice(-3)]).toMatchObject([
    '0.00',
    [
      { differentInvoice: true, issuedOn: company.day(-61) },
      { invoiceIds: [finance.invoices[1].id] },
      { lastInvoice: true },
    ],
  ]);
});
