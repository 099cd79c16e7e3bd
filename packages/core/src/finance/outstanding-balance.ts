import { notVoided } from '../model/entry';
import { selectedOffer, type Purchase } from '../model/purchase';
import type { FinanceStatus } from '../model/vocabulary';
import { subtract, sum, type Money } from '../money/money';
import { discountsTaken } from './open-invoices';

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

/**
 * The sums as if each discount had been paid. Whatever is compared with the order uses these, so that a discount neither
 * leaves goods uninvoiced nor makes room for a further invoice.
 */
export function balanceBeforeDiscounts(purchase: Purchase): InvoiceBalance {
  const balance = invoiceBalance(purchase);
  const discounts = discountsTaken(purchase.invoices);
  const raised = ({ minor, currency }: Money) => ({ minor: minor + discounts, currency });
  return { ...balance, invoiced: raised(balance.invoiced), paid: raised(balance.paid) };
}
