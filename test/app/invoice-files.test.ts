import { expect } from '@playwright/test';
import { pathOf, test } from '../support/app';
import { invoicing, lumpSum } from '../support/incoming-invoices';

test('an attached invoice fills in what was not typed, shows its findings, and is kept', async ({
  company,
  openApp,
}) => {
  const { finance, delivered, day } = company;
  const { xmlFor } = invoicing(company);
  const order = await delivered();
  const fay = await openApp(finance, pathOf(order));
  async function attach(name, content) {
    await fay.sheet.press('Attach the invoice to fill this in');
    await fay.sheet.pickFiles('Pick a file', { [name]: Buffer.from(content) });
  }
  await fay.press('Record invoice');
  await fay.sheet.fill({ 'Due date': day(3) });

  await attach('notes.xml', '<notes/>');
  await fay.sheet.sees('The file could not be read');
  await fay.sheet.press('Remove notes.xml');

  await attach('wrong.xml', xmlFor({ number: 'PR-2026-0077' }, lumpSum('1400')));
  await fay.sheet.sees('It names another order, PR-2026-0077', 'but the order is for €1,000.00');
  await expect(fay.sheet.field('Invoice amount')).toHaveValue('1400.00');
  await fay.sheet.press('Remove wrong.xml');
  await expect(fay.sheet.field('Invoice amount')).toHaveValue('');

  await attach('right.xml', xmlFor(order, { number: 'RE-7', issuedOn: day(-2) }));
  await fay.sheet.sees('This e-invoice agrees with the order');
  expect((await finance.incomingInvoices.list()).items).toEqual([]);
  await fay.finish('Save invoice');

  expect(await finance.requests.get(order.id)).toMatchObject({
    finance: { invoices: [{ invoiceNumber: 'RE-7', invoiceAmount: '1000.00', issuedOn: day(-2), dueDate: day(3) }] },
    files: [{ mimeType: 'application/pdf' }],
  });
  expect((await finance.incomingInvoices.list()).items).toMatchObject([
    { status: 'recorded', file: { name: 'right.xml' } },
  ]);
});
