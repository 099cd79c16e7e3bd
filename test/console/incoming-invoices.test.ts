import { expect } from '@playwright/test';
import { test } from '../support/browser';
import { expectAccessibleInBothModes, openConsole, press, rowsOf } from '../support/console';
import { facturXInvoice } from '../support/e-invoices';
import { invoicing, lumpSum } from '../support/incoming-invoices';

const inkOn = (canvas) =>
  canvas
    .getContext('2d')
    .getImageData(0, 0, canvas.width, canvas.height)
    .data.filter((value) => value > 0 && value < 200).length;

test('finance adds a batch, records what agrees with one click, and does the rest by keyboard', async ({
  page,
  company,
}) => {
  const { finance, admin, delivered, day } = company;
  const { valuesFor, xmlFor } = invoicing(company);
  const [first, second, third] = [
    await delivered(),
    await delivered(),
    await delivered({ offer: { amount: '400', recoverableTax: '40' } }),
  ];
  const agreeing = valuesFor(first);
  const files = {
    'agrees.pdf': facturXInvoice(agreeing),
    'broken.xml': xmlFor().subarray(0, 300),
    'two orders.pdf': facturXInvoice(valuesFor(undefined, { ...lumpSum('1250'), taxRate: '12', number: '88123' })),
  };
  const choose = (chosen) =>
    page
      .getByLabel('Choose files')
      .setInputFiles(Object.entries(chosen).map(([name, buffer]) => ({ name, buffer, mimeType: '' })));
  const { keyboard } = page;
  const field = (name) => page.getByLabel(name, { exact: true });

  await openConsole(page, company, finance, '/incoming-invoices');
  await choose(files);
  await expect(page.getByRole('alert')).toContainText('broken.xml: The XML is damaged');
  await choose({ 'again.xml': xmlFor(first, agreeing) });
  await expect(rowsOf(page, 'Incoming invoices').last()).toContainText('Duplicate');
  await press(page, 'Record 1 invoice');
  await expect(page.getByText('1 invoice was recorded.')).toBeVisible();
  await expectAccessibleInBothModes(page);

  await page.getByRole('link', { name: 'Check 2 one by one' }).press('Enter');
  await expect(page.getByRole('combobox', { name: 'Order' })).toBeFocused();
  await keyboard.type(third.number);
  await expect(page.getByRole('option')).toHaveAttribute('data-combobox-selected');
  await keyboard.press('Enter');
  await expect(page.getByRole('list', { name: 'Findings' })).toContainText('but the order is for €400.00');
  await expectAccessibleInBothModes(page);
  await field('For several orders').press('Space');
  await field('This order’s share').fill('400');
  await expect(field('Recoverable tax')).toHaveValue('42.86');
  await keyboard.press('Enter');

  await page.getByRole('button', { name: new RegExp(`${second.number}.*Same amount`) }).press('Enter');
  await expect(field('Invoice number')).toBeFocused();
  await expect(field('This order’s share')).toHaveValue('1,000.00');
  await field('Due date').fill(day(10));
  await keyboard.press('Enter');

  const sheet = page.getByRole('group', { name: 'Page 1' });
  await expect(page.getByText(`88123 is recorded on ${second.number}.`)).toBeVisible();
  await expect(sheet).toContainText('Soft jaws');
  await expect.poll(() => sheet.locator('canvas').evaluate(inkOn)).toBeGreaterThan(1000);
  await keyboard.press('Alt+X');
  await expect(field('Reason')).toBeFocused();
  await keyboard.press('Enter');
  await expect(page.getByText('No invoice is waiting')).toBeVisible();
  for (const order of [first, second, third])
    expect((await finance.requests.get(order.id)).finance.invoices).toMatchObject([
      { invoiceAmount: order.total.amount },
    ]);

  await page.getByRole('link', { name: 'Open it' }).press('Enter');
  await press(page, 'Bring it back');
  await expect(field('It is a different invoice')).toBeVisible();
  await openConsole(page, company, admin, new URL(page.url()).pathname.replace('/console', ''));
  await expect(page.getByText('View only')).toBeVisible();
  await expect(page.getByRole('button', { name: /Record|Dismiss|Change/ })).toHaveCount(0);
});
