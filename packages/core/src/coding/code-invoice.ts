import { msg } from '@countersign/messages';
import type { ActionContext, Guard } from '../model/action-context';
import { actionResult, type Effect } from '../model/action-result';
import type { Coding, CodingRow } from '../model/coding';
import { notVoided } from '../model/entry';
import { isNotVoided } from '../model/entry-rules';
import type { Invoice } from '../model/finance-records';
import { itemOf } from '../model/purchase';
import { toAmount } from '../money/money';
import { invalid, refuse, type Refusal } from '../refusal';
import { codesInvoices } from './access';
import { checkLedgerAccount, enteredRows } from './entered-rows';
import { codingRowsOf, codingsOf, sealedCodings } from './invoice-coding';
import { proposeRows, type CodingClues } from './propose-rows';
import { isSameCoding, rowsFollowing, type InvoiceAmounts } from './row-arithmetic';
import type { CodingCorrection, CodingRowInput } from './schemas';

const MAX_CORRECTIONS = 50;

/** What a person entered, and what the server has looked up. */
export interface CodingContent extends Pick<CodingClues, 'statedRates' | 'ofSupplier'> {
  coding?: CodingRowInput[] | null;
  ledgerAccountId?: string | null;
}

type NewInvoice = InvoiceAmounts & Pick<Invoice, 'creditsInvoiceId'>;

const initialCodings = (rows: readonly CodingRow[], { data }: ActionContext): Coding[] => [
  { rows, codedAt: data.now, correctedOn: null },
];

/** The rows that an invoice gets on this purchase if nobody enters any. */
export function proposedRowsFor({ purchase, data }: ActionContext, invoice: NewInvoice, content: CodingContent) {
  const credited = purchase.invoices.find(({ id }) => id === invoice.creditsInvoiceId);
  // A voided one counts too, so that an invoice which is entered again need not be coded again.
  const last = purchase.invoices.findLast(({ amount, codings }) => amount.minor > 0 && codings.length > 0);
  const clues = {
    ...content,
    chosenAccountId: content.ledgerAccountId,
    credited: credited && codingRowsOf(credited),
    ofOrder: last && codingRowsOf(last),
    categoryAccountId: data.categories.get(purchase.categoryId ?? '')?.ledgerAccountId,
  };
  return proposeRows(invoice, clues, data);
}

/** The `codings` of an invoice or a credit note that is being recorded. */
export function firstCoding(context: ActionContext, invoice: NewInvoice, content: CodingContent): Coding[] | Refusal {
  const { data } = context;
  if (content.coding) {
    const rows = enteredRows(content.coding, invoice, data);
    return Array.isArray(rows) ? initialCodings(rows, context) : rows;
  }
  return (
    checkLedgerAccount('ledgerAccountId', content.ledgerAccountId, data) ??
    (codesInvoices(data) ? initialCodings(proposedRowsFor(context, invoice, content), context) : [])
  );
}

/** The `codings` of the credit that records a discount on `invoice`. */
export const discountCoding = (context: ActionContext, invoice: Invoice, discount: InvoiceAmounts): Coding[] =>
  invoice.codings.length > 0 ? initialCodings(rowsFollowing(codingRowsOf(invoice), discount), context) : [];

export const canBeRecoded: Guard = (context) => {
  if (!codesInvoices(context.data)) return refuse('not_allowed', { message: msg('coding.noAccounts') });
  return itemOf(context.purchase.invoices, context.itemId).paymentId
    ? refuse('not_allowed', { message: msg('coding.discountFollows') })
    : isNotVoided('invoices')(context);
};

/** Its discounts follow the new rows, and so do those of its credit notes that followed the old ones. */
export const correctCoding: Effect<CodingCorrection> = ({ purchase, data, itemId }, { coding }) => {
  const invoice = itemOf(purchase.invoices, itemId);
  const before = codingRowsOf(invoice);
  const rows = enteredRows(coding, invoice, data, before);
  if (!Array.isArray(rows)) return rows;
  if (isSameCoding(rows, before)) return invalid('coding', msg('coding.unchanged'));
  if (invoice.codings.length > MAX_CORRECTIONS)
    return refuse('too_many_entries', { message: msg('coding.tooManyCorrections', { max: MAX_CORRECTIONS }) });

  const withRows = (each: Invoice, next: readonly CodingRow[]): Invoice => ({
    ...each,
    codings: [...codingsOf(each), { rows: next, codedAt: data.now, correctedOn: data.today }],
  });
  const followers = notVoided(purchase.invoices).flatMap((credit) => {
    if (credit.creditsInvoiceId !== invoice.id) return [];
    const [current, next] = [codingRowsOf(credit), rowsFollowing(rows, credit)];
    const follows = credit.paymentId !== null || isSameCoding(current, rowsFollowing(before, credit));
    return follows && !isSameCoding(current, next) ? withRows(credit, next) : [];
  });
  const changed = [withRows(invoice, rows), ...followers];
  const about = { itemId, subject: invoice.number, amount: toAmount(invoice.amount), ...sealedCodings(changed) };
  return actionResult(
    { kind: 'coding_corrected', ...about },
    { invoices: purchase.invoices.map((each) => changed.find(({ id }) => id === each.id) ?? each) },
  );
};
