import { expect, test } from 'vitest';
import { invoicing } from '../../../../../test/support/incoming-invoices';
import { startCompany } from '../../../../../test/support/server';
import { importing } from '../../../../../test/support/spreadsheets';
import { findingsIn } from '../../../../../test/support/rebuilding';

const ACCOUNTS = 'Konto;Beschriftung\n0650;Office equipment\n6820;Books';
const TAX_CODES =
  'Tax code,Description,Tax rate,Reverse charge,VAT account\nV19,Standard,19%,,1406\nV7,Reduced,0.07,,1401\nRC,Services from abroad,19,yes,';

const rowsOf = ({ coding }) =>
  coding.map((row) => [row.ledgerAccount?.code, row.taxCode?.code, row.amount, row.tax].join(' '));
const lastRows = (request) => rowsOf(request.finance.invoices.at(-1));
const exported = async (person, name) => (await person.fetch('GET', `/exports/${name}`)).arrayBuffer();

async function startCoding() {
  const company = await startCompany();
  await importing(company.finance, 'ledger-accounts', ACCOUNTS);
  await importing(company.finance, 'tax-codes', TAX_CODES);
  const { ledgerAccounts, taxCodes } = await company.finance.codingChoices();
  return { ...company, ids: Object.fromEntries([...ledgerAccounts, ...taxCodes].map(({ code, id }) => [code, id])) };
}

test('finance keeps the lists, which export and import again unchanged', async () => {
  const { finance, admin, supplier, ids, services } = await startCoding();
  expect((await finance.taxCodes.list()).items).toMatchObject([
    { code: 'RC', rate: '19', reverseCharge: true, taxAccount: '' },
    { code: 'V19', rate: '19', reverseCharge: false, taxAccount: '1406' },
    { code: 'V7', rate: '7' },
  ]);
  await finance.taxCodes.create({ code: 'G', name: 'Gems', rate: '0.25' });
  await expect(finance.taxCodes.create({ code: 'v 7', name: 'Twin', rate: '7' })).rejects.toMatchObject({
    code: 'already_exists',
  });

  const creditors = `Supplier,Creditor no\n${supplier.name.toUpperCase()},70001\nNobody Ltd,70002`;
  expect(await importing(finance, 'creditor-numbers', creditors, { skipProblems: true })).toMatchObject({
    created: 0,
    updated: 1,
    problems: [{ row: 3, message: expect.stringContaining('No single supplier matches “Nobody Ltd”') }],
  });
  expect(await finance.suppliers.get(supplier.id)).toMatchObject({ name: supplier.name, creditorNumber: '70001' });
  expect(
    await importing(admin, 'categories', 'Name,Account\nBooks,6820\nToys,9', { skipProblems: true }),
  ).toMatchObject({
    created: 1,
    problems: [{ row: 3, column: 'Account' }],
  });

  const sizes = { 'ledger-accounts': 2, 'tax-codes': 4, 'creditor-numbers': 1, categories: 1, suppliers: 1 };
  for (const [kind, unchanged] of Object.entries(sizes))
    for (const format of ['csv', 'xlsx']) {
      const result = await importing(admin, kind, Buffer.from(await exported(admin, `${kind}.${format}`)));
      expect(result, `${kind}.${format}`).toMatchObject({ created: 0, updated: 0, unchanged, problems: [] });
    }

  await finance.ledgerAccounts.update(ids['6820'], { active: false, version: 1 });
  expect((await finance.company.audit({ subjectId: ids['6820'] })).items).toMatchObject([
    { subject: 'ledger_account', actor: { id: finance.id }, after: { active: false } },
    { before: null, after: { code: '6820', name: 'Books' } },
  ]);
  await expect(finance.company.audit({ subjectId: admin.id })).rejects.toMatchObject({ status: 403 });
  await expect(admin.categories.create({ name: 'Maps', ledgerAccountId: ids['6820'] })).rejects.toMatchObject({
    errors: [{ path: 'ledgerAccountId' }],
  });

  expect(await findingsIn(services)).toEqual([]);
  const { db } = services;
  await db.write(async () => {
    await db.query.updateTable('ledgerAccounts').set({ code: '0651' }).where('id', '=', ids['0650']).execute();
    await db.query.updateTable('taxCodes').set({ taxAccount: '1' }).where('id', '=', ids.V19).execute();
    await db.query.deleteFrom('taxCodes').where('id', '=', ids.V7).execute();
    await db.query.updateTable('categories').set({ ledgerAccountId: null }).execute();
    await db.query.updateTable('suppliers').set({ creditorNumber: '70002' }).execute();
  });
  expect(await findingsIn(services)).toEqual(
    [/0651.*code/, /V19.*tax account/, /Books.*ledger account/, /creditor number/, /V7.*removal/].map((finding) =>
      expect.stringMatching(finding),
    ),
  );
});

test('one click codes an e-invoice, and the supplier’s next invoice follows finance’s correction', async () => {
  const company = await startCoding();
  const { finance, admin, delivered, day, ids, services } = company;
  const { add, addFile, xmlFor } = invoicing(company);
  const { id: categoryId } = await admin.categories.create({ name: 'Equipment', ledgerAccountId: ids['0650'] });
  const lines = [
    { description: 'Desk', quantity: '1', unitPrice: '400', taxRate: '19' },
    { description: 'Manual', quantity: '1', unitPrice: '100', taxRate: '7' },
  ];
  const order = await delivered({ request: { categoryId }, offer: { amount: '583' } });
  const incoming = await add(order, { lines });
  expect(rowsOf(incoming)).toEqual(['0650 V19 476.00 76.00', '0650 V7 107.00 7.00']);
  await finance.incomingInvoices.recordReady({ invoices: [{ id: incoming.id, requestId: order.id }] });
  const recorded = await finance.requests.get(order.id);
  expect(lastRows(recorded)).toEqual(rowsOf(incoming));

  const correct = (request, amount) =>
    finance.requests.correctCoding(request, request.finance.invoices[0].id, {
      coding: [
        { ledgerAccountId: ids['0650'], taxCodeId: ids.V19, amount: '476' },
        { ledgerAccountId: ids['6820'], taxCodeId: ids.V7, amount },
      ],
    });
  await expect(correct(recorded, '100')).rejects.toMatchObject({
    errors: [{ path: 'coding', message: 'The rows add up to €576.00, but the invoice is for €583.00' }],
  });
  expect((await correct(recorded, '107')).timeline.at(-1).kind).toBe('coding_corrected');
  await expect(correct(recorded, '107')).rejects.toMatchObject({ status: 409 });

  await admin.categories.update(categoryId, { ledgerAccountId: null });
  const another = (offer) => delivered({ request: { categoryId }, offer });
  const typed = { invoiceNumber: 'T-1', invoiceAmount: '214', recoverableTax: '14', dueDate: day(9) };
  expect(lastRows(await finance.requests.recordInvoice(await another(), typed))).toEqual(['6820 V7 214.00 14.00']);

  const record = ({ id }, { id: requestId, version }) => finance.incomingInvoices.record(id, { requestId, version });
  const [desk, manual] = [await another({ amount: '476' }), await another({ amount: '107', recoverableTax: '7' })];
  const shared = await add(undefined, {
    lines: [desk, manual].map(({ number }, at) => ({ ...lines[at], orderReference: number })),
  });
  expect(lastRows(await record(shared, desk))).toEqual(['6820 V19 476.00 76.00']);
  expect(lastRows(await record(shared, manual))).toEqual(['6820 V7 107.00 7.00']);

  const service = await another();
  const reverseCharge = await addFile(Buffer.from(xmlFor(service).toString().replaceAll('>Z<', '>AE<')));
  expect(lastRows(await record(reverseCharge, service))).toEqual(['6820 RC 1000.00 0.00']);

  const [header, first] = new TextDecoder().decode(await exported(finance, 'invoices.csv')).split('\r\n');
  expect([header.split(',').at(-1), first.split(',').at(-1)]).toEqual(['"Category"', '"Equipment"']);

  expect(await findingsIn(services)).toEqual([]);
  await services.db.write(() =>
    services.db.query.updateTable('invoices').set({ codings: null }).where('number', '=', 'T-1').execute(),
  );
  expect(JSON.stringify(await findingsIn(services))).toContain('other coding rows');
});
