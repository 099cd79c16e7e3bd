import Big from 'big.js';
import { inputTaxCodes } from '../coding/access';
import { isRoundedFrom } from '../coding/row-arithmetic';
import type { Invoice } from '../model/finance-records';
import { orderPrice } from '../model/purchase-total';
import { money } from '../money/money';
import type { InvoiceContext } from './invoice-context';

/** How much of an invoice's tax the company gets back. */
export interface Recovery {
  /** Of the whole invoice's tax, where 1 is all of it. */
  part: Big;
  coversRate: (rate: string | null) => boolean;
}

const ALL: Recovery = { part: new Big(1), coversRate: () => true };

const taxOf = (rates: readonly { tax: string | null }[]) =>
  rates.reduce((sum, { tax }) => sum.plus(tax ?? 0), new Big(0));

/**
 * A company says that it recovers tax on the order, or by having a tax code for the rate. Tax at another rate, such as
 * a foreign hotel's, is a cost. Undefined if none comes back.
 */
export function recoveryOf({ read, order }: InvoiceContext, credited: Invoice | undefined): Recovery | undefined {
  if (!order) return undefined;
  const { amount, recoverableTax } = orderPrice(order.purchase);
  if (recoverableTax?.minor) return ALL;
  // A credit note cannot take back tax that was never claimed.
  if (credited && !credited.recoverableTax?.minor) return undefined;

  const rates = inputTaxCodes(order.data).map(({ rate }) => Number(rate));
  const coversRate = (rate: string | null) => rates.includes(Number(rate));
  const stated = taxOf(read.taxRates);
  if (!stated.eq(0)) {
    const covered = taxOf(read.taxRates.filter(({ rate }) => coversRate(rate)));
    return covered.eq(0) ? undefined : { part: covered.div(stated), coversRate };
  }
  // An ordinary PDF gives only its sums.
  const minorOf = (figure: string | null) => money(figure ?? '0', amount.currency).minor;
  const [total, tax] = [minorOf(read.total), minorOf(read.tax)];
  return tax !== 0 && rates.some((rate) => isRoundedFrom(tax, (total * rate) / (100 + rate), 1)) ? ALL : undefined;
}
