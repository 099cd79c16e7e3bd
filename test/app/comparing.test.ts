import { expect } from '@playwright/test';
import { pathOf, SMALL, test } from '../support/app';
import { linkMailedTo, post } from '../support/quoting';
import { APPROVE } from '../support/stories';
import { inspect } from './inspection';

const LONG_WORD = 'Werkzeugmaschinenfabrik';

/** The word must stand on one line where it is first shown in that part of the page. */
function expectWhole(scope, word) {
  const text = scope.getByText(word).filter({ visible: true }).first();
  const countLines = ({ firstChild }, wanted) => {
    const range = document.createRange();
    range.setStart(firstChild, firstChild.data.indexOf(wanted));
    range.setEnd(firstChild, range.startOffset + wanted.length);
    return range.getClientRects().length;
  };
  return expect.poll(() => text.evaluate(countLines, word)).toBe(1);
}

test('a name of 34 letters stays whole on a small phone with large text', async ({ company, openApp }) => {
  const name = 'Donaudampfschifffahrtsgesellschaft';
  const request = await company.selected({
    offer: { supplierId: (await company.admin.suppliers.create({ name })).id },
  });
  const aron = await openApp(company.approver, pathOf(request), SMALL);
  const card = aron.button(/^Donau/);
  await expectWhole(card, name);
  await aron.press('Final approve');
  await expectWhole(aron.sheet.locator, name);
  await aron.finish('Go back');
  await card.click();
  await expectWhole(aron.page.getByRole('columnheader'), name);

  const bea = await openApp(company.buyer, pathOf(request), SMALL);
  await bea.press(`Actions for ${name}`);
  await expectWhole(bea.sheet.locator, name);
});

test('the budget and the warnings follow the offer that is picked, and long names stay whole', async ({
  company,
  openApp,
}) => {
  await company.admin.costCentres.create({ code: 'WS', name: 'Benches', budget: '8000' });
  const rival = await company.admin.suppliers.create({ name: `${LONG_WORD} Jena` });
  const lines = [{ description: 'Lathe', quantity: '1', estUnitPrice: '9000' }];
  const offered = await company.offered({ request: { lines }, offer: { amount: '6000' } });
  const request = await company.offer(offered, { supplierId: rival.id, amount: '12000' });

  const aron = await openApp(company.approver, pathOf(request), SMALL);
  await aron.press('Select offer');
  await aron.choose(/Jena/);
  await aron.sees('Benches is €4,000.00 over its budget', 'Birch Supplies offered it for €6,000.00 less');
  await expectWhole(aron.radio(/Jena/), LONG_WORD);
  await inspect(aron, 'A comparison over budget');

  await aron.choose(/Birch/);
  await aron.seesNo('over its budget');
  await expect(aron.page.getByRole('group', { name: 'Benches budget' })).toContainText('Left after€2,000.00');
  await aron.press('Select offer');
  await aron.isAtStage('Final approval');
});

test('the app asks before a withdrawn quote is reinstated, and before a signature is dropped', async ({
  company,
  openApp,
}) => {
  const { admin, buyer, approver, day } = company;
  await admin.company.update({ secondApprovalAbove: '500' });
  await company.hire('Sam Second', ['final_approver'], { approvalLimit: '9000' });
  const cedar = await admin.suppliers.create({ name: 'Cedar Tools', email: 'sales@cedar.test' });
  const { id } = await buyer.requests.inviteSuppliers(await company.offered(), {
    supplierIds: [cedar.id],
    replyBy: day(3),
  });
  const link = await linkMailedTo(company, cedar);
  await post(link, { amount: '900', currency: 'EUR', leadTimeDays: '5', validUntil: day(9) });
  await post(link, { decline: 'yes' });
  const request = await approver.requests.get(id);
  await approver.requests.decide(
    await approver.requests.selectOffer(request, { offerId: request.offers[0].id }),
    APPROVE,
  );

  const bea = await openApp(buyer, pathOf(request));
  await bea.press('Actions for Cedar Tools');
  await bea.sheet.press(/^Reinstate/);
  await bea.sheet.sees('Cedar Tools withdrew this quote');
  await bea.finish('Reinstate anyway');

  const aron = await openApp(approver, pathOf(request));
  await aron.press('Select offer');
  await aron.sees('Cedar Tools withdrew this quote');
  await aron.press('Select offer');
  await aron.sheet.sees('Drop the first signature?', 'Aron Approver has signed');
  await aron.finish('Select anyway');
  await aron.sees('0 of 2');
});

test('a buyer enters an advance, and the approver sees it when selecting and approving', async ({
  company,
  openApp,
}) => {
  const request = await company.offered();
  const bea = await openApp(company.buyer, pathOf(request));
  await bea.press('Actions for Birch Supplies');
  await bea.finish(/^Correct/);
  await bea.press('Add an advance');
  await bea.fill({ Advance: '101' });
  await bea.press('Save offer');
  await bea.sees('Enter at most 100');
  await bea.fill({ Advance: '30' });
  await bea.press('Save offer');
  await bea.sees('30% in advance');

  const aron = await openApp(company.approver, pathOf(request));
  await aron.press('Select offer');
  await expect(aron.page.getByRole('cell', { name: /^Advance/ })).toHaveText('Advance30%€300.00');
  await aron.press('Select offer');
  await aron.press('Final approve');
  await aron.sheet.sees('€300.00 may be paid before anything arrives');
});
