import { money, SIGNINGS, waitingChange, type AcceptanceKind, type TimelineEntry } from '@countersign/core';
import { msg } from '../../platform/messages';
import { itemName, withJointEntries, withSplitOffers, type Check } from './check';
import { checkCodings } from './coding-mismatches';

// Entries that release 0.1.0 sealed hold no tolerance, invoice date or `invoiceIds`, so those are compared only if present.

const minorOf = ({ amount }: Pick<TimelineEntry, 'amount'>) =>
  amount ? money(amount.amount, amount.currency).minor : 0;

/** A forged one would let a single person approve what needs two. */
const checkFirstSignatures: Check = function* ({ signatures, purchase }, entries) {
  for (const { kind, signerId, amount, linkedTotal } of signatures) {
    const sealed = entries.findLast((entry) => entry.kind === SIGNINGS[kind].first);
    const isSealed =
      sealed?.actor.id === signerId &&
      minorOf(sealed) === amount &&
      minorOf({ amount: sealed.linkedTotal ?? sealed.amount }) === linkedTotal &&
      (kind !== 'change' || sealed.itemId === waitingChange(purchase)?.id);
    if (!isSealed) yield msg('verify.request.unsealedSignature');
  }
};

const endsAcceptance = ({ kind }: TimelineEntry, accepted: AcceptanceKind) =>
  ['order_changed', 'change_approved', 'order_ended'].includes(kind) ||
  (kind === 'goods_returned' && accepted === 'early');

const checkAcceptances: Check = function* ({ acceptances, invoices }, entries) {
  const paidBeforeUpgrade = entries
    .filter(({ kind, invoiceIds }) => kind === 'payment_recorded' && !invoiceIds)
    .reduce((total, entry) => total + minorOf(entry), 0);
  for (const { kind, total, invoiceIds, paidWhenEnded } of acceptances) {
    const isSealed = entries.some(
      (entry) =>
        entry.kind === SIGNINGS[kind].last &&
        total <= minorOf(entry) &&
        (entry.invoiceIds?.join(' ') ?? invoiceIds) === invoiceIds,
    );
    const outlivesInvoice =
      paidWhenEnded === null && invoices.some(({ id, voidedAt }) => voidedAt !== null && invoiceIds.includes(id));
    const last = entries.findLast((entry) => entry.kind === SIGNINGS[kind].last || endsAcceptance(entry, kind));
    const outlivesOrder = paidWhenEnded === null && last !== undefined && endsAcceptance(last, kind);
    if (outlivesInvoice || outlivesOrder || !(isSealed || (kind !== 'overrun' && total <= paidBeforeUpgrade)))
      yield msg(`verify.request.unsealedAcceptance.${kind}`);
  }
};

const checkTerms: Check = function* ({ request, offers }, timeline) {
  const entries = withSplitOffers(timeline);
  const sealed = entries.findLast(({ kind }) => kind === 'approved')?.tolerancePercent;
  if (sealed && sealed !== request.tolerancePercent) yield msg('verify.request.otherTolerance');
  for (const [index, { id, advancePercent }] of offers.entries()) {
    const terms = entries.findLast(({ itemId, supplierId }) => supplierId && itemId === id);
    if ((terms?.advancePercent ?? '0') !== advancePercent)
      yield msg('verify.item.otherAdvance', { item: itemName('offer', index) });
  }
};

const checkInvoices: Check = function* ({ invoices }, entries) {
  for (const [index, { id, number, issuedOn, recordedBy }] of invoices.entries()) {
    const sealed = entries.find(({ itemId }) => itemId === id);
    const item = itemName('invoice', index, number);
    if (sealed?.issuedOn && sealed.issuedOn !== issuedOn) yield msg('verify.item.otherDate', { item });
    if (sealed && sealed.actor.id !== recordedBy) yield msg('verify.item.otherRecorder', { item });
  }
};

const checkInvoiceLinks: Check = function* ({ invoices, payments }, timeline) {
  const entries = withJointEntries(timeline);
  const sealedFor = (id: string) => entries.find(({ itemId }) => itemId === id)?.invoiceIds?.join(' ') ?? '';
  for (const [index, { id, number, creditsInvoiceId }] of invoices.entries())
    if (sealedFor(id) !== (creditsInvoiceId ?? ''))
      yield msg('verify.item.otherInvoices', { item: itemName('invoice', index, number) });
  for (const [index, { id, reference, invoiceIds }] of payments.entries())
    if (sealedFor(id) !== (invoiceIds ?? ''))
      yield msg('verify.item.otherInvoices', { item: itemName('payment', index, reference) });
};

/** Changing any of these would let a held invoice or a direct debit be paid, or hide a loss. */
const checkPaymentTerms: Check = function* ({ purchase }, timeline) {
  const entries = withJointEntries(timeline);
  for (const [index, invoice] of purchase.invoices.entries()) {
    const history = entries.filter(({ itemId }) => itemId === invoice.id);
    const item = itemName('invoice', index, invoice.number);
    const [sealed] = history;
    if (!sealed) continue;
    const taker = timeline.find(({ discounts }) => discounts?.some(({ id }) => id === invoice.id));
    const passedOn = timeline.flatMap((entry) => entry.discountsPassedOn ?? []).find(({ id }) => id === invoice.id);
    const hasSameTerms =
      invoice.directDebit === (sealed.directDebit ?? false) &&
      invoice.discountPercent === (sealed.discountPercent ?? null) &&
      invoice.discountUntil === (sealed.discountUntil ?? null) &&
      invoice.paymentId === (taker?.itemId ?? passedOn?.paymentId ?? null);
    if (!hasSameTerms) yield msg('verify.item.otherTerms', { item });

    const last = history.findLast(
      ({ kind, keepsHold }) => kind === 'invoice_held' || kind === 'invoice_released' || keepsHold,
    );
    const reason = last?.kind === 'invoice_released' ? undefined : last?.comment;
    if (invoice.dispute?.reason !== reason) yield msg('verify.item.otherHold', { item });
  }
  for (const [index, { id, reference, beyondApproval }] of purchase.payments.entries())
    if (beyondApproval !== (entries.find(({ itemId }) => itemId === id)?.beyondApproval ?? false))
      yield msg('verify.item.otherApproval', { item: itemName('payment', index, reference) });
};

/** These cover the records that decide what may be paid, and who may sign for more. */
export const PAYABLE_CHECKS = [
  checkFirstSignatures,
  checkAcceptances,
  checkTerms,
  checkInvoices,
  checkInvoiceLinks,
  checkPaymentTerms,
  checkCodings,
];
