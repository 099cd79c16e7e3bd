import fc from 'fast-check';
import { expect, test } from 'vitest';
import { approvedPurchase, ARON, BEA, FAY } from '../../../../test/support/approved-purchase';
import { totalOf } from '../model/purchase-total';
import { SIGNINGS } from '../model/vocabulary';
import { toDecimal } from '../money/money';
import { goodsReceived } from '../orders/goods-received';
import { lineProgress } from '../orders/line-progress';
import { permission } from '../workflow/check-action';
import { invoiceBalance } from './outstanding-balance';
import { findExcess } from './excesses';
import { payableOf } from './payable';

const some = (entries, pick, act) => entries.length > 0 && act(pick % entries.length);

function settle({ purchase, data, pay }) {
  const { outstanding } = invoiceBalance(purchase());
  const due = outstanding.minor < 0 ? outstanding : payableOf(purchase(), data).amount;
  return due.minor !== 0 && pay(toDecimal(due));
}

function sendBack({ purchase, returnGoods }, picks, replacement) {
  const here = lineProgress(purchase()).map(({ receivedQty }, line) => Math.min(Number(receivedQty), picks[line]));
  return returnGoods(here, { replacement });
}

/** Each takes two numbers from 0 to 6. */
const STEPS = {
  receive: (order, a, b) => order.receive([a, b]),
  complete: (order, a, b) => order.complete([a, b]),
  returnForGood: (order, ...picks) => sendBack(order, picks, false),
  returnForReplacement: (order, ...picks) => sendBack(order, picks, true),
  change: (order, a, b) => order.change(String(100 + 200 * b), [[a + 1], [5, 25 * a]].slice(0, (a + b) % 3)),
  approveChange: (order) => order.act(ARON, 'approve_change'),
  end: (order, a) => a < 3 && order.end(),
  invoice: (order, a) => order.invoice(String(100 + 150 * a)),
  credit: (order, a) => order.invoice(String(-100 - 150 * a)),
  pay: settle,
  payAgain: settle,
  overrun: (order) => order.act(ARON, 'accept_overrun'),
  early: (order) => order.act(ARON, 'release_early'),
  loss: (order) => order.act(ARON, 'accept_loss'),
  ask: (order) => order.act(FAY, 'ask_approver'),
  evaluate: (order) => order.evaluate(),
  voidDelivery: (order, a) => some(order.purchase().deliveries, a, order.voidDelivery),
  voidReturn: (order, a) => some(order.purchase().returns, a, order.voidReturn),
  voidInvoice: (order, a, b) => b < 2 && some(order.purchase().invoices, a, order.voidInvoice),
};

const pick = fc.nat(6);
const stories = fc.record({
  terms: fc.record({
    advancePercent: fc.constantFrom('0', '30', '100'),
    prices: fc.constantFrom(undefined, [40, 150], [0, 150]),
    lines: fc.constantFrom(100, 100, 0).map((estimate) => [
      [5, 100],
      [5, estimate],
    ]),
  }),
  steps: fc.array(fc.tuple(fc.constantFrom(...Object.keys(STEPS)), pick, pick), { maxLength: 60, size: 'max' }),
});

function expectNotStuck({ purchase, data, tasks, stage }) {
  if (stage() !== 'done') expect(tasks()).not.toEqual([]);
  const otherWays = { ask_approver: 'record_invoice', approve_change: 'reject_change' };
  for (const task of tasks()) {
    const mayAct = (actor) => !permission(otherWays[task] ?? task, { purchase: purchase(), actor, data }).refusal;
    expect([ARON, BEA, FAY].some(mayAct), task).toBe(true);
  }
}

test('in any order of events, nothing gets stuck and only goods or a signature free more money', () => {
  const holds = fc.property(stories, ({ terms, steps }) => {
    const order = approvedPurchase(terms);
    for (const [step, a, b] of steps) {
      const before = order.purchase();
      if (STEPS[step](order, a, b) !== 'ok') continue;
      const after = order.purchase();
      const { kind } = order.timeline.at(-1);
      const growth = (measure) => measure(after) - measure(before);
      const lossGrowth = growth((purchase) => findExcess(purchase, 'loss')?.amount.minor ?? 0);

      expectNotStuck(order);
      expect(goodsReceived(after).value.minor).toBeLessThanOrEqual(totalOf(after).minor);
      if (step in SIGNINGS) expect(findExcess(after, step), 'what was just accepted').toBeUndefined();
      // The entry that ends a short delivery can rightly show a loss.
      if (kind === 'payment_recorded' || (kind === 'part_delivered' && goodsReceived(after).moreMayCome))
        expect(lossGrowth, kind).toBeLessThanOrEqual(0);
      if (['goods_returned', 'order_changed', 'order_ended'].includes(kind))
        expect(
          growth((purchase) => payableOf(purchase, order.data).amount.minor),
          kind,
        ).toBeLessThanOrEqual(0);
    }
  });
  fc.assert(holds, { numRuns: 150, seed: 7 });
});
