import { expect } from '@playwright/test';
import { pathOf, test } from '../support/app';
import { banking } from '../support/bank-files';

const tick = ({ page }, name) => page.getByRole('checkbox', { name }).click();

test('a card purchase leaves Finance with four taps and its invoice’s number', async ({ company, openApp }) => {
  const request = await company.delivered({ offer: { amount: '40', recoverableTax: '2.62' } });
  const fay = await openApp(company.finance, pathOf(request));
  await fay.press('Record invoice');
  await fay.fill({ 'Invoice number': 'B-17' });
  await tick(fay, 'Same as the order');
  await tick(fay, 'Already paid');
  await fay.finish('Save invoice');
  expect(await company.finance.requests.get(request.id)).toMatchObject({
    stage: 'evaluation',
    finance: { paid: '40.00', invoices: [{ invoiceNumber: 'B-17', recoverableTax: '2.62' }] },
  });
});

test('finance holds a supplier, releases it, and pays in time for the discount', async ({ company, openApp }) => {
  const { finance, day } = company;
  const fay = await openApp(finance, pathOf(await company.delivered(), '/finance'));
  await fay.press('Record invoice');
  await fay.press('Add early-payment discount');
  await fay.fill({
    'Invoice number': 'B-18',
    'Invoice amount': '1000',
    'Due date': day(30),
    'Early-payment discount': '2',
  });
  await fay.press('Save invoice');
  await fay.sheet.sees('Choose a date');
  await fay.fill({ 'Discount until': day(10) });
  await fay.finish('Save invoice');
  await fay.sees('Save €20.00 until');

  await fay.press('Hold invoice B-18');
  await tick(fay, /^Hold all payments to/);
  await fay.confirm('Put on hold', 'New bank details in doubt');
  await fay.sees('€1,000.00 on hold');
  await expect(fay.button('Record payment')).toBeDisabled();
  await fay.press(/^Release/);
  await fay.confirm('Release');

  await fay.press('Record payment');
  await expect(fay.field('Amount')).toHaveValue('980.00');
  await fay.press('Save payment');
  await fay.finish('Confirm payment');
  await fay.sees('€20.00 saved', '€980.00 of €980.00 paid');
});

test('an invoice at the bank says so, and only the other one is offered for payment', async ({ company, openApp }) => {
  const bank = banking(company);
  await bank.open();
  const first = await company.invoice(await company.delivered(), '600', { invoiceNumber: 'B-1' });
  await bank.send(first);
  await company.invoice(await company.finance.requests.get(first.id), '400', { invoiceNumber: 'B-2' });
  const fay = await openApp(company.finance, pathOf(first));
  await expect(fay.page.getByText('€600.00 will be settled once the payment is confirmed')).toBeVisible();
  await fay.press('Record payment');
  await expect(fay.page.getByRole('textbox', { name: 'Amount' })).toHaveValue('400.00');
});
