import { expect, test } from 'vitest';
import { readDocument } from '../../../../../test/support/documents';
import { fileForm, SAMPLES } from '../../../../../test/support/sample-files';
import { APPROVE, REJECT, RETURN, SCORES, startStory } from '../../../../../test/support/stories';

test('the dossier shows who signed what, and no more than its viewer may see', async () => {
  const story = await startStory();
  const { admin, requester, head, buyer, approver, finance, day, offer, deliver, invoice, pay } = story;
  await admin.exchangeRates.set('USD', { rate: '1.25' });
  const rival = await admin.suppliers.create({ name: 'Rowan Tools', email: 'sales@rowan.test' });
  const deputy = await story.hire('Dora Deputy', ['requester']);
  const cover = { fromUserId: approver.id, toUserId: deputy.id, startsOn: day(), endsOn: day(2) };
  await admin.delegations.create({ ...cover, lendsAuthority: true });

  let request = await story.submitted();
  expect((await readDocument(requester, request, 'dossier')).text).toContain('Status Pending Stage Pre-approval');
  const erased = await requester.files.upload(fileForm({ requestId: request.id }));
  const kept = await requester.files.upload(
    fileForm({ requestId: request.id, name: 'vice.png', content: SAMPLES.png }),
  );
  request = await head.requests.decide(request, APPROVE);
  request = await buyer.requests.inviteSuppliers(request, { supplierIds: [rival.id], replyBy: day(3) });
  request = await offer(request, { amount: '1500', currency: 'USD' });
  request = await offer(request, { supplierId: rival.id, amount: '987' });
  request = await approver.requests.selectOffer(request, { offerId: request.offers[0].id, reason: 'Better steel' });
  request = await deputy.requests.decide(request, APPROVE);
  const warnings = request.timeline.at(-1).warnings.map(({ message }) => `Warning: ${message}`);
  await requester.requests.comment(request, { text: 'When does it come?' });
  request = await invoice(await deliver(request, { noteNumber: 'DN-9' }), '1500', { invoiceNumber: 'R-42' });
  request = await pay(request, '15');
  request = await finance.requests.voidPayment(request, request.finance.payments[0].id, { comment: 'A slip' });
  await buyer.requests.evaluate(await pay(request, '1500'), SCORES);
  await admin.files.remove(erased.id);
  await admin.exchangeRates.set('USD', { rate: '1.3' });

  const links = await story.services.db.query.selectFrom('timeline').selectAll().orderBy('position').execute();
  const { text } = await readDocument(finance, request, 'dossier');
  for (const part of [
    'Submitted 10 Mar 2031, 10:00',
    'Justification The old ones slip',
    '1 Vice 3 pcs €250.00 €750.00',
    'Rowan Tools 10 Mar 2031, 10:00 13 Mar 2031',
    'Birch Supplies US$1,500.00 €1,200.00 at 1 EUR = 1.25 USD 7 days 20 Mar 2031 Selected',
    'Rowan Tools €987.00 7 days 20 Mar 2031 Declined Cheapest',
    'Offer selected Birch Supplies “Better steel”',
    `Dora Deputy for Aron Approver 10 Mar 2031, 10:00 Final approval given Birch Supplies ${warnings.join(' ')}`,
    'US$1,500.00 €1,200.00 at 1 EUR = 1.25 USD Limit: €5,000.00',
    'Rita Requester Comment “When does it come?”',
    '10 Mar 2031 DN-9 Line 1: 3 pcs; Line 2: 5 pairs Complete',
    'R-42 10 Mar 2031 24 Mar 2031 US$1,500.00',
    'Transfer For R-42 Voided by Fay Finance: A slip 10 Mar 2031 US$15.00',
    'Paid US$1,500.00 Outstanding US$0.00',
    'Communication 4 of 5 Average 4.0',
    `offer.pdf ${erased.sha256} Deleted by Ada Admin`,
    `vice.png ${kept.sha256} Rita Requester`,
    `${links.length} 10 Mar 2031, 10:00 Ada Admin File deleted`,
    `Head of the chain: entry ${links.length} ${links.at(-1).seal}`,
  ])
    expect(text.replace(/10:0\d/g, '10:00')).toContain(part);

  expect(text).toContain('Warning');
  expect((await readDocument(requester, request, 'dossier')).text).not.toContain('Warning');
});

test('a return and a rejection keep the amount that was turned down', async () => {
  const { requester, head, approver, selected, draft } = await startStory();
  const returned = await approver.requests.decide(await selected({ offer: { amount: '912' } }), RETURN);
  const rejected = await head.requests.decide(await requester.requests.resubmit(returned, draft()), REJECT);
  const { text } = await readDocument(requester, rejected, 'dossier');
  expect(text).toContain('Returned for changes “Name the model” €912.00');
  expect(text).toContain('Rejected “Not this year” €1,000.00');
});

test('an order’s terms are on record only once it is placed', async () => {
  const { admin, buyer, approved } = await startStory();
  await admin.company.update({ paymentTerms: '30 days net' });
  const request = await approved();
  expect((await readDocument(buyer, request, 'dossier')).text).not.toContain('30 days net');
  await buyer.requests.markOrdered(request, {});
  expect((await readDocument(buyer, request, 'dossier')).text).toContain('Payment terms 30 days net');
});

test('the dossier shows a late, short delivery, and what was released early and lost on it', async () => {
  const { buyer, approver, finance, approved, deliver, invoice, pay, day, passDays } = await startStory();
  let request = await approved({ offer: { advancePercent: '30' } });
  expect((await readDocument(buyer, request, 'order')).text).toContain('Payment terms 30% (€300.00) in advance');

  request = await invoice(request, '600', {
    invoiceNumber: 'R-7',
    issuedOn: day(-2),
    sharedInvoice: true,
    sharedTotal: '900',
  });
  request = await invoice(request, '400', { invoiceNumber: 'R-007', differentInvoice: true });
  const [first, second] = request.finance.invoices;
  request = await invoice(request, '-50', { invoiceNumber: 'C-1', creditsInvoiceId: second.id });
  request = await approver.requests.acceptOverrun(request, { kind: 'early', comment: 'Made to order' });
  request = await pay(request, '950', { invoiceIds: [first.id, second.id] });
  await passDays(10);
  request = await buyer.requests.updateOrder(request, { deliverBy: day(2) });
  const lines = [{ lineId: request.lines[0].id, receivedQty: '3' }];
  request = await deliver(request, { lines, comment: 'The jaws are sold out' });

  const { text } = await readDocument(finance, request, 'dossier');
  for (const part of [
    '€1,000.00 Advance 30% (€300.00)',
    'Advance: 30% Invoice tolerance: 5%',
    'Late 3 days Due 17 Mar 2031, moved 20 Mar 2031',
    'Value received €750.00 Shortfall €250.00 Line 2: 5 pairs',
    'R-7 One invoice, several orders: €900.00 in all 8 Mar 2031 24 Mar 2031 €600.00',
    'R-007 Looked like a duplicate. Finance said that it is a different invoice',
    'C-1 Credit note For R-007',
    'Transfer For R-7, R-007',
    'Payment released early “Made to order”',
    '€200.00 was paid for what never came',
  ])
    expect(text).toContain(part);

  await approver.requests.acceptOverrun(request, { kind: 'loss', comment: 'They are insolvent' });
  expect((await readDocument(finance, request, 'dossier')).text).toContain('Loss accepted “They are insolvent”');
});

test('a long name, description and unit all stay whole', async () => {
  const { admin, buyer, approved } = await startStory();
  const { id: supplierId, name } = await admin.suppliers.create({ name: 'Donaudampfschifffahrtsgesellschaft' });
  const line = {
    description: 'Hochgeschwindigkeitspräzisionsfräsmaschine',
    quantity: '1',
    unit: 'Verpackungseinheiten',
    estUnitPrice: '1000',
  };
  const request = await approved({ request: { lines: [line] }, offer: { supplierId } });
  const { text } = await readDocument(buyer, request, 'dossier');
  for (const part of [`Supplier ${name}`, `${line.description} 1 ${line.unit}`]) expect(text).toContain(part);
});

test('the dossier of a split request follows its prices, changes, returns and ending', async () => {
  const { admin, buyer, approver, preApproved, offer, deliver, day } = await startStory();
  const rival = await admin.suppliers.create({ name: 'Rowan Tools' });
  const textOf = async (request) => (await readDocument(buyer, request, 'dossier')).text.replace(/10:0\d/g, '10:00');

  let origin = await preApproved();
  const [vices, jaws] = origin.lines.map(({ id }) => ({ lineId: id }));
  const prices = [
    { ...vices, unitPrice: '200' },
    { ...jaws, unitPrice: '40' },
  ];
  origin = await offer(origin, { amount: '840', lines: prices });
  origin = await offer(origin, { supplierId: rival.id, amount: '150', lines: [{ ...jaws, unitPrice: '31.125' }] });
  const compared = await textOf(origin);
  for (const part of [
    '€840.00 €40.00 freight',
    '€150.00 €5.63 discount',
    'Leaves lines out',
    'Vice €600.00 3 × €200.00 Not offered',
    'Soft jaws €200.00 5 × €40.00 €155.63 5 × €31.125',
  ])
    expect(compared).toContain(part);

  origin = await buyer.requests.split(origin, { parts: [{ lineIds: [vices.lineId] }] });
  let request = await approver.requests.get(origin.linked[0].id);
  request = await approver.requests.selectOffer(request, { offerId: request.offers[0].id });
  request = await buyer.requests.markOrdered(await approver.requests.decide(request, APPROVE), {});
  request = await buyer.requests.confirmOrder(request, { deliveryOn: day(5) });
  const change = (amount, quantity, unitPrice, comment) =>
    buyer.requests.changeOrder(request, { amount, lines: [{ ...vices, quantity, unitPrice }], comment });
  request = await approver.requests.decideChange(await change('930', 3, 300, 'New list'), REJECT);
  request = await approver.requests.decideChange(await change('870', 4, 210, 'One more'), APPROVE);
  request = await deliver(request, { status: 'partial', lines: [{ ...vices, receivedQty: 3 }] });
  const sentBack = { returnedOn: day(), lines: [{ ...vices, quantity: 1 }], replacement: false, comment: 'Cracked' };
  request = await buyer.requests.returnGoods(request, sentBack);
  request = await buyer.requests.endOrder(await change('910', 4, 220, 'Dearer again'), { comment: 'Sold out' });

  const text = await textOf(request);
  for (const part of [
    'Stage Finance Order ended Changed order €870.00',
    `${origin.number} This request was split from it Offer Pending €250.00`,
    `Hugo Head 10 Mar 2031, 10:00 Pre-approved Kept from ${origin.number}`,
    '€630.00 With linked requests: €880.00',
    '€870.00 With linked requests: €1,120.00',
    'Revision 2 Not sent yet',
    'Supplier confirmed delivery on 15 March 2031',
    'Order ended 10 March 2031 “Sold out” Bea Buyer',
    'Change 1: rejected Description Old New Vice 3 × €200.00 3 × €300.00 Total €630.00 €930.00',
    'Change 2: applied Description Old New Vice 3 × €200.00 4 × €210.00 Total €630.00 €870.00',
    '“One more” Change approved Aron Approver',
    'Change 3: dropped when the order ended Description Old New Vice 4 × €210.00 4 × €220.00',
    '10 Mar 2031 Line 1: 1 pcs Cracked None',
    'Value received €435.00 Cancelled or returned €435.00 Line 1: 2 pcs',
  ])
    expect(text).toContain(part);
});
