import { msg } from '@countersign/messages';
import Big from 'big.js';
import type { Day } from '../calendar';
import { endAcceptances, withLapsedDecisions } from '../finance/acceptances';
import type { Guard } from '../model/action-context';
import type { CommentInput } from '../model/action-inputs';
import { actionResult, type Effect } from '../model/action-result';
import type { GoodsReturn } from '../model/delivery-records';
import { notVoided } from '../model/entry';
import { checkVoidReason, newEntry } from '../model/entry-rules';
import { checkLineIds, checkNotFuture, requireComment } from '../model/input-checks';
import { itemOf, replacing, type Purchase } from '../model/purchase';
import { goodsMayCome } from '../orders/goods-received';
import {
  afterReceiving,
  lineProgress,
  outstandingQty,
  totalReceipts,
  type LineProgress,
} from '../orders/line-progress';
import { invalid, refuse, type CheckResult } from '../refusal';
import type { ReturnInput } from './schemas';

export const goodsAreHere: Guard = ({ purchase }) =>
  purchase.deliveries.length > 0 && lineProgress(purchase).some(({ receivedQty }) => receivedQty !== '0')
    ? undefined
    : refuse('wrong_stage', { message: msg('receiving.nothingToReturn') });

function checkReturnedQuantities(soFar: readonly LineProgress[], { lines }: ReturnInput): CheckResult {
  if (lines.every(({ quantity }) => quantity === '0')) return invalid('lines', msg('receiving.nothingReturned'));
  for (const [index, { lineId, quantity }] of lines.entries()) {
    const { receivedQty } = itemOf(soFar, lineId);
    if (new Big(quantity).gt(receivedQty))
      return invalid(`lines.${index}.quantity`, msg('receiving.moreThanReceived', { receivedQty }));
  }
  return undefined;
}

export function checkReturn(soFar: readonly LineProgress[], input: ReturnInput, today: Day): CheckResult {
  return (
    checkNotFuture('returnedOn', input.returnedOn, today) ??
    checkLineIds(soFar, input.lines) ??
    checkReturnedQuantities(soFar, input) ??
    requireComment(input.comment, msg('receiving.sayWhyReturned'))
  );
}

/** A return dated before its delivery would give month-end reports a negative quantity for the days in between. */
function checkNotBeforeDelivery({ deliveries }: Purchase, { returnedOn, lines }: ReturnInput): CheckResult {
  const byThen = notVoided(deliveries).filter(({ deliveredOn }) => deliveredOn <= returnedOn);
  const returned = lines.map(({ lineId, quantity }) => ({ id: lineId, quantity, receivedQty: '0' }));
  const wereHere = afterReceiving(returned, totalReceipts(byThen.map((delivery) => delivery.lines))).every(
    (line) => outstandingQty(line) === '0',
  );
  return wereHere ? undefined : invalid('returnedOn', msg('receiving.returnedBeforeDelivery'));
}

export const returnGoods: Effect<ReturnInput> = (context, input) => {
  const { purchase, data } = context;
  const refusal = checkReturn(lineProgress(purchase), input, data.today) ?? checkNotBeforeDelivery(purchase, input);
  if (refusal) return refusal;

  const { returnedOn, replacement } = input;
  const comment = input.comment ?? '';
  const returned = input.lines.filter(({ quantity }) => quantity !== '0');
  const lines = returned.map((line) => ({ ...line, awaitedQty: replacement ? line.quantity : '0' }));
  const entry: GoodsReturn = { ...newEntry(context), returnedOn, lines, replacement, comment };
  return actionResult(
    { kind: 'goods_returned', itemId: entry.id, returned, replacement, comment },
    // A return ends early releases and first signatures on an excess, since approvers gave them expecting these goods.
    withLapsedDecisions(purchase, {
      returns: [...purchase.returns, entry],
      deliveryReopened: purchase.deliveryReopened && goodsMayCome(purchase),
      acceptances: endAcceptances(purchase, ({ kind }) => kind === 'early'),
      firstSignatures: purchase.firstSignatures.filter(({ kind }) => kind === 'change'),
    }),
  );
};

export const voidReturn: Effect<CommentInput> = ({ purchase, data, itemId }, { comment }) => {
  const voided = { ...itemOf(purchase.returns, itemId), voidedAt: data.now };
  const { invoicingClosedOn: closedOn } = purchase;
  const set = {
    returns: replacing(purchase.returns, voided),
    // Undoes a "no more invoices" from the day of the return or later, since it assumed that the goods were gone.
    invoicingClosedOn: closedOn && closedOn < voided.returnedOn ? closedOn : null,
  };
  return (
    checkVoidReason(comment) ??
    actionResult({ kind: 'return_voided', itemId, comment }, withLapsedDecisions(purchase, set))
  );
};

export const leavesNoReturnBehind: Guard = ({ purchase, itemId }) => {
  if (purchase.returns.length === 0) return undefined;
  const here = new Map(lineProgress(purchase).map(({ id, receivedQty }) => [id, receivedQty]));
  const wasReturned = itemOf(purchase.deliveries, itemId).lines.some(({ lineId, receivedQty }) =>
    new Big(receivedQty).gt(here.get(lineId) ?? 0),
  );
  return wasReturned ? refuse('invalid', { message: msg('receiving.voidReturnFirst') }) : undefined;
};
