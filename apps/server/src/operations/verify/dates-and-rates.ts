import {
  foreignCurrencies,
  missedDatesAfterMoving,
  toTimestamp,
  type MissedDate,
  type Purchase,
  type TimelineEntry,
} from '@countersign/core';
import { msg } from '../../platform/messages';
import { lastOf, type Check } from './check';

/** Reports and budgets put a purchase into a period by these days. */
export const checkDays: Check = function* ({ request }, entries, { dayAt }) {
  const dayOf = (entry: TimelineEntry | undefined) => (entry ? dayAt(Date.parse(entry.at)) : null);
  const [submission] = entries;
  if (toTimestamp(request.createdAt) !== submission?.at || request.createdOn !== dayOf(submission))
    yield msg('verify.request.otherSubmissionDate');

  const approval = lastOf(entries, 'approved');
  const approvedAt = request.approvedAt === null ? undefined : toTimestamp(request.approvedAt);
  if (approvedAt !== approval?.at || request.signedOn !== dayOf(approval))
    yield msg('verify.request.otherApprovalDate');
  if (approval?.budgetDay !== (request.countsWhenNeeded ? request.neededBy : undefined))
    yield msg('verify.request.otherBudgetYear');

  const settlement = entries.find((_, index) => (entries[index + 1] ?? request).stage === 'evaluation');
  if (request.settledOn !== dayOf(settlement)) yield msg('verify.request.otherSettlementDate');
};

/**
 * The approval's entry holds the selected offer's rate, if the approver's limit was in the company's currency.
 * Any other rate must at least be one that the audit log has for that currency.
 */
export const checkApprovalRates: Check = function* ({ purchase }, entries, company) {
  const approval = lastOf(entries, 'approved');
  const needed = new Set(approval ? foreignCurrencies(purchase, company.currency) : []);
  const authority = approval?.authority;
  for (const { currency, rate } of purchase.approvalRates) {
    const isSealed = currency === approval?.amount?.currency && authority?.converted?.currency === company.currency;
    const isRight = isSealed ? rate === authority.rate : company.hadRate(currency, rate);
    if (!needed.delete(currency) || !isRight) yield msg('verify.request.otherRate', { currency });
  }
  for (const currency of needed) yield msg('verify.request.rateMissing', { currency });
};

const ORDER_ENTRIES = new Set<TimelineEntry['kind']>(['order_sent', 'order_placed', 'order_updated']);

const asText = (dates: readonly MissedDate[]) => dates.map(({ dueOn, movedOn }) => `${dueOn} ${movedOn}`).join();

/** Replays the timeline's changes to the delivery date, and compares the missed dates with the stored ones. */
export const checkMissedDates: Check = function* ({ purchase }, entries, { dayAt }) {
  let replayed: Purchase = { ...purchase, order: null, missedDates: [] };
  for (const { kind, dueOn, at } of entries) {
    if (!ORDER_ENTRIES.has(kind) || !dueOn) continue;
    const missedDates = missedDatesAfterMoving(replayed, dueOn, dayAt(Date.parse(at)));
    replayed = { ...purchase, order: purchase.order && { ...purchase.order, deliverBy: dueOn }, missedDates };
  }
  if (asText(purchase.missedDates) !== asText(replayed.missedDates)) yield msg('verify.request.otherMissedDates');
};
