import { expect, test } from 'vitest';
import { budgetDayOf, pendingBudgetYear, yearNameOn } from './budget-day';

const company = { today: '2027-11-20', financialYearStartMonth: 1, laterBudgets: new Map([['ws', [2028, 2030]]]) };
const pending = { status: 'pending', costCentre: 'WS', approvedOn: null, countsWhenNeeded: false };

test.each([
  ['WS', '2027-12-31', {}, '2027'],
  ['WS', '2028-01-01', {}, '2028'],
  ['WS', '2029-06-01', {}, '2027'],
  ['Ws', '2030-12-31', {}, '2030'],
  ['LAB', '2028-01-01', {}, '2027'],
  ['WS', '2028-03-31', { financialYearStartMonth: 4 }, '2027–2028'],
  ['WS', '2028-04-01', { financialYearStartMonth: 4 }, '2028–2029'],
  ['WS', '2028-06-01', { today: '2029-01-01' }, '2029'],
])('a request of %s that is needed on %s, given %j, counts in %s', (costCentre, neededBy, changes, yearName) => {
  const calendar = { ...company, ...changes };
  expect(yearNameOn(budgetDayOf({ ...pending, costCentre, neededBy }, calendar), calendar)).toBe(yearName);
  expect(pendingBudgetYear(costCentre, neededBy.slice(0, 7), calendar)).toBe(Number(yearName.slice(0, 4)));
});

test('an approved purchase keeps its day, whichever budgets there are now', () => {
  const approved = { ...pending, status: 'approved', approvedOn: '2027-10-01' };
  expect(budgetDayOf({ ...approved, neededBy: '2028-02-01' }, company)).toBe('2027-10-01');
  expect(budgetDayOf({ ...approved, neededBy: '2029-02-01', countsWhenNeeded: true }, company)).toBe('2029-02-01');
});
