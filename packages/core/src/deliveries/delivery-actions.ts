import { msg } from '@countersign/messages';
import { endAcceptances, withLapsedDecisions } from '../finance/acceptances';
import type { Guard } from '../model/action-context';
import type { CommentInput } from '../model/action-inputs';
import { actionResult, type Effect } from '../model/action-result';
import type { Delivery } from '../model/delivery-records';
import { notVoided } from '../model/entry';
import { hasRoomFor, hasRoomToCorrect } from '../model/entry-limits';
import { checkVoidReason, entryDays, newEntry } from '../model/entry-rules';
import { checkEntryDate, checkLineIds, requireComment, type EntryDays } from '../model/input-checks';
import { itemOf, replacing, type Purchase } from '../model/purchase';
import { goodsMayCome, goodsReceived } from '../orders/goods-received';
import {
  afterReceiving,
  isDeliveryOpen,
  lineProgress,
  outstandingQty,
  surplusQty,
  type LineProgress,
} from '../orders/line-progress';
import { invalid, refuse, type CheckResult } from '../refusal';
import { afterReplacing, awaitingNothing } from './replacements';
import type { DeliveryInput } from './schemas';

function checkQuantities(soFar: readonly LineProgress[], { lines, status, comment }: DeliveryInput): CheckResult {
  const arriving = new Set(lines.filter(({ receivedQty }) => receivedQty !== '0').map(({ lineId }) => lineId));
  if (status === 'partial' && arriving.size === 0) return invalid('lines', msg('receiving.nothingArrived'));

  const progress = afterReceiving(soFar, lines);
  if (progress.some((line) => arriving.has(line.id) && surplusQty(line) !== '0')) {
    return requireComment(comment, msg('receiving.sayWhyMore'));
  }
  if (status === 'complete' && progress.some((line) => outstandingQty(line) !== '0')) {
    return requireComment(comment, msg('receiving.sayWhyShort'));
  }
  return undefined;
}

export function checkDelivery(soFar: readonly LineProgress[], input: DeliveryInput, days: EntryDays): CheckResult {
  return (
    checkEntryDate('deliveredOn', input.deliveredOn, days, input.backdated) ??
    checkLineIds(soFar, input.lines) ??
    checkQuantities(soFar, input)
  );
}

export const deliveryIsOpen: Guard = ({ purchase }) => {
  if (isDeliveryOpen(purchase) || goodsMayCome(purchase)) return undefined;
  return refuse('wrong_stage', {
    message: msg(purchase.orderEndedOn ? 'ordering.ended' : 'receiving.alreadyComplete'),
  });
};

/** Whether a correction has brought more goods than there were when the delivery was last completed. */
function bringsMoreGoods(purchase: Purchase, deliveries: readonly Delivery[]): boolean {
  const last = purchase.deliveries.findLastIndex(({ status }) => status === 'complete');
  const completedAt = purchase.deliveries[last]?.recordedAt;
  // There is no complete delivery to compare with. If the order was ended, any goods count as more.
  if (completedAt === undefined) return purchase.orderEndedOn !== null;
  const then = purchase.deliveries
    .filter(({ voidedAt }, index) => index <= last && (voidedAt ?? completedAt) >= completedAt)
    .map((delivery) => ({ ...delivery, voidedAt: null }));
  const valueOf = (some: readonly Delivery[]) => goodsReceived({ ...purchase, deliveries: some }).value.minor;
  return valueOf(deliveries) > valueOf(then);
}

/**
 * Whether the next delivery counts as a replacement for returned goods. It does once the delivery is closed, and also
 * when it corrects a voided replacement, although that void reopened the delivery.
 */
function takesReplacements(purchase: Purchase): boolean {
  if (!isDeliveryOpen(purchase)) return true;
  const lastVoid = Math.max(...purchase.deliveries.map(({ voidedAt }) => voidedAt ?? 0));
  return purchase.deliveries.find(({ voidedAt }) => voidedAt === lastVoid)?.isReplacement ?? false;
}

export const recordDelivery: Effect<DeliveryInput> = (context, input) => {
  const { purchase } = context;
  const refusal = checkDelivery(lineProgress(purchase), input, entryDays(context));
  if (refusal) return refusal;

  const { deliveredOn, noteNumber, status, lines, comment = null } = input;
  const isReplacement = takesReplacements(purchase);
  const delivery: Delivery = { ...newEntry(context), deliveredOn, noteNumber, status, lines, comment, isReplacement };
  const deliveries = [...purchase.deliveries, delivery];
  const about = { itemId: delivery.id, subject: noteNumber || undefined, comment };
  const isShort = afterReceiving(lineProgress(purchase), lines).some((line) => outstandingQty(line) !== '0');
  // If a correction brings more goods, "no more invoices" is undone: finance said it without knowing of them.
  const received = {
    deliveries,
    returns: status === 'complete' ? awaitingNothing(purchase.returns) : afterReplacing(purchase.returns, lines),
    ...(purchase.invoicingClosedOn &&
      isDeliveryOpen(purchase) &&
      bringsMoreGoods(purchase, deliveries) && { invoicingClosedOn: null }),
  };
  if (status === 'partial') {
    const isPutRight = !isShort && notVoided(deliveries).some((each) => each.status === 'complete');
    const set = withLapsedDecisions(purchase, {
      ...received,
      deliveryReopened: purchase.deliveryReopened && !isPutRight,
    });
    // Only partial deliveries are limited in number. A complete one must stay possible, since it ends the wait.
    return hasRoomFor('deliveries')(context) ?? actionResult({ kind: 'part_delivered', ...about }, set);
  }

  // A short delivery ends acceptances and first signatures, since approvers gave them expecting more goods.
  const unsigned = isShort && { acceptances: endAcceptances(purchase, () => true), firstSignatures: [] };
  const stage = purchase.stage === 'delivery' ? 'finance' : purchase.stage;
  return actionResult(
    { kind: 'delivered', ...about },
    withLapsedDecisions(purchase, { ...received, stage, deliveryReopened: false, ...unsigned }),
  );
};

/** After the Delivery stage, a delivery may be voided only if the limit on entries still allows a corrected one. */
export const canBeEnteredAgain: Guard = (context) =>
  context.purchase.stage === 'delivery' ? undefined : hasRoomToCorrect('deliveries')(context);

export const voidDelivery: Effect<CommentInput> = ({ purchase, data, itemId }, { comment }) => {
  const delivery = { ...itemOf(purchase.deliveries, itemId), voidedAt: data.now };
  const set = { deliveries: replacing(purchase.deliveries, delivery), deliveryReopened: purchase.stage !== 'delivery' };
  return (
    checkVoidReason(comment) ??
    actionResult(
      { kind: 'delivery_voided', itemId, subject: delivery.noteNumber || undefined, comment },
      withLapsedDecisions(purchase, set),
    )
  );
};
