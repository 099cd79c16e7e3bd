import { HOUR } from '@countersign/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { onPostgres } from '../support/databases';
import { withCompany } from '../support/installation';
import { medianOf, minor, staysOf, sumsOf, toCents, total } from '../support/report-sums';
import { runningBudget } from '../support/running-budget';
import { startInstallation } from '../support/server';

const DIGITS = { EUR: 2, USD: 2, JPY: 0, KWD: 3 };
const CURRENCIES = Object.keys(DIGITS);
const USUAL_RATES = { USD: 1.1, JPY: 160, KWD: 0.33 };
const REQUESTS = 20;
const ROUNDS = 24;

/** A company that buys at random across New Year. */
async function busyCompany(seed) {
  const draws = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 20_000 });
  const upTo = (most) => 1 + (draws.pop() % most);
  const pick = (choices) => choices[upTo(choices.length) - 1];
  const written = (units, currency) => (Math.trunc(units) / 10 ** DIGITS[currency]).toFixed(DIGITS[currency]);
  const someTax = (units, currency) => pick([undefined, written(units / 6, currency), written(units / 13, currency)]);

  const installation = await startInstallation();
  installation.clock.set('2026-12-28T09:00:00Z');
  const company = await withCompany(installation);
  const { admin, head, buyer, finance, hire, day } = company;
  const owner = await hire('Olga Owner', ['final_approver'], { approvalLimit: null });
  const requesters = [company.requester, await hire('Lena Lab', ['requester'], { department: 'Lab' })];
  const suppliers = [company.supplier, await admin.suppliers.create({ name: 'Cedar Tools' })];
  // Everyone has signed in, and hundreds of further mails would only slow the test.
  company.services.mailer = undefined;
  const comment = 'As agreed';
  const rates = { now: { EUR: '1' }, first: { EUR: '1' } };

  const draft = () =>
    company.draft({
      costCentre: pick(['WS', 'ws', 'Lab']),
      currency: pick(CURRENCIES),
      lines: [4, 5].map((quantity) => ({ description: 'Part', quantity, estUnitPrice: upTo(90) })),
    });

  function sourcing(request) {
    const open = request.offers.find(({ status }) => status === 'received');
    if (open) return owner.requests.selectOffer(request, { offerId: open.id });
    const [units, currency] = [5000 + upTo(90_000), pick(CURRENCIES)];
    const terms = {
      supplierId: pick(suppliers).id,
      leadTimeDays: upTo(3) - 1,
      validUntil: day(30),
      advancePercent: pick([0, 40, 100]),
    };
    return company.offer(request, {
      ...terms,
      currency,
      amount: written(units, currency),
      recoverableTax: someTax(units, currency),
    });
  }

  function fulfilling(request) {
    const { currency, outstanding, invoiceAmount, invoices, payments, payable, excesses, uninvoiced } = request.finance;
    const [owed, invoiced] = [Number(minor(outstanding)), Number(minor(invoiceAmount))];
    const bill = (units) =>
      company.invoice(request, written(units, currency), {
        recoverableTax: someTax(units, currency),
        issuedOn: day(1 - upTo(4)),
        dueDate: day(upTo(9)),
      });
    const most = owed < 0 ? owed : Number(minor(payable));
    const pay = () =>
      company.pay(request, written(pick([most, Math.sign(most) * upTo(Math.abs(most))]), currency), {
        paidOn: day(1 - upTo(3)),
      });
    const lines = request.lines.map(({ id, outstandingQty }) => ({
      lineId: id,
      receivedQty: Math.min(upTo(3), outstandingQty),
    }));
    const status = lines.some(({ receivedQty }) => receivedQty > 0) ? pick(['partial', 'complete']) : 'complete';
    const deliver = () => company.deliver(request, { lines, status, comment, deliveredOn: day(1 - upTo(2)) });
    const voids = [
      [request.stage === 'delivery' ? request.deliveries : [], buyer.requests.voidDelivery],
      [invoices.filter((invoice) => minor(invoice.invoiceAmount) <= invoiced), finance.requests.voidInvoice],
      [payments.filter((payment) => minor(payment.amount) <= invoiced - owed), finance.requests.voidPayment],
    ].flatMap(([entries, call]) =>
      entries.filter(({ voided }) => !voided).map((entry) => () => call(request, entry.id, { comment })),
    );
    const settle = most === 0 ? () => owner.requests.acceptOverrun(request, { comment, kind: excesses[0].kind }) : pay;
    const unsettled = owed !== 0 || excesses.length > 0;
    const canClose = request.stage === 'finance' ? !unsettled : minor(uninvoiced) > 0;
    return pick([
      () => bill(upTo(Number(minor(request.total.amount)))),
      ...(request.stage === 'delivery' ? [deliver] : []),
      ...(invoiced > 0 ? [() => bill(-pick([invoiced, upTo(invoiced), upTo(invoiced)]))] : []),
      ...(unsettled ? [settle, settle, settle] : []),
      ...(voids.length > 0 ? [pick(voids)] : []),
      ...(canClose ? [() => finance.requests.closeFinance(request, { comment })] : []),
    ])();
  }

  async function step(purchase) {
    const { request, requester } = purchase;
    const outcome = upTo(7) > 1 ? 'approved' : pick(['returned', 'returned', 'rejected']);
    if (!request) return upTo(3) === 1 ? requester.requests.submit(draft()) : undefined;
    if (request.status === 'rejected') return request;
    if (request.finance) return fulfilling(request);
    purchase.rates = { ...rates.now };
    if (request.stage === 'request') return requester.requests.resubmit(request, draft());
    if (request.stage === 'offer') return sourcing(request);
    return (request.stage === 'pre_approval' ? head : owner).requests.decide(request, { outcome, comment });
  }

  const purchases = Array.from({ length: REQUESTS }, () => ({ requester: pick(requesters) }));
  return {
    ...company,
    rates,
    async playRound(round) {
      for (const purchase of purchases) purchase.request = await step(purchase);
      company.clock.advance((6 + upTo(8)) * HOUR);
      // The dinar has no rate until near the end.
      const currency = round === ROUNDS - 3 ? 'KWD' : pick(round < 9 ? ['USD'] : ['USD', 'JPY']);
      const rate = (USUAL_RATES[currency] * (0.96 + upTo(800) / 10_000)).toFixed(4);
      await admin.exchangeRates.set(currency, { rate });
      rates.now[currency] = rate;
      rates.first[currency] ??= rate;
    },
    sums: () =>
      purchases.filter(({ request }) => request).map((each) => sumsOf(each.request, { ...rates.first, ...each.rates })),
  };
}

function sumBy(items, keyOf, valueOf) {
  const keys = [...new Set(items.map(keyOf))];
  const sums = keys.map((key) => [
    key,
    total(
      items.filter((item) => keyOf(item) === key),
      valueOf,
    ),
  ]);
  return Object.fromEntries(sums.filter(([, sum]) => sum !== 0n));
}
const inEachCurrency = (items, valueOf = ({ amount }) => minor(amount)) =>
  sumBy(items, ({ currency }) => currency, valueOf);
const column = (items, name) =>
  sumBy(
    items,
    ({ key }) => key,
    (item) => minor(item[name]),
  );

const GROUPS = {
  month: ({ approvedOn }) => approvedOn.slice(0, 7),
  costCentre: ({ request }) => request.costCentre.toLowerCase(),
  department: ({ request }) => request.department.toLowerCase(),
  supplier: ({ supplierId }) => supplierId,
};

function checkBudget(budget, approved, undecided, rates) {
  const [rated, unrated] = [approved.filter(({ cost }) => cost !== null), approved.filter(({ cost }) => cost === null)];
  const pending = Object.entries(inEachCurrency(undecided, (each) => each.pending));
  expect(minor(budget.spent)).toBe(total(rated, ({ spent }) => spent));
  expect(minor(budget.committed)).toBe(total(rated, ({ cost, spent }) => cost - spent));
  // Each cost centre's amounts are converted, and a total is the sum of those.
  const ofEachCentre = [...new Set(undecided.map(GROUPS.costCentre))].flatMap((code) => {
    const own = undecided.filter((each) => GROUPS.costCentre(each) === code);
    return Object.entries(inEachCurrency(own, (each) => each.pending));
  });
  expect(minor(budget.pending)).toBe(
    total(ofEachCentre, ([currency, sum]) => toCents(sum, currency, rates[currency]) ?? 0n),
  );
  const apart = (name) => inEachCurrency(budget.unrated, (each) => minor(each[name]));
  expect(apart('spent')).toEqual(inEachCurrency(unrated, ({ ownSpent }) => ownSpent));
  expect(apart('committed')).toEqual(inEachCurrency(unrated, ({ ownCost, ownSpent }) => ownCost - ownSpent));
  expect(apart('pending')).toEqual(Object.fromEntries(pending.filter(([currency]) => !rates[currency])));
}

async function checkYear({ admin: { reports }, services, rates, day }, all, year) {
  const period = { from: `${year}-01-01`, to: `${year}-12-31` };
  const approved = all.filter(({ approvedOn }) => approvedOn?.startsWith(year));
  const undecided = day().startsWith(year) ? all : [];

  const overview = await reports.overview({ year });
  checkBudget(overview.budget, approved, undecided, rates.now);
  expect(overview.submittedToApproved).toEqual(medianOf(approved.map(({ tookToApprove }) => tookToApprove)));
  const budgets = await reports.budgets({ year });
  expect(total(budgets.items, ({ committed }) => minor(committed))).toBe(minor(overview.budget.committed));
  for (const item of budgets.items) {
    const here = (each) => GROUPS.costCentre(each) === item.code.toLowerCase();
    checkBudget(item, approved.filter(here), undecided.filter(here), rates.now);
    expect(item).toMatchObject(await runningBudget(services, item.code, year));
  }

  const rated = approved.filter(({ cost }) => cost !== null);
  const comparable = rated.filter(({ estimate }) => estimate !== null);
  for (const [by, keyOf] of Object.entries(GROUPS)) {
    const [spend, savings] = [await reports.spend({ ...period, by }), await reports.savings({ ...period, by })];
    expect(column(spend.items, 'spent')).toEqual(sumBy(rated, keyOf, ({ spent }) => spent));
    expect(column(spend.items, 'total')).toEqual(sumBy(rated, keyOf, ({ cost }) => cost));
    expect(minor(spend.total.total)).toBe(total(rated, ({ cost }) => cost));
    expect(inEachCurrency(spend.unrated)).toEqual(
      inEachCurrency(approved, ({ cost, ownCost }) => (cost === null ? ownCost : 0n)),
    );
    expect(column(savings.items, 'saving')).toEqual(sumBy(comparable, keyOf, (each) => each.estimate - each.approved));
    expect(minor(savings.total.estimate)).toBe(total(comparable, ({ estimate }) => estimate));
  }
  const { spent, committed } = overview.budget;
  expect(await reports.requests({ ...period, dated: 'approved' })).toMatchObject({
    total: approved.length,
    spent,
    committed,
  });

  const stays = all.flatMap(({ request }) => staysOf(request)).filter(({ on }) => on.startsWith(year));
  for (const { stage, ...median } of (await reports.stageTimes(period)).items)
    expect(median).toEqual(medianOf(stays.filter((stay) => stay.stage === stage).map(({ took }) => took)));
}

async function checkBalances({ admin: { reports }, day }, approved) {
  for (const asOf of [day(), day(-1), day(-3), '2026-12-31']) {
    for (const [report, name] of [
      [reports.receivedNotInvoiced, 'uninvoicedOn'],
      [reports.invoicedNotPaid, 'unpaidOn'],
    ]) {
      const { items, amount, suppliers, unrated } = await report({ asOf, limit: 100 });
      const own = (each) => each[name](asOf);
      const converted = (each) => each.convert(own(each)) ?? 0n;
      expect(
        sumBy(
          items,
          ({ id }) => id,
          ({ balance }) => minor(balance.amount),
        ),
      ).toEqual(sumBy(approved, ({ request }) => request.id, own));
      expect(minor(amount)).toBe(total(approved, converted));
      expect(column(suppliers, 'amount')).toEqual(sumBy(approved, GROUPS.supplier, converted));
      expect(inEachCurrency(unrated)).toEqual(
        inEachCurrency(approved, (each) => (each.cost === null ? own(each) : 0n)),
      );
    }
  }

  const owing = approved.filter((each) => each.unpaidOn('9') > 0n);
  const open = await reports.openInvoices({ limit: 100 });
  expect(inEachCurrency(open.outstanding)).toEqual(inEachCurrency(owing, (each) => each.unpaidOn('9')));
  for (const { id, held, outstanding, request } of open.items) {
    const { payable, invoices } = owing.find((each) => each.request.id === request.id).request.finance;
    expect(outstanding.amount).toBe(invoices.find((each) => each.id === id).outstanding);
    expect([request.payable.amount, held]).toEqual([payable, minor(outstanding.amount) > minor(payable)]);
  }

  const late = approved.filter(({ dueOn, deliveredOn = day() }) => deliveredOn > dueOn);
  const stillOpen = late.filter(({ deliveredOn }) => !deliveredOn).length;
  expect((await reports.lateDeliveries({ from: '2026-01-01' })).total).toEqual({
    late: late.length,
    stillOpen,
    ended: 0,
  });
}

// Each database gets another company.
test.each([onPostgres ? 2027 : 11])(
  'every report equals sums worked out from the requests’ details (seed %i)',
  async (seed) => {
    const company = await busyCompany(seed);
    let sawUnrated = false;
    for (let round = 1; round <= ROUNDS; round++) {
      await company.playRound(round);
      if (round % 8 > 0) continue;
      const all = company.sums();
      for (const year of [2026, 2027]) await checkYear(company, all, year);
      await checkBalances(
        company,
        all.filter(({ approvedOn }) => approvedOn),
      );
      sawUnrated ||= all.some(({ cost, ownSpent }) => cost === null && ownSpent > 0n);
    }

    const happened = company.sums().flatMap(({ request }) => request.timeline.map(({ kind }) => kind));
    expect(happened).toEqual(
      expect.arrayContaining([
        'credit_note_recorded',
        'refund_recorded',
        'invoice_voided',
        'payment_voided',
        'delivery_voided',
        'returned',
      ]),
    );
    expect(sawUnrated).toBe(true);
  },
);
