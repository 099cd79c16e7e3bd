// An approved purchase that tests take further by core's rules alone, with no server.
import * as core from '@countersign/core';

const BECAUSE = { comment: 'Agreed with the supplier' };

const person = (name, roles, limit = null) => ({
  id: name.toLowerCase(),
  name,
  email: '',
  department: 'Lab',
  roles,
  approvalLimit: limit && core.money(limit, 'EUR'),
  active: true,
});

const RITA = person('Rita', ['requester']);
export const BEA = person('Bea', ['pre_approver', 'buyer']);
export const ARON = person('Aron', ['final_approver']);
export const JO = person('Jo', ['final_approver'], '5000');
export const FAY = person('Fay', ['finance']);
export const MAX = person('Max', ['finance', 'final_approver']);
const ADA = person('Ada', ['admin']);

/** `lines` are pairs of a quantity and an estimated unit price. Each action answers `ok` or its refusal's code. */
export function approvedPurchase({ amount = '1000', lines = [[10, 100]], advancePercent, ...company } = {}) {
  let serial = 0;
  const facts = {
    now: Date.parse('2031-03-10T09:00:00Z'),
    today: '2031-03-10',
    timeZone: 'UTC',
    currency: 'EUR',
    rates: { EUR: '1' },
    ratesUpdatedAt: {},
    invoiceTolerancePercent: '5',
    secondApprovalAbove: null,
    officers: [ADA, ARON, BEA, FAY],
    delegations: [],
    requester: RITA,
    suppliers: [{ id: 'birch', name: 'Birch', active: true }],
    storedTasks: [],
    newId: () => `id${++serial}`,
  };
  const content = {
    title: 'Goods',
    neededBy: facts.today,
    costCentre: 'LAB',
    costCentres: {},
    currency: 'EUR',
    lines: lines.map(([quantity, price]) => ({ quantity: String(quantity), estUnitPrice: String(price) })),
  };
  let { purchase } = core.submit(facts, { id: 'request', number: 'PR-1', content });
  let notices = [];
  const timeline = [];

  function act(actor, name, input = BECAUSE, itemId = undefined) {
    const change = core.perform({ purchase, actor, facts }, { name, input, itemId, version: purchase.version });
    if (!change.ok) return change.code;
    const before = core.assign(facts.storedTasks, facts);
    purchase = change.purchase;
    timeline.push(change.event);
    facts.storedTasks = core.openTasks(purchase, facts);
    notices = core.noticesFor({ ...change, facts, before, after: core.assign(facts.storedTasks, facts) }, timeline);
    return 'ok';
  }

  act(BEA, 'pre_approve');
  act(BEA, 'add_offer', {
    supplierId: 'birch',
    amount,
    currency: 'EUR',
    advancePercent,
    leadTimeDays: 7,
    validUntil: facts.today,
  });
  act(ARON, 'select_offer', {}, purchase.offers[0].id);
  act(ARON, 'final_approve');
  Object.assign(facts, company);

  const detail = (actor = FAY) =>
    core.requestDetail({ purchase, actor, facts }, { timeline, budget: null, warnings: [] });
  const receive = (status) => (quantities, fields) =>
    act(BEA, 'record_delivery', {
      deliveredOn: facts.today,
      status,
      lines: quantities.map((quantity, index) => ({ lineId: purchase.lines[index].id, receivedQty: String(quantity) })),
      ...BECAUSE,
      ...fields,
    });
  return {
    facts,
    timeline,
    act,
    detail,
    purchase: () => purchase,
    finance: () => detail().finance,
    stage: () => purchase.stage,
    tasks: () => [...new Set(facts.storedTasks.map(({ action }) => action))],
    /** Of the last action. */
    told: () => notices.map(({ person, title }) => `${person.name}: ${title}`),
    passDays(days) {
      facts.now += days * core.DAY;
      facts.today = core.addDays(facts.today, days);
    },
    receive: receive('partial'),
    complete: receive('complete'),
    invoice: (invoiceAmount, { by = FAY, ...fields } = {}) =>
      act(by, 'record_invoice', {
        invoiceNumber: `INV-${++serial}`,
        invoiceAmount,
        dueDate: facts.today,
        similar: [],
        ...fields,
      }),
    invoiceId: (index) => purchase.invoices[index].id,
    pay: (paid, fields) => act(FAY, 'record_payment', { paidOn: facts.today, amount: paid, reference: '', ...fields }),
    voidDelivery: (index) => act(BEA, 'void_delivery', BECAUSE, purchase.deliveries[index].id),
    voidInvoice: (index) => act(FAY, 'void_invoice', BECAUSE, purchase.invoices[index].id),
    voidPayment: (index, by = FAY) => act(by, 'void_payment', BECAUSE, purchase.payments[index].id),
    evaluate: () => act(BEA, 'evaluate', { quality: 4, timeliness: 4, price: 4, communication: 4 }),
  };
}
