import { describe, expect, test } from 'vitest';
import { money, toDecimal } from '../money/money';
import { changeOutlook, suggestedPrice } from './change-preview';

const REQUESTED = ['30', '70'].map((estUnitPrice, index) => ({ id: `${index}`, quantity: '10', estUnitPrice }));

/** From `10x20 5x80`, or `10 5` without prices. */
const lines = (text) =>
  text.split(' ').map((line, index) => {
    const [quantity, unitPrice = null] = line.split('x');
    return { lineId: `${index}`, quantity, unitPrice };
  });
const order = (amount, text, tax?) => ({
  amount: money(amount, 'EUR'),
  recoverableTax: tax ? money(tax, 'EUR') : null,
  lines: lines(text),
});

describe('the total that is suggested for changed lines', () => {
  test.for([
    ['keeps the freight', order('1100', '10x20 10x80'), '10x22 5x80', '720.00', null],
    ['keeps the share of a discount', order('900', '10x20 10x80'), '10x20 0x80', '180.00', null],
    ['keeps the share of the tax', order('1309', '10x20 10x80', '209'), '10x20 5x80', '833.00', '133.00'],
    ['follows the estimates where there are no prices', order('2000', '10 10'), '10 5', '1300.00', null],
    ['follows the estimates until every line has a price', order('2000', '10 10'), '10x1 10', '2000.00', null],
    ['adds up prices that are new', order('1190', '10 10', '190'), '10x10 10x40', '595.00', '95.00'],
    ['stays while the lines do', order('100.01', '3x0.3333 7x9.99', '15.97'), '3x0.3333 7x9.99', '100.01', '15.97'],
  ])('%s', ([, before, changed, total, tax]) => {
    const { amount, recoverableTax } = suggestedPrice(before, lines(changed), REQUESTED);
    expect([toDecimal(amount), recoverableTax && toDecimal(recoverableTax)]).toEqual([total, tax]);
  });

  test('is never rounded up into needing approval', () => {
    const before = order('33.33', '10x0.3333 10x3.0001');
    for (let quantity = 0; quantity < 10; quantity++) {
      const fewer = lines(`${quantity}x0.3333 7x3.0001`);
      const after = { ...suggestedPrice(before, fewer, REQUESTED), lines: fewer };
      expect(changeOutlook([before], after, REQUESTED)).toEqual({ needsApproval: false });
    }
  });
});

test('the outlook names the highest total that neither the order nor its last signature would stop', () => {
  const earlier = [order('1000', '10x20 10x0'), order('1100', '10x20 10x80')];
  const outlook = (...after) => changeOutlook(earlier, order(...after), REQUESTED);
  expect(outlook('1000', '10x20 0x0')).toEqual({ needsApproval: true, highestTotal: money('220', 'EUR') });
  expect(outlook('220', '10x20 0x0')).toEqual({ needsApproval: false });
  expect(outlook('100', '11x20 0x0')).toEqual({ needsApproval: true });
});
