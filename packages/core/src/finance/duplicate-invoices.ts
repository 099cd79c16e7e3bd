import { msg } from '@countersign/messages';
import { DAY, daysBetween } from '../calendar';
import type { Invoice } from '../model/finance-records';
import { isSameAmount, sum, type Money } from '../money/money';
import { invalid, refuse, type CheckResult } from '../refusal';
import { fold } from '../text-matching';

/** Suppliers may start their numbering again each year. */
const NUMBERS_REPEAT_AFTER_DAYS = 365;

/** An invoice from the same supplier that is not voided, on any request. */
export interface RecordedInvoice extends Pick<
  Invoice,
  'number' | 'amount' | 'issuedOn' | 'recordedAt' | 'shared' | 'sharedTotal'
> {
  requestNumber: string;
}

/** Two spellings of an invoice number: with its leading zeros, as in `R-007`, and without, as in `R-7`. */
function spellings(number: string, ignored: RegExp): string[] {
  const typed = fold(number);
  return [typed, typed.replace(/\d+/g, (run) => run.replace(/^0+(?=\d)/, ''))].map((each) => each.replace(ignored, ''));
}

function matchWithout(ignored: RegExp, one: string, other: string): boolean {
  const others = spellings(other, ignored);
  return spellings(one, ignored).some((spelling, index) => spelling === others[index]);
}

export const isSameNumber = (one: string, other: string) => matchWithout(/[^\p{L}\p{N}]/gu, one, other);
const hasSameDigits = (one: string, other: string) => /\d/.test(fold(one)) && matchWithout(/\D/g, one, other);
/** A number's digits other than 0. Any two numbers that match have it in common, so it finds the ones to compare. */
export function invoiceDigitsKey(number: string): string {
  return fold(number).replace(/[^1-9]/g, '');
}

export function isSameInvoice(one: RecordedInvoice, other: RecordedInvoice): boolean {
  const daysApart = Math.min(
    Math.abs(daysBetween(one.issuedOn, other.issuedOn)),
    Math.abs(one.recordedAt - other.recordedAt) / DAY,
  );
  if (daysApart >= NUMBERS_REPEAT_AFTER_DAYS) return false;
  if (isSameNumber(one.number, other.number)) return true;
  const amountsOf = ({ amount, sharedTotal }: RecordedInvoice) => (sharedTotal ? [amount, sharedTotal] : [amount]);
  return (
    hasSameDigits(one.number, other.number) &&
    amountsOf(one).some((amount) => amountsOf(other).some((each) => isSameAmount(amount, each)))
  );
}

/** The recorded invoices that look like this one. If one covers several orders, its entries on all of them count. */
export function duplicatesOf(invoice: RecordedInvoice, recorded: readonly RecordedInvoice[]): RecordedInvoice[] {
  const shares = recorded.filter((other) => other.shared && isSameInvoice(invoice, other));
  return recorded.filter((other) => [invoice, ...shares].some((each) => isSameInvoice(each, other)));
}

const requestsOf = (invoices: readonly RecordedInvoice[]) =>
  [...new Set(invoices.map(({ requestNumber }) => requestNumber))].sort();

function checkShares(invoice: RecordedInvoice, total: Money, duplicates: readonly RecordedInvoice[]): CheckResult {
  const path = 'sharedTotal';
  const others = duplicates.filter(({ amount }) => amount.minor < 0 === total.minor < 0);
  const foreign = others.find(({ amount }) => amount.currency !== total.currency);
  if (foreign)
    return invalid(
      path,
      msg('invoicing.sharedInOtherCurrency', {
        currency: foreign.amount.currency,
        requestNumber: foreign.requestNumber,
      }),
    );

  for (const { sharedTotal, requestNumber } of others)
    if (sharedTotal && sharedTotal.minor !== total.minor)
      return invalid(path, msg('invoicing.sharedWithOtherTotal', { sharedTotal, requestNumber }));

  const recorded = sum(
    others.map(({ amount }) => amount),
    total.currency,
  );
  if (Math.abs(recorded.minor + invoice.amount.minor) <= Math.abs(total.minor)) return undefined;
  return refuse('duplicate_invoice', {
    path,
    message: msg('invoicing.sharesAboveTotal', { recorded, requests: requestsOf(others), total }),
  });
}

/** Finance can answer that it is a different invoice or, if it is on other requests only, that it covers several orders. */
export function checkNotDuplicate(
  invoice: RecordedInvoice,
  duplicates: readonly RecordedInvoice[],
  differentInvoice = false,
): CheckResult {
  const here = duplicates.filter(({ requestNumber }) => requestNumber === invoice.requestNumber);
  if (invoice.sharedTotal && here.length === 0) return checkShares(invoice, invoice.sharedTotal, duplicates);
  const found = here.length > 0 ? here : duplicates;
  const [first] = found;
  if (!first || (differentInvoice && !invoice.sharedTotal)) return undefined;
  return refuse('duplicate_invoice', {
    path: here.length > 0 ? 'invoiceNumber' : 'sharedInvoice',
    message: msg('invoicing.duplicate', {
      number: first.number,
      amount: first.sharedTotal ?? first.amount,
      requests: requestsOf(found),
    }),
  });
}
