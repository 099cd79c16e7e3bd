import { msg } from '@countersign/messages';
import type { ActionContext, Guard } from '../model/action-context';
import type { CommentInput } from '../model/action-inputs';
import { actionResult, type Effect } from '../model/action-result';
import { checkVoidReason, entryDays, newEntry } from '../model/entries';
import { hasRoomFor } from '../model/entry-limits';
import { checkAmount, checkEntryDate, checkRecoverableTax, type EntryDays } from '../model/input-checks';
import { itemOf, replacing, selectedOffer, type Invoice, type Purchase } from '../model/purchase';
import { orderPrice } from '../model/purchase-total';
import { money, toAmount, toBig, toDecimal, type Money } from '../money/money';
import { goodsReceived } from '../orders/goods-received';
import { invalid, refuse, type CheckResult } from '../refusal';
import { acceptancesWith, withLapsedDecisions } from './acceptances';
import { withSettlement } from './close-finance';
import { checkNotDuplicate, duplicatesOf, type RecordedInvoice } from './duplicate-invoices';
import type { InvoiceInput } from './input-schemas';
import { bills, creditsByInvoice } from './open-invoices';
import { invoiceBalance } from './outstanding-balance';
import { isInvoicedInFull } from './uninvoiced';

export interface InvoiceContent extends InvoiceInput {
  /** This supplier's invoices that have the same `invoiceDigitsKey`. */
  similar: readonly RecordedInvoice[];
}

function checkSharedTotal({ sharedInvoice, sharedTotal, invoiceAmount }: InvoiceInput, currency: string): CheckResult {
  if (!sharedTotal) return sharedInvoice ? invalid('sharedTotal', msg('invoicing.enterSharedTotal')) : undefined;
  if (Number(sharedTotal) / Number(invoiceAmount) < 1) return invalid('sharedTotal', msg('invoicing.totalBelowShare'));
  return checkAmount('sharedTotal', sharedTotal, currency);
}

export function checkInvoice(input: InvoiceInput, currency: string, days: EntryDays): CheckResult {
  const { invoiceAmount, recoverableTax, issuedOn = days.today, backdated } = input;
  return (
    checkAmount('invoiceAmount', invoiceAmount, currency) ??
    checkRecoverableTax(recoverableTax, invoiceAmount, currency) ??
    checkSharedTotal(input, currency) ??
    checkEntryDate('issuedOn', issuedOn, days, backdated)
  );
}

function checkCredited({ invoices }: Purchase, { creditsInvoiceId, amount }: Invoice): CheckResult {
  if (!creditsInvoiceId) return undefined;
  if (amount.minor > 0) return invalid('creditsInvoiceId', msg('invoicing.onlyCreditNotesName'));
  const credited = bills(invoices).find(({ id }) => id === creditsInvoiceId);
  if (!credited) return invalid('creditsInvoiceId', msg('invoicing.chooseOwnInvoice'));

  const left = { ...amount, minor: credited.amount.minor - (creditsByInvoice(invoices).get(credited.id) ?? 0) };
  if (left.minor + amount.minor >= 0) return undefined;
  const message = msg('invoicing.leftToCredit', { left, number: credited.number });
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
function taxOf({ invoices }: Purchase, input: InvoiceInput, currency: string): Money | null {
  if (input.recoverableTax) return money(input.recoverableTax, currency);
  const credited = invoices.find(({ id }) => id === input.creditsInvoiceId);
  if (!credited?.recoverableTax) return null;
  return money(toBig(credited.recoverableTax).times(input.invoiceAmount).div(toBig(credited.amount)), currency);
}

function newInvoice(context: ActionContext, input: InvoiceInput, currency: string): Invoice {
  const sharedTotal = input.sharedTotal ? money(input.sharedTotal, currency) : null;
  return {
    ...newEntry(context),
    number: input.invoiceNumber,
    amount: money(input.invoiceAmount, currency),
    recoverableTax: taxOf(context.purchase, input, currency),
    issuedOn: input.issuedOn ?? context.data.today,
    dueDate: input.dueDate,
    creditsInvoiceId: input.creditsInvoiceId ?? null,
    shared: sharedTotal !== null,
    sharedTotal,
  };
}

const aboutInvoice = ({ id, number, amount }: Invoice) => ({ itemId: id, subject: number, amount: toAmount(amount) });

export const recordInvoice: Effect<InvoiceContent> = (context, input) => {
  const { purchase } = context;
  const { currency } = selectedOffer(purchase).amount;
  const malformed = checkInvoice(input, currency, entryDays(context));
  if (malformed) return malformed;

  const invoice = newInvoice(context, input, currency);
  const invoices = [...purchase.invoices, invoice];
  const recorded = { ...invoice, requestNumber: purchase.number };
  const duplicates = duplicatesOf(recorded, input.similar);
  const refusal =
    checkNotDuplicate(recorded, duplicates, input.differentInvoice) ??
    checkCredited(purchase, invoice) ??
    checkInvoicedSum({ ...purchase, invoices }) ??
    checkRoom(context, invoice);
  if (refusal) return refusal;

  const { issuedOn, creditsInvoiceId, sharedTotal } = invoice;
  const awaitsInvoiceAgain = invoiceBalance({ ...purchase, invoices }).status === 'awaiting_invoice';
  return actionResult(
    {
      kind: invoice.amount.minor < 0 ? 'credit_note_recorded' : 'invoice_recorded',
      ...aboutInvoice(invoice),
      issuedOn,
      ...(creditsInvoiceId && { invoiceIds: [creditsInvoiceId] }),
      ...(sharedTotal
        ? { sharedInvoice: true, sharedTotal: toAmount(sharedTotal) }
        : duplicates.length > 0 && { differentInvoice: true }),
    },
    withSettlement(purchase, {
      invoices,
      acceptances: acceptancesWith(purchase, invoices),
      invoicingClosedOn: awaitsInvoiceAgain ? null : purchase.invoicingClosedOn,
    }),
  );
};

export const voidInvoice: Effect<CommentInput> = ({ purchase, data, itemId }, { comment }) => {
  const invoice = { ...itemOf(purchase.invoices, itemId), voidedAt: data.now };
  const invoices = replacing(purchase.invoices, invoice);
  const set = withLapsedDecisions(purchase, { invoices, acceptances: acceptancesWith(purchase, invoices) });
  return checkVoidReason(comment) ?? actionResult({ kind: 'invoice_voided', ...aboutInvoice(invoice), comment }, set);
};

export const leavesNoCreditBehind: Guard = ({ purchase, itemId }) => {
  const { id, amount } = itemOf(purchase.invoices, itemId);
  if (invoiceBalance(purchase).invoiced.minor >= amount.minor && !creditsByInvoice(purchase.invoices).has(id))
    return undefined;
  return refuse('credit_exceeds_invoices', { message: msg('invoicing.voidCreditNoteFirst') });
};
