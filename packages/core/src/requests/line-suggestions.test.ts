import { expect, test } from 'vitest';
import { money } from '../money/money';
import { agreedUnitPrice, linesToSuggest, unitPriceIn } from './line-suggestions';

test('an item is suggested once, from its newest approved purchase', () => {
  const lines = [
    ['Café table', 'pcs', 'pending'],
    ['Chair', 'pcs', 'closed'],
    ['cafe TABLE', 'pcs', 'approved'],
    ['Café table', 'pcs', 'closed'],
    ['Café table', 'sets', 'pending'],
  ].map(([description, unit, status]) => ({ description, unit, status }));
  expect(linesToSuggest(lines, 'tab cafe')).toEqual([lines[2], lines[4]]);
});

test('a total gives a unit price only for an order of one line', () => {
  const priceOf = (fields) =>
    agreedUnitPrice({ unitPrice: null, quantity: '3', isOnlyLine: true, total: money('100', 'USD'), ...fields });
  expect(priceOf({})).toEqual({ amount: '33.33', currency: 'USD' });
  expect(priceOf({ quantity: '3000' }).amount).toBe('0.03333');
  expect(priceOf({ unitPrice: '30' }).amount).toBe('30');
  expect(priceOf({ isOnlyLine: false })).toBeUndefined();
});

test('a price is converted to the request’s currency, and is unknown without a rate', () => {
  const rates = { EUR: '1', USD: '1.1', JPY: '160' };
  const price = { amount: '12.345', currency: 'USD' };
  const converted = ['USD', 'EUR', 'JPY', 'GBP'].map((currency) => unitPriceIn(currency, price, rates));
  expect(converted).toEqual(['12.345', '11.22', '1796', null]);
});
