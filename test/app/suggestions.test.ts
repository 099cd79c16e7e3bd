import { expect } from '@playwright/test';
import { pathOf, test } from '../support/app';
import { inspect } from './inspection';

const expectValues = (app, values) =>
  Promise.all(Object.entries(values).map(([label, value]) => expect(app.field(label)).toHaveValue(value)));

test('an earlier purchase fills in the request, and the request fills in the first offer', async ({
  company,
  openApp,
}) => {
  const { admin, requester, head, buyer, day } = company;
  await admin.exchangeRates.set('USD', { rate: '1.1' });
  await admin.costCentres.create({ code: 'WS', name: 'Workshop' });
  await admin.suppliers.create({ name: 'Cedar Tools' });
  const line = {
    description: 'Toner, black',
    quantity: '2',
    unit: 'boxes',
    estUnitPrice: '70',
    link: 'www.birch.test/toner',
  };
  await company.approved({ request: { lines: [line] }, offer: { amount: '132', currency: 'USD', leadTimeDays: 3 } });

  const rita = await openApp(requester);
  await rita.sees('Bench vices');
  await rita.press('New request');
  await rita.press('Add line');
  await rita.sheet.fill({ Description: 'ton' });
  await rita.sheet.sees('Earlier purchases');
  await inspect(rita, 'Earlier purchases');
  await rita.sheet.press(/^Toner, black/);
  await expectValues(rita.sheet, { Unit: 'boxes', 'Estimated unit price': '60' });
  await rita.sheet.sees('Converted from US$66.00');
  await rita.finish('Save line');
  await expectValues(rita, { Title: 'Toner, black', 'Needed by': day(14) });
  await rita.press('Submit');
  await rita.sees('Suggested supplier: Birch Supplies');

  const [request] = (await requester.requests.list()).items;
  await head.requests.decide(request, { outcome: 'approved' });
  const bea = await openApp(buyer, pathOf(request));
  const browser = bea.page.context();
  await browser.route('https://www.birch.test/**', (route) => route.fulfill({ body: 'Toner' }));
  const [shop] = await Promise.all([browser.waitForEvent('page'), bea.press(/^Open birch\.test/)]);
  await expect(shop).toHaveURL('https://www.birch.test/toner');
  expect(await shop.evaluate(() => [window.opener, document.referrer])).toEqual([null, '']);
  await shop.close();

  await bea.press('Add offer');
  await expect(bea.button('Supplier: Birch Supplies')).toBeVisible();
  await expectValues(bea, { Amount: '60.00', 'Lead time': '3', 'Valid until': day(30) });
  // What the form filled in by itself is nothing to lose, so leaving asks no question.
  await bea.press('Back');
  await bea.press('Add offer');
  await bea.press('Add prices by line');
  await bea.fill({ 'Unit price of Toner, black': '58' });
  await expectValues(bea, { Amount: '58.00', 'Lead time': '3' });
  await bea.press('Save offer');
  await bea.sees('Birch Supplies · €58.00');

  await bea.press('Add offer');
  await expectValues(bea, { Amount: '', 'Lead time': '' });
  await bea.pick('Supplier', 'Birch');
  await expectValues(bea, { 'Lead time': '3' });
  await bea.pick('Supplier', 'Cedar');
  await expectValues(bea, { 'Lead time': '' });
});

test('an earlier release’s draft opens, with its half-typed line, and can be sent', async ({ company, openApp }) => {
  const { requester, day } = company;
  const line = { description: 'Fan', quantity: '2', unit: 'pcs', estUnitPrice: '40' };
  const draft = {
    id: crypto.randomUUID(),
    values: {
      title: 'Extractor',
      neededBy: day(9),
      costCentre: 'WS',
      currency: 'EUR',
      justification: '',
      lines: [line],
    },
    openLine: { index: 1, typed: { ...line, description: 'Duct' } },
    files: [],
    savedAt: Date.now(),
  };
  const rita = await openApp(requester);
  await rita.sees('Nothing is waiting for you');
  await rita.page.evaluate(
    async ([key, value]) => {
      const resultOf = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database = await resultOf(indexedDB.open('countersign'));
      await resultOf(database.transaction('records', 'readwrite').objectStore('records').put(value, key));
    },
    [`draft/${requester.id}/${draft.id}`, JSON.stringify(draft)],
  );

  await rita.visit(`/requests/new?draft=${draft.id}`);
  await rita.finish('Save line');
  await rita.press('Name a supplier');
  await rita.finish(/^Birch/);
  await rita.pick('Suggested supplier', 'Leave it to the buyer');
  await rita.press('Submit');
  await rita.sees('Timeline', 'Extractor', /^€160\.00$/);
  await rita.seesNo('Suggested supplier');
});
