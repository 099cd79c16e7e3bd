import Big from 'big.js';
import { scale, subtract, sum, type Decimal, type Money } from '../money/money';
import { selectedOffer, standing, type Invoice, type Purchase } from './purchase';
import { shareReceived } from './receipts';
import type { FinanceStatus } from './vocabulary';

export interface Ledger {
  invoiced: Money;
  paid: Money;
  /** Below 0 when a refund is due. */
  outstanding: Money;
  status: FinanceStatus;
}

/** The sums of an approved purchase, in its selected offer's currency. */
export function ledgerOf(purchase: Purchase): Ledger {
  const { currency } = selectedOffer(purchase).amount;
  const invoices = standing(purchase.invoices).map(({ amount }) => amount);
  const payments = standing(purchase.payments).map(({ amount }) => amount);
  const invoiced = sum(invoices, currency);
  const paid = sum(payments, currency);
  const outstanding = subtract(invoiced, paid);

  let status: FinanceStatus = paid.minor > 0 ? 'part_paid' : 'invoiced';
  if (invoices.length === 0) status = 'awaiting_invoice';
  else if (outstanding.minor <= 0) status = 'paid';
  return { invoiced, paid, outstanding, status };
}

export function receivedValue(purchase: Purchase): Money {
  return scale(selectedOffer(purchase).amount, shareReceived(purchase));
}

/** Whether the invoices have outgrown what approvers have signed for. */
export function isHeld(purchase: Purchase, tolerancePercent: Decimal): boolean {
  const { invoiced } = ledgerOf(purchase);
  if (invoiced.minor <= (purchase.acceptedTotal?.minor ?? 0)) return false;
  const approved = purchase.stage === 'delivery' ? selectedOffer(purchase).amount : receivedValue(purchase);
  return new Big(tolerancePercent).plus(100).times(approved.minor).lt(new Big(invoiced.minor).times(100));
}

/** Payments and credit notes cover the invoices in the order of their due dates. */
export function uncoveredInvoices(purchase: Purchase): { invoice: Invoice; outstanding: Money }[] {
  let left = ledgerOf(purchase).outstanding.minor;
  const lastDueFirst = standing(purchase.invoices)
    .filter(({ amount }) => amount.minor > 0)
    .sort((a, b) => a.dueDate.localeCompare(b.dueDate))
    .reverse();

  const uncovered = [];
  for (const invoice of lastDueFirst) {
    if (left <= 0) break;
    const minor = Math.min(left, invoice.amount.minor);
    uncovered.unshift({ invoice, outstanding: { ...invoice.amount, minor } });
    left -= minor;
  }
  return uncovered;
}
