import { expect } from '@playwright/test';
import { pathOf, SMALL, test } from '../support/app';
import { expectAccessibleInBothModes, openConsole, rowsOf } from '../support/console';
import { SCORES } from '../support/stories';
import { inspect } from './inspection';
import { addLine } from './steps';

test('a contract is entered, comes up on Home, and is renewed at the agreed price', async ({
  company,
  openApp,
  page,
}) => {
  const { requester, head, buyer, approver, admin, day } = company;
  const rita = await openApp(requester, '/requests/new');
  await addLine(rita, 'CAD seat', '4', '300');
  await rita.press('Add a renewal date');
  await rita.fill({ 'Cost centre': 'WS', Notice: '60' });
  await rita.press('Submit');
  await rita.sees('Choose the day on which it renews');
  await rita.fill({ 'Renews on': day(80) });
  await rita.press('Submit');
  await rita.sees('and notice is due by');

  let [contract] = (await requester.requests.list()).items;
  contract = await company.offer(await head.requests.decide(contract, { outcome: 'approved' }));
  contract = await approver.requests.selectOffer(contract, { offerId: contract.offers[0].id, approve: true });
  contract = await company.pay(await company.invoice(await company.deliver(contract), '1000'), '1000');
  await buyer.requests.evaluate(contract, SCORES);

  const small = await openApp(requester, pathOf(contract), { ...SMALL, colorScheme: 'dark' });
  await small.press('Let it end');
  await small.sheet.sees('Notice must still be given to Birch Supplies');
  await small.finish('Let it end');
  await small.press('Undo letting it end');
  await small.sees('Waiting for Rita Requester');
  await inspect(small, 'A renewal that is due');

  await rita.visit('/');
  await rita.sees('1 renewal needs you');
  await rita.press(/Notice due in 20 days/);
  await rita.sees('Renew it or let it end');
  await rita.press('Renew');
  await rita.sees('It counts as renewed once you submit this');
  await rita.press('Save draft');
  expect((await admin.requests.get(contract.id)).renewal.status).toBe('due');
  await rita.press('Continue renewal');
  await rita.press('Submit');
  await rita.isAtStage('Pre-approval');
  const { renewedAs } = (await admin.requests.get(contract.id)).renewal;
  const renewal = await admin.requests.get(renewedAs.id);
  expect(renewal).toMatchObject({
    neededBy: day(80),
    noticeDays: 60,
    suggestedSupplier: { name: 'Birch Supplies' },
    lines: [{ quantity: '4', estUnitPrice: '250' }],
  });
  expect(renewal.renewsOn > day(80)).toBe(true);
  await small.sees(`The next term is ${renewal.number}`);

  await page.setViewportSize({ width: 1280, height: 800 });
  await openConsole(page, company, await company.hire('Aud Itor', ['auditor']), '/requests');
  await page.getByRole('link', { name: 'Renewals' }).click();
  await expect(rowsOf(page, 'Renewals')).toContainText([
    /CAD seat.*in 20 days.*Rita Requester.*€1,000.00Renewal requested/,
  ]);
  await expectAccessibleInBothModes(page);
});
