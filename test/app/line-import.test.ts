import { expect } from '@playwright/test';
import { test } from '../support/app';
import { expectAccessible } from '../support/browser';
import { textCells, workbook } from '../support/spreadsheets';

const OPEN = 'Import from a spreadsheet';
const PICK = 'Pick an Excel or CSV file';

const BASKET = Buffer.from(
  [
    '\uFEFF"Index","Quantity","Part Number","Description","Unit Price","Extended Price"',
    '"1","20","C-100","Capacitor, 10 nF","0.16400","3.28"',
    '"2","100","R-470","Resistor, 470 Ω","0.02490","2.49"',
    '"","","","","Subtotal","5.77"',
  ].join('\r\n'),
);

const parts = (count) => Array.from({ length: count }, (_, n) => `Part ${n + 1}\t2\t1.50`).join('\n');

async function paste({ sheet }, cells) {
  await sheet.fill({ 'Or paste cells': cells });
  await sheet.press('Continue');
  await expect(sheet.heading('Check the lines')).toBeVisible();
}

test('a basket export and a workbook become the lines of a request', async ({ company, openApp }) => {
  const app = await openApp(company.requester, '/requests/new');
  await app.press(OPEN);
  await expectAccessible(app.page);
  await app.sheet.pickFiles(PICK, { 'basket.csv': BASKET });
  await app.sheet.sees('basket.csv', 'Capacitor, 10 nF', '100 × €0.0249', 'Total of 2 lines', '€5.77');

  await app.sheet.press(/^Columns/);
  await expectAccessible(app.page);
  await app.sheet.press(/^Description From/);
  await expectAccessible(app.page);
  await app.press(/^Part Number C-100 · R-470/);
  await app.sheet.sees('From “Part Number”');
  await app.finish('Add 2 lines');

  const rows = `<row>${textCells('Item', 'Qty', 'UoM', 'Price')}</row><row>${textCells('Solder', '3', 'rolls', '12.5')}</row>`;
  await app.press(OPEN);
  await app.sheet.pickFiles(PICK, { 'more.xlsx': Buffer.from(workbook(rows)) });
  await app.finish('Add 1 line');
  await app.sees('Lines · 3', '€43.27');

  await app.fill({ Title: 'Bench parts', 'Needed by': company.day(9), 'Cost centre': 'WS' });
  await app.press('Submit');
  await app.isAtStage('Pre-approval');
  const { items } = await company.requester.requests.list({});
  expect(await company.requester.requests.get(items[0].id)).toMatchObject({
    estimatedTotal: '43.27',
    lines: [
      { description: 'C-100', quantity: '20', unit: '', estUnitPrice: '0.164' },
      { description: 'R-470', quantity: '100', unit: '', estUnitPrice: '0.0249' },
      { description: 'Solder', quantity: '3', unit: 'rolls' },
    ],
  });
});

test('problems come first, columns can be matched by hand, and 100 lines is the most', async ({ company, openApp }) => {
  const app = await openApp(company.requester, '/requests/new', { colorScheme: 'dark' });
  const { sheet, page } = app;
  await app.press(OPEN);
  await sheet.pickFiles(PICK, { 'quote.pdf': Buffer.from('%PDF-1.7\n%%EOF\n') });
  await expect(page.getByRole('alert')).toContainText(/spreadsheet/);

  const cells = 'Gloves, blue\t10\tpairs\t2,50\nMasks\tmany\tboxes\t8,00\nGoggles\t4\tpcs\t6,25';
  await paste(app, cells);
  await expect(sheet.locator).toContainText(
    /1 row has a problem and will be left out.*Row 2.*Masks.*Column 2: .*Gloves, blue/,
  );
  await sheet.sees('Total of 2 lines', '€50.00');
  await expectAccessible(page);
  await sheet.press('Go back');
  await expect(sheet.field('Or paste cells')).toHaveValue(cells);

  await paste(app, 'What\tQty\tPrice\nLadder\t1\t120\nTrestle\t2\t40');
  await sheet.sees('No column was found for “Description”');
  await expect(sheet.button('Nothing to add')).toBeDisabled();
  await sheet.press('Description Choose a column');
  await app.press(/^What/);
  await app.finish('Add 2 lines');

  await app.press(OPEN);
  await paste(app, parts(101));
  await sheet.sees('A request can have at most 100 lines');
  await sheet.press('Go back');
  await paste(app, parts(99));
  await sheet.sees('only 98 more fit');
  await expect(sheet.button('Add 99 lines')).toBeDisabled();
  await sheet.press('Go back');

  await page.route('**/imports/lines*', (route) => route.abort(), { times: 1 });
  await sheet.fill({ 'Or paste cells': parts(98) });
  await sheet.press('Continue');
  await sheet.press('Retry');
  await app.finish('Add 98 lines');
  await app.sees('Lines · 100', '€494.00');
  await expect(app.button(OPEN)).toHaveCount(0);
});

test('a total can be kept, an open number is asked about, and another currency is a problem', async ({
  company,
  openApp,
}) => {
  const app = await openApp(company.requester, '/requests/new');
  const { sheet } = app;
  await app.press(OPEN);
  await paste(app, 'Desk\t1\t300\nChair\t1\t100\nLamp\t1\t20\nOrder total\t3\t420');
  await sheet.sees('Row 4 (“Order total”) looks like a total', 'Total of 3 lines', '€420.00');
  await expect(sheet.button(/^Decimal mark/)).toHaveCount(0);
  await sheet.press('Keep it');
  await sheet.sees('Total of 4 lines', '€1,680.00');
  await sheet.press('Leave it out');
  await sheet.sees('Total of 3 lines');
  await sheet.press('Go back');

  await paste(app, 'Item\tQty\tPrice\nBolts\t1,000\t2\nKnife\t1\t100 USD');
  await sheet.sees('1,000 could be read two ways', 'Give this amount in EUR, not USD');
  await expectAccessible(app.page);
  await sheet.press('Decimal mark Choose');
  await app.press(/^Point/);
  await sheet.sees('Total of 1 line', '€2,000.00');
  await app.finish('Add 1 line');
});
