import {
  changedLines,
  money,
  negate,
  orderedAfter,
  totalsPerCurrency,
  type RequestDetail,
  type TimelineEntry,
  type TimelineKind,
} from '@countersign/core';
import { t } from 'i18next';
import { inBrief, showGoods, showOrderLine } from '@/components/order/order-labels';
import { showActor } from '@/components/people/person-labels';
import { showReviewName } from '@/components/reviews/review-labels';
import { dotted, labelled, showAmount, showDate, showShortDay, toTyped } from '@/i18n/format';
import { selectedOfferOf } from '@/queries/request-selectors';

const APPLIED_CHANGES: TimelineKind[] = ['order_changed', 'change_approved'];

const earlierThan = (entry: TimelineEntry, { timeline }: RequestDetail) => timeline.slice(0, timeline.indexOf(entry));

/** A replacement or a corrected delivery can follow the end of an order, which stays ended. */
export function showEntryTitle(entry: TimelineEntry, request: RequestDetail): string {
  const afterEnd = entry.kind === 'delivered' && earlierThan(entry, request).some(({ kind }) => kind === 'order_ended');
  return afterEnd ? t('timeline.receivedAfterEnd') : t(`timelineTitle.${entry.kind}`);
}

/** What was ordered before the change that this entry made or proposed. */
function orderBefore(entry: TimelineEntry, request: RequestDetail) {
  const offer = selectedOfferOf(request);
  if (!offer || (entry.kind !== 'order_changed' && entry.kind !== 'change_proposed')) return undefined;
  const last = earlierThan(entry, request).findLast(({ kind }) => APPLIED_CHANGES.includes(kind));
  return { total: last?.amount ?? offer, lines: orderedAfter(last, offer, request.lines).lines };
}

function showEntryAmount(entry: TimelineEntry, request: RequestDetail): string | false {
  const { amount, subject, stage, requests } = entry;
  if (!amount || (subject === undefined && stage === 'pre_approval')) return false;
  const shown = showAmount(amount);
  if (requests) return t(entry.kind === 'split' ? 'timeline.estimateLeft' : 'detail.estimateWas', { amount: shown });
  const before = orderBefore(entry, request)?.total;
  return before && before.amount !== amount.amount
    ? t('timeline.totalChanged', { before: showAmount(before), after: shown })
    : shown;
}

/** What an entry is about: its reviews, its category, or the supplier, number or reference of its item. */
function showEntrySubject(entry: TimelineEntry, request: RequestDetail): string | false | undefined {
  const { kind, actor, subject, category, reviews = [] } = entry;
  if (kind === 'reviewed') return dotted(...reviews.map(showReviewName));
  const before =
    kind === 'category_corrected' && earlierThan(entry, request).findLast((each) => each.category)?.category;
  if (before && category) return t('timeline.totalChanged', { before: before.name, after: category.name });
  return subject !== actor.name && !entry.requests && subject;
}

/** An entry's figures, for one line. */
export function showEntryDetails(entry: TimelineEntry, request: RequestDetail): string {
  const { kind, average, validUntil, dueOn, linkedTotal, revision, files = [] } = entry;
  const { discounts = [], despite = [] } = entry;
  const dueText = entry.stage === 'offer' || entry.stage === 'final_approval' ? 'timeline.replyBy' : 'timeline.dueOn';
  return dotted(
    showEntrySubject(entry, request),
    showEntryAmount(entry, request),
    linkedTotal && t('timeline.linkedTotal', { amount: showAmount(linkedTotal) }),
    average && t('evaluation.outOfFive', { score: toTyped(average) }),
    kind === 'offer_extended' && validUntil && t('offer.validUntilDay', { day: showShortDay(validUntil) }),
    dueOn && t(kind === 'supplier_confirmed' ? 'timeline.deliveryOn' : dueText, { day: showShortDay(dueOn) }),
    revision !== undefined && t('timeline.revision', { revision }),
    kind === 'goods_returned' && t(entry.replacement ? 'timeline.withReplacement' : 'timeline.withoutReplacement'),
    entry.tellSupplier && t('timeline.supplierTold'),
    entry.sharedInvoice && t('invoice.shared'),
    entry.differentInvoice && t('invoice.confirmedDifferent'),
    entry.payment &&
      (entry.payment.amount.amount === entry.amount?.amount
        ? t('invoice.alreadyPaid')
        : t('invoice.partAlreadyPaid', { amount: showAmount(entry.payment.amount) })),
    entry.directDebit && t('invoice.directDebit'),
    entry.keepsHold && t('dispute.onHold'),
    ...totalsPerCurrency(discounts.map(({ amount }) => negate(money(amount.amount, amount.currency)))).map((discount) =>
      t('payment.afterDiscount', { amount: showAmount(discount) }),
    ),
    ...despite.map((cause) => t(`paying.despite.${cause}`)),
    entry.lastInvoice && t('finance.noMoreInvoices'),
    ...files.map(({ name }) => name),
  );
}

/** The lines that an entry changed or returned, or the pre-approval that it keeps. */
export function showEntryText(entry: TimelineEntry, request: RequestDetail): string {
  const { preApproval, returned, lines = [] } = entry;
  if (preApproval) {
    const name = showActor(preApproval.actor.name, preApproval.onBehalfOf);
    return t('timeline.keepsPreApproval', { name, day: showDate(preApproval.at) });
  }
  if (returned)
    return showGoods(
      returned.flatMap(({ lineId, quantity }) =>
        request.lines.filter(({ id }) => id === lineId).map((line) => ({ ...line, quantity })),
      ),
    );

  const order = orderBefore(entry, request);
  if (!order) return '';
  return inBrief(
    changedLines(request.lines, order.lines, lines).map(({ line, before, after }) => {
      const show = (ordered: typeof after) => showOrderLine(ordered, line.unit, order.total.currency);
      const addedOrRemoved = before.quantity === '0' || after.quantity === '0';
      return labelled(
        line.description,
        addedOrRemoved ? show(after) : t('orderChange.fromTo', { before: show(before), after: show(after) }),
      );
    }),
  );
}
