import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { readDocument } from '../../../../../test/support/documents';
import { findingsIn } from '../../../../../test/support/rebuilding';
import { outcome, startStory } from '../../../../../test/support/stories';

const WHY = { comment: 'Bank details in doubt' };

const paying = ({ id, version, finance }, amount, fields) => ({
  requestId: id,
  version,
  invoiceIds: [finance.invoices[0].id],
  amount,
  ...fields,
});

test('waiting work follows a supplier’s hold at once, and comes back after a week', async () => {
  const { finance, admin, requester, supplier, invoiced, pay, day, passDays, services } = await startStory();
  const request = await invoiced();
  const waiting = async () => (await finance.home()).waiting.finance;
  const hold = (input) => outcome(finance.suppliers.hold(supplier.id, input));
  expect([await hold({}), await hold(WHY), await hold(WHY), await hold({ comment: 'Other' })]).toEqual([
    '422 comment_required comment',
    'ok',
    'ok',
    '422 already_held',
  ]);

  await invoiced();
  const run = await finance.reports.recordPaymentRun({ paidOn: day(), payments: [paying(request, '1000')] });
  expect([await waiting(), await outcome(pay(request, '1')), run.refused[0].code]).toEqual([
    0,
    '422 payment_held',
    'payment_held',
  ]);
  expect(await finance.reports.openInvoices()).toMatchObject({
    items: [{ heldBy: 'dispute' }, { heldBy: 'dispute' }],
    heldSuppliers: [{ id: supplier.id, dispute: { reason: WHY.comment } }],
  });
  expect((await admin.reports.attention()).stuck).toEqual([]);
  expect(JSON.stringify(await requester.suppliers.get(supplier.id))).not.toContain(WHY.comment);
  await admin.suppliers.update(supplier.id, { category: 'Tools' });
  expect(await findingsIn(services)).toEqual([]);

  await passDays(7);
  expect([await waiting(), (await finance.notifications.list()).items[0].title]).toEqual([
    2,
    'Hold to release or keep',
  ]);
  expect([await hold(WHY), await waiting()]).toEqual(['ok', 0]);

  await finance.suppliers.release(supplier.id, { comment: 'Confirmed by phone' });
  expect([await waiting(), await outcome(pay(request, '1000'))]).toEqual([2, 'ok']);
  expect((await admin.company.audit()).items[0]).toMatchObject({
    actor: { id: finance.id },
    before: { paymentHold: WHY.comment },
    after: { paymentHold: null, releaseComment: 'Confirmed by phone' },
  });
  expect(await findingsIn(services)).toEqual([]);
});

test('a run takes a discount and pays around nothing, and verify notices changed terms', async () => {
  const { finance, supplier, delivered, invoice, day, services } = await startStory();
  const billed = async (invoiceNumber, terms, amount = '1000') =>
    invoice(await delivered(), amount, { invoiceNumber, ...terms });
  const early = await billed('Early', { discountPercent: '2', discountUntil: day(), recoverableTax: '160' });
  const debit = await billed('Debit', { directDebit: true });
  const wrong = await billed('Wrong', { discountPercent: '3', discountUntil: day() });
  const held = await finance.requests.holdInvoice(wrong, wrong.finance.invoices[0].id, WHY);
  await billed('Card', { alreadyPaid: true }, '1500');
  expect((await finance.reports.openInvoices()).discounts).toEqual([{ amount: '20.00', currency: 'EUR' }]);

  const payments = [paying(early, '980', { discount: '20' }), paying(debit, '1000'), paying(held, '1000')];
  expect(await finance.reports.recordPaymentRun({ paidOn: day(), payments })).toMatchObject({
    recorded: [{ amount: { amount: '980.00' } }],
    refused: [{ code: 'direct_debit' }, { code: 'payment_held' }],
  });
  const paid = await finance.requests.get(early.id);
  expect(paid.finance.invoices[1]).toMatchObject({ invoiceAmount: '-20.00', recoverableTax: '-3.20' });
  expect(await findingsIn(services)).toEqual([]);
  await finance.requests.voidPayment(paid, paid.finance.payments[0].id, WHY);
  await finance.suppliers.hold(supplier.id, WHY);
  expect(await findingsIn(services)).toEqual([]);

  const { db } = services;
  await db.write(async () => {
    await db.query.updateTable('invoices').set({ directDebit: 0, holdReason: null }).execute();
    await db.query.updateTable('payments').set({ beyondApproval: 0 }).execute();
    await db.query.updateTable('suppliers').set({ heldOn: null }).execute();
  });
  const findings = (await findingsIn(services)).join('\n');
  for (const fault of [
    '(Debit) has other payment terms',
    '(Wrong) is on hold or released',
    'beyond the approval',
    'payment hold',
  ])
    expect(findings).toContain(fault);
});

test('the dossier and the exports show card payments, discounts, direct debits and holds', async () => {
  const { finance, supplier, approved, deliver, invoice, pay, day } = await startStory();
  const discount = { discountPercent: '2', discountUntil: day(8) };
  let request = await deliver(await invoice(await approved(), '100', { invoiceNumber: 'Card', alreadyPaid: true }));
  request = await pay(await invoice(request, '500', { invoiceNumber: 'Early', ...discount }), '490');
  request = await invoice(request, '150', { invoiceNumber: 'Debit', directDebit: true });
  request = await invoice(request, '900', { invoiceNumber: 'Wrong', ...discount });
  await finance.requests.holdInvoice(request, request.finance.invoices.at(-1).id, { comment: '=Too dear' });
  await finance.suppliers.hold(supplier.id, WHY);

  const { text } = await readDocument(finance, request, 'dossier');
  for (const note of [
    'as already paid',
    'Paid before the goods arrived',
    '2% discount until',
    'Early-payment discount',
    'After a discount of €10.00',
    'Direct debit',
    '=Too dear',
    WHY.comment,
  ])
    expect(text).toContain(note);

  const exported = async (name) =>
    parse(await (await finance.fetch('GET', `/exports/${name}.csv`)).text(), { columns: true, bom: true });
  expect(await exported('open-invoices')).toMatchObject([
    { 'Direct debit': 'Yes', 'Reason for hold': WHY.comment, Discount: '' },
    { 'Direct debit': 'No', 'Reason for hold': "'=Too dear", Discount: '18.00', 'Discount until': day(8) },
  ]);
  expect((await exported('invoices')).map(({ Kind }) => Kind).join()).toBe('Invoice,Invoice,Discount,Invoice,Invoice');
});
