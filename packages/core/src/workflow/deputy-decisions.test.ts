import { expect, test } from 'vitest';
import { t } from '../../../../test/support/english';
import { money } from '../money/money';
import { actorLabel } from '../people/deputies';
import { RequestInput } from '../requests/request-validation';
import { submit } from '../requests/submit-request';
import { OfferInput } from '../sourcing/offer-schemas';
import { waitingFor } from './detail/waiting-view';
import { perform } from './perform-action';

const holderName = (actor) => t(actorLabel(actor));

const TODAY = '2031-03-10';
const SUPPLIER_ID = '00000000-0000-4000-8000-000000000001';
const person = (name, roles, limit = '0', department = 'Lab') => ({
  id: name,
  name,
  roles,
  department,
  active: true,
  approvalLimit: money(limit, 'EUR'),
});
const [rita, head, buyer] = [
  person('Rita', ['requester']),
  person('Head', ['pre_approver']),
  person('Buyer', ['buyer']),
];
const ann = person('Ann', ['requester', 'pre_approver', 'final_approver'], '7000');
const bob = person('Bob', ['pre_approver', 'buyer', 'final_approver'], '9000');
const cy = person('Cy', ['final_approver'], '9000');

/** A submitted request in a company where Bob stands in for someone, and two sign above €5,000. */
function story({ absent = ann, requester = rita, others = [cy] } = {}) {
  let ids = 0;
  const data = {
    today: TODAY,
    now: Date.parse(TODAY),
    timeZone: 'UTC',
    currency: 'EUR',
    rates: { EUR: '1' },
    invoiceTolerancePercent: '5',
    financialYearStartMonth: 1,
    laterBudgets: new Map(),
    secondApprovalAbove: '5000',
    roleHolders: [...new Set([head, buyer, absent, bob, ...others])],
    delegations: [{ from: absent, to: bob, startsOn: TODAY, endsOn: TODAY, lendsAuthority: false }],
    reviewRules: [],
    ownerIds: new Map(),
    reviewers: new Map(),
    requester,
    suppliers: [{ id: SUPPLIER_ID, name: 'Ash', active: true }],
    storedTasks: [],
    newId: () => String(++ids),
  };
  const lines = [{ description: 'Vice', quantity: '1', unit: 'pcs', estUnitPrice: '1' }];
  const input = RequestInput.parse({ title: 'Vices', neededBy: TODAY, costCentre: 'LAB', currency: 'EUR', lines });
  let { purchase } = submit(data, {
    id: 'vices',
    number: 'PR-1',
    content: { ...input, costCentres: { listed: false } },
  });

  /** Gives who the timeline says acted, or the refusal's code. */
  function act(actor, name, body = { comment: 'As agreed' }) {
    const command = { name, version: purchase.version, itemId: purchase.offers[0]?.id, input: body };
    const done = perform({ purchase, actor, data }, command);
    if (!done.ok) return done.code;
    purchase = done.purchase;
    return holderName({ ...done.event.actor, onBehalfOf: done.event.onBehalfOf });
  }
  function select(amount) {
    const offer = { version: 1, supplierId: SUPPLIER_ID, amount, currency: 'EUR', leadTimeDays: 1, validUntil: TODAY };
    act(head, 'pre_approve');
    act(buyer, 'add_offer', OfferInput.parse(offer));
    return act(bob, 'select_offer');
  }
  return { act, select, waiting: () => waitingFor(purchase, data, t) };
}

test.each(['pre_approve', 'reject', 'return'])(
  '%s is for the absent person, though the deputy could do it anyway',
  (name) => {
    const { act, waiting } = story();
    expect(waiting().people.map(holderName)).toEqual(['Head', 'Ann', 'Bob for Ann']);
    expect(act(bob, name)).toBe('Bob for Ann');
  },
);

test.each(['final_approve', 'reject', 'return'])('so are a selection and then %s', (name) => {
  const { act, select } = story();
  expect([select('1000'), act(bob, name)]).toEqual(['Bob for Ann', 'Bob for Ann']);
});

test('a buyer’s return is for an absent buyer, and not for an absent approver', () => {
  for (const [absent, recorded] of [
    [buyer, 'Bob for Buyer'],
    [ann, 'Bob'],
  ]) {
    const { act } = story({ absent });
    act(head, 'pre_approve');
    expect(act(bob, 'return')).toBe(recorded);
  }
});

test('what never waited for the absent person is decided in the deputy’s own right', () => {
  expect(story({ absent: { ...ann, department: 'Sales' } }).act(bob, 'pre_approve')).toBe('Bob');

  const annsOwn = story({ requester: ann });
  expect([annsOwn.select('1000'), annsOwn.act(bob, 'final_approve')]).toEqual(['Bob', 'Bob']);

  const aboveHerLimit = story();
  aboveHerLimit.select('7000.01');
  expect(aboveHerLimit.act(bob, 'final_approve')).toBe('Bob');
});

test('after the absent person’s own signature, the deputy gives the second in their own right', () => {
  const { act, select } = story();
  select('6000');
  expect([act(ann, 'final_approve'), act(bob, 'final_approve')]).toEqual(['Ann', 'Bob']);
});

test('a first signature for the absent person leaves the second to a third', () => {
  const { act, select } = story();
  select('6000');
  expect([bob, bob, ann, cy].map((signer) => act(signer, 'final_approve'))).toEqual([
    'Bob for Ann',
    'already_signed',
    'already_signed',
    'Cy',
  ]);
});

test('with no third, the deputy signs in their own name and the request waits for the absent person', () => {
  const { act, select, waiting } = story({ others: [] });
  select('6000');
  expect(act(bob, 'final_approve')).toBe('Bob');
  expect(waiting().away).toEqual({ id: 'Ann', name: 'Ann', until: TODAY });
  expect(act(ann, 'final_approve')).toBe('Ann');
});
