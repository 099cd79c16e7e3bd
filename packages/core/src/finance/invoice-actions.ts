import { msg } from '@countersign/messages';
import { addDays, type Day } from '../calendar';
import { firstCoding, type CodingContent } from '../coding/code-invoice';
import { sealedCodings } from '../coding/invoice-coding';
import type { ActionContext, Guard } from '../model/action-context';
import type { CommentInput } from '../model/action-inputs';
import { actionResult, type ActionResult, type Effect } from '../model/action-result';
import { notVoided } from '../model/entry';
import { hasRoomFor } from '../model/entry-limits';
import { checkVoidReason, entryDays, isNotVoided, newEntry } from '../model/entry-rules';
import type { Invoice } from '../model/finance-records';
import { checkAmount, checkEntryDate, checkRecoverableTax, type EntryDays } from '../model/input-checks';
import { itemOf, replacing, selectedOffer, type Purchase } from '../model/purchase';
import { orderPrice } from '../model/purchase-total';
import type { TimelineEntry } from '../model/timeline';
import { money, toAmount, toDecimal, totalMinor, type Money } from '../money/money';
import { goodsReceived } from '../orders/goods-received';
import { invalid, refuse, type CheckResult } from '../refusal';
import { supplierOf } from '../sourcing/compare-offers';
import { acceptancesWith, withLapsedDecisions } from './acceptances';
import { checkLeavesWhatIsAtBank, refuseAtBank } from './at-bank';
import { bookPayment } from './book-payment';
import { withSettlement } from './close-finance';
import { checkDiscountTerms, taxCredited } from './discounts';
import { inheritedDispute } from './disputes';
import { checkNotDuplicate, duplicatesOf, isSameNumber, type RecordedInvoice } from './duplicate-invoices';
import type { InvoiceInput } from './input-schemas';
import { bills, creditsByInvoice, itemsAtBank } from './open-invoices';
import { invoiceBalance } from './outstanding-balance';
import { isInvoicedInFull } from './uninvoiced';

export interface InvoiceContent extends InvoiceInput, Pick<CodingContent, 'statedRates' | 'ofSupplier'> {
  /** This supplier's invoices that have the same `invoiceDigitsKey`. */
  similar: readonly RecordedInvoice[];
  /** The incoming invoice that it is recorded from. */
  original?: TimelineEntry['original'];
}

function checkSharedTotal({ sharedInvoice, sharedTotal, invoiceAmount }: InvoiceInput, currency: string): CheckResult {
  if (!sharedTotal) return sharedInvoice ? invalid('sharedTotal', msg('invoicing.enterSharedTotal')) : undefined;
  if (Number(sharedTotal) / Number(invoiceAmount) < 1) return invalid('sharedTotal', msg('invoicing.totalBelowShare'));
  return checkAmount('sharedTotal', sharedTotal, currency);
}

const PAYMENT_TERMS = ['alreadyPaid', 'prepaid', 'directDebit', 'discountPercent'] as const;

function checkPaymentTerms(input: InvoiceInput): CheckResult {
  const stated = PAYMENT_TERMS.find((term) => input[term]);
  if (stated && Number(input.invoiceAmount) < 0) return invalid(stated, msg('invoicing.notOnCreditNote'));
  return input.alreadyPaid && input.directDebit
    ? invalid('directDebit', msg('invoicing.paidOrDirectDebit'))
    : undefined;
}

function checkPrepaid({ prepaid, invoiceAmount }: InvoiceInput, currency: string): CheckResult {
  if (!prepaid) return undefined;
  if (Number(prepaid) > Number(invoiceAmount)) return invalid('prepaid', msg('invoicing.prepaidAboveAmount'));
  return checkAmount('prepaid', prepaid, currency);
}

export function checkInvoice(input: InvoiceInput, currency: string, days: EntryDays): CheckResult {
  const { invoiceAmount, recoverableTax, issuedOn = days.today, backdated } = input;
  return (
    checkAmount('invoiceAmount', invoiceAmount, currency) ??
    checkRecoverableTax(recoverableTax, invoiceAmount, currency) ??
    checkSharedTotal(input, currency) ??
    checkEntryDate('issuedOn', issuedOn, days, backdated) ??
    checkPaymentTerms(input) ??
    checkPrepaid(input, currency) ??
    checkDiscountTerms(input, issuedOn)
  );
}

const hasDiscountTaken = (invoices: readonly Invoice[], id: string) =>
  notVoided(invoices).some(({ paymentId, creditsInvoiceId }) => paymentId && creditsInvoiceId === id);

function checkCredited({ invoices }: Purchase, { creditsInvoiceId, amount }: Invoice): CheckResult {
  if (!creditsInvoiceId) return undefined;
  if (amount.minor > 0) return invalid('creditsInvoiceId', msg('invoicing.onlyCreditNotesName'));
  const credited = bills(invoices).find(({ id }) => id === creditsInvoiceId);
  if (!credited) return invalid('creditsInvoiceId', msg('invoicing.chooseOwnInvoice'));

  const left = { ...amount, minor: credited.amount.minor - (creditsByInvoice(invoices).get(credited.id) ?? 0) };
  if (left.minor + amount.minor >= 0) return undefined;
  const code = hasDiscountTaken(invoices, credited.id) ? 'invoicing.leftAfterDiscount' : 'invoicing.leftToCredit';
  const message = msg(code, { left, number: credited.number });
  return refuse('credit_exceeds_invoices', { path: 'invoiceAmount', message });
}

function checkInvoicedSum(purchase: Purchase): CheckResult {
  const { invoiced } = invoiceBalance(purchase);
  if (invoiced.minor < 0) return refuse('credit_exceeds_invoices', { path: 'invoiceAmount' });
  return checkAmount('invoiceAmount', toDecimal(invoiced), invoiced.currency);
}

/**
 * A request that has the most invoices allowed still accepts credit notes, and the invoice that completes the billing.
 */
function checkRoom(context: ActionContext, invoice: Invoice): CheckResult {
  const { purchase } = context;
  const full = hasRoomFor('invoices')(context);
  if (!full || invoice.amount.minor < 0) return undefined;
  const { value, moreMayCome } = goodsReceived(purchase);
  const toBill = moreMayCome ? orderPrice(purchase).amount : value;
  const after = { ...purchase, invoices: [...purchase.invoices, invoice] };
  return isInvoicedInFull(toBill, after) ? undefined : { ...full, path: 'invoiceAmount' };
}

/** A credit note that states no tax takes back its share of the tax on the invoice that it names. */
export function taxOfInput(
  { invoices }: Purchase,
  input: Pick<InvoiceInput, 'invoiceAmount' | 'recoverableTax' | 'creditsInvoiceId'>,
  currency: string,
): Money | null {
  if (input.recoverableTax) return money(input.recoverableTax, currency);
  const credited = invoices.find(({ id }) => id === input.creditsInvoiceId);
  return credited ? taxCredited(credited, money(input.invoiceAmount, currency)) : null;
}

/** Undefined if there is something to pay, and the supplier has no payment days. */
function usualDueDate({ purchase, data }: ActionContext, input: InvoiceInput): Day | undefined {
  const { issuedOn = data.today, alreadyPaid, invoiceAmount } = input;
  if (alreadyPaid || Number(invoiceAmount) < 0) return issuedOn;
  const { paymentDays } = supplierOf(selectedOffer(purchase), data);
  return paymentDays === null ? undefined : addDays(issuedOn, paymentDays);
}

function newInvoice(context: ActionContext, input: InvoiceInput & { dueDate: Day }, currency: string): Invoice {
  const sharedTotal = input.sharedTotal ? money(input.sharedTotal, currency) : null;
  return {
    ...newEntry(context),
    number: input.invoiceNumber,
    amount: money(input.invoiceAmount, currency),
    recoverableTax: taxOfInput(context.purchase, input, currency),
    issuedOn: input.issuedOn ?? context.data.today,
    dueDate: input.dueDate,
    creditsInvoiceId: input.creditsInvoiceId ?? null,
    shared: sharedTotal !== null,
    sharedTotal,
    directDebit: input.directDebit ?? false,
    discountPercent: input.discountPercent ?? null,
    discountUntil: input.discountUntil ?? null,
    paymentId: null,
    codings: [],
    dispute: Number(input.invoiceAmount) > 0 ? inheritedDispute(context.purchase, input.invoiceNumber) : null,
  };
}

/** The voided invoices that this one enters again: it is the first since their voiding, with the same number or amount. */
function enteredAgainBy(invoice: Invoice, invoices: readonly Invoice[]): Invoice[] {
  const lastRecordedAt = Math.max(...bills(invoices).map(({ recordedAt }) => recordedAt));
  return invoices.filter(
    ({ voidedAt, number, amount }) =>
      voidedAt !== null &&
      voidedAt > lastRecordedAt &&
      amount.minor > 0 &&
      (isSameNumber(number, invoice.number) || amount.minor === invoice.amount.minor),
  );
}

/**
 * What an invoice takes over of the money that was paid on voided ones: what is now a refund due or, if it enters one of
 * them again, also what has passed to the order's other invoices meanwhile.
 */
function paidOnVoided(purchase: Purchase, invoice: Invoice): number {
  const payments = notVoided(purchase.payments);
  const paidOn = (some: Invoice[]) =>
    totalMinor(payments.filter(({ invoiceIds }) => some.some(({ id }) => invoiceIds.includes(id))));

  const voided = purchase.invoices.filter(({ voidedAt }) => voidedAt !== null);
  const refundDue = Math.min(paidOn(voided), -invoiceBalance(purchase).outstanding.minor);
  const replaced = enteredAgainBy(invoice, purchase.invoices);
  const refunded = -totalMinor(payments.filter(({ amount }) => amount.minor < 0));
  return Math.max(0, refundDue, Math.min(paidOn(replaced), totalMinor(replaced)) - refunded);
}

/** The payment for what is already paid of an invoice. One that replaces a voided invoice takes over what that was paid. */
function paymentWith(
  context: ActionContext,
  invoice: Invoice,
  paid: Money,
  set: Partial<Purchase>,
): ActionResult | undefined {
  const { purchase } = context;
  const amount = { ...paid, minor: paid.minor - paidOnVoided(purchase, invoice) };
  if (amount.minor <= 0) return undefined;
  const made = { paidOn: invoice.issuedOn, amount, reference: '', invoiceIds: [invoice.id] };
  return bookPayment({ ...context, purchase: { ...purchase, ...set } }, made);
}

function aboutPaymentWith({ event: { itemId, amount, beyondApproval, despite } }: ActionResult) {
  return { payment: itemId && amount ? { id: itemId, amount } : undefined, beyondApproval, despite };
}

const aboutTerms = ({ directDebit, discountPercent, discountUntil, dispute }: Invoice) => ({
  ...(directDebit && { directDebit }),
  ...(discountPercent && discountUntil && { discountPercent, discountUntil }),
  ...(dispute && { keepsHold: true, comment: dispute.reason }),
});

const aboutInvoice = ({ id, number, amount }: Invoice) => ({ itemId: id, subject: number, amount: toAmount(amount) });

export const recordInvoice: Effect<InvoiceContent> = (context, input) => {
  const { purchase } = context;
  const { currency } = selectedOffer(purchase).amount;
  const malformed = checkInvoice(input, currency, entryDays(context));
  if (malformed) return malformed;
  const dueDate = input.dueDate ?? usualDueDate(context, input);
  if (!dueDate) return invalid('dueDate', msg('field.chooseDate'));

  const uncoded = newInvoice(context, { ...input, dueDate }, currency);
  const codings = firstCoding(context, uncoded, input);
  if (!Array.isArray(codings)) return codings;
  const invoice = { ...uncoded, codings };
  const invoices = [...purchase.invoices, invoice];
  const recorded = { ...invoice, requestNumber: purchase.number };
  const duplicates = duplicatesOf(recorded, input.similar);
  const refusal =
    checkNotDuplicate(recorded, duplicates, input.differentInvoice) ??
    checkCredited(purchase, invoice) ??
    checkInvoicedSum({ ...purchase, invoices }) ??
    checkLeavesWhatIsAtBank(purchase, -invoice.amount.minor, 'invoiceAmount') ??
    checkRoom(context, invoice);
  if (refusal) return refusal;

  const { issuedOn, creditsInvoiceId, sharedTotal } = invoice;
  const awaitsInvoiceAgain = invoiceBalance({ ...purchase, invoices }).status === 'awaiting_invoice';
  const set = {
    invoices,
    acceptances: acceptancesWith(purchase, invoices),
    invoicingClosedOn: awaitsInvoiceAgain ? null : purchase.invoicingClosedOn,
  };
  const paid = input.alreadyPaid ? invoice.amount : input.prepaid && money(input.prepaid, currency);
  const payment = paid ? paymentWith(context, invoice, paid, set) : undefined;
  return actionResult(
    {
      kind: invoice.amount.minor < 0 ? 'credit_note_recorded' : 'invoice_recorded',
      ...aboutInvoice(invoice),
      issuedOn,
      ...(creditsInvoiceId && { invoiceIds: [creditsInvoiceId] }),
      ...(sharedTotal
        ? { sharedInvoice: true, sharedTotal: toAmount(sharedTotal) }
        : duplicates.length > 0 && { differentInvoice: true }),
      ...aboutTerms(invoice),
      ...sealedCodings([invoice]),
      ...(input.original && { original: input.original }),
      ...(payment && aboutPaymentWith(payment)),
    },
    payment ? { ...set, ...payment.set } : withSettlement(purchase, set),
  );
};

export const voidInvoice: Effect<CommentInput> = ({ purchase, data, itemId }, { comment }) => {
  const invoice = { ...itemOf(purchase.invoices, itemId), voidedAt: data.now };
  const invoices = replacing(purchase.invoices, invoice);
  const set = withLapsedDecisions(purchase, { invoices, acceptances: acceptancesWith(purchase, invoices) });
  return checkVoidReason(comment) ?? actionResult({ kind: 'invoice_voided', ...aboutInvoice(invoice), comment }, set);
};

export const canBeVoided: Guard = (context) =>
  itemOf(context.purchase.invoices, context.itemId).paymentId
    ? refuse('discount_taken')
    : isNotVoided('invoices')(context);

export const invoiceNeedNotWaitForBank: Guard = ({ purchase, itemId }) => {
  const invoice = itemOf(purchase.invoices, itemId);
  if (itemsAtBank(purchase).some(({ invoiceId }) => invoiceId === itemId)) return refuseAtBank(invoice);
  return checkLeavesWhatIsAtBank(purchase, invoice.amount.minor);
};

export const leavesNoCreditBehind: Guard = ({ purchase, itemId }) => {
  const { id, amount } = itemOf(purchase.invoices, itemId);
  if (hasDiscountTaken(purchase.invoices, id)) return refuse('discount_taken');
  if (invoiceBalance(purchase).invoiced.minor >= amount.minor && !creditsByInvoice(purchase.invoices).has(id))
    return undefined;
  return refuse('credit_exceeds_invoices', { message: msg('invoicing.voidCreditNoteFirst') });
};
