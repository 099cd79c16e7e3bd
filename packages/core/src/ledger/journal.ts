import { msg, type Translate } from '@countersign/messages';
import Big from 'big.js';
import type { Day } from '../calendar';
import { codingsOf } from '../coding/invoice-coding';
import type { CodingLists } from '../model/coding';
import { scale, toDecimal, type Decimal } from '../money/money';
import { atFixedRate } from '../reports/figures';
import { isInvoice, ownDayOf, type LedgerInvoice, type LedgerPayment, type MoneyEntry } from './postings';
import type { FixedAccount } from './schemas';

export interface JournalRow {
  debit: string;
  credit: string;
  /** Always above 0. */
  amount: Decimal;
  companyAmount: Decimal | null;
  taxCode: string;
}

/** A posting as it was exported. It holds words and numbers, never ids, so nothing that changes later can alter it. */
export interface JournalEntry {
  /** The request's number and the posting's, as in `PR-2031-0042-3`. */
  reference: string;
  kind: 'invoice' | 'credit_note' | 'discount' | 'payment' | 'refund';
  /** The `reference` of the entry that it takes back. */
  reverses: string | null;
  document: string;
  documentDate: Day;
  dueDate: Day | null;
  paymentReference: string;
  text: string;
  supplier: string;
  /** The supplier's account for as long as the company has entered no number. */
  readableAccount: string;
  request: string;
  costCentre: string;
  currency: string;
  rate: Decimal | null;
  companyCurrency: string;
  rows: JournalRow[];
}

export interface JournalPurchase {
  number: string;
  title: string;
  costCentre: string;
  supplier: { name: string; creditorNumber: string };
  /** That of its final approval. */
  rate: Decimal | null;
  invoices: readonly LedgerInvoice[];
  /** That of its first exported entry. It is kept, so that paying a renamed supplier clears the invoice's account. */
  readableAccount: string | undefined;
}

export interface JournalCompany extends CodingLists {
  currency: string;
  fixedAccounts: Record<FixedAccount, string>;
  /** In the company's language. */
  t: Translate;
}

/** What is debited to an account. Below 0, it is credited. */
interface AccountDebit {
  account: string;
  minor: number;
  taxCode?: string;
  /** The other account, if it is not the supplier's. */
  against?: string;
}

const fixedAccount = (name: FixedAccount, { fixedAccounts, t }: JournalCompany) =>
  fixedAccounts[name] || t(msg(`ledger.account.${name}`));

function invoiceParts(invoice: LedgerInvoice, coding: number, company: JournalCompany): AccountDebit[] {
  return (codingsOf(invoice)[coding]?.rows ?? []).flatMap(({ ledgerAccountId, taxCodeId, amount, tax }) => {
    const { code: taxCode, taxAccount = '', reverseCharge, rate = '0' } = company.taxCodes.get(taxCodeId ?? '') ?? {};
    const coded = company.ledgerAccounts.get(ledgerAccountId ?? '')?.code ?? fixedAccount('expenses', company);
    const inputTax = taxAccount || fixedAccount('inputTax', company);
    // A row that has tax was coded before its code was changed to a reverse charge.
    const owed = reverseCharge && tax.minor === 0 ? scale(amount, new Big(rate).div(100)).minor : 0;
    return [
      {
        account: invoice.paymentId ? fixedAccount('discounts', company) : coded,
        minor: amount.minor - tax.minor,
        taxCode,
      },
      { account: inputTax, minor: tax.minor, taxCode },
      { account: inputTax, minor: owed, taxCode, against: fixedAccount('reverseCharge', company) },
    ];
  });
}

/** Only an invoice that is recorded as already paid brings a payment of the same instant, and without a reference. */
const cameWith = (payment: LedgerPayment, { id, recordedAt }: LedgerInvoice) =>
  payment.reference === '' && payment.recordedAt === recordedAt && payment.invoiceIds.includes(id);

function paymentParts(payment: LedgerPayment, { invoices }: JournalPurchase, company: JournalCompany): AccountDebit[] {
  const paidFrom = invoices.some((invoice) => cameWith(payment, invoice)) ? 'card' : 'bank';
  return [{ account: fixedAccount(paidFrom, company), minor: -payment.amount.minor }];
}

function kindOf(entry: MoneyEntry): JournalEntry['kind'] {
  if (!isInvoice(entry)) return entry.amount.minor < 0 ? 'refund' : 'payment';
  if (entry.paymentId) return 'discount';
  return entry.amount.minor < 0 ? 'credit_note' : 'invoice';
}

/** A payment goes by the numbers of its invoices, with which a ledger matches open items. */
function documentOf(entry: MoneyEntry, { invoices, number }: JournalPurchase): string {
  if (isInvoice(entry)) return entry.number;
  const paid = invoices.filter(({ id }) => entry.invoiceIds.includes(id));
  return paid.map((invoice) => invoice.number).join(', ') || entry.reference || number;
}

/** In a plain-text ledger, a colon starts a sub-account and two spaces end the name. */
const asAccountName = (name: string) => name.replace(/[:\s]+/g, ' ').trim();

export function journalEntry(
  entry: MoneyEntry,
  { coding, position }: { coding: number; position: number },
  purchase: JournalPurchase,
  company: JournalCompany,
): JournalEntry {
  const { t } = company;
  const { supplier, rate, title } = purchase;
  const { currency } = entry.amount;
  const readableAccount =
    purchase.readableAccount ?? `${t(msg('ledger.account.payables'))}:${asAccountName(supplier.name)}`;
  const payables = supplier.creditorNumber || company.fixedAccounts.payables || readableAccount;
  const converted = (minor: number) => atFixedRate({ minor, currency }, rate, company.currency) ?? 0;
  const parts = isInvoice(entry) ? invoiceParts(entry, coding, company) : paymentParts(entry, purchase, company);

  // The running total is converted, so that the rounded rows add up to the converted whole.
  const totals = new Map<string, number>();
  const rows = parts
    .filter(({ minor }) => minor !== 0)
    .map(({ account, minor, taxCode = '', against = payables }): JournalRow => {
      const total = totals.get(against) ?? 0;
      const companyMinor = Math.abs(converted(total + minor) - converted(total));
      totals.set(against, total + minor);
      return {
        ...(minor > 0 ? { debit: account, credit: against } : { debit: against, credit: account }),
        amount: toDecimal({ minor: Math.abs(minor), currency }),
        companyAmount: rate === null ? null : toDecimal({ minor: companyMinor, currency: company.currency }),
        taxCode,
      };
    });

  const kind = kindOf(entry);
  return {
    reference: referenceOf(purchase.number, position),
    kind,
    reverses: null,
    document: documentOf(entry, purchase),
    documentDate: ownDayOf(entry),
    dueDate: isInvoice(entry) && kind === 'invoice' ? entry.dueDate : null,
    paymentReference: isInvoice(entry) ? '' : entry.reference,
    text: t(msg(`ledger.text.${kind}`, { supplier: supplier.name, title })),
    supplier: supplier.name,
    readableAccount,
    request: purchase.number,
    costCentre: purchase.costCentre,
    currency,
    rate,
    companyCurrency: company.currency,
    rows,
  };
}

const referenceOf = (requestNumber: string, position: number) => `${requestNumber}-${position + 1}`;

/** Takes back exactly the accounts and amounts that were exported, whatever has changed since. */
export function reversalOf(exported: JournalEntry, position: number, t: Translate): JournalEntry {
  return {
    ...exported,
    reference: referenceOf(exported.request, position),
    reverses: exported.reference,
    text: t(msg('ledger.text.reversal', { text: exported.text })),
    rows: exported.rows.map((row) => ({ ...row, debit: row.credit, credit: row.debit })),
  };
}
