import { notVoided, selectedOffer, type Purchase } from '../model/purchase';
import type { FinanceStatus } from '../model/vocabulary';
import { subtract, sum, type Money } from '../money/money';

export interface InvoiceBalance {
  invoiced: Money;
  paid: Money;
  /** Below 0 when a refund is due. */
  outstanding: Money;
  status: FinanceStatus;
}

/** The sums of an approved purchase, in its selected offer's currency. */
export function invoiceBalance(purchase: Purchase): InvoiceBalance {
  const { currency } = selectedOffer(purchase).amount;
  const invoices = notVoided(purchase.invoices).map(({ amount }) => amount);
  const payments = notVoided(purchase.payments).map(({ amount }) => amount);
  const invoiced = sum(invoices, currency);
  const paid = sum(payments, currency);
  const outstanding = subtract(invoiced, paid);

  let status: FinanceStatus = paid.minor > 0 ? 'part_paid' : 'invoiced';
  if (invoiced.minor === 0) status = 'awaiting_invoice';
  else if (outstanding.minor <= 0) status = 'paid';
  return { invoiced, paid, outstanding, status };
}
