import { expect, test } from 'vitest';
import { budgetBalance, isBudgetClosed, sumBudgets } from './budget-balance';

const company = { currency: 'EUR', rates: { EUR: '1' } };
const using = (spent, currency = 'EUR') => [{ currency, spent, committed: 0, pending: 0 }];

test('a closed budget has nothing left, but stays over if it was', () => {
  expect(budgetBalance(5000_00, using(1000_00), company, true)).toMatchObject({
    amount: '1000.00',
    left: '0.00',
    withdrawn: '4000.00',
  });
  expect(budgetBalance(500_00, using(1000_00), company, true)).toMatchObject({
    amount: '500.00',
    left: '-500.00',
    withdrawn: null,
  });
});

test('deactivating a cost centre changes no year that has ended', () => {
  const year = { from: '2031-01-01', to: '2031-12-31' };
  expect(['2031-12-31', '2032-01-01'].map((today) => isBudgetClosed(false, year, today))).toEqual([true, false]);
});

test('a total is the sum of its parts, and spend without a budget takes nothing from what is left', () => {
  const parts = [
    budgetBalance(5000_00, [...using(1000_00), ...using(5, 'JPY')], company),
    budgetBalance(null, [...using(300_00), ...using(7, 'JPY')], company),
  ];
  expect(sumBudgets(parts, 'EUR')).toMatchObject({
    amount: '5000.00',
    spent: '1300.00',
    left: '4000.00',
    unrated: [{ currency: 'JPY', spent: '12' }],
  });
  expect(sumBudgets([], 'EUR')).toMatchObject({ amount: null, spent: '0.00', left: null });
});
