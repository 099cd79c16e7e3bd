import { DAY, HOUR } from '@countersign/core';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { IN_ADVANCE } from '../../../../../test/support/company';
import { startCompany } from '../../../../../test/support/server';
import { signIn } from '../../../../../test/support/signing-in';

const EVER = { from: '2020-01-01' };
const BOTH = [
  'budgets',
  'spend',
  'savings',
  'stage-times',
  'late-deliveries',
  'received-not-invoiced',
  'invoiced-not-paid',
  'requests',
  'waiting',
  'open-invoices',
];
const READS = [
  ...[...BOTH, 'overview', 'attention', 'filters'].map((name) => `/reports/${name}`),
  ...[...BOTH, 'invoices', 'payments'].flatMap((name) => [`/exports/${name}.csv`, `/exports/${name}.xlsx`]),
];

const get = ({ url }, person, path) => fetch(url + path, { headers: person?.files.uploadEndpoint().headers });
const csv = async (company, person, path) =>
  parse(await (await get(company, person, `/exports/${path}`)).text(), { columns: true, bom: true });
const numbers = ({ items }) => items.map(({ number }) => number);

test('every report, export and action is tried with every role', async () => {
  const company = await startCompany();
  const request = await company.invoiced();
  const payment = { requestId: request.id, version: 0, invoiceIds: [], amount: '1' };
  const statusOf = (call) =>
    call.then(
      () => 200,
      ({ status }) => status,
    );

  const expected = { nobody: 401, requester: 403, head: 403, buyer: 200, approver: 200, finance: 200, admin: 200 };
  for (const [role, status] of Object.entries(expected)) {
    const person = company[role];
    for (const path of READS) {
      const reply = await get(company, person, path);
      expect([role, path, reply.status]).toEqual([role, path, status]);
      expect((await reply.arrayBuffer()).byteLength).toBeGreaterThan(0);
    }
    if (!person) continue;
    // The request waits only for the finance user, who has nobody else to remind.
    expect(await statusOf(person.reports.remind(request.id)), role).toBe(role === 'finance' ? 422 : status);
    const run = person.reports.recordPaymentRun({ paidOn: company.day(), payments: [payment] });
    expect(await statusOf(run), role).toBe(role === 'finance' ? 200 : 403);
  }

  for (const query of ['from=2027-02-30', 'from=2027-02-02&to=2027-02-01', 'sort=seq', 'cursor=x', 'supplierId=1'])
    expect((await get(company, company.admin, `/reports/requests?${query}`)).status, query).toBe(422);
});

test('each person’s reports cover only the requests that they may see, but budgets are whole', async () => {
  const company = await startCompany();
  const { admin, buyer, approver, finance, hire, draft } = company;
  const clerk = await hire('Cleo Clerk', ['requester', 'finance'], { department: 'Office' });
  const [fresh, sourced, approved] = [await company.submitted(), await company.preApproved(), await company.approved()];
  const own = await clerk.requests.submit(draft());

  for (const [person, seen, preApprovals] of [
    [admin, [own, approved, sourced, fresh], 2],
    [buyer, [approved, sourced], 2],
    [approver, [approved, sourced], 2],
    [finance, [approved], 1],
    [clerk, [own, approved], 1],
  ]) {
    const visible = numbers({ items: seen });
    expect(numbers(await person.reports.requests())).toEqual(visible);
    expect(numbers(await person.reports.waiting())).toEqual(visible.toReversed());
    expect((await csv(company, person, 'requests.csv')).map((row) => row.Number)).toEqual(visible);
    expect(await person.reports.overview()).toMatchObject({
      openRequests: seen.length,
      budget: { pending: '3000.00' },
    });
    expect((await person.reports.stageTimes()).items[0]).toMatchObject({ stage: 'pre_approval', count: preApprovals });
  }
  await expect(finance.reports.remind(fresh.id)).rejects.toMatchObject({ status: 404 });
});

test('the table filters, sorts and pages, and its export holds the same rows with text kept as text', async () => {
  const company = await startCompany();
  const { admin, requester, supplier, submitted, approved, paid, day } = company;
  await admin.exchangeRates.set('JPY', { rate: '160' });
  await approved({ request: { title: 'Ölfilter', costCentre: 'Lab' }, offer: { amount: '16000', currency: 'JPY' } });
  await paid({ request: { title: '=1+1 100%' }, offer: { amount: '2000' } });
  await requester.requests.cancel(await submitted({ request: { title: 'Zinc plates' } }), {});
  const titles = async (query) => (await admin.reports.requests(query)).items.map(({ title }) => title[0]).join('');

  expect(await admin.reports.filters()).toMatchObject({
    costCentres: [{ name: 'Lab' }, { name: 'WS' }],
    departments: [{ key: 'workshop', name: 'Workshop' }],
  });
  expect(await titles({ q: 'rita' })).toBe('Z=Ö');
  expect(await titles({ sort: 'title' })).toBe('=ÖZ');
  expect(await titles({ sort: 'total' })).toBe('ÖZ=');
  expect(await titles({ sort: 'stage' })).toBe('ZÖ=');
  expect(await titles({ sort: 'saving', order: 'desc' })).toBe('Ö=Z');
  expect(await titles({ sort: 'supplier', order: 'desc' })).toBe('=ÖZ');
  for (const sort of ['requester', 'costCentre', 'approvedOn', 'dueOn']) expect(await titles({ sort })).toBe('Ö=Z');
  for (const query of [{ q: 'olFIL' }, { costCentre: 'LAB' }, { stage: 'delivery' }])
    expect(await titles(query)).toBe('Ö');
  for (const query of [{ status: 'open' }, { q: 'birch' }, { supplierId: supplier.id }, { dated: 'approved' }])
    expect(await titles(query)).toBe('=Ö');
  for (const query of [{ q: '%' }, { dated: 'finance', department: 'WORKSHOP' }]) expect(await titles(query)).toBe('=');
  for (const query of [{ from: day(1) }, { to: day(-1) }, { noDepartment: true }]) expect(await titles(query)).toBe('');

  const first = await admin.reports.requests({ sort: 'total', limit: 2 });
  expect(first).toMatchObject({ total: 3, spent: '2000.00', committed: '100.00' });
  expect(await titles({ sort: 'total', cursor: first.nextCursor })).toBe('=');

  expect(await csv(company, admin, 'requests.csv?status=open&sort=total')).toMatchObject([
    { Title: 'Ölfilter', Total: '16000', Currency: 'JPY', 'Committed (EUR)': '100.00', 'Saving (EUR)': '900.00' },
    { Title: "'=1+1 100%", Total: '2000.00', 'Spent (EUR)': '2000.00', 'Saving (EUR)': '-1000.00' },
  ]);
});

test('the accounting exports list a period’s invoices, credit notes and payments, and no voided entry', async () => {
  const company = await startCompany();
  const { finance, approved, invoice, pay, day, clock } = company;
  let request = await invoice(await approved(IN_ADVANCE), '99', { invoiceNumber: 'Wrong' });
  request = await finance.requests.voidInvoice(request, request.finance.invoices[0].id, { comment: 'Not ours' });
  request = await pay(
    await invoice(request, '952', { invoiceNumber: 'R-1', recoverableTax: '152', issuedOn: day(-8) }),
    '952',
    {
      paidOn: day(-1),
    },
  );
  clock.advance(2 * DAY);
  await pay(await invoice(request, '-50', { invoiceNumber: 'C-1' }), '-50');

  expect(await csv(company, finance, 'invoices.csv')).toMatchObject([
    { Invoice: 'R-1', Net: '800.00', 'Recoverable tax': '152.00', Amount: '952.00', Supplier: 'Birch Supplies' },
    { Invoice: 'C-1', Amount: '-50.00', Recorded: day() },
  ]);
  expect(await csv(company, finance, `invoices.csv?to=${day(-10)}`)).toMatchObject([
    { Invoice: 'R-1', 'Invoice date': day(-10), Recorded: day(-2) },
  ]);
  expect(await csv(company, finance, `payments.csv?from=${day()}`)).toMatchObject([{ Amount: '-50.00', Paid: day() }]);
});

test('time shows in days per stage, late deliveries and waiting requests, whose people can be reminded once a day', async () => {
  const company = await startCompany();
  const { admin, head, requester, approved, submitted, deliver, draft, day, clock, mail } = company;
  const [onTime, late, missing] = [await approved(), await approved(), await approved()];
  let slow = await submitted();
  clock.advance(36 * HOUR);
  slow = await head.requests.decide(slow, { outcome: 'returned', comment: 'How many?' });
  clock.advance(12 * HOUR);
  slow = await requester.requests.resubmit(slow, draft());
  clock.advance(8 * DAY);
  const { dueOn } = (await admin.reports.requests({ q: onTime.number })).items[0];
  await deliver(onTime, { deliveredOn: dueOn });
  await deliver(late, { deliveredOn: day(-1) });

  const times = await admin.reports.stageTimes({ from: day(-9) });
  expect(times.items.filter(({ count }) => count > 0)).toEqual([
    { stage: 'pre_approval', count: 1, days: 1.5 },
    { stage: 'delivery', count: 2, days: 10 },
  ]);
  expect((await admin.reports.lateDeliveries(EVER)).items).toMatchObject([
    { name: 'Birch Supplies', late: 2, stillOpen: 1 },
  ]);
  expect((await admin.reports.lateDeliveries({ from: day() })).total).toEqual({ late: 1, stillOpen: 1, ended: 0 });
  expect(numbers(await admin.reports.requests({ dated: 'late' }))).toEqual([missing.number, late.number]);
  expect(await admin.reports.overview()).toMatchObject({ openRequests: 4, waitingLong: 2 });
  expect((await admin.reports.waiting({ limit: 2 })).items).toMatchObject([
    { id: missing.id, daysWaiting: 10 },
    { id: slow.id, daysWaiting: 8, reminded: false, waitingFor: { people: [{ name: 'Hugo Head' }] } },
  ]);

  const both = await Promise.all([admin.reports.remind(slow.id), admin.reports.remind(slow.id)]);
  expect(both.flatMap(({ people }) => people)).toMatchObject([{ name: 'Hugo Head' }]);
  const { email } = await head.me();
  await mail.waitFor(
    email,
    ({ subject }) => subject === `Reminder from Ada Admin: Pre-approval needed: ${slow.number} Bench vices`,
  );
  const reminders = async () =>
    (await head.notifications.list()).items.filter(({ title }) => title.startsWith('Reminder'));
  expect(await reminders()).toMatchObject([
    { title: 'Reminder from Ada Admin: Pre-approval needed', requestId: slow.id },
  ]);
  expect((await admin.reports.waiting()).items[1].reminded).toBe(true);

  clock.advance(DAY);
  await admin.reports.remind(slow.id);
  expect(await reminders()).toHaveLength(2);
  await head.requests.decide(slow, { outcome: 'approved' });
  expect((await admin.reports.remind(slow.id)).people).toMatchObject([{ name: 'Bea Buyer' }]);
});

test('“Needs attention” lists requests that nobody can act on and old rates, until they are put right', async () => {
  const company = await startCompany();
  const { admin, finance, hire, selected, offered, approved, clock } = company;
  await admin.exchangeRates.set('USD', { rate: '1.1' });
  await Promise.all([offered(), approved()]);
  const tooLarge = await selected({ offer: { amount: '9000' } });

  const reason = 'No final approver’s limit covers €9,000.00. An administrator can raise an approver’s limit.';
  expect(await admin.reports.attention()).toMatchObject({
    stuck: [{ id: tooLarge.id, reason }],
    oldRates: [],
    mailProblem: null,
  });
  expect((await finance.reports.attention()).stuck).toEqual([]);
  await expect(admin.reports.remind(tooLarge.id)).rejects.toMatchObject({ status: 422, message: reason });

  await hire('Olga Owner', ['final_approver'], { approvalLimit: null });
  const { email } = await admin.me();
  clock.advance(32 * DAY);
  const later = await signIn(company, email);
  expect(await later.reports.attention()).toMatchObject({ stuck: [], stuckCount: 0, oldRates: [{ currency: 'USD' }] });
});
