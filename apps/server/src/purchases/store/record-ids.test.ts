import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { BECAUSE, ids, RETURN, startStory } from '../../../../../test/support/stories';

const run = (db, statement) => db.write(() => sql.raw(statement).execute(db.query));

test('a record that others refer to can be changed, but cannot be deleted or be one that does not exist', async () => {
  const story = await startStory();
  const { services, admin, buyer, finance, approved, preApproved, deliver, invoice, pay, day } = story;
  const rowan = await admin.suppliers.create({ name: 'Rowan', email: 'sales@rowan.test' });
  await buyer.requests.inviteSuppliers(await preApproved(), { supplierIds: [rowan.id], replyBy: day(3) });
  let request = await pay(await invoice(await deliver(await approved()), '1000'), '400');
  const [{ id: invoiceId }] = request.finance.invoices;
  request = await invoice(request, '-100', { invoiceNumber: 'CN-9', creditsInvoiceId: invoiceId });
  request = await finance.requests.voidPayment(request, request.finance.payments[0].id, BECAUSE);
  request = await buyer.requests.voidDelivery(request, request.deliveries[0].id, BECAUSE);
  expect(await finance.requests.get(request.id)).toMatchObject({
    deliveries: [{ voided: true, lines: request.lines.map(({ id }) => ({ lineId: id })) }],
    finance: { payments: [{ voided: true, invoiceIds: [invoiceId] }] },
  });

  const deletions = ['requestLines', 'offers', 'invitations', 'deliveries', 'invoices', 'payments'].map(
    (table) => `delete from "${table}"`,
  );
  const strayReferences = [
    'requests.selectedOfferId',
    'invitations.offerId',
    'quoteLinks.invitationId',
    'deliveryLines.deliveryId',
    'deliveryLines.lineId',
    'invoices.creditsInvoiceId',
    'paymentInvoices.paymentId',
    'paymentInvoices.invoiceId',
    'openInvoices.invoiceId',
    'company.escalateToId',
  ].map((path) => path.replace(/(\w+)\.(\w+)/, `update "$1" set "$2" = coalesce("$2", '') || '!'`));
  for (const breaking of [...deletions, ...strayReferences])
    await expect(run(services.db, breaking), breaking).rejects.toThrow(/foreign key/i);
});

test('lines keep their order whatever their ids, and resubmitting replaces them', async () => {
  const { services, requester, head, draft } = await startStory();
  const withLines = (...names) =>
    draft({ lines: names.map((description) => ({ description, quantity: '1', unit: 'pcs', estUnitPrice: '5' })) });
  const linesOf = async ({ id }) => (await requester.requests.get(id)).lines;

  const request = await head.requests.decide(await requester.requests.submit(withLines('C', 'A', 'B')), RETURN);
  await run(services.db, 'update "requestLines" set id = description');
  expect(ids(await linesOf(request))).toEqual(['C', 'A', 'B']);

  const { lines } = await requester.requests.resubmit(request, withLines('E', 'D'));
  expect(await linesOf(request)).toEqual(lines);
  expect(lines).toMatchObject([{ description: 'E' }, { description: 'D' }]);
});
