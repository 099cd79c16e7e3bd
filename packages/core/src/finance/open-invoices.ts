import { notVoided, type Invoice, type Purchase } from '../model/purchase';
import type { Money } from '../money/money';

const totalOf = (entries: readonly { amount: Money }[]) =>
  entries.reduce((total, { amount }) => total + amount.minor, 0);
const idsOf = (invoices: readonly Invoice[]) => invoices.map(({ id }) => id);
const byDueDate = (one: Invoice, other: Invoice) => one.dueDate.localeCompare(other.dueDate);

/** The invoices that are neither voided nor credit notes. */
export function bills(invoices: readonly Invoice[]): Invoice[] {
  return notVoided(invoices).filter(({ amount }) => amount.minor > 0);
}

/** Minor units by the id of the invoice that is credited, and under null for credit notes that name none. */
export function creditsByInvoice(invoices: readonly Invoice[]): Map<string | null, number> {
  const credits = new Map<string | null, number>();
  for (const { amount, creditsInvoiceId } of notVoided(invoices))
    if (amount.minor < 0) credits.set(creditsInvoiceId, (credits.get(creditsInvoiceId) ?? 0) - amount.minor);
  return credits;
}

/** Takes an amount off these invoices, one after another, and answers how much of it they took. */
function deduct(open: Map<string, number>, minor: number, ids: readonly string[]): number {
  let left = minor;
  for (const id of ids) {
    const part = Math.min(left, open.get(id) ?? 0);
    if (part <= 0) continue;
    open.set(id, (open.get(id) ?? 0) - part);
    left -= part;
  }
  return minor - left;
}

/**
 * The invoices that are not voided or fully credited. A credit note that names no invoice cancels an invoice of exactly
 * its amount, if there is one.
 */
export function billsInForce(invoices: readonly Invoice[]): Invoice[] {
  const open = new Map<string, number>();
  for (const { id, amount, creditsInvoiceId } of notVoided(invoices)) {
    if (amount.minor > 0) open.set(id, amount.minor);
    else {
      const meant = creditsInvoiceId ?? [...open.keys()].findLast((each) => open.get(each) === -amount.minor);
      deduct(open, -amount.minor, [...(meant ? [meant] : []), ...idsOf(bills(invoices).sort(byDueDate))]);
    }
  }
  return invoices.filter(({ id }) => open.get(id));
}

/** What the invoices in force come to before any part credit, in minor units. */
export const totalBilled = (invoices: readonly Invoice[]) => totalOf(billsInForce(invoices));

export interface UnpaidInvoice {
  invoice: Invoice;
  outstanding: Money;
}

/**
 * The invoices with money outstanding, earliest due date first. Credit notes and payments go to the invoices that they
 * name, or else to those due first. If a paid invoice was later voided or credited, its payment goes to the newest
 * invoice, which is usually the replacement.
 */
export function unpaidInvoices({ invoices, payments }: Pick<Purchase, 'invoices' | 'payments'>): UnpaidInvoice[] {
  const dueFirst = bills(invoices).sort(byDueDate);
  const open = new Map(dueFirst.map(({ id, amount }) => [id, amount.minor]));
  // Refunds lower this, so the invoice that was covered last is open again.
  let toCover = totalOf(dueFirst) - totalOf(notVoided(invoices)) + totalOf(notVoided(payments));
  const schedule = (minor: number, ids: readonly string[]) => (toCover -= deduct(open, Math.min(minor, toCover), ids));

  const credits = creditsByInvoice(invoices);
  const paid = notVoided(payments).filter(({ amount }) => amount.minor > 0);
  const unnamed = (credits.get(null) ?? 0) + totalOf(paid.filter(({ invoiceIds }) => invoiceIds.length === 0));
  for (const [id, minor] of credits) if (id) schedule(minor, [id]);
  for (const { amount, invoiceIds } of paid) schedule(amount.minor, invoiceIds);
  schedule(unnamed, idsOf(dueFirst));
  schedule(toCover, idsOf(bills(invoices)).reverse());

  return dueFirst
    .map((invoice) => ({ invoice, outstanding: { ...invoice.amount, minor: open.get(invoice.id) ?? 0 } }))
    .filter(({ outstanding }) => outstanding.minor > 0);
}
