import { msg } from '@countersign/messages';
import type { ActionContext, Guard } from '../model/action-context';
import { actionResult, type Effect } from '../model/action-result';
import { checkHasEmail, checkNotPast } from '../model/input-checks';
import { selectedOffer, type Order } from '../model/purchase';
import type { TimelineKind } from '../model/vocabulary';
import { toAmount } from '../money/money';
import { invalid, refuse, type CheckResult } from '../refusal';
import { supplierOf } from '../sourcing/compare-offers';
import { missedDatesAfterMoving, orderOf } from './order';
import type { OrderInput } from './schemas';

const orderedFrom = ({ purchase, data }: ActionContext) => supplierOf(selectedOffer(purchase), data);

export const supplierHasEmail: Guard = (context) => checkHasEmail(orderedFrom(context));

export const notPlacedYet: Guard = ({ purchase }) => (purchase.order?.placedOn ? refuse('already_ordered') : undefined);

const checkAddress = ({ deliverTo }: Order): CheckResult =>
  deliverTo ? undefined : invalid('deliverTo', msg('ordering.enterAddress'));

function confirmOrder(context: ActionContext, input: OrderInput, kind: TimelineKind, placing: Partial<Order> = {}) {
  const { purchase, data } = context;
  const former = orderOf(purchase, data);
  const {
    deliverTo = former.deliverTo,
    deliverBy = former.deliverBy,
    paymentTerms = former.paymentTerms,
    quoteReference = former.quoteReference,
  } = input;
  const order = { ...former, deliverTo, deliverBy, paymentTerms, quoteReference, ...placing };
  // No supplier is sent a new order for a day that has passed.
  const isNewDate = deliverBy !== former.deliverBy || (kind === 'order_sent' && !former.placedOn);
  const missedDates = missedDatesAfterMoving(purchase, deliverBy, data.today);
  const amount = toAmount(selectedOffer(purchase).amount);
  return (
    (kind === 'order_sent' ? checkAddress(order) : undefined) ??
    (isNewDate ? checkNotPast('deliverBy', deliverBy, data.today) : undefined) ??
    actionResult({ kind, subject: orderedFrom(context).name, amount, dueOn: deliverBy }, { order, missedDates })
  );
}

const placed = ({ purchase, data }: ActionContext) => ({ placedOn: purchase.order?.placedOn ?? data.today });

export const updateOrder: Effect<OrderInput> = (context, input) => confirmOrder(context, input, 'order_updated');

export const markOrdered: Effect<OrderInput> = (context, input) =>
  confirmOrder(context, input, 'order_placed', placed(context));

/** It counts as mailed only once the mail server has taken it. */
export const sendOrder: Effect<OrderInput> = (context, input) =>
  confirmOrder(context, input, 'order_sent', { ...placed(context), mailedTo: null });
