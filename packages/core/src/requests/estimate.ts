import Big from 'big.js';
import { amountProblem, money, sum, toBig, type Decimal, type Money } from '../money/money';

export interface PricedLine {
  quantity: Decimal;
  estUnitPrice: Decimal;
}

export function lineTotal({ quantity, estUnitPrice }: PricedLine, currency: string): Money {
  return money(new Big(quantity).times(estUnitPrice), currency);
}

/** Each line is rounded before adding, so that the total is the sum of what people see. */
export function estimatedTotal(lines: readonly PricedLine[], currency: string): Money {
  return sum(
    lines.map((line) => lineTotal(line, currency)),
    currency,
  );
}

export function estimateFits(lines: readonly PricedLine[], currency: string): boolean {
  return amountProblem(toBig(estimatedTotal(lines, currency)), currency) === undefined;
}
