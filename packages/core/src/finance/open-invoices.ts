import { notVoided } from '../model/entry';
import type { Invoice, TransferItem } from '../model/finance-records';
import type { Purchase } from '../model/purchase';
import { totalMinor, type Money } from '../money/money';
import { isSameNumber } from './duplicate-invoices';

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
    if (left <= 0) break;
    const part = Math.min(left, open.get(id) ?? 0);
    if (part <= 0) continue;
    open.set(id, (open.get(id) ?? 0) - part);
    left -= part;
  }
  return minor - left;
}

/**
 * What is left of each invoice after its credits, and what was left right after each discount. A credit note that names
 * no invoice cancels an invoice of exactly its amount, if there is one.
 */
function applyCredits(invoices: readonly Invoice[]) {
  const dueFirst = idsOf(bills(invoices).sort(byDueDate));
  const left = new Map<string, number>();
  const discounts: { invoiceId: string; minor: number; leftThen: number }[] = [];
  for (const { id, amount, creditsInvoiceId, paymentId } of notVoided(invoices)) {
    if (amount.minor > 0) left.set(id, amount.minor);
    else {
      const meant = creditsInvoiceId ?? [...left.keys()].findLast((each) => left.get(each) === -amount.minor);
      deduct(left, -amount.minor, [...(meant ? [meant] : []), ...dueFirst]);
      if (paymentId && meant)
        discounts.push({ invoiceId: meant, minor: -amount.minor, leftThen: left.get(meant) ?? 0 });
    }
  }
  return { left, discounts };
}

/** The invoices that are not voided or fully credited. */
export function billsInForce(invoices: readonly Invoice[]): Invoice[] {
  const { left } = applyCredits(invoices);
  return invoices.filter(({ id }) => left.get(id));
}

/** The early-payment discounts taken, in minor units. A later credit note takes its share of a discount with it. */
export function discountsTaken(invoices: readonly Invoice[]): number {
  if (invoices.every(({ paymentId }) => !paymentId)) return 0;
  const { left, discounts } = applyCredits(invoices);
  return discounts.reduce(
    (total, { invoiceId, minor, leftThen }) =>
      total + (leftThen && Math.round(minor * ((left.get(invoiceId) ?? 0) / leftThen))),
    0,
  );
}

/** What the invoices in force come to before any part credit, in minor units. */
export const totalBilled = (invoices: readonly Invoice[]) => totalMinor(billsInForce(invoices));

export const itemsAtBank = ({ transferItems }: Pick<Purchase, 'transferItems'>) =>
  transferItems.filter(({ status }) => status === 'sent');

const settledBy = ({ amount, discount }: TransferItem) => amount.minor + discount.minor;

/** What the transfers that are at the bank will settle, with their discounts, in minor units. */
export const amountAtBank = (purchase: Pick<Purchase, 'transferItems'>) =>
  itemsAtBank(purchase).reduce((total, item) => total + settledBy(item), 0);

/** The invoice itself or, if it is voided, the first one since with its number, or else with its amount. */
function idOrReplacement(invoices: readonly Invoice[], id: string): string {
  const old = invoices.find((each) => each.id === id);
  if (!old || old.voidedAt === null) return id;
  const { voidedAt } = old;
  const since = bills(invoices.slice(invoices.indexOf(old))).filter(({ recordedAt }) => recordedAt >= voidedAt);
  const replacement =
    since.find(({ number }) => isSameNumber(number, old.number)) ??
    since.find(({ amount }) => amount.minor === old.amount.minor);
  return replacement?.id ?? id;
}

export interface UnpaidInvoice {
  invoice: Invoice;
  outstanding: Money;
  /** Set while it is in a bank file that is neither confirmed nor cancelled. */
  atBank?: TransferItem;
}

/**
 * The invoices with money outstanding, earliest due date first. Credit notes and payments go to the invoices that they
 * name, or else to those due first. If a paid invoice was later voided or credited, its payment goes to its
 * replacement, or else to the newest invoice. An invoice that is at the bank stays open for what was sent, and the others
 * are as they will be once that is paid.
 */
export function unpaidInvoices(purchase: Pick<Purchase, 'invoices' | 'payments' | 'transferItems'>): UnpaidInvoice[] {
  const { invoices, payments } = purchase;
  const sent = itemsAtBank(purchase);
  const dueFirst = bills(invoices).sort(byDueDate);
  const open = new Map(dueFirst.map(({ id, amount }) => [id, amount.minor]));
  // Refunds lower this, so the invoice that was covered last is open again.
  let toCover =
    totalMinor(dueFirst) - totalMinor(notVoided(invoices)) + totalMinor(notVoided(payments)) + amountAtBank(purchase);
  const schedule = (minor: number, ids: readonly string[]) => (toCover -= deduct(open, Math.min(minor, toCover), ids));

  const credits = creditsByInvoice(invoices);
  const paid = notVoided(payments).filter(({ amount }) => amount.minor > 0);
  const unnamed = (credits.get(null) ?? 0) + totalMinor(paid.filter(({ invoiceIds }) => invoiceIds.length === 0));
  for (const [id, minor] of credits) if (id) schedule(minor, [id]);
  for (const { amount, invoiceIds } of paid)
    schedule(
      amount.minor,
      invoiceIds.map((id) => idOrReplacement(invoices, id)),
    );
  for (const item of sent) schedule(settledBy(item), [item.invoiceId]);
  schedule(unnamed, idsOf(dueFirst));
  schedule(toCover, idsOf(bills(invoices)).reverse());

  const sentFor = new Map(sent.map((item) => [item.invoiceId, item]));
  return dueFirst
    .map((invoice): UnpaidInvoice => {
      const atBank = sentFor.get(invoice.id);
      const minor = (open.get(invoice.id) ?? 0) + (atBank ? settledBy(atBank) : 0);
      return { invoice, outstanding: { ...invoice.amount, minor }, atBank };
    })
    .filter(({ outstanding }) => outstanding.minor > 0);
}

/** In minor units. */
export const outstandingOn = (invoices: readonly UnpaidInvoice[]) =>
  invoices.reduce((total, { outstanding }) => total + outstanding.minor, 0);

/**
 * The invoices on hold, which are not compared with the order until they are released. A direct debit or an invoice
 * at the bank is never set aside, because a hold does not keep its money from leaving.
 */
export function invoicesSetAside(purchase: Purchase): UnpaidInvoice[] {
  if (purchase.invoices.every(({ dispute }) => !dispute)) return [];
  return unpaidInvoices(purchase).filter(({ invoice, atBank }) => invoice.dispute && !invoice.directDebit && !atBank);
}
