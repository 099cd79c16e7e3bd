import { expect, test } from 'vitest';
import { linkMailedTo, post } from '../../../../../test/support/quoting';
import { SAMPLES } from '../../../../../test/support/sample-files';
import { startStory } from '../../../../../test/support/stories';

const file = { name: 'Q-77.pdf', content: SAMPLES.pdf };

async function invitedFor(count) {
  const story = await startStory();
  const { buyer, supplier, day } = story;
  const line = { quantity: '10', unit: 'pcs', estUnitPrice: '1' };
  const lines = Array.from({ length: count }, (_, index) => ({ ...line, description: `Flask ${index + 1}` }));
  const request = await story.preApproved({ request: { lines } });
  await buyer.requests.inviteSuppliers(request, { supplierIds: [supplier.id], replyBy: day(3) });
  const link = await linkMailedTo(story, supplier);
  const quote = (fields) =>
    post(link, { amount: '100', currency: 'EUR', leadTimeDays: '7', validUntil: day(20), ...fields });
  return { ...story, quote, current: () => buyer.requests.get(request.id) };
}

const matches = ({ page }, pattern) =>
  Object.fromEntries([...page.matchAll(pattern)].map(([, name, text]) => [name, text]));
const lineFields = (reply) => matches(reply, /name="(lines[^"]*)" value="([^"]*)"/g);
const problems = (reply) => matches(reply, /id="([^"]*)-note" class="problem">([^<]*)/g);

test('prices by line become the offer’s, stand in the form again, and can be taken back', async () => {
  const { quote, current } = await invitedFor(3);
  const saved = await quote({ 'lines.0.unitPrice': '2,5', 'lines.2.unitPrice': '1,125', 'lines.2.quantity': '24' });
  const { offers, version } = await current();
  const lines = [
    { quantity: '10', unitPrice: '2.5' },
    { quantity: '24', unitPrice: '1.125' },
  ];
  expect(offers).toMatchObject([{ incomplete: true, freight: '48.00', lines }]);
  expect(saved.page).toMatch(/leaves out 1 item.*Not offered.*24 pcs at €1.125.*€52.00.*Freight.*€48.00/);
  expect(lineFields(saved)).toEqual({
    'lines.0.unitPrice': '2.50',
    'lines.2.unitPrice': '1.1250',
    'lines.2.quantity': '24',
  });

  await quote(lineFields(saved));
  expect((await current()).version).toBe(version);
  await quote({ ...lineFields(saved), pastedPrices: '\r\n3\r\n4\r\n' });
  expect((await current()).offers[0].lines).toMatchObject([{ unitPrice: '3' }, { quantity: '24', unitPrice: '4' }]);
  expect((await quote()).page).not.toContain('<details open');
  expect((await current()).offers).toMatchObject([{ incomplete: false, lines: [] }]);
});

test('every fault is named at once beside its field, and nothing typed is lost', async () => {
  const { quote, current, passDays } = await invitedFor(5);
  const typed = {
    'lines.0.quantity': '12',
    'lines.1.unitPrice': 'ask',
    'lines.2.unitPrice': '1,250',
    'lines.3.unitPrice': '-4',
    'lines.4.unitPrice': '4',
    'lines.4.quantity': '9',
  };
  const refused = await quote({ ...typed, amount: '' });
  expect([refused.status, lineFields(refused)]).toEqual([422, typed]);
  expect(Object.keys(problems(refused))).toEqual([
    'amount',
    ...[0, 1, 2, 3].map((index) => `lines.${index}.unitPrice`),
    'lines.4.quantity',
  ]);

  for (const pastedPrices of ['1\n2', '1\n2\n3\n4\n5\n6', '1\n2\nask\n4\n5', '1\n2\n0.1234567\n4\n5']) {
    const reply = await quote({ pastedPrices });
    expect(Object.keys(problems(reply))).toEqual(['pastedPrices']);
    expect(reply.page).toContain(pastedPrices);
  }
  const huge = { 'lines.0.unitPrice': '999999999999', 'lines.0.quantity': '999999999999' };
  expect(Object.keys(problems(await quote(huge)))).toEqual(['amount']);
  expect((await current()).offers).toEqual([]);

  await passDays(4);
  expect((await quote(typed)).page).toContain('Unit price of item 5: 4\nQuantity of item 5: 9');
});

test('100 lines can be typed beside a file, but make no room for more text', async () => {
  const { quote, current } = await invitedFor(100);
  const each = (figure, text) =>
    Object.fromEntries(Array.from({ length: 100 }, (_, index) => [`lines.${index}.${figure}`, text]));
  expect((await quote({ ...each('unitPrice', '0.05'), ...each('quantity', '12'), file })).status).toBe(200);
  expect((await current()).offers).toMatchObject([{ incomplete: false, freight: '40.00' }]);

  const oversized = await quote({ ...each('unitPrice', 'x'.repeat(7000)), file });
  expect(oversized.status).toBe(422);
  expect(oversized.page).not.toContain('xxx');
});
