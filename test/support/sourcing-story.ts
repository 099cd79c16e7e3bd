import { addDays, perform, requestDetail, submit } from '@countersign/core';
import { t } from './english';

const person = (name, role) => ({ id: name, name, department: '', roles: [role], approvalLimit: null, active: true });

/** A pre-approved purchase on 10 March 2031, run by core alone. A test changes the company through `data`. */
export function sourcingStory({ estimate = '1000', currency = 'EUR', rates = {} } = {}) {
  const [head, buyer, approver] = [
    person('Hugo', 'pre_approver'),
    person('Bea', 'buyer'),
    person('Aron', 'final_approver'),
  ];
  let serial = 0;
  const data = {
    now: Date.parse('2031-03-10T09:00:00Z'),
    today: '2031-03-10',
    timeZone: 'UTC',
    address: '1 Mill Lane',
    paymentTerms: '',
    currency: 'EUR',
    rates: { EUR: '1', ...rates },
    ratesUpdatedAt: {},
    invoiceTolerancePercent: '5',
    financialYearStartMonth: 1,
    laterBudgets: new Map(),
    secondApprovalAbove: null,
    warnAbove: '1000',
    roleHolders: [head, buyer, approver],
    delegations: [],
    categories: new Map(),
    reviewRules: [],
    ownerIds: new Map(),
    ledgerAccounts: new Map(),
    taxCodes: new Map(),
    reviewers: new Map(),
    requester: person('Rita', 'requester'),
    suppliers: ['Alder', 'Birch', 'Cedar'].map((name) => ({ id: name, name, active: true, avgScore: null })),
    storedTasks: [],
    newId: () => `id ${++serial}`,
  };
  const day = (days = 0) => addDays(data.today, days);
  const lines = [{ description: 'Vice', quantity: '1', unit: '', estUnitPrice: estimate }];
  const content = { title: 'Vices', neededBy: day(90), costCentre: 'WS', currency, lines, costCentres: {} };
  let { purchase } = submit(data, { id: 'request', number: 'PR-2031-0001', content });

  /** Gives `ok`, or the refusal's code. */
  function act(actor, name, input = {}, itemId?) {
    const outcome = perform({ purchase, actor, data }, { name, input, itemId, version: purchase.version });
    if (outcome.ok) purchase = outcome.purchase;
    return outcome.code ?? 'ok';
  }
  act(head, 'pre_approve');

  const offerOf = (supplier) => purchase.offers.findLast(({ supplierId }) => supplierId === supplier);
  const context = () => ({ purchase, actor: approver, data });
  return {
    data,
    day,
    offerOf,
    context,
    detail: () => requestDetail({ ...context(), t }, { timeline: [], budget: null, warnings: [] }),
    passDays: (days) => Object.assign(data, { today: day(days), now: data.now + days * 86_400_000 }),
    deactivate: (supplier) => (data.suppliers.find(({ id }) => id === supplier).active = false),
    offer: (supplierId, amount, terms?) =>
      act(buyer, 'add_offer', { supplierId, amount, currency: 'EUR', leadTimeDays: 7, validUntil: day(10), ...terms }),
    reinstate: (supplier) => act(buyer, 'reinstate_offer', { status: 'received' }, offerOf(supplier).id),
    select: (supplier, reason?) => act(approver, 'select_offer', { reason }, offerOf(supplier).id),
    approve: () => act(approver, 'final_approve'),
    asBuyer: (name, input) => act(buyer, name, input),
  };
}
