import type { Day } from '../../calendar';
import { scale } from '../../money/money';
import { invalid, type Verdict } from '../../refusal';
import type { CommentInput, DeliveryInput } from '../../schemas/request-inputs';
import { itemOf, replacing, type Delivery } from '../purchase';
import {
  afterReceiving,
  lineProgress,
  outstandingQty,
  shareReceived,
  surplusQty,
  type LineProgress,
} from '../receipts';
import { step, type Effect } from '../situation';
import { checkNotFuture, requireComment } from './checks';
import { checkVoidReason, hasRoomFor, newEntry } from './entries';

function checkLineIds(soFar: readonly LineProgress[], { lines }: DeliveryInput): Verdict {
  const unused = new Set(soFar.map(({ id }) => id));
  const stray = lines.findIndex(({ lineId }) => !unused.delete(lineId));
  return stray < 0 ? undefined : invalid(`lines.${stray}.lineId`, 'Name each of the request’s own lines at most once');
}

function checkQuantities(soFar: readonly LineProgress[], { lines, status, comment }: DeliveryInput): Verdict {
  const arriving = new Set(lines.filter(({ receivedQty }) => receivedQty !== '0').map(({ lineId }) => lineId));
  if (status === 'partial' && arriving.size === 0) return invalid('lines', 'Enter what arrived');

  const progress = afterReceiving(soFar, lines);
  if (progress.some((line) => arriving.has(line.id) && surplusQty(line) !== '0')) {
    return requireComment(comment, 'Say why more arrived than was ordered');
  }
  if (status === 'complete' && progress.some((line) => outstandingQty(line) !== '0')) {
    return requireComment(comment, 'Say why the rest will not come');
  }
  return undefined;
}

export function checkDelivery(soFar: readonly LineProgress[], input: DeliveryInput, today: Day): Verdict {
  return (
    checkNotFuture('deliveredOn', input.deliveredOn, today) ??
    checkLineIds(soFar, input) ??
    checkQuantities(soFar, input)
  );
}

export const recordDelivery: Effect<DeliveryInput> = (situation, input) => {
  const { purchase, facts } = situation;
  const refusal = checkDelivery(lineProgress(purchase), input, facts.today);
  if (refusal) return refusal;

  const { deliveredOn, noteNumber, status, lines, comment = null } = input;
  const delivery: Delivery = { ...newEntry(situation), deliveredOn, noteNumber, status, lines, comment };
  const deliveries = [...purchase.deliveries, delivery];
  const about = { itemId: delivery.id, subject: noteNumber || undefined, comment };
  if (status === 'partial') {
    // There is always room for the complete one, as it is the only way out of this stage.
    return hasRoomFor('deliveries')(situation) ?? step({ kind: 'part_delivered', ...about }, { deliveries });
  }

  // An overrun was signed for the whole order: accepted, it counts by the share that came, and half signed, not at all.
  const share = shareReceived({ ...purchase, deliveries });
  const acceptedTotal = purchase.acceptedTotal && scale(purchase.acceptedTotal, share);
  const firstSignature = share.lt(1) ? null : purchase.firstSignature;
  return step({ kind: 'delivered', ...about }, { deliveries, acceptedTotal, firstSignature, stage: 'finance' });
};

export const voidDelivery: Effect<CommentInput> = ({ purchase, facts, itemId }, { comment }) => {
  const delivery = { ...itemOf(purchase.deliveries, itemId), voidedAt: facts.now };
  return (
    checkVoidReason(comment) ??
    step(
      { kind: 'delivery_voided', itemId, subject: delivery.noteNumber || undefined, comment },
      { deliveries: replacing(purchase.deliveries, delivery) },
    )
  );
};
