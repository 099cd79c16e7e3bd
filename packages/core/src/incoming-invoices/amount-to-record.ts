import Big from 'big.js';
import { isSameNumber } from '../finance/duplicate-invoices';
import { billsInForce } from '../finance/open-invoices';
import type { Invoice } from '../model/finance-records';
import type { Purchase } from '../model/purchase';
import { orderPrice } from '../model/purchase-total';
import { money, totalMinor, type Money } from '../money/money';
import { otherSumsOf } from './other-sums';
import type { ReadInvoice } from './read-invoice';

/** How an invoice's stated sums become the amount that is recorded. */
export interface AmountToRecord {
  /** Its total with rounding and other sums, less the advances that are recorded already. */
  amount: Money;
  tax: Money | undefined;
  /** What the seller collects beyond the total. */
  otherSums: Money;
  deducted: Money;
  /** Whether the invoice names the deducted advances, or they have exactly the prepaid amount. */
  isCertain: boolean;
  /** The part of `amount` that the invoice says was paid before, and that is not recorded here. */
  prepaid: Money;
}

/** The purchase's invoices that this one corrects, credits or deducts. */
export function invoicesNamedBy({ earlierInvoices }: ReadInvoice, purchase: Purchase | undefined): Invoice[] {
  return billsInForce(purchase?.invoices ?? []).filter(({ number }) =>
    earlierInvoices.some(({ invoiceNumber }) => isSameNumber(invoiceNumber, number)),
  );
}

function recordedAdvances(read: ReadInvoice, purchase: Purchase | undefined, whole: number, prepaid: number) {
  if (!purchase || prepaid <= 0) return { advances: [], isCertain: true };
  const named = invoicesNamedBy(read, purchase);
  if (named.length > 0) return { advances: named, isCertain: true };

  const all = billsInForce(purchase.invoices).filter(({ number }) => !isSameNumber(number, read.invoiceNumber ?? ''));
  // One of several invoices that are each paid at once, as for a subscription, deducts none of the others.
  if (prepaid === whole && totalMinor(all) + whole <= orderPrice(purchase).amount.minor)
    return { advances: [], isCertain: true };
  const exact = [all, ...all.map((each) => [each])].find((some) => totalMinor(some) === prepaid);
  return { advances: exact ?? all, isCertain: exact !== undefined || all.length === 0 };
}

const isAmount = (figure: string | null) => new Big(figure ?? 0).abs().lt(1e12);

/** Undefined if the invoice states no total that could be an amount. */
export function amountToRecord(read: ReadInvoice, currency: string, purchase?: Purchase): AmountToRecord | undefined {
  if (read.total === null || ![read.total, read.tax, read.prepaid, read.rounding, read.payable].every(isAmount))
    return undefined;
  const minorOf = (figure: string | null) => money(figure ?? '0', currency).minor;
  const inCurrency = (minor: number) => ({ minor, currency });

  const total = minorOf(read.total) + minorOf(read.rounding);
  // Some profiles have no prepaid amount, and show it only by a payable amount below the total.
  const unexplained = total > 0 ? minorOf(otherSumsOf(read)) : 0;
  const whole = total + Math.max(0, unexplained);
  const prepaid = total > 0 ? Math.max(0, minorOf(read.prepaid) - Math.min(0, unexplained)) : 0;

  const { advances, isCertain } = recordedAdvances(read, purchase, whole, prepaid);
  const deducted = Math.min(prepaid, totalMinor(advances));
  const taxOfAdvances = advances.reduce((sum, { recoverableTax }) => sum + (recoverableTax?.minor ?? 0), 0);
  const tax = minorOf(read.tax) - (deducted && Math.round(taxOfAdvances * (deducted / totalMinor(advances))));
  const amount = whole - deducted;
  const fits = deducted === 0 || (tax / amount >= 0 && tax / amount <= 1);
  return {
    amount: inCurrency(amount),
    tax: read.tax === null ? undefined : inCurrency(fits ? tax : Math.round(minorOf(read.tax) * (amount / whole))),
    otherSums: inCurrency(whole - total),
    deducted: inCurrency(deducted),
    isCertain,
    prepaid: inCurrency(prepaid - deducted),
  };
}
