import { DAY } from '@countersign/core';
import { expect } from '@playwright/test';
import { pathOf, SMALL, test } from '../support/app';
import { dropReply } from '../support/form-trials';
import { SAMPLES } from '../support/sample-files';
import { enter, inspect } from './inspection';

const rowOf = (app, { number }) => app.button(new RegExp(number));

/** One order in each state: late, on its way, not ordered and ended. */
async function placeOrders({ admin, buyer, approved, clock, day }) {
  clock.advance(-3 * DAY);
  const late = await buyer.requests.markOrdered(await approved(), { deliverBy: day(1), deliverTo: 'Gate 2, Kiel' });
  clock.advance(3 * DAY);
  const lab = await admin.suppliers.create({ name: 'Norrland Lab' });
  const lines = [{ description: 'Pipette', quantity: '2', unit: 'pcs', estUnitPrice: '500' }];
  const coming = await buyer.requests.markOrdered(
    await approved({ request: { lines }, offer: { supplierId: lab.id } }),
    {},
  );
  const ended = await buyer.requests.endOrder(await approved(), { comment: 'No longer made' });
  return { late, coming, ended, unplaced: await approved() };
}

test('a receiver finds an order, records it and returns goods, and meets no price', async ({ company, openApp }) => {
  const { late, coming, ended } = await placeOrders(company);
  const stored = () => company.buyer.requests.get(late.id);
  const wim = await openApp(await company.hire('Wim Warehouse', ['receiver']), '/', SMALL);

  await enter(wim, () => wim.press(/^Expected deliveries/), '/goods-in', 'Expected deliveries');
  await expect(rowOf(wim, late)).toContainText(/Late.*Birch Supplies.*3 pcs · Vice/s);
  await expect(rowOf(wim, coming)).toContainText('On its way');
  await expect(rowOf(wim, ended)).toHaveCount(0);

  await wim.page.context().setOffline(true);
  await wim.page.getByRole('searchbox').fill('jaws');
  await wim.sees('Only what is on this device');
  await expect(rowOf(wim, coming)).toHaveCount(0);
  await rowOf(wim, late).click();
  await wim.sees('Last updated', 'For Rita Requester', 'Gate 2, Kiel');
  await expect(wim.button('Record delivery')).toBeDisabled();
  await wim.page.context().setOffline(false);

  await wim.press('Record delivery');
  await wim.fill({ 'Delivery-note number': 'DN-7' });
  await wim.pickFiles('Pick a file', { 'note.pdf': SAMPLES.pdf });
  await company.deliver(late, { status: 'partial', lines: [{ lineId: late.lines[1].id, receivedQty: '2' }] });
  await wim.sees('Partly delivered · Someone else');
  await expect(wim.field('Received: Soft jaws')).toHaveValue('3');
  await wim.press('Save delivery');
  await wim.sees('Changed by someone else');
  await wim.press('Save delivery');
  await wim.sees('Arrived', 'DN-7');
  await expect(wim.button('note.pdf')).toBeVisible();

  await wim.press('Return goods');
  await wim.press('Save return');
  await wim.sees('Enter what goes back');
  await wim.press('One more: Vice');
  await wim.seesNo('Enter what goes back');
  await wim.fill({ 'Returned: Vice': '4', Reason: 'Cracked' });
  await wim.sees('You can return at most the 3 that are here');
  await inspect(wim, 'Return goods');
  await wim.fill({ 'Returned: Vice': '2' });
  await dropReply(wim.page, () => wim.press('Save return'));
  await wim.sees('This may have been saved');
  await wim.press('Retry');
  await wim.sees('Replacement awaited', '1 here · 2 returned', '2 still to come');
  expect(await stored()).toMatchObject({ returns: [{}], lines: [{ receivedQty: '1' }, { receivedQty: '5' }] });
  await inspect(wim, 'An order at goods-in');

  await wim.page.setViewportSize({ width: 1280, height: 800 });
  await wim.press(/^Void return/);
  await wim.confirm('Void return', 'They were only dusty');
  await wim.sees('Voided', 'Arrived');
  await expect(wim.page.getByRole('navigation')).toBeVisible();
  await expect(wim.page.getByRole('complementary')).toHaveCount(0);
  await wim.seesNo(/€|Open the request/);
});

test('a buyer tells orders apart, and their lines follow packs, returns and replacements', async ({
  company,
  openApp,
}) => {
  const { buyer, approver, day } = company;
  const { late, coming, unplaced, ended } = await placeOrders(company);
  let request = await company.preApproved();
  const [vices, jaws] = request.lines.map(({ id }) => id);
  const lines = [
    { lineId: vices, unitPrice: '240' },
    { lineId: jaws, unitPrice: '40', quantity: '6' },
  ];
  request = await company.offer(request, { amount: '960', lines });
  request = await approver.requests.selectOffer(request, { offerId: request.offers[0].id });
  request = await company.deliver(await approver.requests.decide(request, { outcome: 'approved' }));
  const twoBack = { returnedOn: day(), lines: [{ lineId: jaws, quantity: '2' }], replacement: true, comment: 'Torn' };
  await buyer.requests.returnGoods(request, twoBack);

  const bea = await openApp(buyer, '/requests', { liveUpdates: false });
  await expect(rowOf(bea, late)).toContainText(/Late.*Birch Supplies/);
  await expect(rowOf(bea, coming)).toContainText(/On its way.*Norrland Lab/);
  await expect(rowOf(bea, unplaced)).toContainText('Not ordered');
  await expect(rowOf(bea, ended)).toContainText('Order ended');

  await bea.openTab('Home');
  await bea.press('Expected deliveries');
  await bea.choose('Arrived');
  await expect(rowOf(bea, late)).toHaveCount(0);
  await rowOf(bea, request).click();
  await bea.press('Record delivery');
  await bea.sees('6 pairs ordered · 4 so far', '2 returned');
  await expect(bea.field('Received: Soft jaws')).toHaveValue('2');
  await bea.press('Save delivery');
  await bea.sees('Replaced');

  await bea.press('Open the request');
  await expect(bea.page).toHaveURL(new RegExp(`${pathOf(request)}$`));
  await bea.press('More actions');
  await bea.finish('Return goods');
  await bea.press('One more: Vice');
  await bea.choose('No');
  await bea.fill({ Reason: 'One is enough' });
  await bea.press('Save return');
  await bea.sees('No replacement');
  await bea.press(/^Lines/);
  await bea.sees('6 pairs × €40.00', '5 pairs requested', '2 here · 1 returned', 'No more expected');

  const oneVice = [{ lineId: late.lines[0].id, receivedQty: '1' }];
  await company.deliver(late, { lines: oneVice, comment: 'The rest is sold out' });
  await bea.visit(`/goods-in/${late.id}`);
  await bea.sees('1 here', 'No more expected');
  await bea.seesNo('still to come');
});
