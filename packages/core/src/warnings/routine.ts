import type { CompanyData } from '../model/action-context';
import { convert } from '../money/exchange';
import { money, type Money } from '../money/money';

/** Up to the company's `warnAbove`. An amount whose exchange rate is missing is never routine. */
export function isRoutine(amount: Money, data: CompanyData, rates = data.rates): boolean {
  const { currency, warnAbove } = data;
  const minor = convert(amount, currency, rates)?.minor ?? Infinity;
  return minor <= money(warnAbove, currency).minor;
}
