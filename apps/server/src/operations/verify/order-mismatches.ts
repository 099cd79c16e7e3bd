import { findSelectedOffer, type OrderChange, type TimelineKind } from '@countersign/core';
import { msg } from '../../platform/messages';
import { itemName, lastOf, type Check } from './check';

type Lines = readonly { lineId: string; quantity: string; unitPrice?: string | null }[] | null | undefined;

const asText = (lines: Lines) => lines?.map(({ lineId, quantity, unitPrice }) => [lineId, quantity, unitPrice]).join();

/** They decide what a part of the order is worth. */
const checkApprovedLines: Check = function* ({ purchase }, entries) {
  const approval = lastOf(entries, 'approved');
  if (approval && asText(approval.lines) !== asText(findSelectedOffer(purchase)?.lines))
    yield msg('verify.request.otherLines');
};

const STATUS_AFTER: Partial<Record<TimelineKind, OrderChange['status']>> = {
  order_changed: 'applied',
  change_approved: 'applied',
  change_rejected: 'rejected',
  change_withdrawn: 'withdrawn',
  order_ended: 'dropped',
};

/** Only one change waits at a time, so its outcome is the first that follows its proposal. */
const checkChanges: Check = function* ({ purchase }, entries, { dayAt }) {
  const proposals = entries.filter(({ kind }) => kind === 'change_proposed' || kind === 'order_changed');
  for (const [index, change] of purchase.orderChanges.entries()) {
    const item = itemName('change', index);
    const proposal = proposals.find(({ itemId }) => itemId === change.id);
    if (!proposal) continue;
    if (asText(proposal.lines) !== asText(change.lines)) yield msg('verify.item.otherLines', { item });
    if (proposal.actor.id !== change.proposedBy) yield msg('verify.item.otherRecorder', { item });

    const outcome = entries.slice(entries.indexOf(proposal)).find(({ kind }) => kind in STATUS_AFTER);
    const status = outcome ? STATUS_AFTER[outcome.kind] : 'waiting';
    const isSealed =
      proposal === proposals[index] &&
      change.status === status &&
      change.appliedOn === (outcome && status === 'applied' ? dayAt(Date.parse(outcome.at)) : null) &&
      change.needsApproval === (proposal.kind === 'change_proposed');
    if (!isSealed) yield msg('verify.item.otherOutcome', { item });
  }
};

const checkEnding: Check = function* ({ request }, entries, { dayAt }) {
  const ending = entries.find(({ kind }) => kind === 'order_ended');
  if (request.orderEndedOn !== (ending ? dayAt(Date.parse(ending.at)) : null)) yield msg('verify.request.otherEnding');
};

const checkReturns: Check = function* ({ purchase }, entries) {
  for (const [index, { id, lines, replacement }] of purchase.returns.entries()) {
    const item = itemName('return', index);
    const sealed = entries.find(({ itemId }) => itemId === id);
    if (!sealed) continue;
    if (asText(sealed.returned) !== asText(lines)) yield msg('verify.item.otherLines', { item });
    const awaitsMore = lines.some(
      ({ quantity, awaitedQty }) => Number(awaitedQty) > Number(replacement ? quantity : 0),
    );
    if (sealed.replacement !== replacement || awaitsMore) yield msg('verify.item.otherReplacement', { item });
  }
};

/** A part that is taken out of its group could be approved with less authority. */
const checkLinks: Check = function* ({ request: { groupId, reorderId }, linked }, entries) {
  const named = entries.flatMap(({ requests = [] }) => requests);
  const isSealed =
    (groupId === null) === (named.length === 0) &&
    named.every(({ id }) => linked.some((other) => other.id === id)) &&
    reorderId === (lastOf(entries, 'reorder_started')?.requests?.[0]?.id ?? null);
  if (!isSealed) yield msg('verify.request.otherLinks');
};

export const ORDER_CHECKS = [checkApprovedLines, checkChanges, checkEnding, checkReturns, checkLinks];
