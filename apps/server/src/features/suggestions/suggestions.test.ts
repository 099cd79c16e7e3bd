import { expect, test } from 'vitest';
import { linkMailedTo, visit } from '../../../../../test/support/quoting';
import { APPROVE, REJECT, startStory } from '../../../../../test/support/stories';

const suggested = async (person, q) => (await person.requests.lineSuggestions({ q })).items;
const oneLine = (description, fields) => ({
  lines: [{ description, quantity: '4', unit: 'boxes', estUnitPrice: '200', ...fields }],
});

test('a line suggests what was agreed for it, to those who see the request', async () => {
  const company = await startStory();
  const { requester, head, buyer, admin, supplier } = company;
  const birch = { id: supplier.id, name: 'Birch Supplies' };
  await admin.exchangeRates.set('USD', { rate: '1.1' });
  expect(await buyer.suppliers.leadTime(supplier.id)).toEqual({ leadTimeDays: null });

  await company.approved({
    request: oneLine('Toner, black'),
    offer: { amount: '840', recoverableTax: '140', currency: 'USD' },
  });
  await company.submitted({ request: oneLine('toner, BLACK') });
  await company.submitted({ request: { ...oneLine('Toner, cyan'), suggestedSupplierId: supplier.id } });
  await head.requests.decide(await company.submitted({ request: oneLine('Toner, gold') }), REJECT);

  const cyan = { description: 'Toner, cyan', unitPrice: { amount: '200', currency: 'EUR' }, agreed: false };
  const black = { description: 'Toner, black', unitPrice: { amount: '175', currency: 'USD' }, agreed: true };
  expect(await suggested(requester, 'ton')).toMatchObject([
    { ...cyan, supplier: birch },
    { ...black, unit: 'boxes', supplier: birch },
  ]);
  expect(await suggested(buyer, 'ton')).toMatchObject([black]);
  expect(await suggested(await company.hire('Olga Other', ['requester', 'receiver']), 'ton')).toEqual([]);
  for (const q of ['', 'birch', '%']) expect(await suggested(requester, q)).toEqual([]);

  await company.passDays(1);
  let vices = await company.preApproved();
  const prices = (first) =>
    vices.lines.map(({ id, quantity }, nth) => ({ lineId: id, quantity, unitPrice: nth ? '40' : first }));
  vices = await company.offer(vices, { amount: '920', leadTimeDays: 12, lines: prices('240') });
  vices = await company.approver.requests.selectOffer(vices, { offerId: vices.offers[0].id, approve: true });
  expect(await suggested(requester, 'vice')).toMatchObject([{ unitPrice: { amount: '240' }, agreed: true }]);
  expect(await buyer.suppliers.leadTime(supplier.id)).toEqual({ leadTimeDays: 12 });

  await buyer.requests.changeOrder(vices, { amount: '890', lines: prices('230'), comment: 'A discount' });
  await admin.suppliers.update(supplier.id, { active: false });
  expect(await suggested(requester, 'vice')).toMatchObject([{ unitPrice: { amount: '230' }, supplier: null }]);
});

test('a line’s link reaches neither a supplier nor goods-in', async () => {
  const company = await startStory();
  const { buyer, approver, supplier, mail } = company;
  let request = await company.preApproved({ request: oneLine('Toner', { link: 'rival.test/toner' }) });
  expect(await suggested(buyer, 'toner')).toMatchObject([{ link: 'https://rival.test/toner' }]);

  request = await buyer.requests.inviteSuppliers(request, { supplierIds: [supplier.id], replyBy: company.day(5) });
  const quoteLink = await linkMailedTo(company, supplier);
  const quotePage = await visit(quoteLink);
  request = await company.offer(await buyer.requests.get(request.id));
  request = await approver.requests.selectOffer(request, { offerId: request.offers[0].id });
  await buyer.requests.sendOrder(await approver.requests.decide(request, APPROVE), { deliverTo: 'Gate 2' });
  const orderPage = await visit(await linkMailedTo(company, supplier, [quoteLink]));
  const receiver = await company.hire('Gus Gate', ['receiver']);

  for (const seen of [quotePage, orderPage, await receiver.goodsIn.get(request.id), await receiver.goodsIn.list()]) {
    expect(JSON.stringify(seen)).toContain('Toner');
    expect(JSON.stringify(seen)).not.toContain('rival.test');
  }
  expect(JSON.stringify(mail.to(supplier.email))).not.toContain('rival.test');
});
