import { AsyncLocalStorage } from 'node:async_hooks';
import { expect, test, vi } from 'vitest';
import { ibanOf } from '../../../../../test/support/bank-files';
import { statements } from '../../../../../test/support/bank-statements';
import { debitOf, statementForm } from '../../../../../test/support/camt';
import { findingsIn, rowsThatCount } from '../../../../../test/support/rebuilding';
import { BECAUSE, outcome, startStory } from '../../../../../test/support/stories';

const SALARY = { amount: '1000.00', name: 'Erika Mustermann', iban: ibanOf(99), text: 'Salary March' };

async function startBanking() {
  const story = await startStory();
  const { finance, admin, mail, services } = story;
  const shortcuts = statements(story);
  await shortcuts.bank.open();
  const paymentsOf = async ({ id }) =>
    (await finance.requests.get(id)).finance.payments.filter(({ voided }) => !voided);
  /** Closing the mailer sends all that waits. */
  async function mailsAbout(subject) {
    await services.mailer.close();
    return mail.all.filter((each) => subject.test(each.subject));
  }
  async function otherSupplier(fields) {
    const supplier = await admin.suppliers.create({ name: 'Cedar', ...fields });
    await shortcuts.bank.giveAccount(supplier, { iban: ibanOf(2) });
    return { offer: { supplierId: supplier.id } };
  }
  const rows = async () => ({ ...(await rowsThatCount(services.db)), sessions: undefined });
  return { ...story, ...shortcuts, paymentsOf, mailsAbout, otherSupplier, rows };
}

test('a statement pays a file once, on its booking day, and money that came back stays back', async () => {
  const { bank, read, hire, finance, services, day, passDays, paymentsOf, mailsAbout, otherSupplier, rows } =
    await startBanking();
  const requests = [await bank.payable(), await bank.payable(), await bank.payable(await otherSupplier())];
  const file = await bank.send(...requests);
  const entries = [SALARY, ...file.transfers.map(debitOf)];
  const bookedOn = day(1);
  await passDays(3);
  const colleague = await hire('Finn Finance', ['finance']);

  const before = await rows();
  const dry = await read(entries, { day: bookedOn, dryRun: true });
  expect(dry.debits).toEqual([
    { amount: '1000.00', currency: 'EUR', bookedOn, endToEndId: null, matched: false },
    ...file.transfers.map(({ amount, endToEndId }) => ({
      amount,
      currency: 'EUR',
      bookedOn,
      endToEndId,
      matched: true,
    })),
  ]);
  const elsewhere = await read(entries, { account: ibanOf(7) });
  expect(elsewhere).toMatchObject({
    paid: { invoices: 0 },
    warnings: [{ code: 'other_account' }],
    doubts: [{ code: 'other_payer' }],
  });
  expect(await rows()).toEqual(before);

  const both = await Promise.all([finance, colleague].map((as) => read(entries, { day: bookedOn, as })));
  expect(both.map(({ paid }) => paid.invoices).sort()).toEqual([0, 3]);
  for (const request of requests)
    expect(await paymentsOf(request)).toMatchObject([{ paidOn: bookedOn, amount: '1000.00' }]);
  expect((await finance.bankFiles.get(file.id)).status).toBe('confirmed');

  const comingBack = [{ ...debitOf(file.transfers[1]), id: undefined, credit: true, returned: 'AC04' }];
  expect((await read(comingBack)).returned).toMatchObject([
    { supplier: { name: 'Cedar' }, reason: expect.stringContaining('the account is closed') },
  ]);
  expect(await paymentsOf(requests[2])).toEqual([]);
  await bank.confirm(await bank.send(await finance.requests.get(requests[2].id)));

  const after = await rows();
  for (const again of [await read(comingBack), await read(entries, { day: bookedOn })])
    expect(again).toMatchObject({ paid: { invoices: 0 }, returned: [], suggestions: [], doubts: [], alerts: [] });
  expect(await rows()).toEqual(after);
  expect((await mailsAbout(/came back/)).map(({ to }) => to.slice(0, 3)).sort()).toEqual(['fay', 'fin']);
  expect(await mailsAbout(/Remittance/)).toEqual([]);
  expect(await findingsIn(services)).toEqual([]);
});

test('a cancelled file that the bank paid raises an alert, and its invoices cannot be paid again', async () => {
  const { bank, read, finance, admin, hire, services, mailsAbout } = await startBanking();
  const { bankStatements, bankFiles } = finance;
  const now = ({ id }) => finance.requests.get(id);
  const [one, other] = [await bank.payable(), await bank.payable()];
  const file = await bank.send(one, other);
  await bankFiles.cancel(file.id, BECAUSE);
  const second = await bank.send(await now(other));
  const entries = [
    { amount: '2000', batch: { id: file.messageId, count: 1 } },
    { amount: '70', id: `${file.messageId.slice(0, -6)}ZZZZZZ-1` },
  ];

  expect(await read(entries)).toMatchObject({
    paid: { invoices: 2 },
    alerts: [{ code: 'unknown_file' }, { code: 'cancelled_file' }],
  });
  expect((await read(entries)).alerts).toEqual([]);
  const mails = await mailsAbout(/needs checking/);
  expect(mails.map(({ to }) => to.slice(0, 3)).sort()).toEqual(['ada', 'fay']);
  expect(mails[0].text).toContain(`The same invoices are in ${second.messageId}`);
  expect(
    await outcome(
      bankFiles.make({
        ...bank.inputFor(one),
        payments: [{ ...bank.inputFor(one).payments[0], version: (await now(one)).version }],
      }),
    ),
  ).toBe('422 nothing_to_send');

  const [alert] = (await bankStatements.alerts()).items;
  expect(alert).toMatchObject({
    kind: 'cancelled_file',
    amount: '2000.00',
    alsoIn: [{ id: second.id }],
    resolved: null,
  });
  const auditor = await hire('Audrey Auditor', ['auditor']);
  expect(await outcome(auditor.bankStatements.resolveAlert(alert.id, BECAUSE))).toBe('403 not_allowed');
  expect(await outcome(bankStatements.resolveAlert(alert.id, {}))).toMatch(/^422 .* comment$/);
  await admin.bankStatements.resolveAlert(alert.id, BECAUSE);
  await bankStatements.resolveAlert(alert.id, { comment: 'Later' });
  expect((await auditor.bankStatements.alerts()).items).toMatchObject([
    { resolved: null },
    { resolved: { by: 'Ada Admin', ...BECAUSE } },
  ]);
  expect(await findingsIn(services)).toEqual([]);
});

test('a second debit on another day raises one alert, and a payment of a closed month a warning', async () => {
  const { bank, read, finance, services, day, passDays } = await startBanking();
  const [file, byHand] = [await bank.send(await bank.payable()), await bank.send(await bank.payable())];
  await bank.confirm(byHand);
  await passDays(3);
  await finance.ledger.close({ through: day(-2) });
  const entries = [file, byHand].flatMap(({ transfers }) => transfers.map(debitOf));
  const on = (days, kind) => read(entries, { day: day(days), kind });

  expect((await on(-3, '054')).warnings).toMatchObject([{ code: 'closed_month' }]);
  for (const same of [await on(-2), await on(-2), await on(-1, '054')])
    expect(same).toMatchObject({ alerts: [], warnings: [] });
  expect(await on(0)).toMatchObject({ paid: { invoices: 0 }, alerts: Array(2).fill({ code: 'paid_twice' }) });
  expect([(await on(0)).alerts, (await on(-2)).alerts]).toEqual([[], []]);
  expect((await finance.bankStatements.alerts()).items).toMatchObject(
    Array(2).fill({ bookedOn: day(), amount: '1000.00' }),
  );
  expect(await findingsIn(services)).toEqual([]);
});

test('a discount passes to the payment that stands when the other comes back', async () => {
  const { bank, read, finance, services, day, delivered, invoice } = await startBanking();
  await finance.ledgerAccounts.create({ code: '4985', name: 'Tools' });
  const request = await invoice(await delivered(), '1000', { discountPercent: '2', discountUntil: day() });
  const first = await bank.send(request);
  await finance.bankFiles.cancel(first.id, BECAUSE);
  const second = await bank.send(await finance.requests.get(request.id));
  for (const { transfers } of [first, second]) await read(transfers.map(debitOf));
  await read([{ ...debitOf(first.transfers[0]), credit: true, returned: 'AC04' }]);
  expect((await finance.requests.get(request.id)).finance).toMatchObject({ discounts: '20.00', outstanding: '0.00' });
  expect(await findingsIn(services)).toEqual([]);
});

test('a file that is cancelled while its statement is being recorded still raises the alert', async () => {
  const { bank, read, finance, services, otherSupplier } = await startBanking();
  const files = [];
  for (let count = 0; count < 8; count++) files.push(await bank.send(await bank.payable()));
  const last = await bank.send(await bank.payable(await otherSupplier()));
  const { db } = services;
  const write = db.write.bind(db);
  const inTransaction = new AsyncLocalStorage();
  const spy = vi.spyOn(db, 'write').mockImplementation(async (work) => {
    if (inTransaction.getStore()) return write(work);
    const result = await inTransaction.run(true, write, work);
    if (result?.paid?.length === files.length) await finance.bankFiles.cancel(last.id, BECAUSE);
    return result;
  });
  const result = await read([...files, last].flatMap(({ transfers }) => transfers.map(debitOf)));
  spy.mockRestore();
  expect(result).toMatchObject({ paid: { invoices: 9 }, alerts: [{ code: 'cancelled_file' }] });
});

test('suggestions are recorded once, and an accepted debit is not suggested for the next invoice', async () => {
  const { bank, read, admin, finance, services, delivered, invoice, pay, paymentsOf, day } = await startBanking();
  const { accept } = finance.bankStatements;
  const collected = () => delivered().then((request) => invoice(request, '1000', { directDebit: true }));
  const [first, second] = [await collected(), await collected()];
  await admin.exchangeRates.set('USD', { rate: '1.1' });
  const inDollars = await bank.send(await bank.payable({ offer: { currency: 'USD', amount: '500' } }));
  const debit = { amount: '1000', name: 'BIRCH SUPPLIES LTD', mandate: 'M-1' };
  const entries = [SALARY, debit, debit, { amount: '461.20', iban: ibanOf(1), instructed: ['500', 'USD'] }];

  const { suggestions } = await read(entries);
  expect(suggestions).toMatchObject([
    { invoices: [{ request: { id: first.id } }], reasons: ['name'] },
    { invoices: [{ request: { id: second.id } }] },
    { amount: '461.20', reasons: ['iban'] },
  ]);
  const tokens = suggestions.map(({ token }) => token);
  expect(await outcome(accept([`A${tokens[0]}`]))).toBe('422 invalid tokens');
  expect(await Promise.all([accept(tokens.slice(1)), accept(tokens.slice(1))])).toEqual([
    { refused: [] },
    { refused: [] },
  ]);
  expect(await paymentsOf(second)).toMatchObject([{ amount: '1000.00', paidOn: day() }]);
  expect((await finance.bankFiles.get(inDollars.id)).status).toBe('confirmed');
  expect((await read(entries)).suggestions).toMatchObject([{ invoices: [{ request: { id: first.id } }] }]);

  await pay(first, '1000');
  expect((await accept([tokens[0]])).refused).toMatchObject([{ index: 0, code: 'stale_version' }]);
  await collected();
  const again = await read(entries);
  expect([again.suggestions, again.debits.map(({ matched }) => matched)]).toEqual([[], [false, true, true, true]]);

  const recalled = [{ ...debit, credit: true, returned: 'MD06', text: second.number }];
  await accept((await read(recalled)).suggestions.map(({ token }) => token));
  expect([await paymentsOf(second), (await read(recalled)).suggestions]).toEqual([[], []]);
  expect(await findingsIn(services)).toEqual([]);
  expect(await outcome(finance.bankStatements.read(statementForm('Date;Amount')))).toBe('422 invalid file');
});

test('each supplier gets one remittance advice for each occasion, in its language', async () => {
  const { bank, read, admin, finance, day, delivered, invoice, mailsAbout, otherSupplier } = await startBanking();
  await admin.company.update({ remittanceAdvice: true });
  const cedar = await otherSupplier({ email: 'ar@cedar.test', language: 'de' });
  const billed = (invoiceNumber, fields) =>
    delivered().then((request) => invoice(request, '1000', { invoiceNumber, ...fields }));
  const discount = { discountPercent: '2', discountUntil: day() };
  let seen = 0;
  async function advised() {
    const mails = (await mailsAbout(/Remittance|Zahlungsavis/)).slice(seen);
    seen += mails.length;
    return mails.sort((one, other) => other.to.localeCompare(one.to));
  }

  const file = await bank.send(await billed('R-1', discount), await billed('R-2'), await bank.payable(cedar));
  for (let round = 0; round < 2; round++) await read(file.transfers.map(debitOf));
  const [birch, ...others] = await advised();
  expect(others).toMatchObject([{ to: 'ar@cedar.test', subject: 'Zahlungsavis von Aldergate Works' }]);
  expect(birch.text).toMatch(/We have paid €1,980.00.*R-1 .*€980.00 after a discount of €20.00.*R-2 .*€1,000.00/s);

  const byHand = await bank.confirm(await bank.send(await billed('R-3')));
  await read(byHand.transfers.map(debitOf));
  expect(await advised()).toMatchObject([{ text: expect.stringContaining('R-3') }]);

  const { payments } = bank.inputFor(await billed('R-4', discount), await billed('R-5'));
  const run = {
    paidOn: day(),
    payments: payments.map((payment, index) => ({ ...payment, amount: index ? '1000' : '980' })),
  };
  for (let round = 0; round < 2; round++)
    await finance.fetch('POST', '/payment-runs', run, { 'idempotency-key': 'run' });
  expect(await advised()).toMatchObject([
    { text: expect.stringMatching(/R-4 .*€980.00 after a discount of €20.00.*R-5/s) },
  ]);

  await billed('CARD-6', { alreadyPaid: true });
  await billed('DEBIT-7', { directDebit: true });
  await billed('DEBIT-8');
  await billed('TYPED-9');
  const { suggestions } = await read([
    { amount: '1000', text: 'DEBIT-7' },
    { amount: '1000', text: 'DEBIT-8', mandate: 'M' },
    { amount: '1000', text: 'TYPED-9' },
  ]);
  expect(await finance.bankStatements.accept(suggestions.map(({ token }) => token))).toEqual({ refused: [] });
  expect([suggestions.length, await advised()]).toMatchObject([
    3,
    [{ text: expect.stringMatching(/this invoice from.*TYPED-9/s) }],
  ]);
});

test('money that comes back after its payment was entered again by hand asks finance to void that too', async () => {
  const { bank, read, finance, pay } = await startBanking();
  const [corrected, again] = [await bank.payable(), ({ id }) => finance.requests.get(id)];
  const files = [
    await bank.confirm(await bank.send(corrected)),
    await bank.confirm(await bank.send(await bank.payable())),
  ];
  const paid = await again(corrected);
  await pay(await finance.requests.voidPayment(paid, paid.finance.payments[0].id, BECAUSE), '1000');
  const { returned } = await read(
    files.map(({ transfers: [one] }) => ({ ...debitOf(one), credit: true, returned: 'AC04' })),
  );
  expect(returned.map(({ reason }) => reason.includes('void it too'))).toEqual([true, false]);
});
