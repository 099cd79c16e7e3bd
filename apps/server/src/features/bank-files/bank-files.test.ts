import { randomUUID } from 'node:crypto';
import { isValidIban } from '@countersign/core';
import { expect, test } from 'vitest';
import { banking, ibanOf, OWN_ACCOUNT, textsOf, validateWithIsoSchema } from '../../../../../test/support/bank-files';
import { statements } from '../../../../../test/support/bank-statements';
import { debitOf } from '../../../../../test/support/camt';
import { mailsAfter } from '../../../../../test/support/daily-mails';
import { invoicing } from '../../../../../test/support/incoming-invoices';
import { hasIsoSchema } from '../../../../../test/support/programs';
import { findingsIn, rebuild } from '../../../../../test/support/rebuilding';
import { BECAUSE, outcome, startStory } from '../../../../../test/support/stories';
import { ownIdPrefix } from './own-ids';

async function startBanking() {
  const company = await startStory();
  const bank = banking(company);
  await bank.open();
  /** The offer's fields for a new supplier with this confirmed account. */
  async function from(name, account, offer) {
    const supplier = await company.admin.suppliers.create({ name });
    if (account) await bank.giveAccount(supplier, account);
    return { offer: { supplierId: supplier.id, ...offer } };
  }
  return { ...company, ...bank, from, again: ({ id }) => company.finance.requests.get(id) };
}

const codesOf = ({ refused }) => refused.map(({ code }) => code);

test('a file with awkward names and 40 invoices for one supplier passes the schema, and what that misses', async ({
  annotate,
}) => {
  const company = await startBanking();
  const { admin, finance, delivered, invoice, invoiced, from, send, xmlOf, again, day } = company;
  await admin.company.update({ address: 'Hafenstraße 5\n20457 Hamburg' });
  const names = ['Müller & Söhne', 'Łódź Części', '深圳市华强电子有限公司', 'N'.repeat(200)];
  const requests = [];
  for (const [index, name] of names.entries())
    requests.push(await invoiced(await from(name, { iban: ibanOf(index + 2) })));
  const swiss = await from('Zürich AG', { iban: 'CH9300762011623852957', bic: 'UBSWCHZH80A' });
  const terms = { invoiceNumber: '/R_<7>//', discountPercent: '2', discountUntil: day() };
  requests.push(await invoice(await delivered(swiss), '1000', terms));

  let many = await delivered();
  for (let count = 1; count <= 40; count++)
    many = await invoice(many, '24.99', { invoiceNumber: `2031-${1000 + count}` });
  const belgian = await from('Antwerpen NV', { iban: 'BE68539007547034' });
  for (const [paymentReference, fields] of [['RF18 5390 0754 7034'], ['+++090/9337/55493+++', belgian]]) {
    const order = await delivered(fields);
    const { id } = await invoicing(company).add(order, { paymentReference, seller: { name: order.supplier.name } });
    await finance.incomingInvoices.record(id, { requestId: order.id, version: order.version });
    requests.push(await again(order));
  }

  const file = await send(many, ...requests);
  const xml = await xmlOf(file);
  if (hasIsoSchema()) {
    validateWithIsoSchema(xml);
    expect(() => validateWithIsoSchema(xml.replace('SLEV', 'NONE'))).toThrow('ChrgBr');
  } else await annotate('ISO’s schema is not installed');

  const texts = (name) => textsOf(xml, name);
  expect(file.refused).toEqual([]);
  expect(xml).toMatch(/^<\?xml version="1.0" encoding="UTF-8"\?>/);
  expect([texts('NbOfTxs'), texts('CtrlSum')]).toEqual([Array(2).fill('8'), Array(2).fill('7979.60')]);
  expect(texts('InstdAmt').sort()).toEqual([...Array(6).fill('1000.00'), '980.00', '999.60']);
  expect(texts('InstdAmt')).toEqual(file.transfers.map(({ amount }) => amount));
  expect(texts('IBAN')).toEqual([OWN_ACCOUNT, ...file.transfers].map(({ iban }) => iban));
  expect(texts('IBAN').every(isValidIban)).toBe(true);
  expect(texts('EndToEndId')).toEqual(file.transfers.map(({ endToEndId }) => endToEndId));

  const ids = [...texts('MsgId'), ...texts('EndToEndId')];
  const prefix = await ownIdPrefix(company.services.db);
  expect(new Set(ids).size).toBe(9);
  for (const id of ids) expect(id).toMatch(new RegExp(`^${prefix}[A-Z\\d-]{1,26}$`));
  for (const text of texts('\\w+')) expect(text).toMatch(/^[A-Za-z\d/?:().,'+ -]+$/);
  expect(texts('Nm')).toEqual(
    expect.arrayContaining([
      'Mueller + Soehne',
      'Lodz Czesci',
      'ShenZhenShiHuaQiangDianZiYouXianGongSi',
      'N'.repeat(70),
    ]),
  );
  expect(texts('Ustrd')).toHaveLength(6);
  expect(texts('Ustrd')).toContainEqual(expect.stringMatching(/^2031-1001, (2031-10\d\d, ){11}\+28$/));
  expect([texts('Ref'), texts('Issr')]).toEqual([
    ['090933755493', 'RF18539007547034'],
    ['BBA', 'ISO'],
  ]);
  expect([texts('BICFI'), texts('TwnNm')]).toEqual([[OWN_ACCOUNT.bic, 'UBSWCHZH80A'], ['Hamburg']]);
  expect([texts('CreDtTm'), texts('Dt')]).toEqual([[expect.stringMatching(/^2031-03-10T09:\d\d:\d\dZ$/)], [day()]]);

  await admin.company.update({ bankAccount: { ...OWN_ACCOUNT, holder: 'Renamed' } });
  await company.passDays(1);
  expect(await xmlOf(file)).toBe(xml);
});

test('a file takes what may be paid, says why not the rest, and is confirmed without the transfer that failed', async () => {
  const company = await startBanking();
  const { admin, finance, supplier, services, approved, invoice, invoiced, paid, from, inputFor, again, day } = company;
  await admin.exchangeRates.set('USD', { rate: '1.25' });
  const [ordinary, dollars, changed] = [
    await invoiced(),
    await invoiced({ offer: { currency: 'USD' } }),
    await invoiced(),
  ];
  const failing = await invoiced(await from('Cedar', { iban: ibanOf(2) }));
  const unconfirmed = await invoiced(await from('Dunn'));
  await company.enterAccount(unconfirmed.supplier, { iban: ibanOf(3) });
  const early = await invoice(await approved(), '1000');
  const overpaid = await invoice(await paid(), '-150');
  await invoice(changed, '-1');

  const [input, key] = [inputFor(ordinary, dollars, failing, unconfirmed, early, changed), randomUUID()];
  const preview = await finance.bankFiles.preview(input);
  const file = await finance.bankFiles.make(input, key);
  expect(file).toMatchObject(preview);
  expect(await finance.bankFiles.make(input, key)).toEqual(file);
  expect(await outcome(finance.bankFiles.make(input))).toBe('422 nothing_to_send');
  expect(codesOf(file)).toEqual(['no_confirmed_account', 'not_received', 'stale_version']);
  const refundsDue = [{ request: { number: overpaid.number }, amount: { amount: '150.00' } }];
  expect(file.transfers).toMatchObject([
    { iban: ibanOf(1), byHand: null, newAccount: true, refundsDue },
    { iban: ibanOf(2), byHand: null, refundsDue: [] },
    { iban: ibanOf(1), byHand: 'currency', currency: 'USD' },
  ]);
  expect(textsOf(await company.xmlOf(file), 'InstdAmt')).toHaveLength(2);
  const list = await (await finance.fetch('GET', `/bank-files/${file.id}/by-hand.csv`)).text();
  expect(list.trim().split('\r\n').slice(1)).toEqual([expect.stringContaining(`"${ibanOf(1)}",,"1000.00","USD"`)]);

  const { items } = await finance.reports.openInvoices();
  expect(items.filter(({ bankFileId }) => bankFileId === file.id)).toMatchObject(Array(3).fill({ held: false }));
  expect(await outcome(company.pay(await again(ordinary), '1000'))).toBe('422 sent_to_bank');
  const reminded = async (days) =>
    (await mailsAfter(company, days)).Fay.filter((line) => line.startsWith('Bank files'));
  expect([await reminded(2), await reminded(1)]).toEqual([[], [expect.stringContaining(file.messageId)]]);

  await company.enterAccount(supplier, { iban: ibanOf(4) });
  await finance.suppliers.hold(supplier.id, BECAUSE);
  const changedSince = ({ accountChanged, onHold, iban }) => [accountChanged, onHold, iban];
  expect((await finance.bankFiles.get(file.id)).transfers.slice(0, 2).map(changedSince)).toEqual([
    [true, true, ibanOf(1)],
    [false, false, ibanOf(2)],
  ]);

  const confirm = (fields, once) => finance.bankFiles.confirm(file.id, { paidOn: day(), ...fields }, once);
  const failed = [file.transfers[1].endToEndId];
  for (const paidOn of [day(1), day(-4)]) expect(await outcome(confirm({ paidOn }))).toBe('422 invalid paidOn');
  expect(await outcome(confirm({ failed: ['other'] }))).toBe('422 invalid failed');
  const confirmed = await confirm({ failed }, { key: 'once' });
  expect(confirmed.transfers.map(({ status }) => status)).toEqual(['paid', 'failed', 'paid']);
  expect([await confirm({ failed }, { key: 'once' }), await outcome(confirm())]).toEqual([
    confirmed,
    '422 bank_file_closed',
  ]);
  expect(await again(ordinary)).toMatchObject({
    stage: 'evaluation',
    finance: { payments: [{ amount: '1000.00', paidOn: day(), reference: file.transfers[0].endToEndId }] },
  });
  expect((await company.send(await again(failing))).transfers).toMatchObject([{ newAccount: true }]);
  expect([await findingsIn(services), (await rebuild(services)).repaired]).toEqual([[], 0]);
});

test('cancelling a file that may be at the bank needs a reason, and two files never share an invoice', async () => {
  const { finance, hire, invoiced, inputFor, send, xmlOf, again } = await startBanking();
  const [first, second, third] = [await invoiced(), await invoiced(), await invoiced()];
  const other = await hire('Finn Finance', ['finance']);
  const files = await Promise.all([send(first, second), other.bankFiles.make(inputFor(third, second))]);
  const sent = files.flatMap(({ transfers }) => transfers[0].invoices.map(({ request }) => request.number));
  expect(sent.sort()).toEqual([first, second, third].map(({ number }) => number));

  const cancel = ({ id }, input = {}) => outcome(finance.bankFiles.cancel(id, input));
  await xmlOf(files[1]);
  expect([
    await cancel(files[0]),
    await cancel(files[1]),
    await cancel(files[1], BECAUSE),
    await cancel(files[1]),
  ]).toEqual(['ok', '422 comment_required comment', 'ok', '422 bank_file_closed']);
  expect(await outcome(xmlOf(files[0]))).toMatch(/^422/);
  expect((await send(await again(second))).refused).toEqual([]);
});

test('a transfer that was confirmed by mistake is recorded, with an alert, if the bank then pays it', async () => {
  const company = await startBanking();
  const { finance, services, invoiced, send, confirm, again } = company;
  const request = await invoiced();
  const { id, transfers } = await confirm(await send(request));
  const undone = await finance.bankFiles.markReturned(id, transfers[0].endToEndId, { ...BECAUSE, neverPaid: true });
  expect(undone.transfers).toMatchObject([{ status: 'failed', paidOn: null }]);
  const second = await send(await again(request));

  expect((await statements(company).read(transfers.map(debitOf))).paid.invoices).toBe(1);
  expect((await finance.bankStatements.alerts()).items).toMatchObject([{ fileId: id, alsoIn: [{ id: second.id }] }]);
  expect([await findingsIn(services), (await rebuild(services)).repaired]).toEqual([[], 0]);
});

test('the key that returned one transfer is refused for another', async () => {
  const { finance, invoiced, from, send, confirm } = await startBanking();
  const requests = [await invoiced(), await invoiced(await from('Alder GmbH', { iban: ibanOf(2) }))];
  const { id, transfers } = await confirm(await send(...requests));
  const once = { key: randomUUID() };
  const markReturned = ({ endToEndId }) => outcome(finance.bankFiles.markReturned(id, endToEndId, BECAUSE, once));
  expect(await markReturned(transfers[0])).toBe('ok');
  expect(await markReturned(transfers[0])).toBe('ok');
  expect(await markReturned(transfers[1])).toContain('idempotency_key_reused');
});

test('the administrators hear of an unconfirmed file once nobody is left in finance', async () => {
  const company = await startBanking();
  await company.send(await company.invoiced());
  const isTold = async (days) => (await mailsAfter(company, days)).Ada?.some((line) => line.startsWith('Bank files'));
  expect(await isTold(3)).not.toBe(true);
  await company.admin.users.update(company.finance.id, { roles: ['requester'] });
  expect(await isTold(1)).toBe(true);
});

test('an invoice that the bank has paid enters no file on another request, until the money comes back', async () => {
  const { finance, services, delivered, invoice, from, send, confirm, again } = await startBanking();
  const wrong = await invoice(await delivered(), '1000', { invoiceNumber: 'RE-0042' });
  const { id, transfers } = await confirm(await send(wrong));
  await finance.requests.voidInvoice(await again(wrong), wrong.finance.invoices[0].id, BECAUSE);
  const right = await invoice(await delivered(), '1000', { invoiceNumber: 're 42' });
  await expect(send(right)).rejects.toThrow(`The bank has already paid invoice RE-0042 on ${wrong.number}`);
  const twin = await invoice(await delivered(await from('Birch Ltd', { iban: ibanOf(1) })), '1000', {
    invoiceNumber: 'RE-0042',
  });
  await expect(send(twin)).rejects.toThrow('The bank has already paid');

  await finance.bankFiles.markReturned(id, transfers[0].endToEndId, BECAUSE);
  expect((await again(wrong)).finance).toMatchObject({ paid: '0.00', outstanding: '0.00' });
  await confirm(await send(right));
  const next = await send(await invoice(await delivered(), '1000'));
  expect([next.transfers[0].newAccount, await findingsIn(services)]).toEqual([false, []]);

  const { db } = services;
  await db.write(async () => {
    await db.query
      .updateTable('bankTransfers')
      .set({ iban: ibanOf(9) })
      .where('fileId', '=', next.id)
      .execute();
    await db.query.updateTable('transferItems').set({ status: 'failed' }).where('status', '=', 'paid').execute();
  });
  expect(await findingsIn(services)).toEqual(
    expect.arrayContaining([expect.stringContaining(next.messageId), expect.stringContaining(right.number)]),
  );
});
