import { msg } from '@countersign/messages';
import type { Day } from '../calendar';
import type { RuleData } from '../model/action-context';
import type { Purchase } from '../model/purchase';
import { subtract, type Money } from '../money/money';
import { goodsReceived } from '../orders/goods-received';
import { invalid, refuse, type CheckResult, type Refusal } from '../refusal';
import { refuseAtBank } from './at-bank';
import { discountsEarned, type InvoiceDiscount } from './discounts';
import { briefReason, supplierDispute } from './disputes';
import { excessesOf, type Excess } from './excesses';
import { amountAtBank, invoicesSetAside, outstandingOn, unpaidInvoices, type UnpaidInvoice } from './open-invoices';
import { invoiceBalance } from './outstanding-balance';

export interface Payable {
  /** What may be transferred now. It leaves out disputed invoices, direct debits and what is at the bank. */
  amount: Money;
  /** The part of the balance that the goods and the signatures cover, whoever pays it, less what is set aside or at the bank. */
  covered: Money;
  /** Why the rest is not covered, or why too much has been paid. An overrun comes first. */
  excesses: Excess[];
}

export const holdingExcess = (excesses: readonly Excess[]) => excesses.find(({ kind }) => kind !== 'loss');

/** What may be paid on an approved purchase, and why not more. Every payment, task, screen and report asks here. */
export function payableOf(purchase: Purchase, data: RuleData): Payable {
  const { outstanding } = invoiceBalance(purchase);
  const excesses = excessesOf(purchase);
  const undisputed = outstanding.minor - outstandingOn(invoicesSetAside(purchase));
  const covered = Math.max(0, undisputed - amountAtBank(purchase) - (holdingExcess(excesses)?.amount.minor ?? 0));

  const unpaid = covered === 0 || supplierDispute(purchase, data) ? [] : unpaidInvoices(purchase);
  const toTransfer = outstandingOn(
    unpaid.filter(({ invoice, atBank }) => !invoice.directDebit && !invoice.dispute && !atBank),
  );
  // The supplier will collect its direct debits in any case, so they use up what is covered first.
  const left = covered - outstandingOn(unpaid.filter(({ invoice }) => invoice.directDebit));
  const minor = Math.max(0, Math.min(toTransfer, left));
  return { amount: { ...outstanding, minor }, covered: { ...outstanding, minor: covered }, excesses };
}

/** Refuses a transfer to a supplier that is on hold, or for an invoice that is at the bank, on hold or a direct debit. */
export function checkTransferable(purchase: Purchase, data: RuleData, paid: readonly UnpaidInvoice[]): CheckResult {
  const sent = paid.find(({ atBank }) => atBank);
  if (sent) return refuseAtBank(sent.invoice);
  const ofSupplier = supplierDispute(purchase, data);
  if (ofSupplier)
    return refuse('payment_held', { message: msg('paying.supplierHeld', { reason: briefReason(ofSupplier) }) });
  for (const { number, dispute, directDebit } of paid.map(({ invoice }) => invoice)) {
    if (dispute)
      return refuse('payment_held', { message: msg('paying.invoiceHeld', { number, reason: briefReason(dispute) }) });
    if (directDebit) return refuse('direct_debit', { message: msg('paying.isDirectDebit', { number }) });
  }
  return undefined;
}

/** Refuses to settle more than the goods and the signatures allow. */
export function checkCovered(purchase: Purchase, { amount, excesses }: Payable, minor: number): CheckResult {
  const excess = holdingExcess(excesses);
  if (!excess || minor <= amount.minor) return undefined;

  const code = goodsReceived(purchase).moreMayCome ? 'not_received' : 'payment_held';
  if (excess.kind === 'overrun') return { ...refuse('payment_held'), code };
  return amount.minor > 0
    ? refuse(code, { path: 'amount', message: msg('paying.partHeld', { amount }) })
    : refuse(code, { message: msg('paying.allHeld') });
}

export interface PaymentProposal {
  /** What settles each invoice that may be paid in full, after its discount. The earliest due date comes first. */
  transfers: { invoiceId: string; amount: Money }[];
  discounts: InvoiceDiscount[];
  leftOut: { invoiceId: string; refusal: Refusal }[];
}

/** What may be transferred on `paidOn` to settle these invoices of an approved purchase. */
export function proposePayment(
  purchase: Purchase,
  data: RuleData,
  { invoiceIds, paidOn }: { invoiceIds: readonly string[]; paidOn: Day },
): PaymentProposal {
  const payable = payableOf(purchase, data);
  const named = unpaidInvoices(purchase).filter(({ invoice }) => invoiceIds.includes(invoice.id));
  const unused = new Set(named.map(({ invoice }) => invoice.id));
  const leftOut = invoiceIds
    .filter((id) => !unused.delete(id))
    .map((invoiceId) => ({ invoiceId, refusal: invalid('invoiceIds', msg('paying.unknownInvoice')) }));

  const paid: UnpaidInvoice[] = [];
  for (const open of named) {
    const refusal =
      checkTransferable(purchase, data, [open]) ?? checkCovered(purchase, payable, outstandingOn([...paid, open]));
    if (refusal) leftOut.push({ invoiceId: open.invoice.id, refusal });
    else paid.push(open);
  }

  const discounts = discountsEarned(purchase, paid, paidOn);
  const transfers = paid.map(({ invoice, outstanding }) => {
    const discount = discounts.find(({ invoiceId }) => invoiceId === invoice.id);
    return { invoiceId: invoice.id, amount: discount ? subtract(outstanding, discount.amount) : outstanding };
  });
  return { transfers, discounts, leftOut };
}
