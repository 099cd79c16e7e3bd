import { msg } from '@countersign/messages';
import Big from 'big.js';
import type { Day } from '../calendar';
import { proposePayment } from '../finance/payable';
import type { ActionContext } from '../model/action-context';
import { isApproved, selectedOffer } from '../model/purchase';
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

/** Keeps each invoice that may be transferred and, with those kept before it, stays within what its request allows. */
export function withinPayable(invoices: readonly OpenInvoice[]): OpenInvoice[] {
  const minorOf = ({ amount, currency }: Amount) => money(amount, currency).minor;
  const totals = new Map<string, number>();
  return invoices.filter(({ request, outstanding, heldBy, directDebit, bankFileId }) => {
    if (heldBy === 'dispute' || directDebit || bankFileId) return false;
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

/** What settling an open invoice on this day saves, if anything. */
export function discountOn({ discount }: OpenInvoice, day: Day): Amount | undefined {
  return discount && day <= discount.until ? discount.amount : undefined;
}

/** An invoice that a run paid, with the discount that was taken on it. */
export interface PaidInvoice extends OpenInvoice {
  discountTaken?: Amount;
}

export function amountPaid({ outstanding, discountTaken }: PaidInvoice): Amount {
  return toAmount(money(new Big(outstanding.amount).minus(discountTaken?.amount ?? 0), outstanding.currency));
}

/** One payment for each request, which settles those of its invoices that were paid. */
export function runPayments(paid: readonly PaidInvoice[]): RunPayment[] {
  return [...new Set(paid.map(({ request }) => request.id))].flatMap((requestId) => {
    const invoices = paid.filter(({ request }) => request.id === requestId);
    const version = Math.min(...invoices.map(({ request }) => request.version));
    const invoiceIds = invoices.map(({ id }) => id);
    const [discount] = totalsPerCurrency(invoices.flatMap(({ discountTaken }) => discountTaken ?? []));
    const totals = totalsPerCurrency(invoices.map(amountPaid));
    return totals.map(({ amount }) => ({ requestId, version, invoiceIds, amount, discount: discount?.amount }));
  });
}

/** A run settles all the invoices that it names, and none of them may be on hold or a direct debit. */
export function checkRunPayment({ purchase, data }: ActionContext, payment: RunPayment & { paidOn: Day }): CheckResult {
  const { version, invoiceIds, amount, discount } = payment;
  if (version !== purchase.version) return refuse('stale_version');
  if (!isApproved(purchase) || invoiceIds.length === 0) return invalid('invoiceIds', msg('paying.unknownInvoice'));
  const { transfers, discounts, leftOut } = proposePayment(purchase, data, payment);
  if (leftOut[0]) return leftOut[0].refusal;

  const { currency } = selectedOffer(purchase).amount;
  const totalOf = (parts: { amount: Money }[]) =>
    sum(
      parts.map((part) => part.amount),
      currency,
    );
  const outstanding = totalOf([...transfers, ...discounts]);
  const takesWholeDiscount = !discount && toBig(totalOf(transfers)).eq(amount);
  if (
    takesWholeDiscount ||
    toBig(outstanding)
      .minus(discount ?? 0)
      .eq(amount)
  )
    return undefined;
  return invalid('amount', msg('paying.runAmountDiffers', { outstanding }));
}
