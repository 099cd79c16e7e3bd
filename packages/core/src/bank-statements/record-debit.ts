import { msg } from '@countersign/messages';
import { bankChange } from '../bank-files/send-to-bank';
import type { Day } from '../calendar';
import { refuseAtBank } from '../finance/at-bank';
import { bookPayment } from '../finance/book-payment';
import { discountsEarned } from '../finance/discounts';
import { outstandingOn, unpaidInvoices } from '../finance/open-invoices';
import type { ActionContext } from '../model/action-context';
import type { Change } from '../model/action-result';
import { totalMinor, type Money } from '../money/money';
import { refuse, type Refusal } from '../refusal';

export interface DebitOnRequest {
  invoiceIds: string[];
  amount: Money;
}

/** The money has left, so no hold refuses it. It must still be exactly what settles the invoices. */
export function recordDebit(
  context: ActionContext,
  { invoiceIds, amount }: DebitOnRequest,
  { paidOn, reference }: { paidOn: Day; reference: string },
): Change | Refusal {
  const { purchase } = context;
  const unpaid = unpaidInvoices(purchase).filter(({ invoice }) => invoiceIds.includes(invoice.id));
  const sent = unpaid.find(({ atBank }) => atBank);
  if (sent) return refuseAtBank(sent.invoice);

  const short = outstandingOn(unpaid) - amount.minor;
  const discounts = short === 0 ? [] : discountsEarned(purchase, unpaid, paidOn);
  if (unpaid.length < invoiceIds.length || short !== totalMinor(discounts))
    return refuse('stale_version', { message: msg('statement.changedSince') });
  return bankChange(context, bookPayment(context, { paidOn, amount, reference, invoiceIds, discounts }));
}
