import { describe, expect, test } from 'vitest';
import { ADA, approvedPurchase, ARON, BEA, FAY, JO, person, RITA } from '../../../../test/support/approved-purchase';

/** 10 at 20 and 10 at 80, with 100 of freight. */
const priced = (more?) =>
  approvedPurchase({
    amount: '1100',
    lines: [
      [10, 50],
      [10, 50],
    ],
    prices: [20, 80],
    ...more,
  });

const waits = ({ tasks }) => tasks().includes('approve_change');

describe('which changes apply at once', () => {
  test.for([
    ['a lower total', '1099.99', [], false],
    ['fewer goods, for what they cost before', '660', [[10], [5]], false],
    ['a lower price', '1000', [[10], [10, 70]], false],
    ['a higher total', '1100.01', [], true],
    ['fewer goods, for a cent more than they cost before', '660.01', [[10], [5]], true],
    [
      'a higher price within a lower total',
      '900',
      [
        [10, 21],
        [10, 60],
      ],
      true,
    ],
    ['a higher quantity within a lower total', '500', [[11], [2]], true],
  ])('%s', ([, total, lines, needsApproval]) => {
    const order = priced();
    expect(order.change(total, lines)).toBe('ok');
    expect(waits(order)).toBe(needsApproval);
    expect(Number(order.finance().approved)).toBe(needsApproval ? 1100 : Number(total));
    expect(order.committed()).toBe(needsApproval ? 1100 : Number(total));
  });

  test('fewer goods need approval where a line has neither a price nor an estimate', () => {
    const order = approvedPurchase({
      lines: [
        [10, 100],
        [1, 0],
      ],
    });
    order.change('1', [[10], [0]]);
    expect(waits(order)).toBe(true);
  });

  test('pricing the missing goods at 0 does not move their value to those that came', () => {
    const order = priced();
    order.receive([10, 0]);
    order.change('1100', [[10], [10, 0]]);
    order.invoice('1100');
    expect(order.finance()).toMatchObject({ received: '220.00', payable: '231.00' });
    order.change('1100', [[10], [0]]);
    expect(waits(order)).toBe(true);
  });

  test('a change needs a reason and a difference, and cannot go below what has arrived', () => {
    const { act, change, receive, returnGoods } = approvedPurchase();
    expect(act(BEA, 'change_order', { amount: '900' })).toBe('comment_required');
    expect(change('1000', [[10]])).toBe('invalid');
    expect(change('1', [[0]])).toBe('invalid');
    expect(change('900', [], RITA)).toBe('not_allowed');
    receive([6]);
    expect(change('500', [[5]])).toBe('invalid');
    returnGoods([1]);
    expect(change('500', [[5]])).toBe('ok');
  });
});

describe('who signs', () => {
  const BOTH = person('Kim', ['buyer', 'final_approver']);

  test('the limit covers the whole new total, and neither the proposer nor the requester signs', () => {
    const { act, change } = approvedPurchase({ amount: '4900' });
    change('5000.01', [], BOTH);
    expect(act(JO, 'approve_change')).toBe('above_limit');
    expect(act(BOTH, 'approve_change')).toBe('own_entry');
    expect(act({ ...RITA, roles: ['final_approver'] }, 'approve_change')).toBe('own_request');
    expect(act(ARON, 'approve_change')).toBe('ok');
  });

  test('the proposer’s deputy cannot sign in their name, and the proposer cannot sign as a deputy', () => {
    const { act, change, data } = approvedPurchase({ roleHolders: [ARON, BOTH] });
    const today = { startsOn: data.today, endsOn: data.today, lendsAuthority: true };
    data.delegations = [
      { from: BOTH, to: FAY, ...today },
      { from: ARON, to: BOTH, ...today },
    ];
    change('1200', [], BOTH);
    expect([act(FAY, 'approve_change'), act(BOTH, 'approve_change')]).toEqual(['own_entry', 'own_entry']);
  });

  test('two sign above the company’s amount, and a first signature does not pass to the next change', () => {
    const { act, change, invoice, finance } = approvedPurchase({ secondApprovalAbove: '1100' });
    change('1200', [[12]]);
    act(JO, 'approve_change');
    expect(act(JO, 'approve_change')).toBe('already_signed');
    act(BEA, 'withdraw_change');
    change('1200');
    act(ARON, 'approve_change');
    invoice('100');
    expect(finance().approved).toBe('1000.00');
    act(JO, 'approve_change');
    expect(finance().approved).toBe('1200.00');
  });

  test('the proposer is told if nobody can sign, and can withdraw the change', () => {
    const order = approvedPurchase({ roleHolders: [ADA, BEA, JO] });
    order.change('6000');
    expect(order.told()).toContainEqual(expect.stringMatching(/^Bea: /));
    expect(order.change('900')).toBe('change_waiting');
    order.act(BEA, 'withdraw_change');
    expect(waits(order)).toBe(false);
    expect(order.change('900')).toBe('ok');
  });

  test('a change that deliveries have overtaken can only be rejected', () => {
    const { act, change, receive } = approvedPurchase();
    change('600', [[5]]);
    receive([6]);
    expect(act(ARON, 'approve_change')).toBe('invalid');
    expect(act(ARON, 'reject_change')).toBe('ok');
  });
});

describe('what follows a change', () => {
  test('the old order holds an invoice until the change is approved', () => {
    const { act, change, complete, invoice, finance } = approvedPurchase();
    change('1200');
    complete([10]);
    invoice('1200');
    expect(finance()).toMatchObject({ held: true, payable: '0.00' });
    act(ARON, 'approve_change');
    expect(finance()).toMatchObject({ held: false, payable: '1200.00' });
  });

  test.for([
    [10, 'ok'],
    [12, 'wrong_stage'],
  ])(
    '12 are approved after a complete delivery of %i, which opens again only for what is missing',
    ([arrived, outcome]) => {
      const { act, change, complete, stage } = approvedPurchase();
      change('1200', [[12]]);
      complete([arrived]);
      act(ARON, 'approve_change');
      expect([stage(), complete([2])]).toEqual(['finance', outcome]);
    },
  );

  test('an early release then covers only what was paid', () => {
    const { act, change, invoice, pay, finance, excesses } = approvedPurchase();
    invoice('900');
    act(ARON, 'release_early');
    pay('400');
    change('950');
    expect([finance().payable, excesses()]).toEqual(['0.00', ['early 500.00']]);
  });

  test('an accepted overrun is held again while any of it is unpaid', () => {
    const { act, change, receive, invoice, pay, excesses } = approvedPurchase();
    receive([10]);
    invoice('1200');
    act(ARON, 'accept_overrun');
    pay('1100');
    change('990');
    expect(excesses()).toEqual(['overrun 100.00', 'early 100.00']);
  });

  test('what was accepted, released and paid is no loss when the order rises', () => {
    const { act, change, invoice, pay, excesses } = approvedPurchase();
    invoice('1200');
    act(ARON, 'accept_overrun');
    act(ARON, 'release_early');
    pay('1200');
    change('1100');
    act(ARON, 'approve_change');
    expect(excesses()).toEqual([]);
  });

  test('an advance above the new total is chased, and writing that off covers no later loss', () => {
    const { act, change, invoice, pay, receive, end, excesses, tasks } = approvedPurchase({ advancePercent: '100' });
    invoice('1000');
    pay('1000');
    change('800', [[8]]);
    expect(excesses()).toEqual(['loss 200.00']);
    act(ARON, 'accept_loss');
    receive([3]);
    expect(excesses()).toEqual([]);
    end();
    expect([excesses(), tasks()]).toEqual([['loss 500.00'], ['ask_approver']]);
  });
});

test('an order that is cut to what has arrived does not turn late', () => {
  const order = priced();
  order.receive([10, 5]);
  order.change('660', [[10], [5]]);
  order.passDays(30);
  expect(order.detail()).toMatchObject({ orderState: 'on_its_way', order: { daysLate: 0 } });
  expect(order.complete([0, 0], { comment: undefined })).toBe('ok');
  expect(order.detail()).toMatchObject({ stage: 'finance', order: { daysLate: 0 } });
});

test('a larger quantity that is approved after the delivery is not announced as a voided delivery', () => {
  const { change, complete, act, told } = approvedPurchase();
  change('1200', [[12]]);
  complete([10]);
  act(ARON, 'approve_change');
  expect(told()).toContain('Rita: Goods are outstanding again');
});
