import { expect } from '@playwright/test';
import { pathOf, test } from '../support/app';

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
