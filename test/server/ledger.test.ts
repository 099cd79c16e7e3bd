import { rm } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { readXlsx } from 'hucre/xlsx';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { fromBufferPromise } from 'yauzl';
import { newId } from '../../apps/server/src/platform/ids';
import { banking } from '../support/bank-files';
import { invoicing } from '../support/incoming-invoices';
import { brief, textAt, exported, journalOf, monthEnd, owedOn, rowsAt, unpaidOn } from '../support/ledger';
import { findingsIn, rebuild } from '../support/rebuilding';
import { fileForm, SAMPLES } from '../support/sample-files';
import { BECAUSE, ids, outcome, startStory } from '../support/stories';
import { verifyAuditLog } from '../../apps/server/src/operations/verify/audit-log';

const BIRCH = 'Payables:Birch Supplies';

test('each entry is exported once, a later void is reversed as it was exported, and no export changes', async () => {
  const { admin, finance, supplier, day, delivered, invoice, pay, passDays } = await startStory();
  const voidInvoice = (request) => finance.requests.voidInvoice(request, request.finance.invoices.at(-1).id, BECAUSE);
  let order = await voidInvoice(await invoice(await delivered(), '999', { invoiceNumber: 'WRONG' }));
  order = await invoice(order, '595', { invoiceNumber: '=R1', recoverableTax: '95' });
  const other = await invoice(await delivered(), '1000', { invoiceNumber: 'R-2' });

  const both = await Promise.all(['one', 'other'].map((key) => finance.ledger.export({ through: day() }, key)));
  expect(both.map(({ entries }) => entries).sort()).toEqual([0, 2]);
  expect(await finance.ledger.export({ through: day() }, 'one')).toEqual(both[0]);
  const first = both.find(({ number }) => number === 1);
  const path = `/ledger-exports/${first.id}/journal`;
  const asFirstSent = await textAt(finance, `${path}.csv`);
  expect(asFirstSent).toMatch(/^"date","document","text","debit","credit","amount","currency",/);
  expect(brief(await journalOf(finance, first))).toEqual([
    `2031-03-10 '=R1 Expenses / ${BIRCH} 500.00`,
    `2031-03-10 '=R1 Input tax / ${BIRCH} 95.00`,
    `2031-03-10 R-2 Expenses / ${BIRCH} 1000.00`,
  ]);
  const [, cells] = (await readXlsx(await (await finance.fetch('GET', `${path}.xlsx`)).bytes())).sheets[0].rows;
  expect([cells[1], cells[5]]).toEqual(['=R1', 500]);

  await passDays(2);
  await admin.suppliers.update(supplier.id, { name: 'Birch & Sons' });
  await finance.ledger.changeFixedAccounts({ expenses: '4900', bank: '1200', version: 1 });
  expect(await outcome(admin.ledger.changeFixedAccounts({ bank: '1800', version: 1 }))).toBe('409 stale_version');
  await invoice(await voidInvoice(order), '600', { invoiceNumber: 'R-3', issuedOn: day(-5) });
  await pay(other, '1000');
  const second = await exported(finance, day(-1));
  expect(brief(second)).toEqual([
    `2031-03-07 R-3 4900 / ${BIRCH} 600.00`,
    `2031-03-10 '=R1 ${BIRCH} / Expenses 500.00`,
    `2031-03-10 '=R1 ${BIRCH} / Input tax 95.00`,
  ]);
  expect(second[1].reverses).toBe(`${order.number}-1`);
  expect(brief(await exported(finance, day()))).toEqual([`2031-03-12 R-2 ${BIRCH} / 1200 1000.00`]);
  expect(await exported(finance, day())).toEqual([]);

  await admin.company.update({ language: 'de' });
  const again = await finance.fetch('GET', `${path}.csv`, undefined, { 'accept-language': 'fr' });
  expect(await again.text()).toBe(asFirstSent);
  expect((await admin.ledger.exports()).items.map(({ number }) => number)).toEqual([3, 2, 1]);
});

test('a corrected coding is exported as the reversal of the old rows and the new ones', async () => {
  const { finance, day, delivered, invoice, passDays } = await startStory();
  const [tools, repairs] = await Promise.all(
    ['4985', '4805'].map((code) => finance.ledgerAccounts.create({ code, name: `Account ${code}` })),
  );
  const on = ({ id }, amount = '1000') => ({ ledgerAccountId: id, amount });
  const recode = (request, coding) =>
    finance.requests.correctCoding(request, request.finance.invoices[0].id, { coding });
  const order = await recode(await invoice(await delivered(), '1000', { invoiceNumber: 'R', coding: [on(repairs)] }), [
    on(tools),
  ]);
  expect(brief(await exported(finance, day()))).toEqual([`2031-03-10 R 4985 / ${BIRCH} 1000.00`]);

  await passDays(3);
  await finance.ledger.close({ through: day(-2) });
  await finance.ledgerAccounts.update(tools.id, { code: '4980' });
  await recode(order, [on(tools, '700'), on(repairs, '300')]);
  expect(brief(await exported(finance, day()))).toEqual([
    `2031-03-12 R ${BIRCH} / 4985 1000.00`,
    `2031-03-12 R 4980 / ${BIRCH} 700.00`,
    `2031-03-12 R 4805 / ${BIRCH} 300.00`,
  ]);
});

test('finance is told of the invoices to be exported that have tax but no tax code', async () => {
  const { finance, day, delivered, invoice } = await startStory();
  const withTax = async (recoverableTax) => invoice(await delivered(), '595', { recoverableTax });
  const lacking = (days) => finance.ledger.withoutTaxCode({ through: day(days) });
  const none = { invoices: 0, requests: [] };
  const beforeCodes = await withTax('95');
  expect(await lacking()).toEqual(none);

  await finance.taxCodes.create({ code: 'V19', name: 'Standard rate', rate: '19' });
  const [odd, voided] = [await withTax('50'), await withTax('50'), await withTax('95'), await withTax()];
  await finance.requests.voidInvoice(voided, voided.finance.invoices[0].id, BECAUSE);
  expect([await lacking(), await lacking(-1)]).toEqual([
    { invoices: 2, requests: [beforeCodes.number, odd.number] },
    none,
  ]);
  await finance.ledger.export({ through: day() });
  expect(await lacking()).toEqual(none);
});

test('verify names a fixed account that was changed in the database', async () => {
  const { finance, services } = await startStory();
  await finance.ledger.changeFixedAccounts({ bank: '1200', version: 1 });
  expect(await findingsIn(services)).toEqual([]);
  const { db } = services;
  const faults = [];
  const tampering = db.write(async () => {
    await db.query.updateTable('fixedAccounts').set({ bank: '', card: '1800' }).execute();
    await verifyAuditLog({ ...services, report: (_, fault) => faults.push(fault) });
    throw new Error('Undo');
  });
  await expect(tampering).rejects.toThrow('Undo');
  expect(faults).toEqual([expect.stringMatching(/account for the bank.*account for cards/)]);
});

test('the ZIP has each invoice’s files under the names in its rows, and says which are lost', async () => {
  const company = await startStory();
  const { services, finance, day, delivered, invoice } = company;
  const scan = await finance.files.upload(fileForm({ name: 'scan.pdf' }));
  const typed = await invoice(await delivered(), '1000', { invoiceNumber: '../R/1', fileIds: [scan.id] });
  const order = await delivered();
  const incoming = await invoicing(company).add(order);
  await finance.incomingInvoices.record(incoming.id, { requestId: order.id, version: order.version });
  const made = await finance.ledger.export({ through: day() });
  async function unzipped() {
    const reply = await finance.fetch('GET', `/ledger-exports/${made.id}/documents.zip`);
    const zip = await fromBufferPromise(Buffer.from(await reply.arrayBuffer()));
    const files = {};
    for await (const entry of zip.eachEntry())
      files[entry.fileName] = await buffer(await zip.openReadStreamPromise(entry));
    return files;
  }

  const named = (await journalOf(finance, made)).flatMap(({ files }) => files.split(' | '));
  expect(named).toEqual([
    `documents/${typed.number}-1 .._R_1 Birch Supplies.pdf`,
    `documents/${order.number}-1 RE-5001 Birch Supplies.xml`,
    `documents/${order.number}-1 RE-5001 Birch Supplies.pdf`,
  ]);
  const files = await unzipped();
  expect(Object.keys(files)).toEqual(['journal.csv', 'journal.xlsx', ...named]);
  expect(files[named[0]]).toEqual(SAMPLES.pdf);

  const stored = services.db.query.selectFrom('files').select('storagePath').where('id', '=', scan.id);
  await rm(services.fileStore.locate((await stored.executeTakeFirst()).storagePath));
  expect(
    Object.values(await unzipped())
      .at(-1)
      .toString(),
  ).toContain(`${named[0]} has been deleted or lost`);
});

test('a closed month never changes, and whatever is late counts on the first open day', async () => {
  const company = await startStory();
  const { services, admin, buyer, finance, supplier, day, approved, delivered, invoiced, deliver, invoice } = company;
  const [voided, paidLate, billedLate, arrivesLate] = [
    await invoiced(),
    await invoiced(),
    await delivered(),
    await approved(),
  ];
  await admin.exchangeRates.set('USD', { rate: '2' });
  await invoiced({ offer: { currency: 'USD' } });
  // A session ends if it is not used for long.
  for (let step = 0; step < 5; step++) {
    await company.passDays(5);
    await Promise.all([admin, buyer, finance].map((person) => person.me()));
  }

  expect(await outcome(finance.ledger.close({ through: day() }))).toBe('422 invalid through');
  const march = async () => [...(await monthEnd(finance, '2031-03-31')), ...(await monthEnd(finance, '2031-03-15'))];
  const before = await march();
  const booked = (name, period) => rowsAt(finance, `/exports/${name}.csv?${period}`);
  await finance.ledger.close({ through: '2031-03-31' });
  expect((await finance.ledger.close({ through: '2031-03-31' })).closings).toMatchObject([
    { closedBy: { id: finance.id } },
  ]);
  expect(await outcome(finance.ledger.close({ through: '2031-02-28' }))).toBe('422 invalid through');
  expect((await buyer.me()).company.closedThrough).toBe('2031-03-31');
  expect((await admin.company.audit({ subject: 'company' })).items[0]).toMatchObject({
    actor: { id: finance.id },
    after: { closedThrough: '2031-03-31' },
  });
  const invoicesOfMarch = await booked('invoices', 'to=2031-03-31');

  await finance.requests.voidInvoice(voided, voided.finance.invoices[0].id, BECAUSE);
  await company.pay(paidLate, '1000', { paidOn: '2031-03-20' });
  const late = await invoice(billedLate, '1000', { invoiceNumber: 'LATE', issuedOn: '2031-03-12' });
  await deliver(arrivesLate, { deliveredOn: '2031-03-12' });
  expect(await booked('invoices', 'to=2031-03-31')).toEqual(invoicesOfMarch);
  await admin.suppliers.update(supplier.id, { name: 'Birch & Sons' });
  await admin.exchangeRates.set('USD', { rate: '2.1' });
  await rebuild(services);
  expect(await march()).toEqual(before);
  expect(late.finance.invoices[0].issuedOn).toBe('2031-03-12');
  const received = await finance.reports.receivedNotInvoiced({ asOf: '2031-04-01' });
  expect(received.items.map(({ id }) => id)).toEqual([voided.id, arrivesLate.id]);

  const april = async () => [await booked('invoices', 'from=2031-04-01'), await booked('payments', 'from=2031-04-01')];
  const inApril = await april();
  expect(inApril).toMatchObject([
    [
      { Amount: '-1000.00', 'Invoice date': '2031-03-10', 'Counts on': '2031-04-01', Reversal: 'Yes' },
      { Amount: '1000.00', 'Invoice date': '2031-03-12', 'Counts on': '2031-04-01', Reversal: 'No' },
    ],
    [{ Paid: '2031-03-20', 'Counts on': '2031-04-01' }],
  ]);
  await finance.ledger.close({ through: '2031-04-02' });
  expect([await april(), await march()]).toEqual([inApril, before]);

  const rows = [...(await exported(finance, '2031-03-31')), ...(await exported(finance, day()))];
  expect(
    rows.map(({ date, documentDate, kind, reverses }) => [date, documentDate, kind, reverses].join(' ').trim()),
  ).toEqual([
    ...Array(3).fill('2031-03-10 2031-03-10 invoice'),
    `2031-04-01 2031-03-10 invoice ${voided.number}-1`,
    '2031-04-01 2031-03-20 payment',
    '2031-04-01 2031-03-12 invoice',
  ]);
  expect(rows[2]).toMatchObject({ amount: '1000.00', currency: 'USD', rate: '2', companyAmount: '500.00' });
  for (const asOf of ['2031-03-31', '2031-04-01', day()])
    expect(owedOn(rows, asOf)).toEqual(await unpaidOn(finance, asOf));

  expect(await findingsIn(services)).toEqual([]);
  const { db } = services;
  const unguard = db.dialect.lock
    ? sql`alter table "closedBalances" disable trigger user`
    : sql`drop trigger "closedBalances_no_update"`;
  const faults = [];
  const tampering = db.write(async () => {
    await unguard.execute(db.query);
    await sql`update "closedBalances" set unpaid = unpaid + 1 where through = '2031-03-31'`.execute(db.query);
    await sql`update company set "closedThrough" = null`.execute(db.query);
    await verifyAuditLog({ ...services, report: (_, fault) => faults.push(fault) });
    throw new Error('Undo');
  });
  await expect(tampering).rejects.toThrow('Undo');
  expect(faults).toEqual([expect.stringContaining('last closed day'), expect.stringContaining('through 2031-03-31')]);
});

test('finance is told what is not recorded before it closes, and which ready invoices came too late', async () => {
  const company = await startStory();
  const { finance, day, delivered, passDays } = company;
  const [{ add, addFile }, bank] = [invoicing(company), banking(company)];
  const early = await add(await delivered());
  await addFile(SAMPLES.png, 'scan.png');
  const file = await bank.send(await bank.payable());
  await passDays(1);
  const invoices = [early, await add(await delivered())];
  const unrecorded = (days) => finance.ledger.unrecorded({ through: day(days) });
  expect(await unrecorded(-2)).toEqual({ incomingInvoices: 0, bankFiles: 0 });
  expect(await unrecorded(-1)).toEqual({ incomingInvoices: 2, bankFiles: 1 });

  await finance.ledger.close({ through: day(-1) });
  await bank.confirm(file);
  expect(await finance.incomingInvoices.recordReady({ invoices })).toEqual({
    recorded: ids(invoices),
    late: [early.id],
    refused: [],
  });
  expect(await unrecorded(0)).toEqual({ incomingInvoices: 1, bankFiles: 0 });
});

test('entries that are recorded during a closing count once, and an interrupted export is finished first', async () => {
  const { services, finance, day, delivered, invoice, passDays } = await startStory();
  const orders = [];
  for (let count = 0; count < 6; count++) orders.push(await delivered());
  await passDays(1);
  const record = (order) => invoice(order, '1000', { issuedOn: day(-1) });
  await record(orders.pop());
  const interrupted = { id: newId(), number: null, through: day(), entries: 0, documents: 0, reachedSeq: 0 };
  const { db } = services;
  await db.write(() =>
    db.query
      .insertInto('ledgerExports')
      .values({ ...interrupted, madeById: finance.id, madeAt: services.now() })
      .execute(),
  );

  const closing = finance.ledger.close({ through: day(-1) });
  await Promise.all([closing, ...orders.map(record), finance.ledger.export({ through: day() })]);
  await finance.ledger.export({ through: day() });

  const { items } = await finance.ledger.exports();
  expect(items.at(-1).id).toBe(interrupted.id);
  const rows = (await Promise.all(items.map((made) => journalOf(finance, made)))).flat();
  expect(new Set(rows.map(({ document }) => document)).size).toBe(6);
  expect(rows).toHaveLength(6);
  for (const asOf of [day(-1), day()]) expect(owedOn(rows, asOf)).toEqual(await unpaidOn(finance, asOf));
});
