import { DAY } from '../../calendar';
import { money, toAmount, toDecimal } from '../../money/money';
import { refuse, type Verdict } from '../../refusal';
import type { CommentInput, InvoiceInput } from '../../schemas/request-inputs';
import { ledgerOf } from '../ledger';
import { itemOf, replacing, selectedOffer, type Invoice, type Purchase } from '../purchase';
import { step, type Effect, type Guard } from '../situation';
import { checkAmount, checkRecoverableTax } from './checks';
import { checkVoidReason, newEntry } from './entries';
import { withEntry } from './settling';

/** Suppliers may start their numbering again each year. */
export const DUPLICATE_INVOICE_WINDOW = 365 * DAY;

export interface InvoiceContent extends InvoiceInput {
  /** The numbers of the requests on which this supplier's invoice number already stands, within the window. */
  alreadyOn: readonly string[];
}

export function checkInvoice({ invoiceAmount, recoverableTax }: InvoiceInput, currency: string): Verdict {
  return (
    checkAmount('invoiceAmount', invoiceAmount, currency) ??
    checkRecoverableTax(recoverableTax, invoiceAmount, currency)
  );
}

function checkNotDuplicate(purchase: Purchase, { invoiceNumber, alreadyOn, sharedInvoice }: InvoiceContent): Verdict {
  const here = alreadyOn.includes(purchase.number);
  if (alreadyOn.length === 0 || (sharedInvoice && !here)) return undefined;
  return refuse('duplicate_invoice', {
    // Only an invoice of another request can be confirmed as shared.
    path: here ? 'invoiceNumber' : 'sharedInvoice',
    message: `Invoice ${invoiceNumber} from this supplier is already recorded on ${here ? purchase.number : alreadyOn.join(', ')}`,
  });
}

function checkInvoicedSum(purchase: Purchase): Verdict {
  const { invoiced } = ledgerOf(purchase);
  if (invoiced.minor < 0) return refuse('credit_exceeds_invoices', { path: 'invoiceAmount' });
  return checkAmount('invoiceAmount', toDecimal(invoiced), invoiced.currency);
}

const aboutInvoice = ({ id, number, amount }: Invoice) => ({ itemId: id, subject: number, amount: toAmount(amount) });

export const recordInvoice: Effect<InvoiceContent> = (situation, input) => {
  const { purchase } = situation;
  const { currency } = selectedOffer(purchase).amount;
  const refusal = checkInvoice(input, currency) ?? checkNotDuplicate(purchase, input);
  if (refusal) return refusal;

  const invoice: Invoice = {
    ...newEntry(situation),
    number: input.invoiceNumber,
    amount: money(input.invoiceAmount, currency),
    recoverableTax: input.recoverableTax ? money(input.recoverableTax, currency) : null,
    dueDate: input.dueDate,
    shared: input.alreadyOn.length > 0,
  };
  const invoices = [...purchase.invoices, invoice];
  const kind = invoice.amount.minor < 0 ? 'credit_note_recorded' : 'invoice_recorded';
  return (
    checkInvoicedSum({ ...purchase, invoices }) ??
    step(
      { kind, ...aboutInvoice(invoice), sharedInvoice: invoice.shared || undefined },
      withEntry(purchase, { invoices }),
    )
  );
};

export const voidInvoice: Effect<CommentInput> = ({ purchase, facts, itemId }, { comment }) => {
  const invoice = { ...itemOf(purchase.invoices, itemId), voidedAt: facts.now };
  const invoices = replacing(purchase.invoices, invoice);
  return checkVoidReason(comment) ?? step({ kind: 'invoice_voided', ...aboutInvoice(invoice), comment }, { invoices });
};

export const leavesNoCreditBehind: Guard = ({ purchase, itemId }) => {
  if (ledgerOf(purchase).invoiced.minor >= itemOf(purchase.invoices, itemId).amount.minor) return undefined;
  return refuse('credit_exceeds_invoices', { message: 'Void its credit note first' });
};
