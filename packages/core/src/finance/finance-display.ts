import { money, subtract, sum, type Decimal, type Money } from '../money/money';
import type { FinanceView } from './view-schemas';

/** Credit notes and refunds are the entries below 0. */
export function isNegative(amount: Decimal): boolean {
  return Number(amount) < 0;
}

export function isRefundDue({ outstanding }: FinanceView): boolean {
  return isNegative(outstanding);
}

/** What must still be paid, or come back, as a positive amount. */
export function amountToSettle({ outstanding, currency }: FinanceView): Money {
  return { minor: Math.abs(money(outstanding, currency).minor), currency };
}

/** What a payment of these invoices comes to: all that is outstanding on them, as far as it may be paid now. */
export function amountToPay(invoiceIds: readonly string[], { invoices, payable, currency }: FinanceView): Money {
  const named = invoices.filter(({ id }) => invoiceIds.includes(id));
  const outstanding = sum(
    named.map((invoice) => money(invoice.outstanding, currency)),
    currency,
  );
  return { currency, minor: Math.min(outstanding.minor, money(payable, currency).minor) };
}

export function settlesBalance(payment: Decimal, { outstanding, currency }: FinanceView): boolean {
  return money(payment, currency).minor === money(outstanding, currency).minor;
}

/** From 0 to 1, for drawing a bar. */
export function sharePaid({ paid, invoiceAmount }: FinanceView): number {
  return Number(invoiceAmount) > 0 ? Math.min(1, Math.max(0, Number(paid) / Number(invoiceAmount))) : 0;
}

/** How far what was received falls short of the order, and how far the invoices exceed it. Null for no gap. */
export function matchGaps({ approved, received, invoiceAmount, currency }: FinanceView) {
  function excess(amount: Decimal, over: Decimal): Money | null {
    const gap = subtract(money(amount, currency), money(over, currency));
    return gap.minor > 0 ? gap : null;
  }
  return { undelivered: excess(approved, received), overInvoiced: excess(invoiceAmount, approved) };
}
