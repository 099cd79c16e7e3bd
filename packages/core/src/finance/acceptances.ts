import type { Acceptance, Purchase } from '../model/purchase';
import { amountAtBank, bills, billsInForce } from './open-invoices';
import { balanceBeforeDiscounts, invoiceBalance } from './outstanding-balance';
import { excessesOf } from './excesses';

/** Those who may not accept an excess on this purchase, because they recorded one of its invoices. */
export function invoiceRecorders({ invoices }: Purchase): string[] {
  return [...new Set(bills(invoices).map(({ recordedBy }) => recordedBy))];
}

/** What is at the bank was sent while they held, so they go on covering it. */
export function endAcceptances(purchase: Purchase, ends: (acceptance: Acceptance) => boolean): Acceptance[] {
  const { paid } = balanceBeforeDiscounts(purchase);
  const paidWhenEnded = { ...paid, minor: paid.minor + amountAtBank(purchase) };
  return purchase.acceptances.map((each) => (!each.paidWhenEnded && ends(each) ? { ...each, paidWhenEnded } : each));
}

/**
 * The acceptances after a change to the invoices. One ends if an invoice that it covered is voided or credited in full.
 */
export function acceptancesWith(purchase: Purchase, invoices: Purchase['invoices']): Acceptance[] {
  const gone = [bills, billsInForce].flatMap((among) => {
    const left = new Set(among(invoices).map(({ id }) => id));
    return among(purchase.invoices).filter(({ id }) => !left.has(id));
  });
  return endAcceptances(purchase, ({ invoiceIds }) => gone.some(({ id }) => invoiceIds.includes(id)));
}

function hasNothingInvoicedOrPaid(purchase: Purchase): boolean {
  const { invoiced, paid } = invoiceBalance(purchase);
  return invoiced.minor === 0 && paid.minor === 0;
}

/**
 * Extends a change so that it also clears the decisions that no longer apply:
 * - `askedFor`, if that excess is gone
 * - a first signature on an excess, if the excess is gone or has another total
 * - "no more invoices", if nothing is invoiced or paid any more
 */
export function withLapsedDecisions(purchase: Purchase, change: Partial<Purchase>): Partial<Purchase> {
  const after = { ...purchase, ...change };
  const isUndone = purchase.invoicingClosedOn && hasNothingInvoicedOrPaid(after) && !hasNothingInvoicedOrPaid(purchase);
  const set = isUndone ? { invoicingClosedOn: null, ...change } : change;
  if (!after.askedFor && after.firstSignatures.length === 0) return set;
  const excesses = excessesOf(after);
  return {
    ...set,
    askedFor: excesses.some(({ kind }) => kind === after.askedFor) ? after.askedFor : null,
    firstSignatures: after.firstSignatures.filter(
      (signature) =>
        signature.kind === 'change' ||
        excesses.some(({ kind, total }) => kind === signature.kind && total.minor === signature.total.minor),
    ),
  };
}
