import { expect, test, vi } from 'vitest';
import { readPdf } from '../../../../../test/support/documents';
import { eventually } from '../../../../../test/support/mailbox';
import { approvedWithPrices, mailOrder } from '../../../../../test/support/priced-order';
import { APPROVE, BECAUSE, startStory } from '../../../../../test/support/stories';

const ADDRESS = { street: '4 Quay Road', postcode: '24103', town: 'Kiel', country: 'Germany' };

/** What a revision says, or the status with which it is refused. */
async function read(person, { id }, revision = '') {
  const reply = await person.fetch('GET', `/requests/${id}/order.pdf?revision=${revision}`);
  return reply.ok ? (await readPdf(await reply.arrayBuffer())).text : reply.status;
}

test('an order has prices, addresses and payment days, and keeps them whatever is renamed', async () => {
  const story = await startStory();
  const { admin, buyer, supplier, mail } = story;
  await admin.company.update({ address: '1 Mill Lane', paymentTerms: '30 days net', taxNumber: 'DE811907980' });
  await admin.suppliers.update(supplier.id, { address: ADDRESS, paymentDays: 14 });
  const request = await approvedWithPrices(story);
  expect(request.order.paymentTerms).toBe('14 days net');
  expect(await read(buyer, request, 1)).not.toContain('Not sent');

  await mailOrder(story, request);
  const placed = await read(buyer, request);
  for (const part of [
    'Aldergate Works 1 Mill Lane Tax number DE811907980',
    'Supplier Birch Supplies 4 Quay Road 24103 Kiel Germany sales@birch.test',
    'Payment terms 14 days net',
    '1 Vice 3 pcs €200.00 €600.00 2 Soft jaws 6 pairs €25.50 €153.00',
    'Subtotal €753.00 Freight and other charges €47.00 Tax €152.00 Agreed total (EUR) Tax and freight included €952.00',
  ])
    expect(placed).toContain(part);

  await admin.company.update({ name: 'Newgate', address: '9 High Street' });
  await admin.suppliers.update(supplier.id, { name: 'Beech', email: 'hi@beech.test', paymentDays: 60 });
  expect(await read(buyer, request)).toBe(placed);
  await mailOrder(story, request);
  const [{ attachments }] = mail.to('hi@beech.test');
  expect((await readPdf(attachments.find(({ filename }) => filename.endsWith('.pdf')).content)).text).toBe(placed);
  expect([await read(buyer, request, 2), await read(buyer, request, 0)]).toEqual([404, 422]);
  expect(await read(buyer, request, Number.MAX_SAFE_INTEGER)).toBe(404);
});

test('a revision is unsent until it is mailed, and lists what changed since the last one that was sent', async () => {
  const story = await startStory();
  const { admin, buyer, approver, supplier, mail, day } = story;
  let request = await buyer.requests.markOrdered(await approvedWithPrices(story), { deliverTo: 'Gate 2' });
  const first = await read(buyer, request);
  const [vices, jaws] = request.lines.map(({ id }) => id);

  request = await buyer.requests.updateOrder(request, { deliverBy: day(9) });
  const lines = [
    { lineId: vices, quantity: '4', unitPrice: '210' },
    { lineId: jaws, quantity: '0' },
  ];
  request = await buyer.requests.changeOrder(request, {
    amount: '976',
    recoverableTax: '156',
    lines,
    comment: 'Haggled',
  });
  expect(await read(buyer, request)).toMatch(/revision 2 Not sent yet.*€952.00/);
  await approver.requests.decideChange(request, APPROVE);
  expect(await read(buyer, request)).toMatch(/revision 3 Not sent yet.*Discount -€20.00.*€976.00/);

  await admin.suppliers.update(supplier.id, { name: 'Beech' });
  await mailOrder(story, request);
  const third = await read(buyer, request);
  const [sent] = mail.to(supplier.email);
  expect(sent.subject).toBe('Purchase order PR-2031-0001 from Aldergate Works: revision 3');
  for (const change of [
    'What changed since revision 1',
    'Item 1, Vice: quantity 4 pcs (was 3 pcs)',
    'Item 1, Vice: unit price €210.00 (was €200.00)',
    'Item 2, Soft jaws: no longer ordered (was 6 pairs)',
    'Tax: €156.00 (was €152.00)',
    'Total: €976.00 (was €952.00)',
    'Deliver by: 19 March 2031 (was 17 March 2031)',
    'Your details: “Beech” (were “Birch Supplies”)',
  ])
    for (const text of [third, sent.text]) expect(text).toContain(change);
  expect(third + sent.text).not.toMatch(/Not sent|Haggled/);
  expect(await read(buyer, request, 1)).toBe(first);
  expect(await read(buyer, request, 2)).toMatch(/Never sent.*Birch Supplies/);

  await buyer.requests.endOrder(await buyer.requests.get(request.id), BECAUSE);
  for (const revision of ['', 1])
    expect(await read(buyer, request, revision)).toContain('This order ended on 10 March');
});

test.each([
  ['failed', 'Beech'],
  ['unconfirmed', 'Birch Supplies'],
])('after a mail that is %s, the same revision goes to %s', async (state, name) => {
  const story = await startStory();
  const { admin, buyer, supplier, services } = story;
  vi.spyOn(services.mailer, 'deliver').mockResolvedValueOnce({ state, reason: 'No answer' });
  const request = await buyer.requests.sendOrder(await story.approved(), { deliverTo: 'Gate 2' });
  await eventually('the outcome', async () => (await buyer.requests.get(request.id)).order.notOrderedYet);
  expect(await read(buyer, request)).toContain('Not sent yet');

  await admin.suppliers.update(supplier.id, { name: 'Beech' });
  await mailOrder(story, request);
  expect(await read(buyer, request)).toContain(`PR-2031-0001 Supplier ${name}`);
});
