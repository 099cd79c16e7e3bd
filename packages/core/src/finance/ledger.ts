import { subtract, sum, type Money } from '../money/money';
import { selectedOffer, standing, type Purchase } from '../purchase/purchase';
import type { FinanceStatus } from '../purchase/vocabulary';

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
  if (invoiced.minor === 0) status = 'awaiting_invoice';
  else if (outstanding.minor <= 0) status = 'paid';
  return { invoiced, paid, outstanding, status };
}
