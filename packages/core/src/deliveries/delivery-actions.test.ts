import { expect, test } from 'vitest';
import { approvedPurchase } from '../../../../test/support/approved-purchase';

test('a request with the most deliveries that it can hold can still be completed', () => {
  const order = approvedPurchase({ lines: [[501, 1]] });
  for (let count = 0; count < 500; count++) order.receive([1]);
  expect([order.receive([1]), order.complete([1]), order.stage()]).toEqual(['too_many_entries', 'ok', 'finance']);
});

test('a delivery that is voided later leaves the stage, and the goods wait for their receivers again', () => {
  const order = approvedPurchase();
  order.receive([4]);
  order.complete([6]);
  order.invoice('1000');
  expect(order.receive([1])).toBe('wrong_stage');

  order.voidDelivery(0);
  expect([order.stage(), order.tasks()]).toEqual(['finance', ['record_delivery', 'record_payment']]);
  expect(order.told()).toEqual(['Rita: A delivery was voided, and goods are outstanding']);
  expect([order.finance().payable, order.pay('1000')]).toEqual(['630.00', 'not_received']);

  order.receive([3]);
  expect(order.tasks()).toContain('record_delivery');
  order.receive([1]);
  expect([order.tasks(), order.receive([1]), order.pay('1000')]).toEqual([['record_payment'], 'wrong_stage', 'ok']);

  order.evaluate();
  order.voidDelivery(1);
  expect([order.stage(), order.tasks()]).toEqual(['done', ['record_delivery']]);
  expect([order.complete([6]), order.stage(), order.tasks()]).toEqual(['ok', 'done', []]);
});
