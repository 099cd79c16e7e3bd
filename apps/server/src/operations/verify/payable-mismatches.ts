import { money, SIGNINGS, type TimelineEntry } from '@countersign/core';
import type { Check } from './mismatches';

// Entries that release 0.1.0 sealed hold no tolerance, invoice date or `invoiceIds`, so those are compared where they are.

const minorOf = ({ amount }: TimelineEntry) => (amount ? money(amount.amount, amount.currency).minor : 0);

/** A forged one would let a single person approve what needs two. */
const checkFirstSignatures: Check = function* ({ signatures }, entries) {
  for (const { kind, signerId, amount } of signatures) {
    const sealed = entries.findLast((entry) => entry.kind === SIGNINGS[kind].first);
    if (sealed?.actor.id !== signerId || minorOf(sealed) !== amount)
      yield 'it counts a first signature that its timeline does not';
  }
};

const ACCEPTED = { overrun: 'an overrun', early: 'an early release', loss: 'a loss' };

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
    if (outlivesInvoice || !(isSealed || (kind !== 'overrun' && total <= paidBeforeUpgrade)))
      yield `it counts ${ACCEPTED[kind]} as accepted that its timeline does not`;
  }
};

const checkTerms: Check = function* ({ request, offers }, entries) {
  const sealed = entries.findLast(({ kind }) => kind === 'approved')?.tolerancePercent;
  if (sealed && sealed !== request.tolerancePercent) yield 'its tolerance is not the one that was approved';
  for (const [index, { id, advancePercent }] of offers.entries()) {
    const terms = entries.findLast(({ itemId, supplierId }) => supplierId && itemId === id);
    if ((terms?.advancePercent ?? '0') !== advancePercent)
      yield `offer ${index + 1} has another advance than the timeline says`;
  }
};

const checkInvoices: Check = function* ({ invoices }, entries) {
  for (const [index, { id, number, issuedOn, recordedBy }] of invoices.entries()) {
    const sealed = entries.find(({ itemId }) => itemId === id);
    const what = `invoice ${index + 1} (${number})`;
    if (sealed?.issuedOn && sealed.issuedOn !== issuedOn) yield `${what} has another date than the timeline says`;
    if (sealed && sealed.actor.id !== recordedBy) yield `${what} was recorded by someone else than it says`;
  }
};

/** The records that decide what may be paid, and who may sign for more. */
export const payableMismatches: Check = function* (records, entries) {
  for (const check of [checkFirstSignatures, checkAcceptances, checkTerms, checkInvoices])
    yield* check(records, entries);
};
