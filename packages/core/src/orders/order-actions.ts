import { msg } from '@countersign/messages';
import type { Day } from '../calendar';
import type { ActionContext, Guard } from '../model/action-context';
import { actionResult, type Effect } from '../model/action-result';
import { checkHasEmail, checkNotPast } from '../model/input-checks';
import type { Order } from '../model/order';
import { selectedOffer } from '../model/purchase';
import { totalOf } from '../model/purchase-total';
import type { TimelineKind } from '../model/vocabulary';
import { toAmount } from '../money/money';
import { invalid, refuse, type CheckResult } from '../refusal';
import { supplierOf } from '../sourcing/compare-offers';
import { missedDatesAfterMoving } from './late-delivery';
import { hasUnsentRevision, NOT_CONFIRMED, orderOf, revised } from './order-state';
import type { OrderInput } from './schemas';

export const orderedFrom = ({ purchase, data }: ActionContext) => supplierOf(selectedOffer(purchase), data);

export const supplierHasEmail: Guard = (context) => checkHasEmail(orderedFrom(context));

export const notPlacedYet: Guard = ({ purchase: { order } }) =>
  order?.placedOn && !hasUnsentRevision(order) ? refuse('already_ordered') : undefined;

/** A change can be approved after the goods have come, and its revision must still reach the supplier. */
export const canBeSent: Guard = ({ purchase: { stage, order, orderEndedOn } }) =>
  stage === 'delivery' || (order && hasUnsentRevision(order) && !orderEndedOn) ? undefined : refuse('wrong_stage');

const checkAddress = ({ deliverTo }: Order): CheckResult =>
  deliverTo ? undefined : invalid('deliverTo', msg('ordering.enterAddress'));

const TERMS = ['deliverTo', 'deliverBy', 'paymentTerms', 'quoteReference'] as const;

function withTerms(former: Order, input: OrderInput): Order {
  const order = { ...former };
  for (const term of TERMS) order[term] = input[term] ?? former[term];
  return TERMS.some((term) => order[term] !== former[term]) ? revised(order) : order;
}

/** The supplier's answer holds only for the revision that it was given to. */
function placed(order: Order, today: Day): Order {
  const revision = Math.max(1, order.revision);
  const answer = revision > order.sentRevision && { ...NOT_CONFIRMED, mailedTo: null };
  return { ...order, ...answer, revision, sentRevision: revision, placedOn: order.placedOn ?? today };
}

function saveOrder(context: ActionContext, input: OrderInput, kind: TimelineKind, place = (order: Order) => order) {
  const { purchase, data } = context;
  const former = orderOf(purchase, data);
  const order = place(withTerms(former, input));
  const { deliverBy, revision } = order;
  // No supplier is sent a new order for a day that has passed.
  const isNewDate = deliverBy !== former.deliverBy || (kind === 'order_sent' && !former.placedOn);
  const missedDates = missedDatesAfterMoving(purchase, deliverBy, data.today);
  const about = { subject: orderedFrom(context).name, amount: toAmount(totalOf(purchase)), dueOn: deliverBy };
  return (
    (kind === 'order_sent' ? checkAddress(order) : undefined) ??
    (isNewDate ? checkNotPast('deliverBy', deliverBy, data.today) : undefined) ??
    actionResult({ kind, ...about, ...(revision > 1 && { revision }) }, { order, missedDates })
  );
}

export const updateOrder: Effect<OrderInput> = (context, input) => saveOrder(context, input, 'order_updated');

export const markOrdered: Effect<OrderInput> = (context, input) =>
  saveOrder(context, input, 'order_placed', (order) => placed(order, context.data.today));

/** It counts as mailed only once the mail server has taken it. */
export const sendOrder: Effect<OrderInput> = (context, input) =>
  saveOrder(context, input, 'order_sent', (unsent) => {
    const order = placed(unsent, context.data.today);
    return { ...order, mailedTo: null, confirmationAskedOn: order.confirmationAskedOn ?? context.data.today };
  });
