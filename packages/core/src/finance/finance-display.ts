import Big from 'big.js';
import type { Day } from '../calendar';
import { money, subtract, sum, type Decimal, type Money } from '../money/money';
import type { PaymentInput } from './input-schemas';
import type { FinanceView } from './view-schemas';

/** Credit notes and refunds are the entries below 0. */
export function isNegative(amount: Decimal): boolean {
  return Number(amount) < 0;
}

export function isRefundDue({ outstanding }: FinanceView): boolean {
  return isNegative(outstanding);
}

/** Nothing may be transferred, so the only payment to record is what the supplier collects. */
export function onlyDirectDebitIsDue({ payable, invoices }: FinanceView): boolean {
  return (
    Number(payable) === 0 && invoices.some(({ directDebit, outstanding }) => directDebit && Number(outstanding) > 0)
  );
}

/** What must still be paid, or come back, as a positive amount. */
export function amountToSettle({ outstanding, currency }: FinanceView): Money {
  return { minor: Math.abs(money(outstanding, currency).minor), currency };
}

const totalOf = (amounts: Decimal[], currency: string) =>
  sum(
    amounts.map((amount) => money(amount, currency)),
    currency,
  );

/**
 * What a payment of these invoices comes to: all that is outstanding on them, as far as it may be paid now. `discount` is
 * what may be taken off that on this day.
 */
export function amountToPay(invoiceIds: readonly string[], paidOn: Day, { invoices, payable, currency }: FinanceView) {
  const named = invoices.filter(({ id }) => invoiceIds.includes(id));
  const full = totalOf(
    named.map(({ outstanding }) => outstanding),
    currency,
  );
  const most = money(payable, currency);
  if (full.minor > most.minor && !named.every(({ directDebit }) => directDebit))
    return { full: most, discount: { currency, minor: 0 } };
  const earned = named.flatMap(({ discount, discountUntil }) =>
    discount && paidOn <= (discountUntil ?? '') ? discount : [],
  );
  return { full, discount: totalOf(earned, currency) };
}

/** The discount that a payment takes, because it falls short by exactly that. */
export function discountTakenBy({ amount, invoiceIds = [], paidOn }: PaymentInput, finance: FinanceView): Money {
  const { full, discount } = amountToPay(invoiceIds, paidOn, finance);
  return money(amount, finance.currency).minor + discount.minor === full.minor ? discount : { ...discount, minor: 0 };
}

export function settlesBalance(payment: PaymentInput, finance: FinanceView): boolean {
  const { outstanding, currency } = finance;
  const settled = money(payment.amount, currency).minor + discountTakenBy(payment, finance).minor;
  return settled === money(outstanding, currency).minor;
}

/** The part of the order that is not invoiced yet, with its share of the order's tax. It is 0 or more. */
export function restOfOrder({ approved, invoiceAmount, discounts, currency }: FinanceView, orderTax: Decimal | null) {
  const whole = money(approved, currency);
  const minor = Math.max(0, whole.minor - totalOf([invoiceAmount, discounts], currency).minor);
  const tax = orderTax === null ? null : money(new Big(orderTax).times(minor).div(whole.minor), currency);
  return { amount: { currency, minor }, tax };
}

/** From 0 to 1, for drawing a bar. */
export function sharePaid({ paid, invoiceAmount }: FinanceView): number {
  return Number(invoiceAmount) > 0 ? Math.min(1, Math.max(0, Number(paid) / Number(invoiceAmount))) : 0;
}

/** How far what was received falls short of the order, and how far the invoices exceed it. Null for no gap. */
export function matchGaps({ approved, received, invoiceAmount, discounts, currency }: FinanceView) {
  function excess(amounts: Decimal[], over: Decimal): Money | null {
    const gap = subtract(totalOf(amounts, currency), money(over, currency));
    return gap.minor > 0 ? gap : null;
  }
  return { undelivered: excess([approved], received), overInvoiced: excess([invoiceAmount, discounts], approved) };
}
