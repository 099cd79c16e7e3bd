import { msg } from '@countersign/messages';
import { unpaidInvoices } from '../finance/open-invoices';
import { isApproved, type Purchase } from '../model/purchase';
import { money, sum, toAmount, toBig, type Amount, type Money } from '../money/money';
import { invalid, refuse, type CheckResult } from '../refusal';
import type { RequestDetail } from '../workflow/detail/schemas';
import type { RunPayment } from './query-schemas';
import type { OpenInvoice } from './view-schemas';

export function totalsPerCurrency(amounts: readonly (Money | Amount)[]): Amount[] {
  const totals = new Map<string, number>();
  for (const each of amounts) {
    const { minor, currency } = 'minor' in each ? each : money(each.amount, each.currency);
    totals.set(currency, (totals.get(currency) ?? 0) + minor);
  }
  return [...totals].sort(([a], [b]) => a.localeCompare(b)).map(([currency, minor]) => toAmount({ minor, currency }));
}

/** Keeps each invoice that, with those kept before it, stays within what may be paid now on its request. */
export function withinPayable(invoices: readonly OpenInvoice[]): OpenInvoice[] {
  const minorOf = ({ amount, currency }: Amount) => money(amount, currency).minor;
  const totals = new Map<string, number>();
  return invoices.filter(({ request, outstanding }) => {
    const total = (totals.get(request.id) ?? 0) + minorOf(outstanding);
    const fits = total <= minorOf(request.payable);
    if (fits) totals.set(request.id, total);
    return fits;
  });
}

/** Those of the invoices that are paid in full, each with the date and reference of its last payment. */
export function settledInvoices({ finance }: RequestDetail, invoiceIds: readonly string[]) {
  const { invoices = [], payments = [] } = finance ?? {};
  return invoices
    .filter(({ id, outstanding }) => invoiceIds.includes(id) && Number(outstanding) === 0)
    .flatMap(({ id }) => {
      const last = payments.filter((payment) => !payment.voided && payment.invoiceIds.includes(id)).at(-1);
      return last ? [{ invoiceId: id, paidOn: last.paidOn, reference: last.reference }] : [];
    });
}

/** One payment for each request, of all that is outstanding on those of its invoices that were paid. */
export function runPayments(paid: readonly OpenInvoice[]): RunPayment[] {
  return [...new Set(paid.map(({ request }) => request.id))].flatMap((requestId) => {
    const invoices = paid.filter(({ request }) => request.id === requestId);
    const version = Math.min(...invoices.map(({ request }) => request.version));
    const invoiceIds = invoices.map(({ id }) => id);
    const totals = totalsPerCurrency(invoices.map(({ outstanding }) => outstanding));
    return totals.map(({ amount }) => ({ requestId, version, invoiceIds, amount }));
  });
}

/** A run pays all that is outstanding on the invoices that it names. */
export function checkRunPayment(purchase: Purchase, { version, invoiceIds, amount }: RunPayment): CheckResult {
  if (version !== purchase.version) return refuse('stale_version');
  const open = isApproved(purchase) ? unpaidInvoices(purchase) : [];
  const named = open.filter(({ invoice }) => invoiceIds.includes(invoice.id));
  const [first] = named;
  if (!first || named.length < invoiceIds.length) return invalid('invoiceIds', msg('paying.unknownInvoice'));

  const outstanding = sum(
    named.map((each) => each.outstanding),
    first.outstanding.currency,
  );
  if (toBig(outstanding).eq(amount)) return undefined;
  return invalid('amount', msg('paying.runAmountDiffers', { outstanding }));
}
