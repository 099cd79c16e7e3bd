import Big from 'big.js';
import { codesInvoices } from '../coding/access';
import { proposedRowsFor, type CodingContent } from '../coding/code-invoice';
import { codingView } from '../coding/invoice-coding';
import type { StatedRate } from '../coding/propose-rows';
import type { CodingRowView } from '../coding/schemas';
import { taxOfInput } from '../finance/invoice-actions';
import { money } from '../money/money';
import type { InvoiceContext } from './invoice-context';
import { isSpread, linesForOrder, recordingCurrency, withLineTax } from './invoice-values';
import type { InvoiceValues } from './schemas';

/** The tax categories of UNTDID 5305 in which the buyer owes the tax: reverse charge, and supply within the EU. */
const OWED_BY_BUYER: (string | null)[] = ['AE', 'K'];

/** An e-invoice's amounts by tax rate. For a share, those of the order's own lines come first. */
export function statedRatesOf(context: InvoiceContext): StatedRate[][] {
  const { taxRates, currency } = context.read;
  if (taxRates.length === 0) return [];
  const minorOf = (amount: Big) => money(amount, recordingCurrency(context)).minor;
  const ofWhole = taxRates.map(({ rate, category, net, tax }) => ({
    rate: rate ?? '0',
    reverseCharge: OWED_BY_BUYER.includes(category),
    amount: minorOf(new Big(net ?? 0).plus(tax ?? 0)),
  }));
  if (ofWhole.some(({ amount }) => !Number.isSafeInteger(amount))) return [];
  if (!isSpread(context) || (currency ?? recordingCurrency(context)) !== recordingCurrency(context)) return [ofWhole];

  const ofLines = linesForOrder(context).flatMap((line) => {
    const stated = ofWhole.find(({ rate }) => Number(rate) === Number(line.taxRate));
    const amount = minorOf(withLineTax([line]));
    return stated && Number.isSafeInteger(amount) ? { ...stated, amount } : [];
  });
  return [ofLines, ofWhole];
}

/** The rows that recording these values would give. Null without an order, or in a company that codes no invoices. */
export function proposedCodingOf(
  context: InvoiceContext,
  values: InvoiceValues,
  ofSupplier: CodingContent['ofSupplier'],
): CodingRowView[] | null {
  const { order } = context;
  if (!order || !codesInvoices(order.data)) return null;
  const currency = recordingCurrency(context);
  const { invoiceAmount, creditsInvoiceId = null } = values;
  const invoice = {
    amount: money(invoiceAmount ?? '0', currency),
    recoverableTax: invoiceAmount ? taxOfInput(order.purchase, { ...values, invoiceAmount }, currency) : null,
    creditsInvoiceId,
  };
  const statedRates = invoiceAmount ? statedRatesOf(context) : [];
  return codingView(proposedRowsFor(order, invoice, { statedRates, ofSupplier }), order.data);
}
