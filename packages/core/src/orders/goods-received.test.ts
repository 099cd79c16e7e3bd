import { expect, test } from 'vitest';
import { shareOfOrder } from './goods-received';
import { lineProgress, outstandingQty, receiptsOf, stepQuantity, surplusQty } from './line-progress';

const shareReceived = (purchase) => shareOfOrder(purchase.lines, receiptsOf(purchase));

function order(prices, ...deliveries) {
  return {
    stage: 'delivery',
    returns: [],
    lines: prices.map((estUnitPrice, id) => ({ id, quantity: ['4', '10'][id], estUnitPrice })),
    deliveries: deliveries.map((quantities) => ({
      voidedAt: null,
      lines: quantities.map((receivedQty, lineId) => ({ lineId, receivedQty })),
    })),
  };
}

test.each([
  ['everything', ['200', '20'], ['4', '10'], '1'],
  ['nothing', ['200', '20'], ['0', '0'], '0'],
  ['the dearer line', ['200', '20'], ['4', '0'], '0.8'],
  ['a part of each line', ['200', '20'], ['1', '5'], '0.3'],
  ['a surplus of one line only', ['200', '20'], ['0', '50'], '0.2'],
  ['all but a line with no estimate', ['200', '0'], ['4', '0'], '0.5'],
  ['a part of lines with no estimates', ['0', '0'], ['4', '5'], '0.75'],
])('the share received of 4 and 10 items: %s', (_, prices, received, share) => {
  expect(shareReceived(order(prices, received)).toFixed()).toBe(share);
});

test('whole, fractional and very large quantities of one line add up exactly', () => {
  const purchase = order(['1'], ['999999999'], ['0.000001'], ['999999999999.5'], ['2']);
  expect(lineProgress(purchase)[0].receivedQty).toBe('1001000000000.500001');
});

test('deliveries add up exactly, without those that were voided', () => {
  const purchase = order(['1', '1'], ['0.1', '10'], ['0.2', '0.000001'], ['3', '3']);
  purchase.deliveries[2].voidedAt = 1;

  const progress = lineProgress(purchase);
  expect(progress.map(outstandingQty)).toEqual(['3.7', '0']);
  expect(progress.map(surplusQty)).toEqual(['0', '0.000001']);
});

test('stepping a quantity stops at 0', () => {
  expect([stepQuantity('1.1', 1), stepQuantity('1.1', -1), stepQuantity('0.5', -1)]).toEqual(['2.1', '0.1', '0']);
});
