import { groupBy } from '../collections';
import type { Money } from '../money/money';
import type { Named } from '../schemas/common';
import { isQrIban, structuredReference, type StructuredReference } from './references';
import type { ByHandReason } from './schemas';
import { totalSent, type InvoiceToSend } from './send-to-bank';

export interface TransferAccount {
  iban: string;
  bic: string | null;
  holder: string;
  /** The holder in the characters that SEPA takes. Empty if none is left. */
  sepaName: string;
}

export interface Payer extends TransferAccount {
  hasAddress: boolean;
}

export interface InvoiceToTransfer extends InvoiceToSend {
  supplier: Named;
  /** The supplier's confirmed account. */
  account: TransferAccount;
  /** What the supplier's own document asks to be quoted. */
  paymentReference: string | null;
}

export interface PlannedTransfer<Item> extends Pick<InvoiceToTransfer, 'supplier' | 'account'> {
  amount: Money;
  reference: StructuredReference | null;
  /** What tells the supplier which invoices it pays, if there is no structured reference. */
  texts: string[];
  /** Why SEPA cannot carry it, or null. */
  byHand: ByHandReason | null;
  items: Item[];
}

const EEA = 'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IS IT LI LT LU LV MT NL NO PL PT RO SE SI SK'.split(' ');
const SEPA = [...EEA, ...'AD AL CH GB GI MC MD ME MK RS SM VA'.split(' ')];
const MOST_BY_SEPA = 99_999_999_999;

const isIn = (countries: string[], { iban }: TransferAccount) => countries.includes(iban.slice(0, 2));

/** Banks then need the supplier's BIC and the payer's address. */
export const leavesEea = (payer: TransferAccount, payee: TransferAccount) => !isIn(EEA, payer) || !isIn(EEA, payee);

function whyByHand(payer: Payer, payee: TransferAccount, { minor, currency }: Money): ByHandReason | null {
  if (currency !== 'EUR') return 'currency';
  if (!isIn(SEPA, payer) || !isIn(SEPA, payee)) return 'country';
  if (isQrIban(payee.iban)) return 'qr_account';
  if (leavesEea(payer, payee) && !payee.bic) return 'no_bic';
  if (leavesEea(payer, payee) && !payer.hasAddress) return 'no_address';
  if (!payer.sepaName || !payee.sepaName) return 'name';
  return minor > MOST_BY_SEPA ? 'amount' : null;
}

const referenceOf = ({ paymentReference, account }: InvoiceToTransfer) =>
  structuredReference(paymentReference ?? '', account.iban);

function remittanceTextOf({ invoice: { number }, paymentReference }: InvoiceToTransfer): string {
  if (!paymentReference) return number;
  return paymentReference.includes(number) ? paymentReference : `${number} ${paymentReference}`;
}

/**
 * One transfer for each supplier and currency, and one for each invoice that has a structured reference. The shares of
 * an invoice for several orders stay together. Those that SEPA carries come first.
 */
export function planTransfers<Item extends InvoiceToTransfer>(
  payer: Payer,
  invoices: readonly Item[],
): PlannedTransfer<Item>[] {
  const groups = groupBy(invoices, (item) => {
    const { supplier, amount, invoice } = item;
    const reference = referenceOf(item);
    return [supplier.id, amount.currency, reference && (invoice.shared ? reference.value : invoice.id)].join();
  });
  return [...groups.values()]
    .map((items) => {
      const [first] = items;
      const { supplier, account } = first;
      const amount = totalSent(items, first.amount);
      const texts = [...new Set(items.map(remittanceTextOf))];
      const byHand = whyByHand(payer, account, amount);
      return { supplier, account, amount, reference: referenceOf(first), texts, byHand, items };
    })
    .sort((a, b) => Number(!!a.byHand) - Number(!!b.byHand) || a.supplier.name.localeCompare(b.supplier.name));
}
