import { expect, test } from 'vitest';
import { approvedPurchase, ARON, BEA, JO, RITA } from '../../../../test/support/approved-purchase';
import { linkedStory } from '../../../../test/support/linked-story';

test('ending takes a buyer and a reason, drops a waiting change and frees the rest of the budget', () => {
  const { act, change, receive, end, detail, tasks, committed } = approvedPurchase();
  receive([4]);
  change('1500');
  expect(act(BEA, 'end_order', {})).toBe('comment_required');
  expect(act(RITA, 'end_order')).toBe('not_allowed');
  end();
  expect(detail()).toMatchObject({ stage: 'finance', orderState: 'ended', lines: [{ outstandingQty: '0' }] });
  expect([tasks(), committed()]).toEqual([['record_invoice'], 400]);
  expect([act(ARON, 'approve_change'), receive([1]), end()]).toEqual(['no_change', 'wrong_stage', 'wrong_stage']);
});

test('an order of which everything has arrived cannot be ended', () => {
  const { receive, returnGoods, end } = approvedPurchase();
  receive([10]);
  expect(end()).toBe('wrong_stage');
  returnGoods([10]);
  expect(end()).toBe('ok');
});

test('with nothing received or invoiced it closes Finance, and a later fee is an overrun', () => {
  const { end, stage, tasks, committed, invoice, excesses } = approvedPurchase({ advancePercent: '100' });
  end();
  expect([stage(), tasks(), committed()]).toEqual(['evaluation', ['evaluate'], 0]);
  invoice('50');
  expect(excesses()).toEqual(['overrun 50.00']);
});

test('a paid advance is then chased, and a released invoice may no longer be paid', () => {
  const { act, invoice, pay, end, stage, excesses } = approvedPurchase({ advancePercent: '30' });
  invoice('1000');
  pay('300');
  act(ARON, 'release_early');
  end();
  expect([stage(), excesses()]).toEqual(['finance', ['overrun 700.00', 'loss 300.00']]);
  expect(pay('1')).toBe('payment_held');
});

test('a replacement that will not come is ended without moving the stage back', () => {
  const { complete, invoice, pay, evaluate, returnGoods, end, stage, tasks } = approvedPurchase();
  complete([10]);
  invoice('1000');
  pay('1000');
  evaluate();
  returnGoods([2], { replacement: true });
  expect(end()).toBe('ok');
  expect([stage(), tasks()]).toEqual(['done', ['ask_approver']]);
});

function endedShort() {
  const story = linkedStory([
    [10, 400],
    [1, 1000],
  ]);
  const { act, selectAt, approve, purchase, data } = story;
  selectAt(0, '5000');
  approve(0, JO);
  const lines = purchase(0).lines.map(({ id }, index) => ({ lineId: id, receivedQty: ['4', '1'][index] }));
  act(0, BEA, 'record_delivery', { deliveredOn: data.today, status: 'partial', lines });
  expect(story.reorder(0)).toBe('wrong_stage');
  act(0, BEA, 'end_order');
  return story;
}

test('one linked request is started for what is missing, and counts in the place of those goods', () => {
  const { reorder, detail, selectAt, approve } = endedShort();
  expect([reorder(0), reorder(0)]).toEqual(['ok', 'already_exists']);
  expect(detail(1)).toMatchObject({
    requesterId: 'rita',
    stage: 'offer',
    estimatedTotal: '2400.00',
    lines: [{ quantity: '6' }],
    timeline: [{ kind: 'reordered', preApproval: { actor: { name: 'Bea' } } }],
  });
  selectAt(1, '2400.01');
  expect(detail(1).linkedTotal.amount).toBe('5000.01');
  expect(approve(1, JO)).toBe('above_limit');
});

test('nothing is ordered again while a voided delivery waits to be put right', () => {
  const { act, purchase, reorder, detail } = endedShort();
  act(0, BEA, 'void_delivery', undefined, purchase(0).deliveries[0].id);
  expect(reorder(0)).toBe('wrong_stage');
  act(0, BEA, 'end_order');
  reorder(0);
  expect(detail(1).estimatedTotal).toBe('5000.00');
});

test.each([
  { received: '4', needed: '6' },
  { received: '10', needed: undefined },
  { received: '4', changedTo: '8', needed: '4' },
  { received: '4', changedTo: '48', needed: '44' },
])('what only filled a pack of 24 is not requested again: %o', ({ received, changedTo, needed }) => {
  const { offer, select, approve, act, reorder, purchase, data } = linkedStory([[10, 5]]);
  const lineId = purchase(0).lines[0].id;
  offer(0, 'Alder', '96', [[4, 24]]);
  select(0, 'Alder');
  approve(0, JO);
  if (changedTo) {
    act(0, BEA, 'change_order', { amount: '192', lines: [{ lineId, quantity: changedTo }], comment: 'As agreed' });
    act(0, JO, 'approve_change');
  }
  const lines = [{ lineId, receivedQty: received }];
  act(0, BEA, 'record_delivery', { deliveredOn: data.today, status: 'partial', lines });
  act(0, BEA, 'end_order');
  expect(reorder(0)).toBe(needed ? 'ok' : 'wrong_stage');
  if (needed) expect(purchase(1).lines).toMatchObject([{ quantity: needed }]);
});
