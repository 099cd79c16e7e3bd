import { msg } from '@countersign/messages';
import Big from 'big.js';
import type { Day } from '../calendar';
import { discountCoding } from '../coding/code-invoice';
import { sealedCodings } from '../coding/invoice-coding';
import type { ActionContext } from '../model/action-context';
import { notVoided } from '../model/entry';
import { newEntry } from '../model/entry-rules';
import type { Invoice, Payment } from '../model/finance-records';
import type { Purchase } from '../model/purchase';
import type { TimelineEntry } from '../model/timeline';
import { money, negate, scale, sum, toAmount, toBig, type Money } from '../money/money';
import { invalid, refuse, type CheckResult, type Refusal } from '../refusal';
import type { InvoiceInput } from './input-schemas';
import { outstandingOn, unpaidInvoices, type UnpaidInvoice } from './open-invoices';

export interface InvoiceDiscount {
  invoiceId: string;
  amount: Money;
}

export function checkDiscountTerms({ discountPercent, discountUntil }: InvoiceInput, issuedOn: Day): CheckResult {
  if (!discountPercent) return discountUntil ? invalid('discountPercent', msg('field.enterPercentage')) : undefined;
  if (Number(discountPercent) <= 0 || Number(discountPercent) >= 100)
    return invalid('discountPercent', msg('invoicing.discountOutOfRange'));
  if (!discountUntil) return invalid('discountUntil', msg('invoicing.chooseDiscountDay'));
  return discountUntil < issuedOn ? invalid('discountUntil', msg('invoicing.discountBeforeInvoice')) : undefined;
}

/**
 * What settling each open invoice by its `discountUntil` saves, by its id. The percentage applies to the invoice less its
 * credit notes. An invoice gives its discount once, and only while more than that is left to pay.
 */
export function discountsOffered(
  purchase: Pick<Purchase, 'invoices' | 'payments' | 'transferItems'>,
): Map<string, Money> {
  const { invoices } = purchase;
  const offered = new Map<string, Money>();
  if (invoices.every(({ discountPercent }) => !discountPercent)) return offered;

  const taken = new Set(notVoided(invoices).flatMap((credit) => (credit.paymentId ? credit.creditsInvoiceId : [])));
  const toPay = unpaidInvoices(purchase).filter(({ atBank }) => !atBank);
  const unpaid = new Map(toPay.map(({ invoice, outstanding }) => [invoice.id, outstanding.minor]));
  for (const { invoice, outstanding: afterCredits } of unpaidInvoices({ invoices, payments: [], transferItems: [] })) {
    if (!invoice.discountPercent || taken.has(invoice.id)) continue;
    const discount = scale(afterCredits, new Big(invoice.discountPercent).div(100));
    if (discount.minor > 0 && discount.minor < (unpaid.get(invoice.id) ?? 0)) offered.set(invoice.id, discount);
  }
  return offered;
}

/** The discounts that a payment on this day earns by settling these invoices. */
export function discountsEarned(purchase: Purchase, paid: readonly UnpaidInvoice[], paidOn: Day): InvoiceDiscount[] {
  const offered = discountsOffered(purchase);
  return paid.flatMap(({ invoice: { id, discountUntil } }) => {
    const amount = offered.get(id);
    return amount && discountUntil && paidOn <= discountUntil ? { invoiceId: id, amount } : [];
  });
}

function whyNoDiscount(paid: readonly UnpaidInvoice[], paidOn: Day, earned: Money) {
  if (earned.minor > 0) return msg('paying.aboveDiscount', { earned });
  const lastDays = paid.flatMap(({ invoice }) => invoice.discountUntil ?? []);
  const until = lastDays.find((day) => day < paidOn);
  return until ? msg('paying.discountEnded', { until }) : undefined;
}

/**
 * The discount of a payment that states none. Going through the invoices in order, it takes their whole discounts if it
 * is exactly what settles them after those.
 */
export function impliedDiscount(
  purchase: Purchase,
  unpaid: readonly UnpaidInvoice[],
  amount: Money,
  paidOn: Day,
): Money {
  const earned = new Map(discountsEarned(purchase, unpaid, paidOn).map((each) => [each.invoiceId, each.amount.minor]));
  let [full, discount] = [0, 0];
  for (const { invoice, outstanding } of unpaid) {
    full += outstanding.minor;
    discount += earned.get(invoice.id) ?? 0;
    if (amount.minor === full) break;
    if (amount.minor === full - discount) return { ...amount, minor: discount };
  }
  return { ...amount, minor: 0 };
}

/** Spreads a payment's discount over the invoices that it pays. */
export function spreadDiscount(
  purchase: Purchase,
  paid: readonly UnpaidInvoice[],
  { amount, discount, paidOn }: { amount: Money; discount: Money; paidOn: Day },
): InvoiceDiscount[] | Refusal {
  if (discount.minor === 0) return [];
  const discounts = discountsEarned(purchase, paid, paidOn);
  const earned = sum(
    discounts.map((each) => each.amount),
    amount.currency,
  );
  let short = outstandingOn(paid) - amount.minor;
  if (discount.minor > earned.minor)
    return refuse('no_discount', { path: 'discount', message: whyNoDiscount(paid, paidOn, earned) });
  if (discount.minor !== short)
    return refuse('no_discount', { path: 'amount', message: msg('paying.discountSettles') });

  return discounts.flatMap((each) => {
    const minor = Math.min(short, each.amount.minor);
    short -= minor;
    return minor > 0 ? { ...each, amount: { ...amount, minor } } : [];
  });
}

/** The share of an invoice's tax that a credit takes back. */
export function taxCredited({ amount, recoverableTax }: Invoice, credit: Money): Money | null {
  return recoverableTax && money(toBig(recoverableTax).times(credit.minor).div(amount.minor), amount.currency);
}

/** A credit for each discount. An invoice that was voided or credited while the money was on its way gets none. */
export function discountCredits(
  context: ActionContext,
  payment: Payment,
  discounts: readonly InvoiceDiscount[],
): Invoice[] {
  if (discounts.length === 0) return [];
  return unpaidInvoices(context.purchase).flatMap(({ invoice, outstanding }) => {
    const discount = discounts.find(({ invoiceId }) => invoiceId === invoice.id)?.amount;
    if (!discount || discount.minor > outstanding.minor) return [];
    const amounts = { amount: negate(discount), recoverableTax: taxCredited(invoice, negate(discount)) };
    return {
      ...newEntry(context),
      number: invoice.number,
      ...amounts,
      issuedOn: payment.paidOn,
      dueDate: payment.paidOn,
      creditsInvoiceId: invoice.id,
      paymentId: payment.id,
      shared: false,
      sharedTotal: null,
      directDebit: false,
      discountPercent: null,
      discountUntil: null,
      dispute: null,
      codings: discountCoding(context, invoice, amounts),
    };
  });
}

/**
 * An invoice that was paid twice has its discount once. So when the payment that took it is voided, it goes to another
 * that the bank made with the discount taken off. `context` is as after the void.
 */
export function discountsPassedOn(context: ActionContext, voided: readonly Invoice[]): Invoice[] {
  const { invoices, payments, transferItems } = context.purchase;
  const unpaid = { ...context, purchase: { ...context.purchase, payments: [], transferItems: [] } };
  return voided.flatMap(({ creditsInvoiceId }) => {
    if (notVoided(invoices).some((each) => each.paymentId && each.creditsInvoiceId === creditsInvoiceId)) return [];
    for (const { invoiceId, paymentId, discount } of transferItems) {
      const payment = notVoided(payments).find(({ id }) => id === paymentId);
      if (payment && invoiceId === creditsInvoiceId && discount.minor > 0)
        return discountCredits(unpaid, payment, [{ invoiceId, amount: discount }]);
    }
    return [];
  });
}

export function aboutPassedOn(credits: readonly Invoice[]): Pick<TimelineEntry, 'discountsPassedOn'> {
  const discountsPassedOn = credits.flatMap(({ id, creditsInvoiceId: invoiceId, paymentId, number, amount }) =>
    invoiceId && paymentId ? { id, invoiceId, paymentId, number, amount: toAmount(amount) } : [],
  );
  return discountsPassedOn.length > 0 ? { discountsPassedOn } : {};
}

/** What the timeline says of a payment's discounts. */
export function aboutDiscounts(credits: readonly Invoice[]): Pick<TimelineEntry, 'discounts' | 'codings'> {
  const discounts = credits.flatMap(({ id, creditsInvoiceId: invoiceId, number, amount }) =>
    invoiceId ? { id, invoiceId, number, amount: toAmount(amount) } : [],
  );
  return discounts.length > 0 ? { discounts, ...sealedCodings(credits) } : {};
}
