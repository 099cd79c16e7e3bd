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
import type { Message } from '@countersign/messages';
import { msg } from '../../platform/messages';
import { itemName, lastOf, withJointEntries, withSplitOffers, type Check, type ItemType } from './check';

interface Item {
  id: string;
  amount?: Money;
  /** Its number or reference, where the timeline holds that. */
  subject?: string;
  voidedAt?: number | null;
}

const ITEM_ENTRIES = {
  offer: { recorded: ['offer_added'], voided: undefined },
  change: { recorded: ['change_proposed', 'order_changed'], voided: undefined },
  return: { recorded: ['goods_returned'], voided: 'return_voided' },
  delivery: { recorded: ['part_delivered', 'delivered'], voided: 'delivery_voided' },
  invoice: { recorded: ['invoice_recorded', 'credit_note_recorded'], voided: 'invoice_voided' },
  payment: { recorded: ['payment_recorded', 'refund_recorded'], voided: 'payment_voided' },
} satisfies Record<ItemType, { recorded: TimelineKind[]; voided: TimelineKind | undefined }>;

const written = ({ amount, currency }: Amount) => `${amount} ${currency}`;

/** Both amounts, if they differ. */
function differingAmounts(amount: Money, entry: TimelineEntry | undefined) {
  const [stored, sealed] = [written(toAmount(amount)), entry?.amount ? written(entry.amount) : msg('verify.noAmount')];
  return stored === sealed ? undefined : { stored, sealed };
}

function lostItemName(type: ItemType, { subject, amount }: TimelineEntry): Message {
  const plain = msg(`verify.lostItem.${type}`);
  const item = subject ? msg('verify.lostItem.withSubject', { item: plain, subject }) : plain;
  return amount ? msg('verify.lostItem.withAmount', { item, amount: written(amount) }) : item;
}

function* compareItems(type: ItemType, items: Item[], entries: TimelineEntry[]) {
  const { recorded, voided } = ITEM_ENTRIES[type];
  const recordings = entries.filter(({ kind }) => recorded.some((each) => each === kind));
  for (const recording of recordings)
    if (!items.some(({ id }) => id === recording.itemId))
      yield msg('verify.lostItem.missing', { item: lostItemName(type, recording) });

  const unmatched = new Map(recordings.map((entry) => [entry.itemId, entry]));
  for (const [index, { id, amount, subject, voidedAt = null }] of items.entries()) {
    const item = itemName(type, index, subject);
    const recording = unmatched.get(id);
    unmatched.delete(id);
    if (!recording) {
      yield msg('verify.item.notInTimeline', { item });
      continue;
    }
    const history = entries.filter(({ itemId }) => itemId === id);
    const lastAmount = history.findLast((entry) => entry.amount);
    const amounts = amount && differingAmounts(amount, lastAmount);
    if (amounts) yield msg('verify.item.otherAmount', { item, ...amounts });
    if (subject !== undefined && subject !== (recording.subject ?? ''))
      yield msg('verify.item.otherSubject', { item, subject: recording.subject ?? '' });
    const wasVoided = history.some(({ kind }) => kind === voided);
    if (wasVoided && voidedAt === null) yield msg('verify.item.notVoided', { item });
    if (!wasVoided && voidedAt !== null) yield msg('verify.item.voided', { item });
  }
}

const checkItems: Check = function* (records, timeline) {
  const { request, offers, orderChanges, deliveries, returns, invoices, payments } = records;
  const entries = withJointEntries(withSplitOffers(timeline));
  const amountOf = (minor: number, currency = request.totalCurrency) => ({ minor, currency });
  const items = {
    offer: offers.map(({ id, amount, currency }) => ({ id, amount: amountOf(amount, currency) })),
    change: orderChanges.map(({ id, amount }) => ({ id, amount: amountOf(amount) })),
    return: returns,
    delivery: deliveries.map(({ id, voidedAt, noteNumber }) => ({ id, voidedAt, subject: noteNumber })),
    invoice: invoices.map((row) => ({ ...row, amount: amountOf(row.amount), subject: row.number })),
    payment: payments.map((row) => ({ ...row, amount: amountOf(row.amount), subject: row.reference })),
  };
  for (const type of ['offer', 'change', 'delivery', 'return', 'invoice', 'payment'] as const)
    yield* compareItems(type, items[type], entries);
};

const checkEnd: Check = function* ({ request: { timelineLength } }, { length }) {
  if (length < timelineLength) yield msg('verify.timeline.tooShort', { position: length });
  if (length > timelineLength) yield msg('verify.timeline.tooLong', { position: timelineLength });
};

const ENDINGS = ['approved', 'rejected', 'cancelled'] as const;

const checkApproval: Check = function* ({ request }, entries) {
  const { stage, status, financeId, selectedOfferId } = request;
  const approval = lastOf(entries, 'approved');
  const isPastApproval = STAGES.indexOf(stage) > STAGES.indexOf('final_approval');
  if (!approval && (isApproved(request) || isPastApproval || financeId)) yield msg('verify.request.notApproved');
  if (approval && approval.itemId !== selectedOfferId) yield msg('verify.request.otherOffer');

  const last = lastOf(entries, ...ENDINGS);
  const ending = ENDINGS.find((kind) => kind === last?.kind);
  if (ending && ending !== (isApproved(request) ? 'approved' : status))
    yield msg(`verify.request.otherStatus.${ending}`, { status });
};

/** Orders go to the offer's supplier, and payment runs to the invoice's. */
const checkSuppliers: Check = function* ({ request, offers, invoices }, timeline) {
  const entries = withSplitOffers(timeline);
  function differs(stored: string | null, offerId: string | null): boolean {
    const sealed = entries.findLast(({ itemId, supplierId }) => supplierId && itemId === offerId);
    return sealed !== undefined && sealed.supplierId !== stored;
  }

  const { selectedOfferId, selectedSupplierId } = request;
  for (const [index, { id, supplierId }] of offers.entries())
    if (differs(supplierId, id)) yield msg('verify.item.otherSupplier', { item: itemName('offer', index) });
  if (differs(selectedSupplierId, selectedOfferId)) yield msg('verify.request.otherSupplier');
  for (const [index, { number, supplierId }] of invoices.entries())
    if (differs(supplierId, selectedOfferId))
      yield msg('verify.item.otherCreditor', { item: itemName('invoice', index, number) });
};

const checkTotals: Check = function* ({ request }, entries) {
  const submission = lastOf(entries, 'submitted', 'resubmitted', 'split', 'split_off', 'reordered');
  const basis = request.selectedOfferId
    ? lastOf(entries, 'offer_selected', 'order_changed', 'change_approved')
    : submission;
  const estimates = differingAmounts({ minor: request.estimatedTotal, currency: request.currency }, submission);
  if (estimates) yield msg('verify.request.otherEstimate', estimates);
  const totals = differingAmounts({ minor: request.total, currency: request.totalCurrency }, basis);
  if (totals) yield msg('verify.request.otherTotal', totals);
};

const checkDecisions: Check = function* ({ decisions }, entries) {
  const stored = decisions.map(({ at, outcome, actorId, comment }) =>
    [toTimestamp(at), outcome, actorId, comment].join(),
  );
  const sealed = entries.flatMap(({ at, kind, actor, comment }) =>
    kind in DECISION_OUTCOMES ? [at, DECISION_OUTCOMES[kind], actor.id, comment].join() : [],
  );
  if (stored.sort().join() !== sealed.sort().join()) yield msg('verify.request.otherDecisions');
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
    if (!sealed) yield msg('verify.file.notInTimeline', { name });
    else if (sealed.sha256 !== sha256 || sealed.name !== name) yield msg('verify.file.replaced', { name: sealed.name });
    else if (hidden && !sealed.gone) yield msg('verify.file.hidden', { name });
  }
  for (const { name, gone } of latest.values()) if (!gone) yield msg('verify.file.recordMissing', { name });
};

const checkEnteredBy: Check = function* ({ request }, [first]) {
  if (first && request.enteredById !== (first.enteredById ?? null)) yield msg('verify.request.otherEnterer');
};

export const RECORD_CHECKS = [
  checkEnteredBy,
  checkEnd,
  checkApproval,
  checkDecisions,
  checkTotals,
  checkSuppliers,
  checkItems,
  checkFiles,
];
