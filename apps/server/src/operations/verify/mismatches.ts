import {
  DECISION_OUTCOMES,
  isApproved,
  STAGES,
  toAmount,
  toTimestamp,
  type Amount,
  type Money,
  type TimelineEntry,
  type TimelineKind,
} from '@countersign/core';
import type { Row } from '../../platform/database/tables';

export type Part =
  'timeline' | 'decisions' | 'signatures' | 'offers' | 'deliveries' | 'invoices' | 'payments' | 'acceptances' | 'files';

export type RequestRecords = { request: Row<'requests'> } & { [Table in Part]: Row<Table>[] };

/** Says where a request's records differ from its timeline, which is known to be as it was sealed. */
export type Check = (records: RequestRecords, entries: TimelineEntry[]) => Iterable<string>;

interface Item {
  id: string;
  amount?: Money;
  /** Its number or reference, where the timeline holds that. */
  subject?: string;
  voidedAt?: number | null;
}

const ITEM_ENTRIES = {
  offer: { recorded: ['offer_added'], voided: undefined },
  delivery: { recorded: ['part_delivered', 'delivered'], voided: 'delivery_voided' },
  invoice: { recorded: ['invoice_recorded', 'credit_note_recorded'], voided: 'invoice_voided' },
  payment: { recorded: ['payment_recorded', 'refund_recorded'], voided: 'payment_voided' },
} satisfies Record<string, { recorded: TimelineKind[]; voided: TimelineKind | undefined }>;

const written = (amount: Amount | undefined) => (amount ? `${amount.amount} ${amount.currency}` : 'nothing');
const lastOf = (entries: TimelineEntry[], ...kinds: TimelineKind[]) =>
  entries.findLast(({ kind }) => kinds.includes(kind));

function* compareAmount(what: string, stored: Money, entry: TimelineEntry | undefined) {
  const [is, was] = [written(toAmount(stored)), written(entry?.amount)];
  if (is !== was) yield `${what} is ${is}, but the timeline says ${was}`;
}

function* compareItems(type: keyof typeof ITEM_ENTRIES, items: Item[], entries: TimelineEntry[]) {
  const { recorded, voided } = ITEM_ENTRIES[type];
  const recordings = entries.filter(({ kind }) => recorded.some((each) => each === kind));
  for (const { itemId, subject, amount } of recordings) {
    const known = [subject && ` “${subject}”`, amount && ` of ${written(amount)}`].join('');
    if (!items.some(({ id }) => id === itemId))
      yield `the ${type}${known} is in the timeline, but its record is missing`;
  }

  const unmatched = new Map(recordings.map((entry) => [entry.itemId, entry]));
  for (const [index, { id, amount, subject, voidedAt = null }] of items.entries()) {
    const what = `${type} ${index + 1}${subject ? ` (${subject})` : ''}`;
    const recording = unmatched.get(id);
    unmatched.delete(id);
    if (!recording) {
      yield `${what} is not in the timeline`;
      continue;
    }
    const history = entries.filter(({ itemId }) => itemId === id);
    if (amount)
      yield* compareAmount(
        what,
        amount,
        history.findLast((entry) => entry.amount),
      );
    if (subject !== undefined && subject !== (recording.subject ?? ''))
      yield `${what} was recorded as “${recording.subject ?? ''}”`;
    const wasVoided = history.some(({ kind }) => kind === voided);
    if (wasVoided && voidedAt === null) yield `${what} stands, but the timeline says that it was voided`;
    if (!wasVoided && voidedAt !== null) yield `${what} is voided, but the timeline does not say so`;
  }
}

const checkItems: Check = function* ({ request, offers, deliveries, invoices, payments }, entries) {
  const amountOf = (minor: number, currency = request.totalCurrency) => ({ minor, currency });
  const items = {
    offer: offers.map(({ id, amount, currency }) => ({ id, amount: amountOf(amount, currency) })),
    delivery: deliveries.map(({ id, voidedAt, noteNumber }) => ({ id, voidedAt, subject: noteNumber })),
    invoice: invoices.map((row) => ({ ...row, amount: amountOf(row.amount), subject: row.number })),
    payment: payments.map((row) => ({ ...row, amount: amountOf(row.amount), subject: row.reference })),
  };
  for (const type of ['offer', 'delivery', 'invoice', 'payment'] as const)
    yield* compareItems(type, items[type], entries);
};

const checkEnd: Check = function* ({ request: { timelineLength } }, { length }) {
  if (length < timelineLength) yield `its timeline ends at entry ${length}, but the request was changed after that`;
  if (length > timelineLength) yield `its record ends at entry ${timelineLength}, but its timeline goes on`;
};

const checkApproval: Check = function* ({ request }, entries) {
  const { stage, status, financeId, selectedOfferId } = request;
  const approval = lastOf(entries, 'approved');
  const isPastApproval = STAGES.indexOf(stage) > STAGES.indexOf('final_approval');
  if (!approval && (isApproved(request) || isPastApproval || financeId))
    yield 'it counts as approved, but its timeline has no final approval';
  if (approval && approval.itemId !== selectedOfferId) yield 'its selected offer is not the one that was approved';

  const ending = lastOf(entries, 'approved', 'rejected', 'cancelled')?.kind;
  if (ending && ending !== (isApproved(request) ? 'approved' : status))
    yield `its status is ${status}, but the timeline says that it was ${ending}`;
};

/** Orders go to the offer's supplier, and payment runs to the invoice's. */
const checkSuppliers: Check = function* ({ request, offers, invoices }, entries) {
  function differs(stored: string | null, offerId: string | null): boolean {
    const sealed = entries.findLast(({ itemId, supplierId }) => supplierId && itemId === offerId);
    return sealed !== undefined && sealed.supplierId !== stored;
  }

  const { selectedOfferId, selectedSupplierId } = request;
  for (const [index, { id, supplierId }] of offers.entries())
    if (differs(supplierId, id)) yield `offer ${index + 1} is from another supplier than the timeline says`;
  if (differs(selectedSupplierId, selectedOfferId)) yield 'its supplier is not the one that was selected';
  for (const [index, { number, supplierId }] of invoices.entries())
    if (differs(supplierId, selectedOfferId))
      yield `invoice ${index + 1} (${number}) is owed to another supplier than was approved`;
};

const checkTotals: Check = function* ({ request }, entries) {
  const submission = lastOf(entries, 'submitted', 'resubmitted');
  const basis = request.selectedOfferId ? lastOf(entries, 'offer_selected') : submission;
  yield* compareAmount('its estimate', { minor: request.estimatedTotal, currency: request.currency }, submission);
  yield* compareAmount('its total', { minor: request.total, currency: request.totalCurrency }, basis);
};

const checkDecisions: Check = function* ({ decisions }, entries) {
  const stored = decisions.map(({ at, outcome, actorId, comment }) =>
    [toTimestamp(at), outcome, actorId, comment].join(),
  );
  const sealed = entries.flatMap(({ at, kind, actor, comment }) =>
    kind in DECISION_OUTCOMES ? [at, DECISION_OUTCOMES[kind], actor.id, comment].join() : [],
  );
  if (stored.sort().join() !== sealed.sort().join()) yield 'its decisions are not those of its timeline';
};

/** A supplier's new quotation takes the place of its earlier one. */
const replaces = ({ kind, actor, subject, itemId, files }: TimelineEntry, earlier: TimelineEntry) =>
  kind === 'offer_corrected' &&
  files &&
  actor.name === subject &&
  actor.id === earlier.actor.id &&
  itemId === earlier.itemId;

const checkFiles: Check = function* ({ files }, entries) {
  const mentions = entries.flatMap((entry, index) =>
    (entry.files ?? []).map((file) => ({
      ...file,
      gone: entry.kind === 'file_deleted' || entries.slice(index + 1).some((later) => replaces(later, entry)),
    })),
  );
  const latest = new Map(mentions.map((mention) => [mention.id, mention]));
  for (const { id, name, sha256, hidden } of files) {
    const sealed = latest.get(id);
    latest.delete(id);
    if (!sealed) yield `the file “${name}” is not in the timeline`;
    else if (sealed.sha256 !== sha256 || sealed.name !== name)
      yield `the file “${sealed.name}” was replaced or renamed`;
    else if (hidden && !sealed.gone) yield `the file “${name}” is hidden, but nobody deleted it`;
  }
  for (const { name, gone } of latest.values())
    if (!gone) yield `the file “${name}” is in the timeline, but its record is missing`;
};

const CHECKS = [checkEnd, checkApproval, checkDecisions, checkTotals, checkSuppliers, checkItems, checkFiles];

export const mismatches: Check = function* (records, entries) {
  for (const check of CHECKS) yield* check(records, entries);
};
