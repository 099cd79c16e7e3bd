import { expect } from '@playwright/test';
import { ibanOf } from '../support/bank-files';
import { statements } from '../support/bank-statements';
import { test } from '../support/browser';
import { debitOf } from '../support/camt';
import { expectAccessibleInBothModes, openConsole, press, rowsOf } from '../support/console';

test('finance drops a statement, sees what it paid, and deals with the rest', async ({ page, company }) => {
  const { admin, finance, delivered, invoice } = company;
  const { bank, xmlOf } = statements(company);
  const requests = [await bank.payable(), await bank.payable()];
  for (const [index, name] of ['Cedar Tools', 'Dunn & Sons'].entries()) {
    const supplier = await admin.suppliers.create({ name });
    await bank.giveAccount(supplier, { iban: ibanOf(index + 2) });
    requests.push(await bank.payable({ offer: { supplierId: supplier.id } }));
  }
  const file = await bank.send(...requests);
  const [birch, cedar, dunn] = file.transfers.map(debitOf);
  for (const invoiceNumber of ['RENT-03', 'RENT-04', 'RENT-05'])
    await invoice(await delivered(), '1000', { invoiceNumber });
  const xml = xmlOf([
    birch,
    { ...cedar, amount: '100' },
    { ...dunn, credit: true, returned: 'AC04' },
    { amount: '1000', name: 'BIRCH SUPPLIES', iban: ibanOf(1), text: 'Invoice RENT-03' },
    { amount: '1000', name: 'BIRCH SUPPLIES', mandate: 'M-1', text: 'Rent 04, customer 5521' },
    { amount: '1000', name: 'B. Factoring', iban: ibanOf(9), text: 'RENT-05' },
    { amount: '3100', name: 'Erika Mustermann', text: 'Salary' },
    { amount: '70', id: `${file.messageId.slice(0, -6)}ZZZZZZ-1` },
  ]);
  const drop = (content) =>
    page
      .getByLabel('Choose files')
      .setInputFiles({ name: 'day.xml', mimeType: 'text/xml', buffer: Buffer.from(content) });

  await openConsole(page, company, finance, '/bank');
  await page.getByRole('link', { name: 'Statements' }).click();
  await drop(':20:STARTUMS');
  await expect(page.getByRole('alert')).toContainText('day.xml was not read. This is not a camt.053');
  await drop(xml);
  const main = page.getByRole('main');
  await expect(main).toContainText('2 invoices marked as paid');
  await expect(main).toContainText('The transfer to Cedar Tools was for €1,000.00, but the bank booked €100.00');
  await expect(rowsOf(page, 'Came back')).toHaveText([/Dunn.*the account is closed/]);
  await expect(main).not.toContainText('Erika');
  await expect(main).toContainText('which no transfer here has');
  await expectAccessibleInBothModes(page);

  await press(page, 'Accept 2 ticked');
  await expect(main).toContainText('4 invoices marked as paid');
  await page.getByRole('link', { name: 'Open invoices' }).click();
  await expect(rowsOf(page, 'Open invoices')).toHaveCount(3);
  await expect(main).toContainText('which no transfer here has');
  await page.goBack();
  await expect(rowsOf(page, 'Suggested matches')).toHaveText([/RENT-05.*Not the supplier’s confirmed account/]);
});
