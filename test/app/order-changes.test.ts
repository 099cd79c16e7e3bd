import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { pathOf, SMALL, test } from '../support/app';
import { readPdf } from '../support/documents';
import { linkMailedTo, post } from '../support/quoting';
import { APPROVE, BECAUSE } from '../support/stories';
import { inspect, openSheet } from './inspection';

const group = ({ locator }, name) => locator.getByRole('group', { name });

/** 3 vices at 200 and 5 pairs of jaws at 60, with 100 of freight. */
async function mailedOrder({ admin, approver, buyer, preApproved, offer }) {
  await admin.company.update({ address: 'Kaistraße 4, Kiel' });
  const request = await preApproved();
  const lines = ['200', '60'].map((unitPrice, index) => ({ lineId: request.lines[index].id, unitPrice }));
  const offered = await offer(request, { lines });
  const selected = await approver.requests.selectOffer(offered, { offerId: offered.offers[0].id });
  return buyer.requests.sendOrder(await approver.requests.decide(selected, APPROVE), {});
}

test('a supplier raises a price, two people sign the change, and the buyer sends the revision', async ({
  company,
  openApp,
}) => {
  await company.admin.company.update({ secondApprovalAbove: '1100' });
  await company.admin.costCentres.create({ code: 'WS', name: 'Benches', budget: '1100' });
  const request = await mailedOrder(company);
  await post(await linkMailedTo(company, company.supplier), { report: 'yes', problem: 'Vices now cost 250' });

  const bea = await openApp(company.buyer, pathOf(request));
  await bea.sees('The supplier reports a problem', '“Vices now cost 250”');
  await bea.press(/^Ordered on/);
  await bea.sees('3 pcs × €200.00', 'Freight');
  await bea.press('Change order');
  await bea.fill({ 'Quantity: Soft jaws': '2' });
  await expect(bea.field('New total')).toHaveValue('820.00');
  await bea.sees('Needs approval', 'above the €800.00 that these quantities cost');
  await bea.fill({ 'New total': '800' });
  await bea.sees('Applies at once');
  await bea.fill({ 'Quantity: Soft jaws': '5', 'Unit price: Vice': '250', Reason: 'Steel is dearer' });
  await expect(bea.field('New total')).toHaveValue('800');
  await bea.press('Follow the lines: €1,150.00');
  await expect(bea.field('New total')).toHaveValue('1150.00');
  await inspect(bea, 'Change order');
  await bea.press('Save change');
  await bea.sees('A change waits for approval', 'The current order holds');
  await bea.sees((await company.buyer.requests.get(request.id)).waitingFor.stuck);
  await inspect(bea, 'A change that cannot get its signatures');

  const second = await company.hire('Sam Second', ['final_approver'], { approvalLimit: '9000' });
  const aron = await openApp(company.approver, pathOf(request), SMALL);
  await expect(group(aron, 'Benches budget')).toContainText('This change€150.00Over by€50.00');
  await openSheet(aron, 'Approve change', 'Give the first signature?');
  await aron.sheet.sees('Bea Buyer: “Steel is dearer”', 'Benches is €50.00 over its budget');
  await expect(group(aron.sheet, 'Vice')).toHaveText('Vice3 pcs × €200.003 pcs × €250.00');
  await expect(group(aron.sheet, 'Total')).toHaveText('Total€1,000.00€1,150.00');
  await aron.confirm('Sign');
  await second.requests.decideChange(await second.requests.get(request.id), APPROVE);

  await bea.sees('Not sent yet');
  await bea.press('Send revision 2');
  await bea.press(/^Earlier revisions/);
  await inspect(bea, 'An unsent revision');
  await bea.press(/^Revision 1/);
  const [download] = await Promise.all([bea.page.waitForEvent('download'), bea.finish('Download')]);
  expect((await readPdf(await readFile(await download.path()))).text).toContain('1,000.00');
  await bea.press('Mail to supplier');
  await bea.sees('Not confirmed yet', '€1,150.00 instead of €1,000.00');
  await bea.seesNo('Not sent yet');

  const raise = async () =>
    company.buyer.requests.changeOrder(await second.requests.get(request.id), { ...BECAUSE, amount: '6000' });
  await raise();
  await aron.sees('Above your limit');
  await aron.decide('Reject change', 'Too dear');
  await bea.sees('Too dear');
  await raise();
  await bea.decide('Withdraw change');
  await bea.sees('Change withdrawn');
  await bea.seesNo('A change waits for approval');
});

test('finance chases returned goods while more may come, and then the buyer ends the order', async ({
  company,
  openApp,
}) => {
  const { admin, buyer, supplier, day } = company;
  await admin.suppliers.update(supplier.id, { paymentDays: 30 });
  let request = await mailedOrder(company);
  const lineId = request.lines[0].id;
  request = await buyer.requests.changeOrder(request, { ...BECAUSE, amount: '900' });
  request = await company.deliver(request, { status: 'partial', lines: [{ lineId, receivedQty: '3' }] });
  request = await company.pay(await company.invoice(request, '600'), '600');
  const returned = { returnedOn: day(), lines: [{ lineId, quantity: '1' }], replacement: false, comment: 'Cracked' };
  await buyer.requests.returnGoods(request, returned);

  const fay = await openApp(company.finance, pathOf(request, '/finance'));
  await fay.press('Record credit note');
  await fay.sheet.choose('Invoice');
  await expect(fay.field('Due date')).toHaveValue(day(30));
  await fay.fill({ 'Invoice number': 'R-2', 'Invoice amount': '300', 'Invoice date': day(-2) });
  await expect(fay.field('Due date')).toHaveValue(day(28));
  await fay.finish('Save invoice');
  await fay.sees('€300.00 waits for the goods', '€200.00 should come back', '€500.00 short after returns');
  await expect(fay.button('Ask to accept the loss')).toHaveCount(1);
  await inspect(fay, 'Finance after a return');

  const bea = await openApp(buyer, pathOf(request, '/change'), SMALL);
  await bea.fill({ 'Quantity: Vice': '1', Reason: 'We need another' });
  await bea.press('Save change');
  await bea.sees('cannot go below the 2 that have arrived');
  await bea.seesNo('Applies at once');
  await inspect(bea, 'A refused change');
  await bea.fill({ 'Quantity: Vice': '4' });
  await bea.press('Save change');
  await bea.sees('A change waits for approval');
  await bea.press('More actions');
  await openSheet(bea, 'End order', 'End this order?');
  await expect(group(bea.sheet, 'Has arrived')).toContainText('2 pcs · Vice');
  await expect(group(bea.sheet, 'Will not come')).toContainText('5 pairs · Soft jaws');
  await bea.sheet.sees('The change to €1,100.00 that waits for approval will be dropped', 'reads your reason');
  await bea.fill({ Reason: 'Jaws are discontinued' });
  await bea.finish('End order');
  await company.mail.waitFor(supplier.email, ({ text }) => text.includes('Jaws are discontinued'));
  await bea.sees('Order ended on', 'order ended with €400.00 received');
  await bea.seesNo(/^Delivered/);
  await expect(bea.timeline.filter({ hasText: 'Goods returned' })).toContainText('Not to be replaced1 pcs · Vice');
  await inspect(bea, 'An ended order');

  await bea.press('Request what is missing');
  await bea.finish('Start request');
  await bea.isAtStage('Offer');
  await bea.sees('It keeps the pre-approval that Hugo Head gave');
  await bea.within(bea.timeline).press(`Open ${request.number}`);
  await bea.sees('Requested again in');
});
