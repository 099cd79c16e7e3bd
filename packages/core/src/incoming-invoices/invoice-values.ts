import Big from 'big.js';
import { addDays, type Day } from '../calendar';
import type { InvoiceInput } from '../finance/input-schemas';
import { balanceBeforeDiscounts } from '../finance/outstanding-balance';
import { selectedOffer } from '../model/purchase';
import { orderPrice } from '../model/purchase-total';
import { isCurrency } from '../money/currency';
import { money, scale, toBig, toDecimal, type Decimal, type Money } from '../money/money';
import { supplierOf } from '../sourcing/compare-offers';
import { amountToRecord, invoicesNamedBy } from './amount-to-record';
import type { InvoiceContext } from './invoice-context';
import { orderNumbersOfLine } from './order-numbers';
import type { ReadLine } from './read-invoice';
import { recoveryOf, type Recovery } from './recoverable-tax';
import { MAX_CHECKED_LINES, type InvoiceValues } from './schemas';

/** The currency in which it would be recorded. */
export function recordingCurrency({ read, order, company }: InvoiceContext): string {
  if (order) return orderPrice(order.purchase).amount.currency;
  return read.currency && isCurrency(read.currency) ? read.currency : company.currency;
}

/** Undefined where the invoice is in another currency, so that its figures are never taken for the order's. */
export function amountsOf(context: InvoiceContext) {
  const { read, order } = context;
  const currency = recordingCurrency(context);
  return (read.currency ?? currency) === currency ? amountToRecord(read, currency, order?.purchase) : undefined;
}

export const isSpread = ({ furtherOrders, shares }: InvoiceContext) => furtherOrders.length + shares.length > 0;

/** The lines that are for the matched order. Of an invoice for several, those are the ones that name it. */
export function linesForOrder(context: InvoiceContext): ReadLine[] {
  const { read, order } = context;
  if (!order || read.lines.length > MAX_CHECKED_LINES) return [];
  if (!isSpread(context)) return read.lines;
  return read.lines.filter((line) => orderNumbersOfLine(line)[0] === order.purchase.number);
}

const taxOfLines = (lines: readonly ReadLine[]) =>
  lines.reduce((sum, { net, taxRate }) => sum.plus(new Big(net ?? 0).times(taxRate ?? 0).div(100)), new Big(0));

export const withLineTax = (lines: readonly ReadLine[]) =>
  lines.reduce((sum, { net }) => sum.plus(net ?? 0), taxOfLines(lines));

/** The last order takes the rest. Any other takes its lines' part, or else what is not invoiced on it yet. */
function shareOf(context: InvoiceContext, whole: Money): Money {
  const { read, order, shares, furtherOrders } = context;
  const rest = shares.reduce((left, { amount }) => left - amount.minor, whole.minor);
  if (!order || furtherOrders.length === 0) return { ...whole, minor: rest };

  const [own, all] = [withLineTax(linesForOrder(context)), withLineTax(read.lines)];
  const uninvoiced = orderPrice(order.purchase).amount.minor - balanceBeforeDiscounts(order.purchase).invoiced.minor;
  const share = own.eq(0) || all.eq(0) ? uninvoiced : scale(whole, own.div(all)).minor;
  return { ...whole, minor: share / rest > 0 && share / rest < 1 ? share : rest };
}

/** A share's part of the tax. If the share is its own lines' part, their rates count, which may differ from the others'. */
function taxShareOf(context: InvoiceContext, share: Money, whole: Money, { part, coversRate }: Recovery): Big {
  const inProportion = part.times(share.minor).div(whole.minor);
  if (share.minor === whole.minor) return inProportion;
  const [own, all] = [linesForOrder(context), context.read.lines];
  if (own.length === 0 || withLineTax(all).eq(0) || taxOfLines(all).eq(0)) return inProportion;
  const byLines = scale(whole, withLineTax(own).div(withLineTax(all)));
  const isOwnLines = Math.abs(byLines.minor - share.minor) <= context.shares.length;
  const covered = own.filter(({ taxRate }) => coversRate(taxRate));
  return isOwnLines ? taxOfLines(covered).div(taxOfLines(all)) : inProportion;
}

/** An e-invoice that sets no term is due at once. Any other may have a term that was not read. */
function dueDateOf({ read: { dueDate, issuedOn }, source, order }: InvoiceContext): Day | undefined {
  if (dueDate || !issuedOn) return dueDate ?? undefined;
  const days = order && supplierOf(selectedOffer(order.purchase), order.data).paymentDays;
  if (typeof days === 'number') return addDays(issuedOn, days);
  return order && source === 'e_invoice' ? issuedOn : undefined;
}

/** The best discount that can still be had. One on a part of the invoice becomes a smaller one on all of it. */
function discountOf({ read, company }: InvoiceContext, whole: Money): InvoiceValues {
  const usable = read.discounts.flatMap(({ percent, until, base }) => {
    const part = base && toBig(whole).gt(base) ? new Big(base).div(toBig(whole)) : 1;
    const onWhole = new Big(percent).times(part).round(2, Big.roundDown);
    const isValid = until && until >= (read.issuedOn ?? until) && onWhole.gt(0) && onWhole.lt(100);
    return isValid ? { discountPercent: onWhole.toFixed(), discountUntil: until } : [];
  });
  return usable.find(({ discountUntil }) => discountUntil >= company.today) ?? usable.at(-1) ?? {};
}

function paymentTermsOf(context: InvoiceContext, whole: Money, amount: Money, prepaid: Money): InvoiceValues {
  const { read, shares } = context;
  // What was prepaid goes to the first shares.
  const left = shares.reduce((minor, share) => minor - share.amount.minor, prepaid.minor);
  if (read.alreadyPaid || left >= amount.minor) return { alreadyPaid: true };
  return {
    ...(left > 0 && { prepaid: toDecimal({ ...prepaid, minor: left }) }),
    ...(read.directDebit && { directDebit: true }),
    ...discountOf(context, whole),
  };
}

/** What recording an incoming invoice enters. A field that cannot be told is left out. */
export function invoiceValuesOf(context: InvoiceContext): InvoiceValues {
  const { read, order, started, shares } = context;
  const [firstShare] = shares;
  const header = {
    invoiceNumber: firstShare?.number ?? read.invoiceNumber ?? undefined,
    issuedOn: firstShare?.issuedOn ?? read.issuedOn ?? undefined,
    dueDate: dueDateOf(context),
    // A request that was started from an invoice is always younger than it.
    ...(started && started.id === order?.purchase.id && { backdated: true }),
  };
  const amounts = amountsOf(context);
  const whole = firstShare?.sharedTotal ?? amounts?.amount;
  if (!whole?.minor || whole.currency !== recordingCurrency(context))
    return { ...header, alreadyPaid: read.alreadyPaid, directDebit: read.directDebit && !read.alreadyPaid };

  const amount = shareOf(context, whole);
  const [named, another] = invoicesNamedBy(read, order?.purchase);
  const credited = amount.minor < 0 && !another ? named : undefined;
  const recovery = amounts?.tax && recoveryOf(context, credited);
  const tax = amounts?.tax && recovery && scale(amounts.tax, taxShareOf(context, amount, whole, recovery));
  return {
    ...header,
    invoiceAmount: toDecimal(amount),
    ...(tax && { recoverableTax: toDecimal(tax) }),
    ...(amount.minor !== whole.minor && { sharedInvoice: true, sharedTotal: toDecimal(whole) }),
    ...(amount.minor > 0
      ? paymentTermsOf(context, whole, amount, amounts?.prepaid ?? { ...whole, minor: 0 })
      : credited && { creditsInvoiceId: credited.id }),
  };
}

export function taxInProportion(
  { invoiceAmount, recoverableTax }: Partial<InvoiceInput>,
  amount: Decimal,
  currency: string,
): Decimal | undefined {
  if (!invoiceAmount || !recoverableTax) return undefined;
  return toDecimal(money(new Big(recoverableTax).times(amount).div(invoiceAmount), currency));
}

/** Lays a caller's fields over the values, and adjusts those values that depend on them. */
export function withOverrides(values: InvoiceValues, given: Partial<InvoiceInput>, currency: string) {
  const proposed = values.invoiceAmount;
  const isCredit = Number(given.invoiceAmount ?? proposed) < 0;
  const dependent: Partial<InvoiceInput> = {
    ...(given.invoiceAmount && { recoverableTax: taxInProportion(values, given.invoiceAmount, currency) }),
    ...(given.sharedInvoice !== undefined && {
      sharedTotal: given.sharedInvoice ? (values.sharedTotal ?? proposed) : null,
    }),
    ...((isCredit || given.directDebit) && { alreadyPaid: false }),
    ...((isCredit || given.alreadyPaid) && { directDebit: false }),
    ...((isCredit || given.alreadyPaid !== undefined || Number(given.invoiceAmount) < Number(proposed)) && {
      prepaid: null,
    }),
    ...((isCredit || given.discountPercent === null) && { discountPercent: null, discountUntil: null }),
    ...(!isCredit && { creditsInvoiceId: null }),
  };
  return { ...values, ...dependent, ...given };
}
