import Big from 'big.js';
import { currencyDigits } from '../../money/currency';
import { NOTHING_READ, type ReadInvoice } from '../read-invoice';
import { cellsOf, rowTexts, turnedTexts, type Cell, type TextItem } from './cells';
import { isCreditNote } from './credit-note';
import { currencyOf } from './currency';
import { datesOf } from './dates';
import { discountsOf } from './discounts';
import { ibansOf } from './ibans';
import { invoiceNumberOf } from './invoice-number';
import { agreed } from './labels';
import { paymentReferenceOf } from './payment-reference';
import { saysDirectDebit, saysPaid } from './payment-status';
import { requestNumbersIn } from './request-numbers';
import { sellerNamesOf } from './seller-names';
import { taxNumbersIn } from './tax-numbers';
import { totalsOf } from './totals';

/** Each entry of a list is stored, and looked up when the invoice is matched. */
const MAX_LISTED = 50;

function amountsOf(cells: readonly Cell[], creditNote: boolean): Partial<ReadInvoice> {
  const { total, payable, net, tax, paid } = totalsOf(cells);
  const currency = currencyOf(cells, total?.mark);
  const digits = currency ? currencyDigits(currency) : 2;
  // More decimals than the currency has mean that a separator was misread.
  if (!total || !new Big(total.value).round(digits).eq(total.value)) return { currency, alreadyPaid: saysPaid(cells) };

  const sign = creditNote || total.value.startsWith('-') ? -1 : 1;
  const signed = (size?: number) => (size === undefined ? null : new Big(size * sign || 0).toFixed(digits));
  return {
    currency,
    total: signed(total.size),
    net: signed(net),
    tax: signed(tax),
    prepaid: signed(paid),
    payable: signed(payable && (sign < 0 ? payable.size : Number(payable.value))),
    alreadyPaid:
      (sign > 0 && total.size > 0 && (payable ? payable.size === 0 : paid === total.size)) || saysPaid(cells),
  };
}

/** Reads an invoice from the text of its pages. A field that is in doubt stays empty. */
export function readInvoiceText(pages: readonly (readonly TextItem[])[]): ReadInvoice {
  const cells = cellsOf(pages);
  const creditNote = isCreditNote(cells);
  const dates = datesOf(cells);
  const directDebit = saysDirectDebit(cells);
  // With a direct debit, the account that is printed may be the buyer's own.
  const ibans = directDebit ? [] : ibansOf(cells).slice(0, MAX_LISTED);
  const requestNumbers = requestNumbersIn(rowTexts(cells, 'text').join(' ')).slice(0, MAX_LISTED);
  const taxNumbers = taxNumbersIn([...rowTexts(cells, 'folded'), ...turnedTexts(pages)]).slice(0, MAX_LISTED);
  return {
    ...NOTHING_READ,
    ...dates,
    ...amountsOf(cells, creditNote),
    invoiceNumber: invoiceNumberOf(cells),
    creditNote,
    orderReference: agreed(requestNumbers),
    iban: ibans[0] ?? null,
    accounts: ibans.map((number) => ({ number, isIban: true, holder: null, bic: null })),
    paymentReference: paymentReferenceOf(cells),
    discounts: discountsOf(cells, dates.issuedOn),
    directDebit,
    mentions: { requestNumbers, taxNumbers, names: sellerNamesOf(cells) },
  };
}
