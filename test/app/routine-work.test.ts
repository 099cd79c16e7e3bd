import { expect } from '@playwright/test';
import { pathOf, SMALL, test } from '../support/app';
import { countEffort } from '../support/effort';
import { BECAUSE } from '../support/stories';
import { inspect } from './inspection';
import { score } from './steps';

const titled = (title, amount = '40', terms = {}) => ({ request: { title }, offer: { amount, ...terms } });
const checkbox = ({ page }, name) => page.getByRole('checkbox', { name });
const hireManager = ({ hire }) => hire('Maya Manager', ['pre_approver', 'final_approver'], { approvalLimit: '5000' });

test('thirty routine approvals take at most 40 taps from Home, even when each is ticked', async ({
  company,
  openApp,
}) => {
  const manager = await hireManager(company);
  const requests = [];
  for (const reach of [company.submitted, company.offered, company.selected])
    for (let count = 0; count < 10; count++) requests.unshift(await reach(titled(`Book ${requests.length}`)));
  const effort = countEffort();
  const maya = await effort.watch(await openApp(manager));

  await maya.press('See all 30');
  for (const { number } of requests) await checkbox(maya, `Tick ${number}`).click();
  await maya.press('Approve 30');
  await maya.sheet.sees('€10,800.00', requests[0].number, requests[29].number);
  await maya.finish('Approve 30');

  expect(await effort.total()).toEqual({ taps: 33, fields: 0 });
  expect(await manager.home()).toMatchObject({ waitingTotal: 0 });
  expect((await company.buyer.home()).waiting).toMatchObject({ offer: 10, delivery: 20 });
});

test('a batch leaves out what has a warning, is over the budget or has changed, and says so', async ({
  company,
  openApp,
}) => {
  const { admin, buyer, approver, offered } = company;
  await admin.costCentres.create({ code: 'WS', name: 'Workshop', budget: '2500' });
  await offered(titled('Files', '1000'));
  const changed = await offered(titled('Saws', '1000'));
  const tooMuch = await offered(titled('Drills', '1000'));
  const late = await offered(titled('Gloves', '40', { leadTimeDays: 31 }));
  const aron = await openApp(approver, '/requests?waiting=true', SMALL);

  await checkbox(aron, 'Tick all 3').click();
  await aron.sees('1 day late');
  await expect(checkbox(aron, late.number)).toHaveCount(0);
  await inspect(aron, 'Ticked requests');
  await aron.press('Approve 3');
  await aron.sheet.sees(`Left out: ${tooMuch.number}`, '€500.00 over');
  await inspect(aron, 'Approving together');
  await buyer.requests.changeOffer(changed, changed.offers[0].id, { amount: '999' });
  await aron.sheet.press('Approve 2');
  await aron.sheet.sees('1 request approved', '1 was not approved');
  await inspect(aron, 'The result', { answered: ['Changed by someone else'] });
  await aron.finish(/^Saws.*Changed by someone else/);
  await expect(aron.heading(changed.number)).toBeVisible();
});

test('Home leads to the oldest request, and each step to the next', async ({ company, openApp }) => {
  const manager = await hireManager(company);
  const sole = await company.offered(titled('Files'));
  await company.submitted(titled('Saws'));
  const compared = await company.offer(await company.offered(titled('Drills')), { amount: '50' });
  const effort = countEffort();
  const maya = await effort.watch(await openApp(manager));

  await maya.press(/^Oldest.*Files/);
  await maya.decide('Select and approve');
  expect(await effort.total()).toEqual({ taps: 3, fields: 0 });
  await maya.press('Next request Saws');
  await maya.decide('Pre-approve');
  await maya.press('Next request Drills');
  await expect(maya.page).toHaveURL(`${company.url}/app${pathOf(compared)}`);

  await maya.press('Select offer');
  await maya.radio(/Birch/).last().click();
  await maya.press('Select and approve');
  await maya.sees('Say why you chose this offer');
  await maya.fill({ 'Reason for this choice': 'Sturdier' });
  await maya.decide('Select and approve');
  await maya.isAtStage('Delivery');
  await maya.press('Back');
  await maya.sees('Nothing is waiting for you');
  expect(await effort.total()).toMatchObject({ fields: 1 });
  for (const { id } of [sole, compared]) expect(await manager.requests.get(id)).toMatchObject({ status: 'approved' });
});

test('four taps rate all of a supplier’s purchases, except the one that came short', async ({ company, openApp }) => {
  const { buyer, supplier, approved, paid, deliver, invoice, pay } = company;
  for (const title of ['Files', 'Saws', 'Drills']) await paid(titled(title));
  const short = await approved();
  const lines = [{ lineId: short.lines[0].id, receivedQty: '3' }];
  await pay(await invoice(await deliver(short, { lines, ...BECAUSE }), '750'), '750');
  const effort = countEffort();
  const bea = await effort.watch(await openApp(buyer));

  await bea.press(/^Oldest/);
  await bea.press('Evaluate');
  await score(bea, { 'All four': 4 });
  await expect(checkbox(bea, 'Delivered short')).not.toBeChecked();
  await bea.press('Save and close 3 requests');
  await bea.sees('4.0 out of 5', 'Next request');

  expect(await effort.total()).toEqual({ taps: 4, fields: 0 });
  expect(await buyer.suppliers.get(supplier.id)).toMatchObject({ avgScore: '4.0', evaluationCount: 3 });
});
