// An approved purchase that tests take further by core's rules alone, with no server.
import * as core from '@countersign/core';
import { t } from './english';

const BECAUSE = { comment: 'Agreed with the supplier' };

export const person = (name, roles, limit = null) => ({
  id: name.toLowerCase(),
  name,
  email: '',
  department: 'Lab',
  roles,
  approvalLimit: limit && core.money(limit, 'EUR'),
  active: true,
});

export const RITA = person('Rita', ['requester']);
export const BEA = person('Bea', ['pre_approver', 'buyer']);
export const ARON = person('Aron', ['final_approver']);
export const JO = person('Jo', ['final_approver'], '5000');
export const FAY = person('Fay', ['finance']);
export const MAX = person('Max', ['finance', 'final_approver']);
export const ADA = person('Ada', ['admin']);

/** A company on 10 March 2031, as the rules see it. */
export function companyData() {
  let serial = 0;
  return {
    now: Date.parse('2031-03-10T09:00:00Z'),
    today: '2031-03-10',
    timeZone: 'UTC',
    currency: 'EUR',
    rates: { EUR: '1' },
    ratesUpdatedAt: {},
    invoiceTolerancePercent: '5',
    financialYearStartMonth: 1,
    laterBudgets: new Map(),
    secondApprovalAbove: null,
    warnAbove: '1000',
    roleHolders: [ADA, ARON, BEA, FAY],
    delegations: [],
    categories: new Map(),
    reviewRules: [],
    ownerIds: new Map(),
    ledgerAccounts: new Map(),
    taxCodes: new Map(),
    reviewers: new Map(),
    requester: RITA,
    suppliers: [{ id: 'birch', name: 'Birch', active: true, paymentDays: null, dispute: null }],
    storedTasks: [],
    newId: () => `id${++serial}`,
  };
}

/** `lines` are pairs of a quantity and an estimated unit price. */
export function requestContent(lines, data) {
  return {
    title: 'Goods',
    neededBy: data.today,
    costCentre: 'LAB',
    costCentres: {},
    currency: 'EUR',
    lines: lines.map(([quantity, price]) => ({ quantity: String(quantity), estUnitPrice: String(price) })),
  };
}

/** `prices` are the offer's unit prices, if it has any. Each action answers `ok` or its refusal's code. */
export function approvedPurchase({
  amount = '1000',
  lines = [[10, 100]],
  prices,
  advancePercent,
  request,
  ...company
} = {}) {
  let serial = 0;
  const data = companyData();
  const content = { ...requestContent(lines, data), ...request };
  let { purchase } = core.submit(data, { id: 'request', number: 'PR-1', content });
  let notifications = [];
  const timeline = [];

  function act(actor, name, input = BECAUSE, itemId = undefined) {
    const change = core.perform({ purchase, actor, data }, { name, input, itemId, version: purchase.version });
    return change.ok ? apply(change) : change.code;
  }

  function apply(change) {
    const before = core.assign(data.storedTasks, data);
    purchase = change.purchase;
    timeline.push(change.event);
    data.storedTasks = core.openTasks(purchase, data);
    notifications = core.notificationsFor(
      { ...change, data, before, after: core.assign(data.storedTasks, data) },
      timeline,
    );
    return 'ok';
  }

  act(BEA, 'pre_approve');
  act(BEA, 'add_offer', {
    supplierId: 'birch',
    amount,
    currency: 'EUR',
    advancePercent,
    lines: prices?.map((price, index) => ({ lineId: purchase.lines[index].id, unitPrice: String(price) })),
    leadTimeDays: 7,
    validUntil: data.today,
  });
  act(ARON, 'select_offer', {}, purchase.offers[0].id);
  act(ARON, 'final_approve');
  Object.assign(data, company);

  const detail = (actor = FAY) =>
    core.requestDetail({ purchase, actor, data, t }, { timeline, budget: null, warnings: [] });
  const receive = (status) => (quantities, fields) =>
    act(BEA, 'record_delivery', {
      deliveredOn: data.today,
      status,
      lines: quantities.map((quantity, index) => ({ lineId: purchase.lines[index].id, receivedQty: String(quantity) })),
      ...BECAUSE,
      ...fields,
    });
  return {
    data,
    timeline,
    act,
    apply,
    detail,
    purchase: () => purchase,
    finance: () => detail().finance,
    stage: () => purchase.stage,
    tasks: () => [...new Set(data.storedTasks.map(({ action }) => action))],
    /** Of the last action. */
    told: () => notifications.map(({ person, title }) => `${person.name}: ${t(title)}`),
    passDays(days) {
      data.now += days * core.DAY;
      data.today = core.addDays(data.today, days);
    },
    receive: receive('partial'),
    complete: receive('complete'),
    /** `changed` has a quantity for each line, and may have a unit price. */
    change: (total, changed = [], by = BEA) =>
      act(by, 'change_order', {
        amount: total,
        lines: changed.map(([quantity, price], index) => ({
          lineId: purchase.lines[index].id,
          quantity: String(quantity),
          unitPrice: price?.toString(),
        })),
        ...BECAUSE,
      }),
    end: () => act(BEA, 'end_order'),
    returnGoods: (quantities, fields) =>
      act(BEA, 'return_goods', {
        returnedOn: data.today,
        replacement: false,
        lines: quantities.map((quantity, index) => ({ lineId: purchase.lines[index].id, quantity: String(quantity) })),
        ...BECAUSE,
        ...fields,
      }),
    voidReturn: (index) => act(BEA, 'void_return', BECAUSE, purchase.returns[index].id),
    /** As in `loss 200.00`. */
    excesses: () => core.excessesOf(purchase).map((each) => `${each.kind} ${core.toDecimal(each.amount)}`),
    /** In whole euros. */
    committed: () => core.ownFigures(purchase).ownCommitted / 100,
    invoice: (invoiceAmount, { by = FAY, ...fields } = {}) =>
      act(by, 'record_invoice', {
        invoiceNumber: `INV-${++serial}`,
        invoiceAmount,
        dueDate: data.today,
        similar: [],
        ...fields,
      }),
    invoiceId: (index) => purchase.invoices[index].id,
    pay: (paid, fields) => act(FAY, 'record_payment', { paidOn: data.today, amount: paid, reference: '', ...fields }),
    voidDelivery: (index) => act(BEA, 'void_delivery', BECAUSE, purchase.deliveries[index].id),
    voidInvoice: (index) => act(FAY, 'void_invoice', BECAUSE, purchase.invoices[index].id),
    voidPayment: (index, by = FAY) => act(by, 'void_payment', BECAUSE, purchase.payments[index].id),
    evaluate: () => act(BEA, 'evaluate', { quality: 4, timeliness: 4, price: 4, communication: 4 }),
  };
}
