import { acceptancesWith, withLapses } from '../../finance/acceptances';
import { checkNotDuplicate, duplicatesOf, type RecordedInvoice } from '../../finance/duplicates';
import { ledgerOf } from '../../finance/ledger';
import { bills, creditsByInvoice } from '../../finance/open-invoices';
import { isInvoicedInFull } from '../../finance/uninvoiced';
import { formatMoney } from '../../money/format';
import { money, toAmount, toBig, toDecimal, type Money } from '../../money/money';
import { invalid, refuse, type Verdict } from '../../refusal';
import type { CommentInput, InvoiceInput } from '../../schemas/request-inputs';
import { itemOf, replacing, selectedOffer, type Invoice, type Purchase } from '../purchase';
import { goodsReceived } from '../receipts';
import { step, type Effect, type Guard, type Situation } from '../situation';
import { checkAmount, checkEntryDate, checkRecoverableTax, type EntryDays } from './checks';
import { checkVoidReason, entryDays, hasRoomFor, newEntry } from './entries';
import { withSettlement } from './settling';

export interface InvoiceContent extends InvoiceInput {
  /** This supplier's invoices that have the same `invoiceDigitsKey`. */
  similar: readonly RecordedInvoice[];
}

function checkSharedTotal({ sharedInvoice, sharedTotal, invoiceAmount }: InvoiceInput, currency: string): Verdict {
  if (!sharedTotal) return sharedInvoice ? invalid('sharedTotal', 'Enter the total of the whole invoice') : undefined;
  if (Number(sharedTotal) / Number(invoiceAmount) < 1)
    return invalid('sharedTotal', 'The total cannot be less than this order’s share');
  return checkAmount('sharedTotal', sharedTotal, currency);
}

export function checkInvoice(input: InvoiceInput, currency: string, days: EntryDays): Verdict {
  const { invoiceAmount, recoverableTax, issuedOn = days.today, backdated } = input;
  return (
    checkAmount('invoiceAmount', invoiceAmount, currency) ??
    checkRecoverableTax(recoverableTax, invoiceAmount, currency) ??
    checkSharedTotal(input, currency) ??
    checkEntryDate('issuedOn', issuedOn, days, backdated)
  );
}

function checkCredited({ invoices }: Purchase, { creditsInvoiceId, amount }: Invoice): Verdict {
  if (!creditsInvoiceId) return undefined;
  if (amount.minor > 0) return invalid('creditsInvoiceId', 'Only a credit note can name an invoice');
  const credited = bills(invoices).find(({ id }) => id === creditsInvoiceId);
  if (!credited) return invalid('creditsInvoiceId', 'Choose one of this request’s invoices');

  const left = { ...amount, minor: credited.amount.minor - (creditsByInvoice(invoices).get(credited.id) ?? 0) };
  if (left.minor + amount.minor >= 0) return undefined;
  const message = `Only ${formatMoney(left)} of invoice ${credited.number} is left to credit`;
  return refuse('credit_exceeds_invoices', { path: 'invoiceAmount', message });
}

function checkInvoicedSum(purchase: Purchase): Verdict {
  const { invoiced } = ledgerOf(purchase);
  if (invoiced.minor < 0) return refuse('credit_exceeds_invoices', { path: 'invoiceAmount' });
  return checkAmount('invoiceAmount', toDecimal(invoiced), invoiced.currency);
}

/** At the limit there is still room for the invoice that completes the billing, and for credit notes. */
function checkRoom(situation: Situation, invoice: Invoice): Verdict {
  const { purchase } = situation;
  const full = hasRoomFor('invoices')(situation);
  if (!full || invoice.amount.minor < 0) return undefined;
  const { value, moreMayCome } = goodsReceived(purchase);
  const toBill = moreMayCome ? selectedOffer(purchase).amount : value;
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

function newInvoice(situation: Situation, input: InvoiceInput, currency: string): Invoice {
  const sharedTotal = input.sharedTotal ? money(input.sharedTotal, currency) : null;
  return {
    ...newEntry(situation),
    number: input.invoiceNumber,
    amount: money(input.invoiceAmount, currency),
    recoverableTax: taxOf(situation.purchase, input, currency),
    issuedOn: input.issuedOn ?? situation.facts.today,
    dueDate: input.dueDate,
    creditsInvoiceId: input.creditsInvoiceId ?? null,
    shared: sharedTotal !== null,
    sharedTotal,
  };
}

const aboutInvoice = ({ id, number, amount }: Invoice) => ({ itemId: id, subject: number, amount: toAmount(amount) });

export const recordInvoice: Effect<InvoiceContent> = (situation, input) => {
  const { purchase } = situation;
  const { currency } = selectedOffer(purchase).amount;
  const malformed = checkInvoice(input, currency, entryDays(situation));
  if (malformed) return malformed;

  const invoice = newInvoice(situation, input, currency);
  const invoices = [...purchase.invoices, invoice];
  const recorded = { ...invoice, requestNumber: purchase.number };
  const duplicates = duplicatesOf(recorded, input.similar);
  const refusal =
    checkNotDuplicate(recorded, duplicates, input.differentInvoice) ??
    checkCredited(purchase, invoice) ??
    checkInvoicedSum({ ...purchase, invoices }) ??
    checkRoom(situation, invoice);
  if (refusal) return refusal;

  const { issuedOn, creditsInvoiceId, sharedTotal } = invoice;
  const awaitsInvoiceAgain = ledgerOf({ ...purchase, invoices }).status === 'awaiting_invoice';
  return step(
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

export const voidInvoice: Effect<CommentInput> = ({ purchase, facts, itemId }, { comment }) => {
  const invoice = { ...itemOf(purchase.invoices, itemId), voidedAt: facts.now };
  const invoices = replacing(purchase.invoices, invoice);
  const set = withLapses(purchase, { invoices, acceptances: acceptancesWith(purchase, invoices) });
  return checkVoidReason(comment) ?? step({ kind: 'invoice_voided', ...aboutInvoice(invoice), comment }, set);
};

export const leavesNoCreditBehind: Guard = ({ purchase, itemId }) => {
  const { id, amount } = itemOf(purchase.invoices, itemId);
  if (ledgerOf(purchase).invoiced.minor >= amount.minor && !creditsByInvoice(purchase.invoices).has(id))
    return undefined;
  return refuse('credit_exceeds_invoices', { message: 'Void its credit note first' });
};
