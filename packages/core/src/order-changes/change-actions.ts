import { msg } from '@countersign/messages';
import Big from 'big.js';
import { checkDecisionComment } from '../approval/decisions';
import { aboutAuthority } from '../approval/linked-total';
import { checkMaySign, firstOfTwo } from '../approval/second-signature';
import { endAcceptances, withLapsedDecisions } from '../finance/acceptances';
import type { ActionContext, Guard } from '../model/action-context';
import type { CommentInput } from '../model/action-inputs';
import { actionResult, type ActionResult, type Effect } from '../model/action-result';
import type { OrderChange } from '../model/order';
import { itemOf, replacing, waitingChange, type Purchase, type ToSign } from '../model/purchase';
import { sealedReviews } from '../model/timeline';
import { toAmount } from '../money/money';
import { lineProgress } from '../orders/line-progress';
import { orderContent, signedContent } from '../orders/order-content';
import { revised } from '../orders/order-state';
import type { OrderChangeInput } from '../orders/schemas';
import { representedIds } from '../people/deputies';
import { refuse, type Refusal } from '../refusal';
import { changedContent, changeNeedsApproval, checkNotBelowReceived, checkOrderChange } from './change-rules';

const aboutChange = ({ id, amount, lines }: OrderChange) => ({
  itemId: id,
  amount: toAmount(amount),
  lines: [...lines],
});

export const changeToSign = ({ amount }: OrderChange): ToSign => ({ kind: 'change', total: amount });

function withWaitingChange<Result>(
  { purchase }: ActionContext,
  judge: (change: OrderChange) => Result,
): Result | Refusal {
  const change = waitingChange(purchase);
  return change ? judge(change) : refuse('no_change');
}

/** Also ends all acceptances, since they were signed for the old order. They then cover only what is already paid. */
function applyChange(purchase: Purchase, change: OrderChange, event: ActionResult['event']): ActionResult {
  const before = orderContent(purchase);
  const order = purchase.order && revised(purchase.order);
  const acceptances = endAcceptances(purchase, () => true).map((acceptance) => ({
    ...acceptance,
    orderShare: new Big(acceptance.orderShare).times(before.amount.minor).div(change.amount.minor).toFixed(),
  }));
  const progress = lineProgress(purchase);
  const ordersMore = change.lines.some(({ lineId, quantity }) => {
    const { orderedQty, receivedQty } = itemOf(progress, lineId);
    return new Big(quantity).gt(orderedQty) && new Big(quantity).gt(receivedQty);
  });
  return actionResult(
    { ...event, ...(order?.revision && { revision: order.revision }) },
    withLapsedDecisions(purchase, {
      orderChanges: [...purchase.orderChanges.filter(({ id }) => id !== change.id), change],
      order,
      acceptances,
      firstSignatures: [],
      ...(ordersMore && { deliveryReopened: purchase.stage !== 'delivery', invoicingClosedOn: null }),
    }),
  );
}

export const noChangeWaits: Guard = ({ purchase }) => (waitingChange(purchase) ? refuse('change_waiting') : undefined);

export const changeOrder: Effect<OrderChangeInput> = ({ purchase, actor, data }, input) => {
  const before = orderContent(purchase);
  const refusal = checkOrderChange(before, lineProgress(purchase), input);
  if (refusal) return refusal;

  const comment = input.comment ?? '';
  const after = changedContent(before, input);
  // Also compares with the order as last signed, so that several small changes cannot avoid an approval.
  const needsApproval = [before, signedContent(purchase)].some((old) => changeNeedsApproval(old, after, purchase));
  const proposal = { id: data.newId(), comment, proposedBy: actor.id, proposedAt: data.now, needsApproval };
  const change: OrderChange = { ...after, ...proposal, status: 'waiting', appliedOn: null };
  const about = { ...aboutChange(change), comment };
  return needsApproval
    ? actionResult({ kind: 'change_proposed', ...about }, { orderChanges: [...purchase.orderChanges, change] })
    : applyChange(
        purchase,
        { ...change, status: 'applied', appliedOn: data.today },
        { kind: 'order_changed', ...about },
      );
};

const MOST_CHANGES = 100;

export const hasRoomForChange: Guard = ({ purchase }) =>
  purchase.orderChanges.length < MOST_CHANGES
    ? undefined
    : refuse('too_many_entries', { message: msg('ordering.tooManyChanges', { max: MOST_CHANGES }) });

export const aChangeWaits: Guard = (context) => withWaitingChange(context, () => undefined);

export const isNotOwnChange: Guard = (context) =>
  withWaitingChange(context, ({ proposedBy }) =>
    representedIds(context.actor).includes(proposedBy)
      ? refuse('own_entry', { message: msg('ordering.ownChange') })
      : undefined,
  );

export const maySignChange: Guard = (context) =>
  withWaitingChange(context, (change) => checkMaySign(context, changeToSign(change)));

/** Goods may have arrived while the change waited. */
export const changeStillFits: Guard = (context) =>
  withWaitingChange(
    context,
    ({ lines }) =>
      checkNotBelowReceived(lineProgress(context.purchase), lines) &&
      refuse('invalid', { message: msg('ordering.overtaken') }),
  );

export const approveChange: Effect<CommentInput> = (context, { comment }) =>
  withWaitingChange(context, (change) => {
    const { purchase, data } = context;
    const signed = {
      ...aboutChange(change),
      ...aboutAuthority(context, change.amount),
      ...sealedReviews(purchase.reviews),
      comment,
    };
    const first = firstOfTwo(context, changeToSign(change));
    if (first)
      return actionResult(
        { kind: 'change_first_signed', ...signed },
        { firstSignatures: [...otherSignatures(purchase), first] },
      );
    return applyChange(
      purchase,
      { ...change, status: 'applied', appliedOn: data.today },
      { kind: 'change_approved', ...signed },
    );
  });

const otherSignatures = ({ firstSignatures }: Purchase) => firstSignatures.filter(({ kind }) => kind !== 'change');

function discardChange(context: ActionContext, status: 'rejected' | 'withdrawn', { comment }: CommentInput) {
  const { purchase } = context;
  return withWaitingChange(context, (change) =>
    actionResult(
      { kind: `change_${status}`, itemId: change.id, amount: toAmount(change.amount), comment },
      {
        orderChanges: replacing(purchase.orderChanges, { ...change, status }),
        firstSignatures: otherSignatures(purchase),
      },
    ),
  );
}

export const rejectChange: Effect<CommentInput> = (context, input) =>
  checkDecisionComment({ outcome: 'rejected', ...input }) ?? discardChange(context, 'rejected', input);

export const withdrawChange: Effect<CommentInput> = (context, input) => discardChange(context, 'withdrawn', input);
