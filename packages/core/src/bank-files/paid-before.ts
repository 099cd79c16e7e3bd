import { msg } from '@countersign/messages';
import type { Instant } from '../calendar';
import { isSameInvoice, type RecordedInvoice } from '../finance/duplicate-invoices';
import { notVoided } from '../model/entry';
import type { Invoice } from '../model/finance-records';
import { itemOf, type Purchase } from '../model/purchase';
import { totalMinor } from '../money/money';
import { refuse, type CheckResult } from '../refusal';

/** An invoice that was voided after the bank had paid it. The supplier still has the money. */
export interface VoidedPaidInvoice extends RecordedInvoice {
  voidedAt: Instant;
}

/** It leaves out an invoice whose money the supplier has refunded since it was voided. A refund counts only once. */
export function paidAndVoided({ number, invoices, payments, transferItems }: Purchase): VoidedPaidInvoice[] {
  const voided = transferItems.flatMap(({ status, invoiceId, amount }) => {
    const { voidedAt, ...invoice } = itemOf(invoices, invoiceId);
    return status === 'paid' && voidedAt !== null ? { ...invoice, voidedAt, requestNumber: number, paid: amount } : [];
  });
  const refunds = notVoided(payments).filter(({ amount }) => amount.minor < 0);
  let used = 0;
  return voided
    .sort((one, other) => other.voidedAt - one.voidedAt)
    .filter(({ voidedAt, paid }) => {
      const since = refunds.filter(({ recordedAt }) => recordedAt >= voidedAt);
      const cameBack = -totalMinor(since) - used >= paid.minor;
      if (cameBack) used += paid.minor;
      return !cameBack;
    });
}

/** What the bank has paid on payments that were voided since and not recorded again, in minor units. */
export function paidButNotRecorded({ payments, transferItems }: Purchase): number {
  const byBank = new Set(transferItems.flatMap(({ status, paymentId }) => (status === 'paid' ? paymentId : [])));
  const voided = payments.filter(({ id, voidedAt }) => byBank.has(id) && voidedAt !== null);
  const since = Math.min(...voided.map(({ voidedAt }) => voidedAt ?? Infinity));
  const again = notVoided(payments).filter(
    ({ id, amount, recordedAt }) => !byBank.has(id) && amount.minor > 0 && recordedAt >= since,
  );
  return Math.max(0, totalMinor(voided) - totalMinor(again));
}

function isReentryOf(invoice: RecordedInvoice, paid: VoidedPaidInvoice): boolean {
  const isLater = invoice.recordedAt >= paid.voidedAt;
  const isHere = invoice.requestNumber === paid.requestNumber;
  if (!isLater && !isHere && invoice.shared && paid.shared) return false;
  // The number itself may be what was corrected.
  const isTwin = isLater && isHere && invoice.amount.minor === paid.amount.minor && invoice.issuedOn === paid.issuedOn;
  return isTwin || isSameInvoice(invoice, paid);
}

/**
 * Voiding changes the records, but brings no money back. `voided` are the supplier's invoices on all requests. Another
 * order's share of an invoice for several is not the same invoice.
 */
export function checkNotPaidBefore(
  purchase: Purchase,
  invoice: Invoice,
  voided: readonly VoidedPaidInvoice[],
): CheckResult {
  const here = { ...invoice, requestNumber: purchase.number };
  const wasPaid = purchase.transferItems.some(({ invoiceId, status }) => invoiceId === invoice.id && status === 'paid');
  const paid = wasPaid ? here : voided.find((each) => isReentryOf(here, each));
  if (!paid) return undefined;
  const { number, requestNumber } = paid;
  return refuse('paid_by_bank', { message: msg('bankFile.paidBefore', { number, requestNumber }) });
}
