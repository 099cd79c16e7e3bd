import { expect, test } from 'vitest';
import { startCompany } from '../../../../../test/support/server';

const paying = (amount, ...invoices) => ({
  requestId: invoices[0].request.id,
  version: invoices[0].request.version,
  invoiceIds: invoices.map(({ id }) => id),
  amount,
});

test('a payment run records what it can, once, and says why it refused the rest', async () => {
  const { finance, delivered, invoice, pay, day } = await startCompany();
  const billed = async (request, invoiceNumber, amount, due) =>
    invoice(await request, amount, { invoiceNumber, dueDate: day(due) });
  const inTwo = await pay(await billed(billed(delivered(), 'A-2', '400', 20), 'A-1', '600', 1), '100');
  await billed(delivered(), 'Held', '1200', 2);
  const changing = await billed(delivered(), 'Changed', '1000', 3);
  await billed(billed(delivered(), 'B-1', '500', 4), 'B-2', '500', 5);
  await billed(delivered(), 'Short', '1000', 6);

  const open = await finance.reports.openInvoices();
  expect(open.items.map((each) => [each.number, each.outstanding.amount, each.held])).toEqual([
    ['A-1', '500.00', false],
    ['Held', '1200.00', true],
    ['Changed', '1000.00', false],
    ['B-1', '500.00', false],
    ['B-2', '500.00', false],
    ['Short', '1000.00', false],
    ['A-2', '400.00', false],
  ]);
  expect(open.items.flatMap(({ number, follows }) => (follows ? `${follows.number} ${number}` : []))).toEqual([
    'B-1 B-2',
    'A-1 A-2',
  ]);
  expect(open).toMatchObject({ total: 7, outstanding: [{ amount: '5100.00', currency: 'EUR' }] });
  const numbers = async (query) => (await finance.reports.openInvoices(query)).items.map(({ number }) => number);
  expect(await numbers({ q: 'b -', sort: 'number', order: 'desc' })).toEqual(['B-2', 'B-1']);
  expect(await numbers({ q: 'BIRCH', dueBy: day(2) })).toEqual(['A-1', 'Held']);

  const [a1, held, changed, , b2, short, a2] = open.items;
  await pay(changing, '1');
  const run = {
    paidOn: day(),
    reference: 'Run 12',
    payments: [
      paying('1200', held),
      paying('900', a1, a2),
      paying('1000', changed),
      paying('500', b2),
      paying('990', short),
    ],
  };
  const [first, doubleClick] = await Promise.all([1, 2].map(() => finance.reports.recordPaymentRun(run, 'run-12')));

  const details = { paidOn: day(), reference: 'Run 12' };
  expect(first.recorded).toEqual([
    { ...details, requestId: inTwo.id, number: inTwo.number, amount: { amount: '900.00', currency: 'EUR' } },
    { ...details, requestId: b2.request.id, number: b2.request.number, amount: { amount: '500.00', currency: 'EUR' } },
  ]);
  expect(first.refused.map(({ code, detail }) => [code, detail])).toEqual([
    ['payment_held', 'Payments are held until a final approver accepts the overrun'],
    ['stale_version', 'Changed by someone else'],
    ['invalid', '€1,000.00 is outstanding on these invoices'],
  ]);
  expect(doubleClick).toEqual(first);
  expect((await finance.reports.recordPaymentRun(run)).recorded).toEqual([]);
  expect(await finance.requests.get(inTwo.id)).toMatchObject({
    stage: 'evaluation',
    finance: { payments: [{ amount: '100.00' }, { amount: '900.00', reference: 'Run 12' }] },
  });
  expect(await numbers({})).toEqual(['Held', 'Changed', 'B-1', 'Short']);

  for (const wrong of [
    { paidOn: day(1) },
    { payments: [] },
    { payments: [paying('1000', short), paying('1000', short)] },
  ])
    await expect(finance.reports.recordPaymentRun({ ...run, ...wrong })).rejects.toMatchObject({ status: 422 });
});

test('a run that is sent again is told what is stored, with or without its key', async () => {
  const { finance, invoiced, day } = await startCompany();
  const { id } = await invoiced();
  const [open] = (await finance.reports.openInvoices()).items;
  const record = (details, key) =>
    finance.reports.recordPaymentRun({ ...details, payments: [paying('1000', open)] }, key);
  const first = { paidOn: day(), reference: 'Run 12' };
  const corrected = { paidOn: day(-1), reference: 'Run 13' };

  await record(first, 'run');
  expect(await record(corrected, 'run')).toMatchObject({ recorded: [first], refused: [] });
  expect(await record(corrected, 'another')).toMatchObject({
    recorded: [],
    refused: [{ code: 'stale_version', alreadyPaid: [{ ...first, invoiceId: open.id }] }],
  });

  const paid = await finance.requests.get(id);
  await finance.requests.voidPayment(paid, paid.finance.payments[0].id, { comment: 'The bank sent it back' });
  expect(await record(first, 'run')).toMatchObject({
    recorded: [],
    refused: [{ code: 'stale_version', alreadyPaid: [] }],
  });
});
