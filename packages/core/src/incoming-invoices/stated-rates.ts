import { msg } from '@countersign/messages';
import Big from 'big.js';
import { activeTaxCodes, codesInvoices, inputTaxCodes } from '../coding/access';
import { proposedRowsFor } from '../coding/code-invoice';
import { codingView } from '../coding/invoice-coding';
import { isCodeFor, type StatedRate } from '../coding/propose-rows';
import type { CodingRowView } from '../coding/schemas';
import { taxOfInput } from '../finance/invoice-actions';
import { money } from '../money/money';
import type { Check, InvoiceContext } from './invoice-context';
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
export function proposedCodingOf(context: InvoiceContext, values: InvoiceValues): CodingRowView[] | null {
  const { order, lastCoding: ofSupplier } = context;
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

/** Keeps an e-invoice from being recorded unseen while its tax would reach the ledger without a code. */
export const noTaxCode: Check = (context, values) => {
  const lists = context.order?.data;
  const codes = lists ? activeTaxCodes(lists) : [];
  // A credit note follows its invoice, whatever that has.
  if (!lists || codes.length === 0 || !values.invoiceAmount || values.creditsInvoiceId) return undefined;
  const rows = proposedCodingOf(context, values) ?? [];
  if (rows.every(({ taxCode }) => taxCode)) return undefined;

  const needsCode = ({ rate, reverseCharge, amount }: StatedRate) =>
    amount !== 0 && (reverseCharge || (Number(rate) > 0 && inputTaxCodes(lists).length > 0));
  for (const stated of (statedRatesOf(context).find((rates) => rates.length > 0) ?? []).filter(needsCode)) {
    const fitting = codes.filter((code) => isCodeFor(code, stated));
    if (rows.some(({ taxCode }) => fitting.some(({ id }) => id === taxCode?.id))) continue;
    const rate = Number(stated.rate);
    if (fitting.length > 1) return msg('finding.taxCode.several', { codes: fitting.map(({ code }) => code) });
    if (stated.reverseCharge) return msg('finding.taxCode.reverseCharge');
    return msg('finding.taxCode.rate', { rate });
  }
  return undefined;
};
